- id: minor-head-injury
  title: Minor head injury or bump
  synonyms: [minor head injury, goose egg, scalp bruise]
  icd_code: S00.93XA
  age_bands: [0-3m, 3-12m, 1-3y]
  prevalence: very_common
  care_level: self_care
  care_overrides:
    - age_band: 0-3m
      care_level: emergency
    - age_band: 3-12m
      care_level: see_doctor
      urgency: now
  specialty: pediatrician
  characteristic_symptoms: [minor-head-bump, fall]
  general_symptoms: [bruise, minor-cut, fussiness, headache, local-swelling]
  emergency_signs: >-
    Under 3 months, any fall or bump to the head needs the ER, even if your baby seems fine.
  summary: >-
    Most tumbles hurt only the scalp. A child who cries right away and is back to normal within
    about 15 minutes is very unlikely to have a brain injury. A forehead lump can be large, because
    the scalp has so many blood vessels.
  causes: >-
    Young children are top-heavy and unsteady, and fall against floors and furniture. Falls from
    over 3 feet, or onto the side or back of the head, carry more risk.
  treatments: |-
    - Hold a wrapped cold pack on the spot for up to 15 minutes.
    - Watch closely for the first 4 to 6 hours, and keep an eye out for 2 days.
    - Sleep at the usual time is fine. Check that your child stirs normally.
    - Call the doctor before giving pain medicine, which can hide a worsening headache.
  when_to_call: |-
    - **Call 911** if your child passed out, has a seizure or is hard to wake.
    - **Go to the ER** for vomiting, unsteadiness, crying that won’t stop or a large soft swelling,
      or any head bump under 3 months.
    - **Call the doctor now** for a bump under 1 year, or if your child is not acting like
      themselves.
  related_drugs: ['161']
  sources:
    - title: 'HealthyChildren.org: Head Injury'
      url: https://www.healthychildren.org/English/tips-tools/Symptom-Checker/IFrame/Pages/symptomviewer.aspx?symptom=Head+Injury

- id: serious-head-injury
  title: Concussion or serious head injury
  synonyms: [traumatic brain injury, skull fracture, bleeding in the brain]
  icd_code: S06.9XAA
  age_bands: [0-3m, 3-12m, 1-3y]
  prevalence: uncommon
  care_level: emergency
  specialty: pediatric_neurology
  characteristic_symptoms:
    [serious-head-injury, vomiting-after-head-injury, large-scalp-swelling, high-fall]
  general_symptoms:
    [minor-head-bump, fall, vomiting, repeated-vomiting, forceful-vomiting, sleepier-than-usual,
     hard-to-wake, confusion, fainting, seizure, unsteady-walking, one-sided-weakness, headache,
     fussiness, inconsolable-crying, bulging-soft-spot, ear-drainage, pale-skin, floppy, deep-cut,
     bruise, local-swelling, birth-scalp-swelling, tiredness, nosebleed, limb-injury]
  emergency_signs: >-
    After a fall or blow, go to the ER for vomiting or unusual behavior. Call 911 if your child
    passed out or is hard to wake.
  summary: >-
    A hard blow can jolt the brain, crack the skull or cause bleeding inside it. Warning signs are
    passing out, vomiting, unusual drowsiness, unsteadiness or a soft swelling on the scalp. They
    can appear hours after the injury.
  causes: >-
    The usual causes are falls from changing tables, stairs, windows or an adult’s arms, along with
    car crashes and furniture that tips over.
  treatments: |-
    - If your child is drowsy or may have hurt the neck, keep them still until help arrives.
    - Press gently on any bleeding, but not on a dent.
    - The ER may watch your child for some hours or do a CT scan.
    - After a concussion, plan a couple of quiet days and avoid another knock.
  when_to_call: |-
    - **Call 911** for passing out, a seizure, unequal pupils, weakness, or fluid from the ear or
      nose.
    - **Go to the ER** for vomiting, a fall of over 3 feet, or a child who is not acting normally.
  sources:
    - title: 'HealthyChildren.org: Head Injury'
      url: https://www.healthychildren.org/English/tips-tools/Symptom-Checker/IFrame/Pages/symptomviewer.aspx?symptom=Head+Injury

- id: abusive-head-trauma
  title: Injury from shaking or abuse
  synonyms: [abusive head trauma, shaken baby syndrome, non-accidental injury]
  icd_code: T74.4XXA
  age_bands: [0-3m, 3-12m, 1-3y]
  prevalence: rare
  care_level: emergency
  specialty: pediatrician
  characteristic_symptoms: [shaken, unexplained-bruises]
  general_symptoms:
    [bruise, hard-to-wake, sleepier-than-usual, floppy, seizure, vomiting, bulging-soft-spot,
     breathing-pauses, high-pitched-cry, inconsolable-crying, poor-appetite, large-scalp-swelling,
     not-using-arm, fussiness, fall, limb-injury, deformed-limb]
  emergency_signs: >-
    Call 911 if your child may have been shaken or hit. Any bruise on a baby who can’t yet move
    around needs the ER.
  summary: >-
    A few seconds of shaking can cause bleeding in a baby’s brain with no mark outside. A baby may
    be drowsy, vomit, feed poorly or have a seizure. Bruises on the ears, neck or trunk, or on a
    baby who can’t crawl, are also warning signs.
  causes: >-
    It most often happens when a caregiver loses control over crying. Gentle bouncing and ordinary
    play don’t cause it.
  treatments: |-
    - Tell the medical team what happened or what you suspect. Fast treatment limits the harm.
    - If crying is pushing you to the edge, lay your baby in the crib, leave the room for 10 minutes
      and call someone.
    - Don’t leave your child with anyone you have doubts about.
  when_to_call: |-
    - **Call 911** if your child was shaken, thrown or hit, even if they look fine.
    - **Call the doctor now** if you are afraid that you or someone else might hurt your child.
  sources:
    - title: 'American Academy of Pediatrics: Abusive Head Trauma in Infants and Children'
      url: https://pediatrics.aappublications.org/content/145/4/e20200203
    - title: 'Iranian Journal of Pediatrics: A review on abusive head trauma'
      url: https://brieflands.com/articles/ijp-4686

- id: mouth-injury
  title: Cut lip or tongue
  synonyms: [mouth injury, torn lip frenulum]
  icd_code: S01.512A
  age_bands: [0-3m, 3-12m, 1-3y]
  prevalence: very_common
  care_level: self_care
  care_overrides:
    - age_band: 0-3m
      care_level: see_doctor
      urgency: now
  specialty: pediatrician
  characteristic_symptoms: [mouth-injury]
  general_symptoms: [fall, minor-cut, bruise, bleeding-gums, swollen-lips, drooling]
  summary: >-
    The mouth bleeds a lot but heals in a few days. Small cuts inside the lip, a bitten tongue and a
    torn flap under the upper lip rarely need stitches. A healing cut looks white or yellow, which
    is not infection.
  causes: >-
    Teeth catch the lip or tongue in a fall. Falling with a toothbrush, straw or stick in the mouth
    is more serious, because it can injure the back of the throat.
  treatments: |-
    - Press with a clean, damp cloth for 10 minutes. Don’t pull the lip out to look afterward, or it
      will bleed again.
    - Offer something cold to suck on, and check for loose teeth.
    - Serve soft foods that aren’t salty or sour for a couple of days.
  when_to_call: |-
    - **Go to the ER** for bleeding that won’t stop, or an injury to the back of the throat.
    - **Call the doctor now** for a cut that gapes or crosses the edge of the lip, or any mouth
      injury in a baby who can’t yet crawl.
  related_drugs: ['161']
  sources:
    - title: 'Head Start: Giving First Aid for Your Child’s Oral Injuries'
      url: https://eclkcprod.eclkc.info/publication/giving-first-aid-your-childs-oral-injuries

- id: tooth-injury
  title: Injured baby tooth
  synonyms: [dental trauma, chipped tooth, knocked-out tooth]
  icd_code: S02.5XXA
  age_bands: [3-12m, 1-3y]
  prevalence: common
  care_level: see_doctor
  urgency: within_24_hours
  specialty: pediatric_dentistry
  characteristic_symptoms: [tooth-injury]
  general_symptoms: [mouth-injury, fall, bleeding-gums, toothache, tooth-spots, swollen-lips]
  summary: >-
    A fall can chip, loosen, push in or knock out a front tooth. A dentist should check it, because
    the adult tooth is forming just behind the root. A bumped tooth may turn gray over the following
    weeks.
  causes: >-
    Most tooth injuries happen as children learn to walk and fall against furniture or the floor.
  treatments: |-
    - Never put a baby tooth back in, because that can damage the adult tooth.
    - Press a damp cloth on the gum to stop the bleeding.
    - Find the tooth or piece and bring it along.
    - Give soft foods for a week, and brush gently.
  when_to_call: |-
    - **Go to the ER** if a tooth is missing and your child is coughing or wheezing.
    - **Call the dentist now** for a tooth that is knocked out, very loose or out of place.
    - **Call the dentist** about a small chip, a color change or a pimple on the gum.
  related_drugs: ['161', '5640']
  sources:
    - title: 'Head Start: Giving First Aid for Your Child’s Oral Injuries'
      url: https://eclkcprod.eclkc.info/publication/giving-first-aid-your-childs-oral-injuries

- id: nose-injury
  title: Bumped nose
  synonyms: [nasal injury, broken nose]
  icd_code: S00.33XA
  age_bands: [0-3m, 3-12m, 1-3y]
  prevalence: common
  care_level: self_care
  care_overrides:
    - age_band: 0-3m
      care_level: see_doctor
      urgency: now
  specialty: pediatric_ent
  characteristic_symptoms: [nose-injury]
  general_symptoms: [nosebleed, fall, bruise, stuffy-nose, minor-cut]
  summary: >-
    A young child’s nose is mostly soft cartilage, so it bruises and swells far more often than it
    breaks. Swelling can hide the true shape for 4 or 5 days.
  causes: The usual cause is falling face first or colliding with furniture or another child.
  treatments: |-
    - Lean your child forward and pinch the soft part of the nose for 10 minutes if it bleeds.
    - Hold a wrapped cold pack on it for short spells.
    - Look at the shape again once the swelling is down. A crooked nose is best set within about a
      week.
  when_to_call: |-
    - **Go to the ER** for bleeding that won’t stop, clear fluid dripping from the nose, vomiting or
      drowsiness.
    - **Call the doctor now** if a nostril is blocked or you see a dark bulge inside it.
    - **Call the doctor** if it still looks crooked after 5 days.
  related_drugs: ['161']
  sources:
    - title: 'Barnsley Hospital NHS Foundation Trust: Nose injury in children'
      url: https://barnsleyhospital.nhs.uk/node/702/printable/print

- id: eye-injury
  title: Scratched or injured eye
  synonyms: [corneal abrasion, object in the eye]
  icd_code: S05.00XA
  age_bands: [0-3m, 3-12m, 1-3y]
  prevalence: common
  care_level: see_doctor
  urgency: now
  specialty: pediatric_ophthalmology
  characteristic_symptoms: [eye-injury, pierced-eye]
  general_symptoms:
    [red-eyes, watery-eyes, itchy-eyes, light-sensitivity, puffy-eyelids, red-spot-in-eye,
     fussiness, inconsolable-crying]
  summary: >-
    A scratch on the clear front of the eye is very painful. The eye waters, turns red and stays
    shut, and a baby may simply cry without stopping. Most scratches heal in 1 to 3 days.
  causes: Fingernails, toys, twigs, paper edges and sand are the usual causes.
  treatments: |-
    - Rinse out grit with lukewarm water, and keep your child from rubbing.
    - If something is stuck in the eye, don’t rinse, press or pull. Cover it with a paper cup.
    - The doctor uses a dye to find a scratch and may prescribe antibiotic ointment.
  when_to_call: |-
    - **Go to the ER** for a cut or puncture, blood over the colored part, or an uneven pupil.
    - **Call the doctor now** if pain, tearing or squinting continues after rinsing.
  sources:
    - title: 'AboutKidsHealth: Eye injuries, first aid'
      url: https://aboutkidshealth.ca/healthaz/ophthalmology/eye-injuries-first-aid

- id: chemical-eye-injury
  title: Chemical in the eye
  synonyms: [chemical eye burn]
  icd_code: T26.90XA
  age_bands: [0-3m, 3-12m, 1-3y]
  prevalence: uncommon
  care_level: emergency
  specialty: pediatric_ophthalmology
  characteristic_symptoms: [chemical-in-eye]
  general_symptoms:
    [eye-injury, red-eyes, watery-eyes, puffy-eyelids, light-sensitivity, cloudy-eye]
  emergency_signs: >-
    If a chemical got in the eye, rinse it for 15 to 20 minutes and call Poison Control.
  summary: >-
    Soap and shampoo only sting, but detergent pods and drain or oven cleaners can burn the eye
    within minutes. Rinsing right away does more to save sight than anything done later.
  causes: >-
    Toddlers squeeze laundry pods until they burst, point spray bottles at themselves, or stand
    under sanitizer dispensers.
  treatments: |-
    - Wrap your child in a towel, hold the lids open and pour lukewarm water from the nose outward
      for 15 to 20 minutes.
    - Have someone call Poison Control at 1-800-222-1222 while you rinse.
    - Use no drops, and keep the container.
  when_to_call: >-
    **Go to the ER** after rinsing if it was a strong cleaner or pod, or if the eye stays red,
    painful, cloudy or shut.
  sources:
    - title: 'AboutKidsHealth: Eye injuries, first aid'
      url: https://aboutkidshealth.ca/healthaz/ophthalmology/eye-injuries-first-aid
