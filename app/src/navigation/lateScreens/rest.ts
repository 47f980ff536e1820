export {BookingScreen} from '@/screens/booking/BookingScreen';
export {ShareLinkScreen} from '@/screens/specialist/ShareLinkScreen';
export {SignedIn} from '../SignedIn';
