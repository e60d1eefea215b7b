import {createReceiptDraft} from '@domain/receipts/receiptDraft';

import {generateTestId} from './builders';

export const MARKET_LINES = ['GREEN MARKET', '14 Orchard Lane', '2027-01-20', 'TOTAL 24.50'];

export function setRecognizedLines({textRecognizer}, lines) {
  textRecognizer.recognize.mockResolvedValue({lines, confidence: 0.98});
}

/** Stores a photo that no expense has yet, and returns its receipt. */
export async function addPhoto({fileStorage}) {
  const receipt = createReceiptDraft(generateTestId());
  await fileStorage.storePhoto('file:///picked/photo.jpg', receipt.imageUri);
  return receipt;
}
