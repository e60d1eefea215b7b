import {Icon} from '@components/atoms/Icon';
import {Touchable} from '@components/atoms/Touchable';
import {RADII, SPACING} from '@constants/layout';
import {faExpand} from '@fortawesome/free-solid-svg-icons/faExpand';
import {useNavigation} from '@react-navigation/native';
import {ReceiptImage} from '@screens/partials/ReceiptImage';
import {useTheme} from '@theme/ThemeProvider';
import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

/** The photo on a navy card that opens the viewer. `children` are drawn over it. */
export function PhotoCard({fileName, children}: PropsWithChildren<{fileName: string}>) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const navigation = useNavigation();
  return (
    <Touchable
      aria-label={t('receipts.photo.view')}
      onPress={() => navigation.navigate('ReceiptPhoto', {fileName})}
      style={[styles.card, {backgroundColor: colors.brand}]}>
      <ReceiptImage fileName={fileName} contentFit="contain" style={styles.photo} />
      <View style={[styles.expandIcon, {backgroundColor: colors.brand}]}>
        <Icon icon={faExpand} size={15} color="accent" />
      </View>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    width: '100%',
    aspectRatio: 1.45,
    padding: SPACING.cardPadding,
    borderRadius: RADII.summaryCard,
    overflow: 'hidden',
  },
  photo: {flex: 1},
  expandIcon: {position: 'absolute', right: 8, bottom: 8, padding: 10, borderRadius: RADII.chip},
});
