import {
  BUILT_IN_CATEGORIES,
  BUILT_IN_KINDS,
  findBuiltInLabel,
  OTHER_CATEGORY_ID,
} from '@data/builtInLabels';
import type {Category} from '@domain/types';
import {useLoadLabelsQuery} from '@store/endpoints/labelEndpoints';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

/**
 * Returns the categories, kinds and pay-with sources, archived ones included.
 * Built-in names are in the current language, and Other is the last category.
 */
export function useLabels() {
  const {t} = useTranslation();
  const {data} = useLoadLabelsQuery();

  return useMemo(() => {
    const translatedCategories = (data?.categories ?? []).map(category => {
      const builtIn = findBuiltInLabel(BUILT_IN_CATEGORIES, category);
      return builtIn ? {...category, name: t(`labels.categories.${builtIn.id}`)} : category;
    });
    const categories = [
      ...translatedCategories.filter(category => category.id !== OTHER_CATEGORY_ID),
      ...translatedCategories.filter(category => category.id === OTHER_CATEGORY_ID),
    ];
    const kinds = (data?.kinds ?? []).map(kind => {
      const builtIn = findBuiltInLabel(BUILT_IN_KINDS, kind);
      return builtIn ? {...kind, name: t(`labels.kinds.${builtIn.id}`)} : kind;
    });

    /** A row can name a new category for one render before the labels have reloaded. */
    function getCategory(id: string): Pick<Category, 'id' | 'name' | 'icon' | 'color'> {
      return categories.find(category => category.id === id) ?? {id, name: '', icon: '', color: ''};
    }

    return {categories, kinds, payWithSources: data?.payWithSources ?? [], getCategory};
  }, [data, t]);
}
