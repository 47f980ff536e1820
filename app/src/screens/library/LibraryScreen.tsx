import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {OutboxItem} from '@/api';
import {Button, Card, IconButton, Page, PageList} from '@/components/kit';
import {ExerciseRow} from '@/components/library/ExerciseRow';
import {LibraryFilters} from '@/components/library/LibraryFilters';
import {NoExercises} from '@/components/library/NoExercises';
import {OfflineBanner} from '@/components/sync/OfflineBanner';
import {QueryState} from '@/components/sync/QueryState';
import {WaitingWrites} from '@/components/sync/WaitingWrites';
import {useLibrarySearch} from '@/hooks/library/useLibrarySearch';
import type {ScreenProps} from '@/navigation/routes';

const EXERCISE_WRITES = [
  'createExercise',
  'updateExercise',
  'removeExercise',
] as const;

export function LibraryScreen({
  navigation,
}: ScreenProps<'Library'>): ReactElement {
  const {t} = useTranslation('plans');
  const search = useLibrarySearch();

  /** An exercise whose video was refused opens again with its text. */
  const reopen = ({name, status, clientId}: OutboxItem): ReactNode =>
    name === 'createExercise' &&
    status === 'refused' && (
      <Button
        label={t('exercise.reopen')}
        onPress={() =>
          navigation.navigate('ExerciseForm', {refusedId: clientId})
        }
      />
    );
  return (
    <Page
      scroll={false}
      title={t('library.title')}
      banner={<OfflineBanner />}
      actions={
        <IconButton
          icon={Plus}
          label={t('library.add')}
          onPress={() => navigation.navigate('ExerciseForm')}
        />
      }>
      <PageList
        data={search.matches}
        onRefresh={search.query.refetch}
        ListHeaderComponent={
          <View className="gap-2">
            <WaitingWrites names={EXERCISE_WRITES} actions={reopen} />
            <QueryState query={search.query}>
              {() => (
                <>
                  <Card>
                    <LibraryFilters {...search} />
                  </Card>
                  {search.matches.length === 0 && <NoExercises {...search} />}
                </>
              )}
            </QueryState>
          </View>
        }
        renderItem={({item}) => (
          <ExerciseRow
            exercise={item}
            icon={ChevronRight}
            onPress={() =>
              navigation.navigate('Exercise', {exerciseId: item.id})
            }
          />
        )}
      />
    </Page>
  );
}
