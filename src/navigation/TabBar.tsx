import {AppText} from '@components/atoms/AppText';
import {Icon} from '@components/atoms/Icon';
import {Touchable} from '@components/atoms/Touchable';
import {RADII, SIZES} from '@constants/layout';
import {COMPACT_FONT_SCALE} from '@constants/typography';
import {faBookOpen} from '@fortawesome/free-solid-svg-icons/faBookOpen';
import {faChartPie} from '@fortawesome/free-solid-svg-icons/faChartPie';
import {faFileInvoice} from '@fortawesome/free-solid-svg-icons/faFileInvoice';
import {faHouse} from '@fortawesome/free-solid-svg-icons/faHouse';
import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {useTheme} from '@theme/ThemeProvider';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {TabRouteParams} from './types';

const TAB_ICONS = {Today: faHouse, Journal: faBookOpen, Bills: faFileInvoice, Insights: faChartPie};
const RING_SIZE = SIZES.centerButton + 10;

export function TabBar({state, navigation, insets}: BottomTabBarProps) {
  const {t} = useTranslation();
  const {colors} = useTheme();

  const tabs = state.routes.map((route, index) => {
    const name = route.name as keyof TabRouteParams;
    const isSelected = index === state.index;
    const color = isSelected ? 'accent' : 'onBrandMuted';

    function selectTab() {
      // The screen listens to this event to scroll back to its top.
      navigation.emit({type: 'tabPress', target: route.key, canPreventDefault: true});
      navigation.navigate(name);
    }

    return (
      <Touchable
        key={route.key}
        role="tab"
        aria-label={t(`navigation.tabs.${name}`)}
        aria-selected={isSelected}
        onPress={selectTab}
        style={[styles.tab, index === state.routes.length / 2 && styles.afterCenterButton]}>
        <View
          collapsable={false}
          style={[styles.pill, isSelected && {backgroundColor: colors.brandOverlay}]}>
          <Icon icon={TAB_ICONS[name]} size={18} color={color} />
        </View>
        <AppText
          variant="micro"
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {t(`navigation.tabs.${name}`)}
        </AppText>
      </Touchable>
    );
  });

  return (
    <View style={[styles.bar, {backgroundColor: colors.brand, paddingBottom: insets.bottom}]}>
      <View role="tablist" style={styles.tabList}>
        {tabs}
      </View>
      <View style={[styles.ring, {backgroundColor: colors.brand}]}>
        <Touchable
          aria-label={t('navigation.newExpense')}
          onPress={() => navigation.navigate('ExpenseForm')}
          style={[styles.centerButton, {backgroundColor: colors.accent}]}>
          <Icon icon={faPlus} size={20} color="onAccent" />
        </Touchable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin lets content scroll behind the rounded corners.
  bar: {
    marginTop: -RADII.sheet,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  tabList: {flexDirection: 'row', paddingHorizontal: 8},
  tab: {flex: 1, alignItems: 'center', gap: 3, paddingTop: 10, paddingBottom: 10},
  afterCenterButton: {marginLeft: RING_SIZE + 8},
  pill: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    width: 52,
    height: 30,
    borderRadius: 15,
  },
  ring: {
    position: 'absolute',
    top: -14,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: RING_SIZE,
    height: RING_SIZE,
    borderRadius: RING_SIZE / 2,
  },
  centerButton: {
    alignItems: 'center',
    justifyContent: 'center',
    width: SIZES.centerButton,
    height: SIZES.centerButton,
    borderRadius: SIZES.centerButton / 2,
  },
});
