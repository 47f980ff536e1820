import type {ApiError, LinkedPatient} from '@physio/contract';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner, useConfirm} from '@/components/kit';
import {formatSpan} from '@/domain/appointment/formatSpan';
import {announce, useWrite} from '@/hooks';
import {useAppNavigation} from '@/navigation/routes';

interface Merger {
  /** Asks, merges, and shows the patient who now has the visits. True unless it was called off or refused. */
  merge: (
    into: Pick<LinkedPatient, 'id' | 'displayName'>,
    question: Parameters<ReturnType<typeof useConfirm>>[0],
  ) => Promise<boolean>;
  /** Why the last try merged nothing. */
  refusal: ReactElement | undefined;
}

export function useMerge({id, displayName: name}: LinkedPatient): Merger {
  const {t} = useTranslation('patients');
  const navigation = useAppNavigation();
  const write = useWrite();
  const confirm = useConfirm();
  const [error, setError] = useState<ApiError>();

  return {
    async merge({id: intoId, displayName: into}, question) {
      if (!(await confirm(question))) return false;
      setError(undefined);
      const outcome = await write(
        'mergeRecord',
        {params: {id}, body: {intoId}},
        {summary: t('merge.summary', {name, into})},
      );
      if (outcome.status === 'done' && navigation.isFocused())
        navigation.replace('Patient', {patientId: intoId});
      return announce(outcome, {
        done: t('merge.done', {into}),
        onRefusal: setError,
      });
    },
    refusal: error && (
      <Banner
        tone="danger"
        title={t('merge.overlap')}
        message={[
          error.message,
          ...(error.visits ?? []).map(visit =>
            formatSpan(visit.start, visit.end),
          ),
        ].join('\n')}
      />
    ),
  };
}
