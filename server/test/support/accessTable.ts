import {randomUUID} from 'node:crypto';
import type {EndpointName} from '@physio/contract';
import {digest} from '../../src/accounts/sessions';
import type {Parts} from './client';
import {formWith, picture, uploadPicture} from './files';
import {CLIP, uploadVideo} from './linkedPair';
import {EVERY_DAY, hours, PASSWORD, PROFILE, SERVICE, SURVEY} from './people';
import {logFor, planFor} from './workouts';

const OK = 'ok';

// The answers to a stranger, another patient, another specialist and an admin.
const PUBLIC = [OK, OK, OK, OK];
const SIGNED_IN = [401, OK, OK, OK];
const APP_USERS = [401, OK, OK, 403];
const PATIENTS = [401, OK, 403, 403];
const SPECIALISTS = [401, 403, OK, 403];
const ADMINS = [401, 403, 403, OK];
const HIDDEN = [401, 404, 404, 404];
const PROFILE_READERS = [OK, OK, OK, 404];
const UNLISTED = [404, 404, 404, 404];
const OWN_PATIENT = [401, 404, 403, 403];
const OWN_SPECIALIST = [401, 403, 404, 403];

/** Who may do it, what outsiders get, and the request, which may vary by caller. */
type Attempt = [
  owner: object,
  answers: unknown[],
  request?: Parts | ((caller) => unknown),
];

const of = ({id}, more = {}) => ({params: {id}, ...more});

/** Dependants, practice records, courses, the waitlist and blocked accounts. */
function diaryRows(world, cast): [EndpointName, ...Attempt][] {
  const {ana, maya, child, record, course, entry} = cast;
  const serviceId = maya.service.id;
  const once = (body = {}) => ({body: {clientId: randomUUID(), ...body}});
  const forChild = {serviceId, patientId: child.id};
  const starts = ['2027-02-08T10:00:00Z', '2027-02-15T10:00:00Z'];
  const invitation = {body: {token: cast.invitation.url.split('/').at(-1)}};
  const NOT_THEIRS = [401, 404, 404, 403];

  /** Frees a time in the entry's range, so that its owner has an offer to answer. */
  const offered = (hour: number) => async caller => {
    if (caller === ana || caller === maya) {
      const {body} = await maya.enter(record, `2027-01-19T${hour}:00:00Z`);
      await maya.change(body, {status: 'cancelled'});
      await world.runDueWork();
    }
    return of(entry, caller.session?.user.role === 'specialist' ? {} : once());
  };

  return [
    ['listDependants', ana, PATIENTS],
    [
      'addDependant',
      ana,
      PATIENTS,
      {body: {displayName: 'Mia', birthYear: 2020}},
    ],
    ['updateDependant', ana, HIDDEN, of(child, {body: {birthYear: 2018}})],
    ['getSlots', ana, HIDDEN, of(maya, {query: forChild})],
    ['listAppointments', ana, APP_USERS, {query: {patientId: child.id}}],
    [
      'book',
      ana,
      NOT_THEIRS,
      once({...forChild, start: '2027-02-09T10:00:00Z', survey: SURVEY}),
    ],

    ['createRecord', maya, SPECIALISTS, {body: {displayName: 'Doris Pratt'}}],
    ['getPatient', maya, HIDDEN, of(record)],
    ['getPatient', maya, HIDDEN, of(child)],
    ['getAppointment', maya, HIDDEN, of(cast.phoned)],
    ['updateRecord', maya, HIDDEN, of(record, {body: {birthYear: 1950}})],
    [
      'book',
      maya,
      NOT_THEIRS,
      once({
        serviceId,
        patientId: record.id,
        start: '2027-02-09T12:00:00Z',
        survey: SURVEY,
      }),
    ],
    ['previewInvitation', ana, PATIENTS, invitation],
    [
      'claimInvitation',
      ana,
      OWN_PATIENT,
      {body: {...invitation.body, patientId: child.id}},
    ],
    ['withdrawInvitation', maya, HIDDEN, of(record)],
    ['inviteRecord', maya, HIDDEN, of(record)],

    [
      'previewCourse',
      ana,
      NOT_THEIRS,
      {body: {...forChild, firstStarts: [starts[0]], count: 2}},
    ],
    [
      'suggestPatterns',
      ana,
      OWN_PATIENT,
      {query: {...forChild, perWeek: 1, count: 2}},
    ],
    [
      'bookCourse',
      ana,
      NOT_THEIRS,
      once({...forChild, starts, survey: SURVEY, courseId: course.id}),
    ],
    ['getCourse', ana, HIDDEN, of(course)],
    ['getCourseCalendarFile', ana, HIDDEN, of(course)],
    ['payCourse', ana, HIDDEN, of(course, once({paymentToken: 'test_ok'}))],
    ['cancelCourse', ana, HIDDEN, of(course, once())],

    [
      'joinWaitlist',
      ana,
      OWN_PATIENT,
      once({serviceId, appointmentId: cast.visit.id}),
    ],
    ['listWaitlist', maya, APP_USERS],
    ['declineOffer', ana, HIDDEN, offered(12)],
    ['withdrawOffer', maya, HIDDEN, offered(14)],
    ['acceptOffer', ana, HIDDEN, offered(16)],
    ['leaveWaitlist', ana, HIDDEN, of(entry)],

    ['mergeRecord', maya, HIDDEN, of(cast.twin, {body: {intoId: record.id}})],
    ['eraseRecord', maya, HIDDEN, of(record)],
    ['eraseDependant', ana, HIDDEN, of(child)],

    ['listBlockedAccounts', maya, SPECIALISTS],
    ['blockAccount', maya, OWN_SPECIALIST, {body: {accountId: cast.asker.id}}],
    ['unblockAccount', maya, HIDDEN, of(cast.asker)],
  ];
}

/** Every endpoint, in an order in which the owners' requests all succeed. */
export function accessTable(world, cast): [EndpointName, ...Attempt][] {
  const {ana, maya, bystander, admin, past, visit, hold, plan, thread} = cast;
  const aboutAna = {query: {patientId: ana.id}};
  const days = {from: '2027-01-06', to: '2027-01-21'};
  const serviceId = maya.service.id;
  const newEmail = () => `${randomUUID()}@example.test`;
  const spareSession = async () => ({
    body: {refreshToken: (await bystander.signIn()).refreshToken},
  });
  async function link() {
    const token = randomUUID();
    await world.query(
      `insert into sign_in_links values ('${digest(token)}', '${newEmail()}', '2030-01-01')`,
    );
    return {body: {token, role: 'patient', displayName: 'New'}};
  }
  /** Callers who can upload use their own file, so that only the target is foreign. */
  const uploader = (caller, role) =>
    caller.session?.user.role === role ? caller : bystander;

  return [
    ['health', ana, PUBLIC],
    ['getFeatures', ana, PUBLIC],
    ['downloadClip', ana, PUBLIC, {params: {file: CLIP}}],
    [
      'register',
      ana,
      PUBLIC,
      () => ({
        body: {
          email: newEmail(),
          password: PASSWORD,
          role: 'patient',
          displayName: 'New',
        },
      }),
    ],
    [
      'login',
      bystander,
      PUBLIC,
      {body: {email: bystander.email, password: PASSWORD}},
    ],
    ['refresh', bystander, PUBLIC, spareSession],
    ['logout', bystander, PUBLIC, spareSession],
    ['requestSignInLink', ana, PUBLIC, {body: {email: ana.email}}],
    ['previewSignInLink', ana, PUBLIC, link],
    ['signInByLink', ana, PUBLIC, link],

    ['getMe', ana, SIGNED_IN],
    ['updateMe', ana, APP_USERS, {body: {city: 'York'}}],
    ['requestEmailCode', ana, APP_USERS, {body: {}}],
    ['confirmEmail', ana, APP_USERS, {body: {code: '123456'}}],
    [
      'changeEmail',
      ana,
      APP_USERS,
      caller => ({body: {email: caller.email ?? newEmail()}}),
    ],
    ['getPasswordStatus', ana, APP_USERS],
    ['getMyProfile', maya, SPECIALISTS],
    ['putMyProfile', maya, SPECIALISTS, {body: PROFILE}],
    [
      'putMyProfile',
      maya,
      OWN_SPECIALIST,
      {body: {...PROFILE, photoId: cast.unusedPhoto.id}},
    ],
    ['setBuffer', maya, SPECIALISTS, {body: {bufferMin: 0}}],
    ['updateBookingSettings', maya, SPECIALISTS, {body: {autoAccept: 'never'}}],
    ['subscribe', maya, SPECIALISTS, {body: {receipt: 'local'}}],
    ['listMyServices', maya, SPECIALISTS],
    ['createService', maya, SPECIALISTS, {body: SERVICE}],
    ['updateService', maya, HIDDEN, of(maya.service, {body: {name: 'Visit'}})],

    ['getAvailability', maya, SPECIALISTS],
    [
      'putAvailability',
      maya,
      SPECIALISTS,
      {body: {rules: hours(EVERY_DAY, '09:00', '18:00')}},
    ],
    [
      'getDiary',
      maya,
      SPECIALISTS,
      {query: {from: past.start, to: '2027-01-22T00:00:00Z'}},
    ],
    ['getBookability', maya, SPECIALISTS, {query: {serviceId}}],
    ['listTimeOff', maya, SPECIALISTS],
    [
      'addTimeOff',
      maya,
      SPECIALISTS,
      {body: {startDate: '2027-02-01', endDate: '2027-02-02'}},
    ],
    ['removeTimeOff', maya, HIDDEN, of(cast.timeOff)],
    [
      'addBlock',
      maya,
      SPECIALISTS,
      {body: {start: visit.start, end: visit.end}},
    ],
    [
      'editBlock',
      maya,
      HIDDEN,
      of(cast.weekly, {
        body: {
          start: cast.weekly.start,
          end: cast.weekly.end,
          repeat: {everyWeeks: 2},
        },
      }),
    ],
    ['removeBlock', maya, HIDDEN, of(cast.block)],
    ['listExtraHours', maya, SPECIALISTS],
    [
      'addExtraHours',
      maya,
      SPECIALISTS,
      {body: {date: '2027-02-03', startTime: '19:00', endTime: '20:00'}},
    ],
    ['removeExtraHours', maya, HIDDEN, of(cast.extraHours)],

    ['getCalendarFeed', ana, APP_USERS],
    ['makeCalendarFeed', ana, APP_USERS],
    // The address is the key, so outsiders can only try one of their own making.
    [
      'readCalendarFeed',
      ana,
      [404, 404, 404, 404],
      caller => ({
        params: {
          token:
            caller === ana ? cast.feed.url.split('/').at(-2) : randomUUID(),
        },
      }),
    ],
    ['revokeCalendarFeed', ana, APP_USERS],
    ['listBusyCalendars', maya, SPECIALISTS],
    // Its host is no longer listed, so only the specialist who has it already is not refused.
    [
      'addBusyCalendar',
      maya,
      [401, 403, 400, 403],
      {body: {url: cast.busyCalendar.url}},
    ],
    ['refreshBusyCalendar', maya, HIDDEN, of(cast.busyCalendar)],
    ['removeBusyCalendar', maya, HIDDEN, of(cast.busyCalendar)],

    ['searchSpecialists', ana, APP_USERS],
    ['suggestCities', ana, APP_USERS],
    ['getSpecialist', ana, PROFILE_READERS, of(maya)],
    ['getSpecialist', cast.pending, UNLISTED, of(cast.pending)],
    [
      'openBookingLink',
      ana,
      PROFILE_READERS,
      async () => {
        const {bookingUrl} = await ana.ok('getSpecialist', of(maya));
        return {params: {code: bookingUrl.split('/').at(-1)}};
      },
    ],
    ['listReviews', ana, PROFILE_READERS, of(maya)],
    ['getSlots', ana, PROFILE_READERS, of(maya, {query: {serviceId}})],
    [
      'getSlots',
      ana,
      HIDDEN,
      of(maya, {query: {serviceId, movingId: visit.id}}),
    ],

    ['listAppointments', maya, APP_USERS],
    ['getAppointment', ana, HIDDEN, of(visit)],
    ['getHistory', ana, HIDDEN, of(visit)],
    ['getCalendarFile', ana, HIDDEN, of(visit)],
    ['getRebooking', ana, HIDDEN, of(past)],
    ['getNextVisitOptions', maya, HIDDEN, of(past)],
    ['dismissNotice', ana, HIDDEN, of(visit)],
    ['fillSurvey', ana, HIDDEN, of(cast.entered, {body: SURVEY})],
    ['joinRoom', ana, HIDDEN, of(cast.call)],
    ...diaryRows(world, cast),
    [
      'pay',
      ana,
      HIDDEN,
      of(hold, {body: {clientId: randomUUID(), paymentToken: 'test_ok'}}),
    ],
    ['changeAppointment', maya, HIDDEN, of(visit, {body: {notes: 'More'}})],
    ['changeAppointment', ana, HIDDEN, of(hold, {body: {status: 'cancelled'}})],
    [
      'createReview',
      ana,
      OWN_PATIENT,
      {body: {appointmentId: past.id, stars: 1}},
    ],
    [
      'book',
      ana,
      // A specialist must name the patient.
      [401, OK, 400, 403],
      caller => ({
        body: {
          clientId: randomUUID(),
          serviceId: bystander.service.id,
          start: `2027-01-15T${caller === ana ? 10 : 11}:00:00Z`,
          survey: SURVEY,
        },
      }),
    ],

    [
      'uploadMedia',
      ana,
      APP_USERS,
      async () => ({body: formWith(await picture().jpeg().toBuffer())}),
    ],
    ['downloadMedia', maya, HIDDEN, of(cast.photo)],
    ['downloadMedia', maya, HIDDEN, of(cast.chatImage)],
    ['downloadMedia', ana, HIDDEN, of(cast.video)],
    [
      'attachPhoto',
      ana,
      HIDDEN,
      async caller =>
        of(visit, {
          body: {
            mediaId: (await uploadPicture(uploader(caller, 'patient'))).id,
          },
        }),
    ],
    [
      'removePhoto',
      ana,
      HIDDEN,
      {params: {id: visit.id, mediaId: cast.photo.id}},
    ],

    ['listExercises', maya, SPECIALISTS, {query: {limit: 200}}],
    [
      'createExercise',
      maya,
      SPECIALISTS,
      async caller => ({
        body: {
          title: 'Squat',
          bodyArea: 'knee',
          instructions: 'Slowly',
          videoId: (await uploadVideo(world, uploader(caller, 'specialist')))
            .id,
        },
      }),
    ],
    ['listPatients', maya, SPECIALISTS],
    ['getPatient', maya, HIDDEN, of(ana)],
    ['listPatientSurveys', maya, HIDDEN, of(ana)],
    ['listPlans', maya, APP_USERS, aboutAna],
    ['getPlan', ana, HIDDEN, of(plan)],
    ['listPlanSchedules', ana, APP_USERS, {query: days}],
    ['listSessionLogs', maya, APP_USERS, aboutAna],
    ['listSessionLogs', ana, APP_USERS, {query: {planId: plan.id}}],
    ['createPlan', maya, OWN_SPECIALIST, {body: planFor(ana)}],
    [
      'logSession',
      ana,
      OWN_PATIENT,
      {body: logFor(plan, {completedItems: 1, totalItems: 1})},
    ],
    ['archivePlan', maya, HIDDEN, of(plan, {body: {status: 'archived'}})],
    [
      'updateExercise',
      maya,
      HIDDEN,
      of(cast.exercise, {body: {bodyArea: 'hip'}}),
    ],
    ['removeExercise', maya, HIDDEN, of(cast.exercise)],

    ['createNewsTicket', ana, APP_USERS, {body: {}}],
    ['getNews', cast.newsReader, [403, 403, 403, 403]],

    ['listThreads', maya, APP_USERS],
    ['listThreads', maya, APP_USERS, {query: {otherUserId: ana.id}}],
    ['getUnreadChats', maya, APP_USERS],
    ['getThread', ana, HIDDEN, of(thread)],
    ['listMessages', ana, HIDDEN, of(thread)],
    [
      'sendMessage',
      ana,
      HIDDEN,
      of(thread, {body: {clientId: randomUUID(), text: 'Hello'}}),
    ],
    ['readThread', maya, HIDDEN, of(thread, {body: {seq: 2}})],

    ['listNotifications', maya, APP_USERS],
    ['countUnreadNotifications', maya, APP_USERS],
    ['readNotifications', maya, APP_USERS, {body: {until: visit.end}}],
    [
      'readNotifications',
      maya,
      [401, 404, 404, 403],
      {body: {id: cast.notification.id}},
    ],
    ['getNotificationSettings', ana, APP_USERS],
    ['updateNotificationSettings', ana, APP_USERS, {body: {email: false}}],

    ['listDossiers', admin, ADMINS],
    ['judgeSpecialist', admin, ADMINS, of(maya, {body: {status: 'verified'}})],
    ['listModeratedReviews', admin, ADMINS],
    ['moderateReview', admin, ADMINS, of(cast.review, {body: {hidden: false}})],
    ['listAccounts', admin, ADMINS, {query: {search: cast.pending.email}}],
    [
      'setAccountEmail',
      admin,
      ADMINS,
      of(cast.pending, {body: {email: newEmail()}}),
    ],
    ['issueSignInLink', admin, ADMINS, of(cast.pending)],
    ['listAdminActions', admin, ADMINS],

    [
      'setPassword',
      ana,
      APP_USERS,
      {body: {currentPassword: PASSWORD, password: PASSWORD}},
    ],
    ['deleteAccount', ana, APP_USERS, {body: {currentPassword: PASSWORD}}],
  ];
}
