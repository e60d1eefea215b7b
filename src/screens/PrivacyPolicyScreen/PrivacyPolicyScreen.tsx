import {AppText} from '@components/atoms/AppText';
import {Button} from '@components/atoms/Button';
import {Card} from '@components/atoms/Card';
import {IconTile} from '@components/atoms/IconTile';
import {SummaryCard} from '@components/molecules/SummaryCard';
import {StackScreenLayout} from '@components/templates/StackScreenLayout';
import {faCamera} from '@fortawesome/free-solid-svg-icons/faCamera';
import {faEyeSlash} from '@fortawesome/free-solid-svg-icons/faEyeSlash';
import {faFileExport} from '@fortawesome/free-solid-svg-icons/faFileExport';
import {faLock} from '@fortawesome/free-solid-svg-icons/faLock';
import {faMobileScreen} from '@fortawesome/free-solid-svg-icons/faMobileScreen';
import {faTrashCan} from '@fortawesome/free-solid-svg-icons/faTrashCan';
import type {RootScreenProps} from '@navigation/types';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

/** docs/legal/privacy-policy.md publishes the same sections. */
const POLICY_SECTIONS = [
  {key: 'collection', icon: faEyeSlash},
  {key: 'storage', icon: faMobileScreen},
  {key: 'photos', icon: faCamera},
  {key: 'files', icon: faFileExport},
  {key: 'lock', icon: faLock},
  {key: 'deletion', icon: faTrashCan},
] as const;

export function PrivacyPolicyScreen({navigation}: RootScreenProps<'PrivacyPolicy'>) {
  const {t} = useTranslation();
  return (
    <StackScreenLayout title={t('settings.privacy.title')}>
      <SummaryCard label={t('settings.privacy.summaryLabel')}>
        <AppText variant="tabTitle" color="onBrand">
          {t('settings.privacy.summary')}
        </AppText>
      </SummaryCard>
      {POLICY_SECTIONS.map(({key, icon}) => (
        <Card key={key}>
          <View style={styles.sectionHeader}>
            <IconTile icon={icon} size={36} />
            <AppText role="heading" variant="section" style={styles.sectionTitle}>
              {t(`settings.privacy.${key}.title`)}
            </AppText>
          </View>
          <AppText color="textSecondary">{t(`settings.privacy.${key}.body`)}</AppText>
        </Card>
      ))}
      <Button variant="surface" label={t('common.done')} onPress={navigation.goBack} />
    </StackScreenLayout>
  );
}

const styles = StyleSheet.create({
  sectionHeader: {flexDirection: 'row', alignItems: 'center', gap: 12},
  sectionTitle: {flex: 1},
});
