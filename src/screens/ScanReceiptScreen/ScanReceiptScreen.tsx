import {toExpensePrefill} from '@domain/receipts/receiptReview';
import type {RootScreenProps} from '@navigation/types';

import {ReadingStep} from './partials/ReadingStep';
import {ReviewStep} from './partials/ReviewStep';
import {SourceStep} from './partials/SourceStep';
import {UnreadableStep} from './partials/UnreadableStep';
import {useScanReceiptScreen} from './useScanReceiptScreen';

export function ScanReceiptScreen(props: RootScreenProps<'ScanReceipt'>) {
  const {step, picker, cancelScan, continueToForm} = useScanReceiptScreen(props);
  switch (step.name) {
    case 'source':
      return (
        <SourceStep
          picker={picker}
          errorCode={step.errorCode}
          onEnterManually={() => continueToForm({})}
        />
      );
    case 'reading':
      return <ReadingStep fileName={step.receipt.imageUri} onCancel={cancelScan} />;
    case 'unreadable':
      return (
        <UnreadableStep
          fileName={step.receipt.imageUri}
          picker={picker}
          onContinue={() => continueToForm({receipt: step.receipt})}
        />
      );
    case 'review':
      return (
        <ReviewStep
          review={step.review}
          picker={picker}
          onContinue={() => continueToForm(toExpensePrefill(step.review))}
        />
      );
  }
}
