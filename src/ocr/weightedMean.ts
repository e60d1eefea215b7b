/** Returns 0 when the weights sum to 0. */
export function calculateWeightedMean<Item>(
  items: Item[],
  getValue: (item: Item) => number,
  getWeight: (item: Item) => number,
): number {
  let weightedSum = 0;
  let totalWeight = 0;
  for (const item of items) {
    const weight = getWeight(item);
    weightedSum += weight * getValue(item);
    totalWeight += weight;
  }
  return totalWeight === 0 ? 0 : weightedSum / totalWeight;
}
