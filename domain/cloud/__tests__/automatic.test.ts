import { HOUR, toTimestamp } from '@/domain/dates';
import { cloudStateSchema } from '@/domain/entities/cloud';

import { isBackupDue, waitsForOtherInstall } from '../automatic';

const NOW = Date.parse('2027-01-13T14:40:00Z');
const cloud = cloudStateSchema.parse({ automatic: true, provider: 'google', installId: 'here' });
const good = { foreground: true, wifi: true, lowPower: false, premium: true, setAside: 0 };

test.each([
  [6 * HOUR - 1000, false],
  [6 * HOUR, true],
  [-HOUR, false],
  [-48 * HOUR, true],
])('a last backup %d ms ago makes one due: %s', (ago, due) => {
  expect(isBackupDue({ ...cloud, lastBackupAt: toTimestamp(NOW - ago) }, good, NOW)).toBe(due);
});

test.each([
  { foreground: false },
  { wifi: false },
  { lowPower: true },
  { premium: false },
  { setAside: 1 },
  { automatic: false },
  { provider: null },
])('%j alone holds a backup back', (change) => {
  expect(isBackupDue(cloud, good, NOW)).toBe(true);
  expect(isBackupDue({ ...cloud, ...change }, { ...good, ...change }, NOW)).toBe(false);
});

test('the newest version of another install holds backups until it is accepted', () => {
  const ours = { id: 'a', installId: 'here' };
  const theirs = { id: 'b', installId: 'there' };
  const accepted = { ...cloud, acceptedVersionId: 'b' };
  expect(waitsForOtherInstall(cloud, [])).toBe(false);
  expect(waitsForOtherInstall(cloud, [ours, theirs])).toBe(false);
  expect(waitsForOtherInstall(cloud, [theirs, ours])).toBe(true);
  expect(waitsForOtherInstall(accepted, [theirs, ours])).toBe(false);
  expect(waitsForOtherInstall(accepted, [{ ...theirs, id: 'c' }, theirs])).toBe(true);
});
