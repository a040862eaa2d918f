/** `unavailable` is the web build, which cannot notify while it is closed. */
export type NoticePermission = 'allowed' | 'blocked' | 'unavailable';

/** All that the reminder needs of the phone. */
export interface Notifier {
  permission(): Promise<NoticePermission>;
  /** Shows the system's prompt, if the system still offers one. */
  askPermission(): Promise<void>;
  /** Makes these the only moments at which the reminder shows. */
  schedule(moments: Date[]): Promise<void>;
  openSettings(): Promise<void>;
}
