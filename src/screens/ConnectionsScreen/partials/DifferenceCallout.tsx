import {Callout} from '@components/molecules/Callout';
import {useLabels} from '@hooks/useLabels';
import type {DifferenceSource} from '@useCases/insights/readDifferenceSource';
import {useTranslation} from 'react-i18next';

export function DifferenceCallout({source}: {source: DifferenceSource}) {
  const {t} = useTranslation();
  const {categories, kinds} = useLabels();
  const {group, id, dayPeriod, dayLimit} = source;
  const name =
    (group === 'category' ? categories : kinds).find(label => label.id === id)?.name ?? '';
  const sentences = [
    dayPeriod
      ? t('insights.connections.timedDifference', {
          name,
          period: t(`insights.dayPeriods.phrases.${dayPeriod}`),
        })
      : t('insights.connections.difference', {name}),
    dayLimit && t('insights.connections.differenceLimit', {total: dayLimit}),
  ];
  return <Callout message={sentences.filter(Boolean).join(' ')} />;
}
