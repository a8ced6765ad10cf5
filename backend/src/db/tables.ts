import type { AccountTables } from './accounts/accountTables';
import type { AlertTables } from './alerts/alertTables';
import type { ChatTables } from './chat/chatTables';
import type { ForecastTables } from './forecasts/forecastTables';
import type { StationTables } from './stations/stationTables';
import type { TrackRecordTables } from './trackRecord/trackRecordTables';

/** Names are camelCase here and snake_case in SQL. A timestamp or a date is an ISO 8601 string. */
export type Tables = AccountTables &
  ForecastTables &
  StationTables &
  AlertTables &
  ChatTables &
  TrackRecordTables;
