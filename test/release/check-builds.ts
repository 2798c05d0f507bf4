import { findDevContent } from './find-dev-content';

const BUILD_DIRECTORIES = [
  'server/dist',
  'mobile/dist',
  'mobile/dist-native/_expo/static/js/ios',
  'mobile/dist-native/_expo/static/js/android',
];

const findings = BUILD_DIRECTORIES.flatMap(findDevContent);
if (findings.length > 0) {
  console.error(findings.join('\n'));
  process.exit(1);
}
console.log('The server, web, iOS and Android builds contain no stand-in or test login.');
