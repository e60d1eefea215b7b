import {TextField} from '@components/molecules/TextField';
import {MAX_NAME_LENGTH} from '@domain/labels';
import {trimToNull} from '@domain/text';
import {faFileInvoice} from '@fortawesome/free-solid-svg-icons/faFileInvoice';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import type {BillFormValues} from '../billFormValues';

export function NameField() {
  const {t} = useTranslation();
  const {field, fieldState} = useController<BillFormValues, 'name'>({
    name: 'name',
    rules: {validate: name => trimToNull(name) !== null || t('common.nameRequired')},
  });
  return (
    <TextField
      ref={field.ref}
      icon={faFileInvoice}
      label={t('common.name')}
      maxLength={MAX_NAME_LENGTH}
      returnKeyType="done"
      value={field.value}
      onChangeText={field.onChange}
      errorMessage={fieldState.error?.message}
    />
  );
}
