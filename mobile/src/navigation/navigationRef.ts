import { createNavigationContainerRef } from '@react-navigation/native';
import { onAlertTap } from '@services/alerts/alertTaps';
import type { SiteRoutes, TopRoutes } from './routes';

export const navigationRef = createNavigationContainerRef<TopRoutes>();

let waiting: (() => void) | null = null;

const showsTabs = () =>
  navigationRef.isReady() && navigationRef.getRootState()?.routeNames.includes('Tabs');

/** Makes the move that was asked for while the app was starting or signed out. */
export function resumeNavigation(): void {
  if (waiting && showsTabs()) {
    const move = waiting;
    waiting = null;
    move();
  }
}

/** Moves from outside any screen, as for a notification. It waits until the tabs are showing. */
export function openInTabs(target: TopRoutes['Tabs']): void {
  waiting = () => navigationRef.navigate('Tabs', target, { pop: true });
  resumeNavigation();
}

export function openForecast(params: SiteRoutes['Forecast']): void {
  openInTabs({ screen: 'LocationsTab', params: { screen: 'Forecast', params, initial: false } });
}

onAlertTap(target => {
  if ('screen' in target) {
    openInTabs({ screen: 'AlertsTab', params: { screen: 'Alerts', pop: true } });
  } else {
    openForecast(target);
  }
});
