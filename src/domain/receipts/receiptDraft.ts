import type {ReceiptDraft} from '@domain/types';

/** Returns the receipt of a photo whose text has not been read. */
export function createReceiptDraft(id: string): ReceiptDraft {
  return {
    id,
    imageUri: `${id}.jpg`,
    rawText: '',
    parsedMerchant: null,
    parsedAmount: null,
    parsedDate: null,
    confidence: 0,
  };
}
