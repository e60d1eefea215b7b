import {Callout} from '@components/molecules/Callout';
import {faLock} from '@fortawesome/free-solid-svg-icons/faLock';
import {useTranslation} from 'react-i18next';

export function PrivacyNote() {
  const {t} = useTranslation();
  return <Callout icon={faLock} message={t('receipts.privacy')} />;
}
