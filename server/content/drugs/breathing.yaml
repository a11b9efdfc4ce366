- rxcui: '435'
  name: albuterol
  category: Asthma and breathing
  is_common: true
  brand_names: [Ventolin, Ventolin HFA, ProAir, Proventil, AccuNeb]
  synonyms: [salbutamol, albuterol sulfate, albuterol HFA, rescue inhaler, breathing treatment]
  forms: [inhaled, liquid]
  strengths: [90 mcg/puff, 0.63 mg/3 mL, 1.25 mg/3 mL, 2.5 mg/3 mL (0.083%)]
  strength_warning: >-
    Nebulizer vials come in three strengths, and the 0.5% concentrate must be diluted first.
  purpose: A rescue medicine that opens tight airways within minutes.
  how_to_give: >-
    Shake the inhaler and use a spacer with a snug mask, one puff at a time for about 6 breaths.
    With a nebulizer, keep the mask on the face.
  side_effects: A fast heartbeat, shakiness and a burst of energy.
  when_to_call: >-
    Call 911 for blue lips or a struggle to breathe. Call the doctor right away if it is needed more
    often than every 4 hours.
  sources:
    - title: 'Kaiser Permanente: Short-acting bronchodilators for children'
      url: https://healthy.kaiserpermanente.org/health-wellness/health-encyclopedia/he.Bronchodilator--Short-Acting--for-Children-Care-Instructions.zx4728

- rxcui: '237159'
  name: levalbuterol
  category: Asthma and breathing
  brand_names: [Xopenex, Xopenex HFA]
  synonyms: [levosalbutamol]
  forms: [inhaled]
  strengths: [0.31 mg/3 mL, 0.63 mg/3 mL, 1.25 mg/3 mL, 45 mcg/puff]
  purpose: A form of albuterol for quick relief of wheezing.
  how_to_give: >-
    Use it in place of albuterol, not as well. Keep vials in their foil, and discard any that are
    not colorless.
  side_effects: Jitters and a quick pulse.
  when_to_call: >-
    Call 911 if breathing is still hard after a treatment. Call the doctor if relief lasts under 4
    hours.
  sources:
    - title: 'Kaiser Permanente: Short-acting bronchodilators for children'
      url: https://healthy.kaiserpermanente.org/health-wellness/health-encyclopedia/he.Bronchodilator--Short-Acting--for-Children-Care-Instructions.zx4728

- rxcui: '7213'
  name: ipratropium
  category: Asthma and breathing
  brand_names: [Atrovent]
  synonyms: [ipratropium bromide]
  forms: [inhaled, nasal]
  strengths: [0.5 mg/2.5 mL (0.02%), 17 mcg/puff]
  purpose: Relaxes the airways and dries secretions, often along with albuterol.
  how_to_give: Fit the mask closely so that the mist stays out of the eyes.
  side_effects: A dry mouth, and a wide pupil if it reaches an eye.
  when_to_call: >-
    Call the doctor for a painful red eye or trouble passing urine. Call 911 if breathing worsens.

- rxcui: '214199'
  name: albuterol / ipratropium
  ingredients: ['435', '7213']
  category: Asthma and breathing
  brand_names: [DuoNeb, Combivent]
  synonyms: [ipratropium-albuterol, iprat-albut]
  forms: [inhaled]
  strengths: [0.5 mg-3 mg/3 mL]
  purpose: Two airway openers in one nebulizer vial, for bad wheezing.
  how_to_give: It already contains albuterol, so count it as an albuterol treatment.
  side_effects: Shakiness, a fast pulse and a dry mouth.
  when_to_call: Call 911 if the ribs still pull in or the lips look blue after a treatment.

- rxcui: '19831'
  name: budesonide
  category: Asthma and breathing
  brand_names: [Pulmicort, Pulmicort Respules, Rhinocort]
  synonyms: [budesonide inhalation suspension]
  forms: [inhaled, nasal]
  strengths: [0.25 mg/2 mL, 0.5 mg/2 mL, 1 mg/2 mL]
  purpose: A daily inhaled steroid that prevents wheezing. It does not stop an attack.
  how_to_give: Use a jet nebulizer with a snug mask. Afterward, wash the face and offer a drink.
  side_effects: Thrush, hoarseness and slightly slower growth.
  when_to_call: >-
    Call the doctor for white patches in the mouth, or if the rescue medicine is needed more often.
  sources:
    - title: 'Allergy Frontiers: Risks and benefits of inhaled steroids in children'
      url: https://rd.springer.com/chapter/10.1007/978-4-431-99362-9_35

- rxcui: '41126'
  name: fluticasone
  category: Asthma and breathing
  brand_names:
    - Flovent
    - Flovent HFA
    - Flonase
    - Children’s Flonase
    - Flonase Sensimist
    - Cutivate
    - Flixotide
  synonyms: [fluticasone propionate, fluticasone furoate, fluticasone HFA]
  forms: [inhaled, nasal, cream]
  strengths: [44 mcg/puff, 110 mcg/puff, 27.5 mcg/spray, 50 mcg/spray, 0.05% cream]
  purpose: >-
    A steroid that prevents asthma as an inhaler, and calms allergies or eczema as a spray or cream.
  how_to_give: >-
    Use the inhaler daily with a spacer, then wipe the face and brush the teeth. Ask the doctor
    before using a nose spray under 4 years.
  side_effects: Thrush from the inhaler and nosebleeds from the spray. The doctor will track growth.
  when_to_call: Call the doctor for more night coughing, a rounder face or unusual tiredness.
  sources:
    - title: 'Allergy Frontiers: Risks and benefits of inhaled steroids in children'
      url: https://rd.springer.com/chapter/10.1007/978-4-431-99362-9_35

- rxcui: '1347'
  name: beclomethasone
  category: Asthma and breathing
  brand_names: [Qvar, Qnasl, Clenil]
  synonyms: [beclometasone, beclomethasone dipropionate]
  forms: [inhaled, nasal]
  strengths: [40 mcg/puff, 80 mcg/puff]
  purpose: An inhaled steroid that prevents asthma flares.
  how_to_give: >-
    The RediHaler needs a strong breath and cannot take a spacer, so ask whether your child can use
    it.
  side_effects: Thrush and a hoarse voice.
  when_to_call: Call the doctor if wheezing continues after a few weeks of daily use.
  sources:
    - title: 'Allergy Frontiers: Risks and benefits of inhaled steroids in children'
      url: https://rd.springer.com/chapter/10.1007/978-4-431-99362-9_35

- rxcui: '88249'
  name: montelukast
  category: Asthma and breathing
  brand_names: [Singulair]
  synonyms: [montelukast sodium]
  forms: [powder, chewable]
  strengths: [4 mg granules, 4 mg chewable]
  age_limits:
    - under_months: 6
      level: ask_doctor
      message: It is not labeled for babies under 6 months. Check with the doctor.
  purpose: A daily medicine that prevents asthma and allergy symptoms. It does not stop an attack.
  how_to_give: >-
    Mix the granules into a spoonful of cool breast milk, formula or applesauce and give within 15
    minutes.
  side_effects: >-
    It carries a boxed warning for mood and behavior changes, including nightmares and aggression.
  when_to_call: >-
    Call the doctor before the next dose for new night terrors, agitation or a change in
    personality.
  sources:
    - title: 'NHS Medicines Resources: FDA boxed warning for montelukast'
      url: https://www.medicinesresources.nhs.uk/fda-requires-stronger-warning-about-risk-of-neuropsychiatric-events-associated-with-asthma-and-allergy-medication-singulair-and-generic-montelukast.html

- rxcui: '1886'
  name: caffeine
  category: Premature baby care
  brand_names: [Cafcit, NoDoz, Vivarin]
  synonyms: [caffeine citrate]
  forms: [liquid, tablet]
  strengths: [20 mg/mL caffeine citrate]
  age_limits:
    - level: ask_doctor
      message: >-
        Give only the liquid prescribed for your baby. Caffeine pills and energy products are
        poisonous to young children.
  purpose: Prevents pauses in breathing in babies born early.
  how_to_give: Give at the same time each day from a new vial, and keep using any home monitor.
  side_effects: A fast heartbeat, jitters and spitting up.
  when_to_call: >-
    Call 911 for a pause in breathing with limpness or blue skin. Call the doctor right away for a
    swollen belly or bloody stool. Call Poison Control at 1-800-222-1222 at once after any amount
    that was not prescribed.

- rxcui: '10438'
  name: theophylline
  category: Asthma and breathing
  brand_names: [Elixophyllin, Theo-24]
  forms: [liquid]
  strengths: [80 mg/15 mL]
  purpose: An older medicine for asthma or pauses in breathing.
  how_to_give: >-
    The safe range is narrow, so keep blood test visits. A fever or a new medicine can raise the
    level.
  side_effects: Nausea, poor sleep and a fast pulse.
  when_to_call: >-
    Call before the next dose for repeated vomiting or a lasting fever. Call 911 for a seizure. Call
    Poison Control at 1-800-222-1222 at once after any amount that was not prescribed.
  sources:
    - title: 'University of Maryland: Medicines that are dangerous to children in small amounts'
      url: https://em.umaryland.edu/educational_pearls/3065/

- rxcui: '337623'
  name: dornase alfa
  category: Cystic fibrosis
  brand_names: [Pulmozyme]
  synonyms: [DNase]
  forms: [inhaled]
  strengths: [2.5 mg/2.5 mL]
  purpose: Thins the sticky lung mucus of cystic fibrosis.
  how_to_give: >-
    Keep it in the fridge in its foil, and never mix it with another medicine in the nebulizer.
  side_effects: Hoarseness, a sore throat and red eyes.
  when_to_call: Call the CF team for more coughing, a fever or blood in the mucus.

- rxcui: '1243041'
  name: ivacaftor
  category: Cystic fibrosis
  brand_names: [Kalydeco]
  forms: [powder]
  strengths: [5.8 mg packet, 13.4 mg packet, 25 mg packet, 50 mg packet, 75 mg packet]
  purpose: Helps the faulty protein work in some kinds of cystic fibrosis.
  how_to_give: >-
    Stir the granules into a spoonful of soft food or milk and give with a fatty feeding. Avoid
    grapefruit.
  side_effects: Rash and raised liver tests. Eye exams check for cataracts.
  when_to_call: Call the CF team for yellow eyes, dark urine or ongoing vomiting.

- rxcui: '2257010'
  name: elexacaftor / ivacaftor / tezacaftor
  ingredients: ['2256951', '1243041', '1999382']
  category: Cystic fibrosis
  brand_names: [Trikafta, Kaftrio]
  synonyms: [ETI]
  forms: [powder]
  strengths: [80 mg-40 mg-60 mg packet, 100 mg-50 mg-75 mg packet]
  age_limits:
    - under_months: 24
      level: ask_doctor
      message: It is labeled from 2 years. Follow the CF team’s plan for a younger child.
  purpose: Three medicines that treat the cause of the most common kind of cystic fibrosis.
  how_to_give: >-
    The morning and evening packets differ, so check the color. Give each with fatty food.
  side_effects: Rash, diarrhea, changes in sleep or mood, and sometimes serious liver injury.
  when_to_call: Call the CF team before the next dose for yellow eyes, belly pain or dark urine.

- rxcui: '2256951'
  name: elexacaftor
  category: Cystic fibrosis
  forms: [powder]
  strengths: [80 mg in Trikafta, 100 mg in Trikafta]
  purpose: >-
    The part of Trikafta that helps the CF protein reach the cell surface. It is not sold alone.
  how_to_give: It is in the morning packet only.
  side_effects: Rash and raised liver tests.
  when_to_call: Call the CF team for yellow skin or a spreading rash.

- rxcui: '1999382'
  name: tezacaftor
  category: Cystic fibrosis
  forms: [powder]
  strengths: [40 mg in Trikafta, 50 mg in Trikafta]
  purpose: The part of Trikafta that helps the CF protein fold properly. It is not sold alone.
  how_to_give: Give the packet with fat, such as whole milk or avocado.
  side_effects: Headache and nausea.
  when_to_call: Call the CF team before starting an antifungal or a seizure medicine.

- rxcui: '392491'
  name: amylase / lipase / protease
  # ingredients is omitted so that the interaction check treats this mixture as a single drug.
  category: Cystic fibrosis
  brand_names: [Creon, Zenpep, Pancreaze, Pertzye]
  synonyms: [pancrelipase, pancreatic enzymes]
  forms: [capsule]
  strengths: ['3,000 units lipase', '5,000 units lipase', '6,000 units lipase']
  purpose: Enzymes that digest food when the pancreas cannot.
  how_to_give: >-
    Sprinkle the beads on a little applesauce just before each feeding. Do not crush them or put
    them in a bottle, and check that none stay in the mouth.
  side_effects: A sore mouth or bottom, and constipation.
  when_to_call: >-
    Call the care team for greasy stools or poor weight gain, and right away for a swollen, painful
    belly.
