import {MoodFace} from '@components/atoms/MoodFace';
import {SelectionGrid} from '@components/molecules/SelectionGrid';
import {applyOpacity, MOOD_COLORS} from '@constants/colors';
import {type Mood, MOODS} from '@domain/types';
import {useTranslation} from 'react-i18next';

interface MoodGridProps {
  selectedMood: Mood | null;
  onSelect(mood: Mood): void;
}

export function MoodGrid({selectedMood, onSelect}: MoodGridProps) {
  const {t} = useTranslation();
  const options = MOODS.map(mood => ({
    value: mood,
    label: t(`moods.names.${mood}`),
    image: <MoodFace mood={mood} size={48} />,
    selectedTint: applyOpacity(MOOD_COLORS[mood], 0.2),
  }));
  return <SelectionGrid options={options} selectedValue={selectedMood} onSelect={onSelect} />;
}
