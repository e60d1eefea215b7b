import {QueryStatus} from '@components/organisms/QueryView';
import {StackScreenLayout} from '@components/templates/StackScreenLayout';
import type {RootScreenProps} from '@navigation/types';
import {skipToken} from '@reduxjs/toolkit/query';
import {useLoadBillQuery} from '@store/endpoints/billEndpoints';
import {useTranslation} from 'react-i18next';

import {BillForm} from './partials/BillForm';

export function BillFormScreen({route}: RootScreenProps<'BillForm'>) {
  const {t} = useTranslation();
  const {billId, prefill = {}} = route.params ?? {};
  const query = useLoadBillQuery(billId ?? skipToken);
  const initialBill = billId ? query.currentData : prefill;

  return initialBill ? (
    <BillForm initialBill={initialBill} />
  ) : (
    <StackScreenLayout isForm title={t('bills.edit')}>
      <QueryStatus query={query} skeleton={{cardHeights: [120, 54, 44], rowCount: 4}} />
    </StackScreenLayout>
  );
}
