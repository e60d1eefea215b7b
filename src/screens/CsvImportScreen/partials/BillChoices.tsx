import {CategoryTile} from '@components/atoms/CategoryTile';
import {IconTile} from '@components/atoms/IconTile';
import {Callout} from '@components/molecules/Callout';
import {ChoiceRow} from '@components/molecules/ChoiceRow';
import {RowGroup} from '@components/molecules/RowGroup';
import {SectionHeader} from '@components/molecules/SectionHeader';
import type {BillLink} from '@domain/csvImport/billLinks';
import type {ExpenseImportPlan} from '@domain/csvImport/importPlan';
import type {RecurringPayment} from '@domain/csvImport/recurringPayments';
import {faFileInvoice} from '@fortawesome/free-solid-svg-icons/faFileInvoice';
import {faRepeat} from '@fortawesome/free-solid-svg-icons/faRepeat';
import {useLabels} from '@hooks/useLabels';
import {useFormatter} from '@i18n/FormatterProvider';
import {useTranslation} from 'react-i18next';

import {toggleId} from '../mappers';
import type {PlanProps} from '../types';

export function BillChoices({
  plan: {billLinks, recurringPayments},
  choices: {linkedBillIds, newBillKeys},
  onChange,
}: PlanProps<ExpenseImportPlan>) {
  const {t} = useTranslation();
  const {formatAmount} = useFormatter();
  const {getCategory} = useLabels();

  function renderLink({bill, payments}: BillLink) {
    const merchant = payments[0]?.merchant;
    const details = [
      t('csv.bills.payments', {count: payments.length}),
      merchant !== bill.name && merchant,
    ];
    return (
      <ChoiceRow
        key={bill.id}
        role="checkbox"
        leading={<CategoryTile category={getCategory(bill.categoryId)} />}
        title={bill.name}
        subtitle={details.filter(Boolean).join(' · ')}
        isSelected={linkedBillIds.has(bill.id)}
        onPress={() => onChange({linkedBillIds: toggleId(linkedBillIds, bill.id)})}
      />
    );
  }

  function renderOffer({key, bill, payments}: RecurringPayment) {
    const details = [
      t(`csv.bills.cadences.${bill.cadence}`, {
        amount: formatAmount(bill.expectedAmount, bill.currency),
      }),
      t('csv.bills.payments', {count: payments.length}),
      !bill.active && t('csv.bills.ended'),
    ];
    return (
      <ChoiceRow
        key={key}
        role="checkbox"
        leading={<IconTile icon={bill.type === 'subscription' ? faRepeat : faFileInvoice} />}
        title={bill.name}
        subtitle={details.filter(Boolean).join(' · ')}
        isSelected={newBillKeys.has(key)}
        onPress={() => onChange({newBillKeys: toggleId(newBillKeys, key)})}
      />
    );
  }

  return (
    <>
      {billLinks.length > 0 && (
        <>
          <SectionHeader title={t('csv.bills.linkTitle')} />
          <RowGroup>{billLinks.map(renderLink)}</RowGroup>
        </>
      )}
      {recurringPayments.length > 0 && (
        <>
          <SectionHeader title={t('csv.bills.offerTitle')} />
          <Callout message={t('csv.bills.offerMessage')} />
          <RowGroup>{recurringPayments.map(renderOffer)}</RowGroup>
        </>
      )}
    </>
  );
}
