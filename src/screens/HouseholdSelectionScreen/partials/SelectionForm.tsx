import {Callout} from '@components/molecules/Callout';
import {SectionHeader} from '@components/molecules/SectionHeader';
import {SubmitButton} from '@components/molecules/SubmitButton';
import {TextField} from '@components/molecules/TextField';
import {StackScreenLayout} from '@components/templates/StackScreenLayout';
import type {HouseholdProfile} from '@domain/household/profile';
import type {ShareOption} from '@domain/household/shareOptions';
import {MAX_NAME_LENGTH} from '@domain/labels';
import type {CalendarMonth} from '@domain/types';
import {Controller} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {useSelectionForm} from '../useSelectionForm';
import {ShareOptionGroup} from './ShareOptionGroup';

interface SelectionFormProps {
  month: CalendarMonth;
  profile: HouseholdProfile | null;
  options: readonly ShareOption[];
}

export function SelectionForm({month, profile, options}: SelectionFormProps) {
  const {t} = useTranslation();
  const {control, isFirstSelection, submitForm, hasSaveError} = useSelectionForm(profile, month);
  const categoryOptions = options.filter(({line}) => line.type === 'category');
  const billOptions = options.filter(({line}) => line.type === 'bill');
  return (
    <StackScreenLayout
      isForm
      title={t('household.selection.title')}
      footer={
        <SubmitButton
          label={isFirstSelection ? t('common.continue') : t('common.save')}
          hasError={hasSaveError}
          onPress={submitForm}
        />
      }>
      <Controller
        control={control}
        name="displayName"
        rules={{validate: name => name.trim() !== '' || t('common.nameRequired')}}
        render={({field, fieldState}) => (
          <TextField
            ref={field.ref}
            label={t('household.selection.name')}
            placeholder={t('household.selection.namePlaceholder')}
            autoCapitalize="words"
            maxLength={MAX_NAME_LENGTH}
            value={field.value}
            onChangeText={field.onChange}
            errorMessage={fieldState.error?.message}
          />
        )}
      />
      <Callout message={t('household.selection.remembered')} />
      <SectionHeader
        title={t('household.selection.categories')}
        detail={t('household.selection.categoriesDetail')}
      />
      <ShareOptionGroup
        control={control}
        name="categoryIds"
        month={month}
        options={categoryOptions}
      />
      {billOptions.length > 0 && (
        <>
          <SectionHeader title={t('household.selection.bills')} />
          <ShareOptionGroup control={control} name="billIds" month={month} options={billOptions} />
        </>
      )}
    </StackScreenLayout>
  );
}
