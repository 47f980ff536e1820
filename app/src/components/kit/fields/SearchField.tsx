import Search from 'lucide-react-native/icons/search';
import type {ReactElement} from 'react';
import {TextField, type TextFieldProps} from './TextField';

type Props = Pick<TextFieldProps, 'label' | 'value' | 'onChange' | 'maxLength'>;

/** Narrows a list as one types. */
export function SearchField(props: Props): ReactElement {
  return (
    <TextField
      hideLabel
      clearable
      enterKeyHint="search"
      placeholder={props.label}
      icon={Search}
      autoCorrect={false}
      {...props}
    />
  );
}
