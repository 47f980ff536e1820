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

/** Enough that most practices have everyone at once, and so offline. */
const PATIENTS_A_PAGE = 100;

export const workoutsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    /** All of a patient's plans in one entry, so that every screen has them offline. */
    listMyPlans: build.query<Plan[], void>({
      queryFn: () => everyPage(query => call('listPlans', {query})),
      providesTags: ['Plans'],
    }),
    listActivePlans: build.query<Plan[], string>({
      queryFn: patientId =>
        everyPage(page =>
          call('listPlans', {query: {patientId, stage: 'active', ...page}}),
        ),
      providesTags: ['Plans'],
    }),
    listEndedPlans: build.infiniteQuery<Page<Plan>, string, string>({
      infiniteQueryOptions: cursorPaging,
      queryFn: ({queryArg: patientId, pageParam: cursor}) =>
        call('listPlans', {query: {patientId, stage: 'ended', cursor}}),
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
        call('listSessionLogs', {query: {...filter, cursor}}),
      providesTags: ['Plans'],
    }),
    /** The whole library, so that it can be searched offline. */
    listExercises: build.query<Exercise[], void>({
      queryFn: () => everyPage(query => call('listExercises', {query})),
      providesTags: ['Exercises'],
    }),
    listPatients: build.infiniteQuery<Page<LinkedPatient>, void, string>({
      infiniteQueryOptions: cursorPaging,
      queryFn: ({pageParam: cursor}) =>
        call('listPatients', {query: {cursor, limit: PATIENTS_A_PAGE}}),
      providesTags: ['Patients'],
    }),
    /** Apart from the list, so that a search never takes its place on disk. */
    searchPatients: build.infiniteQuery<Page<LinkedPatient>, string, string>({
      infiniteQueryOptions: cursorPaging,
      queryFn: ({queryArg: search, pageParam: cursor}) =>
        call('listPatients', {query: {search, cursor}}),
      providesTags: ['Patients'],
    }),
    getPatient: build.query<PatientDetail, string>({
      queryFn: id => call('getPatient', {params: {id}}),
      providesTags: ['Patients'],
    }),
    listPatientSurveys: build.infiniteQuery<Page<VisitSurvey>, string, string>({
      infiniteQueryOptions: cursorPaging,
      queryFn: ({queryArg: id, pageParam: cursor}) =>
        call('listPatientSurveys', {params: {id}, query: {cursor}}),
      providesTags: ['Patients'],
    }),
  }),
});

export const {
  useListMyPlansQuery,
  useListActivePlansQuery,
  useListEndedPlansInfiniteQuery,
  useGetPlanQuery,
  useListPlanSchedulesQuery,
  useListSessionLogsInfiniteQuery,
  useListExercisesQuery,
  useListPatientsInfiniteQuery,
  useSearchPatientsInfiniteQuery,
  useGetPatientQuery,
  useListPatientSurveysInfiniteQuery,
} = workoutsApi;
