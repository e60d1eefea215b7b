import {AppText} from '@components/atoms/AppText';
import {Icon} from '@components/atoms/Icon';
import {Touchable} from '@components/atoms/Touchable';
import {RADII, SIZES, SPACING} from '@constants/layout';
import {faCircleCheck} from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import {faCircleExclamation} from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import {useTheme} from '@theme/ThemeProvider';
import {StyleSheet, View} from 'react-native';
import {KeyboardStickyView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

/** Clears the tab bar with its center button. */
const TAB_BAR_CLEARANCE = 92;

export interface ToastProps {
  message: string;
  tone?: 'success' | 'error';
  action?: {label: string; onPress(): void};
}

export function Toast({message, tone, action, footerHeight}: ToastProps & {footerHeight: number}) {
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const bottom = Math.max(insets.bottom + TAB_BAR_CLEARANCE, footerHeight);
  return (
    <KeyboardStickyView
      offset={{opened: insets.bottom}}
      pointerEvents={action ? 'box-none' : 'none'}
      style={[styles.container, {bottom}]}>
      <View
        role="status"
        style={[styles.toast, {backgroundColor: colors.brand, borderColor: colors.brandOverlay}]}>
        <Icon icon={tone === 'error' ? faCircleExclamation : faCircleCheck} color="accent" />
        <AppText variant="bodySmall" color="onBrand" style={styles.message}>
          {message}
        </AppText>
        {action && (
          <Touchable aria-label={action.label} onPress={action.onPress} style={styles.action}>
            <AppText variant="control" color="accent">
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  container: {position: 'absolute', left: SPACING.gutter, right: SPACING.gutter},
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 52,
    paddingHorizontal: 16,
    borderRadius: RADII.button,
    borderWidth: 1,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.25)',
  },
  message: {flex: 1, paddingVertical: 10},
  action: {
    justifyContent: 'center',
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
    paddingLeft: 6,
  },
});
