import type { AccountTables } from './accountTables';
import type { AlertTables } from './alertTables';
import type { ChatTables } from './chatTables';
import type { WeatherTables } from './weatherTables';

/** Names are camelCase here and snake_case in SQL. A timestamp or a date is an ISO 8601 string. */
export type Tables = AccountTables & WeatherTables & AlertTables & ChatTables;
