import type {SpecialistDetail} from '@physio/contract';
import {passOn} from '@/hooks/passOn';
import {i18n} from '@/i18n';

export function shareLink({displayName}: SpecialistDetail, url: string): void {
  void passOn({
    title: i18n.t('search:link.bookWith', {name: displayName}),
    url,
  });
}
