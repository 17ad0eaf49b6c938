// The tests use E2E_PORT and the two ports after it.
const firstPort = Number(process.env.E2E_PORT ?? 8900);
const [apiPort, simulatorPort, appPort] = [0, 1, 2].map((offset) => String(firstPort + offset));

// The tests get their own database on the server that DATABASE_URL names.
const databaseAddress = new URL(process.env.DATABASE_URL ?? 'postgresql:///');
databaseAddress.pathname = `/shopbell_e2e_${apiPort}`;

module.exports = {
  apiPort,
  simulatorPort,
  appPort,
  apiUrl: `http://localhost:${apiPort}`,
  simulatorUrl: `http://localhost:${simulatorPort}`,
  appUrl: `http://localhost:${appPort}`,
  databaseUrl: databaseAddress.href,
};
