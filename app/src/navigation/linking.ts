import {
  CommonActions,
  findFocusedRoute,
  type LinkingOptions,
  type ParamListBase,
} from '@react-navigation/native';
import {pathOfRoute, routeAt} from './addresses';
import {basePath, linkOptions} from './linkSource';
import {showTab, tabRouteName, type Routes} from './routes';
import type {ShellPlan} from './shells';

/**
 * Every tab can push every screen, so an address names only the screen on top.
 * It opens over the first screen of its usual tab, which Back then leads to.
 */
export function linkingFor({
  tabs,
  pushed,
  opensOn,
  linkedUnder,
}: ShellPlan): LinkingOptions<ParamListBase> {
  return {
    ...linkOptions,
    getStateFromPath(path) {
      const top = routeAt(path.slice(basePath.length), [...tabs, ...pushed]);
      if (!top) return undefined;
      const name = top.name as keyof Routes;
      const tab = tabs.find(it => it === name) ?? linkedUnder[name] ?? opensOn;
      const routes = tab === name ? [top] : [{name: tab}, top];
      return {routes: [{name: tabRouteName(tab), state: {routes}}]};
    },
    // A link that arrives while the app is open is pushed, so that a half-filled form stays.
    getActionFromState(state) {
      const {name, params} = findFocusedRoute(state)!;
      const tab = tabs.find(it => it === name);
      if (tab) return showTab(tab, params);
      // The library would aim it at the tabs, which know no pushed screen.
      return {...CommonActions.navigate(name, params), target: undefined};
    },
    getPathFromState(state) {
      const top = findFocusedRoute(state);
      // A tab that has not been drawn yet has no stack.
      const tab = tabs.find(it => tabRouteName(it) === top?.name);
      const route = tab
        ? {name: tab}
        : {name: top?.name ?? opensOn, params: top?.params};
      return basePath + pathOfRoute(route);
    },
  };
}
