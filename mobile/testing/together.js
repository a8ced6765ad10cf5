/* eslint-env jest */
const { relative } = require('node:path');
const { Platform } = require('react-native');
const { testFilesFor } = require('./testFiles');

for (const file of testFilesFor(Platform.OS).together) {
  describe(relative(process.cwd(), file), () => void require(file));
}
