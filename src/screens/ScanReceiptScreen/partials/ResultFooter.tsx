import {ButtonPair} from '@components/molecules/ButtonPair';
import type {ReceiptPhotoPicker} from '@hooks/useReceiptPhotoPicker';
import {useTranslation} from 'react-i18next';

export interface ResultActions {
  picker: ReceiptPhotoPicker;
  onContinue(): void;
}

export function ResultFooter({
  picker,
  continueLabel,
  onContinue,
}: ResultActions & {continueLabel: string}) {
  const {t} = useTranslation();
  const {pickPhoto, isPicking, latestSource} = picker;
  return (
    <ButtonPair
      secondary={{
        label: t(`receipts.retake.${latestSource}`),
        isBusy: isPicking,
        onPress: () => pickPhoto(latestSource),
      }}
      primary={{label: continueLabel, isDisabled: isPicking, onPress: onContinue}}
    />
  );
}
