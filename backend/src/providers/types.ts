import type { Coordinates, StationReport, WeatherHour } from '@stargazing/core/schemas';

export interface ModelForecast {
  /** Metres above sea level. */
  elevation: number | null;
  /** Consecutive hours, with no aerosol depth yet. */
  hours: WeatherHour[];
}

/** Every method rejects with a `ProviderError`. */
export interface WeatherProvider {
  forecast(place: Coordinates): Promise<ModelForecast>;
  /** Aerosol optical depth by the hour's time in milliseconds. */
  aerosolDepth(place: Coordinates): Promise<Map<number, number | null>>;
}

/** The report cache carries no names. */
export type Observation = Omit<StationReport, 'name'>;

export type RejectionReason = 'malformed' | 'no-position' | 'no-report' | 'future' | 'expired';

export interface ObservationBatch {
  observations: Observation[];
  rejected: Partial<Record<RejectionReason, number>>;
}

/** Every method rejects with a `ProviderError`. */
export interface StationProvider {
  observations(now: number): Promise<ObservationBatch>;
  names(): Promise<Map<string, string>>;
}
