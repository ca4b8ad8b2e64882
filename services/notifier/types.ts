import type { Notice, NoticeContent } from '@/domain/reminders/notices';

/** `askable` can still be prompted for; `blocked` is changed only in the system's settings. */
export type Permission = 'granted' | 'askable' | 'blocked' | 'unsupported';

export type NoticeResponse = { action: 'open' | 'done' | 'snooze'; notice: Notice };

/** The names under which the system lists each kind of notification, and those of a reminder's buttons. */
export type NotifierLabels = Record<Notice['kind'] | 'done' | 'snooze', string>;

/** Local notifications. The lists leave out the running session's standing notification. */
export interface Notifier {
  /** How many notifications may be pending at once. */
  readonly capacity: number;
  /** Comes before everything else, and again when the language changes. */
  prepare(labels: NotifierLabels): Promise<void>;
  /** Resolves to the notification's id. The end of a timer's phase has no plan. */
  schedule(planId: string | null, fireAt: number, content: NoticeContent): Promise<string>;
  cancel(id: string): Promise<void>;
  pending(): Promise<Notice[]>;
  /** Those that have rung and are still on screen. */
  shown(): Promise<Notice[]>;
  dismiss(id: string): Promise<void>;
  permission(): Promise<Permission>;
  askPermission(): Promise<Permission>;
  /** Null where the system's settings cannot be opened from here. */
  readonly openSettings: (() => Promise<void>) | null;
  /** Calls back once for each response, the one that launched the app included. Returns the way to stop. */
  onResponse(listener: (response: NoticeResponse) => void): () => void;
}
