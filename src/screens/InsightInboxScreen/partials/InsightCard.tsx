import {AppText} from '@components/atoms/AppText';
import {Button} from '@components/atoms/Button';
import {Card} from '@components/atoms/Card';
import {CategoryTile} from '@components/atoms/CategoryTile';
import {IconTile} from '@components/atoms/IconTile';
import {MoodFace} from '@components/atoms/MoodFace';
import {Touchable} from '@components/atoms/Touchable';
import {SIZES} from '@constants/layout';
import type {InsightEvidence} from '@domain/insights/evidence';
import {faCalendarDay} from '@fortawesome/free-solid-svg-icons/faCalendarDay';
import {faChartLine} from '@fortawesome/free-solid-svg-icons/faChartLine';
import {useLabels} from '@hooks/useLabels';
import {useTheme} from '@theme/ThemeProvider';
import type {InboxCard} from '@useCases/insights/inbox';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useCardText} from '../useCardText';
import type {InboxActions} from '../useInboxActions';

function CardImage({evidence}: {evidence: InsightEvidence}) {
  const {getCategory} = useLabels();
  switch (evidence.kind) {
    case 'moodSpend':
      return <MoodFace mood={evidence.subject.mood} size={SIZES.iconTile} />;
    case 'overspend':
      return evidence.mood ? (
        <MoodFace mood={evidence.mood} size={SIZES.iconTile} />
      ) : (
        <IconTile icon={faCalendarDay} />
      );
    case 'estimate':
      return <IconTile icon={faChartLine} />;
    default:
      return <CategoryTile category={getCategory(evidence.categoryId)} />;
  }
}

function getOpenLabelKey({evidence, refIds}: InboxCard) {
  if ('billId' in evidence) {
    return refIds.length > 0 ? 'insights.inbox.seePayments' : 'insights.inbox.seeBill';
  }
  return 'insights.inbox.seeExpenses';
}

export function InsightCard({card, actions}: {card: InboxCard; actions: InboxActions}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const text = useCardText(card);
  const {id, state, evidence} = card;
  const isDismissed = state === 'dismissed';

  function openCard() {
    actions.openCard(card, text);
  }

  return (
    <Card>
      <Touchable
        aria-label={`${text.title}, ${text.body}`}
        onPress={openCard}
        style={styles.content}>
        <View style={styles.header}>
          <CardImage evidence={evidence} />
          <AppText variant="row" style={styles.title}>
            {text.title}
          </AppText>
          {state === 'unread' && (
            <View style={[styles.unreadMarker, {backgroundColor: colors.link}]} />
          )}
        </View>
        <AppText color="textSecondary">{text.body}</AppText>
      </Touchable>
      <View style={styles.buttons}>
        {evidence.kind === 'waste' ? (
          <Button
            isCompact
            variant="brand"
            label={t('bills.usage.mark')}
            onPress={() => actions.markUsed(evidence.billId, evidence.lastUsedAt)}
          />
        ) : (
          <Button isCompact variant="brand" label={t(getOpenLabelKey(card))} onPress={openCard} />
        )}
        <Button
          isCompact
          variant="muted"
          label={t(isDismissed ? 'insights.inbox.restore' : 'insights.inbox.dismiss')}
          onPress={() => actions.moveCards([id], state, isDismissed ? 'unread' : 'dismissed')}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: {gap: 10},
  header: {flexDirection: 'row', alignItems: 'center', gap: 12},
  title: {flex: 1},
  unreadMarker: {width: 10, height: 10, borderRadius: 5},
  buttons: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
});
