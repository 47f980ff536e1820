import type {AppRole} from '@physio/contract';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import House from 'lucide-react-native/icons/house';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Search from 'lucide-react-native/icons/search';
import Tag from 'lucide-react-native/icons/tag';
import Users from 'lucide-react-native/icons/users';
import type {ComponentType} from 'react';
import type {Glyph} from '@/components/kit';
import {AppearanceScreen} from '@/screens/account/AppearanceScreen';
import {EditPracticeScreen} from '@/screens/account/EditPracticeScreen';
import {EditProfileScreen} from '@/screens/account/EditProfileScreen';
import {PasswordScreen} from '@/screens/account/PasswordScreen';
import {SettingsScreen} from '@/screens/account/SettingsScreen';
import {AppointmentScreen} from '@/screens/appointment/AppointmentScreen';
import {BookingScreen} from '@/screens/booking/BookingScreen';
import {ConfirmationScreen} from '@/screens/booking/ConfirmationScreen';
import {PaymentScreen} from '@/screens/booking/PaymentScreen';
import {SurveyScreen} from '@/screens/booking/SurveyScreen';
import {CalendarScreen} from '@/screens/calendar/CalendarScreen';
import {MoveVisitScreen} from '@/screens/calendar/MoveVisitScreen';
import {VisitsScreen} from '@/screens/calendar/VisitsScreen';
import {WaitlistScreen} from '@/screens/calendar/WaitlistScreen';
import {CalendarsScreen} from '@/screens/calendars/CalendarsScreen';
import {ChatScreen} from '@/screens/chat/ChatScreen';
import {ThreadScreen} from '@/screens/chat/ThreadScreen';
import {CoursePlannerScreen} from '@/screens/course/CoursePlannerScreen';
import {CourseScreen} from '@/screens/course/CourseScreen';
import {DeleteAccountScreen} from '@/screens/erasure/DeleteAccountScreen';
import {DependantsScreen} from '@/screens/family/DependantsScreen';
import {InvitationScreen} from '@/screens/family/InvitationScreen';
import {HomeScreen} from '@/screens/home/HomeScreen';
import {InboxScreen} from '@/screens/inbox/InboxScreen';
import {NotificationSettingsScreen} from '@/screens/inbox/NotificationSettingsScreen';
import {ReviewsScreen} from '@/screens/inbox/ReviewsScreen';
import {EditExerciseScreen} from '@/screens/library/EditExerciseScreen';
import {ExerciseFormScreen} from '@/screens/library/ExerciseFormScreen';
import {ExerciseScreen} from '@/screens/library/ExerciseScreen';
import {LibraryScreen} from '@/screens/library/LibraryScreen';
import {BlockedAccountsScreen} from '@/screens/patients/BlockedAccountsScreen';
import {PatientScreen} from '@/screens/patients/PatientScreen';
import {PatientsScreen} from '@/screens/patients/PatientsScreen';
import {RescheduleScreen} from '@/screens/picker/RescheduleScreen';
import {SlotPreviewScreen} from '@/screens/picker/SlotPreviewScreen';
import {PlanBuilderScreen} from '@/screens/planBuilder/PlanBuilderScreen';
import {PlayerScreen} from '@/screens/player/PlayerScreen';
import {SearchScreen} from '@/screens/search/SearchScreen';
import {ServiceFormScreen} from '@/screens/services/ServiceFormScreen';
import {ServicesScreen} from '@/screens/services/ServicesScreen';
import {BookingLinkScreen} from '@/screens/specialist/BookingLinkScreen';
import {ShareLinkScreen} from '@/screens/specialist/ShareLinkScreen';
import {SpecialistScreen} from '@/screens/specialist/SpecialistScreen';
import {SubscriptionScreen} from '@/screens/subscription/SubscriptionScreen';
import {PlanScreen} from '@/screens/workouts/PlanScreen';
import {WorkoutsScreen} from '@/screens/workouts/WorkoutsScreen';
import type {Routes, ScreenProps, TabName} from './routes';

export const SCREENS: {
  [Name in keyof Routes]: ComponentType<ScreenProps<Name>>;
} = {
  Home: HomeScreen,
  Search: SearchScreen,
  Calendar: CalendarScreen,
  Services: ServicesScreen,
  Settings: SettingsScreen,
  EditProfile: EditProfileScreen,
  EditPractice: EditPracticeScreen,
  BookingLink: BookingLinkScreen,
  ShareLink: ShareLinkScreen,
  Specialist: SpecialistScreen,
  Reschedule: RescheduleScreen,
  SlotPreview: SlotPreviewScreen,
  Booking: BookingScreen,
  Payment: PaymentScreen,
  Confirmation: ConfirmationScreen,
  Appointment: AppointmentScreen,
  Survey: SurveyScreen,
  Course: CourseScreen,
  CoursePlanner: CoursePlannerScreen,
  Dependants: DependantsScreen,
  Invitation: InvitationScreen,
  ServiceForm: ServiceFormScreen,
  Workouts: WorkoutsScreen,
  Chat: ChatScreen,
  Patients: PatientsScreen,
  Library: LibraryScreen,
  Inbox: InboxScreen,
  NotificationSettings: NotificationSettingsScreen,
  Thread: ThreadScreen,
  Plan: PlanScreen,
  Player: PlayerScreen,
  Visits: VisitsScreen,
  MoveVisit: MoveVisitScreen,
  Waitlist: WaitlistScreen,
  BlockedAccounts: BlockedAccountsScreen,
  Patient: PatientScreen,
  PlanBuilder: PlanBuilderScreen,
  Exercise: ExerciseScreen,
  ExerciseForm: ExerciseFormScreen,
  EditExercise: EditExerciseScreen,
  Subscription: SubscriptionScreen,
  Reviews: ReviewsScreen,
  Calendars: CalendarsScreen,
  Appearance: AppearanceScreen,
  Password: PasswordScreen,
  DeleteAccount: DeleteAccountScreen,
};

export const TAB_ICONS: Record<TabName, Glyph> = {
  Home: House,
  Search,
  Calendar: CalendarDays,
  Services: Tag,
  Workouts: Dumbbell,
  Chat: MessageCircle,
  Patients: Users,
  Library: Dumbbell,
};

export interface ShellPlan {
  tabs: TabName[];
  opensOn: TabName;
  afterOnboarding: TabName;
  /** Registered in the stack of every tab. */
  pushed: (keyof Routes)[];
  /** The tab in which a link opens a screen, where that is not `opensOn`. */
  linkedUnder: Partial<Record<keyof Routes, TabName>>;
}

const SHARED = [
  'BookingLink',
  'ShareLink',
  'Settings',
  'EditProfile',
  'Appointment',
  'Course',
  'CoursePlanner',
  'Calendars',
  'Appearance',
  'Password',
  'DeleteAccount',
  'Inbox',
  'NotificationSettings',
  'Thread',
  'Plan',
] as const;

export const SHELLS: Record<AppRole, ShellPlan> = {
  patient: {
    tabs: ['Search', 'Calendar', 'Home', 'Workouts', 'Chat'],
    opensOn: 'Home',
    afterOnboarding: 'Home',
    linkedUnder: {Thread: 'Chat', Plan: 'Workouts', Player: 'Workouts'},
    pushed: [
      ...SHARED,
      'Specialist',
      'Booking',
      'Payment',
      'Confirmation',
      'Reschedule',
      'Survey',
      'Dependants',
      'Invitation',
      'Player',
    ],
  },
  specialist: {
    tabs: ['Patients', 'Library', 'Calendar', 'Services', 'Chat'],
    opensOn: 'Calendar',
    afterOnboarding: 'Services',
    linkedUnder: {
      Thread: 'Chat',
      Patient: 'Patients',
      Plan: 'Patients',
      PlanBuilder: 'Patients',
      Exercise: 'Library',
      ExerciseForm: 'Library',
      EditExercise: 'Library',
      ServiceForm: 'Services',
      BookingLink: 'Services',
      ShareLink: 'Services',
    },
    pushed: [
      ...SHARED,
      'EditPractice',
      'SlotPreview',
      'ServiceForm',
      'Subscription',
      'Reviews',
      'Visits',
      'MoveVisit',
      'Waitlist',
      'BlockedAccounts',
      'Patient',
      'PlanBuilder',
      'Exercise',
      'ExerciseForm',
      'EditExercise',
    ],
  },
};
