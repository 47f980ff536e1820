import {sql} from 'kysely';
import type {MediaGrant} from '../media/uploads';

export const exerciseMediaGrant: MediaGrant = () => sql`false`;
