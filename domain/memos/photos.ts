const LONGEST_PHOTO_SIDE = 2048;
export const PHOTO_QUALITY = 0.82;

type Size = { width: number; height: number };

/** The size at which a photo is stored. A small one is never enlarged. */
export function storedSize({ width, height }: Size): Size {
  const scale = Math.min(1, LONGEST_PHOTO_SIDE / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}
