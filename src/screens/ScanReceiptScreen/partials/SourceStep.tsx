import {Button} from '@components/atoms/Button';
import {EmptyState} from '@components/molecules/EmptyState';
import type {IllustrationProps} from '@components/molecules/Illustration';
import {StackScreenLayout} from '@components/templates/StackScreenLayout';
import {faBasketShopping} from '@fortawesome/free-solid-svg-icons/faBasketShopping';
import {faCamera} from '@fortawesome/free-solid-svg-icons/faCamera';
import {faImage} from '@fortawesome/free-solid-svg-icons/faImage';
import {faLock} from '@fortawesome/free-solid-svg-icons/faLock';
import {faMugHot} from '@fortawesome/free-solid-svg-icons/faMugHot';
import {faReceipt} from '@fortawesome/free-solid-svg-icons/faReceipt';
import type {PhotoErrorCode, ReceiptPhotoPicker} from '@hooks/useReceiptPhotoPicker';
import {PhotoSourceButtons} from '@screens/partials/PhotoSourceButtons';
import {useTranslation} from 'react-i18next';

import {PrivacyNote} from './PrivacyNote';

const ILLUSTRATIONS: Record<PhotoErrorCode | 'start', IllustrationProps> = {
  start: {center: faReceipt, sideIcons: [faMugHot, faBasketShopping]},
  permissionDenied: {center: faCamera, sideIcons: [faLock, faImage]},
  cameraUnavailable: {center: faCamera, sideIcons: [faReceipt, faImage]},
  photoNotStored: {center: faImage, sideIcons: [faReceipt, faCamera]},
};

interface SourceStepProps {
  picker: ReceiptPhotoPicker;
  errorCode: PhotoErrorCode | null;
  onEnterManually(): void;
}

export function SourceStep({picker, errorCode, onEnterManually}: SourceStepProps) {
  const {t} = useTranslation();
  const variant = errorCode ?? 'start';
  return (
    <StackScreenLayout title={t('receipts.scan')}>
      <EmptyState
        illustration={ILLUSTRATIONS[variant]}
        title={t(`receipts.${variant}.title`)}
        message={t(`receipts.${variant}.message`)}>
        <PhotoSourceButtons picker={picker} errorCode={errorCode} />
        {errorCode && (
          <Button variant="text" label={t('receipts.enterManually')} onPress={onEnterManually} />
        )}
      </EmptyState>
      <PrivacyNote />
    </StackScreenLayout>
  );
}
