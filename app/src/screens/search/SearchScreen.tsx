import type {SearchSort} from '@physio/contract';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {Banner, Page} from '@/components/kit';
import {SuitableTimesSheet} from '@/components/picker/SuitableTimesSetting';
import {OfflineBanner} from '@/components/sync/OfflineBanner';
import {isAnyTime} from '@/domain/picker/suitableTimes';
import {useSuitableTimes} from '@/hooks/picker/useSuitableTimes';
import {useSettled} from '@/hooks/useSettled';
import {deviceCurrency} from '@/lib/locale';
import {CriteriaCard} from './components/CriteriaCard';
import {FilterSheet} from './components/FilterSheet';
import {NoMatches} from './components/NoMatches';
import {ResultList} from './components/ResultList';
import {SortSheet} from './components/SortSheet';
import {toSearchQuery, type Filters} from './filters';
import {likelyCurrency} from './likelyCurrency';
import {useCities} from './useCities';
import {useCriteria} from './useCriteria';
import {useSearchResults} from './useSearchResults';

export function SearchScreen(): ReactElement {
  const {t} = useTranslation('search');
  const times = useSuitableTimes();
  const {criteria, isKnown, homeCity, location, setFilters, setSort} =
    useCriteria();
  const [text, setText] = useState('');
  const q = useSettled(text.trim());
  const cities = useCities(q || undefined);
  const search = useSearchResults(
    isKnown ? toSearchQuery(criteria, times) : undefined,
    q,
  );
  const [sheet, setSheet] = useState<'filters' | 'sort' | 'times' | null>(null);
  // Settled as a sheet opens, so that arriving results never reset its form.
  const [likely, setLikely] = useState(deviceCurrency);

  const {filters, sort} = criteria;
  const currency = filters.price?.currency ?? likely;
  const locationNotice = location && t(`location.${location}`);
  const closeSheet = (): void => setSheet(null);

  function openSheet(name: 'filters' | 'sort'): void {
    if (search.matches.length > 0) setLikely(likelyCurrency(search.matches));
    setSheet(name);
  }

  async function applyFilters(next: Filters): Promise<void> {
    setSheet((await setFilters(next)) ? null : 'filters');
  }

  async function applySort(next: SearchSort): Promise<void> {
    if (!(await setSort(next, currency))) setSheet('filters');
  }

  const changeFilter = (change: Filters): void =>
    void setFilters({...filters, ...change});

  function chooseCity(city: string): void {
    Keyboard.dismiss();
    setText('');
    changeFilter({city, radiusKm: undefined});
  }

  return (
    <Page
      title={t('title')}
      scroll={false}
      banner={
        <>
          <OfflineBanner
            message={
              search.rows.data.length > 0
                ? t(search.isStandIn ? 'results.earlier' : 'results.offline')
                : undefined
            }
          />
          {locationNotice !== null && sheet !== 'filters' && (
            <Banner message={locationNotice} />
          )}
        </>
      }>
      <ResultList
        search={search}
        times={times}
        header={
          <CriteriaCard
            text={text}
            cities={cities}
            criteria={criteria}
            homeCity={homeCity}
            onText={setText}
            onCity={chooseCity}
            onEdit={openSheet}
            onFilter={changeFilter}
          />
        }
        noMatches={
          <NoMatches
            text={q}
            onClearText={() => setText('')}
            onCity={chooseCity}
            filters={filters}
            onRemove={name => changeFilter({[name]: undefined})}
            byTimes={!isAnyTime(times)}
            onEditTimes={() => setSheet('times')}
          />
        }
      />
      <FilterSheet
        open={sheet === 'filters'}
        filters={filters}
        currency={currency}
        homeCity={homeCity}
        locationNotice={location === 'finding' ? null : locationNotice}
        onApply={applyFilters}
        onClose={closeSheet}
      />
      <SortSheet
        open={sheet === 'sort'}
        value={sort}
        currency={currency}
        onChange={next => void applySort(next)}
        onClose={closeSheet}
      />
      <SuitableTimesSheet open={sheet === 'times'} onClose={closeSheet} />
    </Page>
  );
}
