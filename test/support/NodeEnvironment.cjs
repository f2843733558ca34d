const { TestEnvironment } = require('jest-environment-node');

/** Exposes Node's own typed-array constructors, which native addons check with instanceof. */
module.exports = class NodeEnvironment extends TestEnvironment {
  constructor(...parameters) {
    super(...parameters);
    Object.assign(this.global, {
      ArrayBuffer,
      BigInt64Array,
      Float32Array,
      Int8Array,
      Int32Array,
      Uint8Array,
    });
  }
};
