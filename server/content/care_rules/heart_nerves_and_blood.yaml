- id: thirst-with-heavy-urination
  age_bands: [0-3m, 3-12m, 1-3y]
  symptom_groups:
    - [excessive-thirst]
    - [frequent-urination, wetting-accidents, weight-loss]
  care_level: see_doctor
  urgency: now
  reason: >-
    Call the doctor now and ask for a blood sugar test today. Heavy thirst with extra pee or weight
    loss can be diabetes, which worsens within days.

- id: heavy-urination-with-weight-loss
  age_bands: [0-3m, 3-12m, 1-3y]
  symptom_groups:
    - [frequent-urination]
    - [weight-loss, always-hungry]
  care_level: see_doctor
  urgency: now
  reason: >-
    Call the doctor now and ask for a blood sugar test today. Extra pee with hunger or weight loss
    can be diabetes.

- id: diabetes-signs-with-ketoacidosis
  age_bands: [0-3m, 3-12m, 1-3y]
  symptom_groups:
    - [excessive-thirst]
    - [frequent-urination, wetting-accidents, weight-loss]
    - [fast-breathing, sleepier-than-usual, tummy-pain, vomiting, repeated-vomiting,
       forceful-vomiting]
  care_level: emergency
  first_action: go_to_er
  reason: >-
    Go to the ER now and ask for a blood sugar test. These signs together can be diabetic
    ketoacidosis.

- id: fruity-breath-with-diabetes-signs
  age_bands: [0-3m, 3-12m, 1-3y]
  symptom_groups:
    - [fruity-breath]
    - [excessive-thirst, frequent-urination, weight-loss, fast-breathing, sleepier-than-usual]
  care_level: emergency
  first_action: go_to_er
  reason: >-
    Go to the ER now and ask for a blood sugar test. Fruity breath with these signs can be diabetic
    ketoacidosis.

- id: fruity-breath
  age_bands: [0-3m, 3-12m, 1-3y]
  symptom_groups:
    - [fruity-breath]
  care_level: see_doctor
  urgency: now
  reason: >-
    Call the doctor now. Fruity breath can come from not eating, but a quick test is needed to rule
    out diabetes.

- id: constipation-with-weakness
  age_bands: [0-3m, 3-12m]
  symptom_groups:
    - [constipation]
    - [weak-suck, weak-cry, drooping-eyelid, floppy]
  care_level: emergency
  first_action: go_to_er
  reason: >-
    Go to the ER now. Constipation with new weakness can be infant botulism, which can affect
    breathing.

- id: drooping-eyelids-with-poor-feeding
  age_bands: [0-3m, 3-12m]
  symptom_groups:
    - [drooping-eyelid]
    - [weak-suck, poor-appetite, refusing-feeds]
  care_level: emergency
  first_action: go_to_er
  reason: >-
    Go to the ER now. Newly drooping lids with trouble feeding can mean that your baby’s muscles are
    weakening.

- id: infant-weak-suck
  age_bands: [3-12m]
  symptom_groups:
    - [weak-suck]
  care_level: see_doctor
  urgency: now
  reason: Call the doctor now. A baby whose suck has become weak should be examined today.

- id: heart-strain-signs
  age_bands: [0-3m, 3-12m, 1-3y]
  symptom_groups:
    - [sweating-with-feeds, racing-heart]
  care_level: see_doctor
  urgency: now
  reason: >-
    Call the doctor now. Sweating or tiring with feeds, or a heart that races at rest, can mean that
    the heart is working too hard.

- id: racing-heart-with-poor-circulation
  age_bands: [0-3m, 3-12m, 1-3y]
  symptom_groups:
    - [racing-heart]
    - [pale-skin, fast-breathing, sleepier-than-usual, poor-appetite, refusing-feeds,
       sweating-with-feeds]
  care_level: emergency
  first_action: go_to_er
  reason: >-
    Go to the ER now. A racing heart in a child who is pale, breathless or feeding poorly may be an
    abnormal rhythm.

- id: unexplained-bruises
  age_bands: [3-12m, 1-3y]
  symptom_groups:
    - [unexplained-bruises]
  care_level: see_doctor
  urgency: now
  reason: >-
    Call the doctor now, because your child needs a blood count. Go to the ER for any bruise on a
    baby who can’t yet crawl or pull up.

- id: infant-bruise
  age_bands: [3-12m]
  symptom_groups:
    - [bruise]
  care_level: see_doctor
  urgency: within_24_hours
  reason: >-
    A bruise from a tumble is expected once a baby crawls or pulls up. If yours can’t move around
    yet, go to the ER now.

- id: pale-skin
  age_bands: [3-12m, 1-3y]
  symptom_groups:
    - [pale-skin]
  care_level: see_doctor
  urgency: within_24_hours
  reason: A child who stays paler than usual should be seen, and may need a blood test for anemia.

- id: growing-lump
  age_bands: [0-3m, 3-12m, 1-3y]
  symptom_groups:
    - [growing-lump]
  care_level: see_doctor
  urgency: within_days
  reason: >-
    Most lumps are harmless, but one that is hard, fixed or growing should be examined this week.

- id: tender-neck-lump
  age_bands: [3-12m, 1-3y]
  symptom_groups:
    - [tender-neck-lump]
  care_level: see_doctor
  urgency: within_24_hours
  reason: A large, red or painful neck lump may be an infected gland that needs an antibiotic.

- id: loss-of-skills
  age_bands: [0-3m, 3-12m, 1-3y]
  symptom_groups:
    - [loss-of-skills]
  care_level: see_doctor
  urgency: within_days
  reason: >-
    Losing a skill always needs a prompt visit. Go to the ER if you also see repeated jerks or head
    drops.

- id: development-concern
  age_bands: [0-3m, 3-12m, 1-3y]
  symptom_groups:
    - [motor-delay, speech-delay, limited-social-response, hearing-concern, poor-visual-tracking,
       stiff-muscles]
  care_level: see_doctor
  urgency: within_days
  reason: >-
    Book a visit rather than waiting for the next checkup. Hearing, vision and development are easy
    to test, and early help works best.

- id: staring-spells
  age_bands: [0-3m, 3-12m, 1-3y]
  symptom_groups:
    - [staring-spells]
  care_level: see_doctor
  urgency: within_days
  reason: >-
    Staring that a touch doesn’t interrupt can be a small seizure. Take a video for the doctor.

- id: head-pressure-signs
  age_bands: [0-3m, 3-12m, 1-3y]
  symptom_groups:
    - [morning-vomiting, fast-head-growth]
  care_level: see_doctor
  urgency: within_24_hours
  reason: >-
    Repeated morning vomiting or a fast-growing head can mean pressure inside the skull, so it needs
    a prompt exam.

- id: fast-head-growth-with-illness
  age_bands: [0-3m, 3-12m, 1-3y]
  symptom_groups:
    - [fast-head-growth]
    - [sleepier-than-usual, morning-vomiting, vomiting, repeated-vomiting, forceful-vomiting]
  care_level: emergency
  first_action: go_to_er
  reason: >-
    Go to the ER now. A fast-growing head with vomiting or drowsiness can mean rising pressure on
    the brain.

- id: unexplained-bruises-with-pallor-or-bleeding
  age_bands: [3-12m, 1-3y]
  symptom_groups:
    - [unexplained-bruises]
    - [pale-skin, bleeding-gums, blood-in-urine, black-stool, sleepier-than-usual]
  care_level: emergency
  first_action: go_to_er
  reason: >-
    Go to the ER now. Unexplained bruises in a child who is pale, sleepy or bleeding can mean a very
    low blood count.

- id: diabetes-signs-with-weight-loss
  age_bands: [0-3m, 3-12m, 1-3y]
  symptom_groups:
    - [excessive-thirst]
    - [frequent-urination, wetting-accidents]
    - [weight-loss]
  care_level: emergency
  first_action: go_to_er
  reason: >-
    Go to the ER now for a blood sugar test. Thirst, heavy peeing and weight loss point to diabetes,
    which can turn dangerous within hours at this age.

- id: sickle-cell-with-danger-signs
  age_bands: [0-3m, 3-12m, 1-3y]
  symptom_groups:
    - [sickle-cell-disease]
    - [chest-pain, fast-breathing, pale-skin, bloating, belly-lump, sleepier-than-usual,
       inconsolable-crying]
  care_level: emergency
  first_action: go_to_er
  reason: >-
    Go to the ER now, and call the sickle cell team on the way. These signs can mean a problem in
    the lungs or spleen, or a severe pain crisis.

- id: feeding-strain-with-fast-breathing
  age_bands: [3-12m]
  symptom_groups:
    - [sweating-with-feeds]
    - [fast-breathing]
  care_level: emergency
  first_action: go_to_er
  reason: >-
    Go to the ER now. Fast breathing in a baby who sweats or tires during feeds can mean that the
    heart is under strain.

- id: diabetes-sign-with-fast-breathing
  age_bands: [3-12m, 1-3y]
  symptom_groups:
    - [excessive-thirst, frequent-urination]
    - [fast-breathing]
    - [vomiting, repeated-vomiting, tummy-pain, tiredness, sleepier-than-usual, weight-loss]
  care_level: emergency
  first_action: go_to_er
  reason: >-
    Go to the ER now. Fast breathing in an unwell child who is very thirsty or peeing a lot can mean
    dangerously high blood sugar or severe dehydration.
