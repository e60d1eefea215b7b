export function MonthStats() {
  return null;
}
