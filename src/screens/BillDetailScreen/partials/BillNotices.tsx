import {Callout} from '@components/molecules/Callout';
import type {BillAnomaly} from '@domain/bills/anomaly';
import type {BillOverview} from '@domain/bills/billOverview';
import {calculateYearlyEquivalent} from '@domain/bills/equivalents';
import type {PriceChange} from '@domain/bills/priceChange';
import type {Bill} from '@domain/types';
import {faCalendarDay} from '@fortawesome/free-solid-svg-icons/faCalendarDay';
import {faTag} from '@fortawesome/free-solid-svg-icons/faTag';
import {useFormatter} from '@i18n/FormatterProvider';
import Decimal from 'decimal.js';
import {useTranslation} from 'react-i18next';

import {useBillActions} from '../useBillActions';

/** One sentence for each badge that the bill can have in the list. */
export function BillNotices({overview}: {overview: BillOverview}) {
  const {t} = useTranslation();
  const {formatRecentDate} = useFormatter();
  const {bill, anomaly, priceChange, isRenewingSoon} = overview;
  return (
    <>
      {anomaly && <AnomalyNotice bill={bill} anomaly={anomaly} />}
      {priceChange && <PriceChangeNotice bill={bill} priceChange={priceChange} />}
      {isRenewingSoon && (
        <Callout
          tone="notice"
          icon={faCalendarDay}
          message={t('bills.notices.renewal', {
            date: formatRecentDate(bill.nextDueDate, 'dayMonth'),
          })}
        />
      )}
    </>
  );
}

function AnomalyNotice({bill, anomaly}: {bill: Bill; anomaly: BillAnomaly}) {
  const {t} = useTranslation();
  const {formatAmount, formatPercent} = useFormatter();
  const messageKey = anomaly.relativeDifference > 0 ? 'anomalyAbove' : 'anomalyBelow';
  const message = t(`bills.notices.${messageKey}`, {
    amount: formatAmount(anomaly.amount, bill.currency),
    percent: formatPercent(Math.abs(anomaly.relativeDifference)),
    median: formatAmount(anomaly.medianAmount, bill.currency),
  });
  return <Callout tone="notice" message={message} />;
}

function PriceChangeNotice({bill, priceChange}: {bill: Bill; priceChange: PriceChange}) {
  const {t} = useTranslation();
  const {formatAmount} = useFormatter();
  const {setExpectedAmount} = useBillActions(bill);
  const difference = Decimal.sub(priceChange.amount, priceChange.previousAmount);
  const yearlyDifference = calculateYearlyEquivalent(difference.abs().toFixed(), bill.cadence);
  const amount = formatAmount(priceChange.amount, bill.currency);
  const isExpected = new Decimal(priceChange.amount).equals(bill.expectedAmount);
  const action = {
    label: t('bills.notices.applyPrice', {amount}),
    onPress: () => setExpectedAmount(priceChange.amount),
  };
  return (
    <Callout
      tone={difference.isPositive() ? 'notice' : 'positive'}
      icon={faTag}
      message={t(difference.isPositive() ? 'bills.notices.priceUp' : 'bills.notices.priceDown', {
        amount,
        previous: formatAmount(priceChange.previousAmount, bill.currency),
        yearly: formatAmount(yearlyDifference, bill.currency),
      })}
      action={isExpected ? undefined : action}
    />
  );
}
