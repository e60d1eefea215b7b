import {createContext, useContext, useEffect} from 'react';

export const UnsavedChangesContext = createContext<(hasUnsavedChanges: boolean) => void>(() => {});

/** Makes the enclosing Sheet ask before the user dismisses it while `hasUnsavedChanges`. */
export function useSheetDiscardGuard(hasUnsavedChanges: boolean): void {
  const setHasUnsavedChanges = useContext(UnsavedChangesContext);
  useEffect(() => {
    setHasUnsavedChanges(hasUnsavedChanges);
    return () => setHasUnsavedChanges(false);
  }, [hasUnsavedChanges, setHasUnsavedChanges]);
}
