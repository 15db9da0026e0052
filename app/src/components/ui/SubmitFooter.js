import { useEffect, useState } from "react";

import { Button } from "./Button";
import { ErrorNotice, Notice } from "./Notice";

const SLOW_REQUEST_MS = 10_000;

function SlowRequestNotice() {
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    const timeout = setTimeout(() => setIsSlow(true), SLOW_REQUEST_MS);
    return () => clearTimeout(timeout);
  }, []);
  return isSlow && <Notice message="Your connection is slow. We’re trying again." />;
}

/** The submit button of an account form, below the state of its request. `action` comes from `useAsyncAction`. */
export function SubmitFooter({ label, action }) {
  return (
    <>
      {action.isPending && <SlowRequestNotice />}
      <ErrorNotice error={action.error} />
      <Button label={label} isLoading={action.isPending} onPress={() => action.run()} />
    </>
  );
}
