import {AppText} from '@components/atoms/AppText';
import {RowGroup} from '@components/molecules/RowGroup';
import {StackScreenLayout} from '@components/templates/StackScreenLayout';
import type {ReceiptReview} from '@domain/receipts/receiptReview';
import {useFormatter} from '@i18n/FormatterProvider';
import {useTranslation} from 'react-i18next';

import {FieldRow} from './FieldRow';
import {PhotoCard} from './PhotoCard';
import {PrivacyNote} from './PrivacyNote';
import {type ResultActions, ResultFooter} from './ResultFooter';
import {SuggestionRows} from './SuggestionRows';

export function ReviewStep({review, ...actions}: ResultActions & {review: ReceiptReview}) {
  const {t} = useTranslation();
  const {formatAmount, formatDate} = useFormatter();
  return (
    <StackScreenLayout
      title={t('receipts.review.title')}
      footer={<ResultFooter continueLabel={t('receipts.review.confirm')} {...actions} />}>
      <PhotoCard fileName={review.receipt.imageUri} />
      <RowGroup>
        <FieldRow label={t('expenses.merchant')} field={review.merchant} />
        <FieldRow
          label={t('receipts.review.total')}
          field={review.total}
          formatValue={total => formatAmount(total, review.currency)}
        />
        <FieldRow
          label={t('common.date')}
          field={review.date}
          formatValue={date => formatDate(date, 'dayMonthYear')}
        />
      </RowGroup>
      <SuggestionRows category={review.category} bill={review.bill} />
      <PrivacyNote />
      <AppText variant="caption" color="textSecondary" align="center">
        {t('receipts.review.editHint')}
      </AppText>
    </StackScreenLayout>
  );
}
