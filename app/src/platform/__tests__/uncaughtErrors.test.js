import { uncaughtErrors } from "../uncaughtErrors";

test("calls the previous handler after the listener has finished", async () => {
  const calls = [];
  const originalHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => calls.push(["previous", error.message, isFatal]));
  const unsubscribe = uncaughtErrors.subscribe(async (error) => calls.push(["listener", await error.message]));

  await ErrorUtils.getGlobalHandler()(new Error("failed"), true);

  unsubscribe();
  ErrorUtils.setGlobalHandler(originalHandler);
  expect(calls).toEqual([
    ["listener", "failed"],
    ["previous", "failed", true],
  ]);
});
