import { formatTimer } from "../../entities/formatting";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useCountdown } from "../../hooks/useCountdown";
import { Button } from "./Button";
import { Text } from "./Text";
import { showErrorToast, showToast } from "./Toast";

/** The server sends no new code while the last one is younger than this. */
const RESEND_DELAY_SECONDS = 60;

/** Mount it when a code has just been sent. `onResend` requests another and returns a promise. */
export function ResendCodeButton({ onResend }) {
  const countdown = useCountdown(RESEND_DELAY_SECONDS, { isStartedOnMount: true });
  const resend = useAsyncAction(
    async () => {
      await onResend();
      countdown.start();
      showToast("A new code is on its way");
    },
    { onError: showErrorToast },
  );

  if (countdown.isRunning) {
    return (
      <Text variant="caption" tone="muted" className="py-3 text-center">
        You can ask for a new code in {formatTimer(countdown.remainingSeconds)}
      </Text>
    );
  }
  return (
    <Button
      variant="link"
      isCompact
      label="Send a new code"
      isLoading={resend.isPending}
      onPress={() => resend.run()}
    />
  );
}
