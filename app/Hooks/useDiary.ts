import { useAccount } from './useAccount';

export const useDiary = () => useAccount().diary;
