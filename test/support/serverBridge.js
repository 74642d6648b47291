module.exports = globalThis.loadServerApi();
