import {CategoryTile} from '@components/atoms/CategoryTile';
import {IconTile} from '@components/atoms/IconTile';
import {ListRow} from '@components/molecules/ListRow';
import {RowGroup} from '@components/molecules/RowGroup';
import type {ReceiptReview} from '@domain/receipts/receiptReview';
import {faFileInvoice} from '@fortawesome/free-solid-svg-icons/faFileInvoice';
import {useLabels} from '@hooks/useLabels';
import {useFormatter} from '@i18n/FormatterProvider';
import {useTranslation} from 'react-i18next';

export function SuggestionRows({category, bill}: Pick<ReceiptReview, 'category' | 'bill'>) {
  const {t} = useTranslation();
  const {formatRecentDate} = useFormatter();
  const {getCategory} = useLabels();
  if (!category && !bill) {
    return null;
  }
  return (
    <RowGroup>
      {category && (
        <ListRow
          leading={<CategoryTile category={getCategory(category.id)} />}
          title={getCategory(category.id).name}
          subtitle={t(`receipts.review.categoryReason.${category.reason}`)}
        />
      )}
      {bill && (
        <ListRow
          leading={<IconTile icon={faFileInvoice} />}
          title={bill.name}
          subtitle={t('receipts.review.paysBill', {date: formatRecentDate(bill.dueDate)})}
        />
      )}
    </RowGroup>
  );
}
