// The rules of the manual, written again with nothing taken from the code that they check.
import { Equator, Horizon, Observer } from 'astronomy-engine';

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const hourOf = time => Math.floor(time / HOUR) * HOUR;

export function score(figures) {
  const { cloud, sunAlt, isMoonUp, moonIllum, windSpeed, temp, dewPoint } = figures;
  if (sunAlt > -6 || cloud === null) {
    return sunAlt > -6 ? 0 : null;
  }
  const wind = 1 - (Math.min(Math.max(windSpeed, 6), 15) - 6) / 18;
  const moon = isMoonUp ? 1 - 0.6 * (moonIllum / 100) : 1;
  const [dew, twilight] = [temp - dewPoint < 2 ? 0.8 : 1, sunAlt > -12 ? 0.7 : 1];
  return Math.round(100 * (1 - cloud / 100) ** 1.5 * moon * wind * dew * twilight);
}

/** The forecast's hazards, each under the word that a sentence uses for it. */
export const hazardsOf = hour => ({
  thunder: hour.weatherCode === 95,
  'rain or snow': hour.precipProb >= 30 || hour.weatherCode > 50,
  fog: (hour.visibility ?? Infinity) < 1000 && hour.temp - hour.dewPoint <= 4,
  'poor visibility': (hour.visibility ?? Infinity) < 1000 && hour.temp - hour.dewPoint > 4,
  'strong gusts': hour.windGust > 12,
  haze: hour.aerosolDepth > 0.5,
  disagreement: hour.modelCloud.length > 0,
});

export const isFoul = hour =>
  hour.isStationFoul ||
  hour.windSpeed > 15 ||
  hour.precipProb >= 70 ||
  hour.weatherCode === 95 ||
  (hour.visibility !== null && hour.visibility < 300);

export const isGood = hour =>
  score(hour) >= 70 &&
  !isFoul(hour) &&
  !hour.reported &&
  !Object.values(hazardsOf(hour)).includes(true);

const isFair = hour =>
  !isFoul(hour) && (score(hour) >= 40 || score({ ...hour, isMoonUp: false }) >= 70);

const hasPair = (hours, passes) =>
  hours.some(
    (hour, index) =>
      passes(hour) && hours[index + 1]?.start === hour.start + HOUR && passes(hours[index + 1])
  );

export function aboveCloud(hour) {
  if (hour.cloudAbove === null || hour.cloudAbove >= hour.cloudTotal) {
    return hour;
  }
  const cloud = hour.isBlended
    ? Math.round((hour.cloudAbove + hour.stationCloud) / 2)
    : hour.cloudAbove;
  const visibility = hour.cloudBelow >= 50 ? null : hour.visibility;
  return { ...hour, cloud, visibility, modelCloud: [] };
}

export function verdictOf(darkHours) {
  if (darkHours.length > 0 && darkHours.every(hour => hour.cloud === null)) {
    return null;
  }
  if (hasPair(darkHours, isGood)) {
    return 'go';
  }
  return darkHours.some(isFair) || hasPair(darkHours.map(aboveCloud), isGood) ? 'maybe' : 'no';
}

export function oracleOf({ site, source, station, builtAt, observedAt, now, isSummit }) {
  const stored = start => source.hours[(start - Date.parse(source.hours[0].time)) / HOUR];
  const report = station && now - observedAt <= 90 * MINUTE ? station.report : null;
  const reportedHour = hourOf(builtAt);

  function stationPart(start) {
    const models = stored(reportedHour);
    const isBlind =
      (report.clearCode === 'CLR' && models.cloudHigh >= 20) ||
      (isSummit && report.cloudCover === 100);
    const compares = report.cloudCover !== null && models.cloudTotal !== null;
    const isCloudier = compares && !isBlind && report.cloudCover - models.cloudTotal >= 50;
    const warns = !isSummit && (start === reportedHour || start === reportedHour + HOUR);
    const mixes = compares && start === reportedHour && hourOf(now) === reportedHour;
    const mixed = Math.round((models.cloudTotal + report.cloudCover) / 2);
    return {
      reported: warns && (station.words ?? (isCloudier && 'more cloud than forecast')),
      isStationFoul: warns && station.isFoul,
      isBlended: mixes && !isBlind,
      stationCloud: report.cloudCover,
      ...(mixes && { shownCloud: mixed }),
      ...(mixes && !isBlind && { cloud: mixed }),
    };
  }

  /** A whole hour, as it is scored. */
  function hourAt(start) {
    const hour = stored(start);
    const models = { cloud: hour.cloudTotal, shownCloud: hour.cloudTotal };
    return {
      ...hour,
      ...models,
      start,
      isMoonUp: hour.moonAlt > 0,
      ...(report && stationPart(start)),
    };
  }

  const observer = new Observer(site.lat, site.lon, 0);
  function positionOf(body, time) {
    const { ra, dec, dist } = Equator(body, new Date(time), observer, true, true);
    return { altitude: Horizon(new Date(time), observer, ra, dec).altitude, dist };
  }

  /** One instant: its hour's weather, under the sun and Moon of the full theory. */
  function instantAt(time) {
    const moon = positionOf('Moon', time);
    const moonEdge = moon.altitude + 34 / 60 + 0.000665 / moon.dist;
    const hour = hourAt(hourOf(time));
    // An hour that starts in the dark counts as dark for its first minute at least.
    const ceiling = hour.sunAlt <= -6 && time - hour.start < MINUTE ? -6 : 90;
    const sunAlt = Math.min(ceiling, positionOf('Sun', time).altitude);
    return { ...hour, sunAlt, isMoonUp: moonEdge > 0 };
  }

  function hoursBetween(start, end) {
    const hours = [];
    for (let time = Math.ceil(start / HOUR) * HOUR; time < end; time += HOUR) {
      hours.push(hourAt(time));
    }
    return hours;
  }

  return { hourAt, instantAt, hoursBetween };
}
