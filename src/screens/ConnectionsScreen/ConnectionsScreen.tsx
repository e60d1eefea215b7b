import {SegmentedControl} from '@components/molecules/SegmentedControl';
import {QueryView} from '@components/organisms/QueryView';
import {StackScreenLayout} from '@components/templates/StackScreenLayout';
import {CONNECTION_PERIODS, DEFAULT_CONNECTION_PERIOD} from '@domain/insights/periods';
import {useToday} from '@hooks/useDeviceState';
import {useVisibility} from '@hooks/useVisibility';
import {useLoadConnectionsQuery} from '@store/endpoints/insightEndpoints';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {MoodSheet} from '../partials/MoodSheet';
import {ConnectionsContent} from './partials/ConnectionsContent';

export function ConnectionsScreen() {
  const {t} = useTranslation();
  const today = useToday();
  const moodSheet = useVisibility();
  const [period, setPeriod] = useState(DEFAULT_CONNECTION_PERIOD);
  const query = useLoadConnectionsQuery({period, today});
  return (
    <StackScreenLayout title={t('navigation.drawer.Connections')}>
      <SegmentedControl
        options={CONNECTION_PERIODS.map(value => ({
          value,
          label: t(`insights.connections.periods.${value}`),
        }))}
        selectedValue={period}
        onSelect={setPeriod}
      />
      <QueryView query={query} skeleton={{cardHeights: [216, 44], rowCount: 5}}>
        {connections => (
          <ConnectionsContent
            connections={connections}
            period={period}
            onSetMood={moodSheet.show}
          />
        )}
      </QueryView>
      <MoodSheet date={today} isVisible={moodSheet.isVisible} onClose={moodSheet.hide} />
    </StackScreenLayout>
  );
}
