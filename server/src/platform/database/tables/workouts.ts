import type {BodyArea} from '@physio/contract';
import type {Generated} from 'kysely';

export interface WorkoutTables {
  exercises: {
    id: Generated<string>;
    ownerId: string | null;
    title: string;
    bodyArea: BodyArea;
    instructions: string;
    clip: string | null;
    videoId: string | null;
    thumbnailId: string | null;
    listed: Generated<boolean>;
  };
  workoutPlans: {
    id: Generated<string>;
    patientId: string;
    specialistId: string;
    title: string;
    startDate: string;
    endDate: string;
    weekdays: number[];
    assignedOn: string;
    archivedOn: string | null;
    createdAt: Date;
  };
  planItems: {
    id: Generated<string>;
    planId: string;
    exerciseId: string;
    position: number;
    sets: number;
    reps: number | null;
    holdSec: number | null;
    restSec: number;
  };
  sessionLogs: {
    id: Generated<string>;
    /** Orders the logs of one day. */
    arrival: Generated<number>;
    planId: string;
    patientId: string;
    specialistId: string;
    clientId: string;
    date: string;
    completedItems: number;
    totalItems: number;
    doneItems: number[] | null;
    pain: number;
    difficulty: number;
  };
}
