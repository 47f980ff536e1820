import {planItemInput, planLimits, type PlanInput} from '@physio/contract';
import Plus from 'lucide-react-native/icons/plus';
import {useState, type ReactElement} from 'react';
import {
  useFieldArray,
  useFormState,
  useWatch,
  type Control,
} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button, Card, Field} from '@/components/kit';
import {describeWorkout} from '@/domain/workouts/describe';
import {newItem, toItemInput, type PlanValues} from '../planForm';
import {ExerciseSheet} from './ExerciseSheet';
import {ItemCard} from './ItemCard';

interface Props {
  control: Control<PlanValues, unknown, PlanInput>;
}

export function ItemList({control}: Props): ReactElement {
  const {t} = useTranslation('plans');
  const {fields, append, move, remove} = useFieldArray({
    control,
    name: 'items',
  });
  const problem = useFormState({control, name: 'items'}).errors.items;
  const doses = useWatch({control, name: 'items'}).map(toItemInput);
  const [choosing, setChoosing] = useState(false);
  const isFull = fields.length >= planLimits.items;

  function hint(): string | undefined {
    if (isFull) return t('builder.full', {max: planLimits.items});
    if (doses.length === 0) return t('builder.empty');
    const areValid = doses.every(dose => planItemInput.safeParse(dose).success);
    return areValid ? describeWorkout(doses) : undefined;
  }

  return (
    <>
      {fields.map(({id, exercise}, index) => (
        <ItemCard
          key={id}
          {...{control, exercise, index}}
          isLast={index === fields.length - 1}
          onMove={to => move(index, to)}
          onRemove={() => remove(index)}
        />
      ))}
      <Card>
        <Field
          hideLabel
          label={t('builder.add')}
          hint={hint()}
          error={problem?.root?.message ?? problem?.message}>
          <Button
            variant="tinted"
            icon={Plus}
            label={t('builder.add')}
            disabled={isFull}
            onPress={() => setChoosing(true)}
          />
        </Field>
      </Card>
      <ExerciseSheet
        open={choosing}
        onChoose={exercise => append(newItem(exercise), {shouldFocus: false})}
        onClose={() => setChoosing(false)}
      />
    </>
  );
}
