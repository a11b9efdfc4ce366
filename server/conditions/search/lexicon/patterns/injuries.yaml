classes:
  # Listed so that "fell asleep" and "head cold" do not match.
  unrelated: [fell ill, fell sick, head cold, head lice, toy car, toy truck, toy snake, car seat,
    cradle cap, umbilical cord, cord stump, fire ant, heat rash, prickly heat, fell out, left ear,
    left eye, left arm, left leg, window seat]
  fell: [fell, fall off, fell out of, fell out the, fell out a, dropped him, dropped her,
    dropped the baby, dropped my baby, toppled, plunged, launched, flew off, jumped off, went over,
    rolled down, faceplanted, took a header]
  hit: [hit, bang, banged, bump, bonk, whack, smack, knock, slam, crack, smash, bash, struck, conk,
    clonk, kicked]
  head: [head, skull, forehead, temple, headfirst]
  height: [stairs, staircase, downstairs, flight, window, balcony, roof, ladder, deck, bunk, loft,
    counter, countertop, worktop, kitchen island, changing table, shopping cart, grocery cart,
    high chair, highchair, my shoulders, dads shoulders, top of the slide, second floor]
  vomited: [vomit, was sick]
  altered: [unconscious, faint, knocked out, unresponsive, not respond, not wake, hard to wake,
    lost consciousness, loss of consciousness, dazed, confused, sleepy, lethargic, floppy,
    went limp, seizure, wobbly, unsteady, slurring, acting odd, acting off, not acting right,
    not stay awake, not walk straight, eyes rolled]
  car: [car, suv, pickup, atv, lawnmower, mower, golf cart]
  collided: [ran over, run over, backed over, backed into, reversed over, reversed into, crash,
    wreck, collision, rolled over]
  dresser: [dresser, drawers, shelf, shelves, mirror]
  pool: [pool, bath, bathwater, water, hot tub, ocean, sea, creek, canal, bucket]
  deep_water: [in the pool, into the pool, in the pond, into the pond, in the lake, into the lake,
    in the river, into the river, in the hot tub, into the hot tub, in the creek]
  submerged: [went under, slipped under, slid under, was under, sank, submerged, face down,
    facedown, underwater, floating]
  electricity: [outlet, socket, power strip, power cord, extension cord, electrical, electric,
    charger, cable, wire, lamp cord]
  shocked: [shock, zap, jolt, spark, electrocuted]
  inserted: [stuck, poked, shoved, jammed, put, bit through, chewed through]
  bitten: [bite, bit, sting, tagged, got him, got her]
  venomous_animal: [snake, rattlesnake, copperhead, cottonmouth, moccasin, viper, adder, scorpion,
    black widow, recluse]
  inhaled: [inhaled, breathed in, exposed to, full of, filled with]
  fumes: [smoke, fumes, exhaust, monoxide, chlorine, ammonia, bleach, propane]
  detector: [co alarm, co detector, co2 alarm, monoxide alarm, monoxide detector, gas alarm,
    gas stove, gas hob]
  sounding: [went off, going off, beeping, sounding, left on, leaking]
  engine: [generator, car running, engine running, charcoal]
  indoors: [garage, indoors, inside, basement, in the house, tent]
  left: [left, forgot, forgotten, locked, trapped, shut]
  heat: [heat, in the sun, overheated, hot day, heatwave]
  cord: [cord, string, rope, strap, ribbon, necklace, scarf, belt, drawstring, lanyard, leash]
  neck: [around neck, around his neck, around her neck, around the neck, round his neck,
    round her neck, by the neck]

patterns:
  serious-head-injury:
    - hit|fell head ... altered
    - fell ... altered
    - altered ... hit|fell head
  vomiting-after-head-injury:
    - hit|fell head ... vomited
    - head hit ... vomited
    - fell ... vomited
    - vomited ... hit|fell head
  high-fall:
    - fell height
    - hit|collided car
    - car hit|collided
    - dresser fell
  near-drowning:
    - submerged pool|deep_water
    - pool|deep_water ... submerged
    - fell deep_water
  electric-shock:
    - inserted|shocked electricity
    - electricity ... shocked
  venomous-bite:
    - venomous_animal ... bitten|hit
    - bitten|hit ... venomous_animal
  smoke-exposure:
    - inhaled fumes
    - detector sounding
    - engine indoors
  heatstroke-signs:
    - left car
    - heat ... altered
    - altered ... heat
  strangled-or-smothered:
    - cord|electricity neck
