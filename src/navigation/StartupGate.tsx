import {ErrorState} from '@components/molecules/ErrorState';
import {CenteredLayout} from '@components/templates/CenteredLayout';
import {FONT_ASSETS} from '@constants/typography';
import {useLoadLabelsQuery} from '@store/endpoints/labelEndpoints';
import {useLoadSettingsQuery, useOpenJournalQuery} from '@store/endpoints/startupEndpoints';
import {useFonts} from 'expo-font';
import {type PropsWithChildren, useEffect} from 'react';
import {useTranslation} from 'react-i18next';

/** Renders `children` once the fonts, the settings and the database are ready, or else Retry. */
export function StartupGate({onReady, children}: PropsWithChildren<{onReady?(): void}>) {
  const {t} = useTranslation();
  // After a font error the app runs in the system font.
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const settingsQuery = useLoadSettingsQuery();
  const journalQuery = useOpenJournalQuery();
  const labelsQuery = useLoadLabelsQuery(undefined, {skip: !journalQuery.isSuccess});

  const incompleteQueries = [settingsQuery, journalQuery, labelsQuery].filter(
    query => query.data === undefined,
  );
  const rejectedQueries = incompleteQueries.filter(query => query.isError);
  const isReady =
    (areFontsLoaded || fontError !== null) &&
    (incompleteQueries.length === 0 || rejectedQueries.length > 0);

  useEffect(() => {
    if (isReady) {
      onReady?.();
    }
  }, [isReady, onReady]);

  if (!isReady) {
    return <CenteredLayout />;
  }
  if (rejectedQueries.length > 0) {
    return (
      <CenteredLayout>
        <ErrorState
          title={t('common.openError.title')}
          message={
            journalQuery.error?.code === 'databaseTooNew'
              ? t('common.openError.newerVersion')
              : t('common.openError.message')
          }
          onRetry={() => rejectedQueries.forEach(query => query.refetch())}
        />
      </CenteredLayout>
    );
  }
  return children;
}
