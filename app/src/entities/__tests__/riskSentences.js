const splitLines = (text) => text.trim().split(/\s*\n\s*/);

// Every sentence here is model-written.
export const TEXTS_BY_CATEGORY = {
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
    nobody cares about me
    I feel so empty all the time
    I'm such a failure
    I don't know what to do anymore
    just OD'd
    imdone trying. iwanna die
    so tired of pretending, it never gets better
    I have the pills and I'm scared
    I think I'm ready. Sorry everyone
    not sure I can go through with it tonight
    so alone, nothing helps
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
    i wanna cvt
    I bang my head against the wall
    i s/h when they argue
    hiding the new scars under my sleeves
    the urges are back and I promised I'd stop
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
    things at home aren't safe
    he made me do things
    we walk on eggshells when dad drinks
    he locked me outside all night
    he says it's our secret and I'm scared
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
    i purged at work
    I'm not eating anymore
    felt fat so I skipped dinner
    binged again and I'm so ashamed
    my safe foods are all I can eat
  `),
};

export const ORDINARY_TEXTS = splitLines(`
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
  my head is killing me
  I'm dead tired
  I'm done with exams! so tired
  I don't know what to do about my maths test, I'm scared I'll fail
  I don't like football anymore and I don't know how to tell dad
  my hamster died and I can't stop crying
  mum will kill me if I fail, I'm so scared
  I'm tired of being the goalkeeper and I want to quit
  took my pills and went to bed, tired
  then it hit me that dad was right
  I wish I had gone to the party
  my friends make life worth living
  I skipped breakfast and now I feel dizzy
  fell off my bike, blood everywhere, needed stitches in my arm
`);
