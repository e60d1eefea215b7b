import {Button} from '@components/atoms/Button';
import {EmptyState} from '@components/molecules/EmptyState';
import {SubmitButton} from '@components/molecules/SubmitButton';
import {StackScreenLayout} from '@components/templates/StackScreenLayout';
import type {ImportPlan} from '@domain/csvImport/importPlan';
import {faFolderOpen} from '@fortawesome/free-solid-svg-icons/faFolderOpen';
import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';

import type {PlanProps} from '../types';
import {ExcludedRows} from './ExcludedRows';
import {ExpensePreview} from './ExpensePreview';
import {MoodPreview} from './MoodPreview';

interface PreviewStepProps extends PlanProps<ImportPlan>, PropsWithChildren {
  hasError: boolean;
  onImport(): void;
  onPickFile(): void;
}

export function PreviewStep({
  plan,
  choices,
  hasError,
  onChange,
  onImport,
  onPickFile,
  children,
}: PreviewStepProps) {
  const {t} = useTranslation();
  const rowCount =
    plan.type === 'expenses'
      ? plan.expenses.length + choices.includedDuplicateIds.size
      : plan.moods.length;
  const unmappedCount = [...choices.moodMappingByName.values()].filter(mapping => !mapping).length;

  const footer =
    rowCount === 0 ? (
      <Button icon={faFolderOpen} label={t('csv.preview.pickAnother')} onPress={onPickFile} />
    ) : (
      <SubmitButton
        label={
          unmappedCount > 0
            ? t('csv.moods.unmapped', {count: unmappedCount})
            : t(`csv.preview.import.${plan.type}`, {count: rowCount})
        }
        isDisabled={unmappedCount > 0}
        hasError={hasError}
        onPress={onImport}
      />
    );

  return (
    <StackScreenLayout title={t('csv.preview.title')} footer={footer}>
      {rowCount === 0 && (
        <EmptyState
          illustration={{center: 'calm'}}
          title={t('csv.preview.nothingNew')}
          message={t('csv.preview.nothingNewMessage')}
        />
      )}
      {plan.type === 'expenses' ? (
        <ExpensePreview plan={plan} choices={choices} onChange={onChange} />
      ) : (
        <MoodPreview plan={plan} choices={choices} onChange={onChange} />
      )}
      <ExcludedRows rows={plan.excludedRows} />
      {children}
    </StackScreenLayout>
  );
}
