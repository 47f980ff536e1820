import type {Stretch} from '@physio/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {blockBody} from '@/domain/calendar/blockForm';
import {useWrite} from '@/hooks';
import {formatDateTimeRange} from '@/i18n/format';
import {EditForm} from '../EditForm';
import {blockFieldOf, BlockFields, type BlockForm} from './BlockFields';

interface Props {
  form: BlockForm;
  /** The time that the form began with. */
  source: Stretch;
  open: boolean;
  onClose: () => void;
}

export function NewBlockForm({source, ...edit}: Props): ReactElement {
  const {t} = useTranslation('calendar');
  const write = useWrite();
  return (
    <EditForm
      {...edit}
      submitLabel={t('block.submit')}
      done={t('block.done')}
      rename={blockFieldOf}
      send={(values, overVisits) => {
        const body = blockBody(values, source);
        const summary = t('block.summary', {
          when: formatDateTimeRange(body.start, body.end),
        });
        return write('addBlock', {body: {...body, ...overVisits}}, {summary});
      }}>
      <BlockFields form={edit.form} />
    </EditForm>
  );
}
