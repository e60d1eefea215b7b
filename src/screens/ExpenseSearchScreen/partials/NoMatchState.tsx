import {Button} from '@components/atoms/Button';
import {EmptyState} from '@components/molecules/EmptyState';
import {faMagnifyingGlass} from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import {faReceipt} from '@fortawesome/free-solid-svg-icons/faReceipt';
import {faStore} from '@fortawesome/free-solid-svg-icons/faStore';
import {useTranslation} from 'react-i18next';

export function NoMatchState({onClearFilters}: {onClearFilters?(): void}) {
  const {t} = useTranslation();
  return (
    <EmptyState
      illustration={{center: faMagnifyingGlass, sideIcons: [faStore, faReceipt]}}
      title={t('history.noMatch.title')}
      message={t('history.noMatch.message')}>
      {onClearFilters && (
        <Button variant="muted" label={t('history.filters.clear')} onPress={onClearFilters} />
      )}
    </EmptyState>
  );
}
