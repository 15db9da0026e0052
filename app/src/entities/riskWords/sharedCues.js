/** An opposing cue of every category. The notation is described in phraseFinder.js. */
export const GOOD_NEWS =
  "(made me [feel] (happy|good)|(was|am|felt|were) happy|(felt|feel|feels|was) (good|great|nice)|happily|happiest|glad|excited|exciting|fun|enjoyed|proud|grateful|thankful|lucky|blessed|relieved|relaxed|wonderful|amazing|awesome)";
