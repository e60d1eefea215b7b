import {AppText} from '@components/atoms/AppText';
import {Badge} from '@components/atoms/Badge';
import {SIZES} from '@constants/layout';
import type {ReviewField} from '@domain/receipts/receiptReview';
import {faCheck} from '@fortawesome/free-solid-svg-icons/faCheck';
import {faEye} from '@fortawesome/free-solid-svg-icons/faEye';
import {faPen} from '@fortawesome/free-solid-svg-icons/faPen';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

const STATUS_BADGES = {
  clear: {tone: 'positive', icon: faCheck},
  flagged: {tone: 'notice', icon: faEye},
  missing: {tone: 'notice', icon: faPen},
} as const;

interface FieldRowProps {
  label: string;
  field: ReviewField<string>;
  formatValue?(value: string): string;
}

export function FieldRow({label, field, formatValue = String}: FieldRowProps) {
  const {t} = useTranslation();
  const isMissing = field.status === 'missing';
  const valueText = isMissing ? t('receipts.review.notFound') : formatValue(field.value);
  const statusText = t(`receipts.review.status.${field.status}`);
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}, ${valueText}, ${statusText}`}
      style={styles.row}>
      <View style={styles.texts}>
        <AppText variant="caption" color="textSecondary">
          {label}
        </AppText>
        <AppText
          variant="row"
          color={isMissing ? 'textSecondary' : 'textPrimary'}
          numberOfLines={3}>
          {valueText}
        </AppText>
      </View>
      <Badge label={statusText} {...STATUS_BADGES[field.status]} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 8, minHeight: SIZES.row},
  texts: {flex: 1, gap: 1, paddingVertical: 10},
});
