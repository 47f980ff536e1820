import SearchX from 'lucide-react-native/icons/search-x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button, Card, EmptyState} from '@/components/kit';
import {activeFilters, type Filters} from '../filters';

interface Props {
  filters: Filters;
  onRemove: (name: keyof Filters) => void;
  /** The patient's own times narrow the search. */
  byTimes: boolean;
  onEditTimes: () => void;
}

export function NoMatches({
  filters,
  onRemove,
  byTimes,
  onEditTimes,
}: Props): ReactElement {
  const {t} = useTranslation('search');
  const active = activeFilters(filters);
  if (active.length === 0 && !byTimes) {
    return (
      <EmptyState
        icon={SearchX}
        title={t('empty.nobodyTitle')}
        message={t('empty.nobody')}
      />
    );
  }
  return (
    <Card padding="none">
      <EmptyState
        icon={SearchX}
        title={t('empty.title')}
        message={t('empty.loosen')}
      />
      <View className="-mt-2 gap-2 px-3.5 pb-3.5">
        {active.map(({name, label}) => (
          <Button
            key={name}
            variant="tinted"
            label={t('empty.without', {filter: label})}
            onPress={() => onRemove(name)}
          />
        ))}
        {byTimes && (
          <Button
            variant="tinted"
            label={t('empty.widen')}
            onPress={onEditTimes}
          />
        )}
      </View>
    </Card>
  );
}
