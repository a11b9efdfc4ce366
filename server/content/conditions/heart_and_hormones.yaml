- id: congenital-heart-disease
  title: Congenital heart disease
  synonyms: [heart defect, heart failure, hole in the heart, ventricular septal defect]
  icd_code: Q24.9
  age_bands: [0-3m, 3-12m, 1-3y]
  prevalence: uncommon
  care_level: see_doctor
  urgency: now
  specialty: pediatric_cardiology
  characteristic_symptoms: [sweating-with-feeds, blue-lips]
  general_symptoms:
    [fast-breathing, struggling-to-breathe, chest-retractions, grunting-breaths, poor-weight-gain,
     slow-growth, poor-appetite, weak-suck, heavy-sweating, tiredness, sleepier-than-usual,
     pale-skin, gray-mottled-skin, cold-hands-feet, racing-heart, body-swelling, puffy-eyelids,
     fainting, heart-murmur, low-oxygen, weight-loss]
  summary: >-
    Some heart defects are not found until days or weeks after birth. Feeding is a baby’s exercise,
    so the signs show there first: fast breathing, a sweaty head, long tiring feeds and slow weight
    gain. Other defects turn the lips and tongue blue.
  causes: >-
    About 1 baby in 100 is born with a hole, a narrow valve or vessel, or another difference in the
    heart. Usually no cause is found, and scans in pregnancy and newborn screening can miss some.
  treatments: |-
    - The doctor will check oxygen and pulses, and arrange a heart ultrasound.
    - Small holes often close by themselves.
    - Other defects are treated with medicine, higher-calorie feeds, a catheter procedure or
      surgery, and most children go on to active lives.
  when_to_call: |-
    - **Call 911** for blue or gray lips, trouble breathing, limpness or fainting.
    - **Call the doctor now** if your baby sweats, pants or tires out with feeds.
  related_drugs: ['4603']
  sources:
    - title: 'NHS: Congenital heart disease symptoms'
      url: https://nhs.uk/conditions/congenital-heart-disease/symptoms

- id: supraventricular-tachycardia
  title: Very fast heart rhythm (SVT)
  synonyms: [supraventricular tachycardia, arrhythmia]
  icd_code: I47.10
  age_bands: [0-3m, 3-12m, 1-3y]
  prevalence: rare
  care_level: see_doctor
  urgency: now
  specialty: pediatric_cardiology
  characteristic_symptoms: [racing-heart]
  general_symptoms:
    [pale-skin, gray-mottled-skin, fast-breathing, poor-appetite, refusing-feeds,
     sweating-with-feeds, heavy-sweating, fussiness, tiredness, sleepier-than-usual, hard-to-wake,
     vomiting, fainting]
  summary: >-
    The heart suddenly switches to a rate too fast to count, often over 220 beats a minute in a
    baby, and stays there even at rest. Babies may only seem pale, fussy and off their feeds. After
    some hours, the heart begins to tire.
  causes: >-
    An extra electrical pathway lets the heartbeat signal run in a loop. By contrast, a fast pulse
    from fever or crying slows gradually as your child settles.
  treatments: |-
    - An ECG during an episode confirms it.
    - Staff can reset the rhythm with cold on the face or a medicine through a vein. Don’t try this
      at home unless a cardiologist has taught you.
    - Daily medicine prevents episodes, and many babies outgrow it by their first birthday.
  when_to_call: |-
    - **Call 911** if your child is gray, limp, faint or struggling to breathe.
    - **Go to the ER** if the heartbeat is too fast to count while your child is calm.
    - **Call the doctor now** about an episode that has stopped.
  related_drugs: ['8787']
  sources:
    - title: 'Nationwide Children’s Hospital: Supraventricular tachycardia'
      url: https://www.nationwidechildrens.org/conditions/supraventricular-tachycardia

- id: type-1-diabetes
  title: Type 1 diabetes
  synonyms: [new-onset diabetes, juvenile diabetes, high blood sugar]
  icd_code: E10.9
  age_bands: [0-3m, 3-12m, 1-3y]
  prevalence: rare
  care_level: see_doctor
  urgency: now
  specialty: pediatric_endocrinology
  characteristic_symptoms: [excessive-thirst, frequent-urination, fruity-breath]
  general_symptoms:
    [weight-loss, poor-weight-gain, always-hungry, wetting-accidents, tiredness,
     sleepier-than-usual, fussiness, bright-red-diaper-rash, diaper-rash, dry-mouth, vomiting,
     tummy-pain]
  summary: >-
    The body stops making insulin, so sugar builds up in the blood. Over days to weeks, a child
    drinks constantly, soaks through diapers, tires and loses weight. Young children can become
    dangerously ill quickly, so testing should not wait until tomorrow.
  causes: >-
    The immune system destroys the cells that make insulin. It is not caused by sugar or anything
    you did, and most children have no relative with it. Diabetes under 6 months is usually a
    separate, genetic kind.
  treatments: |-
    - Ask for a finger-prick or urine sugar test today. It takes minutes and needs no fasting.
    - Let your child drink as much as they want, but skip juice.
    - Treatment is insulin every day, and a diabetes team will teach you how.
  when_to_call: |-
    - **Go to the ER** for vomiting, deep or fast breathing, fruity breath or unusual sleepiness.
    - **Call the doctor now** for heavy thirst with much more pee than usual.
  sources:
    - title: 'Nationwide Children’s Hospital: Type 1 diabetes and DKA'
      url: https://www.nationwidechildrens.org/family-resources-education/700childrens/2023/11/type-1-diabetes

- id: diabetic-ketoacidosis
  title: Diabetic ketoacidosis (DKA)
  synonyms: [diabetic emergency]
  icd_code: E10.10
  age_bands: [0-3m, 3-12m, 1-3y]
  prevalence: rare
  care_level: emergency
  specialty: pediatric_endocrinology
  characteristic_symptoms: [deep-breathing]
  general_symptoms:
    [fruity-breath, excessive-thirst, frequent-urination, weight-loss, vomiting, repeated-vomiting,
     tummy-pain, severe-tummy-pain, fast-breathing, struggling-to-breathe, sleepier-than-usual,
     hard-to-wake, confusion, tiredness, dry-mouth, sunken-eyes, looks-very-ill, wetting-accidents,
     always-hungry, poor-appetite]
  emergency_signs: >-
    Go to the ER if a very thirsty child also vomits, breathes deeply or fast, has fruity breath or
    is drowsy.
  summary: >-
    Without insulin, acids called ketones build up in the blood. It can look like a stomach bug, but
    there is no diarrhea, breathing is deep, and diapers stay heavy even though the child is drying
    out. In toddlers it is often the first sign of diabetes.
  causes: >-
    It comes from type 1 diabetes that has not been found yet. In a child with known diabetes,
    illness, missed insulin or a failed pump can set it off.
  treatments: |-
    - Ask for a blood sugar test as soon as you arrive.
    - The hospital gives fluids and insulin through a vein, with close monitoring for a day or two.
    - If your child has diabetes, check ketones on every sick day and never stop insulin without the
      team’s advice.
  when_to_call: |-
    - **Call 911** if your child is confused or hard to wake.
    - **Go to the ER** for vomiting or deep breathing after days of thirst and heavy diapers.
  sources:
    - title: 'Nationwide Children’s Hospital: Type 1 diabetes and DKA'
      url: https://www.nationwidechildrens.org/family-resources-education/700childrens/2023/11/type-1-diabetes

- id: congenital-hypothyroidism
  title: Underactive thyroid
  synonyms: [congenital hypothyroidism]
  icd_code: E03.1
  age_bands: [0-3m, 3-12m, 1-3y]
  prevalence: rare
  care_level: see_doctor
  urgency: within_24_hours
  specialty: pediatric_endocrinology
  general_symptoms:
    [lingering-jaundice, jaundice, constipation, hoarse-voice, sleepier-than-usual, tiredness,
     poor-appetite, weak-suck, floppy, dry-skin, cold-hands-feet, low-temperature,
     belly-button-bulge, body-swelling, slow-growth, poor-weight-gain, motor-delay]
  summary: >-
    The thyroid makes too little of a hormone that the brain and body need to grow. A baby may be
    very quiet and sleepy, feed slowly, stay yellow, be constipated and have a hoarse cry. Newborn
    screening finds nearly all cases before there are signs.
  causes: >-
    Usually the gland is missing, small or in the wrong place from birth. Less often, it can’t make
    the hormone, or was affected by a thyroid condition during pregnancy.
  treatments: |-
    - Ask whether the heel-prick screen was done and normal. A blood test gives the answer.
    - A daily thyroid tablet, crushed in a little milk or water, replaces the hormone. Keep it apart
      from soy and iron.
    - Babies treated from the first weeks usually develop normally.
  when_to_call: |-
    - **Go to the ER** if your baby is cold, floppy or too sleepy to feed.
    - **Call the doctor** the same day about an abnormal screen, or jaundice past 2 weeks with
      constipation and sleepiness.
  related_drugs: ['10582']
  sources:
    - title: 'St. Louis Children’s Hospital: Hypothyroidism'
      url: https://www.stlouischildrens.org/conditions-treatments/hypothyroidism

- id: myocarditis
  title: Inflamed heart muscle (myocarditis)
  synonyms: [heart failure]
  icd_code: I40.9
  age_bands: [0-3m, 3-12m, 1-3y]
  prevalence: rare
  care_level: emergency
  specialty: pediatric_cardiology
  general_symptoms:
    [racing-heart, fast-breathing, struggling-to-breathe, grunting-breaths, sweating-with-feeds,
     heavy-sweating, chest-pain, poor-appetite, tiredness, pale-skin, gray-mottled-skin,
     cold-hands-feet, fewer-wet-diapers, body-swelling, fainting, fever, vomiting]
  emergency_signs: >-
    Go to the ER if your child breathes fast or has a racing heart at rest, and is also pale, sweaty
    or too tired to feed.
  summary: >-
    The heart muscle becomes inflamed and pumps weakly, often a week or two after a virus. Instead
    of recovering, a child breathes fast, tires during feeds and looks pale.
  causes: >-
    Usually a common virus, or the body’s reaction to one. Only a tiny share of infections affect
    the heart.
  treatments: |-
    - Blood tests, a heart tracing and an ultrasound confirm it.
    - Children are treated in the hospital, with medicines that support the heart while it heals.
  when_to_call: |-
    - **Call 911** if your child faints, struggles to breathe, or turns gray or blue.
    - **Go to the ER** for fast breathing or a racing heart at rest, with pale skin or poor feeding.
  sources:
    - title: 'Seattle Children’s: Myocarditis symptoms and diagnosis'
      url: https://www.seattlechildrens.org/medical-conditions/heart-blood-conditions/myocarditis-symptoms/

- id: innocent-heart-murmur
  title: Innocent heart murmur
  synonyms: [Still’s murmur, functional murmur]
  icd_code: R01.0
  age_bands: [0-3m, 3-12m, 1-3y]
  prevalence: common
  care_level: see_doctor
  urgency: within_days
  care_overrides:
    - age_band: 0-3m
      care_level: see_doctor
      urgency: within_24_hours
  specialty: pediatrician
  characteristic_symptoms: [heart-murmur]
  summary: >-
    An extra sound made by blood flowing through a healthy heart. Up to half of children have one at
    some time. Only a doctor can tell it from a murmur that needs tests.
  causes: >-
    A child’s chest wall is thin, so normal blood flow is easy to hear, above all during a fever.
  treatments: |-
    - Once a doctor confirms that it is innocent, it needs no treatment and no limits on play.
    - If there is doubt, a heart ultrasound gives the answer.
  when_to_call: |-
    - **Call 911** for blue lips, fainting or trouble breathing.
    - **Call the doctor now** if your baby sweats, pants or tires out during feeds.
    - **Make an appointment** if the murmur has not been checked, or weight gain is slow.
  sources:
    - title: 'NYU Langone Health: Innocent heart murmur'
      url: https://nyulangoneib.staywellsolutionsonline.com/Library/Encyclopedia/187,1088
