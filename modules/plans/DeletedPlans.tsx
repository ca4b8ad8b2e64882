export function DeletedPlans(): null {
  return null;
}
