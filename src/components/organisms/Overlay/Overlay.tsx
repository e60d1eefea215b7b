import {Portal} from '@gorhom/portal';
import {useTheme} from '@theme/ThemeProvider';
import {type PropsWithChildren, useEffect, useState} from 'react';
import {Keyboard, Pressable, StyleSheet, View} from 'react-native';
import Modal from 'react-native-modal';
import {useReducedMotion} from 'react-native-reanimated';
import {useSafeAreaFrame} from 'react-native-safe-area-context';

import {useOverlayRegistration} from './OverlayProvider';

const TRANSITION_DURATION_MS = 220;

interface OverlayProps extends PropsWithChildren {
  isVisible: boolean;
  /** Called for a press on the scrim, Android back and the iOS escape gesture. */
  onClose(): void;
  transition: 'slide' | 'fade';
}

function OverlayModal({
  isVisible,
  onClose,
  transition,
  onHidden,
  children,
}: OverlayProps & {onHidden(): void}) {
  const {colors} = useTheme();
  const frame = useSafeAreaFrame();
  const isTopmost = useOverlayRegistration(isVisible);
  const isSliding = !useReducedMotion() && transition === 'slide';
  return (
    <View
      collapsable={false}
      aria-hidden={!isTopmost}
      onAccessibilityEscape={onClose}
      style={StyleSheet.absoluteFill}>
      <Modal
        isVisible={isVisible}
        coverScreen={false}
        deviceWidth={frame.width}
        deviceHeight={frame.height}
        animationIn={isSliding ? 'slideInUp' : 'fadeIn'}
        animationOut={isSliding ? 'slideOutDown' : 'fadeOut'}
        animationInTiming={TRANSITION_DURATION_MS}
        animationOutTiming={TRANSITION_DURATION_MS}
        backdropTransitionInTiming={TRANSITION_DURATION_MS}
        backdropTransitionOutTiming={TRANSITION_DURATION_MS}
        backdropOpacity={1}
        customBackdrop={
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={onClose}
            style={[styles.scrim, {backgroundColor: colors.scrim}]}
          />
        }
        useNativeDriver
        onBackButtonPress={onClose}
        onModalHide={onHidden}
        style={styles.modal}>
        {children}
      </Modal>
      {/* Absorbs the second tap of a double tap while the overlay closes. */}
      {!isVisible && <View collapsable={false} style={styles.touchBlocker} />}
    </View>
  );
}

/**
 * The base of Sheet and Dialog. `children` mount when it opens, so their state starts fresh.
 * Keep the state of a text input inside `children`: props cross the portal one render late.
 */
export function Overlay(props: OverlayProps) {
  const {isVisible} = props;
  const [isMounted, setIsMounted] = useState(false);

  useEffect(() => {
    if (isVisible) {
      Keyboard.dismiss();
      setIsMounted(true);
    }
  }, [isVisible]);

  return isMounted ? (
    <Portal>
      <OverlayModal {...props} onHidden={() => setIsMounted(false)} />
    </Portal>
  ) : null;
}

const styles = StyleSheet.create({
  modal: {margin: 0},
  scrim: {flex: 1},
  touchBlocker: {position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, zIndex: 3},
});
