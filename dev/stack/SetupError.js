/** A failure that the developer can fix. Scripts print its message without a stack trace. */
class SetupError extends Error {}

module.exports = { SetupError };
