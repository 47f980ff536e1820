import type {Tone} from '@physio/client';
import type {Appointment, SurveyInput} from '@physio/contract';
import {weakMapMemoize} from '@reduxjs/toolkit';
import {moneyStateOf} from '@/domain/appointment/money';
import {courseNote, dependantNote} from '@/domain/appointment/parties';
import {
  stateOf,
  toneOf,
  type VisitState,
} from '@/domain/appointment/visitState';
import {surnameOf} from '@/domain/patients/describePatient';
import {i18n} from '@/i18n';
import {
  formatDuration,
  formatPrice,
  formatTime,
  joinParts,
} from '@/i18n/format';
import {isClosed, type DiaryDay, type DiaryEntry} from './diaryDay';
import {minutesOf} from './stretches';

const t = i18n.getFixedT(null, 'calendar');

export interface Flag {
  label: string;
  tone: Tone;
}

/** An entry in words. The drawn diary and the list both show these. */
export interface EntryWords {
  title: string;
  /** For a narrow column. */
  shortTitle: string;
  facts: string[];
  /** The most pressing first. */
  flags: Flag[];
}

// A week repeats these few phrases some hundred times, and translating each anew would slow its drawing.
const phrases = {
  injury: weakMapMemoize((area: SurveyInput['bodyArea'], pain: number) =>
    i18n.t('appointment:row.injury', {area: i18n.t(`bodyArea.${area}`), pain}),
  ),
  state: weakMapMemoize((state: VisitState) =>
    i18n.t(`appointment:state.${state}`),
  ),
  toPay: weakMapMemoize((minor: number, currency: string) =>
    t('diary.toPay', {price: formatPrice(minor, currency)}),
  ),
  range: weakMapMemoize((from: string, to: string) =>
    i18n.t('format.range', {from, to}),
  ),
  paid: weakMapMemoize(() => i18n.t('appointment:payment.paid')),
  online: weakMapMemoize(() => i18n.t('appointment:row.online')),
  free: weakMapMemoize((minutes: number) =>
    t('diary.free', {length: formatDuration(minutes)}),
  ),
};

/** "Knee • pain 6" */
export function injuryNote({survey}: Appointment): string | undefined {
  return survey ? phrases.injury(survey.bodyArea, survey.pain) : undefined;
}

function moneyFlag(visit: Appointment): Flag | false {
  const {priceMinor, currency, priceUnclear, status} = visit;
  const state = moneyStateOf(visit);
  if (state === 'paid') return {label: phrases.paid(), tone: 'success'};
  if (state !== 'atVisit' || status === 'no_show') return false;
  return {
    label: priceUnclear
      ? t('diary.unpaid')
      : phrases.toPay(priceMinor, currency),
    tone: 'warning',
  };
}

function describeVisit({
  visit,
  isOverBusy,
  isChanging,
}: Extract<DiaryEntry, {kind: 'visit'}>): EntryWords {
  const {patientName, serviceName, mode, status} = visit;
  const state = stateOf(visit);
  const stateFlag = state !== 'confirmed' && {
    label: phrases.state(state),
    tone: toneOf(visit),
  };
  const isRequested = status === 'requested';
  const flags: (Flag | false)[] = [
    isChanging && {label: i18n.t('appointment:row.waiting'), tone: 'warning'},
    isOverBusy && {label: t('diary.overBusy'), tone: 'danger'},
    isRequested && stateFlag,
    moneyFlag(visit),
    !isRequested && stateFlag,
  ];
  const name = surnameOf(patientName);
  const mark = isOverBusy ? 'overBusy' : isRequested && 'requested';
  return {
    title: patientName,
    shortTitle: mark ? t(`diary.short.${mark}`, {name}) : name,
    facts: [
      serviceName,
      mode === 'online' && phrases.online(),
      courseNote(visit),
      dependantNote(visit, 'specialist'),
      injuryNote(visit),
    ].filter(fact => typeof fact === 'string'),
    flags: flags.filter(flag => flag !== false),
  };
}

export function describeRepeat({everyWeeks}: {everyWeeks: number}): string {
  return t('block.every', {count: everyWeeks});
}

function plain(title: string, ...facts: string[]): EntryWords {
  return {title, shortTitle: title, facts, flags: []};
}

export function describeEntry(entry: DiaryEntry): EntryWords {
  switch (entry.kind) {
    case 'visit':
      return describeVisit(entry);
    case 'block': {
      const {label, repeat} = entry.block;
      return plain(
        label ?? t('block.blocked'),
        ...(repeat ? [describeRepeat(repeat)] : []),
      );
    }
    case 'offer':
      return {
        title: entry.offer.patientName,
        shortTitle: t('diary.onOffer'),
        facts: [
          t('diary.heldUntil', {time: formatTime(entry.offer.expiresAt)}),
        ],
        flags: [{label: t('diary.onOffer'), tone: 'info'}],
      };
    case 'unsent':
      return {
        ...plain(entry.title),
        shortTitle: t('diary.short.unsent'),
        flags: [{label: i18n.t('sync:status.waiting'), tone: 'warning'}],
      };
    case 'busy':
      return plain(t('diary.busy'), t('diary.fromCalendar'));
    case 'free':
      return {...plain(phrases.free(minutesOf(entry))), shortTitle: '+'};
  }
}

/** What follows an entry's title and first flag. */
export function detailsOf(
  {start, end}: DiaryEntry,
  {facts, flags}: EntryWords,
): string[] {
  return [
    phrases.range(formatTime(start), formatTime(end)),
    ...flags.slice(1).map(flag => flag.label),
    ...facts,
  ];
}

/** "6 visits • 2 h free", for one day or for several. */
export function describeLoad(days: readonly DiaryDay[]): string {
  const count = days.reduce((total, day) => total + day.visitCount, 0);
  const freeMin = days.reduce((total, day) => total + day.freeMin, 0);
  const isOff = days.every(day => day.timeOff.length > 0);
  if (days.every(isClosed)) return t('hours.closed');
  return joinParts(
    isOff && t('timeOff.title'),
    count > 0 ? t('day.visits', {count}) : !isOff && t('diary.noVisits'),
    freeMin > 0 && t('diary.free', {length: formatDuration(freeMin)}),
  );
}
