import {limits, SPECIALTIES, type City} from '@physio/contract';
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import X from 'lucide-react-native/icons/x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card, Chip, SearchField} from '@/components/kit';
import {SuitableTimesSetting} from '@/components/picker/SuitableTimesSetting';
import {activeFilters, type Criteria, type Filters} from '../filters';
import {ChipRow} from './ChipRow';
import {CityChips} from './CityChips';

interface Props {
  text: string;
  /** What the text may mean. */
  cities: readonly City[];
  criteria: Criteria;
  homeCity: string | undefined;
  onText: (text: string) => void;
  onCity: (city: string) => void;
  onEdit: (what: 'filters' | 'sort') => void;
  onFilter: (change: Filters) => void;
}

export function CriteriaCard({
  text,
  cities,
  criteria: {filters, sort},
  homeCity,
  onText,
  onCity,
  onEdit,
  onFilter,
}: Props): ReactElement {
  const {t} = useTranslation(['search', 'common']);
  const isAnywhere = !filters.city && !filters.radiusKm;
  const suggested = cities.filter(city => city.match !== 'alike');
  return (
    <Card className="gap-2">
      <SearchField
        label={t('text')}
        maxLength={limits.nameChars}
        value={text}
        onChange={onText}
      />
      {suggested.length > 0 ? (
        <ChipRow key="cities" label={t('filters.cities')}>
          <CityChips
            cities={suggested.map(city => city.name)}
            onChoose={onCity}
          />
        </ChipRow>
      ) : (
        <ChipRow key="specialties" label={t('filters.specialties')}>
          {SPECIALTIES.map(specialty => {
            const isChosen = specialty === filters.specialty;
            return (
              <Chip
                key={specialty}
                role="checkbox"
                label={t(`common:specialty.${specialty}`)}
                selected={isChosen}
                onPress={() =>
                  onFilter({specialty: isChosen ? undefined : specialty})
                }
              />
            );
          })}
        </ChipRow>
      )}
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
        {homeCity !== undefined && isAnywhere && text === '' && (
          <CityChips cities={[homeCity]} onChoose={onCity} />
        )}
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
      {/* Under an open keyboard, the first result needs its room. */}
      {text === '' && <SuitableTimesSetting />}
    </Card>
  );
}
