import {Button} from '@components/atoms/Button';
import {MoodFace} from '@components/atoms/MoodFace';
import {Sheet, SheetBody, type SheetControlProps} from '@components/organisms/Sheet';
import type {ExpenseFilter} from '@domain/expenses/expenseList';
import {MOODS} from '@domain/types';
import {useLabels} from '@hooks/useLabels';
import {DateRangeRows} from '@screens/partials/DateRangeRows';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {FilterChipGroup} from './FilterChipGroup';

interface FilterFormProps {
  filter: ExpenseFilter;
  onApply(filter: ExpenseFilter): void;
}

export function ExpenseFilterSheet({
  filter,
  onApply,
  ...sheetProps
}: SheetControlProps & FilterFormProps) {
  const {t} = useTranslation();

  function applyFilter(newFilter: ExpenseFilter) {
    onApply(newFilter);
    sheetProps.onClose();
  }

  return (
    <Sheet title={t('history.filters.title')} {...sheetProps}>
      <FilterForm filter={filter} onApply={applyFilter} />
    </Sheet>
  );
}

function FilterForm({filter, onApply}: FilterFormProps) {
  const {t} = useTranslation();
  const {categories, kinds, payWithSources} = useLabels();
  const [draft, setDraft] = useState(filter);
  const updateDraft = (changes: ExpenseFilter) => setDraft({...draft, ...changes});
  const moodOptions = MOODS.map(mood => ({
    id: mood,
    name: t(`moods.names.${mood}`),
    leading: <MoodFace mood={mood} size={21} />,
  }));
  return (
    <SheetBody
      footer={
        <>
          <Button label={t('history.filters.apply')} onPress={() => onApply(draft)} />
          <Button
            isCompact
            variant="text"
            label={t('history.filters.clear')}
            onPress={() => onApply({})}
          />
        </>
      }>
      <DateRangeRows range={draft} onChange={updateDraft} />
      <FilterChipGroup
        title={t('labels.category')}
        options={categories}
        selectedIds={draft.categoryIds}
        onChange={categoryIds => updateDraft({categoryIds})}
      />
      <FilterChipGroup
        title={t('moods.mood')}
        options={moodOptions}
        selectedIds={draft.moods}
        onChange={moods => updateDraft({moods})}
      />
      <FilterChipGroup
        title={t('labels.kind')}
        options={kinds}
        selectedIds={draft.kindIds}
        onChange={kindIds => updateDraft({kindIds})}
      />
      <FilterChipGroup
        title={t('labels.payWith')}
        options={payWithSources}
        selectedIds={draft.payWithIds}
        onChange={payWithIds => updateDraft({payWithIds})}
      />
    </SheetBody>
  );
}
