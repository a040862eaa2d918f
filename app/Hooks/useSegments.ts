import { STARTER_SEGMENTS } from '@Core/platformData';
import { usePlatform } from './usePlatform';

/** The account's segments. The array keeps its identity until they change. */
export const useSegments = () => usePlatform((data) => data.segments?.value ?? STARTER_SEGMENTS);
