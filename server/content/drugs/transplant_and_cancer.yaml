- rxcui: '42316'
  name: tacrolimus
  category: Transplant and immune system
  brand_names: [Prograf, Protopic, Envarsus]
  synonyms: [FK506, tacro]
  forms: [liquid, capsule, powder, ointment]
  strengths: [0.5 mg capsule, 0.2 mg packet, 1 mg packet, 0.03% ointment]
  interaction_note: This applies to tacrolimus by mouth, not the eczema ointment.
  strength_warning: >-
    Pharmacy-made liquids are often 0.5 mg/mL or 1 mg/mL. Confirm the strength at every refill.
  age_limits:
    - under_months: 24
      level: ask_doctor
      message: >-
        The eczema ointment is labeled from 2 years. Transplant teams prescribe it by mouth at any
        age.
  purpose: By mouth, it keeps the body from rejecting a transplant. The ointment treats eczema.
  how_to_give: >-
    Give doses on time and the same way with food. Avoid grapefruit. On blood test days, give it
    after the draw.
  side_effects: >-
    Shakiness, high blood pressure, kidney strain and infections. The ointment can sting at first.
  when_to_call: >-
    Call the transplant team right away for fever, diarrhea, or a missed or vomited dose, and before
    any new medicine.
  sources:
    - title: 'Drugs.com: Tacrolimus and food'
      url: https://www.drugs.com/food-interactions/tacrolimus.html?professional=1

- rxcui: '3008'
  name: cyclosporine
  category: Transplant and immune system
  brand_names: [Neoral, Sandimmune, Gengraf]
  synonyms: [ciclosporin, cyclosporin, CsA, cyclosporine modified]
  forms: [liquid, capsule]
  strengths: [100 mg/mL, 25 mg capsule]
  strength_warning: >-
    Sandimmune and the “modified” products (Neoral, Gengraf) are absorbed differently and cannot be
    swapped.
  purpose: Prevents transplant rejection and treats some kidney and blood diseases.
  how_to_give: >-
    Mix it in a glass cup with the same drink each time, never grapefruit juice. Do not refrigerate
    it.
  side_effects: Extra hair, thick gums, high blood pressure and kidney strain.
  when_to_call: Call the team right away for a fever, less urine or a dose that did not stay down.

- rxcui: '35302'
  name: sirolimus
  category: Transplant and immune system
  brand_names: [Rapamune]
  synonyms: [rapamycin]
  forms: [liquid, tablet]
  strengths: [1 mg/mL]
  purpose: Prevents rejection, and shrinks some blood vessel and lymph growths.
  how_to_give: Keep it in the fridge and mix it only with water or orange juice.
  side_effects: Mouth sores, slow healing, high blood fats and infections.
  when_to_call: >-
    Call the team right away for a fever, a new cough or sores that stop your child from drinking.

- rxcui: '141704'
  name: everolimus
  category: Transplant and immune system
  brand_names: [Afinitor, Afinitor Disperz, Zortress]
  forms: [tablet]
  strengths: [2 mg tablet for suspension, 0.25 mg tablet]
  purpose: Treats tumors and seizures in tuberous sclerosis, and prevents rejection.
  how_to_give: >-
    Wear gloves, dissolve the tablet for suspension in water and give it right away. Avoid
    grapefruit.
  side_effects: Mouth ulcers, diarrhea and more infections.
  when_to_call: Call the team right away for a fever, fast breathing or a wound that is not healing.

- rxcui: '68149'
  name: mycophenolate mofetil
  category: Transplant and immune system
  brand_names: [CellCept, Myhibbin]
  synonyms: [mycophenolate, MMF]
  forms: [liquid, capsule]
  strengths: [200 mg/mL, 250 mg capsule]
  purpose: Works with other medicines to prevent transplant rejection.
  how_to_give: >-
    Shake well. It causes birth defects, so anyone who could be pregnant should wear gloves.
  side_effects: Diarrhea, vomiting and low white cells.
  when_to_call: Call the team right away for a fever, bruising or ongoing diarrhea.

- rxcui: '1256'
  name: azathioprine
  category: Transplant and immune system
  brand_names: [Imuran, Azasan]
  synonyms: [AZA]
  forms: [tablet, liquid]
  strengths: [50 mg tablet]
  purpose: Quiets the immune system after a transplant, or in liver or bowel disease.
  how_to_give: Give after food, wearing gloves. Use shade and sun-protective clothes.
  side_effects: Nausea and low blood counts.
  when_to_call: Call the team right away for a fever, bruises, severe belly pain or yellow eyes.

- rxcui: '6851'
  name: methotrexate
  category: Cancer and blood
  brand_names: [Xatmep, Trexall, Jylamvo]
  synonyms: [MTX, methotrexate sodium]
  forms: [liquid, tablet, injection]
  strengths: [2.5 mg/mL, 2 mg/mL, 2.5 mg tablet]
  strength_warning: >-
    At home it is almost always given once a week. Giving it daily by mistake can be fatal.
  purpose: Treats leukemia and childhood arthritis.
  how_to_give: >-
    Mark its day of the week on the calendar. Wear gloves for doses and for diapers over the next 2
    days.
  side_effects: Nausea, mouth sores, low blood counts and strain on the liver.
  when_to_call: Call the team at once for a fever, an extra dose, mouth sores or a dry cough.
  sources:
    - title: 'ISMP ConsumerMedSafety: Harm from methotrexate taken daily'
      url: https://consumermedsafety.org/safety-articles/even-low-dose-methotrexate-can-cause-harm-or-death-if-taken-daily-or-with-certain-other-medicines?dbb98cbe_page=4

- rxcui: '103'
  name: mercaptopurine
  category: Cancer and blood
  brand_names: [Purixan, Purinethol]
  synonyms: [6-MP, 6-mercaptopurine]
  forms: [liquid, tablet]
  strengths: [20 mg/mL, 50 mg tablet]
  purpose: Daily chemotherapy that keeps leukemia in remission.
  how_to_give: >-
    Wear gloves, shake the liquid hard for 30 seconds and give it at the same time each day.
  side_effects: Low blood counts, nausea and low morning blood sugar.
  when_to_call: >-
    A fever is an emergency, so call the cancer team at once. Also call for bruising or yellow eyes.

- rxcui: '11202'
  name: vincristine
  category: Cancer and blood
  brand_names: [Oncovin, Vincasar]
  synonyms: [vincristine sulfate, VCR]
  forms: [injection]
  strengths: [1 mg/mL]
  purpose: Chemotherapy for leukemia and several childhood tumors.
  how_to_give: It is given into a vein at the clinic. Keep up the laxative plan at home.
  side_effects: Constipation, jaw pain, drooping eyelids and clumsy walking.
  when_to_call: >-
    Call the cancer team at once for a fever, a swollen belly, a hoarse cry or 2 days without a
    stool.

- rxcui: '5552'
  name: hydroxyurea
  category: Cancer and blood
  brand_names: [Hydrea, Droxia, Siklos, Xromi]
  synonyms: [hydroxycarbamide]
  forms: [liquid, tablet, capsule]
  strengths: [100 mg/mL, 100 mg tablet]
  purpose: Prevents pain crises and organ damage in sickle cell disease.
  how_to_give: Give it daily even when your child is well. Wear gloves and wipe up spills.
  side_effects: Low blood counts and darker nails.
  when_to_call: Go to the ER for a fever, sudden paleness, a swollen belly or trouble breathing.

- rxcui: '519'
  name: allopurinol
  category: Cancer and blood
  brand_names: [Zyloprim, Aloprim]
  forms: [tablet, liquid]
  strengths: [100 mg tablet]
  purpose: Lowers uric acid at the start of cancer treatment or in some inherited conditions.
  how_to_give: Give after food with plenty of fluids.
  side_effects: Stomach upset and, rarely, a severe rash.
  when_to_call: Call the doctor before the next dose for any rash, or for blood in the urine.

- rxcui: '68442'
  name: filgrastim
  category: Cancer and blood
  brand_names: [Neupogen, Zarxio, Nivestym, Granix]
  synonyms: [G-CSF]
  forms: [injection]
  strengths: [300 mcg/mL, 300 mcg/0.5 mL]
  strength_warning: Prefilled syringes are twice as concentrated as vials.
  purpose: Helps the body make white cells to fight infection.
  how_to_give: Let it reach room temperature without shaking, then inject under the skin.
  side_effects: Aching bones and a sore spot.
  when_to_call: >-
    Call the team at once for a fever, pain in the upper left belly or trouble breathing.
