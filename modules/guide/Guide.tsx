import { type ReactElement, useEffect } from 'react';

import type { Anchor } from '@/components/ui/anchors';
import { useSetting } from '@/stores/settings';

import { type Step, useGuide, watchProgress } from './progress';
import { Tip } from './Tip';

/** What each step points at, by screen. On any other screen the guide waits out of sight. */
const TARGETS: Record<Step, Record<string, Anchor>> = {
  create: { Plans: 'create' },
  save: { PlanEditor: 'save' },
  checkIn: { Plans: 'checkIn' },
  focus: { Plans: 'focusTab', Focus: 'focusStart' },
};

export function Guide(): ReactElement | null {
  const done = useSetting('guideDone');
  const { step, screen } = useGuide();
  useEffect(() => (done ? undefined : watchProgress()), [done]);
  const anchor = TARGETS[step][screen ?? ''];
  return done || !anchor ? null : <Tip step={step} anchor={anchor} />;
}
