// Fastify does not load under Jest, so the real backend runs in a child process.

const { fork } = require('node:child_process');

module.exports = async function startBackend() {
  const backend = fork(require.resolve('./backend-process.mts'), { execArgv: ['--import', 'tsx'] });
  globalThis.backendProcess = backend;
  const environment = await new Promise((resolve, reject) => {
    backend.once('message', resolve);
    backend.once('exit', (code) => reject(new Error(`The backend exited with code ${code}`)));
  });
  Object.assign(process.env, environment);
};
