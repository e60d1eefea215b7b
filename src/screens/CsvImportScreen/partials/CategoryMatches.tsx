import {CategoryTile} from '@components/atoms/CategoryTile';
import {Icon} from '@components/atoms/Icon';
import {FormRow} from '@components/molecules/FormRow';
import {ListRow} from '@components/molecules/ListRow';
import {OptionSheet} from '@components/organisms/OptionSheet';
import type {ExpenseImportPlan} from '@domain/csvImport/importPlan';
import type {LabelMatch} from '@domain/csvImport/labelMatches';
import {suggestCategoryStyle} from '@domain/csvImport/newLabels';
import {filterSelectableLabels} from '@domain/labels';
import {faChevronRight} from '@fortawesome/free-solid-svg-icons/faChevronRight';
import {faShapes} from '@fortawesome/free-solid-svg-icons/faShapes';
import {useLabels} from '@hooks/useLabels';
import {useVisibility} from '@hooks/useVisibility';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {describeNewLabels} from '../mappers';
import type {PlanProps} from '../types';
import {useTargetCategory} from '../useTargetCategory';
import {RowListSheet} from './RowListSheet';

export function CategoryMatches({plan, choices, onChange}: PlanProps<ExpenseImportPlan>) {
  const {t} = useTranslation();
  const {categories} = useLabels();
  const getTargetCategory = useTargetCategory(choices);
  const listSheet = useVisibility();
  const optionSheet = useVisibility();
  const [editedMatch, setEditedMatch] = useState({key: '', name: ''});
  const selectedId = choices.categoryIdByKey.get(editedMatch.key) ?? null;

  function editMatch(match: LabelMatch) {
    setEditedMatch(match);
    optionSheet.show();
  }

  function renderRow(match: LabelMatch) {
    const category = getTargetCategory(match);
    const target = category.id
      ? t('csv.labels.target', {name: category.name})
      : t('csv.labels.newCategory');
    return (
      <ListRow
        key={match.key}
        leading={<CategoryTile category={category} />}
        title={match.name}
        subtitle={`${t('expenses.count', {count: match.rowCount})} · ${target}`}
        trailing={<Icon icon={faChevronRight} size={12} color="textSecondary" />}
        onPress={() => editMatch(match)}
      />
    );
  }

  return (
    <>
      <FormRow
        icon={faShapes}
        label={t('csv.labels.categories')}
        value={describeNewLabels([...choices.categoryIdByKey.values()], t)}
        onPress={listSheet.show}
      />
      <RowListSheet
        title={t('csv.labels.categories')}
        subtitle={t('csv.labels.categoriesHint')}
        isVisible={listSheet.isVisible}
        items={plan.categories}
        renderRow={renderRow}
        onClose={listSheet.hide}
      />
      <OptionSheet
        title={editedMatch.name}
        isVisible={optionSheet.isVisible}
        options={[
          {
            value: null,
            label: t('csv.labels.newCategory'),
            leading: <CategoryTile category={suggestCategoryStyle(editedMatch.key)} />,
          },
          ...filterSelectableLabels(categories, selectedId).map(category => ({
            value: category.id,
            label: category.name,
            leading: <CategoryTile category={category} />,
          })),
        ]}
        selectedValue={selectedId}
        onSelect={id =>
          onChange({categoryIdByKey: new Map(choices.categoryIdByKey).set(editedMatch.key, id)})
        }
        onClose={optionSheet.hide}
      />
    </>
  );
}
