import {MINUTE_MS, limits, type Service} from '@physio/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useGetFeaturesQuery} from '@/api';
import {useServerNow} from '@/hooks';
import {
  formatCancelDeadline,
  isWithinCancelDeadline,
} from '@/domain/picker/cancelDeadline';
import {
  ChosenTimeBar,
  type BarContent,
} from '@/components/picker/ChosenTimeBar';

import type {ChosenTime} from '@/hooks/picker/useChosenTime';

interface Props {
  chosen: ChosenTime;
  service: Service;
  onContinue: (start: string) => void;
  onRepeat?: (start: string) => void;
}

/** The chosen time, with what cancelling it would cost. */
export function ContinueBar({
  chosen,
  service,
  onContinue,
  onRepeat,
}: Props): ReactElement {
  const {t} = useTranslation(['search', 'common']);
  const now = useServerNow(MINUTE_MS);
  const {currentData: features} = useGetFeaturesQuery();
  const isPrepaid = service.priceMinor > 0 && features?.payments !== 'at_visit';

  function content(start: string): BarContent {
    const buttons = {
      action: {label: t('common:continue'), onPress: () => onContinue(start)},
      secondary: onRepeat && {
        label: t('picker.repeat'),
        onPress: () => onRepeat(start),
      },
    };
    if (isWithinCancelDeadline(start, now)) {
      const hours = limits.freeCancellationHours;
      const warning = t(isPrepaid ? 'picker.noRefund' : 'picker.noMove', {
        hours,
      });
      return {...buttons, warning};
    }
    const deadline = formatCancelDeadline(start);
    return {...buttons, detail: t('picker.freeCancel', {deadline})};
  }

  return <ChosenTimeBar chosen={chosen} content={content} />;
}
