import {Button} from '@components/atoms/Button';
import {Callout} from '@components/molecules/Callout';
import {EmptyState} from '@components/molecules/EmptyState';
import type {SerializedAppError} from '@domain/AppError';
import {faBookOpen} from '@fortawesome/free-solid-svg-icons/faBookOpen';
import {faClockRotateLeft} from '@fortawesome/free-solid-svg-icons/faClockRotateLeft';
import {faFileCircleQuestion} from '@fortawesome/free-solid-svg-icons/faFileCircleQuestion';
import {faFolderOpen} from '@fortawesome/free-solid-svg-icons/faFolderOpen';
import {faLock} from '@fortawesome/free-solid-svg-icons/faLock';
import {faReceipt} from '@fortawesome/free-solid-svg-icons/faReceipt';
import {useSettings} from '@hooks/useSettings';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {describeRestoreError} from '../mappers';

interface FilePromptProps {
  /** Why the previous file was rejected. */
  error: SerializedAppError | null;
  isBusy: boolean;
  onChooseFile(): void;
}

export function FilePrompt({error, isBusy, onChooseFile}: FilePromptProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {onboardingDone} = useSettings();
  const buttonProps = {icon: faFolderOpen, isBusy, onPress: onChooseFile};

  if (error) {
    return (
      <View role="alert" aria-live="polite">
        <EmptyState
          illustration={{center: faFileCircleQuestion}}
          {...describeRestoreError(error, t)}>
          <Button label={t('backup.restore.chooseAnother')} {...buttonProps} />
          {error.code === 'archiveIsSummary' && onboardingDone && (
            <Button
              variant="muted"
              label={t('backup.restore.openHousehold')}
              onPress={() => navigation.navigate('Household')}
            />
          )}
        </EmptyState>
      </View>
    );
  }
  return (
    <>
      <EmptyState
        illustration={{center: faClockRotateLeft, sideIcons: [faBookOpen, faReceipt]}}
        title={t('backup.restore.intro.title')}
        message={t('backup.restore.intro.message')}>
        <Button label={t('backup.restore.chooseFile')} {...buttonProps} />
      </EmptyState>
      <Callout icon={faLock} message={t('backup.restore.intro.privacy')} />
    </>
  );
}
