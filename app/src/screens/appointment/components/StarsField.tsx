import Star from 'lucide-react-native/icons/star';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Field, Touchable} from '@/components/kit';
import {useColors} from '@/themes';

const STARS = [1, 2, 3, 4, 5];

interface Props {
  value: number;
  error?: string;
  onChange: (stars: number) => void;
}

export function StarsField({value, error, onChange}: Props): ReactElement {
  const {t} = useTranslation('appointment');
  const colors = useColors();
  const label = t('review.stars');
  return (
    <Field label={label} error={error}>
      <View role="radiogroup" aria-label={label} className="flex-row">
        {STARS.map(count => (
          <Touchable
            key={count}
            role="radio"
            aria-label={t('review.star', {count})}
            aria-checked={count === value}
            className="h-12 w-12 items-center justify-center"
            onPress={() => onChange(count)}>
            <Star
              size={34}
              color={colors.star}
              fill={count <= value ? colors.star : 'none'}
            />
          </Touchable>
        ))}
      </View>
    </Field>
  );
}
