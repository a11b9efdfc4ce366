- id: animal-bite
  title: Animal or human bite
  synonyms: [dog bite, cat bite, rabies exposure]
  icd_code: T14.8XXA
  age_bands: [0-3m, 3-12m, 1-3y]
  prevalence: common
  care_level: see_doctor
  urgency: now
  specialty: urgent_care
  characteristic_symptoms: [animal-bite, serious-bite]
  general_symptoms:
    [minor-cut, deep-cut, heavy-bleeding, bruise, spreading-redness, swollen-glands, fever,
     local-swelling]
  summary: >-
    Any bite that breaks the skin can get infected, above all cat bites and bites to the hand or
    face. A doctor also needs to judge the risk of rabies and tetanus. A bite that leaves only a
    mark needs just a wash.
  causes: >-
    Most bites come from a familiar pet that was startled, eating or asleep. Rabies is mainly a risk
    from bats, raccoons, skunks and foxes.
  treatments: |-
    - Wash with soap and running water for at least 5 minutes, and press on any bleeding.
    - Find out whether the animal is vaccinated. Don’t try to catch a wild one.
    - The doctor may prescribe an antibiotic to prevent infection.
  when_to_call: |-
    - **Call 911** for heavy bleeding or a serious wound to the head or neck.
    - **Call the doctor now** for any bite that breaks the skin, or if a bat was in your child’s
      room, even with no mark.
  related_drugs: ['19711']
  sources:
    - title: 'Akron Children’s: First Aid: Animal Bites'
      url: https://akronchildrens.org/kidshealth/en/parents/animal-bites-sheet.html

- id: bee-sting
  title: Bee or wasp sting
  synonyms: [insect sting, fire ant sting, local sting reaction]
  icd_code: T63.441A
  age_bands: [0-3m, 3-12m, 1-3y]
  prevalence: common
  care_level: self_care
  care_overrides:
    - age_band: 0-3m
      care_level: see_doctor
      urgency: now
  specialty: pediatrician
  characteristic_symptoms: [bee-sting]
  general_symptoms:
    [insect-bite, itchy-skin, swollen-hands-feet, puffy-eyelids, fussiness, local-swelling]
  summary: >-
    A sting hurts for an hour or two, then itches. Swelling around the spot can keep growing for 2
    days and last a week. That is a local reaction to venom, not an infection or a dangerous
    allergy.
  causes: >-
    Bees, wasps, hornets and fire ants inject venom. Only honeybees leave the stinger behind.
  treatments: |-
    - Scrape or flick out any stinger quickly, and wash the spot.
    - Hold a wrapped cold pack on it for 10 minutes.
    - Watch closely for 2 hours. Ask the doctor before giving an antihistamine.
  when_to_call: |-
    - **Call 911** and use epinephrine for trouble breathing, a swollen tongue, vomiting or hives
      away from the sting.
    - **Go to the ER** for a sting inside the mouth, or many stings.
    - **Call the doctor** if redness starts spreading after 2 days.
  related_drugs: ['161', '5492', '20610']
  sources:
    - title: 'Pediatrics in Review: Insect Sting Anaphylaxis'
      url: https://publications.aap.org/pediatricsinreview/article-abstract/21/8/256/61627/Insect-Sting-Anaphylaxis?redirectedFrom=fulltext
    - title: 'Tenafly Pediatrics: Bee or Yellow Jacket Sting'
      url: https://www.tenaflypediatrics.com/bee-or-yellow-jacket-sting/

- id: tick-bite
  title: Tick bite
  synonyms: [attached tick]
  icd_code: T14.8XXA
  age_bands: [0-3m, 3-12m, 1-3y]
  prevalence: common
  care_level: self_care
  care_overrides:
    - age_band: 0-3m
      care_level: see_doctor
      urgency: within_24_hours
  specialty: pediatrician
  characteristic_symptoms: [tick-bite]
  general_symptoms: [insect-bite, itchy-skin, swollen-glands]
  summary: >-
    Most tick bites cause only a small red bump for a few days. A deer tick usually has to be
    attached for more than a day to pass on Lyme disease, so prompt removal is good protection.
  causes: >-
    Ticks climb on from grass, leaves and pets. On small children they favor the scalp, ears,
    armpits and diaper area.
  treatments: |-
    - Grip the tick at the skin with fine tweezers and pull straight up, steadily. Don’t use heat or
      petroleum jelly.
    - Wash the spot, photograph the tick and note the date.
    - Watch for a rash or fever for 30 days.
  when_to_call: |-
    - **Call the doctor now** for fever, a spotted rash, weakness or a drooping face after a bite.
    - **Call the doctor** within a day if the tick was swollen or on for over 36 hours, since a
      preventive antibiotic may help, or if a red patch keeps widening.
  sources:
    - title: 'Akron Children’s: How Do I Watch for Lyme Disease After Removing a Tick?'
      url: https://www.akronchildrens.org/cms/kidshealth/eb73b44695a2be49/index.html

- id: lyme-disease
  title: Lyme disease
  synonyms: [erythema migrans, tick-borne infection]
  icd_code: A69.20
  age_bands: [0-3m, 3-12m, 1-3y]
  prevalence: uncommon
  care_level: see_doctor
  urgency: within_24_hours
  specialty: pediatrician
  characteristic_symptoms: [bullseye-rash]
  general_symptoms:
    [tick-bite, ring-rash, spreading-redness, rash, fever, tiredness, headache, leg-pain,
     swollen-joint, swollen-glands, body-aches]
  summary: >-
    From 3 to 30 days after a tick bite, a flat red patch widens to 2 inches or more, sometimes
    clearing in the middle. It is rarely itchy or sore. Children treated at this stage nearly always
    recover fully.
  causes: >-
    Deer ticks carry the bacteria, mainly in the Northeast, mid-Atlantic and upper Midwest. They are
    as small as a poppy seed, so many bites are never seen.
  treatments: |-
    - Photograph the patch next to a coin, to show whether it grows.
    - The rash is enough to diagnose it. Blood tests are often negative this early.
    - Give the whole antibiotic course, usually 10 to 14 days.
  when_to_call: |-
    - **Go to the ER** for a stiff neck, fainting or a drooping face.
    - **Call the doctor** within a day about a widening red patch or a swollen knee.
  related_drugs: ['723', '3640']
  sources:
    - title: 'Akron Children’s: How Do I Watch for Lyme Disease After Removing a Tick?'
      url: https://www.akronchildrens.org/cms/kidshealth/eb73b44695a2be49/index.html

- id: venomous-bite
  title: Venomous bite or sting
  synonyms: [snakebite, scorpion sting, black widow bite, envenomation]
  icd_code: T63.91XA
  age_bands: [0-3m, 3-12m, 1-3y]
  prevalence: rare
  care_level: emergency
  specialty: pediatrician
  characteristic_symptoms: [venomous-bite]
  general_symptoms:
    [spreading-redness, vomiting, drooling, heavy-sweating, jitteriness, inconsolable-crying,
     struggling-to-breathe, local-swelling]
  emergency_signs: >-
    Call 911 if a snake, scorpion or widow spider may have bitten or stung your child.
  summary: >-
    Venom affects a small child much more than an adult. A snakebite usually causes fast, painful
    swelling. A scorpion or black widow may leave little mark but cause severe crying, drooling,
    cramps or jerky movements.
  causes: >-
    In the US, the dangers are rattlesnakes, copperheads, cottonmouths, coral snakes, bark
    scorpions, and widow and recluse spiders.
  treatments: |-
    - Carry your child away, keep the bitten part still and take off shoes or tight clothes.
    - Don’t cut, suck, ice or tie off a snakebite.
    - Take a photo only if it is safe. The hospital can give antivenom.
  when_to_call: >-
    **Call 911** for any snakebite, or a suspected scorpion or widow spider bite. Poison Control, at
    1-800-222-1222, can guide you while you wait.
  sources:
    - title: 'Boston Children’s Hospital: Treatments for snake bites in children'
      url: https://www.childrenshospital.org/conditions-and-treatments/conditions/s/snake-bites/treatments

- id: rocky-mountain-spotted-fever
  title: Rocky Mountain spotted fever
  synonyms: [RMSF, tick fever]
  icd_code: A77.0
  age_bands: [3-12m, 1-3y]
  prevalence: rare
  care_level: see_doctor
  urgency: now
  specialty: pediatric_infectious_disease
  characteristic_symptoms: [wrist-ankle-rash]
  general_symptoms:
    [tick-bite, fever, high-fever, very-high-fever, fever-over-a-day, fever-three-days,
     fever-five-days, rash, hand-foot-rash, non-blanching-rash, headache, body-aches, leg-pain,
     chills, vomiting, tummy-pain, red-eyes, light-sensitivity, poor-appetite, tiredness]
  summary: >-
    A serious infection that starts 2 to 14 days after a tick bite, with sudden fever, headache and
    aches. A few days later, flat spots often appear on the wrists and ankles and spread. Treatment
    should start before the rash does.
  causes: >-
    Bacteria carried by dog and wood ticks, in much of the United States. Many families never see
    the tick. It does not pass between people.
  treatments: |-
    - The antibiotic doxycycline is the right treatment at every age, and doctors start it without waiting for tests.
    - Tell the doctor about any tick, or time spent in woods or long grass, in the past two weeks.
  when_to_call: |-
    - **Go to the ER** for fever with a rash after a tick bite, spots that don’t fade when pressed, confusion or unusual drowsiness.
    - **Call the doctor now** for any fever within two weeks of a tick bite.
  sources:
    - title: 'Children’s Hospital of Philadelphia: Rocky Mountain spotted fever in children'
      url: https://www.chop.edu/conditions-diseases/rocky-mountain-spotted-fever-children
    - title: 'Kids Plus Pediatrics: Rocky Mountain spotted fever'
      url: https://kidsplus.com/parent-resources/doctors-notes/rocky-mountain-spotted-fever/
