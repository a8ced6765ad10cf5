/** A locked table fails its requests before the app gives up, and frees the pool for the others. */
export const SESSION_TIMEOUTS = `select
  set_config('lock_timeout', '3s', false),
  set_config('statement_timeout', '10s', false),
  set_config('idle_in_transaction_session_timeout', '30s', false)`;

/** For work that takes as long as the data is large. */
export const NO_TIMEOUTS = `select
  set_config('lock_timeout', '0', false),
  set_config('statement_timeout', '0', false),
  set_config('idle_in_transaction_session_timeout', '0', false)`;
