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
  feed: [formula, milk, breast, enfamil, similac, kendamil, aptamil]
  medicine: [antibiotic, amoxicillin, penicillin, augmentin, cefdinir, tylenol, acetaminophen,
    paracetamol, ibuprofen, motrin, advil, aspirin, benadryl, melatonin, vitamin, pill, tablet,
    capsule, cephalexin, keflex, azithromycin, bactrim, zyrtec, claritin, opioid, oxycodone,
    antidepressant, syrup, adderall, aleve, ambien, ativan, buprenorphine, clonidine, codeine,
    dayquil, fentanyl, gabapentin, hydrocodone, insulin, klonopin, lexapro, lisinopril, metformin,
    methadone, metoprolol, morphine, naproxen, nurofen, nyquil, painkiller, percocet, prescription,
    prozac, ritalin, sertraline, suboxone, sudafed, tramadol, valium, vicodin, visine, wellbutrin,
    xanax, zoloft]
  chemical: [bleach, detergent, cleaner, sanitizer, gasoline, antifreeze, pesticide, perfume,
    polish, lysol, windex, clorox, ammonia, kerosene, solvent, thinner, fertilizer, mothball,
    nicotine, fuel, drano, shampoo, vodka, acetone, beer, borax, fabuloso, herbicide, insecticide,
    liquor, lye, paraffin, peroxide, petrol, turpentine, weedkiller, whiskey, wine, zyn]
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
  swallow: [accessed]
  limp: [limping]
  fall: [topple]
  nut: [almond, cashew, hazelnut, macadamia, nutella, pecan, pistachio, walnut]
  cannabis: [cbd, marijuana, thc]
  groin: [crotch, privates]
  battery: [airtag, cr2016, cr2025, cr2032, lr44]
