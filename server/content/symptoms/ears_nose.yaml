- id: runny-nose
  name: Runny nose
  body_area: ears_nose
  age_bands: [0-3m, 3-12m, 1-3y]
  common_in: [3-12m, 1-3y]
  synonyms:
    [snotty nose, sniffles, snot, nose running, drippy nose, clear mucus from nose, has a cold,
     cold symptoms, head cold, streaming nose, rhinorrhea, nasal discharge, clear runny nose,
     recent cold, coryza, boogers, had a cold last week, just got over a cold, had a virus recently,
     cold for a few days, runny nose for 2 days, runny nose for a week, rhinitis, nose is dripping,
     sniffly, upper respiratory infection, URI, caught a cold, recent viral illness,
     getting over a cold, rhinorrhoea, watery nose, mucus in nose, clear snot, nose is streaming,
     runny nose and cough]

- id: stuffy-nose
  name: Stuffy nose or congestion
  body_area: ears_nose
  age_bands: [0-3m, 3-12m, 1-3y]
  common_in: [0-3m, 3-12m]
  synonyms:
    [congestion, congested, blocked nose, nasal congestion, stuffed up, bunged up, snuffles,
     clogged nose, plugged nose, can’t breathe through nose, snuffly, stuffy, stuffy head,
     nasal obstruction, sounds stuffy, snuffly nose]

- id: sneezing
  name: Sneezing
  body_area: ears_nose
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [sneezes, sneezy, keeps sneezing, sneezing fits, sneezing a lot, achoo, sneezes outside,
     morning sneezing, sneezes around pets, constant sneezing, sneezing attacks, sneezes in a row]

- id: thick-nasal-mucus
  name: Thick yellow or green snot
  body_area: ears_nose
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [green snot, yellow snot, thick snot, green mucus from nose, thick nasal discharge,
     green runny nose, yellow nasal mucus, green boogers, gunky nose, purulent nasal discharge,
     catarrh, crusty nose]

- id: lingering-runny-nose
  name: Runny or stuffy nose over 10 days
  body_area: ears_nose
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [cold won’t go away, runny nose for two weeks, runny nose for weeks, cold for more than 10 days,
     congested for weeks, constant runny nose, cold getting worse again, always congested,
     chronic congestion, sinus infection, sinus pressure, green snot for two weeks, lingering cold,
     thick nasal discharge for two weeks, facial pain]

- id: itchy-nose
  name: Itchy nose
  body_area: ears_nose
  age_bands: [3-12m, 1-3y]
  synonyms:
    [rubbing nose, nose itches, allergic salute, wrinkling nose, hay fever, seasonal allergies,
     nose twitching, picking nose, crease across nose, pollen allergy, scratching nose, tickly nose,
     has allergies]

- id: one-sided-nasal-discharge
  name: Smelly discharge from one nostril
  body_area: ears_nose
  age_bands: [3-12m, 1-3y]
  synonyms:
    [one nostril running, foul smell from nose, smelly nose, stinky snot,
     discharge from one side of nose, bad smelling nasal discharge, pus from one nostril,
     one nostril blocked, bloody mucus from one nostril, unilateral nasal discharge,
     green snot on one side, nose stinks, one side of the nose is runny, runny on one side,
     bad smell from nose]

- id: nosebleed
  name: Nosebleed
  body_area: ears_nose
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [bloody nose, nose bleeding, blood from nose, epistaxis, nose bleed, blood in snot,
     dried blood in nostril, blood on pillow, frequent nosebleeds, bloody boogers,
     bleeds after nose picking, nosebleed that stopped, nose bled for a few minutes]

- id: object-in-nose
  name: Something stuck in the nose
  body_area: ears_nose
  age_bands: [3-12m, 1-3y]
  synonyms:
    [object in nose, bead up nose, put something up her nose, pea in nostril, food up nose,
     toy in nose, foreign body in nose, raisin up nose, tissue in nostril, shoved something in nose,
     bean in nose, Lego up nose]

- id: ear-pulling
  name: Pulling at or tugging an ear
  body_area: ears_nose
  age_bands: [0-3m, 3-12m, 1-3y]
  common_in: [3-12m]
  synonyms:
    [ear pulling, tugging ear, rubbing ear, grabbing ears, batting at ear, touching ears,
     scratching ear, playing with ears, finger in ear, itchy ear, yanking ear, poking ear,
     digging in ear, hitting ear, sticking finger in ear, messing with ear, swatting at ear,
     fiddling with ear, pulls ears, clutching ear]

- id: ear-pain
  name: Ear pain
  body_area: ears_nose
  age_bands: [0-3m, 3-12m, 1-3y]
  common_in: [1-3y]
  synonyms:
    [earache, ear hurts, sore ear, ear ache, holding ear and crying, ear infection, otalgia,
     says ear hurts, cries when lying down, painful ear, owie in ear, worse lying flat,
     ear pressure, holding ear, screams when laid flat, bulging eardrum, red tympanic membrane,
     frequent ear infections]

- id: ear-drainage
  name: Ear drainage (fluid or pus)
  body_area: ears_nose
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [ear drainage, ear discharge, pus from ear, runny ear, leaking ear, fluid coming out of ear,
     smelly ear, yellow fluid from ear, otorrhea, blood from ear, crusty ear, oozing ear,
     gunk from ear, wet ear, gunk on pillow from ear, burst eardrum]

- id: ear-tender-to-touch
  name: Ear hurts when touched
  body_area: ears_nose
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [pain when ear is pulled, tender outer ear, swimmer’s ear, ear pain after swimming,
     red ear canal, swollen ear canal, cries when I touch ear, sore earlobe, won’t let me touch ear,
     hurts to wiggle ear, ear sore after pool, red outer ear]

- id: swelling-behind-ear
  name: Red swelling behind the ear
  description: The ear may be pushed forward.
  body_area: ears_nose
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [swelling behind ear, ear sticking out, red behind the ear, ear pushed forward,
     tender bone behind ear, mastoid swelling, painful lump behind ear, one ear protruding,
     hot behind ear, boggy behind ear, mastoiditis, puffy behind ear, postauricular swelling,
     tender behind the ear, ear pushed out]
  red_flags:
    - age_bands: [0-3m, 3-12m, 1-3y]
      first_action: go_to_er
      title: Swelling behind the ear needs care now
      instruction: >-
        Go to the ER now. Red, tender swelling here can mean that an ear infection has spread to the
        bone.

- id: earwax
  name: Earwax buildup
  body_area: ears_nose
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [earwax, ear wax, waxy ears, brown stuff in ear, wax plug, cerumen, orange wax,
     ear blocked with wax, dirty ears, hard wax, sticky wax, flaky wax]

- id: object-in-ear
  name: Something stuck in the ear
  body_area: ears_nose
  age_bands: [3-12m, 1-3y]
  synonyms:
    [object in ear, bead in ear, put something in his ear, bug in ear, insect in ear,
     foreign body in ear, food in ear, toy in ear, cotton stuck in ear, pebble in ear, paper in ear,
     popcorn kernel in ear]

- id: hearing-concern
  name: Doesn’t seem to hear well
  body_area: ears_nose
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [hearing loss, not hearing, doesn’t startle at loud noise, doesn’t turn to sound,
     muffled hearing, turns TV up, failed hearing test, deaf, hard of hearing,
     not responding to sounds, blocked ears, glue ear, trouble hearing,
     doesn’t react to loud sounds, ignores noises, doesn’t turn to my voice,
     asks me to repeat myself, doesn’t respond to noises]
