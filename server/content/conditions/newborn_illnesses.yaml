- id: newborn-jaundice
  title: Newborn jaundice
  synonyms: [high bilirubin, neonatal hyperbilirubinemia, breast milk jaundice]
  icd_code: P59.9
  age_bands: [0-3m]
  prevalence: very_common
  care_level: see_doctor
  urgency: within_24_hours
  specialty: pediatrician
  characteristic_symptoms: [jaundice, lingering-jaundice]
  general_symptoms: [tiredness, poor-appetite, latch-trouble, sleepier-than-usual, brick-dust-urine]
  summary: >-
    A yellow tint that starts on the face on day 2 or 3, peaks near day 5 and fades by about 2
    weeks. On darker skin, check the whites of the eyes and the gums. It is usually mild, but only a
    bilirubin test can tell for sure.
  causes: >-
    Bilirubin is a yellow pigment left over from old red blood cells, and a new liver clears it
    slowly. Early birth, bruising, too little milk and a blood type different from the mother’s all
    raise it.
  treatments: |-
    - Get the level checked within a day. It takes a skin sensor or a heel prick.
    - Feed 8 to 12 times a day, since bilirubin leaves in poop. Don’t give water.
    - Don’t put your baby in the sun. If the level is high, medical light therapy lowers it safely.
  when_to_call: |-
    - **Go to the ER** if your baby is hard to wake, won’t feed, is limp or arching, has a shrill cry or a fever, or turns yellow in the first 24 hours.
    - **Call the doctor now** if the yellow deepens or reaches the belly or legs, or there are fewer wet diapers.
    - **Call within a day** for any new yellow color, for pale poop or dark pee, or if it lasts past 2 weeks.
  sources:
    - title: 'Atlantic Health: Jaundice'
      url: https://ahs.atlantichealth.org/conditions-treatments/maternity/your-new-baby/keeping-baby-healthy/jaundice.html

- id: severe-newborn-jaundice
  title: Severe newborn jaundice
  synonyms: [kernicterus, acute bilirubin encephalopathy, severe hyperbilirubinemia]
  icd_code: P57.9
  age_bands: [0-3m]
  prevalence: rare
  care_level: emergency
  specialty: pediatrician
  characteristic_symptoms: [deep-jaundice]
  general_symptoms:
    [
      jaundice,
      sleepier-than-usual,
      hard-to-wake,
      high-pitched-cry,
      back-arching,
      floppy,
      weak-suck,
      refusing-feeds,
      poor-appetite,
      tiredness,
      fewer-wet-diapers,
      seizure,
    ]
  emergency_signs: >-
    A yellow baby who is very sleepy, feeds poorly, arches or has a shrill cry, or is yellow down to
    the legs, needs the ER now.
  summary: >-
    Bilirubin high enough to put the brain at risk. The yellow or orange color reaches the legs,
    palms or soles, and the baby may be too sleepy to feed. Fast treatment prevents lasting harm.
  causes: >-
    Red blood cells may be breaking down quickly because of a blood type mismatch or G6PD
    deficiency. Prematurity, infection and too little milk push the level higher.
  treatments: |-
    - Go to the ER now. Don’t wait for morning or try sunlight.
    - Bring the birth papers and any bilirubin results if they are at hand.
    - The hospital uses strong blue lights and fluids, and rarely a blood exchange.
  when_to_call: |-
    - **Call 911** if your baby can’t be woken, has a seizure or has pauses in breathing.
    - **Go to the ER** for deep yellow skin, yellow on the first day of life, or jaundice with sleepiness, poor feeding, stiffness or a shrill cry.
  sources:
    - title: 'Middlesex Health: Infant jaundice'
      url: https://middlesexhealth.org/learning-center/definitions/infant-jaundice

- id: biliary-atresia
  title: Biliary atresia
  synonyms: [blocked bile ducts, neonatal cholestasis]
  icd_code: Q44.2
  age_bands: [0-3m, 3-12m]
  prevalence: rare
  care_level: see_doctor
  urgency: within_24_hours
  specialty: pediatric_gastroenterology
  characteristic_symptoms: [pale-stool, lingering-jaundice]
  general_symptoms:
    [jaundice, dark-urine, poor-weight-gain, bloating, fussiness, blood-in-urine, deep-jaundice]
  summary: >-
    A rare blockage of the tubes that drain the liver. The signs are jaundice past 2 weeks of age,
    white, gray or pale yellow poop, and dark pee, often in a baby who seems well. Surgery works
    best in the first weeks, so every day counts.
  causes: >-
    The bile ducts scar shut around the time of birth, for reasons that are not known. Bile, which
    gives poop its color, backs up and damages the liver.
  treatments: |-
    - Photograph the poop in daylight, or bring the diaper.
    - Ask for a **direct bilirubin** blood test. The usual skin check does not find this.
    - If it is confirmed, an operation called the Kasai procedure gives bile a new way out. Some children later need a liver transplant.
  when_to_call: |-
    - **Go to the ER** for bruising, bleeding, fever, a swollen belly or unusual sleepiness.
    - **Call within a day** for any pale poop, or yellow skin or eyes after 2 weeks of age. Don’t wait for the next checkup.
  sources:
    - title: 'Johns Hopkins Medicine: Biliary atresia'
      url: https://www.hopkinsmedicine.org/health/conditions-and-diseases/biliary-atresia

- id: umbilical-granuloma
  title: Umbilical granuloma
  synonyms: [oozing belly button]
  icd_code: P83.81
  age_bands: [0-3m, 3-12m]
  prevalence: common
  care_level: see_doctor
  urgency: within_days
  specialty: pediatrician
  characteristic_symptoms: [moist-belly-button]
  general_symptoms: [cord-stump-spotting, belly-button-bulge]
  summary: >-
    A small, soft, wet, pink lump in the navel after the cord has come off. It leaves a clear or
    yellowish stain on clothes but does not hurt. A quick office treatment dries it up.
  causes: >-
    Healing tissue overgrows before skin can cover it. Much less often, a navel stays wet because of
    a leftover channel to the bladder or bowel.
  treatments: |-
    - Clean the navel with water, dry it and keep the diaper below it.
    - The doctor may touch it with silver nitrate, which darkens the area for a while. The lump has no feeling.
    - Ask before trying any home remedy.
  when_to_call: |-
    - **Go to the ER** if the skin around the navel is red, swollen or tender, or your baby has a fever.
    - **Call within a day** if the fluid smells foul or looks like pee or poop.
    - **Call within a few days** for a pink lump, or oozing that lasts over a week.
  sources:
    - title: 'PAK Pediatrics: Umbilical cord symptoms'
      url: https://pakpeds.com/umbilical-cord-symptoms/

- id: omphalitis
  title: Umbilical cord infection
  synonyms: [omphalitis, infected belly button]
  icd_code: P38.9
  age_bands: [0-3m]
  prevalence: rare
  care_level: emergency
  specialty: pediatrician
  characteristic_symptoms: [red-belly-button]
  general_symptoms:
    [moist-belly-button, cord-stump-spotting, spreading-redness, fever, low-temperature, fussiness,
     poor-appetite, refusing-feeds, sleepier-than-usual, bloating, local-swelling]
  emergency_signs: >-
    Redness or swelling spreading from the cord onto the belly, or foul pus, needs the ER now.
  summary: >-
    An infection of the cord stump that spreads into the skin around it. The area is swollen, tender
    and red, or darker and shiny on brown skin, often with smelly pus. It can reach the blood within
    hours, even without a fever.
  causes: >-
    Skin bacteria grow in the drying stump, which is still connected to large blood vessels inside
    the belly.
  treatments: |-
    - Go to the ER. Ointment or alcohol will not treat it.
    - Take a photo first, so that doctors can see how fast it is changing.
    - Expect blood tests and a hospital stay for IV antibiotics.
  when_to_call: |-
    - **Call 911** if your baby is limp, gray or hard to wake.
    - **Go to the ER** for redness on the skin around the cord, foul drainage, crying when it is touched, or a fever.
  sources:
    - title: 'PAK Pediatrics: Umbilical cord symptoms'
      url: https://pakpeds.com/umbilical-cord-symptoms/

- id: neonatal-herpes
  title: Herpes in a newborn
  synonyms: [neonatal herpes, neonatal HSV]
  icd_code: P35.2
  age_bands: [0-3m]
  prevalence: rare
  care_level: emergency
  specialty: pediatric_infectious_disease
  characteristic_symptoms: [clustered-blisters, cold-sore, blisters]
  general_symptoms:
    [rash, punched-out-sores, mouth-sores, red-eyes, fever, low-temperature, sleepier-than-usual,
     hard-to-wake, poor-appetite, refusing-feeds, weak-suck, fussiness, tiredness, seizure, floppy,
     itchy-blisters]
  emergency_signs: >-
    A cluster of small blisters on a baby under 3 months needs the ER now, even without a fever.
  summary: >-
    The cold sore virus can be life-threatening in the first weeks of life. It may show as grouped
    blisters on the scalp, face or body, or only as fever, sleepiness and poor feeding. Early
    antiviral treatment makes a great difference.
  causes: >-
    Herpes simplex passes to a baby during birth, often from a parent who never had symptoms, or
    later through a kiss from someone with a cold sore.
  treatments: |-
    - Go to the ER and mention any cold sores or genital herpes in people close to your baby.
    - Leave the blisters unbroken, with no cream on them.
    - Doctors test the skin, blood and spinal fluid and start IV acyclovir without waiting for results.
  when_to_call: |-
    - **Call 911** for a seizure, trouble breathing or a baby who is limp or hard to wake.
    - **Go to the ER** for blisters, a fever or low temperature, or refusing feeds.
  sources:
    - title: 'Health Service Executive: Neonatal herpes'
      url: https://www2.hse.ie/conditions/neonatal-herpes

- id: vitamin-k-deficiency-bleeding
  title: Vitamin K deficiency bleeding
  synonyms: [VKDB, hemorrhagic disease of the newborn]
  icd_code: P53
  age_bands: [0-3m]
  prevalence: rare
  care_level: emergency
  specialty: pediatric_hematology
  characteristic_symptoms: [unexplained-bruises, heavy-bleeding, bruise]
  general_symptoms:
    [nosebleed, bleeding-gums, cord-stump-spotting, circumcision-complication, black-stool,
     blood-streaked-stool, bloody-vomit, blood-in-urine, pale-skin, sleepier-than-usual, fussiness,
     bulging-soft-spot, seizure]
  emergency_signs: >-
    Go to the ER for any bruise on a young baby, or for oozing from the cord that doesn’t stop.
  summary: >-
    Blood needs vitamin K to clot, and babies are born with very little. Without the shot at birth,
    a healthy baby can suddenly bleed into the skin, the gut or the brain, up to 6 months of age.
  causes: >-
    It mostly affects breastfed babies who missed the vitamin K shot, because breast milk holds
    little of it. Liver disease, and some seizure medicines taken in pregnancy, add to the risk.
  treatments: |-
    - Tell the staff right away if your baby didn’t get the vitamin K shot.
    - The hospital gives vitamin K, which starts to restore clotting within hours.
    - A baby who has lost a lot of blood may need a transfusion and a scan of the head.
  when_to_call: |-
    - **Call 911** for a seizure, a bulging soft spot or a baby who is hard to wake.
    - **Go to the ER** for bruises, bloody vomit, or bleeding that keeps oozing.
    - **Call the doctor today** if your baby missed the shot. It can still be given.
  sources:
    - title: 'CDC: About Vitamin K Deficiency Bleeding'
      url: https://cdc.gov/vitamin-k-deficiency/about
    - title: 'St. Louis Children’s Hospital: Vitamin K Deficiency Bleeding'
      url: https://www.stlouischildrens.org/conditions-treatments/vitamin-k-deficiency-bleeding

- id: necrotizing-enterocolitis
  title: Necrotizing enterocolitis (NEC)
  synonyms: [inflamed bowel in a newborn]
  icd_code: P77.9
  age_bands: [0-3m]
  prevalence: rare
  care_level: emergency
  specialty: pediatric_surgery
  characteristic_symptoms: [hard-swollen-belly]
  general_symptoms:
    [bloating, blood-streaked-stool, bloody-diarrhea, heavy-rectal-bleeding, diarrhea, vomiting,
     green-vomit, poor-appetite, refusing-feeds, tiredness, sleepier-than-usual, hard-to-wake,
     low-temperature, fever, breathing-pauses]
  emergency_signs: >-
    Go to the ER if the belly is hard, tender or discolored, the vomit is green, or a swollen belly
    comes with bloody poop.
  summary: >-
    Part of a young baby’s bowel becomes inflamed and can be badly damaged within hours. The belly
    swells, feeding goes poorly, and there may be blood in the poop. It mostly affects premature
    babies in their first weeks.
  causes: >-
    An immature bowel lining is injured, and bacteria enter the bowel wall. Being born early or very
    small is the main risk.
  treatments: |-
    - Stop feeding and go to the ER.
    - In the hospital, the bowel is rested while your baby gets fluids and antibiotics through a vein.
    - X-rays show whether surgery is needed.
  when_to_call: |-
    - **Call 911** if your baby is limp, gray, hard to wake or has pauses in breathing.
    - **Go to the ER** for a hard or discolored belly, green vomit, or a swollen belly with blood in the poop.
  sources:
    - title: 'Seattle Children’s: Necrotizing enterocolitis symptoms'
      url: https://www.seattlechildrens.org/medical-conditions/digestive-gastrointestinal-conditions/necrotizing-enterocolitis-symptoms/
