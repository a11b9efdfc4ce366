- id: viral-rash
  title: Viral rash
  synonyms: [viral exanthem]
  icd_code: B09
  age_bands: [0-3m, 3-12m, 1-3y]
  prevalence: very_common
  care_level: self_care
  care_overrides:
    - age_band: 0-3m
      care_level: see_doctor
      urgency: within_24_hours
  specialty: pediatrician
  characteristic_symptoms: [rash]
  general_symptoms:
    [
      fever,
      slightly-warm,
      runny-nose,
      stuffy-nose,
      cough,
      fussiness,
      poor-appetite,
      diarrhea,
      tiredness,
      swollen-glands,
    ]
  summary: >-
    Many small, flat spots on the chest, tummy and back during or just after a mild illness. They
    fade when pressed, and look pink on light skin and faint, purplish or slightly darker on brown
    skin. They usually clear in 2 or 3 days.
  causes: >-
    Many cold and stomach viruses cause a rash as the body fights them off. How your child is acting
    tells you more than how many spots there are.
  treatments: |-
    - Press a clear glass on the spots to check that they fade. On darker skin, also look at the palms, soles and inner eyelids.
    - No cream is needed, though plain moisturizer helps a mild itch.
    - Offer plenty to drink, and stay home until the fever has been gone for a day.
  when_to_call: |-
    - **Go to the ER** if spots don’t fade under pressure, your child seems very ill, or a baby under 3 months has a fever.
    - **Call the doctor now** if there are red eyes and a cough, or fever has lasted 5 days.
    - **Call within a day** if the rash comes with fever, began on a medicine or lasts more than 3 days, or your baby is under 3 months.
  sources:
    - title: 'Children’s Wisconsin: Viral exanthems (rashes)'
      url: https://childrenswi.org/medical-care/dermatology-program/conditions/common-skin-disorders/viral-exanthems-rashes

- id: roseola
  title: Roseola
  synonyms: [sixth disease, exanthem subitum, HHV-6]
  icd_code: B08.20
  age_bands: [3-12m, 1-3y]
  prevalence: very_common
  care_level: self_care
  specialty: pediatrician
  characteristic_symptoms: [rash-after-fever]
  general_symptoms:
    [rash, fever, high-fever, very-high-fever, fever-over-a-day, fever-three-days, fussiness,
     poor-appetite, runny-nose, swollen-glands, puffy-eyelids, diarrhea, tiredness, cough,
     slightly-warm]
  summary: >-
    Three to five days of high fever, then a rash on the trunk just as the fever ends. The small
    spots don’t itch, and are pink on light skin and easy to miss on darker skin. By the time the
    rash appears, your child is getting better.
  causes: >-
    A very common virus, human herpesvirus 6, spreads in saliva and reaches most children by age 2.
    It is not the cold sore virus. Until the rash comes, it can’t be told apart from other causes of
    fever.
  treatments: |-
    - Offer feeds or drinks often, and dress your child lightly.
    - If the fever makes your child miserable, ask about acetaminophen, or ibuprofen from 6 months.
    - The rash needs nothing and fades in 1 to 3 days. Child care is fine after a day without fever.
  when_to_call: |-
    - **Call 911** for a seizure, or if your child is hard to wake.
    - **Call the doctor now** for fever over 104 °F (40 °C) or no pee in 8 hours. Spots that don’t fade when pressed need the ER.
    - **Call within a day** for any fever under 6 months, fever past 24 hours under age 2 or past 3 days at any age, or fever that continues with the rash.
  related_drugs: ['161', '5640']
  sources:
    - title: 'Skin Deep: Roseola'
      url: https://dftbskindeep.com/all-diagnoses/roseola/

- id: hand-foot-and-mouth-disease
  title: Hand, foot and mouth disease
  synonyms: [HFMD, coxsackievirus]
  icd_code: B08.4
  age_bands: [0-3m, 3-12m, 1-3y]
  prevalence: very_common
  care_level: self_care
  care_overrides:
    - age_band: 0-3m
      care_level: see_doctor
      urgency: now
  specialty: pediatrician
  characteristic_symptoms: [hand-foot-rash, mouth-sores]
  general_symptoms:
    [rash, blisters, fever, slightly-warm, high-fever, fever-over-a-day, drooling, sore-throat,
     poor-appetite, refusing-feeds, fussiness, fussy-during-feeds, diaper-rash, peeling-skin,
     trouble-sleeping, tiredness, runny-nose, drool-rash, cold-sore, itchy-blisters]
  summary: >-
    A short fever followed by painful mouth sores and spots or small blisters on the hands, feet and
    bottom. The spots are red on light skin and may be gray, brown or skin-colored on darker skin.
    It passes in 7 to 10 days, and the main job is keeping your child drinking.
  causes: >-
    Coxsackievirus and its relatives spread through saliva, poop and blister fluid, most of all in
    summer and fall. A child can catch it more than once.
  treatments: |-
    - Offer cold milk, yogurt or ice pops, as suits your child’s age. A cup, spoon or syringe may hurt less than a nipple.
    - Avoid citrus and salty foods, and don’t use numbing gels.
    - Ask about acetaminophen, or ibuprofen from 6 months, for mouth pain.
    - Wash your hands well after diapers. Peeling fingers or a shed nail weeks later is harmless.
  when_to_call: |-
    - **Go to the ER** for a stiff neck, weakness, jerking or unusual sleepiness, or a fever under 3 months.
    - **Call the doctor now** if your child won’t drink, has not peed in 8 hours or is under 3 months.
    - **Call within a day** if fever lasts 3 days or sores spread over patches of eczema.
  related_drugs: ['161', '5640']
  sources:
    - title: 'Boston Children’s Hospital: Hand-foot-mouth disease'
      url: https://www.childrenshospital.org/conditions-treatments/hand-foot-mouth-disease

- id: fifth-disease
  title: Fifth disease
  synonyms: [slapped cheek, erythema infectiosum, parvovirus B19]
  icd_code: B08.3
  age_bands: [3-12m, 1-3y]
  prevalence: common
  care_level: self_care
  specialty: pediatrician
  characteristic_symptoms: [slapped-cheeks, lacy-rash]
  general_symptoms:
    [
      rash,
      fever,
      slightly-warm,
      runny-nose,
      stuffy-nose,
      headache,
      sore-throat,
      itchy-skin,
      tiredness,
    ]
  summary: >-
    A mild cold followed by bright cheeks, then a lacy rash on the arms, legs and trunk. On darker
    skin the cheeks may look purplish or simply feel warm. Once the rash shows, your child is no
    longer contagious.
  causes: >-
    Parvovirus B19 spreads in coughs and sneezes during the week before the rash. It briefly slows
    the making of red blood cells, which matters only for some people.
  treatments: |-
    - No medicine is needed, and your child can go to child care with the rash.
    - Expect it to come and go for a few weeks with baths, sun and active play.
    - Tell anyone pregnant who was exposed to call their own doctor.
  when_to_call: |-
    - **Call the doctor now** if your child is very pale or tired, or has sickle cell disease, another blood disorder or a weak immune system.
    - **Call within a day** for swollen joints or a fever that starts after the rash.
  related_drugs: ['161']
  sources:
    - title: 'Willis Knighton Health: Fifth disease'
      url: https://healthlibrary.wkhs.com/home/fifth-disease-(parvovirus-infection)

- id: chickenpox
  title: Chickenpox
  synonyms: [varicella]
  icd_code: B01.9
  age_bands: [0-3m, 3-12m, 1-3y]
  prevalence: uncommon
  care_level: see_doctor
  urgency: within_24_hours
  care_overrides:
    - age_band: 0-3m
      care_level: see_doctor
      urgency: now
  specialty: pediatrician
  characteristic_symptoms: [itchy-blisters]
  general_symptoms:
    [rash, blisters, itchy-skin, fever, high-fever, fever-over-a-day, tiredness, poor-appetite,
     fussiness, mouth-sores, itchy-scalp, trouble-sleeping, honey-crusts, slightly-warm, headache,
     runny-nose]
  summary: >-
    Waves of itchy spots that turn into blisters and then scabs, with all three present at once.
    Spots are red on light skin and may be purple, brown or skin-colored on darker skin. It lasts
    about a week and is usually mild in vaccinated children.
  causes: >-
    The varicella virus spreads through the air, or by touching chickenpox or shingles blisters. The
    rash starts 10 to 21 days later. The first vaccine dose is given at 12 to 15 months.
  treatments: |-
    - Phone before visiting, so that the office can keep your child away from others.
    - **Never give aspirin, and avoid ibuprofen.** Ask about acetaminophen for fever.
    - Ease itching with lukewarm oatmeal baths and short nails.
    - Stay home, and away from newborns and anyone pregnant, until every blister has scabbed.
  when_to_call: |-
    - **Go to the ER** for trouble breathing, a stiff neck, unsteadiness or unusual sleepiness, or a fever under 3 months.
    - **Call the doctor now** if skin around a spot turns hot and swollen, fever passes 4 days, or your child is under 3 months or has a weak immune system.
    - **Call within a day** of the first spots, because antiviral medicine works best early.
  related_drugs: ['161', '106212', '281']
  sources:
    - title: 'CDC: How to treat chickenpox'
      url: https://www.cdc.gov/chickenpox/treatment/index.html

- id: measles
  title: Measles
  synonyms: [rubeola]
  icd_code: B05.9
  age_bands: [0-3m, 3-12m, 1-3y]
  prevalence: rare
  care_level: see_doctor
  urgency: now
  specialty: pediatrician
  characteristic_symptoms: [rash-spreading-from-face]
  general_symptoms:
    [rash, fever, high-fever, very-high-fever, fever-over-a-day, fever-three-days, fever-five-days,
     cough, runny-nose, red-eyes, watery-eyes, light-sensitivity, tiredness, poor-appetite,
     diarrhea, white-mouth-patches, mouth-sores, eye-discharge, fussiness, stuffy-nose]
  summary: >-
    High fever, cough, runny nose and red eyes, then 3 to 5 days later a blotchy rash that moves
    from the hairline downward. It is red on light skin and may be purple or darker brown on darker
    skin. Measles can be serious for young children, so call right away, and call before you go
    anywhere.
  causes: >-
    The virus hangs in the air for up to 2 hours and infects most unvaccinated people nearby. Babies
    are at risk until their MMR vaccine at 12 months, which can be given from 6 months for travel or
    an outbreak.
  treatments: |-
    - Keep your child home and phone the doctor, who will arrange testing away from other patients.
    - Offer fluids often and ask about fever medicine. Give vitamin A only as the doctor prescribes.
    - Stay away from others until 4 days after the rash began.
    - Ask about protecting unvaccinated family members. It must be done within a few days.
  when_to_call: |-
    - **Call 911** for trouble breathing, a seizure or a child who is hard to wake. Tell them it may be measles.
    - **Call the doctor now** if you suspect measles or your child was near someone who has it. Under 3 months, a fever needs the ER.
  related_drugs: ['161', '5640']
  sources:
    - title: 'Utah Department of Health and Human Services: Measles'
      url: https://epi.utah.gov/measles/
    - title: 'Milwaukee Health Department: Measles'
      url: https://city.milwaukee.gov/health/measles

- id: scarlet-fever
  title: Scarlet fever
  synonyms: [scarlatina, strep rash]
  icd_code: A38.9
  age_bands: [1-3y]
  prevalence: uncommon
  care_level: see_doctor
  urgency: within_24_hours
  specialty: pediatrician
  characteristic_symptoms: [sandpaper-rash, strawberry-tongue]
  general_symptoms:
    [rash, fever, high-fever, fever-over-a-day, sore-throat, swollen-tonsils, swollen-glands,
     slapped-cheeks, headache, tummy-pain, vomiting, poor-appetite, peeling-skin, bad-breath,
     very-high-fever, fever-three-days, tiredness]
  summary: >-
    A strep infection with fever, a sore throat, a bumpy red tongue and a fine rash that feels like
    sandpaper. On darker skin the rash is easier to feel than to see. Antibiotics bring quick relief
    and prevent complications.
  causes: >-
    Some group A strep bacteria make a toxin that causes the rash. Toddlers usually catch it from an
    older child’s coughs or shared cups.
  treatments: |-
    - See the doctor for a throat swab, and give the whole antibiotic course.
    - Offer cool drinks and soft foods, and ask about pain medicine.
    - Stay home until the fever is gone and the antibiotic has had at least 12 hours to work.
    - Fingers and toes may peel for a few weeks afterward.
  when_to_call: |-
    - **Go to the ER** if your child can’t swallow, struggles to breathe or seems very ill.
    - **Call the doctor now** for 5 days of fever, or red eyes, cracked lips or swollen hands, which can mean Kawasaki disease.
    - **Call within a day** for a rough rash with fever, or if fever continues after 2 days of antibiotic.
  related_drugs: ['723', '7984', '161', '5640']
  sources:
    - title: 'Tower Hamlets Together: Scarlet fever and group A strep'
      url: https://www.towerhamletstogether.com/scarlet-fever-and-invasive-group-a-strep
