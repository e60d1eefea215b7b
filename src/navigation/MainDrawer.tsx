import {RADII} from '@constants/layout';
import {createDrawerNavigator, type DrawerContentComponentProps} from '@react-navigation/drawer';
import {useTheme} from '@theme/ThemeProvider';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {DrawerMenu} from './DrawerMenu';
import {MainTabs} from './MainTabs';
import type {DrawerRouteParams} from './types';

const Drawer = createDrawerNavigator<DrawerRouteParams>();

function renderDrawerMenu(props: DrawerContentComponentProps) {
  return <DrawerMenu {...props} />;
}

export function MainDrawer() {
  const {t} = useTranslation();
  const {colors} = useTheme();
  return (
    <Drawer.Navigator
      drawerContent={renderDrawerMenu}
      screenOptions={{
        headerShown: false,
        drawerType: 'front',
        drawerStyle: [styles.drawer, {backgroundColor: colors.brand}],
        overlayColor: colors.scrim,
        overlayAccessibilityLabel: t('navigation.closeMenu'),
      }}>
      <Drawer.Screen name="Tabs" component={MainTabs} />
    </Drawer.Navigator>
  );
}

const styles = StyleSheet.create({
  drawer: {width: 280, borderTopRightRadius: RADII.sheet, borderBottomRightRadius: RADII.sheet},
});
