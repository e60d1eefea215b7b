import {Button} from '@components/atoms/Button';
import {ErrorText} from '@components/molecules/ErrorText';
import {Sheet, SheetBody, type SheetControlProps} from '@components/organisms/Sheet';
import type {ReceiptDraft} from '@domain/types';
import {type PhotoErrorCode, useReceiptPhotoPicker} from '@hooks/useReceiptPhotoPicker';
import {PhotoSourceButtons} from '@screens/partials/PhotoSourceButtons';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

interface ReceiptPhotoSheetProps extends SheetControlProps {
  hasPhoto: boolean;
  onChange(receipt: ReceiptDraft | null): void;
}

export function ReceiptPhotoSheet({isVisible, ...actionProps}: ReceiptPhotoSheetProps) {
  const {t} = useTranslation();
  return (
    <Sheet isVisible={isVisible} onClose={actionProps.onClose} title={t('receipts.photo.title')}>
      <PhotoActions {...actionProps} />
    </Sheet>
  );
}

function PhotoActions({hasPhoto, onChange, onClose}: Omit<ReceiptPhotoSheetProps, 'isVisible'>) {
  const {t} = useTranslation();
  // Fixed on opening, so that the sheet keeps its height while it closes.
  const [isRemovable] = useState(hasPhoto);
  const [errorCode, setErrorCode] = useState<PhotoErrorCode | null>(null);
  const picker = useReceiptPhotoPicker({onStored: changePhoto, onError: setErrorCode});

  function changePhoto(receipt: ReceiptDraft | null) {
    onChange(receipt);
    onClose();
  }

  return (
    <SheetBody>
      <ErrorText message={errorCode && t(`receipts.${errorCode}.message`)} />
      <PhotoSourceButtons picker={picker} errorCode={errorCode} />
      {isRemovable && (
        <Button
          variant="textDestructive"
          label={t('receipts.photo.remove')}
          onPress={() => changePhoto(null)}
        />
      )}
    </SheetBody>
  );
}
