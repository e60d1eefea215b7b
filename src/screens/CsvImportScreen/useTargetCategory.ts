import {OTHER_CATEGORY_ID} from '@data/builtInLabels';
import type {ImportChoices} from '@domain/csvImport/importPlan';
import type {LabelMatch} from '@domain/csvImport/labelMatches';
import {suggestCategoryStyle} from '@domain/csvImport/newLabels';
import {useLabels} from '@hooks/useLabels';

/** Returns the lookup of the category that the rows of a match get. A new one has a null `id`. */
export function useTargetCategory({categoryIdByKey}: ImportChoices) {
  const {getCategory} = useLabels();
  return (match: LabelMatch | undefined) => {
    if (!match) {
      return getCategory(OTHER_CATEGORY_ID);
    }
    const categoryId = categoryIdByKey.get(match.key);
    return categoryId
      ? getCategory(categoryId)
      : {id: null, name: match.name, ...suggestCategoryStyle(match.key)};
  };
}
