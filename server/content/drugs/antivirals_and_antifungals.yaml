- rxcui: '281'
  name: acyclovir
  category: Antiviral
  brand_names: [Zovirax]
  synonyms: [aciclovir]
  forms: [liquid, ointment]
  strengths: [200 mg/5 mL, 5% ointment]
  interaction_note: This does not apply to acyclovir ointment.
  purpose: Treats herpes infections and chickenpox, and keeps newborn herpes from coming back.
  how_to_give: Shake well and offer plenty to drink, which protects the kidneys.
  side_effects: Nausea and diarrhea. Months of use can lower white cells.
  when_to_call: >-
    Call the doctor right away for new blisters, sores near an eye, few wet diapers or unusual
    sleepiness.

- rxcui: '73645'
  name: valacyclovir
  category: Antiviral
  brand_names: [Valtrex]
  synonyms: [valaciclovir]
  forms: [tablet, liquid]
  strengths: [500 mg tablet]
  purpose: A longer-acting form of acyclovir for chickenpox and herpes.
  how_to_give: >-
    A pharmacy can make a liquid, which needs the fridge and a good shake. Keep fluids up.
  side_effects: Stomachache and headache.
  when_to_call: Call the doctor for much less urine, confusion or unexplained bruises.

- rxcui: '275891'
  name: valganciclovir
  category: Antiviral
  brand_names: [Valcyte]
  synonyms: [valganciclovir HCl]
  forms: [liquid]
  strengths: [50 mg/mL]
  purpose: Treats CMV present from birth, or prevents it after a transplant.
  how_to_give: >-
    Give with a feeding and keep it in the fridge. Wear gloves, above all if you could be pregnant.
  side_effects: Low white cells, anemia and diarrhea. Regular blood tests are needed.
  when_to_call: Call the care team right away for a fever, bruising or paleness.

- rxcui: '260101'
  name: oseltamivir
  category: Antiviral
  brand_names: [Tamiflu]
  synonyms: [oseltamivir phosphate, flu antiviral]
  forms: [liquid, capsule]
  strengths: [6 mg/mL, 30 mg capsule]
  purpose: >-
    Shortens the flu and lowers the chance of complications. It works best in the first 2 days.
  how_to_give: Shake well and give with food to reduce vomiting. Finish the course.
  side_effects: Vomiting is the most common. Rarely a child acts confused.
  when_to_call: >-
    Call 911 for labored breathing or a seizure. Call the doctor for odd behavior, or a fever that
    leaves and returns.
  sources:
    - title: 'DrugCentral: Oseltamivir suspension label'
      url: https://drugcentral.org/label/7d8ce967-8037-9fd5-e053-2991aa0a015f/view

- rxcui: '2642401'
  name: nirsevimab
  category: RSV prevention
  brand_names: [Beyfortus]
  synonyms: [RSV shot, RSV antibody, nirsevimab-alip]
  forms: [injection]
  strengths: [50 mg/0.5 mL, 100 mg/mL]
  purpose: An antibody that protects a baby from severe RSV for about one season.
  how_to_give: It is given in the thigh at the clinic, and can share a visit with vaccines.
  side_effects: A mild rash or a sore spot.
  when_to_call: >-
    Call 911 for trouble breathing or a swollen face. Still call the doctor if a cold makes
    breathing fast.
  sources:
    - title: 'Pharmacy Times: RSV prevention in infants'
      url: https://www.pharmacytimes.com/view/evolving-strategies-for-rsv-prevention-in-infants

- rxcui: '194279'
  name: palivizumab
  category: RSV prevention
  brand_names: [Synagis]
  forms: [injection]
  strengths: [50 mg/0.5 mL, 100 mg/mL]
  purpose: >-
    An older RSV antibody for babies born early or with heart or lung disease. Its maker withdrew it
    at the end of 2025.
  how_to_give: >-
    Each shot lasted about a month. Ask the doctor about nirsevimab or clesrovimab, which replace
    it.
  side_effects: Fever, rash and a sore thigh.
  when_to_call: Call 911 for trouble breathing or a swollen face.
  sources:
    - title: 'Pharmacy Times: RSV prevention in infants'
      url: https://www.pharmacytimes.com/view/evolving-strategies-for-rsv-prevention-in-infants

- rxcui: '7597'
  name: nystatin
  category: Antifungal
  is_common: true
  brand_names: [Mycostatin, Nystop, Nyamyc, Nilstat]
  synonyms: [thrush medicine, nystatin oral suspension]
  forms: [liquid, cream, ointment, powder]
  strengths: ['100,000 units/mL', '100,000 units/g']
  purpose: The liquid treats thrush in the mouth. The cream and ointment treat yeast diaper rash.
  how_to_give: >-
    Paint the liquid inside both cheeks after a feeding, and boil nipples and pacifiers daily. On
    the skin, put it under the barrier cream.
  side_effects: Very little is absorbed. It can cause mild nausea or skin irritation.
  when_to_call: Call the doctor if your baby feeds poorly or the patches are no better in a week.
  sources:
    - title: 'MPR: Nystatin oral suspension'
      url: https://www.empr.com/drug/nystatin-oral-suspension/

- rxcui: '4450'
  name: fluconazole
  category: Antifungal
  brand_names: [Diflucan]
  forms: [liquid, tablet]
  strengths: [10 mg/mL, 40 mg/mL]
  strength_warning: One liquid is four times as strong as the other. Check the label at each refill.
  purpose: Treats thrush that nystatin has not cleared, and deeper yeast infections.
  how_to_give: >-
    Shake well and use within 14 days. It raises the level of many other medicines, so tell the
    pharmacist about them all.
  side_effects: Nausea, stomachache and diarrhea.
  when_to_call: Call the doctor right away for yellow skin or a peeling rash. Call 911 for fainting.

- rxcui: '121243'
  name: voriconazole
  category: Antifungal
  brand_names: [Vfend]
  synonyms: [vori]
  forms: [liquid, tablet]
  strengths: [40 mg/mL]
  purpose: Treats or prevents mold infections in children with weak immunity.
  how_to_give: >-
    Give 1 hour before or after food, and do not refrigerate it. Cover your child’s skin outdoors.
  side_effects: Severe sunburn, sensitivity to light and strain on the liver.
  when_to_call: >-
    Call the care team for a fever, blistered skin or yellow eyes. Call 911 for fainting.

- rxcui: '28031'
  name: itraconazole
  category: Antifungal
  brand_names: [Sporanox]
  forms: [liquid, capsule]
  strengths: [10 mg/mL, 100 mg capsule]
  purpose: Treats deep fungal infections such as histoplasmosis.
  how_to_give: >-
    The liquid goes on an empty stomach and capsules go with food. They cannot be swapped.
  side_effects: Diarrhea and nausea. Rarely it weakens the heart’s pumping.
  when_to_call: Call the doctor right away for puffiness, fast breathing or yellow skin.

- rxcui: '282446'
  name: posaconazole
  category: Antifungal
  brand_names: [Noxafil]
  forms: [liquid]
  strengths: [40 mg/mL]
  purpose: Prevents mold infections during chemotherapy or after a transplant.
  how_to_give: >-
    Shake the liquid and give it with a full, fatty meal. Its different forms cannot be swapped.
  side_effects: Diarrhea, low potassium and high blood pressure.
  when_to_call: Call the care team if your child cannot eat, or has a fever or yellow eyes.

- rxcui: '5021'
  name: griseofulvin
  category: Antifungal
  brand_names: [Grifulvin V, Gris-PEG]
  synonyms: [griseofulvin microsize]
  forms: [liquid, tablet]
  strengths: [125 mg/5 mL]
  purpose: Treats ringworm of the scalp, which creams cannot reach.
  how_to_give: >-
    Give with something fatty, such as whole milk or yogurt. Treatment takes 6 weeks or longer.
  side_effects: Stomach upset, headache and easy sunburn.
  when_to_call: Call the doctor for a boggy swelling on the scalp, a widespread rash or yellow skin.

- rxcui: '37801'
  name: terbinafine
  category: Antifungal
  brand_names: [Lamisil, Lamisil AT]
  synonyms: [terbinafine HCl]
  forms: [cream, tablet]
  strengths: [1% cream, 250 mg tablet]
  interaction_note: This applies to terbinafine by mouth, not the cream.
  age_limits:
    - under_months: 144
      level: ask_doctor
      message: The store cream is for ages 12 and up. Use it only if the doctor tells you to.
  purpose: The cream treats ringworm on the body. Tablets treat it on the scalp.
  how_to_give: >-
    Put the cream on clean, dry skin. Mix a crushed tablet into pudding rather than fruit.
  side_effects: Tablets can cause loose stools and a loss of taste.
  when_to_call: Call the doctor for dark urine, refusal to eat or a spreading rash.

- rxcui: '2716802'
  name: clesrovimab
  category: RSV prevention
  brand_names: [Enflonsia]
  synonyms: [clesrovimab-cfor]
  forms: [injection]
  strengths: [105 mg/0.7 mL]
  purpose: An antibody that protects a baby from severe RSV through their first season.
  how_to_give: >-
    It is given in the thigh at the hospital or clinic, and can share a visit with vaccines.
  side_effects: Redness or swelling at the spot, or a mild rash.
  when_to_call: >-
    Call 911 for trouble breathing or a swollen face. Still call the doctor if a cold makes
    breathing fast.
  sources:
    - title: 'AAP News: FDA approves a new RSV antibody for infants'
      url: https://publications.aap.org/aapnews/news/32373?autologincheck=redirected
