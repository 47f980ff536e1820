import type {City} from '@physio/contract';
import SearchX from 'lucide-react-native/icons/search-x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button, Card, EmptyState, type ButtonProps} from '@/components/kit';
import {activeFilters, type Filters} from '../filters';
import {useCities} from '../useCities';

interface Props {
  /** It finds nobody even with no filter. */
  text: string;
  filters: Filters;
  /** The patient's own times narrow the search. */
  byTimes: boolean;
  onClearText: () => void;
  onCity: (city: string) => void;
  onRemove: (name: keyof Filters) => void;
  onEditTimes: () => void;
}

const isSame = (city: City): boolean => city.match === 'same';

export function NoMatches({
  text,
  filters,
  byTimes,
  ...actions
}: Props): ReactElement {
  const {t} = useTranslation('search');
  const cities = useCities(text || filters.city);
  const respellings = (cities.some(isSame) ? [] : cities).map(({name}) => ({
    label: t('empty.didYouMean', {city: name}),
    onPress: () => actions.onCity(name),
  }));
  const loosenings: ButtonProps[] = text
    ? [{label: t('empty.clearText'), onPress: actions.onClearText}]
    : [
        ...activeFilters(filters).map(({name, label}) => ({
          label: t('empty.without', {filter: label}),
          onPress: () => actions.onRemove(name),
        })),
        ...(byTimes
          ? [{label: t('empty.widen'), onPress: actions.onEditTimes}]
          : []),
      ];
  if (loosenings.length === 0)
    return (
      <EmptyState
        icon={SearchX}
        title={t('empty.nobodyTitle')}
        message={t('empty.nobody')}
      />
    );
  return (
    <Card padding="none">
      <EmptyState
        icon={SearchX}
        title={text ? t('empty.textTitle', {text}) : t('empty.title')}
        message={t(text ? 'empty.text' : 'empty.loosen')}
      />
      <View className="-mt-2 gap-2 px-3.5 pb-3.5">
        {[...respellings, ...loosenings].map(button => (
          <Button key={button.label} variant="tinted" {...button} />
        ))}
      </View>
    </Card>
  );
}
