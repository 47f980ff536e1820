import type {Exercise} from '@physio/contract';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Sheet, Text} from '@/components';
import {ExerciseRow} from '@/screens/library/components/ExerciseRow';
import {LibraryFilters} from '@/screens/library/components/LibraryFilters';
import {NoExercises} from '@/screens/library/components/NoExercises';
import {useLibrarySearch} from '@/screens/library/useLibrarySearch';
import {QueryState} from '@/screens/sync/components/QueryState';

/** A sheet is not virtualised. */
const MOST_ROWS = 30;

interface Props {
  open: boolean;
  onChoose: (exercise: Exercise) => void;
  onClose: () => void;
}

export function ExerciseSheet({open, onChoose, onClose}: Props): ReactElement {
  const {t} = useTranslation(['plans', 'common']);
  const search = useLibrarySearch();
  const {matches} = search;

  function choose(exercise: Exercise): void {
    // The rows can still be pressed while the sheet slides away.
    if (!open) return;
    onChoose(exercise);
    search.setFilter({...search.filter, words: ''});
    onClose();
  }

  return (
    <Sheet tall open={open} title={t('builder.add')} onClose={onClose}>
      <QueryState query={search.query}>
        {() => (
          <>
            <LibraryFilters {...search} />
            <View className="gap-2">
              {matches.slice(0, MOST_ROWS).map(exercise => (
                <ExerciseRow
                  key={exercise.id}
                  exercise={exercise}
                  icon={Plus}
                  surface="well"
                  onPress={() => choose(exercise)}
                />
              ))}
            </View>
            {matches.length === 0 && <NoExercises {...search} />}
            {matches.length > MOST_ROWS && (
              <Text variant="detail">
                {t('common:field.moreMatches', {
                  count: matches.length - MOST_ROWS,
                })}
              </Text>
            )}
          </>
        )}
      </QueryState>
    </Sheet>
  );
}
