import {Button} from '@components/atoms/Button';
import {Callout} from '@components/molecules/Callout';
import {EmptyState} from '@components/molecules/EmptyState';
import {faArrowUpFromBracket} from '@fortawesome/free-solid-svg-icons/faArrowUpFromBracket';
import {faBasketShopping} from '@fortawesome/free-solid-svg-icons/faBasketShopping';
import {faBolt} from '@fortawesome/free-solid-svg-icons/faBolt';
import {faFolderOpen} from '@fortawesome/free-solid-svg-icons/faFolderOpen';
import {faLock} from '@fortawesome/free-solid-svg-icons/faLock';
import {faPeopleRoof} from '@fortawesome/free-solid-svg-icons/faPeopleRoof';
import {useFormatter} from '@i18n/FormatterProvider';
import type {HouseholdMonth} from '@useCases/household/loadHousehold';
import {useTranslation} from 'react-i18next';

interface NoSummariesStateProps {
  household: HouseholdMonth;
  onShare(): void;
  onImport(): void;
}

export function NoSummariesState({household, onShare, onImport}: NoSummariesStateProps) {
  const {t} = useTranslation();
  const month = useFormatter().formatMonth(household.month, 'month');
  const hasShared = household.sharingStatus === 'upToDate';
  return (
    <>
      <EmptyState
        illustration={{center: faPeopleRoof, sideIcons: [faBolt, faBasketShopping]}}
        title={t(hasShared ? 'household.empty.waitingTitle' : 'household.empty.title', {month})}
        message={t(hasShared ? 'household.empty.waitingMessage' : 'household.empty.message', {
          month,
        })}>
        <Button
          variant={hasShared ? 'muted' : 'primary'}
          icon={faArrowUpFromBracket}
          label={t('household.shareSummary')}
          onPress={onShare}
        />
        <Button
          variant={hasShared ? 'primary' : 'muted'}
          icon={faFolderOpen}
          label={t('household.openSummary')}
          onPress={onImport}
        />
      </EmptyState>
      <Callout icon={faLock} message={t('household.privacy')} />
    </>
  );
}
