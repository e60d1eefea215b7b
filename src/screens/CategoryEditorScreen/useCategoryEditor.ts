import {useToast} from '@components/organisms/Toast';
import type {Category} from '@domain/types';
import {useDiscardGuard} from '@hooks/useDiscardGuard';
import {useLabels} from '@hooks/useLabels';
import {useNewId} from '@hooks/useNewId';
import {useSubmit} from '@hooks/useSubmit';
import {type EditableLabel, toStoredName} from '@screens/partials/LabelForm';
import {useSaveCategoryMutation} from '@store/endpoints/labelEndpoints';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

export type CategoryValues = EditableLabel & Pick<Category, 'icon' | 'color'>;

const NEW_CATEGORY_VALUES = {name: '', icon: 'shapes', color: 'indigo', archived: false};

export function useCategoryEditor(categoryId: string | undefined) {
  const {t} = useTranslation();
  const {categories} = useLabels();
  const showToast = useToast();
  const newId = useNewId();
  const [saveCategory] = useSaveCategoryMutation();
  // Read once, so the screen does not change while it closes after a deletion.
  const [storedCategory] = useState(() => categories.find(({id}) => id === categoryId));
  const form = useForm<CategoryValues>({
    defaultValues: storedCategory ?? {id: newId, ...NEW_CATEGORY_VALUES},
  });
  const {closeForm} = useDiscardGuard(form.formState.isDirty);

  const {submit, error} = useSubmit(async (values: CategoryValues) => {
    await saveCategory({...values, name: toStoredName(values, t)}).unwrap();
    showToast({message: t('labels.saved', {name: values.name.trim()})});
    closeForm();
  });

  return {
    form,
    categories,
    storedCategory,
    submitForm: form.handleSubmit(submit),
    hasSaveError: error !== null,
    closeForm,
  };
}
