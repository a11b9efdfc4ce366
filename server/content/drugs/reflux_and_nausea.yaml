- rxcui: '4278'
  name: famotidine
  category: Reflux
  brand_names: [Pepcid, Pepcid AC, Zantac 360]
  forms: [liquid, tablet]
  strengths: [40 mg/5 mL, 10 mg tablet]
  strength_warning: >-
    Zantac 360 is famotidine. Older Zantac was ranitidine, a different medicine that was recalled,
    so throw away old bottles.
  purpose: >-
    Lowers stomach acid when reflux causes pain or poor growth. It does not reduce spitting up.
  how_to_give: >-
    Shake well and use a small syringe, because baby doses are tiny. Discard the liquid after 30
    days.
  side_effects: Fussiness, constipation or diarrhea. It can work less well after a few weeks.
  when_to_call: >-
    Go to the ER for green or bloody vomit. Call the doctor for forceful vomiting or poor weight
    gain.
  sources:
    - title: 'Drugs.com: Pepcid suspension label'
      url: https://www.drugs.com/pro/pepcid-oral-suspension.html

- rxcui: '2541'
  name: cimetidine
  category: Reflux
  brand_names: [Tagamet, Tagamet HB]
  forms: [liquid, tablet]
  strengths: [300 mg/5 mL, 200 mg tablet]
  age_limits:
    - under_months: 144
      level: ask_doctor
      message: The store product is for ages 12 and up. Give it only if prescribed.
  purpose: An older acid reducer for painful reflux.
  how_to_give: >-
    It slows the breakdown of many medicines, so show the pharmacist your child’s full list.
  side_effects: Sleepiness, diarrhea and breast swelling.
  when_to_call: Call the doctor for unusual drowsiness or black stools.

- rxcui: '7646'
  name: omeprazole
  category: Reflux
  brand_names: [Prilosec, Prilosec OTC, First-Omeprazole, Losec]
  synonyms: [omeprazole magnesium]
  forms: [liquid, powder, capsule]
  strengths: [2 mg/mL compounded liquid, 2.5 mg packet, 10 mg packet]
  purpose: A strong acid blocker that lets an inflamed food pipe heal.
  how_to_give: >-
    Give about 30 minutes before a feeding, and do not crush the granules. It takes several days to
    work.
  side_effects: Gas and diarrhea. Long use makes gut and chest infections a little more likely.
  when_to_call: >-
    Call the doctor for lasting diarrhea or refusal to feed. Go to the ER for bloody vomit.
  sources:
    - title: 'PubMed Central: Are acid blockers needed and safe in infants?'
      url: https://pmc.ncbi.nlm.nih.gov/articles/PMC5095572

- rxcui: '283742'
  name: esomeprazole
  category: Reflux
  brand_names: [Nexium]
  synonyms: [esomeprazole magnesium]
  forms: [powder, capsule]
  strengths: [2.5 mg packet, 5 mg packet, 10 mg packet]
  purpose: Blocks stomach acid when reflux has damaged the food pipe.
  how_to_give: >-
    Stir the packet into water, let it thicken for a few minutes and give within 30 minutes, well
    before a feeding.
  side_effects: Stomachache, constipation or loose stools.
  when_to_call: >-
    Call the doctor for watery diarrhea with fever, or arching and crying that does not improve.
  sources:
    - title: 'PubMed Central: Are acid blockers needed and safe in infants?'
      url: https://pmc.ncbi.nlm.nih.gov/articles/PMC5095572

- rxcui: '17128'
  name: lansoprazole
  category: Reflux
  brand_names: [Prevacid, Prevacid SoluTab, First-Lansoprazole]
  forms: [tablet, liquid, capsule]
  strengths: [15 mg dissolving tablet, 3 mg/mL compounded liquid]
  purpose: An acid blocker for reflux disease and ulcers.
  how_to_give: >-
    Let the dissolving tablet break up in water in an oral syringe, and give it before a feeding. Do
    not crush the specks.
  side_effects: Constipation, diarrhea and stomachache.
  when_to_call: Call the doctor for black stools, a rash or weight loss.
  sources:
    - title: 'PubMed Central: Are acid blockers needed and safe in infants?'
      url: https://pmc.ncbi.nlm.nih.gov/articles/PMC5095572

- rxcui: '1897'
  name: calcium carbonate
  category: Antacid and calcium
  brand_names: [Tums, Tums Kids, Children’s Pepto, Pepto Kids, Children’s Mylanta, Caltrate]
  synonyms: [calcium, calcium supplement, antacid, Children’s Pepto-Bismol]
  forms: [chewable, liquid]
  strengths: [400 mg chewable, 500 mg chewable, '1,250 mg/5 mL']
  strength_warning: >-
    Children’s Pepto is calcium carbonate. Regular Pepto-Bismol is a different medicine that is not
    safe for young children.
  age_limits:
    - under_months: 24
      level: ask_doctor
      message: Children’s antacids are labeled from 2 years. Give it earlier only if prescribed.
  purpose: >-
    Neutralizes stomach acid. Doctors also prescribe it for low calcium, or to bind phosphorus in
    kidney disease.
  how_to_give: >-
    Shake the liquid or crush the chewable. It blocks iron, thyroid medicine and some antibiotics,
    so ask how to space them.
  side_effects: Constipation and burping.
  when_to_call: >-
    Call the doctor for vomiting with great thirst, or a stomachache that keeps returning.
  sources:
    - title: 'Verywell Family: Is Pepto-Bismol safe for kids?'
      url: https://www.verywellfamily.com/pepto-bismol-and-kids-2634641
    - title: 'DailyMed: Children’s antacid label'
      url: https://dailymed.nlm.nih.gov/dailymed/drugInfo.cfm?setid=4d6ebc7e-ef39-47e8-91e9-f38484329fa9

- rxcui: '612'
  name: aluminum hydroxide
  category: Antacid and calcium
  brand_names: [Amphojel, AlternaGEL]
  synonyms: [aluminium hydroxide]
  forms: [liquid]
  strengths: [320 mg/5 mL]
  age_limits:
    - level: ask_doctor
      message: Ask the doctor first. Aluminum can build up in babies, above all with kidney disease.
  purpose: An antacid found in many adult heartburn liquids.
  how_to_give: >-
    If the doctor advises it, use it briefly and at least 2 hours apart from other medicines.
  side_effects: Constipation, and weak bones with long use.
  when_to_call: Call the doctor for weakness, a hard belly or several days without a stool.

- rxcui: '466588'
  name: aluminum hydroxide / magnesium hydroxide / simethicone
  ingredients: ['612', '6581', '9796']
  category: Antacid and calcium
  brand_names: [Mylanta, Maalox, Maalox Advanced, Gelusil, Geri-Lanta]
  synonyms: [liquid antacid]
  forms: [liquid]
  strengths: [200 mg-200 mg-20 mg/5 mL]
  age_limits:
    - under_months: 144
      level: ask_doctor
      message: The label is for ages 12 and up. Give it only if the doctor tells you to.
  purpose: >-
    An adult heartburn liquid. Doctors sometimes suggest it to coat mouth sores or a raw diaper
    area.
  how_to_give: >-
    Shake well and use it only the way the doctor described. It is not the same as Mylicon gas
    drops.
  side_effects: Diarrhea or constipation.
  when_to_call: Call the doctor right away for floppiness, unusual sleepiness or refusal to drink.

- rxcui: '10156'
  name: sucralfate
  category: Reflux
  brand_names: [Carafate]
  forms: [liquid, tablet]
  strengths: [1 g/10 mL]
  purpose: Coats ulcers and raw spots in the food pipe and stomach.
  how_to_give: Shake and give on an empty stomach. Give other medicines at least 2 hours before it.
  side_effects: Constipation. Its aluminum can build up in kidney disease.
  when_to_call: Call the doctor for a swollen belly, more vomiting or black stools.

- rxcui: '6915'
  name: metoclopramide
  category: Reflux
  brand_names: [Reglan, Maxolon]
  synonyms: [metoclopramide HCl]
  forms: [liquid, tablet]
  strengths: [5 mg/5 mL]
  age_limits:
    - level: ask_doctor
      message: >-
        Give only if prescribed for your child. It can cause abnormal movements, which are more
        common in babies.
  purpose: Helps a slow stomach empty when other treatments have failed.
  how_to_give: >-
    Give before feedings. Ask the doctor to review it regularly, because the risks grow with time.
  side_effects: Restlessness, drowsiness and muscle spasms. Rarely the movements are permanent.
  when_to_call: >-
    Go to the ER for a twisted neck, eyes fixed upward, stiffness with fever, or blue lips.

- rxcui: '26225'
  name: ondansetron
  category: Nausea and vomiting
  brand_names: [Zofran, Zofran ODT]
  synonyms: [ondansetron HCl, ondansetron ODT]
  forms: [liquid, tablet]
  strengths: [4 mg/5 mL, 4 mg dissolving tablet]
  age_limits:
    - under_months: 6
      level: ask_doctor
      message: >-
        Give it only if it was prescribed for this illness. A baby this young who keeps vomiting
        needs to be examined.
  purpose: Stops vomiting long enough for a child to drink.
  how_to_give: >-
    Wait about 15 minutes after a dose, then offer small sips. Tell the doctor about any heart
    rhythm problem in the family.
  side_effects: Diarrhea, constipation or headache.
  when_to_call: >-
    Go to the ER for green vomit, severe belly pain or fainting. Call the doctor right away after 8
    hours without urine.
  sources:
    - title: 'Contemporary Pediatrics: Ondansetron and oral rehydration'
      url: https://www.contemporarypediatrics.com/view/ondansetron-expedites-oral-rehydration-gastroenteritis

- rxcui: '8745'
  name: promethazine
  category: Nausea and vomiting
  brand_names: [Phenergan, Promethegan, Phenadoz]
  synonyms: [promethazine HCl]
  forms: [liquid, suppository, tablet]
  strengths: [6.25 mg/5 mL, 12.5 mg suppository]
  age_limits:
    - under_months: 24
      level: do_not_give
      message: Never give under 2 years, in any form. It can stop a child’s breathing.
    - level: ask_doctor
      message: From 2 years, give it only if prescribed for your child. It can still slow breathing.
  purpose: A strongly sedating medicine for nausea and allergies.
  how_to_give: >-
    Never use someone else’s syrup or suppository. Ask whether a safer nausea medicine would do.
  side_effects: Deep sleepiness, agitation and muscle spasms.
  when_to_call: >-
    Call 911 for slow breathing, a seizure or a child who is hard to wake. Call Poison Control at
    1-800-222-1222 if a child under 2 got any.
  sources:
    - title: 'Texas Vendor Drug Program: Promethazine in children under 2'
      url: https://www.txvendordrug.com/about/manuals/retrospective-drug-use-criteria-handbook/c-4-drug-use-criteria/promethazine-use-children-less-2-years-age/1-dosage/1-1-pediatrics

- rxcui: '214491'
  name: dextromethorphan / promethazine
  ingredients: ['3289', '8745']
  category: Cough and cold
  brand_names: [Phenergan DM]
  synonyms: [promethazine DM]
  forms: [liquid]
  strengths: [6.25 mg-15 mg/5 mL]
  age_limits:
    - under_months: 24
      level: do_not_give
      message: Never give under 2 years. The promethazine in it can stop a child’s breathing.
    - under_months: 48
      level: ask_doctor
      message: >-
        Cough medicines are not advised under 4 years. If it was prescribed, ask the doctor whether
        it is needed.
  purpose: A prescription cough syrup that causes heavy drowsiness.
  how_to_give: Do not give an older family member’s syrup to a toddler.
  side_effects: Confusion, unsteadiness and shallow breathing.
  when_to_call: >-
    Call Poison Control at 1-800-222-1222 right away if your child swallowed any that a doctor did
    not advise, even if they look well. Call 911 for a seizure, trouble breathing or a child who is
    hard to wake.
  sources:
    - title: 'GlobalRPh: Promethazine and dextromethorphan syrup label'
      url: https://globalrph.com/rx-list/promethazine-hcl-and-dextromethorphan-hydrobromide-syrup-drug

- rxcui: '3444'
  name: dimenhydrinate
  category: Nausea and vomiting
  brand_names: [Dramamine, Dramamine for Kids, Gravol]
  synonyms: [motion sickness medicine]
  forms: [chewable]
  strengths: [25 mg chewable, 50 mg tablet]
  age_limits:
    - under_months: 24
      level: do_not_give
      message: >-
        Do not give under 2 years unless the doctor tells you to. It can cause deep sleepiness and
        seizures.
  purpose: Prevents motion sickness. It is not for stomach bugs.
  how_to_give: >-
    Crush the chewable and give it before the trip. It is nearly the same medicine as Benadryl, so
    never give both.
  side_effects: Drowsiness, a dry mouth or overexcitement.
  when_to_call: >-
    Call Poison Control at 1-800-222-1222 after an extra dose. Call the doctor if vomiting goes on
    after the ride.

- rxcui: '40790'
  name: pantoprazole
  category: Reflux
  brand_names: [Protonix]
  synonyms: [pantoprazole sodium]
  forms: [liquid, powder, tablet]
  strengths: [40 mg packet, 20 mg tablet]
  purpose: An acid blocker that is often continued after a hospital stay.
  how_to_give: >-
    Give before a feeding. Tablets cannot be crushed, so babies need a liquid made by the pharmacy.
  side_effects: Diarrhea, constipation or a rash.
  when_to_call: Call the doctor for black stools or watery diarrhea that does not settle.
  sources:
    - title: 'PubMed Central: Are acid blockers needed and safe in infants?'
      url: https://pmc.ncbi.nlm.nih.gov/articles/PMC5095572

- rxcui: '617777'
  name: omeprazole / sodium bicarbonate
  ingredients: ['7646', '36676']
  category: Reflux
  brand_names: [Konvomep, Zegerid]
  forms: [liquid, powder]
  strengths: [2 mg-84 mg/mL]
  age_limits:
    - level: ask_doctor
      message: It is labeled for adults. Give it only if it was prescribed for your child.
  purpose: The acid blocker omeprazole, with an antacid that protects it in the stomach.
  how_to_give: Keep the liquid in the fridge, shake it well and give it before a feeding.
  side_effects: Gas and diarrhea. Its sodium matters in heart or kidney disease.
  when_to_call: >-
    Call the doctor for puffiness, twitching or lasting diarrhea. Go to the ER for bloody vomit.

- rxcui: '645048'
  name: calcium carbonate / simethicone
  ingredients: ['1897', '9796']
  category: Antacid and calcium
  brand_names: [Children’s Mylicon Tummy Relief]
  forms: [chewable]
  strengths: [400 mg-40 mg chewable]
  strength_warning: It is not the same as Infants’ Mylicon drops, which have no antacid.
  age_limits:
    - under_months: 24
      level: ask_doctor
      message: Ask the doctor first for a child under 2 years or under 24 pounds.
  purpose: An antacid with a gas reliever, for children from 2 years.
  how_to_give: >-
    Crush it for a child who cannot chew it well. Ask how to space it from iron, thyroid medicine
    and antibiotics.
  side_effects: Constipation and burping.
  when_to_call: Call the doctor for vomiting, or a stomachache that is severe or keeps returning.
