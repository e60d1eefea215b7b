import {Button} from '@components/atoms/Button';
import {EmptyState} from '@components/molecules/EmptyState';
import {faBasketShopping} from '@fortawesome/free-solid-svg-icons/faBasketShopping';
import {faCamera} from '@fortawesome/free-solid-svg-icons/faCamera';
import {faMugHot} from '@fortawesome/free-solid-svg-icons/faMugHot';
import {faPenNib} from '@fortawesome/free-solid-svg-icons/faPenNib';
import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import {useTranslation} from 'react-i18next';

import type {TodayActions} from '../useTodayScreen';

export function NothingLoggedState({actions}: {actions: TodayActions}) {
  const {t} = useTranslation();
  return (
    <EmptyState
      illustration={{center: 'calm', sideIcons: [faMugHot, faBasketShopping]}}
      title={t('today.empty.title')}
      message={t('today.empty.message')}>
      <Button icon={faPlus} label={t('expenses.add')} onPress={actions.addExpense} />
      <Button
        variant="muted"
        icon={faCamera}
        label={t('today.scanReceipt')}
        onPress={actions.scanReceipt}
      />
      <Button
        variant="muted"
        icon={faPenNib}
        label={t('today.writeJournal')}
        onPress={actions.writeJournal}
      />
    </EmptyState>
  );
}
