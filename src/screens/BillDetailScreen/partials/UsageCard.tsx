import {Button} from '@components/atoms/Button';
import {ListRow} from '@components/molecules/ListRow';
import {RowGroup} from '@components/molecules/RowGroup';
import {calculateMonthlyEquivalent} from '@domain/bills/equivalents';
import type {Bill} from '@domain/types';
import {useToday} from '@hooks/useDeviceState';
import {useLastUseText} from '@hooks/useLastUseText';
import {useUsageRecorder} from '@hooks/useUsageRecorder';
import {useFormatter} from '@i18n/FormatterProvider';
import {useTranslation} from 'react-i18next';

export function UsageCard({bill}: {bill: Bill}) {
  const {t} = useTranslation();
  const {formatAmount} = useFormatter();
  const recordUsage = useUsageRecorder();
  const formatLastUse = useLastUseText();
  const today = useToday();
  const monthlyAmount = calculateMonthlyEquivalent(bill.expectedAmount, bill.cadence);

  return (
    <RowGroup>
      <ListRow
        title={formatLastUse(bill.lastUsedAt)}
        subtitle={t('bills.usage.monthly', {amount: formatAmount(monthlyAmount, bill.currency)})}
        trailing={
          bill.lastUsedAt !== today && (
            <Button
              isCompact
              variant="brand"
              label={t('bills.usage.mark')}
              onPress={() => recordUsage(bill.id, bill.lastUsedAt)}
            />
          )
        }
      />
    </RowGroup>
  );
}
