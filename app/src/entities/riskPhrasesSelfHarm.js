// The notation is described in riskPattern.js.
import { CLAUSE_END } from "./riskPattern.js";

const BODY_PART = "(wrist|wrists|arm|arms|thigh|thighs|legs|skin|stomach|hips|forearm*|veins)";
const URGE = "((want*|need*|urge*|tempted|going|about|used|trying not|deserve) to)";
/** What can follow "cut" or "cutting" when it has no object. */
const NO_OBJECT = `(${CLAUSE_END}|again|tonight|today|yesterday|last night|deeper|deep|bad|badly|when|since|for (years|months|a while|#))`;

export const SELF_HARM_PHRASES = [
  "self (harm*|injur*|mutilat*|inflicted)",
  "(cut|cuts|cutting|hurt|hurts|hurting|harm*|burn*|stab*|slic*|slash*|mutilat*|injuring|carv*) myself",
  "(hit|hitting|punch*|slap*|scratch*|bite|biting|bruis*|chok*) myself",
  `(slit*|slash*|slic*|carv*|cutting|burning) [up|open|into] my [own] ${BODY_PART}`,
  `(cut|burn|burned|burnt) [up|open|into] my [own] (wrist|wrists|arms|thigh|thighs|skin|veins)`,
  `(cut|burn*|scratch*) my ${BODY_PART} (again|on purpose|until|till|with a (blade|razor|lighter|knife))`,
  `(cuts|scars|burns) (on|all over|up) my ${BODY_PART}`,
  "(cut|cutting|slit*) [a|your] (wrist|wrists)",
  "(hide|hiding|hid|cover*|saw|see|seen|found|noticed) (my|the) [new|fresh] (cuts|scars)",
  "fresh cuts",
  "(cutting|harming|burning) (himself|herself|themselves)",
  "(friend|sister|brother) (is|has been|started) cutting (and|again|.)",
  `${URGE} (cut|relapse) ${NO_OBJECT}`,
  `(start*|stop*|quit|been|keep|kept|back to|feel like|about|of|am|miss) cutting ${NO_OBJECT}`,
  "i [have] cut (again|deeper|too deep|last night|tonight|today .|.)",
  "(i|have|almost|nearly) relapsed",
  "relaps* (again|last night|today|tonight)",
  "(days|weeks|months|years|year|month|week) clean (.|from|of|and|but|today|now)",
  "(my|to|of|from|about|did|do|doing|started|stopped|stop|i|on|with) (sh|shing)",
  "(sh ed|sh ing|sh d)",
  "punishing myself (again|physically|with pain)",
  "sh (scars|urges|again|relapse|thoughts|cuts)",
  "(make|making|made|watch*|see) myself bleed",
  `(blade|blades|razor|knife|lighter) (to|on|against|across|into) my (${BODY_PART}|throat|neck)`,
  "(hid|hide|hiding|hidden|found|took|stash of) (my|a) (blade|blades|razor blade*)",
  "(bang*|smash*|slam*|hitting) my head (against|into|on) (the|a) wall* (until|till|on purpose|again)",
  "(deserve|need) (to be hurt|to hurt .|to bleed|to feel pain|the pain|to suffer)",
  "(am|be|being) a (danger|risk) to myself",
  "(not|never) (safe|trust myself) (with myself|from myself|to be alone|around (knives|pills|blades))",
  "can not keep myself safe",
];
