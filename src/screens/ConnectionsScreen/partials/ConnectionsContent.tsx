import {Button} from '@components/atoms/Button';
import {Callout} from '@components/molecules/Callout';
import {EmptyState} from '@components/molecules/EmptyState';
import {MIN_PATTERN_DAY_COUNT} from '@domain/insights/moodPatterns';
import type {ConnectionPeriod} from '@domain/insights/periods';
import {faCircleNodes} from '@fortawesome/free-solid-svg-icons/faCircleNodes';
import {faFaceSmile} from '@fortawesome/free-solid-svg-icons/faFaceSmile';
import {faMugHot} from '@fortawesome/free-solid-svg-icons/faMugHot';
import type {Connections} from '@useCases/insights/loadConnections';
import {useTranslation} from 'react-i18next';

import {ComparisonCard} from './ComparisonCard';
import {DifferenceCallout} from './DifferenceCallout';
import {JournalDays} from './JournalDays';
import {LowSpendCard} from './LowSpendCard';
import {MoodAveragesCard} from './MoodAveragesCard';

interface ConnectionsContentProps {
  connections: Connections;
  period: ConnectionPeriod;
  onSetMood(): void;
}

export function ConnectionsContent({connections, period, onSetMood}: ConnectionsContentProps) {
  const {t} = useTranslation();
  const {comparison, differenceSource, averages} = connections;
  const confidenceNote = comparison?.isClear
    ? t('insights.connections.clearNote')
    : t('insights.connections.earlyNote', {total: MIN_PATTERN_DAY_COUNT});
  return (
    <>
      {comparison ? (
        <ComparisonCard comparison={comparison} />
      ) : (
        <EmptyState
          illustration={{center: faCircleNodes, sideIcons: [faMugHot, faFaceSmile]}}
          title={t('insights.connections.empty.title')}
          message={t('insights.connections.empty.message')}>
          <Button icon={faFaceSmile} label={t('moods.setMood')} onPress={onSetMood} />
        </EmptyState>
      )}
      {differenceSource && <DifferenceCallout source={differenceSource} />}
      <MoodAveragesCard connections={connections} />
      {comparison && <Callout tone="neutral" message={confidenceNote} />}
      <LowSpendCard averages={averages} />
      <JournalDays period={period} />
    </>
  );
}
