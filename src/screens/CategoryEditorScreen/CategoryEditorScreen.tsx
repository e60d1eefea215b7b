import {Callout} from '@components/molecules/Callout';
import {RowGroup} from '@components/molecules/RowGroup';
import {SubmitButton} from '@components/molecules/SubmitButton';
import {StackScreenLayout} from '@components/templates/StackScreenLayout';
import {OTHER_CATEGORY_ID} from '@data/builtInLabels';
import type {RootScreenProps} from '@navigation/types';
import {ArchiveField, LabelNameField} from '@screens/partials/LabelForm';
import {FormProvider} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {AppearanceFields} from './partials/AppearanceFields';
import {CategoryPreview} from './partials/CategoryPreview';
import {CategoryRemovalButton} from './partials/CategoryRemovalButton';
import {useCategoryEditor} from './useCategoryEditor';

export function CategoryEditorScreen({route}: RootScreenProps<'CategoryEditor'>) {
  const {t} = useTranslation();
  const {form, categories, storedCategory, submitForm, hasSaveError, closeForm} = useCategoryEditor(
    route.params?.categoryId,
  );
  const isPermanent = storedCategory?.id === OTHER_CATEGORY_ID;
  const isRemovable = storedCategory !== undefined && !isPermanent;
  return (
    <FormProvider {...form}>
      <StackScreenLayout
        isForm
        title={storedCategory ? t('labels.categoryEditor.edit') : t('labels.categoryEditor.add')}
        headerAction={
          isRemovable && <CategoryRemovalButton category={storedCategory} onRemoved={closeForm} />
        }
        footer={
          <SubmitButton
            label={t('labels.categoryEditor.save')}
            hasError={hasSaveError}
            onPress={submitForm}
          />
        }>
        <CategoryPreview />
        <LabelNameField
          placeholder={t('labels.categoryEditor.namePlaceholder')}
          existingLabels={categories}
        />
        {isPermanent && <Callout tone="neutral" message={t('labels.categoryEditor.permanent')} />}
        {isRemovable && (
          <RowGroup>
            <ArchiveField />
          </RowGroup>
        )}
        <AppearanceFields />
      </StackScreenLayout>
    </FormProvider>
  );
}
