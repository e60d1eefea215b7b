import {createTextRecognizer} from '@ocr/createTextRecognizer';
import {Tensor} from 'onnxruntime-common';

/** Two lines of text, each 40 pixels wide and 4 high. */
const RUN_EDGES = Int32Array.from([8, 9, 10, 11, 40, 41, 42, 43].flatMap(y => [y, 10, y, 50]));
const TRANSCRIPTION = {
  codePoints: {data: [65]},
  probabilities: {data: [1]},
  spaceProbabilities: {data: [0]},
};

function createFakeSession(outputs: object) {
  return {run: jest.fn().mockResolvedValue(outputs), release: jest.fn()};
}

function createFakePipeline() {
  const sessions = {
    crop: createFakeSession({}),
    detection: createFakeSession({runEdges: {data: RUN_EDGES}}),
    recognition: createFakeSession(TRANSCRIPTION),
  };
  const createSession = jest.fn(async modelName => sessions[modelName]);
  const decodeImage = async () => ({
    pixels: new Uint8Array(32 * 32 * 4),
    pixelFormat: 'RGBA',
    width: 32,
    height: 32,
  });
  return {
    sessions,
    createSession,
    recognizer: createTextRecognizer({Tensor, createSession, decodeImage}),
  };
}

describe('createTextRecognizer', () => {
  it('creates no session before the first scan', () => {
    expect(createFakePipeline().createSession).not.toHaveBeenCalled();
  });

  it.each(['crop', 'detection', 'recognition'])(
    'releases the %s session after a scan',
    async modelName => {
      const {sessions, recognizer} = createFakePipeline();

      await recognizer.recognize('receipt.jpg');

      expect(sessions[modelName].release).toHaveBeenCalledTimes(1);
    },
  );

  it('releases the session when inference fails', async () => {
    const {sessions, recognizer} = createFakePipeline();
    sessions.detection.run.mockRejectedValue(new Error('out of memory'));

    await expect(recognizer.recognize('receipt.jpg')).rejects.toThrow('out of memory');

    expect(sessions.detection.release).toHaveBeenCalledTimes(1);
  });

  it('reads no further box after the signal is aborted', async () => {
    const {sessions, recognizer} = createFakePipeline();
    const controller = new AbortController();
    sessions.recognition.run.mockImplementation(async () => {
      controller.abort();
      return TRANSCRIPTION;
    });

    await expect(recognizer.recognize('receipt.jpg', controller.signal)).rejects.toThrow('aborted');

    expect(sessions.recognition.run).toHaveBeenCalledTimes(1);
  });
});
