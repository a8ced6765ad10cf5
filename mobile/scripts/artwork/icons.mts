import sharp from 'sharp';
import { GLYPH, RIDGES, SMALL_GLYPH, starPath, trailPath } from './mark.mts';

const ANDROID_RES = 'android/app/src/main/res';
const IOS_IMAGES = 'ios/StargazingForecast/Images.xcassets';
const DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

const PAINTS = `
  <linearGradient id="sky" gradientUnits="userSpaceOnUse" x1="0" y1="0" x2="0" y2="88">
    <stop stop-color="#0A0F35"/><stop offset=".5" stop-color="#1E1F74"/>
    <stop offset=".82" stop-color="#4338CA"/><stop offset="1" stop-color="#8B7CF6"/>
  </linearGradient>
  <linearGradient id="trail" gradientUnits="userSpaceOnUse" x1="10" y1="46" x2="86" y2="56">
    <stop stop-color="#6366F1"/><stop offset=".5" stop-color="#60A5FA"/>
    <stop offset="1" stop-color="#6EE7B7"/>
  </linearGradient>
  <radialGradient id="halo">
    <stop stop-color="#A5B4FC" stop-opacity=".6"/>
    <stop offset=".45" stop-color="#818CF8" stop-opacity=".2"/>
    <stop offset="1" stop-color="#6366F1" stop-opacity="0"/>
  </radialGradient>`;

const scaled = (scale: number, body: string) =>
  `<g transform="translate(50 50) scale(${scale}) translate(-50 -50)">${body}</g>`;

const white = (path: string) => `<path d="${path}" fill="#FFFFFF"/>`;

const POLE_STAR = `<circle cx="50" cy="50" r="34" fill="url(#halo)"/>
  <path d="${starPath(26.5)}" fill="#F8FAFC" stroke="#F8FAFC" stroke-width=".8" stroke-linejoin="round"/>`;

const MARK = `${POLE_STAR}<path d="${trailPath(40, -170, 125, 8)}" fill="url(#trail)"/>`;

const FIELD_STARS = [
  [13, 15, 0.75],
  [29, 10, 0.45],
  [86, 13, 0.85],
  [92, 30, 0.45],
  [7, 38, 0.5],
  [91, 58, 0.55],
  [11, 63, 0.45],
  [68, 8, 0.4],
].map(
  ([x, y, radius]) => `<circle cx="${x}" cy="${y}" r="${radius}" fill="#E0E7FF" opacity=".85"/>`
);

// It runs past the square, because Android's launchers crop and shift their layers.
const LANDSCAPE = `<rect x="-30" y="-30" width="160" height="160" fill="url(#sky)"/>
  ${FIELD_STARS.join('')}
  <path d="${RIDGES.far}" fill="#1B1A5E"/><path d="${RIDGES.near}" fill="#070A26"/>`;

const RISEN_MARK = `<g transform="translate(0 -5.5)">${scaled(0.72, MARK)}</g>`;
const ICON = LANDSCAPE + RISEN_MARK;

const rounded = (radius: number, body: string) =>
  `<clipPath id="shape"><rect width="100" height="100" rx="${radius}"/></clipPath>
  <g clip-path="url(#shape)">${body}</g>`;

function raster(pixels: number, body: string) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="0 0 100 100"><defs>${PAINTS}</defs>${body}</svg>`;
  return sharp(Buffer.from(svg));
}

const png = (pixels: number, body: string) =>
  raster(pixels, body).png({ compressionLevel: 9 }).toBuffer();

/** The App Store refuses an icon with an alpha channel. */
const storeIcon = (body: string) =>
  raster(1024, body).flatten().png({ compressionLevel: 9 }).toBuffer();

const androidGlyph = (
  path: string,
  dp: number,
  scale: number
) => `<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="${dp}dp"
  android:height="${dp}dp"
  android:viewportWidth="100"
  android:viewportHeight="100">
  <group android:pivotX="50" android:pivotY="50" android:scaleX="${scale}" android:scaleY="${scale}">
    <path android:fillColor="#FFFFFF" android:pathData="${path}" />
  </group>
</vector>
`;

/** Every icon, by its path under mobile/. */
export async function iconFiles(): Promise<Record<string, Buffer | string>> {
  const files: Record<string, Buffer | string> = {
    'assets/icons/favicon.png': await png(
      96,
      rounded(
        22,
        `<rect width="100" height="100" fill="#3730A3"/>${scaled(0.86, white(SMALL_GLYPH))}`
      )
    ),
    'assets/icons/mark.png': await png(288, MARK),
    [`${IOS_IMAGES}/AppIcon.appiconset/icon.png`]: await storeIcon(ICON),
    [`${IOS_IMAGES}/AppIcon.appiconset/icon-tinted.png`]: await storeIcon(
      scaled(0.76, white(GLYPH))
    ),
    [`${ANDROID_RES}/drawable/ic_notification.xml`]: androidGlyph(SMALL_GLYPH, 24, 1),
    [`${ANDROID_RES}/drawable/ic_launcher_monochrome.xml`]: androidGlyph(GLYPH, 108, 0.5),
  };
  for (const [name, density] of Object.entries(DENSITIES)) {
    const folder = `${ANDROID_RES}/mipmap-${name}`;
    files[`${folder}/ic_launcher.png`] = await png(
      48 * density,
      scaled(44 / 48, rounded(50, ICON))
    );
    // A launcher shows the middle 72 of an adaptive icon's 108 dp.
    files[`${folder}/ic_launcher_background.png`] = await png(
      108 * density,
      scaled(72 / 108, LANDSCAPE)
    );
    files[`${folder}/ic_launcher_foreground.png`] = await png(
      108 * density,
      scaled(72 / 108, RISEN_MARK)
    );
  }
  return files;
}
