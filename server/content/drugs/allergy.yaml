- rxcui: '20610'
  name: cetirizine
  category: Allergy
  is_common: true
  brand_names: [Zyrtec, Children’s Zyrtec, Aller-Tec, Wal-Zyr, Reactine]
  synonyms: [cetirizine HCl, all day allergy]
  forms: [liquid, chewable]
  strengths: [5 mg/5 mL, 2.5 mg chewable]
  age_limits:
    - under_months: 24
      level: ask_doctor
      message: >-
        Ask the doctor first. The store label starts at 2 years, though doctors use it from 6
        months.
  purpose: A long-acting antihistamine for hives, itching and hay fever.
  how_to_give: >-
    Give at the same time each day, in the evening if it makes your child sleepy. It never replaces
    epinephrine in a serious reaction.
  side_effects: Mild drowsiness, crankiness or a dry mouth.
  when_to_call: >-
    Call 911 if hives come with vomiting, wheezing or a swollen tongue. Call the doctor if hives
    last more than a few days.
  sources:
    - title: 'DailyMed: Children’s cetirizine solution label'
      url: https://dailymed.nlm.nih.gov/dailymed/lookup.cfm?setid=cb47e536-8eed-4a32-b9c2-e8535fb93886&version=1

- rxcui: '356887'
  name: levocetirizine
  category: Allergy
  brand_names: [Xyzal, Children’s Xyzal]
  synonyms: [levocetirizine dihydrochloride]
  forms: [liquid]
  strengths: [2.5 mg/5 mL]
  age_limits:
    - under_months: 24
      level: ask_doctor
      message: Ask the doctor first. The store label is not for children under 2 years.
  purpose: A close relative of cetirizine for hives and a runny, itchy nose.
  how_to_give: Give it in the evening. Tell the doctor first if your child has kidney disease.
  side_effects: Sleepiness, constipation or diarrhea.
  when_to_call: Call the doctor if your child has trouble passing urine or is unusually drowsy.

- rxcui: '28889'
  name: loratadine
  category: Allergy
  brand_names: [Claritin, Children’s Claritin, Alavert, Wal-itin]
  synonyms: [non-drowsy allergy]
  forms: [liquid, chewable]
  strengths: [5 mg/5 mL, 5 mg chewable]
  age_limits:
    - under_months: 24
      level: ask_doctor
      message: Ask the doctor first. The label starts at 2 years.
  purpose: >-
    An antihistamine for sneezing and itchy eyes that seldom causes sleepiness. It does not help
    colds.
  how_to_give: One dose lasts all day. Avoid Claritin-D, which adds a decongestant.
  side_effects: Occasional restlessness or a dry mouth.
  when_to_call: >-
    Call the doctor for wheezing or a racing heart. Call Poison Control at 1-800-222-1222 after an
    extra dose.
  sources:
    - title: 'DailyMed: Children’s loratadine liquid label'
      url: https://dailymed.nlm.nih.gov/dailymed/drugInfo.cfm?setid=63470a4b-f716-464c-9773-9b49277c0677

- rxcui: '275635'
  name: desloratadine
  category: Allergy
  brand_names: [Clarinex, Aerius]
  forms: [liquid, tablet]
  strengths: [2.5 mg/5 mL, 5 mg tablet]
  age_limits:
    - under_months: 6
      level: ask_doctor
      message: It is labeled from 6 months. Ask the doctor about a younger baby.
  purpose: A prescription antihistamine for year-round allergies and lasting hives.
  how_to_give: >-
    Measure with an oral syringe. Do not add loratadine, which the body turns into this medicine.
  side_effects: Diarrhea and fussiness.
  when_to_call: >-
    Call the doctor if hives keep returning. Call 911 if they come with trouble breathing.

- rxcui: '87636'
  name: fexofenadine
  category: Allergy
  brand_names: [Allegra, Children’s Allegra]
  synonyms: [fexofenadine HCl]
  forms: [liquid]
  strengths: [30 mg/5 mL]
  age_limits:
    - under_months: 24
      level: ask_doctor
      message: Ask the doctor first. The store label starts at 2 years.
  purpose: A non-drowsy antihistamine for hay fever and hives.
  how_to_give: >-
    Shake well and give with water. Apple, orange and grapefruit juice keep it from working.
  side_effects: Occasional vomiting or tiredness.
  when_to_call: Call the doctor if symptoms are no better in a week.
  sources:
    - title: 'DailyMed: Children’s fexofenadine suspension label'
      url: https://dailymed.nlm.nih.gov/dailymed/drugInfo.cfm?setid=3b6f4a4b-b1bd-4062-9e7f-571b836b1536

- rxcui: '3498'
  name: diphenhydramine
  category: Allergy
  brand_names:
    - Benadryl
    - Children’s Benadryl
    - Banophen
    - Wal-Dryl
    - Diphenhist
    - ZzzQuil
    - Unisom SleepGels
  synonyms: [diphenhydramine HCl, diphen]
  forms: [liquid, chewable, cream]
  strengths: [12.5 mg/5 mL, 12.5 mg chewable, 25 mg tablet]
  age_limits:
    - under_months: 24
      level: do_not_give
      message: >-
        Do not give under 2 years unless the doctor tells you to. It can cause deep sleepiness and
        seizures.
    - under_months: 72
      level: ask_doctor
      message: >-
        From 2 to 5 years, give it only if the doctor says so. Never use it to make a child sleep.
  purpose: An older, short-acting antihistamine for hives and allergic itching.
  how_to_give: >-
    Do not use the cream and the liquid together, and check cold medicines for the same ingredient.
    It never replaces epinephrine.
  side_effects: Drowsiness and a dry mouth. Some children become wild and restless instead.
  when_to_call: >-
    Call 911 for a seizure, trouble breathing or a child who is hard to wake. Call Poison Control at
    1-800-222-1222 after an extra dose.
  sources:
    - title: 'Kaiser Permanente: Children’s diphenhydramine'
      url: https://healthy.kaiserpermanente.org/health-wellness/drug-encyclopedia/drug.children's-allergy-diphenhydramine-12-5-mg-disintegrating-tablet.560949
    - title: 'DailyMed: Benadryl cream label'
      url: https://dailymed.nlm.nih.gov/dailymed/drugInfo.cfm?setid=a1c1b878-d58f-41ff-b7a8-477f28c52667

- rxcui: '5553'
  name: hydroxyzine
  category: Allergy
  brand_names: [Atarax, Vistaril]
  synonyms: [hydroxyzine HCl, hydroxyzine pamoate]
  forms: [liquid, tablet]
  strengths: [10 mg/5 mL]
  purpose: A prescription antihistamine for severe itching from eczema or hives.
  how_to_give: >-
    It is often given at bedtime. Tell the doctor about any heart rhythm problem in the family.
  side_effects: Sleepiness, a dry mouth and constipation.
  when_to_call: >-
    Call 911 for fainting, a seizure or a child who is hard to wake. Call Poison Control at
    1-800-222-1222 at once after any amount that was not prescribed.
  sources:
    - title: 'Clinical Pain Advisor: Hydroxyzine syrup'
      url: https://www.clinicalpainadvisor.com/drug/hydroxyzine-hcl-syrup/

- rxcui: '3013'
  name: cyproheptadine
  category: Allergy
  brand_names: [Periactin]
  synonyms: [cyproheptadine HCl, appetite stimulant]
  forms: [liquid, tablet]
  strengths: [2 mg/5 mL]
  age_limits:
    - under_months: 1
      level: do_not_give
      message: Do not give to newborn or premature babies. It can slow their breathing.
    - under_months: 24
      level: ask_doctor
      message: Under 2 years, give it only on a specialist’s advice.
  purpose: An antihistamine mostly used to improve appetite or prevent bouts of vomiting.
  how_to_give: Follow any schedule of days on and days off, which keeps it working.
  side_effects: Sleepiness at first, hunger and irritability.
  when_to_call: Call the doctor right away for agitation, hot flushed skin or trouble passing urine.

- rxcui: '3992'
  name: epinephrine
  category: Emergency medicine
  brand_names: [EpiPen Jr, EpiPen, Auvi-Q, Adrenaclick, neffy]
  synonyms: [adrenaline, epi, epi pen, epinephrine auto-injector]
  forms: [injection, nasal]
  strengths: [0.1 mg auto-injector, 0.15 mg auto-injector, 0.3 mg auto-injector]
  strength_warning: >-
    Injectors come in different strengths by weight. Ask at each checkup whether your child has
    outgrown theirs.
  purpose: >-
    The rescue medicine for a severe allergic reaction. **No other medicine is a reason to hold it
    back.**
  how_to_give: >-
    Hold the leg still and press the injector into the outer thigh, through clothes if needed. Use
    the second one after 5 minutes if your child is no better.
  side_effects: A fast heartbeat, paleness and shaking, which pass quickly.
  when_to_call: Call 911 as soon as you have used it. The reaction can come back.
  sources:
    - title: 'Nationwide Children’s: Epinephrine auto-injectors'
      url: https://www.nationwidechildrens.org/family-resources-education/health-wellness-and-safety-resources/helping-hands/epipen
