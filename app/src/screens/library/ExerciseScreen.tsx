import type {Exercise} from '@physio/contract';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useListExercisesQuery} from '@/api/workouts/queries';
import {
  Badge,
  Banner,
  Card,
  Divider,
  ErrorState,
  ListRow,
  Page,
  Text,
  useConfirm,
} from '@/components/kit';
import {OfflineBanner} from '@/components/sync/OfflineBanner';
import {QueryState} from '@/components/sync/QueryState';
import {WaitingWrites} from '@/components/sync/WaitingWrites';
import {ExerciseClip} from '@/components/workouts/ExerciseClip';
import {announce, useWrite} from '@/hooks';
import type {ScreenProps} from '@/navigation/routes';

export function ExerciseScreen({
  route,
  navigation,
}: ScreenProps<'Exercise'>): ReactElement {
  const {t} = useTranslation(['plans', 'common', 'sync']);
  const write = useWrite();
  const confirm = useConfirm();
  const query = useListExercisesQuery();
  const exercise = query.currentData?.find(
    ({id}) => id === route.params.exerciseId,
  );

  async function remove({id, title}: Exercise): Promise<void> {
    const confirmed = await confirm({
      title: t('remove.title'),
      message: t('remove.message', {title}),
      confirmLabel: t('common:remove'),
      danger: true,
    });
    if (!confirmed) return;
    const summary = t('remove.summary', {title});
    const outcome = await write('removeExercise', {params: {id}}, {summary});
    if (announce(outcome, {done: t('remove.done')})) navigation.goBack();
  }

  return (
    <Page
      title={t('exercise.title')}
      onBack={navigation.goBack}
      banner={<OfflineBanner />}>
      <WaitingWrites
        names={['updateExercise']}
        except={item =>
          item.name === 'updateExercise' &&
          item.request.params.id !== exercise?.id
        }
      />
      <QueryState query={query}>
        {() =>
          exercise ? (
            <>
              <Card className="gap-3">
                <ExerciseClip exercise={exercise} />
                <View className="items-start gap-1.5">
                  <Text role="heading" aria-level={2} variant="heading">
                    {exercise.title}
                  </Text>
                  <Badge label={t(`common:bodyArea.${exercise.bodyArea}`)} />
                </View>
                <Text selectable>{exercise.instructions}</Text>
              </Card>
              {exercise.ownerId === null ? (
                <Banner message={t('exercise.unreviewed')} />
              ) : (
                <Card padding="rows">
                  <ListRow
                    icon={Pencil}
                    label={t('exercise.editAction')}
                    onPress={() =>
                      navigation.navigate('EditExercise', {
                        exerciseId: exercise.id,
                      })
                    }
                  />
                  <Divider />
                  <ListRow
                    danger
                    icon={Trash}
                    label={t('remove.action')}
                    onPress={() => void remove(exercise)}
                  />
                </Card>
              )}
            </>
          ) : (
            <ErrorState
              title={t('sync:gone')}
              message={t('exercise.missing')}
              onRetry={() => void query.refetch()}
            />
          )
        }
      </QueryState>
    </Page>
  );
}
