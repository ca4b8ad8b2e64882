import { NavigationContext } from '@react-navigation/native';
import { useContext, useState, useSyncExternalStore } from 'react';

import type { Data, TableName } from '@/domain/data/data';
import { getData, useDataStore } from '@/stores/data';

/**
 * One value from the data: a record, an index's list or a primitive, never a newly built object.
 * A screen that is not showing sleeps through changes, and catches up when it returns.
 */
export function useData<V>(select: (data: Data) => V): V {
  const navigation = useContext(NavigationContext);
  const subscribe = (notify: () => void): (() => void) => {
    const stopFocus = navigation?.addListener('focus', notify);
    const stopData = useDataStore.subscribe(() => {
      if (navigation?.isFocused() ?? true) notify();
    });
    return () => {
      stopFocus?.();
      stopData();
    };
  };
  return useSyncExternalStore(subscribe, () => select(getData()));
}

function whenChanged(names: readonly TableName[]): (data: Data) => Data {
  let last: Data | undefined;
  return (data) => (last = last && names.every((name) => last?.[name] === data[name]) ? last : data);
}

/** All the data, with an identity that changes only when one of the named tables does. */
export function useTables(...names: TableName[]): Data {
  const [select] = useState(() => whenChanged(names));
  return useData(select);
}

export const useHistoryLoaded = (): boolean => useDataStore((state) => state.historyLoaded);
