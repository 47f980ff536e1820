import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useListExtraHoursQuery} from '@/api';
import {Button, Section, ShortList} from '@/components/kit';
import {useWrite} from '@/hooks';
import {formatDate} from '@/i18n/format';
import {QueryState} from '@/components/sync/QueryState';
import {RemovableRow} from '../components/RemovableRow';
import {useDiaryEdit} from '@/components/calendar/useDiaryEdit';
import {useSheetFor} from '@/hooks/calendar/useSheetFor';
import {formatDatedWindow, formatWindow} from '@/domain/calendar/wallClock';
import {ExtraHoursSheet} from './ExtraHoursSheet';

export function ExtraHoursCard({today}: {today: string}): ReactElement {
  const {t} = useTranslation('calendar');
  const query = useListExtraHoursQuery();
  const write = useWrite();
  const editor = useDiaryEdit();
  const sheet = useSheetFor<string>();

  function remove(id: string, summary: string): Promise<boolean> {
    return editor.save(
      edit => write('removeExtraHours', {params: {id}, query: edit}, {summary}),
      {done: t('extra.removed')},
    );
  }

  return (
    <Section title={t('extra.title')} note={t('extra.note')}>
      <QueryState query={query}>
        {entries => (
          <ShortList
            title={t('extra.title')}
            rows={{data: entries}}
            renderRow={entry => {
              const summary = t('extra.remove', {
                when: formatDatedWindow(entry),
              });
              return (
                <RemovableRow
                  key={entry.id}
                  title={formatDate(entry.date)}
                  detail={formatWindow(entry)}
                  removeLabel={summary}
                  onRemove={() => remove(entry.id, summary)}
                />
              );
            }}
          />
        )}
      </QueryState>
      <Button
        variant="tinted"
        icon={Plus}
        label={t('extra.add')}
        onPress={() => sheet.show(today)}
      />
      {sheet.props && (
        <ExtraHoursSheet key={sheet.key} today={today} {...sheet.props} />
      )}
      {editor.sheet}
    </Section>
  );
}
