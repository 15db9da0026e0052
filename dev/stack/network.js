const { once } = require("node:events");
const net = require("node:net");
const os = require("node:os");

const LOOPBACK_HOST = "127.0.0.1";

/** Starts `server` on the loopback interface and returns its port. Port 0 selects a free one. */
async function listenOnLoopback(server, port) {
  await once(server.listen(port, LOOPBACK_HOST), "listening");
  return server.address().port;
}

async function closeServer(server) {
  const closed = once(server.close(), "close");
  server.closeAllConnections?.();
  await closed;
}

async function findFreePort() {
  const server = net.createServer();
  const port = await listenOnLoopback(server, 0);
  await closeServer(server);
  return port;
}

async function isPortFree(port) {
  const server = net.createServer();
  try {
    await listenOnLoopback(server, port);
  } catch (error) {
    if (error.code === "EADDRINUSE") return false;
    throw error;
  }
  await closeServer(server);
  return true;
}

/** Returns the IPv4 address at which a phone on the same network reaches this machine, or null without one. */
function getLanAddress() {
  const interfaces = Object.values(os.networkInterfaces()).flat();
  return interfaces.find(({ family, internal }) => family === "IPv4" && !internal)?.address ?? null;
}

module.exports = { LOOPBACK_HOST, closeServer, findFreePort, getLanAddress, isPortFree, listenOnLoopback };
