import type { Coordinates, StationReport, WeatherHour } from '@stargazing/core/schemas';
import type { CloudLevel } from '@stargazing/core/summits';

export interface ModelForecast {
  /** Metres above sea level. */
  elevation: number | null;
  /** Consecutive hours, with no aerosol depth yet. */
  hours: WeatherHour[];
}

/** Heights in metres above sea level. */
export interface Summit {
  elevation: number;
  modelGround: number;
}

/** Every method rejects with a `ProviderError`. */
export interface WeatherProvider {
  forecast(place: Coordinates): Promise<ModelForecast>;
  /** Aerosol optical depth by the hour's time in milliseconds. */
  aerosolDepth(place: Coordinates): Promise<Map<number, number | null>>;
  /** The height of the smoothed terrain that the models' cloud is measured from. */
  modelGround(place: Coordinates): Promise<number | null>;
  /** The cloud under and over a summit, going upward, by the hour's time in milliseconds. */
  cloudLevels(place: Coordinates, summit: Summit): Promise<Map<number, CloudLevel[]>>;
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
