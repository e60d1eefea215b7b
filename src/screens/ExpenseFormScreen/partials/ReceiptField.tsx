export function ReceiptField() {
  return null;
}
