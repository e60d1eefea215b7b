import {createReceiptDraft} from '@domain/receipts/receiptDraft';
import type {ReceiptDraft} from '@domain/types';
import {useState} from 'react';

import {useRetainedPhoto} from './useRetainedPhoto';
import {useServices} from './useServices';
import {useSubmit} from './useSubmit';

export type PhotoSource = 'camera' | 'library';
export type PhotoErrorCode = 'permissionDenied' | 'cameraUnavailable' | 'photoNotStored';

interface PhotoListeners {
  onStored(receipt: ReceiptDraft): void;
  onError(errorCode: PhotoErrorCode): void;
}

/** Opens the camera or the library, and copies the photo into app storage. Cancel calls nothing. */
export function useReceiptPhotoPicker({onStored, onError}: PhotoListeners) {
  const {imagePicker, fileStorage, generateId} = useServices();
  const [latestRequest, setLatestRequest] = useState<{source: PhotoSource; fileName: string}>();
  // The file exists before the caller receives it.
  useRetainedPhoto(latestRequest?.fileName);

  async function pickAndStore(source: PhotoSource) {
    const receipt = createReceiptDraft(generateId());
    setLatestRequest({source, fileName: receipt.imageUri});
    const result = await (source === 'camera'
      ? imagePicker.capturePhoto()
      : imagePicker.pickPhoto());
    if (result.status === 'picked') {
      await fileStorage.storePhoto(result.uri, receipt.imageUri);
      onStored(receipt);
    } else if (result.status !== 'cancelled') {
      onError(result.status);
    }
  }

  const {submit, isSubmitting} = useSubmit((source: PhotoSource) =>
    pickAndStore(source).catch(() => onError('photoNotStored')),
  );
  return {
    pickPhoto: submit,
    isPicking: isSubmitting,
    latestSource: latestRequest?.source ?? 'camera',
  };
}

export type ReceiptPhotoPicker = ReturnType<typeof useReceiptPhotoPicker>;
