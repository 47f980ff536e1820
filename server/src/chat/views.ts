import type {ChatMessage} from '@physio/contract';
import {mediaUrl} from '../media/files';
import type {Row} from '../platform/database/schema';

export function presentMessage(row: Row<'messages'>): ChatMessage {
  const {id, threadId, seq, senderId, clientId, text, mediaId} = row;
  return {
    id,
    threadId,
    seq,
    senderId,
    clientId,
    text,
    imageUrl: mediaId && mediaUrl(mediaId),
    sentAt: row.sentAt.toISOString(),
    readAt: row.readAt?.toISOString() ?? null,
  };
}
