import {zodResolver} from '@hookform/resolvers/zod';
import {appointmentChange, limits, type Appointment} from '@physio/contract';
import Pencil from 'lucide-react-native/icons/pencil';
import {useState, type ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import type {Outcome} from '@/api';
import {WriteSheet} from '@/components/appointment/WriteSheet';
import {Badge, Button, FormTextField, Section, Text} from '@/components/kit';
import {useOutbox, useWrite} from '@/hooks';
import {joinNotes} from '../joinNotes';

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
  // The notes that the open form began from, which a save must still find.
  const [basis, setBasis] = useState(notes);

  async function save(body: {notes: string}): Promise<Outcome<Appointment>> {
    const outcome = await write(
      'changeAppointment',
      {params: {id}, body: {...body, expectedNotes: basis}},
      {summary: t('notes.summary', {name: patientName})},
    );
    if (outcome.status !== 'refused' || outcome.error.notes === undefined)
      return outcome;
    const theirs = outcome.error.notes;
    setBasis(theirs);
    form.setValue('notes', joinNotes(basis, theirs, body.notes), {
      shouldDirty: true,
    });
    return {...outcome, error: {...outcome.error, message: t('notes.joined')}};
  }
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
            setBasis(notes);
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
        send={save}>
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
