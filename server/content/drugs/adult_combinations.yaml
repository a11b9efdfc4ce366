- rxcui: '818102'
  name: acetaminophen / ibuprofen
  ingredients: ['161', '5640']
  category: Adult medicine
  brand_names: [Advil Dual Action, Motrin Dual Action]
  forms: [tablet]
  strengths: [250 mg-125 mg tablet]
  age_limits:
    - under_months: 144
      level: do_not_give
      message: Do not give under 12 years. It holds two pain relievers in amounts made for adults.
  purpose: Two pain relievers in one tablet for adults.
  how_to_give: Never split a tablet for a child. Ask the doctor about a children’s liquid.
  side_effects: Vomiting, stomach bleeding, and liver or kidney damage.
  when_to_call: >-
    Call Poison Control at 1-800-222-1222 right away if your child swallowed any, even if they look
    well. Call 911 for a seizure, trouble breathing or a child who is hard to wake.

- rxcui: '644895'
  name: diphenhydramine / ibuprofen
  ingredients: ['3498', '5640']
  category: Adult medicine
  brand_names: [Advil PM, Motrin PM]
  synonyms: [ibuprofen PM]
  forms: [capsule, tablet]
  strengths: [25 mg-200 mg capsule]
  age_limits:
    - under_months: 144
      level: do_not_give
      message: Do not give under 12 years. It holds adult amounts of a pain reliever and a sedative.
  purpose: An adult nighttime pain medicine.
  how_to_give: Store it apart from your child’s ibuprofen, so that nobody grabs it in the dark.
  side_effects: Deep sleepiness or agitation, a racing heart and vomiting.
  when_to_call: >-
    Call Poison Control at 1-800-222-1222 right away if your child swallowed any, even if they look
    well. Call 911 for a seizure, trouble breathing or a child who is hard to wake.

- rxcui: '214652'
  name: ibuprofen / pseudoephedrine
  ingredients: ['5640', '8896']
  category: Adult medicine
  brand_names: [Advil Cold and Sinus]
  forms: [tablet, capsule]
  strengths: [200 mg-30 mg tablet]
  age_limits:
    - under_months: 144
      level: do_not_give
      message: Do not give under 12 years. Each tablet holds an adult amount of decongestant.
  purpose: Ibuprofen with a decongestant, for adults.
  how_to_give: >-
    If the doctor advised Advil, choose a box with ibuprofen as its only active ingredient.
  side_effects: Jitters, a racing heart and stomach pain.
  when_to_call: >-
    Call Poison Control at 1-800-222-1222 right away if your child swallowed any, even if they look
    well. Call 911 for a seizure, trouble breathing or a child who is hard to wake.

- rxcui: '214565'
  name: fexofenadine / pseudoephedrine
  ingredients: ['87636', '8896']
  category: Adult medicine
  brand_names: [Allegra-D]
  synonyms: [fexofenadine-D]
  forms: [tablet]
  strengths: [60 mg-120 mg tablet, 180 mg-240 mg tablet]
  age_limits:
    - under_months: 144
      level: do_not_give
      message: Do not give under 12 years. Each tablet holds an adult amount of decongestant.
  purpose: Allegra with a slow-release decongestant, for adults.
  how_to_give: If the doctor advised Allegra, use the plain children’s liquid.
  side_effects: Hours of agitation, a racing heart and high blood pressure.
  when_to_call: >-
    Call Poison Control at 1-800-222-1222 right away if your child swallowed any, even if they look
    well. Call 911 for a seizure, trouble breathing or a child who is hard to wake.

- rxcui: '214444'
  name: codeine / promethazine
  ingredients: ['2670', '8745']
  category: Cough and cold
  brand_names: [Phenergan with Codeine]
  synonyms: [promethazine with codeine]
  forms: [liquid]
  strengths: [6.25 mg-10 mg/5 mL]
  age_limits:
    - under_months: 216
      level: do_not_give
      message: Never give under 18 years. The codeine in it can slow or stop a child’s breathing.
  purpose: An adult prescription cough syrup with an opioid and a sedative.
  how_to_give: It is sweet, so lock it up, and return leftovers to a pharmacy take-back box.
  side_effects: Deep sleep and slow breathing, even from a small amount.
  when_to_call: >-
    Call 911 for slow breathing, blue lips or a child who is hard to wake, and give naloxone if you
    have it. Call Poison Control at 1-800-222-1222 at once after any amount that was not prescribed.
  sources:
    - title: 'FDA: Opioid cough medicines are for adults only'
      url: https://www.fda.gov/drugs/drug-safety-and-availability/fda-drug-safety-communication-fda-requires-labeling-changes-prescription-opioid-cough-and-cold

- rxcui: '214442'
  name: codeine / guaifenesin
  ingredients: ['2670', '5032']
  category: Cough and cold
  brand_names: [Cheratussin AC, Virtussin AC, Robitussin AC]
  synonyms: [guaifenesin AC]
  forms: [liquid]
  strengths: [10 mg-100 mg/5 mL]
  age_limits:
    - under_months: 216
      level: do_not_give
      message: Never give under 18 years. The codeine in it can slow or stop a child’s breathing.
  purpose: An adult cough syrup. “AC” on the label means that it contains codeine.
  how_to_give: Never share it with a coughing child. Keep it locked up.
  side_effects: Sleepiness, vomiting and slow breathing.
  when_to_call: >-
    Call 911 for slow breathing, blue lips or a child who is hard to wake, and give naloxone if you
    have it. Call Poison Control at 1-800-222-1222 at once after any amount that was not prescribed.
  sources:
    - title: 'FDA: Opioid cough medicines are for adults only'
      url: https://www.fda.gov/drugs/drug-safety-and-availability/fda-drug-safety-communication-fda-requires-labeling-changes-prescription-opioid-cough-and-cold

- rxcui: '466584'
  name: acetaminophen / aspirin / caffeine
  ingredients: ['161', '1191', '1886']
  category: Adult medicine
  brand_names: [Excedrin, Excedrin Migraine, Goody’s Powder]
  forms: [tablet, powder]
  strengths: [250 mg-250 mg-65 mg tablet]
  age_limits:
    - level: do_not_give
      message: >-
        Do not give to a child. It contains aspirin, which can cause Reye syndrome, and caffeine.
  purpose: An adult headache medicine.
  how_to_give: For a child’s pain, ask about plain acetaminophen.
  side_effects: Vomiting, fast breathing, a racing heart and liver damage.
  when_to_call: >-
    Call Poison Control at 1-800-222-1222 right away if your child swallowed any that a doctor did
    not advise, even if they look well. Call 911 for a seizure, trouble breathing or a child who is
    hard to wake.

- rxcui: '214181'
  name: acetaminophen / diphenhydramine
  ingredients: ['161', '3498']
  category: Adult medicine
  brand_names: [Tylenol PM]
  synonyms: [acetaminophen PM]
  forms: [tablet]
  strengths: [500 mg-25 mg tablet]
  age_limits:
    - under_months: 144
      level: do_not_give
      message: Do not give under 12 years. It holds adult amounts of a pain reliever and a sedative.
  purpose: An adult nighttime pain medicine.
  how_to_give: Store it apart from your child’s Tylenol, so that nobody grabs it in the dark.
  side_effects: Deep sleepiness or agitation, then possible liver damage.
  when_to_call: >-
    Call Poison Control at 1-800-222-1222 right away if your child swallowed any that a doctor did
    not advise, even if they look well. Call 911 for a seizure, trouble breathing or a child who is
    hard to wake.

- rxcui: '352367'
  name: cetirizine / pseudoephedrine
  ingredients: ['20610', '8896']
  category: Adult medicine
  brand_names: [Zyrtec-D]
  synonyms: [cetirizine-D]
  forms: [tablet]
  strengths: [5 mg-120 mg tablet]
  age_limits:
    - under_months: 144
      level: do_not_give
      message: Do not give under 12 years. Each tablet holds an adult amount of decongestant.
  purpose: Zyrtec with a 12-hour decongestant, for adults.
  how_to_give: If the doctor advised Zyrtec, use the plain children’s liquid.
  side_effects: Sleeplessness, tremor and a pounding heart.
  when_to_call: >-
    Call Poison Control at 1-800-222-1222 right away if your child swallowed any that a doctor did
    not advise, even if they look well. Call 911 for a seizure, trouble breathing or a child who is
    hard to wake.

- rxcui: '214682'
  name: loratadine / pseudoephedrine
  ingredients: ['28889', '8896']
  category: Cough and cold
  brand_names: [Claritin-D, Alavert D-12]
  synonyms: [loratadine-D]
  forms: [tablet]
  strengths: [5 mg-120 mg tablet, 10 mg-240 mg tablet]
  age_limits:
    - under_months: 144
      level: do_not_give
      message: Do not give under 12 years. Each tablet holds an adult amount of decongestant.
  purpose: An adult allergy tablet with a slow-release decongestant.
  how_to_give: >-
    Do not cut or crush it for a child. Plain children’s loratadine is a different product.
  side_effects: Hours of agitation, a racing heart and high blood pressure.
  when_to_call: >-
    Call Poison Control at 1-800-222-1222 right away if your child swallowed any that a doctor did
    not advise, even if they look well. Call 911 for a seizure, trouble breathing or a child who is
    hard to wake.
