/** The controls that the keyboard has visited since the last touch or click, oldest first. */
let trail: HTMLElement[] = [];

const isShown = (element: Element | null): boolean => Boolean((element as HTMLElement | null)?.offsetParent);

document.addEventListener('pointerdown', () => (trail = []), true);
document.addEventListener(
  'keydown',
  ({ target }) => {
    // Focus on a field would raise a touch screen's keyboard.
    if (!(target instanceof HTMLElement) || !target.matches('[data-press]')) return;
    trail = [...trail.filter((other) => other !== target && other.isConnected), target];
  },
  true,
);

/** Where focus was lost with the screen, sheet or dialog that held it, gives it back to the control that opened that. */
export function returnFocus(): void {
  if (trail.length === 0) return;
  requestAnimationFrame(() => {
    if (!isShown(document.activeElement)) trail.filter(isShown).at(-1)?.focus();
  });
}
