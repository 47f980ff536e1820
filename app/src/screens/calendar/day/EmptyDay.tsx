import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type {ReactElement} from 'react';
import {Button, EmptyState, type ButtonProps} from '@/components/kit';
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

/** The same way on, for a day that has free time or blocks but no visit. */
export function NextVisitLink(shown: ShownDay): ReactElement | null {
  const next = useNextVisitButton(shown);
  return next ? <Button variant="ghost" className="-mb-1.5" {...next} /> : null;
}
