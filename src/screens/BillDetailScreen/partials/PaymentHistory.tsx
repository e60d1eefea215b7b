import {AmountText} from '@components/atoms/AmountText';
import {Button} from '@components/atoms/Button';
import {IconTile} from '@components/atoms/IconTile';
import {Callout} from '@components/molecules/Callout';
import {ListRow} from '@components/molecules/ListRow';
import {RowGroup} from '@components/molecules/RowGroup';
import {SectionHeader} from '@components/molecules/SectionHeader';
import type {PaymentRow} from '@domain/bills/billOverview';
import {buildPaymentDefaults} from '@domain/bills/paymentDefaults';
import {calculateMedianDelayDays} from '@domain/bills/paymentPattern';
import {countDaysBetween} from '@domain/dates/calendarDate';
import {capitalizeText} from '@domain/text';
import {faChartSimple} from '@fortawesome/free-solid-svg-icons/faChartSimple';
import {faClock} from '@fortawesome/free-solid-svg-icons/faClock';
import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import {useLabels} from '@hooks/useLabels';
import {useFormatter} from '@i18n/FormatterProvider';
import {useNavigation} from '@react-navigation/native';
import type {BillDetails} from '@useCases/bills/loadBillDetails';
import {useTranslation} from 'react-i18next';

import {describeDelay} from '../mappers';

export function PaymentHistory({details}: {details: BillDetails}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {bill, recentRows, recentPayments, unrecordedDueDate} = details;
  const usualDelay = calculateMedianDelayDays(recentPayments);
  const seeAllAction = {
    label: t('common.seeAll'),
    onPress: () =>
      navigation.navigate('ExpenseList', {title: bill.name, filter: {billId: bill.id}}),
  };

  function addPastPayment() {
    // Without a billDueDate, the settled occurrence follows the date that the user picks.
    const prefill = {...buildPaymentDefaults(bill, unrecordedDueDate), billDueDate: null};
    navigation.navigate('ExpenseForm', {prefill});
  }

  return (
    <>
      <SectionHeader
        title={t('bills.payments.title')}
        action={recentRows.length > 0 ? seeAllAction : undefined}
      />
      {usualDelay !== null && (
        <Callout
          tone="neutral"
          icon={faClock}
          message={t('bills.payments.pattern', {timing: describeDelay(usualDelay, t)})}
        />
      )}
      <RowGroup>
        {recentRows.length === 0 && (
          <ListRow
            leading={<IconTile icon={faChartSimple} />}
            title={t('bills.payments.emptyTitle')}
            subtitle={t('bills.payments.emptyMessage')}
          />
        )}
        {[...recentRows].reverse().map(payment => (
          <PaymentListItem key={payment.id} payment={payment} />
        ))}
      </RowGroup>
      <Button
        variant="text"
        icon={faPlus}
        label={t('bills.payments.addPast')}
        onPress={addPastPayment}
      />
    </>
  );
}

function PaymentListItem({payment}: {payment: PaymentRow}) {
  const {t} = useTranslation();
  const {formatAmount, formatRecentDate} = useFormatter();
  const {payWithSources} = useLabels();
  const navigation = useNavigation();
  const {id, amount, currency, localDate, billDueDate, payWithId} = payment;
  const title = formatRecentDate(localDate);
  const delayText = capitalizeText(describeDelay(countDaysBetween(billDueDate, localDate), t));
  const source = payWithSources.find(candidate => candidate.id === payWithId);
  const subtitle = source ? `${delayText} · ${source.name}` : delayText;
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      trailing={<AmountText amount={amount} currency={currency} />}
      accessibilityLabel={`${title}, ${formatAmount(amount, currency)}, ${subtitle}`}
      onPress={() => navigation.navigate('ExpenseForm', {expenseId: id})}
    />
  );
}
