import {Icon} from '@components/atoms/Icon';
import {CATEGORY_ICONS, getCategoryIcon} from '@constants/categoryIcons';
import {CATEGORY_COLORS, getCategoryColor} from '@constants/colors';
import {useTheme} from '@theme/ThemeProvider';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {CategoryValues} from '../useCategoryEditor';
import {SwatchGrid} from './SwatchGrid';

export function AppearanceFields() {
  const {t} = useTranslation();
  const {colors, isDark} = useTheme();
  const {field: colorField} = useController<CategoryValues, 'color'>({name: 'color'});
  const {field: iconField} = useController<CategoryValues, 'icon'>({name: 'icon'});
  const selectedTint = getCategoryColor(colorField.value, isDark);
  return (
    <>
      <SwatchGrid
        title={t('labels.categoryEditor.color')}
        values={Object.keys(CATEGORY_COLORS)}
        names={t('labels.colors', {returnObjects: true})}
        selectedValue={colorField.value}
        selectedTint={selectedTint}
        onSelect={colorField.onChange}
        renderSwatch={color => (
          <View style={[styles.colorSwatch, {backgroundColor: getCategoryColor(color, isDark)}]} />
        )}
      />
      <SwatchGrid
        title={t('labels.categoryEditor.icon')}
        values={Object.keys(CATEGORY_ICONS)}
        names={t('labels.icons', {returnObjects: true})}
        selectedValue={iconField.value}
        selectedTint={selectedTint}
        onSelect={iconField.onChange}
        renderSwatch={icon => (
          <Icon
            icon={getCategoryIcon(icon)}
            size={20}
            tint={icon === iconField.value ? selectedTint : colors.textSecondary}
          />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  colorSwatch: {width: 32, height: 32, borderRadius: 10},
});
