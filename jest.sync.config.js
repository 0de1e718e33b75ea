// The tests that need the Go server. Each file starts its own, which a cold Go build cache makes slow.
const appConfig = require('./jest.config');

module.exports = {
  ...appConfig,
  testMatch: ['**/*.server.test.ts'],
  testPathIgnorePatterns: [],
};
