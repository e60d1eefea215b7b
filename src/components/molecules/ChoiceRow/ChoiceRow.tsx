import {Icon} from '@components/atoms/Icon';
import {faCheck} from '@fortawesome/free-solid-svg-icons/faCheck';
import {useTheme} from '@theme/ThemeProvider';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {ListRow} from '../ListRow';

interface ChoiceRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  role?: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress(): void;
}

export function ChoiceRow({role = 'radio', isSelected, ...rowProps}: ChoiceRowProps) {
  const {colors} = useTheme();
  const markColors = isSelected
    ? {borderColor: colors.link, backgroundColor: colors.link}
    : {borderColor: colors.textSecondary};
  return (
    <ListRow
      role={role}
      aria-checked={isSelected}
      trailing={
        <View style={[styles.mark, role === 'checkbox' && styles.squareMark, markColors]}>
          {isSelected && <Icon icon={faCheck} size={11} color="onLink" />}
        </View>
      }
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  mark: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 22,
    height: 22,
    borderRadius: 11,
    borderWidth: 1.5,
  },
  squareMark: {borderRadius: 7},
});
