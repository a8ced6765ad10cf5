import accounts from './001_accounts';
import weather from './002_weather';
import alerts from './003_alerts';
import chat from './004_chat';
import budget from './005_budget';
import signIn from './006_sign_in';
import trackRecord from './007_track_record';
import alertNotices from './008_alert_notices';
import siteClientIds from './009_site_client_ids';
import deletedSenders from './010_deleted_senders';
import windUnit from './011_wind_unit';

/** SQL for PostgreSQL 15, applied at start in the order of these names. Never edit a released one. */
export const MIGRATIONS: Record<string, string> = {
  '001_accounts': accounts,
  '002_weather': weather,
  '003_alerts': alerts,
  '004_chat': chat,
  '005_budget': budget,
  '006_sign_in': signIn,
  '007_track_record': trackRecord,
  '008_alert_notices': alertNotices,
  '009_site_client_ids': siteClientIds,
  '010_deleted_senders': deletedSenders,
  '011_wind_unit': windUnit,
};
