import {IconButton} from '@components/atoms/IconButton';
import {SegmentedControl} from '@components/molecules/SegmentedControl';
import {TabScreenLayout} from '@components/templates/TabScreenLayout';
import {faMagnifyingGlass} from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import {useMonthPicker} from '@hooks/useMonthPicker';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {MonthDays} from './partials/MonthDays';
import {MonthExpenses} from './partials/MonthExpenses';

const SECTIONS = ['days', 'expenses'] as const;

export function JournalScreen() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {month, monthTitle, openMonthSheet, monthSheetElement} = useMonthPicker();
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('days');
  return (
    <TabScreenLayout
      isScrollable={false}
      title={t('navigation.tabs.Journal')}
      subtitle={monthTitle}
      onPressSubtitle={openMonthSheet}
      headerAction={
        <IconButton
          icon={faMagnifyingGlass}
          accessibilityLabel={t('history.search')}
          onPress={() => navigation.navigate('ExpenseSearch', {initialFocus: 'search'})}
        />
      }>
      <SegmentedControl
        options={SECTIONS.map(value => ({value, label: t(`journal.${value}`)}))}
        selectedValue={section}
        onSelect={setSection}
      />
      {section === 'days' ? (
        <MonthDays key={month} month={month} />
      ) : (
        <MonthExpenses key={month} month={month} />
      )}
      {monthSheetElement}
    </TabScreenLayout>
  );
}
