import {SectionHeader} from '@components/molecules/SectionHeader';
import type {RepairFinding} from '@domain/repair/repairFindings';
import type {CurrencyCode} from '@domain/types';
import {useItemSheet} from '@hooks/useItemSheet';
import {RateSheet} from '@screens/partials/RateSheet';
import {useTranslation} from 'react-i18next';

import {FindingCard} from './FindingCard';
import {useFindingActions} from './useFindingActions';

interface RepairFindingListProps {
  openFindings: readonly RepairFinding[];
  ignoredFindings?: readonly RepairFinding[];
}

export function RepairFindingList({openFindings, ignoredFindings = []}: RepairFindingListProps) {
  const {t} = useTranslation();
  const rateSheet = useItemSheet<CurrencyCode>();
  const {fixFinding, ignoreFinding, reopenFinding} = useFindingActions(rateSheet.showItem);
  return (
    <>
      {openFindings.map(finding => (
        <FindingCard
          key={finding.id}
          finding={finding}
          actions={[
            {label: t('repair.fix'), variant: 'brand', onPress: () => fixFinding(finding)},
            {label: t('repair.ignore'), variant: 'muted', onPress: () => ignoreFinding(finding)},
          ]}
        />
      ))}
      {ignoredFindings.length > 0 && <SectionHeader title={t('repair.ignoredSection')} />}
      {ignoredFindings.map(finding => (
        <FindingCard
          key={finding.id}
          finding={finding}
          actions={[
            {label: t('repair.reopen'), variant: 'muted', onPress: () => reopenFinding(finding)},
          ]}
        />
      ))}
      {rateSheet.item !== undefined && (
        <RateSheet
          isVisible={rateSheet.isVisible}
          onClose={rateSheet.hide}
          currencyRate={{currency: rateSheet.item, rate: null, isManual: false}}
        />
      )}
    </>
  );
}
