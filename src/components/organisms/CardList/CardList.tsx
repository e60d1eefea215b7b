import {CONTENT_BOTTOM_PADDING} from '@components/templates/contentStyles';
import {SPACING} from '@constants/layout';
import {FlashList} from '@shopify/flash-list';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

/** A newly saved item at the top must scroll into view instead of staying above it. */
const CONTENT_POSITION_OPTIONS = {disabled: true};

interface CardListProps<Item> {
  items: readonly Item[];
  getKey(item: Item): string;
  renderItem(item: Item): ReactNode;
  header?: ReactElement;
  footer?: ReactElement;
  onEndReached?(): void;
}

/** A virtualized list spaced as cards, for a screen layout with `isScrollable={false}`. */
export function CardList<Item>({
  items,
  getKey,
  renderItem,
  header,
  footer,
  onEndReached,
}: CardListProps<Item>) {
  return (
    <FlashList
      data={items}
      keyExtractor={getKey}
      renderItem={({item}) => <View style={styles.item}>{renderItem(item)}</View>}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          {/* Adds the gap below the header only when the header renders something. */}
          <View />
        </View>
      }
      ListFooterComponent={footer}
      onEndReached={onEndReached}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={CONTENT_POSITION_OPTIONS}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  header: {gap: SPACING.cardGap},
  item: {gap: SPACING.cardGap, paddingBottom: SPACING.cardGap},
  content: {paddingBottom: CONTENT_BOTTOM_PADDING},
});
