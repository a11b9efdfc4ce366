- id: baby-acne
  title: Baby acne
  synonyms: [neonatal acne, neonatal cephalic pustulosis]
  icd_code: L70.4
  age_bands: [0-3m, 3-12m]
  prevalence: very_common
  care_level: self_care
  specialty: pediatrician
  characteristic_symptoms: [baby-acne]
  general_symptoms: [rash, tiny-white-bumps]
  summary: >-
    Small pimples on the cheeks, nose and forehead that start at 2 to 4 weeks of age. They are red
    on light skin, may be brown or purple on darker skin, and stand out more with crying. They clear
    within a few months without scars.
  causes: >-
    It is probably a reaction to hormones from pregnancy or to a yeast that lives on everyone’s
    skin. It is not caused by milk or by anything a nursing parent eats.
  treatments: |-
    - Wash the face once a day with warm water and pat it dry.
    - Keep oils, lotions and acne products off it, and don’t squeeze.
  when_to_call: |-
    - **Go to the ER** if you see grouped, fluid-filled blisters or a fever in a baby under 3 months.
    - **Call within a few days** if acne first appears after 6 weeks of age, or there are blackheads or deep lumps.
  sources:
    - title: 'NHS Healthier Together: My baby has a rash'
      url: https://what0-18.nhs.uk/worried-your-baby-unwell-under-3-months-2/worried-about-your-baby/my-baby-has-rash

- id: milia
  title: Milia
  synonyms: [milk spots]
  icd_code: L72.0
  age_bands: [0-3m, 3-12m]
  prevalence: very_common
  care_level: self_care
  specialty: pediatrician
  characteristic_symptoms: [tiny-white-bumps]
  general_symptoms: [rash, baby-acne, gum-cysts]
  summary: >-
    Firm, pinhead-sized white or yellow dots on a newborn’s nose, chin or cheeks, with normal skin
    around them. They look alike on every skin tone. About half of babies have them, and they go
    within a month or two.
  causes: >-
    Flakes of skin get caught in tiny pockets just under the surface. The pockets open and empty by
    themselves.
  treatments: |-
    - Wash with plain water as usual.
    - Don’t scrub, pinch or put cream on them.
  when_to_call: |-
    - **Call the doctor now** if the bumps hold fluid or pus, or your baby seems unwell.
    - **Call within a few days** if they are still there after 3 months.
  sources:
    - title: 'NHS Healthier Together: My baby has a rash'
      url: https://what0-18.nhs.uk/worried-your-baby-unwell-under-3-months-2/worried-about-your-baby/my-baby-has-rash

- id: erythema-toxicum
  title: Normal newborn rash (erythema toxicum)
  synonyms: [erythema toxicum neonatorum]
  icd_code: P83.1
  age_bands: [0-3m]
  prevalence: very_common
  care_level: self_care
  specialty: pediatrician
  characteristic_symptoms: [blotchy-newborn-rash]
  general_symptoms: [rash, tiny-white-bumps, baby-acne]
  summary: >-
    Blotches with a small white or yellow bump in the middle, appearing around the second or third
    day of life. They come and go anywhere except the palms and soles, and on darker skin you may
    see mainly the bumps. Your baby feels fine, and the rash is gone in a week or two.
  causes: >-
    It seems to be the skin’s normal response to life outside the womb. Despite its medical name,
    erythema toxicum, it is not toxic, an infection or an allergy.
  treatments: |-
    - Leave it alone. Ointments and oils can make it look worse.
    - Bathe and dress your baby as usual.
  when_to_call: |-
    - **Go to the ER** for clustered blisters, a fever of 100.4 °F (38 °C) or higher, or a baby who is very sleepy or won’t feed.
    - **Call within a few days** if the rash starts or is still there after 2 weeks of age.
  sources:
    - title: 'NHS Healthier Together: My baby has a rash'
      url: https://what0-18.nhs.uk/worried-your-baby-unwell-under-3-months-2/worried-about-your-baby/my-baby-has-rash

- id: newborn-skin-peeling
  title: Newborn peeling skin
  synonyms: [physiologic desquamation]
  icd_code: P83.88
  age_bands: [0-3m]
  prevalence: very_common
  care_level: self_care
  specialty: pediatrician
  characteristic_symptoms: [peeling-skin, dry-skin]
  general_symptoms: []
  summary: >-
    Dry, papery flaking in the first 3 weeks, mostly on the hands, feet and ankles. It can look ashy
    on darker skin. The skin underneath is smooth and not sore.
  causes: >-
    After months in fluid, a baby sheds the outermost layer of skin. Babies born past their due date
    peel the most.
  treatments: |-
    - Let the flakes fall off by themselves.
    - Keep baths short, with little or no soap.
    - Dab petroleum jelly on any cracks at the wrists or ankles.
  when_to_call: |-
    - **Go to the ER** if skin comes off in sheets, is raw or blistered underneath, or your baby has a fever.
    - **Call within a few days** if scaling is thick, seems itchy or lasts beyond a month.
  related_drugs: ['8091']
  sources:
    - title: 'NHS Healthier Together: My baby has a rash'
      url: https://what0-18.nhs.uk/worried-your-baby-unwell-under-3-months-2/worried-about-your-baby/my-baby-has-rash

- id: acrocyanosis
  title: Bluish hands and feet (acrocyanosis)
  synonyms: [acrocyanosis]
  icd_code: I73.89
  age_bands: [0-3m, 3-12m]
  prevalence: common
  care_level: self_care
  specialty: pediatrician
  characteristic_symptoms: [blue-hands-feet]
  general_symptoms: [cold-hands-feet]
  summary: >-
    A young baby’s hands and feet often turn cool and bluish, especially after a bath. It is normal
    when the lips, tongue and gums stay pink and the color returns with warmth. On darker skin, look
    at the palms and soles, then check inside the mouth.
  causes: >-
    Small blood vessels in the hands and feet tighten easily to save heat while a baby’s circulation
    matures.
  treatments: |-
    - Hold your baby skin to skin or add socks and a layer, then look again in 10 minutes.
    - Judge warmth by the chest rather than the hands. Don’t put blankets or heating pads in the crib.
  when_to_call: |-
    - **Call 911** if the lips, tongue or face are blue or gray, or breathing is hard.
    - **Call the doctor now** if the color stays after warming, affects only one limb, or comes with poor feeding.
  sources:
    - title: 'European Medical Journal: Transient cutaneous alterations of the newborn'
      url: https://www.emjreviews.com/dermatology/article/transient-cutaneous-alterations-of-the-newborn/

- id: infant-hair-shedding
  title: Baby hair loss
  synonyms: [newborn hair shedding, bald spot]
  icd_code: L65.0
  age_bands: [0-3m, 3-12m]
  prevalence: very_common
  care_level: self_care
  specialty: pediatrician
  characteristic_symptoms: [hair-loss]
  general_symptoms: []
  summary: >-
    Many babies lose some or all of their first hair by 6 months, often with a smooth bald patch at
    the back. New hair follows, sometimes in a different color or texture.
  causes: >-
    Hormone levels fall after birth, and many hairs let go at the same time. Rubbing against the
    mattress takes the loose ones first.
  treatments: |-
    - Keep putting your baby to sleep on the back, with tummy time when awake.
    - Brush gently and avoid tight bands or braids.
  when_to_call: |-
    - **Call within a few days** if the bald area is scaly, swollen or dotted with broken hairs, or shedding goes on past 6 months.
  sources:
    - title: 'Covenant Care Pediatrics: Newborn appearance'
      url: https://www.covenantcarepediatrics.com/newborn-appearance/
