import type { ClockStyle, Units } from '@stargazing/core/schemas';

// The United Kingdom gives temperatures in Celsius, so it counts as metric.
const IMPERIAL_REGION = /-(US|LR|BS|BZ|KY|PW|PR|GU|VI|AS|MP|FM|MH)(-|$)/;

const timeFormat = () => new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions();

export const deviceTimezone = (): string => timeFormat().timeZone || 'UTC';

/** The units and clock that are usual where the phone is set up for. */
export function regionalChoices(): { units: Units; clock: ClockStyle } {
  const { locale, hour12 } = timeFormat();
  return {
    units: IMPERIAL_REGION.test(locale) ? 'imperial' : 'metric',
    clock: hour12 ? 'h12' : 'h24',
  };
}
