import { WEB_BASE_PATH } from '@config/release';

/** In a browser Skia is WebAssembly, which must be running before anything imports it. */
export async function loadCanvas() {
  const { LoadSkiaWeb } = await import('@shopify/react-native-skia/lib/module/web');
  await LoadSkiaWeb({ locateFile: (file: string) => `${WEB_BASE_PATH}/${file}` });
  return import('./NightCanvas');
}
