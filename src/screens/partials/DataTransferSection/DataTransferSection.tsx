import {NavigationRow} from '@components/molecules/NavigationRow';
import {RowGroup} from '@components/molecules/RowGroup';
import {SectionHeader} from '@components/molecules/SectionHeader';
import {faBoxArchive} from '@fortawesome/free-solid-svg-icons/faBoxArchive';
import {faClockRotateLeft} from '@fortawesome/free-solid-svg-icons/faClockRotateLeft';
import {faFileExport} from '@fortawesome/free-solid-svg-icons/faFileExport';
import {faFileImport} from '@fortawesome/free-solid-svg-icons/faFileImport';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

const DESTINATIONS = [
  {routeName: 'CreateBackup', icon: faBoxArchive, color: 'indigo'},
  {routeName: 'RestoreBackup', icon: faClockRotateLeft, color: 'purple'},
  {routeName: 'CsvImport', icon: faFileImport, color: 'teal'},
  {routeName: 'CsvExport', icon: faFileExport, color: 'green'},
] as const;

export function DataTransferSection() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <SectionHeader title={t('settings.transfer.title')} />
      <RowGroup>
        {DESTINATIONS.map(({routeName, icon, color}) => (
          <NavigationRow
            key={routeName}
            icon={icon}
            color={color}
            title={t(`settings.transfer.${routeName}.title`)}
            subtitle={t(`settings.transfer.${routeName}.description`)}
            onPress={() => navigation.navigate(routeName)}
          />
        ))}
      </RowGroup>
    </>
  );
}
