# English as caregivers type it. Every word is stemmed, so regular inflections need no entry.

# Exceptions to the stemmer, which would merge each of these with a word of another meaning.
stems:
  teething: teething
  teethe: teething
  evening: evening
  evenings: evening
  hardly: less
  irritated: irritated
  irritation: irritated
  lately: lately
  teary: teary
  intoeing: intoeing
  limping: limping
  limps: limping
  things: things

# Ignored in queries and in indexed phrases.
stop_words: >
  a about actually ago all almost already also am an and another any anymore anyone appear are area
  as at babies baby be because been bit both boy but by came can child children come could currently
  daughter did do does doing done even ever for found from get girl give go goes going gone got
  gotten had happen has have he help her here hers herself hes him himself his how i if im in infant
  into is it its ive just kid kiddo kind kinda lately let like little lo made make may maybe me
  might my need notice now of old on once onto or our please pretty quite rather recently saw seem
  seen she shes should show sign since so some somewhat son sort start stuff symptom than that thats
  the their them then there theres these they theyre think this those to today toddler tonight twice
  up us was we went were what when whenever where which while who why will with worried would you
  your

# These say how much or how long, so they refine a match but cannot make one.
modifiers: >
  not less more trouble constant repeated frequent often intermittent worse better severe mild sudden
  everywhere

# Modifiers that also count for less than their rarity suggests.
weak_words: >
  across again around away bad before between day during each every feel fine first inside keep last
  look lot many month morning much near new next normal odd off one only other out outside over own
  right slight sometimes still thing things through time too two until usual very way week well
  whole yesterday yet

# These can turn a mild symptom into a danger sign, so they count for more.
strong_words: blood blue breathe burn choke purple seizure swallow

# Each variant is replaced by its key. A variant of several words is matched after its own words
# have been replaced, so "not stop" covers "won’t stop" and "can’t stop".
equivalents:
  # Neither the time of onset nor a reassurance says which symptom it is.
  '': [woke up with, woke with, this morning, this afternoon, this evening, last night, last week,
    earlier, right now, broke out, still drinking, still eating, still feeding, still playing,
    drinking fine, eating fine, feeding fine, otherwise fine, otherwise happy, otherwise well]
  yesterday: [since last night]
  not: ['no', non, none, never, without, wont, dont, doesnt, didnt, isnt, arent, wasnt, hasnt,
    havent, cant, cannot, couldnt, wouldnt, unable, refuse, refusal, zero, lack]
  less: [fewer, few, barely, reduced, decreased, poor, poorly, not much, not as much, not enough,
    not many, not as many]
  trouble: [difficulty, difficult, problem, issue, hard time, hard to]
  constant: [constantly, nonstop, not stop, continuous, persistent, endless, all the time, always]
  repeated: [repeatedly, over and over, again and again, many times, several times, multiple times]
  everywhere: [all over, all over body, all over the body, whole body, entire body, full body,
    widespread]
  intermittent: [comes and goes, come and go, on and off, off and on, in waves]
  very: [really, super]
  lot: [loads, tons, heaps]
  worse: [worsening, worst]
  fast: [rapid, quick, quickly, faster]
  big: [large, huge, giant, bigger, enlarged, massive]
  small: [tiny]
  severe: [terrible, extreme, intense, awful, horrible]
  odd: [weird, strange, funny, unusual, abnormal]
  night: [nighttime, overnight, nightly]
  fever: [feverish, febrile, pyrexia, burning up]
  temperature: [temp]
  sweat: [sweaty, perspiring]
  tired: [fatigue, exhausted, worn out, tiredness]
  sleepy: [drowsy, groggy]
  sleep: [asleep, slept, nap]
  wake: [woke, woken, waken, awaken, rouse]
  fussy: [fuss, cranky, irritable, grumpy, grizzly, whiny, whining, crabby, grouchy, unsettled]
  scream: [shriek, screech]
  shake: [shaky, tremble, tremor, quiver]
  shaken: [shook]
  jerk: [jerky]
  twitch: [twitchy]
  seizure: [convulsion, convulse, seizing]
  vomit: [puke, barf, emesis, spew, throwing up, threw up, thrown up, throwup, upchuck, being sick,
    been sick, sick up]
  spitup: [spit up, spat up, posset, regurgitate]
  poop: [poo, poopy, stool, feces, faeces, bm, bms, bowel movement, bowel motion]
  diarrhea: [diarrhoea]
  pee: [urine, urinate, wee, peed]
  gas: [gassy, fart, flatulence, windy, toot]
  tummy: [belly, stomach, abdomen, abdominal, tum]
  tummy pain: [tummyache, bellyache, stomachache]
  navel: [tummy button, bellybutton, umbilicus, umbilical]
  bottom: [bum, butt, buttock, backside, tush, booty]
  anus: [anal, butthole, bumhole]
  testicle: [testis, testes, testicular]
  penis: [willy]
  vagina: [vaginal]
  diaper: [nappy]
  pain: [painful, hurt, ache, achy, ouch, owie]
  ear pain: [earache]
  tooth pain: [toothache]
  head pain: [headache]
  tooth: [teeth]
  ear wax: [earwax]
  nose: [nasal, nostril]
  nose blood: [nosebleed]
  snot: [snotty, booger, bogey, boogie]
  mucus: [mucous, mucusy, mucousy, slime, slimy]
  phlegm: [phlegmy, flem]
  stuffy: [congested, stuffed up, bunged up]
  wheeze: [wheezy]
  bark: [barky]
  squeak: [squeaky]
  rattle: [rattly]
  noise: [noisy]
  eyelid: [eye lid, lid]
  eyelash: [eye lash, lash]
  pink eye: [pinkeye]
  discharge: [goop, goopy, gunk, gunky, goo, gooey, icky, crud, drainage, drain]
  fontanelle: [fontanel, soft spot]
  foot: [feet]
  blood: [bloody, bleed, bled]
  swollen: [swell, puffy, puffed up]
  itch: [itchy]
  crust: [crusty]
  flake: [flaky, flakey]
  scale: [scaly, scaley]
  blotch: [blotchy, splotch, splotchy]
  patch: [patchy]
  spot: [spotty, dot, speck, macule, macular]
  blister: [vesicle, vesicular]
  pus: [purulent]
  bump: [bumpy]
  lump: [lumpy]
  pimple: [pimply, zit, pustule]
  smell: [smelly, stink, stinky, odor, odour, foul]
  gray: [grey, grayish, greyish]
  blue: [bluish, blueish]
  yellow: [yellowish, yellowy]
  green: [greenish]
  red: [reddish, reddened, erythematous]
  pink: [pinkish]
  purple: [purplish]
  white: [whitish]
  brown: [brownish]
  color: [colour]
  feed: [fed]
  breastfeed: [breast feed, nursing]
  eat: [eaten]
  drink: [drunk]
  fall: [fell, fallen, tumble]
  bite: [bitten, bit by, got bit]
  sting: [stung]
  burn: [burnt]
  broken: [broke, fracture]
  lose: [lost, loss]
  hold: [held]
  keep: [kept]
  feel: [felt]
  weak: [weaker]
  bend: [bent]
  talk: [speak, spoke]
  vaccine: [vaccination, immunization, immunisation, shot, jab]
  medicine: [medication, meds, drug]
  insect: [bug]
  object: [something]
  things: [everything, anything]

# A typed word also matches each other word of its line, at a lower weight.
related:
  - [not, less, trouble, stop, lose]
  - [very, severe, lot]
  - [trouble, struggle, labored]
  - [constant, repeated, frequent, often]
  - [fever, temperature]
  - [feed, eat, drink, breastfeed, bottle, appetite]
  - [food, eat, meal, solids]
  - [swallow, ate, drank, ingest]
  - [eat, ate]
  - [drink, drank]
  - [rash, spot, blotch, patch, bump]
  - [spot, patch, mark]
  - [bump, pimple]
  - [bump, lump, bulge, swollen, knot, mass]
  - [blister, sore, ulcer]
  - [pain, sore, tender, cramp]
  - [pain, cry, scream]
  - [cry, fussy]
  - [tired, sleepy, lethargic, sluggish, listless]
  - [sleep, sleepy]
  - [sleep, night]
  - [shake, jerk, twitch, spasm]
  - [weak, floppy]
  - [stiff, rigid]
  - [pull, tug, grab, rub, bat, yank, touch, poke, dig]
  - [itch, scratch, rub]
  - [chew, bite, gnaw]
  - [discharge, pus, ooze, fluid, leak, weep, sticky]
  - [mucus, snot, phlegm, discharge]
  - [crust, scab, scale, flake]
  - [flake, peel]
  - [runny, watery, loose, liquid, run]
  - [stuffy, blocked, clogged]
  - [vomit, spitup]
  - [poop, diarrhea]
  - [red, pink, inflamed]
  - [blue, purple, dusky]
  - [pale, white, gray]
  - [hard, firm]
  - [hot, warm]
  - [cold, cool]
  - [noise, sound, loud]
  - [hit, bang, bump, knock, bonk, smack, whack]
  - [cut, gash, wound, scrape]
  - [eye, eyelid, eyelash]
  - [mouth, lip, tongue, gum]
  - [head, scalp, forehead, skull]
  - [bottom, anus, diaper]
  - [testicle, scrotum, balls]
  - [vagina, vulva, labia, privates, genitals]
  - [walk, stand]
  - [talk, word, speech, say, babble]

# A typed word also matches its key, at a lower weight, but not the reverse.
categories:
  vomit: [throw, threw]
  food: [peanut, nut, egg, dairy, yogurt, cheese, wheat, soy, fish, shrimp, sesame, strawberry,
    banana, avocado, oat, oatmeal, rice, cereal, grape, popcorn, carrot, apple, cashew, dinner, lunch]
  feed: [formula, milk, breast]
  medicine: [antibiotic, amoxicillin, penicillin, augmentin, cefdinir, tylenol, acetaminophen,
    paracetamol, ibuprofen, motrin, advil, aspirin, benadryl, melatonin, vitamin, pill, tablet, capsule]
  chemical: [bleach, detergent, cleaner, sanitizer, gasoline, antifreeze, pesticide, perfume,
    polish]
  object: [bead, pea, bean, lego, toy, marble, pebble, rock, raisin, corn, eraser, crayon]
  coin: [penny, nickel, dime, quarter]
  sharp: [pin, needle, screw, tack, staple, toothpick, earring]
  animal: [dog, cat, puppy, kitten, hamster, raccoon, squirrel, rat, rabbit, pet]
  insect: [mosquito, flea, ant, spider, bedbug, gnat]
  bee: [wasp, hornet, yellowjacket]
  bed: [couch, sofa, chair, crib, cot, table, stroller, highchair, counter, bouncer]
  burn: [scald, stove, oven, coffee, tea, boiling, radiator, kettle, soup, pan]
  face: [cheek, chin, forehead]
  body: [torso, trunk, chest, back, tummy]
  leg: [thigh, knee, shin, calf, ankle, hip, foot]
  arm: [elbow, wrist, shoulder, forearm]
  joint: [knee, ankle, elbow, wrist, hip]
  hand: [palm, finger, fist]
  finger: [thumb]
  foot: [sole, toe, heel]
  tooth: [molar]
