import {mkdirSync, writeFileSync} from 'node:fs';
import path from 'node:path';

import {onnx} from 'onnx-proto';

import {buildCropModel} from './cropModel';
import {buildDetectionModel} from './detectionModel';
import {buildRecognitionModel} from './recognitionModel';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../assets/ocr');

function writeModel(fileName: string, model: onnx.ModelProto): void {
  writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), onnx.ModelProto.encode(model).finish());
}

mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
writeModel('crop.onnx', buildCropModel());
writeModel('detection.onnx', buildDetectionModel());
writeModel('recognition.onnx', buildRecognitionModel());
