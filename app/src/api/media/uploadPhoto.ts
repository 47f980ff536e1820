import type {Media} from '@physio/contract';
import {i18n} from '@/i18n';
import {hasFile, uploadFile} from '@/lib/upload';
import {readReply, unreachable} from '../http/replies';
import {bearer, urlOf} from '../http/transmit';
import type {Result} from '../http/types';
import {tokenKeeper} from '../session/TokenKeeper';

export async function uploadPhoto(
  file: string,
  clientId: string,
): Promise<Result<Media>> {
  if (!(await hasFile(file)))
    return {error: {code: 'not_found', message: i18n.t('sync:photoGone')}};
  const url = urlOf('uploadMedia', {query: {clientId}});
  return tokenKeeper.authorised(token =>
    uploadFile({url, file, headers: bearer(token)}).then(
      ({status, text}) => readReply<Media>(status, text, true),
      unreachable,
    ),
  );
}
