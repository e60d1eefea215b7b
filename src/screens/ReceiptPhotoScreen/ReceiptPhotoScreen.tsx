import {AppText} from '@components/atoms/AppText';
import {ErrorText} from '@components/molecules/ErrorText';
import {StackScreenLayout} from '@components/templates/StackScreenLayout';
import type {RootScreenProps} from '@navigation/types';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {ZoomablePhoto} from './partials/ZoomablePhoto';

export function ReceiptPhotoScreen({navigation, route}: RootScreenProps<'ReceiptPhoto'>) {
  const {t} = useTranslation();
  const [hasLoadError, setHasLoadError] = useState(false);

  // From iOS 26 a swipe anywhere goes back by default, which would interrupt panning.
  useEffect(() => navigation.setOptions({fullScreenGestureEnabled: false}), [navigation]);

  const zoomHint = (
    <AppText variant="caption" color="textSecondary" align="center">
      {t('receipts.photo.zoomHint')}
    </AppText>
  );
  return (
    <StackScreenLayout
      title={t('receipts.photo.title')}
      isScrollable={false}
      footer={!hasLoadError && zoomHint}>
      {hasLoadError ? (
        <ErrorText message={t('receipts.photo.missing')} />
      ) : (
        <ZoomablePhoto fileName={route.params.fileName} onError={() => setHasLoadError(true)} />
      )}
    </StackScreenLayout>
  );
}
