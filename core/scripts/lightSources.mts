import { around } from 'geokdbush';
import KDBush from 'kdbush';
import sharp from 'sharp';
import { readGeoNames } from '../../scripts/data/geonames.mts';
import { isLit, PIXEL_TOWN_KM, type NightPixel, type Town } from '../src/skyglow/lights';

/** A district's people are counted in its city already. */
export const readTowns = (): Town[] =>
  readGeoNames().filter(place => place.population > 0 && !place.isDistrict);

export async function readLitPixels(picture: string, towns: Town[]): Promise<NightPixel[]> {
  const index = new KDBush(towns.length);
  towns.forEach(({ lon, lat }) => index.add(lon, lat));
  index.finish();

  const { data, info } = await sharp(picture).raw().toBuffer({ resolveWithObject: true });
  const side = 360 / info.width;
  const pixels: NightPixel[] = [];
  for (let at = 0; at < info.width * info.height; at++) {
    const colour = { red: data[at * info.channels] ?? 0, blue: data[at * info.channels + 2] ?? 0 };
    if (isLit(colour)) {
      const lat = 90 - (Math.floor(at / info.width) + 0.5) * side;
      const lon = ((at % info.width) + 0.5) * side - 180;
      const [nearest = -1] = around(index, lon, lat, 1, PIXEL_TOWN_KM);
      pixels.push({ lat, lon, side, ...colour, country: towns[nearest]?.country });
    }
  }
  return pixels;
}
