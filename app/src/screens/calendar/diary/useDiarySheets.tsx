import {durationMin, type Block} from '@physio/contract';
import {useTranslation} from 'react-i18next';
import useLatestCallback from 'use-latest-callback';
import {BlockSheet} from '@/components/calendar/blocks/BlockSheet';
import {
  useBookingSheets,
  type BookingSheets,
} from '@/components/calendar/booking/useBookingSheets';
import {clampDay, dayOf, showToast} from '@/components/kit';
import {diaryDay, freeStarts, type Diary} from '@/domain/calendar/diaryDay';
import {minutesOf, nextMark} from '@/domain/calendar/stretches';
import {instantAt} from '@/domain/calendar/wallClock';
import type {BookingDraft} from '@/hooks/calendar/useBookingForm';
import {useSheetFor} from '@/hooks/calendar/useSheetFor';
import {useAppNavigation} from '@/navigation/routes';
import type {OnEntryPress} from './EntryBox';

const SUGGESTED_LENGTH_MIN = 30;
const STEP_MIN = 15;

interface DiarySheets extends BookingSheets {
  /** Opens the sheet at the first free time of a day, or of today if that day has passed. */
  openOn: (day: string, choice?: BookingDraft['opensOn']) => void;
  onEntryPress: OnEntryPress;
}

/** What a tap in the diary opens. */
export function useDiarySheets(
  diary: Diary | undefined,
  now: number,
): DiarySheets {
  const {t} = useTranslation(['calendar', 'sync']);
  const navigation = useAppNavigation();
  const booking = useBookingSheets();
  const blockSheet = useSheetFor<Block>();
  const today = dayOf(now);

  function openOn(shownDay: string, opensOn?: BookingDraft['opensOn']): void {
    const day = clampDay(shownDay, today);
    const [free] = diary
      ? freeStarts(diaryDay(day, diary, now), SUGGESTED_LENGTH_MIN)
      : [];
    const start =
      free ??
      (day === today ? nextMark(now, STEP_MIN) : instantAt(day, '09:00'));
    booking.book({start, asksTime: true, findsTime: true, opensOn});
  }

  function turnIntoVisit(block: Block): void {
    blockSheet.props?.onClose();
    booking.book({
      block,
      start: block.start,
      durationMin: durationMin.safeParse(minutesOf(block)).data,
    });
  }

  const onEntryPress = useLatestCallback<OnEntryPress>((entry, start) => {
    switch (entry.kind) {
      case 'visit':
        return navigation.navigate('Appointment', {
          appointmentId: entry.visit.id,
        });
      case 'block':
        return blockSheet.show(entry.block);
      case 'free':
        return booking.book({start, freeUntil: entry.end});
      case 'offer':
        return booking.book({start: entry.start});
      case 'busy':
        return showToast(t('diary.busyNote'), 'info');
      case 'unsent':
        return showToast(t('sync:queued'), 'warning');
    }
  });

  const block = blockSheet.props;
  return {
    ...booking,
    openOn,
    onEntryPress,
    sheets: (
      <>
        {block && (
          <BlockSheet
            key={blockSheet.key}
            {...block}
            onTurnIntoVisit={
              dayOf(block.subject.start) >= today
                ? () => turnIntoVisit(block.subject)
                : undefined
            }
          />
        )}
        {booking.sheets}
      </>
    ),
  };
}
