import type {Exercise} from '@physio/contract';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ListSheet} from '@/components/kit';
import {ExerciseRow} from '@/components/library/ExerciseRow';
import {LibraryFilters} from '@/components/library/LibraryFilters';
import {NoExercises} from '@/components/library/NoExercises';
import {useLibrarySearch} from '@/hooks/library/useLibrarySearch';
import {QueryState} from '@/components/sync/QueryState';

interface Props {
  open: boolean;
  onChoose: (exercise: Exercise) => void;
  onClose: () => void;
}

export function ExerciseSheet({open, onChoose, onClose}: Props): ReactElement {
  const {t} = useTranslation('plans');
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
    <ListSheet
      open={open}
      title={t('builder.add')}
      onClose={onClose}
      rows={{data: matches}}
      renderRow={exercise => (
        <ExerciseRow
          exercise={exercise}
          icon={Plus}
          surface="well"
          onPress={() => choose(exercise)}
        />
      )}>
      <View className="gap-3 pb-1">
        <QueryState query={search.query}>
          {() => (
            <>
              <LibraryFilters {...search} />
              {matches.length === 0 && <NoExercises {...search} />}
            </>
          )}
        </QueryState>
      </View>
    </ListSheet>
  );
}
