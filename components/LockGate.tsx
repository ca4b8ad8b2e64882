import type { ReactNode } from 'react';

import { useMemoAccess } from '@/stores/lock';

type Props = { children: ReactNode; inline?: boolean };

/**
 * Mounts its children only while memos are unlocked. Put it inside a `Screen`, under the header, where it fills
 * the rest; with `inline` it is one row.
 */
export function LockGate({ children }: Props): ReactNode {
  return useMemoAccess() === 'open' ? children : null;
}
