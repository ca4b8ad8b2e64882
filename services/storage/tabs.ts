/** How this tab of a browser shares storage with others. */
export interface Tabs {
  /** Resolves once no other tab has storage open. `canLeave` is asked when another tab wants it. */
  claim(canLeave: () => Promise<boolean>): Promise<void>;
  /** Calls back where the claim is kept waiting. Returns the way to stop. */
  onWaiting(listener: () => void): () => void;
  /** Asks the tab that has storage to hand it over. */
  takeOver(): void;
  /** Asks that storage is not cleared when the device runs short of space. */
  persist(): void;
}

/** A phone runs the app once, and never clears its storage. */
export const tabs: Tabs = {
  claim: () => Promise.resolve(),
  onWaiting: () => () => undefined,
  takeOver: () => undefined,
  persist: () => undefined,
};
