import {AppText} from '@components/atoms/AppText';
import {Card} from '@components/atoms/Card';
import {StackScreenLayout} from '@components/templates/StackScreenLayout';
import {SPACING} from '@constants/layout';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {PhotoCard} from './PhotoCard';
import {type ResultActions, ResultFooter} from './ResultFooter';

export function UnreadableStep({fileName, ...actions}: ResultActions & {fileName: string}) {
  const {t} = useTranslation();
  return (
    <StackScreenLayout
      title={t('receipts.scan')}
      footer={<ResultFooter continueLabel={t('receipts.enterManually')} {...actions} />}>
      <PhotoCard fileName={fileName} />
      <Card style={styles.card}>
        <AppText role="heading" variant="title" align="center">
          {t('receipts.unreadable.title')}
        </AppText>
        <AppText color="textSecondary" align="center">
          {t('receipts.unreadable.message')}
        </AppText>
      </Card>
    </StackScreenLayout>
  );
}

const styles = StyleSheet.create({
  card: {gap: 6, padding: SPACING.summaryPadding},
});
