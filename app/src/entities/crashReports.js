const MAX_FRAME_COUNT = 12;

/** A frame as Hermes and V8 print it. The groups are the function name and the line and column. */
const FRAME_PATTERN = /^\s+at (?:async |new )?([\w$.<>]+) \(.*?(:\d+:\d+)?\)$/;

const ERROR_NAME_PATTERN = /^[A-Za-z]{0,30}Error$/;

function listFrames(stack = "") {
  return stack
    .split("\n")
    .map((line) => line.match(FRAME_PATTERN))
    .filter(Boolean)
    .slice(0, MAX_FRAME_COUNT)
    .map(([, functionName, position = ""]) => functionName + position);
}

/**
 * Describes a thrown value by its type and its position in the code. The message is never read into the report,
 * because it can quote what the member wrote.
 * @returns {{name: string, frames: string[], componentNames: string[]}}
 */
export function createCrashReport(thrownValue, componentStack) {
  const isError = thrownValue instanceof Error;
  // A message of several lines could imitate frames, so everything up to its end is cut from the stack.
  const messageIndex = isError ? (thrownValue.stack ?? "").indexOf(`: ${thrownValue.message}`) : -1;
  const hasOwnStack = isError && (messageIndex >= 0 || thrownValue.message === "");
  return {
    name: isError && ERROR_NAME_PATTERN.test(thrownValue.name) ? thrownValue.name : "Error",
    frames: hasOwnStack ? listFrames(thrownValue.stack?.slice(messageIndex + thrownValue.message.length + 2)) : [],
    componentNames: listFrames(componentStack ?? "").map((frame) => frame.split(":")[0]),
  };
}
