import {SwitchRow} from '@components/molecules/SwitchRow';
import {faBoxArchive} from '@fortawesome/free-solid-svg-icons/faBoxArchive';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import type {EditableLabel} from './labelNames';

export function ArchiveField() {
  const {t} = useTranslation();
  const {field} = useController<EditableLabel, 'archived'>({name: 'archived'});
  return (
    <SwitchRow
      icon={faBoxArchive}
      label={t('labels.archive')}
      description={t('labels.archiveDescription')}
      isOn={field.value}
      onChange={field.onChange}
    />
  );
}
