import type { QuietHours } from '@stargazing/core/alerts';
import { z } from 'zod';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { savedAs } from './savedAs';

const USUAL_QUIET_HOURS = { quietStart: '23:00', quietEnd: '07:00' };

const choicesSchema = z.object({
  hasDeclinedMail: z.boolean(),
  /** By site: the times that its rule had when its quiet hours were last switched off. */
  quietHours: z.record(
    z.string(),
    z.object({ quietStart: z.string().nullable(), quietEnd: z.string().nullable() })
  ),
});

type AlertChoices = z.infer<typeof choicesSchema>;

const NO_CHOICES: AlertChoices = { hasDeclinedMail: false, quietHours: {} };

export const useAlertChoices = create<AlertChoices>()(
  persist(() => NO_CHOICES, savedAs('alertChoices', choicesSchema))
);

export const declineAlertMail = (): void =>
  void useAlertChoices.setState({ hasDeclinedMail: true });

export const quietHoursOf = (locationId: string): QuietHours =>
  useAlertChoices.getState().quietHours[locationId] ?? USUAL_QUIET_HOURS;

export function rememberQuietHours(locationId: string, { quietStart, quietEnd }: QuietHours): void {
  useAlertChoices.setState(({ quietHours }) => ({
    quietHours: { ...quietHours, [locationId]: { quietStart, quietEnd } },
  }));
}

export async function forgetAlertChoices(): Promise<void> {
  await useAlertChoices.setState(NO_CHOICES);
}
