import SearchX from 'lucide-react-native/icons/search-x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '@/components/kit';
import {NO_FILTER, type LibrarySearch} from '@/hooks/library/useLibrarySearch';

export function NoExercises({setFilter}: LibrarySearch): ReactElement {
  const {t} = useTranslation('plans');
  return (
    <EmptyState
      icon={SearchX}
      title={t('library.noMatches')}
      action={{label: t('showAll'), onPress: () => setFilter(NO_FILTER)}}
    />
  );
}
