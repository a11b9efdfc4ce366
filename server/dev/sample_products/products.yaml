# Fictional products, in display order. `stock` maps each variant's label to its unit count.
# After editing images/<id>.svg, render it: rsvg-convert -w 800 -o <id>.png <id>.svg

- id: digital-thermometer
  category_id: health
  name: Digital thermometer
  price_cents: 1299
  keywords: fever temperature rectal armpit
  description: >-
    Reads in 10 seconds, rectally or under the arm. It has a flexible tip, a backlit display for
    night checks, and a battery door that is screwed shut.
  stock: { Standard: 60 }

- id: glass-bottle
  category_id: feeding
  name: Glass bottle, 5 oz
  price_cents: 950
  keywords: feeding milk formula nipple newborn
  description: >-
    Heat-resistant glass with easy-to-read markings and a vented silicone nipple. Every part can go
    in the dishwasher.
  stock: { Slow flow: 48, Medium flow: 35, Fast flow: 0 }

- id: stacking-rings
  category_id: play
  name: Stacking rings
  price_cents: 1600
  keywords: play toy stacker wooden
  description: >-
    Four chunky rings and a smiling topper on a beech base. For 12 months and up.
  stock: { Pastel: 40 }

- id: silicone-bib
  category_id: feeding
  name: Silicone bib
  price_cents: 800
  keywords: feeding weaning solids mealtime
  description: >-
    A deep pocket catches what the spoon misses. The soft neck adjusts as your baby grows, and it
    rinses clean in seconds. Take it off before sleep.
  stock: { Lavender: 80, Mint: 3, Peach: 0 }

- id: teething-ring
  category_id: play
  name: Teething ring
  price_cents: 725
  keywords: play toy teether teeth gums chew
  description: >-
    One piece of food-grade silicone, with bumps for sore gums. Chill it in the fridge, never the
    freezer. For 3 months and up.
  stock: { Mint: 55 }

- id: cool-mist-humidifier
  category_id: health
  name: Cool-mist humidifier
  price_cents: 3900
  keywords: cold cough congestion vaporizer nursery
  description: >-
    Runs quietly for up to 20 hours and turns off when it’s empty. Keep it and its cord out of
    reach, and empty and dry the tank every day.
  stock: { Half gallon: 4 }

- id: oral-syringes
  category_id: health
  name: Oral syringes, set of 2
  price_cents: 549
  keywords: medicine dose dispenser dropper
  description: >-
    Clear markings in mL only, for measuring the dose that your doctor or the label gives. They come
    apart for washing.
  stock: { 1 mL: 30, 5 mL: 70, 10 mL: 45 }

- id: hooded-towel
  category_id: bath
  name: Hooded bear towel
  price_cents: 2200
  keywords: bath robe cotton
  description: >-
    Thick cotton terry with a hood that keeps a wet head warm. It’s 30 inches square and machine
    washable.
  stock: { White: 26 }

- id: nasal-aspirator
  category_id: health
  name: Nasal aspirator
  price_cents: 899
  keywords: stuffy nose snot sucker bulb congestion cold
  description: >-
    A soft bulb that clears a stuffy nose before feeds and sleep. It opens fully, so you can wash
    and dry the inside.
  stock: { Blue: 42 }

- id: sleep-sack
  category_id: sleep
  name: Cotton sleep sack
  price_cents: 2800
  keywords: wearable blanket sleeping bag pajamas
  description: >-
    A light, sleeveless, unweighted wearable blanket that keeps loose bedding out of the crib. It
    unzips from the bottom for night changes.
  stock: { 0–6 months: 22, 6–12 months: 18, 12–24 months: 2 }

- id: bath-duck
  category_id: bath
  name: Bath duck
  price_cents: 650
  keywords: play toy rubber ducky tub
  description: >-
    Natural rubber with no hole, so water can’t get trapped inside. Always stay within arm’s reach
    at bath time.
  stock: { Yellow: 90 }

- id: suction-bowl
  category_id: feeding
  name: Suction bowl
  price_cents: 1100
  keywords: feeding weaning solids plate dish
  description: >-
    Grips the high chair tray, and has a curved wall that helps food onto the spoon. Dishwasher
    safe.
  stock: { Coral: 33, Sky: 21 }

- id: first-spoons
  category_id: feeding
  name: First spoons, set of 3
  price_cents: 875
  keywords: feeding weaning solids utensils
  description: >-
    Shallow, soft tips that are gentle on gums, with handles that small fists can hold. For about 6
    months and up.
  stock: { Pastel: 64 }

- id: straw-cup
  category_id: feeding
  name: Straw cup, 7 oz
  price_cents: 1050
  keywords: feeding sippy training water drink
  description: >-
    Two easy handles and a soft straw that doesn’t drip when the cup tips over. For 6 months and up.
  stock: { Mint: 38, Lavender: 27 }

- id: soft-rattle
  category_id: play
  name: Bear rattle
  price_cents: 1200
  keywords: play toy teddy plush newborn
  description: >-
    A light rattle with a gentle chime and a stitched face. For awake play from birth.
  stock: { Lavender: 0 }

- id: wooden-blocks
  category_id: play
  name: Alphabet blocks
  price_cents: 2400
  keywords: play toy wooden letters abc building
  description: >-
    Twelve 2-inch beech blocks with rounded corners and water-based paint. For 12 months and up.
  stock: { Set of 12: 19 }

- id: night-light
  category_id: sleep
  name: Star night light
  price_cents: 1950
  keywords: sleep lamp nursery nightlight
  description: >-
    A warm, dimmable glow that’s just enough for a feed or a dose. It recharges by USB. Keep it on a
    shelf, outside the crib.
  stock: { Warm white: 31 }

- id: pacifier
  category_id: sleep
  name: Silicone pacifier
  price_cents: 599
  keywords: sleep binky soother dummy paci
  description: >-
    Molded in one piece, with a wide, vented shield. Never tie it to your baby or the crib.
  stock: { 0–6 months: 75, 6–18 months: 52 }

- id: baby-wash
  category_id: bath
  name: Fragrance-free wash
  price_cents: 925
  keywords: bath soap shampoo sensitive skin
  description: >-
    A mild wash for hair and body, with a pump that you can work with one hand.
  stock: { 12 fl oz: 58 }

- id: rinse-cup
  category_id: bath
  name: Rinse cup
  price_cents: 700
  keywords: bath hair shampoo rinser pitcher
  description: >-
    Its soft rim rests on the forehead and steers water away from the eyes.
  stock: { Blue: 36 }

- id: grooming-kit
  category_id: bath
  name: Brush and comb set
  price_cents: 1150
  keywords: bath hairbrush grooming cradle cap
  description: >-
    A soft brush for fine hair and flaky scalps, and a comb with rounded teeth.
  stock: { Natural: 29 }

- id: first-aid-pouch
  category_id: health
  name: First aid pouch
  price_cents: 1800
  keywords: kit bandages gauze travel
  description: >-
    Gauze, small bandages, tape, tweezers and a cold pack, in a pouch that fits a diaper bag. It
    contains no medicine. Store it out of reach.
  stock: { 32 pieces: 24 }

- id: diaper-backpack
  category_id: on-the-go
  name: Diaper backpack
  price_cents: 5400
  keywords: bag nappy changing travel
  description: >-
    Stands open while you search it. It has two insulated bottle pockets and a wipe-clean changing
    mat.
  stock: { Sage: 14, Slate: 9 }

- id: burp-cloths
  category_id: feeding
  name: Burp cloths, set of 3
  price_cents: 1400
  keywords: feeding muslin spit up newborn
  description: >-
    Four layers of cotton muslin that cover a whole shoulder and get softer with each wash.
  stock: { Dots: 47 }

- id: cotton-bodysuit
  category_id: clothing
  name: Rainbow bodysuit
  price_cents: 1300
  keywords: clothes clothing onesie shirt cotton
  description: >-
    Soft cotton with no tags. The wide neck lets you pull it down instead of over the head.
  stock: { Newborn: 16, 0–3 months: 25, 3–6 months: 25, 6–12 months: 0, 12–18 months: 12 }

- id: grip-socks
  category_id: clothing
  name: Grip socks, 2 pairs
  price_cents: 750
  keywords: clothes clothing feet booties non-slip
  description: >-
    Stretchy cuffs that stay on, and non-slip soles for first steps.
  stock: { 6–12 months: 44, 1–3 years: 39 }

- id: sun-hat
  category_id: on-the-go
  name: Wide-brim sun hat
  price_cents: 1500
  keywords: clothes clothing summer beach cap travel
  description: >-
    UPF 50 fabric shades the face, ears and neck. The chin strap comes apart if it’s pulled.
  stock: { 0–6 months: 20, 6–18 months: 23, 18–36 months: 17 }

- id: cloth-book
  category_id: play
  name: Day and night cloth book
  price_cents: 1125
  keywords: play toy crinkle reading tummy time
  description: >-
    Eight crinkly, high-contrast pages with tabs to grab. For awake play, and machine washable.
  stock: { English: 34, Spanish: 15 }
