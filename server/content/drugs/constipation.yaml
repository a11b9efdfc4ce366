- rxcui: '221147'
  name: polyethylene glycol 3350
  category: Constipation
  brand_names: [MiraLAX, ClearLax, GlycoLax, GaviLAX, Purelax, RestoraLAX]
  synonyms: [PEG 3350, PEG, macrogol, polyethylene glycol]
  forms: [powder]
  strengths: [17 g per capful]
  age_limits:
    - level: ask_doctor
      message: >-
        The label is for adults. Doctors often advise it for toddlers, so ask for your child’s
        amount.
  purpose: Softens stool by holding water in it. It takes 1 to 3 days to work.
  how_to_give: >-
    Stir it into a drink until it has fully dissolved. Do not mix it with a starch thickener, which
    it turns thin.
  side_effects: Gas and runny stools.
  when_to_call: >-
    Call the doctor for vomiting, a swollen belly, blood in the stool, or no stool after 3 days.
  sources:
    - title: 'Boston Children’s: Options for treating constipation'
      url: https://www.childrenshospital.org/centers-and-services/departments/gastroenterology-hepatology-and-nutrition/for-doctors-and-clinicians/clinical-consult-options-for-treating-constipation

- rxcui: '6218'
  name: lactulose
  category: Constipation
  brand_names: [Constulose, Enulose, Generlac, Kristalose, Duphalac]
  forms: [liquid]
  strengths: [10 g/15 mL]
  purpose: A sweet syrup that softens stool. In liver disease it lowers ammonia.
  how_to_give: Give it plain or in milk, and clean the teeth afterward. Allow 2 days for it to work.
  side_effects: Gas and cramps in the first days.
  when_to_call: Call the doctor for watery diarrhea, vomiting or a hard belly.
  sources:
    - title: 'Medscape: Medicines for constipation in children'
      url: https://emedicine.medscape.com/article/928185-medication

- rxcui: '4910'
  name: glycerin
  category: Constipation
  brand_names:
    - Pedia-Lax Glycerin Suppositories
    - Pedia-Lax Liquid Glycerin
    - Fleet Glycerin Suppositories
    - Babylax
  synonyms: [glycerol, glycerine, glycerin suppository]
  forms: [suppository]
  strengths: [1 g suppository, 1.2 g suppository, 2.8 g liquid suppository]
  age_limits:
    - under_months: 24
      level: ask_doctor
      message: Ask the doctor before using it under 2 years.
  dose_limits:
    max_doses_per_day: 1
  purpose: Helps a hard stool pass, usually within an hour.
  how_to_give: >-
    Lay your child on their side, slide it in gently and hold the buttocks together briefly. It is
    for occasional use.
  side_effects: Brief burning or cramping.
  when_to_call: Call the doctor for bleeding, no stool afterward, or constipation in a newborn.
  sources:
    - title: 'DailyMed: Children’s glycerin suppository label'
      url: https://dailymed.nlm.nih.gov/dailymed/drugInfo.cfm?setid=3d0566a1-57a5-6a31-e054-00144ff88e88

- rxcui: '36387'
  name: sennosides, USP
  category: Constipation
  brand_names: [Senokot, Senokot Kids, Ex-Lax, Fletcher’s Laxative]
  synonyms: [senna, sennosides, senna syrup]
  forms: [liquid, chewable]
  strengths: [8.8 mg/5 mL, 15 mg chocolate piece]
  age_limits:
    - level: ask_doctor
      message: Ask the doctor first. Some syrups are labeled from 2 years, and others only from 12.
  purpose: Makes the bowel squeeze, which helps a child who holds stool in.
  how_to_give: >-
    Time it so that the stool comes while your child is awake, and change the diaper promptly.
  side_effects: Cramps. Stool left against the skin can cause blisters like a burn.
  when_to_call: Call the doctor for blisters, severe belly pain or ongoing diarrhea.
  sources:
    - title: 'DailyMed: Senna liquid label'
      url: https://dailymed.nlm.nih.gov/dailymed/drugInfo.cfm?setid=876c7fbd-5ec1-46be-b42c-5179a2d6c2dc

- rxcui: '82003'
  name: docusate
  category: Constipation
  brand_names: [Colace, Pedia-Lax Liquid Stool Softener, Dulcolax Stool Softener]
  synonyms: [docusate sodium, stool softener, DSS]
  forms: [liquid]
  strengths: [50 mg/15 mL, 50 mg/5 mL]
  strength_warning: The adult liquid is three times as strong as the children’s.
  age_limits:
    - under_months: 24
      level: ask_doctor
      message: Ask the doctor before giving it under 2 years.
  purpose: A mild stool softener.
  how_to_give: Mix it into milk or juice, because it is bitter and can sting the throat.
  side_effects: Mild cramps and loose stools.
  when_to_call: Call the doctor for rectal bleeding, or if it is needed for over a week.

- rxcui: '1596'
  name: bisacodyl
  category: Constipation
  brand_names: [Dulcolax, Fleet Bisacodyl]
  forms: [suppository, tablet]
  strengths: [5 mg tablet, 10 mg suppository]
  strength_warning: >-
    Some Dulcolax products are a different medicine. Check the active ingredient on the box.
  age_limits:
    - under_months: 72
      level: ask_doctor
      message: The label starts at 6 years. Use it only if the doctor tells you to.
  purpose: A strong laxative used in some bowel programs.
  how_to_give: Tablets must not be crushed or chewed, so young children are given a suppository.
  side_effects: Cramping and a sore bottom.
  when_to_call: Call the doctor for severe pain, vomiting or bleeding.

- rxcui: '6581'
  name: magnesium hydroxide
  category: Constipation
  brand_names:
    - Phillips’ Milk of Magnesia
    - Pedia-Lax Chewable Tablets
    - Dulcolax Kids Soft Chews
    - Dulcolax Liquid
  synonyms: [milk of magnesia, MOM]
  forms: [liquid, chewable]
  strengths: [400 mg/5 mL, 400 mg chewable]
  age_limits:
    - under_months: 24
      level: ask_doctor
      message: Ask the doctor first under 2 years. Magnesium can build up in a baby.
  purpose: Draws water into the bowel to ease constipation.
  how_to_give: Shake well and follow with a drink. Ask first if your child has kidney disease.
  side_effects: Diarrhea and cramps.
  when_to_call: >-
    Call 911 for floppiness with slow breathing. Call the doctor if there is no stool by the next
    day.
  sources:
    - title: 'Medscape: Medicines for constipation in children'
      url: https://emedicine.medscape.com/article/928185-medication

- rxcui: '6972'
  name: mineral oil
  category: Constipation
  brand_names: [Kondremul, Fleet Mineral Oil]
  synonyms: [liquid paraffin, baby oil]
  forms: [liquid, enema]
  strengths: [100% oil]
  age_limits:
    - under_months: 12
      level: do_not_give
      message: Never give it by mouth under 1 year. It can slip into the lungs and cause pneumonia.
    - under_months: 72
      level: ask_doctor
      message: Ask the doctor before giving it by mouth under 6 years.
  purpose: Lubricates stool. On the scalp, it loosens cradle cap.
  how_to_give: >-
    Never force it, or give it to a child who is lying down or has reflux or swallowing trouble.
    Keep baby oil out of reach.
  side_effects: Oily leaks in the diaper.
  when_to_call: >-
    Call Poison Control at 1-800-222-1222 if your child coughs or chokes on it, and 911 for trouble
    breathing.

- rxcui: '36709'
  name: sodium phosphate
  category: Constipation
  brand_names: [Fleet Enema, Pedia-Lax Enema]
  synonyms: [saline enema, saline laxative enema, sodium phosphates, phosphate enema]
  forms: [enema]
  strengths: [9.5 g-3.5 g/59 mL children’s enema]
  strength_warning: >-
    The adult enema holds twice as much as the children’s, and even a whole children’s bottle is too
    much for a toddler.
  age_limits:
    - under_months: 24
      level: do_not_give
      message: Never use the enema under 2 years. It can cause deadly changes in blood salts.
    - under_months: 72
      level: ask_doctor
      message: Ask the doctor before using it under 6 years.
  dose_limits:
    min_interval_hours: 24
    max_doses_per_day: 1
  purpose: >-
    An enema for severe constipation. Although the box says “saline,” it is not plain salt water.
  how_to_give: >-
    Never give a second enema within 24 hours, even if the first did not work. Avoid it with kidney
    or bowel disease.
  side_effects: Cramps, dehydration and low calcium.
  when_to_call: >-
    Call the doctor right away if no liquid comes out in 30 minutes. Call 911 for spasms or unusual
    sleepiness.
  sources:
    - title: 'NDC List: Sodium phosphate enema label'
      url: https://ndclist.com/ndc/11673-222/label
