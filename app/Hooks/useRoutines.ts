import { listRoutines } from '@Services/routines/routines';
import { useDiaryQuery } from './useDiaryQuery';

export const useRoutines = () => useDiaryQuery(['routines'], ['Routine'], listRoutines);
