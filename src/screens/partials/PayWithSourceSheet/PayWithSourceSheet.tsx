import {Chip} from '@components/atoms/Chip';
import {ChipRow} from '@components/atoms/ChipRow';
import {Sheet, type SheetControlProps} from '@components/organisms/Sheet';
import {PAY_WITH_ICONS} from '@constants/payWithIcons';
import {PAY_WITH_TYPES, type PayWithSource} from '@domain/types';
import {useNewId} from '@hooks/useNewId';
import {type EditableLabel, LabelNameField, LabelSheetBody} from '@screens/partials/LabelForm';
import {
  useRemovePayWithSourceMutation,
  useSavePayWithSourceMutation,
} from '@store/endpoints/labelEndpoints';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

type SourceValues = EditableLabel & Pick<PayWithSource, 'type'>;

interface PayWithSourceSheetProps extends SheetControlProps {
  /** The source to edit. Without it, the sheet adds one. */
  source?: SourceValues;
  onSaved?(sourceId: string): void;
}

export function PayWithSourceSheet({isVisible, ...formProps}: PayWithSourceSheetProps) {
  const {t} = useTranslation();
  const title = formProps.source ? t('labels.source.edit') : t('labels.source.add');
  return (
    <Sheet isVisible={isVisible} onClose={formProps.onClose} title={title}>
      <PayWithSourceForm {...formProps} />
    </Sheet>
  );
}

function PayWithSourceForm({source, onClose, onSaved}: Omit<PayWithSourceSheetProps, 'isVisible'>) {
  const {t} = useTranslation();
  const newId = useNewId();
  const [saveSource] = useSavePayWithSourceMutation();
  const [removeSource] = useRemovePayWithSourceMutation();
  const form = useForm<SourceValues>({
    defaultValues: source ?? {id: newId, name: '', type: 'card', archived: false},
  });
  const {field: typeField} = useController({control: form.control, name: 'type'});

  async function saveValues(values: SourceValues) {
    await saveSource(values).unwrap();
    onSaved?.(values.id);
  }

  return (
    <LabelSheetBody
      form={form}
      storedLabel={source}
      saveLabel={saveValues}
      removeLabel={id => removeSource(id).unwrap()}
      onClose={onClose}>
      <LabelNameField background="surfaceMuted" placeholder={t('labels.source.namePlaceholder')} />
      <ChipRow>
        {PAY_WITH_TYPES.map(type => (
          <Chip
            key={type}
            role="radio"
            aria-checked={type === typeField.value}
            variant={type === typeField.value ? 'selected' : 'muted'}
            icon={PAY_WITH_ICONS[type]}
            label={t(`labels.payWithTypes.${type}`)}
            onPress={() => typeField.onChange(type)}
          />
        ))}
      </ChipRow>
    </LabelSheetBody>
  );
}
