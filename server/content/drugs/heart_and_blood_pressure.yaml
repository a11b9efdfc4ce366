- rxcui: '4603'
  name: furosemide
  category: Diuretic
  brand_names: [Lasix]
  synonyms: [frusemide, water pill]
  forms: [liquid, tablet]
  strengths: [10 mg/mL, 40 mg/5 mL]
  strength_warning: 'The two liquids differ: 10 mg/mL and 8 mg/mL. Check each refill.'
  purpose: Clears extra fluid so that the heart and lungs work more easily.
  how_to_give: >-
    Expect a heavy diaper within an hour or two. Keep the bottle away from light, and ask for a
    sick-day plan.
  side_effects: Low potassium and dehydration. Long use can cause kidney stones.
  when_to_call: >-
    Call before the next dose for vomiting, diarrhea or fewer wet diapers. Call right away for
    faster breathing or puffiness.
  sources:
    - title: 'Kids Hearts Houston: Lasix'
      url: https://kidsheartshouston.com/blog/836162-pediatric-cardiac-medications-lasix

- rxcui: '1808'
  name: bumetanide
  category: Diuretic
  brand_names: [Bumex]
  forms: [tablet, liquid]
  strengths: [0.5 mg tablet, 1 mg tablet]
  purpose: A very strong diuretic, used when furosemide is not enough.
  how_to_give: Its doses are far smaller than furosemide’s, so never swap one for the other.
  side_effects: Thirst, cramps and low potassium.
  when_to_call: Call the heart team for a dry mouth, weakness or a sudden change in weight.

- rxcui: '2396'
  name: chlorothiazide
  category: Diuretic
  brand_names: [Diuril]
  forms: [liquid]
  strengths: [250 mg/5 mL]
  purpose: Removes extra fluid in heart disease or the lung disease of prematurity.
  how_to_give: Shake very well, because it settles. Keep the visits for blood salt tests.
  side_effects: Low sodium and potassium, and easy sunburn.
  when_to_call: Call the doctor for vomiting, diarrhea, limpness or yellow skin.

- rxcui: '5487'
  name: hydrochlorothiazide
  category: Diuretic
  brand_names: [Microzide, Inzirqo]
  synonyms: [HCTZ]
  forms: [liquid, tablet]
  strengths: [10 mg/mL, 12.5 mg tablet]
  purpose: Lowers blood pressure, and helps prevent calcium kidney stones.
  how_to_give: Give it early in the day, and protect your child’s skin from the sun.
  side_effects: More wet diapers and low potassium.
  when_to_call: Call the doctor for unusual sleepiness, weakness or a stomach bug.

- rxcui: '9997'
  name: spironolactone
  category: Diuretic
  brand_names: [Aldactone, CaroSpir]
  synonyms: [spiro]
  forms: [liquid, tablet]
  strengths: [25 mg/5 mL, 25 mg tablet]
  strength_warning: >-
    Liquid made by a pharmacy can be stronger or weaker than the factory liquid. Confirm the mL at
    every refill.
  purpose: A mild diuretic that helps the body keep potassium.
  how_to_give: >-
    Give it the same way each time, with or without food. Avoid salt substitutes, which contain
    potassium.
  side_effects: Stomach upset, breast swelling and high potassium.
  when_to_call: Call the doctor right away for weakness, an uneven pulse or signs of dehydration.

- rxcui: '3827'
  name: enalapril
  category: Heart and blood pressure
  brand_names: [Epaned, Vasotec]
  synonyms: [enalapril maleate]
  forms: [liquid, tablet]
  strengths: [1 mg/mL, 2.5 mg tablet]
  purpose: Relaxes blood vessels to ease the heart’s work and lower blood pressure.
  how_to_give: >-
    Give at the same times daily. Ask before using ibuprofen, because together they strain the
    kidneys.
  side_effects: A dry cough, dizziness and high potassium.
  when_to_call: >-
    Call 911 for swollen lips or tongue. Call before the next dose for vomiting, diarrhea or poor
    drinking.
  sources:
    - title: 'UW Health: Captopril or enalapril'
      url: https://uconnect.wisc.edu/cosmos/swiftbot/clinical/pted/hffy/cardiology/7721.hffy

- rxcui: '1998'
  name: captopril
  category: Heart and blood pressure
  brand_names: [Capoten]
  forms: [liquid, tablet]
  strengths: [12.5 mg tablet, Liquid made by the pharmacy]
  strength_warning: >-
    Pharmacies mix this liquid in different strengths. Check the mg per mL at every refill.
  purpose: A short-acting medicine that eases the heart’s work in babies.
  how_to_give: >-
    It is absorbed best an hour before a feeding. The liquid expires quickly, so check the date.
  side_effects: Low blood pressure, cough and rash.
  when_to_call: Call 911 for a swollen face or limpness. Call the heart team for fewer wet diapers.
  sources:
    - title: 'UW Health: Captopril or enalapril'
      url: https://uconnect.wisc.edu/cosmos/swiftbot/clinical/pted/hffy/cardiology/7721.hffy

- rxcui: '29046'
  name: lisinopril
  category: Heart and blood pressure
  brand_names: [Qbrelis, Zestril, Prinivil]
  forms: [liquid, tablet]
  strengths: [1 mg/mL, 2.5 mg tablet]
  purpose: A long-acting medicine that lowers blood pressure and protects the kidneys.
  how_to_give: Keep your child drinking well, especially in hot weather.
  side_effects: Cough, tiredness and high potassium.
  when_to_call: Call 911 for a swollen tongue. Call before the next dose during a stomach bug.

- rxcui: '52175'
  name: losartan
  category: Heart and blood pressure
  brand_names: [Cozaar, Arbli]
  synonyms: [losartan potassium]
  forms: [liquid, tablet]
  strengths: [25 mg tablet, 10 mg/mL]
  strength_warning: >-
    Liquid made by a pharmacy can be stronger or weaker than the factory liquid. Confirm the mL at
    every refill.
  purpose: Lowers blood pressure, and protects the kidneys or the aorta.
  how_to_give: >-
    Shake the liquid and check its strength at each refill. Give potassium only if it was prescribed
    too.
  side_effects: Dizziness, a stuffy nose and high potassium.
  when_to_call: Call the doctor right away for faintness, much less urine, or vomiting and diarrhea.

- rxcui: '8787'
  name: propranolol
  category: Heart and blood pressure
  brand_names: [Hemangeol, Inderal]
  synonyms: [propranolol HCl, propanolol]
  forms: [liquid]
  strengths: [4.28 mg/mL, 20 mg/5 mL, 40 mg/5 mL]
  strength_warning: >-
    The 40 mg/5 mL liquid is about twice as strong as the other two. Check each refill.
  age_limits:
    - under_months: 2
      level: ask_doctor
      message: >-
        For birthmarks, the label starts at 5 weeks, counted from the due date for a premature baby.
        Heart specialists may start it sooner.
  purpose: Shrinks hemangioma birthmarks and controls fast heart rhythms.
  how_to_give: >-
    **Give during or right after a feeding**, because it can lower blood sugar. If your child is not
    eating or is vomiting, call the doctor before giving it.
  side_effects: Cool hands and feet, restless sleep and loose stools.
  when_to_call: >-
    Call 911 if your child is limp, clammy, hard to wake or has a seizure. Call the doctor right
    away for wheezing. Call Poison Control at 1-800-222-1222 at once after any amount that was not
    prescribed.
  sources:
    - title: 'PrescriberPoint: Hemangeol prescribing information'
      url: https://prescriberpoint.com/therapies/hemangeol-b6f9dd2

- rxcui: '1202'
  name: atenolol
  category: Heart and blood pressure
  brand_names: [Tenormin]
  forms: [liquid, tablet]
  strengths: [25 mg tablet, Liquid made by the pharmacy]
  strength_warning: >-
    Pharmacies mix this liquid in different strengths. Confirm the mL at every refill.
  purpose: A beta blocker for fast heart rhythms, high blood pressure or hemangiomas.
  how_to_give: >-
    Keep feedings regular, and do not give it with apple or orange juice. Do not let it run out.
  side_effects: Tiredness and cold hands.
  when_to_call: >-
    Call 911 for fainting or a child who is hard to wake. Call the doctor for a slow pulse or
    wheezing.

- rxcui: '6918'
  name: metoprolol
  category: Heart and blood pressure
  brand_names: [Lopressor, Toprol-XL]
  synonyms: [metoprolol tartrate, metoprolol succinate]
  forms: [tablet, liquid]
  strengths: [25 mg tablet, 50 mg tablet]
  age_limits:
    - level: ask_doctor
      message: Give only if prescribed for your child. An adult’s tablet can slow a toddler’s heart.
  purpose: A beta blocker that slows the heart and lowers blood pressure.
  how_to_give: Give with food. Never crush an extended-release tablet.
  side_effects: Tiredness, dizziness and low blood sugar.
  when_to_call: >-
    Call Poison Control at 1-800-222-1222 if your child swallowed someone else’s tablet. Call 911
    for limpness.

- rxcui: '20352'
  name: carvedilol
  category: Heart and blood pressure
  brand_names: [Coreg]
  forms: [liquid, tablet]
  strengths: [3.125 mg tablet, Liquid made by the pharmacy]
  strength_warning: >-
    Pharmacies mix this liquid in different strengths. Confirm the mL at every refill.
  purpose: Helps a weak heart muscle recover over months.
  how_to_give: Give with a feeding. The team raises the amount slowly, so follow the newest label.
  side_effects: Tiredness and dizziness after each increase.
  when_to_call: Call the heart team right away for sweating with feedings, puffiness or wheezing.

- rxcui: '17767'
  name: amlodipine
  category: Heart and blood pressure
  brand_names: [Norvasc, Katerzia, Norliqva]
  synonyms: [amlodipine besylate]
  forms: [liquid, tablet]
  strengths: [1 mg/mL, 2.5 mg tablet]
  purpose: Lowers blood pressure, often in children with kidney disease.
  how_to_give: Katerzia needs the fridge and a shake, while Norliqva stays at room temperature.
  side_effects: Flushing, puffy feet and thickened gums.
  when_to_call: >-
    Call Poison Control at 1-800-222-1222 at once after an extra dose or a swallowed adult tablet.
    Effects can be delayed for hours.

- rxcui: '7417'
  name: nifedipine
  category: Heart and blood pressure
  brand_names: [Procardia, Adalat]
  forms: [capsule, tablet]
  strengths: [10 mg capsule, 30 mg extended-release tablet]
  age_limits:
    - level: ask_doctor
      message: Give only if prescribed for your child. One adult tablet can be deadly to a toddler.
  purpose: Lowers blood pressure. Many mothers take it after giving birth.
  how_to_give: Keep your own supply away from the bedside and the diaper bag.
  side_effects: Flushing, a fast pulse and a steep drop in blood pressure.
  when_to_call: >-
    Call Poison Control at 1-800-222-1222 right away if your child swallowed any that a doctor did
    not advise, even if they look well. Call 911 for a seizure, trouble breathing or a child who is
    hard to wake.
  sources:
    - title: 'American College of Emergency Physicians: One pill (or sip) can kill'
      url: https://www.acep.org/how-we-serve/sections/toxicology/news/march-2016/one-pill-or-sip-can-kill/

- rxcui: '11170'
  name: verapamil
  category: Heart and blood pressure
  brand_names: [Calan, Verelan, Isoptin]
  synonyms: [verapamil HCl]
  forms: [tablet]
  strengths: [40 mg tablet, 120 mg extended-release tablet]
  age_limits:
    - level: ask_doctor
      message: >-
        Give only if a heart specialist prescribed it. It is especially risky under 1 year, and one
        adult tablet can kill a toddler.
  purpose: Slows the heart and lowers blood pressure.
  how_to_give: >-
    Never crush a slow-release tablet, and avoid grapefruit. Weekly pill boxes are not childproof.
  side_effects: Constipation, a slow pulse and faintness.
  when_to_call: Call 911 if your child swallows any that was not prescribed, even if they seem fine.
  sources:
    - title: 'American College of Emergency Physicians: One pill (or sip) can kill'
      url: https://www.acep.org/how-we-serve/sections/toxicology/news/march-2016/one-pill-or-sip-can-kill/

- rxcui: '3443'
  name: diltiazem
  category: Heart and blood pressure
  brand_names: [Cardizem, Tiazac, Cartia]
  synonyms: [diltiazem HCl]
  forms: [tablet, capsule]
  strengths: [30 mg tablet, 120 mg extended-release capsule]
  age_limits:
    - level: ask_doctor
      message: Give only if a specialist prescribed it. One adult capsule can kill a toddler.
  purpose: An adult medicine for blood pressure and heart rhythm.
  how_to_give: Ask visitors to keep bags that hold it out of reach.
  side_effects: A very slow pulse and collapse, which can start many hours later.
  when_to_call: Call 911 if your child may have swallowed someone else’s capsule.
  sources:
    - title: 'American College of Emergency Physicians: One pill (or sip) can kill'
      url: https://www.acep.org/how-we-serve/sections/toxicology/news/march-2016/one-pill-or-sip-can-kill/

- rxcui: '2599'
  name: clonidine
  category: Heart and blood pressure
  brand_names: [Catapres, Kapvay, Onyda XR]
  synonyms: [clonidine HCl]
  forms: [liquid, tablet, patch]
  strengths: [0.1 mg tablet, 0.1 mg/day patch]
  strength_warning: >-
    Pharmacy-made liquids vary widely, and labels may use mg or mcg. Confirm the mL at every refill.
  age_limits:
    - level: ask_doctor
      message: >-
        Give only if prescribed for your child. One tablet or a used patch can poison a toddler.
  purpose: Lowers blood pressure, and eases withdrawal after intensive care.
  how_to_give: >-
    Do not miss doses, because blood pressure can shoot up. Check daily that a patch is still on.
  side_effects: Sleepiness, a dry mouth and constipation.
  when_to_call: >-
    Call 911 for slow breathing, limpness or a child who is hard to wake. Call Poison Control at
    1-800-222-1222 at once after any amount that was not prescribed.
  sources:
    - title: 'University of Maryland: Medicines that are dangerous to children in small amounts'
      url: https://em.umaryland.edu/educational_pearls/3065/

- rxcui: '136411'
  name: sildenafil
  category: Pulmonary hypertension
  brand_names: [Revatio, Viagra, Liqrev]
  synonyms: [sildenafil citrate]
  forms: [liquid, tablet]
  strengths: [10 mg/mL, 20 mg tablet]
  strength_warning: >-
    Pharmacy-made liquid is often 2.5 mg/mL. The factory liquid is four times as strong.
  purpose: Relaxes the blood vessels in the lungs.
  how_to_give: Shake well, space the doses evenly and order refills early.
  side_effects: Flushing, a stuffy nose, reflux and erections.
  when_to_call: >-
    Call 911 for fainting or bluer skin. Go to the ER for an erection that lasts 4 hours.

- rxcui: '358263'
  name: tadalafil
  category: Pulmonary hypertension
  brand_names: [Adcirca, Tadliq, Cialis, Alyq]
  forms: [liquid, tablet]
  strengths: [20 mg/5 mL, 20 mg tablet]
  purpose: A long-acting medicine that lowers pressure in the lungs.
  how_to_give: Give at the same time each day. It replaces sildenafil and is not given with it.
  side_effects: Headache, flushing and nausea.
  when_to_call: Call the team right away for breathlessness or a change in sight or hearing.

- rxcui: '75207'
  name: bosentan
  category: Pulmonary hypertension
  brand_names: [Tracleer]
  forms: [tablet]
  strengths: [32 mg tablet for suspension, 62.5 mg tablet]
  purpose: Keeps the lungs’ blood vessels from tightening.
  how_to_give: >-
    Dissolve the tablet in a little water. It causes birth defects, so anyone who could be pregnant
    should wear gloves.
  side_effects: Puffiness, anemia and liver injury. Liver tests are done monthly.
  when_to_call: Call the team right away for yellow eyes, vomiting or swelling.
