import {AppText} from '@components/atoms/AppText';
import {Callout} from '@components/molecules/Callout';
import {ErrorText} from '@components/molecules/ErrorText';
import {ExportButtons} from '@components/molecules/ExportButtons';
import {RowGroup} from '@components/molecules/RowGroup';
import {SectionHeader} from '@components/molecules/SectionHeader';
import {SummaryCard} from '@components/molecules/SummaryCard';
import {ProgressCard} from '@components/organisms/ProgressCard';
import {QueryView} from '@components/organisms/QueryView';
import {StackScreenLayout} from '@components/templates/StackScreenLayout';
import {faFileExport} from '@fortawesome/free-solid-svg-icons/faFileExport';
import {faTable} from '@fortawesome/free-solid-svg-icons/faTable';
import {useTranslation} from 'react-i18next';

import {DateRangeRows} from '../partials/DateRangeRows';
import {ExpenseTotalCard} from '../partials/ExpenseTotalCard';
import {RangePresets} from './partials/RangePresets';
import {useCsvExportScreen} from './useCsvExportScreen';

export function CsvExportScreen() {
  const {t} = useTranslation();
  const {range, setRange, totalQuery, exporting} = useCsvExportScreen();

  if (exporting.isRunning) {
    return (
      <StackScreenLayout title={t('csv.export.title')}>
        <ProgressCard
          icon={faFileExport}
          title={t('csv.export.progress')}
          message={t('csv.export.progressMessage')}
          fraction={exporting.fraction}
          onCancel={exporting.cancel}
        />
      </StackScreenLayout>
    );
  }
  return (
    <StackScreenLayout
      title={t('csv.export.title')}
      footer={
        <>
          <ErrorText message={exporting.error && t('csv.export.error')} />
          <ExportButtons
            shareLabel={t('csv.export.share')}
            isDisabled={!totalQuery.currentData?.expenseCount}
            onExport={exporting.start}
          />
        </>
      }>
      <QueryView query={totalQuery} skeleton={{cardHeights: [110], rowCount: 0}}>
        {({expenseCount}) =>
          expenseCount > 0 ? (
            <ExpenseTotalCard filter={range} />
          ) : (
            <SummaryCard label={t('csv.export.emptyTitle')}>
              <AppText color="onBrand">{t('csv.export.emptyMessage')}</AppText>
            </SummaryCard>
          )
        }
      </QueryView>
      <SectionHeader title={t('csv.export.dates')} />
      <RangePresets range={range} onChange={setRange} />
      <RowGroup>
        <DateRangeRows range={range} onChange={setRange} />
      </RowGroup>
      <Callout icon={faTable} message={t('csv.export.contents')} />
    </StackScreenLayout>
  );
}
