import {Badge} from '@components/atoms/Badge';
import {IconTile} from '@components/atoms/IconTile';
import {FormRow} from '@components/molecules/FormRow';
import {ListRow} from '@components/molecules/ListRow';
import {PAY_WITH_ICONS} from '@constants/payWithIcons';
import type {LabelMatch} from '@domain/csvImport/labelMatches';
import {suggestPayWithType} from '@domain/csvImport/newLabels';
import {faWallet} from '@fortawesome/free-solid-svg-icons/faWallet';
import {useLabels} from '@hooks/useLabels';
import {useVisibility} from '@hooks/useVisibility';
import {useTranslation} from 'react-i18next';

import {describeNewLabels} from '../mappers';
import {RowListSheet} from './RowListSheet';

export function SourceMatches({matches}: {matches: LabelMatch[]}) {
  const {t} = useTranslation();
  const {payWithSources} = useLabels();
  const sheet = useVisibility();

  function renderRow({key, name, rowCount, labelId}: LabelMatch) {
    const type = payWithSources.find(({id}) => id === labelId)?.type ?? suggestPayWithType(key);
    return (
      <ListRow
        key={key}
        leading={<IconTile icon={PAY_WITH_ICONS[type]} />}
        title={name}
        subtitle={t('expenses.count', {count: rowCount})}
        trailing={labelId === null && <Badge tone="positive" label={t('csv.labels.new')} />}
      />
    );
  }

  return (
    <>
      <FormRow
        icon={faWallet}
        label={t('csv.labels.sources')}
        value={describeNewLabels(
          matches.map(({labelId}) => labelId),
          t,
        )}
        onPress={sheet.show}
      />
      <RowListSheet
        title={t('csv.labels.sources')}
        isVisible={sheet.isVisible}
        items={matches}
        renderRow={renderRow}
        onClose={sheet.hide}
      />
    </>
  );
}
