import { alertInboxSchema } from '@stargazing/core/alerts';
import { api } from '../http';

export const fetchInbox = () => api.get('/push/inbox', alertInboxSchema);
export const acknowledge = (ids: string[]) => api.post('/push/receipts', { ids });
export const registerDevice = (pushToken: string) => api.put('/push/device', { pushToken });
