import {sql} from 'kysely';
import type {MediaGrant} from '../media/uploads';

export const chatImageGrant: MediaGrant = caller => sql`exists (
  select from messages
  where media_id = media.id and recipient_id = ${caller.id})`;
