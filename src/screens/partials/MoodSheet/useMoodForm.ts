import {useConfirmation} from '@components/organisms/Dialog';
import {useToast} from '@components/organisms/Toast';
import {DEFAULT_INTENSITY} from '@domain/moods';
import type {CalendarDate, Mood, MoodEntry} from '@domain/types';
import {useNewId} from '@hooks/useNewId';
import {useSubmit} from '@hooks/useSubmit';
import {useWriteRunner} from '@hooks/useWriteRunner';
import {
  useDeleteMoodMutation,
  useListMoodEntriesQuery,
  useSaveMoodMutation,
} from '@store/endpoints/moodEndpoints';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

export function useMoodForm(initialDate: CalendarDate, onSaved: () => void) {
  // A sheet that is open across midnight stays on its day.
  const [date] = useState(initialDate);
  const {t} = useTranslation();
  const showToast = useToast();
  const requestConfirmation = useConfirmation();
  const runWrite = useWriteRunner();
  const {data: entries = []} = useListMoodEntriesQuery(date);
  const [saveMood] = useSaveMoodMutation();
  const [deleteMood] = useDeleteMoodMutation();
  const newId = useNewId();
  const [correctedId, setCorrectedId] = useState<string | null>(null);
  const [mood, setMood] = useState<Mood | null>(null);
  const [intensity, setIntensity] = useState(DEFAULT_INTENSITY);

  const {submit, error} = useSubmit(async () => {
    if (mood) {
      await saveMood({id: correctedId ?? newId, date, mood, intensity}).unwrap();
      showToast({message: t('moods.saved')});
      onSaved();
    }
  });

  function toggleCorrection(entry: MoodEntry) {
    const correctedEntry = entry.id === correctedId ? null : entry;
    setCorrectedId(correctedEntry?.id ?? null);
    setMood(correctedEntry?.mood ?? null);
    setIntensity(correctedEntry?.intensity ?? DEFAULT_INTENSITY);
  }

  async function removeEntry(entry: MoodEntry) {
    const isConfirmed = await requestConfirmation({
      title: t('moods.removeDialog.title'),
      message: t('moods.removeDialog.message'),
      confirmLabel: t('moods.removeDialog.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await runWrite(async () => {
        await deleteMood(entry.id).unwrap();
        setCorrectedId(id => (id === entry.id ? null : id));
      });
    }
  }

  return {
    earlierEntries: entries.filter(entry => entry.id !== newId),
    correctedId,
    mood,
    setMood,
    intensity,
    setIntensity,
    toggleCorrection,
    removeEntry,
    submit,
    hasError: error !== null,
  };
}
