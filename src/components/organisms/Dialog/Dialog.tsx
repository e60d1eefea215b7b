import {AppText} from '@components/atoms/AppText';
import {RADII} from '@constants/layout';
import {useTheme} from '@theme/ThemeProvider';
import type {PropsWithChildren} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';

import {Overlay} from '../Overlay';

interface DialogProps extends PropsWithChildren {
  isVisible: boolean;
  onClose(): void;
  title: string;
  message: string;
}

/** A centered message with its buttons as `children`. */
export function Dialog({isVisible, onClose, title, message, children}: DialogProps) {
  const {colors} = useTheme();
  return (
    <Overlay isVisible={isVisible} onClose={onClose} transition="fade">
      <View
        role="alertdialog"
        aria-modal
        aria-label={title}
        style={[styles.dialog, {backgroundColor: colors.surface}]}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          <AppText color="textSecondary" style={styles.message}>
            {message}
          </AppText>
          {children}
        </ScrollView>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: {
    alignSelf: 'center',
    width: '86%',
    maxWidth: 380,
    maxHeight: '84%',
    borderRadius: RADII.sheet,
  },
  content: {gap: 8, padding: 22},
  message: {marginBottom: 12},
});
