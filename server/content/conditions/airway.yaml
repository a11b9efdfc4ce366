- id: asthma
  title: Asthma and viral wheeze
  synonyms: [reactive airway disease, viral-induced wheeze, asthma attack]
  icd_code: J45.909
  age_bands: [3-12m, 1-3y]
  prevalence: common
  care_level: see_doctor
  urgency: within_24_hours
  specialty: pediatric_pulmonology
  characteristic_symptoms: [wheezing, night-cough, lingering-cough]
  general_symptoms:
    [cough, coughing-fits, vomiting-after-cough, noisy-breathing, runny-nose, trouble-sleeping,
     tiredness, eczema-patches, fast-breathing, struggling-to-breathe, chest-retractions,
     nasal-flaring, grunting-breaths, blue-lips, low-oxygen, chest-pain, stuffy-nose, itchy-nose,
     sneezing, wet-cough]
  summary: >-
    Some children have sensitive airways that tighten again and again, causing wheezing and a cough
    at night or with play. Many toddlers wheeze only with colds and outgrow it. Doctors go by the
    pattern and by whether medicine helps, since breathing tests don’t work this young.
  causes: >-
    Colds are the main trigger, followed by smoke, pets, dust and cold air. Lasting asthma is more
    likely if your child has eczema or allergies, or if a parent has asthma.
  treatments: |-
    - Give prescribed quick-relief medicine at the first wheeze, through a spacer with a mask or a
      nebulizer.
    - If a daily controller is prescribed, keep giving it on good days too.
    - Ask for a written action plan, and share it with everyone who cares for your child.
    - Keep the home and car free of smoke and vapor.
  when_to_call: |-
    - **Call 911** if your child is too breathless to talk or drink, the ribs pull in, or the lips
      turn blue. Give quick-relief medicine while you wait.
    - **Call the doctor now** if quick-relief medicine doesn’t help or wears off in under 4 hours.
    - **Call the doctor** about a first wheeze, or a cough that often wakes your child.
  related_drugs: ['435', '19831', '41126', '8638']
  sources:
    - title: 'AAAAI: Childhood asthma'
      url: https://www.aaaai.org/tools-for-the-public/allergy,-asthma-immunology-glossary/childhood-asthma-(pediatric-asthma)-defined

- id: newborn-congestion
  title: Normal newborn stuffiness
  synonyms: [newborn nasal congestion, newborn snuffles, newborn sneezing]
  icd_code: R09.81
  age_bands: [0-3m]
  prevalence: very_common
  care_level: self_care
  specialty: pediatrician
  characteristic_symptoms: [stuffy-nose, sneezing, noisy-breathing]
  general_symptoms: [snoring, hiccups, spitting-up, periodic-breathing]
  summary: >-
    Many newborns snuffle, snort and sneeze without having a cold. It is normal as long as your baby
    feeds well, breathes without effort and has no fever or cough. It fades over the first months.
  causes: >-
    Newborns breathe mainly through very narrow nostrils, so a little dried mucus, lint or milk
    makes a lot of noise. Sneezing is how they clear it.
  treatments: |-
    - Do nothing if your baby is feeding and sleeping comfortably.
    - If it gets in the way of feeds, use saline drops and gentle suction. Suctioning too often
      makes the nose swell.
    - Avoid smoke, powders and strong scents. Don’t use decongestant drops or chest rubs.
  when_to_call: |-
    - **Call 911** for grunting with each breath, ribs pulling in or blue lips.
    - **Go to the ER** for a temperature of 100.4 °F (38 °C) or higher.
    - **Call the doctor** if a cough starts or your baby has to keep stopping feeds to breathe.
  related_drugs: ['9863']
  sources:
    - title: 'HealthyChildren.org: Newborn Reflexes and Behavior'
      url: https://www.healthychildren.org/English/tips-tools/symptom-checker/Pages/symptomviewer.aspx?symptom=Newborn+Reflexes+and+Behavior

- id: laryngomalacia
  title: Floppy voice box (laryngomalacia)
  synonyms: [congenital stridor]
  icd_code: Q31.5
  age_bands: [0-3m, 3-12m, 1-3y]
  prevalence: uncommon
  care_level: see_doctor
  urgency: within_days
  specialty: pediatric_ent
  characteristic_symptoms: [squeaky-breathing]
  general_symptoms:
    [noisy-breathing, stridor-when-upset, stridor, spitting-up, coughing-with-feeds,
     fussy-during-feeds, poor-weight-gain, snoring]
  summary: >-
    Soft tissue above the vocal cords flutters inward and makes a squeak with each breath in. It
    starts in the first weeks, is loudest around 4 to 6 months, and is usually gone by age 2. Most
    babies are noisy but comfortable and grow well.
  causes: >-
    The top of the voice box has not firmed up yet. The sound is louder with feeding, excitement,
    colds and lying on the back, and reflux can add to it.
  treatments: |-
    - Record the sound for the doctor. An ear, nose and throat specialist can confirm it with a
      quick look through a thin camera.
    - Feed upright, with pauses, and keep up weight checks.
    - Keep putting your baby on the back to sleep.
    - The few babies who struggle to breathe or grow are helped by a short operation.
  when_to_call: |-
    - **Call 911** for blue lips, pauses in breathing or deep pulling in of the chest.
    - **Call the doctor now** if your baby chokes through feeds or the noise is suddenly much worse.
    - **Call the doctor** within a few days to have any ongoing squeak checked.
  sources:
    - title: 'Nationwide Children’s Hospital: Laryngomalacia'
      url: https://www.nationwidechildrens.org/conditions/laryngomalacia

- id: inhaled-object
  title: Choking, inhaled object or blocked airway
  synonyms: [foreign body aspiration, airway foreign body]
  icd_code: T17.908A
  age_bands: [0-3m, 3-12m, 1-3y]
  prevalence: uncommon
  care_level: emergency
  specialty: pediatric_pulmonology
  characteristic_symptoms: [choking, sudden-cough-after-choking, strangled-or-smothered]
  general_symptoms:
    [cough, coughing-fits, lingering-cough, wheezing, stridor, noisy-breathing, hoarse-voice,
     gagging-on-solids, coughing-with-feeds, drooling, swallowed-unknown-object, fast-breathing,
     struggling-to-breathe, chest-retractions, nasal-flaring, grunting-breaths, blue-lips]
  emergency_signs: >-
    Call 911 if your child can’t cry, cough or breathe. Go to the ER if coughing or wheezing began
    suddenly while eating or playing.
  summary: >-
    Food or a small object can block the windpipe or lodge in a lung. A full blockage is silent and
    needs first aid at once. A smaller piece causes a sudden coughing fit that may settle, leaving a
    cough or wheeze with no cold.
  causes: >-
    Young children can’t grind food and explore with their mouths. Nuts, popcorn, whole grapes, hot
    dog rounds, raw carrot, hard candy, balloons and toy parts are the usual causes.
  treatments: |-
    - If your child is coughing hard or crying, let them cough.
    - If they can’t make a sound, call 911 on speaker. Under 1 year, repeat 5 back blows and 5 chest
      thrusts. Over 1 year, repeat 5 back blows and 5 abdominal thrusts.
    - Start CPR if they stop responding. Take an object out of the mouth only if you can see it.
    - In the hospital, an inhaled piece is removed through a thin tube while your child is asleep.
  when_to_call: |-
    - **Call 911** if your child can’t breathe, turns blue or needed back blows or thrusts.
    - **Go to the ER** for any cough, wheeze or voice change that continues after choking, even days
      later.
  sources:
    - title: 'Journal of Thoracic Disease: Foreign body aspiration in children'
      url: https://jtd.amegroups.org/article/view/11278/html
    - title: 'Stanford Medicine Children’s Health: Foreign Bodies in the Ear, Nose, and Throat'
      url: https://www.stanfordchildrens.org/en/topic/default?id=foreign-bodies-in-the-ear-nose-and-airway-90-P02035

- id: epiglottitis
  title: Epiglottitis
  synonyms: [supraglottitis]
  icd_code: J05.10
  age_bands: [3-12m, 1-3y]
  prevalence: rare
  care_level: emergency
  specialty: pediatric_ent
  characteristic_symptoms: [unable-to-swallow, stridor]
  general_symptoms:
    [fever, high-fever, very-high-fever, drooling, sore-throat, hoarse-voice, noisy-breathing,
     refusing-feeds, looks-very-ill, fussiness, fast-breathing, struggling-to-breathe,
     chest-retractions, nasal-flaring, grunting-breaths, blue-lips, stridor-when-upset]
  emergency_signs: >-
    Call 911 if a feverish child drools, can’t swallow, or leans forward to breathe.
  summary: >-
    The flap that covers the windpipe swells and can close the airway within hours. A child has a
    sudden high fever, drools, sounds muffled and sits very still, leaning forward. Unlike croup,
    there is little or no cough.
  causes: >-
    It is a bacterial infection. Hib was the main cause until the Hib vaccine made it rare, so
    children who are not fully vaccinated are at most risk.
  treatments: |-
    - Keep your child calm and sitting up on your lap until help arrives.
    - Don’t lay them down, look in the throat or offer a drink, because any of these can close the
      airway.
    - The hospital protects the airway first, often with a breathing tube, and gives antibiotics
      through a vein.
  when_to_call: >-
    **Call 911** at once for drooling with trouble swallowing or breathing. Don’t drive there
    yourself.
  sources:
    - title: 'NHS: Epiglottitis'
      url: https://torbayandsouthdevonenhancedaccess.nhs.uk/health-a-z/?condition=epiglottitis%2F

- id: brue
  title: Brief resolved unexplained event (BRUE)
  synonyms: [apparent life-threatening event, ALTE, infant apnea spell]
  icd_code: R68.13
  age_bands: [0-3m, 3-12m]
  prevalence: uncommon
  care_level: emergency
  specialty: pediatrician
  characteristic_symptoms: [breathing-pauses, blue-lips, floppy]
  general_symptoms:
    [pale-skin, gray-mottled-skin, hard-to-wake, fainting, choking, spitting-up,
     struggling-to-breathe]
  emergency_signs: >-
    Call 911 if your baby stops breathing, turns blue or gray, or goes limp, even briefly.
  summary: >-
    For less than a minute, a baby stops breathing, changes color, goes limp or stiff, or doesn’t
    respond, and then returns to normal. Doctors use this name only after an exam finds no cause. It
    is frightening, but it is not a warning of SIDS.
  causes: >-
    Often no cause is found. The exam looks for things that need treatment, such as choking on
    reflux, RSV, whooping cough, a seizure, an injury or a heart problem.
  treatments: |-
    - Start CPR if your baby doesn’t respond and is not breathing normally. Never shake a baby to
      rouse them.
    - Note how long it lasted, your baby’s color, and whether it followed a feed.
    - Some babies need only a few hours of watching. Those under 2 months, born early or with repeat
      spells usually need tests.
  when_to_call: |-
    - **Call 911** during any such spell.
    - **Go to the ER** right away afterward, even if your baby now looks perfectly well.
  sources:
    - title: 'Mass General for Children: Brief resolved unexplained event'
      url: https://www.massgeneral.org/children/brue

- id: sleep-apnea
  title: Obstructive sleep apnea
  synonyms: [enlarged tonsils and adenoids, sleep-disordered breathing]
  icd_code: G47.33
  age_bands: [3-12m, 1-3y]
  prevalence: uncommon
  care_level: see_doctor
  urgency: within_days
  specialty: pediatric_ent
  characteristic_symptoms: [snoring, gasping-in-sleep]
  general_symptoms:
    [mouth-breathing, noisy-breathing, breathing-pauses, periodic-breathing, stuffy-nose,
     lingering-runny-nose, swollen-tonsils, trouble-sleeping, heavy-sweating, tiredness,
     sleepier-than-usual, fussiness, tantrums, poor-weight-gain, night-terrors]
  summary: >-
    The throat narrows during sleep, so a child snores most nights, with short silences and gasps.
    Broken sleep can make toddlers cranky or wild rather than sleepy. Snoring only during a cold is
    not sleep apnea.
  causes: >-
    Large tonsils and adenoids are the usual cause. Nasal allergies, smoke, low muscle tone, Down
    syndrome and a small jaw make it more likely.
  treatments: |-
    - Take a video with sound of your child asleep, with the chest showing.
    - The doctor may arrange a sleep study or treat a blocked nose first.
    - Removing the tonsils and adenoids helps most children.
    - Don’t give anything that causes drowsiness unless the doctor agrees.
  when_to_call: |-
    - **Call 911** for a pause of 20 seconds, blue lips or a child who is hard to wake.
    - **Call the doctor** if your child snores three or more nights a week when well, or gasps in
      sleep.
  sources:
    - title: 'Comer Children’s Hospital: Snoring and obstructive sleep apnea'
      url: https://www.uchicagokidshospital.org/specialties/ent/snoring/
