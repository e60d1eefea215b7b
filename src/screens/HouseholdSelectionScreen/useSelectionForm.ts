import {useToast} from '@components/organisms/Toast';
import {type HouseholdProfile, parseSelection, type ProfileInput} from '@domain/household/profile';
import type {CalendarMonth} from '@domain/types';
import {useDiscardGuard} from '@hooks/useDiscardGuard';
import {useSubmit} from '@hooks/useSubmit';
import {useNavigation} from '@react-navigation/native';
import {useSaveHouseholdProfileMutation} from '@store/endpoints/householdEndpoints';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

/** Nothing is shared until the user selects it. */
const EMPTY_INPUT: ProfileInput = {displayName: '', categoryIds: [], billIds: []};

export function useSelectionForm(profile: HouseholdProfile | null, month: CalendarMonth) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const [saveProfile] = useSaveHouseholdProfileMutation();
  const [isFirstSelection] = useState(profile === null);
  const {control, formState, handleSubmit} = useForm<ProfileInput>({
    defaultValues: profile
      ? {displayName: profile.displayName, ...parseSelection(profile)}
      : EMPTY_INPUT,
  });
  const {closeForm} = useDiscardGuard(formState.isDirty);

  const {submit, error} = useSubmit(async (input: ProfileInput) => {
    await saveProfile(input).unwrap();
    closeForm();
    if (isFirstSelection) {
      navigation.navigate('ShareSummary', {month});
    } else {
      showToast({message: t('household.selection.saved')});
    }
  });

  return {
    control,
    isFirstSelection,
    submitForm: handleSubmit(submit),
    hasSaveError: error !== null,
  };
}
