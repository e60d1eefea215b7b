import {ChoiceRow} from '@components/molecules/ChoiceRow';
import type {ReactNode} from 'react';
import {View} from 'react-native';

import {Sheet, SheetBody, type SheetControlProps} from '../Sheet';

interface OptionSheetProps<Value> extends SheetControlProps {
  title: string;
  subtitle?: string;
  options: readonly {value: Value; label: string; description?: string; leading?: ReactNode}[];
  selectedValue: Value | undefined;
  onSelect(value: NoInfer<Value>): void;
  footer?: ReactNode;
}

/** A single choice from a short list. It closes on selection. */
export function OptionSheet<Value extends string | number | null>({
  options,
  selectedValue,
  onSelect,
  footer,
  ...sheetProps
}: OptionSheetProps<Value>) {
  function selectOption(value: Value) {
    sheetProps.onClose();
    onSelect(value);
  }

  return (
    <Sheet {...sheetProps}>
      <SheetBody footer={footer}>
        <View role="radiogroup">
          {options.map(({value, label, description, leading}) => (
            <ChoiceRow
              key={String(value)}
              title={label}
              subtitle={description}
              leading={leading}
              isSelected={value === selectedValue}
              onPress={() => selectOption(value)}
            />
          ))}
        </View>
      </SheetBody>
    </Sheet>
  );
}
