import type {Context} from '../platform/context';
import type {Route} from '../platform/http/router';

export function erasureRoutes(_route: Route, _ctx: Context): void {}
