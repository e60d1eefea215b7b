import {FormRow} from '@components/molecules/FormRow';
import {OptionSheet} from '@components/organisms/OptionSheet';
import {LANGUAGE_PREFERENCES} from '@domain/settings';
import {faGlobe} from '@fortawesome/free-solid-svg-icons/faGlobe';
import {useSettings} from '@hooks/useSettings';
import {useVisibility} from '@hooks/useVisibility';
import {useWriteRunner} from '@hooks/useWriteRunner';
import {useUpdateSettingsMutation} from '@store/endpoints/startupEndpoints';
import {useTranslation} from 'react-i18next';

export function LanguageRow() {
  const {t} = useTranslation();
  const settings = useSettings();
  const sheet = useVisibility();
  const runWrite = useWriteRunner();
  const [updateSettings] = useUpdateSettingsMutation();
  return (
    <>
      <FormRow
        icon={faGlobe}
        label={t('settings.language.title')}
        value={t(`settings.language.${settings.language}`)}
        onPress={sheet.show}
      />
      <OptionSheet
        isVisible={sheet.isVisible}
        onClose={sheet.hide}
        title={t('settings.language.title')}
        options={LANGUAGE_PREFERENCES.map(value => ({
          value,
          label: t(`settings.language.${value}`),
        }))}
        selectedValue={settings.language}
        onSelect={language => runWrite(() => updateSettings({language}).unwrap())}
      />
    </>
  );
}
