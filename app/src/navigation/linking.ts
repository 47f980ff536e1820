import {calendarDate, instant, SCREEN_PATHS} from '@physio/contract';
import {
  CommonActions,
  findFocusedRoute,
  getPathFromState,
  getStateFromPath,
  type LinkingOptions,
  type ParamListBase,
} from '@react-navigation/native';
import {z} from 'zod';
import {basePath, linkOptions} from './linkSource';
import {showTab, tabRouteName, type Routes} from './routes';
import type {ShellPlan} from './shells';

/** The server checks ids. These are the parameters that a screen itself computes with. */
const PARAM_RULES: Record<string, z.ZodType | undefined> = {
  date: calendarDate,
  start: instant,
  starts: z
    .string()
    .refine(list =>
      list.split(',').every(start => instant.safeParse(start).success),
    ),
};

/** A parameter that was mistyped, or cut off in a mail, is left out. */
function soundParams(params: object = {}): object {
  return Object.fromEntries(
    Object.entries(params).flatMap(([name, value]) => {
      const {data} = (PARAM_RULES[name] ?? z.string()).safeParse(value);
      return data === undefined ? [] : [[name, data]];
    }),
  );
}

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
  const screens = Object.fromEntries(
    [...tabs, ...pushed].map(name => [name, SCREEN_PATHS[name]]),
  );
  return {
    ...linkOptions,
    getStateFromPath(path) {
      const [route] =
        getStateFromPath(path.slice(basePath.length), {screens})?.routes ?? [];
      if (!route) return undefined;
      const name = route.name as keyof Routes;
      const top = {name, params: soundParams(route.params)};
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
        : {name: top?.name ?? opensOn, params: soundParams(top?.params)};
      return basePath + getPathFromState({routes: [route]}, {screens}).slice(1);
    },
  };
}
