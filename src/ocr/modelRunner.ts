import type {InferenceSession, TensorConstructor} from 'onnxruntime-common';

import type {ModelName, OcrRuntime} from './OcrRuntime';

const SESSION_OPTIONS: Record<ModelName, InferenceSession.SessionOptions> = {
  crop: {intraOpNumThreads: 1},
  // A memory pattern is planned per input shape, and shapes seldom repeat.
  detection: {intraOpNumThreads: 2, enableMemPattern: false},
  recognition: {intraOpNumThreads: 2, enableMemPattern: false},
};

/** Owns the inference sessions of one scan. Each model loads once, at the latest on first use. */
export interface ModelRunner {
  Tensor: TensorConstructor;
  loadModel(modelName: ModelName): Promise<InferenceSession>;
  runModel(
    modelName: ModelName,
    inputs: InferenceSession.FeedsType,
  ): Promise<InferenceSession.ReturnType>;
  releaseModels(): Promise<void>;
}

/** Once `signal` is aborted, the next `runModel` rejects. */
export function createModelRunner(runtime: OcrRuntime, signal?: AbortSignal): ModelRunner {
  const sessions = new Map<ModelName, Promise<InferenceSession>>();

  function loadModel(modelName: ModelName): Promise<InferenceSession> {
    const session =
      sessions.get(modelName) ?? runtime.createSession(modelName, SESSION_OPTIONS[modelName]);
    sessions.set(modelName, session);
    return session;
  }

  return {
    Tensor: runtime.Tensor,
    loadModel,
    async runModel(modelName, inputs) {
      if (signal?.aborted) {
        throw new Error('Text recognition was aborted by signal');
      }
      return (await loadModel(modelName)).run(inputs);
    },
    async releaseModels() {
      // A model that failed to load has nothing to release.
      await Promise.allSettled(
        [...sessions.values()].map(async session => (await session).release()),
      );
    },
  };
}
