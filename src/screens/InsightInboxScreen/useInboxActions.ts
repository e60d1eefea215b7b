import {useToast} from '@components/organisms/Toast';
import type {InsightState} from '@domain/insights/insight';
import {buildSupportingFilter} from '@domain/insights/supportingExpenses';
import type {CalendarDate} from '@domain/types';
import {useWriteRunner} from '@hooks/useWriteRunner';
import {useNavigation} from '@react-navigation/native';
import {
  useMarkSubscriptionUsedMutation,
  useUpdateBillMutation,
} from '@store/endpoints/billEndpoints';
import {useSetInsightStateMutation} from '@store/endpoints/insightEndpoints';
import type {InboxCard} from '@useCases/insights/inbox';
import {useTranslation} from 'react-i18next';

import type {CardText} from './mappers';

export type InboxActions = ReturnType<typeof useInboxActions>;

export function useInboxActions() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const runWrite = useWriteRunner();
  const [setInsightState] = useSetInsightStateMutation();
  const [markSubscriptionUsed] = useMarkSubscriptionUsedMutation();
  const [updateBill] = useUpdateBillMutation();

  function runUndoableWrite(
    message: string,
    write: () => Promise<unknown>,
    undo: () => Promise<unknown>,
  ) {
    runWrite(async () => {
      await write();
      showToast({message, action: {label: t('common.undo'), onPress: () => runWrite(undo)}});
    });
  }

  return {
    moveCards(ids: string[], previousState: InsightState, state: InsightState) {
      runUndoableWrite(
        t(`insights.inbox.moved.${state}`),
        () => setInsightState({ids, state}).unwrap(),
        () => setInsightState({ids, state: previousState}).unwrap(),
      );
    },

    markUsed(billId: string, previousLastUsedAt: CalendarDate | null) {
      runUndoableWrite(
        t('bills.usage.marked'),
        () => markSubscriptionUsed(billId).unwrap(),
        () => updateBill({id: billId, lastUsedAt: previousLastUsedAt}).unwrap(),
      );
    },

    /** Opens the supporting expenses, or the bill when it has no payment yet. */
    openCard(card: InboxCard, {title, body, explanation = body}: CardText) {
      if ('billId' in card.evidence && card.refIds.length === 0) {
        navigation.navigate('BillDetail', {billId: card.evidence.billId});
      } else {
        navigation.navigate('ExpenseList', {
          title,
          explanation,
          filter: buildSupportingFilter(card),
        });
      }
      if (card.state === 'unread') {
        runWrite(() => setInsightState({ids: [card.id], state: 'read'}).unwrap());
      }
    },
  };
}
