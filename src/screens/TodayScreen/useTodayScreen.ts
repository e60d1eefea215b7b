import type {FrequentPurchase} from '@domain/expenses/expenseInput';
import {useToday} from '@hooks/useDeviceState';
import {useVisibility} from '@hooks/useVisibility';
import {useNavigation} from '@react-navigation/native';
import {useLoadTodayQuery} from '@store/endpoints/expenseEndpoints';

export type TodayActions = ReturnType<typeof useTodayScreen>['actions'];

export function useTodayScreen() {
  const navigation = useNavigation();
  const today = useToday();
  const moodSheet = useVisibility();
  return {
    today,
    query: useLoadTodayQuery(today),
    moodSheet,
    actions: {
      addExpense: () => navigation.navigate('ExpenseForm'),
      scanReceipt: () => navigation.navigate('ScanReceipt'),
      setMood: moodSheet.show,
      writeJournal: () => navigation.navigate('JournalEntry', {date: today}),
      repeatPurchase: (prefill: FrequentPurchase) => navigation.navigate('ExpenseForm', {prefill}),
      openHistory: () => navigation.navigate('ExpenseSearch'),
    },
  };
}
