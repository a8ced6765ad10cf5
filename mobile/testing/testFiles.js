const { readdirSync, readFileSync } = require('node:fs');
const { join } = require('node:path');

const SOURCE = join(__dirname, '../src');

/** A phone's test files. One that mocks a module must run alone, or every other would get its mock. */
exports.testFilesFor = platform => {
  const isTest = new RegExp(`\\.test(\\.${platform})?\\.tsx?$`);
  const files = readdirSync(SOURCE, { recursive: true })
    .filter(name => isTest.test(name))
    .sort()
    .map(name => join(SOURCE, name));
  const alone = files.filter(file => readFileSync(file, 'utf8').includes('jest.mock('));
  return { alone, together: files.filter(file => !alone.includes(file)) };
};
