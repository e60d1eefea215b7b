export interface RecognizedText {
  /** Rows of text from top to bottom. */
  lines: string[];
  /** From 0 to 1. */
  confidence: number;
}

export interface TextRecognizer {
  /** Stops its work and rejects once `signal` is aborted. */
  recognize(imageUri: string, signal?: AbortSignal): Promise<RecognizedText>;
}
