import {AmountText} from '@components/atoms/AmountText';
import {AppText} from '@components/atoms/AppText';
import {Card} from '@components/atoms/Card';
import {Icon} from '@components/atoms/Icon';
import {Callout} from '@components/molecules/Callout';
import type {HouseholdMember} from '@domain/household/comparison';
import type {Settlement, Transfer} from '@domain/household/settlement';
import {faArrowRight} from '@fortawesome/free-solid-svg-icons/faArrowRight';
import {faScaleBalanced} from '@fortawesome/free-solid-svg-icons/faScaleBalanced';
import {useFormatter} from '@i18n/FormatterProvider';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {describeTransfer} from '../mappers';
import {MemberAvatar} from './MemberAvatar';

export function SettlementCard({settlement}: {settlement: Settlement<HouseholdMember>}) {
  const {t} = useTranslation();
  const {formatAmount} = useFormatter();
  const {transfers, shareAmount, hasRemainder} = settlement;
  const shareKey = hasRemainder ? 'shareWithRemainder' : 'share';
  return (
    <Card>
      <AppText role="heading" variant="section">
        {transfers.length > 0 ? t('household.settlement.title') : t('household.settlement.even')}
      </AppText>
      {transfers.map(transfer => (
        <TransferRow
          key={`${transfer.payer.senderId}:${transfer.payee.senderId}`}
          transfer={transfer}
        />
      ))}
      <Callout
        icon={faScaleBalanced}
        message={t(`household.settlement.${shareKey}`, {amount: formatAmount(shareAmount)})}
      />
    </Card>
  );
}

function TransferRow({transfer}: {transfer: Transfer<HouseholdMember>}) {
  const {t} = useTranslation();
  return (
    <View accessible style={styles.transfer}>
      <View style={styles.texts}>
        <AppText variant="bodySmall" color="textSecondary">
          {describeTransfer(transfer, t)}
        </AppText>
        <AmountText variant="tabTitle" amount={transfer.amount} />
      </View>
      <View style={styles.avatars}>
        <MemberAvatar member={transfer.payer} />
        <Icon icon={faArrowRight} size={14} color="textSecondary" />
        <MemberAvatar member={transfer.payee} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  transfer: {flexDirection: 'row', flexWrap: 'wrap-reverse', alignItems: 'center', gap: 8},
  texts: {flexGrow: 1, flexBasis: 170},
  avatars: {flexDirection: 'row', alignItems: 'center', gap: 8},
});
