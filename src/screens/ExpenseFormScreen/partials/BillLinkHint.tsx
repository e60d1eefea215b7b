import {Chip} from '@components/atoms/Chip';
import {ChipRow} from '@components/atoms/ChipRow';
import {Callout} from '@components/molecules/Callout';
import {normalizeText} from '@domain/text';
import type {Bill} from '@domain/types';
import {faLink} from '@fortawesome/free-solid-svg-icons/faLink';
import {useFormatter} from '@i18n/FormatterProvider';
import {useFindPaymentIdQuery} from '@store/endpoints/billEndpoints';
import {useTranslation} from 'react-i18next';

import {useBillLink} from '../useBillLink';
import {useExpenseField} from '../useExpenseField';
import {useSettledDueDate} from '../useSettledDueDate';

/** Keeps a new expense from counting a bill twice, either unlinked or as a second payment. */
export function BillLinkHint() {
  const {t} = useTranslation();
  const {bills, linkedBill, selectBill} = useBillLink();
  const [merchant] = useExpenseField('merchant');
  const merchantKey = normalizeText(merchant);
  const namedBill = bills.find(bill => bill.active && normalizeText(bill.name) === merchantKey);

  if (linkedBill) {
    return <ExistingPaymentNotice bill={linkedBill} />;
  }
  return namedBill ? (
    <ChipRow>
      <Chip
        variant="suggestion"
        icon={faLink}
        label={t('bills.field.suggestion', {name: namedBill.name})}
        onPress={() => selectBill(namedBill.id)}
      />
    </ChipRow>
  ) : null;
}

function ExistingPaymentNotice({bill}: {bill: Bill}) {
  const {t} = useTranslation();
  const {formatRecentDate} = useFormatter();
  const [dueDate] = useSettledDueDate(bill);
  const {currentData: paymentId} = useFindPaymentIdQuery({billId: bill.id, dueDate});
  const message = t('bills.field.alreadyPaid', {name: bill.name, date: formatRecentDate(dueDate)});
  return paymentId ? <Callout tone="notice" message={message} /> : null;
}
