import type {LinkingOptions, ParamListBase} from '@react-navigation/native';

/** No link opens the phone app. */
export const linking: LinkingOptions<ParamListBase> | undefined = undefined;
