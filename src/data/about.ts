/** Equals `version` in package.json, which is not bundled. */
export const APP_VERSION = '1.0.0';

export const THIRD_PARTY_CREDITS = [
  {name: 'Font Awesome Free', purpose: 'icons', attribution: 'Fonticons, Inc. · CC BY 4.0'},
  {name: 'Plus Jakarta Sans', purpose: 'typeface', attribution: 'Tokotype · SIL OFL 1.1'},
  {name: 'PaddleOCR PP-OCRv4', purpose: 'receiptReading', attribution: 'PaddlePaddle · Apache 2.0'},
  {name: 'ONNX Runtime', purpose: 'receiptReading', attribution: 'Microsoft · MIT'},
  {name: 'currency-api', purpose: 'rates', attribution: 'fawazahmed0'},
  {name: 'SQLite', purpose: 'storage', attribution: 'sqlite.org'},
  {name: 'Notifee', purpose: 'reminders', attribution: 'Invertase · Apache 2.0'},
  {name: 'React Native', purpose: 'framework', attribution: 'Meta · MIT'},
  {name: 'Expo', purpose: 'framework', attribution: '650 Industries · MIT'},
] as const;
