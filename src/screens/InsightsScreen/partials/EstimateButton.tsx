import {AppText} from '@components/atoms/AppText';
import {Icon} from '@components/atoms/Icon';
import {Touchable} from '@components/atoms/Touchable';
import {Sheet} from '@components/organisms/Sheet';
import {SIZES} from '@constants/layout';
import type {MonthEstimate} from '@domain/insights/monthEstimate';
import {faCircleInfo} from '@fortawesome/free-solid-svg-icons/faCircleInfo';
import {useVisibility} from '@hooks/useVisibility';
import {useFormatter} from '@i18n/FormatterProvider';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {EstimateDetails} from './EstimateDetails';

/** The month-end estimate. It opens a sheet with the calculation. */
export function EstimateButton({estimate}: {estimate: MonthEstimate}) {
  const {t} = useTranslation();
  const {formatWholeAmount} = useFormatter();
  const sheet = useVisibility();
  const label = t(estimate.isEarly ? 'insights.stats.earlyMonthEnd' : 'insights.stats.monthEnd');
  const amountText = `≈ ${formatWholeAmount(estimate.estimatedTotal)}`;
  return (
    <>
      <Touchable
        aria-label={`${label}, ${amountText}`}
        accessibilityHint={t('insights.estimate.title')}
        onPress={sheet.show}
        style={styles.button}>
        <View style={styles.label}>
          <AppText variant="caption" color="onBrandMuted">
            {label}
          </AppText>
          <Icon icon={faCircleInfo} size={12} color="onBrandMuted" />
        </View>
        <AppText variant="section" color="onBrand">
          {amountText}
        </AppText>
      </Touchable>
      <Sheet isVisible={sheet.isVisible} onClose={sheet.hide} title={t('insights.estimate.title')}>
        <EstimateDetails estimate={estimate} totalLabel={label} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    justifyContent: 'center',
    minHeight: SIZES.touchTarget,
    maxWidth: '100%',
  },
  label: {flexDirection: 'row', alignItems: 'center', gap: 5},
});
