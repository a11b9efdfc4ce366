classes:
  # Listed so that "drank milk with Tylenol" and "ate after her Motrin" do not match.
  food: [milk, formula, juice, water, pedialyte, food, solids, breastmilk, tea, fluids, blueberry,
    raspberry, fruit, vegetable, gummy bears, soup, pizza, spinach, lettuce, salad, smoothie,
    gatorade, soda, lemonade, similac, kendamil, aptamil, pediasure, electrolyte, ebm, puree, ounce,
    oz, enfamil]
  unrelated: [after, before, since, 'on', despite, well, fine, ok, okay, normally, less, better,
    need, takes, for, rash, fever, vomit, diarrhea, poop, wipe, poison ivy, poison oak,
    food poisoning, sun poisoning, spit out, spat out, doubled over, iron rich, low iron,
    half a dose, half the dose, acid reflux]
  gave: [gave, give, given, administered]
  took: [took, taken, had, got, received]
  ingested: [ate, eat, drank, drink, swallow, ingest, ingestion, consume, chug, gulp, guzzle,
    downed it, downed a, downed the, downed half, necked half, swig, slurp, sip, sip on, gobble,
    scarf, scoff, wolfed, devour, munch, munch on, chomp, chomp on, crunch, chew, chew on, suck,
    suck on, lick, taste, bit into, bite into, bit open, bit a, bite of, nibble on, nibble the,
    nibble a, nibble some, snack on, polished off, knocked back, necked a, necked the, mouthful,
    helped himself, helped herself, ate a few, swallowed a few]
  accessed: [accessed, got into, get into, gotten into, been into, been at, got in to, got at,
    got in the, got in my, got to the, broke into, raided, found him with, found her with,
    found with, found baby with, caught him with, caught her with, found him holding,
    found her holding, playing with, hands on, unscrewed, took my, got my, had my, had a go at]
  left: [left, dropped, spilled]
  in_mouth: [in mouth, in his mouth, in her mouth, into his mouth, into her mouth, out of his mouth,
    out of her mouth, around his mouth, around her mouth, on his breath, on her breath,
    on his tongue, on her tongue]
  in_eye: [in eye, in the eye, in his eye, in her eye, into eye, into his eye, into her eye,
    in both eyes, in one eye, in babys eye]
  missing: [is missing, are missing, went missing, empty, emptied, open, cap off, cap is off,
    cap was off, lid off, lid was off, is gone, are gone, unaccounted]
  excess: [excessive, overdose, double, triple, extra, wrong, handful, fistful, bunch of, lots of,
    whole, entire, half a, half the, half of the, rest of the, most of the, all of the,
    more than prescribed, more than the, more than recommended, too big, too high a, too strong,
    too soon, too early, too often, too close, twice the, twice as much, adult, adult strength,
    grown up, back to back, together, way more, than i should, than we should, than i meant,
    doubled up on]
  container: [bottle of, tube of, jar of, tub of, can of, vial of, blister pack of, strip of]
  twice: [twice, two doses, 2 doses, again after, in hours, in minutes, in 0m10, within hours,
    within minutes, within 0m10]
  both: [both gave, each gave, also gave, both dosed, already gave, already given]
  mistake: [accidentally, accidently, by accident, on accident, mistake, mistakenly, mixed up,
    mix up, misread, messed up, miscalculated, mismeasured, not realize, not realise, oops]
  instead: [instead, rather than, in place of, supposed to, meant to, should have, shouldve,
    should be, should only, label says, bottle says]
  owner: [grandma, grandpa, granny, nana, grandad, grandmother, grandfather, of my, him my, her my,
    dogs, cats, someone elses, brothers, sisters, husbands, dads, moms, mums]
  small_count: [0, 1, 2, 3, 4, 5, 6, 7, one, two, three, four, five, six, seven, several, couple,
    a few, 1 25, 3 75, 1 875]
  large_count: [8, 9, 10, 11, 12, 13, 14, 15, 16, 17, 18, 19, 20, 25, 30, eight, nine, ten, twelve,
    fifteen, twenty, dozen]
  volume: [ml, mls, mil, milliliter, millilitre, cc]
  dose: [dose, dosage, mg, mcg, milligram, teaspoon, tablespoon, tsp, tbsp, syringe, dropper,
    dropperful, capful, strength, concentration, units]
  medicine: [medicine, antihistamine, antacid, laxative, decongestant, sedative, steroid,
    supplement, multivitamin, prenatal, suppository, birth control, blood thinner, beta blocker,
    statin, muscle relaxer, sleep aid, fever reducer, pain killer, pain reliever, cough mixture,
    eye drops, cough drops, teething gel, diaper cream, rash cream, ointment, vapor rub, vaporub,
    icy hot, tiger balm, little remedies, little fevers, little tummys, mommys bliss, ms contin,
    wal dryl, wal zyr, wal itin, aller tec, aller chlor, neo synephrine, theo 24, pin x, fer in sol,
    tri vite, iron, fluoride, triple paste, zinc oxide, ex lax, pedia lax, gas x, vi sol, z pak,
    gripe water, milk of magnesia, cannabis, marijuana, thc, cbd, edible, weed, pot brownie,
    cocaine, heroin, meth, ecstasy, kratom, ozempic, lipitor, atorvastatin, eliquis, trazodone,
    seroquel, cymbalta, effexor, flexeril, midol, infant drops, enfamil d vi sol,
    enfamil fer in sol, enfamil poly vi sol]
  pill: [pill, tablet, capsule, caplet, gummy, gummies, chewable, softgel, gel cap, tabs]
  chemical: [chemical, poison, cleaning, disinfectant, degreaser, descaler, softener, laundry pod,
    tide pod, dishwasher pod, dishwasher tablet, dishwasher tab, washing pod, laundry capsule,
    washing powder, washing up liquid, dish soap, rinse aid, pine sol, pinesol, febreze, oxiclean,
    ajax, comet, dettol, cascade, purell, mr clean, air freshener, diffuser, toilet gel,
    toilet block, essential oil, lamp oil, baby oil, motor oil, tea tree oil, eucalyptus,
    peppermint oil, lavender oil, wintergreen, lighter fluid, washer fluid, wiper fluid,
    brake fluid, torch fluid, coolant, diesel, wd 40, wd40, white spirit, mineral spirits, paint,
    superglue, glue, roundup, bug spray, repellent, deet, ant bait, ant trap, ant killer,
    roach bait, rat bait, mouse bait, slug pellets, moth ball, chlorine, chlorine tablet, acid,
    vape, vape juice, e liquid, juul, cigarette, tobacco, snus, alcohol, booze, rum, gin, tequila,
    cocktail, mouthwash, listerine, cologne, aftershave, hair dye, hairspray, remover, oven spray,
    surface spray]
  plant: [plant, houseplant, leaf, leaves, flower, bulb, toadstool, fungus, wild mushroom,
    wild berry, pothos, monstera, dieffenbachia, poinsettia, pokeweed, pokeberry, hemlock, ivy,
    hydrangea, rhododendron, tulip, lantana, wisteria, laburnum, sago palm, castor bean, buckeye,
    conker]
  berry: [berry, mushroom, seeds]
  outdoors: [yard, backyard, garden, bush, shrub, hedge, tree, lawn, grass, woods, park, outside,
    trail, mulch, unknown]
  battery: [battery, coin cell, button cell]
  magnet: [magnet, magnetic, buckyball]

patterns:
  swallowed-medicine:
    - ingested|accessed|excess|missing|both medicine|pill
    - ingested|accessed small_count|large_count|owner medicine|pill
    - ingested|accessed|excess|missing|took container medicine|pill
    - ingested|accessed|excess|missing|took container owner medicine|pill
    - ingested small_count|large_count volume|dose medicine
    - ingested small_count|large_count owner medicine|pill
    - took|gave small_count|large_count medicine|pill
    - took|gave large_count volume medicine
    - took|gave medicine large_count volume
    - took|gave owner medicine|pill
    - took small_count|large_count owner medicine|pill
    - medicine|pill in_mouth|missing|excess|mistake
    - gave|took medicine|pill|dose twice|instead
    - left medicine|pill ... ingested|took end
    - excess|both dose
    - dose excess|mistake|instead
    - gave excess ... medicine|pill
    - gave|took ... medicine|pill|dose|volume ... mistake|both
    - mistake gave|took|ingested ... medicine|pill
    - mistake medicine|pill
    - mistake ... dose|volume
    - small_count|large_count volume instead|not small_count|large_count
    - gave small_count|large_count ... instead small_count|large_count
    - gave ... instead gave|took small_count|large_count
    - instead gave|took small_count ... gave|took small_count|large_count
  swallowed-chemical:
    - ingested|accessed chemical
    - ingested|accessed|took small_count|large_count|owner|excess|dose|container chemical
    - ingested|took excess container chemical
    # "Drank half a bottle of" a product that no class lists.
    - ingested container other end
    - ingested excess container other end
    - chemical in_mouth
    - left chemical ... ingested|took end
  swallowed-plant:
    - ingested plant
    - ingested small_count|large_count|owner|excess|berry plant
    - ingested berry outdoors
    - ingested outdoors berry
    - ingested small_count|large_count|excess berry outdoors|plant
    - plant in_mouth
  chemical-in-eye:
    - chemical in_eye
  swallowed-battery:
    - ingested battery
    - battery in_mouth|missing
  swallowed-magnet:
    - ingested magnet
    - ingested small_count|large_count|owner|excess magnet
    - magnet in_mouth|missing
