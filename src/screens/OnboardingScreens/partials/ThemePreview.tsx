import {AmountText} from '@components/atoms/AmountText';
import {MoodFace} from '@components/atoms/MoodFace';
import {RowGroup} from '@components/molecules/RowGroup';
import {SummaryCard} from '@components/molecules/SummaryCard';
import {RADII, SPACING} from '@constants/layout';
import {sumAmounts} from '@domain/money/statistics';
import {useTheme} from '@theme/ThemeProvider';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {ExampleRow, EXAMPLES} from './ExampleRow';

/** A miniature of Today in the current theme. */
export function ThemePreview() {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const total = sumAmounts(EXAMPLES.map(example => example.amount)).toFixed();
  return (
    <View aria-hidden style={[styles.frame, {borderColor: colors.chartMuted}]}>
      <SummaryCard label={t('onboarding.preview')} accessory={<MoodFace mood="calm" size={28} />}>
        <AmountText variant="amount" color="onBrand" amount={total} />
      </SummaryCard>
      <RowGroup>
        {EXAMPLES.map(example => (
          <ExampleRow key={example.name} example={example} />
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    gap: SPACING.cardGap,
    marginTop: 8,
    padding: SPACING.cardGap,
    borderRadius: RADII.summaryCard + SPACING.cardGap,
    borderWidth: 3,
  },
});
