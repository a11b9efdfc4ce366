- id: anaphylaxis
  title: Anaphylaxis
  synonyms: [severe allergic reaction, anaphylactic shock]
  icd_code: T78.2XXA
  age_bands: [0-3m, 3-12m, 1-3y]
  prevalence: uncommon
  care_level: emergency
  specialty: pediatric_allergy
  characteristic_symptoms: [swollen-tongue, severe-allergic-reaction]
  general_symptoms:
    [hives, swollen-lips, reaction-after-food, bee-sting, rash-on-medicine, rash, itchy-skin,
     puffy-eyelids, vomiting, repeated-vomiting, forceful-vomiting, diarrhea, cough, wheezing,
     stridor, noisy-breathing, hoarse-voice, drooling, unable-to-swallow, fast-breathing,
     struggling-to-breathe, blue-lips, pale-skin, floppy, fainting, sleepier-than-usual,
     hard-to-wake, racing-heart, hives-after-food, tummy-pain, coughing-fits, barking-cough,
     chest-retractions, body-swelling, insect-bite]
  emergency_signs: >-
    Use epinephrine and call 911 for a swollen tongue, or for hives with vomiting, wheezing,
    hoarseness or limpness.
  summary: >-
    Anaphylaxis is a severe allergic reaction that starts within minutes to 2 hours and affects more
    than one part of the body. Hives or swelling come with vomiting, coughing, wheezing, or sudden
    paleness and limpness. It can also happen with no rash at all.
  causes: >-
    In babies and toddlers, food is the usual trigger, above all milk, egg, peanut and tree nuts.
    Stings and medicines are others. A mild reaction in the past doesn’t mean the next will be mild.
  treatments: |-
    - Give epinephrine at once if you have it, into the outer thigh for an injector. When in doubt,
      use it.
    - Call 911. Hold your child lying down, on the side if vomiting, or sitting up if breathing is
      hard.
    - Give a second dose after 5 minutes if there is no improvement.
    - Antihistamines don’t stop anaphylaxis. Afterward, see an allergist and keep two doses of
      epinephrine with your child.
  when_to_call: >-
    **Call 911** for any of these signs, even if epinephrine has helped. Symptoms can return hours
    later.
  related_drugs: ['3992']
  sources:
    - title: 'Journal of Asthma and Allergy: Clinical Management of Infant Anaphylaxis'
      url: https://www.doi.org/10.2147/JAA.S286692
    - title: 'UVA Health Children’s: Food allergies'
      url: https://childrens.uvahealth.com/services/pediatric-allergies/food-allergies

- id: food-allergy
  title: Food allergy
  synonyms: [mild allergic reaction to food, peanut allergy, egg allergy]
  icd_code: T78.1XXA
  age_bands: [0-3m, 3-12m, 1-3y]
  prevalence: common
  care_level: see_doctor
  urgency: within_24_hours
  specialty: pediatric_allergy
  characteristic_symptoms: [reaction-after-food, swollen-lips, hives-after-food]
  general_symptoms:
    [hives, rash, drool-rash, itchy-skin, puffy-eyelids, eczema-patches, vomiting, diarrhea,
     tummy-pain, sneezing, itchy-eyes]
  summary: >-
    Within minutes to 2 hours of eating, a child gets hives, flushing or mild swelling, or vomits,
    and it happens again with the same food. Redness only where tomato or citrus touched the skin is
    irritation, not allergy.
  causes: >-
    The immune system reacts to a food protein, most often in milk, egg, peanut, tree nuts, sesame,
    soy, wheat, fish or shellfish. It is more common with eczema. Many children outgrow milk and egg
    allergy.
  treatments: |-
    - Stop the food, wash the face and hands, and watch closely for 2 hours.
    - Take photos and keep the label. Ask the doctor before giving an antihistamine.
    - Avoid that food until your child has been tested, but keep offering the foods they tolerate.
    - If an allergy is confirmed, ask for epinephrine and a written plan.
  when_to_call: |-
    - **Call 911** and use epinephrine for trouble breathing, a swollen tongue, limpness, or hives
      with vomiting.
    - **Call the doctor now** for any swelling or hives that start soon after a food.
  related_drugs: ['20610', '3992']
  sources:
    - title: 'UVA Health Children’s: Food allergies'
      url: https://childrens.uvahealth.com/services/pediatric-allergies/food-allergies

- id: allergic-rhinitis
  title: Nasal allergies (hay fever)
  synonyms: [allergic rhinitis, seasonal allergies, allergic conjunctivitis]
  icd_code: J30.9
  age_bands: [1-3y]
  prevalence: common
  care_level: self_care
  specialty: pediatric_allergy
  characteristic_symptoms: [itchy-nose, itchy-eyes]
  general_symptoms:
    [sneezing, runny-nose, stuffy-nose, lingering-runny-nose, watery-eyes, red-eyes, puffy-eyelids,
     cough, night-cough, mouth-breathing, snoring, nosebleed]
  summary: >-
    Allergies cause weeks of sneezing, clear drip and an itchy nose and eyes, with no fever. Itching
    is what sets them apart from a cold. Pollen allergy is unusual before age 2, but indoor
    allergies can start sooner.
  causes: >-
    Dust mites, pets, mold, cockroaches and pollen are the usual triggers. Allergies run in families
    and often go with eczema or asthma.
  treatments: |-
    - Rinse the nose with saline, and bathe your child after outdoor play in pollen season.
    - Wash bedding and stuffed toys weekly in hot water, and keep pets out of the bedroom.
    - Ask the doctor which non-drowsy antihistamine or nose spray suits your child’s age.
  when_to_call: |-
    - **Call the doctor now** for wheezing.
    - **Call the doctor** if symptoms disturb sleep, last more than 2 weeks, or start before age 2.
  related_drugs: ['20610', '28889', '9863']
  sources:
    - title: 'Boston Children’s Hospital: Allergic rhinitis'
      url: https://www.childrenshospital.org/conditions/allergic-rhinitis
