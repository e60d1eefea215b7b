import {AppText} from '@components/atoms/AppText';
import {AppTextInput} from '@components/atoms/AppTextInput';
import {Card} from '@components/atoms/Card';
import {SubmitButton} from '@components/molecules/SubmitButton';
import {MAX_JOURNAL_TEXT_LENGTH} from '@domain/journal/journalDay';
import {useFormatter} from '@i18n/FormatterProvider';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {AutosaveStatus} from '../useJournalAutosave';

interface JournalTextCardProps {
  initialText: string;
  status: AutosaveStatus;
  onChangeText(text: string): void;
  onRetry(): void;
}

export function JournalTextCard({
  initialText,
  status,
  onChangeText,
  onRetry,
}: JournalTextCardProps) {
  const {t} = useTranslation();
  const {formatInteger} = useFormatter();
  const [text, setText] = useState(initialText);

  function changeText(newText: string) {
    setText(newText);
    onChangeText(newText);
  }

  return (
    <Card>
      <AppTextInput
        multiline
        scrollEnabled={false}
        aria-label={t('journal.entry.textLabel')}
        placeholder={t('journal.entry.placeholder')}
        // A native input truncates a value above maxLength, and a merged entry can be longer.
        maxLength={Math.max(MAX_JOURNAL_TEXT_LENGTH, text.length)}
        value={text}
        onChangeText={changeText}
        style={styles.input}
      />
      {status === 'error' ? (
        <SubmitButton hasError label={t('common.save')} onPress={onRetry} />
      ) : (
        <View style={styles.statusLine}>
          <AppText variant="caption" color="textSecondary">
            {t(`journal.entry.status.${status}`)}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {formatInteger(text.length)} / {formatInteger(MAX_JOURNAL_TEXT_LENGTH)}
          </AppText>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  input: {minHeight: 190, fontSize: 17, lineHeight: 26},
  statusLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 12,
  },
});
