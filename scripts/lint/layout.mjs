// Checks the direction of imports and the size of source folders.
import { dirname, resolve } from 'node:path';
import { cruise, format } from 'dependency-cruiser';
import aliases from '../../mobile/aliases.js';
import { importRules } from './importRules.mjs';

const SOURCES = ['core/src', 'backend/src', 'mobile/src'];
const MAX_FILES_IN_FOLDER = 25;

const { output: graph } = await cruise(
  SOURCES,
  {
    validate: true,
    ruleSet: { forbidden: importRules },
    exclude: '__tests__|/generated/',
    doNotFollow: 'node_modules',
    // Imports of types count too.
    tsPreCompilationDeps: true,
  },
  {
    alias: Object.fromEntries(
      Object.entries(aliases).map(([alias, folder]) => [alias, resolve('mobile', folder)])
    ),
    exportsFields: ['exports'],
    conditionNames: ['import', 'default'],
  }
);
const report = await format(graph, { outputType: 'err' });

const filesInFolder = new Map();
for (const { source } of graph.modules) {
  if (SOURCES.some(folder => source.startsWith(folder))) {
    filesInFolder.set(dirname(source), (filesInFolder.get(dirname(source)) ?? 0) + 1);
  }
}
const crowded = [...filesInFolder].filter(([, count]) => count > MAX_FILES_IN_FOLDER);

console.log(report.output.trim());
for (const [folder, count] of crowded) {
  console.log(
    `${folder} holds ${count} files. Split it by feature, to ${MAX_FILES_IN_FOLDER} or fewer`
  );
}
process.exitCode = report.exitCode > 0 || crowded.length > 0 ? 1 : 0;
