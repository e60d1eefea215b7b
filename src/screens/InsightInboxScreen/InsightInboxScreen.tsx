import {IconButton} from '@components/atoms/IconButton';
import {SegmentedControl} from '@components/molecules/SegmentedControl';
import {CardList} from '@components/organisms/CardList';
import {QueryView} from '@components/organisms/QueryView';
import {StackScreenLayout} from '@components/templates/StackScreenLayout';
import {INSIGHT_STATES, type InsightState} from '@domain/insights/insight';
import {faCheckDouble} from '@fortawesome/free-solid-svg-icons/faCheckDouble';
import {useLoadInboxQuery} from '@store/endpoints/insightEndpoints';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {EmptyInbox} from './partials/EmptyInbox';
import {InsightCard} from './partials/InsightCard';
import {useInboxActions} from './useInboxActions';

export function InsightInboxScreen() {
  const {t} = useTranslation();
  const [state, setState] = useState<InsightState>('unread');
  const query = useLoadInboxQuery();
  const actions = useInboxActions();
  const cards = query.currentData?.filter(card => card.state === state) ?? [];

  const markAllReadButton = (
    <IconButton
      icon={faCheckDouble}
      accessibilityLabel={t('insights.inbox.markAllRead')}
      onPress={() =>
        actions.moveCards(
          cards.map(({id}) => id),
          'unread',
          'read',
        )
      }
    />
  );

  return (
    <StackScreenLayout
      isScrollable={false}
      title={t('navigation.drawer.InsightInbox')}
      headerAction={state === 'unread' && cards.length > 0 && markAllReadButton}>
      <SegmentedControl
        options={INSIGHT_STATES.map(value => ({value, label: t(`insights.inbox.states.${value}`)}))}
        selectedValue={state}
        onSelect={setState}
      />
      <QueryView query={query} skeleton={{cardHeights: [180, 180, 180], rowCount: 0}}>
        {() => (
          <CardList
            key={state}
            items={cards}
            getKey={card => card.id}
            renderItem={card => <InsightCard card={card} actions={actions} />}
            footer={cards.length === 0 ? <EmptyInbox state={state} /> : undefined}
          />
        )}
      </QueryView>
    </StackScreenLayout>
  );
}
