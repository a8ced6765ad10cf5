export interface WeatherTables {}
