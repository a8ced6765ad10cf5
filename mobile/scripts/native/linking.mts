import { existsSync, readdirSync } from 'node:fs';
import { basename, join } from 'node:path';
import {
  filesUnder,
  mobileRequire,
  mobileRoot,
  packageFolder,
  type Platform,
  readJson,
  refuseAny,
  runNode,
} from './workspace.mts';

interface PackageJson {
  dependencies: Record<string, string>;
  codegenConfig?: { name: string; includesGeneratedCode?: boolean };
}

/** Found from the packages' own files, so that autolinking is not checked against itself. */
function nativeDependencies(platform: Platform): string[] {
  const { dependencies } = readJson<PackageJson>(join(mobileRoot, 'package.json'));
  const buildFile = platform === 'ios' ? /\.podspec$/ : /^build\.gradle(\.kts)?$/;
  return Object.keys(dependencies).filter(name => {
    const folders = [packageFolder(name), join(packageFolder(name), platform)].filter(existsSync);
    return (
      name !== 'react-native' &&
      folders.flatMap(folder => readdirSync(folder)).some(file => buildFile.test(file))
    );
  });
}

/** Asks the same two questions as the Podfile and settings.gradle do. */
export function checkAutolinking(platform: Platform, scratch: string): string {
  const autolinking = mobileRequire.resolve('expo/bin/autolinking');
  const ask = (command: string, target: string) =>
    JSON.parse(runNode(autolinking, [command, '--json', '--platform', target], scratch));

  const reactNative: { dependencies: object } = ask('react-native-config', platform);
  const expo: { modules: { packageName: string }[] } = ask(
    'resolve',
    platform === 'ios' ? 'apple' : platform
  );
  const linked = [
    ...Object.keys(reactNative.dependencies),
    ...expo.modules.map(module => module.packageName),
  ];

  const expected = nativeDependencies(platform);
  refuseAny(
    'not linked',
    expected.filter(name => !linked.includes(name))
  );
  return `all ${expected.length} native dependencies are linked`;
}

export function checkCodegen(platform: Platform, scratch: string): string {
  const output = join(scratch, 'generated');
  runNode(
    join(packageFolder('react-native'), 'scripts/generate-codegen-artifacts.js'),
    // Without the last flag, React Native writes its own specs into node_modules.
    [
      '--path',
      mobileRoot,
      '--targetPlatform',
      platform,
      '--outputPath',
      output,
      '--forceOutputPath',
    ],
    scratch
  );
  const written = filesUnder(output).map(file => basename(file));
  const specs = nativeDependencies(platform)
    .flatMap(
      name => readJson<PackageJson>(join(packageFolder(name), 'package.json')).codegenConfig ?? []
    )
    .filter(config => !config.includesGeneratedCode)
    .map(config => config.name);
  refuseAny(
    'no code was generated for',
    specs.filter(spec => !written.includes(spec) && !written.includes(`${spec}.h`))
  );
  return `code generated for ${specs.length} libraries`;
}
