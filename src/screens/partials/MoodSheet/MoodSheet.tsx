import {SectionHeader} from '@components/molecules/SectionHeader';
import {SubmitButton} from '@components/molecules/SubmitButton';
import {MoodGrid} from '@components/organisms/MoodGrid';
import {Sheet, SheetBody, type SheetControlProps} from '@components/organisms/Sheet';
import type {CalendarDate} from '@domain/types';
import {useToday} from '@hooks/useDeviceState';
import {useFormatter} from '@i18n/FormatterProvider';
import {useTranslation} from 'react-i18next';

import {CheckInList} from './CheckInList';
import {IntensityScale} from './IntensityScale';
import {useMoodForm} from './useMoodForm';

interface MoodSheetProps extends SheetControlProps {
  date: CalendarDate;
}

export function MoodSheet({date, isVisible, onClose}: MoodSheetProps) {
  const {t} = useTranslation();
  const {formatDayTitle} = useFormatter();
  const isToday = date === useToday();
  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title={isToday ? t('moods.titleToday') : t('moods.titlePast')}
      subtitle={isToday ? t('moods.subtitleToday') : formatDayTitle(date)}>
      <MoodForm date={date} onSaved={onClose} />
    </Sheet>
  );
}

function MoodForm({date, onSaved}: {date: CalendarDate; onSaved(): void}) {
  const {t} = useTranslation();
  const form = useMoodForm(date, onSaved);
  return (
    <SheetBody
      footer={
        <SubmitButton
          label={form.correctedId ? t('moods.saveCorrection') : t('moods.save')}
          isDisabled={form.mood === null}
          hasError={form.hasError}
          onPress={form.submit}
        />
      }>
      <MoodGrid selectedMood={form.mood} onSelect={form.setMood} />
      <SectionHeader title={t('moods.intensity.title')} />
      <IntensityScale mood={form.mood} intensity={form.intensity} onSelect={form.setIntensity} />
      <CheckInList
        entries={form.earlierEntries}
        correctedId={form.correctedId}
        onToggleCorrection={form.toggleCorrection}
        onRemove={form.removeEntry}
      />
    </SheetBody>
  );
}
