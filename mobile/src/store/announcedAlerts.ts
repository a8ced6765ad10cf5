import { siteAlertSchema } from '@stargazing/core/alerts';
import { z } from 'zod';
import { create } from 'zustand';

export const announcedAlertSchema = z.object({
  alert: siteAlertSchema,
  /** The system notification that holds it; null if only the banner has shown it. */
  notificationId: z.string().nullable(),
  /** Until it is opened or dismissed. */
  isInBanner: z.boolean(),
  /** Until it is opened, or the Alerts tab is looked at. */
  isUnread: z.boolean(),
});

export type AnnouncedAlert = z.infer<typeof announcedAlertSchema>;

/** What this device has told its owner, and still holds true. The alert ledger keeps it. */
export const useAnnouncedAlerts = create<{ announced: AnnouncedAlert[] }>(() => ({
  announced: [],
}));
