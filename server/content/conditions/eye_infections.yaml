- id: viral-conjunctivitis
  title: Viral pink eye (conjunctivitis)
  synonyms: [viral conjunctivitis, pinkeye]
  icd_code: B30.9
  age_bands: [0-3m, 3-12m, 1-3y]
  prevalence: very_common
  care_level: self_care
  care_overrides:
    - age_band: 0-3m
      care_level: see_doctor
      urgency: now
  specialty: pediatrician
  characteristic_symptoms: [red-eyes]
  general_symptoms:
    [
      watery-eyes,
      itchy-eyes,
      puffy-eyelids,
      eye-discharge,
      runny-nose,
      stuffy-nose,
      cough,
      sneezing,
      sore-throat,
      fever,
      slightly-warm,
    ]
  summary: >-
    Pink, watery eyes, usually along with a cold. There may be a little crust after sleep, but no
    steady pus. It clears in about a week, and antibiotic drops don’t speed it up.
  causes: >-
    A cold virus inflames the thin covering of the eye. It spreads easily on hands and towels, and
    often moves from one eye to the other.
  treatments: |-
    - Wipe the lids with warm, wet cotton, using a fresh piece for each eye.
    - Soothe with a cool, damp cloth.
    - Wash hands often and keep towels separate.
    - Don’t use redness-relief drops, which are dangerous for young children.
  when_to_call: |-
    - **Call the doctor now** for eye pain, avoiding light, swollen red lids, blisters near the eye, red eyes with fever and a rash, or any red eye under 3 months.
    - **Call within a day** if pus keeps sticking the lids together.
    - **Call within a few days** if redness lasts more than a week.
  sources:
    - title: 'Nemours KidsHealth: Conjunctivitis (pinkeye) in kids'
      url: https://app.nemours.org/kh-article/en/parents/conjunctivitis.html

- id: bacterial-conjunctivitis
  title: Bacterial pink eye (conjunctivitis)
  synonyms: [bacterial conjunctivitis, pinkeye]
  icd_code: H10.029
  age_bands: [3-12m, 1-3y]
  prevalence: very_common
  care_level: see_doctor
  urgency: within_24_hours
  specialty: pediatrician
  characteristic_symptoms: [eye-discharge, heavy-eye-pus, red-eyes]
  general_symptoms:
    [puffy-eyelids, itchy-eyes, runny-nose, stuffy-nose, fever, ear-pulling, ear-pain, fussiness,
     watery-eyes]
  summary: >-
    A red eye with thick yellow or green pus that glues the lashes shut and returns soon after you
    wipe it. It improves within a few days on antibiotic drops. An ear infection often comes with
    it.
  causes: >-
    Bacteria from the nose reach the eye, usually on a child’s own hands during a cold. It passes
    easily to others.
  treatments: |-
    - Soften and wipe away pus with warm, wet cotton before each treatment.
    - If your child fights the drops, put them in the inner corner of the closed eye while they lie flat. They run in when it opens.
    - Wash your hands afterward, and don’t use drops left over from someone else.
  when_to_call: |-
    - **Go to the ER** if the skin around the eye is red and swollen and there is a fever.
    - **Call the doctor now** for eye pain, a cloudy eye or avoiding light.
    - **Call within a day** for pus in the eye, and again if it is no better after 3 days of drops.
  related_drugs: ['4053', '219314']
  sources:
    - title: 'Nemours KidsHealth: Conjunctivitis (pinkeye) in kids'
      url: https://app.nemours.org/kh-article/en/parents/conjunctivitis.html

- id: neonatal-conjunctivitis
  title: Newborn eye infection (conjunctivitis)
  synonyms: [neonatal conjunctivitis, ophthalmia neonatorum]
  icd_code: P39.1
  age_bands: [0-3m]
  prevalence: uncommon
  care_level: emergency
  specialty: pediatric_ophthalmology
  characteristic_symptoms: [heavy-eye-pus, red-swollen-eyelid]
  general_symptoms: [eye-discharge, red-eyes, puffy-eyelids, fussiness]
  emergency_signs: >-
    Thick pus with swollen lids in a newborn needs the ER now.
  summary: >-
    A red eye with pus and swollen lids in the first weeks of life. Some of these infections can
    scar the eye within a day or spread through the body. A blocked tear duct is different, because
    the eye stays white.
  causes: >-
    Germs picked up at birth are the main cause, including gonorrhea, chlamydia and herpes, which a
    parent can carry without knowing. The ointment given at birth does not prevent them all.
  treatments: |-
    - Wipe pus away with clean, damp cotton and have your baby seen right away.
    - Don’t put breast milk or leftover drops in the eye.
    - Doctors swab the eye and treat by mouth, shot or IV, since drops alone are not enough. Parents may need treatment too.
  when_to_call: |-
    - **Go to the ER** for heavy pus, swollen lids, blisters near the eye or a fever.
    - **Call the doctor now** for any redness in the white of a newborn’s eye with discharge.
  sources:
    - title: 'Osmosis: Neonatal conjunctivitis'
      url: https://www.osmosis.org/learn/Neonatal_conjunctivitis

- id: stye
  title: Stye or chalazion
  synonyms: [hordeolum, chalazion]
  icd_code: H00.019
  age_bands: [0-3m, 3-12m, 1-3y]
  prevalence: common
  care_level: self_care
  care_overrides:
    - age_band: 0-3m
      care_level: see_doctor
      urgency: within_24_hours
  specialty: pediatrician
  characteristic_symptoms: [eyelid-bump]
  general_symptoms: [puffy-eyelids, watery-eyes, eye-discharge, itchy-eyes, red-swollen-eyelid]
  summary: >-
    A stye is a tender pimple at the lash line that drains within about a week. A chalazion is a
    painless lump deeper in the lid that takes weeks to shrink. Either may look red, or brown or
    purple on darker skin.
  causes: >-
    An oil gland or lash root gets plugged, and skin bacteria may infect it. Eye rubbing makes it
    more likely.
  treatments: |-
    - Hold a warm, wet cloth on the closed eye for 5 to 10 minutes, 3 or 4 times a day. Try during a feed or a story.
    - Let it drain by itself, without squeezing.
    - Wipe crusts from the lashes with clean water.
  when_to_call: |-
    - **Call the doctor now** if the whole lid is red and swollen or there is a fever.
    - **Call within a day** for a lid bump in a baby under 3 months.
    - **Call within a few days** if a stye lasts over a week, or a lump lasts a month or makes the lid droop.
  sources:
    - title: 'Raising Children Network: Styes and chalazions'
      url: https://raisingchildren.net.au/guides/a-z-health-reference/stye

- id: periorbital-cellulitis
  title: Eyelid infection (periorbital cellulitis)
  synonyms: [preseptal cellulitis]
  icd_code: L03.213
  age_bands: [0-3m, 3-12m, 1-3y]
  prevalence: uncommon
  care_level: see_doctor
  urgency: now
  specialty: pediatrician
  characteristic_symptoms: [red-swollen-eyelid]
  general_symptoms:
    [puffy-eyelids, spreading-redness, fever, high-fever, eye-discharge, eyelid-bump, insect-bite,
     runny-nose, fussiness, red-eyes, very-high-fever, fever-over-a-day, eye-injury, local-swelling]
  summary: >-
    The lid and skin around one eye are swollen, warm, tender and red or darker than usual. The eye
    itself looks white and moves normally. It needs an exam and antibiotics right away, before it
    can spread behind the eye.
  causes: >-
    Bacteria get in through a scratch, bite or stye, or from the sinuses. Swelling from an allergy
    or a fresh bite tends to itch rather than hurt.
  treatments: |-
    - Have your child seen now, and take a photo to compare later.
    - Give the full course of antibiotic, and go back for a recheck in a day or two.
    - Babies and children with a fever often need IV treatment.
  when_to_call: |-
    - **Go to the ER** if there is a fever, the eye is swollen shut, bulges or won’t move normally, or your baby is under 1 year.
    - **Call the doctor now** for any warm, tender swelling around one eye, or no improvement after a day of antibiotic.
  related_drugs: ['19711', '2231', '2582']
  sources:
    - title: 'Boston Children’s Hospital: Orbital cellulitis'
      url: https://www.childrenshospital.org/conditions-and-treatments/conditions/o/orbital-cellulitis

- id: orbital-cellulitis
  title: Infection behind the eye (orbital cellulitis)
  synonyms: [orbital cellulitis]
  icd_code: H05.019
  age_bands: [0-3m, 3-12m, 1-3y]
  prevalence: rare
  care_level: emergency
  specialty: pediatric_ophthalmology
  characteristic_symptoms: [bulging-eye]
  general_symptoms:
    [
      red-swollen-eyelid,
      puffy-eyelids,
      red-eyes,
      spreading-redness,
      fever,
      high-fever,
      very-high-fever,
      looks-very-ill,
      headache,
      thick-nasal-mucus,
      lingering-runny-nose,
      tiredness,
      fussiness,
      vomiting,
    ]
  emergency_signs: >-
    A swollen, red eyelid with fever, or an eye that bulges or won’t move normally, needs the ER
    now.
  summary: >-
    An infection deep in the eye socket. The lids are very swollen, and the eye may push forward or
    hurt to move. It can threaten sight and reach the brain, but most children recover fully with
    fast treatment.
  causes: >-
    Bacteria usually spread from a sinus infection through the thin bone beside the eye. Less often
    they come from an injury or an eyelid infection.
  treatments: |-
    - Go to the ER, and don’t pry the lids open.
    - Expect a scan, an eye exam and IV antibiotics in the hospital.
    - A pocket of pus may need to be drained.
  when_to_call: |-
    - **Call 911** if your child is hard to wake or has a seizure.
    - **Go to the ER** for eye swelling with fever, bulging, pain on looking around or trouble seeing.
  sources:
    - title: 'Boston Children’s Hospital: Orbital cellulitis'
      url: https://www.childrenshospital.org/conditions-and-treatments/conditions/o/orbital-cellulitis
