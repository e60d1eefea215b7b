import {retainPhoto} from '@store/retainedPhotos';
import {useEffect} from 'react';

/** Protects the photo `fileName` from cleanup while the caller is mounted. */
export function useRetainedPhoto(fileName: string | undefined): void {
  useEffect(() => (fileName ? retainPhoto(fileName) : undefined), [fileName]);
}
