import {FormRow} from '@components/molecules/FormRow';
import {OptionSheet} from '@components/organisms/OptionSheet';
import type {IconDefinition} from '@fortawesome/fontawesome-svg-core';
import {useVisibility} from '@hooks/useVisibility';

interface OptionRowProps<Value> {
  icon: IconDefinition;
  label: string;
  values: readonly Value[];
  formatValue(value: Value): string;
  selectedValue: Value;
  onSelect(value: NoInfer<Value>): void;
}

/** A form row that opens a sheet with its `values`. */
export function OptionRow<Value extends string | number>({
  icon,
  label,
  values,
  formatValue,
  selectedValue,
  onSelect,
}: OptionRowProps<Value>) {
  const sheet = useVisibility();
  return (
    <>
      <FormRow icon={icon} label={label} value={formatValue(selectedValue)} onPress={sheet.show} />
      <OptionSheet
        isVisible={sheet.isVisible}
        onClose={sheet.hide}
        title={label}
        options={values.map(value => ({value, label: formatValue(value)}))}
        selectedValue={selectedValue}
        onSelect={onSelect}
      />
    </>
  );
}
