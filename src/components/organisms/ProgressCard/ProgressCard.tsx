import {Button} from '@components/atoms/Button';
import {ProgressBar} from '@components/atoms/ProgressBar';
import {EmptyState} from '@components/molecules/EmptyState';
import type {IconDefinition} from '@fortawesome/fontawesome-svg-core';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

interface ProgressCardProps {
  icon: IconDefinition;
  title: string;
  message: string;
  fraction: number;
  onCancel(): void;
}

export function ProgressCard({icon, title, message, fraction, onCancel}: ProgressCardProps) {
  const {t} = useTranslation();
  return (
    <EmptyState illustration={{center: icon}} title={title} message={message}>
      <ProgressBar fraction={fraction} accessibilityLabel={title} />
      <Button variant="muted" label={t('common.cancel')} onPress={onCancel} style={styles.button} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  button: {marginTop: 12},
});
