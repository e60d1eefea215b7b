import {Badge} from '@components/atoms/Badge';
import {RowGroup} from '@components/molecules/RowGroup';
import {SectionHeader} from '@components/molecules/SectionHeader';
import {CHANGE_KINDS, type MergeCountsByTable, sumMergeCounts} from '@domain/backup/importSummary';
import {useTranslation} from 'react-i18next';

import {BACKUP_GROUPS, BackupGroupRow} from '../../partials/BackupGroupRow';

const CHANGE_TONES = {added: 'positive', updated: 'neutral', removed: 'notice'} as const;

export function ChangeList({countsByTable}: {countsByTable: MergeCountsByTable}) {
  const {t} = useTranslation();
  const groupChanges = BACKUP_GROUPS.map(group => ({
    group,
    changes: CHANGE_KINDS.map(kind => ({
      kind,
      total: sumMergeCounts(countsByTable, kind, group.tableNames),
    })).filter(({total}) => total > 0),
  })).filter(({changes}) => changes.length > 0);

  return (
    <>
      <SectionHeader title={t('backup.restore.changes')} />
      <RowGroup>
        {groupChanges.map(({group, changes}) => (
          <BackupGroupRow
            key={group.name}
            group={group}
            trailing={changes.map(({kind, total}) => (
              <Badge
                key={kind}
                tone={CHANGE_TONES[kind]}
                label={t(`backup.restore.counts.${kind}`, {total})}
              />
            ))}
          />
        ))}
      </RowGroup>
    </>
  );
}
