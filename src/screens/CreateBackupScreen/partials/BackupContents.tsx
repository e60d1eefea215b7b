import {AppText} from '@components/atoms/AppText';
import {RowGroup} from '@components/molecules/RowGroup';
import {SectionHeader} from '@components/molecules/SectionHeader';
import type {RowCounts} from '@domain/backup/archivedTables';
import {useFormatter} from '@i18n/FormatterProvider';
import {useTranslation} from 'react-i18next';

import {BackupGroupRow, RECORD_GROUPS} from '../../partials/BackupGroupRow';

export function BackupContents({rowCounts}: {rowCounts: RowCounts}) {
  const {t} = useTranslation();
  const {formatInteger} = useFormatter();
  return (
    <>
      <SectionHeader title={t('backup.create.contents')} detail={t('backup.create.plusSettings')} />
      <RowGroup>
        {RECORD_GROUPS.map(group => (
          <BackupGroupRow
            key={group.name}
            group={group}
            trailing={
              <AppText variant="row">{formatInteger(rowCounts[group.tableNames[0]])}</AppText>
            }
          />
        ))}
      </RowGroup>
    </>
  );
}
