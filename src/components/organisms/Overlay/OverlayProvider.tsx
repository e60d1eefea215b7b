import {PortalHost, PortalProvider} from '@gorhom/portal';
import {
  createContext,
  type Dispatch,
  type PropsWithChildren,
  type SetStateAction,
  useContext,
  useEffect,
  useId,
  useState,
} from 'react';
import {StyleSheet, View} from 'react-native';

/** The ids of the open overlays, from bottom to top. */
const OpenIdsContext = createContext<readonly string[]>([]);
const SetOpenIdsContext = createContext<Dispatch<SetStateAction<readonly string[]>>>(() => {});

export function OverlayProvider({children}: PropsWithChildren) {
  const [openIds, setOpenIds] = useState<readonly string[]>([]);
  return (
    <SetOpenIdsContext value={setOpenIds}>
      <OpenIdsContext value={openIds}>
        <PortalProvider shouldAddRootHost={false}>{children}</PortalProvider>
      </OpenIdsContext>
    </SetOpenIdsContext>
  );
}

/**
 * Shows sheets and dialogs as views above `children` instead of in native modals. One can
 * therefore open while another closes, which iOS refuses, and the app lock covers them all.
 */
export function OverlayHost({children}: PropsWithChildren) {
  const isCovered = useHasOpenOverlay();
  return (
    <>
      <View collapsable={false} aria-hidden={isCovered} style={styles.content}>
        {children}
      </View>
      <PortalHost name="root" />
    </>
  );
}

export function useHasOpenOverlay(): boolean {
  return useContext(OpenIdsContext).length > 0;
}

/** Registers an overlay while `isVisible`. Returns true while no other overlay is above it. */
export function useOverlayRegistration(isVisible: boolean): boolean {
  const id = useId();
  const setOpenIds = useContext(SetOpenIdsContext);
  useEffect(() => {
    if (!isVisible) {
      return undefined;
    }
    setOpenIds(ids => [...ids, id]);
    return () => setOpenIds(ids => ids.filter(openId => openId !== id));
  }, [id, isVisible, setOpenIds]);
  return useContext(OpenIdsContext).at(-1) === id;
}

const styles = StyleSheet.create({
  content: {flex: 1},
});
