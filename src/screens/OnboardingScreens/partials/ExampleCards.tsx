import {Card} from '@components/atoms/Card';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {useSuggestedCurrency} from '../useSuggestedCurrency';
import {ExampleRow, EXAMPLES} from './ExampleRow';

/** On a shorter screen, or with larger text, the three cards would push the headline out of view. */
const MIN_FULL_WINDOW_HEIGHT = 700;

/** The illustration of the welcome screen. */
export function ExampleCards() {
  const {height, fontScale} = useWindowDimensions();
  const currency = useSuggestedCurrency();
  const examples = height / fontScale < MIN_FULL_WINDOW_HEIGHT ? EXAMPLES.slice(0, 1) : EXAMPLES;
  return (
    <View aria-hidden style={styles.container}>
      {examples.map(example => (
        <Card key={example.name} style={[styles.card, {transform: [{rotate: example.rotation}]}]}>
          <ExampleRow example={example} currency={currency} />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {gap: 20, paddingHorizontal: 10, paddingBottom: 28},
  card: {paddingVertical: 6},
});
