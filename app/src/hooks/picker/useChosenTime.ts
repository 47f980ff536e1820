import {useIsFocused} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo} from 'react-native';
import {formatStart} from '@/domain/picker/practiceClock';

export interface ChosenTime {
  start: string | null;
  /** Says that the time which was chosen has gone, until another is. */
  notice: string | null;
  choose: (start: string | null) => void;
  lose: (start: string) => void;
}

/** A time belongs to its service, and is forgotten when that changes. */
export function useChosenTime(serviceId?: string, first?: string): ChosenTime {
  const {t} = useTranslation('search');
  const isFocused = useIsFocused();
  const [start, setStart] = useState(first ?? null);
  const [notice, setNotice] = useState<string | null>(null);

  const choose = useCallback((chosen: string | null) => {
    setStart(chosen);
    setNotice(null);
  }, []);

  const [chosenFor, setChosenFor] = useState(serviceId);
  if (chosenFor !== serviceId) {
    setChosenFor(serviceId);
    choose(null);
  }

  const lose = useCallback(
    (lost: string) => {
      setStart(null);
      // Under the Booking screen, it is usually the patient who took the time.
      if (!isFocused) return;
      const message = t('picker.vanished', {time: formatStart(lost)});
      setNotice(message);
      AccessibilityInfo.announceForAccessibility(message);
    },
    [isFocused, t],
  );

  return {start, notice, choose, lose};
}
