- id: minor-head-bump
  name: Bumped head, acting normally
  description: Cried right away, then went back to normal.
  body_area: injuries
  age_bands: [0-3m, 3-12m, 1-3y]
  common_in: [1-3y]
  synonyms:
    [bumped head, hit head, head bump, goose egg, bump on forehead, knocked head, banged head,
     bonked head, fell and hit head, head injury, small lump on head, bruise on forehead,
     hit head on table, cried right away after hitting head, knot on head, cried right away,
     ran into the door, lump on forehead, fell on head, egg on head, whacked head,
     tipped over and hit head, fell and knocked head, fell from sitting and hit head]
  red_flags:
    - age_bands: [0-3m]
      first_action: go_to_er
      title: A head bump at this age needs care now
      instruction: >-
        Go to the ER now, even if your baby seems fine. Young babies can have a skull or brain
        injury with few signs.

- id: serious-head-injury
  name: Head injury, passed out or not normal
  description: Knocked out, dazed, very drowsy or unsteady afterward.
  body_area: injuries
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [knocked out, passed out after hitting head, unconscious after fall,
     lost consciousness after fall, drowsy after hitting head, confused after head injury,
     sleepy after a fall, serious head injury, fluid from ear after fall, dent in skull,
     unequal pupils, not acting right after fall, concussion, seizure after head injury,
     bruising behind ear after fall, one pupil bigger, clear fluid from nose after hitting head,
     knocked unconscious, black eyes after a fall, hit head and won’t wake, hit head and passed out,
     dazed after a fall, acting strange after hitting head, uneven pupils,
     soft dent where he hit his head, anisocoria, hit head and won’t stop crying,
     fell on head and won’t stop crying]
  red_flags:
    - age_bands: [0-3m, 3-12m, 1-3y]
      first_action: call_911
      title: This head injury needs emergency help
      instruction: >-
        Call 911 now. Keep your child’s head and neck still, and move them only to escape danger. If
        they vomit, roll the whole body to the side together.

- id: vomiting-after-head-injury
  name: Vomiting after a head injury
  body_area: injuries
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [threw up after hitting head, vomiting after fall, sick after head bump,
     vomited twice after fall, keeps vomiting after head bump, puking after banging head,
     repeated vomiting after head injury, throwing up since falling, fell and vomited,
     nausea after head knock, hit head and is throwing up, vomits after falling off bed,
     fell off the couch and vomited]
  red_flags:
    - age_bands: [0-3m, 3-12m, 1-3y]
      first_action: go_to_er
      title: Vomiting after a head injury needs a check
      instruction: >-
        Go to the ER now, above all if it has happened more than once. Call 911 if your child is
        hard to wake or has a seizure.

- id: large-scalp-swelling
  name: Large or squishy swelling after a bump
  description: Above all on the side or back of the head.
  body_area: injuries
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [boggy swelling on head, big soft lump after fall, squishy spot on skull, huge goose egg,
     swelling on side of head after fall, large lump on back of head, scalp hematoma,
     spongy bump on head, head swelling getting bigger, mushy area on head,
     swelling above ear after fall, large head bump]
  red_flags:
    - age_bands: [0-3m, 3-12m, 1-3y]
      first_action: go_to_er
      title: This swelling needs a check now
      instruction: >-
        Go to the ER now. A large or soft swelling can lie over a skull fracture, even when a child
        acts normally.

- id: fall
  name: Had a short fall
  description: From standing or low furniture, under 3 feet.
  body_area: injuries
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [fell, fell off the bed, rolled off the couch, fell over, tripped, took a tumble, fell off sofa,
     fell off chair, slipped, fell down, toppled over, fell while running, after a fall,
     fell off the slide, fell off a swing, rolled off the bed, fell out of the crib]
  red_flags:
    - age_bands: [0-3m]
      first_action: go_to_er
      title: A fall at this age needs care now
      instruction: >-
        Go to the ER now, even if your baby seems fine. Call 911 if your baby is limp, very sleepy
        or not moving normally.

- id: high-fall
  name: High fall or hard impact
  description: Over 3 feet, down stairs, or in a crash.
  body_area: injuries
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [fell down the stairs, fell from a height, fell out of window, car accident, hit by a car,
     fell off changing table, dropped the baby, fell from shopping cart, TV fell on him,
     dresser tipped over, fell off counter, car crash, fell from balcony, fell off a bunk bed,
     fell from playground equipment, fell from high chair onto tile,
     fell onto concrete from a height, thrown from a bike, fell off the table onto tile,
     fell from a high chair, fell downstairs, fell off a deck, fell from my arms, run over by a car,
     run over, dresser fell on her, kicked by a horse, crushed under something heavy,
     hit hard with a bat, fell off a ladder, fell from a moving car, fell off the roof, fell 6 feet,
     fell several feet, TV landed on his head, gunshot wound, fell off the monkey bars,
     fell off a climbing frame, car was rear ended, backed over in the driveway,
     fell on a stick held in the mouth, stabbed in the throat]
  red_flags:
    - age_bands: [0-3m, 3-12m, 1-3y]
      first_action: go_to_er
      title: A hard fall or impact needs care now
      instruction: >-
        Go to the ER now if your child is alert and moving normally. If they are drowsy, have neck
        pain or can’t move, keep them still and call 911.

- id: shaken
  name: Shaken or hurt by someone
  body_area: injuries
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [shaken baby, someone shook the baby, I shook my baby, hit by an adult, suspected abuse, thrown,
     handled roughly, hurt by caregiver, injury doesn’t match story, hand shaped mark, child abuse,
     non accidental injury]
  red_flags:
    - age_bands: [0-3m, 3-12m, 1-3y]
      first_action: call_911
      title: Get emergency help now
      instruction: >-
        Call 911 now, even if your child looks fine. Injuries inside the head or belly may not show
        at first. Say what happened, so that they get the right care.

- id: limb-injury
  name: Hurt arm or leg
  body_area: injuries
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [hurt arm, hurt leg, twisted ankle, sprain, injured wrist, landed on arm, leg caught on slide,
     swollen after fall, hurt foot, trampoline injury, twisted leg, sore arm after fall,
     tender shin, swollen arm, arm hurts after a fall, fell on outstretched hand,
     jumped and hurt leg, hurt leg on the slide, twisted foot]

- id: deformed-limb
  name: Arm or leg looks bent or broken
  body_area: injuries
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [broken arm, broken leg, broken bone, arm looks crooked, bone sticking out, deformed limb,
     fracture, bent at odd angle, heard a snap, dislocated, leg looks wrong after fall,
     wrist out of shape, arm looks bent, leg is crooked, bone through the skin]
  red_flags:
    - age_bands: [0-3m, 3-12m, 1-3y]
      first_action: go_to_er
      title: A possible broken bone needs care now
      instruction: >-
        Go to the ER now. Support the limb as it lies, don’t straighten it, and give nothing to eat
        or drink. Call 911 if bone shows or the hand or foot is cold or blue.

- id: collarbone-lump
  name: Lump or pain on the collarbone
  body_area: injuries
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [collarbone lump, broken collarbone, clavicle bump, shoulder pain, cries when lifted under arms,
     drooping shoulder, swollen collar bone, tender clavicle, fell on shoulder, knot on collarbone,
     crunchy collarbone, hurt shoulder]

- id: finger-injury
  name: Pinched finger or toe
  body_area: injuries
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [finger slammed in door, smashed finger, crushed fingertip, jammed finger, stubbed toe,
     blood under nail, trapped finger, nail torn off, dropped something on toe, squashed finger,
     black fingernail, swollen finger after injury, swollen finger]

- id: hair-around-digit
  name: Swollen toe or finger with a groove
  description: A hair or thread may be wrapped around it, or around the penis.
  body_area: injuries
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [hair tourniquet, hair wrapped around toe, thread around finger, purple swollen toe,
     hair around penis, one toe red and swollen, deep line around toe, string wrapped around toe,
     toe turning blue, hair cutting into finger, indentation around toe, swollen toe,
     ring stuck on finger, hair around toe, toe is purple, hair wound around finger,
     one puffy red toe]
  red_flags:
    - age_bands: [0-3m, 3-12m, 1-3y]
      first_action: go_to_er
      title: A wrapped hair can cut off blood flow
      instruction: >-
        Unwind or snip the hair if it is loose and easy to reach. Go to the ER now if you can’t get
        all of it, or the groove or color remains.

- id: minor-cut
  name: Small cut or scrape
  body_area: injuries
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [cut, scrape, graze, scratch, skinned knee, abrasion, small cut, paper cut, scraped elbow,
     nicked finger, rug burn, boo boo, shallow cut, bleeding stopped, stopped bleeding,
     scratch on arm, stopped with pressure]

- id: deep-cut
  name: Deep or gaping cut
  body_area: injuries
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [deep cut, gaping wound, needs stitches, gash, laceration, split chin, cut won’t close,
     puncture wound, stepped on a nail, split forehead open, can see fat in cut, cut on glass,
     cut is gaping, wide open cut, big cut]

- id: heavy-bleeding
  name: Bleeding that won’t stop
  description: Spurting, or still going after 10 minutes of firm pressure.
  body_area: injuries
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [won’t stop bleeding, heavy bleeding, spurting blood, bleeding a lot, soaking through bandage,
     gushing blood, hemorrhage, losing lots of blood, nosebleed won’t stop,
     circumcision keeps bleeding, cord keeps bleeding, uncontrolled bleeding, finger cut off,
     bleeding for more than 10 minutes, nosebleed for 30 minutes, bleeding through the towel,
     blood everywhere, keeps bleeding, finger chopped off, amputated fingertip, severed finger,
     nosebleed for an hour]
  red_flags:
    - age_bands: [0-3m, 3-12m, 1-3y]
      first_action: call_911
      title: Heavy bleeding is an emergency
      instruction: >-
        Press firmly on the spot with a clean cloth and call 911. Keep pressing, and add more cloth
        on top if it soaks through. For a nose, pinch the soft part and lean your child forward.

- id: bruise
  name: Bruise from a bump
  body_area: injuries
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [bruise, bruised, black and blue, bruises on shins, contusion, bruised knee,
     purple mark after bump, bruise after falling, small bruise, bruised leg, bruised arm,
     bruise on cheek, ecchymosis, hematoma]
  red_flags:
    - age_bands: [0-3m]
      first_action: go_to_er
      title: Any bruise at this age needs care now
      instruction: >-
        Go to the ER now. Babies who can’t move around should not bruise, so a bruise can mean a
        bleeding problem or a deeper injury.

- id: splinter
  name: Splinter
  body_area: injuries
  age_bands: [3-12m, 1-3y]
  synonyms:
    [sliver, thorn in skin, wood in finger, splinter in foot, something stuck in skin, cactus spine,
     tiny glass in foot, prickle, spelk, fiberglass in skin, sticker in foot, pencil tip in skin]

- id: mouth-injury
  name: Hurt lip, tongue or mouth
  body_area: injuries
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [split lip, cut lip, bit tongue, busted lip, fat lip, torn frenulum, bleeding mouth after fall,
     hit mouth, cut inside cheek, fell on face, cut tongue, bumped lip, bit his lip, bit her tongue]

- id: tooth-injury
  name: Chipped, loose or knocked-out tooth
  body_area: injuries
  age_bands: [3-12m, 1-3y]
  synonyms:
    [chipped tooth, knocked out tooth, loose tooth, broken tooth, tooth pushed in, cracked tooth,
     tooth turned gray after fall, hit teeth, wobbly tooth, tooth out of place, dental injury,
     bleeding around tooth, fell and chipped a tooth]

- id: nose-injury
  name: Bumped nose
  body_area: injuries
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [hit nose, swollen nose, broken nose, fell on nose, bruised nose, crooked nose, nose injury,
     banged nose, smashed nose, nasal trauma, sore nose after fall, knock on the nose]

- id: eye-injury
  name: Poked or scratched eye
  body_area: injuries
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [scratched eye, poked in the eye, something in eye, sand in eye, hit in the eye, black eye,
     won’t open eye, eye pain, corneal abrasion, fingernail in eye, eye injury, keeps one eye shut,
     grit in eye]

- id: chemical-in-eye
  name: Chemical in the eye
  body_area: injuries
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [cleaner in eye, bleach in eye, detergent in eye, laundry pod burst in eye, sprayed in the eyes,
     chemical splash in eye, sanitizer in eye, glue in eye, acid in eye, oven cleaner in eye,
     chemical eye burn, essential oil in eye]
  red_flags:
    - age_bands: [0-3m, 3-12m, 1-3y]
      first_action: call_poison_control
      title: Rinse the eye now
      instruction: >-
        Pour lukewarm water over the open eye for 15 to 20 minutes, and call Poison Control while
        you rinse. After drain cleaner, oven cleaner or a detergent pod, go to the ER once you have
        rinsed.

- id: minor-burn
  name: Small red burn, no blister
  body_area: injuries
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [burn, minor burn, small burn, touched something hot, burned finger, first degree burn,
     red mark from hot pan, touched the stove, burnt hand, mild scald, superficial burn,
     touched radiator, touched a hot iron, touched the curling iron]

- id: blistering-burn
  name: Small burn with a blister
  description: Smaller than your child’s palm.
  body_area: injuries
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [blistered burn, second degree burn, burn with blisters, scald, hot water burn,
     spilled hot coffee, hot tea spill, curling iron burn, burn bubbled up, hot soup burn,
     partial thickness burn, burn is peeling, hot drink spilled on skin, bath water too hot]

- id: serious-burn
  name: Large, deep or facial burn
  description: Bigger than your child’s palm, white or charred, or on the face or genitals.
  body_area: injuries
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [large burn, severe burn, burn on face, third degree burn, charred skin, white leathery burn,
     boiling water over body, scalded chest, burn on genitals, clothes caught fire, chemical burn,
     deep burn, bad burn, big blistering burn, spilled boiling water, pulled the kettle over,
     hot drink spilled on chest or face, burn with big blisters, hot water spilled over legs,
     pulled hot coffee onto chest, burn bigger than palm, burn all the way around,
     skin peeling off after a scald, tipped hot tea over himself, hot coffee spilled all over,
     pulled a hot pan down, scalded, big blisters from hot water, burned face, burned chest,
     skin came off after a burn, fell into a fire, hot oil burn, hot soup spilled on lap,
     big blister from a burn, burn across the palm, blistered burn on hand or foot, burned all over,
     burns on the body, firework burn, steam burn on face]
  red_flags:
    - age_bands: [0-3m, 3-12m, 1-3y]
      first_action: call_911
      title: This burn needs emergency help
      instruction: >-
        Call 911. Take off wet or hot clothing unless it sticks, and run cool water over the burn
        while keeping the rest of your child warm. Use no ice, butter or cream.

- id: sunburn
  name: Sunburn
  body_area: injuries
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [sunburned, sunburnt, red after sun, too much sun, burned at the beach, pink shoulders from sun,
     red skin after being outside, sun blisters, sun rash, peeling after sun, caught the sun,
     sun poisoning, red after the pool, red after the beach, pink from the sun, sun burned face]

- id: cold-injury
  name: White or numb skin after cold
  body_area: injuries
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [frostbite, frostnip, white fingers after snow, numb toes from cold, waxy skin from cold,
     frozen fingers, red cheeks after freezing weather, chilblains, ice burn, hard cold skin,
     out in the cold too long, blisters after cold]

- id: electric-shock
  name: Electric shock
  body_area: injuries
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [electrocuted, shocked by outlet, bit an electrical cord, stuck something in socket,
     electrical burn, zapped, chewed a power cord, touched live wire, finger in outlet,
     shock from charger, struck by lightning, shock from plug]
  red_flags:
    - age_bands: [0-3m, 3-12m, 1-3y]
      first_action: call_911
      title: An electric shock needs emergency help
      instruction: >-
        Turn off the power before you touch your child, then call 911. Start CPR if they don’t
        respond and are not breathing normally.

- id: near-drowning
  name: Was under water and needed rescue
  body_area: injuries
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [near drowning, drowning, fell in the pool, found under water, slipped under in bath,
     coughing after being underwater, pulled from water, inhaled water, face down in water,
     submersion, fell in pond, head first in bucket, went under water, found face down in the bath,
     nearly drowned, pulled out of the pool, found at the bottom of the pool, found floating,
     sank in the water, fell head first into the toilet]
  red_flags:
    - age_bands: [0-3m, 3-12m, 1-3y]
      first_action: call_911
      title: Get emergency help after a water rescue
      instruction: >-
        Call 911, even if your child seems better. If they don’t respond and are not breathing
        normally, give 2 rescue breaths and start CPR. Keep them warm.

- id: smoke-exposure
  name: Breathed smoke or carbon monoxide
  body_area: injuries
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [smoke inhalation, carbon monoxide, CO alarm went off, house fire, breathed fumes, gas leak,
     car exhaust in garage, soot around nose, generator fumes, faulty heater, inhaled chlorine gas,
     whole family has headaches, everyone in the house feels dizzy, furnace problem,
     headaches in the whole household, smell of gas in the house, mixed bleach and ammonia]
  red_flags:
    - age_bands: [0-3m, 3-12m, 1-3y]
      first_action: call_911
      title: Get into fresh air and call 911
      instruction: >-
        Take everyone outside now, then call 911. Don’t go back in. Babies are harmed by smoke and
        carbon monoxide sooner than adults are.

- id: insect-bite
  name: Insect bite
  body_area: injuries
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [bug bite, mosquito bite, flea bites, bed bug bites, itchy bite, swollen bite, spider bite,
     midge bites, chigger bites, bites on legs, gnat bite, red bump from bite, bitten by a bug,
     itchy bumps after playing outside, itchy bites on legs, bites, mosquito bites, ant bite,
     itchy red bumps after being in the garden]

- id: bee-sting
  name: Bee, wasp or fire ant sting
  body_area: injuries
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [bee sting, wasp sting, stung, hornet sting, yellow jacket, fire ant bites, stinger in skin,
     stepped on a bee, swelling after sting, insect sting, stung by a bee, bumblebee sting]

- id: tick-bite
  name: Tick bite
  body_area: injuries
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [tick, found a tick, tick attached, removed a tick, deer tick, engorged tick, tick head stuck,
     tick in hair, embedded tick, bitten by a tick, dog tick, tick on skin]

- id: animal-bite
  name: Animal or human bite
  body_area: injuries
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [dog bite, cat bite, bitten by a dog, cat scratch, bitten by another child, human bite,
     bat in the room, raccoon bite, hamster bite, bite broke the skin, puppy nipped, rat bite,
     teeth marks, animal bite, dog bit her, puncture marks from a bite]

- id: serious-bite
  name: Deep animal bite, or on the head or neck
  body_area: injuries
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms: [mauled, mauled by an animal, animal attack, deep animal bite, animal bite on the face]
  red_flags:
    - age_bands: [0-3m, 3-12m, 1-3y]
      first_action: go_to_er
      title: This bite needs emergency care now
      instruction: >-
        Press on the wound with a clean cloth and go to the ER now. Call 911 if the bleeding won’t
        stop or your child has trouble breathing.

- id: venomous-bite
  name: Snake, scorpion or widow spider bite
  body_area: injuries
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [snake bite, snakebite, scorpion sting, black widow bite, brown recluse bite, rattlesnake,
     copperhead, venomous bite, poisonous spider, fang marks, cottonmouth snake, coral snake]
  red_flags:
    - age_bands: [0-3m, 3-12m, 1-3y]
      first_action: call_911
      title: A venomous bite needs emergency help
      instruction: >-
        Call 911. Carry your child, keep the bitten part still, and take off anything tight. Don’t
        cut, suck or tie off the bite.

- id: swallowed-battery
  name: Swallowed a battery
  description: Or may have, or has one in the nose or ear.
  body_area: injuries
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [button battery, ate a battery, coin battery, watch battery, missing battery, lithium battery,
     battery in nose, battery in ear, hearing aid battery, battery from remote,
     might have swallowed a battery, battery in mouth, coin cell, swallowed a button battery,
     remote was found open, playing with a key fob, battery is missing from a toy,
     swallowed a small round battery, battery cover is off]
  red_flags:
    - age_bands: [0-3m, 3-12m]
      first_action: go_to_er_and_call_battery_hotline
      title: A swallowed battery is an emergency
      instruction: >-
        Go to the ER now, even if your baby seems fine, and call the battery hotline on the way. It
        can burn within 2 hours. Don’t cause vomiting, and give no honey under 12 months.
    - age_bands: [1-3y]
      first_action: go_to_er_and_call_battery_hotline
      title: A swallowed battery is an emergency
      instruction: >-
        Go to the ER now and call the battery hotline on the way. If it was swallowed in the last 12
        hours and your child can swallow, give 10 mL of honey every 10 minutes, up to 6 times,
        without delaying the trip. Give nothing else, and don’t cause vomiting.

- id: swallowed-magnet
  name: Swallowed a magnet
  body_area: injuries
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [ate magnets, magnet balls, magnetic beads, Buckyballs, missing magnets,
     fridge magnet swallowed, neodymium magnet, magnet from toy, two magnets, magnet in nose,
     might have swallowed magnets, magnetic tile broke open]
  red_flags:
    - age_bands: [0-3m, 3-12m, 1-3y]
      first_action: go_to_er
      title: A swallowed magnet is an emergency
      instruction: >-
        Go to the ER now, even if your child seems fine. Magnets can pinch through the bowel. Give
        nothing to eat or drink, and don’t cause vomiting.

- id: swallowed-water-bead
  name: Swallowed a water bead
  body_area: injuries
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [water beads, Orbeez, ate gel beads, sensory beads, expanding beads, jelly beads,
     swallowed expanding toy, gel ball, water bead in ear, water bead in nose, polymer beads,
     gel blaster pellets]
  red_flags:
    - age_bands: [0-3m, 3-12m, 1-3y]
      first_action: go_to_er
      title: A swallowed water bead needs care now
      instruction: >-
        Go to the ER now and bring the package. The beads swell and can block the bowel, and they
        often don’t show on an X-ray.

- id: swallowed-sharp-object
  name: Swallowed something sharp or large
  body_area: injuries
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [swallowed a pin, swallowed glass, swallowed a nail, swallowed a screw, swallowed a needle,
     swallowed a toothpick, swallowed an earring, swallowed a tack, fish bone stuck,
     swallowed safety pin, swallowed a hair clip, swallowed a staple]
  red_flags:
    - age_bands: [0-3m, 3-12m, 1-3y]
      first_action: go_to_er
      title: A sharp or large object needs care now
      instruction: >-
        Go to the ER now. Give nothing to eat or drink, and don’t cause vomiting. Bring a matching
        object if you have one.

- id: swallowed-unknown-object
  name: Swallowed an unknown object
  description: You can’t be sure that it wasn’t a battery or magnet.
  body_area: injuries
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [swallowed something, swallowed an object, don’t know what she swallowed,
     ate something off the floor, foreign body ingestion, might have swallowed something,
     swallowed something metal, swallowed something shiny, swallowed part of a toy,
     gulped something down, foreign object swallowed, put something in mouth and it’s gone,
     swallowed, might have eaten something small, ate something unknown]
  red_flags:
    - age_bands: [0-3m, 3-12m, 1-3y]
      first_action: go_to_er_and_call_battery_hotline
      title: Treat an unknown object as a battery
      instruction: >-
        Go to the ER now for an X-ray, and call the battery hotline on the way. A button battery can
        burn within 2 hours while a child looks well. Don’t cause vomiting.

- id: swallowed-coin
  name: Swallowed a coin or small smooth thing
  description: You saw it, and are sure it was not a battery or magnet.
  body_area: injuries
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [swallowed a coin, swallowed a penny, swallowed a quarter, ate a dime, swallowed a nickel,
     swallowed a marble, swallowed a bead, swallowed a Lego, swallowed a pebble,
     swallowed a cherry pit, swallowed plastic, swallowed money, swallowed a shirt button,
     ate a coin, swallowed a seed, swallowed gum]

- id: swallowed-medicine
  name: Took medicine by accident or too much
  body_area: injuries
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [swallowed pills, ate medicine, overdose, got into the medicine, double dose,
     gave too much Tylenol, wrong dose, ate vitamins, took grandma’s pills, drank cough syrup,
     ate melatonin gummies, open pill bottle, wrong medicine, ate iron tablets, too much ibuprofen,
     swallowed medication, ate a cannabis edible, found with a pill bottle, pills are missing,
     ate a weed gummy, pinpoint pupils, chewed a medicine patch, drank a bottle of Tylenol,
     accidental ingestion of pills, ate blood pressure pills, ate my pills,
     got into my purse and pills, chewed a tablet, drank medicine, took too much medicine,
     pills spilled on the floor, ate gummy vitamins, ingestion of an unknown amount of medicine,
     too many mL]
  red_flags:
    - age_bands: [0-3m, 3-12m, 1-3y]
      first_action: call_poison_control
      title: Call Poison Control now
      instruction: >-
        Call now with the container in hand, even if your child seems fine. Don’t cause vomiting.
        Call 911 instead if your child is hard to wake, has a seizure or has trouble breathing.

- id: swallowed-chemical
  name: Swallowed a household product
  body_area: injuries
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [drank bleach, ate a laundry pod, swallowed cleaner, drank cleaning product, swallowed poison,
     bit a detergent pod, drank hand sanitizer, swallowed vape liquid, ate a cigarette,
     drank alcohol, ate rat poison, drank essential oil, swallowed lamp oil, dishwasher tablet,
     poisoning, swallowed chemical, drank mouthwash, drank antifreeze, Tide pod,
     chemical smell on breath, got into the cleaning cupboard, swallowed drain cleaner,
     ate a nicotine pouch, got under the sink, burns on the lips or in the mouth,
     ingested detergent, drank nail polish remover, drank gasoline, ate ant bait, drank perfume,
     drank something under the sink, sipped bleach, licked a cleaning product,
     sprayed cleaner in mouth, ate something poisonous, drank a chemical, chewed a laundry pod,
     ate detergent, drinking from a bottle of cleaner, drank floor cleaner,
     had a mouthful of a chemical, chewed a glow stick]
  red_flags:
    - age_bands: [0-3m, 3-12m, 1-3y]
      first_action: call_poison_control
      title: Call Poison Control now
      instruction: >-
        Wipe out the mouth and call now with the container in hand. Don’t cause vomiting. Call 911
        instead if your child is drooling, hard to wake or having trouble breathing.

- id: swallowed-plant
  name: Ate a plant, berry or wild mushroom
  body_area: injuries
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [ate a plant, ate wild berries, ate a mushroom, chewed a houseplant, ate leaves, ate a flower,
     toadstool, poisonous plant, chewed pothos, ate a bulb, ate seeds from the yard,
     unknown berries, chewed a plant, ate something from the garden]
  red_flags:
    - age_bands: [0-3m, 3-12m, 1-3y]
      first_action: call_poison_control
      title: Call Poison Control now
      instruction: >-
        Clear any pieces from the mouth and call now, even if your child seems fine. Keep a sample
        or take a photo. Don’t cause vomiting.

- id: strangled-or-smothered
  name: Was strangled or smothered
  description: Something was tight around the neck or covered the face.
  body_area: injuries
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [strangulation, cord wrapped around neck, caught in the blind cord, suffocation,
     plastic bag over head, wedged against the mattress, found with face buried in a pillow,
     adult rolled on top of the baby, found with a blanket over the face]
  red_flags:
    - age_bands: [0-3m, 3-12m, 1-3y]
      first_action: call_911
      title: Call 911 now
      instruction: >-
        Free your child’s neck and face, and call 911, even if they seem better. Start CPR if they
        are not responding and not breathing normally.

- id: pierced-eye
  name: Cut or pierced eyeball
  body_area: injuries
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [cut on the eyeball, object stuck in the eyeball, stabbed in the eye, glass in eye,
     penetrating eye injury, blood over the iris, misshapen pupil, bleeding from the eye,
     pencil stuck in eye, something sharp went into the eye]
  red_flags:
    - age_bands: [0-3m, 3-12m, 1-3y]
      first_action: go_to_er
      title: This eye injury needs emergency care now
      instruction: >-
        Go to the ER now. Don’t rinse or press on the eye, and don’t pull anything out. Give nothing
        to eat or drink.
