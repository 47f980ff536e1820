import type {SearchSort} from '@physio/contract';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner, Page} from '@/components/kit';
import {useMe} from '@/hooks';
import {deviceCurrency} from '@/lib/locale';
import {SuitableTimesSheet} from '@/components/picker/SuitableTimesSetting';
import {isAnyTime} from '@/domain/picker/suitableTimes';
import {useSuitableTimes} from '@/hooks/picker/useSuitableTimes';
import {OfflineBanner} from '@/components/sync/OfflineBanner';
import {CriteriaCard} from './components/CriteriaCard';
import {FilterSheet} from './components/FilterSheet';
import {NoMatches} from './components/NoMatches';
import {ResultList} from './components/ResultList';
import {SortSheet} from './components/SortSheet';
import {toSearchQuery, type Filters} from './filters';
import {likelyCurrency} from './likelyCurrency';
import {useCriteria} from './useCriteria';
import {useSearchResults} from './useSearchResults';

export function SearchScreen(): ReactElement {
  const {t} = useTranslation('search');
  const ownCity = useMe().city;
  const times = useSuitableTimes();
  const {criteria, location, setFilters, setSort} = useCriteria();
  const search = useSearchResults(toSearchQuery(criteria, times));
  const [sheet, setSheet] = useState<'filters' | 'sort' | 'times' | null>(null);
  // Settled as a sheet opens, so that arriving results never reset its form.
  const [likely, setLikely] = useState(deviceCurrency);

  const {filters, sort} = criteria;
  const currency = filters.price?.currency ?? likely;
  const locationNotice = location && t(`location.${location}`);
  const closeSheet = (): void => setSheet(null);

  function openSheet(name: 'filters' | 'sort'): void {
    if (search.rows.data.length > 0)
      setLikely(likelyCurrency(search.rows.data));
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
            criteria={criteria}
            ownCity={ownCity}
            onEdit={openSheet}
            onFilter={changeFilter}
          />
        }
        noMatches={
          <NoMatches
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
        ownCity={ownCity}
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
