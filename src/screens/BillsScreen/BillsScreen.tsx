import {IconButton} from '@components/atoms/IconButton';
import {QueryView} from '@components/organisms/QueryView';
import {TabScreenLayout} from '@components/templates/TabScreenLayout';
import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import {useToday} from '@hooks/useDeviceState';
import {useSettings} from '@hooks/useSettings';
import {useNavigation} from '@react-navigation/native';
import {useLoadBillsSummaryQuery} from '@store/endpoints/billEndpoints';
import {useTranslation} from 'react-i18next';

import {NotificationsDeniedNote} from '../partials/NotificationsDeniedNote';
import {BillSections} from './partials/BillSections';
import {MonthProgressCard} from './partials/MonthProgressCard';
import {NoBillsState} from './partials/NoBillsState';

export function BillsScreen() {
  const {t} = useTranslation();
  const {areBillRemindersEnabled} = useSettings();
  const navigation = useNavigation();
  const query = useLoadBillsSummaryQuery(useToday());
  const activeCount = query.data?.overviews.filter(({bill}) => bill.active).length ?? 0;
  return (
    <TabScreenLayout
      title={t('bills.title')}
      subtitle={
        activeCount > 0 ? t('bills.activeCount', {count: activeCount}) : t('bills.subtitle')
      }
      headerAction={
        <IconButton
          icon={faPlus}
          accessibilityLabel={t('bills.add')}
          onPress={() => navigation.navigate('BillForm')}
        />
      }>
      <QueryView query={query} skeleton={{cardHeights: [158, 44], rowCount: 4}}>
        {summary =>
          summary.overviews.length === 0 ? (
            <NoBillsState />
          ) : (
            <>
              <MonthProgressCard summary={summary} />
              {areBillRemindersEnabled && activeCount > 0 && <NotificationsDeniedNote />}
              <BillSections overviews={summary.overviews} />
            </>
          )
        }
      </QueryView>
    </TabScreenLayout>
  );
}
