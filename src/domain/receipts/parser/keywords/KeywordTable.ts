export type KeywordKind =
  /** Labels of an amount. */
  | 'total'
  | 'finalTotal'
  | 'subtotal'
  | 'amount'
  | 'tax'
  | 'surcharge'
  | 'discount'
  | 'rounding'
  | 'tendered'
  | 'card'
  | 'change'
  /** Makes a total that mentions tax or a discount a real total: "total incl. tax". */
  | 'inclusive'
  /** Introduces the tax inside the total: "total includes tax". */
  | 'includedTax'
  /** Heads the table that repeats the sale by tax rate. */
  | 'taxSummary'
  /** Labels an amount that is not part of the sale: savings, points, a card's balance. */
  | 'informational'
  | 'tipSuggestion'
  | 'date'
  /** Labels a date that is not the day of the sale. */
  | 'expiry'
  /** Precedes the merchant's name on its line. */
  | 'greeting'
  /** Ends a registered company name. */
  | 'legalForm'
  | 'businessType'
  | 'address'
  /** Labels a telephone, registration or tax number. */
  | 'contact'
  /** Labels a value in the header, as in "Table 4", but can also be part of a name. */
  | 'fieldLabel'
  /** Other header text that is not a name. */
  | 'boilerplate';

/** Each value is a comma-separated list in lower case without accents. */
export type KeywordTable = Partial<Record<KeywordKind, string>> & {
  /** From January to December; spaces separate the spellings of one month. */
  months: string;
};
