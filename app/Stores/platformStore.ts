import { create } from 'zustand';
import { NO_PLATFORM_DATA, type PlatformData } from '@Services/platform/PlatformCache';

/** The open account's segments, snapshot and subscription. `accountStore` keeps them current. */
export const usePlatformStore = create<PlatformData>(() => NO_PLATFORM_DATA);
