import {useLabels} from '@hooks/useLabels';
import {useNewId} from '@hooks/useNewId';
import {
  type EditableLabel,
  LabelNameField,
  LabelSheetBody,
  toStoredName,
} from '@screens/partials/LabelForm';
import {
  useRemoveSpendingKindMutation,
  useSaveSpendingKindMutation,
} from '@store/endpoints/labelEndpoints';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

export function SpendingKindForm({kind, onClose}: {kind?: EditableLabel; onClose(): void}) {
  const {t} = useTranslation();
  const {kinds} = useLabels();
  const newId = useNewId();
  const [saveKind] = useSaveSpendingKindMutation();
  const [removeKind] = useRemoveSpendingKindMutation();
  const form = useForm<EditableLabel>({
    defaultValues: kind ?? {id: newId, name: '', archived: false},
  });
  return (
    <LabelSheetBody
      form={form}
      storedLabel={kind}
      saveLabel={values => saveKind({...values, name: toStoredName(values, t)}).unwrap()}
      removeLabel={id => removeKind(id).unwrap()}
      onClose={onClose}>
      <LabelNameField
        background="surfaceMuted"
        placeholder={t('labels.spendingKind.namePlaceholder')}
        existingLabels={kinds}
      />
    </LabelSheetBody>
  );
}
