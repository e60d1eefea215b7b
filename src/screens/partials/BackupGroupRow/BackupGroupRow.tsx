import {IconTile} from '@components/atoms/IconTile';
import {ListRow} from '@components/molecules/ListRow';
import {getCategoryColor} from '@constants/colors';
import {useTheme} from '@theme/ThemeProvider';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {BackupGroup} from './backupGroups';

interface BackupGroupRowProps {
  group: BackupGroup;
  trailing: ReactNode;
}

export function BackupGroupRow({group, trailing}: BackupGroupRowProps) {
  const {t} = useTranslation();
  const {isDark} = useTheme();
  return (
    <View accessible>
      <ListRow
        title={t(`backup.groups.${group.name}`)}
        leading={<IconTile icon={group.icon} tint={getCategoryColor(group.color, isDark)} />}
        trailing={trailing}
      />
    </View>
  );
}
