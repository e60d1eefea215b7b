import {Button} from '@components/atoms/Button';
import {MoodChip} from '@components/molecules/MoodChip';
import {MoodGrid} from '@components/organisms/MoodGrid';
import {Sheet, SheetBody} from '@components/organisms/Sheet';
import type {ExpenseDetails} from '@domain/expenses/expenseInput';
import {selectMoodEntry} from '@domain/moods';
import type {Mood} from '@domain/types';
import {useVisibility} from '@hooks/useVisibility';
import {useListMoodEntriesQuery} from '@store/endpoints/moodEndpoints';
import {useTranslation} from 'react-i18next';

import {useExpenseField} from '../useExpenseField';

export function MoodField({storedExpense}: {storedExpense: ExpenseDetails | null}) {
  const {t} = useTranslation();
  const sheet = useVisibility();
  const [localDate] = useExpenseField('localDate');
  const [moodChoice, setMoodChoice] = useExpenseField('moodChoice');
  const {data: dayEntries = []} = useListMoodEntriesQuery(localDate);
  const automaticMood = selectMoodEntry(dayEntries, storedExpense)?.mood ?? null;
  const mood = moodChoice === 'automatic' ? automaticMood : moodChoice;

  function chooseMood(chosenMood: Mood | null) {
    setMoodChoice(chosenMood);
    sheet.hide();
  }

  return (
    <>
      <MoodChip variant="onBrand" mood={mood} onPress={sheet.show} />
      <Sheet isVisible={sheet.isVisible} onClose={sheet.hide} title={t('expenses.moodTitle')}>
        <SheetBody
          footer={
            <Button variant="muted" label={t('moods.noMood')} onPress={() => chooseMood(null)} />
          }>
          <MoodGrid selectedMood={mood} onSelect={chooseMood} />
        </SheetBody>
      </Sheet>
    </>
  );
}
