import type {LinkingOptions, ParamListBase} from '@react-navigation/native';

/**
 * Makes the browser's Back button work. The address names the open screens and
 * nothing else, so the history holds no ids, and a reload starts on the first tab.
 */
export const linking: LinkingOptions<ParamListBase> = {
  prefixes: [],
  getStateFromPath: () => undefined,
  getPathFromState({routes, index = 0}) {
    const tab = routes[index];
    const pushed = tab?.state?.routes.slice(1).map(route => route.name) ?? [];
    return `${window.location.pathname}?at=${[tab?.name, ...pushed].join('.')}`;
  },
};
