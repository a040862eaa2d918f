import type { ApiClient } from '@Services/api/ApiClient';
import type { Diary } from '@Services/database/Diary';

/** How far a pull of more than one page has got, in rows. */
export interface Download {
  done: number;
  total: number;
}

/** The two ends of a sync, and who to tell after each batch or page. */
export interface SyncLink {
  diary: Diary;
  api: Pick<ApiClient, 'call'>;
  onProgress(download?: Download): Promise<void>;
}
