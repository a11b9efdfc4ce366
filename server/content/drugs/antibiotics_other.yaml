- rxcui: '18631'
  name: azithromycin
  category: Antibiotic
  brand_names: [Zithromax, Z-Pak, Zmax, AzaSite]
  synonyms: [azithro, azith, zpack]
  forms: [liquid, tablet, eye_drops]
  strengths: [100 mg/5 mL, 200 mg/5 mL]
  strength_warning: >-
    One liquid is twice as strong as the other. Use the amount on this bottle’s label.
  age_limits:
    - under_months: 2
      level: ask_doctor
      message: >-
        In the first 6 weeks it can narrow the stomach’s outlet. Give it as prescribed, and call the
        doctor for forceful vomiting.
  purpose: >-
    Treats whooping cough and some pneumonias, and other infections in children allergic to
    penicillin.
  how_to_give: >-
    Check the label, because the first day’s amount may differ from the rest. Keep it at room
    temperature. It goes on working for days after the last dose.
  side_effects: Diarrhea, cramps and vomiting. Rarely it changes the heart’s rhythm.
  when_to_call: >-
    Call 911 for fainting, trouble breathing or a swollen face. Call the doctor right away if a
    young baby vomits forcefully after feedings.
  sources:
    - title: 'DailyMed: Azithromycin suspension label'
      url: https://dailymed.nlm.nih.gov/dailymed/lookup.cfm?setid=33d4ac05-b564-440c-971d-b78590dd2c32&version=6

- rxcui: '21212'
  name: clarithromycin
  category: Antibiotic
  brand_names: [Biaxin, Klacid]
  synonyms: [clarithro]
  forms: [liquid, tablet]
  strengths: [125 mg/5 mL, 250 mg/5 mL]
  strength_warning: >-
    One liquid is twice as strong as the other. Use the amount on this bottle’s label.
  purpose: Treats some chest, ear and lymph node infections.
  how_to_give: >-
    Do not refrigerate it, or it thickens. It clashes with many medicines, so show the pharmacist
    your child’s full list.
  side_effects: A metallic taste, vomiting and diarrhea.
  when_to_call: >-
    Call 911 for fainting or a swollen face. Call the doctor for yellow skin or bloody diarrhea.

- rxcui: '4053'
  name: erythromycin
  category: Antibiotic
  brand_names: [EryPed, E.E.S., Ery-Tab, Ilotycin, Romycin]
  synonyms:
    - erythromycin ethylsuccinate
    - EES
    - erythro
    - erythromycin eye ointment
    - newborn eye ointment
  forms: [ointment, liquid]
  strengths: [0.5% eye ointment, 200 mg/5 mL, 400 mg/5 mL]
  interaction_note: This applies to erythromycin by mouth, not the eye ointment.
  age_limits:
    - under_months: 2
      level: ask_doctor
      message: >-
        By mouth, it can narrow a young baby’s stomach outlet, so call the doctor for forceful
        vomiting. The eye ointment does not do this.
  purpose: >-
    The ointment prevents and treats eye infections. The liquid treats chest infections or helps a
    slow stomach empty.
  how_to_give: >-
    Lay the ointment inside the lower lid without touching the eye with the tube. Shake the liquid,
    and check with the pharmacist before adding any other medicine.
  side_effects: The ointment blurs sight briefly. The liquid often causes cramps and diarrhea.
  when_to_call: >-
    Call the doctor right away for a swollen eyelid, forceful vomiting or yellow skin. Call 911 for
    fainting.
  sources:
    - title: 'AAP Grand Rounds: Erythromycin and pyloric stenosis'
      url: https://publications.aap.org/aapgrandrounds/article-abstract/7/1/3/86079/Systemic-But-Not-Topical-Erythromycin-Use?redirectedFrom=fulltext

- rxcui: '10831'
  name: sulfamethoxazole / trimethoprim
  ingredients: ['10180', '10829']
  category: Antibiotic
  brand_names: [Bactrim, Septra, Sulfatrim, Sulfatrim Pediatric, Septrin]
  synonyms:
    - TMP-SMX
    - SMX-TMP
    - SMZ-TMP
    - sulfameth/trimeth
    - co-trimoxazole
    - cotrimoxazole
    - sulfa antibiotic
  forms: [liquid, tablet]
  strengths: [200 mg-40 mg/5 mL, 400 mg-80 mg tablet]
  age_limits:
    - under_months: 2
      level: do_not_give
      message: >-
        Do not give under 2 months. It can worsen jaundice enough to harm the brain. If a specialist
        prescribed it, confirm with them first.
  purpose: >-
    A sulfa antibiotic for urine and MRSA skin infections. It also prevents pneumonia in children
    with weak immunity.
  how_to_give: >-
    Shake well, keep it at room temperature and offer extra fluids. Keep your child shaded from the
    sun.
  side_effects: Nausea, rash and easy sunburn. Rarely it lowers blood counts or raises potassium.
  when_to_call: >-
    Call the doctor before the next dose for any rash. Go to the ER for blisters, peeling skin,
    mouth sores or trouble breathing.
  sources:
    - title: 'PedsCalc: Sulfamethoxazole-trimethoprim'
      url: https://www.pedscalc.com/sulfamethoxazole-trimethoprim/indications

- rxcui: '10180'
  name: sulfamethoxazole
  category: Antibiotic
  synonyms: [SMX, SMZ, sulphamethoxazole]
  forms: [liquid, tablet]
  strengths: [200 mg/5 mL with trimethoprim]
  age_limits:
    - under_months: 2
      level: do_not_give
      message: Do not give under 2 months. It can worsen jaundice enough to harm the brain.
  purpose: The sulfa part of Bactrim. It is sold only mixed with trimethoprim.
  how_to_give: Tell the doctor first if your child has a sulfa allergy or G6PD deficiency.
  side_effects: Rash and sensitivity to sunlight.
  when_to_call: Go to the ER for a blistering rash, or sudden paleness with dark urine.
  sources:
    - title: 'PedsCalc: Sulfamethoxazole-trimethoprim'
      url: https://www.pedscalc.com/sulfamethoxazole-trimethoprim/indications

- rxcui: '10829'
  name: trimethoprim
  category: Antibiotic
  brand_names: [Primsol]
  synonyms: [TMP]
  forms: [liquid, tablet]
  strengths: [50 mg/5 mL, 100 mg tablet]
  purpose: Treats or prevents urine infections. On its own it contains no sulfa.
  how_to_give: >-
    A preventive dose is often given at bedtime, so that it stays in the bladder overnight.
  side_effects: Itching and nausea. Long use can lower blood counts.
  when_to_call: Call the doctor for a fever, a rash or unusual bruising.

- rxcui: '2582'
  name: clindamycin
  category: Antibiotic
  brand_names: [Cleocin, Cleocin Pediatric, Dalacin]
  synonyms: [clinda, clindamycin palmitate]
  forms: [liquid, capsule]
  strengths: [75 mg/5 mL, 150 mg capsule]
  purpose: Treats MRSA and other skin, bone, tooth and neck infections.
  how_to_give: >-
    Do not refrigerate it. It tastes bad, so offer something cold first and a favorite food
    afterward.
  side_effects: Diarrhea is common. It can lead to a gut infection called C. diff, even weeks later.
  when_to_call: >-
    Call the doctor right away for frequent watery or bloody stools, a swollen belly or a rash.
  sources:
    - title: 'DailyMed: Clindamycin solution label'
      url: https://dailymed.nlm.nih.gov/dailymed/lookup.cfm?setid=c643932f-3866-4d31-bab3-66fdb0c07ff4

- rxcui: '7454'
  name: nitrofurantoin
  category: Antibiotic
  brand_names: [Furadantin, Macrodantin, Macrobid]
  synonyms: [nitrofurantoin macrocrystals]
  forms: [liquid, capsule]
  strengths: [25 mg/5 mL, 50 mg/5 mL]
  strength_warning: >-
    One liquid is twice as strong as the other. Use the amount on this bottle’s label.
  age_limits:
    - under_months: 1
      level: do_not_give
      message: Do not give under 1 month. It can break down a newborn’s red blood cells.
  purpose: Treats or prevents bladder infections.
  how_to_give: >-
    Shake hard and give with food or milk. Tell the doctor if your child has G6PD deficiency.
  side_effects: Nausea, and harmless dark yellow or brown urine.
  when_to_call: >-
    Call the doctor right away for a fever, a new cough with fast breathing, paleness or yellow
    skin.
  sources:
    - title: 'DailyMed: Nitrofurantoin suspension label'
      url: https://dailymed.nlm.nih.gov/dailymed/lookup.cfm?setid=68c718a7-2e8f-288c-37d2-053372ee61b9

- rxcui: '6922'
  name: metronidazole
  category: Antibiotic
  brand_names: [Flagyl, Likmez]
  synonyms: [metronidazole benzoate]
  forms: [liquid, tablet]
  strengths: [500 mg/5 mL, 250 mg tablet]
  strength_warning: >-
    Liquid made by a pharmacy can be stronger or weaker than the factory liquid. Confirm the mL at
    every refill.
  purpose: Treats giardia, C. diff and infections inside the belly.
  how_to_give: >-
    Give with food. Ask the pharmacist whether your child’s other liquids contain alcohol or
    propylene glycol.
  side_effects: A metallic taste, poor appetite and darker urine.
  when_to_call: Call the doctor right away for unsteadiness or a rash. Call 911 for a seizure.

- rxcui: '2551'
  name: ciprofloxacin
  category: Antibiotic
  brand_names: [Cipro, Ciloxan, Cetraxal]
  synonyms: [ciprofloxacin HCl]
  forms: [liquid, eye_drops, ear_drops]
  strengths: [250 mg/5 mL, 500 mg/5 mL, 0.3% eye drops, 0.2% ear drops]
  interaction_note: This applies to ciprofloxacin by mouth, not the eye or ear drops.
  purpose: >-
    The liquid treats infections that resist other antibiotics. The drops treat eye and ear
    infections.
  how_to_give: >-
    Shake the liquid for 15 seconds and do not put it through a feeding tube. Give it 2 hours before
    or 6 hours after iron, zinc or antacids, and not with milk alone.
  side_effects: The liquid can cause diarrhea, joint pain and sunburn. Drops can sting.
  when_to_call: >-
    Call the doctor right away for a limp, a swollen joint or a rash. Call 911 for a seizure or
    fainting.

- rxcui: '82122'
  name: levofloxacin
  category: Antibiotic
  brand_names: [Levaquin]
  forms: [liquid, tablet]
  strengths: [25 mg/mL, 250 mg tablet]
  purpose: Treats resistant infections, or prevents infection during chemotherapy.
  how_to_give: >-
    Give the liquid 1 hour before or 2 hours after food, and 2 hours apart from iron, zinc and
    antacids.
  side_effects: Diarrhea, poor sleep, and joint or tendon pain.
  when_to_call: >-
    Call the doctor right away if your child will not walk or use a limb. Call 911 for fainting or a
    seizure.

- rxcui: '3640'
  name: doxycycline
  category: Antibiotic
  brand_names: [Vibramycin, Doryx, Monodox]
  synonyms: [doxy, doxycycline hyclate, doxycycline monohydrate]
  forms: [liquid, capsule]
  strengths: [25 mg/5 mL, 50 mg capsule]
  purpose: >-
    The first choice at any age for Rocky Mountain spotted fever and some other tick infections.
  how_to_give: >-
    Start it without delay. Give it with a drink, keep your child upright afterward, and space it
    from iron and antacids.
  side_effects: Nausea and quick sunburn. Short courses have not been shown to stain teeth.
  when_to_call: >-
    Call the doctor right away for painful swallowing, a bulging soft spot, or a fever that lasts 2
    more days.

- rxcui: '190376'
  name: linezolid
  category: Antibiotic
  brand_names: [Zyvox]
  forms: [liquid, tablet]
  strengths: [100 mg/5 mL]
  purpose: Treats serious infections that resist other antibiotics.
  how_to_give: >-
    Turn the bottle over gently instead of shaking it, and use it within 21 days. Check before
    giving any cough or cold medicine.
  side_effects: Diarrhea and vomiting. Blood counts can fall after about 2 weeks.
  when_to_call: >-
    Call the doctor right away for bruising, changes in sight, or fever with twitching and
    agitation.

- rxcui: '11124'
  name: vancomycin
  category: Antibiotic
  brand_names: [Firvanq, Vancocin]
  synonyms: [vanco, vancomycin HCl]
  forms: [liquid, injection]
  strengths: [25 mg/mL, 50 mg/mL]
  interaction_note: Kidney and hearing risks apply to vancomycin by IV, not by mouth.
  strength_warning: >-
    One liquid is twice as strong as the other. Use the amount on this bottle’s label.
  purpose: >-
    By mouth it treats C. diff and stays in the gut. By IV it treats serious infections such as
    MRSA.
  how_to_give: Refrigerate and shake the liquid. Never speed up an IV dose.
  side_effects: Nausea by mouth. By IV it can cause flushing and strain the kidneys.
  when_to_call: Call the doctor for a swollen belly, diarrhea that returns or fewer wet diapers.

- rxcui: '1596450'
  name: gentamicin
  category: Antibiotic
  brand_names: [Garamycin, Gentak]
  synonyms: [gentamicin sulfate, gent, gentamycin]
  forms: [eye_drops, ointment, injection]
  strengths: [0.3% eye drops, 0.1% ointment, 10 mg/mL injection]
  interaction_note: This applies to injected gentamicin, not the drops or ointment.
  purpose: >-
    Drops and ointment treat eye and skin infections. Injections treat serious infections in
    newborns.
  how_to_give: >-
    Keep the skin ointment out of the eyes. Injections need blood tests to check the level.
  side_effects: Drops can sting. Injections can harm hearing and the kidneys.
  when_to_call: >-
    Call the doctor if an eye gets redder, or after injections if your child wets less or reacts
    less to sound.

- rxcui: '10627'
  name: tobramycin
  category: Antibiotic
  brand_names: [Tobrex, TOBI, Bethkis, Kitabis]
  synonyms: [tobra, tobramycin sulfate]
  forms: [eye_drops, inhaled, injection]
  strengths: [0.3% eye drops, 300 mg/5 mL for the nebulizer]
  interaction_note: This applies to injected or inhaled tobramycin, not the eye drops.
  purpose: Drops treat pink eye. The inhaled form treats Pseudomonas in cystic fibrosis.
  how_to_give: >-
    Put drops in the inner corner of the closed eye and let your child blink. Give the inhaled form
    last, after chest therapy, and unmixed.
  side_effects: Itchy eyelids from drops. Hoarseness and cough from the mist.
  when_to_call: >-
    Call the doctor for a swollen eyelid, wheezing after a treatment or a change in hearing.
