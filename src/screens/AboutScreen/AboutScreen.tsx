import {AppLogo} from '@components/atoms/AppLogo';
import {AppText} from '@components/atoms/AppText';
import {ListRow} from '@components/molecules/ListRow';
import {NavigationRow} from '@components/molecules/NavigationRow';
import {RowGroup} from '@components/molecules/RowGroup';
import {SectionHeader} from '@components/molecules/SectionHeader';
import {SummaryCard} from '@components/molecules/SummaryCard';
import {StackScreenLayout} from '@components/templates/StackScreenLayout';
import {APP_VERSION, THIRD_PARTY_CREDITS} from '@data/about';
import {faShieldHalved} from '@fortawesome/free-solid-svg-icons/faShieldHalved';
import type {RootScreenProps} from '@navigation/types';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

export function AboutScreen({navigation}: RootScreenProps<'About'>) {
  const {t} = useTranslation();
  return (
    <StackScreenLayout title={t('settings.about.title')}>
      <SummaryCard label={t('settings.about.version', {version: APP_VERSION})}>
        <View style={styles.brand}>
          <AppLogo size={48} />
          <AppText variant="tabTitle" color="onBrand" style={styles.appName}>
            {t('common.appName')}
          </AppText>
        </View>
        <AppText variant="bodySmall" color="onBrandMuted">
          {t('settings.about.message')}
        </AppText>
      </SummaryCard>
      <RowGroup>
        <NavigationRow
          icon={faShieldHalved}
          color="green"
          title={t('settings.privacy.title')}
          subtitle={t('settings.privacy.summary')}
          onPress={() => navigation.navigate('PrivacyPolicy')}
        />
      </RowGroup>
      <SectionHeader title={t('settings.about.creditsTitle')} />
      <RowGroup>
        {THIRD_PARTY_CREDITS.map(({name, purpose, attribution}) => (
          <ListRow
            key={name}
            title={name}
            subtitle={`${t(`settings.about.credits.${purpose}`)} · ${attribution}`}
          />
        ))}
      </RowGroup>
    </StackScreenLayout>
  );
}

const styles = StyleSheet.create({
  brand: {flexDirection: 'row', alignItems: 'center', gap: 12, marginVertical: 6},
  appName: {flex: 1},
});
