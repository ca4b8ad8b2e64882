export function CloudSection(): null {
  return null;
}
