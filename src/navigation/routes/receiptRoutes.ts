import type {CurrencyCode} from '@domain/types';
import {ReceiptPhotoScreen} from '@screens/ReceiptPhotoScreen';
import {ScanReceiptScreen} from '@screens/ScanReceiptScreen';

import type {ScreenMap} from '../types';

export type ReceiptRouteParams = {
  /** With `openForm`, the result goes to the expense form below instead of a new one. */
  ScanReceipt: {openForm: {currency: CurrencyCode}} | undefined;
  ReceiptPhoto: {fileName: string};
};

export const RECEIPT_SCREENS: ScreenMap<ReceiptRouteParams> = {
  ScanReceipt: ScanReceiptScreen,
  ReceiptPhoto: ReceiptPhotoScreen,
};
