import type {BillType} from '@domain/types';
import {BillDetailScreen} from '@screens/BillDetailScreen';
import {BillFormScreen} from '@screens/BillFormScreen';

import type {ScreenMap} from '../types';

export type BillRouteParams = {
  BillDetail: {billId: string};
  /** `type` presets a new bill. */
  BillForm: {billId?: string; type?: BillType} | undefined;
};

export const BILL_SCREENS: ScreenMap<BillRouteParams> = {
  BillDetail: BillDetailScreen,
  BillForm: BillFormScreen,
};
