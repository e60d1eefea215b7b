import {IconTile} from '@components/atoms/IconTile';
import {FormRow} from '@components/molecules/FormRow';
import {OptionSheet} from '@components/organisms/OptionSheet';
import {getKindIcon} from '@constants/kindIcons';
import {filterSelectableLabels} from '@domain/labels';
import {faMinus} from '@fortawesome/free-solid-svg-icons/faMinus';
import {faTag} from '@fortawesome/free-solid-svg-icons/faTag';
import {useLabels} from '@hooks/useLabels';
import {useVisibility} from '@hooks/useVisibility';
import {useTranslation} from 'react-i18next';

import {useExpenseField} from '../useExpenseField';

export function SpendingKindField() {
  const {t} = useTranslation();
  const {kinds} = useLabels();
  const sheet = useVisibility();
  const [kindId, setKindId] = useExpenseField('kindId');
  const options = filterSelectableLabels(kinds, kindId).map(({id, name}) => ({
    value: id,
    label: name,
    leading: <IconTile icon={getKindIcon(id)} />,
  }));
  return (
    <>
      <FormRow
        icon={faTag}
        label={t('labels.kind')}
        value={kinds.find(kind => kind.id === kindId)?.name}
        placeholder={t('common.optional')}
        onPress={sheet.show}
      />
      <OptionSheet
        isVisible={sheet.isVisible}
        onClose={sheet.hide}
        title={t('labels.kind')}
        options={[
          ...options,
          {value: null, label: t('common.none'), leading: <IconTile icon={faMinus} />},
        ]}
        selectedValue={kindId}
        onSelect={setKindId}
      />
    </>
  );
}
