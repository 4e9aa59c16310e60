module.exports = { ...require('../../jest.node.config'), testTimeout: 60_000 };
