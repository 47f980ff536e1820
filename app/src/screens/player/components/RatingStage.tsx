import type {Plan} from '@physio/contract';
import type {ReactElement} from 'react';
import {useFormState, type UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  Banner,
  Button,
  Card,
  FormChipGroup,
  Text,
  type Option,
} from '@/components/kit';
import {queueWrite, useOneAtATime} from '@/hooks';
import {formatDate, formatNumber} from '@/i18n/format';
import {isDone, type Session, type Step} from '../session';
import type {Rating} from '../useRatingForm';
import {Stage} from './Stage';

function scale(from: number, to: number): Option<number>[] {
  return Array.from({length: to - from + 1}, (_, step) => ({
    value: from + step,
    label: formatNumber(from + step),
  }));
}

interface Props {
  plan: Plan;
  date: string;
  /** The session's day has passed, so there is no way back to its exercises. */
  isOver: boolean;
  session: Session;
  form: UseFormReturn<Rating>;
  onStep: (step: Step) => void;
  /** The log is in the outbox, which sends it whenever it can. */
  onSaved: () => void;
}

export function RatingStage({
  plan,
  date,
  isOver,
  session,
  form,
  onStep,
  onSaved,
}: Props): ReactElement {
  const {t} = useTranslation(['workouts', 'sync']);
  const {errors} = useFormState({control: form.control});
  // On a small screen, the question that was left out may be out of view.
  const problem =
    (errors.pain ?? errors.difficulty)
      ? t('rating.incomplete')
      : errors.root?.message;
  const [saving, once] = useOneAtATime<'save'>();
  const skipped = plan.items.filter((_, index) => !isDone(session, index));
  const totalItems = plan.items.length;
  const doneItems = [...plan.items.keys()].filter(index =>
    isDone(session, index),
  );
  const completedItems = doneItems.length;
  const resumeAt = skipped[0] ? plan.items.indexOf(skipped[0]) : totalItems - 1;

  const save = form.handleSubmit(async rating => {
    const isStored = await queueWrite(
      'logSession',
      {
        body: {
          planId: plan.id,
          date,
          completedItems,
          totalItems,
          doneItems,
          ...rating,
        },
      },
      {
        summary: t('rating.summary', {
          title: plan.title,
          date: formatDate(date),
        }),
      },
    );
    if (isStored) onSaved();
    else form.setError('root', {message: t('sync:notStored')});
  });

  return (
    <Stage
      title={t('rating.title')}
      footer={
        <View className="gap-2">
          {problem && <Banner tone="danger" message={problem} />}
          <Button
            label={t('rating.save')}
            busy={saving !== undefined}
            onPress={() => void once('save', save)}
          />
        </View>
      }>
      <Card className="gap-2">
        {isOver && (
          <Text variant="detail">
            {t('rating.summary', {title: plan.title, date: formatDate(date)})}
          </Text>
        )}
        <Text variant="strong">
          {t('rating.count', {completed: completedItems, count: totalItems})}
        </Text>
        {skipped.length > 0 && (
          <Text variant="detail">
            {t('rating.skipped', {
              titles: skipped.map(item => item.exercise.title).join(', '),
            })}
          </Text>
        )}
        {!isOver && (
          <Button
            variant="tinted"
            label={t('rating.back')}
            disabled={saving !== undefined}
            onPress={() => onStep({type: 'goTo', index: resumeAt})}
          />
        )}
      </Card>
      <Card className="gap-4">
        <FormChipGroup
          control={form.control}
          name="pain"
          label={t('rating.pain')}
          hint={t('rating.painHint')}
          options={scale(0, 10)}
        />
        <FormChipGroup
          control={form.control}
          name="difficulty"
          label={t('rating.difficulty')}
          hint={t('rating.difficultyHint')}
          options={scale(1, 5)}
        />
      </Card>
    </Stage>
  );
}
