import {QueryView} from '@components/organisms/QueryView';
import {TabScreenLayout} from '@components/templates/TabScreenLayout';
import {capitalizeText} from '@domain/text';
import {useFormatter} from '@i18n/FormatterProvider';
import {useTranslation} from 'react-i18next';

import {InboxButton} from '../partials/InboxButton';
import {MoodSheet} from '../partials/MoodSheet';
import {BackupSuggestion} from './partials/BackupSuggestion';
import {DueBills} from './partials/DueBills';
import {TodayLog} from './partials/TodayLog';
import {TodaySummary} from './partials/TodaySummary';
import {useTodayScreen} from './useTodayScreen';

export function TodayScreen() {
  const {t} = useTranslation();
  const {formatDate} = useFormatter();
  const {today, query, moodSheet, actions} = useTodayScreen();
  return (
    <TabScreenLayout
      title={t('navigation.tabs.Today')}
      headerAction={<InboxButton />}
      subtitle={capitalizeText(formatDate(today, 'weekdayDayMonth'))}>
      <QueryView query={query} skeleton={{cardHeights: [170, 64]}}>
        {overview => (
          <>
            <TodaySummary overview={overview} onPressMood={actions.setMood} />
            <TodayLog overview={overview} actions={actions} />
          </>
        )}
      </QueryView>
      <DueBills />
      <BackupSuggestion />
      <MoodSheet date={today} isVisible={moodSheet.isVisible} onClose={moodSheet.hide} />
    </TabScreenLayout>
  );
}
