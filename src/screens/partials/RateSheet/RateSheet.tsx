import {Button} from '@components/atoms/Button';
import {SubmitButton} from '@components/molecules/SubmitButton';
import {TextField} from '@components/molecules/TextField';
import {Sheet, SheetBody, type SheetControlProps} from '@components/organisms/Sheet';
import {faRotateLeft} from '@fortawesome/free-solid-svg-icons/faRotateLeft';
import {faTrashCan} from '@fortawesome/free-solid-svg-icons/faTrashCan';
import {useCurrencyName} from '@i18n/useCurrencyName';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {RateExample} from './RateExample';
import {useRateActions} from './useRateActions';
import {type EditedRate, useRateForm} from './useRateForm';

const MAX_INPUT_LENGTH = 24;

interface RateSheetProps extends SheetControlProps {
  currencyRate: EditedRate;
}

export function RateSheet({isVisible, ...formProps}: RateSheetProps) {
  const {t} = useTranslation();
  const getCurrencyName = useCurrencyName();
  return (
    <Sheet
      isVisible={isVisible}
      onClose={formProps.onClose}
      title={getCurrencyName(formProps.currencyRate.currency)}
      subtitle={t('settings.rates.sheetMessage')}>
      <RateForm {...formProps} />
    </Sheet>
  );
}

function RateForm({currencyRate, onClose}: Omit<RateSheetProps, 'isVisible'>) {
  const {t} = useTranslation();
  const {currency, rate, isManual} = currencyRate;
  const form = useRateForm(currencyRate, onClose);
  const {restoreRate, requestRemoval} = useRateActions(currency, onClose);
  return (
    <SheetBody
      footer={
        <SubmitButton
          label={t('settings.rates.save')}
          hasError={form.hasSaveError}
          isBusy={form.isSubmitting}
          onPress={form.submit}
        />
      }>
      <TextField
        label={t('settings.rates.inputLabel', {currency})}
        background="surfaceMuted"
        variant="title"
        inputMode="decimal"
        maxLength={MAX_INPUT_LENGTH}
        placeholder="0"
        selectTextOnFocus
        value={form.input}
        onChangeText={form.setInput}
        errorMessage={form.errorMessage}
      />
      {form.parsedRate !== null && <RateExample currency={currency} rate={form.parsedRate} />}
      <View style={styles.actions}>
        {(isManual || rate === null) && (
          <Button
            isCompact
            variant="text"
            icon={faRotateLeft}
            label={t('settings.rates.restore')}
            onPress={restoreRate}
          />
        )}
        {rate !== null && (
          <Button
            isCompact
            variant="textDestructive"
            icon={faTrashCan}
            label={t('settings.rates.remove')}
            onPress={requestRemoval}
          />
        )}
      </View>
    </SheetBody>
  );
}

const styles = StyleSheet.create({
  actions: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center'},
});
