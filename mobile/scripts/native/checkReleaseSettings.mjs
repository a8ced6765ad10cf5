// Xcode and Gradle run this in mobile/ before a release. react-native-config builds without
// complaint when its file is missing, and a release cannot use plain HTTP.
import { existsSync, readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { parseEnv } from 'node:util';

const file = process.env.ENVFILE || '.env';
const { API_URL = '' } = existsSync(file) ? parseEnv(readFileSync(file, 'utf8')) : {};

if (!API_URL.startsWith('https://') || !URL.canParse(API_URL)) {
  console.error(
    `error: a release needs an https API_URL in ${resolve(file)}, but found "${API_URL}".`
  );
  process.exit(1);
}
