import type {MoodAverage} from '@domain/insights/moodAverages';
import {useMoodComparisonText} from '@hooks/useMoodComparisonText';
import {useNavigation} from '@react-navigation/native';

/** Returns the function that opens the expenses behind a mood's average. */
export function useMoodExpenseList() {
  const navigation = useNavigation();
  const {formatListTitle, formatExplanation} = useMoodComparisonText();
  return function openMoodExpenses(moodAverage: MoodAverage) {
    navigation.navigate('ExpenseList', {
      title: formatListTitle(moodAverage.mood),
      filter: {dates: moodAverage.dates, isBillPayment: false},
      explanation: formatExplanation(moodAverage),
    });
  };
}
