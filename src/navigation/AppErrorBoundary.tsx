import {ErrorState} from '@components/molecules/ErrorState';
import {CenteredLayout} from '@components/templates/CenteredLayout';
import type {PropsWithChildren} from 'react';
import {ErrorBoundary, type FallbackProps} from 'react-error-boundary';
import {useTranslation} from 'react-i18next';

function RenderErrorScreen({resetErrorBoundary}: FallbackProps) {
  const {t} = useTranslation();
  return (
    <CenteredLayout>
      <ErrorState
        title={t('common.renderError.title')}
        message={t('common.renderError.message')}
        onRetry={resetErrorBoundary}
      />
    </CenteredLayout>
  );
}

export function AppErrorBoundary({children}: PropsWithChildren) {
  return <ErrorBoundary FallbackComponent={RenderErrorScreen}>{children}</ErrorBoundary>;
}
