import net from "node:net";
import { closeServer, findFreePort, listenOnLoopback } from "../network";
import { resolvePorts } from "../ports";

test("reads a port with surrounding spaces", async () => {
  const port = await findFreePort();

  expect(await resolvePorts(["API_PORT"], { API_PORT: ` ${port} ` })).toEqual({ API_PORT: port });
});

test.each(["http", "0", "65536", "80.5"])("refuses the port %s", async (value) => {
  await expect(resolvePorts(["API_PORT"], { API_PORT: value })).rejects.toThrow(
    `API_PORT is "${value}". Set it to a port number from 1 to 65535.`,
  );
});

test("names the variable to set when a port is in use", async () => {
  const server = net.createServer();
  const port = await listenOnLoopback(server, 0);

  const error = await resolvePorts(["INBOX_PORT"], { INBOX_PORT: String(port) }).catch((reason) => reason);
  await closeServer(server);

  expect(error.message).toBe(
    `Port ${port} is in use. Stop the program that uses it, or set INBOX_PORT to another port.`,
  );
});

test("refuses one port for two services", async () => {
  const port = String(await findFreePort());

  await expect(resolvePorts(["API_PORT", "INBOX_PORT"], { API_PORT: port, INBOX_PORT: port })).rejects.toThrow(
    "set INBOX_PORT",
  );
});
