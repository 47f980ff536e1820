import type {FastifyInstance} from 'fastify';
import {signInLinkRoutes} from './accounts/linkRoutes';
import {accountRoutes} from './accounts/routes';
import {createSessions} from './accounts/sessions';
import {guardSockets} from './accounts/sockets';
import {surveyPhotoGrant} from './appointments/photos';
import {appointmentRoutes} from './appointments/routes';
import {backOfficeRoutes} from './backOffice/routes';
import {bookingRoutes} from './booking/routes';
import {calendarRoutes} from './calendars/routes';
import {chatImageGrant} from './chat/mediaGrant';
import {chatRoutes} from './chat/routes';
import {diaryRoutes} from './diary/routes';
import {erasureRoutes} from './erasure/routes';
import {mediaRoutes} from './media/routes';
import {notificationRoutes} from './notifications/routes';
import {patientRoutes} from './patients/routes';
import {loadGateway} from './payments/loadGateway';
import {systemClock, type Clock} from './platform/clock';
import type {Config} from './platform/config';
import type {Context} from './platform/context';
import {openForServing, type Database} from './platform/database/open';
import {createHttp} from './platform/http/createHttp';
import {createRouter} from './platform/http/router';
import {createLiveServer} from './platform/live';
import {createMailer} from './platform/mail';
import {platformRoutes} from './platform/routes';
import {claimData} from './platform/settings';
import {newsRoutes} from './reminders/routes';
import {reviewRoutes} from './reviews/routes';
import {roomRoutes} from './rooms/routes';
import {serveDiaryWatchers} from './scheduling/diaryChanges';
import {searchRoutes} from './search/routes';
import {profilePhotoGrant} from './specialists/photo';
import {specialistRoutes} from './specialists/routes';
import {writeMissingSearchTerms} from './specialists/searchTerms';
import {waitlistRoutes} from './waitlist/routes';
import {storeBuiltInExercises} from './workouts/exercises';
import {exerciseMediaGrant} from './workouts/mediaGrant';
import {workoutRoutes} from './workouts/routes';

export interface App {
  http: FastifyInstance;
  ctx: Context;
}

async function assemble(
  config: Config,
  clock: Clock,
  database: Database,
): Promise<App> {
  const {db} = database;
  await claimData(db, config.mode);
  await storeBuiltInExercises(db);
  await writeMissingSearchTerms(db);
  const gateway = await loadGateway(config, db);
  const http = await createHttp(config, clock);
  const live = createLiveServer(http.server, database.sharedPool, http.log);
  // Fastify forgets it when the port closes, while requests and mail are still being finished.
  let origin = '';
  http.server.once('listening', () => (origin = http.listeningOrigin));
  const ctx: Context = {
    config,
    clock,
    db,
    live,
    gateway,
    sendMail: createMailer(config, clock),
    publicUrl: () => config.publicUrl ?? origin,
    log: http.log,
  };
  http.addHook('preClose', async () => {
    live.engine.close();
    await live.sockets.adapter.close();
  });
  http.addHook('onClose', () => database.close());

  const sessions = await createSessions(ctx);
  guardSockets(ctx, sessions.authenticate);
  serveDiaryWatchers(ctx);

  const route = createRouter(http, ctx, sessions.authenticate);
  platformRoutes(route, ctx);
  accountRoutes(route, ctx, sessions);
  signInLinkRoutes(route, ctx, sessions);
  specialistRoutes(route, ctx);
  diaryRoutes(route, ctx);
  calendarRoutes(route, ctx);
  searchRoutes(route, ctx);
  appointmentRoutes(route, ctx);
  bookingRoutes(route, ctx);
  waitlistRoutes(route, ctx);
  patientRoutes(route, ctx);
  reviewRoutes(route, ctx);
  workoutRoutes(route, ctx);
  chatRoutes(route, ctx);
  notificationRoutes(route, ctx);
  erasureRoutes(route, ctx);
  await backOfficeRoutes(http, route, ctx);
  await newsRoutes(route, ctx);
  await roomRoutes(http, route, ctx);
  await mediaRoutes(http, route, ctx, {
    signedIn: [surveyPhotoGrant, exerciseMediaGrant, chatImageGrant],
    anyone: profilePhotoGrant,
  });
  return {http, ctx};
}

/** The whole server, migrated and ready, but neither listening nor running jobs. */
export async function buildApp(
  config: Config,
  clock: Clock = systemClock,
): Promise<App> {
  const database = await openForServing(config);
  return assemble(config, clock, database).catch(async (error: unknown) => {
    await database.close();
    throw error;
  });
}
