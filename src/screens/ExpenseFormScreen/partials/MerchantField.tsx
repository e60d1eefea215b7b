import {Chip} from '@components/atoms/Chip';
import {ChipRow} from '@components/atoms/ChipRow';
import {TextField} from '@components/molecules/TextField';
import {normalizeText, trimToNull} from '@domain/text';
import {faClockRotateLeft} from '@fortawesome/free-solid-svg-icons/faClockRotateLeft';
import {faStore} from '@fortawesome/free-solid-svg-icons/faStore';
import {skipToken} from '@reduxjs/toolkit/query';
import {useLoadMerchantSuggestionsQuery} from '@store/endpoints/expenseEndpoints';
import {useTranslation} from 'react-i18next';

import {useExpenseField} from '../useExpenseField';
import {SuggestionChips} from './SuggestionChips';

export function MerchantField() {
  const {t} = useTranslation();
  const [merchant, setMerchant] = useExpenseField('merchant');
  const typedMerchant = trimToNull(merchant);
  const {data} = useLoadMerchantSuggestionsQuery(typedMerchant ?? skipToken);
  const suggestions = typedMerchant ? data : undefined;
  const completions = (suggestions?.completions ?? []).filter(
    name => normalizeText(name) !== normalizeText(merchant),
  );

  return (
    <>
      <TextField
        icon={faStore}
        variant="row"
        label={t('expenses.merchant')}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
        value={merchant}
        onChangeText={setMerchant}
      />
      {completions.length > 0 && (
        <ChipRow>
          {completions.map(name => (
            <Chip
              key={name}
              icon={faClockRotateLeft}
              label={name}
              onPress={() => setMerchant(name)}
            />
          ))}
        </ChipRow>
      )}
      {suggestions && <SuggestionChips suggestedIds={suggestions.labelIds} />}
    </>
  );
}
