import {Chip} from '@components/atoms/Chip';
import {QueryView} from '@components/organisms/QueryView';
import {StackScreenLayout} from '@components/templates/StackScreenLayout';
import {COMPACT_FONT_SCALE} from '@constants/typography';
import {capitalizeText} from '@domain/text';
import {faChevronDown} from '@fortawesome/free-solid-svg-icons/faChevronDown';
import {useMonthPicker} from '@hooks/useMonthPicker';
import {useFormatter} from '@i18n/FormatterProvider';
import type {RootScreenProps} from '@navigation/types';
import {useLoadHouseholdQuery} from '@store/endpoints/householdEndpoints';
import {useTranslation} from 'react-i18next';

import {HouseholdFooter} from './partials/HouseholdFooter';
import {HouseholdOverview} from './partials/HouseholdOverview';
import {ImportErrorDialog} from './partials/ImportErrorDialog';
import {NoSummariesState} from './partials/NoSummariesState';
import {OtherMonths} from './partials/OtherMonths';
import {useSummaryImport} from './useSummaryImport';

export function HouseholdScreen({navigation}: RootScreenProps<'Household'>) {
  const {t} = useTranslation();
  const {formatMonth} = useFormatter();
  const {month, monthTitle, selectMonth, openMonthSheet, monthSheetElement} = useMonthPicker();
  const {pickSummary, errorDialogProps} = useSummaryImport(selectMonth);
  const query = useLoadHouseholdQuery(month);
  const hasReceivedSummary = query.currentData?.members.some(member => !member.isOwn);

  function openSharing() {
    const hasSelection = query.currentData?.sharingStatus !== 'noSelection';
    navigation.navigate(hasSelection ? 'ShareSummary' : 'HouseholdSelection', {month});
  }

  return (
    <>
      <StackScreenLayout
        // Another month starts at the top of the scroll view.
        key={month}
        title={t('navigation.drawer.Household')}
        headerAction={
          <Chip
            label={`${capitalizeText(formatMonth(month, 'shortMonth'))} ${month.slice(0, 4)}`}
            accessibilityLabel={t('household.chooseMonth', {month: monthTitle})}
            trailingIcon={faChevronDown}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            onPress={openMonthSheet}
          />
        }
        footer={
          hasReceivedSummary && <HouseholdFooter onShare={openSharing} onImport={pickSummary} />
        }>
        <QueryView query={query} skeleton={{cardHeights: [210, 160]}}>
          {household => (
            <>
              {hasReceivedSummary ? (
                <HouseholdOverview household={household} onShare={openSharing} />
              ) : (
                <NoSummariesState
                  household={household}
                  onShare={openSharing}
                  onImport={pickSummary}
                />
              )}
              <OtherMonths months={household.otherMonths} onSelect={selectMonth} />
            </>
          )}
        </QueryView>
      </StackScreenLayout>
      {monthSheetElement}
      <ImportErrorDialog {...errorDialogProps} onRetry={pickSummary} />
    </>
  );
}
