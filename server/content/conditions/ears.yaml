- id: ear-infection
  title: Ear infection (otitis media)
  synonyms: [acute otitis media, middle ear infection]
  icd_code: H66.90
  age_bands: [0-3m, 3-12m, 1-3y]
  prevalence: common
  care_level: see_doctor
  urgency: within_24_hours
  care_overrides:
    - age_band: 0-3m
      care_level: see_doctor
      urgency: now
  specialty: pediatrician
  characteristic_symptoms: [ear-pain, ear-pulling, ear-drainage]
  general_symptoms:
    [fever, high-fever, very-high-fever, fever-over-a-day, fever-three-days, recurring-fevers,
     slightly-warm, fussiness, inconsolable-crying, trouble-sleeping, poor-appetite,
     fussy-during-feeds, runny-nose, stuffy-nose, thick-nasal-mucus, cough, hearing-concern,
     eye-discharge, vomiting, ear-tender-to-touch, tiredness, red-eyes, headache, sore-throat,
     diarrhea]
  summary: >-
    Infected fluid builds up behind the eardrum, usually several days into a cold. Babies show it by
    crying more, waking at night and pulling away from feeds, often with a fever. If the eardrum
    leaks, the pain eases and the small hole nearly always heals.
  causes: >-
    A cold blocks the short tube that drains the middle ear, and germs grow in the trapped fluid.
    Child care, smoke and drinking a bottle lying flat make it more likely. Bath water does not
    cause it.
  treatments: |-
    - Treat the pain with medicine suited to your child’s age, above all at bedtime.
    - Babies, and children with severe symptoms, usually get an antibiotic. With a mild case in an
      older toddler, the doctor may watch for 2 or 3 days first.
    - Wipe away any drainage, and put nothing in the ear unless it is prescribed.
    - Ear tubes can help if infections keep coming back.
  when_to_call: |-
    - **Go to the ER** for swelling behind the ear, a stiff neck, or any fever under 3 months.
    - **Call the doctor now** for severe pain or a fever above 104 °F (40 °C).
    - **Call the doctor** within a day for ear pain or drainage, or if there is no improvement after
      2 days of antibiotic.
  related_drugs: ['723', '19711', '25037', '161', '5640']
  sources:
    - title: 'A.D.A.M.: Ear infections'
      url: https://default.adam.com/content.aspx?gid=000078&pid=10&productid=112
    - title: 'American Academy of Pediatrics: Middle Ear Fluid and Your Child'
      url: https://publications.aap.org/patiented/article-abstract/doi/10.1542/peo_document072/79993/Middle-Ear-Fluid-and-Your-Child?redirectedFrom=fulltext

- id: middle-ear-fluid
  title: Fluid behind the eardrum (effusion)
  synonyms: [otitis media with effusion, glue ear]
  icd_code: H65.90
  age_bands: [3-12m, 1-3y]
  prevalence: common
  care_level: see_doctor
  urgency: within_days
  specialty: pediatric_ent
  characteristic_symptoms: [hearing-concern]
  general_symptoms:
    [ear-pulling, speech-delay, stuffy-nose, runny-nose, lingering-runny-nose, mouth-breathing,
     trouble-sleeping, ear-pain]
  summary: >-
    Fluid can sit in the middle ear for weeks after a cold or ear infection. It doesn’t cause fever
    or much pain, but it muffles sound, so your child may seem to ignore you. It usually drains by
    itself within 3 months.
  causes: >-
    The tube between the ear and the nose is narrow and drains poorly in young children. Large
    adenoids, smoke, cleft palate and Down syndrome make lasting fluid more likely.
  treatments: |-
    - Face your child when you talk, and turn off background noise.
    - Go back for a recheck, and a hearing test if fluid lasts 3 months.
    - Antibiotics, antihistamines and decongestants don’t clear it. Ear tubes are an option when
      hearing or speech suffers.
  when_to_call: |-
    - **Call the doctor** within a day if ear pain or fever starts.
    - **Call the doctor** within a few days if your child doesn’t seem to hear well or speech has
      stalled.
  sources:
    - title: 'American Academy of Pediatrics: Middle Ear Fluid and Your Child'
      url: https://publications.aap.org/patiented/article-abstract/doi/10.1542/peo_document072/79993/Middle-Ear-Fluid-and-Your-Child?redirectedFrom=fulltext

- id: ear-pulling-habit
  title: Harmless ear pulling
  synonyms: [ear touching habit, ear rubbing]
  icd_code: R68.89
  age_bands: [3-12m, 1-3y]
  prevalence: very_common
  care_level: self_care
  specialty: pediatrician
  characteristic_symptoms: [ear-pulling]
  general_symptoms: [earwax, drooling, chewing-on-things]
  summary: >-
    Babies find their ears at around 4 months and often tug or rub them, above all when tired.
    Without fever, crying or a cold, ear pulling is rarely an infection.
  causes: >-
    It is usually curiosity or a way to settle to sleep. Soap, wax or dry skin can also make an ear
    itch.
  treatments: |-
    - Ignore the habit, and keep nails short.
    - Keep shampoo out of the ears.
    - Don’t use cotton swabs, which push wax deeper.
  when_to_call: |-
    - **Call the doctor** within a day if there is also fever, crying, new night waking or drainage.
    - **Call the doctor** if your child keeps digging in one ear for more than 3 days.
  sources:
    - title: 'HealthyChildren.org: Ear pulling or rubbing'
      url: https://healthychildren.org/English/tips-tools/symptom-checker/Pages/symptomviewer.aspx?symptom=Ear+-+Pulling+At+or+Rubbing

- id: swimmers-ear
  title: Swimmer’s ear
  synonyms: [otitis externa, outer ear infection]
  icd_code: H60.339
  age_bands: [3-12m, 1-3y]
  prevalence: uncommon
  care_level: see_doctor
  urgency: within_24_hours
  specialty: pediatrician
  characteristic_symptoms: [ear-tender-to-touch]
  general_symptoms:
    [ear-pain, ear-pulling, ear-drainage, fussiness, hearing-concern, swollen-glands,
     trouble-sleeping]
  summary: >-
    The skin of the ear canal is infected and swollen. It itches at first, then hurts when the outer
    ear is touched or pulled. There is usually no cold and little or no fever.
  causes: >-
    Water that stays in the canal softens the skin and lets bacteria in. Scratches from swabs or
    fingernails, and eczema, do the same.
  treatments: |-
    - Prescription ear drops clear it in about a week. Lay your child on one side and keep them
      there for a few minutes after the drops.
    - Keep the ear dry, with no swimming until it has healed.
    - Give pain medicine suited to your child’s age. Don’t use alcohol or vinegar drops in a sore
      ear.
  when_to_call: |-
    - **Go to the ER** for redness or swelling behind the ear.
    - **Call the doctor now** for fever or redness spreading over the outer ear.
    - **Call the doctor** within a day for an ear that hurts to touch.
  related_drugs: ['7623', '465397', '161', '5640']
  sources:
    - title: 'Valley Children’s Healthcare: Swimmer’s ear in children'
      url: https://valleychildrens.org/conditions/otitis-externa

- id: mastoiditis
  title: Mastoiditis
  synonyms: [infection of the bone behind the ear]
  icd_code: H70.009
  age_bands: [0-3m, 3-12m, 1-3y]
  prevalence: rare
  care_level: emergency
  specialty: pediatric_ent
  characteristic_symptoms: [swelling-behind-ear]
  general_symptoms:
    [fever, high-fever, very-high-fever, fever-over-a-day, fever-three-days, fever-five-days,
     ear-pain, ear-pulling, ear-drainage, ear-tender-to-touch, fussiness, headache, poor-appetite,
     tiredness, hearing-concern]
  emergency_signs: >-
    Go to the ER if the skin behind the ear is red, swollen or tender, or the ear is pushed forward.
  summary: >-
    An ear infection has spread into the bone behind the ear. The skin there turns red, puffy and
    tender, and the ear sticks out more than the other one. It needs hospital treatment to protect
    hearing and keep it from reaching the brain.
  causes: >-
    Bacteria travel from the middle ear into air pockets in the mastoid bone. It is most common
    under age 2 and can happen even during antibiotic treatment.
  treatments: |-
    - The hospital gives antibiotics through a vein and may do a scan.
    - A surgeon often drains the middle ear, and sometimes the bone.
    - Expect more antibiotic at home and a hearing test afterward.
  when_to_call: |-
    - **Call 911** if your child is hard to wake or has a seizure.
    - **Go to the ER** now for red, tender swelling behind an ear.
  sources:
    - title: 'Children’s Health: Pediatric mastoiditis'
      url: https://www.childrens.com/specialties-services/conditions/mastoiditis

- id: earwax-buildup
  title: Earwax buildup
  synonyms: [impacted cerumen]
  icd_code: H61.20
  age_bands: [0-3m, 3-12m, 1-3y]
  prevalence: common
  care_level: self_care
  specialty: pediatrician
  characteristic_symptoms: [earwax]
  general_symptoms: [ear-pulling, hearing-concern]
  summary: >-
    Earwax is normal and can be yellow, orange or dark brown. It protects the canal and works its
    own way out. Only a packed plug causes trouble, such as itching or muffled hearing.
  causes: >-
    Some children simply make more wax. Most plugs form when a cotton swab pushes it back in.
  treatments: |-
    - Wipe away only what you can see, with a damp washcloth.
    - Never use swabs, picks or ear candles.
    - Ask the doctor before using softening drops, above all if your child has ear tubes. The office
      can remove a plug safely.
  when_to_call: |-
    - **Call the doctor** within a day for pain, fever, pus or blood from the ear.
    - **Call the doctor** if hearing seems muffled.
  sources:
    - title: 'HealthyChildren.org: Ear pulling or rubbing'
      url: https://healthychildren.org/English/tips-tools/symptom-checker/Pages/symptomviewer.aspx?symptom=Ear+-+Pulling+At+or+Rubbing

- id: object-in-ear
  title: Object in the ear
  synonyms: [ear foreign body]
  icd_code: T16.9XXA
  age_bands: [3-12m, 1-3y]
  prevalence: uncommon
  care_level: see_doctor
  urgency: within_24_hours
  specialty: pediatric_ent
  characteristic_symptoms: [object-in-ear]
  general_symptoms: [ear-pain, ear-pulling, ear-drainage, hearing-concern, fussiness]
  summary: >-
    A bead, bit of food or insect is stuck in the ear canal. It may cause pain, drainage or muffled
    hearing, or nothing at all. Most objects can wait for an office visit, but a battery or water
    bead cannot.
  causes: >-
    Toddlers put things in their ears out of curiosity, or an older child does it in play. Insects
    occasionally crawl in.
  treatments: |-
    - Turn that ear toward the floor and gently wiggle it.
    - Don’t use tweezers, swabs or water. They push things deeper or make them swell.
    - A doctor can remove it with suction or a small tool.
  when_to_call: |-
    - **Go to the ER** if it could be a battery, magnet or water bead.
    - **Call the doctor now** for pain, bleeding, a sharp object or a live insect.
    - **Call the doctor** within a day for anything else that doesn’t fall out.
  sources:
    - title: 'Stanford Medicine Children’s Health: Foreign Bodies in the Ear, Nose, and Throat'
      url: https://www.stanfordchildrens.org/en/topic/default?id=foreign-bodies-in-the-ear-nose-and-airway-90-P02035

- id: hearing-loss
  title: Hearing loss
  synonyms: [deafness, hard of hearing]
  icd_code: H91.90
  age_bands: [0-3m, 3-12m, 1-3y]
  prevalence: uncommon
  care_level: see_doctor
  urgency: within_days
  specialty: pediatric_ent
  characteristic_symptoms: [hearing-concern]
  general_symptoms: [speech-delay, limited-social-response]
  summary: >-
    A child with hearing loss may not startle at loud sounds, turn toward a voice by 6 months, or
    say simple words around the first birthday. It can appear even after a passed newborn screen.
    Finding it early makes a large difference to language.
  causes: >-
    About half of hearing loss at birth is genetic, usually with hearing parents. Other causes
    include CMV infection in pregnancy, premature birth and meningitis. Fluid behind the eardrum
    causes a temporary kind.
  treatments: |-
    - Ask for a full hearing test, which is painless and possible at any age.
    - Hearing aids can be fitted in the first months, and some children benefit from cochlear
      implants.
    - Early intervention supports spoken language, sign language or both.
  when_to_call: |-
    - **Call the doctor now** if hearing drops suddenly or after a head injury.
    - **Call the doctor** within a few days about any doubt, or a failed newborn screen that has not
      been repeated.
  sources:
    - title: 'Northside Hospital: Hearing loss among most common birth defects'
      url: https://www.northside.com/community-wellness/health-library/hearing-loss-among-most-common-birth-defects
