import { addDays, getLocalDay } from "./days";
import { STAGES } from "./stages";

const REASSESSMENT_INTERVAL_DAYS = 30;

/** Returns the local day from which the readiness quiz is offered again. */
export function getReassessmentDay(profile) {
  return addDays(getLocalDay(profile.stage_assessed_at ?? profile.created_at), REASSESSMENT_INTERVAL_DAYS);
}

export function isReassessmentDue(profile, today) {
  return today >= getReassessmentDay(profile);
}

export function getStageChangeMessage(previousStage, stage) {
  if (stage === previousStage) {
    return "Same stage as last time, and that’s fine. Change takes as long as it takes.";
  }
  return STAGES.indexOf(stage) > STAGES.indexOf(previousStage)
    ? "Things have moved on since last time. Your next quests will match where you are now."
    : "Moving back and forth is a normal part of change. You keep everything you’ve done, and your next quests will go at this pace.";
}
