import type { AlertTarget } from './notifierTypes';

const listeners = new Set<(target: AlertTarget) => void>();

/** Hears of each tap on a system notification, for as long as the script runs. */
export const onAlertTap = (listener: (target: AlertTarget) => void): void =>
  void listeners.add(listener);

export const reportAlertTap = (target: AlertTarget): void =>
  listeners.forEach(listener => listener(target));
