import {zodResolver} from '@hookform/resolvers/zod';
import {credentials, deletionInput} from '@physio/contract';
import KeyRound from 'lucide-react-native/icons/key-round';
import {useState, type ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {call} from '@/api';
import {
  Banner,
  Button,
  FormTextField,
  showToast,
  useConfirm,
} from '@/components/kit';
import {useMe, useRefusal} from '@/hooks';
import {signOut} from '@/store/session';

const withPassword = deletionInput.extend({
  currentPassword: credentials.shape.password,
});

interface Props {
  asksPassword: boolean;
  disabled: boolean;
  onRefused: () => void;
}

export function DeletionForm({
  asksPassword,
  disabled,
  onRefused,
}: Props): ReactElement {
  const {t} = useTranslation('erasure');
  const {email, displayName} = useMe();
  const confirm = useConfirm();
  const form = useForm({
    resolver: zodResolver(asksPassword ? withPassword : deletionInput),
    defaultValues: {currentPassword: ''},
  });
  const refusal = useRefusal(form);
  const [busy, setBusy] = useState(false);

  const submit = form.handleSubmit(async body => {
    const agreed = await confirm({
      title: t('question.title'),
      message: t('question.message', {email: email ?? displayName}),
      confirmLabel: t('question.confirm'),
      cancelLabel: t('question.cancel'),
      danger: true,
    });
    if (!agreed) return;
    setBusy(true);
    // Never queued: it would store the password, and could strike days later.
    const {error} = await call('deleteAccount', {body});
    if (error) {
      setBusy(false);
      refusal.show(error);
      return onRefused();
    }
    await signOut();
    showToast(t('done'));
  });

  return (
    <>
      {asksPassword && (
        <FormTextField
          password
          control={form.control}
          name="currentPassword"
          label={t('password')}
          hint={t('passwordHint')}
          icon={KeyRound}
          autoComplete="current-password"
        />
      )}
      {refusal.message && <Banner tone="danger" message={refusal.message} />}
      <Button
        variant="danger"
        label={t('action')}
        disabled={disabled}
        busy={busy}
        onPress={() => void submit()}
      />
    </>
  );
}
