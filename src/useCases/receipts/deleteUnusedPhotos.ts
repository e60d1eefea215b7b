import type {Services} from '@services/Services';

/** Deletes each photo that belongs to no expense, unless `isRetained` is true for it. */
export async function deleteUnusedPhotos(
  {repository, fileStorage}: Services,
  isRetained: (fileName: string) => boolean,
): Promise<void> {
  const fileNames = await fileStorage.listPhotoFileNames();
  if (fileNames.length === 0) {
    return;
  }
  // Committed first, so that no rollback can restore a row whose photo is deleted.
  await repository.receipts.deleteWithoutExpense();
  // A restore writes photos before it commits their rows. This transaction cannot overlap it.
  await repository.runTransaction(async ({receipts}) => {
    for (const fileName of await receipts.filterUnreferencedPhotos(fileNames)) {
      if (!isRetained(fileName)) {
        await fileStorage.deletePhoto(fileName);
      }
    }
  });
}
