import { siteAlertSchema } from '@stargazing/core/alerts';
import pLimit from 'p-limit';
import { z } from 'zod';
import { deviceStorage } from '@services/device/deviceStorage';
import { announcedAlertSchema, useAnnouncedAlerts } from '@store/announcedAlerts';

const KEY = 'alertLedger';

/** Notice keys, each with the end of its window. */
const windowEndsSchema = z.record(z.string(), z.number());

const scheduledSchema = z.object({
  id: z.string(),
  at: z.number(),
  alerts: windowEndsSchema,
  notices: z.array(siteAlertSchema).default([]),
});

const ledgerSchema = z.object({
  registered: z.boolean(),
  shown: windowEndsSchema,
  scheduled: z.array(scheduledSchema),
  announced: z.array(announcedAlertSchema).default([]),
  /** Shown here, as the server has yet to hear. */
  receiptsDue: z.array(siteAlertSchema.pick({ id: true, kind: true })).default([]),
});

/** What this device has done with its alerts. Read afresh each time: a browser's tabs share it. */
export type Ledger = z.infer<typeof ledgerSchema>;

async function readLedger(): Promise<Ledger> {
  try {
    return ledgerSchema.parse(JSON.parse((await deviceStorage.getItem(KEY)) ?? ''));
  } catch {
    return { registered: false, shown: {}, scheduled: [], announced: [], receiptsDue: [] };
  }
}

const oneAtATime = pLimit(1);

/** Changes take turns. A change may call `save` early, before a step that cannot be undone. */
export const changeLedger = <Result>(
  change: (ledger: Ledger, save: () => Promise<void>) => Result | Promise<Result>
): Promise<Result> =>
  oneAtATime(async () => {
    const ledger = await readLedger();
    let saved = JSON.stringify(ledger);
    async function save() {
      const text = JSON.stringify(ledger);
      if (text !== saved) {
        saved = text;
        await deviceStorage.setItem(KEY, text);
      }
    }
    try {
      return await change(ledger, save);
    } finally {
      await save();
      showAnnounced(ledger);
    }
  });

function showAnnounced({ announced }: Pick<Ledger, 'announced'>) {
  if (JSON.stringify(announced) !== JSON.stringify(useAnnouncedAlerts.getState().announced)) {
    useAnnouncedAlerts.setState({ announced });
  }
}

export const clearLedger = (): Promise<void> =>
  oneAtATime(async () => {
    showAnnounced({ announced: [] });
    await deviceStorage.removeItem(KEY);
  });
