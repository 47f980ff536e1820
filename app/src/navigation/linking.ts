import type {LinkingOptions, ParamListBase} from '@react-navigation/native';

/** Only a sign-in link opens the phone app, and lib/signInLink reads it. */
export const linking: LinkingOptions<ParamListBase> | undefined = undefined;
