import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Icon, type Glyph} from '../Icon';
import {Text} from '../Text';
import {Touchable} from '../Touchable';
import {inputBox} from './inputBox';

interface Props {
  label: string;
  text: string | undefined;
  placeholder?: string;
  icon: Glyph;
  invalid: boolean;
  onPress: () => void;
}

/** Looks like an input and opens a picker. */
export function PickerButton({
  label,
  text,
  placeholder,
  icon,
  invalid,
  onPress,
}: Props): ReactElement {
  const {t} = useTranslation();
  const value = text ?? placeholder ?? t('choose');
  return (
    <Touchable
      aria-label={t('field.withValue', {label, value})}
      className={`${inputBox({invalid})} gap-2 px-3.5 py-2`}
      onPress={onPress}>
      <Text color={text === undefined ? 'muted' : 'ink'} className="flex-1">
        {value}
      </Text>
      <Icon icon={icon} color="muted" size={18} />
    </Touchable>
  );
}
