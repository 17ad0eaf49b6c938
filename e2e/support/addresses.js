// The tests use E2E_PORT and the two ports after it.
const firstPort = Number(process.env.E2E_PORT ?? 8900);
const [apiPort, simulatorPort, appPort] = [0, 1, 2].map((offset) => String(firstPort + offset));

module.exports = {
  apiPort,
  simulatorPort,
  appPort,
  apiUrl: `http://localhost:${apiPort}`,
  simulatorUrl: `http://localhost:${simulatorPort}`,
  appUrl: `http://localhost:${appPort}`,
};
