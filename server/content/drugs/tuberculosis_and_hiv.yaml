- rxcui: '6038'
  name: isoniazid
  category: Tuberculosis
  brand_names: [Nydrazid]
  synonyms: [INH]
  forms: [liquid, tablet]
  strengths: [50 mg/5 mL, 100 mg tablet]
  purpose: Treats tuberculosis, or keeps an exposed child from getting sick.
  how_to_give: >-
    It works best on an empty stomach. Keep going for all the months prescribed, even though your
    child seems well.
  side_effects: The liquid can cause diarrhea. Liver injury and tingling feet are rare in children.
  when_to_call: >-
    Call before the next dose for ongoing vomiting, dark urine or yellow eyes. Call Poison Control
    at 1-800-222-1222 at once after an extra amount, and 911 for a seizure.

- rxcui: '9384'
  name: rifampin
  category: Tuberculosis
  brand_names: [Rifadin, Rimactane]
  synonyms: [rifampicin, RIF]
  forms: [capsule, liquid]
  strengths: [150 mg capsule, 300 mg capsule]
  purpose: Treats tuberculosis, and protects close contacts of some kinds of meningitis.
  how_to_give: >-
    Give on an empty stomach if you can. It weakens many other medicines, so tell every prescriber.
  side_effects: Urine, tears and drool turn orange. This is harmless but stains.
  when_to_call: Call the doctor right away for yellow eyes, bruising, or fever with vomiting.

- rxcui: '8987'
  name: pyrazinamide
  category: Tuberculosis
  synonyms: [PZA]
  forms: [tablet]
  strengths: [500 mg tablet]
  purpose: One of the medicines for the first months of tuberculosis treatment.
  how_to_give: Crush it into a spoonful of food and give it with the other TB medicines.
  side_effects: Nausea, aching joints and strain on the liver.
  when_to_call: >-
    Call the TB clinic before the next dose for yellow eyes, belly pain or repeated vomiting.

- rxcui: '4110'
  name: ethambutol
  category: Tuberculosis
  brand_names: [Myambutol]
  synonyms: [EMB]
  forms: [tablet]
  strengths: [100 mg tablet, 400 mg tablet]
  purpose: Keeps tuberculosis from becoming resistant to the other medicines.
  how_to_give: >-
    Crush it into food, and give aluminum antacids at least 4 hours later. Keep any eye
    appointments.
  side_effects: Stomach upset. Rarely it affects sight and color vision.
  when_to_call: Call the doctor right away if your child stops following faces or bumps into things.

- rxcui: '11413'
  name: zidovudine
  category: HIV
  brand_names: [Retrovir]
  synonyms: [AZT, ZDV]
  forms: [liquid]
  strengths: [10 mg/mL]
  purpose: Protects a newborn exposed to HIV, or treats HIV along with other medicines.
  how_to_give: Give it at the same times each day, and refill it before the bottle runs out.
  side_effects: Anemia and low white cells, which blood tests check for.
  when_to_call: Call the clinic for paleness, poor feeding, fever, fast breathing or missed doses.

- rxcui: '68244'
  name: lamivudine
  category: HIV
  brand_names: [Epivir, Epivir-HBV]
  synonyms: [3TC]
  forms: [liquid]
  strengths: [10 mg/mL, 5 mg/mL]
  strength_warning: Epivir-HBV (5 mg/mL) is half as strong as the liquid for HIV.
  purpose: Part of a combination that prevents or treats HIV.
  how_to_give: Give with or without a feeding, together with the other HIV medicines.
  side_effects: 'Usually mild: loose stools or nausea.'
  when_to_call: Call the clinic right away for severe belly pain with vomiting, or fast breathing.

- rxcui: '53654'
  name: nevirapine
  category: HIV
  brand_names: [Viramune]
  synonyms: [NVP]
  forms: [liquid]
  strengths: [50 mg/5 mL]
  purpose: Prevents or treats HIV in newborns and infants.
  how_to_give: >-
    Shake gently. Tell the clinic about missed doses, and after a break, call before starting again.
  side_effects: Rash and liver injury, mostly in the first weeks.
  when_to_call: >-
    Call before the next dose for any rash or yellow skin. Go to the ER for blisters or mouth sores.

- rxcui: '190521'
  name: abacavir
  category: HIV
  brand_names: [Ziagen]
  synonyms: [abacavir sulfate]
  forms: [liquid]
  strengths: [20 mg/mL]
  purpose: Treats HIV along with other medicines.
  how_to_give: >-
    A gene test (HLA-B*5701) comes first. It must never be given again after an allergic reaction to
    it.
  side_effects: Nausea and tiredness. A serious allergy can appear in the first 6 weeks.
  when_to_call: Call the clinic before the next dose for fever, rash, vomiting or a new cough.

- rxcui: '1433868'
  name: dolutegravir
  category: HIV
  brand_names: [Tivicay, Tivicay PD]
  synonyms: [DTG]
  forms: [tablet]
  strengths: [5 mg tablet for suspension]
  strength_warning: >-
    Tivicay PD and regular Tivicay tablets are absorbed differently and cannot be swapped.
  purpose: A main HIV medicine for babies and toddlers.
  how_to_give: >-
    Swirl the tablets in water and give within 30 minutes. Give it 2 hours before or 6 hours after
    antacids, iron or calcium.
  side_effects: Poor sleep and loose stools.
  when_to_call: Call the clinic right away for a rash with fever, or yellow eyes.

- rxcui: '719872'
  name: raltegravir
  category: HIV
  brand_names: [Isentress]
  synonyms: [RAL]
  forms: [powder, chewable]
  strengths: [100 mg packet, 25 mg chewable]
  purpose: Prevents or treats HIV, starting from birth.
  how_to_give: >-
    Mix a new packet each time as the clinic showed you. Swirl it, measure only the prescribed part
    and give within 30 minutes.
  side_effects: Restlessness and stomach upset.
  when_to_call: Call the clinic right away for a rash, muscle weakness or deepening jaundice.

- rxcui: '284640'
  name: lopinavir / ritonavir
  ingredients: ['195088', '85762']
  category: HIV
  brand_names: [Kaletra, Aluvia]
  synonyms: [LPV/r]
  forms: [liquid]
  strengths: [80 mg-20 mg/mL]
  age_limits:
    - under_months: 1
      level: ask_doctor
      message: >-
        The liquid holds alcohol and propylene glycol, which can poison a newborn. The specialist
        decides when it is safe to start.
  purpose: Two medicines in one liquid that treat HIV.
  how_to_give: >-
    Always give with food. Have the pharmacist check every new medicine, even inhalers and nose
    sprays.
  side_effects: A very bitter taste, diarrhea and vomiting.
  when_to_call: >-
    Call 911 for limpness, slow breathing or fainting. Call Poison Control at 1-800-222-1222 after
    any extra amount.

- rxcui: '195088'
  name: lopinavir
  category: HIV
  synonyms: [LPV]
  forms: [liquid]
  strengths: [80 mg/mL with ritonavir]
  purpose: The part of Kaletra that stops HIV from multiplying. It is not sold alone.
  how_to_give: Give the combined liquid with a meal so that it is absorbed.
  side_effects: Diarrhea, higher blood fats and changes in heart rhythm.
  when_to_call: Call the clinic for severe belly pain. Call 911 for fainting.

- rxcui: '85762'
  name: ritonavir
  category: HIV
  brand_names: [Norvir]
  synonyms: [RTV]
  forms: [powder, tablet]
  strengths: [100 mg packet, 100 mg tablet]
  purpose: Boosts other antiviral medicines by slowing their breakdown.
  how_to_give: >-
    Mix the powder into soft food and give within 2 hours. It boosts many unrelated medicines too,
    so check each one.
  side_effects: A bitter taste, nausea and diarrhea.
  when_to_call: Call the clinic for yellow skin, a rash, or unusual sleepiness after a new medicine.
