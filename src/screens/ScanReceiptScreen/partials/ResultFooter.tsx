import {Button} from '@components/atoms/Button';
import type {ReceiptPhotoPicker} from '@hooks/useReceiptPhotoPicker';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

export interface ResultActions {
  picker: ReceiptPhotoPicker;
  onContinue(): void;
}

export function ResultFooter({
  picker,
  continueLabel,
  onContinue,
}: ResultActions & {continueLabel: string}) {
  const {t} = useTranslation();
  const {pickPhoto, isPicking, latestSource} = picker;
  return (
    <View style={styles.row}>
      <Button
        variant="surface"
        label={t(`receipts.retake.${latestSource}`)}
        isBusy={isPicking}
        onPress={() => pickPhoto(latestSource)}
        style={styles.secondaryButton}
      />
      <Button
        label={continueLabel}
        isDisabled={isPicking}
        onPress={onContinue}
        style={styles.primaryButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
  secondaryButton: {flexGrow: 1},
  primaryButton: {flexGrow: 3, flexShrink: 1},
});
