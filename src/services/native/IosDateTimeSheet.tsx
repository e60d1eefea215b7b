import {Button} from '@components/atoms/Button';
import {Sheet, SheetBody} from '@components/organisms/Sheet';
import {useFormatter} from '@i18n/FormatterProvider';
import SystemDateTimePicker from '@react-native-community/datetimepicker';
import {useTheme} from '@theme/ThemeProvider';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import type {DateTimePickerProps} from '../DateTimePicker';

export function IosDateTimeSheet({title, onCancel, ...bodyProps}: DateTimePickerProps) {
  return (
    <Sheet isVisible title={title} onClose={onCancel}>
      <PickerBody {...bodyProps} />
    </Sheet>
  );
}

function PickerBody({
  mode,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
}: Omit<DateTimePickerProps, 'title' | 'onCancel'>) {
  const {t} = useTranslation();
  const {colors, isDark} = useTheme();
  const {locale} = useFormatter();
  const [selectedValue, setSelectedValue] = useState(value);
  return (
    <SheetBody
      footer={<Button label={t('common.done')} onPress={() => onConfirm(selectedValue)} />}>
      <SystemDateTimePicker
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={selectedValue}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
        // An explicit locale would override the device's 24-hour setting.
        locale={mode === 'date' ? locale : undefined}
        themeVariant={isDark ? 'dark' : 'light'}
        accentColor={colors.chartPrimary}
        onValueChange={(_event, date) => setSelectedValue(date)}
        style={styles.picker}
      />
    </SheetBody>
  );
}

const styles = StyleSheet.create({
  picker: {alignSelf: 'center'},
});
