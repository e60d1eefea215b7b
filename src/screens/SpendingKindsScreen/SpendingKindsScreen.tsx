import {IconTile} from '@components/atoms/IconTile';
import {Sheet} from '@components/organisms/Sheet';
import {getKindIcon} from '@constants/kindIcons';
import type {SpendingKind} from '@domain/types';
import {faGift} from '@fortawesome/free-solid-svg-icons/faGift';
import {faIceCream} from '@fortawesome/free-solid-svg-icons/faIceCream';
import {faTag} from '@fortawesome/free-solid-svg-icons/faTag';
import {useItemSheet} from '@hooks/useItemSheet';
import {useLabels} from '@hooks/useLabels';
import {LabelListLayout} from '@screens/partials/LabelListLayout';
import {useTranslation} from 'react-i18next';

import {SpendingKindForm} from './partials/SpendingKindForm';

export function SpendingKindsScreen() {
  const {t} = useTranslation();
  const {kinds} = useLabels();
  const sheet = useItemSheet<SpendingKind>();
  return (
    <LabelListLayout
      title={t('labels.spendingKind.title')}
      description={t('labels.spendingKind.description')}
      labelField="kindId"
      labels={kinds}
      emptyState={{
        title: t('labels.spendingKind.emptyTitle'),
        illustration: {center: faTag, sideIcons: [faIceCream, faGift]},
      }}
      addAction={{label: t('labels.spendingKind.add'), onPress: sheet.showItem}}
      renderTile={kind => <IconTile icon={getKindIcon(kind.id)} />}
      onSelect={sheet.showItem}>
      <Sheet
        isVisible={sheet.isVisible}
        onClose={sheet.hide}
        title={sheet.item ? t('labels.spendingKind.edit') : t('labels.spendingKind.add')}>
        <SpendingKindForm kind={sheet.item} onClose={sheet.hide} />
      </Sheet>
    </LabelListLayout>
  );
}
