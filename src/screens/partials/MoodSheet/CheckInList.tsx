import {Badge} from '@components/atoms/Badge';
import {Icon} from '@components/atoms/Icon';
import {MoodFace} from '@components/atoms/MoodFace';
import {ListRow} from '@components/molecules/ListRow';
import {RowWithAction} from '@components/molecules/RowWithAction';
import {SectionHeader} from '@components/molecules/SectionHeader';
import type {MoodEntry} from '@domain/types';
import {faPen} from '@fortawesome/free-solid-svg-icons/faPen';
import {faTrashCan} from '@fortawesome/free-solid-svg-icons/faTrashCan';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

interface CheckInListProps {
  entries: readonly MoodEntry[];
  correctedId: string | null;
  onToggleCorrection(entry: MoodEntry): void;
  onRemove(entry: MoodEntry): void;
}

export function CheckInList({
  entries,
  correctedId,
  onToggleCorrection,
  onRemove,
}: CheckInListProps) {
  const {t} = useTranslation();
  if (entries.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('moods.checkIns')} />
      <View>
        {entries.map(entry => {
          const name = t(`moods.names.${entry.mood}`);
          return (
            <RowWithAction
              key={entry.id}
              icon={faTrashCan}
              accessibilityLabel={t('moods.remove', {name})}
              onPress={() => onRemove(entry)}>
              <ListRow
                title={name}
                subtitle={t('moods.intensity.level', {level: entry.intensity})}
                leading={<MoodFace mood={entry.mood} size={34} />}
                trailing={
                  entry.id === correctedId ? (
                    <Badge tone="notice" label={t('moods.correcting')} />
                  ) : (
                    <Icon icon={faPen} size={15} color="textSecondary" />
                  )
                }
                accessibilityLabel={t('moods.correct', {name})}
                onPress={() => onToggleCorrection(entry)}
              />
            </RowWithAction>
          );
        })}
      </View>
    </>
  );
}
