import {Callout} from '@components/molecules/Callout';
import type {HouseholdMember} from '@domain/household/comparison';
import {useVisibility} from '@hooks/useVisibility';
import {useNavigation} from '@react-navigation/native';
import type {HouseholdMonth} from '@useCases/household/loadHousehold';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {CombinedTotalCard} from './CombinedTotalCard';
import {ComparisonCard} from './ComparisonCard';
import {ReceivedSummaries} from './ReceivedSummaries';
import {ReceivedSummarySheet} from './ReceivedSummarySheet';
import {SettlementCard} from './SettlementCard';

interface HouseholdOverviewProps {
  household: HouseholdMonth;
  onShare(): void;
}

export function HouseholdOverview({household, onShare}: HouseholdOverviewProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [selectedMember, setSelectedMember] = useState<HouseholdMember | null>(null);
  const sheet = useVisibility();
  const {members, rows, settlement, missingRateCurrencies, sharingStatus} = household;

  function openSummary(member: HouseholdMember) {
    if (member.isOwn) {
      onShare();
    } else {
      setSelectedMember(member);
      sheet.show();
    }
  }

  return (
    <>
      <CombinedTotalCard household={household} onPressMember={openSummary} />
      {missingRateCurrencies.length > 0 && (
        <Callout
          tone="notice"
          message={t('household.missingRate.message', {
            currencies: missingRateCurrencies.join(', '),
          })}
          action={{
            label: t('household.missingRate.action'),
            onPress: () => navigation.navigate('ExchangeRates'),
          }}
        />
      )}
      {settlement && <SettlementCard settlement={settlement} />}
      {sharingStatus !== 'upToDate' && (
        <Callout
          tone={sharingStatus === 'outdated' ? 'notice' : 'neutral'}
          message={t(`household.status.${sharingStatus}`)}
        />
      )}
      {rows.length > 0 && <ComparisonCard rows={rows} />}
      <ReceivedSummaries members={members.filter(member => !member.isOwn)} onPress={openSummary} />
      {selectedMember && (
        <ReceivedSummarySheet
          member={selectedMember}
          isVisible={sheet.isVisible}
          onClose={sheet.hide}
        />
      )}
    </>
  );
}
