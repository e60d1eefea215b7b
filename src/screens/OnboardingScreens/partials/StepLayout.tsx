import {AppText} from '@components/atoms/AppText';
import {ProgressBar} from '@components/atoms/ProgressBar';
import {StackScreenLayout} from '@components/templates/StackScreenLayout';
import {COMPACT_FONT_SCALE} from '@constants/typography';
import type {PropsWithChildren, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

const STEP_COUNT = 3;

interface StepLayoutProps extends PropsWithChildren {
  stepNumber: number;
  title: string;
  message: string;
  footer: ReactNode;
  isScrollable?: boolean;
}

export function StepLayout({stepNumber, message, children, ...layoutProps}: StepLayoutProps) {
  const {t} = useTranslation();
  const progress = (
    <View style={styles.progress}>
      <ProgressBar
        fraction={stepNumber / STEP_COUNT}
        accessibilityLabel={t('onboarding.step', {step: stepNumber, total: STEP_COUNT})}
      />
    </View>
  );
  return (
    <StackScreenLayout headerAction={progress} {...layoutProps}>
      <AppText
        color="textSecondary"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.message}>
        {message}
      </AppText>
      {children}
    </StackScreenLayout>
  );
}

const styles = StyleSheet.create({
  progress: {width: 54},
  message: {paddingHorizontal: 4, paddingBottom: 4},
});
