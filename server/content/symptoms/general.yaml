- id: fever
  name: Fever
  description: 100.4 °F (38 °C) or higher, or feels hot to you.
  body_area: general
  age_bands: [0-3m, 3-12m, 1-3y]
  common_in: [0-3m, 3-12m, 1-3y]
  is_fever: true
  synonyms:
    [feels hot, temperature, burning up, running a temp, feverish, febrile, pyrexia,
     low grade fever, mild fever, slight fever, low fever, hot to the touch, feels warm,
     hot forehead, raised temperature, temp of 100.4, temp of 100.5, temp of 101, fever of 101,
     fever of 102, 38 degrees, temp of 38.5, rectal temp, fever with no other symptoms,
     only a fever, fever since this morning, fever for a few hours, warm to the touch, has a temp,
     hot body, hot head, running hot, hot, roasting, hot and flushed, feels like a furnace, fiebre,
     has a temperature, skin is hot]
  red_flags:
    - age_bands: [0-3m]
      first_action: go_to_er
      title: Fever at this age needs emergency care now
      instruction: >-
        Go to the ER now, even if your baby seems well. Don’t give fever medicine first. Under 3
        months, fever can be the only sign of a serious infection.

- id: high-fever
  name: High fever
  description: 102.2 to 104 °F (39 to 40 °C).
  body_area: general
  age_bands: [0-3m, 3-12m, 1-3y]
  is_fever: true
  synonyms:
    [high temperature, high temp, fever of 103, temp of 103, fever of 102.5, fever of 104,
     temp of 104, 39 degrees, temp of 39.5, fever of 39, 40 degrees, spiking a fever,
     sudden high fever, raging fever, boiling hot, fever shot up, boiling]
  red_flags:
    - age_bands: [0-3m]
      first_action: go_to_er
      title: Fever at this age needs emergency care now
      instruction: >-
        Go to the ER now. Don’t give fever medicine first. A high fever under 3 months needs tests
        for a serious infection right away.

- id: very-high-fever
  name: Fever above 104 °F
  description: Higher than 104 °F (40 °C).
  body_area: general
  age_bands: [0-3m, 3-12m, 1-3y]
  is_fever: true
  synonyms:
    [fever over 104, temp over 104, fever of 104.5, fever of 105, temp of 105, fever of 106,
     fever over 40, temp of 40.5, 41 degrees, very high fever, extremely high fever,
     dangerously high temperature, hyperpyrexia]
  red_flags:
    - age_bands: [0-3m]
      first_action: go_to_er
      title: Fever at this age needs emergency care now
      instruction: >-
        Go to the ER now. Take off extra layers, but don’t give fever medicine or a cold bath first.

- id: fever-over-a-day
  name: Fever for more than 24 hours
  body_area: general
  age_bands: [0-3m, 3-12m, 1-3y]
  is_fever: true
  synonyms:
    [fever since yesterday, fever for two days, fever for 2 days, second day of fever,
     fever for 48 hours, fever over a day, temperature for two days, fever won’t go away,
     fever won’t come down, fever won’t break, persistent fever, fever for a couple of days,
     fever despite Tylenol]
  red_flags:
    - age_bands: [0-3m]
      first_action: go_to_er
      title: Fever at this age needs emergency care now
      instruction: >-
        Go to the ER now and tell them when the fever began. Don’t give fever medicine first.

- id: fever-three-days
  name: Fever for 3 or 4 days
  body_area: general
  age_bands: [0-3m, 3-12m, 1-3y]
  is_fever: true
  synonyms:
    [fever for three days, fever for 3 days, fever for four days, fever for 4 days,
     high fever for 3 days, high fever for three days, third day of fever, fourth day of fever,
     fever for 72 hours, fever for days, fever for several days, temperature for a few days,
     high fever for 4 days]
  red_flags:
    - age_bands: [0-3m]
      first_action: go_to_er
      title: Fever at this age needs emergency care now
      instruction: >-
        Go to the ER now and tell them when the fever began. Don’t give fever medicine first.

- id: fever-five-days
  name: Fever for 5 days or more
  body_area: general
  age_bands: [0-3m, 3-12m, 1-3y]
  is_fever: true
  synonyms:
    [fever for five days, fever for 5 days, fever for six days, fever for 6 days, fever for 7 days,
     fever for a week, fever all week, high fever for 5 days, high fever for five days,
     fifth day of fever, prolonged fever, long lasting fever, temperature for over a week,
     fever for two weeks]
  red_flags:
    - age_bands: [0-3m]
      first_action: go_to_er
      title: Fever at this age needs emergency care now
      instruction: >-
        Go to the ER now and tell them when the fever began. Don’t give fever medicine first.

- id: recurring-fevers
  name: Fever that keeps coming back
  description: Returns after a day or more without fever.
  body_area: general
  age_bands: [0-3m, 3-12m, 1-3y]
  is_fever: true
  synonyms:
    [fever came back, fever returned, recurrent fever, fevers on and off, fever comes and goes,
     fever every month, fever every few weeks, frequent fevers, unexplained fevers, periodic fever,
     keeps getting fevers, new fever after a cold]
  red_flags:
    - age_bands: [0-3m]
      first_action: go_to_er
      title: Fever at this age needs emergency care now
      instruction: >-
        Go to the ER now, even if the temperature is normal at the moment. Don’t give fever medicine
        first.

- id: fever-after-vaccine
  name: Fever after a vaccine
  description: Began within 2 days of shots.
  body_area: general
  age_bands: [0-3m, 3-12m, 1-3y]
  is_fever: true
  synonyms:
    [fever after shots, fever after jabs, temperature after vaccination, fever after immunizations,
     temperature after immunisations, warm after shots, low fever after vaccines,
     mild fever after shots, fever after flu shot, hot after injections, post vaccine fever,
     temp since shots]
  red_flags:
    - age_bands: [0-3m]
      first_action: go_to_er
      title: Fever at this age needs care now, even after shots
      instruction: >-
        Go to the ER now unless your baby’s doctor, reached right away, gives you another plan. Say
        which shots were given and when. Don’t give fever medicine first.

- id: slightly-warm
  name: Slightly warm, under 100.4 °F
  description: Measured below 100.4 °F (38 °C), so not a fever.
  body_area: general
  age_bands: [3-12m, 1-3y]
  synonyms:
    [slightly warm, warm but no fever, slightly raised temperature, temp of 99, temp of 99.5,
     temp under 100, 37.5 degrees, temp under 38, borderline temperature, not quite a fever,
     slightly elevated temp, warmer than usual]

- id: low-temperature
  name: Low body temperature
  description: Below 96.8 °F (36 °C), or the chest feels cold.
  body_area: general
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [low temperature, low temp, feels cold, cold to the touch, body is cold, hypothermia,
     won’t warm up, temp of 95, temp of 96, temperature below 36, 35 degrees,
     temperature below normal, temperature dropped, cool skin, hypothermic, temperature instability,
     too cold, feels cool, cold skin, cold body]
  red_flags:
    - age_bands: [0-3m]
      first_action: go_to_er
      title: A low temperature at this age needs emergency care
      instruction: >-
        Wrap your baby warmly and go to the ER now. In a young baby, a low temperature can be a sign
        of serious infection, just as fever can.

- id: chills
  name: Chills or shivering
  body_area: general
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [chills, shivering, rigors, shaking chills, teeth chattering, goosebumps, the shivers, shivery,
     can’t stop shivering, trembling with cold, hot and cold, shivering with fever]

- id: body-aches
  name: Body aches
  body_area: general
  age_bands: [1-3y]
  synonyms: [achy all over, muscle aches, sore muscles, says everything hurts, myalgia, achy body]

- id: looks-very-ill
  name: Looks very ill
  description: Much sicker than with any ordinary illness.
  body_area: general
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [looks very sick, seriously ill, looks terrible, sickest I’ve ever seen,
     something is seriously wrong, getting worse fast, looks awful, toxic looking, extremely unwell,
     going downhill, gravely ill, deteriorating quickly, toxic appearing, ill appearing,
     very unwell, acting very sick, really sick, very sick, looks really unwell, moribund]
  red_flags:
    - age_bands: [0-3m, 3-12m, 1-3y]
      first_action: go_to_er
      title: A child who looks very ill needs care now
      instruction: >-
        Trust what you see and go to the ER now. Call 911 if your child is hard to wake, limp or
        struggling to breathe.

- id: pale-skin
  name: Paler than usual
  description: On darker skin, check the palms, lips and gums.
  body_area: general
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [pale, pale skin, looks pale, pallor, pasty, washed out, pale face, pale lips, pale gums,
     lost color, peaky, goes pale, white as a sheet, sallow, looks anemic, pale and tired,
     white as a ghost, ghostly, no color, color drained, went white, conjunctival pallor,
     pale inside eyelids]

- id: gray-mottled-skin
  name: Gray, ashen or mottled skin
  description: Gray or marbled skin that stays when your child is warm.
  body_area: general
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [mottled skin, gray skin, grey skin, ashen, looks gray, looks grey, marbled skin,
     blotchy and cold, pale and mottled, pale and clammy, cold and clammy, dusky skin,
     grayish color, mottling, pale and blotchy, blotchy purple skin, blotchy bluish legs, bad color,
     skin looks patchy and cold, slow capillary refill, poor perfusion, turned gray, gray,
     blotchy and clammy, lacy purple skin, mottled legs, skin is an odd color]
  red_flags:
    - age_bands: [0-3m, 3-12m, 1-3y]
      first_action: call_911
      title: Gray or mottled skin is an emergency
      instruction: >-
        Call 911 now. Keep your child warm and watch their breathing. This color can mean that blood
        is not circulating well.

- id: cold-hands-feet
  name: Cold hands and feet
  body_area: general
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [cold hands, cold feet, icy hands, freezing feet, cool hands, cold fingers, cold toes,
     cold extremities, chilly hands, hands like ice, cold arms and legs, cool limbs]

- id: tiredness
  name: Tired or low energy
  description: Plays less or tires easily, but is awake and responds to you.
  body_area: general
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [tired, fatigue, no energy, less active, not playing, worn out, tires easily, exhausted,
     sluggish, lying around, under the weather, malaise, poorly, unwell, not acting like herself,
     not himself, less playful, always tired, off color, tired after the episode,
     just wants to lie down, wiped out, not acting right, a bit off, low energy, mopey, subdued,
     less active than usual, rundown, decreased activity]

- id: heavy-sweating
  name: Sweating a lot
  body_area: general
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [sweaty, night sweats, drenched in sweat, sweaty head, clammy, perspiring, soaked with sweat,
     sweats in sleep, damp neck, excessive sweating, diaphoresis, wakes up sweaty]

- id: overheated
  name: Overheated
  description: Hot and flushed from weather or layers, but alert.
  body_area: general
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [too hot outside, out in the heat, heat exhaustion, flushed from the heat, overdressed,
     overbundled, hot weather, hot and sweaty, too long in the heat, hot room, red faced from heat,
     too many layers, hot day, was bundled up, wrapped up too warm]

- id: heatstroke-signs
  name: Unwell after a hot car or heat
  description: Very hot and drowsy, confused or vomiting after heat.
  body_area: general
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [heatstroke, heat stroke, left in a hot car, locked in the car, sunstroke, hot and not sweating,
     hot dry skin, collapsed in the heat, confused after heat, limp after being in the sun,
     stopped sweating, hyperthermia, shut in the car, trapped in a car, forgotten in the car,
     hot car, in a boiling car]
  red_flags:
    - age_bands: [0-3m, 3-12m, 1-3y]
      first_action: call_911
      title: Heatstroke is an emergency
      instruction: >-
        Call 911 now. Move your child somewhere cool, take off their clothes, and wet and fan their
        skin while you wait.

- id: swollen-glands
  name: Swollen glands
  description: Small lumps that move under the skin of the neck, head or armpit.
  body_area: general
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [swollen lymph nodes, lumps in neck, neck glands, pea sized lump, small lump behind ear,
     bumps on back of head, enlarged nodes, lymphadenopathy, glands are up, lump in armpit,
     lump under jaw, swollen neck glands, swollen node in neck, small rubbery lump in neck,
     lump in neck that moves, cervical lymph nodes, small bumps behind ears, little lump in neck,
     knot in neck, lump at back of head, moves under the skin, lump behind ear]

- id: tender-neck-lump
  name: Large or tender neck lump
  description: Over an inch wide, or red, warm or painful.
  body_area: general
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [painful lump in neck, red lump on neck, big neck lump, swollen neck, neck swelling on one side,
     tender gland, hot swollen gland, infected lymph node, golf ball lump in neck, lymphadenitis,
     sore lump under jaw, neck abscess]

- id: growing-lump
  name: Hard lump that is growing
  body_area: general
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [growing lump, lump getting bigger, firm mass, lump that won’t go away, painless hard lump,
     lump doesn’t move, lump for weeks, unexplained lump, tumor, glands swollen for a month,
     lump under the skin, lump is fixed in place]

- id: weight-loss
  name: Losing weight
  body_area: general
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [weight loss, lost weight, getting thinner, looks skinny, dropping weight, clothes are looser,
     wasting away, weighs less, lost pounds, weight going down, thinner than before]

- id: poor-weight-gain
  name: Not gaining weight
  body_area: general
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [poor weight gain, slow weight gain, failure to thrive, faltering growth, underweight,
     dropping percentiles, not back to birth weight, not putting on weight,
     falling off the growth curve, weight stalled, dropping centiles, not thriving, scrawny,
     not regaining birth weight, gaining slowly, not growing well, crossing percentiles]

- id: slow-growth
  name: Not growing taller
  body_area: general
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [slow growth, short for age, not growing, small for age, poor growth, short stature,
     same clothes size for months, height stalled, stunted, smaller than other kids, growth delay,
     tiny for age]

- id: excessive-thirst
  name: Very thirsty
  body_area: general
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [always thirsty, excessive thirst, constantly drinking, can’t get enough water, guzzling water,
     begging for drinks, wakes to drink, polydipsia, extreme thirst, drinking more than usual,
     unquenchable thirst, heavy thirst, drinking a lot of water, drinking tons,
     drinking all the time, can’t get enough to drink, thirsty, always asking for water]

- id: fruity-breath
  name: Fruity-smelling breath
  body_area: general
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [fruity breath, sweet smelling breath, breath smells like nail polish remover, acetone breath,
     pear drop breath, ketone breath, breath smells like candy, sugary breath,
     breath like rotten fruit, nail varnish breath, ketones, breath smells of apples]

- id: body-swelling
  name: Puffy face, legs or body
  body_area: general
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [swollen legs, swollen ankles, puffy face, puffy all over, retaining fluid, socks leave dents,
     swollen body, puffy legs, sudden weight gain, water retention, foamy urine, frothy pee,
     generalized edema, gaining weight fast]

- id: swollen-hands-feet
  name: Swollen or red hands and feet
  body_area: general
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [swollen hands, swollen feet, puffy hands, puffy feet, red palms, red soles,
     red palms and soles, swollen hands and feet, sausage fingers, painful swollen hands,
     dactylitis, red hands and feet]

- id: recent-vaccine
  name: Had shots in the last few days
  body_area: general
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [just had shots, recent vaccine, after vaccination, had jabs, immunizations yesterday,
     immunisations, got vaccinated, two month shots, after MMR, had flu shot, fussy after shots,
     sleepy after shots, vaccine reaction, rash after a vaccine, had vaccines last week,
     rash a week after shots, had vaccines today, got MMR last week]

- id: injection-site-reaction
  name: Sore or red where a shot was given
  body_area: general
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [red at injection site, swollen injection site, lump where the shot was, sore leg after shots,
     swollen thigh after vaccine, knot at shot site, redness around jab, sore arm after vaccine,
     tender shot site, hard bump after injection, warm at vaccine site,
     red spot where the needle went, thigh is red and swollen, red swollen leg after shots]

- id: racing-heart
  name: Racing heartbeat
  description: Very fast even when calm or asleep.
  body_area: general
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [fast heartbeat, heart racing, rapid pulse, heart pounding, tachycardia, palpitations,
     heart beating too fast to count, fluttering chest, high heart rate, irregular heartbeat,
     heart skipping beats, pulsing in neck]

- id: flu-exposure
  name: Has the flu, or was near it
  body_area: general
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [flu, influenza, exposed to the flu, flu going around, tested positive for flu,
     flu in the house, flu like symptoms]

- id: covid-exposure
  name: Has COVID-19, or was near it
  body_area: general
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [covid, coronavirus, exposed to covid, tested positive for covid, covid in the house,
     covid contact, lost taste or smell]

- id: weak-immune-system
  name: Weak immune system
  description: From cancer treatment, a transplant or an immune disorder.
  body_area: general
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [immunocompromised, immune suppressed, on chemotherapy, has cancer, had a transplant,
     neutropenia, has no spleen, has a central line]

- id: sickle-cell-disease
  name: Has sickle cell disease
  body_area: general
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms: [sickle cell, sickle cell anemia, sickle cell crisis]

- id: heart-murmur
  name: Heart murmur
  description: An extra sound that a doctor heard.
  body_area: general
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms: [murmur, extra heart sound, systolic murmur]
