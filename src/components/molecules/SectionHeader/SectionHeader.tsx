import {AppText} from '@components/atoms/AppText';
import {Touchable} from '@components/atoms/Touchable';
import {SIZES} from '@constants/layout';
import {StyleSheet, View} from 'react-native';

interface SectionHeaderProps {
  title: string;
  /** Plain text opposite the title. */
  detail?: string;
  action?: {label: string; onPress(): void};
}

export function SectionHeader({title, detail, action}: SectionHeaderProps) {
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="section" style={styles.title}>
        {title}
      </AppText>
      {detail !== undefined && (
        <AppText variant="control" color="textSecondary" align="right" style={styles.detail}>
          {detail}
        </AppText>
      )}
      {action && (
        <Touchable
          aria-label={action.label}
          accessibilityHint={title}
          onPress={action.onPress}
          style={styles.action}>
          <AppText variant="control" color="link" align="right">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: SIZES.touchTarget,
    marginTop: -4,
    marginBottom: -12,
    paddingHorizontal: 4,
  },
  title: {flex: 1},
  detail: {maxWidth: '55%'},
  action: {
    justifyContent: 'center',
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
    maxWidth: '50%',
  },
});
