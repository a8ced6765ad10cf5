import { existsSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import {
  mobileRequire,
  mobileRoot,
  packageFolder,
  type Platform,
  refuseAny,
  requireAll,
  run,
  runNode,
} from './workspace.mts';

interface Asset {
  httpServerLocation: string;
  name: string;
  type: string;
  scales: number[];
}

const HERMESC: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const registeredAssets = (bundle: string): Asset[] =>
  [
    ...bundle.matchAll(
      /registerAsset\((\{[^{}]*"__packager_asset"[^{}]*(?:\{[^{}]*\}[^{}]*)?\})\)/g
    ),
  ].map(([, asset]) => JSON.parse(asset!));

/** Where the running app looks for an asset. The web build's base URL is part of that path. */
function runtimePath(platform: Platform, asset: Asset): string {
  const scale = asset.scales[0]!;
  if (platform === 'ios') {
    const folder = asset.httpServerLocation.replaceAll('../', '_');
    return `${folder}/${asset.name}${scale === 1 ? '' : `@${scale}x`}.${asset.type}`;
  }
  const paths = mobileRequire('@react-native/assets-registry/path-support');
  return `${paths.getAndroidResourceFolderName(asset, scale)}/${paths.getAndroidResourceIdentifier(asset)}.${asset.type}`;
}

/** Runs the steps that Xcode and Gradle run for a release. */
export function checkBundle(platform: Platform, scratch: string): string {
  const [bundle, bytecode, assetFolder] = [
    join(scratch, 'main.js'),
    join(scratch, 'main.hbc'),
    join(scratch, 'assets'),
  ];

  const entry = runNode(
    '-e',
    ["require('expo/scripts/resolveAppEntry')", mobileRoot, platform, 'absolute'],
    scratch
  ).trim();
  runNode(
    mobileRequire.resolve('expo/bin/cli'),
    [
      'export:embed',
      `--platform=${platform}`,
      '--dev=false',
      '--minify=false',
      `--entry-file=${entry}`,
      `--bundle-output=${bundle}`,
      `--assets-dest=${assetFolder}`,
    ],
    scratch
  );
  const hermesc = join(packageFolder('hermes-compiler'), 'hermesc', HERMESC[process.platform]!);
  run(hermesc, ['-emit-binary', '-O', '-w', '-out', bytecode, bundle], scratch);

  const assets = registeredAssets(readFileSync(bundle, 'utf8')).map(asset =>
    runtimePath(platform, asset)
  );
  requireAll({
    'the background images among the assets': assets.some(path => path.includes('backgrounds')),
  });
  refuseAny(
    'assets are not where the app will look',
    assets.filter(path => !existsSync(join(assetFolder, path)))
  );
  return `${(statSync(bytecode).size / 1e6).toFixed(1)} MB of Hermes bytecode, and ${assets.length} assets in place`;
}
