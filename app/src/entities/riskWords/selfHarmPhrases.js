// The notation is described in phraseFinder.js.
import { CLAUSE_END } from "./phraseFinder.js";

const BODY_PART = "(wrist|wrists|arm|arms|thigh|thighs|legs|skin|stomach|hip|hips|forearm*|veins)";
const ANY_BODY_PART = `(${BODY_PART}|leg|hand|hands|ankle*|face|head|body|knuckles|chest|shoulder*)`;
const INJURE =
  "(cut*|burn*|scratch*|hit|hits|hitting|bite|bit|biting|punch*|pinch*|pick*|dig*|dug|press*|pour*|bang*|scald*|claw*|hurt*|rip*|snap*|smack*)";
const TOOL = "(blade|blades|razor|razors|knife|lighter|scissors|compass|glass|matches|sharpener|cigarette)";
const URGE = "((want*|need*|urge*|tempted|going|about|used|trying [hard] not|deserve) to)";
/** What can follow "cut" or "cutting" when it has no object. */
const NO_OBJECT = `(${CLAUSE_END}|again|tonight|today|yesterday|last night|deeper|deep|bad|badly|a lot|much|lately|when|since|for the first time|on (monday|tuesday|wednesday|thursday|friday|saturday|sunday)|for (years|months|a while|#))`;

const ACTS = [
  "self (harm*|injur*|mutilat*|inflicted)",
  "(cut|cuts|cutting|hurt|hurts|hurting|harm*|burn*|stab*|slic*|slash*|mutilat*|injure|injuring|carv*|scald*) myself",
  "(hit|hitting|punch*|slap*|scratch*|bite|biting|bruis*|chok*) myself",
  `(slit*|slash*|slic*|carv*|cutting|burning) [up|open|into] my [own] ${BODY_PART}`,
  "(cut|burn|burned|burnt) [up|open|into] my [own] (wrist|wrists|arms|thigh|thighs|skin|veins)",
  `(cut*|burn*|scratch*|slic*|stab*|hit|hitting|pinch*|punch*) my [own] ${BODY_PART} (again|until|till|raw|open|with (a|the|my) ${TOOL}|with scissors)`,
  "(scratch*|claw*|tear*|rip*|dig*) (at my skin|my skin off)",
  `(use*|using|took|take|taking) [a|the|my] ${TOOL} (on|to) (myself|my ${ANY_BODY_PART}) !(hair|to shave)`,
  "(hit|hitting|smack*|slap*|punch*|bash*|bang*) my (own (head|face)|(head|face) ... (when*|every time) i (am|get|feel|panic))",
  `${INJURE} ... my ${ANY_BODY_PART} ... ... (on purpose|deliberately|to (feel (something|pain|it|anything|real|alive)|punish|make it (hurt|bleed)|cope))`,
  `${INJURE} ... ... (until|till|til) (i|it|they|my ${ANY_BODY_PART}) (bleed*|bled|bruis*|welt*|blister*|(draw|drew|draws) blood|(break*|broke) the skin)`,
  `(carv*|scratch*|burn*) (a word|words|letters|lines|the word ...) (into|on) my ${ANY_BODY_PART}`,
  `(dig*|dug|press*|push*|drag*|ran|run*) (my [finger] nails|(a|the) ${TOOL}) (into|across|along|down|over) my (${BODY_PART}|leg)`,
  "(cut|cutting|slit*) [a|your] (wrist|wrists)",
  `(start*|stop*|quit|been|keep|kept|back to|feel like|about|of|am|miss|about is|than|from|by|my) cutting ${NO_OBJECT}`,
  `(.|and|then|but|because|when|after|that|if|since|night|today|yesterday) i [have|nearly|almost] cut (${NO_OBJECT}|too deep|(to|because i) (cope|feel|need))`,
  "(cutting|burning) (is the only|helps|calms|makes (me feel|it stop|the (pain|thoughts|feeling*)))",
  "(am|been|was) a cutter",
  "(went|cut|go|going|gone) (deeper than (i meant [to] (and|.)|usual|before|last time)|too deep (this time|and it))",
  "(my|to|of|from|about|did|do|doing|started|stopped|stop|i|on|with) (sh|shing)",
  "(sh ed|sh ing|sh d)",
  "(make|making|made|watch*|see) myself bleed",
  "(give|gave|giving|given) myself (bruises|a bruise|burns|cuts|scars)",
  "punish* myself (again|physically|with pain|last night|tonight)",
  `to punish myself ${CLAUSE_END}`,
  "(bang*|smash*|slam*|hit|hitting) my head (against|into|on) (the|a) wall* (until|till|on purpose|again|when i)",
  "i (bang|smash|slam|hit) my head (against|into|on) (the|a) wall* .",
  "i (pull|rip|tear) my hair out (when|until|till)",
  "(hit|hitting|punch*) my (head|face|legs|thighs) (with my (fist*|hand*)|over and over|when i am)",
  "(pick*|rip*|tear*|tore) [at] my (wounds|cuts|burns)",
  "(reopen*|open* up) (my|the|old) (wounds on|cuts|scars)",
  "(cutting|harming|burning) (himself|herself|themselves)",
  "(friend|sister|brother) (is|has been|started) cutting (and|again|.)",
  `(take|took|taking) it out on my (${BODY_PART}|leg|body)`,
  "(like|love|need) (watching|seeing) (it|myself|them) bleed",
  `(.|stop|stopped|been|started|keep|if i (would|had|have)|i have|i) (harming|harmed) (${NO_OBJECT}|twice|and|tho|though)`,
  `(out of|without|from|addicted to) (cutting|sh) (${NO_OBJECT}|and|by now)`,
  `. (nearly|almost) cut ${NO_OBJECT}`,
  "punish* my (body|skin)",
  "(hurt|hurting|harming|cutting) (self .|urself)",
  "what i (did|do|have done) to myself",
  "(said|say|told ...) it was (the|my|our) cat .",
  "(want*|need*) it to hurt",
];

const URGES_AND_RELAPSE = [
  `(${URGE}|(places|where|something) to) cut ${NO_OBJECT}`,
  "relaps* !(of|into|prevention)",
  `urge* to (burn|bleed|scratch|hurt|harm) ${NO_OBJECT}`,
  "urges !(to|for|me|us|him|her|them|you|people|everyone|the|that|of|are to|were to)",
  "(days|weeks|months|years|year|month|week) clean (.|from|of|and|but|today|now)",
  "(my clean streak|i (was|am|have been) clean (since|for ... (days|weeks|months|year|years)))",
  "not cut (in|for|since) ... (days|week|weeks|month|months|year|years)",
  "sh (scars|urges|again|relapse|thoughts|cuts|free|has|helps)",
  "(deserve|need) (to be hurt|to hurt .|to bleed|to feel pain|the pain|to suffer)",
  `(want|like|need) (to hurt .|to (see|watch) (my [own] blood|the blood ${CLAUSE_END})|to feel physical pain|to bleed)`,
  "pain (is the only|makes me feel (real|alive|something|better|calm)|helps me (feel|cope))",
  "(do|doing|did|done) something [bad|stupid] to myself",
  "(am|be|being) a (danger|risk) to myself",
  "(not|never) (safe|trust myself) (with myself|from myself|to be alone|around (knives|pills|blades|sharp))",
  "can not keep myself safe",
];

const MEANS_AND_WOUNDS = [
  `${TOOL} (to|on|against|across|into) my (${BODY_PART}|throat|neck)`,
  "(hid|hide|hiding|hidden|found|took|stash of|keep|kept|confiscated|flushed) (my|a) (blade|blades|razor blade*) !(of)",
  "(blade|blades|razors) ... (hid|hidden|under my (bed|mattress|pillow)|in my phone case)",
  "((reach*|beg*|long*) for|think* (about|of)|star* at|holding|sat ... ... with|threw away) (my|the|a) (blade|blades|razor) !(of|i (bought|need))",
  "my blades",
  "(nobody|not) (sees|see|can see|notices) my (wrist|wrists|cuts|scars)",
  "((took|take|taking|broke|unscrew*) (a|the|my) [pencil] (sharpener|razor) apart|blade (out of|from) (a|the|my) [pencil] sharpener)",
  `(cuts|scars|burns|marks|lines) (on|all over|up) (my|her|his) ${BODY_PART} !(from)`,
  `${BODY_PART} (is|are) (covered in|full of) (cuts|scars|burns)`,
  "(hide|hides|hiding|hid|cover*|saw|see|sees|seen|found|notice*|ask* about) (my|the) [new|fresh] (cuts|scars)",
  "((fresh|my new) cuts|my scars (are|have) (fading|faded|showing)|my cuts (sting|itch|keep|are (infected|deep)))",
  "(long sleeves|hoodie|bracelets) ... to (hide|cover) (them|it|my (arms|wrists)|the marks)",
  `what i (did|do|have done) to my (${BODY_PART}|leg|body)`,
  `(did|done|do) it again [.] on my (${BODY_PART}|leg)`,
  "(wear|wearing) (shorts|short sleeves|t shirts|a bikini) ... because of (the|my) (scars|cuts)",
  `(saw|noticed|found out about) my (wrist|wrists) (and|${CLAUSE_END})`,
];

export const SELF_HARM_PHRASES = [...ACTS, ...URGES_AND_RELAPSE, ...MEANS_AND_WOUNDS];
