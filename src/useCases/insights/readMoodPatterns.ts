import type {Queries} from '@db/repository';
import {
  findEvaluationWindow,
  findMoodPatterns,
  type MoodPattern,
} from '@domain/insights/moodPatterns';
import {getPeriodRange} from '@domain/insights/periods';
import type {CalendarDate} from '@domain/types';

/** Returns the patterns at the latest checkpoint. They do not depend on the displayed period. */
export async function readMoodPatterns(
  {analytics}: Queries,
  today: CalendarDate,
): Promise<MoodPattern[]> {
  const range = getPeriodRange('all', today);
  const evaluationWindow = findEvaluationWindow(await analytics.countMoodDays(range));
  if (!evaluationWindow) {
    return [];
  }
  const {dayCount, omittedDayCount, minZScore} = evaluationWindow;
  return findMoodPatterns(
    await analytics.listMoodDays(range, dayCount, omittedDayCount),
    minZScore,
  );
}
