- id: common-cold
  title: Common cold
  synonyms: [upper respiratory infection, URI, nasopharyngitis]
  icd_code: J00
  age_bands: [0-3m, 3-12m, 1-3y]
  prevalence: very_common
  care_level: self_care
  care_overrides:
    - age_band: 0-3m
      care_level: see_doctor
      urgency: within_24_hours
  specialty: pediatrician
  characteristic_symptoms: [runny-nose, stuffy-nose, sneezing, cough, thick-nasal-mucus]
  general_symptoms:
    [fever, fever-over-a-day, slightly-warm, wet-cough, night-cough, vomiting-after-cough, vomiting,
     noisy-breathing, sore-throat, hoarse-voice, watery-eyes, fussiness, poor-appetite, tiredness,
     trouble-sleeping, swollen-glands, mouth-breathing, snoring, headache, sleepier-than-usual,
     red-eyes]
  summary: >-
    A cold is a virus in the nose and throat. It is usually worst on days 2 to 4 and clears in 10 to
    14 days, though the cough can last 3 weeks. Snot that turns yellow or green for a few days is
    part of a normal cold.
  causes: >-
    More than a hundred viruses cause colds, passed on by hands, toys and coughs. Young children
    catch six or more a year, and more in child care.
  treatments: |-
    - Put saline drops in the nose and suction gently before feeds and sleep.
    - Offer smaller, more frequent feeds, and run a cool-mist humidifier.
    - From age 1, a little honey can ease a cough. Never give honey to a baby under 12 months.
    - Skip cough and cold medicines, which are unsafe under age 4. Antibiotics don’t help a cold.
    - Keep a baby flat on the back for sleep, even when stuffy.
  when_to_call: |-
    - **Call 911** if your child is struggling to breathe or the lips turn blue.
    - **Go to the ER** for any fever under 3 months.
    - **Call the doctor now** for fast breathing, wheezing or fewer wet diapers.
    - **Call the doctor** about any cold under 3 months, ear pain, a fever that comes back, or a
      nose that is no better after 10 days.
  related_drugs: ['9863', '161', '5640']
  sources:
    - title: 'HealthyChildren.org: Colds (0-12 Months)'
      url: https://www.healthychildren.org/English/tips-tools/symptom-checker/Pages/symptomviewer.aspx?symptom=Colds%2B(0-12%2BMonths)

- id: influenza
  title: Flu (influenza)
  synonyms: [seasonal flu]
  icd_code: J11.1
  age_bands: [0-3m, 3-12m, 1-3y]
  prevalence: common
  care_level: see_doctor
  urgency: within_24_hours
  care_overrides:
    - age_band: 0-3m
      care_level: see_doctor
      urgency: now
  specialty: pediatrician
  characteristic_symptoms: [chills, body-aches, flu-exposure]
  general_symptoms:
    [fever, high-fever, very-high-fever, fever-over-a-day, fever-three-days, cough, wet-cough,
     runny-nose, stuffy-nose, sore-throat, headache, leg-pain, tiredness, sleepier-than-usual,
     fussiness, poor-appetite, vomiting, diarrhea, red-eyes, sneezing, tummy-pain, heavy-sweating]
  summary: >-
    Flu comes on suddenly, with fever, cough, aches and a child who is clearly more worn out than
    with a cold. Most recover in about a week. Children under 2 have a higher risk of pneumonia and
    dehydration, so call early.
  causes: >-
    Influenza viruses spread through coughs and sneezes, mainly from fall to early spring. A yearly
    flu vaccine from 6 months lowers the risk of severe illness, and vaccinating the household
    protects younger babies.
  treatments: |-
    - Ask the doctor about antiviral medicine, which works best in the first 2 days.
    - Offer drinks often, and don’t worry about solid food for now.
    - Use fever medicine for comfort if your child is old enough. Never give aspirin.
    - Stay home until the fever has been gone for 24 hours without medicine.
  when_to_call: |-
    - **Call 911** for trouble breathing, blue lips, a seizure or a child who is hard to wake.
    - **Go to the ER** for any fever under 3 months.
    - **Call the doctor now** for fast breathing, no pee in 8 hours, refusal to walk, or a fever and
      cough that return after improving.
    - **Call the doctor** on the first day that you suspect flu.
  related_drugs: ['260101', '161', '5640']
  sources:
    - title: 'Children’s Hospital Colorado: Seasonal influenza'
      url: https://www.childrenscolorado.org/conditions-and-advice/conditions-and-symptoms/symptoms/influenza-seasonal/

- id: covid-19
  title: COVID-19
  synonyms: [coronavirus, SARS-CoV-2]
  icd_code: U07.1
  age_bands: [0-3m, 3-12m, 1-3y]
  prevalence: common
  care_level: see_doctor
  urgency: within_24_hours
  care_overrides:
    - age_band: 0-3m
      care_level: see_doctor
      urgency: now
  specialty: pediatrician
  characteristic_symptoms: [covid-exposure]
  general_symptoms:
    [fever, high-fever, very-high-fever, fever-over-a-day, fever-three-days, chills, cough,
     wet-cough, barking-cough, runny-nose, stuffy-nose, sneezing, sore-throat, hoarse-voice,
     headache, tiredness, sleepier-than-usual, fussiness, poor-appetite, vomiting, diarrhea,
     tummy-pain, fast-breathing, body-aches]
  summary: >-
    In young children, COVID-19 usually looks like a cold or flu, sometimes with a barky cough or an
    upset stomach. Only a test can tell it apart. Babies under 1 year and children with heart, lung
    or immune problems are more likely to get very sick.
  causes: >-
    The SARS-CoV-2 virus spreads through the air, most easily indoors. Babies usually catch it from
    someone at home a few days earlier.
  treatments: |-
    - Ask the doctor whether to test. Most home tests are not made for children under 2.
    - Keep up feeds and clear the nose with saline. Breastfeeding can continue even if you are sick.
    - Air out rooms, and keep your child home until improving and free of fever for 24 hours.
  when_to_call: |-
    - **Call 911** for trouble breathing, blue lips or a child who is hard to wake.
    - **Go to the ER** for any fever under 3 months.
    - **Call the doctor now** for fast breathing or few wet diapers, or for fever with rash, red
      eyes or belly pain in the 6 weeks afterward.
  related_drugs: ['161', '5640']
  sources:
    - title: 'Mayo Clinic: COVID-19 in babies and children'
      url: https://www.mayoclinic.org/diseases-conditions/coronavirus/in-depth/coronavirus-in-babies-and-children/art-20484405

- id: croup
  title: Croup
  synonyms: [laryngotracheitis, laryngotracheobronchitis]
  icd_code: J05.0
  age_bands: [0-3m, 3-12m, 1-3y]
  prevalence: common
  care_level: see_doctor
  urgency: within_24_hours
  care_overrides:
    - age_band: 0-3m
      care_level: see_doctor
      urgency: now
  specialty: pediatrician
  characteristic_symptoms: [barking-cough, stridor-when-upset, stridor]
  general_symptoms:
    [hoarse-voice, cough, night-cough, fever, high-fever, fever-over-a-day, slightly-warm,
     runny-nose, stuffy-nose, sore-throat, noisy-breathing, squeaky-breathing, fussiness,
     trouble-sleeping, poor-appetite, fast-breathing, struggling-to-breathe, chest-retractions,
     nasal-flaring, grunting-breaths, blue-lips, sneezing, coughing-fits, tiredness]
  summary: >-
    Croup is swelling around the voice box that causes a cough like a seal’s bark and a hoarse
    voice. It often starts suddenly at night and is worst for two or three nights. A harsh noise
    when breathing in, called stridor, means that the airway is narrower.
  causes: >-
    A cold virus, most often parainfluenza, inflames the top of the windpipe. It is most common from
    6 months to 3 years, when that part of the airway is still narrow.
  treatments: |-
    - Hold your child upright and help them stay calm, because crying makes it worse.
    - Try a few minutes of cool outdoor air. Keep away from hot steam, which can scald.
    - Offer plenty of drinks, and sleep within earshot.
    - The doctor can give a steroid that reduces the swelling within hours. Cough medicine doesn’t
      help.
  when_to_call: |-
    - **Call 911** for stridor while calm, ribs pulling in, blue lips, or drooling with trouble
      swallowing.
    - **Call the doctor now** for stridor when crying, or a barking cough under 3 months.
    - **Call the doctor** within a day about any new barking cough.
  related_drugs: ['3264', '161', '5640']
  sources:
    - title: 'KidsHealth: Caring for a child with croup'
      url: https://khpi.kidshealth.org/en/parent/1060.html
    - title: 'SingHealth: Croup'
      url: https://www.singhealth.com.sg/patient-care/conditions-treatments/croup-childhood-illnesses

- id: bronchiolitis
  title: Bronchiolitis (RSV)
  synonyms: [respiratory syncytial virus, RSV infection]
  icd_code: J21.9
  age_bands: [0-3m, 3-12m, 1-3y]
  prevalence: common
  care_level: see_doctor
  urgency: within_24_hours
  care_overrides:
    - age_band: 0-3m
      care_level: see_doctor
      urgency: now
  specialty: pediatrician
  characteristic_symptoms: [wheezing, fast-breathing, chest-retractions, nasal-flaring]
  general_symptoms:
    [cough, wet-cough, night-cough, coughing-fits, vomiting-after-cough, runny-nose, stuffy-nose,
     thick-nasal-mucus, sneezing, fever, high-fever, fever-over-a-day, slightly-warm,
     noisy-breathing, poor-appetite, refusing-feeds, fewer-wet-diapers, fussiness, tiredness,
     sleepier-than-usual, trouble-sleeping, breathing-pauses, struggling-to-breathe,
     grunting-breaths, blue-lips, low-oxygen, fever-three-days, vomiting]
  summary: >-
    Bronchiolitis begins as a cold and then moves into the smallest airways, causing wheezing,
    faster breathing and tiring feeds. It peaks around days 3 to 5. Most babies recover at home in 2
    weeks, but the youngest may need oxygen or feeding help in the hospital.
  causes: >-
    RSV is the usual cause, mostly in fall and winter and under age 2. Babies born early or with
    heart or lung disease are at most risk. An RSV antibody shot for the baby, or a vaccine in
    pregnancy, prevents many severe cases.
  treatments: |-
    - Clear the nose with saline and gentle suction before feeds.
    - Feed smaller amounts more often, and count wet diapers.
    - Check breathing with the shirt off a few times a day.
    - Keep all smoke away. Antibiotics, steroids and asthma inhalers usually don’t help.
  when_to_call: |-
    - **Call 911** for pauses in breathing, grunting, blue lips or ribs pulling in with each breath.
    - **Call the doctor now** for fast breathing, taking less than half of usual feeds, or any
      wheeze under 3 months.
    - **Call the doctor** within a day about a first wheeze.
  related_drugs: ['9863', '161']
  sources:
    - title: 'Worcestershire Acute Hospitals NHS Trust: Bronchiolitis'
      url: https://www.waht.nhs.uk/en-GB/About-The-Trust/News-and-Media/Campaigns-and-Projects/Get-Ready-For-Winter/Bronchiolitis-in-Babies-and-Young-Children/Bronchiolitis
    - title: 'NICE: Bronchiolitis in children'
      url: https://www.nice.org.uk/guidance/ng9/chapter/Context

- id: pneumonia
  title: Pneumonia
  synonyms: [chest infection, lung infection]
  icd_code: J18.9
  age_bands: [0-3m, 3-12m, 1-3y]
  prevalence: uncommon
  care_level: see_doctor
  urgency: now
  care_overrides:
    - age_band: 0-3m
      care_level: emergency
  specialty: pediatrician
  characteristic_symptoms: [fast-breathing, grunting-breaths]
  general_symptoms:
    [fever, high-fever, very-high-fever, fever-over-a-day, fever-three-days, fever-five-days,
     recurring-fevers, chills, cough, wet-cough, lingering-cough, vomiting-after-cough,
     noisy-breathing, runny-nose, tiredness, sleepier-than-usual, fussiness, poor-appetite,
     refusing-feeds, vomiting, tummy-pain, pale-skin, looks-very-ill, struggling-to-breathe,
     chest-retractions, nasal-flaring, blue-lips, low-oxygen, chest-pain, wheezing, stuffy-nose,
     night-cough, body-aches, headache, coughing-fits]
  emergency_signs: >-
    Go to the ER if your baby has a fever or fast breathing. Call 911 for grunting, ribs pulling in
    or blue lips.
  summary: >-
    Pneumonia is an infection deep in the lung. The best clue is fast breathing with fever and
    cough, often when a cold gets worse instead of better. Toddlers may complain of tummy pain
    rather than chest pain.
  causes: >-
    Viruses cause most pneumonia at this age. Bacteria such as pneumococcus can follow a cold or flu
    and tend to cause a higher fever and a sicker child. Routine vaccines prevent several of the
    worst kinds.
  treatments: |-
    - The doctor will listen to the chest and check the oxygen level, and may order an X-ray.
    - Give any antibiotic for as long as prescribed. Fever should ease within 2 to 3 days.
    - Offer drinks often and skip cough suppressants, because coughing clears the lung.
    - Young babies and children who need oxygen are treated in the hospital.
  when_to_call: |-
    - **Call 911** for grunting, ribs pulling in or blue lips.
    - **Go to the ER** if your baby is under 3 months.
    - **Call the doctor now** for fever with fast breathing, or if your child can’t keep medicine
      down.
    - **Call the doctor** if the fever lasts beyond 2 days of antibiotic.
  related_drugs: ['723', '161', '5640']
  sources:
    - title: 'Maria Fareri Children’s Hospital: Pneumonia'
      url: https://www.mariafarerichildrens.org/pneumonia

- id: whooping-cough
  title: Whooping cough (pertussis)
  synonyms: [100-day cough]
  icd_code: A37.90
  age_bands: [0-3m, 3-12m, 1-3y]
  prevalence: uncommon
  care_level: see_doctor
  urgency: within_24_hours
  care_overrides:
    - age_band: 0-3m
      care_level: emergency
    - age_band: 3-12m
      care_level: see_doctor
      urgency: now
  specialty: pediatrician
  characteristic_symptoms: [coughing-fits, whooping]
  general_symptoms:
    [cough, night-cough, lingering-cough, vomiting, runny-nose, stuffy-nose, sneezing, fever,
     slightly-warm, breathing-pauses, blue-lips, struggling-to-breathe, tiredness, poor-appetite,
     red-spot-in-eye, fast-breathing, fussiness, vomiting-after-cough]
  emergency_signs: >-
    Coughing fits under 3 months need the ER. Call 911 if your baby stops breathing or turns blue.
  summary: >-
    Whooping cough starts like a mild cold, then turns into long coughing fits that end in a gasp or
    vomiting. Children often seem well between fits, which can go on for many weeks. Young babies
    may hardly cough and instead stop breathing.
  causes: >-
    Pertussis bacteria spread easily, often from a parent or sibling with a nagging cough. Babies
    who have not had their first three DTaP shots are least protected. A Tdap shot in each pregnancy
    helps cover the first months.
  treatments: |-
    - Phone before you go in, so that the office can keep your child away from other babies.
    - An antibiotic stops the spread and can ease the illness if started early. The household
      usually needs it too.
    - Offer small feeds just after a fit, and avoid smoke.
    - Young babies are usually watched in the hospital.
  when_to_call: |-
    - **Call 911** if your child stops breathing, turns blue or goes limp.
    - **Go to the ER** for coughing fits under 3 months.
    - **Call the doctor now** for coughing fits under 1 year.
    - **Call the doctor** if your child was near someone with whooping cough, even without symptoms.
  related_drugs: ['18631']
  sources:
    - title: 'Government of Saskatchewan: Pertussis (whooping cough)'
      url: https://www.saskatchewan.ca/residents/health/diseases-and-conditions/pertussis-whooping-cough
