import { z } from 'zod';
import { deviceStorage } from '@services/device/deviceStorage';

const KEY = 'alertLedger';

/** Event ids, each with the end of its window. */
const windowEndsSchema = z.record(z.string(), z.number());

const ledgerSchema = z.object({
  registered: z.boolean(),
  shown: windowEndsSchema,
  scheduled: z.array(z.object({ id: z.string(), at: z.number(), alerts: windowEndsSchema })),
});

/** What this device has done with its alerts. Read afresh each time: a browser's tabs share it. */
export type Ledger = z.infer<typeof ledgerSchema>;

export async function readLedger(): Promise<Ledger> {
  try {
    return ledgerSchema.parse(JSON.parse((await deviceStorage.getItem(KEY)) ?? ''));
  } catch {
    return { registered: false, shown: {}, scheduled: [] };
  }
}

export const writeLedger = (ledger: Ledger) => deviceStorage.setItem(KEY, JSON.stringify(ledger));
export const clearLedger = () => deviceStorage.removeItem(KEY);
