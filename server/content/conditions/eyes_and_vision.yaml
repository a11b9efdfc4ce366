- id: blocked-tear-duct
  title: Blocked tear duct
  synonyms: [nasolacrimal duct obstruction, dacryostenosis]
  icd_code: H04.539
  age_bands: [0-3m, 3-12m, 1-3y]
  prevalence: common
  care_level: self_care
  care_overrides:
    - age_band: 1-3y
      care_level: see_doctor
      urgency: within_days
  specialty: pediatrician
  characteristic_symptoms: [watery-eyes, eye-discharge]
  summary: >-
    One or both eyes water all the time and collect sticky crust, while the white of the eye stays
    white. It does not bother the baby. Nine in ten open by themselves before the first birthday.
  causes: >-
    A thin membrane still covers the tiny tube that drains tears into the nose. Colds and wind make
    the overflow worse.
  treatments: |-
    - Wipe from the inner corner outward with warm, wet cotton.
    - Ask the doctor to show you how to massage beside the nose.
    - If it lasts to about age 1, an eye doctor can open the duct in a quick procedure.
  when_to_call: |-
    - **Call the doctor now** for a red or bluish, swollen lump between the eye and nose, a red eye or lid, a cloudy eye or avoiding light.
    - **Call within a day** if thick pus keeps coming back.
    - **Call within a few days** if tearing continues near the first birthday.
  sources:
    - title: 'Lurie Children’s: Blocked tear ducts'
      url: https://www.luriechildrens.org/en/specialties-conditions/blocked-tear-ducts/
    - title: 'Pediatric Advisor: Blocked tear duct'
      url: https://intpeds.com/database/pa/pa_tearbloc_hhg.htm

- id: subconjunctival-hemorrhage
  title: Broken blood vessel in the eye
  synonyms: [subconjunctival hemorrhage]
  icd_code: H11.30
  age_bands: [0-3m, 3-12m, 1-3y]
  prevalence: common
  care_level: see_doctor
  urgency: within_24_hours
  care_overrides:
    - age_band: 1-3y
      care_level: self_care
  specialty: pediatrician
  characteristic_symptoms: [red-spot-in-eye]
  general_symptoms: [red-eyes, coughing-fits]
  summary: >-
    A flat, bright red patch on the white of the eye that does not hurt or affect sight. It is
    common right after birth and fades in 2 to 3 weeks. A new one in a baby after the first days
    needs a check, because it can come from an injury.
  causes: >-
    A tiny vessel breaks under pressure during delivery or, in toddlers, with hard coughing,
    vomiting or a poke.
  treatments: |-
    - No drops are needed. It may turn yellow as it clears.
    - Take a photo and note when you first saw it.
  when_to_call: |-
    - **Go to the ER** if there is blood over the colored part of the eye, or a baby also has bruises or may have been hurt.
    - **Call the doctor now** for eye pain or avoiding light.
    - **Call within a day** for a spot in a baby under 1 year that a doctor has not seen, or one that follows coughing fits.
  sources:
    - title: 'Forest Lane Pediatrics: Your newborn, from head to toe'
      url: https://www.forestlanepediatrics.com/about-my-baby/

- id: strabismus
  title: Crossed eye (strabismus)
  synonyms: [strabismus, lazy eye, esotropia, squint]
  icd_code: H50.9
  age_bands: [0-3m, 3-12m, 1-3y]
  prevalence: common
  care_level: see_doctor
  urgency: within_days
  care_overrides:
    - age_band: 0-3m
      care_level: self_care
  specialty: pediatric_ophthalmology
  characteristic_symptoms: [crossed-eyes]
  general_symptoms: [head-tilt, poor-visual-tracking]
  summary: >-
    One eye turns in, out, up or down while the other looks ahead. Brief drifting is normal until
    about 4 months. After that, or if it is constant, it needs an eye exam so that the brain does
    not learn to ignore that eye.
  causes: >-
    The eye muscles are not working as a team, sometimes because of farsightedness. A wide, flat
    nose bridge can make straight eyes look crossed.
  treatments: |-
    - Take a few flash photos from the front to show the doctor.
    - Treatment may be glasses, patching the stronger eye or muscle surgery. It works best when started young.
  when_to_call: |-
    - **Go to the ER** if an eye turns suddenly after a head injury, or with vomiting, sleepiness or unsteadiness.
    - **Call within a day** if a pupil looks white or the turn is new and sudden.
    - **Call within a few days** if an eye is always turned, or still drifts after 4 months.
  sources:
    - title: 'American Academy of Family Physicians: Amblyopia and strabismus'
      url: https://pubmed.ncbi.nlm.nih.gov/31454213/

- id: retinoblastoma
  title: Retinoblastoma
  synonyms: [eye tumor, leukocoria]
  icd_code: C69.20
  age_bands: [0-3m, 3-12m, 1-3y]
  prevalence: rare
  care_level: see_doctor
  urgency: within_24_hours
  specialty: pediatric_ophthalmology
  characteristic_symptoms: [white-pupil]
  general_symptoms: [crossed-eyes, poor-visual-tracking, red-eyes, cloudy-eye]
  summary: >-
    A rare eye cancer of early childhood, often first seen as a white glow in one pupil in dim light
    or flash photos. A camera angle can cause the same glow, but only an eye exam can tell. Found
    early, it is nearly always curable.
  causes: >-
    A gene change lets cells at the back of the eye grow unchecked. It is sometimes inherited, so
    babies with a family history are screened from birth.
  treatments: |-
    - Save the photos that show the glow, and ask for an urgent exam with the pupils dilated.
    - Specialists treat it with laser, freezing, chemotherapy or surgery, saving sight when they can.
  when_to_call: |-
    - **Go to the ER** if the eye is bulging, or red and painful.
    - **Call within a day** for a white or yellow pupil, even if you saw it only once.
  sources:
    - title: 'University of Michigan Kellogg Eye Center: Retinoblastoma'
      url: https://kellogg.umich.edu/theeyeshaveit/otherc/retinoblastoma.html

- id: congenital-cataract
  title: Cataract
  synonyms: [congenital cataract, infantile cataract]
  icd_code: Q12.0
  age_bands: [0-3m, 3-12m, 1-3y]
  prevalence: rare
  care_level: see_doctor
  urgency: within_24_hours
  specialty: pediatric_ophthalmology
  characteristic_symptoms: [white-pupil, poor-visual-tracking]
  general_symptoms: [cloudy-eye, crossed-eyes, light-sensitivity, limited-social-response]
  summary: >-
    A cloudy lens that makes the pupil look gray or white. A baby may not follow faces by 2 or 3
    months, or the eyes may jiggle or turn. Sight develops quickly in the first weeks, so early
    treatment matters.
  causes: >-
    Some cataracts are inherited, and some come from an infection in pregnancy or a problem with
    body chemistry. Often no cause is found.
  treatments: |-
    - Ask the doctor to check the eyes’ red reflex and refer you urgently if it is not normal.
    - A small cataract may only be watched. A dense one is removed, often within the first 2 months.
    - Contact lenses, glasses and patching then help vision grow.
  when_to_call: |-
    - **Call the doctor now** if the eye is also red, enlarged or painful, or your child suddenly seems unable to see.
    - **Call within a day** for a gray or white pupil, jiggling eyes, or no following of faces by 3 months.
  sources:
    - title: 'StatPearls: Leukocoria'
      url: https://www.ncbi.nlm.nih.gov/books/NBK560794/

- id: congenital-glaucoma
  title: Childhood glaucoma
  synonyms: [congenital glaucoma, infantile glaucoma]
  icd_code: Q15.0
  age_bands: [0-3m, 3-12m, 1-3y]
  prevalence: rare
  care_level: see_doctor
  urgency: now
  specialty: pediatric_ophthalmology
  characteristic_symptoms: [cloudy-eye]
  general_symptoms: [watery-eyes, light-sensitivity, red-eyes, fussiness, poor-visual-tracking]
  summary: >-
    High pressure inside the eye makes it water, shun light and look hazy or unusually large. Unlike
    a blocked tear duct, it is uncomfortable and has little sticky discharge. Quick treatment
    protects sight.
  causes: >-
    The eye’s inner drain did not form properly, so fluid builds up and stretches the eye. It can
    affect one eye or both.
  treatments: |-
    - Ask for an urgent visit with a pediatric eye doctor.
    - Keep lights soft until then.
    - Surgery opens the drain, and drops may be used before or after. Checkups continue for life.
  when_to_call: |-
    - **Go to the ER** if an eye clouds over suddenly with pain or vomiting.
    - **Call the doctor now** for a cloudy or enlarged eye, or tearing with squeezing the eyes shut in ordinary light.
  sources:
    - title: 'International Glaucoma Association: Symptoms in babies and children'
      url: https://www.glaucoma-association.com/about-glaucoma/glaucoma-in-babies-and-children/symptoms
