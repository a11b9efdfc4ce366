- id: febrile-seizure
  title: Febrile seizure
  synonyms: [febrile convulsion, fever seizure]
  icd_code: R56.00
  age_bands: [3-12m, 1-3y]
  prevalence: common
  care_level: emergency
  specialty: pediatrician
  characteristic_symptoms: [seizure-with-fever, seizure]
  general_symptoms:
    [fever, high-fever, very-high-fever, fever-over-a-day, fever-after-vaccine, sleepier-than-usual,
     hard-to-wake, confusion, fainting, floppy, staring-spells, blue-lips, runny-nose, chills,
     tiredness, cough, jitteriness]
  emergency_signs: >-
    Call 911 for a first seizure, or any seizure that lasts 5 minutes. Lay your child on their side
    while you wait.
  summary: >-
    A child with a fever goes stiff, jerks and doesn’t respond, usually for a minute or two, and is
    sleepy afterward. It happens to about 1 in 30 children between 6 months and 5 years. A short one
    doesn’t harm the brain, but the cause of the fever has to be found.
  causes: >-
    The young brain reacts to fever, most often on the first day of an ordinary virus. It runs in
    families. About a third of children have another, and very few go on to have epilepsy.
  treatments: |-
    - Lay your child on their side on the floor, and note the time.
    - Don’t hold them down, put anything in the mouth or put them in a bath.
    - Once they are fully awake, fever medicine can ease discomfort. It doesn’t reliably prevent
      another seizure.
  when_to_call: |-
    - **Call 911** for a first seizure, one that lasts 5 minutes, trouble breathing, or a child who
      doesn’t wake afterward.
    - **Go to the ER** for a second seizure within 24 hours, or jerking on just one side.
    - **Call the doctor now** after a short seizure in a child who has had them before.
  sources:
    - title: 'PubMed Central: Management of Pediatric Febrile Seizures'
      url: https://pmc.ncbi.nlm.nih.gov/articles/PMC6210946
    - title: 'Febrile Seizure: How to Care for Your Child'
      url: https://chopib.staywellsolutionsonline.com/Search/187,1134

- id: epilepsy
  title: Seizure without fever (epilepsy)
  synonyms: [afebrile seizure, absence seizures, neonatal seizures]
  icd_code: G40.909
  age_bands: [0-3m, 3-12m, 1-3y]
  prevalence: uncommon
  care_level: see_doctor
  urgency: within_24_hours
  care_overrides:
    - age_band: 0-3m
      care_level: see_doctor
      urgency: now
  specialty: pediatric_neurology
  characteristic_symptoms: [seizure, staring-spells]
  general_symptoms:
    [fainting, sleepier-than-usual, hard-to-wake, confusion, floppy, blue-lips, breathing-pauses,
     drooling, jitteriness, loss-of-skills, one-sided-weakness]
  summary: >-
    A seizure is a burst of abnormal electrical activity in the brain. It may be stiffening and
    jerking, or only a blank stare, lip smacking or pedaling that a touch doesn’t stop. Epilepsy
    means a tendency to repeated seizures with no trigger such as fever.
  causes: >-
    Causes include genes, differences in how the brain formed, and past injury or infection. A
    single seizure can also come from low blood sugar, poisoning, a head injury or watered-down
    formula.
  treatments: |-
    - During a seizure, lay your child on their side, time it and keep the mouth clear. Have someone
      film it if you can.
    - Tests may include blood work, an EEG and a brain scan.
    - Daily medicine controls seizures in most children. Never stop it suddenly, and never leave
      your child alone in water.
  when_to_call: |-
    - **Call 911** for a first seizure, one that lasts 5 minutes, or back-to-back seizures.
    - **Call the doctor now** if known seizures change or come more often.
    - **Call the doctor** about repeated staring spells.
  related_drugs: ['114477']
  sources:
    - title: 'Children’s Hospital of Philadelphia: Seizures in children'
      url: https://chop.edu/conditions-diseases/seizures-children

- id: infantile-spasms
  title: Infantile spasms
  synonyms: [West syndrome, epileptic spasms]
  icd_code: G40.822
  age_bands: [0-3m, 3-12m, 1-3y]
  prevalence: rare
  care_level: emergency
  specialty: pediatric_neurology
  characteristic_symptoms: [spasm-clusters]
  general_symptoms:
    [seizure, loss-of-skills, motor-delay, limited-social-response, poor-visual-tracking,
     jitteriness, staring-spells, fussiness, pulling-legs-up]
  emergency_signs: >-
    Go to the ER if your baby has runs of sudden head drops or jerks, above all with a loss of
    skills.
  summary: >-
    These brief seizures look like a sudden crunch, head drop or fling of the arms, repeated every 5
    to 10 seconds, often just after waking. They usually start between 3 and 12 months and are
    easily mistaken for startles or colic. A baby may also smile less or lose skills.
  causes: >-
    They can come from a genetic condition such as tuberous sclerosis, an earlier brain injury or a
    difference in how the brain formed. Sometimes no cause is found.
  treatments: |-
    - Film a cluster, with the whole body and face in view.
    - Say, “I’m worried about infantile spasms,” and ask for an urgent EEG.
    - Hormone treatment or vigabatrin can stop them. Starting within days gives the best chance for
      development.
  when_to_call: >-
    **Go to the ER** today if you see clusters like these. Don’t wait for a routine appointment.
  related_drugs: ['8638', '14851']
  sources:
    - title: 'Nationwide Children’s Hospital: Infantile spasms'
      url: https://www.nationwidechildrens.org/specialties/epilepsy-center/infantile-spasms-clinic

- id: breath-holding-spells
  title: Breath-holding spells
  synonyms: [cyanotic breath-holding, pallid spell]
  icd_code: R06.89
  age_bands: [3-12m, 1-3y]
  prevalence: common
  care_level: see_doctor
  urgency: within_days
  specialty: pediatrician
  characteristic_symptoms: [breath-holding]
  general_symptoms:
    [tantrums, blue-lips, fainting, floppy, breathing-pauses, pale-skin, fussiness, minor-head-bump]
  summary: >-
    After a hurt, fright or upset, a child cries, goes silent, turns blue or pale and may briefly
    pass out. Breathing restarts by itself within a minute. Spells usually begin between 6 and 18
    months, do no harm and are outgrown by school age.
  causes: >-
    It is a reflex, not something a child does on purpose. Spells run in families and are more
    frequent when iron is low.
  treatments: |-
    - Lay your child flat on their side, and time the spell.
    - Don’t shake them, splash water or put anything in the mouth.
    - Afterward, give a hug and carry on with your usual limits.
    - The doctor may check iron and heart rhythm.
  when_to_call: |-
    - **Call 911** the first time your child passes out, or if breathing doesn’t restart within a
      minute.
    - **Go to the ER** for a spell under 6 months, during sleep or with no trigger.
    - **Call the doctor** to confirm the diagnosis, or if spells become more frequent.
  sources:
    - title: 'HealthyChildren.org: Breath-holding Spell'
      url: https://healthychildren.org/English/tips-tools/symptom-checker/Pages/symptomviewer.aspx?symptom=Breath-holding+Spell

- id: normal-jitters
  title: Normal jitters and sleep twitches
  synonyms: [benign sleep myoclonus, startle reflex, Moro reflex]
  icd_code: G25.3
  age_bands: [0-3m, 3-12m, 1-3y]
  prevalence: very_common
  care_level: self_care
  specialty: pediatrician
  characteristic_symptoms: [sleep-twitches, jitteriness]
  general_symptoms: [hiccups, periodic-breathing]
  summary: >-
    Young babies startle, tremble when they cry and twitch in their sleep. Normal trembling stops
    when you hold the limb or let your baby suck, and sleep twitches stop on waking. A seizure keeps
    going whatever you do.
  causes: >-
    A young nervous system overreacts to noise, movement and the drift into sleep. Trembling fades
    by about 2 months and the startle reflex by about 4, while sleep twitches can happen at any age.
  treatments: |-
    - Hold your baby close, or offer a feed or pacifier.
    - Swaddling can calm startles, but stop at the first sign of rolling.
    - If you are unsure about a movement, film it for the doctor.
  when_to_call: |-
    - **Call 911** for jerking that continues when you hold the limb, or comes with fixed eyes or a
      change of color.
    - **Go to the ER** for repeated jerks in clusters while awake.
    - **Call the doctor now** if your baby trembles while calm, or is also sleepy or feeding poorly.
  sources:
    - title: 'HealthyChildren.org: Newborn Reflexes and Behavior'
      url: https://www.healthychildren.org/English/tips-tools/symptom-checker/Pages/symptomviewer.aspx?symptom=Newborn+Reflexes+and+Behavior

- id: hydrocephalus
  title: Hydrocephalus
  synonyms: [fluid on the brain]
  icd_code: G91.9
  age_bands: [0-3m, 3-12m, 1-3y]
  prevalence: rare
  care_level: see_doctor
  urgency: within_24_hours
  specialty: pediatric_neurology
  characteristic_symptoms: [fast-head-growth, bulging-soft-spot]
  general_symptoms:
    [vomiting, repeated-vomiting, forceful-vomiting, morning-vomiting, sleepier-than-usual,
     hard-to-wake, fussiness, high-pitched-cry, poor-appetite, crossed-eyes, poor-visual-tracking,
     motor-delay, headache, seizure, unsteady-walking, stiff-muscles]
  summary: >-
    Fluid builds up inside the brain, so a baby’s head grows faster than it should. The soft spot
    may feel tight, scalp veins stand out and the eyes turn downward. A big head that follows its
    growth curve is usually just a family trait.
  causes: >-
    The fluid’s normal path is blocked, either from birth or after bleeding, meningitis or a tumor.
    Babies born very early or with spina bifida are at most risk.
  treatments: |-
    - The doctor will compare head measurements and may order an ultrasound or MRI.
    - Surgery relieves the pressure, with a thin drain called a shunt or a small opening inside the
      brain.
  when_to_call: |-
    - **Go to the ER** for a bulging soft spot, repeated vomiting or unusual sleepiness, above all
      if your child has a shunt.
    - **Call the doctor** within a day if the head seems to be growing quickly.
  sources:
    - title: 'Children’s Health: Pediatric hydrocephalus'
      url: https://www.childrens.com/specialties-services/conditions/hydrocephalus

- id: brain-tumor
  title: Brain tumor
  synonyms: [raised pressure in the head]
  icd_code: D49.6
  age_bands: [3-12m, 1-3y]
  prevalence: rare
  care_level: see_doctor
  urgency: within_24_hours
  specialty: pediatric_neurology
  characteristic_symptoms: [morning-vomiting, unsteady-walking]
  general_symptoms:
    [headache, vomiting, head-tilt, crossed-eyes, poor-visual-tracking, fast-head-growth,
     loss-of-skills, seizure, one-sided-weakness, weight-loss, sleepier-than-usual]
  summary: >-
    Brain tumors are rare, and most headaches and vomiting have ordinary causes. The warning is a
    pattern that worsens over weeks: vomiting on waking, growing clumsiness, a new head tilt or eye
    turn, or lost skills.
  causes: >-
    Cells in the brain grow out of control and press on nearby areas or block the flow of fluid. The
    reason is usually unknown. Not all of these tumors are cancer.
  treatments: |-
    - Note when symptoms happen, and film any change in walking or eye movement.
    - The doctor will examine the nerves and eyes and may arrange an MRI.
    - Treatment at a children’s hospital usually starts with surgery, and depends on the type of
      tumor.
  when_to_call: |-
    - **Call 911** for a seizure, sudden weakness or a child who is hard to wake.
    - **Go to the ER** for a new loss of balance.
    - **Call the doctor** within a day about repeated morning vomiting or headaches that wake your
      child.
  sources:
    - title: 'Boston Children’s Hospital: Brain tumor symptoms and causes'
      url: https://www.childrenshospital.org/conditions-and-treatments/conditions/b/brain-tumors/symptoms-and-causes

- id: stroke
  title: Stroke
  synonyms: [pediatric stroke]
  icd_code: I63.9
  age_bands: [0-3m, 3-12m, 1-3y]
  prevalence: rare
  care_level: emergency
  specialty: pediatric_neurology
  characteristic_symptoms: [one-sided-weakness]
  general_symptoms: [seizure, unsteady-walking, confusion, hard-to-wake, headache, not-using-arm]
  emergency_signs: Call 911 if one side of your child’s face or body is suddenly weak.
  summary: >-
    Stroke is rare in children, but it can happen at any age. One side of the face droops, an arm or
    leg suddenly goes weak without pain, or speech and balance fail. In newborns, the usual sign is
    a seizure on one side.
  causes: >-
    A clot or bleed cuts off blood to part of the brain. Heart defects, sickle cell disease,
    clotting problems and serious infections raise the risk.
  treatments: |-
    - Note when your child was last normal, because some treatments work only in the first hours.
    - Give no food, drink or medicine.
    - After hospital care, therapy helps the young brain relearn.
  when_to_call: '**Call 911** for sudden one-sided weakness, even if it goes away.'
  sources:
    - title: 'Children’s Hospital of Philadelphia: Pediatric stroke'
      url: https://www.chop.edu/conditions-diseases/pediatric-stroke

- id: cerebral-palsy
  title: Cerebral palsy
  synonyms: [CP, spasticity]
  icd_code: G80.9
  age_bands: [0-3m, 3-12m, 1-3y]
  prevalence: rare
  care_level: see_doctor
  urgency: within_days
  specialty: pediatric_neurology
  characteristic_symptoms: [stiff-muscles]
  general_symptoms: [motor-delay, toe-walking, speech-delay, back-arching, floppy]
  summary: >-
    A lasting difference in how the brain controls muscles. Early signs are late milestones, limbs
    that feel stiff or loose, and using one side much more than the other. Many children with one of
    these signs do not have it.
  causes: >-
    The brain developed differently or was injured before, during or soon after birth. It is more
    likely after a very early birth.
  treatments: |-
    - The doctor checks muscle tone and may arrange a brain scan.
    - Physical, occupational and speech therapy help most when they start early.
  when_to_call: |-
    - **Call 911** for sudden stiffness, limpness or weakness, or a seizure.
    - **Make an appointment** if the legs stiffen or cross when you lift your baby, one hand stays in a fist, or milestones are late.
  sources:
    - title: 'NICHD: What are the early signs of cerebral palsy?'
      url: https://nichd.nih.gov/health/topics/cerebral-palsy/conditioninfo/signs
