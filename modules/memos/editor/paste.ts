import { Fragment, Slice } from '@tiptap/pm/model';
import type { EditorProps } from '@tiptap/pm/view';

export const PASTING: EditorProps = {
  // ProseMirror's own parser drops empty lines.
  clipboardTextParser(text, $at, _plain, { state: { schema } }) {
    const lines = text
      .split(/\r\n?|\n/)
      .map((line) => schema.node('paragraph', null, line ? schema.text(line, $at.marks()) : undefined));
    return Slice.maxOpen(Fragment.from(lines));
  },
  // The editor has no tables, and the cells would run into one word: each row becomes a line.
  transformPastedHTML: (html) =>
    html.replace(/<(\/?)(?:table|thead|tbody|tfoot|tr)\b/gi, '<$1div').replace(/<(\/?)t[dh]\b/gi, ' <$1span'),
};
