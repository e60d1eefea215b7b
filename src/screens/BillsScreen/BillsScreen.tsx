export function BillsScreen() {
  return null;
}
