/** A phone's system puts focus back by itself. */
export function returnFocus(): void {}
