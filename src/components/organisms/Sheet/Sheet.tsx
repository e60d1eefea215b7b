import {AppText} from '@components/atoms/AppText';
import {IconButton} from '@components/atoms/IconButton';
import {RADII, SPACING} from '@constants/layout';
import {COMPACT_FONT_SCALE} from '@constants/typography';
import {faXmark} from '@fortawesome/free-solid-svg-icons/faXmark';
import {useTheme} from '@theme/ThemeProvider';
import {type PropsWithChildren, type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Animated, ScrollView, StyleSheet, View} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useDiscardConfirmation} from '../Dialog';
import {Overlay} from '../Overlay';
import {UnsavedChangesContext} from './discardGuard';
import {useDragToClose} from './useDragToClose';

const SHEET_PADDING = 20;

export interface SheetControlProps {
  isVisible: boolean;
  onClose(): void;
}

interface SheetProps extends SheetControlProps, PropsWithChildren {
  title: string;
  subtitle?: string;
  /** Takes the full height instead of the height of its content, as a searchable list needs. */
  isTall?: boolean;
}

/** A bottom sheet that stays above the keyboard. Its child is usually a SheetBody. */
export function Sheet({isVisible, onClose, ...panelProps}: SheetProps) {
  const confirmDiscard = useDiscardConfirmation();
  const [hasUnsavedChanges, setHasUnsavedChanges] = useState(false);

  async function requestClose() {
    if (!hasUnsavedChanges || (await confirmDiscard())) {
      onClose();
    }
  }

  return (
    <Overlay isVisible={isVisible} onClose={requestClose} transition="slide">
      <UnsavedChangesContext value={setHasUnsavedChanges}>
        <SheetPanel onClose={requestClose} {...panelProps} />
      </UnsavedChangesContext>
    </Overlay>
  );
}

function SheetPanel({title, subtitle, isTall, onClose, children}: Omit<SheetProps, 'isVisible'>) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const {translateY, panHandlers} = useDragToClose(onClose);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      pointerEvents="box-none"
      style={[styles.container, {paddingTop: insets.top + SPACING.gutter}]}>
      <Animated.View
        role="dialog"
        aria-label={title}
        style={[
          styles.panel,
          isTall && styles.tallPanel,
          {
            backgroundColor: colors.surface,
            paddingBottom: insets.bottom + SPACING.cardGap,
            transform: [{translateY}],
          },
        ]}>
        <View {...panHandlers}>
          <View style={[styles.handle, {backgroundColor: colors.chartMuted}]} />
          <View style={styles.header}>
            <View style={styles.titles}>
              <AppText
                role="heading"
                variant="title"
                numberOfLines={2}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
                {title}
              </AppText>
              {subtitle !== undefined && (
                <AppText
                  variant="bodySmall"
                  color="textSecondary"
                  maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
                  {subtitle}
                </AppText>
              )}
            </View>
            <IconButton
              icon={faXmark}
              color="textSecondary"
              background={null}
              accessibilityLabel={t('common.close')}
              onPress={onClose}
            />
          </View>
        </View>
        {children}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

/** The scrolling content of a Sheet, with `footer` fixed below it. */
export function SheetBody({footer, children}: PropsWithChildren<{footer?: ReactNode}>) {
  return (
    <>
      <ScrollView
        tabIndex={0}
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scrollView}
        contentContainerStyle={styles.body}>
        {children}
      </ScrollView>
      {footer !== undefined && <View style={styles.footer}>{footer}</View>}
    </>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1, justifyContent: 'flex-end'},
  panel: {
    flexShrink: 1,
    paddingHorizontal: SHEET_PADDING,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  tallPanel: {flex: 1},
  handle: {alignSelf: 'center', width: 40, height: 4, marginTop: 10, borderRadius: 2},
  header: {flexDirection: 'row', gap: 8, marginTop: 8, marginRight: -12, marginBottom: 8},
  titles: {flex: 1, gap: 2, paddingVertical: 8},
  scrollView: {marginHorizontal: -SHEET_PADDING},
  body: {gap: SPACING.cardGap, paddingHorizontal: SHEET_PADDING, paddingBottom: 4},
  footer: {gap: 8, paddingTop: SPACING.cardGap},
});
