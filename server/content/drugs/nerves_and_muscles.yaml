- rxcui: '25480'
  name: gabapentin
  category: Nerves and muscles
  brand_names: [Neurontin]
  forms: [liquid, capsule]
  strengths: [250 mg/5 mL]
  purpose: Eases nerve pain and irritability in children with neurological conditions.
  how_to_give: Keep the liquid in the fridge. The amount is raised and lowered in steps.
  side_effects: Sleepiness, unsteadiness and mood swings.
  when_to_call: Call 911 for slow or shallow breathing. Call the doctor for a rash with fever.

- rxcui: '1292'
  name: baclofen
  category: Nerves and muscles
  brand_names: [Lioresal, Ozobax, Fleqsuvy, Lyvispah]
  forms: [liquid, tablet]
  strengths: [5 mg/5 mL, 10 mg/5 mL, 25 mg/5 mL]
  strength_warning: The liquids differ up to five times in strength. Confirm the mL at every refill.
  purpose: Loosens stiff muscles, as in cerebral palsy.
  how_to_give: Never let it run out, because stopping suddenly is dangerous.
  side_effects: Drowsiness, a floppier head and trunk, and constipation.
  when_to_call: >-
    Go to the ER for fever with sudden stiffness after missed doses. Call 911 if your child is hard
    to wake. Call Poison Control at 1-800-222-1222 at once after any amount that was not prescribed.
  sources:
    - title: 'ISMP: Different strengths of baclofen liquid'
      url: https://www.ismp.org/resources/different-concentrations-oral-liquid-baclofen

- rxcui: '1546438'
  name: glycopyrronium
  category: Nerves and muscles
  brand_names: [Cuvposa, Robinul]
  synonyms: [glycopyrrolate]
  forms: [liquid, tablet]
  strengths: [1 mg/5 mL]
  strength_warning: >-
    Liquid made by a pharmacy can be stronger or weaker than the factory liquid. Confirm the mL at
    every refill.
  purpose: Reduces heavy drooling.
  how_to_give: Give 1 hour before or 2 hours after a meal, and keep your child cool in hot weather.
  side_effects: Constipation, flushing and thicker mucus.
  when_to_call: Call the doctor for a swollen belly, no urine in 8 hours or overheating.

- rxcui: '32675'
  name: oxybutynin
  category: Kidney and bladder
  brand_names: [Ditropan]
  synonyms: [oxybutynin chloride]
  forms: [liquid, tablet]
  strengths: [5 mg/5 mL]
  purpose: >-
    Relaxes the bladder to protect the kidneys, as in spina bifida, or eases spasms after surgery.
  how_to_give: Keep to any catheter schedule. Offer water often and avoid overheating.
  side_effects: Red cheeks, a dry mouth and constipation.
  when_to_call: Call the doctor for a fever, agitation or trouble passing urine.

- rxcui: '167'
  name: acetazolamide
  category: Nerves and muscles
  brand_names: [Diamox]
  forms: [liquid, tablet]
  strengths: [125 mg tablet, 250 mg tablet]
  purpose: Lowers pressure in the eyes or around the brain.
  how_to_give: Give with a feeding and offer extra fluids. Mention any sulfa allergy.
  side_effects: Poor appetite, more urine and acid buildup in the blood.
  when_to_call: Call the doctor right away for fast deep breathing, a rash or marked tiredness.

- rxcui: '2390935'
  name: risdiplam
  category: Nerves and muscles
  brand_names: [Evrysdi]
  forms: [liquid]
  strengths: [0.75 mg/mL]
  purpose: Treats spinal muscular atrophy.
  how_to_give: >-
    Give after a feeding at the same time daily. Do not mix it with milk, and keep it in the fridge.
  side_effects: Fever, diarrhea and rash.
  when_to_call: Call the team for weaker swallowing or a chest cold. Call 911 for labored breathing.

- rxcui: '6711'
  name: melatonin
  category: Sleep
  brand_names: [Zarbee’s Sleep, Natrol Kids]
  synonyms: [sleep gummies, melatonin gummies]
  forms: [liquid, chewable]
  strengths: [1 mg/mL, 1 mg gummy]
  age_limits:
    - level: ask_doctor
      message: Ask the doctor first. It has barely been studied in children this young.
  purpose: >-
    A sleep hormone sold as a supplement. Products often hold more or less than the label says.
  how_to_give: >-
    Try a steady bedtime routine first. Gummies look like candy and can choke a toddler, so lock
    them up.
  side_effects: Morning grogginess, nightmares and headache.
  when_to_call: >-
    Call Poison Control at 1-800-222-1222 if your child got into the bottle. Tell the doctor about
    snoring or pauses in breathing.
  sources:
    - title: 'The Philadelphia Inquirer: Is melatonin safe for children?'
      url: https://www.inquirer.com/health/melatonin-sleep-aid-children-safety-20220727.html
