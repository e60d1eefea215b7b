import type {PhotoRecord} from '@fileFormats/archive/archiveFormat';
import type {FileStorage} from '@services/FileStorage';

import type {MergeContext} from './mergeContext';

export type PhotoDirectory = Pick<FileStorage, 'listPhotoFileNames' | 'writePhotoBase64'>;

/**
 * Returns a function that stores the photo of a merged receipt. It never overwrites the photo of a
 * receipt that existed before the merge, so a rollback has no file to restore. It does overwrite
 * a file without a receipt, which an interrupted import may have left incomplete.
 */
export async function createPhotoImporter(
  {queries, countsByTable}: MergeContext,
  photoDirectory: PhotoDirectory,
) {
  const storedFileNames = new Set(await photoDirectory.listPhotoFileNames());
  const previousReceiptIds = await queries.backup.listReceiptIds();

  return async ({receiptId, base64}: PhotoRecord): Promise<void> => {
    const receipt = await queries.receipts.findById(receiptId);
    const isNewReceipt = !previousReceiptIds.has(receiptId);
    if (receipt && (isNewReceipt || !storedFileNames.has(receipt.imageUri))) {
      await photoDirectory.writePhotoBase64(receipt.imageUri, base64);
      if (!isNewReceipt) {
        countsByTable.receipts.updated += 1;
      }
    }
  };
}
