import type {TextRecognizer} from '@services/TextRecognizer';

export function createNativeTextRecognizer(): TextRecognizer {
  return {
    async recognize(imageUri, signal) {
      // onnxruntime-react-native installs its JSI binding on import, which would delay start-up.
      const {nativeOcrRuntime} = await import('./ocrRuntime');
      const {createTextRecognizer} = await import('@ocr/createTextRecognizer');
      return createTextRecognizer(nativeOcrRuntime).recognize(imageUri, signal);
    },
  };
}
