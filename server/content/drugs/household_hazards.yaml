- rxcui: '10402'
  name: dronabinol
  category: Adult medicine
  brand_names: [Marinol, Syndros]
  synonyms: [THC, cannabis, marijuana, edibles, THC gummies, weed]
  forms: [chewable, capsule, liquid]
  strengths: [2.5 mg capsule, 5 mg/mL, Edibles vary widely]
  age_limits:
    - level: do_not_give
      message: Never give cannabis or THC to a child. One edible can put a toddler in the hospital.
  purpose: >-
    The part of cannabis that causes a high. It is in edibles and vapes, and in a prescription
    nausea medicine.
  how_to_give: >-
    Edibles look like candy. Lock them up in their own package, and never eat them in front of your
    child.
  side_effects: >-
    Stumbling, vomiting and deep sleep, sometimes hours later. It can slow breathing or cause
    seizures.
  when_to_call: >-
    Call Poison Control at 1-800-222-1222 right away if your child swallowed any, even if they look
    well. Call 911 for a seizure, trouble breathing or a child who is hard to wake.
  sources:
    - title: 'AAP News: Keep edible marijuana out of children’s reach'
      url: https://publications.aap.org/aapnews/news/19770/Keep-edible-marijuana-products-out-of-children-s?autologincheck=redirected

- rxcui: '4815'
  name: glyburide
  category: Adult medicine
  brand_names: [Diabeta, Glynase]
  synonyms: [glibenclamide]
  forms: [tablet]
  strengths: [2.5 mg tablet, 5 mg tablet]
  age_limits:
    - level: do_not_give
      message: Never give to a child. One tablet can drop blood sugar enough to harm the brain.
  purpose: A long-acting tablet for type 2 diabetes in adults.
  how_to_give: Ask grandparents to lock up pill organizers during visits.
  side_effects: Sweating, sleepiness and seizures, sometimes many hours later.
  when_to_call: >-
    Go to the ER if your child may have swallowed even one, and call Poison Control at
    1-800-222-1222 on the way. Call 911 if they are drowsy.
  sources:
    - title: 'Journal of Emergency Medicine: Sulfonylurea exposure in toddlers'
      url: https://read.qxmd.com/read/15769574/are-one-or-two-dangerous-sulfonylurea-exposure-in-toddlers

- rxcui: '25789'
  name: glimepiride
  category: Adult medicine
  brand_names: [Amaryl]
  forms: [tablet]
  strengths: [1 mg tablet, 2 mg tablet, 4 mg tablet]
  age_limits:
    - level: do_not_give
      message: Never give to a child. One tablet can drop blood sugar enough to harm the brain.
  purpose: A long-acting tablet for type 2 diabetes in adults.
  how_to_give: Ask grandparents to lock up pill organizers during visits.
  side_effects: Sweating, sleepiness and seizures, sometimes many hours later.
  when_to_call: >-
    Go to the ER if your child may have swallowed even one, and call Poison Control at
    1-800-222-1222 on the way. Call 911 if they are drowsy.
  sources:
    - title: 'Journal of Emergency Medicine: Sulfonylurea exposure in toddlers'
      url: https://read.qxmd.com/read/15769574/are-one-or-two-dangerous-sulfonylurea-exposure-in-toddlers

- rxcui: '2683'
  name: colchicine
  category: Adult medicine
  brand_names: [Colcrys, Mitigare, Gloperba]
  synonyms: [gout medicine]
  forms: [tablet, liquid]
  strengths: [0.6 mg tablet, 0.6 mg/5 mL]
  age_limits:
    - level: ask_doctor
      message: Give only if prescribed for your child. An overdose can be deadly.
  purpose: Treats gout in adults. Specialists also prescribe it for some inherited fever conditions.
  how_to_give: >-
    Keep it locked up. If it is your child’s, avoid grapefruit and have every new medicine checked
    first.
  side_effects: >-
    Diarrhea and vomiting. Too much damages many organs over the next days, and there is no
    antidote.
  when_to_call: >-
    Call Poison Control at 1-800-222-1222 at once after any amount that was not prescribed. Call the
    specialist before the next dose for vomiting, diarrhea or weakness.
  sources:
    - title: 'Journal of Current Pediatrics: Colchicine poisoning in children'
      url: https://guncelpediatri.com/articles/colchicine-poisoning-in-children-7-case-reports-case-report/doi/2579

- rxcui: '40114'
  name: guanfacine
  category: Adult medicine
  brand_names: [Intuniv, Tenex]
  synonyms: [guanfacine HCl]
  forms: [tablet]
  strengths: [1 mg tablet, 2 mg extended-release tablet]
  age_limits:
    - under_months: 72
      level: do_not_give
      message: It is labeled from 6 years. Never give a toddler a sibling’s medicine.
  purpose: Treats ADHD in older children, and high blood pressure in adults.
  how_to_give: Watch a sibling swallow each tablet, and lock the bottle away.
  side_effects: >-
    Deep sleepiness, a slow pulse and low blood pressure, which can start many hours later.
  when_to_call: >-
    Call Poison Control at 1-800-222-1222 right away if your child swallowed any, even if they look
    well. Call 911 for a seizure, trouble breathing or a child who is hard to wake.
  sources:
    - title: 'CNS Drugs: Overdose of ADHD medicines'
      url: https://link.springer.com/article/10.1007%2Fs40263-013-0084-8

- rxcui: '725'
  name: amphetamine
  category: Adult medicine
  brand_names: [Adderall, Adderall XR, Evekeo, Dyanavel XR, Adzenys XR-ODT]
  synonyms: [amphetamine salts, amphetamine-dextroamphetamine]
  forms: [tablet, capsule, liquid]
  strengths: [10 mg tablet, 20 mg extended-release capsule]
  age_limits:
    - under_months: 36
      level: do_not_give
      message: Never give under 3 years. One tablet can poison a toddler.
    - level: ask_doctor
      message: From 3 years, give it only if a specialist prescribed it for your child.
  purpose: A stimulant for ADHD in older children and adults.
  how_to_give: >-
    Some tablets taste sweet. Keep them in a locked box, never in a bag or pill organizer.
  side_effects: Nonstop crying or movement, a racing heart, fever and seizures.
  when_to_call: >-
    Call Poison Control at 1-800-222-1222 right away if your child swallowed any, even if they look
    well. Call 911 for a seizure, trouble breathing or a child who is hard to wake.
  sources:
    - title: 'CNS Drugs: Overdose of ADHD medicines'
      url: https://link.springer.com/article/10.1007%2Fs40263-013-0084-8

- rxcui: '700810'
  name: lisdexamfetamine
  category: Adult medicine
  brand_names: [Vyvanse]
  synonyms: [lisdexamfetamine dimesylate]
  forms: [capsule, chewable]
  strengths: [30 mg capsule, 20 mg chewable]
  age_limits:
    - under_months: 72
      level: do_not_give
      message: It is labeled from 6 years. Never give a toddler a sibling’s medicine.
  purpose: A long-acting stimulant for ADHD in older children and adults.
  how_to_give: If a sibling’s capsule is mixed into a drink or yogurt, clear away what is left.
  side_effects: Agitation, sleeplessness and a racing heart that can last more than a day.
  when_to_call: >-
    Call Poison Control at 1-800-222-1222 right away if your child swallowed any, even if they look
    well. Call 911 for a seizure, trouble breathing or a child who is hard to wake.
  sources:
    - title: 'Pediatrics: ADHD medicine exposures reported to poison centers'
      url: https://publications.aap.org/pediatrics/article/141/6/e20173872/81587/Pediatric-ADHD-Medication-Exposures-Reported-to-US

- rxcui: '6185'
  name: labetalol
  category: Adult medicine
  brand_names: [Trandate, Normodyne]
  synonyms: [labetalol HCl]
  forms: [tablet, liquid]
  strengths: [100 mg tablet, 200 mg tablet]
  age_limits:
    - level: ask_doctor
      message: Give only if prescribed for your child. An adult’s tablet can slow a toddler’s heart.
  purpose: A beta blocker for high blood pressure. Many mothers take it after giving birth.
  how_to_give: >-
    Keep your own supply away from the bedside and the diaper bag. Give a prescribed dose with a
    feeding.
  side_effects: Tiredness, a slow pulse, wheezing and low blood sugar.
  when_to_call: >-
    Call Poison Control at 1-800-222-1222 at once after any amount that was not prescribed. Call 911
    if your child is limp or hard to wake.

- rxcui: '797541'
  name: isopropyl alcohol
  category: Home remedy
  synonyms: [rubbing alcohol, isopropanol, alcohol rub]
  forms: [liquid]
  strengths: [70% liquid, 91% liquid]
  age_limits:
    - level: do_not_give
      message: >-
        Never use it to cool a fever. It gets in through the skin and lungs and can cause a coma.
  purpose: A disinfectant. Rubbing it on a feverish child is an old remedy that is not safe.
  how_to_give: >-
    Dress a feverish child lightly and offer fluids instead. Wiping a small spot before a shot is
    fine.
  side_effects: Vomiting, stumbling, slow breathing and coma.
  when_to_call: >-
    Call Poison Control at 1-800-222-1222 right away if your child swallowed any or was rubbed with
    it. Call 911 if they are hard to wake.
  sources:
    - title: 'Cleveland Clinic: Never use rubbing alcohol for a fever'
      url: https://health.clevelandclinic.org/rubbing-alcohol-for-fever/

- rxcui: '59087'
  name: Eucalyptus oil
  category: Home remedy
  synonyms: [eucalyptus, essential oil]
  forms: [liquid]
  strengths: [100% oil]
  age_limits:
    - level: do_not_give
      message: Never give it by mouth, or put the pure oil on a young child’s skin or near the nose.
  purpose: A strong-smelling essential oil sold for colds and diffusers.
  how_to_give: >-
    Use saline drops and a cool-mist humidifier with plain water instead. Lock up all essential
    oils.
  side_effects: A small swallow can cause drowsiness or seizures, and choking on it harms the lungs.
  when_to_call: >-
    Call Poison Control at 1-800-222-1222 right away if your child swallowed any, even if they look
    well. Call 911 for a seizure, trouble breathing or a child who is hard to wake.
  sources:
    - title: 'Royal Children’s Hospital Melbourne: Eucalyptus oil poisoning'
      url: https://www.rch.org.au/clinicalguide/guideline_index/Eucalyptus_Oil_Poisoning/

- rxcui: '69627'
  name: tea tree oil
  category: Home remedy
  synonyms: [melaleuca oil]
  forms: [liquid]
  strengths: [100% oil]
  age_limits:
    - level: do_not_give
      message: Never give it by mouth, or put the pure oil on a young child’s skin.
  purpose: An essential oil sold for rashes and lice.
  how_to_give: >-
    Ask the doctor for a treatment that is tested in young children. Lock up all essential oils.
  side_effects: Rashes on the skin. If swallowed, stumbling and deep sleepiness.
  when_to_call: >-
    Call Poison Control at 1-800-222-1222 right away if your child swallowed any, even if they look
    well. Call 911 for a seizure, trouble breathing or a child who is hard to wake.
