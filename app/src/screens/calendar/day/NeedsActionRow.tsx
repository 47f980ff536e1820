import type {Appointment} from '@physio/contract';
import UserX from 'lucide-react-native/icons/user-x';
import X from 'lucide-react-native/icons/x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Badge, Button, IconButton, Text, Touchable} from '@/components/kit';
import {useAppNavigation} from '@/navigation/routes';
import {useAppointmentActions} from '@/hooks/appointment/useAppointmentActions';
import {formatStart} from '@/domain/picker/practiceClock';
import {useHasUnsentChange} from './useHasUnsentChange';

const ANSWERS = [
  {yes: 'confirm', no: 'decline', noIcon: X},
  {yes: 'complete', no: 'no_show', noIcon: UserX},
] as const;

export function NeedsActionRow({visit}: {visit: Appointment}): ReactElement {
  const {t} = useTranslation(['calendar', 'appointment']);
  const navigation = useAppNavigation();
  const {run, busy} = useAppointmentActions();
  const unsent = useHasUnsentChange()(visit);
  const answers = ANSWERS.find(({yes}) => visit.actions.includes(yes));
  const when = formatStart(visit.start);
  const subject = t('attention.visit', {name: visit.patientName, when});

  return (
    <View className="flex-row flex-wrap items-center justify-end gap-x-1.5 border-t border-neutral-soft pt-1">
      <Touchable
        className="min-h-12 flex-auto justify-center"
        onPress={() =>
          navigation.navigate('Appointment', {appointmentId: visit.id})
        }>
        <Text>{visit.patientName}</Text>
        <Text variant="label">{when}</Text>
      </Touchable>
      {unsent && <Badge tone="warning" label={t('appointment:row.waiting')} />}
      {!unsent && answers && (
        <View className="flex-row items-center gap-1.5 py-0.5">
          {visit.actions.includes(answers.no) && (
            <IconButton
              variant="well"
              color="muted"
              icon={answers.noIcon}
              label={t('about', {
                action: t(`appointment:action.${answers.no}`),
                subject,
              })}
              disabled={busy}
              onPress={() => void run(answers.no, visit)}
            />
          )}
          <Button
            variant="tinted"
            label={t(`attention.${answers.yes}`)}
            aria-label={t('about', {
              action: t(`appointment:action.${answers.yes}`),
              subject,
            })}
            disabled={busy}
            onPress={() => void run(answers.yes, visit)}
          />
        </View>
      )}
    </View>
  );
}
