import {limits} from '@physio/contract';
import {serverNow, type BookingItem} from '@/api';
import {dayOf} from '@/components/kit';
import {useObservable} from '@/hooks/useObservable';
import {discardPhoto} from '@/lib/photos/store';
import type {PhotoUri} from '@/lib/photos/types';
import {
  changeDrafts,
  draftPhotos,
  drafts,
  NO_PHOTOS,
  type Drafts,
} from '@/store/drafts';

export type SurveyDraft = Omit<NonNullable<Drafts['survey']>, 'date'>;

/** Keeps the survey of a booking not sent yet, for a trip to the picker or a restart. */
export function saveSurveyDraft(draft: SurveyDraft): void {
  changeDrafts({survey: {...draft, date: dayOf(serverNow())}});
}

/** Takes back the answers of a booking that leaves the outbox unmade. */
export function redraftSurvey({
  specialistId,
  request: {body},
}: BookingItem): void {
  const {survey: answers, patientId} = body;
  if (answers) saveSurveyDraft({answers, specialistId, patientId});
}

/** Today's draft, if it began from the same earlier visit, or from none, and is not about someone else. */
export function todaysSurveyDraft(
  wanted: Pick<SurveyDraft, 'againFromId' | 'patientId'>,
): SurveyDraft | undefined {
  const {survey} = drafts.get();
  return survey?.date === dayOf(serverNow()) &&
    survey.againFromId === wanted.againFromId &&
    (!wanted.patientId ||
      !survey.patientId ||
      survey.patientId === wanted.patientId)
    ? survey
    : undefined;
}

function photosFor(
  specialistId: string,
  photos = draftPhotos.get(),
): readonly PhotoUri[] {
  return (photos.specialistId === specialistId ? photos : NO_PHOTOS).uris;
}

export function useDraftPhotos(specialistId: string): readonly PhotoUri[] {
  return photosFor(specialistId, useObservable(draftPhotos));
}

function keepPhotos(
  specialistId: string | undefined,
  uris: readonly PhotoUri[],
): void {
  for (const uri of draftPhotos.get().uris)
    if (!uris.includes(uri)) void discardPhoto(uri);
  draftPhotos.set({specialistId, uris});
}

export function addDraftPhoto(specialistId: string, uri: PhotoUri): void {
  const uris = new Set(photosFor(specialistId)).add(uri);
  keepPhotos(specialistId, [...uris].slice(0, limits.surveyPhotos));
}

export function removeDraftPhoto(specialistId: string, uri: PhotoUri): void {
  keepPhotos(
    specialistId,
    photosFor(specialistId).filter(each => each !== uri),
  );
}

/** The files that went with a booking stay, for the outbox that now owns them. Any others are deleted. */
export function handOverDraftPhotos(specialistId: string): void {
  keepPhotos(specialistId, photosFor(specialistId));
  draftPhotos.set(NO_PHOTOS);
}

export function endSurveyDraft(specialistId: string): void {
  handOverDraftPhotos(specialistId);
  changeDrafts({survey: undefined});
}
