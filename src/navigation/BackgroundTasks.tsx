import {useAutopay} from '@hooks/useAutopay';
import {useInsightGeneration} from '@hooks/useInsightGeneration';
import {usePhotoCleanup} from '@hooks/usePhotoCleanup';
import {useReminders} from '@hooks/useReminders';

/** Runs the work that belongs to no screen. It renders nothing. */
export function BackgroundTasks() {
  useAutopay();
  useReminders();
  useInsightGeneration();
  usePhotoCleanup();
  return null;
}
