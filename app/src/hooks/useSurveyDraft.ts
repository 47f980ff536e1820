import {limits} from '@physio/contract';
import {discardPhoto} from '@/lib/photos/store';
import type {PhotoUri} from '@/lib/photos/types';
import {EMPTY_DRAFT, surveyDraft, type SurveyDraft} from '@/store/surveyDraft';
import {useObservable} from './useObservable';

export function useSurveyDraft(): SurveyDraft {
  return useObservable(surveyDraft);
}

export function changeSurveyDraft(change: Partial<SurveyDraft>): void {
  surveyDraft.set({...surveyDraft.get(), ...change});
}

/** Empties the draft, and returns what it held. */
export function takeSurveyDraft(): SurveyDraft {
  const draft = surveyDraft.get();
  surveyDraft.set(EMPTY_DRAFT);
  return draft;
}

export function addDraftPhoto(uri: PhotoUri): void {
  const photos = new Set(surveyDraft.get().photos).add(uri);
  changeSurveyDraft({photos: [...photos].slice(0, limits.surveyPhotos)});
}

export function removeDraftPhoto(uri: PhotoUri): void {
  const photos = surveyDraft.get().photos.filter(each => each !== uri);
  changeSurveyDraft({photos});
  void discardPhoto(uri);
}
