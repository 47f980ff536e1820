import Plus from 'lucide-react-native/icons/plus';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useListTimeOffQuery} from '@/api';
import {
  Button,
  EmptyState,
  Section,
  ShortList,
  type ButtonProps,
} from '@/components/kit';
import {QueryState} from '@/components/sync/QueryState';
import {ClockNote} from '../components/ClockNote';
import {useSheetFor} from '@/hooks/calendar/useSheetFor';
import {TimeOffRow} from './TimeOffRow';
import {TimeOffSheet} from './TimeOffSheet';

export function TimeOffView({today}: {today: string}): ReactElement {
  const {t} = useTranslation('calendar');
  const query = useListTimeOffQuery();
  const sheet = useSheetFor<string>();
  const add: ButtonProps = {
    variant: 'filled',
    icon: Plus,
    label: t('timeOff.add'),
    onPress: () => sheet.show(today),
  };

  return (
    <>
      <ClockNote clock="practice" />
      <QueryState query={query}>
        {entries =>
          entries.length === 0 ? (
            <EmptyState
              icon={TreePalm}
              title={t('timeOff.emptyTitle')}
              message={t('timeOff.emptyMessage')}
              action={add}
            />
          ) : (
            <Section title={t('timeOff.title')} note={t('timeOff.note')}>
              <ShortList
                title={t('timeOff.title')}
                rows={{data: entries}}
                renderRow={entry => (
                  <TimeOffRow key={entry.id} timeOff={entry} />
                )}
              />
              <Button {...add} />
            </Section>
          )
        }
      </QueryState>
      {sheet.props && <TimeOffSheet key={sheet.key} {...sheet.props} />}
    </>
  );
}
