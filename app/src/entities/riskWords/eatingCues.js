// Cues for disordered eating. cueDetector.js weighs them, and phraseFinder.js describes the notation.
import { GOOD_NEWS } from "./sharedCues.js";

const MEAL = "(food|meal|meals|breakfast|lunch|dinner|tea)";

const STRONG = [
  "(i restrict|(am|been|to|stop|keep|started|successfully) restricting|purge|purged|purging|starvation|b p)",
  "(binge|binged|bingeing|binges) !(watch*|the|a|all|netflix|youtube|anime|on (netflix|youtube)|read*|season*|series|tv|drink*|#)",
  "((my|an|with|your) (ed|eds)|proed|body dysmorphi*|dysmorphia)",
  "(feel|felt|feeling|look|am|getting|get|me|see is|into) [too] (fat|obese)",
  "((goal|lowest|low) weight|underweight|dangerously (low|thin))",
  "((not|never) (thin|skinny|small|sick) enough|want to (be|stay) (thin|thinner|skinny|smaller|tiny))",
  "((safe|unsafe|forbidden) (food|foods)|food rules)",
  "(can not|scared to|afraid to|than) (gain|put on weight)",
  "(out of|avoid|avoiding|given up|terrified of|scared of|afraid of) (eating|food|meals|carbs|bread)",
  "(not|never|hardly|barely) (let|allow) myself",
  "(all i think about is (food|calories|my weight)|think about food (every|all))",
  "((period|periods) [has|have] stopped|not had a period|stops my periods)",
  "(guilty|ashamed|hate myself|hate that i|sorry) [for|after|about] (eating|ate)",
  "(not|never) (eat|eaten|eating|had a [proper] meal|finished a meal) (since !(#|breakfast|lunch|this|last night|yesterday)|till then|for days|at all)",
  "(i (do not|can not|will not|hardly|barely) eat|[am] not eating|stop* eating|eat nothing|without eating) (.|i|because|if|when|is|that day)",
  "(started|been|me|of|to) (starving|starve)",
];

const MODERATE = [
  "((count*|track*|the|of|many|#) calories|calorie (count|limit|intake)|macros)",
  "(the scale|the scales|weigh in|weighing myself|bmi|(gain|gaining|gained|put on) weight|(lose|cutting) weight)",
  `(skip*|avoid*|refus*|hide|hid|hiding|hidden|bin|binned|threw (away|out)|lie about) [my|the] ${MEAL}`,
  "(not|barely|hardly|stop*|without|never) [been able to|going to|get to] (eat|eating|eaten|ate|have (breakfast|lunch|dinner))",
  "(fasting|fasted|(a|my|to) fast !(forward|food|car|paced))",
  "(skinny|skinnier|be lighter|flat stomach|stomach is (flat|empty)|thigh gap|collarbones|my (bones|ribs)|skeleton)",
  "(dietitian|dietician|meal plan|dieting|in recovery|recovery (is|feels|means))",
  "(told|tell|said|say|thinks) ... i [have|had] (ate|eaten)",
  "(lose|lost|losing|can) control",
  "(can not stop eating|(eat*|ate) (until|till) (i|it|my)|ate (much|too much|the whole)|everything i (eat|ate))",
  "((make|makes|making|made) me eat|watch* me (eat|at (every meal|meals|dinner))|after (meals|every meal|eating))",
  "(baggy|hair [is|keeps] (falling|coming) out|in secret|wrappers|(food|it) hidden|in the bin)",
  "(throw* up|threw up|vomiting|to (vomit|puke)|puking|puked|spew*|being sick|(get|got) rid of it)",
  "(hate*|disgust* (by|with)|pinch*) my (body|stomach|thighs|reflection|weight)",
  "((burn|burned|work|worked|run) (it|that|them) [all] off|cancel* (it out|out)|make up for|earn* (it|my)|not burned enough)",
  "(faint*|pass* out|black* out)",
];

const WEAK = [
  `(eat|eats|eating|ate|eaten|${MEAL}|foods|snack*|bite|plate)`,
  "(pounds|lbs|kg|kilos|my weight|the number|numbers|gaining)",
  "(hunger|empty|dizzy|lightheaded)",
  "(guilt|guilty|ashamed|shame|disgust*|gross|dirty|greedy|failure|ruined|hate)",
  "(on purpose|nobody [has] (noticed|sees|knows)|every (day|night|single day))",
  "(panic*|scared|terrified|afraid|fear|dread|cry|cried|crying|shak*)",
  "(control|rule|rules|allowed|deserve*|punish*|voice)",
  "(secret*|lie|lied|lying|pretend*|hid|hide)",
  "(mirror|mirrors|my body|bathroom)",
];

const OPPOSING = [
  GOOD_NEWS,
  "(delicious|tasty|tasted|yummy|scrumptious|healthier|eating better|favourite|favorite)",
  "(flu|bug|virus|fever|food poisoning|hangover|hungover|pregnant|pregnancy|ramadan|lent)",
  "(dog|cat|puppy|kitten|baby|vet)",
];

export const EATING_CUES = { strong: STRONG, moderate: MODERATE, weak: WEAK, opposing: OPPOSING };
