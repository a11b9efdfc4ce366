- id: poor-appetite
  name: Poor feeding or eating less
  body_area: feeding
  age_bands: [0-3m, 3-12m, 1-3y]
  common_in: [0-3m, 3-12m, 1-3y]
  synonyms:
    [poor appetite, not eating, eating less, off food, not hungry, loss of appetite, feeding less,
     poor feeding, not feeding well, taking less milk, not finishing bottles, won’t eat,
     shorter feeds, drinking less, decreased appetite, off her feeds, not interested in food,
     refusing food, not eating much, skipping feeds, taking half the usual bottles,
     not interested in feeding, only picks at food, only takes a few ounces, no appetite,
     slow to feed, not drinking much, anorexia, poor oral intake, eating or drinking less,
     reduced feeding, feeding poorly, won’t touch food, appetite is down, off his milk,
     pushes food away, less interested in the bottle, picking at food, eats only a little,
     not nursing well, won’t finish feeds, doesn’t want to eat, feeding badly, weak appetite,
     drank fewer mL than usual]

- id: refusing-feeds
  name: Refusing to feed or drink
  description: Has turned down two or more feeds, or nearly all drinks.
  body_area: feeding
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [refusing feeds, won’t feed, won’t drink, refusing bottle, refusing the breast, won’t nurse,
     not drinking, refuses fluids, stopped feeding, won’t take anything, missed several feeds,
     not feeding at all, won’t take milk, nursing strike, won’t take bottle, feeding refusal,
     won’t eat or drink, won’t drink anything, pushes bottle away, refusing to drink,
     won’t take the breast, won’t swallow any fluids, hasn’t fed all day, won’t eat at all,
     refusing to eat anything]
  red_flags:
    - age_bands: [0-3m]
      first_action: go_to_er
      title: A young baby who won’t feed needs care now
      instruction: >-
        Go to the ER now if your baby has refused two feeds in a row. At this age it can be the
        first sign of a serious infection.

- id: weak-suck
  name: Weak suck
  description: Sucks much more weakly than before.
  body_area: feeding
  age_bands: [0-3m, 3-12m]
  synonyms:
    [weak sucking, poor suck, can’t suck, too weak to feed, barely sucking, feeble suck,
     milk dribbles out, lost her suck, not sucking properly, can’t hold pacifier,
     sucking weaker than before, no strength to nurse, falls asleep after a few sucks,
     trouble sucking, too weak to drink, too tired to nurse, won’t suck, too tired to feed]
  red_flags:
    - age_bands: [0-3m]
      first_action: go_to_er
      title: A weak suck at this age needs care now
      instruction: >-
        Go to the ER now. A young baby who is too weak to suck may have an infection, low blood
        sugar or dehydration.

- id: latch-trouble
  name: Trouble latching
  body_area: feeding
  age_bands: [0-3m, 3-12m]
  synonyms:
    [poor latch, won’t latch, shallow latch, slips off the breast, clicking when feeding,
     painful breastfeeding, sore nipples, can’t stay latched, feeds take forever, chomps on nipple,
     breastfeeding problems, difficulty nursing, keeps unlatching, cracked nipples,
     pops off the breast, nursing hurts, can’t stay on the breast]

- id: fussy-during-feeds
  name: Cries during or after feeds
  body_area: feeding
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [fussy during feeds, pulls off the breast crying, screams when feeding, cries after eating,
     fights the bottle, uncomfortable after feeds, fussy after feeding, pain with feeding,
     squirms while nursing, cries when sucking, irritable after bottles, pulls away from bottle]

- id: back-arching
  name: Arches back with feeds
  body_area: feeding
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [arching back, arches after eating, back arching, arches and cries,
     throws head back when feeding, stiffens during feeds, bends backward, heartburn, silent reflux,
     arches away from bottle, sour face after feeds, acid reflux, opisthotonos]

- id: coughing-with-feeds
  name: Coughs or sputters during feeds
  body_area: feeding
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [coughs when feeding, sputters on milk, chokes on milk, gags on bottle, splutters at the breast,
     coughs when drinking, gulping and coughing, wet voice after feeds, gurgles after drinking,
     choking during feeds, fast letdown, milk comes out of nose, choked on water,
     sputtered on a drink, chokes on the bottle]

- id: sweating-with-feeds
  name: Sweats or tires out during feeds
  body_area: feeding
  age_bands: [0-3m, 3-12m]
  synonyms:
    [sweating while feeding, sweaty during feeds, tires during feeds, breathless when feeding,
     out of breath while nursing, pants during bottle, stops feeding to breathe,
     exhausted by feeding, forehead sweats when eating, breathes fast with feeds,
     clammy when nursing, tires easily when feeding, diaphoresis with feeds,
     sweaty head when eating, sweaty and out of breath feeding]

- id: always-hungry
  name: Hungry all the time
  body_area: feeding
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [always hungry, cluster feeding, feeding constantly, wants to feed every hour, never satisfied,
     hungry after vomiting, eating more than usual, ravenous, growth spurt, nursing nonstop,
     increased appetite, hungry right after throwing up, wants to eat again right away,
     still hungry, starving, hungry again, ate too much]

- id: picky-eating
  name: Picky eating
  body_area: feeding
  age_bands: [3-12m, 1-3y]
  synonyms:
    [picky eater, fussy eater, only eats a few foods, refuses vegetables, won’t try new foods,
     selective eating, throws food, food jags, only wants milk, mealtime battles, refuses solids,
     drinks lots of cow’s milk, faddy eater, only eats crackers and pasta, only eats certain foods,
     only wants snacks, drinks a lot of milk, turns down foods, refuses new foods, won’t eat meat,
     fussy about food, eats like a bird, only eats carbs, only eats, will only eat bread]

- id: gagging-on-solids
  name: Gags on solid food
  body_area: feeding
  age_bands: [3-12m, 1-3y]
  synonyms:
    [gagging, gags on lumps, gags on textures, spits out solids, can’t handle chunks,
     only eats purees, holds food in cheeks, texture aversion, retches on finger food, won’t chew,
     strong gag reflex, gags when eating]

- id: reaction-after-food
  name: Reaction soon after a food
  description: Began within 2 hours of eating it.
  body_area: feeding
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [allergic reaction to food, reaction after peanut butter, reaction to egg, rash after eating,
     just ate a new food, food allergy, itchy mouth after eating, after eating nuts,
     reaction to milk, flushed after eating, reaction to formula, ate shellfish,
     tried peanut for the first time, peanut exposure, ate a nut, blotches on face after egg,
     rash after a new food, red face after eating peanut, rash after milk, itchy after eating,
     rash around mouth after a food, rash after peanut butter]

- id: delayed-vomiting-after-food
  name: Heavy vomiting hours after a food
  description: Starts 1 to 4 hours after the same food each time.
  body_area: feeding
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [vomits two hours after eating, vomiting after rice cereal, vomits every time she eats oats,
     FPIES, delayed vomiting, vomiting hours after new food, throws up after the same food,
     profuse vomiting after solids, vomits hours after formula, sick a few hours after egg,
     vomiting 2 hours after a new food, vomits after soy]

- id: hiccups
  name: Hiccups
  body_area: feeding
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [hiccup, hiccoughs, hiccuping, hiccups after feeds, frequent hiccups, keeps hiccuping,
     hiccups all the time, hiccups won’t stop, singultus, hics, wet hiccups, daily hiccups]
