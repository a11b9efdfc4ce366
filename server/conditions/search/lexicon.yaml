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
  testes: testicle
  playful: playful
  quite: quite
  positive: positive
  pooling: pooling
  winded: breathless
  inhaler: inhaler
  tearful: tearful
  dropped: dropped
  banging: banging
  scratching: itch
  boiling: boiling

# Ignored in queries and in indexed phrases.
stop_words: >
  a about actually acute ago all almost already also am an and another any anyone apparently appear
  approximately are area as associated at attends aunt babies baby babysitter basically be because
  been bilateral bit both boy brother but by came can child children come complain complains could
  currently dad daddy daughter daycare definitely did do does doing done duration even ever father
  followed following for found friday from get girl give go goes going gone got gotten grandma
  grandpa had happen has have he help her here hers herself hes him himself his history how husband
  i if im in infant into is it its ive just kid kiddo kind kinda lately let like little lo made make
  may maybe me might mom mommy monday most mother mum my nanny nearly need noted notice now nursery
  of old on once onset onto or our parent parents patient please possibly preceding preschool
  present presenting presents pretty probably quite rather recently report reports said saturday saw
  school seem seemed seen she shes should show sibling sign similar since sister so some somewhat
  son sort start stuff sunday symptom than that thats the their them then there theres these they
  theyre think this those thursday to today toddler tonight triggered tuesday twice unwitnessed up
  us was we wednesday weekend went were what when whenever where which while who why wife will with
  worried would you your

# Correct words that no content uses. Unlisted, "pasta" would be taken for a misspelled "pasty".
everyday_words: >
  appreciate aware backyard bell belt bike board books boots bored bounce bowl bread buddy burger
  busy cage cake camp cancel candle card chasing class closet coach conversation cook cookie cookies
  cooking cute digital discovered dish dressed driving duck fair fellow fence field flag flight fork
  four game garbage gate gold grass grew guess hall hills hope horse hung indeed knew laid laying
  leaf love match mess mine mirror mood movie mud naked nice occur ocean page park part party pasta
  phase picture pie pizza plane plate plus porch pork preemie premature rail rain request retentive
  ride roasting sad said salad sandy sat sea seven sharing sheep shoe silly singing skirt snack
  sorry spice spider squirt stabbed star stone stood storm street stress suffering swept swing
  switched tank teddy temple toast tough treats trees twin walls wearing wife wish wondering

# Reassurances such as "eating well", "no fever" and "eye is not red" are not symptoms. They consist
# of body parts and body functions, with a normal word, a normal phrase or a denied finding.
normal_words: >
  able active adequate afebrile alert alright asymptomatic calm cheerful comfortable comfortably
  consolable content eager energetic fine gaining good great happily happy healthy hydrated intact
  interactive maintaining normal normally ok okay painless perky playful plenty reassuring settled
  smiley smiling thriving tolerating unremarkable usual vigorous vigorously well
normal_phrases: [acting like herself, back to normal, born at term, chest clear,
  chest clear on auscultation, conjunctiva clear, drinking pedialyte, eyes clear, fine in between,
  fine in the day, fine right after, formula fed, full of energy, full term, fully vaccinated,
  growing, keeping fluids down, keeping sips down, lots of energy, lots of wet diapers, lungs clear,
  moist mouth, moist mucous membranes, no other symptoms, normal temperature, nothing else,
  older sibling is sick, playing, previously healthy, recent travel, running around, sick contacts,
  sipping water, soft spot pulses, speaks in full sentences, stays pink, still has tears,
  still has wet diapers, still running around, taking sips, temperature is fine, tummy is soft,
  vaccines up to date, white of the eye is clear]
body_parts: >
  arm back body bottom chest conjunctiva ear eye face fontanelle foot hand head joint leg lip lung
  mouth neck nose periorbital respiratory skin throat tongue tummy
body_functions: >
  act after afterward appetite auscultation bear behave behavior bottle breastfeed breathe color
  consciousness development diaper drink eat energy exam examination feed fluid formula gain grow
  growth hear hydration intake look milk mood move other otherwise output pee play poop rest sleep
  smile stand still take talk vision walk weight wet
findings: >
  blister blood blue bother bruise complaint cough diarrhea discharge distress drool faint fever
  fussy hives injury itch lose pain pus rash red retraction seizure sick sore stiff stridor swollen
  temperature tender trouble vomit wheeze

# These say how much or how long, so they refine a match but cannot make one.
modifiers: >
  not less more trouble constant repeated frequent often intermittent worse better severe mild sudden
  everywhere

# Modifiers that also count for less than their rarity suggests.
weak_words: >
  across again anymore around away bad before between briefly day during each every feel fine first
  front inside keep last left look lot many month morning much near new next normal odd off one only
  other out outside over own right slight sometimes still thing things through time too two until
  usual very way week well whole yesterday yet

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
    havent, cant, cannot, couldnt, wouldnt, unable, refuse, refusal, zero, lack, denies, absence of,
    negative for, neither, nor, absent]
  less: [fewer, few, barely, reduced, decreased, poor, poorly, not much, not as much, not enough,
    not many, not as many, diminished, minimal, inadequate, limited, very little]
  trouble: [difficulty, difficult, problem, issue, hard time, hard to, increased work of]
  constant: [constantly, nonstop, not stop, continuous, persistent, endless, all the time, always]
  repeated: [repeatedly, over and over, again and again, many times, several times, multiple times]
  everywhere: [all over, all over body, all over the body, whole body, entire body, full body,
    widespread, generalized, generalised, diffuse]
  intermittent: [comes and goes, come and go, on and off, off and on, in waves, episodic]
  very: [really, super]
  lot: [loads, tons, heaps, alot, a bunch]
  worse: [worsening, worst]
  fast: [rapid, quick, quickly, faster, quicker]
  big: [large, huge, giant, bigger, enlarged, massive]
  small: [tiny]
  severe: [terrible, extreme, intense, awful, horrible]
  odd: [weird, strange, funny, unusual, abnormal]
  night: [nighttime, overnight, nightly, nocturnal]
  fever: [feverish, febrile, pyrexia, burning up, burning hot]
  temperature: [temp]
  sweat: [sweaty, perspiring, diaphoresis, diaphoretic]
  tired: [fatigue, exhausted, worn out, tiredness]
  sleepy: [drowsy, groggy, sleepier, somnolence, drowsiness, sleepiness]
  sleep: [asleep, slept, nap]
  wake: [woke, woken, waken, awaken, rouse]
  fussy: [fuss, cranky, irritable, grumpy, grizzly, whiny, whining, crabby, grouchy, unsettled,
    fussier, crankier, whinge, whingy, fretful]
  scream: [shriek, screech]
  shake: [shaky, tremble, tremor, quiver]
  shaken: [shook]
  jerk: [jerky]
  twitch: [twitchy]
  seizure: [convulsion, convulse, seizing, seize]
  vomit: [puke, barf, emesis, spew, throwing up, threw up, thrown up, throwup, upchuck, being sick,
    been sick, sick up, throw up, throwin up, chuck up, hurl]
  spitup: [spit up, spat up, posset, regurgitate]
  poop: [poo, poopy, stool, feces, faeces, bm, bms, bowel movement, bowel motion, poos, poopoo,
    dirty diaper, defecate]
  diarrhea: [diarrhoea, the runs, the squirts, squirty, loose motion]
  pee: [urine, urinate, wee, peed, pees, peepee, tinkle, wees, urinary, voiding]
  gas: [gassy, fart, flatulence, windy, toot]
  tummy: [belly, stomach, abdomen, abdominal, tum, abdo, gut]
  tummy pain: [tummyache, bellyache, stomachache]
  navel: [tummy button, bellybutton, umbilicus, umbilical, periumbilical]
  bottom: [bum, butt, buttock, backside, tush, booty, bumbum, tushy, heinie, rear end]
  anus: [anal, butthole, bumhole, perianal]
  testicle: [testis, testes, testicular]
  penis: [willy, weenie]
  vagina: [vaginal]
  diaper: [nappy]
  pain: [painful, hurt, ache, achy, ouch, owie, discomfort, pane]
  ear pain: [earache]
  tooth pain: [toothache]
  head pain: [headache]
  tooth: [teeth]
  ear wax: [earwax]
  nose: [nasal, nostril, nares]
  nose blood: [nosebleed]
  snot: [snotty, booger, bogey, boogie, boogies]
  mucus: [mucous, mucusy, mucousy, slime, slimy]
  phlegm: [phlegmy, flem]
  stuffy: [congested, stuffed up, stuffed nose, bunged up]
  wheeze: [wheezy]
  bark: [barky]
  squeak: [squeaky]
  rattle: [rattly]
  noise: [noisy, noisily]
  eyelid: [eye lid, lid]
  eyelash: [eye lash, lash]
  pink eye: [pinkeye]
  discharge: [goop, goopy, gunk, gunky, goo, gooey, icky, crud, drainage, drain, gooky, gook, gunge,
    gungy, gloopy, glop, mattery, secretions, exudate, mucopurulent]
  fontanelle: [fontanel, soft spot]
  foot: [feet]
  blood: [bloody, bleed, bled]
  swollen: [swell, puffy, puffed up, edema, oedema, edematous, puffed, ballooned]
  itch: [itchy, pruritus, pruritic, itchiness]
  crust: [crusty]
  flake: [flaky, flakey]
  scale: [scaly, scaley]
  blotch: [blotchy, splotch, splotchy, blotched]
  patch: [patchy]
  spot: [spotty, dot, speck, macule, macular]
  blister: [vesicle, vesicular, bulla, bullae, blistery]
  pus: [purulent, pussy]
  bump: [bumpy, papule, papular]
  lump: [lumpy, nub, nodule]
  pimple: [pimply, zit, pustule]
  smell: [smelly, stink, stinky, odor, odour, foul, malodorous, reek]
  gray: [grey, grayish, greyish]
  blue: [bluish, blueish]
  yellow: [yellowish, yellowy, yellower]
  green: [greenish]
  red: [reddish, reddened, erythematous, erythema, redder, hyperemia, hyperemic]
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
  bite: [bitten, bit by, got bit, bit his, bit her, bit him, bit my]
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
  sudden: [abrupt, out of nowhere, all of a sudden]
  breathe: [respiration, breather]
  faint: [pass out, black out, syncope]
  scrotum: [scrotal]
  groin: [inguinal]
  mouth: [oral, buccal]
  face: [facial]
  neck: [cervical, nuchal]
  drool: [drooly, slobber, slobbery, slaver]
  sneeze: [sneezy]
  pale: [pallor, paler, pallid, pail]
  floppy: [floppier, hypotonic, flaccid]
  loose: [looser]
  dark: [darker]
  hard: [harder]
  thin: [thinner]
  scab: [scabby]
  ooze: [oozy]
  lethargic: [lethargy, out of it]
  stop: [quit]
  constipation: [backed up]
  less pee: [little pee]
  mild rash: [light rash, faint rash]
  teething: [tooth coming in, cutting tooth]
  normal: [like herself, like himself]
  mosquito: [mozzie, skeeter]
  pacifier: [dummy, binky, paci, soother]
  crib: [cot]
  couch: [sofa, settee]
  sunken: [sunk]
  stiff: [stiffen]
  rash: [rashy]
  cough: [coughy]
  hoarse: [croaky, husky]
  squirm: [squirmy, wriggly, writhe]
  weep: [weepy]
  leak: [leaky]
  drip: [drippy]
  droop: [droopy]
  bulge: [bulgy]
  choke: [choky]
  hungry: [hunger]
  thirsty: [thirst]
  tylenol: [calpol]
  bloodshot: [blood shot]
  head: [noggin]
  clingy: [cling]
  not wake: [unrousable, unarousable]
  amoxicillin: [amoxil, amox]
  fever stop: [fever gone, fever is gone, fever has gone]
  vegetable: [veggies, veg]
  respond: [answer]
  pinprick: [pin prick]
  pinpoint: [pin point]
  television: [tv]
  walk: [ambulate]
  heavy: [heavily]
  right away: [straight away]
  throat: [pharynx, pharyngeal, oropharynx]
  tonsil: [tonsillar]
  gum: [gingiva, gingival]
  repetitive: [stereotyped, stereotypy]
  bruise: [ecchymoses]
  better: [improving]
  bring: [brought]

# A typed word also matches each other word of its line, at a lower weight.
related:
  - [not, less, trouble, stop, lose]
  - [very, severe, lot]
  - [trouble, struggle, labored]
  - [constant, repeated, frequent, often]
  - [fever, temperature]
  - [feed, eat, drink, breastfeed, bottle, appetite]
  - [food, eat, meal, solids]
  - [swallow, ate, drank, ingest, gulp, sip, consume]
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
  - [pull, tug, grab, rub, bat, yank, touch, poke, dig, clutch, swat]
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
  - [spell, fit, bout, burst, attack]
  - [sunken, sink, dip, cave, dent, hollow]
  - [stuck, wedged, lodged, trapped]
  - [spill, pour, splash]
  - [ring, circle, round]
  - [spread, expand]
  - [wrapped, wound, tangled]
  - [squeak, whistle]
  - [talk, word, speech, say, babble]

# A typed word also matches its key, at a lower weight, but not the reverse.
categories:
  vomit: [throw, threw]
  food: [peanut, nut, egg, dairy, yogurt, cheese, wheat, soy, fish, shrimp, sesame, strawberry,
    banana, avocado, oat, oatmeal, rice, cereal, grape, popcorn, carrot, apple, cashew, dinner,
    lunch, almond, walnut, pistachio, tahini, hummus, salmon, crab, kiwi, mango, tomato, hotdog,
    candy, cracker, cookie, bread, pasta, chicken, meat, snack, breakfast]
  feed: [formula, milk, breast]
  medicine: [antibiotic, amoxicillin, penicillin, augmentin, cefdinir, tylenol, acetaminophen,
    paracetamol, ibuprofen, motrin, advil, aspirin, benadryl, melatonin, vitamin, pill, tablet,
    capsule, cephalexin, keflex, azithromycin, bactrim, zyrtec, claritin, opioid, oxycodone,
    antidepressant, syrup]
  chemical: [bleach, detergent, cleaner, sanitizer, gasoline, antifreeze, pesticide, perfume,
    polish, lysol, windex, clorox, ammonia, kerosene, solvent, thinner, fertilizer, mothball,
    nicotine, fuel, drano, shampoo, vodka]
  object: [bead, pea, bean, lego, toy, marble, pebble, rock, raisin, corn, eraser, crayon, sticker,
    stone, foam, playdough, seed]
  coin: [penny, nickel, dime, quarter]
  sharp: [pin, needle, screw, tack, staple, toothpick, earring]
  animal: [dog, cat, puppy, kitten, hamster, raccoon, squirrel, rat, rabbit, pet, ferret, skunk,
    fox, monkey, mouse]
  insect: [mosquito, flea, ant, spider, bedbug, gnat]
  bee: [wasp, hornet, yellowjacket]
  bed: [couch, chair, crib, table, stroller, highchair, counter, bouncer, bassinet, swing, bench,
    ottoman, slide, bike]
  burn: [scald, stove, oven, coffee, tea, boiling, radiator, kettle, soup, pan, grill, heater,
    fireplace, straightener, candle, noodles]
  face: [cheek, chin, forehead]
  body: [torso, trunk, chest, back, tummy]
  leg: [thigh, knee, shin, calf, ankle, hip, foot]
  arm: [elbow, wrist, shoulder, forearm]
  joint: [knee, ankle, elbow, wrist, hip]
  hand: [palm, finger, fist]
  finger: [thumb]
  foot: [sole, toe, heel]
  tooth: [molar]
  nail: [toenail, fingernail]
  pool: [pond, lake, tub, bathtub, river]
  green: [spinach, pesto, lime]
  car: [truck, van, bus, vehicle, motorcycle, tractor]
  dresser: [bookshelf, bookcase, furniture, television, wardrobe, cabinet]
  plant: [foxglove, oleander, lily, holly, yew, nightshade, philodendron, daffodil, mistletoe,
    azalea]
