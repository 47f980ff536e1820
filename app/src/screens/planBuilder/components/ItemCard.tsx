import type {Exercise, PlanInput} from '@physio/contract';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Trash from 'lucide-react-native/icons/trash';
import type {ReactElement} from 'react';
import {useController, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  Card,
  FormTextField,
  IconButton,
  Segmented,
  Text,
} from '@/components/kit';
import {ExerciseThumbnail} from '@/components/workouts/ExerciseThumbnail';
import type {PlanValues} from '../planForm';

const MEASURES = ['reps', 'holdSec'] as const;

interface Props {
  control: Control<PlanValues, unknown, PlanInput>;
  exercise: Exercise;
  index: number;
  isLast: boolean;
  onMove: (to: number) => void;
  onRemove: () => void;
}

export function ItemCard({
  control,
  exercise,
  index,
  isLast,
  onMove,
  onRemove,
}: Props): ReactElement {
  const {t} = useTranslation('plans');
  const measure = useController({
    control,
    name: `items.${index}.measure`,
  }).field;
  const {title} = exercise;
  const heading = t('item.heading', {number: index + 1, title});
  return (
    <Card role="group" aria-label={heading} className="gap-2">
      <View className="flex-row items-center gap-3">
        <ExerciseThumbnail exercise={exercise} />
        <Text variant="strong" className="flex-1">
          {heading}
        </Text>
      </View>
      <View className="flex-row flex-wrap gap-2">
        {(['sets', measure.value, 'restSec'] as const).map(name => (
          <FormTextField
            key={name}
            selectTextOnFocus
            control={control}
            name={`items.${index}.${name}`}
            inputMode="numeric"
            label={t(`item.${name}`)}
            className="min-w-20 flex-1"
          />
        ))}
      </View>
      <View className="flex-row flex-wrap items-center justify-end gap-x-1">
        <View className="min-w-28 flex-1">
          <Segmented
            label={t('item.measure.label')}
            options={MEASURES.map(value => ({
              value,
              label: t(`item.measure.${value}`),
            }))}
            value={measure.value}
            onChange={measure.onChange}
          />
        </View>
        <IconButton
          variant="plain"
          icon={ArrowUp}
          label={t('item.earlier', {title})}
          disabled={index === 0}
          onPress={() => onMove(index - 1)}
        />
        <IconButton
          variant="plain"
          icon={ArrowDown}
          label={t('item.later', {title})}
          disabled={isLast}
          onPress={() => onMove(index + 1)}
        />
        <IconButton
          variant="plain"
          color="danger"
          icon={Trash}
          label={t('item.remove', {title})}
          onPress={onRemove}
        />
      </View>
    </Card>
  );
}
