import { ARCHIVE_LISTS } from '../src/backups/archiveCheck.ts';

export function archive(overrides: Record<string, unknown> = {}): string {
  const lists = Object.fromEntries(ARCHIVE_LISTS.map((name) => [name, []]));
  return JSON.stringify({ schemaVersion: 1, exportedAt: '2027-01-06T09:00:00Z', ...lists, ...overrides });
}

export function archiveWithPhoto(characters: number): string {
  return archive({ photos: [{ name: 'a.jpg', mimeType: 'image/jpeg', base64: 'A'.repeat(characters) }] });
}

export function backupForm(content: string | Blob, fields: Record<string, string> = {}): FormData {
  const form = new FormData();
  const all = { deviceName: 'Pixel 9', kind: 'manual', installId: 'install-1', ...fields };
  for (const [name, value] of Object.entries(all)) form.set(name, value);
  form.set('archive', new Blob([content], { type: 'application/json' }), 'backup.json');
  return form;
}
