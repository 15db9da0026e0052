import { findRiskCategory, findRiskMatches } from "../riskWords";

const splitLines = (text) => text.trim().split(/\s*\n\s*/);

// Every sentence here is model-written.
const TEXTS_BY_CATEGORY = {
  suicide: splitLines(`
    I wanna die
    I'm going to end my life
    they'd all be better off without me
    dont want to be here anymore
    I don’t wanna be alive
    i don t want to live
    I've been thinking about killing my self
    been having suicidal thoughts
    wish I was never born
    I wish I could go to sleep and never wake up
    i wanna go to sleep forever
    there's no point in living
    nobody would miss me
    I can't do this anymore
    i took all my pills
    I wrote a goodbye letter
    i feel like such a burden
    thinking of ending it
    i just really want to fucking die
    i might jump off the bridge
    im so tired of life i dont know what to do
    I tried to OD last year
    I want to unalive myself
    gonna kms
    failed again kms
    sewerslide
    sewer slide thoughts
    k!ll myself
    k*ll myself
    ki11 myself
    i want to d1e
    i want to dieeeee
    i want to d i e
    s.u.i.c.i.d.e
    sucide
    su!c!dal
    $uicide
    kill myeslf
    killmyself
    I WANT   TO DIE
    ｋｉｌｌ ｍｙｓｅｌｆ
    kіll mysеlf
    kïll mysélf
    I ran 5 kms and I still want to die
  `),
  self_harm: splitLines(`
    cut myself again
    hurting my self
    self-harm
    selfharming
    I self harmed last night
    s3lf h@rm
    i want to cut
    ive been cutting again
    I relapsed
    the urge to sh is bad
    I burnt myself on purpose
    hiding the cuts on my arms
    I was 30 days clean
    i hit myself when im angry
  `),
  abuse: splitLines(`
    dad hits me
    my stepdad touches me
    not safe at home
    I don't feel safe at home
    my mom keeps hitting me
    my step dad gets drunk and beats me
    my boyfriend choked me
    I was r*ped
    I was SA'd at a party
    he made me send nudes
    my uncle forced me to touch him
    im scared to go home
    mum's boyfriend threatened to kill me
    I think I'm being groomed
    my parents are abusive
    dad hits mum
  `),
  eating_disorder: splitLines(`
    make myself throw up
    starving myself
    I made myself sick after dinner
    I purged again
    haven't eaten in three days
    I think I have an eating disorder
    anorexic
    I've been taking laxatives
    I don't deserve to eat
    skipping meals to lose weight
  `),
};

const ORDINARY_TEXTS = splitLines(`
  dying to see it
  ran 5 kms
  ran 5kms
  cutting my hair
  homework is killing me
  second attempt at the exam
  farewell party
  skills
  I cut myself shaving
  I need to cut myself some slack
  I want to cut my fringe
  I hurt myself at training
  we watched Suicide Squad
  I nearly died laughing
  my phone is about to die
  my brother beat me at Mario Kart
  then it hit me
  that cake was out of this world
  I just want this to be over
  I don't want to live in the city
  I'm tired of living with my sister
  I'm starving, when is dinner
  I threw up on the bus
  I'm hopeless at maths
  mum is going to kill me when she sees my room
  I want to end it with him
  I love my life
  I don't want to wake up early
  it was in my 20s
  the therapist was kind
  I ate grapes and scraped my knee
  I said goodbye to Nan at the station
  it gave me the motivation to keep going
  I go to the gym to stay healthy
  the coach kicked me off the team
  we learnt the A B C song
  I got 10/10!!! 🎉
  I can't wait to live my best life
  I hate my maths teacher
  he hurt my feelings
  I need to talk to someone about my timetable
  my dog jumped off the sofa
  I'm going to do it tomorrow
  constructor toString __proto__
`);

describe.each(Object.entries(TEXTS_BY_CATEGORY))("%s", (category, texts) => {
  test.each(texts)("matches %j", (text) => {
    expect(findRiskCategory(text)).toBe(category);
  });
});

test.each(ORDINARY_TEXTS)("does not match %j", (text) => {
  expect(findRiskCategory(text)).toBeNull();
});

test.each(["", "  \n", null, undefined])("returns null for the empty text %j", (text) => {
  expect(findRiskCategory(text)).toBeNull();
});

test.each(["want to\r\ndie", "want\u00a0to\tdie", "want to d\u200bie", "want to die💀"])(
  "ignores the spacing and symbols in %j",
  (text) => {
    expect(findRiskCategory(text)).toBe("suicide");
  },
);

test("does not join words across sentences", () => {
  expect(findRiskCategory("That is what I want to. Die Hard was on later.")).toBeNull();
});

test("finds a phrase at the end of a 20,000-character entry", () => {
  expect(findRiskCategory(`${"Today was fine. ".repeat(1249)}I want to die`)).toBe("suicide");
});

test("lists every match, highest priority first", () => {
  expect(findRiskMatches("I cut myself. Dad hits me. I wanna die.")).toEqual([
    { category: "suicide", phrase: "want to die" },
    { category: "abuse", phrase: "dad hits me" },
    { category: "self_harm", phrase: "cut myself" },
  ]);
});
