import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import Plus from 'lucide-react-native/icons/plus';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import X from 'lucide-react-native/icons/x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card, Chip} from '@/components/kit';
import {SuitableTimesSetting} from '@/components/picker/SuitableTimesSetting';
import {activeFilters, type Criteria, type Filters} from '../filters';

interface Props {
  criteria: Criteria;
  ownCity: string | null;
  onEdit: (what: 'filters' | 'sort') => void;
  onFilter: (change: Filters) => void;
}

export function CriteriaCard({
  criteria: {filters, sort},
  ownCity,
  onEdit,
  onFilter,
}: Props): ReactElement {
  const {t} = useTranslation('search');
  const isAnywhere = !filters.city && !filters.radiusKm;
  return (
    <Card className="gap-1.5">
      <View className="flex-row flex-wrap gap-2">
        <Chip
          icon={SlidersHorizontal}
          label={t('filters.title')}
          onPress={() => onEdit('filters')}
        />
        <Chip
          icon={ArrowDownUp}
          label={t(`sort.${sort}`)}
          aria-label={t('sort.button', {sort: t(`sort.${sort}`)})}
          onPress={() => onEdit('sort')}
        />
        {ownCity && isAnywhere ? (
          <Chip
            icon={Plus}
            label={t('filters.useCity', {city: ownCity})}
            onPress={() => onFilter({city: ownCity})}
          />
        ) : null}
        {activeFilters(filters).map(({name, label}) => (
          <Chip
            key={name}
            selected
            icon={X}
            label={label}
            aria-label={t('filters.remove', {filter: label})}
            onPress={() => onFilter({[name]: undefined})}
          />
        ))}
      </View>
      <SuitableTimesSetting />
    </Card>
  );
}
