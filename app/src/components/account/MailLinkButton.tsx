import type {Failure} from '@physio/client';
import {SIGN_IN_LINK_MIN} from '@physio/contract';
import {useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {call, useGetFeaturesQuery} from '@/api';
import {Banner, Button, Text} from '@/components/kit';
import {useOneAtATime} from '@/hooks';

interface Props {
  prompt?: string;
  /** Undefined if there is no address to use, which the caller then shows. */
  getAddress: () => string | undefined;
  /** Shown instead on a server that sends no mail. */
  fallback?: ReactNode;
}

export function MailLinkButton({
  prompt,
  getAddress,
  fallback,
}: Props): ReactElement {
  const {t} = useTranslation('account');
  const features = useGetFeaturesQuery();
  const [sending, start] = useOneAtATime<true>();
  const [last, setLast] = useState<{email: string; error?: Failure}>();
  // A server that could not be asked may well be back by the time of a press.
  if (!(features.currentData?.signInLinks ?? features.isError))
    return <>{features.currentData && fallback}</>;

  async function send(): Promise<void> {
    setLast(undefined);
    const email = getAddress();
    if (email === undefined) return;
    const {error} = await call('requestSignInLink', {body: {email}});
    setLast({email, error});
  }

  return (
    <View className="gap-2">
      {prompt !== undefined && (
        <Text variant="detail" className="text-center">
          {prompt}
        </Text>
      )}
      {last?.error && <Banner tone="danger" message={last.error.message} />}
      {last && !last.error && (
        <Banner
          tone="success"
          title={t('link.sentTitle')}
          message={t('link.sent', {
            email: last.email,
            minutes: SIGN_IN_LINK_MIN,
          })}
        />
      )}
      <Button
        variant="tinted"
        label={t('link.request')}
        busy={sending}
        onPress={() => void start(true, send)}
      />
    </View>
  );
}
