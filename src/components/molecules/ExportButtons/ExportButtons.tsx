import {Button} from '@components/atoms/Button';
import {faArrowUpFromBracket} from '@fortawesome/free-solid-svg-icons/faArrowUpFromBracket';
import {faFolderOpen} from '@fortawesome/free-solid-svg-icons/faFolderOpen';
import type {ExportMethod} from '@services/FileTransfer';
import {useTranslation} from 'react-i18next';

interface ExportButtonsProps {
  shareLabel: string;
  isDisabled?: boolean;
  onExport(method: ExportMethod): void;
}

/** The footer of a screen that produces a file: share it, or save it. */
export function ExportButtons({shareLabel, isDisabled, onExport}: ExportButtonsProps) {
  const {t} = useTranslation();
  return (
    <>
      <Button
        icon={faArrowUpFromBracket}
        label={shareLabel}
        isDisabled={isDisabled}
        onPress={() => onExport('shareFile')}
      />
      <Button
        variant="surface"
        icon={faFolderOpen}
        label={t('common.saveToFile')}
        isDisabled={isDisabled}
        onPress={() => onExport('saveFile')}
      />
    </>
  );
}
