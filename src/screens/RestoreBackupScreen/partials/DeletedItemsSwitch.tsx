import {RowGroup} from '@components/molecules/RowGroup';
import {SwitchRow} from '@components/molecules/SwitchRow';
import {type MergeCountsByTable, sumMergeCounts} from '@domain/backup/importSummary';
import {useTranslation} from 'react-i18next';

import {BACKUP_GROUPS} from '../../partials/BackupGroupRow';

interface DeletedItemsSwitchProps {
  countsByTable: MergeCountsByTable;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** Offers the backup's rows that have been deleted in this journal, when it has any. */
export function DeletedItemsSwitch({countsByTable, isOn, onChange}: DeletedItemsSwitchProps) {
  const {t} = useTranslation();
  const count = sumMergeCounts(countsByTable, 'deletedLocally');
  if (count === 0) {
    return null;
  }
  const groupTexts = BACKUP_GROUPS.flatMap(({name, tableNames}) => {
    const total = sumMergeCounts(countsByTable, 'deletedLocally', tableNames);
    return total > 0
      ? t('backup.restore.deletedGroup', {name: t(`backup.groups.${name}`), total})
      : [];
  });
  return (
    <RowGroup>
      <SwitchRow
        label={t('backup.restore.deleted', {count})}
        description={groupTexts.join(' · ')}
        isOn={isOn}
        onChange={onChange}
      />
    </RowGroup>
  );
}
