import { useEffect } from 'react';

import { expiredMemos } from '@/domain/memos/deleted';
import { useToday } from '@/stores/clock';
import { getData, useDataStore } from '@/stores/data';

import { sweepPhotos } from './photos';
import { purgeMemos } from './removal';
import { loadMemos } from './saving';

async function keepUp(datasetId: string): Promise<void> {
  await loadMemos();
  purgeMemos(expiredMemos(getData().memos.all(), Date.now()).map((memo) => memo.id));
  await sweepPhotos(datasetId);
}

/** Once a day: recovers unsaved words, empties what has expired in Recently deleted, and removes unused photos. */
export function useMemoUpkeep(): void {
  const today = useToday();
  const datasetId = useDataStore((state) => state.datasetId);
  useEffect(() => void keepUp(datasetId), [today, datasetId]);
}
