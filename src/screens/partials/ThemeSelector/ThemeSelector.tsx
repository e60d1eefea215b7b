import {SegmentedControl} from '@components/molecules/SegmentedControl';
import {THEME_PREFERENCES} from '@domain/settings';
import {useSettings} from '@hooks/useSettings';
import {useWriteRunner} from '@hooks/useWriteRunner';
import {useUpdateSettingsMutation} from '@store/endpoints/startupEndpoints';
import {useTranslation} from 'react-i18next';

/** Applies and stores the theme as soon as it is chosen. */
export function ThemeSelector() {
  const {t} = useTranslation();
  const settings = useSettings();
  const runWrite = useWriteRunner();
  const [updateSettings] = useUpdateSettingsMutation();
  return (
    <SegmentedControl
      options={THEME_PREFERENCES.map(value => ({value, label: t(`onboarding.theme.${value}`)}))}
      selectedValue={settings.theme}
      onSelect={theme => runWrite(() => updateSettings({theme}).unwrap())}
    />
  );
}
