- id: dehydration-signs
  age_bands: [0-3m, 3-12m, 1-3y]
  symptom_groups:
    - [fewer-wet-diapers, no-urine, dry-mouth, sunken-eyes, sunken-soft-spot]
  care_level: see_doctor
  urgency: now
  reason: >-
    Call the doctor now, because this can mean dehydration. Meanwhile, offer small, frequent feeds
    of breast milk, formula or oral rehydration solution.

- id: no-tears
  age_bands: [3-12m, 1-3y]
  symptom_groups:
    - [no-tears]
  care_level: see_doctor
  urgency: now
  reason: >-
    Call the doctor now. A child who usually has tears and now cries without them may be dehydrated.

- id: dryness-with-fluid-loss
  age_bands: [0-3m, 3-12m, 1-3y]
  symptom_groups:
    - [no-tears, dark-urine]
    - [diarrhea, poor-appetite, vomiting, repeated-vomiting, forceful-vomiting]
  care_level: see_doctor
  urgency: now
  reason: >-
    Call the doctor now. Your child may be losing more fluid than they take in. Offer small sips
    every few minutes.

- id: heavy-fluid-loss
  age_bands: [0-3m, 3-12m, 1-3y]
  symptom_groups:
    - [repeated-vomiting, frequent-watery-diarrhea]
  care_level: see_doctor
  urgency: now
  reason: >-
    Call the doctor now. Young children dry out quickly when they lose fluid this fast. Offer small
    sips every few minutes.

- id: refusing-fluids
  age_bands: [3-12m, 1-3y]
  symptom_groups:
    - [refusing-feeds]
  care_level: see_doctor
  urgency: now
  reason: >-
    Call the doctor now. A child who turns down nearly all drinks can become dehydrated within a
    day.

- id: no-urine-with-severe-dehydration
  age_bands: [0-3m, 3-12m, 1-3y]
  symptom_groups:
    - [no-urine]
    - [sunken-eyes, sunken-soft-spot, no-tears, sleepier-than-usual, cold-hands-feet,
       repeated-vomiting, dry-mouth, refusing-feeds, frequent-watery-diarrhea]
  care_level: emergency
  first_action: go_to_er
  reason: >-
    Go to the ER now. No pee together with these signs points to severe dehydration, which may need
    fluids through a vein.

- id: sunken-features-with-drowsiness
  age_bands: [0-3m, 3-12m, 1-3y]
  symptom_groups:
    - [sunken-eyes, sunken-soft-spot]
    - [sleepier-than-usual, cold-hands-feet, fast-breathing]
  care_level: emergency
  first_action: go_to_er
  reason: >-
    Go to the ER now. A dehydrated child who is drowsy, cold or breathing fast needs fluids quickly.

- id: legs-drawn-up-with-vomiting-and-pallor
  age_bands: [3-12m, 1-3y]
  symptom_groups:
    - [pulling-legs-up]
    - [vomiting, repeated-vomiting, forceful-vomiting]
    - [pale-skin, sleepier-than-usual, blood-streaked-stool, bloody-diarrhea]
  care_level: emergency
  first_action: go_to_er
  reason: >-
    Go to the ER now. Belly pain and vomiting with pale skin, drowsiness or blood in the poop can be
    a blocked bowel.

- id: toddler-nonstop-crying
  age_bands: [1-3y]
  symptom_groups:
    - [inconsolable-crying]
  care_level: see_doctor
  urgency: now
  reason: >-
    Call the doctor now. A toddler who is awake and can’t be comforted for 2 hours is probably in
    pain and needs an exam.

- id: forceful-vomiting
  age_bands: [3-12m, 1-3y]
  symptom_groups:
    - [forceful-vomiting]
  care_level: see_doctor
  urgency: within_24_hours
  reason: >-
    One forceful vomit is common with a stomach bug. If it keeps happening, your child should be
    seen.

- id: forceful-vomiting-with-hunger
  age_bands: [3-12m]
  symptom_groups:
    - [forceful-vomiting]
    - [always-hungry, weight-loss]
  care_level: emergency
  first_action: go_to_er
  reason: >-
    Go to the ER now. Forceful vomiting in a baby who is hungry or losing weight can mean that the
    stomach outlet is blocked.

- id: delayed-vomiting-with-shock
  age_bands: [0-3m, 3-12m, 1-3y]
  symptom_groups:
    - [delayed-vomiting-after-food]
    - [pale-skin, sleepier-than-usual, tiredness, low-temperature]
  care_level: emergency
  first_action: go_to_er
  reason: >-
    Go to the ER now and say which food was eaten. This kind of food reaction can drain so much
    fluid that blood pressure falls.

- id: hernia-with-blockage-signs
  age_bands: [0-3m, 3-12m, 1-3y]
  symptom_groups:
    - [groin-bulge, swollen-scrotum]
    - [screaming-episodes, inconsolable-crying, vomiting, repeated-vomiting, forceful-vomiting]
  care_level: emergency
  first_action: go_to_er
  reason: >-
    Go to the ER now. A swelling in the groin or scrotum with vomiting or severe crying can be
    trapped bowel or a twisted testicle.

- id: belly-pain-with-trouble-walking
  age_bands: [3-12m, 1-3y]
  symptom_groups:
    - [tummy-pain]
    - [refusing-to-walk, limping]
    - [vomiting, repeated-vomiting, forceful-vomiting]
  care_level: emergency
  first_action: go_to_er
  reason: >-
    Go to the ER now and give nothing to eat or drink. Belly pain that makes walking hurt can be
    appendicitis.

- id: bleeding-from-the-gut
  age_bands: [0-3m, 3-12m, 1-3y]
  symptom_groups:
    - [bloody-diarrhea, black-stool]
  care_level: see_doctor
  urgency: now
  reason: >-
    Call the doctor now and save the diaper. Give no anti-diarrhea medicine or leftover antibiotics.

- id: black-stool-with-pallor
  age_bands: [0-3m, 3-12m, 1-3y]
  symptom_groups:
    - [black-stool]
    - [pale-skin, sleepier-than-usual, racing-heart]
  care_level: emergency
  first_action: go_to_er
  reason: Go to the ER now. Black poop in a pale or drowsy child can mean bleeding inside.

- id: bloody-diarrhea-with-kidney-signs
  age_bands: [0-3m, 3-12m, 1-3y]
  symptom_groups:
    - [bloody-diarrhea]
    - [pale-skin, fewer-wet-diapers, no-urine, blood-in-urine, unexplained-bruises, body-swelling,
       puffy-eyelids, sleepier-than-usual]
  care_level: emergency
  first_action: go_to_er
  reason: >-
    Go to the ER now. After bloody diarrhea, these signs can mean hemolytic uremic syndrome, which
    harms the kidneys.

- id: diarrhea-with-pallor-and-little-urine
  age_bands: [3-12m, 1-3y]
  symptom_groups:
    - [diarrhea, frequent-watery-diarrhea, blood-streaked-stool]
    - [pale-skin]
    - [fewer-wet-diapers, no-urine, blood-in-urine, unexplained-bruises]
  care_level: emergency
  first_action: go_to_er
  reason: >-
    Go to the ER now. A child who turns pale and pees less or bruises after diarrhea needs blood and
    kidney tests.

- id: blood-streaked-stool
  age_bands: [3-12m, 1-3y]
  symptom_groups:
    - [blood-streaked-stool]
  care_level: see_doctor
  urgency: within_days
  reason: >-
    A streak of blood usually comes from a small tear or a milk allergy, but tell the doctor. Call
    right away if there is more than a streak.

- id: young-infant-blood-streaked-stool
  age_bands: [0-3m]
  symptom_groups:
    - [blood-streaked-stool]
  care_level: see_doctor
  urgency: within_24_hours
  reason: >-
    Blood in a young baby’s poop always needs a check. Save the diaper, and call right away if your
    baby seems unwell.

- id: pale-stool
  age_bands: [0-3m, 3-12m, 1-3y]
  symptom_groups:
    - [pale-stool]
  care_level: see_doctor
  urgency: within_24_hours
  reason: >-
    White or gray poop can mean that bile is blocked. It needs a blood test within a day, even if
    your child seems well. Bring a photo.

- id: jaundice-after-three-months
  age_bands: [3-12m, 1-3y]
  symptom_groups:
    - [jaundice, lingering-jaundice]
  care_level: see_doctor
  urgency: now
  reason: >-
    Call the doctor now. After the newborn weeks, yellow in the whites of the eyes can mean a liver
    or blood problem.

- id: belly-lump
  age_bands: [0-3m, 3-12m, 1-3y]
  symptom_groups:
    - [belly-lump]
  care_level: see_doctor
  urgency: within_24_hours
  reason: >-
    A firm lump in the belly needs an exam and often an ultrasound. Don’t keep pressing on it.

- id: rectal-bulge
  age_bands: [0-3m, 3-12m, 1-3y]
  symptom_groups:
    - [rectal-bulge]
  care_level: see_doctor
  urgency: within_24_hours
  reason: >-
    Tissue that bulges from the anus needs a check. Go to the ER if it stays out, bleeds or turns
    dark.

- id: poor-growth
  age_bands: [0-3m, 3-12m, 1-3y]
  symptom_groups:
    - [poor-weight-gain, slow-growth]
  care_level: see_doctor
  urgency: within_days
  reason: >-
    Book a visit to have your child weighed and measured. Call today if your baby is under 1 month
    old.

- id: weight-loss
  age_bands: [0-3m, 3-12m, 1-3y]
  symptom_groups:
    - [weight-loss]
  care_level: see_doctor
  urgency: within_24_hours
  reason: >-
    Apart from the first days after birth, young children should not lose weight, so the cause needs
    to be found.

- id: lingering-diarrhea
  age_bands: [0-3m, 3-12m, 1-3y]
  symptom_groups:
    - [lingering-diarrhea]
  care_level: see_doctor
  urgency: within_days
  reason: >-
    Loose stools for over 2 weeks are often harmless, but the doctor should check growth and rule
    out an infection.

- id: fluid-loss-with-several-dehydration-signs
  age_bands: [0-3m, 3-12m, 1-3y]
  symptom_groups:
    - [fewer-wet-diapers, no-urine]
    - [no-tears, dry-mouth, sunken-eyes, sunken-soft-spot]
    - [sleepier-than-usual, refusing-feeds, repeated-vomiting]
  care_level: emergency
  first_action: go_to_er
  reason: >-
    Go to the ER now. Your child shows several signs of dehydration and may need fluids through a
    vein.

- id: crying-with-legs-drawn-up-and-vomiting
  age_bands: [3-12m, 1-3y]
  symptom_groups:
    - [fussiness, inconsolable-crying]
    - [pulling-legs-up]
    - [vomiting, repeated-vomiting, forceful-vomiting]
  care_level: emergency
  first_action: go_to_er
  reason: >-
    Go to the ER now. Past the age of colic, crying with the legs drawn up and vomiting can be a
    bowel blockage.

- id: sunken-features-with-dryness
  age_bands: [0-3m, 3-12m, 1-3y]
  symptom_groups:
    - [sunken-eyes, sunken-soft-spot]
    - [no-tears, dry-mouth, fewer-wet-diapers, refusing-feeds, frequent-watery-diarrhea,
       repeated-vomiting]
  care_level: emergency
  first_action: go_to_er
  reason: >-
    Go to the ER now. Together, these signs can mean severe dehydration. Offer small sips or feeds
    on the way.

- id: fluid-loss-with-drowsiness
  age_bands: [3-12m, 1-3y]
  symptom_groups:
    - [vomiting, forceful-vomiting, diarrhea]
    - [sleepier-than-usual]
  care_level: see_doctor
  urgency: now
  reason: >-
    Call the doctor now. Unusual sleepiness with vomiting or diarrhea can mean dehydration or low
    blood sugar.

- id: heavy-fluid-loss-with-drowsiness
  age_bands: [3-12m, 1-3y]
  symptom_groups:
    - [repeated-vomiting, frequent-watery-diarrhea]
    - [sleepier-than-usual]
  care_level: emergency
  first_action: go_to_er
  reason: >-
    Go to the ER now. A child who is losing this much fluid and is unusually sleepy needs to be seen
    right away.

- id: vomiting-with-pallor-and-drowsiness
  age_bands: [3-12m, 1-3y]
  symptom_groups:
    - [vomiting, repeated-vomiting, forceful-vomiting]
    - [pale-skin]
    - [sleepier-than-usual]
  care_level: emergency
  first_action: go_to_er
  reason: >-
    Go to the ER now. Vomiting with pale skin and unusual sleepiness can be a blocked bowel or
    another serious illness.

- id: crying-with-bloody-stool-and-illness
  age_bands: [3-12m, 1-3y]
  symptom_groups:
    - [blood-streaked-stool]
    - [evening-crying, pulling-legs-up, inconsolable-crying]
    - [vomiting, repeated-vomiting, pale-skin, sleepier-than-usual, tiredness]
  care_level: emergency
  first_action: go_to_er
  reason: >-
    Go to the ER now. Spells of crying with blood in the poop, in a child who is vomiting, pale or
    drowsy, can be a blocked bowel.

- id: dark-urine
  age_bands: [0-3m, 3-12m, 1-3y]
  symptom_groups:
    - [dark-urine]
  care_level: see_doctor
  urgency: within_24_hours
  reason: >-
    Offer extra feeds or drinks, and call the doctor if the pee stays dark. It can mean too little
    fluid, or in a young baby, a liver problem.
