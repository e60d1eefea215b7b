import {NavigationRow} from '@components/molecules/NavigationRow';
import {RowGroup} from '@components/molecules/RowGroup';
import {SectionHeader} from '@components/molecules/SectionHeader';
import {QueryView} from '@components/organisms/QueryView';
import {StackScreenLayout} from '@components/templates/StackScreenLayout';
import {faBroom} from '@fortawesome/free-solid-svg-icons/faBroom';
import {faRightLeft} from '@fortawesome/free-solid-svg-icons/faRightLeft';
import type {RootScreenProps} from '@navigation/types';
import {DataTransferSection} from '@screens/partials/DataTransferSection';
import {RepairFindingList} from '@screens/partials/RepairFindingList';
import {useLoadDataStatusQuery} from '@store/endpoints/repairEndpoints';
import {useTranslation} from 'react-i18next';

import {DataStatusCard} from './partials/DataStatusCard';

export function DataSyncScreen({navigation}: RootScreenProps<'DataSync'>) {
  const {t} = useTranslation();
  const query = useLoadDataStatusQuery();
  return (
    <StackScreenLayout title={t('navigation.drawer.DataSync')}>
      <QueryView query={query} skeleton={{cardHeights: [148], rowCount: 0}}>
        {status => (
          <>
            <DataStatusCard status={status} />
            <RepairFindingList openFindings={status.missingRateFindings} />
          </>
        )}
      </QueryView>

      <SectionHeader title={t('repair.upkeep')} />
      <RowGroup>
        <NavigationRow
          icon={faBroom}
          color="cyan"
          title={t('repair.run')}
          subtitle={t('repair.description')}
          onPress={() => navigation.navigate('Repair')}
        />
        <NavigationRow
          icon={faRightLeft}
          color="amber"
          title={t('settings.rates.title')}
          onPress={() => navigation.navigate('ExchangeRates')}
        />
      </RowGroup>

      <DataTransferSection />
    </StackScreenLayout>
  );
}
