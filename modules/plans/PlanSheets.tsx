export function PlanSheets(): null {
  return null;
}
