import {messageText} from '@physio/contract';
import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {queueWrite, useLeaveGuard} from '@/hooks';
import {useMessageDraft} from '@/hooks/chat/useMessageDraft';
import {discardPhoto} from '@/lib/photos/store';
import type {PhotoUri} from '@/lib/photos/types';
import {drafts, setDraft} from '@/store/drafts';

interface Draft {
  text: string;
  setText: (text: string) => void;
  photo: PhotoUri | undefined;
  setPhoto: (uri: PhotoUri | undefined) => void;
  error: string | undefined;
  canSend: boolean;
  send: () => Promise<void>;
}

/** The message being written. Once sent it belongs to the outbox. */
export function useDraft(threadId: string, name: string): Draft {
  const {t} = useTranslation(['chat', 'sync']);
  const text = useMessageDraft(threadId);
  const setText = (typed: string): void =>
    setDraft('messages', threadId, typed || undefined);
  const [photo, showPhoto] = useState<PhotoUri>();
  const [notStored, setNotStored] = useState(false);
  /** The file to delete if the draft is given up. */
  const ownedPhoto = useRef<PhotoUri>(undefined);
  const parsed = messageText.safeParse(text);
  const hasContent = text.trim() !== '' || photo !== undefined;
  const canSend = hasContent && parsed.success;
  // The text waits for the user's return, but a photo does not.
  useLeaveGuard(photo !== undefined);
  useEffect(
    () => () => {
      if (ownedPhoto.current) void discardPhoto(ownedPhoto.current);
    },
    [],
  );

  function setPhoto(uri: PhotoUri | undefined): void {
    if (ownedPhoto.current) void discardPhoto(ownedPhoto.current);
    ownedPhoto.current = uri;
    showPhoto(uri);
  }

  async function send(): Promise<void> {
    if (!canSend) return;
    ownedPhoto.current = undefined;
    setPhoto(undefined);
    setText('');
    const stored = await queueWrite(
      'sendMessage',
      {params: {id: threadId}, body: {text: parsed.data}},
      {summary: t('message.summary', {name})},
      {mediaId: photo},
    );
    setNotStored(!stored);
    if (stored) return;
    setText(text + (drafts.get().messages?.[threadId] ?? ''));
    setPhoto(photo);
  }

  const error =
    parsed.error?.issues[0]?.message ??
    (notStored ? t('sync:notStored') : undefined);
  return {text, setText, photo, setPhoto, error, canSend, send};
}
