- id: sinus-infection
  title: Sinus infection (sinusitis)
  synonyms: [acute sinusitis, bacterial rhinosinusitis]
  icd_code: J01.90
  age_bands: [3-12m, 1-3y]
  prevalence: common
  care_level: see_doctor
  urgency: within_days
  specialty: pediatrician
  characteristic_symptoms: [lingering-runny-nose]
  general_symptoms:
    [thick-nasal-mucus, runny-nose, stuffy-nose, cough, wet-cough, night-cough, lingering-cough,
     fever, high-fever, fever-three-days, recurring-fevers, bad-breath, headache, puffy-eyelids,
     fussiness, tiredness, swollen-cheek, fever-over-a-day]
  summary: >-
    A sinus infection is likely when a cold is no better after 10 days, gets worse again after
    improving, or brings 3 days of high fever with thick snot. Green snot alone doesn’t mean one.
  causes: >-
    Swelling from a cold or allergy traps mucus in the air spaces beside the nose, and bacteria grow
    there. Back-to-back colds can look the same, but there are better days in between.
  treatments: |-
    - The doctor may prescribe an antibiotic, or watch a mild case for 3 more days.
    - Rinse the nose with saline several times a day, and offer plenty of drinks.
    - Skip decongestants and antihistamines, which don’t help.
  when_to_call: |-
    - **Go to the ER** for redness or swelling around an eye with fever, or a severe headache with
      vomiting.
    - **Call the doctor** within a day if a fever returns or lasts 3 days.
    - **Call the doctor** if the nose or cough is no better after 10 days.
  related_drugs: ['723', '19711', '9863']
  sources:
    - title: 'HealthyChildren.org: The Difference Between Sinusitis and a Cold'
      url: https://healthychildren.org:443/English/health-issues/conditions/ear-nose-throat/Pages/The-Difference-Between-Sinusitis-and-a-Cold.aspx

- id: nosebleed
  title: Nosebleed
  synonyms: [epistaxis]
  icd_code: R04.0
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
  characteristic_symptoms: [nosebleed]
  general_symptoms: [stuffy-nose, runny-nose, itchy-nose, sneezing, nose-injury]
  summary: >-
    Nosebleeds look dramatic but nearly always come from a tiny vessel just inside the nostril and
    stop with pressure. They are common in toddlers and unusual in babies. Swallowed blood can cause
    one dark vomit or poop afterward.
  causes: >-
    Dry air, picking, colds, bumps and frequent suctioning all crack the thin lining of the nose.
    Rarely, repeated bleeds point to a clotting problem.
  treatments: |-
    - Sit your child up and lean them forward, not back.
    - Pinch the soft part of the nose for a full 10 minutes without peeking.
    - Don’t pack the nose with tissue.
    - To prevent more, use saline and a humidifier, and keep nails short.
  when_to_call: |-
    - **Call 911** if bleeding is heavy and your child is pale or faint.
    - **Go to the ER** if it is still bleeding after two 10-minute pinches.
    - **Call the doctor** about any nosebleed under 1 year, frequent nosebleeds or easy bruising.
  related_drugs: ['9863']
  sources:
    - title: 'AboutKidsHealth: Nosebleed'
      url: https://aboutkidshealth.ca/healthaz/otolaryngology/nosebleed

- id: object-in-nose
  title: Object in the nose
  synonyms: [nasal foreign body]
  icd_code: T17.1XXA
  age_bands: [3-12m, 1-3y]
  prevalence: uncommon
  care_level: see_doctor
  urgency: within_24_hours
  specialty: pediatric_ent
  characteristic_symptoms: [object-in-nose, one-sided-nasal-discharge]
  general_symptoms:
    [runny-nose, stuffy-nose, thick-nasal-mucus, lingering-runny-nose, bad-breath, nosebleed,
     sneezing, itchy-nose, mouth-breathing]
  summary: >-
    Toddlers push beads, food, foam and paper up the nose, often unseen. After a few days, the
    giveaway is smelly or bloody discharge from just one nostril.
  causes: >-
    The object blocks drainage and irritates the lining, so bacteria grow around it. A button
    battery or a pair of magnets can destroy tissue within hours.
  treatments: |-
    - Don’t reach in with fingers, tweezers or swabs.
    - If your child can blow, press the clear nostril shut and have them blow out.
    - The doctor can remove it in the office, and the smell goes soon after.
  when_to_call: |-
    - **Call 911** if your child starts choking or struggles to breathe.
    - **Go to the ER** if it could be a battery, magnet or water bead.
    - **Call the doctor** the same day for any other object, or a bad smell from one nostril.
  sources:
    - title: 'Stanford Medicine Children’s Health: Foreign Bodies in the Ear, Nose, and Throat'
      url: https://www.stanfordchildrens.org/en/topic/default?id=foreign-bodies-in-the-ear-nose-and-airway-90-P02035

- id: viral-sore-throat
  title: Viral sore throat (pharyngitis)
  synonyms: [viral pharyngitis, viral tonsillitis, laryngitis]
  icd_code: J02.9
  age_bands: [3-12m, 1-3y]
  prevalence: very_common
  care_level: self_care
  specialty: pediatrician
  characteristic_symptoms: [sore-throat, hoarse-voice]
  general_symptoms:
    [fever, fever-over-a-day, slightly-warm, runny-nose, stuffy-nose, cough, swollen-tonsils,
     swollen-glands, poor-appetite, fussiness, bad-breath, red-eyes]
  summary: >-
    Nearly all sore throats under age 3 come from a virus and ease within a week. A child too young
    to tell you may refuse favorite foods or cry when swallowing. A runny nose, cough or hoarse
    voice points to a virus rather than strep.
  causes: >-
    Cold viruses and adenovirus inflame the throat and tonsils. Mucus dripping from the nose and
    mouth breathing add to the soreness.
  treatments: |-
    - Offer cold drinks, ice pops and soft foods, and skip citrus and salty ones.
    - Give pain medicine suited to your child’s age about half an hour before meals.
    - Don’t use lozenges, which can choke, or numbing sprays.
  when_to_call: |-
    - **Call 911** if your child can’t swallow saliva or struggles to breathe.
    - **Call the doctor now** if your child won’t drink, open the mouth fully or move the neck.
    - **Call the doctor** if the pain lasts over 2 days without a cold, a rash appears, or someone
      at home has strep.
  related_drugs: ['161', '5640']
  sources:
    - title: 'Naître et grandir: Throat infections'
      url: https://naitreetgrandir.com/en/health/throat-infections-pharyngitis-tonsillitis-streptococcus

- id: strep-throat
  title: Strep throat
  synonyms: [streptococcal pharyngitis, bacterial tonsillitis]
  icd_code: J02.0
  age_bands: [1-3y]
  prevalence: uncommon
  care_level: see_doctor
  urgency: within_24_hours
  specialty: pediatrician
  characteristic_symptoms: [swollen-tonsils, sore-throat]
  general_symptoms:
    [fever, high-fever, very-high-fever, fever-over-a-day, fever-three-days, swollen-glands,
     tender-neck-lump, headache, tummy-pain, vomiting, poor-appetite, bad-breath, sandpaper-rash,
     strawberry-tongue, fussiness, tiredness, body-aches, rash, drooling, refusing-feeds, chills,
     mouth-sores]
  summary: >-
    Strep causes a sudden sore throat with fever, tender neck glands and often a tummy ache, usually
    without a cough. It is uncommon before age 3 unless a brother or sister has it. Only a swab can
    confirm it.
  causes: >-
    Group A strep bacteria spread through saliva and droplets. Symptoms begin 2 to 5 days after
    contact.
  treatments: |-
    - If the swab is positive, give the whole antibiotic course, even once your child feels well.
    - Ease the throat with cold drinks, soft foods and pain medicine.
    - Your child can return to child care when the fever is gone and they have had the antibiotic
      for 12 to 24 hours.
  when_to_call: |-
    - **Call 911** for trouble breathing, or drooling with trouble swallowing.
    - **Call the doctor** within a day for a sore throat with fever and no cold.
    - **Call the doctor** if there is no improvement after 2 days of antibiotic, or for dark pee or
      a puffy face in the weeks after.
  related_drugs: ['723', '2231', '161', '5640']
  sources:
    - title: 'Naître et grandir: Throat infections'
      url: https://naitreetgrandir.com/en/health/throat-infections-pharyngitis-tonsillitis-streptococcus

- id: retropharyngeal-abscess
  title: Deep throat (retropharyngeal) abscess
  synonyms: [retropharyngeal abscess, deep neck infection]
  icd_code: J39.0
  age_bands: [3-12m, 1-3y]
  prevalence: rare
  care_level: emergency
  specialty: pediatric_ent
  characteristic_symptoms: [unable-to-swallow]
  general_symptoms:
    [stiff-neck, fever, high-fever, very-high-fever, fever-over-a-day, fever-three-days, drooling,
     sore-throat, tender-neck-lump, swollen-glands, head-tilt, poor-appetite, refusing-feeds,
     noisy-breathing, stridor, snoring, hoarse-voice, fussiness, struggling-to-breathe]
  emergency_signs: >-
    Go to the ER if a feverish child won’t move the neck or swallow. Call 911 for noisy or hard
    breathing.
  summary: >-
    Pus collects behind the back wall of the throat, usually some days after a cold or sore throat.
    A child has a fever, holds the neck stiffly, won’t look up, and may drool. The swelling can
    press on the airway.
  causes: >-
    Bacteria infect lymph nodes behind the throat, which are largest before age 5. It can also
    follow a fall with a stick or toothbrush in the mouth.
  treatments: |-
    - Give nothing to eat or drink on the way, and let your child sit as they like.
    - The hospital confirms it with an X-ray or scan and gives antibiotics through a vein.
    - A large abscess is drained under anesthesia.
  when_to_call: |-
    - **Call 911** if your child can’t swallow saliva or breathing is noisy.
    - **Go to the ER** for fever with a stiff or twisted neck.
  sources:
    - title: 'Family Practice Notebook: Retropharyngeal abscess'
      url: https://fpnotebook.com/ent/Mouth/RtrphrynglAbscs.htm

- id: reactive-lymph-nodes
  title: Swollen lymph nodes from a minor infection
  synonyms: [reactive lymph nodes, lymphadenopathy]
  icd_code: R59.0
  age_bands: [0-3m, 3-12m, 1-3y]
  prevalence: very_common
  care_level: self_care
  care_overrides:
    - age_band: 0-3m
      care_level: see_doctor
      urgency: within_days
  specialty: pediatrician
  characteristic_symptoms: [swollen-glands]
  general_symptoms:
    [runny-nose, stuffy-nose, cough, sore-throat, slightly-warm, scalp-scales, eczema-patches,
     insect-bite, local-swelling]
  summary: >-
    Pea- or bean-sized lumps that slide under the skin of the neck or the back of the head are lymph
    nodes doing their job. They swell with a nearby infection and shrink over 2 to 4 weeks. Small
    ones can often be felt for good.
  causes: >-
    Colds and sore throats enlarge the nodes in the neck. Cradle cap, eczema, scratches and bites
    enlarge the ones nearest to them.
  treatments: |-
    - No treatment is needed beyond caring for the cold or skin problem.
    - Check the size about once a week. Frequent squeezing keeps a node swollen.
  when_to_call: |-
    - **Call the doctor now** if a lump grows quickly, the skin over it is red, or your child won’t
      move the neck.
    - **Call the doctor** about a node that is over an inch wide, hard, above the collarbone or
      still large after a month, or any swollen node under 3 months.
  sources:
    - title: 'Valley Children’s Healthcare: Lymphadenopathy in Children'
      url: https://valleychildrens.org/conditions/lymphadenopathy-in-children

- id: lymphadenitis
  title: Infected lymph node
  synonyms: [cervical lymphadenitis]
  icd_code: L04.0
  age_bands: [0-3m, 3-12m, 1-3y]
  prevalence: uncommon
  care_level: see_doctor
  urgency: within_24_hours
  care_overrides:
    - age_band: 0-3m
      care_level: see_doctor
      urgency: now
  specialty: pediatrician
  characteristic_symptoms: [tender-neck-lump]
  general_symptoms:
    [swollen-glands, fever, high-fever, very-high-fever, fever-over-a-day, fever-three-days,
     spreading-redness, head-tilt, sore-throat, fussiness, poor-appetite, swollen-cheek,
     local-swelling]
  summary: >-
    One gland, usually under the jaw or on the side of the neck, becomes large, warm and painful
    over a few days. Fever is common, and the skin over it may turn red.
  causes: >-
    Staph or strep bacteria reach the node from the throat, teeth or skin. A kitten scratch can
    cause a slower kind.
  treatments: |-
    - An antibiotic by mouth usually brings improvement in 2 to 3 days, though the lump takes weeks
      to go.
    - Warm compresses and pain medicine help. Don’t squeeze it.
    - If pus forms, it may need an ultrasound and draining.
  when_to_call: |-
    - **Call 911** for trouble breathing or swallowing.
    - **Call the doctor now** for fever, fast growth or red skin over the lump.
    - **Call the doctor** within a day for any tender lump over an inch wide.
  related_drugs: ['2231', '19711', '5640']
  sources:
    - title: 'Swedish Medical Center: Lymph nodes in children'
      url: https://blog.swedish.org/swedish-blog/lymph-nodes-in-children
    - title: 'Valley Children’s Healthcare: Lymphadenopathy in Children'
      url: https://valleychildrens.org/conditions/lymphadenopathy-in-children

- id: mumps
  title: Mumps or a swollen saliva gland
  synonyms: [parotitis]
  icd_code: B26.9
  age_bands: [3-12m, 1-3y]
  prevalence: rare
  care_level: see_doctor
  urgency: within_24_hours
  specialty: pediatrician
  characteristic_symptoms: [swollen-cheek]
  general_symptoms:
    [fever, high-fever, fever-over-a-day, ear-pain, toothache, sore-throat, swollen-glands,
     tender-neck-lump, headache, body-aches, tiredness, poor-appetite, fussiness, local-swelling]
  summary: >-
    The saliva gland below and in front of the ear swells on one or both sides, and chewing hurts.
    Most children are better within two weeks.
  causes: >-
    The mumps virus spreads in saliva and coughs, mainly to children who have not had the MMR
    vaccine. Other viruses and bacteria can inflame the same gland.
  treatments: |-
    - Offer soft foods and plenty to drink. Sour foods and juice make the pain worse.
    - Hold a warm or cool cloth against the cheek.
    - Keep your child home, and phone before a visit so that the office can protect other patients.
  when_to_call: |-
    - **Go to the ER** for a stiff neck, a seizure, unusual drowsiness, severe belly pain or a painful testicle.
    - **Call within a day** for any new swelling of the cheek or jaw, and sooner if the skin over it is red or hot.
  sources:
    - title: 'WebMD: Mumps symptoms'
      url: https://webmd.com/children/mumps-symptoms
