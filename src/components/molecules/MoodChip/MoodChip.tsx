import {Chip, type ChipProps} from '@components/atoms/Chip';
import {MoodFace} from '@components/atoms/MoodFace';
import type {Mood} from '@domain/types';
import {faFaceSmile} from '@fortawesome/free-solid-svg-icons/faFaceSmile';
import {useTranslation} from 'react-i18next';

interface MoodChipProps extends Pick<ChipProps, 'variant' | 'onPress'> {
  mood: Mood | null;
}

export function MoodChip({mood, ...chipProps}: MoodChipProps) {
  const {t} = useTranslation();
  if (!mood) {
    return <Chip icon={faFaceSmile} label={t('moods.setMood')} {...chipProps} />;
  }
  const name = t(`moods.names.${mood}`);
  return (
    <Chip
      leading={<MoodFace mood={mood} size={21} />}
      label={name}
      accessibilityLabel={t('moods.chipLabel', {name})}
      {...chipProps}
    />
  );
}
