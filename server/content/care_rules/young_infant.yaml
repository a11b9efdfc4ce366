- id: young-infant-acting-ill
  age_bands: [0-3m]
  symptom_groups:
    - [poor-appetite, sleepier-than-usual, tiredness, pale-skin, chills, heavy-sweating, overheated]
  care_level: see_doctor
  urgency: now
  reason: >-
    Call the doctor now and take a rectal temperature. Under 3 months, feeding less, sleeping more
    or looking different can be the only sign of a serious illness.

- id: young-infant-sleepy-and-feeding-poorly
  age_bands: [0-3m]
  symptom_groups:
    - [sleepier-than-usual, tiredness]
    - [poor-appetite, fewer-wet-diapers, pale-skin, jitteriness, cold-hands-feet, vomiting,
       repeated-vomiting, forceful-vomiting]
  care_level: emergency
  first_action: go_to_er
  reason: >-
    Go to the ER now. A young baby who is unusually sleepy and also unwell in another way needs
    tests for infection, dehydration and low blood sugar.

- id: young-infant-cough
  age_bands: [0-3m]
  symptom_groups:
    - [cough, wet-cough, night-cough, lingering-cough, thick-nasal-mucus, hoarse-voice]
  care_level: see_doctor
  urgency: within_24_hours
  reason: >-
    Under 3 months, a cough or heavy cold can turn into a chest infection quickly, so your baby
    should be seen. Call right away if your baby is under 1 month old.

- id: young-infant-runny-nose
  age_bands: [0-3m]
  symptom_groups:
    - [runny-nose]
  care_level: see_doctor
  urgency: within_24_hours
  reason: >-
    Call the doctor about any cold under 3 months, and right away under 1 month. Check the
    temperature: 100.4 °F (38 °C) or higher means the ER.

- id: young-infant-airway-noise
  age_bands: [0-3m]
  symptom_groups:
    - [wheezing, barking-cough, stridor-when-upset, vomiting-after-cough]
  care_level: see_doctor
  urgency: now
  reason: >-
    Call the doctor now. A young baby’s airways are tiny, and a little swelling can make breathing
    hard within hours.

- id: young-infant-vomiting
  age_bands: [0-3m]
  symptom_groups:
    - [vomiting]
  care_level: see_doctor
  urgency: now
  reason: >-
    Call the doctor now if your baby has vomited twice or more. True vomiting, unlike easy spit-up,
    can mean an infection or a blockage at this age.

- id: young-infant-diarrhea
  age_bands: [0-3m]
  symptom_groups:
    - [diarrhea]
  care_level: see_doctor
  urgency: within_24_hours
  reason: >-
    Loose, seedy poop is normal, but suddenly watery and more frequent poop needs a check at this
    age. Keep feeding, and call right away if your baby is under 1 month old.

- id: young-infant-sores
  age_bands: [0-3m]
  symptom_groups:
    - [mouth-sores, honey-crusts, hand-foot-rash, hives, tender-neck-lump, ear-drainage]
  care_level: see_doctor
  urgency: now
  reason: >-
    Call the doctor now. Sores, welts, pus or a tender lump need a same-day look in a baby under 3
    months.

- id: young-infant-red-eye
  age_bands: [0-3m]
  symptom_groups:
    - [red-eyes]
  care_level: see_doctor
  urgency: within_24_hours
  reason: >-
    A red eye in a young baby can be an infection that needs prescription medicine. Call right away
    if your baby is under 1 month old.

- id: young-infant-injury
  age_bands: [0-3m]
  symptom_groups:
    - [limb-injury, mouth-injury, nose-injury, finger-injury, minor-burn, sunburn]
  care_level: see_doctor
  urgency: now
  reason: >-
    Call the doctor now. Injuries are hard to judge in a baby this young, so even a small one should
    be examined.

- id: young-infant-jaundice
  age_bands: [0-3m]
  symptom_groups:
    - [jaundice, lingering-jaundice]
  care_level: see_doctor
  urgency: within_24_hours
  reason: >-
    Yellow skin is common in newborns, but only a bilirubin test can tell whether it needs
    treatment. Feed often until your baby is seen.

- id: jaundice-with-drowsiness
  age_bands: [0-3m]
  symptom_groups:
    - [jaundice, lingering-jaundice]
    - [sleepier-than-usual, tiredness, back-arching]
  care_level: emergency
  first_action: go_to_er
  reason: >-
    Go to the ER now. A yellow baby who is very sleepy or arching may have a bilirubin level high
    enough to harm the brain.

- id: jaundice-with-poor-intake
  age_bands: [0-3m]
  symptom_groups:
    - [jaundice, lingering-jaundice]
    - [poor-appetite, latch-trouble, brick-dust-urine, weight-loss]
  care_level: see_doctor
  urgency: now
  reason: Call the doctor now. Jaundice climbs faster when a baby is not getting enough milk.

- id: no-first-stool
  age_bands: [0-3m]
  symptom_groups:
    - [no-first-stool]
  care_level: see_doctor
  urgency: now
  reason: >-
    Call the doctor now. Nearly all babies poop within 48 hours of birth, and a delay can mean a
    blockage.

- id: no-first-stool-with-blockage-signs
  age_bands: [0-3m]
  symptom_groups:
    - [no-first-stool]
    - [bloating, vomiting, repeated-vomiting, forceful-vomiting]
  care_level: emergency
  first_action: go_to_er
  reason: >-
    Go to the ER now and stop feeding. No first poop with a swollen belly or vomiting can mean a
    blocked bowel.

- id: young-infant-swollen-belly-without-stool
  age_bands: [0-3m]
  symptom_groups:
    - [constipation]
    - [bloating]
    - [vomiting, poor-appetite]
  care_level: emergency
  first_action: go_to_er
  reason: >-
    Go to the ER now. A young baby with a swollen belly who isn’t pooping, and who vomits or feeds
    poorly, may have a blocked bowel.

- id: young-infant-eye-discharge-with-swelling
  age_bands: [0-3m]
  symptom_groups:
    - [eye-discharge]
    - [puffy-eyelids]
  care_level: emergency
  first_action: go_to_er
  reason: >-
    Go to the ER now. Discharge with swollen eyelids at this age can be an eye infection that harms
    sight within a day.

- id: young-infant-swelling
  age_bands: [0-3m]
  symptom_groups:
    - [local-swelling]
  care_level: see_doctor
  urgency: now
  reason: Call the doctor now. A new swelling in a young baby can be an infection or an injury.

- id: young-infant-swollen-belly-with-bloody-stool
  age_bands: [0-3m]
  symptom_groups:
    - [bloating]
    - [blood-streaked-stool]
    - [vomiting, poor-appetite, sleepier-than-usual, tiredness]
  care_level: emergency
  first_action: go_to_er
  reason: >-
    Go to the ER now. A swollen belly and bloody poop in a young baby who is unwell can mean that
    the bowel is inflamed or blocked.

- id: young-infant-vomiting-with-fluid-loss
  age_bands: [0-3m]
  symptom_groups:
    - [vomiting]
    - [weight-loss, fewer-wet-diapers, sunken-soft-spot, dry-mouth]
  care_level: emergency
  first_action: go_to_er
  reason: >-
    Go to the ER now. A young baby who is vomiting and also losing weight or getting dehydrated may
    have a blockage, and can get worse quickly.
