- rxcui: '723'
  name: amoxicillin
  category: Antibiotic
  is_common: true
  brand_names: [Amoxil, Trimox, Moxatag]
  synonyms:
    - amox
    - amoxycillin
    - amoxicilina
    - amoxicillin trihydrate
    - pink antibiotic
    - bubble gum medicine
  forms: [liquid, chewable, capsule]
  strengths: [125 mg/5 mL, 200 mg/5 mL, 250 mg/5 mL, 400 mg/5 mL]
  strength_warning: >-
    The liquid comes in four strengths that look alike. Use the amount on this bottle’s label, not
    the one from last time.
  purpose: >-
    A penicillin antibiotic for ear infections, strep throat and pneumonia. It does not help colds.
  how_to_give: >-
    Shake well and give with or without food for as many days as prescribed. It tastes better from
    the fridge. Throw it away after 14 days.
  side_effects: >-
    Loose stools, diaper rash and thrush. Some children get flat pink spots after several days,
    which are often not an allergy.
  when_to_call: >-
    Call 911 for trouble breathing or a swollen face. Call the doctor for any rash, bloody diarrhea,
    or no improvement in 2 to 3 days.
  sources:
    - title: 'DailyMed: Amoxicillin suspension label'
      url: https://dailymed.nlm.nih.gov/dailymed/lookup.cfm?setid=992d7829-34d1-4c88-8a5c-1a92d001d194&version=1

- rxcui: '19711'
  name: amoxicillin / clavulanate
  ingredients: ['723', '48203']
  category: Antibiotic
  is_common: true
  brand_names: [Augmentin, Augmentin ES-600, Amoclan, Clavulin]
  synonyms:
    - amox/clav
    - amox-clav
    - amox/K clav
    - amox-pot clav
    - amoxicillin and clavulanate potassium
    - amoxicillin/clavulanic acid
    - co-amoxiclav
  forms: [liquid, chewable]
  strengths:
    - 125 mg-31.25 mg/5 mL
    - 200 mg-28.5 mg/5 mL
    - 250 mg-62.5 mg/5 mL
    - 400 mg-57 mg/5 mL
    - 600 mg-42.9 mg/5 mL
  strength_warning: >-
    Each strength holds a different share of clavulanate, so one cannot replace another.
  purpose: Amoxicillin with a booster, for stubborn ear and sinus infections and animal bites.
  how_to_give: >-
    Shake well and give at the start of a meal. It must stay in the fridge and lasts 10 days.
  side_effects: >-
    Diarrhea and diaper rash are common, so use a barrier cream from the first day. Tooth stains
    brush off.
  when_to_call: >-
    Call 911 for trouble breathing or a swollen face. Call the doctor for a rash, bloody or constant
    diarrhea, or yellow skin.
  sources:
    - title: 'DailyMed: Amoxicillin and clavulanate suspension label'
      url: https://dailymed.nlm.nih.gov/dailymed/drugInfo.cfm?setid=80f535ea-085f-4e53-bdae-cd7c10df426c

- rxcui: '48203'
  name: clavulanate
  category: Antibiotic
  synonyms: [clavulanic acid, clavulanate potassium]
  forms: [liquid]
  strengths: [42.9 mg/5 mL with amoxicillin, 57 mg/5 mL with amoxicillin]
  purpose: >-
    Keeps bacteria from breaking down amoxicillin. It is sold only mixed with that antibiotic.
  how_to_give: Follow the label of the combined liquid, and give it with food.
  side_effects: It is the part of the mixture most likely to cause diarrhea.
  when_to_call: Call the doctor for severe diarrhea, dark urine or yellow eyes.
  sources:
    - title: 'DailyMed: Amoxicillin and clavulanate suspension label'
      url: https://dailymed.nlm.nih.gov/dailymed/drugInfo.cfm?setid=80f535ea-085f-4e53-bdae-cd7c10df426c

- rxcui: '7984'
  name: penicillin V
  category: Antibiotic
  brand_names: [Veetids, Pen-Vee K]
  synonyms:
    - penicillin
    - penicillin VK
    - pen VK
    - PCN
    - penicillin V potassium
    - phenoxymethylpenicillin
  forms: [liquid, tablet]
  strengths: [125 mg/5 mL, 250 mg/5 mL]
  strength_warning: >-
    One liquid is twice as strong as the other. Use the amount on this bottle’s label.
  purpose: >-
    Treats strep throat. Taken daily, it protects children who have sickle cell disease or no
    working spleen.
  how_to_give: Keep the liquid in the fridge. It lasts only 14 days, so order refills early.
  side_effects: Loose stools, nausea and thrush.
  when_to_call: >-
    Call 911 for trouble breathing or a swollen face. A fever in a child with sickle cell disease
    needs emergency care, even on penicillin.

- rxcui: '7980'
  name: penicillin G
  category: Antibiotic
  brand_names: [Bicillin L-A]
  synonyms: [penicillin G benzathine, benzylpenicillin, penicillin shot]
  forms: [injection]
  strengths: ['600,000 units/mL']
  purpose: A long-acting shot for strep infections or syphilis.
  how_to_give: >-
    A nurse gives it into the thigh. Expect to wait at the clinic for a short while afterward.
  side_effects: The leg can be sore for a day or two.
  when_to_call: >-
    Call 911 for trouble breathing or a swollen face. Call the doctor right away if the leg turns
    pale, blotchy or weak.

- rxcui: '2231'
  name: cephalexin
  category: Antibiotic
  brand_names: [Keflex]
  synonyms: [cefalexin, cephalexin monohydrate]
  forms: [liquid, capsule]
  strengths: [125 mg/5 mL, 250 mg/5 mL]
  strength_warning: >-
    One liquid is twice as strong as the other. Use the amount on this bottle’s label.
  purpose: Treats skin infections, such as impetigo and cellulitis, and urine infections.
  how_to_give: >-
    Shake well and space the doses evenly through the day. Keep it in the fridge for up to 14 days.
  side_effects: >-
    Diarrhea, stomachache and yeast diaper rash. A sulfur smell from the bottle is normal.
  when_to_call: >-
    Call 911 for trouble breathing or a swollen face. Call the doctor if redness spreads or a fever
    lasts over 2 days.
  sources:
    - title: 'DailyMed: Cephalexin suspension label'
      url: https://dailymed.nlm.nih.gov/dailymed/lookup.cfm?setid=25ef498a-7a7e-4543-a544-b9d0e99f9cd9&version=11

- rxcui: '2177'
  name: cefadroxil
  category: Antibiotic
  brand_names: [Duricef]
  forms: [liquid, capsule]
  strengths: [250 mg/5 mL, 500 mg/5 mL]
  strength_warning: >-
    One liquid is twice as strong as the other. Use the amount on this bottle’s label.
  purpose: A longer-acting relative of cephalexin for skin, throat and bone infections.
  how_to_give: Shake well, and give with food if it causes nausea. Refrigerate it for up to 14 days.
  side_effects: Loose stools and an upset stomach.
  when_to_call: >-
    Call 911 for trouble breathing or a swollen face. Call the doctor for a rash or bloody diarrhea.

- rxcui: '25037'
  name: cefdinir
  category: Antibiotic
  brand_names: [Omnicef]
  forms: [liquid, capsule]
  strengths: [125 mg/5 mL, 250 mg/5 mL]
  strength_warning: >-
    One liquid is twice as strong as the other. Use the amount on this bottle’s label.
  purpose: Treats ear, sinus and skin infections, often when amoxicillin cannot be used.
  how_to_give: >-
    Keep it at room temperature for up to 10 days. Give iron drops and antacids at least 2 hours
    apart from it. Formula with iron is fine.
  side_effects: Diarrhea and diaper rash. With iron it can turn stools brick red, which is harmless.
  when_to_call: >-
    Call 911 for trouble breathing or a swollen face. Call the doctor if red stools come with pain,
    fever or paleness, or you are unsure whether it is blood.
  sources:
    - title: 'HelloPharmacist: Cefdinir with iron'
      url: https://hellopharmacist.com/drug-interactions/drugs/cefdinir/cefdinir-with-iron

- rxcui: '25033'
  name: cefixime
  category: Antibiotic
  brand_names: [Suprax]
  forms: [liquid, chewable]
  strengths: [100 mg/5 mL, 200 mg/5 mL]
  strength_warning: >-
    One liquid is twice as strong as the other. Use the amount on this bottle’s label.
  purpose: Treats urine and kidney infections and some gut infections.
  how_to_give: Shake well and give with or without food. The mixed liquid lasts 14 days.
  side_effects: Diarrhea and gas are common.
  when_to_call: >-
    Call 911 for trouble breathing or a swollen face. Call the doctor if your child vomits the doses
    or still has a fever after 2 days.

- rxcui: '20489'
  name: cefpodoxime
  category: Antibiotic
  brand_names: [Vantin]
  synonyms: [cefpodoxime proxetil]
  forms: [liquid, tablet]
  strengths: [50 mg/5 mL, 100 mg/5 mL]
  strength_warning: >-
    One liquid is twice as strong as the other. Use the amount on this bottle’s label.
  purpose: Treats ear, sinus and urine infections that other antibiotics have not cleared.
  how_to_give: It is bitter, so follow it with a feeding. Keep it in the fridge for up to 14 days.
  side_effects: Diarrhea, vomiting and diaper rash.
  when_to_call: >-
    Call 911 for trouble breathing or a swollen face. Call the doctor for watery diarrhea many times
    a day.

- rxcui: '19552'
  name: cefprozil
  category: Antibiotic
  brand_names: [Cefzil]
  forms: [liquid, tablet]
  strengths: [125 mg/5 mL, 250 mg/5 mL]
  strength_warning: >-
    One liquid is twice as strong as the other. Use the amount on this bottle’s label.
  purpose: Treats ear, throat and skin infections.
  how_to_give: >-
    Shake well and refrigerate for up to 14 days. The liquid contains phenylalanine, which matters
    if your child has PKU.
  side_effects: Loose stools, nausea and diaper rash.
  when_to_call: >-
    Call 911 for trouble breathing or a swollen face. Call the doctor for a rash with swollen
    joints.

- rxcui: '2194'
  name: cefuroxime
  category: Antibiotic
  brand_names: [Ceftin, Zinnat]
  synonyms: [cefuroxime axetil]
  forms: [tablet, liquid]
  strengths: [250 mg tablet]
  purpose: Treats ear and sinus infections and early Lyme disease.
  how_to_give: >-
    Give it with food. Crushed tablets are very bitter, so ask for another medicine if your child
    refuses them.
  side_effects: Diarrhea and vomiting.
  when_to_call: >-
    Call 911 for trouble breathing or a swollen face. Call the doctor for bloody stools or doses
    that will not stay down.

- rxcui: '2193'
  name: ceftriaxone
  category: Antibiotic
  brand_names: [Rocephin]
  synonyms: [ceftriaxone sodium, antibiotic shot]
  forms: [injection]
  strengths: [250 mg vial, 500 mg vial, 1 g vial]
  age_limits:
    - under_months: 1
      level: ask_doctor
      message: >-
        It is not for newborns who have jaundice, were born early or are getting calcium by IV. Tell
        the care team if any of these apply.
  purpose: >-
    A shot or IV antibiotic for serious infections, or for a child who cannot keep medicine down.
  how_to_give: A nurse gives it. Keep the follow-up visit, because more than one dose may be needed.
  side_effects: A sore, firm spot on the thigh, and diarrhea.
  when_to_call: >-
    Call 911 for trouble breathing or a swollen face. Call the doctor right away for sudden
    paleness, dark urine or yellow skin.
  sources:
    - title: 'NursingCenter: Ceftriaxone and calcium in newborns'
      url: https://www.nursingcenter.com/journalarticle?Article_ID=744902&Journal_ID=54016&Issue_ID=744886

- rxcui: '733'
  name: ampicillin
  category: Antibiotic
  brand_names: [Principen]
  synonyms: [ampicillin sodium]
  forms: [injection, capsule]
  strengths: [250 mg vial, 500 mg capsule]
  purpose: A penicillin for serious newborn infections, usually given by IV.
  how_to_give: For IV doses at home, keep to the nurse’s schedule and storage directions.
  side_effects: Diarrhea, rash and thrush.
  when_to_call: >-
    Call 911 for trouble breathing or a swollen face. Call the doctor for a returning fever or
    redness at the IV.
