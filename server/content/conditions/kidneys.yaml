- id: nephrotic-syndrome
  title: Nephrotic syndrome
  synonyms: [minimal change disease, protein in the urine]
  icd_code: N04.9
  age_bands: [3-12m, 1-3y]
  prevalence: rare
  care_level: see_doctor
  urgency: now
  specialty: pediatric_nephrology
  characteristic_symptoms: [body-swelling]
  general_symptoms:
    [puffy-eyelids, swollen-hands-feet, swollen-scrotum, bloating, fewer-wet-diapers, dark-urine,
     blood-in-urine, tiredness, poor-appetite, pale-skin, fussiness, swollen-lips, swollen-joint]
  summary: >-
    Puffy eyes each morning, followed over days by swollen ankles, belly or genitals. Pee may be
    foamy or scant. It is often mistaken for allergies, and a simple urine test tells them apart.
  causes: >-
    The kidneys’ filters leak protein into the pee, and without that protein fluid seeps into the
    tissues. The reason is usually unknown, though a cold can set it off.
  treatments: |-
    - Ask for a urine test and a blood pressure check today.
    - Most children respond to several weeks of a steroid from a kidney specialist. Don’t stop it suddenly.
    - Keep salt low while there is swelling, and avoid ibuprofen.
    - Relapses are common, so you may be taught to test pee at home.
  when_to_call: |-
    - **Go to the ER** if swelling comes with fever, belly pain, trouble breathing or one painful, swollen leg.
    - **Call the doctor now** for swelling of the face and legs or much less pee, or contact with chickenpox while on steroids.
  related_drugs: ['8638']
  sources:
    - title: 'National Institute of Diabetes and Digestive and Kidney Diseases: Nephrotic syndrome in children'
      url: https://www.niddk.nih.gov/syndication/nephrotic-syndrome-children

- id: wilms-tumor
  title: Kidney tumor (Wilms tumor)
  synonyms: [nephroblastoma, abdominal mass]
  icd_code: C64.9
  age_bands: [0-3m, 3-12m, 1-3y]
  prevalence: rare
  care_level: see_doctor
  urgency: within_24_hours
  specialty: pediatric_hematology
  characteristic_symptoms: [belly-lump]
  general_symptoms:
    [
      bloating,
      blood-in-urine,
      tummy-pain,
      growing-lump,
      poor-appetite,
      weight-loss,
      constipation,
      pale-skin,
      tiredness,
    ]
  summary: >-
    A rare kidney cancer, usually noticed as a firm, painless swelling on one side of the belly in a
    child who seems well. Most belly lumps turn out to be something else, such as poop, but each one
    needs a prompt exam. About 9 in 10 children with it are cured.
  causes: >-
    Some kidney cells stay immature after birth and keep multiplying. It is not caused by anything a
    parent did.
  treatments: |-
    - Don’t keep pressing on the lump, and avoid rough play until it is checked.
    - The first test is a painless ultrasound, which also finds other kinds of growth.
    - Treatment is surgery and chemotherapy at a children’s cancer center.
  when_to_call: |-
    - **Go to the ER** for sudden belly pain, fast swelling, marked paleness or trouble breathing.
    - **Call within a day** for any firm lump in the belly or blood in the pee.
  sources:
    - title: 'American Cancer Society: Signs and symptoms of Wilms tumors'
      url: https://www.cancer.org/cancer/wilms-tumor/detection-diagnosis-staging/signs-and-symptoms.html

- id: posterior-urethral-valves
  title: Blocked urine flow (urethral valves)
  synonyms: [posterior urethral valves, PUV]
  icd_code: Q64.2
  age_bands: [0-3m, 3-12m, 1-3y]
  prevalence: rare
  care_level: see_doctor
  urgency: within_24_hours
  specialty: pediatric_urology
  characteristic_symptoms: [weak-urine-stream]
  general_symptoms:
    [
      painful-urination,
      frequent-urination,
      fewer-wet-diapers,
      belly-lump,
      bloating,
      poor-weight-gain,
      smelly-urine,
      wetting-accidents,
    ]
  summary: >-
    A boy who always dribbles or strains instead of peeing in a strong arc may have a blockage below
    the bladder. It can lead to urine infections and kidney damage, so it should be checked
    promptly.
  causes: >-
    Extra flaps of tissue formed in the tube that empties the bladder. Many cases are seen on a
    pregnancy ultrasound, but milder ones show up later.
  treatments: |-
    - Describe the stream to the doctor, and mention any past urine infections.
    - Expect an ultrasound, blood tests and a bladder X-ray.
    - A urologist trims the flaps through a thin scope and follows the kidneys as your child grows.
  when_to_call: |-
    - **Go to the ER** if your child can’t pee and the lower belly is swollen, or has a fever under 3 months.
    - **Call the doctor now** for a weak stream with fever or vomiting.
    - **Call within a day** for a stream that is always weak.
  sources:
    - title: 'Children’s National: Posterior urethral valve'
      url: https://childrensnational.org/get-care/health-library/posterior-urethral-valve
