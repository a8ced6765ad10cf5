import type { AlertTarget } from './notifierTypes';

const listeners = new Set<(target: AlertTarget) => void>();

/** Hears of each tap on a notification or the banner, for as long as the script runs. */
export const onAlertTap = (listener: (target: AlertTarget) => void): void =>
  void listeners.add(listener);

export function reportAlertTap(target: AlertTarget): void {
  listeners.forEach(listener => listener(target));
}
