import type {ReactElement} from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {FormTimeField, TimeField} from '@/components/kit';
import {END_OF_DAY, START_OF_DAY} from '@/domain/calendar/wallClock';

/** Wide enough for "12:30 PM". With large text, each field gets a line of its own. */
const FIELD_WIDTH = 112;
/** A browser reports no font scale, but knows how wide its own input is. */
const FITS_CONTENT = 'web:min-w-min';

interface Props<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  startName: FieldPath<Values>;
  endName: FieldPath<Values>;
}

/** From and until. Clocks have no 24:00, so an end of 00:00 stands for it. */
export function WindowFields<Values extends FieldValues, Output>({
  control,
  startName,
  endName,
}: Props<Values, Output>): ReactElement {
  const {t} = useTranslation('calendar');
  const {field, fieldState} = useController({control, name: endName});
  const endsAtMidnight = field.value === END_OF_DAY;
  const {fontScale} = useWindowDimensions();
  const half = {flexGrow: 1, flexBasis: FIELD_WIDTH * Math.min(fontScale, 2)};
  return (
    <View className="flex-row flex-wrap gap-2">
      <View style={half} className={FITS_CONTENT}>
        <FormTimeField
          control={control}
          name={startName}
          label={t('form.from')}
        />
      </View>
      <View style={half} className={FITS_CONTENT}>
        <TimeField
          label={t('form.until')}
          value={endsAtMidnight ? START_OF_DAY : field.value}
          hint={endsAtMidnight ? t('form.endOfDay') : undefined}
          error={fieldState.error?.message}
          onChange={time =>
            field.onChange(time === START_OF_DAY ? END_OF_DAY : time)
          }
        />
      </View>
    </View>
  );
}
