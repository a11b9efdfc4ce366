- id: preventing-choking
  title: 'Choking: prevent it, and know what to do'
  summary: >-
    The foods and objects that block small airways, and the first aid to learn before you need it.
  cover: grapes
  tags: [safety, feeding]
  position: 45
  keywords: [choking hazards, Heimlich, back blows, cutting grapes, gagging, first aid, CPR]
  conditions: [inhaled-object, gagging-on-new-foods, swallowed-coin]
  body: |-
    > **If your child can’t cough, cry or breathe, act now.** Have someone call [911](tel:911), or
    > call on speaker while you start.

    ## Under 1 year

    1. Lay your baby face down along your forearm, head low, and hold the jaw.
    2. Give **5 firm back blows** between the shoulder blades with the heel of your hand.
    3. Turn them face up and give **5 chest thrusts** on the center of the chest. Don’t press on the
       belly.
    4. Repeat until the object comes out.

    ## From 1 year

    1. Kneel behind your child and lean them forward. Give **5 back blows.**
    2. Put your fist just above the belly button and give **5 quick thrusts,** in and up.
    3. Repeat until the object comes out.

    At any age, start CPR if your child goes limp. Never sweep the mouth with a finger, and take out
    only what you can see. If your child is coughing hard, let them cough and stay close.

    Have your child checked right away after any thrusts, or if a cough or wheeze lingers.

    ## Make food safer

    Young children can’t grind food well, and their airway is narrow. Until age 4:

    - **Cut lengthwise into quarters:** grapes, cherry tomatoes, hot dogs and string cheese. Then
      chop them small.
    - **Cook or grate:** carrots, apples and other hard produce.
    - **Spread thinly:** nut butter.
    - **Leave out:** whole nuts, popcorn, hard or gummy candy, marshmallows and gum.

    Have your child sit down to eat, with you watching. Avoid snacks in a moving car, where you
    can’t see or reach them.

    ## Check the floor

    Anything that fits through a toilet paper tube is too small. Look for coins, marbles, bottle
    caps, button batteries, magnets, water beads and pieces of an older child’s toys. Burst or empty
    latex balloons are especially dangerous, because they mold to the airway.

    Reading is no substitute for practice. A short infant CPR class at a hospital or the Red Cross
    is worth it for everyone who looks after your child.
  sources:
    - title: Prevention of Choking Among Children (American Academy of Pediatrics)
      url: https://publications.aap.org/pediatrics/article-split/125/3/601/72642/Prevention-of-Choking-Among-Children

- id: car-seat-basics
  title: Getting the car seat right
  summary: >-
    Rear-facing for as long as it fits, plus five quick checks before each drive.
  cover: car
  tags: [safety]
  position: 60
  keywords:
    [carseat, rear facing, forward facing, harness, installing a car seat, winter coat, hot car,
     travel]
  conditions: [heatstroke]
  body: |-
    In a crash, a rear-facing seat cradles the head, neck and spine together. Keep your child facing
    the back until they reach the seat’s height or weight limit. With a convertible seat, that is
    usually well past the second birthday. Bent legs are safe, and children don’t mind them.

    ## Install it

    Read both the seat’s manual and the car’s. Use the back seat, and never put a rear-facing seat
    in front of an airbag.

    Attach it with either the lower anchors or a locked seat belt, not both, unless the manual
    allows that. Set the recline by the marker on the side, so that your baby’s head doesn’t flop
    forward. When your child does face forward, always hook up the top tether.

    ## Five checks

    1. **The seat is tight.** Tug it where the belt passes through. It should move less than an
       inch.
    2. **The straps are at the right height.** That is at or below the shoulders when rear-facing,
       and at or above them when forward-facing.
    3. **The harness is snug and flat.** You can’t pinch a fold at the shoulder.
    4. **The chest clip is level with the armpits.**
    5. **Nothing bulky is underneath.** A puffy coat flattens in a crash and leaves the straps
       loose. Lay it on top instead.

    Skip head supports and strap covers that didn’t come with the seat. Many fire stations and
    hospitals have a certified technician who will check your work for free.

    ## Used seats and long drives

    Use a secondhand seat only if you know its history and it isn’t expired or recalled. After a
    crash, ask the maker whether to replace it.

    On long trips, stop about every 2 hours, and never unbuckle to feed while moving. When you
    arrive, move a sleeping baby to a flat crib.

    > **Never leave a child in a parked car,** even briefly on a mild day. Put your phone or bag in
    > the back seat, so that you always open that door. Call [911](tel:911) for a child who has been
    > shut in a hot car.
  sources:
    - title: Rear-facing and forward-facing car seats (Virginia DMV)
      url: https://dmv.virginia.gov/node/6461

- id: childproofing
  title: 'Childproofing: start with these dangers'
  summary: >-
    Batteries, medicines, furniture and hot drinks come first. One afternoon covers most of it.
  cover: battery
  tags: [safety]
  keywords:
    [baby proofing, toddler, poison control, button batteries, magnets, laundry pods, stair gates,
     falls, burns]
  conditions:
    [button-battery, swallowed-magnets, swallowed-water-beads, medicine-poisoning,
     household-poisoning, scald, carbon-monoxide-poisoning, lead-poisoning]
  body: |-
    Do this before your baby crawls. Get down on the floor in each room, and look for what can be
    reached, pulled over or swallowed.

    ## Things that get swallowed

    - **Button batteries** can burn through the throat in 2 hours. Find them in remotes, key fobs,
      scales and musical cards. Keep anything without a screwed-shut cover out of reach.
    - **Small strong magnets and water beads** can tear or block the bowel. It is safest not to have
      them at home.
    - **Medicines, vitamins, vape liquid and cannabis edibles** belong high up and locked. A
      child-resistant cap only slows a child down. Remember visitors’ bags and pill organizers.
    - **Cleaners and laundry packets** stay locked away in their own containers, never in a drink
      bottle.

    ## Things that fall

    Anchor dressers, bookcases and TVs to the wall. Put a screw-mounted gate at the top of the
    stairs and another gate at the bottom. Fit window stops, since a screen won’t hold a child, and
    switch to cordless blinds. Keep a hand on your baby on any high surface, and don’t use a walker
    with wheels.

    ## Things that burn

    Set the water heater to 120 °F (49 °C) or lower. Put your hot drink down before you pick your
    baby up. Cook on the back burners with handles turned in, and keep kettle cords away from the
    edge.

    Test smoke and carbon monoxide alarms monthly. If your home was built before 1978, ask the
    doctor about a lead test. Store any gun unloaded and locked, with ammunition locked separately.

    ## If your child swallows something

    Don’t make them vomit, and don’t wait for symptoms. Take the container to the phone and call
    Poison Control at [1-800-222-1222](tel:18002221222). It is free and open all night.

    > **For a battery or magnets, go to the ER now,** even if you aren’t sure. Call the battery
    > hotline at [1-800-498-8666](tel:18004988666) on the way. Call [911](tel:911) for trouble
    > breathing, a seizure, or a child who won’t wake.
  sources:
    - title: Keep curious kids safe by poison proofing your home (American Academy of Pediatrics)
      url: https://publications.aap.org/aapnews/article/30/11/2/22864/Keep-curious-kids-safe-by-poison-proofing-your

- id: water-safety
  title: Safe in the bath and by the pool
  summary: >-
    Drowning is quick and silent. Staying within arm’s reach is what prevents it.
  cover: duck
  tags: [safety, daily_care]
  keywords: [bath time, drowning, swimming, swim lessons, pool fence, life jacket, bath seat]
  conditions: [nonfatal-drowning, scald, swimmers-ear]
  body: |-
    A small child can drown in an inch of water, without a splash or a cry. It is the leading cause
    of death from ages 1 to 4, and it often happens when no one expected the child to be near water
    at all.

    ## In the bath

    1. Gather the towel, soap and clean diaper before you turn on the tap.
    2. Run a couple of inches of water and test it with your wrist. It should feel warm, not hot.
    3. Keep a hand on your baby the whole time. A bath seat can tip, and an older sibling can’t
       stand in for you.
    4. If you must leave, even for seconds, take your child with you.
    5. Drain the tub as soon as you finish.

    ## Around the home

    Empty buckets, coolers and wading pools right after use, and turn them over. Keep toilet lids
    down and bathroom doors shut.

    A home pool needs a fence at least 4 feet high on all four sides, with a gate that closes and
    latches by itself. When you visit or rent a house, check for pools, ponds and hot tubs before
    you unpack. If a child is ever missing, look in the water first.

    ## At the pool or beach

    - Stay within arm’s reach, even with a lifeguard on duty.
    - In a group, name one adult to watch, with no phone and no alcohol. Hand the job over out loud.
    - Use a Coast Guard-approved life jacket on boats and near open water. Arm floats and neck rings
      aren’t safety gear.
    - Consider swim lessons from age 1. They help, but they never replace watching.

    ## If your child goes under

    Get them out at once. If they aren’t responding or breathing normally, start CPR with rescue
    breaths while someone calls for help.

    > **Call [911](tel:911)** for any child who was limp, blue or not breathing, even if they
    > recover. **Go to the ER** for coughing that won’t stop, fast breathing, vomiting or unusual
    > sleepiness after going under.
  sources:
    - title: The Rules of Water Safety for Babies and Toddlers (Children’s Healthcare of Atlanta)
      url: https://www.choa.org/medical-services/wellness-and-preventive-care/water-safety/the-rules-of-water-safety-for-babies-and-toddlers

- id: sun-and-heat
  title: Sun and hot weather
  summary: >-
    Shade comes first for young babies. Here is when to add sunscreen and how to spot overheating.
  cover: sun
  tags: [safety, daily_care]
  keywords: [sunscreen, sunblock, summer, overheating, beach, heat wave, stroller cover]
  conditions: [sunburn, heat-rash, heat-exhaustion, heatstroke]
  body: |-
    Babies of every skin tone can burn, and they heat up much faster than adults. Plan outings for
    early morning or late afternoon, and look for shade from about 10 a.m. to 4 p.m.

    ## Under 6 months

    Keep your baby out of direct sun. Use a tree, an umbrella or the stroller’s canopy, with light
    long sleeves and a hat that shades the ears and neck.

    If there is no way to get shade, a little sunscreen on small areas, such as the face and the
    backs of the hands, is better than a burn. Wash it off when you get home.

    ## From 6 months

    Keep the hat and the shade, and add sunscreen on all bare skin.

    - Choose a broad-spectrum lotion with SPF 30 or more. Zinc oxide and titanium dioxide sting the
      least.
    - Put it on 15 minutes before going out, on cloudy days too.
    - Repeat every 2 hours and after water play.
    - Avoid sprays, which a child can breathe in.

    ## Keep cool

    Offer breast milk or formula more often. Babies under 6 months shouldn’t have water, even in a
    heat wave. Older babies and toddlers can sip it through the day.

    Don’t drape a blanket over the stroller, because it traps heat. Touch slides and seat buckles
    before your child does. When the heat index passes about 90 °F (32 °C), keep time outside short.
    If your home won’t cool down, spend the afternoon at a library or a cooling center. Never leave
    a child in a parked car.

    ## If it is too much

    A flushed, cranky or tired child needs a cool room, fewer clothes, a damp cloth and a drink.
    Call the doctor now if they vomit, have few wet diapers, or don’t perk up quickly.

    Soothe sunburn with cool cloths. Call about any sunburn under age 1, or one with blisters or
    fever.

    > **Call [911](tel:911)** if an overheated child is limp, confused, hard to wake or having a
    > seizure. Cool them with water while you wait.
  sources:
    - title: Sunscreen on Infants? Maybe not (National Library of Medicine network)
      url: https://nnlm.gov/bhic/2012/06/25/httpnnlm-govbhicp23343/
