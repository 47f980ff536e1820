import type {Tone} from '@physio/client';
import type {Appointment} from '@physio/contract';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import TimerOff from 'lucide-react-native/icons/timer-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card, classes, Icon, Text, type Glyph} from '@/components/kit';
import {toneSurfaces} from '@/components/kit/tones';
import {moneyStateOf} from '@/domain/appointment/money';
import {phaseOf, stateOf} from '@/domain/appointment/visitState';

const LOOKS = {
  paid: {icon: Check, tone: 'success'},
  confirmed: {icon: Check, tone: 'success'},
  requested: {icon: Hourglass, tone: 'info'},
  unpaid: {icon: Hourglass, tone: 'warning'},
  expired: {icon: TimerOff, tone: 'warning'},
  lateCharge: {icon: TimerOff, tone: 'warning'},
  cancelled: {icon: CalendarX, tone: 'neutral'},
  over: {icon: CalendarCheck, tone: 'neutral'},
} satisfies Record<string, {icon: Glyph; tone: Tone}>;

function outcomeOf(visit: Appointment): keyof typeof LOOKS {
  const [state, money] = [stateOf(visit), moneyStateOf(visit)];
  if (state === 'requested') return state;
  if (state === 'holdExpired')
    return money === 'notCharged' ? 'expired' : 'lateCharge';
  const booked = money === 'paid' ? 'paid' : 'confirmed';
  return ({held: 'unpaid', booked, over: 'over', off: 'cancelled'} as const)[
    phaseOf(visit)
  ];
}

interface Props {
  appointment: Appointment;
  /** How many visits were booked in this step. */
  count: number;
}

export function OutcomeCard({appointment, count}: Props): ReactElement {
  const {t} = useTranslation('booking');
  const outcome = outcomeOf(appointment);
  const {icon, tone} = LOOKS[outcome];
  return (
    <Card
      padding="none"
      aria-live="polite"
      className="items-center gap-1 px-5 py-5">
      <View
        className={classes(
          'mb-1.5 h-16 w-16 items-center justify-center rounded-full',
          toneSurfaces[tone],
        )}>
        <Icon icon={icon} color={tone} size={32} />
      </View>
      <Text
        role="heading"
        aria-level={2}
        variant="heading"
        className="text-center">
        {t(`outcome.${outcome}.title`)}
      </Text>
      <Text variant="detail" className="text-center">
        {t(`outcome.${outcome}.message`, {
          name: appointment.specialistName,
          count,
        })}
      </Text>
    </Card>
  );
}
