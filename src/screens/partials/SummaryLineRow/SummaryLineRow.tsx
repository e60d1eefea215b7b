import {AmountText} from '@components/atoms/AmountText';
import {CategoryTile} from '@components/atoms/CategoryTile';
import {ListRow} from '@components/molecules/ListRow';
import type {SummaryLine} from '@domain/household/summary';
import type {CurrencyCode} from '@domain/types';
import {useHouseholdNames} from '@hooks/useHouseholdNames';
import {useFormatter} from '@i18n/FormatterProvider';
import {useTranslation} from 'react-i18next';

interface SummaryLineRowProps {
  line: SummaryLine;
  currency: CurrencyCode;
  onPress?(): void;
}

/** One total of a household summary. */
export function SummaryLineRow({line, currency, onPress}: SummaryLineRowProps) {
  const {t} = useTranslation();
  const {formatAmount} = useFormatter();
  const name = useHouseholdNames().getLineName(line);
  return (
    <ListRow
      title={name}
      subtitle={line.type === 'bill' ? t('household.bill') : undefined}
      leading={<CategoryTile category={line} />}
      trailing={<AmountText amount={line.amount} currency={currency} />}
      accessibilityLabel={`${name}, ${formatAmount(line.amount, currency)}`}
      onPress={onPress}
    />
  );
}
