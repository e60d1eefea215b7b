import {AppText} from '@components/atoms/AppText';
import {Button, type ButtonProps} from '@components/atoms/Button';
import {Card} from '@components/atoms/Card';
import {IconTile} from '@components/atoms/IconTile';
import {getCategoryColor} from '@constants/colors';
import type {RepairFinding} from '@domain/repair/repairFindings';
import {useTheme} from '@theme/ThemeProvider';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {describeFinding} from './describeFinding';

interface FindingCardProps {
  finding: RepairFinding;
  actions: Pick<ButtonProps, 'label' | 'variant' | 'onPress'>[];
}

export function FindingCard({finding, actions}: FindingCardProps) {
  const {t} = useTranslation();
  const {isDark} = useTheme();
  const {icon, color, title, message} = describeFinding(finding, t);
  return (
    <Card>
      <View style={styles.header}>
        <IconTile icon={icon} tint={getCategoryColor(color, isDark)} />
        <AppText role="heading" variant="row" style={styles.title}>
          {title}
        </AppText>
      </View>
      <AppText variant="bodySmall" color="textSecondary">
        {message}
      </AppText>
      <View style={styles.actions}>
        {actions.map(action => (
          <Button
            key={action.label}
            isCompact
            accessibilityLabel={`${action.label}, ${title}`}
            style={styles.action}
            {...action}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {flexDirection: 'row', alignItems: 'center', gap: 12},
  title: {flex: 1},
  actions: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
  action: {minWidth: 88},
});
