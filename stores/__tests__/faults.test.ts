import { openExisting } from '@/domain/plans/draft';
import { findOccurrence } from '@/domain/plans/occurrences';
import { withDraftSaved } from '@/domain/plans/saving';
import { thisMoment } from '@/services/ids';
import { phone, takeImage, usedBytes } from '@/testing/phoneStorage';
import { aCheckIn, aPlan, aSeries } from '@/testing/records';
import {
  aMemo,
  contents,
  exportText,
  fill,
  NOW,
  openOn,
  paragraphs,
  reopen,
  restore,
  saveMemo,
  settle,
} from '@/testing/stores';

import { undoRestore, useBackupStatus } from '../backup';
import { setCheckIn } from '../checkIns';
import {
  allowOpeningWithoutUnreadable,
  commit,
  flushData,
  getData,
  getDevice,
  getStorage,
  giveUpSetAside,
  tidyStorage,
  updateDevice,
  useDataStore,
} from '../data';
import { updateSettings } from '../settings';
import { commandTimer, endTimer, startTimer } from '../timer';

const TODAY = { planId: 'walk', occurrenceDate: '2027-01-13' };
const state = () => useDataStore.getState();
const keyOf = (part: string) => [...phone.values.keys()].find((key) => key.includes(part));

/** A phone that was last used ten days ago, so that a checkpoint is due. */
async function usedPhone() {
  jest.setSystemTime(NOW.getTime() - 20 * 86_400_000);
  await openOn();
  updateSettings({ guideDone: true });
  await fill(aSeries({ id: 'walk', date: '2027-01-01' }));
  await fill({
    plans: [
      aPlan({ id: 'tax', date: '2027-01-13' }),
      aPlan({ id: 'old', date: '2026-03-01', status: 'done' }),
    ],
    checkIns: [aCheckIn('walk', '2027-01-02'), aCheckIn('old', '2026-03-01')],
    categories: [{ id: 'ideas', name: 'Ideas' }],
    memos: [aMemo('diary', { categoryId: 'ideas', photoUris: ['a.jpg'] })],
    photos: { 'a.jpg': 'AAEC' },
  });
  jest.setSystemTime(NOW.getTime() - 10 * 86_400_000);
  await tidyStorage();
  jest.setSystemTime(NOW);
  return takeImage();
}

function splitSeries() {
  const opened = openExisting(
    getData(),
    findOccurrence(getData(), { ...TODAY, occurrenceDate: '2027-01-15' }),
  );
  commit(withDraftSaved(getData(), opened, { ...opened.draft, title: 'Run' }, 'future', thisMoment()).change);
}

const later = (act: () => unknown) => () => {
  jest.setSystemTime(Date.now() + 10 * 60_000);
  return act();
};

const DAY = [
  () => setCheckIn(TODAY, 'completed'),
  () => commit({ put: { plans: [aPlan({ notes: 'é'.repeat(6_000) })] } }),
  () => startTimer(TODAY),
  later(() => commandTimer('pause')),
  () => saveMemo(aMemo('list', { richText: paragraphs('Milk') })),
  tidyStorage,
  splitSeries,
  later(endTimer),
  () => saveMemo(aMemo('list', { richText: paragraphs('Milk', 'Eggs') })),
  () =>
    commit({
      put: { memos: [{ ...getData().memos.get('diary'), categoryId: null }] },
      remove: { categories: ['ideas'] },
    }),
  () => setCheckIn({ planId: 'tax', occurrenceDate: null }, 'failed'),
  () => setCheckIn(TODAY, null),
  () => commit({ remove: { memos: ['diary'] } }),
  later(tidyStorage),
];

type Fault = { at: number; kind: 'once' | 'lasting' | 'answerLost' };
const FAULT_KINDS = ['once', 'lasting', 'answerLost'] as const;

/**
 * Runs the steps, failing one write if asked, and takes an image before each write. A lasting fault goes on to the
 * end of the next step. Each image may hold what was last confirmed or what any step since has shown, and no mixture.
 */
async function record(start, steps: (() => unknown)[], fault?: Fault) {
  jest.setSystemTime(NOW);
  await openOn(start);
  const shown = [await contents()];
  const kills = [];
  let [writes, confirmed, faultyStep] = [0, 0, -Infinity];
  const noteKill = (name: string) => {
    // Before its fault, and well after it, a run repeats the one with no fault.
    if (!fault || shown.length <= faultyStep + 2)
      kills.push({ name, image: takeImage(), from: confirmed, to: shown.length });
  };
  phone.beforeWrite = (name) => {
    if (writes++ === fault?.at) faultyStep = shown.length;
    noteKill(name);
    const fails = fault?.kind === 'lasting' ? shown.length <= faultyStep + 1 : writes - 1 === fault?.at;
    if (fails && fault.kind !== 'answerLost') throw new Error('Write failed');
  };
  phone.afterWrite = () => {
    if (fault?.kind === 'answerLost' && writes - 1 === fault.at) throw new Error('Answer lost');
  };
  for (const step of steps) {
    await step();
    await settle();
    const stored = !state().saveFailing;
    shown.push(await contents());
    if (stored) confirmed = shown.length - 1;
  }
  phone.beforeWrite = phone.afterWrite = () => {};
  await jest.advanceTimersByTimeAsync(3_000);
  expect(state().saveFailing).toBe(false);
  kills.push({ name: 'the end', image: takeImage(), from: shown.length - 1, to: shown.length - 1 });
  return { writes, shown, kills };
}

async function expectWholeAfterKills({ kills, shown }, fault?: Fault) {
  for (const { name, image, from, to } of kills) {
    await openOn(image);
    // The launch's own clearing up must not take anything either.
    await tidyStorage();
    await reopen();
    const found = await contents();
    const allowed = shown.slice(from, to + 1);
    const expected = allowed.find((each) => JSON.stringify(each) === JSON.stringify(found));
    if (!expected) expect({ fault, name, found }).toEqual({ fault, name, found: allowed[0] });
    expect(state().setAside).toBe(0);
  }
}

async function expectWholeAtEveryWrite(start, steps) {
  const clean = await record(start, steps);
  await expectWholeAfterKills(clean);
  for (const kind of FAULT_KINDS)
    for (let at = 0; at < clean.writes; at++)
      await expectWholeAfterKills(await record(start, steps, { at, kind }), { at, kind });
  return clean;
}

describe('a failure or a kill at every write', () => {
  test('of a day loses nothing confirmed, and halves no change', async () => {
    const { kills, shown } = await expectWholeAtEveryWrite(await usedPhone(), DAY);
    for (const part of ['/log/', '/chunk/', '/start/', '/index', '/document/'])
      expect(kills.some(({ name }) => name.includes(part))).toBe(true);
    expect(shown.at(-1).repeatRules).toHaveLength(2);
    expect(shown.at(-1).focusSessions).toMatchObject([{ focusSeconds: 600 }]);
  });

  test('of two restores and an undo leaves the old data whole, or the new', async () => {
    await fill({
      plans: [aPlan({ id: 'new' })],
      memos: [aMemo('other', { photoUris: ['a.jpg'] })],
      photos: { 'a.jpg': 'BBBB' },
    });
    const file = await exportText();
    const told = (success: string, job: () => Promise<unknown>) => async () => {
      const before = state().datasetId;
      await job();
      expect(useBackupStatus.getState().outcome.kind).toBe(
        state().datasetId === before ? 'restoreFailed' : success,
      );
    };
    const restoring = told('restored', () => restore(file));
    const { shown } = await expectWholeAtEveryWrite(await usedPhone(), [
      restoring,
      told('undone', undoRestore),
      restoring,
    ]);
    expect(shown.map(({ plans }) => plans.length)).toEqual([3, 1, 3, 1]);
  });

  test('of a first launch leaves storage that opens', async () => {
    await fill({ plans: [aPlan()] });
    const rows = [...phone.values];
    for (let count = 0; count <= rows.length; count++) {
      await openOn({ ...takeImage(), values: new Map(rows.slice(0, count)) });
      expect(getData().plans.size()).toBe(count === rows.length ? 1 : 0);
    }
  });

  test("of a change larger than Android's rows leaves all of it or none", async () => {
    const plans = Array.from({ length: 40 }, () => aPlan({ notes: '漢😀'.repeat(8_000) }));
    const steps = [() => getStorage().save({ put: { plans } }, {})];
    const { kills } = await expectWholeAtEveryWrite(takeImage(), steps);
    expect(kills.map(({ name }) => name)).toContainEqual(expect.stringMatching(/#3$/));
  });
});

describe('a value that cannot be read', () => {
  test.each(['/chunk/', '/log/'])(
    '%s is set aside, never saved over, and back once it can be read',
    async (part) => {
      await openOn(await usedPhone());
      await fill({ plans: [aPlan({ id: 'recent' })] });
      const [key, whole] = [keyOf(part), await contents()];
      const sound = phone.values.get(key);
      phone.values.set(key, '{"put":{"pl');
      await reopen();
      expect(state().setAside).toBe(1);
      await fill({
        counters: [{ id: 'trip', title: 'Trip', date: '2027-05-01', type: 'trip', repeatYearly: false }],
      });
      await tidyStorage();
      expect(phone.values.get(key)).toBe('{"put":{"pl');

      phone.values.set(key, sound);
      await reopen();
      expect(state().setAside).toBe(0);
      expect(await contents()).toEqual({ ...whole, counters: [expect.objectContaining({ id: 'trip' })] });
    },
  );

  test('stays in storage once the user goes on without it', async () => {
    await openOn(await usedPhone());
    const key = keyOf('/chunk/');
    phone.values.set(key, 'x');
    await reopen();
    await giveUpSetAside();
    await tidyStorage();
    await reopen();
    expect([state().setAside, phone.values.get(key)]).toEqual([0, 'x']);
    expect(getData().plans.get('walk')).toBeDefined();
    expect(keyOf('/document/')).toBeDefined();
  });

  test.each(['root', '/index', '/start/'])('%s costs nothing, being stored twice', async (part) => {
    await openOn(await usedPhone());
    const whole = await contents();
    phone.values.set(keyOf(part), 'x');
    await reopen();
    await tidyStorage();
    expect([state().setAside, await contents()]).toEqual([0, whole]);
    expect([...phone.values.values()]).not.toContain('x');
  });

  test('keeps storage closed where it is both roots, until the user starts afresh beside it', async () => {
    const image = await usedPhone();
    image.values.set('root', 'x').set('root-copy', 'x');
    await expect(openOn(image)).rejects.toMatchObject({ reason: 'unreadable' });
    expect(phone.values).toEqual(image.values);
    allowOpeningWithoutUnreadable();
    await openOn(image);
    await tidyStorage();
    expect([...phone.values.keys()]).toEqual(expect.arrayContaining([...image.values.keys()]));
    expect(takeImage().files).toEqual(image.files);
  });

  test('is copied aside where it is a device value', async () => {
    phone.values.set('device/lock', '{"lockType":');
    await reopen();
    expect([state().setAside, getDevice().lock.lockType]).toEqual([1, 'none']);
    expect(phone.values.get(keyOf('set-aside/'))).toBe('{"lockType":');
  });
});

test('data of a newer version is left untouched', async () => {
  const image = await usedPhone();
  image.values.set('root', '{"format":2}');
  allowOpeningWithoutUnreadable();
  await expect(openOn(image)).rejects.toMatchObject({ reason: 'newerVersion' });
  expect(takeImage()).toEqual(image);
});

describe('full storage', () => {
  const storedDocuments = () => phone.written.filter(({ key }) => key.includes('/document/'));
  async function autosave(times: number) {
    for (let version = 1; version <= times; version++) {
      saveMemo(aMemo('list', { richText: paragraphs(`Version ${version}`) }));
      expect(await flushData()).toBe(false);
    }
  }

  beforeEach(() => void (phone.capacity = usedBytes()));

  test('is told, and the change is retried until it is stored', async () => {
    updateDevice('cloud', { automatic: true });
    await fill({ plans: [aPlan({ id: 'kept' })] });
    await jest.advanceTimersByTimeAsync(10_000);
    expect(state().saveFailing).toBe(true);
    phone.capacity = Infinity;
    await jest.advanceTimersByTimeAsync(3_000);
    expect(state().saveFailing).toBe(false);
    await reopen();
    expect([getData().plans.size(), getDevice().cloud.automatic]).toEqual([1, true]);
  });

  test('still lets what is not saved be exported', async () => {
    await autosave(1);
    expect(await exportText()).toContain('Version 1');
  });

  test.each([
    ['', (job) => job()],
    [' during an export', (job) => getStorage().reading(job)],
  ])('queues only the last version of a memo that is autosaved%s', async (_when, around) => {
    await around(() => autosave(20));
    phone.capacity = Infinity;
    await flushData();
    expect(storedDocuments()).toHaveLength(1);
    await reopen();
    expect((await contents()).memos).toMatchObject([{ richText: paragraphs('Version 20') }]);
  });

  test('is not filled further by the retries of a change in parts', async () => {
    phone.capacity += 700_000;
    getStorage().save(
      { put: { plans: Array.from({ length: 40 }, () => aPlan({ notes: 'x'.repeat(19_000) })) } },
      {},
    );
    await jest.advanceTimersByTimeAsync(10_000);
    phone.capacity += 200_000;
    expect(await flushData()).toBe(true);
    await reopen();
    expect(getData().plans.size()).toBe(40);
  });
});

test('a check-in writes at most 16 KB, however long the history', async () => {
  const days = Array.from({ length: 3_700 }, (_, day) =>
    new Date(Date.UTC(2017, 0, 1 + day)).toISOString().slice(0, 10),
  );
  await fill({
    ...aSeries({ id: 'walk', date: days[0], title: '漢'.repeat(200) }),
    checkIns: days.slice(0, -60).map((day) => aCheckIn('walk', day)),
  });
  await getStorage().dataset.checkpoint('2027-01-13');
  for (const occurrenceDate of days.slice(-60)) {
    phone.written = [];
    setCheckIn({ planId: 'walk', occurrenceDate }, 'completed');
    await flushData();
    expect(phone.written).toHaveLength(1);
    expect(phone.written[0].bytes).toBeLessThanOrEqual(16_000);
  }
});
