import {createReceiptDraft} from '@domain/receipts/receiptDraft';

import {generateTestId} from './builders';
import {createTestServices} from './createTestServices';

export const MARKET_LINES = ['GREEN MARKET', '14 Orchard Lane', '2027-01-20', 'TOTAL 24.50'];

export function setRecognizedLines({textRecognizer}, lines) {
  textRecognizer.recognize.mockResolvedValue({lines, confidence: 0.98});
}

/** Returns services that recognize MARKET_LINES. */
export async function createScanServices() {
  const services = await createTestServices();
  setRecognizedLines(services, MARKET_LINES);
  return services;
}

/** Stores a photo that no expense has yet, and returns its receipt. */
export async function addPhoto({fileStorage}) {
  const receipt = createReceiptDraft(generateTestId());
  await fileStorage.storePhoto('file:///picked/photo.jpg', receipt.imageUri);
  return receipt;
}
