import {useCountUnreadInsightsQuery} from '@store/endpoints/insightEndpoints';
import {useTranslation} from 'react-i18next';

/** The unread count, and the accessibility label of a control that opens the inbox. */
export function useInboxBadge() {
  const {t} = useTranslation();
  const {data: unreadCount = 0} = useCountUnreadInsightsQuery();
  const name = t('navigation.drawer.InsightInbox');
  return {
    unreadCount,
    accessibilityLabel:
      unreadCount > 0 ? t('insights.inbox.unreadLabel', {name, count: unreadCount}) : name,
  };
}
