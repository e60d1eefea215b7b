import {AppText} from '@components/atoms/AppText';
import {Button} from '@components/atoms/Button';
import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useTheme} from '@theme/ThemeProvider';
import {useTranslation} from 'react-i18next';
import {ScrollView, StatusBar, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {ExampleCards} from './partials/ExampleCards';

export function WelcomeScreen() {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <View
      style={[
        styles.screen,
        {backgroundColor: colors.brand, paddingTop: insets.top, paddingBottom: insets.bottom},
      ]}>
      {isFocused && <StatusBar barStyle="light-content" />}
      <ScrollView tabIndex={0} alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <ExampleCards />
        <AppText variant="label" color="accent">
          {t('common.appName')}
        </AppText>
        <AppText role="heading" variant="display" color="onBrand">
          {t('onboarding.welcome.title')}
        </AppText>
        <AppText color="onBrandMuted">{t('onboarding.welcome.message')}</AppText>
      </ScrollView>
      <View style={styles.footer}>
        <Button
          label={t('onboarding.welcome.start')}
          onPress={() => navigation.navigate('CurrencyStep')}
        />
        <Button
          variant="textOnBrand"
          label={t('onboarding.welcome.restore')}
          onPress={() => navigation.navigate('RestoreBackup')}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
  content: {flexGrow: 1, justifyContent: 'center', gap: 12, padding: 24},
  footer: {paddingHorizontal: 24, paddingVertical: 8},
});
