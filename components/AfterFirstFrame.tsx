import { type ReactNode, useDeferredValue } from 'react';

/** For the lower part of a screen: it is drawn after the rest, in slices, so that the tap does not wait for it. */
export function AfterFirstFrame({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) && children;
}
