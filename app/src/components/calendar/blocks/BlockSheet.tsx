import type {Block} from '@physio/contract';
import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  Button,
  dayOf,
  FormChipGroup,
  Sheet,
  useConfirm,
} from '@/components/kit';
import {blockBody} from '@/domain/calendar/blockForm';
import {describeRepeat} from '@/domain/calendar/describeEntry';
import {contains} from '@/domain/calendar/stretches';
import {wholeDay} from '@/domain/calendar/wallClock';
import {formatStart} from '@/domain/picker/practiceClock';
import {announce, useOneAtATime, useWrite} from '@/hooks';
import type {SheetProps} from '@/hooks/calendar/useSheetFor';
import {formatDateTimeRange, joinParts} from '@/i18n/format';
import {EditSheet} from '../EditSheet';
import {blockFieldOf, BlockFields, useBlockForm} from './BlockFields';

const SCOPES = ['one', 'following'] as const;

interface Props extends SheetProps<Block> {
  /** Leave it out where the block's day has passed. */
  onTurnIntoVisit?: () => void;
}

/** Edits or removes a block. Of a repeating one it takes one date, or that date and all later ones. */
export function BlockSheet({
  subject: block,
  onTurnIntoVisit,
  ...sheet
}: Props): ReactElement {
  const {t} = useTranslation(['calendar', 'common']);
  const write = useWrite();
  const confirm = useConfirm();
  const [removing, start] = useOneAtATime<true>();
  const form = useBlockForm(block);
  const {id, label, repeat} = block;
  const scope = useWatch({control: form.control, name: 'scope'});
  const part = repeat ? {date: repeat.date, scope} : {};
  const when = formatDateTimeRange(block.start, block.end);

  async function remove(): Promise<void> {
    const confirmed = await confirm({
      title: t('block.removeTitle'),
      message: t(`block.removeMessage.${scope ?? 'single'}`, {
        what: joinParts(label ?? undefined, when),
      }),
      confirmLabel: t('common:remove'),
      danger: true,
    });
    if (!confirmed) return;
    const outcome = await write(
      'removeBlock',
      {params: {id}, query: part},
      {summary: t('block.remove', {when})},
    );
    if (announce(outcome, {done: t('block.removed')})) sheet.onClose();
  }

  const scopes = repeat && (
    <FormChipGroup
      control={form.control}
      name="scope"
      label={t('block.scope.label', {repeat: describeRepeat(repeat)})}
      options={SCOPES.map(value => ({value, label: t(`block.scope.${value}`)}))}
    />
  );
  const otherActions = (
    <View className="flex-row flex-wrap gap-2">
      {onTurnIntoVisit && (
        <Button
          variant="tinted"
          className="grow"
          label={t('block.toVisit')}
          onPress={onTurnIntoVisit}
        />
      )}
      <Button
        variant="dangerTinted"
        className="grow"
        label={t('block.removeAction')}
        busy={removing}
        onPress={() => void start(true, remove)}
      />
    </View>
  );

  // The fields hold one day, so saving would cut a longer block short.
  if (!contains(wholeDay(dayOf(block.start)), block))
    return (
      <Sheet
        {...sheet}
        title={label ?? t('block.blocked')}
        message={t('common:format.dateRange', {
          from: formatStart(block.start),
          to: formatStart(block.end),
        })}>
        {scopes}
        {otherActions}
      </Sheet>
    );

  return (
    <EditSheet
      {...sheet}
      form={form}
      title={t('block.edit')}
      submitLabel={t('block.save')}
      done={t('block.saved')}
      rename={blockFieldOf}
      footer={otherActions}
      send={(values, overVisits) =>
        write(
          'editBlock',
          {
            params: {id},
            body: {...blockBody(values, block), ...part, ...overVisits},
          },
          {summary: t('block.summaryEdit', {when})},
        )
      }>
      {scopes}
      <BlockFields form={form} />
    </EditSheet>
  );
}
