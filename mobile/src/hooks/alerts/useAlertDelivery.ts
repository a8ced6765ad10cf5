import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import {
  alertFrameSchema,
  alertsChangedFrameSchema,
  followUpFrameSchema,
} from '@stargazing/core/alerts';
import { refreshAlertQueries } from '@services/alerts/alertQueries';
import { collectAlerts } from '@services/alerts/delivery';
import { askForWakes } from '@services/alerts/wakes';
import { socket } from '@services/socket';

const RETRY_MS = 30_000;

// Lets the system show a notification that it has scheduled for the same moment.
const AFTER_RELEASE_MS = 2000;

/** Collects alerts at launch, on foreground, on word from the server and as quiet hours end. */
export function useAlertDelivery(): void {
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    let isMounted = true;

    async function collect() {
      const nextAt = await collectAlerts().catch(() => Date.now() + RETRY_MS);
      clearTimeout(timer);
      if (isMounted && nextAt !== null) {
        timer = setTimeout(collect, nextAt - Date.now() + AFTER_RELEASE_MS);
      }
    }
    const hearNews = () => void Promise.all([collect(), refreshAlertQueries()]);

    if (Platform.OS === 'android') {
      askForWakes();
    }
    void collect();
    const stops = [
      socket.onReady(collect),
      socket.subscribe('alert', alertFrameSchema.pick({ type: true }), hearNews),
      socket.subscribe('alert-follow-up', followUpFrameSchema.pick({ type: true }), hearNews),
      socket.subscribe('outlook', alertsChangedFrameSchema, hearNews),
      focusManager.subscribe(focused => focused && collect()),
    ];
    return () => {
      isMounted = false;
      clearTimeout(timer);
      stops.forEach(stop => stop());
    };
  }, []);
}
