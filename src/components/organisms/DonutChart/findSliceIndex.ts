/**
 * Returns the index of the slice in the direction of (`x`, `y`) from the center, or -1.
 * `shares` sum to 1 and run clockwise from the top, and `y` grows downwards.
 */
export function findSliceIndex(shares: readonly number[], x: number, y: number): number {
  const turnFraction = (Math.atan2(x, -y) / (2 * Math.PI) + 1) % 1;
  let cumulativeShare = 0;
  return shares.findIndex(share => {
    cumulativeShare += share;
    return turnFraction < cumulativeShare;
  });
}
