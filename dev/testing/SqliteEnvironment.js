const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** Loads the ESM-only sqlite-wasm outside the Jest module sandbox and exposes it as `global.sqlite`. */
module.exports = class SqliteEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    const { default: initializeSqlite } = await import(
      '@sqlite.org/sqlite-wasm'
    );
    this.global.sqlite = await initializeSqlite();
  }
};
