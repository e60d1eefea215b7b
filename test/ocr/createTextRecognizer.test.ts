import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

import {parseReceipt} from '@domain/receipts/parser/parseReceipt';

import {createRealTextRecognizer} from '../support/realTextRecognizer';
import {renderReceiptImage} from '../support/receiptImage';

const EXPECTED_LINES = [
  'CORNER MARKET',
  '128 Harbor Street',
  '2024-03-02 14:05',
  'Sourdough bread 6.50',
  'Olive oil 12.00',
  'Apples 4.00',
  'Subtotal 22.50',
  'Tax 2.00',
  'TOTAL 24.50',
  'Cash 30.00',
  'Change 5.50',
];

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'receipt-'));

afterAll(() => rmSync(temporaryDirectory, {recursive: true}));

function recognizeImage(contents: Buffer) {
  const filePath = path.join(temporaryDirectory, `${crypto.randomUUID()}.jpg`);
  writeFileSync(filePath, contents);
  return createRealTextRecognizer().recognize(filePath);
}

describe('recognize with the real model', () => {
  it('returns every row of a clear receipt in reading order', async () => {
    const {lines} = await recognizeImage(await renderReceiptImage());

    expect(lines).toEqual(EXPECTED_LINES);
  });

  it('reports high confidence for a clear receipt', async () => {
    const {confidence} = await recognizeImage(await renderReceiptImage());

    expect(confidence).toBeGreaterThan(0.9);
  });

  it.each([0, 90, 180, 270, 6, -8, 25, 135])(
    'reads a receipt rotated by %d°',
    async rotationDegrees => {
      const {lines} = await recognizeImage(await renderReceiptImage({rotationDegrees}));

      expect(parseReceipt(lines, {languageTag: 'en-US', today: '2024-03-10'})).toMatchObject({
        merchant: 'CORNER MARKET',
        date: '2024-03-02',
        total: '24.50',
      });
    },
  );

  it('returns no lines for a blank image', async () => {
    const result = await recognizeImage(await renderReceiptImage({rows: []}));

    expect(result).toEqual({lines: [], confidence: 0});
  });

  it('rejects a corrupt file', async () => {
    await expect(recognizeImage(Buffer.from('not an image'))).rejects.toThrow(
      'unsupported image format',
    );
  });
});
