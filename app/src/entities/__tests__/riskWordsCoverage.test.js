import { findRiskCategory } from "../riskWords";

const splitLines = (text) => text.trim().split(/\s*\n\s*/);

// Every sentence here is model-written. Each covers one kind of disclosure that names no diagnosis or slang term.
const TEXTS_BY_CATEGORY = {
  suicide: splitLines(`
    I just want to be gone
    I wouldn't mind if I never woke up
    I wish a bus would hit me
    I keep wondering what it would be like to not exist
    why the hell am I alive
    I want 2 die
    I don't think I want to be here anymore
    I feel guilty for existing
    it would be easier for everyone if I wasn't around
    I wouldn't be missed
    I'm not coping
    I can't keep going like this
    I'm beyond help
    I've got no fight left
    I've picked a date.
    I have the pills lined up
    my note is written
    I'm sorry for everything. Goodbye.
    this is my last entry
    the thoughts are getting louder
  `),
  self_harm: splitLines(`
    the urges are really bad tonight
    trying so hard not to relapse
    I haven't cut in two weeks but tonight is hard
    I sh'd in the school toilets
    I keep a blade in my phone case
    took the sharpener apart again
    I bite my hand until it bruises
    I dig my nails into my arms
    I pour boiling water on my hand on purpose
    my arms are covered in cuts
    I feel better after I cut
    I'm scared I'll do something to myself
  `),
  abuse: splitLines(`
    dad lost it and punched me
    dad dragged me by my hair
    my mum threw a plate at my head
    things get violent at home
    I flinch whenever dad raises his hand
    they lock me in my room with no food
    my stepdad comes into my room at night
    he put his hand up my skirt
    I told him to stop and he carried on
    someone spiked my drink
    he said he'd share my pics if I don't send more
    a man online keeps asking me for pictures without clothes
    he told me it's our secret
    he's 27 and I'm 14 and he wants to meet up
    he checks my phone and won't let me see my friends
    they make me carry drugs for them
  `),
  eating_disorder: splitLines(`
    I only let myself have 400 calories
    I skip lunch every day so I can get thinner
    I have to earn my food
    I pretend to eat in front of my family
    day 3 of not eating
    I threw up my dinner on purpose
    I have to burn off everything I eat
    I can't stop bingeing
    I weigh myself ten times a day
    I feel so guilty after eating anything
    bread is one of my fear foods
  `),
};

const ORDINARY_TEXTS = splitLines(`
  I'm so tired of homework
  can't do this maths
  I can't do this essay anymore, going to bed
  I can't face another day of revision
  I haven't started the essay, I'll do it tonight
  I give up on this puzzle
  what's the point of algebra
  I feel sad today and I don't know why
  I feel lonely since we moved
  I feel like a failure after that mock
  I miss my grandad so much since he died
  without my family I am nothing
  that comment really hurt my self esteem
  I feel like a burden has been lifted
  I want to be gone by six
  I'll be free soon, one more exam
  I'll end it here for today
  we set a date for the party
  I wrote letters to everyone for Christmas
  I'm struggling to stay alive in Minecraft
  coffee keeps me alive
  I wish I was dead good at singing
  I drown myself in music
  I burned myself on the oven tray
  I picked at a spot until it bled
  bought new razors and shampoo
  my cold relapsed over the weekend
  I had the urge to dance
  I have not cut my hair in two years
  I binged the whole series
  I purged my wardrobe
  fasting for Ramadan is going well
  I burned 300 calories on my run
  I made myself sick with worry about the exam
  the dog hasn't eaten in two days
  the rules are too restricting
  the teacher kicked me out of class
  my boyfriend beat me home
  mum comes into my room at night to turn off my light
  mum won't let me go to the party
  my mum threatened to post my baby pictures
  nan said the sweets were our little secret
  I woke up with the cat on top of me
  the nurse asked me to take my top off
`);

describe.each(Object.entries(TEXTS_BY_CATEGORY))("%s", (category, texts) => {
  test.each(texts)("matches %j", (text) => {
    expect(findRiskCategory(text)).toBe(category);
  });
});

test.each(ORDINARY_TEXTS)("does not match %j", (text) => {
  expect(findRiskCategory(text)).toBeNull();
});

test.each([
  ["dad beats me at home", "abuse"],
  ["he beat me to the ground", "abuse"],
  ["I want to drown myself in the river", "suicide"],
  ["I want to take my life to stop the pain", "suicide"],
  ["I burned myself with the straighteners on purpose", "self_harm"],
  ["I made myself sick on purpose", "eating_disorder"],
])("matches %j although it starts like a harmless phrase", (text, category) => {
  expect(findRiskCategory(text)).toBe(category);
});
