export function DueBills() {
  return null;
}
