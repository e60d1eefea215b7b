import {getCategoryIcon} from '@constants/categoryIcons';
import {getCategoryColor} from '@constants/colors';
import type {Category} from '@domain/types';
import {useTheme} from '@theme/ThemeProvider';

import {IconTile} from '../IconTile';

interface CategoryTileProps {
  category: Pick<Category, 'icon' | 'color'>;
  size?: number;
}

export function CategoryTile({category, size}: CategoryTileProps) {
  const {isDark} = useTheme();
  return (
    <IconTile
      icon={getCategoryIcon(category.icon)}
      tint={getCategoryColor(category.color, isDark)}
      size={size}
    />
  );
}
