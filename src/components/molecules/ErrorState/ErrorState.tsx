import {Button} from '@components/atoms/Button';
import {faCircleExclamation} from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import {faRotateRight} from '@fortawesome/free-solid-svg-icons/faRotateRight';
import {useTranslation} from 'react-i18next';

import {EmptyState} from '../EmptyState';

interface ErrorStateProps {
  title?: string;
  message?: string;
  onRetry(): void;
}

export function ErrorState({title, message, onRetry}: ErrorStateProps) {
  const {t} = useTranslation();
  return (
    <EmptyState
      illustration={{center: faCircleExclamation}}
      title={title ?? t('common.loadError.title')}
      message={message ?? t('common.loadError.message')}>
      <Button icon={faRotateRight} label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
}
