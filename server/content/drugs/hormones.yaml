- rxcui: '8638'
  name: prednisolone
  category: Steroid
  brand_names: [Orapred, Prelone, Pediapred, Millipred, Veripred]
  synonyms: [prednisolone sodium phosphate, prednisolone sod phos]
  forms: [liquid, tablet]
  strengths: [15 mg/5 mL, 5 mg/5 mL, 10 mg/5 mL, 20 mg/5 mL, 25 mg/5 mL]
  strength_warning: >-
    The liquids differ up to five times in strength. Use the amount on this bottle’s label.
  purpose: Calms swelling in asthma flares, croup, and kidney or immune conditions.
  how_to_give: >-
    Give with food, and follow the bitter taste with something cold. After a long course it must be
    reduced slowly.
  side_effects: Hunger, moodiness and poor sleep. Long use slows growth and weakens immunity.
  when_to_call: >-
    Call the doctor for a vomited dose, a fever, black stools or contact with chickenpox.
  sources:
    - title: 'Kaiser Permanente: Oral corticosteroids for children'
      url: https://healthy.kaiserpermanente.org/health-wellness/health-encyclopedia/he.oral-corticosteroids-for-children-care-instructions.abq2135

- rxcui: '8640'
  name: prednisone
  category: Steroid
  brand_names: [Deltasone, Prednisone Intensol, Rayos]
  forms: [tablet, liquid]
  strengths: [5 mg/5 mL, 5 mg/mL concentrate, 5 mg tablet]
  strength_warning: >-
    The concentrate is five times as strong as the regular liquid. Prednisolone is a different
    liquid with different strengths.
  purpose: Quiets the immune system after a transplant, and in leukemia or kidney disease.
  how_to_give: >-
    Give with breakfast if it is once a day, and follow any taper exactly. Ask before live vaccines.
  side_effects: A round face, a big appetite, mood swings and higher blood pressure.
  when_to_call: Call the team right away for a fever, great thirst or doses that will not stay down.
  sources:
    - title: 'Kaiser Permanente: Oral corticosteroids for children'
      url: https://healthy.kaiserpermanente.org/health-wellness/health-encyclopedia/he.oral-corticosteroids-for-children-care-instructions.abq2135

- rxcui: '3264'
  name: dexamethasone
  category: Steroid
  brand_names: [Decadron, Dexamethasone Intensol]
  synonyms: [dex, dexamethasone sodium phosphate, croup steroid]
  forms: [liquid, tablet]
  strengths: [0.5 mg/5 mL, 1 mg/mL concentrate, 4 mg tablet]
  strength_warning: The concentrate is ten times as strong as the regular liquid.
  purpose: A long-acting steroid for croup and asthma flares, also used in leukemia treatment.
  how_to_give: >-
    A tablet can be crushed into a spoonful of applesauce. For croup, one dose often lasts through
    the worst nights.
  side_effects: A day or two of crankiness, hunger and poor sleep.
  when_to_call: >-
    Call 911 for a struggle to breathe or blue lips. Go to the ER for noisy breathing at rest.
  sources:
    - title: 'Kaiser Permanente: Oral corticosteroids for children'
      url: https://healthy.kaiserpermanente.org/health-wellness/health-encyclopedia/he.oral-corticosteroids-for-children-care-instructions.abq2135

- rxcui: '6902'
  name: methylprednisolone
  category: Steroid
  brand_names: [Medrol, Solu-Medrol]
  forms: [tablet, injection]
  strengths: [4 mg tablet, 40 mg vial]
  purpose: A steroid for severe inflammation or transplant rejection.
  how_to_give: Give tablets with food and avoid grapefruit. Do not end a long course suddenly.
  side_effects: Flushing, irritability, and higher blood sugar and blood pressure.
  when_to_call: Call the team for a fever, severe belly pain or black stools.
  sources:
    - title: 'Kaiser Permanente: Oral corticosteroids for children'
      url: https://healthy.kaiserpermanente.org/health-wellness/health-encyclopedia/he.oral-corticosteroids-for-children-care-instructions.abq2135

- rxcui: '5492'
  name: hydrocortisone
  category: Steroid
  brand_names: [Cortizone-10, Cortaid, Aquaphor Itch Relief, Cortef, Alkindi Sprinkle, Solu-Cortef]
  synonyms: [cortisone cream, hydrocortisone acetate, HC, anti-itch cream]
  forms: [cream, ointment, tablet, capsule, injection]
  strengths: [0.5% cream, 1% cream, 2.5% ointment, 5 mg tablet, 0.5 mg sprinkle capsule]
  interaction_note: >-
    This does not apply to hydrocortisone cream. Never skip a dose that is for adrenal disease.
  age_limits:
    - under_months: 24
      level: ask_doctor
      message: Ask the doctor before using the store cream under 2 years or on diaper rash.
  purpose: >-
    On the skin, a mild steroid for eczema and bites. By mouth, it replaces a vital hormone when the
    adrenal glands cannot make it.
  how_to_give: >-
    Spread cream thinly, away from the eyes. For adrenal disease, never miss a dose and follow the
    sick-day plan.
  side_effects: >-
    Weeks of cream can thin the skin. Too much by mouth causes weight gain and slow growth.
  when_to_call: >-
    Call the doctor if a rash oozes or lasts a week. If a child with adrenal disease keeps vomiting
    or is limp, give the emergency shot and call 911.
  sources:
    - title: 'DailyMed: Hydrocortisone 1% cream label'
      url: https://dailymed.nlm.nih.gov/dailymed/drugInfo.cfm?setid=a36b9275-fc3f-106a-e053-2a95a90a3beb

- rxcui: '4452'
  name: fludrocortisone
  category: Hormone
  brand_names: [Florinef]
  synonyms: [fludrocortisone acetate]
  forms: [tablet]
  strengths: [0.1 mg tablet]
  purpose: Helps the body keep salt in adrenal conditions such as CAH.
  how_to_give: Crush it into a few drops of milk, and give any prescribed salt too.
  side_effects: Puffiness and high blood pressure if the amount is too high.
  when_to_call: Call the hormone team right away for vomiting, poor feeding or fewer wet diapers.

- rxcui: '10582'
  name: levothyroxine
  category: Hormone
  brand_names: [Synthroid, Levoxyl, Unithroid, Tirosint-SOL, Euthyrox, Thyquidity]
  synonyms: [L-thyroxine, thyroxine, T4, levothyroxine sodium, thyroid medicine]
  forms: [tablet, liquid]
  strengths: [25 mcg tablet, 50 mcg tablet, 25 mcg/mL]
  purpose: Replaces thyroid hormone, which a baby’s brain needs to grow.
  how_to_give: >-
    Crush the tablet into a little breast milk or water, never a full bottle. Give it the same way
    daily, apart from soy, iron, calcium and gas drops.
  side_effects: Almost none at the right amount. Too much causes sweating, poor sleep and diarrhea.
  when_to_call: Call the doctor for a racing heart, or for new sleepiness and constipation.
  sources:
    - title: 'Mass General for Children: How to give levothyroxine to your baby'
      url: https://www.massgeneral.org/children/hypothyroidism/how-to-give-levothyroxine-to-your-baby

- rxcui: '3251'
  name: desmopressin
  category: Hormone
  brand_names: [DDAVP]
  synonyms: [desmopressin acetate]
  forms: [tablet, nasal, injection]
  strengths: [0.1 mg tablet, 4 mcg/mL injection]
  purpose: Helps the kidneys hold water in diabetes insipidus, and treats some bleeding disorders.
  how_to_give: Follow the team’s fluid plan closely, and never repeat a dose that you are unsure of.
  side_effects: Too much water in the body lowers sodium.
  when_to_call: >-
    Call before the next dose for vomiting, puffiness or unusual sleepiness. Call 911 for a seizure.

- rxcui: '61148'
  name: somatropin
  category: Hormone
  brand_names: [Genotropin, Norditropin, Humatrope, Omnitrope]
  synonyms: [growth hormone, HGH]
  forms: [injection]
  strengths: [5 mg/1.5 mL, 10 mg/1.5 mL]
  purpose: Replaces growth hormone, which also keeps a baby’s blood sugar steady.
  how_to_give: >-
    Inject under the skin in the evening, changing the spot daily. Do not shake or freeze the pen.
  side_effects: Redness at the spot and mild puffiness.
  when_to_call: Call the doctor for vomiting with a bulging soft spot, new snoring or a limp.

- rxcui: '86009'
  name: insulin lispro
  category: Blood sugar
  brand_names: [Humalog, Humalog Junior KwikPen, Admelog, Lyumjev]
  synonyms: [lispro, mealtime insulin, rapid-acting insulin]
  forms: [injection]
  strengths: [100 units/mL]
  strength_warning: >-
    Mealtime and long-acting insulin can look alike, and some babies use diluted insulin. Read the
    label every time.
  purpose: Fast-acting insulin that covers meals and corrects high blood sugar.
  how_to_give: >-
    Check blood sugar first and follow the diabetes team’s plan. Keep fast sugar and glucagon
    nearby.
  side_effects: Low blood sugar, which looks like paleness, sweating, crankiness or sleepiness.
  when_to_call: >-
    Give glucagon and call 911 for a seizure or a child who cannot swallow. Call the team right away
    for ketones or vomiting.
  sources:
    - title: 'MSD Manual: Diabetes in children'
      url: https://www.msdmanuals.com/uk/professional/pediatrics/endocrine-disorders-in-children/diabetes-mellitus-in-children-and-adolescents

- rxcui: '274783'
  name: insulin glargine
  category: Blood sugar
  brand_names: [Lantus, Basaglar, Semglee]
  synonyms: [glargine, long-acting insulin, basal insulin]
  forms: [injection]
  strengths: [100 units/mL]
  purpose: Background insulin that works for about a day.
  how_to_give: >-
    Give at the same time daily, and never mix it in a syringe with another insulin. It is still
    needed on sick days.
  side_effects: Stinging, and low blood sugar that can come overnight.
  when_to_call: >-
    Call the team at once if a dose was doubled or the pens were mixed up. Give glucagon and call
    911 if your child cannot be woken.
  sources:
    - title: 'MSD Manual: Diabetes in children'
      url: https://www.msdmanuals.com/uk/professional/pediatrics/endocrine-disorders-in-children/diabetes-mellitus-in-children-and-adolescents

- rxcui: '4832'
  name: glucagon
  category: Emergency medicine
  brand_names: [GlucaGen, Gvoke, Baqsimi]
  synonyms: [glucagon emergency kit]
  forms: [injection, nasal]
  strengths: [1 mg kit, 0.5 mg auto-injector, 3 mg nasal powder]
  strength_warning: >-
    The 1 mg kit holds more than most young children are prescribed. Ask the diabetes team ahead of
    time how much of it to give.
  purpose: Raises dangerously low blood sugar when a child cannot swallow.
  how_to_give: >-
    Give it as the emergency plan says and roll your child onto their side. Feed them once they are
    fully awake.
  side_effects: Vomiting is common.
  when_to_call: Call 911 whenever you use it.
  sources:
    - title: 'Mass General for Children: How to give glucagon'
      url: https://www.massgeneral.org/children/diabetes/how-to-give-glucagon.aspx

- rxcui: '3327'
  name: diazoxide
  category: Blood sugar
  brand_names: [Proglycem]
  forms: [liquid]
  strengths: [50 mg/mL]
  purpose: Keeps blood sugar up in babies who make too much insulin.
  how_to_give: >-
    Shake well and check blood sugar as the team taught you. It is often paired with a diuretic.
  side_effects: Extra body hair, poor appetite and fluid buildup.
  when_to_call: >-
    Go to the ER for fast breathing or bluish lips. Call the team for puffiness or low readings.

- rxcui: '51428'
  name: insulin aspart, human
  category: Blood sugar
  brand_names: [NovoLog, Fiasp, NovoRapid]
  synonyms: [insulin aspart, aspart]
  forms: [injection]
  strengths: [100 units/mL]
  strength_warning: >-
    Mealtime and long-acting insulin can look alike, and some babies use diluted insulin. Read the
    label every time.
  purpose: Fast-acting insulin that covers meals and corrects high blood sugar.
  how_to_give: >-
    Check blood sugar first and follow the diabetes team’s plan. Keep fast sugar and glucagon
    nearby.
  side_effects: Low blood sugar, which looks like paleness, sweating, crankiness or sleepiness.
  when_to_call: >-
    Give glucagon and call 911 for a seizure or a child who cannot swallow. Call the team right away
    for ketones or vomiting.
  sources:
    - title: 'MSD Manual: Diabetes in children'
      url: https://www.msdmanuals.com/uk/professional/pediatrics/endocrine-disorders-in-children/diabetes-mellitus-in-children-and-adolescents
