export type WorkoutTables = Record<never, never>;
