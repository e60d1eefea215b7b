import {AppText} from '@components/atoms/AppText';
import {Card} from '@components/atoms/Card';
import {IconTile} from '@components/atoms/IconTile';
import {faBookOpen} from '@fortawesome/free-solid-svg-icons/faBookOpen';
import {faGear} from '@fortawesome/free-solid-svg-icons/faGear';
import {faPeopleRoof} from '@fortawesome/free-solid-svg-icons/faPeopleRoof';
import {faReceipt} from '@fortawesome/free-solid-svg-icons/faReceipt';
import {useTheme} from '@theme/ThemeProvider';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

const DELETED_ITEMS = [
  {key: 'expenses', icon: faReceipt},
  {key: 'journal', icon: faBookOpen},
  {key: 'household', icon: faPeopleRoof},
  {key: 'settings', icon: faGear},
] as const;

export function DeletionScopeCard() {
  const {t} = useTranslation();
  const {colors} = useTheme();
  return (
    <Card>
      <AppText role="heading" variant="title">
        {t('settings.deleteData.heading')}
      </AppText>
      <AppText color="textSecondary">{t('settings.deleteData.message')}</AppText>
      {DELETED_ITEMS.map(({key, icon}) => (
        <View key={key} style={styles.item}>
          <IconTile icon={icon} tint={colors.destructive} size={36} />
          <AppText variant="control" style={styles.itemText}>
            {t(`settings.deleteData.items.${key}`)}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  item: {flexDirection: 'row', alignItems: 'center', gap: 12},
  itemText: {flex: 1},
});
