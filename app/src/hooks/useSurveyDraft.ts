import {limits, type SurveyInput} from '@physio/contract';
import {serverNow} from '@/api';
import {dayOf} from '@/components/kit';
import {discardPhoto} from '@/lib/photos/store';
import type {PhotoUri} from '@/lib/photos/types';
import {changeDrafts, draftPhotos, drafts} from '@/store/drafts';
import {useObservable} from './useObservable';

type Answers = Partial<SurveyInput>;

/** Keeps the survey of a booking not sent yet, for a trip to the picker or a restart. */
export function draftAnswers(answers: Answers, againFromId?: string): void {
  changeDrafts({survey: {date: dayOf(serverNow()), answers, againFromId}});
}

/** Today's draft, if it began from the same earlier visit, or from none. */
export function draftedAnswers(againFromId?: string): Answers | undefined {
  const {survey} = drafts.get();
  return survey?.date === dayOf(serverNow()) &&
    survey.againFromId === againFromId
    ? survey.answers
    : undefined;
}

export function useDraftPhotos(): readonly PhotoUri[] {
  return useObservable(draftPhotos);
}

export function addDraftPhoto(uri: PhotoUri): void {
  const photos = new Set(draftPhotos.get()).add(uri);
  draftPhotos.set([...photos].slice(0, limits.surveyPhotos));
}

export function removeDraftPhoto(uri: PhotoUri): void {
  draftPhotos.set(draftPhotos.get().filter(each => each !== uri));
  void discardPhoto(uri);
}

/** The files stay, for the outbox that now owns them. */
export function handOverDraftPhotos(): void {
  draftPhotos.set([]);
}

export function endSurveyDraft(): void {
  handOverDraftPhotos();
  changeDrafts({survey: undefined});
}
