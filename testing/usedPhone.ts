import { tidyStorage } from '@/stores/data';
import { updateSettings } from '@/stores/settings';

import { takeImage } from './phoneStorage';
import { aCheckIn, aPlan, aSeries } from './records';
import { aMemo, fill, NOW, openOn } from './stores';

/** A phone that was last used ten days ago, so that a checkpoint is due. */
export async function usedPhone() {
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
