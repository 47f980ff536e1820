import type {SurveyInput} from '@physio/contract';
import {Observable} from '@/api/observable';
import {viewer} from './session';

export interface SurveyDraft {
  /** The visit that the answers were prefilled from. */
  againFromId?: string;
  answers?: Partial<SurveyInput>;
  photos: readonly string[];
}

export const EMPTY_DRAFT: SurveyDraft = {photos: []};

/** The survey of a booking not sent yet. It outlives a trip back to the picker. */
export const surveyDraft = new Observable(EMPTY_DRAFT);

viewer.subscribe(() => surveyDraft.set(EMPTY_DRAFT));
