import type {ModelName} from '@ocr/OcrRuntime';
import {Asset} from 'expo-asset';

import crop from '../../../assets/ocr/crop.onnx';
import detection from '../../../assets/ocr/detection.onnx';
import recognition from '../../../assets/ocr/recognition.onnx';

const MODEL_ASSETS: Record<ModelName, number> = {crop, detection, recognition};

/**
 * In a release build `downloadAsync` uses no network: on Android it copies the raw resource to the
 * cache directory, and on iOS it returns the file inside the app bundle.
 */
export async function getModelUri(modelName: ModelName): Promise<string> {
  // A new instance each time: the shared one keeps its localUri after Android clears the cache.
  const asset = new Asset(Asset.fromModule(MODEL_ASSETS[modelName]));
  const {localUri} = await asset.downloadAsync();
  if (localUri === null) {
    throw new Error(`localUri is null for modelName ${modelName}`);
  }
  return localUri;
}
