import {IconButton} from '@components/atoms/IconButton';
import {faCircleXmark} from '@fortawesome/free-solid-svg-icons/faCircleXmark';
import {faMagnifyingGlass} from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import {useTranslation} from 'react-i18next';

import {TextField, type TextFieldProps} from '../TextField';

interface SearchFieldProps extends Pick<TextFieldProps, 'label' | 'background' | 'autoFocus'> {
  value: string;
  onChangeText(text: string): void;
}

export function SearchField(props: SearchFieldProps) {
  const {t} = useTranslation();
  return (
    <TextField
      icon={faMagnifyingGlass}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        props.value !== '' && (
          <IconButton
            icon={faCircleXmark}
            color="textSecondary"
            background={null}
            accessibilityLabel={t('common.clearSearch')}
            onPress={() => props.onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}
