import {type SerializedAppError, serializeError} from '@domain/AppError';
import {useRef, useState} from 'react';

/**
 * Runs the write of a form. `submit` ignores calls while one is in progress and never rejects:
 * a rejection becomes `error`, and the form keeps its input.
 */
export function useSubmit<Arguments extends unknown[]>(
  write: (...args: Arguments) => Promise<unknown>,
) {
  const isInProgress = useRef(false);
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [error, setError] = useState<SerializedAppError | null>(null);

  async function submit(...args: Arguments): Promise<void> {
    if (isInProgress.current) {
      return;
    }
    isInProgress.current = true;
    setIsSubmitting(true);
    try {
      await write(...args);
      setError(null);
    } catch (rejection) {
      setError(serializeError(rejection));
    } finally {
      isInProgress.current = false;
      setIsSubmitting(false);
    }
  }

  return {submit, isSubmitting, error};
}
