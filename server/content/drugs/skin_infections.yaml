- rxcui: '42372'
  name: mupirocin
  category: Skin infection
  brand_names: [Bactroban, Centany]
  synonyms: [mupirocin calcium]
  forms: [ointment, cream]
  strengths: [2% ointment]
  purpose: An antibiotic ointment for impetigo and small infected scrapes.
  how_to_give: Soak off crusts with warm water, dab it on and cover the spot loosely.
  side_effects: Mild stinging.
  when_to_call: Call the doctor for a fever, spreading redness or no change in 3 days.
  sources:
    - title: 'Hadassah Medical Center: Mupirocin for children'
      url: https://www.hadassah.org.il/en/childrensite_parents_local_medications_mupirocin/

- rxcui: '1291'
  name: bacitracin
  category: Skin infection
  brand_names: [Baciguent]
  synonyms: [bacitracin zinc]
  forms: [ointment]
  strengths: [500 units/g]
  purpose: Helps keep small cuts and scrapes from getting infected.
  how_to_give: >-
    Wash with soap and water first, then use a thin layer. The skin ointment is not for eyes.
  side_effects: An itchy allergic rash in some children.
  when_to_call: Call the doctor for a bite, a burn, a deep cut or pus.
  sources:
    - title: 'DailyMed: Triple antibiotic ointment label'
      url: https://dailymed.nlm.nih.gov/dailymed/drugInfo.cfm?setid=f9a48f73-aa12-cf68-e053-6294a90a8e53

- rxcui: '7299'
  name: neomycin
  category: Skin infection
  synonyms: [neomycin sulfate]
  forms: [ointment, ear_drops]
  strengths: [3.5 mg/g in ointments]
  purpose: An antibiotic in first aid ointments and some ear and eye drops.
  how_to_give: >-
    Use it on small areas only. Ask before using the ear drops if your child has ear tubes.
  side_effects: It is a common cause of allergic skin rash.
  when_to_call: Call the doctor if the area gets itchier and redder.
  sources:
    - title: 'DailyMed: Triple antibiotic ointment label'
      url: https://dailymed.nlm.nih.gov/dailymed/drugInfo.cfm?setid=f9a48f73-aa12-cf68-e053-6294a90a8e53

- rxcui: '8536'
  name: polymyxin B
  category: Skin infection
  synonyms: [polymyxin B sulfate, polymyxin]
  forms: [ointment, eye_drops]
  strengths: ['10,000 units/g', '10,000 units/mL']
  purpose: An antibiotic that is mixed with others in ointments and drops.
  how_to_give: Check whether your tube is made for the skin or for the eye.
  side_effects: Brief stinging.
  when_to_call: Call the doctor for swelling or an infection that spreads.
  sources:
    - title: 'DailyMed: Triple antibiotic ointment label'
      url: https://dailymed.nlm.nih.gov/dailymed/drugInfo.cfm?setid=f9a48f73-aa12-cf68-e053-6294a90a8e53

- rxcui: '477619'
  name: bacitracin / neomycin / polymyxin B
  ingredients: ['1291', '7299', '8536']
  category: Skin infection
  brand_names: [Neosporin, Neo-Polycin]
  synonyms: [triple antibiotic ointment, first aid ointment, antibiotic ointment]
  forms: [ointment]
  strengths: ['400 units-3.5 mg-5,000 units/g']
  is_local: true
  age_limits:
    - under_months: 24
      level: ask_doctor
      message: Ask the doctor before using it under 2 years.
  purpose: Three antibiotics for minor cuts and scrapes.
  how_to_give: >-
    Clean the wound and use a small dab. Bandages on fingers can come off and choke a baby.
  side_effects: An itchy, bumpy rash, usually from the neomycin.
  when_to_call: Call the doctor for red streaks, a fever or a wound that has not healed in a week.
  sources:
    - title: 'DailyMed: Triple antibiotic ointment label'
      url: https://dailymed.nlm.nih.gov/dailymed/drugInfo.cfm?setid=f9a48f73-aa12-cf68-e053-6294a90a8e53

- rxcui: '645555'
  name: bacitracin / polymyxin B
  ingredients: ['1291', '8536']
  category: Skin infection
  brand_names: [Polysporin, Polycin]
  synonyms: [double antibiotic ointment]
  forms: [ointment]
  strengths: ['500 units-10,000 units/g']
  is_local: true
  purpose: A first aid ointment without neomycin. A prescription version is made for eyes.
  how_to_give: Only a tube marked “ophthalmic” may go in the eye.
  side_effects: Mild itching, or brief blurring with the eye ointment.
  when_to_call: Call the doctor for spreading redness or a swollen eyelid.

- rxcui: '2623'
  name: clotrimazole
  category: Antifungal
  brand_names: [Lotrimin, Lotrimin AF, Canesten]
  synonyms: [antifungal cream, yeast cream]
  forms: [cream]
  strengths: [1% cream]
  age_limits:
    - under_months: 24
      level: ask_doctor
      message: Ask the doctor before using it under 2 years.
  purpose: Treats yeast diaper rash and ringworm.
  how_to_give: >-
    Rub it in a little past the edge of the rash, under any barrier cream. Lotrimin Ultra is a
    different medicine.
  side_effects: Mild burning or peeling.
  when_to_call: Call the doctor if diaper rash is no better in a week, or ringworm is on the scalp.
  sources:
    - title: 'Shoppers Drug Mart: Diaper rash'
      url: https://www.shoppersdrugmart.ca/en/health-and-pharmacy/conditions/diaper-rash/320

- rxcui: '6932'
  name: miconazole
  category: Antifungal
  brand_names: [Monistat, Micatin, Desenex, Daktarin, Lotrimin AF Powder]
  synonyms: [miconazole nitrate]
  forms: [cream, ointment]
  strengths: [2% cream]
  age_limits:
    - under_months: 24
      level: ask_doctor
      message: Ask the doctor before using it under 2 years.
  purpose: Treats yeast in the diaper area and skin folds.
  how_to_give: >-
    Dry the folds well before applying. Avoid powders and sprays, which a baby can breathe in.
  side_effects: Occasional stinging.
  when_to_call: Call the doctor for open sores or a rash that keeps returning.
  sources:
    - title: 'Shoppers Drug Mart: Diaper rash'
      url: https://www.shoppersdrugmart.ca/en/health-and-pharmacy/conditions/diaper-rash/320

- rxcui: '6135'
  name: ketoconazole
  category: Antifungal
  brand_names: [Nizoral, Nizoral A-D, Extina]
  forms: [shampoo, cream, tablet]
  strengths: [2% shampoo, 2% cream, 1% shampoo]
  interaction_note: This applies to ketoconazole tablets, not the shampoo or cream.
  age_limits:
    - level: ask_doctor
      message: >-
        Ask the doctor before using it on a young child. The tablets can seriously harm the liver.
  purpose: The shampoo and cream treat stubborn cradle cap and yeast rashes.
  how_to_give: >-
    Leave the lather on for a few minutes and rinse away from the face. It is not tear-free.
  side_effects: A dry or irritated scalp.
  when_to_call: Call the doctor for hair loss, oozing or a spreading rash.

- rxcui: '36345'
  name: selenium sulfide
  category: Antifungal
  brand_names: [Selsun Blue, Selsun]
  synonyms: [dandruff shampoo]
  forms: [shampoo]
  strengths: [1% shampoo, 2.5% lotion]
  age_limits:
    - under_months: 24
      level: ask_doctor
      message: Ask the doctor before using it under 2 years.
  purpose: Reduces scalp flaking, and limits the spread of scalp ringworm.
  how_to_give: Keep it off broken skin and out of the eyes, and rinse very well.
  side_effects: Stinging and dry hair.
  when_to_call: Call the doctor for bald patches, which need a medicine by mouth.

- rxcui: '9793'
  name: silver sulfadiazine
  category: Skin infection
  brand_names: [Silvadene, SSD]
  synonyms: [burn cream]
  forms: [cream]
  strengths: [1% cream]
  age_limits:
    - under_months: 2
      level: do_not_give
      message: >-
        Do not use under 2 months or on premature babies. It can worsen jaundice enough to harm the
        brain.
  purpose: Prevents infection in burns.
  how_to_give: >-
    Wash off the old layer, apply with a clean glove and cover. Keep it off the face, and mention
    any sulfa allergy.
  side_effects: Gray staining and brief burning.
  when_to_call: Call the doctor right away for a fever, a bad smell or redness around the burn.
