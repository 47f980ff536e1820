import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useGetPasswordStatusQuery} from '@/api/account/queries';
import {Card, Text} from '@/components/kit';
import {QueryState} from '@/components/sync/QueryState';
import {MailMeALink} from './MailMeALink';

interface Props {
  /** For an account with neither a password nor a fresh sign-in link. */
  noPassword: string;
  /** The form. `recheck` is for when a link's proof may have run out. */
  children: (asksPassword: boolean, recheck: () => void) => ReactNode;
}

/** For a step that takes the password, or else a fresh sign-in link. */
export function ProofCards({noPassword, children}: Props): ReactElement {
  const {t} = useTranslation('account');
  const query = useGetPasswordStatusQuery();
  return (
    <QueryState query={query}>
      {({hasPassword, provenByLink}) => (
        <>
          <Card className="gap-3">
            {hasPassword || provenByLink ? (
              children(!provenByLink, () => void query.refetch())
            ) : (
              <>
                <Text>{noPassword}</Text>
                <MailMeALink />
              </>
            )}
          </Card>
          {hasPassword && !provenByLink && (
            <Card>
              <MailMeALink prompt={t('password.forgotten')} />
            </Card>
          )}
        </>
      )}
    </QueryState>
  );
}
