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

/** `weight` is roughly how many records take as long, so that progress is even. `together` are read at once. */
const RECORD_PACE = { weight: 1, together: 100 };
const PACES: Partial<Record<ListName, typeof RECORD_PACE>> = {
  memos: { weight: 20, together: 16 },
  photos: { weight: 2_000, together: 1 },
};

const unclosed = (fields: object): string => JSON.stringify(fields).slice(0, -1);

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
  const total = lists.reduce(
    (sum, [name, items]) => sum + items.length * (PACES[name] ?? RECORD_PACE).weight,
    1,
  );
  let [done, bytes, lost] = [0, 0, 0];

  function counted(text: string): string {
    bytes += utf8Length(text);
    return text;
  }

  async function memoText(memo: MemoHead): Promise<string> {
    const { title, excerpt, documentId, ...fields } = memo;
    const richText = await options.readDocument(memo);
    if (!richText) lost++;
    const photoUris = fields.photoUris.filter(isPhotoName);
    return counted(JSON.stringify({ ...fields, photoUris, richText: richText ?? remainsOf(memo) }));
  }

  async function photoText(name: string): Promise<string | null> {
    const base64 = await options.readPhoto(name);
    if (base64 === null || base64.length >= ARCHIVE_LIMITS.valueBytes) {
      lost++;
      return null;
    }
    // Base64 is a byte to a character and needs no escapes, so the bulk of a file is never scanned.
    bytes += base64.length;
    return counted(unclosed({ name, mimeType: mimeTypeOf(name) }) + ',"base64":"') + base64 + counted('"}');
  }

  const { id, ...settings } = archive.settings;
  let piece = counted(unclosed({ schemaVersion: SCHEMA_VERSION, exportedAt: archive.exportedAt, settings }));

  async function writePiece(): Promise<void> {
    if (bytes > ARCHIVE_LIMITS.fileBytes) throw new ArchiveFault('tooLarge');
    await options.write(piece, done / total);
    piece = '';
  }

  async function writeList<T>(
    name: ListName,
    items: readonly T[],
    textOf: (item: T) => Promise<string | null> | string,
  ): Promise<void> {
    const { weight, together } = PACES[name] ?? RECORD_PACE;
    piece += counted(`,\n"${name}":[`);
    let separator = '\n';
    for (let start = 0; start < items.length; start += together) {
      const texts = await Promise.all(items.slice(start, start + together).map(textOf));
      for (const text of texts) {
        done += weight;
        if (text === null) continue;
        piece += counted(separator) + text;
        separator = ',\n';
        if (piece.length >= PIECE_CHARACTERS) await writePiece();
      }
    }
    piece += counted(']');
  }

  for (const name of RECORD_LISTS) {
    if (name === 'memos') await writeList(name, records.memos, memoText);
    else await writeList<object>(name, records[name], (record) => counted(JSON.stringify(record)));
  }
  await writeList('photos', photos, photoText);
  piece += counted('}\n');
  await writePiece();
  return lost;
}
