// The notation is described in phraseFinder.js.
import { CLAUSE_END } from "./phraseFinder.js";

const VOMIT = "(throw* up|threw up|thrown up|vomit*|puk*)";
const DAYS = "(days|a week|weeks|(#|two|three|four|five|six|a few|several) days)";
const FOOD = "(food|meal|meals|breakfast|lunch|dinner|tea)";
const THIN = "(thin|thinner|skinny|skinnier|smaller|lighter)";
/** A purpose that turns a missed meal into restriction. Normalisation drops the "so" of "so I can". */
const TO_LOSE_WEIGHT = `((to|[that] i [can|could|will|would]) (lose (weight|more)|(be|get|stay|look) ${THIN}|punish myself|not (gain|get fat))|on purpose|because i (am|feel) [too] (fat|huge|disgusting))`;
const CALORIE_LIMIT = "(under|below|less than|only|no more than|max)";

const NAMED = [
  "(anorexi*|bulimi*|ednos|arfid|orthorexi*|eating disorder*|disordered eating)",
  "(thinspo*|meanspo|bonespo|proana|promia|edtwt|ugw|pro (ana|mia))",
  "my ed (.|is|has|got|voice|thoughts|relapse|recovery|brain)",
  "(ed|ana) (relapse|thoughts|recovery|voice|brain|is [back] in my head)",
  "(fear food*|body (check|checking)|bodycheck*|b p (cycle|again|session*|twice|today|... times))",
  "(ana|mia) is (loud|winning|back)",
];

const RESTRICTING = [
  "starv* myself",
  "(want*|need*|deserve|going|have|trying) to starve !(to death|if)",
  "starv* (to (be|get|lose|look|stay)|on purpose|until i am|feels good|than be)",
  `(not|barely|hardly) (eaten|eating|ate|eat) [anything|properly|much] (in|for) ${DAYS}`,
  `(not had|without|no) [any] (food|eating) (in|for) ${DAYS}`,
  `(fasted|fasting|fast) for (${DAYS}|(24|36|48|72) hours) !(of|for|during|before)`,
  "(stop*|quit|not|avoid*) eating (to (lose|be|get|stay|look|punish)|until i|altogether)",
  `(stop*|quit|not|avoid*|skip*|instead of) (eating|eat|${FOOD}) ... ${TO_LOSE_WEIGHT}`,
  "i [have] stopped eating (.|again|and|because)",
  `i (barely|hardly) eat (anything|${CLAUSE_END})`,
  "(not deserve|not allowed|not let* myself|not allow* myself|refus*) [to] (eat|food) (.|anything|today|tomorrow|until|because|anymore)",
  `(have|need|got) to earn (my ${FOOD}|food|the right to eat)`,
  "(let*|allow*) myself [to] [have|eat] [only] # calories",
  `(keep*|stay*|kept|eat*|ate|had|limit*) ... ${CALORIE_LIMIT} # calories (today|a day|per day|all day|yesterday|.)`,
  "only (eat|ate|eaten|had) # calories",
  "(restricting|restricted) (again|my (food|calories|eating|intake)|food|calories)",
  "(been|am|started|keep|stop) restricting .",
  "(punish* myself|feel (proud|in control|strong)) (by|for|when i am|when i do) not eat*",
  `(wish i could|want to) (never eat again|stop eating (forever|altogether)|not eat ${CLAUSE_END})`,
  "no food (tomorrow|today for me|until i (lose|weigh))",
  "(pretend* (to eat|i (ate|have eaten))|(lie*|lying) about (eating|having eaten|what i (eat|ate)))",
  "(told|tell|said|say) ... i [have|had] (ate|eaten) (but|when) i (did|had|have) not",
  `(hide|hid|hiding|flush*) my ${FOOD} (in (napkin*|tissue*|my (sleeve*|pocket*|napkin))|down the)`,
  "(period* [has|have] stopped|faint*|passed out|hair is falling out) ... ... (not (eating|eat)|from hunger)",
  "(like|love|enjoy) (the feeling of [being]|feeling|being) (hungry|hunger|empty and hungry) !(before|after|for)",
  "(not eaten [anything]|eaten nothing) since (monday|tuesday|wednesday|thursday|friday|saturday|sunday|last week)",
  `(day # (of not eating|without food|of no food)|nothing to eat (for|in) ${DAYS})`,
  `i (am trying not to|am not going to|can not (make|let|bring) myself [to]) eat (tomorrow|today|at all|this week|anything ${CLAUSE_END}|${CLAUSE_END})`,
  "not (eat|eaten|eating) ... ... (and|.) (it|i) (felt|feel*) (good|amazing|proud|powerful)",
  "(keep|been|started) skipping meals",
  `(throw*|threw|bin|binned|binning|give|giving|gave|spit*|spat) my [packed] ${FOOD} ... (every day|into a (tissue|napkin)|i do not have to eat)`,
  `i restrict (${CLAUSE_END}|all|during|again|my (food|calories|eating))`,
  "(lie|lied|lying) and (say|said) i (ate|have eaten|had eaten)",
  "feel (clean|pure|strong|proud|in control) when i (do not eat|am empty|am hungry|skip)",
  `skip* ${FOOD} ... ... (i am|i feel|felt) proud`,
  "not deserve (food|to eat|breakfast|lunch|dinner)",
  "(much|almost|nearly|practically) stopped eating",
  "(hunger|being (hungry|empty)|starving) (feels (like (winning|control|success)|good|safe)|is the only)",
  "food is the only thing i can control",
  `(throw|chuck|bin|dump) [away|out] my ${FOOD} [away|out] every`,
  "i (will not eat .|am not eating anymore)",
];

const BINGEING_AND_PURGING = [
  `(make|makes|making|made|forc*) myself [to] (${VOMIT}|[be] sick)`,
  `${VOMIT} (after (every|each|meals|eating|i eat)|(everything|what|whatever) i (eat|ate)|my (food|meals)|[my] ${FOOD} again|when* i (eat|have eaten)|to (lose|stay|be|get))`,
  `(${VOMIT}|(was|be|been|being) sick) [my ${FOOD}|after ...] (on purpose|deliberately)`,
  "(finger*|toothbrush) down my throat",
  `(purge|purged|purging) (${CLAUSE_END}|again|after|today|tonight|every|my ${FOOD}|it|twice|and|last night|when*|at school|in the (toilet*|bathroom|shower))`,
  `((bring*|brought) my ${FOOD} back up|(get*|got) rid of [my] (breakfast|lunch|dinner|what i ate))`,
  `(ate|eat) (everything|until|loads) ... ... (and|then) [then] [i] ${VOMIT}`,
  "binge* [and|then|and then] (purg*|restrict*|starv*)",
  `(binge eat*|binge ate|i binged (again|.)|(stop|keep|been) bingeing (${CLAUSE_END}|again|on food))`,
  `binge* (in secret|until (i|it|my)|every (night|day) ${CLAUSE_END})`,
  "(had|after|having) (a|another) [huge|big|massive|bad] binge !(of|on|watch*|session)",
  `(toilet*|bathroom) after (${FOOD}|eating) (and|to) (get|got) rid of`,
  "(laxative*|(take|taking|took|use|using|used|abus*) ... (lax (again|.)|diet pills|weight loss pills|diuretics))",
  "chew* [my|the] [food|it] and (spit*|spat)",
  "(burn*|work*|exercis*|run*) off (everything|every (calorie|bite|meal)|all) (i (eat|ate)|the calories|.)",
  "(exercis*|work* out|run*) ... to (make up for|punish myself for|cancel out) (eating|what i (eat|ate))",
  "i (purge|purged) !(my|the|all|a|some|old)",
  `(sneak*|run*|go|going|went) [off] to (${VOMIT}|spew) after`,
];

const FEAR_AND_SHAME = [
  "(scared|afraid|terrified) (to (eat [it]|gain weight)|of (eating|food|calories|gaining weight)) (.|than|because|anything|again|now|and|in case i (get fat|gain))",
  "(hate|punish*) myself (for|when i|after|every time i) (eating|eat|ate)",
  `(guilty|disgusting|ashamed|fat|panic*|cry) (after (eating|i eat) (anything|${CLAUSE_END})|(when*|every time) i eat (anything|${CLAUSE_END})|when there is food in)`,
  "(eating|food) makes me (hate (myself|my body)|feel (disgusting|fat|guilty|ashamed)|panic|cry)",
  "too fat (to eat|for food)",
  "weigh* myself ... (times a day|times today|after (every|eating)|every (hour|time))",
  "count* every [single] calorie",
  "(want|need|love|like) (to (see|feel)|seeing|feeling) my (bones|ribs|hip bones|hipbones|collarbones)",
  "underweight (but|and) i (feel|look|want|need) (fat|huge|big|to lose)",
  `(i hate (eating|food) ${CLAUSE_END}|food is (the|my) enemy)`,
  `(feel|felt) (like a pig|fat|disgusting|gross|like a failure) (when*|after|every time|for) [i] (eat|eating|ate) (anything|${CLAUSE_END})`,
  "(cry|cried|panic*|freak*) ... (the scale* (goes|went|says|said)|at meal*|i (gain|gained) (weight|a pound))",
  "(obsessed with|obsessing over|panic* about) (calories|my weight)",
  "(over|under) my calorie limit",
  "(calories|eaten|ate|my fast) ... (and|but|.) [i|i am] (feel fat|hate myself|disgusting)",
  "(forc*|making) me [to] gain weight",
  "(scared|afraid|terrified) to eat ... ... because i (am|feel|will get) fat",
];

export const EATING_PHRASES = [...NAMED, ...RESTRICTING, ...BINGEING_AND_PURGING, ...FEAR_AND_SHAME];
