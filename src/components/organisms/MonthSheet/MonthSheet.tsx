import {AppText} from '@components/atoms/AppText';
import {Button} from '@components/atoms/Button';
import {IconButton} from '@components/atoms/IconButton';
import {offsetMonth} from '@domain/dates/calendarMonth';
import {capitalizeText} from '@domain/text';
import type {CalendarMonth} from '@domain/types';
import {faChevronLeft} from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import {faChevronRight} from '@fortawesome/free-solid-svg-icons/faChevronRight';
import {useFormatter} from '@i18n/FormatterProvider';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Sheet, SheetBody, type SheetControlProps} from '../Sheet';

interface MonthGridProps {
  selectedMonth: CalendarMonth;
  latestMonth: CalendarMonth;
  onSelect(month: CalendarMonth): void;
}

export function MonthSheet({
  isVisible,
  onClose,
  onSelect,
  ...gridProps
}: SheetControlProps & MonthGridProps) {
  const {t} = useTranslation();
  return (
    <Sheet isVisible={isVisible} onClose={onClose} title={t('common.month.choose')}>
      <MonthGrid
        {...gridProps}
        onSelect={month => {
          onClose();
          onSelect(month);
        }}
      />
    </Sheet>
  );
}

function MonthGrid({selectedMonth, latestMonth, onSelect}: MonthGridProps) {
  const {t} = useTranslation();
  const {formatMonth} = useFormatter();
  const [year, setYear] = useState(Number(selectedMonth.slice(0, 4)));
  const months = Array.from({length: 12}, (_, index) => offsetMonth(`${year}-01`, index));
  return (
    <SheetBody>
      <View style={styles.yearRow}>
        <IconButton
          icon={faChevronLeft}
          background="surfaceMuted"
          accessibilityLabel={t('common.month.previousYear')}
          onPress={() => setYear(year - 1)}
        />
        <AppText variant="section">{year}</AppText>
        <IconButton
          icon={faChevronRight}
          background="surfaceMuted"
          accessibilityLabel={t('common.month.nextYear')}
          isDisabled={`${year + 1}-01` > latestMonth}
          onPress={() => setYear(year + 1)}
        />
      </View>
      <View style={styles.grid}>
        {months.map(month => (
          <Button
            key={month}
            variant={month === selectedMonth ? 'primary' : 'muted'}
            label={capitalizeText(formatMonth(month, 'shortMonth'))}
            accessibilityLabel={formatMonth(month)}
            isDisabled={month > latestMonth}
            onPress={() => onSelect(month)}
            style={styles.month}
          />
        ))}
      </View>
    </SheetBody>
  );
}

const styles = StyleSheet.create({
  yearRow: {flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between'},
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
  month: {flexBasis: '30%', flexGrow: 1, paddingHorizontal: 4},
});
