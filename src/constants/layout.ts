export const SPACING = {gutter: 16, cardGap: 12, cardPadding: 16, summaryPadding: 20};

export const RADII = {summaryCard: 24, card: 20, button: 18, chip: 18, control: 14, sheet: 28};

export const SIZES = {
  button: 54,
  row: 62,
  iconTile: 42,
  chip: 36,
  centerButton: 56,
  touchTarget: 44,
};
