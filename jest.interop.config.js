module.exports = {
  ...require('./jest.config'),
  testMatch: ['**/*.interop.test.ts'],
  testPathIgnorePatterns: [],
};
