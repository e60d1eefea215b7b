import {Button} from '@components/atoms/Button';
import {ListRow} from '@components/molecules/ListRow';
import {RowGroup} from '@components/molecules/RowGroup';
import {calculateMonthlyEquivalent} from '@domain/bills/equivalents';
import {countDaysBetween} from '@domain/dates/calendarDate';
import type {Bill} from '@domain/types';
import {useToday} from '@hooks/useDeviceState';
import {useFormatter} from '@i18n/FormatterProvider';
import {useTranslation} from 'react-i18next';

import {useBillActions} from '../useBillActions';

export function UsageCard({bill}: {bill: Bill}) {
  const {t} = useTranslation();
  const {formatAmount} = useFormatter();
  const {markUsed} = useBillActions(bill);
  const today = useToday();
  const monthlyAmount = calculateMonthlyEquivalent(bill.expectedAmount, bill.cadence);

  function describeLastUse(): string {
    if (bill.lastUsedAt === null) {
      return t('bills.usage.none');
    }
    const count = countDaysBetween(bill.lastUsedAt, today);
    return count > 0 ? t('bills.usage.daysAgo', {count}) : t('bills.usage.today');
  }

  return (
    <RowGroup>
      <ListRow
        title={describeLastUse()}
        subtitle={t('bills.usage.monthly', {amount: formatAmount(monthlyAmount, bill.currency)})}
        trailing={
          bill.lastUsedAt !== today && (
            <Button isCompact variant="brand" label={t('bills.usage.mark')} onPress={markUsed} />
          )
        }
      />
    </RowGroup>
  );
}
