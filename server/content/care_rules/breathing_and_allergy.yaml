- id: breathing-effort
  age_bands: [3-12m, 1-3y]
  symptom_groups:
    - [fast-breathing, nasal-flaring, stridor-when-upset]
  care_level: see_doctor
  urgency: now
  reason: >-
    Call the doctor now. Your child’s breathing and oxygen level should be checked in person. Call
    911 if the ribs pull in or the lips turn blue.

- id: fast-breathing-with-distress
  age_bands: [3-12m, 1-3y]
  symptom_groups:
    - [fast-breathing]
    - [nasal-flaring, refusing-feeds, pale-skin, sleepier-than-usual, no-urine]
  care_level: emergency
  first_action: go_to_er
  reason: >-
    Go to the ER now. Fast breathing with these signs means that your child may be tiring or short
    of oxygen.

- id: wheezing
  age_bands: [3-12m, 1-3y]
  symptom_groups:
    - [wheezing]
  care_level: see_doctor
  urgency: within_24_hours
  reason: >-
    A new wheeze should be heard by a doctor. Call right away if breathing gets faster or prescribed
    asthma medicine doesn’t help.

- id: whooping-cough-signs
  age_bands: [3-12m, 1-3y]
  symptom_groups:
    - [coughing-fits, whooping]
  care_level: see_doctor
  urgency: within_24_hours
  reason: >-
    Coughing fits can be whooping cough, which is easiest to treat early. Phone ahead, and keep your
    child away from young babies.

- id: lingering-cold-symptoms
  age_bands: [3-12m, 1-3y]
  symptom_groups:
    - [lingering-cough, lingering-runny-nose]
  care_level: see_doctor
  urgency: within_days
  reason: >-
    A cough for 3 weeks, or a runny nose that is no better after 10 days, has outlasted an ordinary
    cold.

- id: gasping-in-sleep
  age_bands: [3-12m, 1-3y]
  symptom_groups:
    - [gasping-in-sleep]
  care_level: see_doctor
  urgency: within_days
  reason: >-
    Snoring with gasps can be sleep apnea. Take a video for the doctor. Call 911 for a pause of 20
    seconds or blue lips.

- id: anaphylaxis-skin-with-vomiting
  age_bands: [0-3m, 3-12m, 1-3y]
  symptom_groups:
    - [hives, swollen-lips, hives-after-food]
    - [vomiting, repeated-vomiting, forceful-vomiting]
  care_level: emergency
  first_action: call_911
  reason: >-
    Use epinephrine if your child has it, and call 911. Hives or swelling with vomiting can be a
    severe allergic reaction.

- id: anaphylaxis-skin-with-breathing
  age_bands: [0-3m, 3-12m, 1-3y]
  symptom_groups:
    - [hives, swollen-lips, hives-after-food]
    - &allergic-airway
      [wheezing, fast-breathing, noisy-breathing, hoarse-voice, barking-cough, coughing-fits,
       stridor-when-upset, stridor, struggling-to-breathe]
  care_level: emergency
  first_action: call_911
  reason: >-
    Use epinephrine if your child has it, and call 911. Hives or swelling with a change in breathing
    or voice can be a severe allergic reaction.

- id: anaphylaxis-skin-with-shock
  age_bands: [0-3m, 3-12m, 1-3y]
  symptom_groups:
    - [hives, swollen-lips, hives-after-food]
    - [pale-skin, sleepier-than-usual, racing-heart, floppy, fainting]
  care_level: emergency
  first_action: call_911
  reason: >-
    Use epinephrine if your child has it, and call 911. Turning pale or drowsy during a reaction can
    mean falling blood pressure.

- id: anaphylaxis-trigger-with-breathing
  age_bands: [0-3m, 3-12m, 1-3y]
  symptom_groups:
    - [reaction-after-food, bee-sting]
    - *allergic-airway
  care_level: emergency
  first_action: call_911
  reason: >-
    Use epinephrine if your child has it, and call 911. A change in breathing after a food or sting
    can be a severe reaction, even without hives.

- id: anaphylaxis-trigger-with-two-systems
  age_bands: [0-3m, 3-12m, 1-3y]
  symptom_groups:
    - [reaction-after-food, bee-sting]
    - [hives, swollen-lips, puffy-eyelids]
    - [cough, drooling, diarrhea, tummy-pain]
  care_level: emergency
  first_action: call_911
  reason: >-
    Use epinephrine if your child has it, and call 911. A reaction that involves both the skin and
    another part of the body can worsen fast.

- id: sting-with-whole-body-reaction
  age_bands: [0-3m, 3-12m, 1-3y]
  symptom_groups:
    - [bee-sting]
    - [hives, swollen-lips, vomiting, repeated-vomiting, forceful-vomiting]
  care_level: emergency
  first_action: call_911
  reason: >-
    Use epinephrine if your child has it, and call 911. Hives or swelling away from the sting, or
    vomiting, means that the whole body is reacting.

- id: hives-with-swollen-lips
  age_bands: [0-3m, 3-12m, 1-3y]
  symptom_groups:
    - [hives, hives-after-food]
    - [swollen-lips, body-swelling]
  care_level: emergency
  first_action: go_to_er
  reason: >-
    Go to the ER now, because swelling can spread to the throat. Use epinephrine and call 911 if
    your child coughs, wheezes, vomits or turns pale.

- id: possible-allergic-reaction
  age_bands: [0-3m, 3-12m, 1-3y]
  symptom_groups:
    - [swollen-lips, reaction-after-food, hives-after-food]
  care_level: see_doctor
  urgency: now
  reason: >-
    Stop the food or other trigger and call the doctor now. Watch closely for 2 hours, and call 911
    for trouble breathing, repeated vomiting or limpness.

- id: rash-on-medicine
  age_bands: [0-3m, 3-12m, 1-3y]
  symptom_groups:
    - [rash-on-medicine]
  care_level: see_doctor
  urgency: within_24_hours
  reason: >-
    Call the doctor before the next dose. Most of these rashes are not an allergy, but it takes a
    look to tell.

- id: severe-drug-reaction
  age_bands: [0-3m, 3-12m, 1-3y]
  symptom_groups:
    - [rash-on-medicine]
    - [blisters, mouth-sores, peeling-skin, red-cracked-lips, itchy-blisters, cold-sore]
  care_level: emergency
  first_action: go_to_er
  reason: >-
    Go to the ER now with the medicine, and give no more of it. A rash with blisters, peeling or
    mouth sores can be a severe reaction.

- id: flaring-with-chest-illness
  age_bands: [3-12m, 1-3y]
  symptom_groups:
    - [nasal-flaring]
    - [wheezing, barking-cough, stridor-when-upset, refusing-feeds, pale-skin, sleepier-than-usual]
  care_level: emergency
  first_action: go_to_er
  reason: >-
    Go to the ER now. Flaring nostrils with these signs mean that your child is working hard to
    breathe.

- id: chest-pain
  age_bands: [1-3y]
  symptom_groups:
    - [chest-pain]
  care_level: see_doctor
  urgency: now
  reason: >-
    Call the doctor now. Chest pain is unusual at this age and should be checked.

- id: food-reaction-with-shock
  age_bands: [0-3m, 3-12m, 1-3y]
  symptom_groups:
    - [reaction-after-food, bee-sting]
    - [pale-skin, sleepier-than-usual, racing-heart, repeated-vomiting]
  care_level: emergency
  first_action: call_911
  reason: >-
    Call 911, and use epinephrine if it has been prescribed. These signs after a food or a sting can
    be a severe allergic reaction.

- id: food-hives-with-second-system
  age_bands: [0-3m, 3-12m, 1-3y]
  symptom_groups:
    - [hives-after-food]
    - [cough, drooling, diarrhea, tummy-pain]
  care_level: emergency
  first_action: call_911
  reason: >-
    Call 911, and use epinephrine if it has been prescribed. Hives after a food, together with a
    cough, drooling or tummy symptoms, can be a severe allergic reaction.

- id: food-reaction-with-vomiting-and-cough
  age_bands: [0-3m, 3-12m, 1-3y]
  symptom_groups:
    - [reaction-after-food]
    - [vomiting, forceful-vomiting]
    - [cough, rash, itchy-skin, puffy-eyelids]
  care_level: emergency
  first_action: call_911
  reason: >-
    Call 911, and use epinephrine if it has been prescribed. Vomiting after a food, together with a
    cough or skin changes, can be a severe allergic reaction.
