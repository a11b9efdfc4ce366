- rxcui: '9863'
  name: sodium chloride
  category: Saline
  is_common: true
  brand_names:
    - Little Remedies Saline
    - Little Noses
    - Ayr
    - Baby Ayr
    - Ocean
    - Simply Saline
    - Boogie Mist
    - NoseFrida Saline
    - HyperSal
  synonyms:
    - saline
    - saline drops
    - saline nose drops
    - saline nasal spray
    - normal saline
    - hypertonic saline
    - salt water drops
    - NaCl
  forms: [nasal, inhaled, liquid]
  strengths: [0.65% nose drops, 0.9% for the nebulizer, 3% for the nebulizer, 7% for the nebulizer]
  strength_warning: >-
    The 3% and 7% nebulizer vials and salt supplements are much stronger than nose drops. Use them
    only as prescribed.
  purpose: >-
    Salt water that loosens mucus in a stuffy nose, safe from birth. Stronger kinds are prescribed
    for the lungs or as a salt supplement.
  how_to_give: >-
    Put a few drops in each nostril, wait a moment and suction gently. It helps most before feedings
    and sleep.
  side_effects: Sneezing and a brief cough.
  when_to_call: >-
    Call the doctor right away if your baby is too congested to feed or is breathing fast.
  sources:
    - title: 'Boys Town Pediatrics: Nasal saline and suction'
      url: https://www.boystownpediatrics.org/KnowledgeCenter/Videos/Pages/Newborn-Gear-Tips-Nasal-Suction-Saline-Spray.aspx

- rxcui: '219314'
  name: polymyxin B / trimethoprim
  ingredients: ['8536', '10829']
  category: Eyes and ears
  brand_names: [Polytrim]
  synonyms: [polymyxin-TMP, poly/trim, pink eye drops]
  forms: [eye_drops]
  strengths: ['10,000 units-1 mg/mL']
  is_local: true
  age_limits:
    - under_months: 2
      level: ask_doctor
      message: >-
        It is labeled from 2 months. A newborn with eye discharge needs to be seen the same day.
  purpose: Antibiotic drops for bacterial pink eye.
  how_to_give: >-
    Wipe away discharge, put the drop in the inner corner of the closed eye and let your child
    blink.
  side_effects: Brief stinging.
  when_to_call: >-
    Go to the ER for a red, swollen eyelid with fever. Call the doctor if it is no better in 3 days.
  sources:
    - title: 'MedLibrary: Polymyxin B and trimethoprim eye drops label'
      url: https://medlibrary.org/lib/rx/meds/polymyxin-b-sulfate-and-trimethoprim-4/page/2/

- rxcui: '7623'
  name: ofloxacin
  category: Eyes and ears
  brand_names: [Floxin Otic, Ocuflox]
  synonyms: [ofloxacin otic, ofloxacin ophthalmic]
  forms: [ear_drops, eye_drops]
  strengths: [0.3% ear drops, 0.3% eye drops]
  purpose: Antibiotic drops for a draining ear, including with tubes, or for pink eye.
  how_to_give: >-
    Warm the bottle in your hand and keep the ear facing up for a few minutes. Never put ear drops
    in an eye.
  side_effects: Itching or a bitter taste.
  when_to_call: >-
    Call the doctor if drainage lasts a week, and right away for swelling behind the ear.
  sources:
    - title: 'PrescriberPoint: Ofloxacin ear drops label'
      url: https://prescriberpoint.com/therapies/ofloxacin-72ad7b8

- rxcui: '139462'
  name: moxifloxacin
  category: Eyes and ears
  brand_names: [Vigamox, Moxeza]
  synonyms: [moxifloxacin ophthalmic]
  forms: [eye_drops]
  strengths: [0.5% eye drops]
  purpose: Antibiotic drops for pink eye. Their yellow color is normal.
  how_to_give: Keep the tip off the lashes, and wash your hands before and after.
  side_effects: Watery or mildly irritated eyes.
  when_to_call: Call the doctor right away if light hurts the eye or the lid swells.

- rxcui: '465397'
  name: ciprofloxacin / dexamethasone
  ingredients: ['2551', '3264']
  category: Eyes and ears
  brand_names: [Ciprodex]
  synonyms: [cipro-dex, ciproflox-dexameth otic]
  forms: [ear_drops]
  strengths: [0.3%-0.1% ear drops]
  is_local: true
  age_limits:
    - under_months: 6
      level: ask_doctor
      message: It is labeled from 6 months.
  purpose: An antibiotic and a steroid for swimmer’s ear or drainage through ear tubes.
  how_to_give: >-
    Shake and warm it in your hand. After the drops, press the flap in front of the ear a few times.
  side_effects: Brief ear discomfort.
  when_to_call: Call the doctor for a fever, bleeding or drainage that outlasts the course.
  sources:
    - title: 'FDA.report: Ciprofloxacin and dexamethasone ear drops label'
      url: https://fda.report/DailyMed/130deaf4-ced5-abcb-2a01-205c640ddf96

- rxcui: '217627'
  name: hydrocortisone / neomycin / polymyxin B
  ingredients: ['5492', '7299', '8536']
  category: Eyes and ears
  brand_names: [Cortisporin]
  synonyms: [neo/poly/HC, neomycin-polymyxin-HC otic]
  forms: [ear_drops]
  strengths: ['1%-3.5 mg-10,000 units/mL']
  is_local: true
  purpose: Treats infection of the ear canal.
  how_to_give: >-
    Tell the doctor first if your child has ear tubes or a hole in the eardrum, because it can then
    harm hearing.
  side_effects: Stinging, or an itchy rash on the outer ear.
  when_to_call: Call the doctor for worse pain or a change in hearing.

- rxcui: '1223'
  name: atropine
  category: Eyes and ears
  brand_names: [Isopto Atropine]
  synonyms: [atropine sulfate]
  forms: [eye_drops]
  strengths: [1% eye drops]
  interaction_note: Some atropine is absorbed even from eye drops.
  age_limits:
    - under_months: 3
      level: ask_doctor
      message: The eye drops are not advised under 3 months. Check with the eye doctor.
  purpose: Blurs the stronger eye to treat a lazy eye, or widens the pupil for an exam.
  how_to_give: >-
    Press the inner corner of the eye for a minute afterward. Lock it up, because a swallowed bottle
    can be deadly.
  side_effects: A wide pupil and sensitivity to light for days.
  when_to_call: >-
    Call Poison Control at 1-800-222-1222 for flushing, fever or a racing heart, or if any is
    swallowed.

- rxcui: '10600'
  name: timolol
  category: Eyes and ears
  brand_names: [Timoptic, Timoptic-XE, Istalol]
  synonyms: [timolol maleate, timolol gel]
  forms: [eye_drops, gel]
  strengths: [0.25% drops, 0.5% gel-forming drops]
  interaction_note: Some timolol is absorbed even from the eye or skin.
  purpose: Lowers eye pressure in glaucoma. On the skin, it fades small, flat hemangiomas.
  how_to_give: Use only the prescribed number of drops, because some is absorbed into the body.
  side_effects: Local irritation. Rarely a slow pulse or wheezing.
  when_to_call: >-
    Call 911 for pauses in breathing or limpness. Call the doctor if a birthmark breaks open.

- rxcui: '37935'
  name: tetrahydrozoline
  category: Eyes and ears
  brand_names: [Visine, Visine Red Eye]
  synonyms: [tetryzoline, redness relief eye drops]
  forms: [eye_drops]
  strengths: [0.05% eye drops]
  age_limits:
    - under_months: 72
      level: do_not_give
      message: >-
        Do not use under 6 years unless a doctor directs it. Swallowing even a little can cause a
        coma.
  purpose: Adult drops that whiten red eyes. They do not treat infection.
  how_to_give: Keep the bottle out of purses and drawers that a child can reach.
  side_effects: If swallowed, deep sleepiness with a slow pulse and slow breathing.
  when_to_call: >-
    Call Poison Control at 1-800-222-1222 right away if your child swallowed any, even if they look
    well. Call 911 for a seizure, trouble breathing or a child who is hard to wake.
  sources:
    - title: 'MPR: FDA warning on swallowed eye drops and nasal sprays'
      url: https://www.empr.com/uncategorized/accidental-ingestion-of-otc-eye-drops-and-nasal-spray-by-children/

- rxcui: '47686'
  name: carbamide peroxide
  category: Eyes and ears
  brand_names: [Debrox, Debrox Kids, Murine Ear]
  synonyms: [earwax drops, ear wax removal drops]
  forms: [ear_drops]
  strengths: [6.5% ear drops]
  age_limits:
    - level: ask_doctor
      message: Ask the doctor to look in the ear before you use it on a young child.
  purpose: Softens earwax.
  how_to_give: >-
    Never use it with ear tubes, drainage or ear pain. Do not follow it with a cotton swab.
  side_effects: Fizzing and crackling, which can startle a child.
  when_to_call: Call the doctor for pain, discharge or dizziness.

- rxcui: '1399'
  name: benzocaine
  category: Numbing
  brand_names: [Orajel, Baby Orajel, Anbesol, Hurricaine, Orabase]
  synonyms: [teething gel, numbing gel]
  forms: [gel]
  strengths: [7.5% gel, 10% gel, 20% gel]
  strength_warning: >-
    Older Baby Orajel contains benzocaine. Today’s Orajel Baby cooling gels do not, so read the
    active ingredient.
  age_limits:
    - under_months: 24
      level: do_not_give
      message: Never use under 2 years or for teething. It can keep the blood from carrying oxygen.
    - level: ask_doctor
      message: From 2 years, use it only if a doctor or dentist tells you to.
  purpose: A numbing gel for adults’ mouth pain. It does little for teething and can be deadly.
  how_to_give: Rub the gums with a clean finger or offer a cool, firm teething ring instead.
  side_effects: >-
    A dangerous drop in blood oxygen, within minutes to 2 hours, even after earlier safe use.
  when_to_call: Call 911 for pale, gray or blue skin, fast breathing or unusual sleepiness.
  sources:
    - title: 'Virginia Dental Association: FDA acts against benzocaine teething products'
      url: https://vadental.org/news-hub/36
    - title: 'University of Maryland: Medicines that are dangerous to children in small amounts'
      url: https://em.umaryland.edu/educational_pearls/3065/

- rxcui: '6387'
  name: lidocaine
  category: Numbing
  brand_names: [Xylocaine, Lidocaine Viscous, LMX 4, Lidoderm]
  synonyms: [viscous lidocaine, lignocaine, lidocaine HCl]
  forms: [liquid, cream, patch]
  strengths: [2% viscous solution, 4% cream]
  age_limits:
    - level: do_not_give
      message: >-
        Never use it for teething. Swallowed lidocaine has caused seizures and deaths in young
        children. Use it for anything else only as the doctor directs.
  purpose: A numbing medicine. The cream is sometimes used before a needle.
  how_to_give: >-
    If the doctor advised the cream, cover only a small patch of unbroken skin and keep it from
    being licked.
  side_effects: In the mouth it causes choking. Too much in any form affects the brain and heart.
  when_to_call: >-
    Call Poison Control at 1-800-222-1222 right away if your child swallowed any that a doctor did
    not advise, even if they look well. Call 911 for a seizure, trouble breathing or a child who is
    hard to wake.
  sources:
    - title: 'BlackBoxRx: Viscous lidocaine boxed warning'
      url: https://blackboxrx.com/app/display/563

- rxcui: '1359'
  name: belladonna alkaloids
  category: Teething
  brand_names: [Hyland’s Teething Tablets, Hyland’s Baby Teething Gel]
  synonyms: [belladonna, homeopathic teething tablets, teething tablets, deadly nightshade]
  forms: [tablet, gel]
  strengths: [Amount varies from tablet to tablet]
  age_limits:
    - level: do_not_give
      message: >-
        Do not give homeopathic teething products. The FDA found unpredictable amounts of this
        poison in some, and they have no proven benefit.
  purpose: A plant poison used in some homeopathic teething and colic remedies.
  how_to_give: Throw away any that you have. A chilled washcloth to chew is safer.
  side_effects: Flushing, constipation, agitation, sleepiness and seizures.
  when_to_call: >-
    Call Poison Control at 1-800-222-1222 right away if your child swallowed any, even if they look
    well. Call 911 for a seizure, trouble breathing or a child who is hard to wake.
  sources:
    - title: 'CBS News: FDA warning on teething products with belladonna'
      url: https://sacramento.cbslocal.com/2017/01/27/fda-warns-of-teething-products-containing-high-levels-of-toxic-substance/

- rxcui: '135391'
  name: olopatadine
  category: Eyes and ears
  brand_names: [Pataday, Patanol]
  synonyms: [allergy eye drops]
  forms: [eye_drops]
  strengths: [0.1% eye drops, 0.2% eye drops]
  age_limits:
    - under_months: 24
      level: ask_doctor
      message: Ask the doctor before using it under 2 years.
  purpose: Antihistamine drops for eyes that itch from pollen or pets.
  how_to_give: Check the box, because the strengths are used a different number of times a day.
  side_effects: Brief stinging or dry eyes.
  when_to_call: Call the doctor for eye pain, thick discharge or redness that lasts 3 days.

- rxcui: '6146'
  name: ketotifen
  category: Eyes and ears
  brand_names: [Zaditor, Alaway]
  synonyms: [ketotifen fumarate]
  forms: [eye_drops]
  strengths: [0.025% eye drops (0.035% ketotifen fumarate)]
  age_limits:
    - under_months: 36
      level: ask_doctor
      message: Ask the doctor before using it under 3 years.
  purpose: Relieves allergic itching of the eyes. It does not treat infection.
  how_to_give: Drop it inside the lower lid, and wait 5 minutes before any other eye medicine.
  side_effects: Mild burning.
  when_to_call: Call the doctor if only one eye is red or light hurts it.

- rxcui: '166283'
  name: lidocaine / prilocaine
  ingredients: ['6387', '8686']
  category: Numbing
  brand_names: [EMLA]
  synonyms: [numbing cream]
  forms: [cream]
  strengths: [2.5%-2.5% cream]
  age_limits:
    - level: ask_doctor
      message: >-
        Use only the amount, area and time prescribed. Young and premature babies absorb too much
        easily.
  purpose: Numbs the skin before a needle or a small procedure.
  how_to_give: >-
    Put it on unbroken skin under a dressing that your child cannot pull off, and wipe it off on
    time.
  side_effects: Pale or red skin at the spot.
  when_to_call: Call 911 for gray or blue lips, a seizure or unusual sleepiness.

- rxcui: '8686'
  name: prilocaine
  category: Numbing
  brand_names: [Citanest]
  forms: [cream, injection]
  strengths: [2.5% with lidocaine]
  age_limits:
    - level: ask_doctor
      message: >-
        Use it only as the doctor directs. Too much keeps a baby’s blood from carrying oxygen.
  purpose: One of the two numbing medicines in EMLA cream. Dentists also inject it.
  how_to_give: Tell the doctor first if your child has G6PD deficiency or takes a sulfa medicine.
  side_effects: Numbness for an hour or two.
  when_to_call: Call 911 if the skin or lips turn gray or blue.
