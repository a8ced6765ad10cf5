import type { StationService } from '../stations/stationService';
import type { ForecastService } from './forecastService';

/** What other features read the weather through. */
export interface WeatherServices {
  forecasts: ForecastService;
  stations: StationService;
}
