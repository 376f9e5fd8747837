const { once } = require('node:events');

module.exports = async function stopBackend() {
  globalThis.backendProcess.disconnect();
  await once(globalThis.backendProcess, 'exit');
};
