- id: umbilical-hernia
  title: Umbilical hernia
  synonyms: [belly button hernia]
  icd_code: K42.9
  age_bands: [0-3m, 3-12m, 1-3y]
  prevalence: common
  care_level: self_care
  specialty: pediatrician
  characteristic_symptoms: [belly-button-bulge]
  general_symptoms: [groin-bulge, local-swelling]
  summary: >-
    A soft, painless bulge at the belly button that pops out with crying and flattens when your
    child relaxes. Most close without treatment by age 4 or 5.
  causes: >-
    The gap in the belly muscles where the cord passed through has not closed yet. Crying makes it
    show but does not make it worse.
  treatments: |-
    - Have it looked at during regular checkups.
    - Don’t tape it, bind it or strap a coin over it. That only harms the skin.
    - A short operation is an option if it is still open near school age.
  when_to_call: |-
    - **Go to the ER** if the bulge turns hard, painful or discolored, or is stuck out and your child is vomiting.
    - **Call within a few days** if it keeps growing after age 1 or 2.
  sources:
    - title: 'Duly Health and Care: Hernia'
      url: https://dulyhealthandcare.com/conditions/hernia

- id: inguinal-hernia
  title: Groin hernia (inguinal hernia)
  synonyms: [inguinal hernia]
  icd_code: K40.90
  age_bands: [0-3m, 3-12m, 1-3y]
  prevalence: uncommon
  care_level: see_doctor
  urgency: within_days
  care_overrides:
    - age_band: 0-3m
      care_level: see_doctor
      urgency: within_24_hours
    - age_band: 3-12m
      care_level: see_doctor
      urgency: within_24_hours
  specialty: pediatric_surgery
  characteristic_symptoms: [groin-bulge]
  general_symptoms: [swollen-scrotum, fussiness, local-swelling]
  summary: >-
    A soft bulge in the groin, scrotum or labia that appears with crying or straining and goes away
    at rest. It does not close by itself. It is repaired soon after it is found, because bowel can
    get trapped in it.
  causes: >-
    A passage from the belly to the groin that should seal before birth has stayed open. It is more
    common in boys and premature babies.
  treatments: |-
    - Photograph the bulge while it is out.
    - See the doctor for a referral to a pediatric surgeon. Repair is usually a same-day operation.
    - Until then, check the groin whenever your child is unusually upset. Don’t use tape or a truss.
  when_to_call: |-
    - **Go to the ER** if the bulge is hard, tender or discolored, stays out when your child is calm, or comes with vomiting.
    - **Call within a day** for a new bulge in a baby under 1 year, and within a few days for a toddler.
  sources:
    - title: 'Children’s Minnesota: Inguinal hernia'
      url: https://www.childrensmn.org/services/care-specialties-departments/surgery/conditions-and-services/gastrointestinal-surgery/hernias/inguinal-hernia/

- id: incarcerated-hernia
  title: Trapped hernia (incarcerated hernia)
  synonyms: [incarcerated inguinal hernia, strangulated hernia]
  icd_code: K40.30
  age_bands: [0-3m, 3-12m, 1-3y]
  prevalence: rare
  care_level: emergency
  specialty: pediatric_surgery
  characteristic_symptoms: [hard-groin-lump]
  general_symptoms:
    [
      groin-bulge,
      swollen-scrotum,
      painful-testicle,
      inconsolable-crying,
      screaming-episodes,
      fussiness,
      vomiting,
      repeated-vomiting,
      green-vomit,
      hard-swollen-belly,
      bloating,
      refusing-feeds,
      poor-appetite,
      severe-tummy-pain,
    ]
  emergency_signs: >-
    A hard, painful or discolored bulge in the groin or navel that won’t go down needs the ER now.
  summary: >-
    A hernia that has become stuck, forming a firm, tender lump. The skin over it may turn red,
    purple or darker, and your child may cry hard and vomit. The trapped tissue can lose its blood
    supply within hours.
  causes: >-
    A loop of bowel, or an ovary in a girl, slips through the hernia opening and swells so that it
    can’t slide back. The risk is highest in the first year.
  treatments: |-
    - Go to the ER, and give nothing to eat or drink on the way.
    - Don’t try to force the lump in.
    - Doctors can often ease it back with pain relief and repair it soon after. If not, they operate right away.
  when_to_call: |-
    - **Call 911** if your child is limp, gray or hard to wake.
    - **Go to the ER** for a firm, painful bulge, or any bulge with vomiting or nonstop crying.
  sources:
    - title: 'Children’s Minnesota: Inguinal hernia'
      url: https://www.childrensmn.org/services/care-specialties-departments/surgery/conditions-and-services/gastrointestinal-surgery/hernias/inguinal-hernia/
