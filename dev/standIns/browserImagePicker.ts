import type {ImagePicker, ImagePickerResult} from '@services/ImagePicker';

import {getUrlParameter} from '../urlParameters';
import {chooseBrowserFile} from './chooseBrowserFile';

const CAMERA_RESULTS: Record<string, ImagePickerResult> = {
  cancelled: {status: 'cancelled'},
  denied: {status: 'permissionDenied'},
  unavailable: {status: 'cameraUnavailable'},
};

async function pickPhoto(): Promise<ImagePickerResult> {
  const file = await chooseBrowserFile('image/*');
  return file ? {status: 'picked', uri: URL.createObjectURL(file)} : {status: 'cancelled'};
}

/** The camera is the browser's file dialog, unless `?camera=` is a key of CAMERA_RESULTS. */
export function createBrowserImagePicker(): ImagePicker {
  return {
    pickPhoto,
    capturePhoto: async () => CAMERA_RESULTS[getUrlParameter('camera') ?? ''] ?? pickPhoto(),
  };
}
