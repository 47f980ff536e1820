import {zodResolver} from '@hookform/resolvers/zod';
import {appointmentChange, limits, type Appointment} from '@physio/contract';
import Pencil from 'lucide-react-native/icons/pencil';
import {useState, type ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {Badge, Button, FormTextField, Section, Text} from '@/components/kit';
import {useOutbox, useWrite} from '@/hooks';
import {WriteSheet} from '@/components/appointment/WriteSheet';

const notesForm = z.object({notes: appointmentChange.shape.notes.unwrap()});

interface Props {
  appointment: Appointment;
}

export function NotesCard({appointment}: Props): ReactElement | null {
  const {t} = useTranslation(['appointment', 'sync']);
  const {id, actions, patientName} = appointment;
  const write = useWrite();
  const [editing, setEditing] = useState(false);
  const form = useForm({
    resolver: zodResolver(notesForm),
    defaultValues: {notes: ''},
  });
  // A second edit must build on one that still waits, or it would undo it.
  const unsent = useOutbox({
    names: ['changeAppointment'],
    appointmentId: id,
    status: 'waiting',
  })
    .flatMap(item => item.request.body?.notes ?? [])
    .at(-1);
  const notes = unsent ?? appointment.notes ?? '';
  const editable = actions.includes('edit_notes');
  if (!editable && notes === '') return null;

  return (
    <Section title={t('notes.title')} note={t('notes.private')}>
      {notes !== '' && <Text selectable>{notes}</Text>}
      {unsent !== undefined && (
        <Badge
          tone="warning"
          className="self-start"
          label={t('sync:status.waiting')}
        />
      )}
      {editable && (
        <Button
          variant="tinted"
          icon={Pencil}
          label={t(notes === '' ? 'notes.add' : 'notes.edit')}
          onPress={() => {
            form.reset({notes});
            setEditing(true);
          }}
        />
      )}
      <WriteSheet
        open={editing}
        onClose={() => setEditing(false)}
        title={t('notes.title')}
        message={t('notes.private')}
        form={form}
        submitLabel={t('notes.save')}
        doneMessage={t('notes.saved')}
        send={body =>
          write(
            'changeAppointment',
            {params: {id}, body},
            {summary: t('notes.summary', {name: patientName})},
          )
        }>
        <FormTextField
          multiline
          counter
          numberOfLines={6}
          control={form.control}
          name="notes"
          label={t('notes.label')}
          maxLength={limits.notesChars}
        />
      </WriteSheet>
    </Section>
  );
}
