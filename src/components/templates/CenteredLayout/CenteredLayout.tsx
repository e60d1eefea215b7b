import {SPACING} from '@constants/layout';
import {useTheme} from '@theme/ThemeProvider';
import type {PropsWithChildren} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';

/** A full screen with no navigation, for what appears instead of the app. */
export function CenteredLayout({children}: PropsWithChildren) {
  const {colors} = useTheme();
  return (
    <SafeAreaView style={[styles.screen, {backgroundColor: colors.background}]}>
      <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
  content: {flexGrow: 1, justifyContent: 'center', padding: SPACING.gutter},
});
