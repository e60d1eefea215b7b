import {CategorySelector} from '@components/organisms/CategorySelector';
import {useLabels} from '@hooks/useLabels';

import {useBillField} from '../useBillField';

/** These lead the grid, so that they show while it is collapsed. */
const USUAL_CATEGORY_IDS = [
  'housing',
  'utilities',
  'subscriptions',
  'health',
  'transport',
  'entertainment',
];

export function BillCategoryField() {
  const {categories} = useLabels();
  const categoryId = useBillField('categoryId');
  const orderedCategories = [
    ...USUAL_CATEGORY_IDS.flatMap(id => categories.filter(category => category.id === id)),
    ...categories.filter(category => !USUAL_CATEGORY_IDS.includes(category.id)),
  ];
  return (
    <CategorySelector
      categories={orderedCategories}
      selectedId={categoryId.value}
      onSelect={categoryId.onChange}
    />
  );
}
