import { applyChange } from '@/domain/data/change';
import { HOUR, instantOf, localTime, MINUTE, SECOND } from '@/domain/dates';
import { focusSetupSchema } from '@/domain/entities/focus';
import { applyCommand, createTimer, NO_PLAN } from '@/domain/focus/timer';
import { aPlan, aSeries, dataWith } from '@/testing/records';

import { upcomingReminders } from '../reminders';
import { correctionsFor, TIMER_ROOM, wantedNotices } from '../wanted';

const DAY = '2027-01-13';
const NOW = instantOf(DAY, '08:00');
const WORDING = {
  reminder: ({ occurrence }, last) => ({ title: occurrence.title, body: last ? 'open the app' : '' }),
  phaseEnd: ({ phase }) => ({ title: phase, body: '' }),
};
const wanted = (data, now = NOW) => wantedNotices(data, now, 64, WORDING);
const aTimer = (setup = {}) => createTimer('timer', focusSetupSchema.parse(setup), NO_PLAN, NOW);
const crowded = () =>
  dataWith(
    ...Array.from({ length: 20 }, (_, index) =>
      aSeries({ date: DAY, startTime: `${10 + (index % 10)}:00`, reminders: [0, 5, 10, 30, 60] }),
    ),
  );

test('of 20 daily plans with 5 reminders, the soonest fit with room for the timer, and the last asks to open the app', () => {
  const data = crowded();
  const notices = wanted(data);
  const soonest = upcomingReminders(data, NOW, 500).slice(0, 64 - TIMER_ROOM);
  expect(notices.map(({ fireAt }) => fireAt)).toEqual(soonest.map(({ fireAt }) => fireAt));
  expect(new Set(notices.map(({ id }) => id)).size).toBe(notices.length);
  expect(notices.filter(({ body }) => body)).toEqual([notices.at(-1)]);
});

test('nothing asks to open the app where every reminder fits, even exactly', () => {
  const plans = Array.from({ length: 64 - TIMER_ROOM }, () => aPlan({ date: DAY, reminders: [0] }));
  expect(wanted(dataWith({ plans })).map(({ body }) => body)).toEqual(plans.map(() => ''));
});

test('a usual session pushes out no reminder, and the longest still fits whole', () => {
  const data = crowded();
  const before = wanted(data);
  applyChange(data, { put: { timers: [aTimer({ autoStartRounds: true })] } });
  expect(wanted(data).filter(({ kind }) => kind === 'reminder')).toEqual(before);

  applyChange(data, { put: { timers: [aTimer({ autoStartRounds: true, rounds: 12 })] } });
  expect(wanted(data)).toHaveLength(64);
  expect(wanted(data).filter(({ kind }) => kind === 'phaseEnd')).toHaveLength(24);
});

test('phase ends go on a pause, and come back later by its length', () => {
  const ends = (timer, now) =>
    wanted(dataWith({ timers: [timer] }), now).map(({ fireAt }) => localTime(fireAt));
  expect(ends(aTimer(), NOW)).toEqual(['08:25', '08:30']);
  const paused = applyCommand(aTimer(), 'pause', NOW + MINUTE);
  expect(ends(paused, NOW + MINUTE)).toEqual([]);
  expect(ends(applyCommand(paused, 'resume', NOW + 3 * MINUTE), NOW + 3 * MINUTE)).toEqual([
    '08:27',
    '08:32',
  ]);
});

describe('correcting the device', () => {
  const plan = aPlan({ date: DAY, startTime: '09:00', reminders: [0] });
  const [reminder] = wanted(dataWith({ plans: [plan] }));
  const [phaseEnd] = wanted(dataWith({ timers: [aTimer({ mode: 'countdown' })] }));
  const NOTHING = { cancel: [], schedule: [], dismiss: [] };
  function corrections(fields, onDevice, now, foreground = true) {
    const data = dataWith({ plans: [{ ...plan, ...fields }] });
    return correctionsFor(
      data,
      wanted(data, now),
      { pending: [], shown: [], ...onDevice },
      { now, foreground },
    );
  }

  test('touches nothing that is already right, and rewords in place', () => {
    expect(corrections({}, { pending: [reminder] }, NOW)).toEqual(NOTHING);
    expect(corrections({ title: 'New' }, { pending: [reminder] }, NOW)).toEqual({
      ...NOTHING,
      schedule: [{ ...reminder, title: 'New' }],
    });
  });

  test('after a restore at 08:00, schedules 08:30 for a 09:00 plan and cancels the old set', () => {
    const old = wanted(crowded());
    const { cancel, schedule } = corrections({ reminders: [30] }, { pending: old }, NOW);
    expect([cancel, schedule.map(({ fireAt }) => localTime(fireAt))]).toEqual([old, ['08:30']]);
  });

  test('lets a reminder that has just come due ring, unless it is settled or long past', () => {
    const late = reminder.fireAt + SECOND;
    expect(corrections({}, { pending: [reminder] }, late)).toEqual(NOTHING);
    expect(corrections({ status: 'done' }, { pending: [reminder] }, late).cancel).toEqual([reminder]);
    expect(corrections({}, { pending: [reminder] }, late + HOUR).cancel).toEqual([reminder]);
  });

  test('lets the last phase end ring where the app, awake in the background, has just saved the session', () => {
    const done = { status: 'done' };
    expect(corrections(done, { pending: [phaseEnd] }, phaseEnd.fireAt, false)).toEqual(NOTHING);
    expect(corrections(done, { pending: [phaseEnd] }, phaseEnd.fireAt, true).cancel).toEqual([phaseEnd]);
    expect(corrections(done, { pending: [phaseEnd] }, phaseEnd.fireAt - 1, false).cancel).toEqual([phaseEnd]);
  });

  test('clears from the screen what is settled or put off, and phase ends once the app is open', () => {
    const dismissed = (fields, foreground) =>
      corrections(fields, { shown: [reminder, phaseEnd] }, NOW + 5 * HOUR, foreground).dismiss;
    expect(dismissed({}, false)).toEqual([]);
    expect(dismissed({}, true)).toEqual([phaseEnd]);
    expect(dismissed({ status: 'done' }, false)).toEqual([reminder]);
    expect(dismissed({ date: '2027-01-14' }, false)).toEqual([reminder]);
  });
});
