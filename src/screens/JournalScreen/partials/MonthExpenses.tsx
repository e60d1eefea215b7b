import {Chip} from '@components/atoms/Chip';
import {getMonthRange} from '@domain/dates/calendarMonth';
import type {CalendarMonth} from '@domain/types';
import {faSliders} from '@fortawesome/free-solid-svg-icons/faSliders';
import {useNavigation} from '@react-navigation/native';
import {ExpenseHistory} from '@screens/partials/ExpenseHistory';
import {ExpenseTotalCard} from '@screens/partials/ExpenseTotalCard';
import {useTranslation} from 'react-i18next';

export function MonthExpenses({month}: {month: CalendarMonth}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const filter = getMonthRange(month);
  const filterChip = (
    <Chip
      variant="onBrand"
      icon={faSliders}
      label={t('history.filters.title')}
      onPress={() =>
        navigation.navigate('ExpenseSearch', {initialFilter: filter, initialFocus: 'filters'})
      }
    />
  );
  return (
    <ExpenseHistory
      filter={filter}
      header={<ExpenseTotalCard filter={filter} accessory={filterChip} />}
    />
  );
}
