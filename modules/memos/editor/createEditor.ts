import { Editor, type Extensions, getSchema, type JSONContent } from '@tiptap/core';
import { TaskItem, TaskList } from '@tiptap/extension-list';
import { Placeholder } from '@tiptap/extensions';
import type { Schema } from '@tiptap/pm/model';
import { StarterKit } from '@tiptap/starter-kit';

import { isBlank } from '@/domain/memos/document';

import { jsonOf, withinLimits } from './limits';
import { CHOICE_MARKS } from './marks';
import { DividerKinds, photoNode } from './nodes';
import { PASTING } from './paste';
import type { EditorHost, Labels } from './types';

const CARET_MARGIN = 40;

let schema: Schema | undefined;

const extensionsFor = (host: EditorHost, labels: Labels): Extensions => [
  StarterKit.configure({ heading: { levels: [1, 2, 3] }, code: false, codeBlock: false, link: false }),
  TaskList,
  TaskItem.configure({
    nested: true,
    a11y: { checkboxLabel: (item) => item.firstChild?.textContent || labels.taskList },
  }),
  Placeholder.configure({ placeholder: labels.placeholder }),
  ...CHOICE_MARKS,
  DividerKinds,
  photoNode(host.photoSource, labels),
  withinLimits(host.onRefused),
];

/** The editor would add this last line itself at the first touch, which would count as an edit. */
function withLastLine(document: JSONContent): JSONContent {
  const blocks = document.content ?? [];
  return blocks.at(-1)?.type === 'paragraph'
    ? document
    : { ...document, content: [...blocks, { type: 'paragraph' }] };
}

/** Null where the document does not fit the schema: Tiptap would open it as empty, to be saved over. */
export function createEditor(
  element: HTMLElement,
  json: string,
  host: EditorHost,
  labels: Labels,
): Editor | null {
  const extensions = extensionsFor(host, labels);
  const stored = JSON.parse(json);
  const content = withLastLine(stored);
  try {
    (schema ??= getSchema(extensions)).nodeFromJSON(content).check();
  } catch {
    return null;
  }
  const editor = new Editor({
    element,
    extensions,
    content,
    // The other rules would read the asterisks of a formula, or underscores, as formatting, and remove them.
    enableInputRules: ['bulletList', 'orderedList', 'taskItem', 'heading', 'blockquote', 'horizontalRule'],
    enablePasteRules: false,
    coreExtensionOptions: { clipboardTextSerializer: { blockSeparator: '\n' } },
    editorProps: {
      ...PASTING,
      scrollMargin: CARET_MARGIN,
      scrollThreshold: CARET_MARGIN,
      attributes: {
        role: 'textbox',
        'aria-multiline': 'true',
        'aria-label': labels.text,
        'data-testid': 'memo-editor',
      },
    },
    onUpdate: ({ editor: { state } }) => void host.onChange(jsonOf(state.doc)),
  });
  // iOS raises the keyboard only for a focus made while a script from the app is running, as the answer to `load`
  // is. A timer or a frame before this would lose that.
  if (isBlank(stored)) editor.view.focus();
  return editor;
}
