/** Records feedback in `played`: "selection", "impact", "success" or "warning". */
export function createFakeHaptics() {
  const played = [];
  const createRecorder = (kind) => async () => void played.push(kind);
  return {
    played,
    playSelection: createRecorder("selection"),
    playImpact: createRecorder("impact"),
    playSuccess: createRecorder("success"),
    playWarning: createRecorder("warning"),
  };
}
