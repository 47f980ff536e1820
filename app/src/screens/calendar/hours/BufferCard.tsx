import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useGetMyProfileQuery} from '@/api';
import {Section, SelectField} from '@/components/kit';
import {announce, useWrite} from '@/hooks';
import {formatDuration} from '@/i18n/format';
import {QueryState} from '@/components/sync/QueryState';

const USUAL_MIN = [0, 5, 10, 15, 20, 30, 45, 60];

export function BufferCard(): ReactElement {
  const {t} = useTranslation('calendar');
  const profile = useGetMyProfileQuery();
  const write = useWrite();
  const describe = (minutes: number): string =>
    minutes === 0 ? t('buffer.none') : formatDuration(minutes);

  async function save(bufferMin: number): Promise<void> {
    const summary = t('buffer.summary', {length: describe(bufferMin)});
    announce(await write('setBuffer', {body: {bufferMin}}, {summary}), {
      done: t('buffer.done'),
    });
  }

  return (
    <Section title={t('buffer.title')} note={t('buffer.note')}>
      <QueryState query={profile}>
        {({bufferMin}) => (
          <SelectField
            hideLabel
            label={t('buffer.title')}
            options={[...new Set([...USUAL_MIN, bufferMin])]
              .sort((a, b) => a - b)
              .map(value => ({value, label: describe(value)}))}
            value={bufferMin}
            onChange={minutes => void save(minutes)}
          />
        )}
      </QueryState>
    </Section>
  );
}
