- id: fewer-wet-diapers
  name: Fewer wet diapers
  body_area: urine_genitals
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [less pee, peeing less, fewer wet nappies, drier diapers, not many wet diapers, decreased urine,
     not peeing much, low urine output, light diapers, less wet diapers, barely peeing,
     little urine, dry diapers, dry nappies, oliguria, only two wet diapers today,
     only 3 wet diapers, hardly any wet diapers, diapers barely damp, peeing less than usual]

- id: no-urine
  name: No pee or wet diaper for 8 hours
  body_area: urine_genitals
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [no wet diapers, not peeing, no urine, dry diaper for 8 hours, no wet diaper in 12 hours,
     hasn’t peed all day, no wet nappy, stopped peeing, no wee, dry all day, anuria, can’t pee,
     no pee since last night, only one wet diaper today, dry diaper since last night,
     dry diaper all day, hasn’t peed, no pee today, no wet diaper since morning,
     hasn’t had a wet diaper]
  red_flags:
    - age_bands: [0-3m]
      first_action: go_to_er
      title: Losing fluid at this age needs emergency care
      instruction: >-
        Go to the ER now. A young baby who is losing fluid can become seriously dehydrated within
        hours.

- id: frequent-urination
  name: Peeing much more than usual
  body_area: urine_genitals
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [peeing a lot, frequent urination, heavy diapers, soaking through diapers, weeing all the time,
     polyuria, more wet diapers, flooding diapers, heavy nappies, constant peeing,
     leaking diapers every night, very wet diapers, excessive urination, urinary frequency,
     peeing very often, soaking diapers, going to the potty a lot]

- id: wetting-accidents
  name: New wetting accidents
  description: After being dry.
  body_area: urine_genitals
  age_bands: [1-3y]
  synonyms:
    [wetting pants, potty accidents, bedwetting, wetting again, potty training regression,
     pee accidents, can’t hold pee, urgent need to pee, wetting the bed, incontinence,
     rushing to the potty, damp underwear]

- id: painful-urination
  name: Pain when peeing
  body_area: urine_genitals
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [cries when peeing, hurts to pee, burning urine, painful urination, stings to wee, dysuria,
     screams when urinating, holds pee in, grabs diaper when peeing, says pee hurts, afraid to pee,
     pain when weeing, burns when she pees]

- id: smelly-urine
  name: Smelly or cloudy pee
  body_area: urine_genitals
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [smelly urine, foul smelling urine, cloudy urine, strong smelling pee, stinky pee, smelly wee,
     fishy urine, bad smelling wet diaper, murky pee, urine odor, milky urine, pee smells funny]

- id: blood-in-urine
  name: Blood in pee
  body_area: urine_genitals
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [blood in urine, bloody urine, red urine, pink pee, hematuria, cola colored urine,
     tea colored urine, blood in wee, peeing blood, brown urine, red pee, smoky urine]

- id: dark-urine
  name: Dark yellow pee
  body_area: urine_genitals
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [dark urine, dark pee, concentrated urine, amber urine, deep yellow urine, dark wee,
     urine stains diaper yellow, strong yellow pee, dark wet diapers, honey colored pee,
     orange urine, darker pee than usual]

- id: brick-dust-urine
  name: Orange or pink powder in the diaper
  body_area: urine_genitals
  age_bands: [0-3m, 3-12m]
  synonyms:
    [brick dust, urate crystals, orange stain in diaper, pink stain in diaper, orange crystals,
     rust colored spot in diaper, salmon colored stain, reddish powder in nappy,
     orange spot in nappy, pink powder, peach stain, crystals in diaper]

- id: weak-urine-stream
  name: Weak or dribbling pee stream
  body_area: urine_genitals
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [weak stream, dribbling urine, strains to pee, thin stream, pee sprays, pee only drips,
     poor urine stream, pushes to wee, stream points upward, stop start stream, takes long to pee,
     trickle of pee]

- id: groin-bulge
  name: Soft bulge in the groin
  description: Comes and goes, often with crying.
  body_area: urine_genitals
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [groin bulge, lump in groin, inguinal hernia, groin swelling when crying,
     bulge that comes and goes, hernia, bulge near scrotum, lump in diaper crease, bulge in labia,
     soft groin lump, bulge above privates, swelling in groin, lump appears when crying,
     bulge gets bigger with straining, lump goes back in, lump disappears when calm,
     lump can be pushed back, reducible bulge, inguinal swelling, lump by scrotum pops out,
     lump comes and goes with crying]

- id: hard-groin-lump
  name: Hard, painful bulge in groin or navel
  body_area: urine_genitals
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [hard lump in groin, painful groin lump, hernia won’t go back in, stuck hernia, red groin bulge,
     incarcerated hernia, strangulated hernia, purple bulge, tender groin swelling,
     firm bulge won’t push in, hernia turned hard, hard painful belly button bulge,
     bulge won’t go away, lump won’t go back in, can’t push the bulge back, lump is hard and red,
     irreducible hernia]
  red_flags:
    - age_bands: [0-3m, 3-12m, 1-3y]
      first_action: go_to_er
      title: A hard, painful bulge needs care now
      instruction: >-
        Go to the ER now. A loop of bowel may be trapped. Don’t push on the bulge, and give nothing
        to eat or drink.

- id: swollen-scrotum
  name: Swollen scrotum, not painful
  body_area: urine_genitals
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [swollen scrotum, hydrocele, one testicle bigger, fluid around testicle, big scrotum,
     swollen balls, painless scrotal swelling, enlarged testicle, puffy sack, swollen testicle,
     scrotum like a water balloon, lopsided scrotum, one side of scrotum is bigger,
     scrotal swelling]

- id: painful-testicle
  name: Painful or discolored testicle
  body_area: urine_genitals
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [testicle pain, painful swollen testicle, red swollen scrotum, purple scrotum, tender testicle,
     hard testicle, testicular torsion, balls hurt, cries when scrotum touched, dark scrotum,
     twisted testicle, sudden scrotal swelling, blue testicle, swollen purple testicle,
     one testicle red and hard, acute scrotal swelling, one testicle is hard and dark]
  red_flags:
    - age_bands: [0-3m, 3-12m, 1-3y]
      first_action: go_to_er
      title: A painful testicle is an emergency
      instruction: >-
        Go to the ER now, and give nothing to eat or drink. A twisted testicle has to be treated
        within hours.

- id: missing-testicle
  name: Can’t feel a testicle
  body_area: urine_genitals
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [undescended testicle, missing testicle, empty scrotum, only one testicle,
     testicle hasn’t dropped, cryptorchidism, retractile testicle, testicle goes up,
     one ball missing, flat scrotum, testicle not down, testis comes and goes]

- id: red-penis-tip
  name: Red or sore tip of the penis
  body_area: urine_genitals
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [red penis, swollen foreskin, sore penis, balanitis, pus under foreskin, sore willy,
     penis discharge, inflamed foreskin, swollen penis tip, penis hurts, red foreskin,
     irritated penis]

- id: stuck-foreskin
  name: Foreskin stuck pulled back
  body_area: urine_genitals
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [foreskin stuck, paraphimosis, foreskin won’t go forward, foreskin trapped behind head,
     tight ring behind tip of penis, retracted foreskin swollen, penis tip turning purple,
     can’t pull foreskin back down, foreskin stuck behind glans, donut swelling on penis,
     blue penis tip, foreskin strangling penis]
  red_flags:
    - age_bands: [0-3m, 3-12m, 1-3y]
      first_action: go_to_er
      title: A stuck foreskin needs care now
      instruction: >-
        Go to the ER now. The tight ring can cut off blood flow. Don’t force it forward.

- id: tight-foreskin
  name: Foreskin doesn’t pull back
  body_area: urine_genitals
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [tight foreskin, phimosis, foreskin won’t retract, foreskin balloons when peeing,
     white lump under foreskin, smegma, narrow foreskin opening, foreskin attached,
     penile adhesions, can’t clean under foreskin, non retractile foreskin, pearls under foreskin]

- id: circumcision-concern
  name: Circumcision looks sore
  body_area: urine_genitals
  age_bands: [0-3m, 3-12m]
  synonyms:
    [circumcision healing, yellow film on circumcision, red after circumcision,
     swollen circumcision, spot of blood from circumcision, circumcision scab, Plastibell ring,
     just circumcised, tender after circumcision, raw tip after circumcision, circ site,
     yellow crust on penis]

- id: circumcision-complication
  name: Circumcision with pus or bleeding
  description: Pus, a bad smell, spreading redness, or more than a few drops of blood.
  body_area: urine_genitals
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [infected circumcision, circumcision oozing, circumcision bleeding, pus from circumcision,
     smelly circumcision, redness spreading from circumcision, circumcision getting worse,
     Plastibell slipped down the shaft, circumcision ring stuck,
     blood soaked diaper after circumcision, circumcision wound opened, dark tip after circumcision]

- id: vulvar-redness
  name: Red or itchy vulva
  body_area: urine_genitals
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [red vulva, itchy vagina, sore privates, vaginal redness, vulvitis, scratching privates,
     irritated labia, sore after bubble bath, vaginal itching, red down there, sore vulva,
     vulvovaginitis]

- id: vaginal-discharge
  name: Vaginal discharge or spotting
  body_area: urine_genitals
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [vaginal discharge, white discharge from vagina, blood from vagina, mini period, false menses,
     vaginal bleeding, mucus from vagina, discharge in underwear, newborn period, pink discharge,
     smelly discharge from privates, bloody discharge in baby girl]

- id: fused-labia
  name: Labia look stuck together
  body_area: urine_genitals
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [labial adhesion, fused labia, vagina looks closed, labia joined, vaginal opening covered,
     labial fusion, inner lips stuck, can’t see vaginal opening, thin line across vulva,
     sealed labia, skin grown over vagina, labia won’t separate]
