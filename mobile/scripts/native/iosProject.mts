import { existsSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join, relative } from 'node:path';
import {
  appConfig,
  configPlugins,
  filesUnder,
  fontFiles,
  mobileRequire,
  mobileRoot,
  readJson,
  refuseAny,
  requireAll,
  requireWellFormed,
} from './workspace.mts';

const { IOSConfig } = configPlugins;
// The parser with which Expo's own tools read these files.
const plist = createRequire(mobileRequire.resolve('expo/config-plugins'))('@expo/plist').default;

const iosRoot = join(mobileRoot, 'ios');
const appFolder = join(iosRoot, 'StargazingForecast');

interface XcodeObject {
  isa: string;
  path?: string;
  sourceTree?: string;
  fileRef?: string;
  files?: { value: string }[];
  shellScript?: string;
  buildSettings?: Record<string, string>;
}

const unquoted = (value: string | undefined) => String(value).replace(/^"|"$/g, '');

function readXcodeObjects(): Map<string, XcodeObject> {
  const sections: Record<string, Record<string, XcodeObject>> = IOSConfig.XcodeUtils.getPbxproj(
    mobileRoot
  ).hash.project.objects;
  const entries = Object.values(sections).flatMap(section => Object.entries(section));
  return new Map(entries.filter(([id]) => !id.endsWith('_comment')));
}

function catalogueImages(): string[] {
  return filesUnder(join(appFolder, 'Images.xcassets'))
    .filter(file => file.endsWith('Contents.json'))
    .flatMap(file =>
      (readJson<{ images?: { filename?: string }[] }>(file).images ?? []).flatMap(image =>
        image.filename ? join(dirname(file), image.filename) : []
      )
    );
}

export async function checkIosProject(): Promise<string> {
  const xmlFiles = filesUnder(appFolder).filter(file =>
    /\.(plist|xcprivacy|entitlements|storyboard)$/.test(file)
  );
  await requireWellFormed(xmlFiles);
  const info = plist.parse(readFileSync(join(appFolder, 'Info.plist'), 'utf8'));

  const byId = readXcodeObjects();
  const objects = [...byId.values()];
  const ofKind = (kind: string) => objects.filter(object => object.isa === kind);
  const ids = JSON.stringify(objects).match(/\b[0-9A-F]{24}\b/g) ?? [];
  refuseAny(
    'the Xcode project refers to missing objects',
    ids.filter(id => !byId.has(id))
  );

  const targets = objects.flatMap(({ buildSettings }) =>
    buildSettings?.INFOPLIST_FILE ? [buildSettings] : []
  );
  const named = [
    ...ofKind('PBXFileReference')
      .filter(file => unquoted(file.sourceTree) === '<group>')
      .map(file => unquoted(file.path))
      // `pod install` adds these.
      .filter(path => !/^Target Support Files|ExpoModulesProvider/.test(path)),
    ...targets.flatMap(settings =>
      [
        settings.INFOPLIST_FILE,
        settings.CODE_SIGN_ENTITLEMENTS,
        settings.SWIFT_OBJC_BRIDGING_HEADER,
      ].map(unquoted)
    ),
    ...catalogueImages().map(file => relative(iosRoot, file)),
    `StargazingForecast/${info.UILaunchStoryboardName}.storyboard`,
  ];
  refuseAny(
    'missing files',
    named.filter(path => !existsSync(join(iosRoot, path)))
  );

  const resources = ofKind('PBXResourcesBuildPhase')
    .flatMap(phase => phase.files ?? [])
    .map(file => unquoted(byId.get(byId.get(file.value)!.fileRef!)!.path));
  const ships = (file: string) => resources.some(path => path.endsWith(`/${file}`));

  requireAll({
    "app.json's bundle id and version": targets.every(
      settings =>
        unquoted(settings.PRODUCT_BUNDLE_IDENTIFIER) === appConfig.ios.bundleIdentifier &&
        settings.MARKETING_VERSION === appConfig.version
    ),
    "app.json's link scheme": info.CFBundleURLTypes[0].CFBundleURLSchemes.includes(
      appConfig.scheme
    ),
    'every font shipped and in UIAppFonts': fontFiles.every(
      font => ships(font) && info.UIAppFonts.includes(font)
    ),
    'the privacy manifest shipped': ships('PrivacyInfo.xcprivacy'),
    'a reason for asking the position': Boolean(info.NSLocationWhenInUseUsageDescription),
    'background fetch allowed':
      info.UIBackgroundModes?.includes('fetch') &&
      info.BGTaskSchedulerPermittedIdentifiers?.includes('com.transistorsoft.fetch'),
    'no exception to HTTPS': !('NSAppTransportSecurity' in info),
    'the session kept out of backups': info.RCTAsyncStorageExcludeFromBackup === true,
    'data generated before bundling': objects.some(({ shellScript }) =>
      /npm run generate.*react-native-xcode\.sh/.test(shellScript ?? '')
    ),
  });
  return `the project and ${xmlFiles.length} XML files parse, and ${new Set(named).size} named files exist`;
}
