import { existsSync, readFileSync } from 'node:fs';
import { basename, dirname, join, parse } from 'node:path';
import {
  appConfig,
  configPlugins,
  filesUnder,
  fontFiles,
  fontFolder,
  mobileRoot,
  refuseAny,
  requireAll,
  requireWellFormed,
} from './workspace.mts';

const { AndroidConfig } = configPlugins;

const main = join(mobileRoot, 'android/app/src/main');
const manifestPath = join(main, 'AndroidManifest.xml');

const text = (path: string) => readFileSync(path, 'utf8');

/** Such as "drawable/ic_notification" for a file, or "color/page" for an entry under values/. */
function resourcesIn(file: string): string[] {
  const [kind] = basename(dirname(file)).split('-');
  return kind === 'values'
    ? [...text(file).matchAll(/<(color|string|style) name="([\w.]+)"/g)].map(
        ([, type, name]) => `${type}/${name}`
      )
    : [`${kind}/${parse(file).name}`];
}

/** Android's and AppCompat's own resources are left out. */
const referencesIn = (file: string) =>
  [...text(file).matchAll(/@(\w+\/(?!abc_)[\w.]+)/g)].map(([, resource]) => resource!);

function shipsFont(font: string): boolean {
  const copy = join(main, 'assets/fonts', font);
  return existsSync(copy) && readFileSync(copy).equals(readFileSync(join(fontFolder, font)));
}

export async function checkAndroidProject(): Promise<string> {
  const resourceFiles = filesUnder(join(main, 'res')).filter(file => parse(file).ext);
  const xmlFiles = [manifestPath, ...resourceFiles.filter(file => file.endsWith('.xml'))];
  await requireWellFormed(xmlFiles);

  const defined = new Set(resourceFiles.flatMap(resourcesIn));
  // Only the script names the notification icon.
  const referenced = [...new Set([...xmlFiles.flatMap(referencesIn), 'drawable/ic_notification'])];
  refuseAny(
    'missing resources',
    referenced.filter(resource => !defined.has(resource))
  );

  const manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
  const classes = [application, ...(application.activity ?? [])].map(
    ({ $ }) => appConfig.android.package + $['android:name']
  );
  refuseAny(
    'missing classes',
    classes.filter(name => !existsSync(join(main, 'java', `${name.replaceAll('.', '/')}.kt`)))
  );

  const permissions = (manifest.manifest['uses-permission'] ?? [])
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name']);
  const gradle = text(join(mobileRoot, 'android/app/build.gradle'));

  requireAll({
    "app.json's id and version":
      gradle.includes(`applicationId '${appConfig.android.package}'`) &&
      gradle.includes(`versionName "${appConfig.version}"`),
    "app.json's link scheme": AndroidConfig.Scheme.hasScheme(appConfig.scheme, manifest),
    'a current copy of every font': fontFiles.every(shipsFont),
    'permission for position and notifications': [
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'POST_NOTIFICATIONS',
    ].every(name => permissions.includes(`android.permission.${name}`)),
    'plain HTTP in debug builds only': application.$['android:usesCleartextTraffic'] !== 'true',
    'the session kept out of backups': application.$['android:allowBackup'] === 'false',
    'settings read from .env': gradle.includes('dotenv.gradle'),
    'no release signed with a debug key': !gradle.includes('signingConfigs.debug'),
    'data generated before bundling': /dependsOn\(.*generateAppData/.test(gradle),
  });
  return `${xmlFiles.length} XML files parse, and ${referenced.length} named resources exist`;
}
