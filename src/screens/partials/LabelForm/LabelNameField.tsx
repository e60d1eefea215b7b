import {TextField, type TextFieldProps} from '@components/molecules/TextField';
import {MAX_NAME_LENGTH} from '@domain/labels';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {type EditableLabel, isNameTaken} from './labelNames';

interface LabelNameFieldProps extends Pick<TextFieldProps, 'background' | 'placeholder'> {
  /** The labels whose names must not be repeated. */
  existingLabels?: readonly EditableLabel[];
}

export function LabelNameField({existingLabels = [], ...textFieldProps}: LabelNameFieldProps) {
  const {t} = useTranslation();

  function validateName(name: string, label: EditableLabel) {
    if (name.trim() === '') {
      return t('common.nameRequired');
    }
    return isNameTaken(label, existingLabels) ? t('labels.nameTaken') : true;
  }

  const {field, fieldState} = useController<EditableLabel, 'name'>({
    name: 'name',
    rules: {validate: validateName},
  });
  return (
    <TextField
      ref={field.ref}
      label={t('common.name')}
      maxLength={MAX_NAME_LENGTH}
      enterKeyHint="done"
      value={field.value}
      onChangeText={field.onChange}
      errorMessage={fieldState.error?.message}
      {...textFieldProps}
    />
  );
}
