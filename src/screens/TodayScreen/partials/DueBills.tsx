import {Button} from '@components/atoms/Button';
import {CategoryTile} from '@components/atoms/CategoryTile';
import {Icon} from '@components/atoms/Icon';
import {ErrorState} from '@components/molecules/ErrorState';
import {ListRow} from '@components/molecules/ListRow';
import {RowGroup} from '@components/molecules/RowGroup';
import {SectionHeader} from '@components/molecules/SectionHeader';
import {type DueStatus, getDueStatus} from '@domain/bills/dueStatus';
import type {Bill} from '@domain/types';
import {faCircleExclamation} from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import {useToday} from '@hooks/useDeviceState';
import {useDueText} from '@hooks/useDueText';
import {useLabels} from '@hooks/useLabels';
import {useFormatter} from '@i18n/FormatterProvider';
import {useNavigation} from '@react-navigation/native';
import {useBillPaymentSheet} from '@screens/partials/BillPaymentSheet';
import {useListBillsQuery} from '@store/endpoints/billEndpoints';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

const LISTED_STATUSES: DueStatus[] = ['overdue', 'dueSoon'];
/** The Pay button moves below the bill when it would leave the bill less than this. */
const MIN_BILL_WIDTH = 135;

export function DueBills() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const paymentSheet = useBillPaymentSheet();
  const {data: bills = [], isError, refetch} = useListBillsQuery();
  const dueBills = bills.filter(bill => LISTED_STATUSES.includes(getDueStatus(bill, today)));

  function openBillsTab() {
    navigation.navigate('Main', {screen: 'Tabs', params: {screen: 'Bills'}});
  }

  return (
    <>
      {isError && <ErrorState onRetry={refetch} />}
      {!isError && dueBills.length > 0 && (
        <>
          <SectionHeader
            title={t('bills.today.title')}
            action={{label: t('bills.today.all'), onPress: openBillsTab}}
          />
          <RowGroup>
            {dueBills.map(bill => (
              <DueBillRow key={bill.id} bill={bill} onPay={() => paymentSheet.openSheet(bill)} />
            ))}
          </RowGroup>
        </>
      )}
      {paymentSheet.element}
    </>
  );
}

function DueBillRow({bill, onPay}: {bill: Bill; onPay(): void}) {
  const {t} = useTranslation();
  const {formatCaptionAmount} = useFormatter();
  const {getCategory} = useLabels();
  const navigation = useNavigation();
  const {fontScale} = useWindowDimensions();
  const dueText = useDueText(bill);
  const isOverdue = getDueStatus(bill, useToday()) === 'overdue';
  return (
    <View style={styles.row}>
      <View style={[styles.bill, {flexBasis: MIN_BILL_WIDTH * fontScale}]}>
        <ListRow
          title={bill.name}
          subtitle={`${dueText} · ${formatCaptionAmount(bill.expectedAmount, bill.currency)}`}
          subtitleLeading={
            isOverdue && <Icon icon={faCircleExclamation} size={12} color="onNoticeSoft" />
          }
          leading={<CategoryTile category={getCategory(bill.categoryId)} />}
          onPress={() => navigation.navigate('BillDetail', {billId: bill.id})}
        />
      </View>
      <Button
        isCompact
        variant={isOverdue ? 'primary' : 'muted'}
        label={t('bills.today.pay')}
        accessibilityLabel={t('bills.today.payBill', {name: bill.name})}
        onPress={onPay}
        style={styles.payButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8},
  bill: {flexGrow: 1},
  payButton: {marginLeft: 'auto', marginVertical: 8},
});
