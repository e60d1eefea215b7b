import {ProgressCard} from '@components/organisms/ProgressCard';
import {StackScreenLayout} from '@components/templates/StackScreenLayout';
import {faClockRotateLeft} from '@fortawesome/free-solid-svg-icons/faClockRotateLeft';
import {useTranslation} from 'react-i18next';

import {FilePrompt} from './partials/FilePrompt';
import {RestoreFooter} from './partials/RestoreFooter';
import {RestorePreview} from './partials/RestorePreview';
import {useRestoreBackup} from './useRestoreBackup';

export function RestoreBackupScreen() {
  const {t} = useTranslation();
  const {preview, step, fraction, error, actions} = useRestoreBackup();
  const title = t('backup.restore.title');

  if (step === 'reading' || step === 'importing') {
    return (
      <StackScreenLayout title={title}>
        <ProgressCard
          icon={faClockRotateLeft}
          title={t(`backup.restore.${step}`)}
          message={t('backup.keepOpen')}
          fraction={fraction}
          onCancel={actions.cancel}
        />
      </StackScreenLayout>
    );
  }
  if (!preview) {
    return (
      <StackScreenLayout title={title}>
        <FilePrompt error={error} isBusy={step === 'picking'} onChooseFile={actions.chooseFile} />
      </StackScreenLayout>
    );
  }
  return (
    <StackScreenLayout
      title={title}
      footer={
        <RestoreFooter
          summary={preview.summary}
          error={error}
          isBusy={step !== null}
          onRestore={() => actions.restore(preview)}
        />
      }>
      <RestorePreview
        preview={preview}
        onChangeRestoreDeleted={isOn => actions.recount(preview.file, isOn)}
        onChooseFile={actions.chooseFile}
      />
    </StackScreenLayout>
  );
}
