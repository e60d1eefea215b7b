import {Button} from '@components/atoms/Button';
import {ChoiceRow} from '@components/molecules/ChoiceRow';
import {ErrorText} from '@components/molecules/ErrorText';
import {Sheet, SheetBody, type SheetControlProps} from '@components/organisms/Sheet';
import {selectLikelyPaymentIds} from '@domain/bills/pastPayments';
import {useFormatter} from '@i18n/FormatterProvider';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {LinkOffer} from '../useBillForm';

interface CandidateListProps {
  offer: LinkOffer;
  hasSaveError: boolean;
  onSave(expenseIds: string[]): void;
}

export function LinkPaymentsSheet({
  isVisible,
  onClose,
  ...listProps
}: SheetControlProps & CandidateListProps) {
  const {t} = useTranslation();
  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title={t('bills.link.title')}
      subtitle={t('bills.link.subtitle')}>
      <CandidateList {...listProps} />
    </Sheet>
  );
}

function CandidateList({offer: {input, candidates}, hasSaveError, onSave}: CandidateListProps) {
  const {t} = useTranslation();
  const {formatAmount, formatDayTitle} = useFormatter();
  const [selectedIds, setSelectedIds] = useState(() => selectLikelyPaymentIds(candidates, input));

  function toggleSelection(id: string) {
    setSelectedIds(ids => (ids.includes(id) ? ids.filter(other => other !== id) : [...ids, id]));
  }

  return (
    <SheetBody
      footer={
        <>
          <ErrorText message={hasSaveError ? t('common.saveError') : null} />
          <Button
            label={t('bills.link.confirm', {count: selectedIds.length})}
            isDisabled={selectedIds.length === 0}
            onPress={() => onSave(selectedIds)}
          />
          <Button variant="text" label={t('bills.link.decline')} onPress={() => onSave([])} />
        </>
      }>
      <View>
        {candidates.map(({id, amount, currency, localDate}) => (
          <ChoiceRow
            key={id}
            role="checkbox"
            title={formatAmount(amount, currency)}
            subtitle={formatDayTitle(localDate, 'dayShortMonth')}
            isSelected={selectedIds.includes(id)}
            onPress={() => toggleSelection(id)}
          />
        ))}
      </View>
    </SheetBody>
  );
}
