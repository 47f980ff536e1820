import type {
  Exercise,
  LinkedPatient,
  Page,
  PatientDetail,
  Plan,
  PlanSchedule,
  ScheduleQuery,
  SessionLog,
  SessionLogQuery,
  VisitSurvey,
} from '@physio/contract';
import {baseApi, cursorPaging} from '../baseApi';
import {call, everyPage} from '../call';

type LogFilter = Pick<SessionLogQuery, 'planId' | 'patientId'>;
type DateRange = Pick<ScheduleQuery, 'from' | 'to'>;

const SURVEYS_A_PAGE = 3;
const LOGS_A_PAGE = 7;

export const workoutsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    /** All of a patient's plans in one entry, so that every screen has them offline. */
    listMyPlans: build.query<Plan[], void>({
      queryFn: () => everyPage(query => call('listPlans', {query})),
      providesTags: ['Plans'],
    }),
    listPatientPlans: build.query<Plan[], string>({
      queryFn: patientId =>
        everyPage(page => call('listPlans', {query: {patientId, ...page}})),
      providesTags: ['Plans'],
    }),
    getPlan: build.query<Plan, string>({
      queryFn: id => call('getPlan', {params: {id}}),
      providesTags: ['Plans'],
    }),
    listPlanSchedules: build.query<PlanSchedule[], DateRange>({
      queryFn: range =>
        everyPage(page =>
          call('listPlanSchedules', {query: {...range, ...page}}),
        ),
      providesTags: ['Plans'],
    }),
    listSessionLogs: build.infiniteQuery<Page<SessionLog>, LogFilter, string>({
      infiniteQueryOptions: cursorPaging,
      queryFn: ({queryArg: filter, pageParam: cursor}) =>
        call('listSessionLogs', {
          query: {...filter, cursor, limit: LOGS_A_PAGE},
        }),
      providesTags: ['Plans'],
    }),
    /** The whole library, so that it can be searched offline. */
    listExercises: build.query<Exercise[], void>({
      queryFn: () => everyPage(query => call('listExercises', {query})),
      providesTags: ['Exercises'],
    }),
    listPatients: build.query<LinkedPatient[], void>({
      queryFn: () => everyPage(query => call('listPatients', {query})),
      providesTags: ['Patients'],
    }),
    getPatient: build.query<PatientDetail, string>({
      queryFn: id => call('getPatient', {params: {id}}),
      providesTags: ['Patients'],
    }),
    listPatientSurveys: build.infiniteQuery<Page<VisitSurvey>, string, string>({
      infiniteQueryOptions: cursorPaging,
      queryFn: ({queryArg: id, pageParam: cursor}) =>
        call('listPatientSurveys', {
          params: {id},
          query: {cursor, limit: SURVEYS_A_PAGE},
        }),
      providesTags: ['Patients'],
    }),
  }),
});

export const {
  useListMyPlansQuery,
  useListPatientPlansQuery,
  useGetPlanQuery,
  useListPlanSchedulesQuery,
  useListSessionLogsInfiniteQuery,
  useListExercisesQuery,
  useListPatientsQuery,
  useGetPatientQuery,
  useListPatientSurveysInfiniteQuery,
} = workoutsApi;
