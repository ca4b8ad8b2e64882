import type { z } from 'zod';

import { timestamp } from '@/domain/entities/fields';
import type { Memo, MemoHead } from '@/domain/entities/memos';
import { type Settings, settingsSchema } from '@/domain/entities/settings';
import { documentFault, headOf, isPhotoName } from '@/domain/memos/document';

import { agreeing } from './agreement';
import {
  ARCHIVE_LIMITS,
  ArchiveFault,
  type FaultKind,
  ITEM_SCHEMAS,
  type ListName,
  LISTS,
  type Photo,
  RECORD_LISTS,
  type Records,
  REQUIRED_LISTS,
  SCHEMA_VERSION,
} from './archive';
import { type ParserLibrary, scanArchive } from './scanArchive';

export type Archive = { exportedAt: string; settings: Settings; records: Records };

/** The large values of a file, which are handed on as they are read instead of being kept. */
export type Bulk = { documents: { id: string; json: string }[]; photos: Photo[] };

export type Source = {
  size: number;
  /** The next bytes, or none at the end. */
  read(): Promise<Uint8Array>;
};

type Options = {
  library: ParserLibrary;
  newId: () => string;
  /** Called after each piece of the file, with the share read so far. */
  keep: (bulk: Bulk, share: number) => Promise<void>;
};

const DOCUMENT_FAULTS = {
  malformed: 'badValue',
  tooDeep: 'tooDeep',
  tooLarge: 'valueTooLarge',
  photoName: 'photoName',
} satisfies Record<string, FaultKind>;

function checked<T>(schema: z.ZodType<T>, value: unknown, place: string): T {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const path = result.error.issues[0]?.path ?? [];
  const found = path.reduce((within, key) => (within as Record<PropertyKey, unknown> | null)?.[key], value);
  const steps = path.map((key) => (typeof key === 'number' ? `[${key}]` : `.${String(key)}`));
  throw new ArchiveFault('badValue', place + steps.join(''), found);
}

function isBase64(text: string): boolean {
  const body = text.slice(0, text.length - (/={0,2}$/.exec(text.slice(-2))?.[0].length ?? 0));
  return text.length % 4 === 0 && !/[^A-Za-z0-9+/]/.test(body);
}

/** Checks the items of an archive's lists one by one, and gathers them. */
class Items {
  readonly records = Object.fromEntries(RECORD_LISTS.map((name) => [name, [] as unknown[]]));
  bulk: Bulk = { documents: [], photos: [] };
  private readonly seen = new Map(LISTS.map((name) => [name, new Set<string>()]));
  private count = 0;

  constructor(private readonly newId: () => string) {}

  add(list: ListName, position: number, value: unknown): void {
    if (++this.count > ARCHIVE_LIMITS.records) throw new ArchiveFault('tooMany');
    const place = `${list}[${position}]`;
    const item = checked<{ id: string } | Photo>(ITEM_SCHEMAS[list], value, place);
    const [field, name] = 'id' in item ? ['id', item.id] : ['name', item.name];
    const seen = this.seen.get(list);
    if (seen?.has(name)) throw new ArchiveFault('duplicate', `${place}.${field}`, name);
    seen?.add(name);
    if (list === 'photos') this.addPhoto(item as Photo, place);
    else this.records[list]?.push(list === 'memos' ? this.splitMemo(item as Memo, place) : item);
  }

  private addPhoto(photo: Photo, place: string): void {
    if (!isPhotoName(photo.name)) throw new ArchiveFault('photoName', `${place}.name`, photo.name);
    if (!isBase64(photo.base64))
      throw new ArchiveFault('badValue', `${place}.base64`, photo.base64.slice(0, 80));
    this.bulk.photos.push(photo);
  }

  private splitMemo(memo: Memo, place: string): MemoHead {
    const fault = documentFault(memo.richText);
    if (fault) throw new ArchiveFault(DOCUMENT_FAULTS[fault], `${place}.richText`, memo.richText);
    const badName = memo.photoUris.find((name) => !isPhotoName(name));
    if (badName !== undefined) throw new ArchiveFault('photoName', `${place}.photoUris`, badName);
    const id = this.newId();
    this.bulk.documents.push({ id, json: JSON.stringify(memo.richText) });
    return headOf(memo, id);
  }
}

/** Reads and checks a whole backup file. Rejects with an `ArchiveFault` that names the first thing wrong with it. */
export async function readArchive(source: Source, { library, newId, keep }: Options): Promise<Archive> {
  if (source.size > ARCHIVE_LIMITS.fileBytes) throw new ArchiveFault('tooLarge');
  const fields = new Map<string, unknown>();
  const lists = new Set<string>();
  const items = new Items(newId);
  // Keys come in any order, and a record is not to blame until the file is known to be of this version.
  let heldBack: unknown = null;

  const scanner = scanArchive(library, {
    field(name, value) {
      if (name === 'schemaVersion' && value !== SCHEMA_VERSION) {
        const newer = typeof value === 'number' && value > SCHEMA_VERSION;
        throw new ArchiveFault(newer ? 'newerVersion' : 'notBackup', name, value);
      }
      fields.set(name, value);
    },
    list: (name) => void lists.add(name),
    item(list, position, value) {
      try {
        if (!heldBack) items.add(list, position, value);
      } catch (fault) {
        heldBack = fault;
      }
    },
  });

  let done = 0;
  for (let bytes = await source.read(); bytes.length > 0; bytes = await source.read()) {
    scanner.write(bytes);
    if (heldBack && fields.has('schemaVersion')) throw heldBack;
    const { bulk } = items;
    items.bulk = { documents: [], photos: [] };
    await keep(bulk, (done += bytes.length) / source.size);
  }
  scanner.end();

  const missing = REQUIRED_LISTS.filter((name) => !lists.has(name));
  if (!fields.has('schemaVersion') || missing.length === REQUIRED_LISTS.length)
    throw new ArchiveFault('notBackup');
  if (missing.length > 0) throw new ArchiveFault('missingList', missing.join(', '));
  return {
    exportedAt: checked(timestamp, fields.get('exportedAt'), 'exportedAt'),
    settings: checked(settingsSchema, fields.get('settings') ?? {}, 'settings'),
    records: agreeing(items.records as unknown as Records, newId, (fault) => {
      throw fault;
    }),
  };
}
