import {QueryStatus} from '@components/organisms/QueryView';
import {StackScreenLayout} from '@components/templates/StackScreenLayout';
import type {RootScreenProps} from '@navigation/types';
import {useLoadShareOptionsQuery} from '@store/endpoints/householdEndpoints';
import {useTranslation} from 'react-i18next';

import {SelectionForm} from './partials/SelectionForm';

export function HouseholdSelectionScreen({route}: RootScreenProps<'HouseholdSelection'>) {
  const {t} = useTranslation();
  const {month} = route.params;
  const query = useLoadShareOptionsQuery(month);
  if (!query.currentData) {
    return (
      <StackScreenLayout isForm title={t('household.selection.title')}>
        <QueryStatus query={query} skeleton={{cardHeights: [80], rowCount: 6}} />
      </StackScreenLayout>
    );
  }
  const {profile, options} = query.currentData;
  return <SelectionForm month={month} profile={profile} options={options} />;
}
