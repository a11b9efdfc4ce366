- rxcui: '1819'
  name: buprenorphine
  category: Adult medicine
  brand_names: [Subutex, Butrans, Belbuca]
  synonyms: [buprenorphine HCl]
  forms: [tablet, patch]
  strengths: [2 mg tablet, 8 mg tablet]
  age_limits:
    - level: do_not_give
      message: >-
        Never give to a child at home. Even licking a tablet or film can stop a child’s breathing.
  purpose: Treats opioid dependence or pain in adults.
  how_to_give: >-
    Take yours out of your child’s sight and keep it in a locked box. Have naloxone at home.
  side_effects: Sleepiness and slow breathing that can begin hours later.
  when_to_call: >-
    Call 911 if it was in your child’s mouth at all. Give naloxone if they are hard to wake.
  sources:
    - title: 'PubMed: Accidental buprenorphine exposure in young children'
      url: https://www.ncbi.nlm.nih.gov/pubmed/27756148?dopt=Abstract

- rxcui: '352364'
  name: buprenorphine / naloxone
  ingredients: ['1819', '7242']
  category: Adult medicine
  brand_names: [Suboxone, Zubsolv]
  synonyms: [bup/nx]
  forms: [tablet]
  strengths: [2 mg-0.5 mg film, 8 mg-2 mg film]
  age_limits:
    - level: do_not_give
      message: >-
        Never give to a child. The naloxone in it does not protect a child who puts it in their
        mouth.
  purpose: A film or tablet that treats opioid dependence in adults.
  how_to_give: Lock up cut pieces of film, and throw wrappers where a child cannot reach them.
  side_effects: Tiny pupils, vomiting and slowed breathing.
  when_to_call: >-
    Call 911 after any taste, even if your child seems well. Give naloxone spray if they are hard to
    wake.
  sources:
    - title: 'PubMed: Accidental buprenorphine exposure in young children'
      url: https://www.ncbi.nlm.nih.gov/pubmed/27756148?dopt=Abstract

- rxcui: '4337'
  name: fentanyl
  category: Adult medicine
  brand_names: [Duragesic]
  synonyms: [fentanyl patch]
  forms: [patch]
  strengths: [12 mcg/hour patch, 25 mcg/hour patch]
  age_limits:
    - level: do_not_give
      message: Never use on a child at home. Even a used patch can kill a child.
  purpose: A very strong opioid, also found in counterfeit pills.
  how_to_give: >-
    Check that your patch is still on after holding a child. Fold used patches sticky sides together
    and flush them.
  side_effects: Breathing can stop within minutes.
  when_to_call: Take off any patch, give naloxone and call 911.
  sources:
    - title: 'American College of Emergency Physicians: One pill (or sip) can kill'
      url: https://www.acep.org/how-we-serve/sections/toxicology/news/march-2016/one-pill-or-sip-can-kill/

- rxcui: '596'
  name: alprazolam
  category: Adult medicine
  brand_names: [Xanax]
  forms: [tablet]
  strengths: [0.25 mg tablet, 1 mg tablet]
  age_limits:
    - level: do_not_give
      message: This is an adult sedative. Never use it to calm a child or help them sleep.
  purpose: Treats anxiety and panic in adults.
  how_to_give: Keep it in its child-resistant bottle, never loose in a pocket or bag.
  side_effects: Stumbling, deep sleep and slowed breathing.
  when_to_call: >-
    Call Poison Control at 1-800-222-1222 right away if your child swallowed any, even if they look
    well. Call 911 for a seizure, trouble breathing or a child who is hard to wake.

- rxcui: '36437'
  name: sertraline
  category: Adult medicine
  brand_names: [Zoloft]
  synonyms: [sertraline HCl]
  forms: [tablet, liquid]
  strengths: [25 mg tablet, 50 mg tablet, 20 mg/mL]
  age_limits:
    - level: do_not_give
      message: This antidepressant is not for children this young.
  purpose: >-
    Treats depression and anxiety, including after childbirth. Very little passes into breast milk.
  how_to_give: Keep taking yours as prescribed, and store it up high.
  side_effects: A child who swallows some may vomit, tremble or be drowsy.
  when_to_call: >-
    Call Poison Control at 1-800-222-1222 right away if your child swallowed any that a doctor did
    not advise, even if they look well. Call 911 for a seizure, trouble breathing or a child who is
    hard to wake.

- rxcui: '4493'
  name: fluoxetine
  category: Adult medicine
  brand_names: [Prozac]
  synonyms: [fluoxetine HCl]
  forms: [capsule, liquid]
  strengths: [20 mg capsule, 20 mg/5 mL]
  age_limits:
    - level: do_not_give
      message: This antidepressant is not for children this young.
  purpose: A long-acting antidepressant for adults and older children.
  how_to_give: >-
    Store a sibling’s or pet’s supply apart from baby medicines. Tell the baby’s doctor if you take
    it while nursing.
  side_effects: Jitters, poor sleep and a fast pulse.
  when_to_call: >-
    Call Poison Control at 1-800-222-1222 right away if your child swallowed any that a doctor did
    not advise, even if they look well. Call 911 for a seizure, trouble breathing or a child who is
    hard to wake.

- rxcui: '321988'
  name: escitalopram
  category: Adult medicine
  brand_names: [Lexapro, Cipralex]
  synonyms: [escitalopram oxalate]
  forms: [tablet, liquid]
  strengths: [10 mg tablet, 5 mg/5 mL]
  age_limits:
    - level: do_not_give
      message: This antidepressant is not for children this young.
  purpose: Treats depression and anxiety in adults and older children.
  how_to_give: The tablets are small, so take them over a sink and find any that fall.
  side_effects: Drowsiness and vomiting. Larger amounts cause seizures or an abnormal heart rhythm.
  when_to_call: >-
    Call Poison Control at 1-800-222-1222 right away if your child swallowed any that a doctor did
    not advise, even if they look well. Call 911 for a seizure, trouble breathing or a child who is
    hard to wake.

- rxcui: '704'
  name: amitriptyline
  category: Adult medicine
  brand_names: [Elavil]
  synonyms: [amitriptyline HCl]
  forms: [tablet]
  strengths: [10 mg tablet, 25 mg tablet, 100 mg tablet]
  age_limits:
    - level: do_not_give
      message: Do not give to a young child. One or two strong tablets can be deadly.
  purpose: An older antidepressant that adults also take for migraine and nerve pain.
  how_to_give: Keep it locked up rather than by the bed.
  side_effects: Coma, seizures and dangerous heart rhythms that come on quickly.
  when_to_call: Call 911 if your child may have swallowed any.
  sources:
    - title: 'American College of Emergency Physicians: One pill (or sip) can kill'
      url: https://www.acep.org/how-we-serve/sections/toxicology/news/march-2016/one-pill-or-sip-can-kill/

- rxcui: '42347'
  name: bupropion
  category: Adult medicine
  brand_names: [Wellbutrin, Zyban]
  synonyms: [bupropion XL, bupropion HCl]
  forms: [tablet]
  strengths: [150 mg extended-release tablet, 300 mg extended-release tablet]
  age_limits:
    - level: do_not_give
      message: Do not give to a child. One tablet can cause seizures in a toddler.
  purpose: Treats depression and helps adults stop smoking.
  how_to_give: Count your tablets if you find the bottle open.
  side_effects: Agitation and seizures that can be delayed up to a day.
  when_to_call: >-
    Call Poison Control at 1-800-222-1222 right away if your child swallowed any, even if they look
    well. Call 911 for a seizure, trouble breathing or a child who is hard to wake.
  sources:
    - title: 'Journal of Emergency Medicine: Accidental bupropion ingestion in children'
      url: https://read.qxmd.com/read/18657932/unintentional-ingestion-of-bupropion-in-children

- rxcui: '6901'
  name: methylphenidate
  category: Adult medicine
  brand_names: [Ritalin, Concerta, Quillivant XR, Methylin]
  synonyms: [methylphenidate HCl]
  forms: [tablet, liquid, chewable]
  strengths: [5 mg tablet, 5 mg/5 mL]
  age_limits:
    - under_months: 72
      level: do_not_give
      message: It is labeled from 6 years. Never give a toddler a sibling’s medicine.
  purpose: A stimulant for ADHD in older children and adults.
  how_to_give: Do not leave a sibling’s dose on the breakfast table or in unfinished food.
  side_effects: Agitation, sleeplessness, a racing heart and fever.
  when_to_call: >-
    Call Poison Control at 1-800-222-1222 right away if your child swallowed any that a doctor did
    not advise, even if they look well. Call 911 for a seizure, trouble breathing or a child who is
    hard to wake.
  sources:
    - title: 'CNS Drugs: Overdose of ADHD medicines'
      url: https://link.springer.com/article/10.1007%2Fs40263-013-0084-8

- rxcui: '4821'
  name: glipizide
  category: Adult medicine
  brand_names: [Glucotrol]
  synonyms: [sulfonylurea]
  forms: [tablet]
  strengths: [5 mg tablet, 10 mg tablet]
  age_limits:
    - level: do_not_give
      message: Never give to a child. One tablet can drop blood sugar enough to harm the brain.
  purpose: A tablet for type 2 diabetes in adults.
  how_to_give: Ask grandparents to lock up pill organizers during visits.
  side_effects: Sweating, sleepiness and seizures, sometimes many hours later.
  when_to_call: >-
    Go to the ER if your child may have swallowed even one, and call Poison Control at
    1-800-222-1222 on the way. Call 911 if they are drowsy.
  sources:
    - title: 'American College of Emergency Physicians: One pill (or sip) can kill'
      url: https://www.acep.org/how-we-serve/sections/toxicology/news/march-2016/one-pill-or-sip-can-kill/

- rxcui: '29787'
  name: methyl salicylate
  category: Adult medicine
  brand_names: [Bengay, Icy Hot, Salonpas]
  synonyms: [oil of wintergreen, wintergreen oil, muscle rub]
  forms: [cream, patch]
  strengths: [15% cream, 30% cream]
  age_limits:
    - under_months: 144
      level: do_not_give
      message: Do not use on a young child. A swallow of wintergreen oil can be deadly.
  purpose: A minty relative of aspirin in many muscle rubs, usually mixed with menthol.
  how_to_give: Wash your hands after using it, and keep treated skin away from your baby.
  side_effects: Vomiting, fast breathing, fever and seizures.
  when_to_call: >-
    Call Poison Control at 1-800-222-1222 right away if your child swallowed any, even if they look
    well. Call 911 for a seizure, trouble breathing or a child who is hard to wake.
  sources:
    - title: 'University of Maryland: Medicines that are dangerous to children in small amounts'
      url: https://em.umaryland.edu/educational_pearls/3065/

- rxcui: '7407'
  name: nicotine
  category: Adult medicine
  brand_names: [Nicorette, NicoDerm CQ, Zyn]
  synonyms: [nicotine gum, nicotine pouch, vape liquid]
  forms: [patch, chewable]
  strengths: [2 mg gum, 4 mg lozenge, 21 mg/day patch]
  age_limits:
    - level: do_not_give
      message: Nicotine is poisonous to children. A sip of vape liquid can be deadly.
  purpose: Gum, lozenges and patches help adults stop smoking.
  how_to_give: Lock up pouches, gum and refills, and wrap used ones before throwing them away.
  side_effects: Vomiting, drooling, paleness and shaking, often within minutes.
  when_to_call: >-
    Call Poison Control at 1-800-222-1222 right away if your child swallowed any, even if they look
    well. Call 911 for a seizure, trouble breathing or a child who is hard to wake.
  sources:
    - title: 'Banner Health: Nicotine poisoning in children'
      url: https://www.bannerhealth.com/healthcareblog/advise-me/nicotine-poisoning-in-kids-what-parents-need-to-know
