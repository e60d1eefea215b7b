import {IconButton} from '@components/atoms/IconButton';
import {ErrorState} from '@components/molecules/ErrorState';
import {RowGroup} from '@components/molecules/RowGroup';
import {SectionHeader} from '@components/molecules/SectionHeader';
import {type DueStatus, getDueStatus} from '@domain/bills/dueStatus';
import {faCheck} from '@fortawesome/free-solid-svg-icons/faCheck';
import {useToday} from '@hooks/useDeviceState';
import {useNavigation} from '@react-navigation/native';
import {BillListItem} from '@screens/partials/BillListItem';
import {useBillPaymentSheet} from '@screens/partials/BillPaymentSheet';
import {useListBillsQuery} from '@store/endpoints/billEndpoints';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

const LISTED_STATUSES: DueStatus[] = ['overdue', 'dueSoon'];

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
              <View key={bill.id} style={styles.row}>
                <View style={styles.bill}>
                  <BillListItem
                    bill={bill}
                    badge={getDueStatus(bill, today) === 'overdue' ? 'overdue' : null}
                  />
                </View>
                <IconButton
                  icon={faCheck}
                  color="onAccentSoft"
                  background="accentSoft"
                  accessibilityLabel={t('bills.today.markPaid', {name: bill.name})}
                  onPress={() => paymentSheet.openSheet(bill)}
                />
              </View>
            ))}
          </RowGroup>
        </>
      )}
      {paymentSheet.element}
    </>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 10, marginRight: -4},
  bill: {flex: 1},
});
