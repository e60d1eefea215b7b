import {AmountText} from '@components/atoms/AmountText';
import {AppText} from '@components/atoms/AppText';
import {Badge} from '@components/atoms/Badge';
import {CategoryTile} from '@components/atoms/CategoryTile';
import {MoodFace} from '@components/atoms/MoodFace';
import type {ExpenseSummary} from '@domain/expenses/expenseList';
import type {Category} from '@domain/types';
import {useFormatter} from '@i18n/FormatterProvider';
import {useTranslation} from 'react-i18next';

import {ListRow} from '../ListRow';

interface ExpenseRowProps {
  expense: ExpenseSummary;
  category: Pick<Category, 'name' | 'icon' | 'color'>;
  onPress(): void;
}

export function ExpenseRow({expense, category, onPress}: ExpenseRowProps) {
  const {t} = useTranslation();
  const {formatAmount, formatTime, homeCurrency} = useFormatter();
  const {amount, currency, homeAmount, merchant, localTime, mood} = expense;
  const title = merchant ?? category.name;
  const details = [merchant && category.name, localTime && formatTime(localTime)].filter(Boolean);
  const moodName = mood && t(`moods.names.${mood}`);
  const convertedText =
    homeAmount && currency !== homeCurrency ? `≈ ${formatAmount(homeAmount)}` : null;
  const missingRateText = homeAmount === null ? t('expenses.noRate') : null;

  return (
    <ListRow
      title={title}
      subtitle={details.join(' · ') || (moodName ?? undefined)}
      subtitleLeading={mood && <MoodFace mood={mood} size={14} />}
      leading={<CategoryTile category={category} />}
      trailing={
        <>
          <AmountText amount={amount} currency={currency} />
          {convertedText && (
            <AppText variant="caption" color="textSecondary">
              {convertedText}
            </AppText>
          )}
          {missingRateText && <Badge tone="notice" label={missingRateText} />}
        </>
      }
      accessibilityLabel={[
        title,
        formatAmount(amount, currency),
        convertedText,
        missingRateText,
        moodName,
        ...details,
      ]
        .filter(Boolean)
        .join(', ')}
      onPress={onPress}
    />
  );
}
