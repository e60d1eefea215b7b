import {Button} from '@components/atoms/Button';
import {faArrowUpFromBracket} from '@fortawesome/free-solid-svg-icons/faArrowUpFromBracket';
import {faFolderOpen} from '@fortawesome/free-solid-svg-icons/faFolderOpen';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

interface HouseholdFooterProps {
  onShare(): void;
  onImport(): void;
}

export function HouseholdFooter({onShare, onImport}: HouseholdFooterProps) {
  const {t} = useTranslation();
  return (
    <View style={styles.row}>
      <Button
        variant="surface"
        icon={faFolderOpen}
        label={t('household.openSummaryShort')}
        accessibilityLabel={t('household.openSummary')}
        onPress={onImport}
      />
      <Button
        icon={faArrowUpFromBracket}
        label={t('household.shareSummaryShort')}
        accessibilityLabel={t('household.shareSummary')}
        onPress={onShare}
        style={styles.shareButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: 8},
  shareButton: {flex: 1},
});
