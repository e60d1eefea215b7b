import {IconTile} from '@components/atoms/IconTile';
import {PAY_WITH_ICONS} from '@constants/payWithIcons';
import type {PayWithSource} from '@domain/types';
import {useItemSheet} from '@hooks/useItemSheet';
import {useLabels} from '@hooks/useLabels';
import {LabelListLayout} from '@screens/partials/LabelListLayout';
import {PayWithSourceSheet} from '@screens/partials/PayWithSourceSheet';
import {useTranslation} from 'react-i18next';

export function PayWithSourcesScreen() {
  const {t} = useTranslation();
  const {payWithSources} = useLabels();
  const sheet = useItemSheet<PayWithSource>();
  return (
    <LabelListLayout
      title={t('labels.source.title')}
      description={t('labels.source.description')}
      labelField="payWithId"
      labels={payWithSources}
      emptyState={{
        title: t('labels.source.emptyTitle'),
        illustration: {
          center: PAY_WITH_ICONS.card,
          sideIcons: [PAY_WITH_ICONS.wallet, PAY_WITH_ICONS.cash],
        },
      }}
      addAction={{label: t('labels.source.add'), onPress: sheet.showItem}}
      renderTile={source => <IconTile icon={PAY_WITH_ICONS[source.type]} />}
      onSelect={sheet.showItem}>
      <PayWithSourceSheet isVisible={sheet.isVisible} onClose={sheet.hide} source={sheet.item} />
    </LabelListLayout>
  );
}
