import {AppLogo} from '@components/atoms/AppLogo';
import {ListRow} from '@components/molecules/ListRow';
import {RowGroup} from '@components/molecules/RowGroup';
import {SectionHeader} from '@components/molecules/SectionHeader';
import {SIZES} from '@constants/layout';
import {useTranslation} from 'react-i18next';

/** The daily reminder, drawn as a notification. */
export function ReminderPreview() {
  const {t} = useTranslation();
  return (
    <>
      <SectionHeader title={t('onboarding.preview')} />
      <RowGroup>
        <ListRow
          leading={<AppLogo size={SIZES.iconTile} />}
          title={t('reminders.daily.title')}
          subtitle={t('reminders.daily.body')}
        />
      </RowGroup>
    </>
  );
}
