import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type {ReactElement} from 'react';
import {EmptyState, type ButtonProps} from '@/components/kit';
import type {ShownDay} from './shownDay';
import {useNextVisitButton} from './useNextVisitButton';

interface Props {
  shown: ShownDay;
  title: string;
  message?: string;
  /** Offered when no later day has a visit. */
  otherwise?: ButtonProps;
}

export function EmptyDay({shown, otherwise, ...texts}: Props): ReactElement {
  const next = useNextVisitButton(shown);
  return (
    <EmptyState icon={CalendarDays} action={next ?? otherwise} {...texts} />
  );
}
