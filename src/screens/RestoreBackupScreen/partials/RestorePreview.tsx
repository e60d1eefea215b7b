import {Button} from '@components/atoms/Button';
import {Callout} from '@components/molecules/Callout';
import {hasChanges, sumMergeCounts} from '@domain/backup/importSummary';
import {faBookOpen} from '@fortawesome/free-solid-svg-icons/faBookOpen';
import {faCheck} from '@fortawesome/free-solid-svg-icons/faCheck';
import {useTranslation} from 'react-i18next';

import type {BackupPreview} from '../useRestoreBackup';
import {ArchiveCard} from './ArchiveCard';
import {ChangeList} from './ChangeList';
import {DeletedItemsSwitch} from './DeletedItemsSwitch';

interface RestorePreviewProps {
  preview: BackupPreview;
  onChangeRestoreDeleted(shouldRestoreDeleted: boolean): void;
  onChooseFile(): void;
}

export function RestorePreview({
  preview,
  onChangeRestoreDeleted,
  onChooseFile,
}: RestorePreviewProps) {
  const {t} = useTranslation();
  const {target, countsByTable, combinedEntryCount} = preview.summary;
  return (
    <>
      <ArchiveCard summary={preview.summary} />
      <Callout
        tone={target === 'otherJournal' ? 'notice' : 'neutral'}
        message={t(`backup.restore.target.${target}`)}
      />
      <DeletedItemsSwitch
        countsByTable={countsByTable}
        isOn={preview.shouldRestoreDeleted}
        onChange={onChangeRestoreDeleted}
      />
      {hasChanges(countsByTable) ? (
        <ChangeList countsByTable={countsByTable} />
      ) : (
        <Callout icon={faCheck} message={t('backup.restore.unchanged')} />
      )}
      {combinedEntryCount > 0 && (
        <Callout
          icon={faBookOpen}
          message={t('backup.restore.combined', {count: combinedEntryCount})}
        />
      )}
      {sumMergeCounts(countsByTable, 'removed') > 0 && (
        <Callout tone="neutral" message={t('backup.restore.removals')} />
      )}
      <Button variant="text" label={t('backup.restore.chooseAnother')} onPress={onChooseFile} />
    </>
  );
}
