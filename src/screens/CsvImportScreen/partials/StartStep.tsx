import {Button} from '@components/atoms/Button';
import {IconTile} from '@components/atoms/IconTile';
import {Callout} from '@components/molecules/Callout';
import {EmptyState} from '@components/molecules/EmptyState';
import {ErrorText} from '@components/molecules/ErrorText';
import {ListRow} from '@components/molecules/ListRow';
import {RowGroup} from '@components/molecules/RowGroup';
import {SectionHeader} from '@components/molecules/SectionHeader';
import {QueryView} from '@components/organisms/QueryView';
import {StackScreenLayout} from '@components/templates/StackScreenLayout';
import type {SerializedAppError} from '@domain/AppError';
import type {CsvImport} from '@domain/csvImport/importHistory';
import {faFaceSmile} from '@fortawesome/free-solid-svg-icons/faFaceSmile';
import {faFileImport} from '@fortawesome/free-solid-svg-icons/faFileImport';
import {faFolderOpen} from '@fortawesome/free-solid-svg-icons/faFolderOpen';
import {faLandmark} from '@fortawesome/free-solid-svg-icons/faLandmark';
import {faWallet} from '@fortawesome/free-solid-svg-icons/faWallet';
import {useListCsvImportsQuery} from '@store/endpoints/csvEndpoints';
import {useTranslation} from 'react-i18next';

import {describeReadError} from '../mappers';
import {PastImportRow} from './PastImportRow';

const SOURCES = [
  {name: 'banks', icon: faLandmark},
  {name: 'apps', icon: faWallet},
  {name: 'daylio', icon: faFaceSmile},
] as const;

interface StartStepProps {
  readError: SerializedAppError | null;
  hasUndoError: boolean;
  onPickFile(): void;
  onUndo(csvImport: CsvImport): void;
}

export function StartStep({readError, hasUndoError, onPickFile, onUndo}: StartStepProps) {
  const {t} = useTranslation();
  const importsQuery = useListCsvImportsQuery();
  return (
    <StackScreenLayout
      title={t('csv.start.title')}
      footer={
        <>
          <ErrorText message={readError && describeReadError(readError, t)} />
          <Button icon={faFolderOpen} label={t('csv.start.pickFile')} onPress={onPickFile} />
        </>
      }>
      <QueryView query={importsQuery} skeleton={{cardHeights: [280], rowCount: 0}}>
        {csvImports =>
          csvImports.length === 0 ? (
            <EmptyState
              illustration={{center: faFileImport, sideIcons: [faLandmark, faFaceSmile]}}
              title={t('csv.start.headline')}
              message={t('csv.start.message')}
            />
          ) : (
            <>
              <SectionHeader title={t('csv.start.pastImports')} />
              <ErrorText message={hasUndoError ? t('csv.undo.error') : null} />
              <RowGroup>
                {csvImports.map(csvImport => (
                  <PastImportRow key={csvImport.id} csvImport={csvImport} onUndo={onUndo} />
                ))}
              </RowGroup>
              <Callout message={t('csv.start.overlapHint')} />
            </>
          )
        }
      </QueryView>
      <SectionHeader title={t('csv.start.worksWith')} />
      <RowGroup>
        {SOURCES.map(({name, icon}) => (
          <ListRow
            key={name}
            leading={<IconTile icon={icon} />}
            title={t(`csv.start.sources.${name}.title`)}
            subtitle={t(`csv.start.sources.${name}.examples`)}
          />
        ))}
      </RowGroup>
    </StackScreenLayout>
  );
}
