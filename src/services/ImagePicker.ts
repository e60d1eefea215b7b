export type ImagePickerResult =
  | {status: 'picked'; uri: string}
  | {status: 'cancelled' | 'permissionDenied' | 'cameraUnavailable'};

export interface ImagePicker {
  capturePhoto(): Promise<ImagePickerResult>;
  pickPhoto(): Promise<ImagePickerResult>;
}
