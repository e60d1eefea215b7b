import {AppText} from '@components/atoms/AppText';
import {Badge} from '@components/atoms/Badge';
import {Icon} from '@components/atoms/Icon';
import {MoodFace} from '@components/atoms/MoodFace';
import {Callout} from '@components/molecules/Callout';
import {ListRow} from '@components/molecules/ListRow';
import {RowGroup} from '@components/molecules/RowGroup';
import {SectionHeader} from '@components/molecules/SectionHeader';
import {SummaryCard} from '@components/molecules/SummaryCard';
import {MoodGrid} from '@components/organisms/MoodGrid';
import {Sheet, SheetBody} from '@components/organisms/Sheet';
import type {MoodImportPlan} from '@domain/csvImport/importPlan';
import {DEFAULT_INTENSITY} from '@domain/moods';
import {capitalizeText} from '@domain/text';
import type {Mood} from '@domain/types';
import {faBookOpen} from '@fortawesome/free-solid-svg-icons/faBookOpen';
import {faChevronRight} from '@fortawesome/free-solid-svg-icons/faChevronRight';
import {useVisibility} from '@hooks/useVisibility';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {PlanProps} from '../types';
import {RangeStats} from './RangeStats';

export function MoodPreview({
  plan,
  choices: {moodMappingByName},
  onChange,
}: PlanProps<MoodImportPlan>) {
  const {t} = useTranslation();
  const sheet = useVisibility();
  const [editedName, setEditedName] = useState('');
  const editedMapping = moodMappingByName.get(editedName);
  if (!plan.range) {
    return null;
  }

  function editName(name: string) {
    setEditedName(name);
    sheet.show();
  }

  function selectMood(mood: Mood) {
    const mapping = {mood, intensity: editedMapping?.intensity ?? DEFAULT_INTENSITY};
    onChange({moodMappingByName: new Map(moodMappingByName).set(editedName, mapping)});
    sheet.hide();
  }

  function renderRow({name, rowCount}: MoodImportPlan['moodNames'][number]) {
    const mood = moodMappingByName.get(name)?.mood;
    const label = mood ? t(`moods.names.${mood}`) : t('csv.moods.choose');
    return (
      <ListRow
        key={name}
        title={capitalizeText(name)}
        subtitle={t('csv.moods.entries', {count: rowCount})}
        accessibilityLabel={`${capitalizeText(name)}, ${label}`}
        trailing={
          <View style={styles.mapping}>
            {mood && <MoodFace mood={mood} size={28} />}
            {mood ? (
              <AppText variant="control" style={styles.label}>
                {label}
              </AppText>
            ) : (
              <Badge tone="notice" label={label} />
            )}
            <Icon icon={faChevronRight} size={12} color="textSecondary" />
          </View>
        }
        onPress={() => editName(name)}
      />
    );
  }

  return (
    <>
      <SummaryCard label={t('csv.moods.source')}>
        <AppText variant="display" color="onBrand">
          {t('csv.moods.count', {count: plan.moods.length})}
        </AppText>
        <RangeStats range={plan.range} countLabel={t('csv.moods.notes')} count={plan.noteCount} />
      </SummaryCard>
      {plan.noteCount > 0 && <Callout icon={faBookOpen} message={t('csv.moods.notesMessage')} />}
      <SectionHeader title={t('csv.moods.title')} />
      <RowGroup>{plan.moodNames.map(renderRow)}</RowGroup>
      <Sheet
        title={t('csv.moods.sheetTitle', {name: editedName})}
        isVisible={sheet.isVisible}
        onClose={sheet.hide}>
        <SheetBody>
          <MoodGrid selectedMood={editedMapping?.mood ?? null} onSelect={selectMood} />
        </SheetBody>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  mapping: {flexDirection: 'row', alignItems: 'center', gap: 8},
  label: {flexShrink: 1},
});
