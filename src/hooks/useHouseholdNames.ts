import {BUILT_IN_CATEGORIES} from '@data/builtInLabels';
import type {HouseholdMember} from '@domain/household/comparison';
import {DELETED_BILL_LINE_ID} from '@domain/household/shareOptions';
import type {SummaryLine} from '@domain/household/summary';
import {useTranslation} from 'react-i18next';

/** The names of summary lines and household members in the current language. */
export function useHouseholdNames() {
  const {t} = useTranslation();
  return {
    getLineName({builtInId, name}: SummaryLine): string {
      if (builtInId === DELETED_BILL_LINE_ID) {
        return t('bills.field.deletedBill');
      }
      const builtIn = BUILT_IN_CATEGORIES.find(({id}) => id === builtInId);
      return builtIn ? t(`labels.categories.${builtIn.id}`) : name;
    },

    getMemberName: ({isOwn, senderName}: HouseholdMember): string =>
      isOwn ? t('household.you') : senderName,
  };
}
