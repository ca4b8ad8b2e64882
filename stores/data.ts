import { create } from 'zustand';

import { type Change, changeSchema, entriesOf, mergeChanges } from '@/domain/data/change';
import { createData, type Data, TABLE_NAMES, type TableName } from '@/domain/data/data';
import { localDay } from '@/domain/dates';
import { type Device, deviceSchema } from '@/domain/entities/device';
import { deviceKey, readDevice } from '@/services/storage/deviceValues';
import { keyValue } from '@/services/storage/keyValue';
import { openRoot } from '@/services/storage/root';
import { Writer } from '@/services/storage/writer';

type DataState = {
  /** Tables change in place; `data` and each changed table get a new identity so that React notices. */
  data: Data;
  device: Device;
  /** Names the open dataset, and its photo folder. A restore changes it. */
  datasetId: string;
  /** False while only the first screen's records are in memory. */
  historyLoaded: boolean;
  saveFailing: boolean;
  /** How many stored values could not be read. */
  setAside: number;
};

export const useDataStore = create<DataState>(() => ({
  data: createData(),
  device: deviceSchema.parse({}),
  datasetId: '',
  historyLoaded: false,
  saveFailing: false,
  setAside: 0,
}));

let writer: Writer | null = null;
let deviceSetAside = 0;

function openWriter(): Writer {
  if (!writer) throw new Error('The data is not open yet');
  return writer;
}

export const getData = (): Data => useDataStore.getState().data;

export const getDevice = (): Device => useDataStore.getState().device;

function renewed(names: Iterable<TableName>): Data {
  const data = getData();
  return { ...data, ...Object.fromEntries([...names].map((name) => [name, { ...data[name] }])) };
}

/** Loads what the first screen needs. Throws, having changed nothing, where storage cannot be opened. */
export async function openData(): Promise<void> {
  const keys = await keyValue.keys();
  const [, dataset] = await openRoot(keys, localDay(Date.now()));
  const { device, setAside } = await readDevice(keys);
  deviceSetAside = setAside.length;
  writer = new Writer(dataset, (saveFailing) => {
    if (saveFailing !== useDataStore.getState().saveFailing) useDataStore.setState({ saveFailing });
  });
  useDataStore.setState({
    data: dataset.data,
    device,
    datasetId: dataset.id,
    historyLoaded: false,
    saveFailing: false,
    setAside: deviceSetAside + dataset.setAside.size,
  });
}

/** Resolves once every record is in memory. Anything that reads or rewrites the past awaits this first. */
export async function loadHistory(): Promise<void> {
  const { dataset } = openWriter();
  await dataset.loadHistory();
  const { historyLoaded, datasetId } = useDataStore.getState();
  if (historyLoaded || datasetId !== dataset.id) return;
  const setAside = deviceSetAside + dataset.setAside.size;
  useDataStore.setState({ data: renewed(TABLE_NAMES), historyLoaded: true, setAside });
}

/**
 * Shows a change at once and stores it, whole or not at all, with any memo documents (by id) that it names.
 * Throws on a record that breaks its schema. Returns the change that undoes it.
 */
export function commit(change: Change, documents: Record<string, string> = {}): Change {
  const storage = openWriter();
  const { dataset } = storage;
  const checked = changeSchema.parse(mergeChanges([change]));
  const entries = entriesOf(checked);
  if (entries.length === 0) return {};
  const undo = dataset.apply(checked);
  const replaced = (undo.put?.memos ?? []).filter(
    (memo) => dataset.data.memos.get(memo.id)?.documentId !== memo.documentId,
  );
  for (const [id, text] of Object.entries(documents)) storage.saveValue(dataset.documentKey(id), text);
  storage.saveChange(
    checked,
    replaced.map((memo) => dataset.documentKey(memo.documentId)),
  );
  useDataStore.setState({ data: renewed(new Set(entries.map((entry) => entry.table))) });
  return undo;
}

/** A memo's document as JSON text, or null where it is missing. Each version has an id of its own. */
export function readDocument(documentId: string): Promise<string | null> {
  const storage = openWriter();
  return storage.readValue(storage.dataset.documentKey(documentId));
}

export function updateDevice<N extends keyof Device>(name: N, fields: Partial<Device[N]>): void {
  const value = deviceSchema.shape[name].parse({ ...getDevice()[name], ...fields });
  useDataStore.setState({ device: { ...getDevice(), [name]: value } });
  openWriter().saveValue(deviceKey(name), JSON.stringify(value));
}

/** Resolves to whether everything committed so far is stored. */
export const flushData = (): Promise<boolean> => openWriter().flush();

export const tidyStorage = (): Promise<void> => openWriter().tidy();

/** Calls back after each change to one of the tables. Returns the way to stop. */
export const onTablesChange = (names: readonly TableName[], listener: () => void): (() => void) =>
  useDataStore.subscribe((state, before) => {
    if (names.some((name) => state.data[name] !== before.data[name])) listener();
  });
