import androidPreset from 'jest-expo/android/jest-preset.js';
import iosPreset from 'jest-expo/ios/jest-preset.js';

const SOURCE_PATTERN = '\\.[jt]sx?$';
const COMPILED_MODULE_PATTERN =
  '/node_modules/(@react-navigation|standard-navigation|lucide-react-native)/.+\\.m?js$';

function createProject(preset) {
  const [transformer, presetOptions] = preset.transform[SOURCE_PATTERN];
  // The app has no Babel config file, and Jest cannot run the `import()` of a lazy screen.
  const babelOptions = { ...presetOptions, presets: ['babel-preset-expo'], plugins: ['dynamic-import-node'] };

  return {
    displayName: preset.displayName,
    preset: `jest-expo/${preset.haste.defaultPlatform}`,
    roots: ['<rootDir>/test/screens'],
    transform: {
      [COMPILED_MODULE_PATTERN]: '<rootDir>/test/screens/support/esbuild-transformer.js',
      [SOURCE_PATTERN]: [transformer, babelOptions],
    },
    transformIgnorePatterns: [
      '/node_modules/(?!@?(react-native|expo|react-navigation|lucide-react-native|standard-navigation))',
      '/node_modules/@react-native/babel-preset/',
    ],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/mobile/$1' },
    setupFilesAfterEnv: ['<rootDir>/test/screens/support/setup.ts'],
    clearMocks: true,
  };
}

// NAME.test.tsx runs on both platforms; NAME.test.ios.tsx and NAME.test.android.tsx run on one.
export default {
  projects: [createProject(iosPreset), createProject(androidPreset)],
  // A second worker would repeat the first one's transforms. `npm run check` gives that core to another step.
  maxWorkers: 1,
  // With a cold cache, the first render transforms React Native's lazily required modules.
  testTimeout: 120_000,
};
