import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {formatNumber} from '@/i18n/format';
import {IconButton} from './IconButton';
import {Text} from './Text';

interface Props {
  label: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
}

/** A small whole number, between a minus and a plus. */
export function Stepper({
  label,
  value,
  min,
  max,
  onChange,
}: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <View
      role="group"
      aria-label={label}
      className="flex-row items-center gap-1">
      <Text className="flex-1">{label}</Text>
      <IconButton
        repeatable
        variant="well"
        icon={Minus}
        label={t('stepper.fewer', {label})}
        disabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <Text
        aria-live="polite"
        variant="strong"
        className="min-w-10 text-center">
        {formatNumber(value)}
      </Text>
      <IconButton
        repeatable
        variant="well"
        icon={Plus}
        label={t('stepper.more', {label})}
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}
