import {Button} from '@components/atoms/Button';
import {FormRow} from '@components/molecules/FormRow';
import {NavigationRow} from '@components/molecules/NavigationRow';
import {RowGroup} from '@components/molecules/RowGroup';
import {SectionHeader} from '@components/molecules/SectionHeader';
import {StackScreenLayout} from '@components/templates/StackScreenLayout';
import {faCircleInfo} from '@fortawesome/free-solid-svg-icons/faCircleInfo';
import {faCreditCard} from '@fortawesome/free-solid-svg-icons/faCreditCard';
import {faRightLeft} from '@fortawesome/free-solid-svg-icons/faRightLeft';
import {faShapes} from '@fortawesome/free-solid-svg-icons/faShapes';
import {faShieldHalved} from '@fortawesome/free-solid-svg-icons/faShieldHalved';
import {faTag} from '@fortawesome/free-solid-svg-icons/faTag';
import {faTrashCan} from '@fortawesome/free-solid-svg-icons/faTrashCan';
import type {RootScreenProps} from '@navigation/types';
import {DataTransferSection} from '@screens/partials/DataTransferSection';
import {ReminderSettings} from '@screens/partials/ReminderSettings';
import {ThemeSelector} from '@screens/partials/ThemeSelector';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppLockRow} from './partials/AppLockRow';
import {HomeCurrencyCard} from './partials/HomeCurrencyCard';
import {LanguageRow} from './partials/LanguageRow';

const JOURNAL_DESTINATIONS = [
  {
    routeName: 'Categories',
    titleKey: 'labels.categoryEditor.title',
    icon: faShapes,
    color: 'orange',
  },
  {routeName: 'SpendingKinds', titleKey: 'labels.spendingKind.title', icon: faTag, color: 'pink'},
  {routeName: 'PayWithSources', titleKey: 'labels.source.title', icon: faCreditCard, color: 'blue'},
  {routeName: 'ExchangeRates', titleKey: 'settings.rates.title', icon: faRightLeft, color: 'amber'},
] as const;

export function SettingsScreen({navigation}: RootScreenProps<'Settings'>) {
  const {t} = useTranslation();
  return (
    <StackScreenLayout title={t('navigation.drawer.Settings')}>
      <HomeCurrencyCard onChange={() => navigation.navigate('HomeCurrency')} />

      <SectionHeader title={t('settings.appearance')} />
      <RowGroup>
        <View style={styles.themeRow}>
          <ThemeSelector />
        </View>
        <LanguageRow />
      </RowGroup>

      <SectionHeader title={t('settings.journal')} />
      <RowGroup>
        {JOURNAL_DESTINATIONS.map(({routeName, titleKey, icon, color}) => (
          <NavigationRow
            key={routeName}
            icon={icon}
            color={color}
            title={t(titleKey)}
            onPress={() => navigation.navigate(routeName)}
          />
        ))}
      </RowGroup>

      <SectionHeader title={t('settings.reminders')} />
      <ReminderSettings />

      <DataTransferSection />

      <SectionHeader title={t('settings.privacySection')} />
      <RowGroup>
        <AppLockRow />
        <FormRow
          icon={faShieldHalved}
          label={t('settings.privacy.title')}
          onPress={() => navigation.navigate('PrivacyPolicy')}
        />
        <FormRow
          icon={faCircleInfo}
          label={t('settings.about.title')}
          onPress={() => navigation.navigate('About')}
        />
      </RowGroup>

      <Button
        variant="textDestructive"
        icon={faTrashCan}
        label={t('settings.deleteData.title')}
        onPress={() => navigation.navigate('DeleteData')}
      />
    </StackScreenLayout>
  );
}

const styles = StyleSheet.create({
  themeRow: {paddingVertical: 13},
});
