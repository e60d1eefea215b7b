import {CategorySelector} from '@components/organisms/CategorySelector';
import {useLabels} from '@hooks/useLabels';

import {useExpenseField} from '../useExpenseField';

export function CategoryField() {
  const {categories} = useLabels();
  const [categoryId, setCategoryId] = useExpenseField('categoryId');
  return (
    <CategorySelector categories={categories} selectedId={categoryId} onSelect={setCategoryId} />
  );
}
