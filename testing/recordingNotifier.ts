import { type Notice, noticeOf } from '@/domain/reminders/notices';
import type { NoticeResponse, Notifier, Permission } from '@/services/notifier/types';

const freshDevice = () => ({
  held: new Map<string, Notice>(),
  onScreen: new Map<string, Notice>(),
  /** Every change that was asked of the device, such as `cancel <id>`. */
  calls: [] as string[],
  labels: null,
  permission: 'granted' as Permission,
  /** Answers the prompt that is open. */
  answer: null as ((permission: Permission) => void) | null,
  prompts: 0,
  settingsOpened: 0,
  listener: null as ((response: NoticeResponse) => void) | null,
  launchResponse: null as NoticeResponse | null,
});

/** What the phone holds. It outlives `killApp`, and is emptied before each test. */
export const device = freshDevice();

export const resetDevice = () => void Object.assign(device, freshDevice());

function deliverWhatIsDue() {
  for (const notice of device.held.values()) {
    if (notice.fireAt > Date.now()) continue;
    device.held.delete(notice.id);
    device.onScreen.set(notice.id, notice);
  }
}

/** What is still to ring, soonest first. */
export function scheduled() {
  deliverWhatIsDue();
  return [...device.held.values()].sort((a, b) => a.fireAt - b.fireAt);
}

export function onScreen() {
  deliverWhatIsDue();
  return [...device.onScreen.values()];
}

/** Taps a notification or one of its buttons. With the app closed, the response waits for its launch. */
export function respondTo(notice: Notice, action: NoticeResponse['action']) {
  if (device.listener) device.listener({ action, notice });
  else device.launchResponse = { action, notice };
}

export const recordingNotifier: Notifier = {
  capacity: 64,
  async prepare(labels) {
    device.labels = labels;
  },
  async schedule(planId, fireAt, content) {
    const notice = noticeOf(planId, fireAt, content);
    device.calls.push(`schedule ${notice.id}`);
    if (fireAt <= Date.now()) throw new Error('Scheduled in the past');
    if (!device.held.has(notice.id) && device.held.size >= this.capacity) throw new Error('No room');
    device.held.set(notice.id, notice);
    return notice.id;
  },
  async cancel(id) {
    device.calls.push(`cancel ${id}`);
    device.held.delete(id);
  },
  pending: async () => scheduled(),
  shown: async () => onScreen(),
  async dismiss(id) {
    device.calls.push(`dismiss ${id}`);
    device.onScreen.delete(id);
  },
  permission: async () => device.permission,
  async askPermission() {
    device.prompts++;
    device.permission = await new Promise((resolve) => (device.answer = resolve));
    return device.permission;
  },
  async openSettings() {
    device.settingsOpened++;
  },
  onResponse(listener) {
    const { launchResponse } = device;
    Object.assign(device, { listener, launchResponse: null });
    if (launchResponse) listener(launchResponse);
    return () => (device.listener = null);
  },
};
