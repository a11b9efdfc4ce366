- id: head-bump-with-vomiting
  age_bands: [3-12m, 1-3y]
  symptom_groups:
    - [minor-head-bump, fall]
    - [vomiting, repeated-vomiting, forceful-vomiting]
  care_level: emergency
  first_action: go_to_er
  reason: >-
    Go to the ER now, above all if your child has vomited more than once. Vomiting after a fall or
    bump can be a sign of brain injury.

- id: head-bump-with-behavior-change
  age_bands: [3-12m, 1-3y]
  symptom_groups:
    - [minor-head-bump, fall]
    - [sleepier-than-usual, inconsolable-crying, staring-spells, ear-drainage, crossed-eyes]
  care_level: emergency
  first_action: go_to_er
  reason: Go to the ER now. After a fall or bump, these signs can mean an injury inside the head.

- id: head-bump-with-mild-symptoms
  age_bands: [3-12m, 1-3y]
  symptom_groups:
    - [minor-head-bump]
    - [headache, poor-appetite, refusing-feeds, tiredness, pale-skin, light-sensitivity]
  care_level: see_doctor
  urgency: now
  reason: >-
    Call the doctor now. A child who is not quite back to normal after a head bump may have a
    concussion.

- id: not-using-a-limb
  age_bands: [0-3m, 3-12m, 1-3y]
  symptom_groups:
    - [refusing-to-walk, not-using-arm, pain-with-diaper-change]
  care_level: see_doctor
  urgency: now
  reason: >-
    Call the doctor now or go to urgent care. A child who won’t use an arm or leg needs an exam
    today, even with no swelling.

- id: limp-or-swollen-joint
  age_bands: [0-3m, 3-12m, 1-3y]
  symptom_groups:
    - [limping, swollen-joint]
  care_level: see_doctor
  urgency: within_24_hours
  reason: >-
    A limp or a swollen joint in a young child should be examined. Go to the ER if a fever starts.

- id: infant-limb-injury
  age_bands: [3-12m]
  symptom_groups:
    - [limb-injury]
  care_level: see_doctor
  urgency: now
  reason: Call the doctor now. In a baby, a broken bone can look like a mild injury.

- id: wound-needing-care
  age_bands: [0-3m, 3-12m, 1-3y]
  symptom_groups:
    - [deep-cut, animal-bite]
  care_level: see_doctor
  urgency: now
  reason: >-
    Rinse the wound, press on any bleeding, and get care now. Deep cuts and bites do best when
    treated within hours.

- id: blistering-burn
  age_bands: [0-3m, 3-12m, 1-3y]
  symptom_groups:
    - [blistering-burn]
  care_level: see_doctor
  urgency: now
  reason: >-
    Cool the burn under running water for 20 minutes, then call the doctor. Go to the ER if it is on
    a hand, foot or joint.

- id: burn-with-blisters
  age_bands: [3-12m, 1-3y]
  symptom_groups:
    - [minor-burn, sunburn]
    - [blisters, hand-foot-rash, peeling-skin]
  care_level: see_doctor
  urgency: now
  reason: >-
    Call the doctor now. A burn that blisters is deeper than it first looked. Leave the blisters
    whole.

- id: eye-injury
  age_bands: [0-3m, 3-12m, 1-3y]
  symptom_groups:
    - [eye-injury]
  care_level: see_doctor
  urgency: now
  reason: >-
    Call the doctor now, and keep your child from rubbing the eye. Go to the ER if anything is stuck
    in it or the pupil looks uneven.

- id: swallowed-coin
  age_bands: [0-3m, 3-12m, 1-3y]
  symptom_groups:
    - [swallowed-coin]
  care_level: see_doctor
  urgency: now
  reason: >-
    Call the doctor now, because an X-ray may be needed. If it could have been a button battery or a
    magnet, go to the ER instead.

- id: swallowed-coin-with-symptoms
  age_bands: [0-3m, 3-12m, 1-3y]
  symptom_groups:
    - [swallowed-coin]
    - [drooling, gagging-on-solids, refusing-feeds, poor-appetite, cough, wheezing, noisy-breathing,
       sore-throat, tummy-pain, vomiting, repeated-vomiting, forceful-vomiting, chest-pain,
       coughing-fits]
  care_level: emergency
  first_action: go_to_er
  reason: >-
    Go to the ER now and give nothing to eat or drink. These signs mean that the object may be
    stuck.

- id: inserted-object
  age_bands: [3-12m, 1-3y]
  symptom_groups:
    - [object-in-nose, object-in-ear, one-sided-nasal-discharge]
  care_level: see_doctor
  urgency: within_24_hours
  reason: >-
    Have a doctor look, and don’t dig for it. Go to the ER now if it could be a battery, magnet or
    water bead.

- id: overheated-with-illness
  age_bands: [0-3m, 3-12m, 1-3y]
  symptom_groups:
    - [overheated]
    - [fever, tiredness, headache, pale-skin, vomiting, repeated-vomiting, forceful-vomiting]
  care_level: see_doctor
  urgency: now
  reason: >-
    Move your child somewhere cool, offer drinks, and call the doctor now. This can be heat
    exhaustion.

- id: overheated-with-heatstroke-signs
  age_bands: [0-3m, 3-12m, 1-3y]
  symptom_groups:
    - [overheated]
    - [high-fever, very-high-fever, sleepier-than-usual]
  care_level: emergency
  first_action: call_911
  reason: >-
    Call 911 and start cooling your child with water and a fan. A high temperature or drowsiness
    after heat can be heatstroke.

- id: sunburn-with-fever
  age_bands: [3-12m, 1-3y]
  symptom_groups:
    - [sunburn]
    - [fever, high-fever, very-high-fever, fever-over-a-day, fever-three-days, fever-five-days,
       recurring-fevers, fever-after-vaccine]
  care_level: see_doctor
  urgency: now
  reason: Call the doctor now. A fever with sunburn can mean a severe burn or heat illness.

- id: infant-sun-or-heat
  age_bands: [3-12m]
  symptom_groups:
    - [sunburn, overheated]
  care_level: see_doctor
  urgency: now
  reason: >-
    Cool your baby down, offer a feed and call the doctor now. Under 1 year, sunburn and overheating
    can become serious quickly.

- id: cold-injury
  age_bands: [0-3m, 3-12m, 1-3y]
  symptom_groups:
    - [cold-injury]
  care_level: see_doctor
  urgency: now
  reason: >-
    Warm the skin in warm water, without rubbing, and call the doctor now. Go to the ER if it is
    hard, white or blistered.

- id: collarbone-or-tooth-injury
  age_bands: [0-3m, 3-12m, 1-3y]
  symptom_groups:
    - [collarbone-lump, tooth-injury]
  care_level: see_doctor
  urgency: within_24_hours
  reason: >-
    This injury should be examined within a day. Call right away if your child is in a lot of pain.

- id: infant-blistering-burn
  age_bands: [3-12m]
  symptom_groups:
    - [blistering-burn]
    - [peeling-skin, blisters]
  care_level: emergency
  first_action: go_to_er
  reason: >-
    Cool the burn under running water, then go to the ER now. In a baby, a burn that blisters and
    peels needs hospital care.

- id: deep-bite
  age_bands: [0-3m, 3-12m, 1-3y]
  symptom_groups:
    - [animal-bite]
    - [deep-cut]
  care_level: emergency
  first_action: go_to_er
  reason: >-
    Press on the wound with a clean cloth and go to the ER now. A deep bite needs to be cleaned and
    closed, and may need rabies or tetanus protection.

- id: infant-head-bump-or-fall
  age_bands: [3-12m]
  symptom_groups:
    - [minor-head-bump, fall]
  care_level: see_doctor
  urgency: now
  reason: >-
    Call the doctor now and describe what happened. A head injury is hard to judge in a baby, and
    one under 6 months needs to be seen.
