import {sql} from 'kysely';
import type {MediaGrant} from '../media/uploads';

/** A specialist's exercises are for that specialist's linked patients. */
export const exerciseMediaGrant: MediaGrant = caller => sql`exists (
  select from exercises join pairs on pairs.specialist_id = exercises.owner_id
  where (video_id = media.id or thumbnail_id = media.id)
    and pairs.patient_id = ${caller.id})`;
