- rxcui: '214324'
  name: brompheniramine / phenylephrine
  ingredients: ['1767', '8163']
  category: Cough and cold
  brand_names: [Dimetapp, Children’s Dimetapp Cold and Allergy, Rynex PE]
  forms: [liquid]
  strengths: [2 mg-5 mg/10 mL]
  age_limits:
    - under_months: 48
      level: do_not_give
      message: >-
        Do not give cough and cold medicines under 4 years. They do not help young children and can
        cause serious harm.
  purpose: A grape-flavored antihistamine and decongestant for school-age children.
  how_to_give: Do not scale down an older child’s amount for a toddler.
  side_effects: Sleepiness or jitters, and a pounding heart.
  when_to_call: >-
    Call Poison Control at 1-800-222-1222 right away if your child swallowed any that a doctor did
    not advise, even if they look well. Call 911 for a seizure, trouble breathing or a child who is
    hard to wake.
  sources:
    - title: 'FDA: Use caution when giving cough and cold products to kids'
      url: https://www.fda.gov/drugs/special-features/use-caution-when-giving-cough-and-cold-products-kids

- rxcui: '1008092'
  name: brompheniramine / dextromethorphan / phenylephrine
  ingredients: ['1767', '3289', '8163']
  category: Cough and cold
  brand_names: [Children’s Dimetapp Cold and Cough, Dimetapp DM, Rynex DM]
  forms: [liquid]
  strengths: [2 mg-10 mg-5 mg/10 mL]
  age_limits:
    - under_months: 48
      level: do_not_give
      message: >-
        Do not give cough and cold medicines under 4 years. They do not help young children and can
        cause serious harm.
  purpose: An antihistamine, a cough suppressant and a decongestant in one syrup for older children.
  how_to_give: Try saline and suction before feedings and sleep instead.
  side_effects: Agitation, unsteadiness and a fast heartbeat.
  when_to_call: >-
    Call Poison Control at 1-800-222-1222 right away if your child swallowed any that a doctor did
    not advise, even if they look well. Call 911 for a seizure, trouble breathing or a child who is
    hard to wake.
  sources:
    - title: 'FDA: Use caution when giving cough and cold products to kids'
      url: https://www.fda.gov/drugs/special-features/use-caution-when-giving-cough-and-cold-products-kids
    - title: 'DailyMed: Children’s Dimetapp Cold and Cough label'
      url: https://dailymed.nlm.nih.gov/dailymed/drugInfo.cfm?setid=7babf4f6-ca0a-44a7-b1ea-d60e20d36f15

- rxcui: '690808'
  name: brompheniramine / dextromethorphan / pseudoephedrine
  ingredients: ['1767', '3289', '8896']
  category: Cough and cold
  brand_names: [Bromfed DM, Bromfed]
  synonyms: [brom/PSE/DM, bromphen-PSE-DM]
  forms: [liquid]
  strengths: [2 mg-10 mg-30 mg/5 mL]
  age_limits:
    - under_months: 24
      level: do_not_give
      message: >-
        Do not give under 2 years. Cough and cold medicines have caused seizures and deaths at this
        age.
    - under_months: 48
      level: ask_doctor
      message: >-
        Cough and cold medicines are not advised under 4 years. If it was prescribed, ask the doctor
        whether it is needed.
  purpose: A prescription syrup with the same kinds of ingredients as store cold medicines.
  how_to_give: Never add another cold or allergy medicine to it.
  side_effects: Drowsiness, excitement, poor sleep and a racing heart.
  when_to_call: >-
    Call Poison Control at 1-800-222-1222 after an extra dose. Call 911 for a seizure or slow
    breathing.
  sources:
    - title: 'FDA: Use caution when giving cough and cold products to kids'
      url: https://www.fda.gov/drugs/special-features/use-caution-when-giving-cough-and-cold-products-kids

- rxcui: '214488'
  name: dextromethorphan / guaifenesin
  ingredients: ['3289', '5032']
  category: Cough and cold
  brand_names:
    - Robitussin DM
    - Mucinex DM
    - Children’s Mucinex Cough
    - Children’s Robitussin Cough and Chest Congestion DM
    - Tussin DM
  synonyms: [guaifenesin DM]
  forms: [liquid]
  strengths: [5 mg-100 mg/5 mL, 10 mg-100 mg/5 mL]
  age_limits:
    - under_months: 48
      level: do_not_give
      message: >-
        Do not give cough and cold medicines under 4 years. They do not help young children and can
        cause serious harm.
  purpose: A cough suppressant with a mucus thinner, for older children and adults.
  how_to_give: Coughing clears a young child’s airways. Offer fluids often instead.
  side_effects: Vomiting, dizziness and drowsiness.
  when_to_call: >-
    Call Poison Control at 1-800-222-1222 right away if your child swallowed any that a doctor did
    not advise, even if they look well. Call 911 for a seizure, trouble breathing or a child who is
    hard to wake.
  sources:
    - title: 'FDA: Use caution when giving cough and cold products to kids'
      url: https://www.fda.gov/drugs/special-features/use-caution-when-giving-cough-and-cold-products-kids

- rxcui: '214494'
  name: dextromethorphan / guaifenesin / phenylephrine
  ingredients: ['3289', '5032', '8163']
  category: Cough and cold
  brand_names: [Children’s Mucinex Multi-Symptom Cold, Robitussin CF, Tussin CF]
  forms: [liquid]
  strengths: [5 mg-100 mg-2.5 mg/5 mL]
  age_limits:
    - under_months: 48
      level: do_not_give
      message: >-
        Do not give cough and cold medicines under 4 years. They do not help young children and can
        cause serious harm.
  purpose: A multi-symptom syrup for cough, mucus and a stuffy nose in older children.
  how_to_give: Keep a sibling’s bottle out of reach, and run a cool-mist humidifier instead.
  side_effects: Restlessness, vomiting and raised blood pressure.
  when_to_call: >-
    Call Poison Control at 1-800-222-1222 right away if your child swallowed any that a doctor did
    not advise, even if they look well. Call 911 for a seizure, trouble breathing or a child who is
    hard to wake.
  sources:
    - title: 'FDA: Use caution when giving cough and cold products to kids'
      url: https://www.fda.gov/drugs/special-features/use-caution-when-giving-cough-and-cold-products-kids

- rxcui: '466486'
  name: dextromethorphan / phenylephrine
  ingredients: ['3289', '8163']
  category: Cough and cold
  brand_names:
    - Triaminic Daytime Cold and Cough
    - Children’s Sudafed PE Cold and Cough
    - PediaCare Multi-Symptom Cold
  forms: [liquid]
  strengths: [5 mg-2.5 mg/5 mL]
  age_limits:
    - under_months: 48
      level: do_not_give
      message: >-
        Do not give cough and cold medicines under 4 years. They do not help young children and can
        cause serious harm.
  purpose: A daytime cough suppressant and decongestant for older children.
  how_to_give: “Non-drowsy” does not mean safe for toddlers. Use saline drops instead.
  side_effects: Jitters, poor sleep and unsteady walking.
  when_to_call: >-
    Call Poison Control at 1-800-222-1222 right away if your child swallowed any that a doctor did
    not advise, even if they look well. Call 911 for a seizure, trouble breathing or a child who is
    hard to wake.
  sources:
    - title: 'FDA: Use caution when giving cough and cold products to kids'
      url: https://www.fda.gov/drugs/special-features/use-caution-when-giving-cough-and-cold-products-kids

- rxcui: '214390'
  name: chlorpheniramine / dextromethorphan
  ingredients: ['2400', '3289']
  category: Cough and cold
  brand_names:
    - Children’s NyQuil Cold and Cough
    - Children’s Robitussin Cough and Cold Long-Acting
    - Coricidin HBP Cough and Cold
  forms: [liquid, tablet]
  strengths: [2 mg-15 mg/15 mL, 4 mg-30 mg tablet]
  age_limits:
    - under_months: 48
      level: do_not_give
      message: >-
        Do not give cough and cold medicines under 4 years. They do not help young children and can
        cause serious harm.
  purpose: A sedating antihistamine with a cough suppressant, for older children and adults.
  how_to_give: Never use it to settle a coughing child at night.
  side_effects: Deep drowsiness, confusion and flushing.
  when_to_call: >-
    Call Poison Control at 1-800-222-1222 right away if your child swallowed any that a doctor did
    not advise, even if they look well. Call 911 for a seizure, trouble breathing or a child who is
    hard to wake.
  sources:
    - title: 'FDA: Use caution when giving cough and cold products to kids'
      url: https://www.fda.gov/drugs/special-features/use-caution-when-giving-cough-and-cold-products-kids

- rxcui: '690693'
  name: diphenhydramine / phenylephrine
  ingredients: ['3498', '8163']
  category: Cough and cold
  brand_names:
    - Children’s Benadryl Allergy Plus Congestion
    - Children’s Dimetapp Nighttime Cold and Congestion
    - Triaminic Night Time Cold and Cough
  forms: [liquid]
  strengths: [12.5 mg-5 mg/5 mL, 6.25 mg-2.5 mg/5 mL]
  age_limits:
    - under_months: 48
      level: do_not_give
      message: >-
        Do not give cough and cold medicines under 4 years. They do not help young children and can
        cause serious harm.
  purpose: Benadryl’s ingredient with a decongestant added.
  how_to_give: >-
    If the doctor advised Benadryl, this is not the same product. Look for a box with one active
    ingredient.
  side_effects: Sleepiness or agitation, and a fast heartbeat.
  when_to_call: >-
    Call Poison Control at 1-800-222-1222 right away if your child swallowed any that a doctor did
    not advise, even if they look well. Call 911 for a seizure, trouble breathing or a child who is
    hard to wake.
  sources:
    - title: 'FDA: Use caution when giving cough and cold products to kids'
      url: https://www.fda.gov/drugs/special-features/use-caution-when-giving-cough-and-cold-products-kids

- rxcui: '214180'
  name: acetaminophen / dextromethorphan
  ingredients: ['161', '3289']
  category: Cough and cold
  brand_names: [Children’s Tylenol Cold + Cough + Sore Throat, Triaminic Cough and Sore Throat]
  forms: [liquid]
  strengths: [160 mg-5 mg/5 mL]
  age_limits:
    - under_months: 48
      level: do_not_give
      message: >-
        Do not give cough and cold medicines under 4 years. They do not help young children and can
        cause serious harm.
  purpose: Acetaminophen with a cough suppressant. The box looks like plain Children’s Tylenol.
  how_to_give: For fever or pain, choose a product with acetaminophen alone.
  side_effects: Drowsiness, and liver damage if more acetaminophen is given with it.
  when_to_call: >-
    Call Poison Control at 1-800-222-1222 right away if your child swallowed any that a doctor did
    not advise, even if they look well. Call 911 for a seizure, trouble breathing or a child who is
    hard to wake.
  sources:
    - title: 'FDA: Use caution when giving cough and cold products to kids'
      url: https://www.fda.gov/drugs/special-features/use-caution-when-giving-cough-and-cold-products-kids

- rxcui: '1007587'
  name: acetaminophen / chlorpheniramine / dextromethorphan
  ingredients: ['161', '2400', '3289']
  category: Cough and cold
  brand_names: [Children’s Tylenol Cold + Cough + Runny Nose, Coricidin HBP Flu]
  forms: [liquid]
  strengths: [160 mg-1 mg-5 mg/5 mL]
  age_limits:
    - under_months: 48
      level: do_not_give
      message: >-
        Do not give cough and cold medicines under 4 years. They do not help young children and can
        cause serious harm.
  purpose: Acetaminophen with an antihistamine and a cough suppressant, for older children.
  how_to_give: Do not use it in place of plain Tylenol when that runs out.
  side_effects: Heavy sleepiness or excitement. Extra acetaminophen harms the liver.
  when_to_call: >-
    Call Poison Control at 1-800-222-1222 right away if your child swallowed any that a doctor did
    not advise, even if they look well. Call 911 for a seizure, trouble breathing or a child who is
    hard to wake.
  sources:
    - title: 'FDA: Use caution when giving cough and cold products to kids'
      url: https://www.fda.gov/drugs/special-features/use-caution-when-giving-cough-and-cold-products-kids

- rxcui: '689580'
  name: acetaminophen / chlorpheniramine / dextromethorphan / phenylephrine
  ingredients: ['161', '2400', '3289', '8163']
  category: Cough and cold
  brand_names:
    - Children’s Tylenol Cold and Flu
    - Children’s Tylenol Plus Multi-Symptom Cold
    - Triaminic Multi-Symptom Fever
  synonyms: [Children’s Tylenol Cold]
  forms: [liquid]
  strengths: [160 mg-1 mg-5 mg-2.5 mg/5 mL]
  age_limits:
    - under_months: 48
      level: do_not_give
      message: >-
        Do not give cough and cold medicines under 4 years. They do not help young children and can
        cause serious harm.
  purpose: A four-ingredient cold and flu syrup for older children.
  how_to_give: >-
    If you suspect flu, call the doctor early. A prescription antiviral can help young children.
  side_effects: Drowsiness, a racing heart, and a hidden double dose if Tylenol is also given.
  when_to_call: >-
    Call Poison Control at 1-800-222-1222 right away if your child swallowed any that a doctor did
    not advise, even if they look well. Call 911 for a seizure, trouble breathing or a child who is
    hard to wake.
  sources:
    - title: 'FDA: Use caution when giving cough and cold products to kids'
      url: https://www.fda.gov/drugs/special-features/use-caution-when-giving-cough-and-cold-products-kids

- rxcui: '705259'
  name: acetaminophen / dextromethorphan / phenylephrine
  ingredients: ['161', '3289', '8163']
  category: Cough and cold
  brand_names: [DayQuil, Vicks DayQuil Cold and Flu, Tylenol Cold Max, Theraflu Daytime]
  synonyms: [Tylenol Cold]
  forms: [liquid, capsule]
  strengths: [325 mg-10 mg-5 mg/15 mL]
  age_limits:
    - under_months: 48
      level: do_not_give
      message: >-
        Do not give cough and cold medicines under 4 years. They do not help young children and can
        cause serious harm.
  purpose: An adult daytime cold medicine.
  how_to_give: The orange capsules look like candy, so keep them out of bags that a child can reach.
  side_effects: Agitation, high blood pressure and liver damage.
  when_to_call: >-
    Call Poison Control at 1-800-222-1222 right away if your child swallowed any that a doctor did
    not advise, even if they look well. Call 911 for a seizure, trouble breathing or a child who is
    hard to wake.
  sources:
    - title: 'FDA: Use caution when giving cough and cold products to kids'
      url: https://www.fda.gov/drugs/special-features/use-caution-when-giving-cough-and-cold-products-kids

- rxcui: '689776'
  name: acetaminophen / dextromethorphan / guaifenesin / phenylephrine
  ingredients: ['161', '3289', '5032', '8163']
  category: Cough and cold
  brand_names:
    - Tylenol Cold and Flu Severe
    - DayQuil Severe
    - Mucinex Fast-Max
    - Children’s Mucinex Cold and Flu
  forms: [liquid, tablet]
  strengths: [325 mg-10 mg-200 mg-5 mg tablet]
  age_limits:
    - under_months: 48
      level: do_not_give
      message: >-
        Do not give cough and cold medicines under 4 years. They do not help young children and can
        cause serious harm.
  purpose: A four-ingredient medicine for colds in adults and older children.
  how_to_give: No part of a tablet or dose cup is right for a baby.
  side_effects: Vomiting and restlessness at first, with possible liver damage later.
  when_to_call: >-
    Call Poison Control at 1-800-222-1222 right away if your child swallowed any that a doctor did
    not advise, even if they look well. Call 911 for a seizure, trouble breathing or a child who is
    hard to wake.
  sources:
    - title: 'FDA: Use caution when giving cough and cold products to kids'
      url: https://www.fda.gov/drugs/special-features/use-caution-when-giving-cough-and-cold-products-kids

- rxcui: '705258'
  name: acetaminophen / dextromethorphan / doxylamine
  ingredients: ['161', '3289', '3642']
  category: Cough and cold
  brand_names: [NyQuil, Vicks NyQuil Cold and Flu]
  synonyms: [nighttime cold and flu]
  forms: [liquid, capsule]
  strengths: [650 mg-30 mg-12.5 mg/30 mL]
  age_limits:
    - under_months: 48
      level: do_not_give
      message: >-
        Do not give cough and cold medicines under 4 years. They do not help young children and can
        cause serious harm.
  purpose: An adult nighttime cold medicine. Some liquids also contain alcohol.
  how_to_give: >-
    Never give it to help a child sleep, and do not share a bed with your baby after taking it.
  side_effects: Dangerous sleepiness, low blood sugar and liver damage.
  when_to_call: >-
    Call Poison Control at 1-800-222-1222 right away if your child swallowed any that a doctor did
    not advise, even if they look well. Call 911 for a seizure, trouble breathing or a child who is
    hard to wake.
  sources:
    - title: 'FDA: Use caution when giving cough and cold products to kids'
      url: https://www.fda.gov/drugs/special-features/use-caution-when-giving-cough-and-cold-products-kids

- rxcui: '214597'
  name: guaifenesin / phenylephrine
  ingredients: ['5032', '8163']
  category: Cough and cold
  brand_names: [Children’s Mucinex Stuffy Nose and Chest Congestion]
  forms: [liquid]
  strengths: [100 mg-2.5 mg/5 mL]
  age_limits:
    - under_months: 48
      level: do_not_give
      message: >-
        Do not give cough and cold medicines under 4 years. They do not help young children and can
        cause serious harm.
  purpose: A mucus thinner with a decongestant, for older children.
  how_to_give: Clear a young child’s nose with saline and gentle suction instead.
  side_effects: Restlessness, vomiting and raised blood pressure.
  when_to_call: >-
    Call Poison Control at 1-800-222-1222 right away if your child swallowed any that a doctor did
    not advise, even if they look well. Call 911 for a seizure, trouble breathing or a child who is
    hard to wake.

- rxcui: '689785'
  name: acetaminophen / diphenhydramine / phenylephrine
  ingredients: ['161', '3498', '8163']
  category: Cough and cold
  brand_names:
    - Children’s Mucinex Night Time Multi-Symptom Cold
    - Children’s Delsym Cough Plus Cold Night Time
    - Theraflu Nighttime
  forms: [liquid, powder]
  strengths: [325 mg-12.5 mg-5 mg/10 mL]
  age_limits:
    - under_months: 48
      level: do_not_give
      message: >-
        Do not give cough and cold medicines under 4 years. They do not help young children and can
        cause serious harm.
  purpose: >-
    A nighttime cold medicine for older children and adults. It has the ingredients of both Tylenol
    and Benadryl.
  how_to_give: Never use it to help a child sleep.
  side_effects: >-
    Deep sleepiness or agitation, and liver damage if more acetaminophen is given with it.
  when_to_call: >-
    Call Poison Control at 1-800-222-1222 right away if your child swallowed any that a doctor did
    not advise, even if they look well. Call 911 for a seizure, trouble breathing or a child who is
    hard to wake.
  sources:
    - title: 'DailyMed: Children’s Delsym Cough Plus Cold Night Time label'
      url: https://dailymed.nlm.nih.gov/dailymed/lookup.cfm?setid=00689aa5-ed39-4c9a-92b8-105d2c0e2e15&version=4
