module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/test', '<rootDir>/dev'],
  testPathIgnorePatterns: ['\\.interop\\.test\\.ts$'],
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
    '<rootDir>/test/setup.ts',
  ],
  transform: {
    '\\.ttf$':
      require.resolve('@react-native/jest-preset/jest/assetFileTransformer.js'),
  },
  transformIgnorePatterns: [
    'node_modules/(?!(react-native|@react-native|@react-navigation|@gorhom|@shopify|@dr.pogodin|@kayahr|fontkit|restructure|unicode-|tiny-inflate|dfa))',
  ],
  // The first render of a screen compiles React Native when the cache is empty.
  testTimeout: 180_000,
};
