- rxcui: '161'
  name: acetaminophen
  category: Pain and fever
  is_common: true
  brand_names:
    - Tylenol
    - Infants’ Tylenol
    - Children’s Tylenol
    - FeverAll
    - Little Remedies Fever and Pain
    - Little Fevers
    - PediaCare Fever Reducer
    - Genexa Pain and Fever
    - Mapap
    - M-PAP
    - Silapap
    - Tempra
    - Panadol
    - Calpol
  synonyms: [paracetamol, APAP, acetaminofen, non-aspirin pain reliever, infants’ pain and fever]
  forms: [liquid, suppository, chewable]
  strengths:
    - 160 mg/5 mL
    - 80 mg suppository
    - 120 mg suppository
    - 160 mg chewable
    - 325 mg suppository
  strength_warning: >-
    US infant and children’s liquids are the same strength, 160 mg/5 mL. Old infant drops (80 mg/0.8
    mL) are about three times as strong, so throw them away. Bottles from other countries can differ
    too.
  age_limits:
    - under_months: 3
      level: ask_doctor
      message: >-
        Give it only if the doctor tells you to. A fever at this age needs emergency care, and this
        medicine can hide it.
    - under_months: 24
      level: ask_doctor
      message: Ask the doctor for the amount first. The label gives none for children under 2 years.
  dose_limits:
    min_interval_hours: 4
    max_doses_per_day: 5
    max_mg_per_kg_per_dose: 15
  purpose: >-
    Eases pain and brings down a fever. It makes a child more comfortable but does not treat the
    cause.
  how_to_give: >-
    Shake the bottle and measure with its own syringe. Wait at least 4 hours between doses and give
    no more than 5 in 24 hours, counting suppositories. If your label or doctor allows fewer, follow
    that. **Never give two products that contain acetaminophen.**
  side_effects: >-
    Side effects are rare at the right amount. Too much harms the liver, often with no signs on the
    first day.
  when_to_call: >-
    Call Poison Control at 1-800-222-1222 after any extra dose, even if your child looks well. Go to
    the ER for any fever under 3 months, a blistering rash or newly yellow skin. Call the doctor if
    a fever lasts over 24 hours under age 2, or 3 days in an older child.
  sources:
    - title: 'DailyMed: Acetaminophen liquid label'
      url: https://dailymed.nlm.nih.gov/dailymed/drugInfo.cfm?setid=fe3a16a8-b4cd-499e-9ec8-99c0650be82a
    - title: 'Ndrugs: Acetaminophen injection label, limits by weight'
      url: https://www.ndrugs.com/?s=acetaminophen&t=dosage

- rxcui: '5640'
  name: ibuprofen
  category: Pain and fever
  is_common: true
  brand_names:
    - Motrin
    - Advil
    - Infants’ Motrin
    - Infants’ Advil
    - Children’s Motrin
    - Children’s Advil
    - PediaCare IB
    - Nurofen
    - Brufen
  synonyms: [IBU, ibuprofeno, infants’ ibuprofen drops]
  forms: [liquid, drops, chewable]
  strengths: [50 mg/1.25 mL infant drops, 100 mg/5 mL children’s liquid, 100 mg chewable]
  strength_warning: >-
    Infant drops (50 mg/1.25 mL) are twice as strong as the children’s liquid (100 mg/5 mL). Check
    which bottle you have and use only its own syringe or cup.
  age_limits:
    - under_months: 6
      level: do_not_give
      message: >-
        Do not give under 6 months unless the doctor tells you to. It can harm a young baby’s
        kidneys and cause bleeding.
    - under_months: 24
      level: ask_doctor
      message: >-
        Check the amount with the doctor first. The children’s liquid gives none for children under
        2 years.
  dose_limits:
    min_interval_hours: 6
    max_doses_per_day: 4
    max_mg_per_kg_per_dose: 10
  purpose: Eases pain and swelling and brings down a fever.
  how_to_give: >-
    Shake well and give with a feeding. Wait at least 6 hours between doses and give no more than 4
    in 24 hours. Ask the doctor first if your child is vomiting, drinking poorly, or has chickenpox,
    or kidney or heart disease.
  side_effects: >-
    It can upset the stomach. Stomach bleeding and kidney injury are rare, and more likely in a
    dehydrated child.
  when_to_call: >-
    Call the doctor right away for black stools, bloody vomit or far fewer wet diapers. Call 911 for
    wheezing with a swollen face. Call Poison Control at 1-800-222-1222 after an extra dose.
  sources:
    - title: 'DailyMed: Children’s ibuprofen suspension label'
      url: https://dailymed.nlm.nih.gov/dailymed/drugInfo.cfm?setid=7b7954b7-e4c8-4284-a649-31a4eb6ba73e
    - title: 'FDA.report: Ibuprofen injection label, limit by weight'
      url: https://fda.report/DailyMed/1eaa7790-f1a1-4f51-b10a-cbbaf033f684
    - title: 'SingleCare: Infants’ ibuprofen forms and strengths'
      url: https://www.singlecare.com/prescription/infants-ibuprofen/dosage

- rxcui: '7258'
  name: naproxen
  category: Pain and fever
  brand_names: [Aleve, Naprosyn, Anaprox]
  synonyms: [naproxen sodium]
  forms: [liquid, tablet]
  strengths: [125 mg/5 mL, 220 mg tablet]
  age_limits:
    - under_months: 144
      level: ask_doctor
      message: >-
        Store-bought naproxen is for ages 12 and up. Give it only if it was prescribed for your
        child.
  purpose: A long-acting relative of ibuprofen that specialists prescribe for childhood arthritis.
  how_to_give: >-
    Shake gently and give with food and plenty to drink. Do not add ibuprofen for a fever.
  side_effects: Stomachache, easy bruising, and skin that blisters or scars in the sun.
  when_to_call: >-
    Call the doctor right away for black stools, bloody vomit, puffiness or much less urine.

- rxcui: '1191'
  name: aspirin
  category: Pain and fever
  brand_names: [Bayer Aspirin, Ecotrin, St. Joseph Aspirin, Bufferin]
  synonyms: [ASA, acetylsalicylic acid, baby aspirin, low-dose aspirin]
  forms: [chewable, tablet]
  strengths: [81 mg chewable, 325 mg tablet]
  age_limits:
    - under_months: 228
      level: do_not_give
      message: >-
        Never give for fever or a virus: it can cause Reye syndrome, which harms the brain and
        liver. If a specialist prescribed it, follow their plan.
  purpose: >-
    Specialists prescribe it to prevent clots after heart surgery or Kawasaki disease. Despite its
    name, “baby aspirin” is not a fever medicine for babies.
  how_to_give: >-
    If prescribed, crush the chewable tablet into a little food or milk. Keep flu shots up to date
    and ask before the chickenpox vaccine.
  side_effects: Bruising, nosebleeds and stomach upset.
  when_to_call: >-
    Call the specialist the same day if your child has or is near flu or chickenpox. Go to the ER
    for repeated vomiting with sleepiness, black stools or bleeding that will not stop. Call Poison
    Control at 1-800-222-1222 at once after any amount that was not prescribed.
  sources:
    - title: 'Utah Department of Health and Human Services: Reye syndrome'
      url: https://epi.utah.gov/reye-syndrome/
    - title: 'Verywell Family: Is Pepto-Bismol safe for kids?'
      url: https://www.verywellfamily.com/pepto-bismol-and-kids-2634641

- rxcui: '7052'
  name: morphine
  category: Pain and fever
  brand_names: [MS Contin, Roxanol, Oramorph]
  synonyms: [morphine sulfate]
  forms: [liquid]
  strengths: [10 mg/5 mL, 20 mg/5 mL, 100 mg/5 mL concentrate]
  strength_warning: >-
    The concentrate is ten times as strong as the 10 mg/5 mL liquid, and hospitals make far weaker
    liquids for babies. Check every bottle.
  age_limits:
    - level: ask_doctor
      message: >-
        Give only if prescribed for your child. A small extra amount can stop a child’s breathing.
  purpose: An opioid for severe pain, or to ease a baby off opioids slowly.
  how_to_give: >-
    Have a second adult check the syringe, and keep the bottle locked away. Call before giving a
    dose to a child who is unusually sleepy.
  side_effects: Sleepiness, constipation, itching and vomiting.
  when_to_call: >-
    Call 911 for slow breathing, blue lips or a child who is hard to wake, and give naloxone if you
    have it. Call Poison Control at 1-800-222-1222 at once after any amount that was not prescribed.
  sources:
    - title: 'Cincinnati Children’s: Going home with opioid medicines'
      url: https://www.cincinnatichildrens.org/health/o/opioids/

- rxcui: '7804'
  name: oxycodone
  category: Pain and fever
  brand_names: [Roxicodone, OxyContin]
  synonyms: [oxycodone HCl]
  forms: [liquid, tablet]
  strengths: [5 mg/5 mL, 100 mg/5 mL concentrate, 5 mg tablet]
  strength_warning: >-
    The concentrate (20 mg/mL) is twenty times as strong as the usual liquid (1 mg/mL).
  age_limits:
    - level: ask_doctor
      message: >-
        Give only if prescribed for your child. One adult tablet can stop a child’s breathing.
  purpose: An opioid for a few days of severe pain after surgery or an injury.
  how_to_give: >-
    Record every dose so that nobody repeats it. Lock it up, and return leftovers to a pharmacy
    take-back box.
  side_effects: Drowsiness, nausea and hard stools.
  when_to_call: >-
    Call 911 for slow breathing, blue lips or a child who is hard to wake, and give naloxone if you
    have it. Call Poison Control at 1-800-222-1222 at once after any amount that was not prescribed.
  sources:
    - title: 'Cincinnati Children’s: Going home with opioid medicines'
      url: https://www.cincinnatichildrens.org/health/o/opioids/

- rxcui: '5489'
  name: hydrocodone
  category: Pain and fever
  brand_names: [Hysingla, Zohydro]
  synonyms: [hydrocodone bitartrate]
  forms: [liquid, tablet]
  strengths: [20 mg extended-release tablet]
  age_limits:
    - under_months: 216
      level: do_not_give
      message: >-
        Do not give for a cough, and never give an adult’s tablets. It can stop a child’s breathing.
  purpose: An opioid found in adult pain tablets and prescription cough syrups.
  how_to_give: >-
    Keep it locked away. If a surgeon prescribed a liquid that contains it, confirm the amount in mL
    with the pharmacist.
  side_effects: Deep sleepiness, constipation and slowed breathing.
  when_to_call: >-
    Call 911 for slow breathing, blue lips or a child who is hard to wake, and give naloxone if you
    have it. Call Poison Control at 1-800-222-1222 at once after any amount that was not prescribed.
  sources:
    - title: 'American College of Emergency Physicians: One pill (or sip) can kill'
      url: https://www.acep.org/how-we-serve/sections/toxicology/news/march-2016/one-pill-or-sip-can-kill/
    - title: 'FDA: Opioid cough medicines are for adults only'
      url: https://www.fda.gov/drugs/drug-safety-and-availability/fda-drug-safety-communication-fda-requires-labeling-changes-prescription-opioid-cough-and-cold

- rxcui: '214182'
  name: acetaminophen / hydrocodone
  ingredients: ['161', '5489']
  category: Pain and fever
  brand_names: [Norco, Vicodin, Lortab, Hycet]
  synonyms: [hydrocodone/APAP, hydroco/APAP]
  forms: [liquid, tablet]
  strengths: [7.5 mg-325 mg/15 mL, 5 mg-325 mg tablet]
  age_limits:
    - level: ask_doctor
      message: >-
        Give only if prescribed for your child. It contains an opioid that can stop a child’s
        breathing.
  purpose: An opioid with acetaminophen, sometimes prescribed after surgery.
  how_to_give: >-
    It already contains acetaminophen, so **do not add Tylenol**. Measure with an oral syringe and
    lock the bottle away.
  side_effects: Sleepiness, nausea and constipation. Too much harms both breathing and the liver.
  when_to_call: >-
    Call 911 for slow breathing, blue lips or a child who is hard to wake, and give naloxone if you
    have it. Call Poison Control at 1-800-222-1222 at once after any amount that was not prescribed.
  sources:
    - title: 'Cincinnati Children’s: Going home with opioid medicines'
      url: https://www.cincinnatichildrens.org/health/o/opioids/

- rxcui: '214183'
  name: acetaminophen / oxycodone
  ingredients: ['161', '7804']
  category: Pain and fever
  brand_names: [Percocet, Endocet, Roxicet]
  synonyms: [oxycodone/APAP]
  forms: [tablet]
  strengths: [5 mg-325 mg tablet]
  age_limits:
    - level: do_not_give
      message: This is an adult medicine. One tablet can stop a child’s breathing.
  purpose: An adult pain tablet that holds an opioid and acetaminophen.
  how_to_give: Never split a tablet for a child. Store it in a locked box.
  side_effects: It can cause coma in a child, and liver damage a day or more later.
  when_to_call: >-
    Call 911 for slow breathing, blue lips or a child who is hard to wake, and give naloxone if you
    have it. Call Poison Control at 1-800-222-1222 at once after any amount that was not prescribed.
  sources:
    - title: 'Cincinnati Children’s: Going home with opioid medicines'
      url: https://www.cincinnatichildrens.org/health/o/opioids/

- rxcui: '2670'
  name: codeine
  category: Pain and fever
  synonyms: [codeine phosphate, codeine sulfate, codeine cough syrup]
  forms: [liquid, tablet]
  strengths: [15 mg tablet, 30 mg tablet]
  age_limits:
    - under_months: 144
      level: do_not_give
      message: Never give under 12 years. It can slow or stop a child’s breathing.
  purpose: >-
    An opioid once used for pain and cough. Some children turn it into morphine so fast that a usual
    amount is deadly.
  how_to_give: >-
    Ask the doctor for a different medicine. It also passes into breast milk, so tell your own
    doctor if you are nursing.
  side_effects: Extreme sleepiness, limpness, poor feeding and shallow breathing.
  when_to_call: >-
    Call 911 for slow breathing, blue lips or a child who is hard to wake, and give naloxone if you
    have it. Call Poison Control at 1-800-222-1222 at once after any amount that was not prescribed.
  sources:
    - title: 'American Society of Anesthesiologists: FDA alert on codeine and tramadol'
      url: https://www.asahq.org/advocacy-and-asapac/fda-and-washington-alerts/fda-alerts/2017/04/codeine-and-tramadol-medicines-restricting-use-in-children-against-use-in-breastfeeding-women

- rxcui: '817579'
  name: acetaminophen / codeine
  ingredients: ['161', '2670']
  category: Pain and fever
  brand_names: [Tylenol with Codeine, 'Tylenol #3']
  synonyms: [APAP/codeine, co-codamol]
  forms: [liquid, tablet]
  strengths: [120 mg-12 mg/5 mL, 300 mg-30 mg tablet]
  age_limits:
    - under_months: 144
      level: do_not_give
      message: Never give under 12 years. The codeine in it can slow or stop a child’s breathing.
  purpose: A prescription opioid pain medicine. It is not the same as plain Tylenol.
  how_to_give: >-
    Do not use a leftover bottle. If it was prescribed for your child, call the prescriber before
    the first dose.
  side_effects: Heavy sleepiness and slow breathing, even at the labeled amount.
  when_to_call: >-
    Call 911 for slow breathing, blue lips or a child who is hard to wake, and give naloxone if you
    have it. Call Poison Control at 1-800-222-1222 at once after any amount that was not prescribed.
  sources:
    - title: 'American Society of Anesthesiologists: FDA alert on codeine and tramadol'
      url: https://www.asahq.org/advocacy-and-asapac/fda-and-washington-alerts/fda-alerts/2017/04/codeine-and-tramadol-medicines-restricting-use-in-children-against-use-in-breastfeeding-women

- rxcui: '10689'
  name: tramadol
  category: Pain and fever
  brand_names: [Ultram, ConZip, Qdolo]
  synonyms: [tramadol HCl]
  forms: [tablet, liquid]
  strengths: [50 mg tablet, 5 mg/mL]
  age_limits:
    - under_months: 144
      level: do_not_give
      message: Never give under 12 years. It can stop a child’s breathing and cause seizures.
  purpose: An opioid pain medicine for adults. Vets also prescribe it for pets.
  how_to_give: Lock it away, a pet’s supply included. It is not advised while breastfeeding.
  side_effects: Seizures, vomiting and dangerously slow breathing.
  when_to_call: >-
    Call 911 for slow breathing, blue lips or a child who is hard to wake, and give naloxone if you
    have it. Call Poison Control at 1-800-222-1222 at once after any amount that was not prescribed.
  sources:
    - title: 'American Society of Anesthesiologists: FDA alert on codeine and tramadol'
      url: https://www.asahq.org/advocacy-and-asapac/fda-and-washington-alerts/fda-alerts/2017/04/codeine-and-tramadol-medicines-restricting-use-in-children-against-use-in-breastfeeding-women

- rxcui: '6813'
  name: methadone
  category: Pain and fever
  brand_names: [Methadose, Dolophine]
  synonyms: [methadone HCl]
  forms: [liquid, tablet]
  strengths: [5 mg/5 mL, 10 mg/5 mL, 10 mg/mL concentrate]
  strength_warning: The adult concentrate (10 mg/mL) is ten times as strong as the 5 mg/5 mL liquid.
  age_limits:
    - level: ask_doctor
      message: Give only if prescribed for your child. One sip of an adult’s dose can kill a child.
  purpose: >-
    A long-acting opioid used to wean a baby slowly after intensive care or exposure before birth.
  how_to_give: >-
    Follow the written weaning calendar and never make up a missed dose. It builds up over several
    days.
  side_effects: >-
    Sleepiness, constipation and changes in heart rhythm. Tremors, sweating and loose stools can
    mean that the wean is too fast.
  when_to_call: >-
    Call 911 for slow breathing, blue lips or a child who is hard to wake, and give naloxone if you
    have it. Call Poison Control at 1-800-222-1222 at once after any amount that was not prescribed.
  sources:
    - title: 'American College of Emergency Physicians: One pill (or sip) can kill'
      url: https://www.acep.org/how-we-serve/sections/toxicology/news/march-2016/one-pill-or-sip-can-kill/
    - title: 'Cincinnati Children’s: Going home with opioid medicines'
      url: https://www.cincinnatichildrens.org/health/o/opioids/

- rxcui: '7242'
  name: naloxone
  category: Emergency medicine
  brand_names: [Narcan, Kloxxado, RiVive]
  synonyms: [naloxone HCl, overdose reversal spray]
  forms: [nasal, injection]
  strengths: [4 mg nasal spray]
  purpose: Reverses an opioid overdose. It is safe to use on a baby in an emergency.
  how_to_give: >-
    Spray into one nostril and call 911. If there is no response in 2 to 3 minutes, use a new spray
    in the other nostril.
  side_effects: A child may wake crying, shaky or vomiting.
  when_to_call: Call 911 every time you use it. It can wear off before the opioid does.
  sources:
    - title: 'Children’s Hospital of The King’s Daughters: Opioid medication'
      url: https://chkd.org/patient-family-resources/health-library/opioid-medication-what-you-need-to-know
