import {DAY_PARTS, type DayPart, type SuitableTimes} from '@physio/contract';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Option} from '@/components';
import {ANY_TIME, describeTimes, isAnyTime} from './suitableTimes';
import {useSuitableTimes} from './useSuitableTimes';

type View = 'mine' | 'any' | DayPart;

interface TimeView {
  view: View;
  options: Option<View>[];
  times: SuitableTimes;
  setView: (view: View) => void;
}

/** Which times the picker shows: the patient's own, all, or one part of the day. */
export function useTimeView(): TimeView {
  const {t} = useTranslation('search');
  const saved = useSuitableTimes();
  // A view that was chosen by hand lasts until the saved times change.
  const basis = describeTimes(saved);
  const [chosen, setChosen] = useState<{view: View; basis: string}>();
  const hasOwn = !isAnyTime(saved);
  const usual = hasOwn ? 'mine' : 'any';
  const view = chosen?.basis === basis ? chosen.view : usual;

  const times = useMemo(() => {
    if (view === 'mine') return saved;
    return view === 'any' ? ANY_TIME : {weekdays: [], dayParts: [view]};
  }, [view, saved]);

  const any: Option<View> = {value: 'any', label: t('suitable.anyTime')};
  const options: Option<View>[] = hasOwn
    ? [{value: 'mine', label: t('picker.myTimes')}, any]
    : [any, ...DAY_PARTS.map(value => ({value, label: t(`dayPart.${value}`)}))];
  return {view, options, times, setView: it => setChosen({view: it, basis})};
}
