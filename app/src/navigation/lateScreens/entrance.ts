export {AccountScreen} from '@/screens/account/AccountScreen';
export {LinkScreen} from '@/screens/account/LinkScreen';
export {NewPasswordScreen} from '@/screens/account/NewPasswordScreen';
export {WelcomeScreen} from '@/screens/account/WelcomeScreen';
