- id: iron-deficiency-anemia
  title: Iron deficiency anemia
  synonyms: [low iron, anemia]
  icd_code: D50.9
  age_bands: [3-12m, 1-3y]
  prevalence: common
  care_level: see_doctor
  urgency: within_days
  specialty: pediatrician
  characteristic_symptoms: [pale-skin, eating-non-food]
  general_symptoms:
    [tiredness, fussiness, poor-appetite, picky-eating, poor-weight-gain, trouble-sleeping,
     breath-holding, cold-hands-feet, sleepier-than-usual]
  summary: >-
    Without enough iron, the body makes too few red blood cells. It creeps up between about 9 months
    and 2 years, and a child may be pale, tired, cranky or keen to eat dirt or ice. Treating it
    matters, because the growing brain needs iron.
  causes: >-
    The usual cause is a lot of cow’s milk, which has little iron and crowds out food. Babies born
    early, and breastfed babies who get no iron-rich food after 6 months, are also at risk.
  treatments: |-
    - A simple blood test confirms it.
    - Give prescribed iron apart from milk for the full course, and lock it away, because an
      overdose is dangerous.
    - Offer meat, beans, eggs and fortified cereal along with fruit.
    - Give no cow’s milk as a drink before age 1, and about 2 cups a day after that.
  when_to_call: |-
    - **Go to the ER** if your child is very pale with fast breathing or a racing heart.
    - **Call the doctor now** for pale skin with bruises, fever or yellow eyes.
    - **Call the doctor** if your child looks pale or craves things that aren’t food.
  related_drugs: ['24947']
  sources:
    - title: 'Mount Sinai: Anemia caused by low iron in infants and toddlers'
      url: https://mountsinai.org/health-library/diseases-conditions/anemia-caused-by-low-iron-infants-and-toddlers

- id: immune-thrombocytopenia
  title: Low platelets (ITP)
  synonyms: [immune thrombocytopenia, idiopathic thrombocytopenic purpura]
  icd_code: D69.3
  age_bands: [3-12m, 1-3y]
  prevalence: uncommon
  care_level: see_doctor
  urgency: now
  specialty: pediatric_hematology
  characteristic_symptoms: [unexplained-bruises]
  general_symptoms:
    [non-blanching-rash, bruise, rash, nosebleed, bleeding-gums, heavy-bleeding, blood-in-urine]
  summary: >-
    A child who otherwise seems well is suddenly covered in bruises and pinpoint red dots, and may
    have nosebleeds. The blood is short of platelets, which help it clot. Most children recover
    within weeks to 6 months.
  causes: >-
    The immune system destroys platelets by mistake, often a few weeks after a virus. It is not
    contagious and is not cancer, but only a blood count can tell it from more serious causes.
  treatments: |-
    - Many children need only repeat blood counts. Medicine can raise platelets if there is
      bleeding.
    - Don’t give ibuprofen or aspirin.
    - Avoid climbing and rough play until the count recovers.
  when_to_call: |-
    - **Call 911** for bleeding that won’t stop, or fever with spots that don’t fade.
    - **Go to the ER** for new spots that don’t fade, or any head bump while platelets are low.
    - **Call the doctor now** for bruises that you can’t explain.
  sources:
    - title: 'Seattle Children’s: Immune thrombocytopenia'
      url: https://www.seattlechildrens.org/conditions/itp/

- id: hemolytic-uremic-syndrome
  title: Hemolytic uremic syndrome (HUS)
  synonyms: [kidney failure after E. coli]
  icd_code: D59.31
  age_bands: [3-12m, 1-3y]
  prevalence: rare
  care_level: emergency
  specialty: pediatric_nephrology
  general_symptoms:
    [bloody-diarrhea, diarrhea, blood-streaked-stool, pale-skin, fewer-wet-diapers, no-urine,
     blood-in-urine, dark-urine, unexplained-bruises, non-blanching-rash, body-swelling,
     puffy-eyelids, tiredness, sleepier-than-usual, hard-to-wake, fussiness, vomiting, tummy-pain,
     seizure, bruise, fever, frequent-watery-diarrhea, jaundice]
  emergency_signs: >-
    Go to the ER if your child turns pale, pees less, bruises or looks puffy during or after
    diarrhea.
  summary: >-
    About a week after diarrhea starts, often just as it is improving, a child turns pale and tired
    and pees much less. Red blood cells are breaking apart and clogging the kidneys. Most children
    recover with hospital care.
  causes: >-
    A toxin from certain E. coli bacteria is the usual cause. They come from undercooked ground
    beef, raw milk or juice, farm animals, swimming water or another sick child.
  treatments: |-
    - The hospital checks blood counts and kidney function, and manages fluids closely.
    - Some children need a transfusion or a spell of dialysis.
    - With bloody diarrhea, give no anti-diarrhea medicine, ibuprofen or leftover antibiotics, which
      can raise the risk.
  when_to_call: |-
    - **Call 911** for a seizure or a child who is hard to wake.
    - **Go to the ER** for pale skin, little pee, puffiness or bruises after diarrhea.
    - **Call the doctor now** for any bloody diarrhea.
  sources:
    - title: 'CDC: Signs of Hemolytic Uremic Syndrome'
      url: https://www.cdc.gov/ecoli/signs-symptoms/hus.html

- id: leukemia
  title: Leukemia
  synonyms: [acute lymphoblastic leukemia, blood cancer]
  icd_code: C95.90
  age_bands: [3-12m, 1-3y]
  prevalence: rare
  care_level: see_doctor
  urgency: now
  specialty: pediatric_hematology
  characteristic_symptoms: [unexplained-bruises]
  general_symptoms:
    [pale-skin, tiredness, sleepier-than-usual, fever, recurring-fevers, fever-five-days, bruise,
     non-blanching-rash, nosebleed, bleeding-gums, leg-pain, limping, refusing-to-walk,
     swollen-glands, growing-lump, belly-lump, bloating, weight-loss, poor-appetite, heavy-sweating]
  summary: >-
    Leukemia is a rare cancer of the blood. The clue is several signs that build over weeks: pale
    skin, tiredness, easy bruising, repeated fevers, and bone pain or a limp. Each of these alone
    nearly always has an everyday cause.
  causes: >-
    Abnormal white cells multiply in the bone marrow and crowd out healthy blood cells. The reason
    is usually unknown, and it is nothing that a parent did. Children with Down syndrome have a
    higher risk.
  treatments: |-
    - A blood count is the first test, and results come the same day.
    - Avoid ibuprofen until you have the result.
    - Treatment is chemotherapy at a children’s cancer center. About 9 in 10 children with the most
      common type are cured.
  when_to_call: |-
    - **Go to the ER** for spots that don’t fade, bleeding that won’t stop, or fever with bruising.
    - **Call the doctor now** for pale skin with unexplained bruises.
    - **Call the doctor** about bone pain, tiredness or fevers that go on for more than a week or
      two.
  sources:
    - title: 'American Cancer Society: Signs and symptoms of childhood leukemia'
      url: https://www.cancer.org/cancer/leukemia-in-children/detection-diagnosis-staging/signs-and-symptoms.html

- id: neuroblastoma
  title: Neuroblastoma
  synonyms: [adrenal tumor]
  icd_code: C74.90
  age_bands: [0-3m, 3-12m, 1-3y]
  prevalence: rare
  care_level: see_doctor
  urgency: within_24_hours
  specialty: pediatric_hematology
  characteristic_symptoms: [belly-lump, growing-lump]
  general_symptoms:
    [bloating, hard-swollen-belly, tummy-pain, constipation, weight-loss, poor-appetite, tiredness,
     pale-skin, recurring-fevers, leg-pain, limping, unexplained-bruises, bulging-eye,
     drooping-eyelid, unsteady-walking, heavy-sweating]
  summary: >-
    Neuroblastoma is a rare cancer of early childhood, most often found as a firm lump in the belly.
    It can also cause weight loss, bone pain, dark bruises around the eyes or jerky eye movements.
  causes: >-
    It grows from immature nerve cells, usually in a gland above the kidney or beside the spine. It
    rarely runs in families, and there is no known way to prevent it.
  treatments: |-
    - An ultrasound and a urine test are the first steps. Many belly lumps turn out to be hard poop.
    - In young babies, some of these tumors shrink by themselves and are only watched.
    - Others need surgery, chemotherapy or further treatment at a children’s cancer center.
  when_to_call: |-
    - **Go to the ER** for weak legs, trouble peeing or trouble breathing.
    - **Call the doctor** within a day about a firm lump in the belly, or bruising around the eyes
      with no injury.
  sources:
    - title: 'Cancer Research UK: Symptoms of neuroblastoma'
      url: https://about-cancer.cancerresearchuk.org/about-cancer/childrens-cancer/neuroblastoma/symptoms

- id: sickle-cell-crisis
  title: Sickle cell pain crisis
  synonyms: [sickle cell anemia, dactylitis]
  icd_code: D57.00
  age_bands: [3-12m, 1-3y]
  prevalence: rare
  care_level: see_doctor
  urgency: now
  specialty: pediatric_hematology
  characteristic_symptoms: [sickle-cell-disease]
  general_symptoms:
    [swollen-hands-feet, leg-pain, chest-pain, swollen-joint, refusing-to-walk, inconsolable-crying,
     fussiness, pale-skin, jaundice, fever, high-fever]
  summary: >-
    In sickle cell disease, red blood cells can block small blood vessels and cause sudden pain. In
    babies, the first sign is often swollen, tender hands or feet. Any fever is an emergency.
  causes: >-
    The disease is inherited, and newborn screening usually finds it. Infection, cold or too little
    fluid can bring on a crisis.
  treatments: |-
    - Follow the pain plan from your child’s sickle cell team, and give extra fluids.
    - Use warmth on sore places, never ice.
    - Take the temperature before each dose of pain medicine, which can hide a fever.
  when_to_call: |-
    - **Call 911** for trouble breathing, weakness on one side, a seizure, or a child who is hard to wake.
    - **Go to the ER** for fever, chest pain, sudden paleness, a swollen belly, or pain that the medicine doesn’t ease.
    - **Call the sickle cell team now** for any other new pain or swelling.
  sources:
    - title: 'Indiana Hemophilia and Thrombosis Center: Sickle cell emergency management'
      url: https://www.ihtc.org/sickle-cell-emergency-management
    - title: 'Nemours KidsHealth: Sickle cell disease and fever'
      url: https://khpi.kidshealth.org/en/parent/1853.html
