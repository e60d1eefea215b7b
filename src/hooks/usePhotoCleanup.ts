import {useDeleteUnusedPhotosMutation} from '@store/endpoints/receiptEndpoints';
import {subscribeToPhotoReleases} from '@store/retainedPhotos';
import {useEffect} from 'react';
import {useDebouncedCallback} from 'use-debounce';

import {useAppStateListener} from './useAppStateListener';

/** Lets the queries of the screen that is opening run first. */
const CLEANUP_DELAY_MS = 1000;

/**
 * Deletes unused photos after launch, after a photo is released and when the app state changes.
 * A run that rejects is completed by the next one.
 */
export function usePhotoCleanup(): void {
  const [deleteUnusedPhotos] = useDeleteUnusedPhotosMutation();
  const scheduleCleanup = useDebouncedCallback(() => deleteUnusedPhotos(), CLEANUP_DELAY_MS);

  useAppStateListener(() => scheduleCleanup());
  useEffect(() => {
    scheduleCleanup();
    return subscribeToPhotoReleases(scheduleCleanup);
  }, [scheduleCleanup]);
}
