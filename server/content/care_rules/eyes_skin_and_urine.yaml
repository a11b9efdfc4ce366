- id: swollen-eyelid
  age_bands: [3-12m, 1-3y]
  symptom_groups:
    - [red-swollen-eyelid, heavy-eye-pus]
  care_level: see_doctor
  urgency: now
  reason: >-
    Call the doctor now. A red, swollen eyelid can be an infection that needs an antibiotic today.

- id: cloudy-eye
  age_bands: [0-3m, 3-12m, 1-3y]
  symptom_groups:
    - [cloudy-eye]
  care_level: see_doctor
  urgency: now
  reason: >-
    Call the doctor now. A cloudy or enlarged eye can mean high pressure or infection in the eye.

- id: white-pupil
  age_bands: [0-3m, 3-12m, 1-3y]
  symptom_groups:
    - [white-pupil]
  care_level: see_doctor
  urgency: within_24_hours
  reason: >-
    A white pupil needs an urgent eye exam, even if you saw it only in photos. Bring the photos with
    you.

- id: drooping-eyelid
  age_bands: [0-3m, 3-12m, 1-3y]
  symptom_groups:
    - [drooping-eyelid]
  care_level: see_doctor
  urgency: within_days
  reason: A lid that has always drooped needs an eye exam. Call right away if the droop is new.

- id: crossed-eyes
  age_bands: [3-12m, 1-3y]
  symptom_groups:
    - [crossed-eyes]
  care_level: see_doctor
  urgency: within_days
  reason: >-
    After about 4 months, an eye that turns should be checked, because early treatment protects
    sight. Call right away if it began suddenly.

- id: skin-infection
  age_bands: [3-12m, 1-3y]
  symptom_groups:
    - [spreading-redness, honey-crusts, boil, red-belly-button, clustered-blisters]
  care_level: see_doctor
  urgency: within_24_hours
  reason: >-
    This looks like a skin infection that may need prescription medicine. Call right away if it
    spreads quickly or is near an eye.

- id: bullseye-rash
  age_bands: [0-3m, 3-12m, 1-3y]
  symptom_groups:
    - [bullseye-rash]
  care_level: see_doctor
  urgency: within_24_hours
  reason: >-
    A red patch that keeps widening can be Lyme disease, even if you never saw a tick. Take a photo
    for the doctor.

- id: urine-problem
  age_bands: [0-3m, 3-12m, 1-3y]
  symptom_groups:
    - [blood-in-urine, weak-urine-stream]
  care_level: see_doctor
  urgency: within_24_hours
  reason: Blood in the pee or a weak stream needs an exam and a urine test.

- id: urine-signs-with-fever
  age_bands: [3-12m, 1-3y]
  symptom_groups:
    - [fever, high-fever, very-high-fever, fever-over-a-day, fever-three-days, fever-five-days,
       recurring-fevers, fever-after-vaccine]
    - [painful-urination, smelly-urine, blood-in-urine]
  care_level: see_doctor
  urgency: now
  reason: >-
    Call the doctor now. Fever with a change in the pee can be a kidney infection, which should be
    treated today.

- id: body-swelling
  age_bands: [0-3m, 3-12m, 1-3y]
  symptom_groups:
    - [body-swelling]
  care_level: see_doctor
  urgency: within_24_hours
  reason: >-
    Puffiness of the face, legs or body can mean that the kidneys or heart are not clearing fluid.

- id: groin-bulge
  age_bands: [0-3m, 3-12m, 1-3y]
  symptom_groups:
    - [groin-bulge]
  care_level: see_doctor
  urgency: within_days
  reason: >-
    A groin bulge is usually a hernia that needs a planned repair. Go to the ER if it turns hard,
    red or painful.

- id: circumcision-complication
  age_bands: [0-3m, 3-12m, 1-3y]
  symptom_groups:
    - [circumcision-complication]
  care_level: see_doctor
  urgency: now
  reason: >-
    Call the doctor now. Press gently on any bleeding with gauze, and go to the ER if it hasn’t
    stopped in 10 minutes or the tip looks dark.

- id: vaginal-discharge-after-three-months
  age_bands: [3-12m, 1-3y]
  symptom_groups:
    - [vaginal-discharge]
  care_level: see_doctor
  urgency: within_24_hours
  reason: >-
    After the newborn weeks, vaginal discharge or any bleeding should be checked by the doctor.

- id: toddler-breast-swelling
  age_bands: [1-3y]
  symptom_groups:
    - [swollen-breasts]
  care_level: see_doctor
  urgency: within_days
  reason: >-
    Breast growth in a toddler is usually harmless, but the doctor should check for early puberty.

- id: light-sensitivity
  age_bands: [0-3m, 3-12m, 1-3y]
  symptom_groups:
    - [light-sensitivity]
  care_level: see_doctor
  urgency: within_24_hours
  reason: >-
    Call the doctor today. A child who can’t bear normal light needs to have their eyes checked.
