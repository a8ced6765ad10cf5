import { z } from 'zod';
import { idSchema, nightDateSchema } from '@stargazing/core/schemas';

/** What a tap opens. It comes back from the system, so it is checked like any other input. */
export const alertTargetSchema = z.union([
  z.object({ locationId: idSchema, night: nightDateSchema }),
  z.object({ screen: z.literal('Alerts') }),
]);

export type AlertTarget = z.infer<typeof alertTargetSchema>;
export type NotificationPermission = 'granted' | 'denied' | 'unasked';

export interface DeviceNotice {
  /** Stable, so that a notification shown twice replaces itself. */
  id: string;
  title: string;
  body: string;
  target: AlertTarget;
  /** When its last window ends. */
  endsAt: number;
}

/** The system's notifications: Notifee on a phone, the Notification API in a browser. */
export interface Notifier {
  /** True where system notifications alone are too easily missed while the app is in use. */
  needsBanner: boolean;
  permission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Null where the app cannot open the system's settings. */
  openSettings: (() => Promise<void>) | null;
  /** Whether a battery saver may delay this app's notices and wakes. */
  isBatterySaved(): Promise<boolean>;
  openBatterySettings(): Promise<void>;
  show(notice: DeviceNotice): Promise<void>;
  /** Changes a notification's words without a sound, unless the person has cleared it. */
  reword(notice: DeviceNotice): Promise<void>;
  withdraw(id: string): Promise<void>;
  /** Replaces any that is scheduled under the same id. */
  schedule(notice: DeviceNotice, at: number): Promise<void>;
  /** Whether the system has shown a scheduled notice whose time has come. */
  hasShown(id: string): Promise<boolean>;
  cancelScheduled(id: string): Promise<void>;
  cancelAll(): Promise<void>;
}
