import {Button} from '@components/atoms/Button';
import {IconButton} from '@components/atoms/IconButton';
import {EmptyState} from '@components/molecules/EmptyState';
import {QueryView} from '@components/organisms/QueryView';
import {StackScreenLayout} from '@components/templates/StackScreenLayout';
import {faFileInvoice} from '@fortawesome/free-solid-svg-icons/faFileInvoice';
import {faPen} from '@fortawesome/free-solid-svg-icons/faPen';
import {useToday} from '@hooks/useDeviceState';
import {useDiscardGuard} from '@hooks/useDiscardGuard';
import type {RootScreenProps} from '@navigation/types';
import {useLoadBillDetailsQuery} from '@store/endpoints/billEndpoints';
import {useTranslation} from 'react-i18next';

import {useBillPaymentSheet} from '../partials/BillPaymentSheet';
import {BillFooter} from './partials/BillFooter';
import {BillNotices} from './partials/BillNotices';
import {BillSummary} from './partials/BillSummary';
import {PaymentHistory} from './partials/PaymentHistory';
import {TrendCard} from './partials/TrendCard';
import {UsageCard} from './partials/UsageCard';
import {useCloseAfterDeletion} from './useCloseAfterDeletion';

export function BillDetailScreen({route, navigation}: RootScreenProps<'BillDetail'>) {
  const {t} = useTranslation();
  const {billId} = route.params;
  const query = useLoadBillDetailsQuery({billId, today: useToday()});
  const bill = query.isError ? undefined : query.currentData?.bill;
  const paymentSheet = useBillPaymentSheet();
  // A notification press can close this screen from under its sheet.
  useDiscardGuard(paymentSheet.isVisible);
  useCloseAfterDeletion(query.currentData);

  return (
    <StackScreenLayout
      title={bill?.name ?? t('bills.types.bill')}
      headerAction={
        bill && (
          <IconButton
            icon={faPen}
            accessibilityLabel={t('bills.edit')}
            onPress={() => navigation.navigate('BillForm', {billId})}
          />
        )
      }
      footer={bill && <BillFooter bill={bill} onMarkPaid={paymentSheet.openSheet} />}>
      <QueryView query={query} skeleton={{cardHeights: [164, 270], rowCount: 2}}>
        {details =>
          details ? (
            <>
              <BillSummary bill={details.bill} />
              <BillNotices overview={details} />
              {details.bill.type === 'subscription' && details.bill.active && (
                <UsageCard bill={details.bill} />
              )}
              <TrendCard overview={details} />
              <PaymentHistory details={details} />
            </>
          ) : (
            <EmptyState
              illustration={{center: faFileInvoice}}
              title={t('bills.detail.missingTitle')}
              message={t('bills.detail.missingMessage')}>
              <Button label={t('common.done')} onPress={navigation.goBack} />
            </EmptyState>
          )
        }
      </QueryView>
      {paymentSheet.element}
    </StackScreenLayout>
  );
}
