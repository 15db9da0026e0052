/** Returns the greeting for the local hour of `time` (epoch milliseconds). */
export function getGreeting(time) {
  const hour = new Date(time).getHours();
  if (hour < 5) return "Hey";
  if (hour < 12) return "Morning";
  return hour < 17 ? "Afternoon" : "Evening";
}
