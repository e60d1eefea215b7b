import {Card} from '@components/atoms/Card';
import {Touchable} from '@components/atoms/Touchable';
import {SectionHeader} from '@components/molecules/SectionHeader';
import {applyOpacity} from '@constants/colors';
import {SIZES} from '@constants/layout';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

interface SwatchGridProps {
  title: string;
  values: readonly string[];
  /** The accessibility label of each value. */
  names: Record<string, string>;
  selectedValue: string;
  selectedTint: string;
  onSelect(value: string): void;
  renderSwatch(value: string): ReactNode;
}

/** A single choice among pictures without captions, in six columns. */
export function SwatchGrid({
  title,
  values,
  names,
  selectedValue,
  selectedTint,
  onSelect,
  renderSwatch,
}: SwatchGridProps) {
  const selectedStyle = {
    borderColor: selectedTint,
    backgroundColor: applyOpacity(selectedTint, 0.14),
  };
  return (
    <>
      <SectionHeader title={title} detail={names[selectedValue]} />
      <Card style={styles.card}>
        <View role="radiogroup" aria-label={title} style={styles.grid}>
          {values.map(value => (
            <Touchable
              key={value}
              role="radio"
              aria-label={names[value]}
              aria-checked={value === selectedValue}
              onPress={() => onSelect(value)}
              style={styles.cell}>
              <View style={[styles.frame, value === selectedValue && selectedStyle]}>
                {renderSwatch(value)}
              </View>
            </Touchable>
          ))}
        </View>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: {padding: 8},
  grid: {flexDirection: 'row', flexWrap: 'wrap'},
  cell: {alignItems: 'center', width: '16.66%', paddingVertical: 3},
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    borderRadius: 15,
    borderWidth: 2,
    borderColor: 'transparent',
  },
});
