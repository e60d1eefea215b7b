import {Button} from '@components/atoms/Button';
import {EmptyState} from '@components/molecules/EmptyState';
import type {BillType} from '@domain/types';
import {faBolt} from '@fortawesome/free-solid-svg-icons/faBolt';
import {faFileInvoice} from '@fortawesome/free-solid-svg-icons/faFileInvoice';
import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import {faRepeat} from '@fortawesome/free-solid-svg-icons/faRepeat';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

/** `type` is the selected filter, when there are bills of other types. */
export function NoBillsState({type}: {type?: BillType}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      illustration={{center: faFileInvoice, sideIcons: [faBolt, faRepeat]}}
      title={type ? t(`bills.emptyFilter.${type}`) : t('bills.empty.title')}
      message={type ? t(`bills.typeExamples.${type}`) : t('bills.empty.message')}>
      <Button
        icon={faPlus}
        label={t('bills.add')}
        onPress={() => navigation.navigate('BillForm', {prefill: {type}})}
      />
    </EmptyState>
  );
}
