import { z } from 'zod';

import { type Data, type RecordOf, SCHEMAS, TABLE_NAMES, type TableName } from './data';
import type { Identified, Table } from './table';

/** Records to remove, then records to add or replace. A change is stored whole or not at all. */
export type Change = {
  put?: { [T in TableName]?: readonly RecordOf<T>[] };
  remove?: { [T in TableName]?: readonly string[] };
};

/** One record's part in a change. A null record is a removal. */
export type Entry = { table: TableName; id: string; record: Identified | null };

export const changeSchema = z.strictObject({
  put: z.strictObject(
    Object.fromEntries(TABLE_NAMES.map((name) => [name, z.array(SCHEMAS[name]).optional()])),
  ),
  remove: z.partialRecord(z.enum(TABLE_NAMES), z.array(z.string())),
}) as z.ZodType<Change>;

export const tableOf = (data: Data, name: TableName): Table<Identified> => data[name];

export const entryKey = ({ table, id }: Pick<Entry, 'table' | 'id'>): string => `${table}/${id}`;

export function entriesOf(change: Change): Entry[] {
  const entries: Entry[] = [];
  for (const table of TABLE_NAMES) {
    for (const id of change.remove?.[table] ?? []) entries.push({ table, id, record: null });
    for (const record of change.put?.[table] ?? []) entries.push({ table, id: record.id, record });
  }
  return entries;
}

/** Where two entries name the same record, the later one holds. */
export function changeOf(entries: Iterable<Entry>): Required<Change> {
  const latest = new Map<string, Entry>();
  for (const entry of entries) latest.set(entryKey(entry), entry);
  const put: Partial<Record<TableName, Identified[]>> = {};
  const remove: Partial<Record<TableName, string[]>> = {};
  for (const { table, id, record } of latest.values()) {
    if (record) (put[table] ??= []).push(record);
    else (remove[table] ??= []).push(id);
  }
  return { put, remove } as Required<Change>;
}

export const mergeChanges = (changes: readonly Change[]): Required<Change> =>
  changeOf(changes.flatMap(entriesOf));

export function applyEntry(data: Data, { table, id, record }: Entry): void {
  if (record) tableOf(data, table).put(record);
  else tableOf(data, table).remove(id);
}

/** Changes the tables in place, and returns the change that undoes this one. */
export function applyChange(data: Data, change: Change): Change {
  const entries = entriesOf(change);
  const before = entries.map((entry) => ({
    ...entry,
    record: tableOf(data, entry.table).get(entry.id) ?? null,
  }));
  for (const entry of entries) applyEntry(data, entry);
  return changeOf(before);
}
