import type {ScreenMap} from '../types';

export type BillRouteParams = {
  BillDetail: {billId: string};
  BillForm: {billId?: string} | undefined;
};

export const BILL_SCREENS: ScreenMap<BillRouteParams> = {};
