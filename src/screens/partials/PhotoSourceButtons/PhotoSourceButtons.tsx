import {Button} from '@components/atoms/Button';
import {faCamera} from '@fortawesome/free-solid-svg-icons/faCamera';
import {faGear} from '@fortawesome/free-solid-svg-icons/faGear';
import {faImage} from '@fortawesome/free-solid-svg-icons/faImage';
import type {PhotoErrorCode, ReceiptPhotoPicker} from '@hooks/useReceiptPhotoPicker';
import {useServices} from '@hooks/useServices';
import {useTranslation} from 'react-i18next';

interface PhotoSourceButtonsProps {
  picker: ReceiptPhotoPicker;
  errorCode: PhotoErrorCode | null;
}

/** The camera and the library, or the library first once the camera has refused. */
export function PhotoSourceButtons({picker, errorCode}: PhotoSourceButtonsProps) {
  const {t} = useTranslation();
  const {openSystemSettings} = useServices();
  const {pickPhoto, isPicking, latestSource} = picker;
  const isCameraUsable = errorCode !== 'permissionDenied' && errorCode !== 'cameraUnavailable';
  return (
    <>
      {isCameraUsable && (
        <Button
          icon={faCamera}
          label={t('receipts.takePhoto')}
          isBusy={isPicking && latestSource === 'camera'}
          onPress={() => pickPhoto('camera')}
        />
      )}
      <Button
        variant={isCameraUsable ? 'muted' : 'primary'}
        icon={faImage}
        label={t('receipts.choosePhoto')}
        isBusy={isPicking && latestSource === 'library'}
        onPress={() => pickPhoto('library')}
      />
      {errorCode === 'permissionDenied' && (
        <Button
          variant="muted"
          icon={faGear}
          label={t('receipts.openSettings')}
          onPress={openSystemSettings}
        />
      )}
    </>
  );
}
