- id: hiccups
  title: Hiccups
  synonyms: [newborn hiccups]
  icd_code: R06.6
  age_bands: [0-3m, 3-12m]
  prevalence: very_common
  care_level: self_care
  specialty: pediatrician
  characteristic_symptoms: [hiccups]
  general_symptoms: [spitting-up, gas, sneezing]
  summary: >-
    Young babies hiccup often, sometimes after every feed. A bout usually stops within 10 minutes or
    so, and most babies can eat and sleep right through it.
  causes: >-
    A full stomach or swallowed air nudges the breathing muscle below the lungs, making it twitch.
  treatments: |-
    - Wait it out, or offer a little more milk or a pacifier.
    - Feed before your baby is frantic, and pause to burp.
    - Don’t give water, sugar, honey or gripe water, and don’t startle your baby.
  when_to_call: |-
    - **Call the doctor now** if the jerks involve the arms, legs or eyes, or your baby seems short of breath.
    - **Call within a few days** if hiccups regularly come with painful spit-ups or get in the way of feeding.
  sources:
    - title: 'Pediatric Advisor: Newborn reflexes and behavior'
      url: https://www.genesispeds.com/pediatric-library/pa/pa_newbehav_hhg.htm

- id: periodic-breathing
  title: Periodic breathing
  synonyms: [irregular newborn breathing]
  icd_code: R06.3
  age_bands: [0-3m, 3-12m]
  prevalence: very_common
  care_level: self_care
  specialty: pediatrician
  characteristic_symptoms: [periodic-breathing]
  general_symptoms: [sleep-twitches, hiccups]
  summary: >-
    A sleeping young baby takes several quick breaths, rests for less than 10 seconds, then starts
    again without help. Color stays normal and your baby looks comfortable. The pattern fades by
    about 6 months.
  causes: >-
    The part of the brain that sets the rhythm of breathing is still maturing. It is more noticeable
    in babies born early.
  treatments: |-
    - Time a pause with a clock, since it feels longer than it is.
    - Count breaths for a full minute while your baby is calm. Under 60 is normal for a newborn.
    - Take a video for the doctor, and keep putting your baby on the back in an empty crib.
  when_to_call: |-
    - **Call 911** if a pause lasts 20 seconds, or your baby turns blue, gray or limp, or grunts with each breath.
    - **Call the doctor now** for pauses over 10 seconds, breathing that stays above 60 a minute, or pauses with a cough or poor feeding.
  sources:
    - title: 'HealthyChildren.org: Newborn reflexes and behavior'
      url: https://www.healthychildren.org/English/tips-tools/symptom-checker/Pages/symptomviewer.aspx?symptom=Newborn+Reflexes+and+Behavior

- id: newborn-breast-swelling
  title: Newborn breast swelling
  synonyms: [breast buds, neonatal breast engorgement]
  icd_code: P83.4
  age_bands: [0-3m]
  prevalence: common
  care_level: self_care
  specialty: pediatrician
  characteristic_symptoms: [swollen-breasts]
  general_symptoms: [vaginal-discharge, baby-acne]
  summary: >-
    Firm little lumps under one or both nipples in a newborn boy or girl, sometimes with a drop of
    milk. They are painless and shrink over the following weeks.
  causes: >-
    Hormones that crossed the placenta before birth act on the baby’s breast tissue until they wear
    off.
  treatments: |-
    - Don’t squeeze or massage the lumps, which can start an infection.
    - Wash the chest as usual, and mention them at the next checkup.
  when_to_call: |-
    - **Call the doctor now** if one side turns red or darker, warm or tender, or leaks pus. With a fever, go to the ER.
    - **Call within a few days** if the swelling is still growing after the first month.
  sources:
    - title: 'Florida Health Finder: Hormonal effects in newborns'
      url: https://quality.healthfinder.fl.gov/health-encyclopedia/HIE/1/001911

- id: newborn-vaginal-discharge
  title: Newborn vaginal discharge
  synonyms: [false menses, mini period, physiologic leukorrhea]
  icd_code: P54.6
  age_bands: [0-3m]
  prevalence: common
  care_level: self_care
  specialty: pediatrician
  characteristic_symptoms: [vaginal-discharge]
  general_symptoms: [swollen-breasts]
  summary: >-
    Newborn girls often have thick white mucus from the vagina, and some pass a little blood in the
    first 10 days. The spotting stops within a few days and the mucus within weeks.
  causes: >-
    Estrogen from pregnancy drops after birth, and the lining of the baby’s womb sheds slightly in
    response.
  treatments: |-
    - Wipe front to back with warm water.
    - Clean only the outer folds. The mucus does not need to be removed.
  when_to_call: |-
    - **Call the doctor now** if there is more than spotting, there is bruising or bleeding elsewhere, or your baby did not get the vitamin K shot.
    - **Call within a day** if spotting lasts over 3 days or occurs after 2 weeks of age, or the discharge smells bad.
  sources:
    - title: 'Florida Health Finder: Hormonal effects in newborns'
      url: https://quality.healthfinder.fl.gov/health-encyclopedia/HIE/1/001911

- id: urate-crystals
  title: Brick dust in the diaper (urate crystals)
  synonyms: [urate crystals, pink diaper stain]
  icd_code: R82.998
  age_bands: [0-3m, 3-12m]
  prevalence: common
  care_level: self_care
  care_overrides:
    - age_band: 3-12m
      care_level: see_doctor
      urgency: within_24_hours
  specialty: pediatrician
  characteristic_symptoms: [brick-dust-urine]
  general_symptoms: [dark-urine]
  summary: >-
    A powdery orange or pink stain where the pee dried. It is common in the first 3 or 4 days of
    life and is not blood. After that, it can mean your baby needs more milk.
  causes: >-
    Natural salts form crystals when pee is concentrated, as it is before breast milk comes in
    fully.
  treatments: |-
    - Feed a newborn 8 to 12 times a day, waking your baby if needed. Don’t give water.
    - Count wet diapers. Expect about one for each day of age, then six or more a day from day 5.
  when_to_call: |-
    - **Call the doctor now** if your baby is too sleepy to feed well, looks yellow or has not peed in 8 hours, or the stain looks like real blood.
    - **Call within a day** if you see the stain after day 4. Ask for a weight check.
  sources:
    - title: 'Mayo Clinic Press: Baby poop color, consistency and sometimes surprises'
      url: https://mcpress.mayoclinic.org/parenting/baby-poop-color-consistency-sometimes-surprises/

- id: umbilical-cord-healing
  title: Normal cord healing
  synonyms: [umbilical cord care, cord separation]
  icd_code: Z00.111
  age_bands: [0-3m]
  prevalence: very_common
  care_level: self_care
  specialty: pediatrician
  characteristic_symptoms: [cord-stump-spotting]
  general_symptoms: [moist-belly-button]
  summary: >-
    The cord stump darkens, shrivels and drops off in 1 to 3 weeks. A few spots of blood and a
    slightly sticky base are normal for some days around that time. The skin of the belly should
    look like the rest of your baby’s skin.
  causes: >-
    The stump separates the way a scab does, and a diaper rubbing on it can cause a little bleeding.
    It has no nerves, so this does not hurt.
  treatments: |-
    - Keep it dry, with the diaper folded below it.
    - Clean away ooze with a damp swab and pat dry. Skip alcohol and powder.
    - Let it fall off by itself, even when it hangs by a thread.
  when_to_call: |-
    - **Go to the ER** if redness or swelling spreads onto the belly, there is foul pus or a fever, or bleeding continues after 10 minutes of pressure.
    - **Call within a few days** if the stump is still on after 3 weeks, or the navel stays wet or grows a pink lump.
  sources:
    - title: 'PAK Pediatrics: Umbilical cord symptoms'
      url: https://pakpeds.com/umbilical-cord-symptoms/

- id: birth-scalp-swelling
  title: Scalp swelling from birth
  synonyms: [cephalohematoma, caput succedaneum]
  icd_code: P12.0
  age_bands: [0-3m]
  prevalence: common
  care_level: self_care
  specialty: pediatrician
  characteristic_symptoms: [birth-scalp-swelling]
  general_symptoms: [jaundice, skull-ridge]
  summary: >-
    A lump or puffy area on a newborn’s head from the squeeze of delivery. Soft puffiness, called
    caput, goes in a few days. A firmer lump on one side, called a cephalohematoma, takes weeks to
    months and may feel hard at the rim as it heals.
  causes: >-
    Pressure in the birth canal, or from a vacuum or forceps, leaves fluid or blood on the outside
    of the skull. It does not press on the brain.
  treatments: |-
    - Make sure your baby’s doctor has seen it, then let it shrink by itself.
    - Don’t rub, press or ice it.
    - Watch for yellow skin, since a healing bruise makes jaundice more likely.
  when_to_call: |-
    - **Go to the ER** if the swelling grows quickly or spreads toward the neck or ears, is new after the first few days, or your baby is pale, very sleepy or feverish.
    - **Call the doctor now** if the lump turns red, warm or tender.
    - **Call within a day** if the skin or eyes look yellow.
  sources:
    - title: 'Forest Lane Pediatrics: Your newborn, from head to toe'
      url: https://www.forestlanepediatrics.com/about-my-baby/
