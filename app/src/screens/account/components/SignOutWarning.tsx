import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useGetMeQuery} from '@/api/account/queries';
import {Banner} from '@/components/kit';
import {useObservable} from '@/hooks/useObservable';
import {viewer} from '@/store/session';

/** The session decides whether to warn, since the cache may not name its user. */
export function SignOutWarning({
  entering,
}: {
  entering: string | null;
}): ReactElement | null {
  const {t} = useTranslation('account');
  const signedIn = useObservable(viewer).status === 'signedIn';
  const email = useGetMeQuery(undefined, {skip: !signedIn}).data?.email;
  if (!signedIn || (email && email === entering)) return null;
  return (
    <Banner
      tone="warning"
      message={email ? t('link.replaces', {email}) : t('link.mayReplace')}
    />
  );
}
