import {IconButton} from '@components/atoms/IconButton';
import {faInbox} from '@fortawesome/free-solid-svg-icons/faInbox';
import {useInboxBadge} from '@hooks/useInboxBadge';
import {useNavigation} from '@react-navigation/native';

export function InboxButton() {
  const navigation = useNavigation();
  const {unreadCount, accessibilityLabel} = useInboxBadge();
  return (
    <IconButton
      icon={faInbox}
      badgeCount={unreadCount}
      accessibilityLabel={accessibilityLabel}
      onPress={() => navigation.navigate('InsightInbox')}
    />
  );
}
