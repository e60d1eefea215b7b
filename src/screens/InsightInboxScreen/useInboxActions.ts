import type {InsightState} from '@domain/insights/insight';
import {buildSupportingFilter} from '@domain/insights/supportingExpenses';
import {useUndoableWrite} from '@hooks/useUndoableWrite';
import {useUsageRecorder} from '@hooks/useUsageRecorder';
import {useWriteRunner} from '@hooks/useWriteRunner';
import {useNavigation} from '@react-navigation/native';
import {useSetInsightStateMutation} from '@store/endpoints/insightEndpoints';
import type {InboxCard} from '@useCases/insights/inbox';
import {useTranslation} from 'react-i18next';

import type {CardText} from './mappers';

export type InboxActions = ReturnType<typeof useInboxActions>;

export function useInboxActions() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const runWrite = useWriteRunner();
  const runUndoableWrite = useUndoableWrite();
  const [setInsightState] = useSetInsightStateMutation();

  return {
    markUsed: useUsageRecorder(),

    moveCards: (ids: string[], previousState: InsightState, state: InsightState) =>
      runUndoableWrite({
        write: () => setInsightState({ids, state}).unwrap(),
        message: t(`insights.inbox.moved.${state}`),
        undo: () => setInsightState({ids, state: previousState}).unwrap(),
      }),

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
