import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ChipGroup, SearchField} from '@/components/kit';
import type {
  LibraryFilter,
  LibrarySearch,
} from '@/hooks/library/useLibrarySearch';

export function LibraryFilters({
  areas,
  filter,
  setFilter,
}: LibrarySearch): ReactElement {
  const {t} = useTranslation(['plans', 'common']);
  return (
    <View className="gap-3">
      <SearchField
        label={t('library.search')}
        value={filter.words}
        onChange={words => setFilter({...filter, words})}
      />
      <ChipGroup<LibraryFilter['area']>
        hideLabel
        label={t('exercise.bodyArea')}
        options={[
          {value: 'all', label: t('all')},
          ...areas.map(value => ({
            value,
            label: t(`common:bodyArea.${value}`),
          })),
        ]}
        value={filter.area}
        onChange={area => setFilter({...filter, area})}
      />
    </View>
  );
}
