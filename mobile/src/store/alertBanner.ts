import { create } from 'zustand';
import type { DeviceNotice } from '@services/alerts/notifierTypes';

/** Alerts on show inside the app, newest first. Each stays until it is opened or dismissed. */
export const useAlertBanners = create<{ notices: DeviceNotice[] }>(() => ({ notices: [] }));

export const raiseAlertBanner = (notice: DeviceNotice) =>
  useAlertBanners.setState(({ notices }) => ({ notices: [notice, ...notices] }));

export const dismissAlertBanner = (id: string) =>
  useAlertBanners.setState(({ notices }) => ({
    notices: notices.filter(notice => notice.id !== id),
  }));
