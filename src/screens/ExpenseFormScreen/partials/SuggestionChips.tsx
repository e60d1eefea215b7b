import {AppText} from '@components/atoms/AppText';
import {Chip} from '@components/atoms/Chip';
import {ChipRow} from '@components/atoms/ChipRow';
import type {ExpenseLabelIds} from '@domain/expenses/suggestions';
import type {SpendingKind} from '@domain/types';
import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import {useLabels} from '@hooks/useLabels';
import {useTranslation} from 'react-i18next';

import {useExpenseField} from '../useExpenseField';

type Label = Pick<SpendingKind, 'id' | 'name' | 'archived'>;

/** Returns the suggestion for `fieldName`, or null when the field is filled or has none. */
function useSuggestion(
  fieldName: keyof ExpenseLabelIds,
  labels: readonly Label[],
  suggestedIds: ExpenseLabelIds,
) {
  const [selectedId, setSelectedId] = useExpenseField(fieldName);
  const label = labels.find(({id, archived}) => id === suggestedIds[fieldName] && !archived);
  return label && selectedId === null
    ? {fieldName, name: label.name, applySuggestion: () => setSelectedId(label.id)}
    : null;
}

export function SuggestionChips({suggestedIds}: {suggestedIds: ExpenseLabelIds}) {
  const {t} = useTranslation();
  const {categories, kinds, payWithSources} = useLabels();
  const suggestions = [
    useSuggestion('categoryId', categories, suggestedIds),
    useSuggestion('kindId', kinds, suggestedIds),
    useSuggestion('payWithId', payWithSources, suggestedIds),
  ].filter(suggestion => suggestion !== null);

  if (suggestions.length === 0) {
    return null;
  }
  return (
    <ChipRow>
      <AppText variant="caption" color="textSecondary">
        {t('expenses.usuallyHere')}
      </AppText>
      {suggestions.map(({fieldName, name, applySuggestion}) => (
        <Chip
          key={fieldName}
          variant="suggestion"
          icon={faPlus}
          label={name}
          accessibilityLabel={t('expenses.useSuggestion', {name})}
          onPress={applySuggestion}
        />
      ))}
    </ChipRow>
  );
}
