import { useDiaryQuery } from './useDiaryQuery';
import { listRoutines } from '@Services/routines/routines';

const TOPICS = ['Routine'] as const;

export const useRoutines = () => useDiaryQuery(listRoutines, TOPICS);
