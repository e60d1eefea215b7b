import {AppText} from '@components/atoms/AppText';
import {Card} from '@components/atoms/Card';
import {Icon} from '@components/atoms/Icon';
import {faQuoteLeft} from '@fortawesome/free-solid-svg-icons/faQuoteLeft';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

/** The start of today's entry, or an invitation to write one. */
export function JournalExcerptCard({excerpt, onPress}: {excerpt: string | null; onPress(): void}) {
  const {t} = useTranslation();
  const placeholder = t('journal.entry.placeholder');
  return (
    <Card
      accessibilityLabel={excerpt ? t('today.journalLabel', {excerpt}) : placeholder}
      onPress={onPress}
      style={styles.card}>
      <Icon icon={faQuoteLeft} color="link" />
      <AppText
        color={excerpt ? 'textPrimary' : 'textSecondary'}
        numberOfLines={3}
        style={styles.text}>
        {excerpt ?? placeholder}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center'},
  text: {flex: 1},
});
