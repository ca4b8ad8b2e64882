import { createEditor } from './createEditor';
import { formatState } from './formatState';
import type { EditorHost, Labels } from './types';

const SAMPLE = '{"type":"doc","content":[{"type":"paragraph","content":[{"type":"text","text":"A"}]}]}';

/** Opens and closes an editor that nobody sees. A page's first editor takes three times as long as its next. */
export function rehearse(): void {
  const stage = document.createElement('div');
  stage.className = 'memo';
  stage.style.visibility = 'hidden';
  document.body.append(stage);
  // Nothing is typed and there is no photo, so the host is never called and no label is read.
  const editor = createEditor(stage, SAMPLE, {} as EditorHost, {} as Labels);
  if (editor) formatState(editor);
  editor?.destroy();
  stage.remove();
  document.fonts.load('1em MemoSans, MemoIcons').catch(() => undefined);
}
