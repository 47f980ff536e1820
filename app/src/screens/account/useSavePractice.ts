import type {Reply} from '@physio/client';
import type {ProfileInput} from '@physio/contract';
import {useTranslation} from 'react-i18next';
import type {Outcome} from '@/api';
import {useWrite} from '@/hooks';
import type {PracticeForm} from './usePracticeForm';

/** Saves a profile, with what the form says about its photo. */
export function useSavePractice(
  form: PracticeForm,
): (input: ProfileInput) => Promise<Outcome<Reply<'putMyProfile'>>> {
  const {t} = useTranslation('account');
  const write = useWrite();
  return input => {
    const photo = form.getValues('photo');
    const note = {summary: t('summary.practice')};
    if (photo)
      return write('putMyProfile', {body: input}, note, {photoId: photo});
    const body = photo === null ? {...input, photoId: null} : input;
    return write('putMyProfile', {body}, note);
  };
}
