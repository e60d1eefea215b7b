import {AppText} from '@components/atoms/AppText';
import {Card} from '@components/atoms/Card';
import {Icon} from '@components/atoms/Icon';
import {RADII} from '@constants/layout';
import {COMPACT_FONT_SCALE} from '@constants/typography';
import {faCamera} from '@fortawesome/free-solid-svg-icons/faCamera';
import {faFaceSmile} from '@fortawesome/free-solid-svg-icons/faFaceSmile';
import {faPenNib} from '@fortawesome/free-solid-svg-icons/faPenNib';
import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {TodayActions} from '../useTodayScreen';

export function QuickActions({actions}: {actions: TodayActions}) {
  const {t} = useTranslation();
  const tiles = [
    {icon: faPlus, label: t('expenses.add'), onPress: actions.addExpense},
    {icon: faCamera, label: t('today.scanReceipt'), onPress: actions.scanReceipt},
    {icon: faFaceSmile, label: t('moods.setMood'), onPress: actions.setMood},
    {icon: faPenNib, label: t('today.writeJournal'), onPress: actions.writeJournal},
  ];
  return (
    <View style={styles.row}>
      {tiles.map(({icon, label, onPress}) => (
        <Card key={label} accessibilityLabel={label} onPress={onPress} style={styles.tile}>
          <Icon icon={icon} size={17} color="link" />
          <AppText variant="micro" align="center" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {label}
          </AppText>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: 8},
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 2,
    paddingVertical: 12,
    borderRadius: RADII.button,
  },
});
