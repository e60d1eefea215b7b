import {AppText} from '@components/atoms/AppText';
import {Touchable} from '@components/atoms/Touchable';
import {SIZES} from '@constants/layout';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

/** `detail` and `action` move below the title when they would leave it less than this. */
const MIN_TITLE_WIDTH = 105;

interface SectionHeaderProps {
  title: string;
  /** Plain text opposite the title. */
  detail?: string;
  action?: {label: string; onPress(): void};
}

export function SectionHeader({title, detail, action}: SectionHeaderProps) {
  const {fontScale} = useWindowDimensions();
  return (
    <View style={styles.header}>
      <AppText
        role="heading"
        variant="section"
        style={[styles.title, {flexBasis: MIN_TITLE_WIDTH * fontScale}]}>
        {title}
      </AppText>
      {detail !== undefined && (
        <AppText variant="control" color="textSecondary" style={styles.detail}>
          {detail}
        </AppText>
      )}
      {action && (
        <Touchable
          aria-label={action.label}
          accessibilityHint={title}
          onPress={action.onPress}
          style={styles.action}>
          <AppText variant="control" color="link">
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
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: 12,
    minHeight: SIZES.touchTarget,
    marginTop: -4,
    marginBottom: -12,
    paddingHorizontal: 4,
  },
  title: {flexGrow: 1, paddingVertical: 6},
  detail: {maxWidth: '100%', paddingVertical: 6},
  action: {
    justifyContent: 'center',
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
    maxWidth: '100%',
    paddingVertical: 6,
  },
});
