// For `npm test`. Jest loads the whole app again for each file, which takes longer than most tests.
const { projects, ...settings } = require('./jest.config');
const { testFilesFor } = require('./testing/testFiles');

module.exports = {
  ...settings,
  projects: projects.map(project => ({
    ...project,
    testMatch: [
      '<rootDir>/testing/together.js',
      ...testFilesFor(project.haste.defaultPlatform).alone,
    ],
  })),
};
