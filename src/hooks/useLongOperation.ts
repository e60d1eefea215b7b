import {AppError} from '@domain/AppError';
import type {ReportProgress} from '@domain/progress';
import {useEffect, useRef, useState} from 'react';

import {useSubmit} from './useSubmit';

const MIN_UPDATE_INTERVAL_MS = 50;

/** Like useSubmit, for an operation that reports progress. Leaving the screen cancels it. */
export function useLongOperation<Arguments extends unknown[]>(
  runOperation: (reportProgress: ReportProgress, ...args: Arguments) => Promise<unknown>,
) {
  const [fraction, setFraction] = useState(0);
  const isCancelled = useRef(false);
  const lastUpdateTimeMs = useRef(0);

  function cancel() {
    isCancelled.current = true;
  }

  async function reportProgress(completedFraction: number) {
    if (Date.now() - lastUpdateTimeMs.current >= MIN_UPDATE_INTERVAL_MS) {
      setFraction(completedFraction);
      // Rendering and touch events wait until the JavaScript thread is released.
      await new Promise<void>(resolve => setTimeout(resolve, 0));
      lastUpdateTimeMs.current = Date.now();
    }
    if (isCancelled.current) {
      throw new AppError('cancelled', 'The user cancelled the operation');
    }
  }

  const {submit, isSubmitting, error} = useSubmit((...args: Arguments) => {
    isCancelled.current = false;
    setFraction(0);
    return runOperation(reportProgress, ...args);
  });

  useEffect(() => cancel, []);

  return {
    start: submit,
    cancel,
    isRunning: isSubmitting,
    fraction,
    error: error?.code === 'cancelled' ? null : error,
  };
}
