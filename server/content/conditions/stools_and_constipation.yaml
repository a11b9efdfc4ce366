- id: constipation
  title: Constipation
  synonyms: [hard stools, stool withholding, functional constipation]
  icd_code: K59.00
  age_bands: [0-3m, 3-12m, 1-3y]
  prevalence: very_common
  care_level: self_care
  care_overrides:
    - age_band: 0-3m
      care_level: see_doctor
      urgency: within_24_hours
  specialty: pediatrician
  characteristic_symptoms: [constipation, painful-stools, stool-withholding]
  general_symptoms:
    [tummy-pain, bloating, gas, fussiness, poor-appetite, blood-streaked-stool, anal-tear,
     pulling-legs-up, picky-eating, wetting-accidents, infrequent-soft-stool]
  summary: >-
    Poop that is hard, pellet-like or painful to pass. A toddler who stiffens, hides or crosses
    their legs is usually holding it in. Soft poop is not constipation, even when days go by between
    diapers.
  causes: >-
    It often starts with solids, the switch to cow’s milk or potty training. One painful poop
    teaches a child to hold on, which makes the next one harder.
  treatments: |-
    - For a child on solids, offer pears, prunes, peas, beans and oatmeal, with sips of water.
    - After age 1, keep milk to about 2 cups a day. Pause potty training until pooping is easy.
    - Ask the doctor before giving juice to a baby, or any laxative or suppository.
    - Don’t use enemas or mineral oil, and never give honey under age 1.
  when_to_call: |-
    - **Go to the ER** for green vomit, a hard swollen belly, or a baby who is newly floppy with a weak suck or cry.
    - **Call within a day** if your baby is under 3 months or there is blood in the poop.
    - **Call within a few days** if a week of diet changes has not helped or your child keeps holding it in.
  related_drugs: ['221147', '6218', '4910']
  sources:
    - title: 'Nicklaus Children’s Hospital: Constipation'
      url: https://www.nicklauschildrens.org/print-pages/print?printpath=/Conditions/Constipation&classname=NCH.Articles
    - title: 'SCL Health: Constipation'
      url: https://www.sclhealth.org/health-library/content/?contentTypeID=123&contentID=constipation&language=en

- id: infant-dyschezia
  title: Normal straining to poop (dyschezia)
  synonyms: [infant dyschezia, grunting baby syndrome]
  icd_code: R19.8
  age_bands: [0-3m, 3-12m]
  prevalence: very_common
  care_level: self_care
  specialty: pediatrician
  characteristic_symptoms: [straining-soft-stool]
  general_symptoms: [fussiness, gas, pulling-legs-up, painful-stools, constipation]
  summary: >-
    Your baby grunts, turns red or darker in the face and may cry for several minutes, then passes
    soft poop. It is not constipation, and it stops within a few weeks.
  causes: >-
    Pooping means pushing with the belly while relaxing the bottom, and babies have to learn to do
    both at once. After the first month, breastfed babies may also go up to a week between soft
    poops.
  treatments: |-
    - Give your baby time to work it out.
    - Bicycle the legs, or hold the knees gently toward the chest.
    - Don’t use a thermometer, swab or suppository to bring on a poop. It delays the learning.
  when_to_call: |-
    - **Go to the ER** for green vomit, a hard swollen belly, or grunting with every breath.
    - **Call within a day** if poop is hard or bloody, or a baby under 1 month is not pooping daily.
  sources:
    - title: 'PediaClinic: Constipation (0-12 months)'
      url: https://www.pediaclinic.net/is-your-child-sick/constipation-012-months

- id: normal-stool-changes
  title: Normal changes in poop color
  synonyms: [green poop, stool color]
  icd_code: R19.5
  age_bands: [0-3m, 3-12m, 1-3y]
  prevalence: very_common
  care_level: self_care
  specialty: pediatrician
  characteristic_symptoms: [green-stool]
  general_symptoms: [gas, mucus-in-stool]
  summary: >-
    Yellow, green, orange and brown are all healthy colors, and they can change from one diaper to
    the next. The colors that matter are white or pale gray, red, and black after the first few days
    of life.
  causes: >-
    Bile starts out green and turns brown along the gut, so faster poop is greener. Iron in formula
    or drops, leafy vegetables, blueberries and food dyes all tint it too.
  treatments: |-
    - Keep feeding as usual. There is no need to change formula.
    - Think back over the last 2 days of food and medicine.
    - If you are unsure of a color, photograph it in daylight for the doctor.
  when_to_call: |-
    - **Call the doctor now** for black, tarry poop after the first week, or red poop that food doesn’t explain.
    - **Call within a day** for white, gray or very pale yellow poop.
  sources:
    - title: 'Mayo Clinic Press: Baby poop color, consistency and sometimes surprises'
      url: https://mcpress.mayoclinic.org/parenting/baby-poop-color-consistency-sometimes-surprises/

- id: anal-fissure
  title: Anal fissure
  synonyms: [anal tear]
  icd_code: K60.2
  age_bands: [0-3m, 3-12m, 1-3y]
  prevalence: common
  care_level: see_doctor
  urgency: within_days
  care_overrides:
    - age_band: 0-3m
      care_level: see_doctor
      urgency: within_24_hours
  specialty: pediatrician
  characteristic_symptoms: [anal-tear, blood-streaked-stool, painful-stools]
  general_symptoms: [constipation, stool-withholding, itchy-bottom, fussiness, diaper-rash]
  summary: >-
    A tiny split in the skin of the anus that stings and leaves a bright red streak on the outside
    of the poop or on the wipe. It is the most common reason for a little blood at this age. It
    heals in a week or two once poop is soft.
  causes: >-
    A large or hard poop overstretches the skin. A run of diarrhea or hard wiping can do the same.
  treatments: |-
    - Soften poop with fruit, fiber and fluids as suits your child’s age, and ask whether a stool softener is needed.
    - Give a warm, plain-water soak two or three times a day.
    - Dab petroleum jelly on the spot at each change.
  when_to_call: |-
    - **Go to the ER** for more than streaks of blood, dark red or jelly-like poop, or bouts of severe pain.
    - **Call within a day** for any blood in a baby under 3 months.
    - **Call within a few days** to confirm the cause, or if bleeding comes back.
  related_drugs: ['8091', '221147']
  sources:
    - title: 'American Pediatric Surgical Association: Anal fissure'
      url: https://www.eapsa.org/parents/conditions/a-e/anal-fissure/

- id: pinworms
  title: Pinworms
  synonyms: [threadworms, enterobiasis]
  icd_code: B80
  age_bands: [3-12m, 1-3y]
  prevalence: common
  care_level: see_doctor
  urgency: within_days
  specialty: pediatrician
  characteristic_symptoms: [itchy-bottom, worms-in-stool]
  general_symptoms:
    [trouble-sleeping, night-itching, itchy-skin, vulvar-redness, fussiness, tummy-pain,
     diaper-rash]
  summary: >-
    An itchy bottom at night, caused by white worms that look like short bits of thread. You may
    spot them with a flashlight 2 or 3 hours after bedtime. They are common, harmless and easy to
    treat.
  causes: >-
    Worms lay eggs around the anus at night. Scratching moves the eggs to fingers, toys and bedding,
    and then into mouths. Pets do not carry them.
  treatments: |-
    - Ask the doctor which medicine to use, especially under age 2. It is repeated after 2 weeks.
    - Treat the whole household at once.
    - Wash your child’s bottom each morning, and keep nails short.
    - Wash pajamas and sheets in hot water without shaking them out.
  when_to_call: |-
    - **Call within a day** if the skin is raw or oozing, or peeing hurts.
    - **Call within a few days** if you see worms or night itching continues.
  related_drugs: ['8984', '6672']
  sources:
    - title: 'Texas Department of State Health Services: Pinworm'
      url: https://www.dshs.texas.gov/pinworm

- id: rectal-prolapse
  title: Rectal prolapse
  icd_code: K62.3
  age_bands: [0-3m, 3-12m, 1-3y]
  prevalence: rare
  care_level: see_doctor
  urgency: now
  specialty: pediatric_gastroenterology
  characteristic_symptoms: [rectal-bulge]
  general_symptoms:
    [
      constipation,
      painful-stools,
      blood-streaked-stool,
      mucus-in-stool,
      diarrhea,
      stool-withholding,
    ]
  summary: >-
    A ring of moist, red tissue slides out of the anus during straining, and often slips back by
    itself. It looks alarming but is usually painless. Most young children outgrow it once the
    straining stops.
  causes: >-
    The rectum is loosely supported in early childhood. Constipation is the usual trigger, followed
    by diarrhea and long sits on the potty. Repeat episodes call for a cystic fibrosis test.
  treatments: |-
    - Take a photo, since it may be gone by the time of the visit.
    - Lay your child down and cover the tissue with a clean, damp cloth. Ask the doctor before trying to ease it back.
    - Keep poop soft and potty sits short, with feet supported.
  when_to_call: |-
    - **Go to the ER** if the tissue stays out, turns dark, bleeds more than a smear or is very painful.
    - **Call the doctor now** the first time you see it, even if it has gone back in.
  related_drugs: ['221147']
  sources:
    - title: 'Current Gastroenterology Reports: Rectal prolapse in children'
      url: https://link.springer.com/doi/10.1007/s11894-016-0496-y

- id: antibiotic-diarrhea
  title: Diarrhea from an antibiotic
  synonyms: [antibiotic-associated diarrhea]
  icd_code: K52.1
  age_bands: [3-12m, 1-3y]
  prevalence: common
  care_level: self_care
  specialty: pediatrician
  characteristic_symptoms: [diarrhea-on-antibiotics]
  general_symptoms: [diarrhea, diaper-rash, gas, green-stool, tummy-pain]
  summary: >-
    About one child in five gets loose poop during a course of antibiotics. It is usually mild, is
    not an allergy, and settles a few days after the last dose.
  causes: >-
    Antibiotics also kill some of the helpful bacteria in the gut.
  treatments: |-
    - Keep giving the antibiotic unless the doctor says to stop.
    - Offer extra fluids and normal meals, but no juice or soda.
    - Use a thick diaper cream. Don’t give anti-diarrhea medicine.
  when_to_call: |-
    - **Call the doctor now** for blood in the poop, a new fever, bad belly pain, or no pee in 8 hours.
    - **Call within a day** if the diarrhea is very frequent, or you want to stop the antibiotic.
  sources:
    - title: 'Pediatric Advisor: Antibiotic-associated diarrhea'
      url: https://hhma.org/healthadvisor/pa-diaranti-hhg/

- id: normal-infrequent-stools
  title: Normal infrequent poops
  synonyms: [breastfed stool pattern]
  icd_code: R19.4
  age_bands: [0-3m, 3-12m]
  prevalence: very_common
  care_level: self_care
  specialty: pediatrician
  characteristic_symptoms: [infrequent-soft-stool]
  general_symptoms: [constipation, straining-soft-stool, gas]
  summary: >-
    From about 6 weeks of age, a breastfed baby may go several days between poops. If the poop is
    soft and your baby feeds well and is comfortable, this is not constipation.
  causes: >-
    Breast milk leaves very little waste. In the first month, though, few poops can mean that a baby
    is not getting enough milk.
  treatments: |-
    - Feed as usual, and check that there are at least 6 wet diapers a day.
    - Don’t give water, juice, laxatives or suppositories unless the doctor advises it.
  when_to_call: |-
    - **Go to the ER** for green vomit, a hard swollen belly, or a weak suck or cry.
    - **Call within a day** if your baby is under 6 weeks old and poops less than once a day.
    - **Call the doctor** if the poop is hard or bloody, or a full week passes without one.
  sources:
    - title: 'Parents: Is it normal for my breastfed baby not to poop for days?'
      url: https://www.parents.com/advice/babies/breastfeeding/is-it-normal-for-my-breastfed-baby-not-to-poop-for-days/
    - title: 'Healthline: Poop in breastfed babies'
      url: https://www.healthline.com/health/parenting/breastfed-poop
