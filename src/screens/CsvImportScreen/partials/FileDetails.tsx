import {IconTile} from '@components/atoms/IconTile';
import {FormRow} from '@components/molecules/FormRow';
import {ListRow} from '@components/molecules/ListRow';
import {RowGroup} from '@components/molecules/RowGroup';
import {SectionHeader} from '@components/molecules/SectionHeader';
import {faCircleQuestion} from '@fortawesome/free-solid-svg-icons/faCircleQuestion';
import {faFileCsv} from '@fortawesome/free-solid-svg-icons/faFileCsv';
import {faTableColumns} from '@fortawesome/free-solid-svg-icons/faTableColumns';
import {useTranslation} from 'react-i18next';

import type {CsvDraft} from '../useCsvDraft';

interface FileDetailsProps {
  draft: CsvDraft;
  onEditColumns(): void;
  onResetAnswers(): void;
}

export function FileDetails({
  draft: {file, formatName, options, plan},
  onEditColumns,
  onResetAnswers,
}: FileDetailsProps) {
  const {t} = useTranslation();
  const hasAnswers = Object.keys(options).some(option => option !== 'columnMapping');
  return (
    <>
      <SectionHeader title={t('csv.file.title')} />
      <RowGroup>
        <ListRow
          leading={<IconTile icon={faFileCsv} />}
          title={file.name}
          subtitle={
            formatName ? t('csv.file.knownFormat', {formatName}) : t('csv.file.otherFormat')
          }
        />
        {plan?.type === 'expenses' && (
          <FormRow
            icon={faTableColumns}
            label={t('csv.file.editColumns')}
            onPress={onEditColumns}
          />
        )}
        {hasAnswers && (
          <FormRow
            icon={faCircleQuestion}
            label={t('csv.file.editAnswers')}
            onPress={onResetAnswers}
          />
        )}
      </RowGroup>
    </>
  );
}
