- id: minor-burn
  title: Minor burn
  synonyms: [first-degree burn, superficial burn]
  icd_code: T30.0
  age_bands: [0-3m, 3-12m, 1-3y]
  prevalence: common
  care_level: self_care
  care_overrides:
    - age_band: 0-3m
      care_level: see_doctor
      urgency: now
  specialty: pediatrician
  characteristic_symptoms: [minor-burn]
  general_symptoms: [fussiness]
  summary: >-
    A small patch of red, sore skin with no blister is a surface burn. It hurts for a day or two,
    may peel, and heals within a week without a scar.
  causes: >-
    It comes from a brief touch of something hot, such as an oven door, a mug or a hair tool.
  treatments: |-
    - Run cool water over it for 20 minutes, as soon as you can.
    - Don’t use ice, butter or toothpaste.
    - Smooth on petroleum jelly, and look again the next day, since blisters can come late.
  when_to_call: |-
    - **Call the doctor now** if it blisters, is larger than your child’s palm, or is on the face,
      hands, feet or genitals.
    - **Call the doctor** for pus or spreading redness.
  related_drugs: ['161', '5640', '8091']
  sources:
    - title: 'HealthyChildren.org: Burn'
      url: https://healthychildren.org/English/tips-tools/symptom-checker/Pages/symptomviewer.aspx?symptom=Burn

- id: scald
  title: Scald or deep burn
  synonyms: [second-degree burn, partial-thickness burn, third-degree burn]
  icd_code: T30.0
  age_bands: [0-3m, 3-12m, 1-3y]
  prevalence: uncommon
  care_level: see_doctor
  urgency: now
  specialty: urgent_care
  characteristic_symptoms: [blistering-burn, serious-burn]
  general_symptoms:
    [minor-burn, blisters, peeling-skin, skin-peeling-in-sheets, inconsolable-crying, fussiness,
     spreading-redness]
  summary: >-
    A burn that blisters or peels has gone below the surface. White, leathery or painless skin means
    that it is deeper still. A young child’s thin skin burns in seconds, and the damage can look
    worse by the next day.
  causes: >-
    Hot drinks, soup and bath water cause most serious burns at this age. Irons, stoves and
    fireplace glass are other causes. Set your water heater to 120 °F (49 °C) or lower.
  treatments: |-
    - Take off wet clothes and the diaper at once, unless they are stuck.
    - Run cool water over the burn for 20 minutes, keeping the rest of your child warm.
    - Cover it loosely with plastic wrap or a clean cloth, but put no plastic on the face. Don’t pop
      blisters or add creams.
  when_to_call: |-
    - **Call 911** for a burn that is larger than your child’s palm, white or charred, or on the
      face.
    - **Go to the ER** for blisters on a hand, foot, joint or the genitals.
    - **Call the doctor now** for any other blistered burn.
  related_drugs: ['161', '5640']
  sources:
    - title: 'HealthyChildren.org: Burn'
      url: https://healthychildren.org/English/tips-tools/symptom-checker/Pages/symptomviewer.aspx?symptom=Burn

- id: electric-shock
  title: Electric shock
  synonyms: [electrical injury, electrical burn]
  icd_code: T75.4XXA
  age_bands: [0-3m, 3-12m, 1-3y]
  prevalence: rare
  care_level: emergency
  specialty: pediatrician
  characteristic_symptoms: [electric-shock]
  general_symptoms:
    [minor-burn, blistering-burn, serious-burn, mouth-injury, fainting, racing-heart]
  emergency_signs: Turn off the power and call 911 if your child has had an electric shock.
  summary: >-
    Household current can burn deeper than the small mark on the skin suggests, and can upset the
    heart’s rhythm. A burn at the corner of the mouth may bleed heavily a week or two later.
  causes: >-
    Toddlers bite cords, or push keys and hairpins into outlets. Water makes any shock more
    dangerous.
  treatments: |-
    - Unplug the cord or switch off the breaker before you touch your child.
    - Start CPR if they don’t respond and are not breathing normally.
    - The ER will check the heart and look for burns where the current went in and out.
  when_to_call: |-
    - **Call 911** after a shock, above all if your child passed out, is burned or was wet.
    - **Go to the ER** if a healing mouth burn starts to bleed. Pinch it firmly on the way.
  sources:
    - title: 'PubMed: Household electrical injuries in children'
      url: https://pubmed.ncbi.nlm.nih.gov/2910046/?dopt=Abstract

- id: heat-exhaustion
  title: Overheating and heat exhaustion
  synonyms: [heat illness]
  icd_code: T67.5XXA
  age_bands: [0-3m, 3-12m, 1-3y]
  prevalence: common
  care_level: self_care
  care_overrides:
    - age_band: 0-3m
      care_level: see_doctor
      urgency: now
    - age_band: 3-12m
      care_level: see_doctor
      urgency: now
  specialty: pediatrician
  characteristic_symptoms: [overheated]
  general_symptoms:
    [heavy-sweating, excessive-thirst, tiredness, fussiness, slightly-warm, slapped-cheeks,
     heat-bumps, dry-mouth, dark-urine, headache, vomiting, unsteady-walking, fever, pale-skin]
  summary: >-
    A child who is too hot gets flushed, sweaty, thirsty and cranky, but stays alert. They should
    perk up within half an hour of cooling down. Turning pale, weak or sick to the stomach means
    heat exhaustion, which can become heatstroke.
  causes: >-
    Small bodies heat up much faster than adults’. Humid days, too many layers and a blanket draped
    over a stroller all trap heat.
  treatments: |-
    - Move to shade or air conditioning and take off extra clothes.
    - Sponge the skin with cool water.
    - Offer breast milk or formula, or water from 6 months. Fever medicine doesn’t help.
  when_to_call: |-
    - **Call 911** if your child is confused, limp or hard to wake, or has a temperature of 104 °F
      (40 °C) after heat.
    - **Call the doctor now** for a baby under 1 year, vomiting, a fever, or no improvement in 30
      minutes.
  sources:
    - title: 'Children’s Hospital Los Angeles: Heat-related illnesses'
      url: https://www.chla.org/blog/rn-remedies/heat-related-illnesses-know-the-signs-and-how-keep-your-child-safe

- id: heatstroke
  title: Heatstroke
  synonyms: [sunstroke, hyperthermia]
  icd_code: T67.01XA
  age_bands: [0-3m, 3-12m, 1-3y]
  prevalence: rare
  care_level: emergency
  specialty: pediatrician
  characteristic_symptoms: [heatstroke-signs]
  general_symptoms:
    [overheated, fever, high-fever, very-high-fever, hard-to-wake, sleepier-than-usual, confusion,
     floppy, fainting, seizure, vomiting, fast-breathing, racing-heart]
  emergency_signs: >-
    Call 911 if your child is very hot and drowsy, confused or limp after being in the heat or a
    car.
  summary: >-
    The body can no longer cool itself, and its temperature climbs high enough to damage the brain.
    A child is very hot and is confused, limp or unresponsive. The skin may be dry or sweaty.
  causes: >-
    A parked car is the greatest danger. It can become deadly within minutes, even on a mild day
    with the windows cracked.
  treatments: |-
    - Start cooling while someone calls 911. Undress your child, soak the skin with cool water and
      fan them.
    - Put wrapped cold packs at the neck, armpits and groin.
    - Give no fever medicine, and no drinks unless they are fully awake.
  when_to_call: '**Call 911** at once if you suspect heatstroke, or find a child shut in a hot car.'
  sources:
    - title: 'Children’s Hospital Los Angeles: Heat-related illnesses'
      url: https://www.chla.org/blog/rn-remedies/heat-related-illnesses-know-the-signs-and-how-keep-your-child-safe

- id: frostbite
  title: Frostbite and hypothermia
  synonyms: [frostnip, cold exposure]
  icd_code: T33.90XA
  age_bands: [0-3m, 3-12m, 1-3y]
  prevalence: uncommon
  care_level: see_doctor
  urgency: now
  specialty: urgent_care
  characteristic_symptoms: [cold-injury]
  general_symptoms:
    [low-temperature, cold-hands-feet, blue-hands-feet, chills, blisters, confusion,
     sleepier-than-usual, pale-skin]
  summary: >-
    Cold first makes fingers, toes, ears and cheeks red and tingly. Skin that turns white or gray,
    hard and numb is frozen. Babies also lose body heat quickly, and may become quiet rather than
    shiver.
  causes: >-
    Freezing air, wind and wet mittens or socks are the usual causes. An ice pack on bare skin can
    do it too.
  treatments: |-
    - Go indoors, take off wet clothes and wrap your child up.
    - Soak the area in water that feels warm, not hot, to your elbow for about 30 minutes.
    - Don’t rub the skin, pop blisters or use a heater or heating pad.
  when_to_call: |-
    - **Call 911** if your child is cold and drowsy, or below 95 °F (35 °C).
    - **Go to the ER** for skin that is hard, white or blistered.
    - **Call the doctor now** about any other skin that went pale or numb in the cold.
  sources:
    - title: 'Johns Hopkins All Children’s Hospital: First Aid: Frostbite'
      url: https://www.hopkinsallchildrens.org/Patients-Families/Health-Library/HealthDocNew/First-Aid-Frostbite-(1)?id=50170

- id: nonfatal-drowning
  title: Drowning and water rescue
  synonyms: [near drowning, submersion injury]
  icd_code: T75.1XXA
  age_bands: [0-3m, 3-12m, 1-3y]
  prevalence: rare
  care_level: emergency
  specialty: pediatrician
  characteristic_symptoms: [near-drowning]
  general_symptoms:
    [cough, wheezing, vomiting, sleepier-than-usual, hard-to-wake, breathing-pauses,
     low-temperature, fast-breathing, struggling-to-breathe, chest-retractions, nasal-flaring,
     grunting-breaths, blue-lips, noisy-breathing, coughing-fits, tiredness]
  emergency_signs: >-
    Call 911 if your child had to be pulled from water and is coughing, drowsy or breathing
    differently.
  summary: >-
    Water in the airway starves the body of oxygen and can irritate the lungs over the next several
    hours. A child who needed rescuing should be checked, even if they seem to recover. A brief
    sputter on a mouthful of water, followed by normal play, is not drowning.
  causes: >-
    It is quick and silent, and takes only an inch or two of water. Babies drown most often in
    bathtubs and buckets, and toddlers in pools.
  treatments: |-
    - If your child doesn’t respond and is not breathing normally, give 2 rescue breaths and start
      CPR.
    - Don’t press on the belly to get water out.
    - If they are breathing, lay them on their side, take off wet clothes and keep them warm.
  when_to_call: |-
    - **Call 911** after any rescue from under water.
    - **Go to the ER** for coughing, fast breathing, vomiting or sleepiness in the hours after a
      scare in water.
  sources:
    - title: 'KidsHealth: After a near-drowning experience'
      url: https://providenceportalib.staywellsolutionsonline.com/Library/Encyclopedia/187,1519
