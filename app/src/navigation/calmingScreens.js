import { BreathingScreen } from "../scenes/activities/BreathingScreen";
import { GroundingScreen } from "../scenes/activities/GroundingScreen";

/** Every stack has these, signed out and locked too, so they read no member data and only navigate back. */
export const CALMING_SCREENS = { Breathing: BreathingScreen, Grounding: GroundingScreen };
