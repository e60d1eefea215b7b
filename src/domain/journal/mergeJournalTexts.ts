/** Returns a text that keeps both: the one that contains the other, or else both in order. */
export function mergeJournalTexts(firstText: string, secondText: string): string {
  if (firstText.includes(secondText)) {
    return firstText;
  }
  return secondText.includes(firstText) ? secondText : `${firstText}\n\n${secondText}`;
}
