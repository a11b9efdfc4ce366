- rxcui: '3289'
  name: dextromethorphan
  category: Cough and cold
  brand_names: [Delsym, Children’s Delsym, Robitussin 12 Hour Cough, Triaminic Long Acting Cough]
  synonyms:
    - DM
    - DXM
    - dextromethorphan HBr
    - dextromethorphan polistirex
    - cough suppressant
    - cough syrup
  forms: [liquid]
  strengths: [30 mg/5 mL extended-release, 7.5 mg/5 mL]
  strength_warning: >-
    Honey or agave syrups, such as Zarbee’s, do not contain it. Never give a syrup with honey under
    12 months.
  age_limits:
    - under_months: 48
      level: do_not_give
      message: >-
        Do not give cough and cold medicines under 4 years. They do not help young children and can
        cause serious harm.
  purpose: >-
    A cough suppressant, the “DM” in many syrups. It has not been shown to help young children.
  how_to_give: >-
    Use fluids and a cool-mist humidifier instead. Honey can soothe a cough, but **never before 12
    months**, because of botulism.
  side_effects: Stumbling, agitation, jerky eye movements and slow breathing.
  when_to_call: >-
    Call Poison Control at 1-800-222-1222 right away if your child swallowed any that a doctor did
    not advise, even if they look well. Call 911 for a seizure, trouble breathing or a child who is
    hard to wake.
  sources:
    - title: 'FDA: Use caution when giving cough and cold products to kids'
      url: https://www.fda.gov/drugs/special-features/use-caution-when-giving-cough-and-cold-products-kids

- rxcui: '5032'
  name: guaifenesin
  category: Cough and cold
  brand_names: [Mucinex, Children’s Mucinex Chest Congestion, Robitussin, Tussin]
  synonyms: [expectorant, guaiphenesin]
  forms: [liquid]
  strengths: [100 mg/5 mL]
  age_limits:
    - under_months: 48
      level: do_not_give
      message: >-
        Do not give cough and cold medicines under 4 years. They do not help young children and can
        cause serious harm.
  purpose: >-
    Sold to loosen mucus. Many boxes with the same brand name add other ingredients, so read the
    label.
  how_to_give: Extra feedings and saline nose drops thin a young child’s mucus more safely.
  side_effects: Nausea and vomiting.
  when_to_call: >-
    Call Poison Control at 1-800-222-1222 if your child swallowed some, with the box in hand. Call
    the doctor for fast or labored breathing.
  sources:
    - title: 'FDA: Use caution when giving cough and cold products to kids'
      url: https://www.fda.gov/drugs/special-features/use-caution-when-giving-cough-and-cold-products-kids

- rxcui: '8896'
  name: pseudoephedrine
  category: Cough and cold
  brand_names: [Sudafed, Children’s Sudafed]
  synonyms: [PSE, pseudoephedrine HCl]
  forms: [liquid, tablet]
  strengths: [15 mg/5 mL, 30 mg tablet]
  age_limits:
    - under_months: 48
      level: do_not_give
      message: >-
        Do not give cough and cold medicines under 4 years. They do not help young children and can
        cause serious harm.
  purpose: A decongestant kept behind the pharmacy counter. It is the “D” in many allergy products.
  how_to_give: Clear a stuffy nose with saline and gentle suction instead.
  side_effects: A racing heart, high blood pressure, sleeplessness and seizures.
  when_to_call: >-
    Call Poison Control at 1-800-222-1222 right away if your child swallowed any that a doctor did
    not advise, even if they look well. Call 911 for a seizure, trouble breathing or a child who is
    hard to wake.
  sources:
    - title: 'FDA: Use caution when giving cough and cold products to kids'
      url: https://www.fda.gov/drugs/special-features/use-caution-when-giving-cough-and-cold-products-kids

- rxcui: '8163'
  name: phenylephrine
  category: Cough and cold
  brand_names:
    - Sudafed PE
    - Children’s Sudafed PE
    - Neo-Synephrine
    - Little Remedies Decongestant Nose Drops
  synonyms: [phenylephrine HCl, decongestant]
  forms: [liquid, nasal]
  strengths: [2.5 mg/5 mL, 0.125% nose drops]
  age_limits:
    - under_months: 48
      level: do_not_give
      message: >-
        Do not give cough and cold medicines under 4 years. They do not help young children and can
        cause serious harm.
  purpose: A decongestant in many cold syrups and some nose drops.
  how_to_give: >-
    Check that nose drops for your baby list only saline. The medicated bottles look similar.
  side_effects: High blood pressure, restlessness and a nose that blocks again worse.
  when_to_call: >-
    Call Poison Control at 1-800-222-1222 right away if your child swallowed any that a doctor did
    not advise, even if they look well. Call 911 for a seizure, trouble breathing or a child who is
    hard to wake.
  sources:
    - title: 'FDA: Use caution when giving cough and cold products to kids'
      url: https://www.fda.gov/drugs/special-features/use-caution-when-giving-cough-and-cold-products-kids

- rxcui: '1767'
  name: brompheniramine
  category: Cough and cold
  synonyms: [brompheniramine maleate]
  forms: [liquid]
  strengths: [1 mg/5 mL in cold syrups, 2 mg/5 mL in cold syrups]
  age_limits:
    - under_months: 48
      level: do_not_give
      message: >-
        Do not give cough and cold medicines under 4 years. They do not help young children and can
        cause serious harm.
  purpose: A drying antihistamine mixed into cold syrups such as Dimetapp.
  how_to_give: A runny nose from a cold needs only wiping, saline and time.
  side_effects: Heavy drowsiness or agitation, and a fast heartbeat.
  when_to_call: >-
    Call Poison Control at 1-800-222-1222 right away if your child swallowed any that a doctor did
    not advise, even if they look well. Call 911 for a seizure, trouble breathing or a child who is
    hard to wake.
  sources:
    - title: 'FDA: Use caution when giving cough and cold products to kids'
      url: https://www.fda.gov/drugs/special-features/use-caution-when-giving-cough-and-cold-products-kids

- rxcui: '2400'
  name: chlorpheniramine
  category: Cough and cold
  brand_names: [Chlor-Trimeton, Aller-Chlor, Piriton]
  synonyms: [chlorphenamine, chlorpheniramine maleate]
  forms: [liquid, tablet]
  strengths: [2 mg/5 mL, 4 mg tablet]
  age_limits:
    - under_months: 48
      level: do_not_give
      message: >-
        Do not give cough and cold medicines under 4 years. They do not help young children and can
        cause serious harm.
  purpose: An older antihistamine in allergy tablets and nighttime cold syrups.
  how_to_give: For allergies, ask the doctor about a newer antihistamine.
  side_effects: Sleepiness, flushing, a dry mouth and trouble passing urine.
  when_to_call: >-
    Call Poison Control at 1-800-222-1222 right away if your child swallowed any that a doctor did
    not advise, even if they look well. Call 911 for a seizure, trouble breathing or a child who is
    hard to wake.
  sources:
    - title: 'FDA: Use caution when giving cough and cold products to kids'
      url: https://www.fda.gov/drugs/special-features/use-caution-when-giving-cough-and-cold-products-kids

- rxcui: '3642'
  name: doxylamine
  category: Cough and cold
  brand_names: [Unisom, Unisom SleepTabs]
  synonyms: [doxylamine succinate]
  forms: [tablet, liquid]
  strengths: [25 mg tablet]
  age_limits:
    - under_months: 144
      level: do_not_give
      message: Do not give under 12 years. It can cause seizures and dangerous sleepiness.
  purpose: An adult sleep aid, also found in NyQuil and morning sickness tablets.
  how_to_give: Never use it to help a child sleep. Keep it off the nightstand.
  side_effects: Wide pupils, hot dry skin, confusion and seizures.
  when_to_call: >-
    Call Poison Control at 1-800-222-1222 right away if your child swallowed any that a doctor did
    not advise, even if they look well. Call 911 for a seizure, trouble breathing or a child who is
    hard to wake.

- rxcui: '7812'
  name: oxymetazoline
  category: Cough and cold
  brand_names: [Afrin, Vicks Sinex, Mucinex Sinus-Max Nasal Spray]
  synonyms: [decongestant nasal spray]
  forms: [nasal]
  strengths: [0.05% spray]
  age_limits:
    - under_months: 72
      level: do_not_give
      message: >-
        Do not use under 6 years unless a doctor directs it. A few swallowed drops can slow a
        child’s heart and breathing.
  purpose: A decongestant nose spray for adults and older children.
  how_to_give: Store it away from your baby’s saline, so that the two cannot be mixed up at night.
  side_effects: Deep sleepiness, a slow pulse and a low temperature.
  when_to_call: >-
    Call Poison Control at 1-800-222-1222 right away if your child swallowed any, even if they look
    well. Call 911 for a seizure, trouble breathing or a child who is hard to wake.
  sources:
    - title: 'MPR: FDA warning on swallowed eye drops and nasal sprays'
      url: https://www.empr.com/uncategorized/accidental-ingestion-of-otc-eye-drops-and-nasal-spray-by-children/

- rxcui: '18993'
  name: benzonatate
  category: Cough and cold
  brand_names: [Tessalon, Tessalon Perles]
  synonyms: [cough pearls]
  forms: [capsule]
  strengths: [100 mg capsule, 200 mg capsule]
  age_limits:
    - under_months: 120
      level: do_not_give
      message: Never give under 10 years. One or two capsules can kill a toddler within an hour.
  purpose: A prescription cough capsule for adults that looks like candy.
  how_to_give: Lock it away, and find any capsule that you drop.
  side_effects: Choking, seizures and cardiac arrest, starting within minutes.
  when_to_call: Call 911 at once if your child chewed or swallowed one.
  sources:
    - title: 'MPR: FDA warning on benzonatate and children'
      url: https://www.empr.com/uncategorized/fda-warns-of-accidental-ingestion-of-benzonatate-by-children/

- rxcui: '1952'
  name: camphor
  category: Cough and cold
  brand_names: [Vicks VapoRub, Vicks VapoSteam, Tiger Balm, Campho-Phenique, Mentholatum]
  synonyms: [chest rub, vapor rub, alcanfor]
  forms: [ointment]
  strengths: [4.8% chest rub]
  age_limits:
    - under_months: 24
      level: do_not_give
      message: >-
        Do not use under 2 years. It can irritate small airways, and causes seizures if swallowed.
  purpose: >-
    The strong-smelling ingredient in chest rubs, often mixed with menthol and eucalyptus. Vicks
    BabyRub has no camphor.
  how_to_give: >-
    From 2 years, use it only on the chest and throat. Never put it in or under the nose, and never
    heat it.
  side_effects: Skin and eye irritation. A swallowed mouthful can cause seizures within minutes.
  when_to_call: >-
    Call Poison Control at 1-800-222-1222 right away if your child swallowed any, even if they look
    well. Call 911 for a seizure, trouble breathing or a child who is hard to wake.
  sources:
    - title: 'University of Maryland: Medicines that are dangerous to children in small amounts'
      url: https://em.umaryland.edu/educational_pearls/3065/
