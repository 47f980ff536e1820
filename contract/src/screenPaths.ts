/** The browser app lies under this path, and the phone app under its own scheme. */
export const APP_BASE_PATH = '/app/';
export const PHONE_APP_URL = 'physiobooking://';

/** Every screen's address. The app opens from it, and mail links to it. */
export const SCREEN_PATHS = {
  Home: 'home',
  Search: 'search',
  Calendar: 'calendar',
  Services: 'services',
  Workouts: 'workouts',
  Chat: 'chat',
  Patients: 'patients',
  Library: 'library',
  Settings: 'settings',
  EditProfile: 'settings/details',
  EditPractice: 'settings/practice',
  Subscription: 'settings/subscription',
  Password: 'settings/password',
  NotificationSettings: 'settings/notifications',
  Calendars: 'settings/calendars',
  Appearance: 'settings/appearance',
  DeleteAccount: 'settings/delete',
  BlockedAccounts: 'settings/blocked',
  Dependants: 'settings/family',
  Invitation: 'invitation/:token',
  CoursePlanner: 'specialists/:specialistId/course/:serviceId',
  Course: 'courses/:courseId',
  Survey: 'visits/:appointmentId/survey',
  Waitlist: 'waitlist',
  BookingLink: 'b/:code',
  Specialist: 'specialists/:specialistId',
  ShareLink: 'specialists/:specialistId/link',
  Booking: 'specialists/:specialistId/book/:serviceId',
  Appointment: 'visits/:appointmentId',
  Payment: 'visits/:appointmentId/pay',
  Confirmation: 'visits/:appointmentId/booked',
  Reschedule: 'visits/:appointmentId/move',
  SlotPreview: 'preview',
  ServiceForm: 'service',
  Reviews: 'reviews',
  Inbox: 'inbox',
  Thread: 'chat/:threadId',
  Plan: 'plans/:planId',
  Player: 'plans/:planId/play',
  Visits: 'visits',
  MoveVisit: 'visits/:appointmentId/change-time',
  Patient: 'patients/:patientId',
  PlanBuilder: 'patients/:patientId/new-plan',
  Exercise: 'exercises/:exerciseId',
  ExerciseForm: 'exercise',
  EditExercise: 'exercises/:exerciseId/edit',
} as const;
export type ScreenName = keyof typeof SCREEN_PATHS;

/** A screen's address with its ids, to follow either base above. */
export function screenPath(
  screen: ScreenName,
  ids: Record<string, string> = {},
): string {
  return SCREEN_PATHS[screen].replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(ids[name] ?? ''),
  );
}
