import {AppText} from '@components/atoms/AppText';
import {Icon} from '@components/atoms/Icon';
import {IconButton} from '@components/atoms/IconButton';
import {Touchable} from '@components/atoms/Touchable';
import {COMPACT_FONT_SCALE} from '@constants/typography';
import {faBarsStaggered} from '@fortawesome/free-solid-svg-icons/faBarsStaggered';
import {faChevronDown} from '@fortawesome/free-solid-svg-icons/faChevronDown';
import {DrawerActions, useNavigation, useScrollToTop} from '@react-navigation/native';
import {type PropsWithChildren, type ReactNode, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {contentStyles} from '../contentStyles';

interface TabScreenLayoutProps extends PropsWithChildren {
  title: string;
  subtitle: string;
  /** Makes the titles a button with a chevron, as for a month picker. */
  onPressSubtitle?(): void;
  headerAction?: ReactNode;
  /** False when `children` hold a list that scrolls by itself. */
  isScrollable?: boolean;
}

/** The frame of a tab: the drawer button, a large title, and content spaced as cards. */
export function TabScreenLayout({
  title,
  subtitle,
  onPressSubtitle,
  headerAction,
  isScrollable = true,
  children,
}: TabScreenLayoutProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const scrollViewRef = useRef<ScrollView>(null);
  useScrollToTop(scrollViewRef);

  const titles = (
    <>
      <AppText role="heading" variant="tabTitle" numberOfLines={1}>
        {title}
      </AppText>
      <View style={styles.subtitleLine}>
        <AppText
          variant="bodySmall"
          color="textSecondary"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.subtitle}>
          {subtitle}
        </AppText>
        {onPressSubtitle && <Icon icon={faChevronDown} size={11} color="textSecondary" />}
      </View>
    </>
  );

  return (
    <View style={contentStyles.screen}>
      <View style={[contentStyles.header, {paddingTop: insets.top + 10}]}>
        <IconButton
          icon={faBarsStaggered}
          accessibilityLabel={t('navigation.openMenu')}
          onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
        />
        {onPressSubtitle ? (
          <Touchable
            aria-label={`${title}, ${subtitle}`}
            onPress={onPressSubtitle}
            style={styles.titles}>
            {titles}
          </Touchable>
        ) : (
          <View style={styles.titles}>{titles}</View>
        )}
        {headerAction}
      </View>
      {isScrollable ? (
        <ScrollView ref={scrollViewRef} contentContainerStyle={contentStyles.scrollContent}>
          {children}
        </ScrollView>
      ) : (
        <View style={contentStyles.staticContent}>{children}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  titles: {flex: 1},
  subtitleLine: {flexDirection: 'row', alignItems: 'center', gap: 6},
  subtitle: {flexShrink: 1},
});
