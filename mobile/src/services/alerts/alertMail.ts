import { profileSchema } from '@stargazing/core/schemas';
import { keepProfile } from '../account/session';
import { api } from '../http';

export async function setAlertEmails(alertEmails: boolean): Promise<void> {
  keepProfile(await api.patch('/profile', { alertEmails }, profileSchema));
}
