import {memo, type ReactElement} from 'react';
import {ClockNote} from '@/components/calendar/ClockNote';
import type {BookingDraft} from '@/hooks/calendar/useBookingForm';
import {UnsentEdits} from '../components/UnsentEdits';
import {UnbookableBanner} from './UnbookableBanner';
import {WaitingRow} from './WaitingRow';

interface Props {
  /** The hours view has notes of its own, and shows only the outbox. */
  showsDiary: boolean;
  onRebook: (draft: BookingDraft) => void;
}

/** What stands above the diary while it needs the specialist's attention. */
export const DiaryNotices = memo(function DiaryNotices({
  showsDiary,
  onRebook,
}: Props): ReactElement {
  return (
    <>
      <UnsentEdits onRebook={onRebook} />
      {showsDiary && (
        <>
          <ClockNote clock="device" />
          <UnbookableBanner />
          <WaitingRow />
        </>
      )}
    </>
  );
});
