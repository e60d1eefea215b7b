import {useMemo, useState} from 'react';

/** The open state of a sheet or picker. */
export function useVisibility() {
  const [isVisible, setIsVisible] = useState(false);
  return useMemo(
    () => ({isVisible, show: () => setIsVisible(true), hide: () => setIsVisible(false)}),
    [isVisible],
  );
}
