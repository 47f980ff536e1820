import {windowsOf} from '@physio/contract';
import {useTranslation} from 'react-i18next';
import {suitsStart} from '@/domain/picker/suitableTimes';
import {useSuitableTimes} from './useSuitableTimes';

/** The words that mark a suggestion outside the times that suit the patient. */
export function useUnsuitedNote(): (start: string) => string | undefined {
  const {t} = useTranslation('search');
  const windows = windowsOf(useSuitableTimes());
  return start =>
    suitsStart(windows, start) ? undefined : t('suitable.outside');
}
