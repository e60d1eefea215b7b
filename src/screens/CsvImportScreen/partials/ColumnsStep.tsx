import {Button} from '@components/atoms/Button';
import {Callout} from '@components/molecules/Callout';
import {FormRow} from '@components/molecules/FormRow';
import {RowGroup} from '@components/molecules/RowGroup';
import {SectionHeader} from '@components/molecules/SectionHeader';
import {OptionSheet} from '@components/organisms/OptionSheet';
import {StackScreenLayout} from '@components/templates/StackScreenLayout';
import {assignColumn} from '@domain/csvImport/columnMapping';
import {truncateName} from '@domain/csvImport/labelMatches';
import type {CsvReadOptions} from '@domain/csvImport/types';
import {faArrowDown} from '@fortawesome/free-solid-svg-icons/faArrowDown';
import {faArrowUp} from '@fortawesome/free-solid-svg-icons/faArrowUp';
import {faCalendarDay} from '@fortawesome/free-solid-svg-icons/faCalendarDay';
import {faClock} from '@fortawesome/free-solid-svg-icons/faClock';
import {faCoins} from '@fortawesome/free-solid-svg-icons/faCoins';
import {faGlobe} from '@fortawesome/free-solid-svg-icons/faGlobe';
import {faPen} from '@fortawesome/free-solid-svg-icons/faPen';
import {faRightLeft} from '@fortawesome/free-solid-svg-icons/faRightLeft';
import {faShapes} from '@fortawesome/free-solid-svg-icons/faShapes';
import {faStore} from '@fortawesome/free-solid-svg-icons/faStore';
import {faWallet} from '@fortawesome/free-solid-svg-icons/faWallet';
import {useVisibility} from '@hooks/useVisibility';
import {Fragment, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {describeColumn} from '../mappers';
import type {CsvDraft} from '../useCsvDraft';

const FIELD_ICONS = {
  date: faCalendarDay,
  amount: faCoins,
  outflow: faArrowUp,
  inflow: faArrowDown,
  merchant: faStore,
  category: faShapes,
  account: faWallet,
  note: faPen,
  time: faClock,
  currency: faGlobe,
  type: faRightLeft,
};

type Field = keyof typeof FIELD_ICONS;

const SECTIONS = [
  {name: 'required', fields: ['date', 'amount']},
  {name: 'twoAmounts', fields: ['outflow', 'inflow']},
  {
    name: 'optional',
    fields: ['merchant', 'category', 'account', 'note', 'time', 'currency', 'type'],
  },
] as const;

interface ColumnsStepProps {
  draft: CsvDraft;
  onSubmit(columnMapping: CsvReadOptions['columnMapping']): void;
}

export function ColumnsStep({
  draft: {columns, columnMapping, options},
  onSubmit,
}: ColumnsStepProps) {
  const {t} = useTranslation();
  const sheet = useVisibility();
  const [mapping, setMapping] = useState({...options.columnMapping, ...columnMapping});
  const [editedField, setEditedField] = useState<Field>('date');

  function getColumnName(field: Field): string | null {
    const index = mapping[field];
    return typeof index === 'number' ? describeColumn(columns, index, t) : null;
  }

  function editField(field: Field) {
    setEditedField(field);
    sheet.show();
  }

  const isComplete = getColumnName('date') && (getColumnName('amount') ?? getColumnName('outflow'));
  return (
    <StackScreenLayout
      title={t('csv.columns.title')}
      footer={
        <Button
          label={t('common.continue')}
          isDisabled={!isComplete}
          onPress={() => onSubmit(mapping)}
        />
      }>
      <Callout message={t('csv.columns.message')} />
      {SECTIONS.map(({name, fields}) => (
        <Fragment key={name}>
          <SectionHeader title={t(`csv.columns.sections.${name}`)} />
          <RowGroup>
            {fields.map(field => (
              <FormRow
                key={field}
                icon={FIELD_ICONS[field]}
                label={t(`csv.columns.fields.${field}`)}
                value={getColumnName(field)}
                placeholder={t('csv.columns.choose')}
                onPress={() => editField(field)}
              />
            ))}
          </RowGroup>
        </Fragment>
      ))}
      <OptionSheet
        title={t(`csv.columns.fields.${editedField}`)}
        subtitle={t('csv.columns.sheetHint')}
        isVisible={sheet.isVisible}
        options={[
          ...columns.map(({exampleValue}, index) => ({
            value: index,
            label: describeColumn(columns, index, t),
            description: truncateName(exampleValue) || undefined,
          })),
          {value: null, label: t('common.none')},
        ]}
        selectedValue={mapping[editedField] ?? null}
        onSelect={index => setMapping(assignColumn(mapping, editedField, index))}
        onClose={sheet.hide}
      />
    </StackScreenLayout>
  );
}
