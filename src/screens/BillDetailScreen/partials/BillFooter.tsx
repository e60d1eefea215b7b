import {Button} from '@components/atoms/Button';
import type {Bill} from '@domain/types';
import {faCheck} from '@fortawesome/free-solid-svg-icons/faCheck';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useBillActions} from '../useBillActions';

export function BillFooter({bill, onMarkPaid}: {bill: Bill; onMarkPaid(bill: Bill): void}) {
  const {t} = useTranslation();
  const {requestSkip, reactivateBill} = useBillActions(bill);
  if (!bill.active) {
    return <Button label={t('bills.detail.reactivate')} onPress={reactivateBill} />;
  }
  return (
    <View style={styles.buttons}>
      <Button
        variant="surface"
        label={t('bills.skip.action')}
        onPress={requestSkip}
        style={styles.skip}
      />
      <Button
        icon={faCheck}
        label={t('bills.pay.action')}
        onPress={() => onMarkPaid(bill)}
        style={styles.markPaid}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: {flexDirection: 'row', gap: 8},
  skip: {flexGrow: 1},
  markPaid: {flexGrow: 4, flexShrink: 1},
});
