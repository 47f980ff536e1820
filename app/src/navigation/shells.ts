import type {AppRole} from '@physio/contract';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import House from 'lucide-react-native/icons/house';
import Search from 'lucide-react-native/icons/search';
import Tag from 'lucide-react-native/icons/tag';
import type {ComponentType} from 'react';
import type {Glyph} from '@/components';
import {EditPracticeScreen} from '@/screens/account/EditPracticeScreen';
import {EditProfileScreen} from '@/screens/account/EditProfileScreen';
import {SettingsScreen} from '@/screens/account/SettingsScreen';
import {AppointmentScreen} from '@/screens/appointment/AppointmentScreen';
import {BookingScreen} from '@/screens/booking/BookingScreen';
import {ConfirmationScreen} from '@/screens/booking/ConfirmationScreen';
import {PaymentScreen} from '@/screens/booking/PaymentScreen';
import {CalendarScreen} from '@/screens/calendar/CalendarScreen';
import {HomeScreen} from '@/screens/home/HomeScreen';
import {RescheduleScreen} from '@/screens/picker/RescheduleScreen';
import {SlotPreviewScreen} from '@/screens/picker/SlotPreviewScreen';
import {SearchScreen} from '@/screens/search/SearchScreen';
import {ServiceFormScreen} from '@/screens/services/ServiceFormScreen';
import {ServicesScreen} from '@/screens/services/ServicesScreen';
import {SpecialistScreen} from '@/screens/specialist/SpecialistScreen';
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
  Specialist: SpecialistScreen,
  Reschedule: RescheduleScreen,
  SlotPreview: SlotPreviewScreen,
  Booking: BookingScreen,
  Payment: PaymentScreen,
  Confirmation: ConfirmationScreen,
  Appointment: AppointmentScreen,
  ServiceForm: ServiceFormScreen,
};

export const TAB_ICONS: Record<TabName, Glyph> = {
  Home: House,
  Search,
  Calendar: CalendarDays,
  Services: Tag,
};

interface ShellPlan {
  tabs: TabName[];
  opensOn: TabName;
  afterOnboarding: TabName;
  /** Registered in the stack of every tab. */
  pushed: (keyof Routes)[];
}

const SHARED = [
  'Settings',
  'EditProfile',
  'Appointment',
  'Reschedule',
] as const;

export const SHELLS: Record<AppRole, ShellPlan> = {
  patient: {
    tabs: ['Search', 'Home', 'Calendar'],
    opensOn: 'Home',
    afterOnboarding: 'Home',
    pushed: [...SHARED, 'Specialist', 'Booking', 'Payment', 'Confirmation'],
  },
  specialist: {
    tabs: ['Calendar', 'Services'],
    opensOn: 'Calendar',
    afterOnboarding: 'Services',
    pushed: [...SHARED, 'EditPractice', 'SlotPreview', 'ServiceForm'],
  },
};
