import {Button} from '@components/atoms/Button';
import {EmptyState} from '@components/molecules/EmptyState';
import {ErrorText} from '@components/molecules/ErrorText';
import {RowGroup} from '@components/molecules/RowGroup';
import {StackScreenLayout} from '@components/templates/StackScreenLayout';
import type {CsvImport} from '@domain/csvImport/importHistory';
import {faChartLine} from '@fortawesome/free-solid-svg-icons/faChartLine';
import {faMugHot} from '@fortawesome/free-solid-svg-icons/faMugHot';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {describeImportedCount} from '../mappers';
import {PastImportRow} from './PastImportRow';

interface ResultStepProps {
  csvImport: CsvImport;
  hasUndoError: boolean;
  onUndo(csvImport: CsvImport): void;
  onClose(): void;
}

export function ResultStep({csvImport, hasUndoError, onUndo, onClose}: ResultStepProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();

  function openInsights() {
    navigation.navigate('Main', {screen: 'Tabs', params: {screen: 'Insights'}}, {pop: true});
  }

  return (
    <StackScreenLayout title={t('csv.start.title')}>
      <EmptyState
        illustration={{center: 'celebrating', sideIcons: [faMugHot, faChartLine]}}
        title={t('csv.result.title', {items: describeImportedCount(csvImport, t)})}
        message={
          csvImport.moodCount > 0 ? t('csv.result.moodsMessage') : t('csv.result.expensesMessage')
        }>
        <Button label={t('csv.result.seeInsights')} onPress={openInsights} />
        <Button variant="muted" label={t('csv.result.importAnother')} onPress={onClose} />
      </EmptyState>
      <ErrorText message={hasUndoError ? t('csv.undo.error') : null} />
      <RowGroup>
        <PastImportRow csvImport={csvImport} onUndo={onUndo} />
      </RowGroup>
    </StackScreenLayout>
  );
}
