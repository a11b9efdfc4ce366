- rxcui: '9796'
  name: simethicone
  category: Gas and colic
  is_common: true
  brand_names:
    - Mylicon
    - Infants’ Mylicon
    - Little Remedies Gas Relief
    - Little Tummys
    - Mommy’s Bliss Gas Relief
    - Gas-X
    - Infacol
    - Ovol
  synonyms: [gas drops, gas relief drops, infant gas relief, simeticone]
  forms: [drops]
  strengths: [20 mg/0.3 mL]
  strength_warning: >-
    Children’s Mylicon chewables also contain an antacid. They are not the same as the infant drops.
  dose_limits:
    max_doses_per_day: 12
  purpose: Breaks up gas bubbles. It is safe, although studies have not shown that it helps colic.
  how_to_give: >-
    Shake and squeeze slowly into the cheek. The “drops” are measured in mL with the syringe in the
    box.
  side_effects: It is not absorbed, so side effects are very rare.
  when_to_call: >-
    Call the doctor right away if crying comes with fever, vomiting or a swollen belly, or cannot be
    soothed for 2 hours.
  sources:
    - title: 'DailyMed: Infants’ simethicone drops label'
      url: https://dailymed.nlm.nih.gov/dailymed/drugInfo.cfm?setid=27fce442-e328-41d2-bab9-87ab21550c04

- rxcui: '125921'
  name: ginger root
  category: Gas and colic
  brand_names: [Mommy’s Bliss Gripe Water, Little Remedies Gripe Water, Wellements Gripe Water]
  synonyms: [gripe water, ginger, ginger and fennel]
  forms: [liquid]
  strengths: [Varies by brand]
  age_limits:
    - level: ask_doctor
      message: >-
        Ask the doctor first, and never give one with honey under 12 months, because of botulism.
        Gripe water is a supplement that the FDA has not checked for safety or benefit.
  purpose: >-
    Ginger, usually with fennel, is the base of US gripe waters. There is no good evidence that they
    ease colic.
  how_to_give: >-
    Recipes differ, so read the label. Avoid any with alcohol or honey, and never let it replace a
    feeding.
  side_effects: Gagging, vomiting and allergic rashes. Some products have been recalled.
  when_to_call: >-
    Call 911 for choking or a swollen face. Call the doctor if the crying is new or feeding is poor.
  sources:
    - title: 'ParentsCanada: Skip the gripe water'
      url: https://parentscanada.com/family-life/ask-dr-marla-fussy-baby-skip-the-gripe-water

- rxcui: '3361'
  name: dicyclomine
  category: Gas and colic
  brand_names: [Bentyl]
  synonyms: [dicycloverine, dicyclomine HCl]
  forms: [liquid, capsule]
  strengths: [10 mg/5 mL]
  age_limits:
    - under_months: 6
      level: do_not_give
      message: Never give under 6 months. It has made babies stop breathing.
    - level: ask_doctor
      message: After 6 months, give it only if a specialist prescribed it.
  purpose: An adult medicine for bowel cramps. It was once used for colic and proved dangerous.
  how_to_give: Do not use it for a crying baby, and do not take it while breastfeeding.
  side_effects: Pauses in breathing, limpness and seizures in babies.
  when_to_call: >-
    Call Poison Control at 1-800-222-1222 right away if your child swallowed any that a doctor did
    not advise, even if they look well. Call 911 for a seizure, trouble breathing or a child who is
    hard to wake.
  sources:
    - title: 'Electronic Medicines Compendium: Dicycloverine label'
      url: https://medicines.org.uk/emc/product/4977/smpc

- rxcui: '153970'
  name: hyoscyamine
  category: Gas and colic
  brand_names: [Levsin, Hyosyne]
  synonyms: [hyoscyamine sulfate]
  forms: [drops, liquid]
  strengths: [0.125 mg/mL drops, 0.125 mg/5 mL elixir]
  strength_warning: The drops are five times as strong as the elixir.
  age_limits:
    - level: ask_doctor
      message: Give only if prescribed for your child. A few extra drops can poison a baby.
  purpose: Calms spasms of the gut or bladder.
  how_to_give: >-
    Check whether the label counts drops or mL. Keep your child cool, because it reduces sweating.
  side_effects: A dry mouth, flushing and constipation.
  when_to_call: >-
    Call Poison Control at 1-800-222-1222 for hot red skin, wide pupils or a racing heart.

- rxcui: '216554'
  name: glucose / potassium chloride / sodium chloride
  # ingredients is omitted so that the interaction check treats this mixture as a single drug.
  category: Rehydration
  is_common: true
  brand_names: [Pedialyte, Enfalyte, Kinderlyte, Hydralyte, Dioralyte]
  synonyms:
    - oral rehydration solution
    - ORS
    - oral rehydration salts
    - electrolyte solution
    - pediatric electrolyte
    - suero oral
  forms: [liquid, powder]
  strengths: [Ready-to-drink liquid, Powder packets]
  age_limits:
    - under_months: 12
      level: ask_doctor
      message: Call the doctor when a baby under 1 year needs it. Babies dry out quickly.
  purpose: Replaces the water and salts lost with vomiting or diarrhea.
  how_to_give: >-
    Offer small sips every few minutes, and keep up breast milk or formula. Do not dilute it or use
    it to mix formula. Refrigerate an open bottle and use it within 48 hours. With kidney or heart
    disease, ask the care team first.
  side_effects: Drinking too fast can bring on more vomiting.
  when_to_call: >-
    Call the doctor right away for no urine in 8 hours, no tears, sunken eyes or unusual sleepiness.
  sources:
    - title: 'Kaiser Permanente: Oral rehydration for children'
      url: https://healthy.kaiserpermanente.org/health-wellness/health-encyclopedia/he.oral-rehydration-for-children-care-instructions.tw12177

- rxcui: '6468'
  name: loperamide
  category: Diarrhea
  brand_names: [Imodium, Imodium A-D]
  synonyms: [loperamide HCl, anti-diarrheal]
  forms: [liquid, tablet]
  strengths: [1 mg/7.5 mL, 2 mg tablet]
  age_limits:
    - under_months: 24
      level: do_not_give
      message: Never give under 2 years. It can slow breathing and cause dangerous heart rhythms.
    - under_months: 72
      level: ask_doctor
      message: From 2 to 5 years, give it only if the doctor tells you to.
  purpose: Slows the bowel. It is not safe for a young child’s stomach bug.
  how_to_give: >-
    Use oral rehydration solution and normal feedings instead. Specialists sometimes prescribe it
    for a short bowel.
  side_effects: Sleepiness, and a bowel that stops moving.
  when_to_call: >-
    Go to the ER for a swollen belly. Call 911 for fainting or a child who is hard to wake. Call
    Poison Control at 1-800-222-1222 at once after any amount that was not prescribed.
  sources:
    - title: 'DailyMed: Loperamide label'
      url: https://dailymed.nlm.nih.gov/dailymed/lookup.cfm?setid=3fdfc0e5-56a2-48a0-8ee6-390a194a29f3&version=4

- rxcui: '19478'
  name: bismuth subsalicylate
  category: Diarrhea
  brand_names: [Pepto-Bismol, Kaopectate, Bismatrol]
  synonyms: [Pepto, pink bismuth, bismuth]
  forms: [liquid, chewable]
  strengths: [262 mg/15 mL, 262 mg chewable]
  strength_warning: >-
    Children’s Pepto is a different medicine, calcium carbonate. Check the active ingredient on the
    box.
  age_limits:
    - under_months: 144
      level: do_not_give
      message: Do not give under 12 years. It is related to aspirin and can cause Reye syndrome.
  purpose: An adult medicine for diarrhea and upset stomach.
  how_to_give: Offer oral rehydration solution for a child’s diarrhea instead.
  side_effects: A black tongue and stools. Too much causes aspirin-like poisoning.
  when_to_call: >-
    Call Poison Control at 1-800-222-1222 if your child had some. Go to the ER for repeated vomiting
    with confusion or fast breathing.
  sources:
    - title: 'Verywell Family: Is Pepto-Bismol safe for kids?'
      url: https://www.verywellfamily.com/pepto-bismol-and-kids-2634641

- rxcui: '594040'
  name: atropine / diphenoxylate
  ingredients: ['1223', '3500']
  category: Diarrhea
  brand_names: [Lomotil, Lonox]
  synonyms: [diphenoxylate-atropine, diphen/atrop]
  forms: [tablet, liquid]
  strengths: [2.5 mg-0.025 mg tablet]
  age_limits:
    - under_months: 72
      level: do_not_give
      message: Never give under 6 years. A few tablets can stop a child’s breathing.
  purpose: A prescription diarrhea medicine for adults that contains an opioid.
  how_to_give: The tablets are tiny and easy to drop. Keep them locked up.
  side_effects: Flushing at first, then coma that can begin up to a day later.
  when_to_call: >-
    Call Poison Control at 1-800-222-1222 at once if any was swallowed, even if your child looks
    well. Call 911 for sleepiness or slow breathing.
  sources:
    - title: 'University of Maryland: Medicines that are dangerous to children in small amounts'
      url: https://em.umaryland.edu/educational_pearls/3065/

- rxcui: '3500'
  name: diphenoxylate
  category: Diarrhea
  synonyms: [diphenoxylate HCl]
  forms: [tablet]
  strengths: [2.5 mg with atropine]
  age_limits:
    - under_months: 72
      level: do_not_give
      message: Never give under 6 years. It can stop a child’s breathing.
  purpose: The opioid in Lomotil. It is not sold alone.
  how_to_give: There is no safe home use for a young child.
  side_effects: Tiny pupils and slow breathing, often hours later.
  when_to_call: >-
    Call 911 for slow breathing, blue lips or a child who is hard to wake, and give naloxone if you
    have it. Call Poison Control at 1-800-222-1222 at once after any amount that was not prescribed.
  sources:
    - title: 'University of Maryland: Medicines that are dangerous to children in small amounts'
      url: https://em.umaryland.edu/educational_pearls/3065/

- rxcui: '272'
  name: activated charcoal
  category: Poisoning
  brand_names: [Actidose, CharcoCaps, EZ Char]
  synonyms: [charcoal]
  forms: [liquid, capsule]
  strengths: [25 g/120 mL]
  age_limits:
    - level: do_not_give
      message: >-
        Do not give it at home unless Poison Control tells you to. Never give ipecac or make a child
        vomit.
  purpose: Hospitals use it to bind some swallowed poisons. Store capsules do not treat poisoning.
  how_to_give: Call for advice first, and have the container of what was swallowed in hand.
  side_effects: Vomiting and black stools. It harms the lungs if a child chokes on it.
  when_to_call: >-
    Call Poison Control at 1-800-222-1222 for any swallowed poison. Call 911 for collapse, a seizure
    or trouble breathing.

- rxcui: '62427'
  name: ursodeoxycholate
  category: Liver
  brand_names: [Actigall, Urso]
  synonyms: [ursodiol, ursodeoxycholic acid, UDCA]
  forms: [liquid, capsule]
  strengths: [300 mg capsule, Liquid made by the pharmacy]
  purpose: Helps bile flow in biliary atresia and other liver problems.
  how_to_give: >-
    Shake and give with a feeding. Pharmacies mix different strengths, so check each refill.
  side_effects: Loose stools.
  when_to_call: Call the liver team right away for a fever, pale stools or deeper yellow skin.

- rxcui: '2447'
  name: cholestyramine resin
  category: Liver
  brand_names: [Questran, Prevalite]
  synonyms: [cholestyramine, colestyramine]
  forms: [powder]
  strengths: [4 g packet]
  purpose: Binds bile to ease itching or diarrhea. Pharmacies also mix it into diaper ointment.
  how_to_give: >-
    Always stir the powder into liquid or puree. Give other medicines 1 hour before or 4 to 6 hours
    after.
  side_effects: Constipation, and low vitamins A, D, E and K.
  when_to_call: Call the doctor for easy bruising or a hard, swollen belly.
