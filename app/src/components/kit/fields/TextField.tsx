import X from 'lucide-react-native/icons/x';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import {useState, type ReactElement, type Ref} from 'react';
import {useTranslation} from 'react-i18next';
import {TextInput, View, type TextInputProps} from 'react-native';
import {formatNumber} from '@/i18n/format';
import {useTheme} from '@/themes';
import {classes} from '../classes';
import {Icon, type Glyph} from '../Icon';
import {IconButton} from '../IconButton';
import {Field, type FieldProps} from './Field';
import {inputBox} from './inputBox';

export interface TextFieldProps
  extends
    FieldProps,
    Omit<TextInputProps, 'onChange' | 'onChangeText' | 'secureTextEntry'> {
  value: string;
  onChange: (text: string) => void;
  icon?: Glyph;
  /** Hides the text and adds a button that reveals it. */
  password?: boolean;
  /** Adds a button that empties it. */
  clearable?: boolean;
  /** Shows how much of `maxLength` is used. */
  counter?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hideLabel,
  hint,
  error,
  className,
  icon,
  password = false,
  clearable = false,
  counter = false,
  onChange,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps): ReactElement {
  const {t} = useTranslation();
  const {colors, scheme} = useTheme();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  const {value, maxLength, multiline} = input;
  const invalid = Boolean(error);
  const used =
    counter && maxLength
      ? t('field.counter', {
          length: formatNumber(value.length),
          max: formatNumber(maxLength),
        })
      : undefined;

  return (
    <Field {...{label, hideLabel, hint, error, className}} counter={used}>
      <View className={inputBox({invalid, focused, multiline})}>
        {icon && (
          <View className="-mr-1.5 pl-3.5">
            <Icon icon={icon} color="muted" />
          </View>
        )}
        <TextInput
          aria-label={label}
          aria-invalid={invalid}
          accessibilityHint={error ?? hint}
          secureTextEntry={password && !revealed}
          autoCapitalize={password ? 'none' : undefined}
          autoCorrect={password ? false : undefined}
          keyboardAppearance={scheme}
          placeholderTextColor={colors.muted}
          textAlignVertical={multiline ? 'top' : 'center'}
          className={classes(
            'min-w-0 flex-1 px-3.5 py-2.5 font-rubik text-[16px] text-ink',
            multiline ? 'min-h-24' : 'min-h-11',
          )}
          onChangeText={onChange}
          onFocus={event => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setFocused(false);
            onBlur?.(event);
          }}
          {...input}
        />
        {clearable && value !== '' && (
          <IconButton
            variant="plain"
            color="muted"
            icon={X}
            label={t('field.clear')}
            onPress={() => onChange('')}
          />
        )}
        {password && (
          <IconButton
            variant="plain"
            color="muted"
            icon={revealed ? EyeOff : Eye}
            label={t(revealed ? 'field.hidePassword' : 'field.showPassword')}
            onPress={() => setRevealed(!revealed)}
          />
        )}
      </View>
    </Field>
  );
}
