- id: button-battery
  title: Swallowed button battery
  synonyms: [battery ingestion, coin cell ingestion]
  icd_code: T18.9XXA
  age_bands: [0-3m, 3-12m, 1-3y]
  prevalence: uncommon
  care_level: emergency
  specialty: pediatric_gastroenterology
  characteristic_symptoms: [swallowed-battery, swallowed-unknown-object]
  general_symptoms:
    [drooling, unable-to-swallow, gagging-on-solids, refusing-feeds, poor-appetite, vomiting, cough,
     noisy-breathing, sore-throat, tummy-pain, fussiness, bloody-vomit, black-stool, hoarse-voice,
     stridor, fever, chest-pain, choking, wheezing]
  emergency_signs: >-
    Go to the ER now if your child may have swallowed a battery, even with no symptoms.
  summary: >-
    A button battery stuck in the food pipe can burn through it in as little as 2 hours. A child may
    look fine at first, or seem to have a cold or an upset stomach. Even a dead battery is
    dangerous, and so is one in the nose or ear.
  causes: >-
    These batteries are in remotes, key fobs, trackers, thermometers, flameless candles, musical
    cards and toys. Saliva completes a circuit that makes a caustic chemical.
  treatments: |-
    - Leave for the ER now, and call the battery hotline, 1-800-498-8666, on the way.
    - If your child is 12 months or older, can swallow, and took it within 12 hours, the hotline may
      advise honey on the way. Never delay to find some.
    - Give nothing else by mouth, and don’t cause vomiting.
    - An X-ray shows where it is, and a stuck battery is removed at once.
  when_to_call: |-
    - **Call 911** for trouble breathing or blood in vomit, including in the weeks after removal.
    - **Go to the ER** if a battery is missing and your child could have reached it.
  sources:
    - title: 'HealthyChildren.org: Swallowed Foreign Object'
      url: https://www.healthychildren.org/English/tips-tools/symptom-checker/IFrame/Pages/symptomviewer.aspx?symptom=Swallowed+Foreign+Object

- id: swallowed-magnets
  title: Swallowed magnets
  synonyms: [magnet ingestion]
  icd_code: T18.9XXA
  age_bands: [0-3m, 3-12m, 1-3y]
  prevalence: rare
  care_level: emergency
  specialty: pediatric_gastroenterology
  characteristic_symptoms: [swallowed-magnet]
  general_symptoms:
    [swallowed-unknown-object, tummy-pain, severe-tummy-pain, vomiting, repeated-vomiting,
     green-vomit, hard-swollen-belly, poor-appetite, fever]
  emergency_signs: Go to the ER now if your child may have swallowed a magnet.
  summary: >-
    Two magnets, or a magnet and a piece of metal, can pull together through loops of bowel and wear
    a hole. A child may seem well for a day or more, then look as if they have a stomach bug.
  causes: >-
    Small, powerful magnets come from desk toys, broken building tiles, jewelry and fridge
    decorations. It is hard to be sure that only one was swallowed.
  treatments: |-
    - Give no food, drink or laxative, and don’t cause vomiting.
    - Bring a matching magnet. X-rays show how many there are.
    - They are removed with a scope or surgery, or followed closely until they pass.
  when_to_call: '**Go to the ER** now, even if your child has no symptoms.'
  sources:
    - title: 'HealthyChildren.org: Swallowed Foreign Object'
      url: https://www.healthychildren.org/English/tips-tools/symptom-checker/IFrame/Pages/symptomviewer.aspx?symptom=Swallowed+Foreign+Object

- id: swallowed-water-beads
  title: Swallowed water beads
  synonyms: [expanding bead ingestion]
  icd_code: T18.9XXA
  age_bands: [0-3m, 3-12m, 1-3y]
  prevalence: rare
  care_level: emergency
  specialty: pediatric_gastroenterology
  characteristic_symptoms: [swallowed-water-bead]
  general_symptoms:
    [swallowed-unknown-object, vomiting, repeated-vomiting, forceful-vomiting, green-vomit,
     tummy-pain, bloating, hard-swollen-belly, constipation, refusing-feeds]
  emergency_signs: Go to the ER now if your child may have swallowed a water bead.
  summary: >-
    A bead the size of a sprinkle can swell inside the gut until it blocks the bowel. Vomiting,
    belly swelling and refusing food may start hours to days later.
  causes: >-
    Water beads are sold as sensory toys and vase filler. Dry ones roll away and turn up in carpet
    months later, so it is safest not to have them at home.
  treatments: |-
    - Tell the staff that it may be a water bead, because ordinary X-rays often miss them.
    - Bring the package, and don’t cause vomiting.
    - Your child may need an ultrasound, and a bead that blocks the bowel has to be removed.
  when_to_call: |-
    - **Call 911** for choking or trouble breathing.
    - **Go to the ER** if a bead was swallowed or put in an ear or nose.
  sources:
    - title: 'Illinois Poison Center: Water beads'
      url: https://ipcblog.org/2024/09/03/water-beads-toys-a-big-concern-for-little-ones

- id: swallowed-coin
  title: Swallowed coin or other object
  synonyms: [foreign body ingestion, esophageal foreign body]
  icd_code: T18.9XXA
  age_bands: [0-3m, 3-12m, 1-3y]
  prevalence: common
  care_level: see_doctor
  urgency: now
  specialty: pediatric_gastroenterology
  characteristic_symptoms: [swallowed-coin, swallowed-sharp-object, swallowed-unknown-object]
  general_symptoms:
    [drooling, unable-to-swallow, gagging-on-solids, refusing-feeds, poor-appetite, vomiting, cough,
     noisy-breathing, sore-throat, tummy-pain, fussiness, choking]
  summary: >-
    Most small, smooth objects reach the stomach and pass in the poop within a couple of weeks.
    Drooling, gagging or refusing food means that it may be stuck in the food pipe. Sharp things and
    anything the size of a quarter often need to be removed.
  causes: >-
    Children from 6 months to 3 years put everything in their mouths, and coins are what they
    swallow most. A button battery is easily mistaken for a coin.
  treatments: |-
    - Don’t cause vomiting or give a laxative.
    - Ask the doctor before offering food. An X-ray may be needed, since a stuck coin doesn’t always
      cause symptoms.
    - If you are told to wait, feed as usual and watch for belly pain.
  when_to_call: |-
    - **Call 911** for choking or trouble breathing.
    - **Go to the ER** if it was sharp or could be a battery or magnet, or for drooling, vomiting,
      pain or blood in the poop.
    - **Call the doctor now** about any other swallowed object.
  sources:
    - title: 'HealthyChildren.org: Swallowed Foreign Object'
      url: https://www.healthychildren.org/English/tips-tools/symptom-checker/IFrame/Pages/symptomviewer.aspx?symptom=Swallowed+Foreign+Object

- id: medicine-poisoning
  title: Medicine poisoning or overdose
  synonyms: [accidental ingestion, acetaminophen overdose, dosing error]
  icd_code: T50.901A
  age_bands: [0-3m, 3-12m, 1-3y]
  prevalence: common
  care_level: emergency
  specialty: pediatrician
  characteristic_symptoms: [swallowed-medicine]
  general_symptoms:
    [vomiting, tummy-pain, sleepier-than-usual, hard-to-wake, confusion, unsteady-walking, floppy,
     seizure, racing-heart, breathing-pauses, deep-breathing, heavy-sweating, jitteriness,
     pale-skin]
  emergency_signs: >-
    Call Poison Control if your child may have taken medicine by accident. Call 911 if they are hard
    to wake or breathing slowly.
  summary: >-
    A single adult pill for pain, blood pressure or diabetes can be dangerous to a toddler. Some
    overdoses, such as acetaminophen and iron, look mild at first and do their harm later. Always
    get advice, even if your child seems well.
  causes: >-
    Children find pills in bags, organizers and on the floor, and mistake gummies and cannabis
    edibles for candy. Double doses and mixed-up strengths are also common.
  treatments: |-
    - Call Poison Control at 1-800-222-1222 with the container, your child’s weight and the time.
      Many cases can be watched at home with their guidance.
    - Take any pieces out of the mouth. Don’t cause vomiting.
    - If it may be an opioid and your child is very drowsy, give naloxone if you have it.
  when_to_call: |-
    - **Call 911** if your child is hard to wake, breathing slowly or having a seizure.
    - **Call Poison Control** right away in every other case, including a dosing mistake.
  sources:
    - title: 'HealthyChildren.org: Poison Prevention'
      url: https://www.healthychildren.org/english/safety-prevention/all-around/pages/Poison-Prevention.aspx

- id: household-poisoning
  title: Poisoning from a household product
  synonyms: [caustic ingestion, laundry pod ingestion, chemical poisoning]
  icd_code: T65.91XA
  age_bands: [0-3m, 3-12m, 1-3y]
  prevalence: common
  care_level: emergency
  specialty: pediatrician
  characteristic_symptoms: [swallowed-chemical]
  general_symptoms:
    [vomiting, repeated-vomiting, drooling, unable-to-swallow, mouth-sores, swollen-lips, cough,
     wheezing, stridor, struggling-to-breathe, sleepier-than-usual, hard-to-wake, unsteady-walking,
     seizure, tummy-pain]
  emergency_signs: >-
    Call Poison Control if your child swallowed a household product. Call 911 for drooling,
    drowsiness or trouble breathing.
  summary: >-
    Many products only upset the stomach, but some do serious harm in one mouthful. Drain cleaner
    and detergent pods burn the throat, lamp oil damages the lungs, and alcohol or liquid nicotine
    can cause seizures or coma.
  causes: >-
    Most poisonings happen while a product is out and in use, or has been poured into a drink
    bottle. A bad taste doesn’t stop a toddler.
  treatments: |-
    - Wipe out the mouth, and rinse any splashes off the skin and eyes.
    - Call Poison Control at 1-800-222-1222 with the container in hand.
    - Don’t cause vomiting or try to neutralize it. Give a drink only if they tell you to.
  when_to_call: |-
    - **Call 911** for trouble breathing or swallowing, drowsiness or a seizure.
    - **Call Poison Control** right away in every other case.
  sources:
    - title: 'HealthyChildren.org: Poison Prevention'
      url: https://www.healthychildren.org/english/safety-prevention/all-around/pages/Poison-Prevention.aspx

- id: plant-poisoning
  title: Poisoning from a plant or mushroom
  synonyms: [toxic plant ingestion, wild mushroom ingestion]
  icd_code: T62.2X1A
  age_bands: [0-3m, 3-12m, 1-3y]
  prevalence: uncommon
  care_level: emergency
  specialty: pediatrician
  characteristic_symptoms: [swallowed-plant]
  general_symptoms:
    [vomiting, diarrhea, tummy-pain, drooling, mouth-sores, swollen-lips, sleepier-than-usual]
  emergency_signs: >-
    Call Poison Control if your child ate any wild mushroom, or a plant or berry that you can’t
    identify as safe.
  summary: >-
    A nibble of most plants causes no more than a sore mouth or an upset stomach. A few, such as
    oleander, foxglove and yew, affect the heart. Some wild mushrooms damage the liver, with no
    symptoms for 6 hours or more.
  causes: >-
    Bright berries and lawn mushrooms attract toddlers. Common houseplants such as pothos and
    philodendron have tiny crystals that sting the mouth.
  treatments: |-
    - Clear the mouth and wipe it with a wet cloth. Don’t cause vomiting.
    - Keep a piece or take photos. Don’t rely on an identification app.
    - Call Poison Control at 1-800-222-1222 without waiting for symptoms.
  when_to_call: |-
    - **Call 911** for a swollen tongue, trouble breathing, drowsiness or a seizure.
    - **Call Poison Control** right away in every other case.
  sources:
    - title: 'HealthyChildren.org: Poison Prevention'
      url: https://www.healthychildren.org/english/safety-prevention/all-around/pages/Poison-Prevention.aspx
    - title: 'HRSA Poison Help: Child tips'
      url: https://www.poisonhelp.hrsa.gov/what-can-you-do/prevention-tips/child-tips/index.html

- id: carbon-monoxide-poisoning
  title: Carbon monoxide or smoke poisoning
  synonyms: [CO poisoning, smoke inhalation]
  icd_code: T58.91XA
  age_bands: [0-3m, 3-12m, 1-3y]
  prevalence: rare
  care_level: emergency
  specialty: pediatrician
  characteristic_symptoms: [smoke-exposure]
  general_symptoms:
    [headache, vomiting, sleepier-than-usual, hard-to-wake, confusion, unsteady-walking, fainting,
     seizure, fussiness, cough, hoarse-voice, struggling-to-breathe]
  emergency_signs: >-
    Get outside and call 911 if an alarm sounds, or several people at home have headaches, vomiting
    or drowsiness at once.
  summary: >-
    Carbon monoxide has no smell and keeps the blood from carrying oxygen. It feels like flu without
    a fever, often affects everyone at home, and eases outdoors. Babies are affected first.
  causes: >-
    It comes from faulty furnaces and heaters, generators, grills used indoors, cars running in a
    garage, and fires. Put an alarm near every sleeping area.
  treatments: |-
    - Get everyone into fresh air before you do anything else.
    - The ER gives oxygen and checks the level in the blood. A home oxygen monitor can read normal
      even in severe poisoning.
    - Don’t go back in until the fire department says that it is safe.
  when_to_call: >-
    **Call 911** from outside if you suspect carbon monoxide or your child has breathed smoke from a
    fire.
  sources:
    - title: 'Loma Linda University Children’s Health: Carbon monoxide poisoning'
      url: https://lluch.org/conditions/carbon-monoxide-poisoning

- id: lead-poisoning
  title: Lead poisoning
  synonyms: [high blood lead level]
  icd_code: T56.0X1A
  age_bands: [3-12m, 1-3y]
  prevalence: uncommon
  care_level: see_doctor
  urgency: within_days
  specialty: pediatrician
  characteristic_symptoms: [eating-non-food]
  general_symptoms:
    [constipation, tummy-pain, poor-appetite, fussiness, tiredness, pale-skin, speech-delay,
     motor-delay, loss-of-skills, slow-growth]
  summary: >-
    Lead harms the growing brain even at low levels, and most children show no signs. Higher levels
    can cause tummy pain, constipation and irritability. Only a blood test can find it.
  causes: >-
    The main source is dust and chips from paint in homes built before 1978. Others are soil, old
    pipes, a parent’s work clothes, and some imported spices, pottery and remedies.
  treatments: |-
    - Ask for a blood lead test. If it is high, the health department can help find the source.
    - Wet-wipe floors and windowsills, and wash hands and toys often. Don’t sand old paint.
    - Serve foods rich in iron and calcium. Very high levels are treated with medicine.
  when_to_call: |-
    - **Call Poison Control** if your child has just swallowed paint chips or something made of
      lead.
    - **Call the doctor** for a test if your older home has peeling paint or is being renovated.
  sources:
    - title: 'City of Roanoke: Lead Safe Roanoke'
      url: https://www.roanokeva.gov/684/Lead-Safe-Roanoke
