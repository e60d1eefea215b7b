import {getCategoryColor} from '@constants/colors';
import type {IconDefinition} from '@fortawesome/fontawesome-svg-core';
import {faChevronRight} from '@fortawesome/free-solid-svg-icons/faChevronRight';
import {useTheme} from '@theme/ThemeProvider';

import {Icon} from '../../atoms/Icon';
import {IconTile} from '../../atoms/IconTile';
import {ListRow} from '../ListRow';

interface NavigationRowProps {
  icon: IconDefinition;
  /** A key of the category palette, such as `'green'`. */
  color: string;
  title: string;
  subtitle?: string;
  onPress(): void;
}

/** A row of a RowGroup that opens another screen. */
export function NavigationRow({icon, color, ...rowProps}: NavigationRowProps) {
  const {isDark} = useTheme();
  return (
    <ListRow
      leading={<IconTile icon={icon} tint={getCategoryColor(color, isDark)} />}
      trailing={<Icon icon={faChevronRight} size={12} color="textSecondary" />}
      {...rowProps}
    />
  );
}
