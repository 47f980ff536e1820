import {
  CommonActions,
  StackActions,
  useNavigation,
  type NavigationProp,
  type ParamListBase,
} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

/** The first screen of each tab's stack. */
type TabRoutes = {
  Home: undefined;
  Search: undefined;
  Calendar:
    | {
        date?: string;
        view?: 'day' | 'week' | 'month' | 'coming' | 'hours';
        layout?: 'list';
      }
    | undefined;
  Services: undefined;
  Workouts: undefined;
  Chat: undefined;
  Patients: undefined;
  Library: undefined;
};

export type Routes = TabRoutes & {
  Settings: undefined;
  EditProfile: undefined;
  EditPractice: undefined;
  BookingLink: {code: string};
  ShareLink: {specialistId: string};
  Specialist: {
    specialistId: string;
    serviceId?: string;
    againFromId?: string;
    patientId?: string;
    /** The day on which the picker opens. */
    date?: string;
  };
  Reschedule: {appointmentId: string; start?: string};
  SlotPreview: {serviceId?: string} | undefined;
  Booking: {
    specialistId: string;
    serviceId: string;
    start?: string;
    /** The visits of a course, joined by commas, in place of `start`. */
    starts?: string;
    courseId?: string;
    patientId?: string;
    /** Prefills from that visit. With no start, offers its rebooking suggestions. */
    againFromId?: string;
  };
  Payment: {appointmentId: string};
  Confirmation: {appointmentId: string};
  Appointment: {appointmentId: string; open?: 'review'};
  Survey: {appointmentId: string};
  Course: {courseId: string};
  CoursePlanner: {
    specialistId: string;
    serviceId: string;
    /** The first time on each weekday, joined by commas. */
    starts?: string;
    count?: string;
    /** Starts that a booking has just failed to get, joined by commas. */
    lost?: string;
    patientId?: string;
    /** For a specialist, in place of the service's length. */
    durationMin?: string;
    /** Adds visits to this course. */
    courseId?: string;
    /** Adds one visit, in place of this cancelled one. */
    replacesId?: string;
    againFromId?: string;
  };
  Dependants: undefined;
  Invitation: {token: string};
  ServiceForm: {serviceId?: string} | undefined;
  Inbox: undefined;
  NotificationSettings: undefined;
  Thread: {threadId: string};
  Plan: {planId: string};
  Player: {planId: string};
  Visits: {view?: 'waiting' | 'coming' | 'owed'} | undefined;
  MoveVisit: {appointmentId: string};
  Waitlist: undefined;
  BlockedAccounts: undefined;
  Patient: {patientId: string};
  PlanBuilder: {patientId: string};
  Exercise: {exerciseId: string};
  ExerciseForm: {refusedId?: string} | undefined;
  EditExercise: {exerciseId: string};
  Subscription: undefined;
  Reviews: undefined;
  Calendars: undefined;
  Appearance: undefined;
  Password: undefined;
  DeleteAccount: undefined;
};

/** Signed out, the account is a screen among those of a booking link. */
export type VisitorRoutes = Routes & {Account: {mode: 'signIn' | 'signUp'}};

export type TabName = keyof TabRoutes;

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<
  Routes,
  Name
>;

export function tabRouteName(tab: TabName): string {
  return `${tab}Tab`;
}

/** Shows the first screen of a tab, from any screen. */
export function showTab(tab: TabName, params?: object): CommonActions.Action {
  return CommonActions.navigate(tabRouteName(tab), {
    screen: tab,
    params,
    pop: true,
  });
}

export function useAppNavigation(): NativeStackNavigationProp<Routes> {
  return useNavigation<NativeStackNavigationProp<Routes>>();
}

/** For a visitor. Afterwards the screen that asked opens again, signed in. */
export function useAskForAccount(): (
  mode: VisitorRoutes['Account']['mode'],
) => void {
  const navigation = useNavigation<NativeStackNavigationProp<VisitorRoutes>>();
  return mode => navigation.navigate('Account', {mode});
}

/** Closes the screens pushed on this tab, and shows the first screen of a tab. */
export function useOpenTab(): <Tab extends TabName>(
  tab: Tab,
  params?: Routes[Tab],
) => void {
  const navigation = useAppNavigation();
  return (tab, params) => {
    const tabs = navigation.getParent<NavigationProp<ParamListBase>>();
    if (navigation.getState().index > 0)
      navigation.dispatch(StackActions.popToTop());
    tabs.dispatch(showTab(tab, params));
  };
}
