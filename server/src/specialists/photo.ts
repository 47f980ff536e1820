import {sql} from 'kysely';
import type {MediaGrant} from '../media/uploads';

export const profilePhotoGrant: MediaGrant = () => sql`false`;
