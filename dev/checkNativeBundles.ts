// Fails when a phone bundle holds a stand-in, a browser library or a test login.
import { type NativeBundle, readNativeBundles } from './nativeBundles';

const ENTRY_MODULE_PATH = '/src/App.tsx';
const TOOLING_PATH_PATTERN = /^\/(dev|test|e2e|benchmarks|server)\/|^\/src\/.*__tests__/;
const STAND_IN_PACKAGE_PATTERN = /\/node_modules\/(leaflet|sql\.js|fflate|react-native-web)\//;
const TEST_LOGINS = ['organizer', 'crew', 'press', 'spectator', 'decline', 'timeout'].map(
  (name) => `${name}@example.com`,
);

function listProblems({ bytecode, sourcePaths }: NativeBundle): string[] {
  // Paths in another form would match no pattern, and the check would pass without looking.
  if (!sourcePaths.includes(ENTRY_MODULE_PATH)) return [`no source path is ${ENTRY_MODULE_PATH}`];
  return [
    ...sourcePaths.filter(
      (path) => TOOLING_PATH_PATTERN.test(path) || STAND_IN_PACKAGE_PATTERN.test(path),
    ),
    ...TEST_LOGINS.filter((login) => bytecode.includes(login)),
  ];
}

for (const bundle of readNativeBundles()) {
  const problems = listProblems(bundle);
  if (problems.length === 0) console.log(`${bundle.platform}: no development code in the bundle`);
  else {
    console.error(`${bundle.platform}: the bundle check failed:\n${problems.join('\n')}`);
    process.exitCode = 1;
  }
}
