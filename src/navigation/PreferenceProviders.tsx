import {useDeviceLocale, useDeviceStateRefresh, useToday} from '@hooks/useDeviceState';
import {useSettings} from '@hooks/useSettings';
import {createI18n, resolveLanguage} from '@i18n/createI18n';
import {FormatterProvider} from '@i18n/FormatterProvider';
import {ThemeProvider} from '@theme/ThemeProvider';
import {type PropsWithChildren, useMemo} from 'react';
import {I18nextProvider} from 'react-i18next';

/** Provides the language, formats and theme that the settings and the device select. */
export function PreferenceProviders({children}: PropsWithChildren) {
  useDeviceStateRefresh();
  const settings = useSettings();
  const deviceLocale = useDeviceLocale();
  const today = useToday();
  const language = resolveLanguage(settings.language, deviceLocale.languageTag);
  const i18n = useMemo(() => createI18n(language), [language]);
  return (
    <I18nextProvider i18n={i18n}>
      <FormatterProvider
        deviceLocale={deviceLocale}
        homeCurrency={settings.homeCurrency}
        today={today}>
        <ThemeProvider preference={settings.theme}>{children}</ThemeProvider>
      </FormatterProvider>
    </I18nextProvider>
  );
}
