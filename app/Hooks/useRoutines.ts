import { listRoutines } from '@Services/routines/routines';
import { useDiaryQuery } from './useDiaryQuery';

const TOPICS = ['Routine'] as const;

export const useRoutines = () => useDiaryQuery(listRoutines, TOPICS);
