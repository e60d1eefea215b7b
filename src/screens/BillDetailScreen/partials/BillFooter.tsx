import {Button} from '@components/atoms/Button';
import {ButtonPair} from '@components/molecules/ButtonPair';
import type {Bill} from '@domain/types';
import {faCheck} from '@fortawesome/free-solid-svg-icons/faCheck';
import {useTranslation} from 'react-i18next';

import {useBillActions} from '../useBillActions';

export function BillFooter({bill, onMarkPaid}: {bill: Bill; onMarkPaid(bill: Bill): void}) {
  const {t} = useTranslation();
  const {requestSkip, reactivateBill} = useBillActions(bill);
  if (!bill.active) {
    return <Button label={t('bills.detail.reactivate')} onPress={reactivateBill} />;
  }
  return (
    <ButtonPair
      secondary={{label: t('bills.skip.action'), onPress: requestSkip}}
      primary={{icon: faCheck, label: t('bills.pay.action'), onPress: () => onMarkPaid(bill)}}
    />
  );
}
