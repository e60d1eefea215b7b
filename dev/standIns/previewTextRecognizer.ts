import type {TextRecognizer} from '@services/TextRecognizer';

import {getUrlParameter} from '../urlParameters';

const CANNED_LINES = [
  'GREEN MARKET',
  '2024-03-02',
  'Sourdough 5.20',
  'Olive oil 19.30',
  'TOTAL 24.50',
];

/**
 * Runs the real model, unless `?recognizer=` is `canned`, `error` or `slow`, which never resolves.
 * `?lines=A|B` replaces the canned lines.
 */
export function createPreviewTextRecognizer(): TextRecognizer {
  return {
    async recognize(imageUri, signal) {
      switch (getUrlParameter('recognizer')) {
        case 'canned':
          return {lines: getUrlParameter('lines')?.split('|') ?? CANNED_LINES, confidence: 0.98};
        case 'error':
          throw new Error('Recognition error, injected by a URL parameter');
        case 'slow':
          return new Promise(() => {});
        default: {
          const {createWebTextRecognizer} = await import('./webTextRecognizer');
          return createWebTextRecognizer().recognize(imageUri, signal);
        }
      }
    },
  };
}
