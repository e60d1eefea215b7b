export function BillField() {
  return null;
}
