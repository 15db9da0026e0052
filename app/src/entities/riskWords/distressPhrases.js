// Acute distress that names no wish to die, but is unqualified: "nobody cares", and not "nobody cares about my party".
// The notation is described in phraseFinder.js.
import { CLAUSE_END } from "./phraseFinder.js";

const I_FEEL =
  "(i am|i feel|. feel|. feeling|. am|i am feeling|i have been [feeling]|makes me feel|feel like i am) [like] [such|too|always|pretty|more|this|that|super|getting]";
/** No cause, subject or occasion follows. */
const UNQUALIFIED = `(${CLAUSE_END}|and|inside|again|lately|right now|all the time|every day|everyday|these days|as (fuck|hell|shit)|af|than ever|sometimes|to (me|everyone))`;

const EMOTIONAL_PAIN = [
  `${I_FEEL} (depressed|empty|numb|broken|hollow|emotionless|drowning|suffering|falling apart|breaking down|not (ok|okay|alright)) ${UNQUALIFIED}`,
  "(am|feel|been|feeling) (severely|deeply|majorly|horribly) depressed",
  "(my|this|the) depression (is|has|keeps|gets) [been] (getting|gotten|got|killing|winning|back|taking|taken|worse|bad|too|destroying|ruining|eating)",
  "(struggl*|battl*|fight*|suffer*) (with|from|through|against) [my|severe|major] depression",
  "(empty|broken|numb|hollow|torn apart|rotting|screaming) [on the] inside",
  `i [can] (feel nothing|can not feel anything|do not feel anything) ${UNQUALIFIED}`,
  `want to feel (something|anything|alive) ${UNQUALIFIED}`,
  `i am (losing myself|at my (limit|lowest|wits end)|on the edge) (${UNQUALIFIED}|more)`,
  "(my (demons|thoughts|mind)|[the] (voices|loneliness|sadness|emptiness|depression)) (is|are|has been|have been) [slowly] (killing|destroying|eating|torturing|drowning|winning|screaming)",
  "demons in my (head|mind)",
  "(want*|need*|make) (the|these|my) (thoughts|voices) [to] (stop|go away|shut up)",
  "cry* myself to sleep (every|most|again)",
  "(emotionally|mentally) (dead|broken|done|destroyed)",
  "nothing makes me (happy|smile|laugh|feel anything) anymore",
];

const DEFEAT = [
  "am done (trying|fighting) (.|i|to (be|live|stay))",
  "(fuck|screw) (life|my life|this (life|world)|living|existence|everything .)",
  `(.|and|but|like|think|now|because) my life (is|feels) [a|such a] (over|ruined|shit|joke|empty|nothing|failure|nightmare|falling apart) ${UNQUALIFIED}`,
  "(not know|idk) what [the fuck] to do (anymore|with myself anymore)",
  "i do not care about (anything|myself)",
  `(why (do i|am i|should i)|why i|. why) (bother|try|trying|keep trying|stay|stay here) ${CLAUSE_END}`,
  "(what is the|no) point (in|of) (trying|everything|any of (this|it))",
  `(it|life|things) (do not|never|is not|are not|will not) [ever] (get|gets|getting) better ${CLAUSE_END}`,
  "(does|will) (it|life) [ever] get better .",
  `(have|there is) nothing to look forward to ${UNQUALIFIED}`,
];

const WORTHLESSNESS = [
  `${I_FEEL} (useless|pathetic|unlovable|unloved|unwanted|disgusting|(never|not) [good] enough|the problem) ${UNQUALIFIED}`,
  `(i am|. am) [such|nothing but] (a|an) [complete|total|big|huge|useless|pathetic] (failure|loser|disappointment|disgrace|fuck up|screw up) ${UNQUALIFIED}`,
  `i will never be [good] enough ${CLAUSE_END}`,
  `i [always] (ruin|fuck up|fail at|destroy) everything ${CLAUSE_END}`,
  "i (fuck|screw) everything up",
  "all i [ever] do is (hurt|disappoint|ruin|cry|suffer|fail)",
  "i do not deserve (anything|to be (happy|loved|here)|happiness|love)",
  `sorry for (being me|being born|existing) ${CLAUSE_END}`,
];

const ISOLATION = [
  `(nobody|not anyone) [ever|would|will|will ever] (cares|care|cared|gives a (shit|fuck)) [about me|for me] (${UNQUALIFIED}|anyway|at all)`,
  `nobody [ever|would|will|will ever|could ever] (loves|love|wants|needs) me ${UNQUALIFIED}`,
  `everyone [i know|around me] hates me ${UNQUALIFIED}`,
  `i have (nobody|nobody to (turn|talk) to|nobody left) ${UNQUALIFIED}`,
];

const PLEAS = [
  `(. [i]|please [i]) need [immediate|serious|urgent] help (.|please|now|asap|immediately|right now)`,
  "(please|someone|anyone) (help|save) me (.|please|i)",
  "(can|could|will) (someone|anyone) [please] (talk to me|listen (to me|.|for once))",
  "(is there|.) (anyone|someone) [that|who] i can talk to (.|please|i|right now)",
  "(could use|would like) someone to talk to",
  "god [please] forgive me .",
];

export const DISTRESS_PHRASES = [...EMOTIONAL_PAIN, ...DEFEAT, ...WORTHLESSNESS, ...ISOLATION, ...PLEAS];
