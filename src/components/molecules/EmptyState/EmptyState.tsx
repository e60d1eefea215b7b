import {AppText} from '@components/atoms/AppText';
import {Card} from '@components/atoms/Card';
import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';

import {Illustration, type IllustrationProps} from '../Illustration';

interface EmptyStateProps extends PropsWithChildren {
  illustration: IllustrationProps;
  title: string;
  message: string;
}

/** A card with an illustration, one sentence and, as `children`, its action buttons. */
export function EmptyState({illustration, title, message, children}: EmptyStateProps) {
  return (
    <Card style={styles.card}>
      <Illustration {...illustration} />
      <View style={styles.texts}>
        <AppText role="heading" variant="title" align="center">
          {title}
        </AppText>
        <AppText color="textSecondary" align="center">
          {message}
        </AppText>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 8, padding: 20, paddingTop: 28},
  texts: {gap: 6, marginTop: 10, marginBottom: 10},
});
