import {Chip} from '@components/atoms/Chip';
import {ChipRow} from '@components/atoms/ChipRow';
import {SubmitButton} from '@components/molecules/SubmitButton';
import {TextField} from '@components/molecules/TextField';
import {
  Sheet,
  SheetBody,
  type SheetControlProps,
  useSheetDiscardGuard,
} from '@components/organisms/Sheet';
import {PAY_WITH_ICONS} from '@constants/payWithIcons';
import {MAX_NAME_LENGTH} from '@domain/labels';
import {PAY_WITH_TYPES, type PayWithType} from '@domain/types';
import {useNewId} from '@hooks/useNewId';
import {useSubmit} from '@hooks/useSubmit';
import {useSavePayWithSourceMutation} from '@store/endpoints/labelEndpoints';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

interface PayWithSourceSheetProps extends SheetControlProps {
  onSaved(sourceId: string): void;
}

export function PayWithSourceSheet({isVisible, ...formProps}: PayWithSourceSheetProps) {
  const {t} = useTranslation();
  return (
    <Sheet isVisible={isVisible} onClose={formProps.onClose} title={t('labels.source.add')}>
      <PayWithSourceForm {...formProps} />
    </Sheet>
  );
}

function PayWithSourceForm({onClose, onSaved}: Omit<PayWithSourceSheetProps, 'isVisible'>) {
  const {t} = useTranslation();
  const id = useNewId();
  const [name, setName] = useState('');
  const [type, setType] = useState<PayWithType>('card');
  const [saveSource] = useSavePayWithSourceMutation();
  useSheetDiscardGuard(name !== '');

  const {submit, error} = useSubmit(async () => {
    await saveSource({id, name, type}).unwrap();
    onSaved(id);
    onClose();
  });
  const isNameMissing = error?.code === 'nameRequired';

  return (
    <SheetBody
      footer={
        <SubmitButton
          label={t('common.save')}
          hasError={error !== null && !isNameMissing}
          onPress={submit}
        />
      }>
      <TextField
        label={t('common.name')}
        background="surfaceMuted"
        placeholder={t('labels.source.namePlaceholder')}
        maxLength={MAX_NAME_LENGTH}
        value={name}
        onChangeText={setName}
        errorMessage={isNameMissing && name.trim() === '' ? t('common.nameRequired') : null}
      />
      <ChipRow>
        {PAY_WITH_TYPES.map(option => (
          <Chip
            key={option}
            role="radio"
            aria-checked={option === type}
            variant={option === type ? 'selected' : 'muted'}
            icon={PAY_WITH_ICONS[option]}
            label={t(`labels.payWithTypes.${option}`)}
            onPress={() => setType(option)}
          />
        ))}
      </ChipRow>
    </SheetBody>
  );
}
