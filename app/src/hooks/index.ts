export {announce, type Announcement} from './announce';
export type {PagedQuery, QueryResult} from './queryResult';
export {useAppointment} from './useAppointment';
export {useAppSelector} from './useAppSelector';
export {useDiaryWatch} from './useDiaryWatch';
export {useImage} from './useImage';
export {useConfirmDiscard, useLeaveGuard} from './useLeaveGuard';
export {useMe, useMeIfSignedIn} from './useMe';
export {useOffline} from './useOffline';
export {useOneAtATime} from './useOneAtATime';
export {useOutbox, type OutboxFilter} from './useOutbox';
export {usePagedRows} from './usePagedRows';
export {useRefetchAtChange} from './useRefetchAtChange';
export {useRefusal} from './useRefusal';
export {useServerNow} from './useServerNow';
export {useUploadProgress} from './useUploadProgress';
export {useWithdraw} from './useWithdraw';
export {useWrite} from './useWrite';
export {
  dismissWrite,
  payForAppointment,
  queuedFileUri,
  queuePhoto,
  queueWrite,
  retryWrite,
} from './writeActions';
