import {useServices} from '@hooks/useServices';
import {Image, type ImageProps} from 'expo-image';
import {useTranslation} from 'react-i18next';

interface ReceiptImageProps extends Omit<ImageProps, 'source' | 'cachePolicy'> {
  fileName: string;
}

export function ReceiptImage({fileName, ...imageProps}: ReceiptImageProps) {
  const {t} = useTranslation();
  const {fileStorage} = useServices();
  return (
    <Image
      source={{uri: fileStorage.getPhotoUri(fileName)}}
      // The default disk cache would keep a copy after the photo is deleted.
      cachePolicy="none"
      accessibilityLabel={t('receipts.photo.title')}
      {...imageProps}
    />
  );
}
