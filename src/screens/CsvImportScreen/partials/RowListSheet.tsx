import {Sheet, SheetBody, type SheetControlProps} from '@components/organisms/Sheet';
import type {ReactElement} from 'react';
import {FlatList, View} from 'react-native';

const MAX_SHORT_LIST_LENGTH = 10;

interface RowListSheetProps<Item> extends SheetControlProps {
  title: string;
  subtitle?: string;
  items: readonly Item[];
  /** The element must have a `key`. */
  renderRow(item: Item): ReactElement;
}

/** A sheet of rows that is virtualized when it is long: a file can have 100,000. */
export function RowListSheet<Item>({items, renderRow, ...sheetProps}: RowListSheetProps<Item>) {
  const isLong = items.length > MAX_SHORT_LIST_LENGTH;
  return (
    <Sheet isTall={isLong} {...sheetProps}>
      {isLong ? (
        <FlatList tabIndex={0} data={items} renderItem={({item}) => renderRow(item)} />
      ) : (
        <SheetBody>
          <View>{items.map(renderRow)}</View>
        </SheetBody>
      )}
    </Sheet>
  );
}
