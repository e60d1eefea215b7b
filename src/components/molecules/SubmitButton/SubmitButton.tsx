import {Button, type ButtonProps} from '@components/atoms/Button';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {ErrorText} from '../ErrorText';

interface SubmitButtonProps extends ButtonProps {
  /** True after a rejected write. The button then reads Retry, below an explanation. */
  hasError: boolean;
}

export function SubmitButton({hasError, label, style, ...buttonProps}: SubmitButtonProps) {
  const {t} = useTranslation();
  return (
    <View style={[styles.container, style]}>
      <ErrorText message={hasError ? t('common.saveError') : null} />
      <Button label={hasError ? t('common.retry') : label} {...buttonProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {gap: 8},
});
