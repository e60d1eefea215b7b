import {CategoryTile} from '@components/atoms/CategoryTile';
import {IconButton} from '@components/atoms/IconButton';
import {ChoiceRow} from '@components/molecules/ChoiceRow';
import {SubmitButton} from '@components/molecules/SubmitButton';
import {Sheet, SheetBody} from '@components/organisms/Sheet';
import {useToast} from '@components/organisms/Toast';
import {OTHER_CATEGORY_ID} from '@data/builtInLabels';
import type {Category} from '@domain/types';
import {faTrashCan} from '@fortawesome/free-solid-svg-icons/faTrashCan';
import {useLabels} from '@hooks/useLabels';
import {useSubmit} from '@hooks/useSubmit';
import {useVisibility} from '@hooks/useVisibility';
import {useRemoveCategoryMutation} from '@store/endpoints/labelEndpoints';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

interface CategoryRemovalProps {
  category: Category;
  onRemoved(): void;
}

/** Opens the sheet that asks for a replacement, and then deletes `category`. */
export function CategoryRemovalButton({category, onRemoved}: CategoryRemovalProps) {
  const {t} = useTranslation();
  const sheet = useVisibility();

  function handleRemoved() {
    sheet.hide();
    onRemoved();
  }

  return (
    <>
      <IconButton
        icon={faTrashCan}
        color="destructive"
        accessibilityLabel={t('labels.categoryEditor.delete')}
        onPress={sheet.show}
      />
      <Sheet
        isVisible={sheet.isVisible}
        onClose={sheet.hide}
        title={t('labels.deleteTitle', {name: category.name})}
        subtitle={t('labels.categoryEditor.replacementMessage')}>
        <ReplacementForm category={category} onRemoved={handleRemoved} />
      </Sheet>
    </>
  );
}

function ReplacementForm({category, onRemoved}: CategoryRemovalProps) {
  const {t} = useTranslation();
  const {categories, getCategory} = useLabels();
  const showToast = useToast();
  const [removeCategory] = useRemoveCategoryMutation();
  const [replacementId, setReplacementId] = useState(OTHER_CATEGORY_ID);
  // The default is first, so it is visible without scrolling.
  const candidates = [
    getCategory(OTHER_CATEGORY_ID),
    ...categories.filter(
      ({id, archived}) => !archived && id !== category.id && id !== OTHER_CATEGORY_ID,
    ),
  ];

  const {submit, isSubmitting, error} = useSubmit(async () => {
    await removeCategory({categoryId: category.id, replacementId}).unwrap();
    showToast({message: t('labels.deleted', {name: category.name})});
    onRemoved();
  });

  return (
    <SheetBody
      footer={
        <SubmitButton
          variant="destructive"
          label={t('labels.categoryEditor.moveAndDelete')}
          hasError={error !== null}
          isBusy={isSubmitting}
          onPress={submit}
        />
      }>
      <View role="radiogroup">
        {candidates.map(candidate => (
          <ChoiceRow
            key={candidate.id}
            title={candidate.name}
            leading={<CategoryTile category={candidate} />}
            isSelected={candidate.id === replacementId}
            onPress={() => setReplacementId(candidate.id)}
          />
        ))}
      </View>
    </SheetBody>
  );
}
