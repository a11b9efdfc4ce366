- rxcui: '8591'
  name: potassium chloride
  category: Kidney and electrolytes
  brand_names: [Klor-Con, K-Tab, Pokonza]
  synonyms: [KCl, potassium, potassium supplement]
  forms: [liquid, powder]
  strengths: [20 mEq/15 mL (10%), 40 mEq/15 mL (20%)]
  strength_warning: >-
    The 20% liquid is twice as strong as the 10%. Too much potassium can stop the heart.
  purpose: Replaces potassium lost through diuretics or kidney conditions.
  how_to_give: Always dilute it as the label says and give with a feeding.
  side_effects: Nausea, stomachache and diarrhea.
  when_to_call: >-
    Call the doctor right away for weakness, less urine or black stools. Call Poison Control at
    1-800-222-1222 after an extra dose.

- rxcui: '91198'
  name: citric acid / sodium citrate
  # ingredients is omitted so that the interaction check treats this mixture as a single drug.
  category: Kidney and electrolytes
  brand_names: [Bicitra, Oracit, Cytra-2]
  synonyms: [sodium citrate, Shohl’s solution, sod citrate-citric acid]
  forms: [liquid]
  strengths: [500 mg-334 mg/5 mL]
  purpose: Corrects acid buildup from kidney disease, so that a child can grow.
  how_to_give: Dilute it in water and give after a feeding. Chilling improves the taste.
  side_effects: Loose stools and puffiness.
  when_to_call: Call the kidney team for fast breathing, twitching or repeated vomiting.

- rxcui: '54993'
  name: potassium citrate
  category: Kidney and electrolytes
  brand_names: [Urocit-K, Cytra-K, Polycitra-K]
  synonyms: [K citrate]
  forms: [liquid, tablet]
  strengths: ['1,100 mg/5 mL with citric acid']
  purpose: Prevents kidney stones and corrects acid in the blood.
  how_to_give: Dilute the liquid well and give with food.
  side_effects: Stomach upset and high potassium.
  when_to_call: Call the kidney team right away for weakness, an uneven pulse or dehydration.

- rxcui: '36676'
  name: sodium bicarbonate
  category: Kidney and electrolytes
  synonyms: [baking soda, bicarb, NaHCO3]
  forms: [tablet, liquid]
  strengths: [325 mg tablet, 650 mg tablet]
  age_limits:
    - level: ask_doctor
      message: Give only if prescribed. Baking soda as a home remedy can poison a baby.
  purpose: Corrects acid buildup in kidney or metabolic disease.
  how_to_give: Dissolve it as the pharmacy showed you, and do not give it on a very full stomach.
  side_effects: Gas, burping and puffiness.
  when_to_call: Call the doctor right away for twitching, unusual irritability or slow breathing.

- rxcui: '42955'
  name: levocarnitine
  category: Metabolic conditions
  brand_names: [Carnitor]
  synonyms: [L-carnitine, carnitine]
  forms: [liquid]
  strengths: [1 g/10 mL]
  purpose: >-
    Helps the body turn fat into energy in some metabolic conditions, or during valproate treatment.
  how_to_give: Give slowly with or after feedings, spread through the day.
  side_effects: Diarrhea and a fishy body smell.
  when_to_call: >-
    Follow the emergency plan and call the metabolic team if your child is vomiting or not eating.

- rxcui: '324042'
  name: hydrochlorothiazide / spironolactone
  ingredients: ['5487', '9997']
  category: Diuretic
  brand_names: [Aldactazide]
  synonyms: [spironolactone-HCTZ]
  forms: [liquid, tablet]
  strengths: [25 mg-25 mg tablet, Liquid made by the pharmacy]
  purpose: Two diuretics that clear extra fluid in heart disease or the lung disease of prematurity.
  how_to_give: Shake well, confirm the mL at every refill and keep the visits for blood salt tests.
  side_effects: More wet diapers, and changes in sodium and potassium.
  when_to_call: Call before the next dose for vomiting, diarrhea, weakness or fewer wet diapers.

- rxcui: '33910'
  name: isradipine
  category: Heart and blood pressure
  brand_names: [DynaCirc]
  forms: [liquid, capsule]
  strengths: [2.5 mg capsule, Liquid made by the pharmacy]
  purpose: Lowers high blood pressure quickly, often in children with kidney disease.
  how_to_give: Shake well, check blood pressure as the team taught you and avoid grapefruit.
  side_effects: Flushing, a fast pulse and headache.
  when_to_call: >-
    Call Poison Control at 1-800-222-1222 at once after any amount that was not prescribed. Call 911
    for fainting or limpness.
