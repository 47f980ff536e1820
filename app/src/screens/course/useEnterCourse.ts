import {useTranslation} from 'react-i18next';
import type {WriteRequest} from '@/api';
import {announce, useOneAtATime, useWrite} from '@/hooks';
import {useAppNavigation} from '@/navigation/routes';

interface EnterCourse {
  enter: (body: WriteRequest<'bookCourse'>['body'], summary: string) => void;
  busy: boolean;
}

/** A specialist's course needs no survey or payment, so it is booked from the list itself. */
export function useEnterCourse(): EnterCourse {
  const {t} = useTranslation('course');
  const navigation = useAppNavigation();
  const write = useWrite();
  const [busy = false, start] = useOneAtATime<boolean>();

  async function send(
    ...[body, summary]: Parameters<EnterCourse['enter']>
  ): Promise<void> {
    const outcome = await write('bookCourse', {body}, {summary});
    if (outcome.status === 'refused' && outcome.error.clashes)
      return navigation.setParams({
        lost: outcome.error.clashes.map(clash => clash.start).join(),
      });
    if (!announce(outcome, {done: t('booked', {count: body.starts.length})}))
      return;
    if (outcome.status === 'done')
      navigation.popTo('Course', {courseId: outcome.reply.id});
    else navigation.goBack();
  }

  return {
    enter: (body, summary) => void start(true, () => send(body, summary)),
    busy,
  };
}
