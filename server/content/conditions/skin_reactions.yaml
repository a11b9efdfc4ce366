- id: hives
  title: Hives
  synonyms: [urticaria, welts]
  icd_code: L50.9
  age_bands: [0-3m, 3-12m, 1-3y]
  prevalence: common
  care_level: self_care
  care_overrides:
    - age_band: 0-3m
      care_level: see_doctor
      urgency: now
    - age_band: 3-12m
      care_level: see_doctor
      urgency: within_24_hours
  specialty: pediatrician
  characteristic_symptoms: [hives]
  general_symptoms:
    [rash, itchy-skin, runny-nose, cough, fever, puffy-eyelids, swollen-hands-feet, fussiness,
     hives-after-food, slightly-warm, stuffy-nose]
  summary: >-
    Raised, itchy welts that change shape and move around the body within hours. They are pink with
    pale centers on light skin and often skin-colored on darker skin. Hives alone, in a child who is
    breathing and acting normally, usually pass in a few days.
  causes: >-
    In young children the usual trigger is a virus, even a mild cold. Hives that start within 2
    hours of a food, medicine or sting may be an allergy.
  treatments: |-
    - Cool the itch with a damp cloth or a lukewarm bath, and dress your child lightly.
    - Ask the doctor whether to give a non-drowsy antihistamine.
    - Take a photo, and write down what your child ate or took beforehand.
  when_to_call: |-
    - **Call 911** if hives come with trouble breathing, a hoarse cry, swollen lips or tongue, vomiting or limpness. Give epinephrine first if it has been prescribed.
    - **Call the doctor now** if they followed a food, medicine or sting, or your baby is under 3 months.
    - **Call within a day** for a baby under 1 year, for fever or swollen joints, or if hives last more than 3 days.
  related_drugs: ['20610']
  sources:
    - title: 'Boston Children’s Hospital: Urticaria (hives)'
      url: https://healthlibrary.childrenshospital.org/conditions/urticaria-hives

- id: drug-rash
  title: Rash from a medicine (drug rash)
  synonyms: [amoxicillin rash, drug eruption, antibiotic rash]
  icd_code: L27.0
  age_bands: [0-3m, 3-12m, 1-3y]
  prevalence: common
  care_level: see_doctor
  urgency: within_24_hours
  specialty: pediatrician
  characteristic_symptoms: [rash-on-medicine]
  general_symptoms: [rash, itchy-skin, hives, diarrhea]
  summary: >-
    Small, flat or barely raised spots that start on the trunk several days into a medicine, most
    often amoxicillin. They are pink on light skin and dusky or purple on darker skin. Most are not
    a true allergy, but the prescriber should decide.
  causes: >-
    The immune system reacts to the medicine, often while it is also fighting a virus. Itchy welts
    within an hour or two of a dose are more likely to be an allergy.
  treatments: |-
    - Call the prescriber before the next dose is due, and ask whether to continue.
    - Photograph the rash in good light and note the day the medicine began.
    - Expect it to spread for a day or two and fade within about a week.
    - Ask about allergy testing later, so that your child does not avoid a useful antibiotic for no reason.
  when_to_call: |-
    - **Call 911** for trouble breathing or swollen lips or tongue.
    - **Go to the ER** for blisters, peeling or painful skin, mouth sores or red eyes.
    - **Call the doctor now** for hives, a new fever, a puffy face or swollen joints, or any rash on a seizure medicine.
  sources:
    - title: 'Children’s National: Drug rashes'
      url: https://www.childrensnational.org/get-care/health-library/drug-rashes

- id: stevens-johnson-syndrome
  title: Stevens-Johnson syndrome
  synonyms: [SJS, toxic epidermal necrolysis]
  icd_code: L51.1
  age_bands: [3-12m, 1-3y]
  prevalence: rare
  care_level: emergency
  specialty: pediatric_dermatology
  characteristic_symptoms: [skin-peeling-in-sheets]
  general_symptoms:
    [
      rash,
      rash-on-medicine,
      blisters,
      peeling-skin,
      mouth-sores,
      red-cracked-lips,
      red-eyes,
      fever,
      high-fever,
      looks-very-ill,
      swollen-lips,
    ]
  emergency_signs: >-
    A painful rash that blisters or peels, with sores on the lips, mouth or eyes, needs the ER now.
  summary: >-
    A very rare reaction in which the skin and the linings of the mouth and eyes blister and peel.
    It starts like the flu, then painful red, purple or dark spots spread quickly. It needs hospital
    care right away.
  causes: >-
    The immune system overreacts to an infection or to a medicine started in the past several weeks,
    such as a sulfa antibiotic or a seizure medicine. It is not contagious.
  treatments: |-
    - Go to the ER before another dose is due, and bring every medicine your child has taken lately.
    - Leave loose skin in place, with no creams or tape.
    - The hospital stops the trigger and gives fluids, pain relief, and wound and eye care. Healing takes weeks.
  when_to_call: |-
    - **Call 911** if your child has trouble breathing or swallowing, or is hard to wake.
    - **Go to the ER** for a rash with blistering, peeling, raw lips or sore red eyes.
  sources:
    - title: 'Great Ormond Street Hospital: Stevens-Johnson syndrome'
      url: https://gosh.nhs.uk/conditions-and-treatments/conditions-we-treat/stevens-johnson-syndrome

- id: iga-vasculitis
  title: Henoch-Schönlein purpura (HSP)
  synonyms: [IgA vasculitis, Henoch-Schonlein purpura]
  icd_code: D69.0
  age_bands: [1-3y]
  prevalence: rare
  care_level: emergency
  specialty: pediatrician
  characteristic_symptoms: [non-blanching-rash]
  general_symptoms:
    [rash, unexplained-bruises, swollen-joint, leg-pain, limping, refusing-to-walk, tummy-pain,
     severe-tummy-pain, vomiting, blood-in-urine, blood-streaked-stool, swollen-hands-feet,
     swollen-scrotum, bruise, body-swelling]
  emergency_signs: >-
    Purple spots that do not fade when pressed need the ER now, because a dangerous infection can
    look the same.
  summary: >-
    Raised, bruise-like spots on the legs and bottom, often with sore ankles or knees and tummy
    pain. On darker skin the spots may be easier to feel than to see. Most children recover in about
    a month, but a new rash like this must be checked at once.
  causes: >-
    Small blood vessels become inflamed and leak, often a week or two after a cold. The skin,
    joints, gut and kidneys can all be involved. It does not spread to others.
  treatments: |-
    - Have the rash seen right away. Expect a blood pressure check and urine and blood tests.
    - Once it is confirmed, rest, raised legs and fluids help. Ask before giving ibuprofen, which can strain the kidneys.
    - Keep every urine and blood pressure check for at least 6 months, since kidney trouble can start late.
  when_to_call: |-
    - **Go to the ER** for a new rash that does not fade, severe tummy pain, green vomit, bloody poop or a painful testicle.
    - **Call the doctor now** after diagnosis if pee turns red or brown or the face gets puffy.
  related_drugs: ['161']
  sources:
    - title: 'Sydney Children’s Hospitals Network: Henoch-Schönlein purpura'
      url: https://www.schn.health.nsw.gov.au/henoch-schonlein-purpura-hsp-factsheet

- id: keratosis-pilaris
  title: Dry, bumpy skin (keratosis pilaris)
  synonyms: [chicken skin]
  icd_code: L85.8
  age_bands: [3-12m, 1-3y]
  prevalence: common
  care_level: self_care
  specialty: pediatric_dermatology
  characteristic_symptoms: [rough-arm-bumps]
  general_symptoms: [dry-skin, rash]
  summary: >-
    Tiny rough bumps on the upper arms, thighs or cheeks that stay for months and don’t bother your
    child. They are harmless, not contagious, and often fade with age.
  causes: >-
    Dead skin plugs the openings of small hairs. It runs in families and is worse in dry winter air.
  treatments: |-
    - Put on a plain, fragrance-free cream after each bath.
    - Don’t scrub the bumps, and ask the doctor before using a cream with an acid or urea.
  when_to_call: |-
    - **Call the doctor now** for spreading redness, pus or fever.
    - **Make an appointment** if the bumps itch a lot.
  sources:
    - title: 'Kaiser Permanente: Keratosis pilaris in children'
      url: https://healthy.kaiserpermanente.org/health-wellness/health-encyclopedia/he.keratosis-pilaris-in-children-care-instructions.abo3261
