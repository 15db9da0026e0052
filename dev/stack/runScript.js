const { SetupError } = require("./SetupError");

/**
 * Runs a command-line script, then `cleanUp`, and exits. An interrupt also runs `cleanUp`.
 * A failure that the developer can fix is printed without a stack trace.
 */
function runScript(run, cleanUp) {
  let isExiting = false;

  async function exitScript(error) {
    if (isExiting) return;
    isExiting = true;
    if (error) {
      const isUsageError = error instanceof SetupError || String(error.code).startsWith("ERR_PARSE_ARGS");
      console.error(isUsageError ? error.message : error);
      process.exitCode = 1;
    }
    await cleanUp?.();
    process.exit();
  }

  for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) process.on(signal, () => exitScript());
  run().then(() => exitScript(), exitScript);
}

module.exports = { runScript };
