import type { SessionCard } from '@/domain/widgets/sessionCard';
import type { WidgetSnapshot } from '@/domain/widgets/snapshot';

/** What the app shows outside itself. A part is null where the platform or the build lacks it. */
export type Surfaces = {
  /** Runs at launch, which on Android can be a launch with no screen, only to redraw a widget. */
  register(): void;
  homeScreen: { show(snapshot: WidgetSnapshot): Promise<void> } | null;
  /** A null card clears it. */
  lockScreen: { show(card: SessionCard | null): Promise<void> } | null;
};
