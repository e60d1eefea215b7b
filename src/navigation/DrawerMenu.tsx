import {AppLogo} from '@components/atoms/AppLogo';
import {AppText} from '@components/atoms/AppText';
import {CountBadge} from '@components/atoms/CountBadge';
import {Icon} from '@components/atoms/Icon';
import {IconTile} from '@components/atoms/IconTile';
import {Touchable} from '@components/atoms/Touchable';
import {COMPACT_FONT_SCALE} from '@constants/typography';
import {faCircleNodes} from '@fortawesome/free-solid-svg-icons/faCircleNodes';
import {faDatabase} from '@fortawesome/free-solid-svg-icons/faDatabase';
import {faGear} from '@fortawesome/free-solid-svg-icons/faGear';
import {faInbox} from '@fortawesome/free-solid-svg-icons/faInbox';
import {faLock} from '@fortawesome/free-solid-svg-icons/faLock';
import {faPeopleRoof} from '@fortawesome/free-solid-svg-icons/faPeopleRoof';
import {useInboxBadge} from '@hooks/useInboxBadge';
import {type DrawerContentComponentProps, useDrawerStatus} from '@react-navigation/drawer';
import {useTheme} from '@theme/ThemeProvider';
import {useTranslation} from 'react-i18next';
import {ScrollView, StatusBar, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

const MENU_PADDING = 24;
/** At a larger scale, a one-word destination is wider than the drawer. */
const DESTINATION_FONT_SCALE = 1.6;

const DESTINATIONS = [
  {routeName: 'Connections', icon: faCircleNodes},
  {routeName: 'InsightInbox', icon: faInbox},
  {routeName: 'Household', icon: faPeopleRoof},
  {routeName: 'DataSync', icon: faDatabase},
  {routeName: 'Settings', icon: faGear},
] as const;

export function DrawerMenu({navigation}: DrawerContentComponentProps) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const isOpen = useDrawerStatus() === 'open';
  const inboxBadge = useInboxBadge();

  function openDestination(routeName: string) {
    navigation.closeDrawer();
    navigation.navigate(routeName);
  }

  return (
    <ScrollView
      role="navigation"
      aria-hidden={!isOpen}
      contentContainerStyle={[
        styles.menu,
        {paddingTop: insets.top + MENU_PADDING, paddingBottom: insets.bottom + MENU_PADDING},
      ]}>
      {isOpen && <StatusBar barStyle="light-content" />}
      <View style={[styles.row, styles.brand]}>
        <AppLogo size={48} />
        <View style={styles.fill}>
          <AppText variant="title" color="onBrand" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {t('common.appName')}
          </AppText>
          <AppText
            variant="caption"
            color="onBrandMuted"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {t('navigation.tagline')}
          </AppText>
        </View>
      </View>
      {DESTINATIONS.map(({routeName, icon}) => (
        <Touchable
          key={routeName}
          aria-label={
            routeName === 'InsightInbox'
              ? inboxBadge.accessibilityLabel
              : t(`navigation.drawer.${routeName}`)
          }
          tabIndex={isOpen ? 0 : -1}
          onPress={() => openDestination(routeName)}
          style={[styles.row, styles.destination]}>
          <IconTile icon={icon} tint={colors.accent} size={40} />
          <AppText
            variant="row"
            color="onBrand"
            maxFontSizeMultiplier={DESTINATION_FONT_SCALE}
            style={styles.fill}>
            {t(`navigation.drawer.${routeName}`)}
          </AppText>
          {routeName === 'InsightInbox' && <CountBadge count={inboxBadge.unreadCount} />}
        </Touchable>
      ))}
      <View style={[styles.row, styles.privacyNote]}>
        <Icon icon={faLock} size={13} color="onBrandMuted" />
        <AppText variant="caption" color="onBrandMuted" style={styles.fill}>
          {t('navigation.privacyNote')}
        </AppText>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  menu: {flexGrow: 1, paddingHorizontal: MENU_PADDING},
  row: {flexDirection: 'row', alignItems: 'center', gap: 12},
  fill: {flex: 1},
  brand: {marginBottom: 28},
  destination: {paddingVertical: 9},
  privacyNote: {marginTop: 'auto', paddingTop: MENU_PADDING},
});
