import {ButtonPair} from '@components/molecules/ButtonPair';
import {faArrowUpFromBracket} from '@fortawesome/free-solid-svg-icons/faArrowUpFromBracket';
import {faFolderOpen} from '@fortawesome/free-solid-svg-icons/faFolderOpen';
import {useTranslation} from 'react-i18next';

interface HouseholdFooterProps {
  onShare(): void;
  onImport(): void;
}

export function HouseholdFooter({onShare, onImport}: HouseholdFooterProps) {
  const {t} = useTranslation();
  return (
    <ButtonPair
      secondary={{
        icon: faFolderOpen,
        label: t('household.openSummaryShort'),
        accessibilityLabel: t('household.openSummary'),
        onPress: onImport,
      }}
      primary={{
        icon: faArrowUpFromBracket,
        label: t('household.shareSummaryShort'),
        accessibilityLabel: t('household.shareSummary'),
        onPress: onShare,
      }}
    />
  );
}
