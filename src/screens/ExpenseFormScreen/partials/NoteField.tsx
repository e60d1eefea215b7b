import {TextField} from '@components/molecules/TextField';
import {faNoteSticky} from '@fortawesome/free-solid-svg-icons/faNoteSticky';
import {useTranslation} from 'react-i18next';

import {useExpenseField} from '../useExpenseField';

export function NoteField() {
  const {t} = useTranslation();
  const [note, setNote] = useExpenseField('note');
  return (
    <TextField
      multiline
      icon={faNoteSticky}
      label={t('expenses.note')}
      value={note}
      onChangeText={setNote}
    />
  );
}
