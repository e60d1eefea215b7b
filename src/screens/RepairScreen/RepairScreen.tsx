import {AppText} from '@components/atoms/AppText';
import {Button} from '@components/atoms/Button';
import {EmptyState} from '@components/molecules/EmptyState';
import {SummaryCard} from '@components/molecules/SummaryCard';
import {QueryView} from '@components/organisms/QueryView';
import {StackScreenLayout} from '@components/templates/StackScreenLayout';
import {faBroom} from '@fortawesome/free-solid-svg-icons/faBroom';
import {faCheck} from '@fortawesome/free-solid-svg-icons/faCheck';
import {faSeedling} from '@fortawesome/free-solid-svg-icons/faSeedling';
import type {RootScreenProps} from '@navigation/types';
import {RepairFindingList} from '@screens/partials/RepairFindingList';
import {useFindRepairIssuesQuery} from '@store/endpoints/repairEndpoints';
import {useTranslation} from 'react-i18next';

export function RepairScreen({navigation}: RootScreenProps<'Repair'>) {
  const {t} = useTranslation();
  const query = useFindRepairIssuesQuery();
  return (
    <StackScreenLayout title={t('repair.title')}>
      <QueryView query={query} skeleton={{cardHeights: [120, 180, 180], rowCount: 0}}>
        {({openFindings, ignoredFindings}) => (
          <>
            {openFindings.length > 0 ? (
              <SummaryCard label={t('repair.summary.label')}>
                <AppText variant="tabTitle" color="onBrand">
                  {t('repair.summary.title', {count: openFindings.length})}
                </AppText>
                <AppText variant="caption" color="onBrandMuted">
                  {t('repair.summary.message')}
                </AppText>
              </SummaryCard>
            ) : (
              <EmptyState
                illustration={{center: faCheck, sideIcons: [faBroom, faSeedling]}}
                title={t('repair.empty.title')}
                message={t('repair.empty.message')}>
                <Button label={t('common.done')} onPress={navigation.goBack} />
              </EmptyState>
            )}
            <RepairFindingList openFindings={openFindings} ignoredFindings={ignoredFindings} />
          </>
        )}
      </QueryView>
    </StackScreenLayout>
  );
}
