const { isPortFree } = require("./network");
const { SetupError } = require("./SetupError");

const DEFAULT_PORTS = { API_PORT: 8080, PHONE_PORT: 8081, PREVIEW_PORT: 8082, INBOX_PORT: 8025 };

/** Returns the port that each of the environment `variables` names, after checking that it is valid and free. */
async function resolvePorts(variables, environment = process.env) {
  const ports = {};
  for (const variable of variables) {
    const value = environment[variable]?.trim() || String(DEFAULT_PORTS[variable]);
    const port = Number(value);
    if (!/^\d+$/.test(value) || port < 1 || port > 65535) {
      throw new SetupError(`${variable} is "${value}". Set it to a port number from 1 to 65535.`);
    }
    if (Object.values(ports).includes(port) || !(await isPortFree(port))) {
      throw new SetupError(
        `Port ${port} is in use. Stop the program that uses it, or set ${variable} to another port.`,
      );
    }
    ports[variable] = port;
  }
  return ports;
}

module.exports = { resolvePorts };
