import {CategoryTile} from '@components/atoms/CategoryTile';
import {useLabels} from '@hooks/useLabels';
import type {RootScreenProps} from '@navigation/types';
import {LabelListLayout} from '@screens/partials/LabelListLayout';
import {useTranslation} from 'react-i18next';

export function CategoryListScreen({navigation}: RootScreenProps<'Categories'>) {
  const {t} = useTranslation();
  const {categories} = useLabels();
  return (
    <LabelListLayout
      title={t('labels.categoryEditor.title')}
      description={t('labels.categoryEditor.description')}
      labelField="categoryId"
      labels={categories}
      addAction={{
        label: t('labels.categoryEditor.add'),
        onPress: () => navigation.navigate('CategoryEditor'),
      }}
      renderTile={category => <CategoryTile category={category} />}
      onSelect={category => navigation.navigate('CategoryEditor', {categoryId: category.id})}
    />
  );
}
