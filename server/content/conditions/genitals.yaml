- id: hydrocele
  title: Hydrocele
  synonyms: [fluid around the testicle]
  icd_code: N43.3
  age_bands: [0-3m, 3-12m, 1-3y]
  prevalence: common
  care_level: see_doctor
  urgency: within_days
  specialty: pediatric_urology
  characteristic_symptoms: [swollen-scrotum]
  general_symptoms: [groin-bulge]
  summary: >-
    Smooth, painless swelling on one or both sides of the scrotum, from fluid around the testicle.
    It is common in newborn boys and usually drains away during the first year.
  causes: >-
    Fluid from the belly follows the testicle down before birth. If the passage stays open, the
    swelling may be larger by evening and a hernia can form.
  treatments: |-
    - Have the doctor confirm it, often by shining a light through the scrotum.
    - No home care is needed. Don’t press on it.
    - A small operation is considered if it lasts past age 1 or 2.
  when_to_call: |-
    - **Go to the ER** if the scrotum is suddenly hard, painful or discolored, or your child is vomiting.
    - **Call within a few days** for any new swelling, or one that changes size during the day.
  sources:
    - title: 'University of Utah Health: Hydrocele'
      url: https://healthcare.utah.edu/pediatric-surgery/conditions/hydrocele

- id: testicular-torsion
  title: Twisted testicle (testicular torsion)
  synonyms: [testicular torsion]
  icd_code: N44.00
  age_bands: [0-3m, 3-12m, 1-3y]
  prevalence: rare
  care_level: emergency
  specialty: pediatric_urology
  characteristic_symptoms: [painful-testicle]
  general_symptoms:
    [swollen-scrotum, inconsolable-crying, screaming-episodes, fussiness, vomiting, tummy-pain,
     severe-tummy-pain, hard-groin-lump, refusing-to-walk, groin-bulge, local-swelling]
  emergency_signs: >-
    A painful, hard or discolored testicle needs the ER now, because it can be lost within hours.
  summary: >-
    A testicle turns on its cord and loses its blood supply. One side of the scrotum becomes
    swollen, firm and red or dark, usually with sudden crying or vomiting. A newborn may show no
    pain at all.
  causes: >-
    The testicle is not firmly anchored in the scrotum and can spin. It needs no injury and can
    happen during sleep.
  treatments: |-
    - Go to the ER at once. The best chance of saving it is within about 6 hours.
    - Give nothing to eat or drink, and don’t try to turn it.
    - A surgeon untwists it and usually stitches both testicles in place.
  when_to_call: |-
    - **Call 911** if you have no quick way to get there.
    - **Go to the ER** for any painful, hard or discolored swelling of the scrotum, even if the pain seems to ease.
  sources:
    - title: 'European Journal of Pediatrics: Perinatal testicular torsion'
      url: https://pmc.ncbi.nlm.nih.gov/articles/PMC2859224/
    - title: 'University of Utah Health: Hydrocele and signs of torsion'
      url: https://healthcare.utah.edu/pediatric-surgery/conditions/hydrocele

- id: undescended-testicle
  title: Undescended testicle
  synonyms: [cryptorchidism, retractile testicle]
  icd_code: Q53.9
  age_bands: [0-3m, 3-12m, 1-3y]
  prevalence: uncommon
  care_level: see_doctor
  urgency: within_days
  specialty: pediatric_urology
  characteristic_symptoms: [missing-testicle]
  general_symptoms: [groin-bulge]
  summary: >-
    One side of the scrotum looks small or feels empty. It does not hurt, and the testicle often
    comes down by 6 months. One that comes down in a warm bath and hides when cold is called
    retractile, and only needs watching.
  causes: >-
    Testicles form in the belly and move down late in pregnancy. One can stop partway, most often in
    babies born early.
  treatments: |-
    - Feel for both testicles during a warm bath, and tell the doctor what you find.
    - If one is not down by 6 months, ask for a urology referral.
    - A same-day operation, ideally before 18 months, protects future fertility.
  when_to_call: |-
    - **Go to the ER** for a painful lump in the groin on the empty side.
    - **Call the doctor now** if neither testicle can be felt in a newborn and no doctor has checked this.
    - **Call within a few days** if you can’t find one, or one that was down has moved up.
  sources:
    - title: 'University of Rochester Medical Center: Undescended testis'
      url: https://www.urmc.rochester.edu/urology/pediatric-patients/undescended_testes.aspx

- id: balanitis
  title: Sore foreskin or penis tip (balanitis)
  synonyms: [balanitis, balanoposthitis]
  icd_code: N48.1
  age_bands: [0-3m, 3-12m, 1-3y]
  prevalence: common
  care_level: see_doctor
  urgency: within_24_hours
  specialty: pediatrician
  characteristic_symptoms: [red-penis-tip]
  general_symptoms:
    [painful-urination, diaper-rash, tight-foreskin, fussiness, bright-red-diaper-rash,
     local-swelling]
  summary: >-
    The tip of the penis or foreskin is puffy, tender and red or darker than usual, and peeing may
    sting. Mild irritation settles in a few days. Swelling or pus can mean an infection.
  causes: >-
    Wet diapers, soap, bubble bath or pulling back the foreskin irritate the skin. Yeast or bacteria
    sometimes follow.
  treatments: |-
    - Soak in plain warm water twice a day.
    - Protect the tip with petroleum jelly, and change diapers often.
    - Never force the foreskin back to clean under it.
    - The doctor may prescribe a cream or an antibiotic.
  when_to_call: |-
    - **Go to the ER** if your child can’t pee, the foreskin is stuck back, the tip is blue or black, or a hair is wrapped around it.
    - **Call the doctor now** for fever or redness moving down the shaft.
    - **Call within a day** for swelling, pus or pain with peeing.
  related_drugs: ['8091', '42372', '2623']
  sources:
    - title: 'The Royal Children’s Hospital Melbourne: The penis and foreskin'
      url: https://www.rch.org.au/clinicalguide/guideline_index/The_penis_and_foreskin

- id: normal-tight-foreskin
  title: Normal tight foreskin
  synonyms: [physiologic phimosis, smegma]
  icd_code: N47.1
  age_bands: [0-3m, 3-12m, 1-3y]
  prevalence: very_common
  care_level: self_care
  specialty: pediatrician
  characteristic_symptoms: [tight-foreskin]
  general_symptoms: []
  summary: >-
    A baby’s or toddler’s foreskin is not meant to pull back yet. It loosens by itself over years.
    Small white lumps beneath it are shed skin cells and are harmless.
  causes: >-
    At birth the foreskin is attached to the head of the penis and its opening is narrow. In many
    boys it does not fully separate until puberty.
  treatments: |-
    - Wash only the outside, and rinse off any soap.
    - Never force it back, which can tear and scar it. Tell other caregivers too.
  when_to_call: |-
    - **Go to the ER** if the foreskin is stuck behind the head of the penis, or your child can’t pee.
    - **Call within a day** for swelling, pus or pain.
    - **Call within a few days** if pee comes out in a thin dribble.
  sources:
    - title: 'The Royal Children’s Hospital Melbourne: Penis and foreskin care'
      url: https://www.rch.org.au/kidsinfo/fact_sheets/Penis_and_foreskin_care

- id: paraphimosis
  title: Stuck foreskin (paraphimosis)
  synonyms: [paraphimosis]
  icd_code: N47.2
  age_bands: [0-3m, 3-12m, 1-3y]
  prevalence: rare
  care_level: emergency
  specialty: pediatric_urology
  characteristic_symptoms: [stuck-foreskin]
  general_symptoms:
    [red-penis-tip, painful-urination, inconsolable-crying, fussiness, weak-urine-stream]
  emergency_signs: >-
    A foreskin that is stuck behind a swollen penis tip needs the ER now.
  summary: >-
    The foreskin has been pulled back and won’t slide forward again. It forms a tight, puffy ring,
    and the tip of the penis swells and hurts. The longer it stays, the more it restricts blood
    flow.
  causes: >-
    A narrow foreskin was drawn back during washing, an exam or a child’s own exploring, and was
    left there.
  treatments: |-
    - Go to the ER with the diaper fastened loosely.
    - Don’t force it or put ice on it.
    - Doctors give pain relief, squeeze out the swelling and slide it forward. Surgery is seldom needed.
  when_to_call: |-
    - **Go to the ER** as soon as the foreskin won’t go forward easily, and without any delay if the tip is blue or dark or your child can’t pee.
  sources:
    - title: 'The Royal Children’s Hospital Melbourne: Penis and foreskin care'
      url: https://www.rch.org.au/kidsinfo/fact_sheets/Penis_and_foreskin_care

- id: circumcision-healing
  title: Healing after circumcision
  synonyms: [circumcision care, Plastibell]
  icd_code: Z48.816
  age_bands: [0-3m, 3-12m]
  prevalence: common
  care_level: self_care
  specialty: pediatrician
  characteristic_symptoms: [circumcision-concern]
  general_symptoms: [red-penis-tip, fussiness]
  summary: >-
    For the first few days the tip looks raw and a little swollen, and then a soft yellow film
    forms. That film is healing tissue, not pus. It is usually healed in 7 to 10 days.
  causes: >-
    The newly uncovered skin heals like any moist wound. If a plastic ring was used, the rim of skin
    darkens and falls off with it.
  treatments: |-
    - Rinse with warm water at diaper changes, without rubbing off the film.
    - Use plenty of petroleum jelly so that it won’t stick to the diaper, unless you were told not to.
    - Let a plastic ring drop off by itself.
  when_to_call: |-
    - **Go to the ER** for a fever under 3 months, bleeding that won’t stop with gentle pressure, or a blue or black tip.
    - **Call the doctor now** for a blood spot bigger than a quarter, no pee in 8 hours, spreading redness, foul drainage or a ring that has slid down the shaft.
    - **Call within a few days** if the ring is still on after 10 days.
  related_drugs: ['8091']
  sources:
    - title: 'Woman’s Hospital: Circumcision care'
      url: https://womans.org/services/pregnancy-childbirth/new-parent/newborn/circumcision

- id: vulvovaginitis
  title: Irritated vulva (vulvovaginitis)
  synonyms: [vulvovaginitis, vulvitis, soap vulvitis]
  icd_code: N76.0
  age_bands: [3-12m, 1-3y]
  prevalence: common
  care_level: self_care
  specialty: pediatrician
  characteristic_symptoms: [vulvar-redness]
  general_symptoms:
    [vaginal-discharge, painful-urination, itchy-bottom, itchy-skin, diaper-rash, fussiness]
  summary: >-
    Itching, soreness and red or darkened skin around the vaginal opening, sometimes with stinging
    during peeing. It usually clears within a few days of gentler washing.
  causes: >-
    Before puberty this skin is thin and easily irritated by bubble bath, soap, damp clothes or
    traces of poop. Pinworms and strep are less common causes.
  treatments: |-
    - Soak in plain warm water for 10 minutes a day, and shampoo at the very end of the bath.
    - Wipe front to back, and use no soap on the area.
    - Apply a barrier ointment, and change wet swimsuits promptly.
  when_to_call: |-
    - **Call the doctor now** for bleeding or fever, or if you are worried that someone may have hurt your child.
    - **Call within a day** if peeing still hurts after a day of soaks, or there is colored or smelly discharge.
    - **Call within a few days** if itching lasts more than 3 days.
  related_drugs: ['8091', '11423']
  sources:
    - title: 'Children’s Hospital Colorado: Pediatric vulvovaginitis'
      url: https://www.childrenscolorado.org/conditions-and-advice/conditions-and-symptoms/conditions/pediatric-vulvovaginitis/

- id: labial-adhesions
  title: Labial adhesions
  synonyms: [labial fusion, fused labia]
  icd_code: N90.89
  age_bands: [0-3m, 3-12m, 1-3y]
  prevalence: uncommon
  care_level: see_doctor
  urgency: within_days
  specialty: pediatrician
  characteristic_symptoms: [fused-labia]
  general_symptoms: [vulvar-redness, weak-urine-stream, wetting-accidents]
  summary: >-
    The inner lips of the vulva stick together along a thin, pale line. It is usually painless and
    opens by itself over time, with no effect on later health.
  causes: >-
    Estrogen is naturally low in early childhood, and skin irritated by diapers or soap can join as
    it heals.
  treatments: |-
    - Don’t pull the skin apart. It hurts, and it tends to stick again.
    - Wash with plain water and apply a little petroleum jelly.
    - If it affects peeing, the doctor can prescribe a cream.
  when_to_call: |-
    - **Call the doctor now** if your child can’t pee, or has fever with painful peeing.
    - **Call within a few days** to confirm it, or if pee dribbles out afterward.
  related_drugs: ['8091']
  sources:
    - title: 'Children’s Health: Pediatric labial adhesions'
      url: https://www.childrens.com/specialties-services/conditions/labial-adhesions
