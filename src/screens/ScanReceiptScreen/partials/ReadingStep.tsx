import {AppText} from '@components/atoms/AppText';
import {Button} from '@components/atoms/Button';
import {Card} from '@components/atoms/Card';
import {StackScreenLayout} from '@components/templates/StackScreenLayout';
import {useTheme} from '@theme/ThemeProvider';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet} from 'react-native';

import {PhotoCard} from './PhotoCard';
import {PrivacyNote} from './PrivacyNote';
import {ScanLine} from './ScanLine';

export function ReadingStep({fileName, onCancel}: {fileName: string; onCancel(): void}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  return (
    <StackScreenLayout
      title={t('receipts.scan')}
      footer={<Button variant="surface" label={t('common.cancel')} onPress={onCancel} />}>
      <PhotoCard fileName={fileName}>
        <ScanLine />
      </PhotoCard>
      <Card style={styles.status}>
        <ActivityIndicator aria-label={t('common.loading')} color={colors.link} />
        <AppText variant="row" style={styles.statusText}>
          {t('receipts.reading')}
        </AppText>
      </Card>
      <PrivacyNote />
    </StackScreenLayout>
  );
}

const styles = StyleSheet.create({
  status: {flexDirection: 'row', alignItems: 'center', paddingVertical: 20},
  statusText: {flex: 1},
});
