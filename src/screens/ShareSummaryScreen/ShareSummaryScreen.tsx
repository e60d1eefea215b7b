import {ErrorText} from '@components/molecules/ErrorText';
import {ExportButtons} from '@components/molecules/ExportButtons';
import {QueryView} from '@components/organisms/QueryView';
import {useToast} from '@components/organisms/Toast';
import {StackScreenLayout} from '@components/templates/StackScreenLayout';
import type {HouseholdSummary} from '@domain/household/summary';
import {useSubmit} from '@hooks/useSubmit';
import type {RootScreenProps} from '@navigation/types';
import type {ExportMethod} from '@services/FileTransfer';
import {
  useExportSummaryMutation,
  useLoadOwnSummaryQuery,
} from '@store/endpoints/householdEndpoints';
import {useTranslation} from 'react-i18next';

import {SummaryPreview} from './partials/SummaryPreview';

export function ShareSummaryScreen({route, navigation}: RootScreenProps<'ShareSummary'>) {
  const {t} = useTranslation();
  const showToast = useToast();
  const query = useLoadOwnSummaryQuery(route.params.month);
  const [exportSummary] = useExportSummaryMutation();
  const displayedSummary = query.isError ? undefined : query.currentData?.summary;

  const {submit, error} = useSubmit(async (summary: HouseholdSummary, method: ExportMethod) => {
    const result = await exportSummary({summary, method}).unwrap();
    if (result === 'completed') {
      showToast({message: t(`household.share.${method}`)});
      navigation.popTo('Household');
    }
  });

  return (
    <StackScreenLayout
      title={t('household.shareSummary')}
      footer={
        displayedSummary && (
          <>
            <ErrorText message={error && t('household.share.error')} />
            <ExportButtons
              shareLabel={t('household.share.send')}
              isDisabled={query.isFetching}
              onExport={method => submit(displayedSummary, method)}
            />
          </>
        )
      }>
      <QueryView query={query} skeleton={{cardHeights: [164]}}>
        {ownSummary => ownSummary && <SummaryPreview {...ownSummary} />}
      </QueryView>
    </StackScreenLayout>
  );
}
