import type { MemoHead, RichNode } from '@/domain/entities/memos';
import { isPhotoName, utf8Length } from '@/domain/memos/document';

import { agreeing } from './agreement';
import {
  ARCHIVE_LIMITS,
  ArchiveFault,
  type ListName,
  mimeTypeOf,
  RECORD_LISTS,
  SCHEMA_VERSION,
} from './archive';
import type { Archive } from './readArchive';

type Options = {
  newId: () => string;
  /** Null where the value is lost. */
  readDocument: (memo: MemoHead) => Promise<RichNode | null>;
  readPhoto: (name: string) => Promise<string | null>;
  /** Takes each piece of the file, with the share written so far. */
  write: (piece: string, share: number) => Promise<void>;
};

const PIECE_CHARACTERS = 250_000;
/** Roughly how many records take as long as one of these, so that progress is even. */
const WEIGHTS: Partial<Record<ListName, number>> = { memos: 50, photos: 2_000 };

/** What the list still knows of a memo whose document is lost. */
const remainsOf = ({ title, excerpt }: MemoHead): RichNode => ({
  type: 'doc',
  content: [title, excerpt].map((text) => ({
    type: 'paragraph',
    content: text ? [{ type: 'text', text }] : [],
  })),
});

/** Writes a backup file in pieces, an item to a line. Resolves to how many documents and photos were lost. */
export async function writeArchive(archive: Archive, options: Options): Promise<number> {
  const records = agreeing(archive.records, options.newId);
  const photos = [...new Set(records.memos.flatMap((memo) => memo.photoUris))].filter(isPhotoName);
  const lists = [...RECORD_LISTS.map((name) => [name, records[name]] as const), ['photos', photos] as const];
  if (lists.reduce((sum, [, items]) => sum + items.length, 0) > ARCHIVE_LIMITS.records)
    throw new ArchiveFault('tooMany');
  const total = lists.reduce((sum, [name, items]) => sum + items.length * (WEIGHTS[name] ?? 1), 1);
  let [done, bytes, lost] = [0, 0, 0];

  async function wholeMemo(memo: MemoHead): Promise<object> {
    const { title, excerpt, documentId, ...fields } = memo;
    const richText = await options.readDocument(memo);
    if (!richText) lost++;
    return {
      ...fields,
      photoUris: fields.photoUris.filter(isPhotoName),
      richText: richText ?? remainsOf(memo),
    };
  }

  async function wholePhoto(name: string): Promise<object | null> {
    const base64 = await options.readPhoto(name);
    if (base64 !== null && base64.length < ARCHIVE_LIMITS.valueBytes)
      return { name, mimeType: mimeTypeOf(name), base64 };
    lost++;
    return null;
  }

  const { id, ...settings } = archive.settings;
  let piece = JSON.stringify({
    schemaVersion: SCHEMA_VERSION,
    exportedAt: archive.exportedAt,
    settings,
  }).slice(0, -1);

  async function writePiece(): Promise<void> {
    if ((bytes += utf8Length(piece)) > ARCHIVE_LIMITS.fileBytes) throw new ArchiveFault('tooLarge');
    await options.write(piece, done / total);
    piece = '';
  }

  for (const [name, items] of lists) {
    piece += `,\n"${name}":[`;
    let separator = '\n';
    for (const item of items) {
      done += WEIGHTS[name] ?? 1;
      const whole =
        name === 'memos'
          ? await wholeMemo(item as MemoHead)
          : typeof item === 'string'
            ? await wholePhoto(item)
            : item;
      if (!whole) continue;
      piece += separator + JSON.stringify(whole);
      separator = ',\n';
      if (piece.length >= PIECE_CHARACTERS) await writePiece();
    }
    piece += ']';
  }
  piece += '}\n';
  await writePiece();
  return lost;
}
