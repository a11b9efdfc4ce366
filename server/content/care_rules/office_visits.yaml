- id: barking-cough
  age_bands: [3-12m, 1-3y]
  symptom_groups:
    - [barking-cough]
  care_level: see_doctor
  urgency: within_24_hours
  reason: >-
    A barking cough is usually croup, which is often worse at night. Call today, and right away if
    each breath in sounds harsh.

- id: ear-symptoms
  age_bands: [0-3m, 3-12m, 1-3y]
  symptom_groups:
    - [ear-pain, ear-drainage, ear-tender-to-touch]
  care_level: see_doctor
  urgency: within_24_hours
  reason: >-
    Ear pain or drainage needs a look in the ear, because it may be an infection that needs
    medicine.

- id: ear-pulling-with-fever
  age_bands: [3-12m, 1-3y]
  symptom_groups:
    - [ear-pulling]
    - [fever, high-fever, very-high-fever, fever-over-a-day, fever-three-days, fever-five-days,
       recurring-fevers, fever-after-vaccine]
  care_level: see_doctor
  urgency: within_24_hours
  reason: Ear pulling with a fever may be an ear infection, so have the ears checked.

- id: urine-infection-signs
  age_bands: [0-3m, 3-12m, 1-3y]
  symptom_groups:
    - [painful-urination, smelly-urine]
  care_level: see_doctor
  urgency: within_24_hours
  reason: Painful or foul-smelling pee needs a urine test to rule out an infection.

- id: frequent-urination
  age_bands: [0-3m, 3-12m, 1-3y]
  symptom_groups:
    - [frequent-urination]
  care_level: see_doctor
  urgency: within_24_hours
  reason: >-
    Peeing much more than usual needs a urine test for sugar and infection. Call right away if your
    child is also very thirsty.

- id: red-tongue-or-lips
  age_bands: [0-3m, 3-12m, 1-3y]
  symptom_groups:
    - [strawberry-tongue, red-cracked-lips]
  care_level: see_doctor
  urgency: within_24_hours
  reason: >-
    A bright red tongue or lips can come with strep or Kawasaki disease. Call right away if there
    has been a fever.

- id: possible-measles
  age_bands: [0-3m, 3-12m, 1-3y]
  symptom_groups:
    - [rash-spreading-from-face]
  care_level: see_doctor
  urgency: now
  reason: >-
    Call the doctor now, and phone before you go in. A rash that moves down from the face can be
    measles.

- id: contagious-rash
  age_bands: [0-3m, 3-12m, 1-3y]
  symptom_groups:
    - [sandpaper-rash, itchy-blisters]
  care_level: see_doctor
  urgency: within_24_hours
  reason: >-
    This kind of rash can be scarlet fever or chickenpox. Phone before you go in, because both are
    contagious.

- id: cold-sore
  age_bands: [3-12m, 1-3y]
  symptom_groups:
    - [cold-sore]
  care_level: see_doctor
  urgency: within_24_hours
  reason: >-
    A first cold sore infection can make drinking painful, and medicine works best early. Keep your
    child away from newborns.

- id: young-infant-unusual-rash
  age_bands: [0-3m]
  symptom_groups:
    - [lacy-rash, rash-after-fever, pearly-bumps, red-ring-around-anus]
  care_level: see_doctor
  urgency: within_24_hours
  reason: >-
    This kind of rash is unusual under 3 months, so it should be seen. Go to the ER if your baby has
    had a fever.

- id: young-infant-sting-or-bleeding
  age_bands: [0-3m]
  symptom_groups:
    - [bee-sting, nosebleed, bleeding-gums]
  care_level: see_doctor
  urgency: now
  reason: >-
    Call the doctor now. A sting, or bleeding from the nose or mouth, needs a check in a baby this
    young.

- id: young-infant-tick-bite
  age_bands: [0-3m]
  symptom_groups:
    - [tick-bite]
  care_level: see_doctor
  urgency: within_24_hours
  reason: >-
    Remove the tick with fine tweezers and tell the doctor today. Any fever at this age needs the
    ER.

- id: local-infection
  age_bands: [0-3m, 3-12m, 1-3y]
  symptom_groups:
    - [red-penis-tip, red-nail-fold, swollen-cheek]
  care_level: see_doctor
  urgency: within_24_hours
  reason: >-
    Redness or swelling here can be an infection. Call right away if it spreads or a fever starts.

- id: delayed-food-reaction
  age_bands: [0-3m, 3-12m, 1-3y]
  symptom_groups:
    - [delayed-vomiting-after-food]
  care_level: see_doctor
  urgency: within_24_hours
  reason: Stop that food and call the doctor. Go to the ER if your child turns pale or floppy.

- id: treatable-skin-or-mouth-problem
  age_bands: [0-3m, 3-12m, 1-3y]
  symptom_groups:
    - [bright-red-diaper-rash, white-mouth-patches, ring-rash, red-ring-around-anus, night-itching,
       worms-in-stool, moist-belly-button]
  care_level: see_doctor
  urgency: within_days
  reason: This usually needs a specific treatment to clear, so book a visit in the next few days.

- id: tooth-problem
  age_bands: [3-12m, 1-3y]
  symptom_groups:
    - [tooth-spots, toothache]
  care_level: see_doctor
  urgency: within_days
  reason: >-
    Book a dental visit, because decay spreads quickly in baby teeth. Call right away for a swollen
    face or fever.

- id: eating-non-food
  age_bands: [3-12m, 1-3y]
  symptom_groups:
    - [eating-non-food]
  care_level: see_doctor
  urgency: within_days
  reason: >-
    Ask for iron and lead tests. Call Poison Control if your child has just eaten paint chips.

- id: breath-holding
  age_bands: [3-12m, 1-3y]
  symptom_groups:
    - [breath-holding]
  care_level: see_doctor
  urgency: within_days
  reason: >-
    Breath-holding spells are usually harmless, but the doctor should confirm them and check your
    child’s iron.

- id: squeaky-breathing
  age_bands: [0-3m, 3-12m, 1-3y]
  symptom_groups:
    - [squeaky-breathing]
  care_level: see_doctor
  urgency: within_days
  reason: >-
    An ongoing squeak should be heard by the doctor. Call right away if it is new or your child is
    working to breathe.

- id: head-neck-or-hip-shape
  age_bands: [0-3m, 3-12m, 1-3y]
  symptom_groups:
    - [flat-head, skull-ridge, head-tilt, hip-click]
  care_level: see_doctor
  urgency: within_days
  reason: >-
    Book a visit, because head, neck and hip problems are easiest to correct early. Call today if a
    head tilt is new.

- id: testicle-check
  age_bands: [0-3m, 3-12m, 1-3y]
  symptom_groups:
    - [missing-testicle, swollen-scrotum]
  care_level: see_doctor
  urgency: within_days
  reason: >-
    Have the doctor check this. Go to the ER if the scrotum becomes painful, hard or discolored.

- id: raised-red-birthmark
  age_bands: [0-3m, 3-12m, 1-3y]
  symptom_groups:
    - [raised-red-birthmark]
  care_level: see_doctor
  urgency: within_days
  reason: >-
    Show this birthmark to the doctor soon. The few that need treatment respond best in the first
    months.
