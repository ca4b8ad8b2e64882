import { expect, openApp, shown, shownText, test } from './app';

const paste = (editor, type, text) =>
  editor.evaluate(
    (element, [type, text]) => {
      const clipboardData = new DataTransfer();
      clipboardData.setData(type, text);
      element.dispatchEvent(new ClipboardEvent('paste', { clipboardData, bubbles: true, cancelable: true }));
    },
    [type, text],
  );

const press = (page, name) => page.getByRole('button', { name, exact: true }).click();

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await shown(page, 'tab-memos').click();
  await shown(page, 'memo-add').click();
  await shown(page, 'memo-editor').click();
});

test('an empty memo is not stored, and words typed just before a reload are', async ({ page }) => {
  await shown(page, 'back').click();
  await expect(shownText(page, 'No memos yet')).toBeVisible();
  await shown(page, 'memo-add').click();
  await shown(page, 'memo-editor').pressSequentially('abc');
  await page.goto('/memos');
  await expect(shown(page, 'memo-row')).toContainText('abc');
});

test('pastes keep their characters and formats, load nothing, and respect the size limit', async ({
  page,
}) => {
  const editor = shown(page, 'memo-editor');
  const requests = [];
  page.on('request', (request) => request.url().includes('pasted.png') && requests.push(request.url()));
  await paste(editor, 'text/plain', 'A\r\n\r\nB <b> 😀');
  await expect(editor.locator('p')).toHaveText(['A', '', 'B <b> 😀']);
  await paste(editor, 'text/plain', '你'.repeat(400_000));
  await expect(shown(page, 'toast')).toContainText('1 MB');
  await paste(editor, 'text/html', '<p><b>Bold</b><img src="/pasted.png" onerror="console.error(1)"></p>');
  await expect(editor.locator('p')).toHaveText(['A', '', 'B <b> 😀Bold']);
  await expect(editor.locator('strong')).toHaveText('Bold');
  expect(requests).toEqual([]);
});

test('an autosave in the middle of composing leaves exactly the composed word', async ({ page }) => {
  const input = await page.context().newCDPSession(page);
  await input.send('Input.imeSetComposition', { text: 'nihao', selectionStart: 5, selectionEnd: 5 });
  await expect(page).toHaveURL(/memo\/.+/);
  await input.send('Input.insertText', { text: '你好' });
  await page.keyboard.type('!');
  await expect(shown(page, 'memo-editor')).toHaveText('你好!');
});

test('formats, a divider and a photo come back after a restart', async ({ page }) => {
  const editor = shown(page, 'memo-editor');
  for (const name of ['Bold', 'Text colour', 'Red', 'Highlight', 'Yellow', 'Font and headings', 'Serif'])
    await press(page, name);
  await page.keyboard.type('Trip');
  for (const name of ['Divider', 'Stars']) await press(page, name);
  const chooser = page.waitForEvent('filechooser');
  await press(page, 'Add photos');
  await (await chooser).setFiles('assets/images/icon.png');
  await expect(editor.locator('figure img')).toBeVisible();
  await page.goto('/memos');
  await shown(page, 'memo-row').click();
  await expect(
    editor.locator('[data-font=serif] [data-colour=red] [data-highlight=yellow] strong'),
  ).toHaveText('Trip');
  await expect(editor.locator('[data-divider=stars]')).toBeVisible();
  await expect(editor.locator('figure img')).toBeVisible();
});
