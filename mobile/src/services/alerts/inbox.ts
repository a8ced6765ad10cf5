import { alertInboxSchema, type NoticeKind, type SiteAlert } from '@stargazing/core/alerts';
import { api } from '../http';

export const fetchInbox = () => api.get('/push/inbox', alertInboxSchema);

export function acknowledge(shown: readonly Pick<SiteAlert, 'id' | 'kind'>[]) {
  const idsOf = (kind: NoticeKind) => [
    ...new Set(shown.filter(notice => notice.kind === kind).map(({ id }) => id)),
  ];
  return api.post('/push/receipts', {
    ids: idsOf('alert'),
    reminderIds: idsOf('reminder'),
    calledOffIds: idsOf('called-off'),
  });
}

export const registerDevice = (pushToken: string) => api.put('/push/device', { pushToken });
