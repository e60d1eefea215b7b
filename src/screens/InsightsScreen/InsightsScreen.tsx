import {QueryView} from '@components/organisms/QueryView';
import {TabScreenLayout} from '@components/templates/TabScreenLayout';
import {useToday} from '@hooks/useDeviceState';
import {useMonthPicker} from '@hooks/useMonthPicker';
import {useLoadInsightsQuery} from '@store/endpoints/insightEndpoints';
import {useTranslation} from 'react-i18next';

import {InboxButton} from '../partials/InboxButton';
import {MonthSections} from './partials/MonthSections';
import {NoSpendingState} from './partials/NoSpendingState';

export function InsightsScreen() {
  const {t} = useTranslation();
  const {month, monthTitle, openMonthSheet, monthSheetElement} = useMonthPicker();
  const query = useLoadInsightsQuery({month, today: useToday()});
  return (
    <TabScreenLayout
      title={t('navigation.tabs.Insights')}
      subtitle={monthTitle}
      onPressSubtitle={openMonthSheet}
      headerAction={<InboxButton />}>
      <QueryView query={query} skeleton={{cardHeights: [250, 68, 400], rowCount: 0}}>
        {insights =>
          insights ? (
            <MonthSections insights={insights} />
          ) : (
            <NoSpendingState
              title={t('insights.empty.title')}
              message={t('insights.empty.message')}
            />
          )
        }
      </QueryView>
      {monthSheetElement}
    </TabScreenLayout>
  );
}
