- id: infant-fever
  age_bands: [3-12m]
  symptom_groups:
    - [fever, fever-over-a-day]
  care_level: see_doctor
  urgency: within_24_hours
  reason: >-
    From 3 to 6 months, any fever needs a doctor within 24 hours. Over 6 months, call if it lasts
    more than a day or your baby seems unwell.

- id: infant-high-fever
  age_bands: [3-12m]
  symptom_groups:
    - [high-fever]
  care_level: see_doctor
  urgency: now
  reason: >-
    Call the doctor now. A baby with a fever of 102.2 °F (39 °C) or more should be seen today, above
    all under 6 months.

- id: toddler-high-fever
  age_bands: [1-3y]
  symptom_groups:
    - [high-fever]
  care_level: see_doctor
  urgency: within_24_hours
  reason: >-
    Check in with the doctor about a fever this high. How your child drinks, breathes and plays
    matters more than the number.

- id: very-high-fever
  age_bands: [3-12m, 1-3y]
  symptom_groups:
    - [very-high-fever]
  care_level: see_doctor
  urgency: now
  reason: >-
    Call the doctor now. A fever above 104 °F (40 °C) needs a prompt check, even if medicine brings
    it down.

- id: toddler-fever-over-a-day
  age_bands: [1-3y]
  symptom_groups:
    - [fever-over-a-day]
  care_level: see_doctor
  urgency: within_24_hours
  reason: >-
    Under age 2, call the doctor when a fever lasts more than 24 hours. From age 2, call when it
    lasts 3 days, or sooner if your child seems unwell.

- id: lasting-or-returning-fever
  age_bands: [3-12m, 1-3y]
  symptom_groups:
    - [fever-three-days, recurring-fevers]
  care_level: see_doctor
  urgency: within_24_hours
  reason: >-
    A fever that lasts 3 days or comes back may be an ear, urine or chest infection that needs
    treatment.

- id: fever-five-days
  age_bands: [3-12m, 1-3y]
  symptom_groups:
    - [fever-five-days]
  care_level: see_doctor
  urgency: now
  reason: >-
    Call the doctor now. After 5 days of fever, your child needs to be checked today for Kawasaki
    disease and hidden infections.

- id: kawasaki-signs-with-five-day-fever
  age_bands: [3-12m, 1-3y]
  symptom_groups:
    - [fever-five-days]
    - [red-eyes, red-cracked-lips, strawberry-tongue, swollen-hands-feet, tender-neck-lump,
       peeling-skin, rash, sandpaper-rash, hand-foot-rash, rash-spreading-from-face]
  care_level: emergency
  first_action: go_to_er
  reason: >-
    Go to the ER now. Five days of fever with these signs can be Kawasaki disease, and early
    treatment protects the heart.

- id: kawasaki-signs-with-any-fever
  age_bands: [3-12m, 1-3y]
  symptom_groups:
    - &any-fever
      [fever, high-fever, very-high-fever, fever-over-a-day, fever-three-days, fever-five-days,
       recurring-fevers, fever-after-vaccine]
    - [red-eyes]
    - [red-cracked-lips, strawberry-tongue, swollen-hands-feet]
  care_level: emergency
  first_action: go_to_er
  reason: >-
    Go to the ER now. Fever with red eyes and changes in the lips, tongue or hands can be Kawasaki
    disease, even before the fifth day.

- id: fever-with-non-blanching-rash
  age_bands: [0-3m, 3-12m, 1-3y]
  symptom_groups:
    - *any-fever
    - [non-blanching-rash]
  care_level: emergency
  first_action: call_911
  reason: >-
    Call 911 now. Fever with spots that don’t fade can be a blood infection that worsens within
    minutes to hours.

- id: fever-with-cold-hands-and-feet
  age_bands: [3-12m, 1-3y]
  symptom_groups:
    - *any-fever
    - [cold-hands-feet, blue-hands-feet]
  care_level: emergency
  first_action: go_to_er
  reason: >-
    Go to the ER now if the hands and feet stay cold while the body is hot. It can be an early sign
    of sepsis.

- id: fever-with-sepsis-signs
  age_bands: [3-12m, 1-3y]
  symptom_groups:
    - *any-fever
    - [sleepier-than-usual]
    - [pale-skin, fast-breathing, racing-heart, no-urine]
  care_level: emergency
  first_action: go_to_er
  reason: >-
    Go to the ER now. A feverish child who is drowsy and also pale, breathing fast or not peeing
    needs a check for sepsis.

- id: fever-with-warning-signs
  age_bands: [3-12m, 1-3y]
  symptom_groups:
    - *any-fever
    - [pale-skin, chills, refusing-feeds]
  care_level: see_doctor
  urgency: now
  reason: >-
    Call the doctor now. Fever with pale skin, shaking chills or refusing drinks should be checked
    in person today.

- id: fever-with-meningitis-signs
  age_bands: [3-12m, 1-3y]
  symptom_groups:
    - *any-fever
    - [light-sensitivity]
    - [headache, sleepier-than-usual, vomiting, repeated-vomiting, forceful-vomiting]
  care_level: emergency
  first_action: go_to_er
  reason: >-
    Go to the ER now. Fever and dislike of light with headache, drowsiness or vomiting can be
    meningitis.

- id: toddler-fever-with-nonstop-crying
  age_bands: [1-3y]
  symptom_groups:
    - *any-fever
    - [inconsolable-crying]
  care_level: emergency
  first_action: go_to_er
  reason: Go to the ER now. A feverish child who can’t be comforted may have a serious infection.

- id: fever-with-unexplained-bruises
  age_bands: [3-12m, 1-3y]
  symptom_groups:
    - *any-fever
    - [unexplained-bruises]
  care_level: emergency
  first_action: go_to_er
  reason: Go to the ER now. Fever with unexplained bruises needs a blood test right away.

- id: fever-with-limb-or-joint-signs
  age_bands: [3-12m, 1-3y]
  symptom_groups:
    - *any-fever
    - [refusing-to-walk, limping, swollen-joint, not-using-arm, pain-with-diaper-change]
  care_level: emergency
  first_action: go_to_er
  reason: >-
    Go to the ER now. Fever with a limb or joint that your child won’t use can be an infection,
    which can damage a joint within a day.

- id: fever-with-swollen-eyelid
  age_bands: [3-12m, 1-3y]
  symptom_groups:
    - *any-fever
    - [red-swollen-eyelid, heavy-eye-pus]
  care_level: emergency
  first_action: go_to_er
  reason: Go to the ER now. With a fever, infection in the eyelid may be spreading behind the eye.

- id: fever-with-skin-infection
  age_bands: [3-12m, 1-3y]
  symptom_groups:
    - *any-fever
    - [spreading-redness, boil, red-nail-fold, red-belly-button, tender-neck-lump, toothache]
  care_level: see_doctor
  urgency: now
  reason: >-
    Call the doctor now. Fever with a red or painful area means that an infection may be spreading.

- id: fever-with-blisters-on-eczema
  age_bands: [3-12m, 1-3y]
  symptom_groups:
    - *any-fever
    - [eczema-patches]
    - [clustered-blisters, blisters, cold-sore]
  care_level: emergency
  first_action: go_to_er
  reason: >-
    Go to the ER now. Fever with blisters on eczema can be the cold sore virus spreading through the
    skin.

- id: fever-with-deep-neck-signs
  age_bands: [3-12m, 1-3y]
  symptom_groups:
    - *any-fever
    - [head-tilt, tender-neck-lump]
    - [drooling, noisy-breathing, stridor-when-upset]
  care_level: emergency
  first_action: go_to_er
  reason: >-
    Go to the ER now. Fever and a swollen or twisted neck with drooling or noisy breathing can be an
    abscess near the airway.

- id: fever-with-rash-and-red-eyes
  age_bands: [3-12m, 1-3y]
  symptom_groups:
    - *any-fever
    - [rash, rash-spreading-from-face]
    - [red-eyes]
  care_level: see_doctor
  urgency: now
  reason: >-
    Call the doctor now, and phone before you go in. Fever with a rash and red eyes can be measles,
    which spreads very easily.

- id: fever-after-tick-bite
  age_bands: [3-12m, 1-3y]
  symptom_groups:
    - *any-fever
    - [tick-bite]
  care_level: see_doctor
  urgency: now
  reason: >-
    Call the doctor now and mention the tick. Some tick infections need an antibiotic within the
    first days of fever.

- id: fever-and-rash-after-tick-bite
  age_bands: [3-12m, 1-3y]
  symptom_groups:
    - *any-fever
    - [tick-bite]
    - [rash, hand-foot-rash]
  care_level: emergency
  first_action: go_to_er
  reason: >-
    Go to the ER now and mention the tick. Fever with a spotted rash can be Rocky Mountain spotted
    fever, which must be treated at once.

- id: low-temperature
  age_bands: [3-12m, 1-3y]
  symptom_groups:
    - [low-temperature]
  care_level: see_doctor
  urgency: now
  reason: >-
    Warm your child, take the temperature again, and call the doctor now if it is still below 96.8
    °F (36 °C).

- id: low-temperature-with-illness
  age_bands: [3-12m, 1-3y]
  symptom_groups:
    - [low-temperature]
    - [sleepier-than-usual, tiredness, poor-appetite, refusing-feeds, pale-skin, fast-breathing,
       cold-injury]
  care_level: emergency
  first_action: go_to_er
  reason: >-
    Wrap your child warmly and go to the ER now. A cold child who is also unwell may have
    hypothermia or a serious infection.

- id: fever-in-high-risk-child
  age_bands: [3-12m, 1-3y]
  symptom_groups:
    - *any-fever
    - [weak-immune-system, sickle-cell-disease]
  care_level: emergency
  first_action: go_to_er
  reason: >-
    Go to the ER now, and call your child’s specialist on the way. With sickle cell disease or a
    weak immune system, any fever can be a serious infection.

- id: high-risk-child
  age_bands: [0-3m, 3-12m, 1-3y]
  symptom_groups:
    - [weak-immune-system, sickle-cell-disease]
  care_level: see_doctor
  urgency: now
  reason: >-
    Call your child’s specialist now about any new symptom. With this condition, a mild illness can
    turn serious quickly.

- id: fever-with-wrist-and-ankle-rash
  age_bands: [3-12m, 1-3y]
  symptom_groups:
    - *any-fever
    - [wrist-ankle-rash]
  care_level: emergency
  first_action: go_to_er
  reason: >-
    Go to the ER now. Fever with a rash that starts on the wrists and ankles can be a serious
    infection from a tick, even if you saw no bite.

- id: high-fever-with-drowsiness
  age_bands: [3-12m, 1-3y]
  symptom_groups:
    - [high-fever, fever-three-days]
    - [sleepier-than-usual]
  care_level: see_doctor
  urgency: now
  reason: >-
    Call the doctor now. A child who is unusually sleepy with a high or lasting fever should be
    checked.
