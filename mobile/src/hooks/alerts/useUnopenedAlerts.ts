import {
  describeAlert,
  describeHeadline,
  describePlaces,
  worthSaying,
} from '@stargazing/core/alerts';
import type { SiteAlert } from '@stargazing/core/alerts';
import { useQuery } from '@tanstack/react-query';
import { useNow } from '@hooks/common/useNow';
import { useFormatter } from '@hooks/settings/useFormatter';
import { reportAlertTap } from '@services/alerts/alertTaps';
import { dismissAlerts } from '@services/alerts/announcements';
import { targetOf, windowEndOf } from '@services/alerts/deviceNotice';
import { locationsQuery } from '@services/sites/locations';
import { useAnnouncedAlerts, type AnnouncedAlert } from '@store/announcedAlerts';
import { phoneOffsetAt } from '@utils/phoneZone';

/** The newest word on each night that is not over, under its site's present name. */
function useAlertsWith(flag: keyof Pick<AnnouncedAlert, 'isInBanner' | 'isUnread'>): SiteAlert[] {
  const now = useNow();
  const announced = useAnnouncedAlerts(state => state.announced);
  const sites = useQuery({ ...locationsQuery, enabled: announced.length > 0 }).data;
  const newest = new Map(
    announced.filter(each => each[flag]).map(({ alert }) => [alert.id, alert])
  );
  return [...newest.values()].flatMap(alert => {
    const site = sites?.find(({ id }) => id === alert.locationId);
    const isGone = sites !== undefined && !site;
    return isGone || windowEndOf(alert) <= now
      ? []
      : [{ ...alert, locationName: site?.name ?? alert.locationName }];
  });
}

export const useUnreadAlertCount = (): number => useAlertsWith('isUnread').length;

function statusOf(alerts: readonly SiteAlert[]): 'good' | 'fair' | 'poor' {
  if (alerts.some(alert => alert.kind === 'called-off')) {
    return 'poor';
  }
  return alerts.some(alert => alert.window.cautions.length > 0) ? 'fair' : 'good';
}

export function useAlertBanner() {
  const reader = { format: useFormatter(), offsetAt: phoneOffsetAt, now: useNow() };
  const [first, ...rest] = worthSaying(useAlertsWith('isInBanner'));
  if (!first) {
    return null;
  }
  const alerts: [SiteAlert, ...SiteAlert[]] = [first, ...rest];
  const target = targetOf(alerts);
  return {
    status: statusOf(alerts),
    title: describeHeadline(alerts, reader.now),
    summary:
      rest.length === 0 ? describeAlert(first, reader) : `${describePlaces(alerts, reader)}.`,
    hint: 'screen' in target ? 'Opens the list of alerts' : "Opens that night's forecast",
    open: () => reportAlertTap(target),
    dismiss: dismissAlerts,
  };
}
