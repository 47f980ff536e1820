import type {ApiError, Appointment, DiaryEdit} from '@physio/contract';
import {useRef, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Outcome} from '@/api';
import {showToast} from '@/components/kit';
import {announce, type Announcement} from '@/hooks';
import {
  VisitsAffectedSheet,
  type VisitsChoice,
  type VisitsQuestion,
} from './VisitsAffectedSheet';

/** Sends the write with `edit` added to its body, or to a DELETE's query. */
export type SendEdit = (edit: DiaryEdit) => Promise<Outcome<unknown>>;

interface Answer {
  choice?: VisitsChoice;
  keptIds?: string[];
}

interface DiaryEditor {
  /** True if the edit was saved or queued; false if it was refused or called off. */
  save: (send: SendEdit, announcement: Announcement) => Promise<boolean>;
  busy: boolean;
  /** Render it once, beside whatever calls `save`. */
  sheet: ReactElement;
}

export function coveredVisits(
  error: ApiError | undefined,
): Appointment[] | undefined {
  return error?.code === 'visits_affected' ? error.visits : undefined;
}

function visitsToAskAbout(
  outcome: Outcome<unknown>,
): Appointment[] | undefined {
  return outcome.status === 'refused'
    ? coveredVisits(outcome.error)
    : undefined;
}

/** How many of the visits that a saved edit covers were booked while the question was open. */
function countUnseen(outcome: Outcome<unknown>, seen: Appointment[]): number {
  if (outcome.status !== 'done') return 0;
  const reply = outcome.reply as {affectedVisitIds?: string[]} | undefined;
  const covered = reply?.affectedVisitIds ?? [];
  return covered.filter(id => !seen.some(visit => visit.id === id)).length;
}

/** Saves an edit of the diary. If it covers visits, asks first whether to keep or cancel them. */
export function useDiaryEdit(): DiaryEditor {
  const {t} = useTranslation('calendar');
  const [question, setQuestion] = useState<VisitsQuestion>({
    visits: [],
    changed: false,
  });
  const [open, setOpen] = useState(false);
  const [busy, setBusy] = useState(false);
  const [sending, setSending] = useState<VisitsChoice>();
  const answer = useRef<(given: Answer) => void>(undefined);

  async function ask(next: VisitsQuestion): Promise<Answer> {
    setQuestion(next);
    setSending(undefined);
    setOpen(true);
    const given = await new Promise<Answer>(resolve => {
      answer.current = resolve;
    });
    setSending(given.choice);
    return given;
  }

  async function negotiate(
    send: SendEdit,
    announcement: Announcement,
  ): Promise<boolean> {
    let outcome = await send({overVisits: 'ask'});
    let {done} = announcement;
    let changed = false;
    let unseen = 0;
    for (let visits; (visits = visitsToAskAbout(outcome)); changed = true) {
      const {choice, keptIds: keepVisitIds = []} = await ask({visits, changed});
      if (!choice) return false;
      const cancelVisitIds = visits
        .map(visit => visit.id)
        .filter(id => !keepVisitIds.includes(id));
      outcome = await send(
        choice === 'cancel'
          ? {overVisits: choice, cancelVisitIds, keepVisitIds}
          : {overVisits: choice},
      );
      done = t(`affected.done.${choice}`, {
        done: announcement.done,
        count: choice === 'cancel' ? cancelVisitIds.length : visits.length,
      });
      unseen = choice === 'keep' ? countUnseen(outcome, visits) : 0;
    }
    if (unseen === 0) return announce(outcome, {...announcement, done});
    const late = {done: announcement.done, count: unseen};
    showToast(t('affected.keptUnseen', late), 'warning');
    return true;
  }

  return {
    busy,
    async save(send, announcement) {
      setBusy(true);
      try {
        return await negotiate(send, announcement);
      } finally {
        setOpen(false);
        setBusy(false);
      }
    },
    sheet: (
      <VisitsAffectedSheet
        {...question}
        open={open}
        sending={sending}
        onAnswer={(choice, keptIds) => answer.current?.({choice, keptIds})}
      />
    ),
  };
}
