import type {Bill} from '@domain/types';
import {BillDetailScreen} from '@screens/BillDetailScreen';
import {BillFormScreen} from '@screens/BillFormScreen';

import type {ScreenMap} from '../types';

export type BillRouteParams = {
  BillDetail: {billId: string};
  BillForm: {billId?: string; prefill?: Partial<Omit<Bill, 'id'>>} | undefined;
};

export const BILL_SCREENS: ScreenMap<BillRouteParams> = {
  BillDetail: BillDetailScreen,
  BillForm: BillFormScreen,
};
