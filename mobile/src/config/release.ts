import app from '../../app.json';

export const APP_NAME = app.expo.name;
export const APP_VERSION = app.expo.version;
export const LINK_PREFIX = `${app.expo.scheme}://`;
export const WEB_BASE_PATH = app.expo.experiments.baseUrl;
