export {useGetFeaturesQuery, useGetMyProfileQuery} from './account/queries';
export {
  useGetHistoryInfiniteQuery,
  useGetRebookingQuery,
  useListAppointmentsQuery,
  useListWaitingVisitsInfiniteQuery,
} from './appointments/queries';
export {
  useGetCalendarFeedQuery,
  useListBusyCalendarsQuery,
} from './calendars/queries';
export {call} from './call';
export {
  useFindThreadQuery,
  useGetConversationQuery,
  useGetUnreadChatsQuery,
  useListThreadsInfiniteQuery,
} from './chat/queries';
export {
  useGetAvailabilityQuery,
  useGetBookabilityQuery,
  useGetDiaryQuery,
  useGetNextVisitOptionsQuery,
  useListBlockedAccountsInfiniteQuery,
  useListDiaryVisitsInfiniteQuery,
  useListExtraHoursQuery,
  useListTimeOffQuery,
} from './diary/queries';
export {serverNow} from './http/serverClock';
export {mediaIdOf} from './media/queries';
export {
  useGetCourseQuery,
  usePreviewCourseQuery,
  useSuggestPatternsQuery,
} from './courses/queries';
export {
  useListDependantsQuery,
  usePreviewInvitationQuery,
} from './dependants/queries';
export {useListWaitlistInfiniteQuery} from './waitlist/queries';
export {firstVisitOf, isBooking, startsOf} from './outbox/items';
export type {
  BookingItem,
  ItemOf,
  LocalFiles,
  OutboxItem,
  Outcome,
  PhotoItem,
  WriteName,
  WriteNote,
  WriteRequest,
} from './outbox/types';
export {useListMyServicesQuery} from './services/queries';
export {
  useGetSlotsQuery,
  useGetSpecialistQuery,
  useListReviewsInfiniteQuery,
} from './specialists/queries';
