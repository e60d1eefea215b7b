import {AppText} from '@components/atoms/AppText';
import {Card} from '@components/atoms/Card';
import {SectionHeader} from '@components/molecules/SectionHeader';
import {useFormatter} from '@i18n/FormatterProvider';
import {useNavigation} from '@react-navigation/native';
import {useSearchJournalQuery} from '@store/endpoints/journalEndpoints';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet} from 'react-native';

/** The journal entries that contain `searchText`, as a row of cards. */
export function JournalMatches({searchText}: {searchText: string}) {
  const {t} = useTranslation();
  const {formatDayTitle} = useFormatter();
  const navigation = useNavigation();
  const {data: entries = []} = useSearchJournalQuery(searchText);
  if (entries.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('history.inJournal')} />
      <FlatList
        horizontal
        data={entries}
        keyExtractor={entry => entry.date}
        initialNumToRender={3}
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.content}
        renderItem={({item: {date, excerpt}}) => (
          <Card
            accessibilityLabel={`${formatDayTitle(date)}, ${excerpt}`}
            onPress={() => navigation.navigate('JournalEntry', {date})}
            style={styles.card}>
            <AppText variant="control" color="link">
              {formatDayTitle(date, 'shortWeekdayDayMonth')}
            </AppText>
            <AppText variant="bodySmall" numberOfLines={3}>
              {excerpt}
            </AppText>
          </Card>
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: {gap: 8},
  card: {gap: 4, width: 240},
});
