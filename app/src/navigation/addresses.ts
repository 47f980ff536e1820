import {
  calendarDate,
  instant,
  SCREEN_PATHS,
  type ScreenName,
} from '@physio/contract';
import {getPathFromState, getStateFromPath} from '@react-navigation/native';
import {z} from 'zod';

export interface LinkedRoute {
  name: string;
  params: Record<string, string | undefined>;
}

/** The server checks ids. These are the parameters that a screen itself computes with. */
const PARAM_RULES: Record<string, z.ZodType<string> | undefined> = {
  date: calendarDate,
  start: instant,
  starts: z
    .string()
    .refine(list =>
      list.split(',').every(start => instant.safeParse(start).success),
    ),
};

/** A parameter that was mistyped, or cut off in a mail, is left out. */
function soundParams(params: object = {}): LinkedRoute['params'] {
  return Object.fromEntries(
    Object.entries(params).flatMap(([name, value]) => {
      const {data} = (PARAM_RULES[name] ?? z.string()).safeParse(value);
      return data === undefined ? [] : [[name, data]];
    }),
  );
}

/** The one of these screens that an address names. */
export function routeAt(
  path: string,
  names: readonly ScreenName[],
): LinkedRoute | undefined {
  const screens = Object.fromEntries(
    names.map(name => [name, SCREEN_PATHS[name]]),
  );
  const [route] = getStateFromPath(path, {screens})?.routes ?? [];
  return route && {name: route.name, params: soundParams(route.params)};
}

export function pathOfRoute({
  name,
  params,
}: {
  name: string;
  params?: object;
}): string {
  const routes = [{name, params: soundParams(params)}];
  return getPathFromState({routes}, {screens: SCREEN_PATHS}).slice(1);
}
