import {Button} from '@components/atoms/Button';
import {IconTile} from '@components/atoms/IconTile';
import {FormRow} from '@components/molecules/FormRow';
import {OptionSheet} from '@components/organisms/OptionSheet';
import {PAY_WITH_ICONS} from '@constants/payWithIcons';
import {filterSelectableLabels} from '@domain/labels';
import {faCreditCard} from '@fortawesome/free-solid-svg-icons/faCreditCard';
import {faMinus} from '@fortawesome/free-solid-svg-icons/faMinus';
import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import {useLabels} from '@hooks/useLabels';
import {useVisibility} from '@hooks/useVisibility';
import {PayWithSourceSheet} from '@screens/partials/PayWithSourceSheet';
import {useTranslation} from 'react-i18next';

import {useExpenseField} from '../useExpenseField';

export function PayWithField() {
  const {t} = useTranslation();
  const {payWithSources} = useLabels();
  const optionSheet = useVisibility();
  const newSourceSheet = useVisibility();
  const [payWithId, setPayWithId] = useExpenseField('payWithId');
  const options = filterSelectableLabels(payWithSources, payWithId).map(({id, name, type}) => ({
    value: id,
    label: name,
    leading: <IconTile icon={PAY_WITH_ICONS[type]} />,
  }));

  function openNewSourceSheet() {
    optionSheet.hide();
    newSourceSheet.show();
  }

  return (
    <>
      <FormRow
        icon={faCreditCard}
        label={t('labels.payWith')}
        value={payWithSources.find(source => source.id === payWithId)?.name}
        placeholder={t('common.optional')}
        onPress={optionSheet.show}
      />
      <OptionSheet
        isVisible={optionSheet.isVisible}
        onClose={optionSheet.hide}
        title={t('labels.payWith')}
        options={[
          ...options,
          {value: null, label: t('common.none'), leading: <IconTile icon={faMinus} />},
        ]}
        selectedValue={payWithId}
        onSelect={setPayWithId}
        footer={
          <Button
            variant="muted"
            icon={faPlus}
            label={t('labels.source.add')}
            onPress={openNewSourceSheet}
          />
        }
      />
      <PayWithSourceSheet
        isVisible={newSourceSheet.isVisible}
        onClose={newSourceSheet.hide}
        onSaved={setPayWithId}
      />
    </>
  );
}
