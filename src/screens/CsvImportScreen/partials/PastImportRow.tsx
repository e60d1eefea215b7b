import {Button} from '@components/atoms/Button';
import {IconTile} from '@components/atoms/IconTile';
import {ListRow} from '@components/molecules/ListRow';
import type {CsvImport} from '@domain/csvImport/importHistory';
import {toCalendarDate} from '@domain/dates/calendarDate';
import {faFaceSmile} from '@fortawesome/free-solid-svg-icons/faFaceSmile';
import {faFileCsv} from '@fortawesome/free-solid-svg-icons/faFileCsv';
import {useFormatter} from '@i18n/FormatterProvider';
import {useTranslation} from 'react-i18next';

import {describeImportedCount} from '../mappers';

interface PastImportRowProps {
  csvImport: CsvImport;
  onUndo(csvImport: CsvImport): void;
}

export function PastImportRow({csvImport, onUndo}: PastImportRowProps) {
  const {t} = useTranslation();
  const {formatDayTitle} = useFormatter();
  const {fileName, createdAt, moodCount} = csvImport;
  const dayTitle = formatDayTitle(toCalendarDate(new Date(createdAt)), 'dayShortMonth');
  return (
    <ListRow
      leading={<IconTile icon={moodCount > 0 ? faFaceSmile : faFileCsv} />}
      title={fileName}
      subtitle={`${describeImportedCount(csvImport, t)} · ${dayTitle}`}
      trailing={
        <Button
          isCompact
          variant="muted"
          label={t('common.undo')}
          accessibilityLabel={t('csv.undo.label', {fileName})}
          onPress={() => onUndo(csvImport)}
        />
      }
    />
  );
}
