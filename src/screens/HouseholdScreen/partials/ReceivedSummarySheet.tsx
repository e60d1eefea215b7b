import {AmountText} from '@components/atoms/AmountText';
import {AppText} from '@components/atoms/AppText';
import {Button} from '@components/atoms/Button';
import {Callout} from '@components/molecules/Callout';
import {SummaryCard} from '@components/molecules/SummaryCard';
import {UnconvertedNote} from '@components/molecules/UnconvertedNote';
import {Sheet, SheetBody, type SheetControlProps} from '@components/organisms/Sheet';
import {type HouseholdMember, isConverted} from '@domain/household/comparison';
import {sumLines} from '@domain/household/summary';
import {faTrashCan} from '@fortawesome/free-solid-svg-icons/faTrashCan';
import {useFormatter} from '@i18n/FormatterProvider';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {SummaryLineRow} from '../../partials/SummaryLineRow';
import {describeCreationTime} from '../mappers';
import {useSummaryRemoval} from '../useSummaryRemoval';

interface ReceivedSummarySheetProps extends SheetControlProps {
  member: HouseholdMember;
}

/** A member's summary as it was sent, in their own currency. */
export function ReceivedSummarySheet({member, isVisible, onClose}: ReceivedSummarySheetProps) {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const removeSummary = useSummaryRemoval();
  const {lines, currency} = member;

  function closeAndRemove() {
    onClose();
    removeSummary(member);
  }

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title={member.senderName}
      subtitle={describeCreationTime(member, formatter, t)}>
      <SheetBody
        footer={
          <Button
            variant="textDestructive"
            icon={faTrashCan}
            label={t('household.received.remove')}
            isDisabled={!isVisible}
            onPress={closeAndRemove}
          />
        }>
        <SummaryCard label={t('household.received.total')}>
          <AmountText
            variant="amount"
            color="onBrand"
            amount={sumLines(lines)}
            currency={currency}
          />
          {currency !== formatter.homeCurrency && isConverted(member) && (
            <AppText variant="bodySmall" color="onBrandMuted">
              {t('household.received.converted', {
                amount: formatter.formatAmount(member.homeTotal),
              })}
            </AppText>
          )}
          <UnconvertedNote count={member.unconvertedCount} color="onBrandMuted" />
        </SummaryCard>
        <View>
          {lines.map((line, index) => (
            <SummaryLineRow key={index} line={line} currency={currency} />
          ))}
          {lines.length === 0 && <Callout tone="neutral" message={t('household.noLines')} />}
        </View>
      </SheetBody>
    </Sheet>
  );
}
