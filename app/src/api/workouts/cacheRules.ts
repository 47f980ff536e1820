import type {Tag} from '../baseApi';

const PLANS: Tag[] = ['Plans', 'Patients'];

export const WORKOUT_STALE_TAGS = {
  createExercise: ['Exercises'],
  removeExercise: ['Exercises'],
  createPlan: PLANS,
  archivePlan: PLANS,
  logSession: PLANS,
} satisfies Record<string, Tag[]>;

export const WORKOUT_KEPT_RESULTS = {
  listMyPlans: 1,
  listExercises: 1,
  listPatients: 1,
  listPlanSchedules: 3,
  getPatient: 10,
  listActivePlans: 10,
  listEndedPlans: 10,
  getPlan: 10,
  listSessionLogs: 10,
  listPatientSurveys: 10,
};
