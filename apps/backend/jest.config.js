/** jose ships only as an ES module, so it is transformed with the source. */
module.exports = {
  ...require('../../jest.node.config'),
  transformIgnorePatterns: ['/node_modules/(?!jose/)'],
  testTimeout: 60_000,
};
