import {Button} from '@components/atoms/Button';
import {EmptyState} from '@components/molecules/EmptyState';
import type {InsightState} from '@domain/insights/insight';
import {faChartPie} from '@fortawesome/free-solid-svg-icons/faChartPie';
import {faInbox} from '@fortawesome/free-solid-svg-icons/faInbox';
import {faLightbulb} from '@fortawesome/free-solid-svg-icons/faLightbulb';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

export function EmptyInbox({state}: {state: InsightState}) {
  const {t} = useTranslation();
  const navigation = useNavigation();

  function openInsights() {
    navigation.navigate('Main', {screen: 'Tabs', params: {screen: 'Insights'}}, {pop: true});
  }

  return (
    <EmptyState
      illustration={{center: faInbox, sideIcons: [faLightbulb, faChartPie]}}
      title={t(`insights.inbox.empty.${state}.title`)}
      message={t(`insights.inbox.empty.${state}.message`)}>
      <Button label={t('insights.inbox.openInsights')} onPress={openInsights} />
    </EmptyState>
  );
}
