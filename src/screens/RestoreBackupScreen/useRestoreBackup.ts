import {useToast} from '@components/organisms/Toast';
import type {ImportSummary} from '@domain/backup/importSummary';
import {MAX_ARCHIVE_BYTE_COUNT} from '@domain/backup/limits';
import type {ReportProgress} from '@domain/progress';
import {useLongOperation} from '@hooks/useLongOperation';
import {useNotificationPermission} from '@hooks/useNotificationPermission';
import {useServices} from '@hooks/useServices';
import {useSettings} from '@hooks/useSettings';
import {useNavigation} from '@react-navigation/native';
import type {PickedFile} from '@services/FileTransfer';
import {useImportBackupMutation, usePreviewBackupMutation} from '@store/endpoints/backupEndpoints';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

export interface BackupPreview {
  file: PickedFile;
  shouldRestoreDeleted: boolean;
  summary: ImportSummary;
}

type RestoreStep = 'picking' | 'reading' | 'recounting' | 'importing';
type RunStep = (reportProgress: ReportProgress) => Promise<void>;

/** Returns the function that imports a previewed file, confirms it and leaves the screen. */
function useBackupImport() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const {onboardingDone} = useSettings();
  const {requestIfUndetermined} = useNotificationPermission();
  const [importBackup] = useImportBackupMutation();

  return async ({file, shouldRestoreDeleted}: BackupPreview, reportProgress: ReportProgress) => {
    const {hasSettingsError, hasReminders} = await importBackup({
      file,
      shouldRestoreDeleted,
      reportProgress,
    }).unwrap();
    showToast(
      hasSettingsError
        ? {tone: 'error', message: t('backup.restore.completedWithoutSettings')}
        : {message: t('backup.restore.completed')},
    );
    if (hasReminders) {
      requestIfUndetermined();
    }
    // When the restored settings end onboarding, the navigator replaces this screen with Today.
    if ((onboardingDone || hasSettingsError) && navigation.isFocused()) {
      navigation.goBack();
    }
  };
}

/** The steps share one operation, so they never overlap. `step` is null while none is running. */
export function useRestoreBackup() {
  const {fileTransfer} = useServices();
  const [previewBackup] = usePreviewBackupMutation();
  const importPreviewedFile = useBackupImport();
  const [preview, setPreview] = useState<BackupPreview | null>(null);
  const [step, setStep] = useState<RestoreStep>('picking');

  const {start, cancel, isRunning, fraction, error} = useLongOperation(
    (reportProgress, firstStep: RestoreStep, runStep: RunStep) => {
      setStep(firstStep);
      return runStep(reportProgress);
    },
  );

  async function loadPreview(
    file: PickedFile,
    shouldRestoreDeleted: boolean,
    reportProgress: ReportProgress,
  ) {
    const summary = await previewBackup({file, shouldRestoreDeleted, reportProgress}).unwrap();
    setPreview({file, shouldRestoreDeleted, summary});
  }

  async function pickAndPreviewFile(reportProgress: ReportProgress) {
    setPreview(null);
    const file = await fileTransfer.pickFile(MAX_ARCHIVE_BYTE_COUNT);
    if (file) {
      setStep('reading');
      await loadPreview(file, false, reportProgress);
    }
  }

  return {
    preview,
    step: isRunning ? step : null,
    fraction,
    error,
    actions: {
      cancel,
      chooseFile: () => start('picking', pickAndPreviewFile),
      recount: (file: PickedFile, shouldRestoreDeleted: boolean) =>
        start('recounting', reportProgress =>
          loadPreview(file, shouldRestoreDeleted, reportProgress),
        ),
      restore: (confirmedPreview: BackupPreview) =>
        start('importing', reportProgress => importPreviewedFile(confirmedPreview, reportProgress)),
    },
  };
}
