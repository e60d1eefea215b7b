import type {ScreenMap} from '../types';

export type ReceiptRouteParams = {
  ScanReceipt: undefined;
};

export const RECEIPT_SCREENS: ScreenMap<ReceiptRouteParams> = {};
