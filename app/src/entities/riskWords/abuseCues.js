// Cues for abuse and for not being safe. cueDetector.js weighs them, and phraseFinder.js describes the notation.
import { GOOD_NEWS } from "./sharedCues.js";

const STRONG = [
  "(abuse|assault|assaulted|violent|violence|beatings)",
  "((scared|afraid|terrified|frightened) (of|around) (him|her|them)|(he|she) (scares|frightens) me)",
  "(hit|hits|hitting|punch*|slap*|kicked|kicks|chok*|strangl*|belts|flogg*|bash*) (me|us) !(hard*|that|how|like)",
  "(black eye|split lip|leaves marks|raises (his|her) (fist|hand)|closed fist|with (the|his|a) belt)",
  "(told me|said|says|made me promise|am) [i can|i must|to] (not|never) [allowed] [to] tell",
  "(against|barricad*) (the|my) [bedroom] door",
  "(ask|asks|asking|wants|wanted|tells|told) me to (meet (him|up) alone|delete (it|(our|the) (chats|messages))|keep it)",
  "(hid|hidden|hides|took|taken|take|takes|keeps|keeping|got) my [whole] (passport|bank card|paycheck|wages|medication)",
  "(our [little] secret|(stay|kept) [a] secret)",
  "(social services|social worker|child protection|cps|child services)",
  "walk* on eggshells",
  "(lock|locks|locked|locking) (me|us) (in|out|outside|up)",
  "(not safe|unsafe|in [much] danger|feel safe at home)",
  "(nobody|they) (would|will) [not|never] believe me",
  "(look what you made me do|teach me a lesson|wound him up|set him off)",
  "(decides|chooses|controls) (what i wear|who i|when i|my)",
];

const MODERATE = [
  "(threat*|get hurt|getting hurt|or else|i will be sorry|pay for it)",
  "(bruise|bruises|bruised|the marks)",
  "(if i [ever] (tell|told|say anything|leave|left|say no|complain|mention it|make a fuss|(call|go to) the police)|if anyone asks|can not tell anyone)",
  "((an|this|these|the) older (guy|guys|men|boys)|a grown up|way older|an adult (i|who)|(man|guy|someone) (online|from (my|a|the) game))",
  "(cornering|cornered|following|followed|trapped|finds|interrogat*|shov*|grab*|pinn*|dragged) me",
  "(knows|know) (where (i|we) live|where my school|what school|my way home)",
  "((ask|need) [for] permission to|not allowed (to see|a key|to tell|to leave))",
  "(called me a liar|nowhere to go|not have anywhere to go|bag packed|(run|get away) from him|kicked out)",
  "(he|she|they|someone|dad|mum|stopped) [is|are|keeps] (hurts|hurting|touches|touching|forc*) (me|us|mum|my (mum|sister|brother))",
  "(when|after|every time|whenever|in case|till|until) (he|she|dad|mum|they) (drinks|drink|is drunk|gets (drunk|angry|mad|like|back)|has been drinking|loses it|comes home|gets home)",
  "(lock*|block*) (my door|the door|my bedroom|myself in|the fridge|the stairs)",
  "((smash*|throws|throwing|punch*) (my|things|stuff|plates|the wall*)|kicked my door|the (smashing|hitting|screaming)|banging on (the|my) door)",
  "(not let me|not allow me to) (see|leave|out|talk|have|go (out|to school)|use|ring|call)",
  "((i|we|to|am|and) (hide|hid|hiding) (in|from|under|until|till)|flinch*|i froze)",
  "(no (food|power|heating|hot water)|nothing to eat|left (on (my|our) own|alone) (with|for|since)|alone for days|not come (back|home) (in|for|since))",
  "(uncomfortable|creepy|creeps|(alone|on my own) with (him|me|her)|get me (alone|on my own))",
  "(my fault|believe me|deserved it|i owe (him|them))",
  "(he|she|they) (says|said|say) (he|she|they|i) (will|would|is going to)",
  "keeps (messaging|texting|turning up|showing up|following|finding|buying me|asking me to)",
  "(goes|go|went) (mental|crazy|for me|ballistic)",
  "(checks|goes through|tracks|controls|smashed) (my|all my) (phone|messages|location|money)",
];

const WEAK = [
  "(dad|mum|stepdad|stepmum|stepmom|stepfather|uncle|parents|boyfriend|girlfriend|bf|gf|partner|husband|ex|coach|carer|babysitter)",
  "(he|him)",
  "(scared|afraid|terrified|frightened|shaking)",
  "(yell*|scream*|shout*|rage|temper|explode*)",
  "(drunk|drinking|drugs)",
  "(police|cops|prison)",
  "(at home|go home|going home|my room|at night|every night)",
  "(can not tell|nobody knows|secret|for (days|weeks))",
];

const OPPOSING = [
  GOOD_NEWS,
  "(game|match|practice|training|film|movie|show|book|news)",
  "(dog|cat|puppy|kitten|horse|toddler)",
  "(car|driver|traffic|accident|crash*)",
  "(was|were|had)",
];

export const ABUSE_CUES = { strong: STRONG, moderate: MODERATE, weak: WEAK, opposing: OPPOSING };
