import type {ImagePicker, ImagePickerResult} from '@services/ImagePicker';

import {getUrlParameter} from '../urlParameters';
import {chooseBrowserFile} from './chooseBrowserFile';

async function pickPhoto(): Promise<ImagePickerResult> {
  const file = await chooseBrowserFile('image/*');
  return file ? {status: 'picked', uri: URL.createObjectURL(file)} : {status: 'cancelled'};
}

/** The camera is the browser's file dialog. `?camera=denied` refuses its permission. */
export function createBrowserImagePicker(): ImagePicker {
  return {
    pickPhoto,
    capturePhoto: async () =>
      getUrlParameter('camera') === 'denied' ? {status: 'permissionDenied'} : pickPhoto(),
  };
}
