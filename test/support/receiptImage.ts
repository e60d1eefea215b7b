import sharp from 'sharp';

const FONT_FILE =
  require.resolve('@expo-google-fonts/plus-jakarta-sans/500Medium/PlusJakartaSans_500Medium.ttf');
const PAPER_WIDTH = 620;
const MARGIN = 48;
const ROW_HEIGHT = 50;
const PAPER_COLOR = '#fbfaf6';
const BACKGROUND_COLOR = '#6f6a62';

/** A row with one cell is centred. Two cells are aligned left and right. */
const DEFAULT_ROWS = [
  ['CORNER MARKET'],
  ['128 Harbor Street'],
  ['2024-03-02', '14:05'],
  [],
  ['Sourdough bread', '6.50'],
  ['Olive oil', '12.00'],
  ['Apples', '4.00'],
  [],
  ['Subtotal', '22.50'],
  ['Tax', '2.00'],
  ['TOTAL', '24.50'],
  ['Cash', '30.00'],
  ['Change', '5.50'],
];

async function renderCell(text: string, rowIndex: number, alignment: number) {
  const {data, info} = await sharp({
    text: {text, font: 'Plus Jakarta Sans Medium 30', fontfile: FONT_FILE, rgba: true},
  })
    .png()
    .toBuffer({resolveWithObject: true});
  return {
    input: data,
    left: MARGIN + Math.round(alignment * (PAPER_WIDTH - 2 * MARGIN - info.width)),
    top: MARGIN + rowIndex * ROW_HEIGHT,
  };
}

/** Returns a JPEG. The default receipt is from CORNER MARKET, for 24.50, dated 2024-03-02. */
export async function renderReceiptImage({
  rows = DEFAULT_ROWS,
  rotationDegrees = 0,
} = {}): Promise<Buffer> {
  const cells = await Promise.all(
    rows.flatMap((row, rowIndex) =>
      row.map((text, columnIndex) =>
        renderCell(text, rowIndex, row.length === 1 ? 0.5 : columnIndex),
      ),
    ),
  );
  const height = 2 * MARGIN + rows.length * ROW_HEIGHT;
  const paper = await sharp({
    create: {width: PAPER_WIDTH, height, channels: 3, background: PAPER_COLOR},
  })
    .composite(cells)
    .png()
    .toBuffer();
  return sharp(paper).rotate(rotationDegrees, {background: BACKGROUND_COLOR}).jpeg().toBuffer();
}
