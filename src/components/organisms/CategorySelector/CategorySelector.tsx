import {Card} from '@components/atoms/Card';
import {CategoryTile} from '@components/atoms/CategoryTile';
import {SectionHeader} from '@components/molecules/SectionHeader';
import {SelectionGrid} from '@components/molecules/SelectionGrid';
import {filterSelectableLabels} from '@domain/labels';
import type {Category} from '@domain/types';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

const COLLAPSED_COUNT = 8;

interface CategorySelectorProps {
  categories: readonly Category[];
  selectedId: string | null;
  onSelect(categoryId: string): void;
}

/** The last cell holds the selected category when it is further down, or else the last one. */
function collapseCategories(categories: Category[], selectedId: string | null): Category[] {
  const remainingCategories = categories.slice(COLLAPSED_COUNT - 1);
  const lastCategory =
    remainingCategories.find(category => category.id === selectedId) ?? remainingCategories.at(-1);
  return categories.slice(0, COLLAPSED_COUNT - 1).concat(lastCategory ?? []);
}

/** A titled grid of categories that expands to show them all. */
export function CategorySelector({categories, selectedId, onSelect}: CategorySelectorProps) {
  const {t} = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const selectableCategories = filterSelectableLabels(categories, selectedId);
  const visibleCategories = isExpanded
    ? selectableCategories
    : collapseCategories(selectableCategories, selectedId);
  const expandAction = {
    label: isExpanded
      ? t('common.showFewer')
      : t('common.showAll', {total: selectableCategories.length}),
    onPress: () => setIsExpanded(!isExpanded),
  };
  return (
    <>
      <SectionHeader
        title={t('labels.category')}
        action={selectableCategories.length > COLLAPSED_COUNT ? expandAction : undefined}
      />
      <Card style={styles.card}>
        <SelectionGrid
          options={visibleCategories.map(category => ({
            value: category.id,
            label: category.name,
            image: <CategoryTile category={category} size={38} />,
          }))}
          selectedValue={selectedId}
          onSelect={onSelect}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: {padding: 8},
});
