import {sql} from 'kysely';
import type {MediaGrant} from '../media/uploads';

export const chatImageGrant: MediaGrant = () => sql`false`;
