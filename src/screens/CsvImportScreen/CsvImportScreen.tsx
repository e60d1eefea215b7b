import {ProgressCard} from '@components/organisms/ProgressCard';
import {StackScreenLayout} from '@components/templates/StackScreenLayout';
import type {CsvReadOptions} from '@domain/csvImport/types';
import {faFileCsv} from '@fortawesome/free-solid-svg-icons/faFileCsv';
import {faFileImport} from '@fortawesome/free-solid-svg-icons/faFileImport';
import {faRotateLeft} from '@fortawesome/free-solid-svg-icons/faRotateLeft';
import {useTranslation} from 'react-i18next';

import {ColumnsStep} from './partials/ColumnsStep';
import {FileDetails} from './partials/FileDetails';
import {PreviewStep} from './partials/PreviewStep';
import {QuestionsStep} from './partials/QuestionsStep';
import {ResultStep} from './partials/ResultStep';
import {StartStep} from './partials/StartStep';
import {useCsvImportScreen} from './useCsvImportScreen';

const PROGRESS_ICONS = {reading: faFileCsv, importing: faFileImport, undoing: faRotateLeft};

export function CsvImportScreen() {
  const {t} = useTranslation();
  const state = useCsvImportScreen();
  const {draft, operations, runningName, columnsStep, completedImport} = state;
  const undoProps = {hasUndoError: operations.undoing.error !== null, onUndo: state.requestUndo};

  if (runningName) {
    return (
      <StackScreenLayout title={t('csv.start.title')}>
        <ProgressCard
          icon={PROGRESS_ICONS[runningName]}
          title={t(`csv.progress.${runningName}`)}
          message={t('csv.progress.message')}
          fraction={operations[runningName].fraction}
          onCancel={operations[runningName].cancel}
        />
      </StackScreenLayout>
    );
  }
  if (completedImport) {
    return <ResultStep csvImport={completedImport} onClose={state.closeResult} {...undoProps} />;
  }
  if (!draft) {
    return <StartStep readError={state.readError} onPickFile={state.pickFile} {...undoProps} />;
  }

  const {file, options, ambiguities, plan, choices} = draft;
  function readAgain(newOptions: CsvReadOptions) {
    columnsStep.hide();
    operations.reading.start(file, newOptions);
  }

  if (columnsStep.isVisible || ambiguities.some(({option}) => option === 'columnMapping')) {
    return <ColumnsStep draft={draft} onSubmit={columnMapping => readAgain({columnMapping})} />;
  }
  if (!plan || !choices) {
    return (
      <QuestionsStep draft={draft} onSubmit={answers => readAgain({...options, ...answers})} />
    );
  }
  return (
    <PreviewStep
      plan={plan}
      choices={choices}
      hasError={state.hasImportError}
      onChange={state.changeChoices}
      onImport={() => operations.importing.start({fileName: file.name, plan, choices})}
      onPickFile={state.pickFile}>
      <FileDetails
        draft={draft}
        onEditColumns={columnsStep.show}
        onResetAnswers={() => readAgain({columnMapping: options.columnMapping})}
      />
    </PreviewStep>
  );
}
