- id: colic
  title: Colic
  synonyms: [infant colic, PURPLE crying, witching hour]
  icd_code: R10.83
  age_bands: [0-3m, 3-12m]
  prevalence: very_common
  care_level: self_care
  specialty: pediatrician
  characteristic_symptoms: [evening-crying]
  general_symptoms:
    [fussiness, pulling-legs-up, gas, trouble-sleeping, back-arching, bloating, inconsolable-crying,
     spitting-up, stiff-muscles]
  summary: >-
    Hours of hard crying, often in the evening, in a baby who feeds, grows and acts well the rest of
    the day. It starts at 2 or 3 weeks, peaks near 6 weeks and is mostly over by 4 months. New
    crying spells in an older baby are not colic.
  causes: >-
    No one knows for sure. A young nervous system that has trouble winding down is the likeliest
    reason. It is not your fault and does no lasting harm.
  treatments: |-
    - Check for hunger, a fever, a dirty diaper or a hair wrapped around a toe.
    - Try one thing at a time: holding close, rocking, white noise, a pacifier or a walk.
    - Skip gripe water and herbal or homeopathic drops.
    - If you feel overwhelmed, lay your baby on the back in the crib, step away and call someone. **Never shake a baby.**
  when_to_call: |-
    - **Go to the ER** for 2 hours of nonstop crying unlike the usual spells, a fever under 3 months, green vomit, bloody poop or a hard groin lump.
    - **Call the doctor now** if your baby is feeding poorly, or you are afraid that you or someone else might hurt them.
    - **Call within a few days** to have the crying checked once, or if it lasts past 4 months.
  sources:
    - title: 'NHS Healthier Together: Colic in infants'
      url: https://www.what0-18.nhs.uk/worried-your-baby-unwell-under-3-months-2/worried-about-your-baby/colic-in-infants
    - title: 'NHS Just One Norfolk: Colic'
      url: https://www.justonenorfolk.nhs.uk/childhood-illnesses/colic

- id: gas-pain
  title: Gas
  synonyms: [trapped wind, gassy baby, gas pain]
  icd_code: R14.1
  age_bands: [0-3m, 3-12m, 1-3y]
  prevalence: very_common
  care_level: self_care
  specialty: pediatrician
  characteristic_symptoms: [gas, bloating, pulling-legs-up]
  general_symptoms:
    [fussiness, hiccups, fussy-during-feeds, straining-soft-stool, tummy-pain, trouble-sleeping,
     spitting-up]
  summary: >-
    Squirming, grunting and a round but soft belly that ease once your child burps or passes gas.
    All babies are gassy, most of all in the first 3 months.
  causes: >-
    Air is swallowed during feeding and crying, and more gas is made as milk and food are digested.
    In toddlers, juice and constipation add to it.
  treatments: |-
    - Feed with the head higher than the tummy, and burp partway through.
    - Try a slower bottle nipple, and let shaken formula settle.
    - Bicycle the legs, or give tummy time while your baby is awake.
    - Gas drops have not been shown to do much. Talk to the doctor before changing formula.
  when_to_call: |-
    - **Go to the ER** for a hard, swollen belly, green vomit, or repeated bouts of screaming with paleness.
    - **Call within a day** for blood in the poop.
    - **Call within a few days** if gas comes with ongoing diarrhea or slow weight gain.
  related_drugs: ['9796']
  sources:
    - title: 'Pediatric Advisor: Newborn reflexes and behavior'
      url: https://www.genesispeds.com/pediatric-library/pa/pa_newbehav_hhg.htm
    - title: 'NHS Just One Norfolk: Colic'
      url: https://www.justonenorfolk.nhs.uk/childhood-illnesses/colic

- id: infant-reflux
  title: Spitting up (reflux)
  synonyms: [gastroesophageal reflux, GER, happy spitter]
  icd_code: K21.9
  age_bands: [0-3m, 3-12m]
  prevalence: very_common
  care_level: self_care
  specialty: pediatrician
  characteristic_symptoms: [spitting-up]
  general_symptoms: [hiccups, vomiting, gas, fussiness, drool-rash]
  summary: >-
    Milk rolls back out without effort, often with a burp, and your baby doesn’t mind. About half of
    young babies do it daily. It peaks near 4 months and usually stops by the first birthday.
  causes: >-
    The ring of muscle at the top of the stomach is still loose. A full tummy, a liquid diet and
    lots of lying down do the rest.
  treatments: |-
    - Give slightly smaller feeds more often, with pauses to burp.
    - Hold your baby upright for 20 to 30 minutes afterward.
    - Always put your baby to sleep flat on the back. Wedges and inclined sleepers are unsafe, even with reflux.
    - Don’t thicken bottles unless the doctor advises it.
  when_to_call: |-
    - **Go to the ER** if vomit is green or bloody, or shoots out feed after feed.
    - **Call within a few days** if your baby cries with most feeds, gains weight slowly, or first starts spitting up after 6 months.
  sources:
    - title: 'Pediatrics in Review: Diagnosis of gastroesophageal reflux'
      url: https://publications.aap.org/pediatricsinreview/article-abstract/29/9/317/61469/Focus-on-DiagnosisNew-Technologies-for-the

- id: reflux-disease
  title: Reflux disease (GERD)
  synonyms: [gastroesophageal reflux disease, acid reflux, silent reflux]
  icd_code: K21.9
  age_bands: [0-3m, 3-12m, 1-3y]
  prevalence: common
  care_level: see_doctor
  urgency: within_days
  specialty: pediatric_gastroenterology
  characteristic_symptoms: [back-arching, fussy-during-feeds]
  general_symptoms:
    [spitting-up, vomiting, fussiness, poor-appetite, refusing-feeds, poor-weight-gain,
     coughing-with-feeds, cough, hoarse-voice, hiccups, trouble-sleeping, bad-breath, bloody-vomit,
     weight-loss, repeated-vomiting, evening-crying]
  summary: >-
    Reflux that hurts or gets in the way of feeding and growth. A baby may arch, cry and pull away
    at most feeds, with or without much spit-up. Most improve a great deal during the first year.
  causes: >-
    Stomach contents wash up often enough to irritate the food pipe. It is more likely after a
    premature birth, and a milk protein allergy can look just the same.
  treatments: |-
    - Keep a few days’ notes on feeds and crying, and take a video for the doctor.
    - Offer smaller feeds, hold your baby upright afterward and keep smoke away. Sleep stays flat and on the back.
    - The doctor may suggest thickened feeds or a trial without cow’s milk protein.
    - Acid medicine is kept for clear cases, since it does not reduce spitting up or ordinary crying.
  when_to_call: |-
    - **Call 911** if your baby stops breathing or turns blue or limp.
    - **Go to the ER** for green, bloody or repeatedly forceful vomit.
    - **Call the doctor now** if your child refuses feeds or has fewer wet diapers.
    - **Call within a few days** for pain at most feeds, a lasting cough or slow weight gain.
  related_drugs: ['4278', '7646', '283742']
  sources:
    - title: 'Pediatrics in Review: Diagnosis of gastroesophageal reflux'
      url: https://publications.aap.org/pediatricsinreview/article-abstract/29/9/317/61469/Focus-on-DiagnosisNew-Technologies-for-the

- id: milk-protein-allergy
  title: Cow’s milk protein allergy
  synonyms: [CMPA, allergic proctocolitis, milk protein intolerance, dairy allergy]
  icd_code: K52.29
  age_bands: [0-3m, 3-12m]
  prevalence: common
  care_level: see_doctor
  urgency: within_24_hours
  specialty: pediatric_gastroenterology
  characteristic_symptoms: [blood-streaked-stool, mucus-in-stool]
  general_symptoms:
    [diarrhea, lingering-diarrhea, green-stool, spitting-up, vomiting, fussiness,
     fussy-during-feeds, evening-crying, gas, eczema-patches, rash, poor-weight-gain, back-arching,
     pulling-legs-up, diaper-rash, bloody-diarrhea, upset-after-dairy, reaction-after-food,
     itchy-skin, constipation, poor-appetite]
  summary: >-
    Loose, slimy poop with specks or streaks of blood in a baby who otherwise seems fairly well.
    Some babies are also fussy, spit up a lot or have eczema. Most outgrow it by about a year.
  causes: >-
    Cow’s milk protein, from formula or passed through breast milk, inflames the lower bowel. Some
    babies react to soy as well. It is not lactose intolerance.
  treatments: |-
    - Photograph the diaper and see the doctor before changing feeds.
    - Breastfeeding can continue. You may be asked to stop eating dairy.
    - Formula-fed babies usually move to a hypoallergenic formula. Goat’s milk and lactose-free formula won’t help.
    - Allow 2 weeks or more for poop to clear, and plan with the doctor when to try milk again.
  when_to_call: |-
    - **Call 911** for swollen lips, wheezing or limpness after a feed.
    - **Go to the ER** for a lot of blood, jelly-like poop, a swollen belly, or a baby who is pale or very sleepy.
    - **Call within a day** for any blood in the poop.
  sources:
    - title: 'Arnold Palmer Hospital: Cow’s milk protein intolerance in infants'
      url: https://www.arnoldpalmerhospital.com/pediatric-specialties/arnold-palmer-hospital-center-for-digestive-health-and-nutrition/conditions/cows-milk-protein-intolerance-in-infants

- id: fpies
  title: Delayed food reaction (FPIES)
  synonyms: [food protein-induced enterocolitis syndrome]
  icd_code: K52.21
  age_bands: [0-3m, 3-12m, 1-3y]
  prevalence: uncommon
  care_level: see_doctor
  urgency: now
  specialty: pediatric_allergy
  characteristic_symptoms: [delayed-vomiting-after-food]
  general_symptoms:
    [
      vomiting,
      repeated-vomiting,
      forceful-vomiting,
      reaction-after-food,
      pale-skin,
      tiredness,
      sleepier-than-usual,
      floppy,
      diarrhea,
      bloody-diarrhea,
      low-temperature,
      poor-weight-gain,
    ]
  summary: >-
    Heavy, repeated vomiting that starts 1 to 4 hours after a particular food, without hives or
    wheezing. A child can turn pale and limp, then seem fine by the next day. It is often taken for
    a stomach bug until it happens again.
  causes: >-
    It is a kind of food allergy that acts in the gut and does not show on usual allergy tests.
    Milk, soy, rice and oats are common triggers. Most children outgrow it by school age.
  treatments: |-
    - Stop the food, and note what was eaten and when the vomiting began.
    - If your child is alert, offer small amounts of breast milk or oral rehydration solution.
    - Don’t test the food again at home. An allergist will give you a written plan and retry it under supervision.
  when_to_call: |-
    - **Call 911** if your child is pale, gray, limp or hard to wake. They may need IV fluids quickly.
    - **Go to the ER** if the vomiting keeps going.
    - **Call the doctor now** for any repeated vomiting a few hours after a food.
  related_drugs: ['26225']
  sources:
    - title: 'Journal of Food Allergy: Food protein-induced enterocolitis syndrome'
      url: https://pmc.ncbi.nlm.nih.gov/articles/PMC11250547

- id: celiac-disease
  title: Celiac disease
  synonyms: [coeliac disease, gluten-sensitive enteropathy]
  icd_code: K90.0
  age_bands: [3-12m, 1-3y]
  prevalence: uncommon
  care_level: see_doctor
  urgency: within_days
  specialty: pediatric_gastroenterology
  characteristic_symptoms: [greasy-stool]
  general_symptoms:
    [
      lingering-diarrhea,
      diarrhea,
      bloating,
      poor-weight-gain,
      weight-loss,
      slow-growth,
      fussiness,
      tiredness,
      pale-skin,
      poor-appetite,
      tummy-pain,
      gas,
      constipation,
      vomiting,
      pale-stool,
    ]
  summary: >-
    Weeks or months of bulky, foul poop, a swollen belly, crankiness and slow growth, beginning some
    time after wheat enters the diet. Children recover well once gluten is removed.
  causes: >-
    Gluten, a protein in wheat, barley and rye, prompts the immune system to damage the gut lining,
    so food is poorly absorbed. It runs in families and is more common with type 1 diabetes and Down
    syndrome.
  treatments: |-
    - Keep giving gluten until testing is finished, or the result can be falsely normal.
    - Diagnosis starts with a blood test and may include a biopsy.
    - Treatment is a lifelong gluten-free diet, planned with a dietitian.
  when_to_call: |-
    - **Call the doctor now** if your child is weak, can’t keep fluids down or has fewer wet diapers.
    - **Call within a few days** for diarrhea lasting over 2 weeks, constant bloating or stalled growth.
  sources:
    - title: 'University Hospitals Rainbow: Celiac disease in kids'
      url: https://www.uhhospitals.org/blog/articles/2020/08/celiac-disease-in-kids-signs-and-symptoms
