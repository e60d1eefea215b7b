import {useToast} from '@components/organisms/Toast';
import type {BillInput} from '@domain/bills/buildBill';
import type {PaymentCandidate} from '@domain/bills/pastPayments';
import type {Bill} from '@domain/types';
import {useToday} from '@hooks/useDeviceState';
import {useDiscardGuard} from '@hooks/useDiscardGuard';
import {useNewId} from '@hooks/useNewId';
import {useNotificationPermission} from '@hooks/useNotificationPermission';
import {useSettings} from '@hooks/useSettings';
import {useSubmit} from '@hooks/useSubmit';
import {useVisibility} from '@hooks/useVisibility';
import {useFormatter} from '@i18n/FormatterProvider';
import {
  useLazyListPaymentCandidatesQuery,
  useSaveBillMutation,
} from '@store/endpoints/billEndpoints';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {type BillFormValues, createInitialValues, toBillInput} from './billFormValues';

/** A new bill that waits for the user to choose its past payments. */
export interface LinkOffer {
  input: BillInput;
  candidates: PaymentCandidate[];
}

/** `initialBill` is the stored bill, or the preset fields of a new one, which has no id. */
export function useBillForm(initialBill: Partial<Bill>) {
  const {t} = useTranslation();
  const {areBillRemindersEnabled} = useSettings();
  const {requestIfUndetermined} = useNotificationPermission();
  const formatter = useFormatter();
  const today = useToday();
  const newId = useNewId();
  const showToast = useToast();
  const linkSheet = useVisibility();
  const [linkOffer, setLinkOffer] = useState<LinkOffer | null>(null);
  const [saveBill] = useSaveBillMutation();
  const [listPaymentCandidates] = useLazyListPaymentCandidatesQuery();
  const form = useForm({defaultValues: createInitialValues(initialBill, today, formatter)});
  const {closeForm} = useDiscardGuard(form.formState.isDirty);

  const {submit: saveAndClose, error} = useSubmit(
    async (input: BillInput, expenseIdsToLink: string[]) => {
      await saveBill({...input, expenseIdsToLink}).unwrap();
      showToast({message: t('bills.saved')});
      linkSheet.hide();
      closeForm();
      if (input.active && areBillRemindersEnabled) {
        requestIfUndetermined();
      }
    },
  );

  async function offerLinksOrSave(values: BillFormValues) {
    const input = toBillInput(initialBill.id ?? newId, values);
    const candidates = initialBill.id ? [] : (await listPaymentCandidates(input.name)).data;
    if (candidates?.length) {
      setLinkOffer({input, candidates});
      linkSheet.show();
    } else {
      await saveAndClose(input, []);
    }
  }

  return {
    form,
    submitForm: form.handleSubmit(offerLinksOrSave),
    hasSaveError: error !== null,
    linkSheet,
    linkOffer,
    saveAndClose,
    closeForm,
  };
}
