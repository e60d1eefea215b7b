import {AppError} from '@domain/AppError';
import type {RecognizedText, TextRecognizer} from '@services/TextRecognizer';

const TIMEOUT_MS = 15_000;

/** Rejects at the timeout or the abort of `signal`, without waiting for the recognizer to stop. */
export async function recognizeWithTimeout(
  textRecognizer: TextRecognizer,
  imageUri: string,
  signal: AbortSignal,
): Promise<RecognizedText> {
  const abortController = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  const interruption = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(
      () => reject(new AppError('timeout', `Text recognition exceeded ${TIMEOUT_MS} ms`)),
      TIMEOUT_MS,
    );
    signal.addEventListener('abort', () =>
      reject(new AppError('cancelled', 'signal was aborted during text recognition')),
    );
  });
  try {
    return await Promise.race([
      textRecognizer.recognize(imageUri, abortController.signal),
      interruption,
    ]);
  } finally {
    clearTimeout(timer);
    abortController.abort();
  }
}
