import {CategoryTile} from '@components/atoms/CategoryTile';
import {ListRow} from '@components/molecules/ListRow';
import type {Bill} from '@domain/types';
import {useLabels} from '@hooks/useLabels';
import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';

interface BillFindingRowProps {
  bill: Bill;
  subtitle: string;
  trailing: ReactNode;
  /** What a screen reader says for `trailing`. */
  trailingLabel: string;
}

/** A row that opens the bill with its payments. */
export function BillFindingRow({bill, subtitle, trailing, trailingLabel}: BillFindingRowProps) {
  const navigation = useNavigation();
  const {getCategory} = useLabels();
  return (
    <ListRow
      title={bill.name}
      subtitle={subtitle}
      leading={<CategoryTile category={getCategory(bill.categoryId)} />}
      trailing={trailing}
      accessibilityLabel={[bill.name, trailingLabel, subtitle].join(', ')}
      onPress={() => navigation.navigate('BillDetail', {billId: bill.id})}
    />
  );
}
