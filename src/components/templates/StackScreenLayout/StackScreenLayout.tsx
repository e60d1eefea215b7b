import {AppText} from '@components/atoms/AppText';
import {IconButton} from '@components/atoms/IconButton';
import {useToastClearance} from '@components/organisms/Toast';
import {SPACING} from '@constants/layout';
import {COMPACT_FONT_SCALE} from '@constants/typography';
import {faChevronLeft} from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import {faXmark} from '@fortawesome/free-solid-svg-icons/faXmark';
import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useTheme} from '@theme/ThemeProvider';
import {type PropsWithChildren, type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {contentStyles} from '../contentStyles';

/** Keeps a field's error or its first row of suggestions above the footer. */
const SPACE_BELOW_CARET = 72;

interface StackScreenLayoutProps extends PropsWithChildren {
  title: string;
  /** A form closes with a cross. Other screens go back with a chevron. */
  isForm?: boolean;
  headerAction?: ReactNode;
  /** The primary buttons. They stay above the keyboard. */
  footer?: ReactNode;
  /** False when `children` hold a list that scrolls by itself and clears the bottom inset. */
  isScrollable?: boolean;
}

/** The frame of a screen that covers the tab bar. Its content is spaced as cards. */
export function StackScreenLayout({
  title,
  isForm = false,
  headerAction,
  footer,
  isScrollable = true,
  children,
}: StackScreenLayoutProps) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const contentBottomInset = footer ? 0 : insets.bottom;
  useToastClearance(useIsFocused() && footer ? footerHeight : 0);

  return (
    <View style={contentStyles.screen}>
      <View style={[contentStyles.header, {paddingTop: insets.top + 10}]}>
        <IconButton
          icon={isForm ? faXmark : faChevronLeft}
          accessibilityLabel={isForm ? t('common.close') : t('common.back')}
          onPress={navigation.goBack}
        />
        <AppText
          role="heading"
          variant="title"
          numberOfLines={2}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.title}>
          {title}
        </AppText>
        {headerAction}
      </View>
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + SPACE_BELOW_CARET}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            contentStyles.scrollContent,
            {paddingBottom: SPACING.gutter + contentBottomInset},
          ]}>
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={footer ? footerHeight - insets.bottom : 0}
          style={contentStyles.staticContent}>
          {children}
        </KeyboardAvoidingView>
      )}
      {footer ? (
        <KeyboardStickyView offset={{opened: insets.bottom}}>
          <View
            onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
            style={[
              styles.footer,
              {backgroundColor: colors.background, paddingBottom: insets.bottom + SPACING.cardGap},
            ]}>
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  title: {flex: 1},
  footer: {gap: 8, paddingHorizontal: SPACING.gutter, paddingTop: 10},
});
