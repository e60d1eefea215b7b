import {SegmentedControl} from '@components/molecules/SegmentedControl';
import {BILL_TYPES} from '@domain/types';
import {useTranslation} from 'react-i18next';

import {useBillField} from '../useBillField';

export function TypeField() {
  const {t} = useTranslation();
  const type = useBillField('type');
  return (
    <SegmentedControl
      options={BILL_TYPES.map(value => ({value, label: t(`bills.types.${value}`)}))}
      selectedValue={type.value}
      onSelect={type.onChange}
    />
  );
}
