import type {ExpensePrefill} from '@domain/expenses/expenseInput';
import type {ReceiptReview} from '@domain/receipts/receiptReview';
import type {ReceiptDraft} from '@domain/types';
import {type PhotoErrorCode, useReceiptPhotoPicker} from '@hooks/useReceiptPhotoPicker';
import {useRetainedPhoto} from '@hooks/useRetainedPhoto';
import {useSettings} from '@hooks/useSettings';
import type {RootScreenProps} from '@navigation/types';
import {useScanReceiptMutation} from '@store/endpoints/receiptEndpoints';
import {useEffect, useEffectEvent, useRef, useState} from 'react';

type ScanStep =
  | {name: 'source'; errorCode: PhotoErrorCode | null; receipt?: undefined}
  | {name: 'reading' | 'unreadable'; receipt: ReceiptDraft}
  | {name: 'review'; receipt: ReceiptDraft; review: ReceiptReview};

const FIRST_STEP: ScanStep = {name: 'source', errorCode: null};

export function useScanReceiptScreen({navigation, route}: RootScreenProps<'ScanReceipt'>) {
  const openForm = route.params?.openForm;
  const {homeCurrency} = useSettings();
  const [scanReceipt] = useScanReceiptMutation();
  const [step, setStep] = useState<ScanStep>(FIRST_STEP);
  const scanController = useRef<AbortController>(null);
  const picker = useReceiptPhotoPicker({
    onStored: startScan,
    onError: errorCode => setStep({name: 'source', errorCode}),
  });
  useRetainedPhoto(step.receipt?.imageUri);

  async function startScan(receipt: ReceiptDraft) {
    scanController.current = new AbortController();
    const {signal} = scanController.current;
    const defaultCurrency = openForm?.currency ?? homeCurrency;
    setStep({name: 'reading', receipt});
    const {data: review} = await scanReceipt({receipt, defaultCurrency, signal});
    if (!signal.aborted) {
      setStep(review ? {name: 'review', receipt, review} : {name: 'unreadable', receipt});
    }
  }

  function cancelScan() {
    scanController.current?.abort();
    setStep(FIRST_STEP);
  }

  function continueToForm(prefill: ExpensePrefill) {
    // The second tap of a double tap arrives while this screen is leaving.
    if (!navigation.isFocused()) {
      return;
    }
    if (openForm) {
      navigation.popTo('ExpenseForm', {prefill});
    } else {
      navigation.replace('ExpenseForm', {prefill});
    }
  }

  const openCamera = useEffectEvent(() => picker.pickPhoto('camera'));
  useEffect(() => {
    openCamera();
    return () => scanController.current?.abort();
  }, []);

  return {step, picker, cancelScan, continueToForm};
}
