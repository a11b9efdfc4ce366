- rxcui: '11423'
  name: zinc oxide
  category: Diaper rash
  is_common: true
  brand_names:
    - Desitin
    - Boudreaux’s Butt Paste
    - Triple Paste
    - Balmex
    - A+D Zinc Oxide Cream
    - Aquaphor Baby Diaper Rash Cream
    - Sudocrem
  synonyms: [diaper cream, diaper rash cream, barrier cream, butt paste, mineral sunscreen]
  forms: [cream, ointment]
  strengths: [13% cream, 16% ointment, 40% paste]
  purpose: Shields skin from wetness so that diaper rash can heal. It is also a mineral sunscreen.
  how_to_give: >-
    Spread it thickly on dry skin at each change. Wipe off only the soiled layer. For sun protection
    under 6 months, rely on shade and clothing first.
  side_effects: Irritation is rare. It can stain cloth diapers.
  when_to_call: Call the doctor for blisters, pus, a fever, or a rash that is no better in 3 days.
  sources:
    - title: 'DailyMed: Zinc oxide diaper cream label'
      url: https://dailymed.nlm.nih.gov/dailymed/drugInfo.cfm?setid=e9201a26-46b3-477f-e053-2995a90a5e0e

- rxcui: '8091'
  name: petrolatum
  category: Skin
  brand_names: [Vaseline, Aquaphor, Aquaphor Baby Healing Ointment, CeraVe Healing Ointment]
  synonyms: [petroleum jelly, white petrolatum, healing ointment]
  forms: [ointment]
  strengths: [41% ointment, 100% jelly]
  purpose: Seals in moisture for eczema, drool rash, the diaper area and a healing circumcision.
  how_to_give: >-
    Smooth it on damp skin right after a bath. Keep it out of the nose and away from oxygen
    equipment.
  side_effects: It can trap heat and cause tiny bumps.
  when_to_call: Call the doctor if the skin oozes, crusts or becomes more red.
  sources:
    - title: 'WebMD: Diaper rash treatment'
      url: https://www.webmd.com/parenting/baby/diaper-rash-basics

- rxcui: '6227'
  name: lanolin
  category: Skin
  brand_names: [Lansinoh, Medela Purelan]
  synonyms: [nipple cream, wool wax]
  forms: [ointment]
  strengths: [100% ointment]
  purpose: Soothes chapped skin and sore nipples.
  how_to_give: >-
    Warm a little between your fingers. Purified lanolin need not be washed off before nursing.
  side_effects: An itchy rash in people who are allergic to it.
  when_to_call: Call the doctor if the skin gets worse where you put it.

- rxcui: '314705'
  name: lanolin / petrolatum
  # Checked as one drug: using it with plain petrolatum or lanolin is not a double dose.
  category: Diaper rash
  brand_names: [A+D Original Ointment, A and D Ointment]
  synonyms: [A&D ointment, vitamin A and D ointment]
  forms: [ointment]
  strengths: [15.5%-53.4% ointment]
  is_local: true
  purpose: A clear barrier that helps prevent diaper rash.
  how_to_give: Put it on clean, dry skin, especially at bedtime.
  side_effects: Rarely, redness from a lanolin allergy.
  when_to_call: >-
    Call the doctor for a bright red rash with small spots around it, which may be yeast.

- rxcui: '221082'
  name: colloidal oatmeal
  category: Skin
  brand_names: [Aveeno Baby Eczema Therapy, Aveeno Soothing Bath, Eucerin Baby Eczema Relief]
  synonyms: [oatmeal bath, oatmeal cream]
  forms: [cream, powder]
  strengths: [1% cream, Bath packets]
  purpose: Calms dry, itchy skin from eczema or chickenpox.
  how_to_give: >-
    Use lukewarm water, pat dry and moisturize. It makes the tub slippery, so keep a hand on your
    child.
  side_effects: Rarely stinging or an oat allergy.
  when_to_call: Call the doctor for yellow crusts, or itching that keeps your child awake.

- rxcui: '106212'
  name: calamine
  category: Skin
  synonyms: [calamine lotion]
  forms: [cream]
  strengths: [8% lotion]
  purpose: Dries and soothes bites, poison ivy and chickenpox spots.
  how_to_give: >-
    Shake and dab it on, away from the eyes and mouth. Choose plain calamine, with no antihistamine
    or numbing ingredient.
  side_effects: Dry skin, which can make eczema worse.
  when_to_call: Call the doctor if spots become hot, swollen or full of pus.

- rxcui: '10759'
  name: triamcinolone
  category: Skin
  brand_names: [Kenalog, Triderm, Nasacort, Children’s Nasacort]
  synonyms: [triamcinolone acetonide, TAC]
  forms: [ointment, cream, nasal]
  strengths: [0.025% ointment, 0.1% ointment, 0.5% cream, 55 mcg/spray]
  interaction_note: Triamcinolone on small areas of skin is unlikely to matter.
  purpose: >-
    A medium-strength steroid for eczema flares. The nose spray treats allergies from 2 years.
  how_to_give: >-
    Put a thin layer on rough patches only. Keep it off the face and diaper area unless the doctor
    says otherwise.
  side_effects: Thin or lighter skin with long use.
  when_to_call: >-
    Call the doctor if it is no better in 2 weeks, and right away for punched-out sores or blisters.
  sources:
    - title: 'UCSF: Topical steroids for children'
      url: https://pemdrive.ucsf.edu/oakland/dermatology/steroids

- rxcui: '3254'
  name: desonide
  category: Skin
  brand_names: [DesOwen, Desonate, Verdeso]
  forms: [cream, ointment, gel]
  strengths: [0.05% cream]
  purpose: A mild steroid for eczema on delicate skin, such as the face and folds.
  how_to_give: Use a thin film until the patch is smooth, and keep it out of the eyes.
  side_effects: Brief stinging. Skin can thin after many weeks.
  when_to_call: Call the doctor for bumps around the mouth or a rash that spreads.
  sources:
    - title: 'UCSF: Topical steroids for children'
      url: https://pemdrive.ucsf.edu/oakland/dermatology/steroids

- rxcui: '108118'
  name: mometasone
  category: Skin
  brand_names: [Elocon, Nasonex, Asmanex]
  synonyms: [mometasone furoate]
  forms: [cream, ointment, nasal]
  strengths: [0.1% cream, 50 mcg/spray]
  age_limits:
    - under_months: 24
      level: ask_doctor
      message: >-
        The cream and nose spray are labeled from 2 years. Use them earlier only as prescribed.
  purpose: A steroid for stubborn eczema or a nose blocked by allergies.
  how_to_give: >-
    Do not put the cream under a diaper or bandage. Aim the spray away from the middle of the nose.
  side_effects: Thin skin from the cream and nosebleeds from the spray.
  when_to_call: Call the doctor for shiny skin, stretch marks or repeated nosebleeds.
  sources:
    - title: 'UCSF: Topical steroids for children'
      url: https://pemdrive.ucsf.edu/oakland/dermatology/steroids

- rxcui: '25126'
  name: fluocinolone
  category: Skin
  brand_names: [Derma-Smoothe/FS, Synalar, DermOtic]
  synonyms: [fluocinolone acetonide, eczema body oil]
  forms: [ointment, cream]
  strengths: [0.01% oil, 0.025% ointment]
  purpose: A steroid, often in an oil, for widespread eczema or a scaly scalp.
  how_to_give: >-
    Smooth it on damp skin. The oil contains refined peanut oil, so mention any peanut allergy.
  side_effects: Small pimples and lighter patches.
  when_to_call: Call the doctor for hives, or skin that is no better in 2 weeks.
  sources:
    - title: 'UCSF: Topical steroids for children'
      url: https://pemdrive.ucsf.edu/oakland/dermatology/steroids

- rxcui: '321952'
  name: pimecrolimus
  category: Skin
  brand_names: [Elidel]
  forms: [cream]
  strengths: [1% cream]
  age_limits:
    - under_months: 24
      level: ask_doctor
      message: It is labeled from 2 years. Use it earlier only as prescribed.
  purpose: A steroid-free eczema cream for the face and skin folds.
  how_to_give: Apply thinly to patches that are not infected, and keep them out of the sun.
  side_effects: Warmth or burning for the first few days.
  when_to_call: Call the doctor right away for clusters of blisters or swollen glands.

- rxcui: '1865953'
  name: crisaborole
  category: Skin
  brand_names: [Eucrisa]
  forms: [ointment]
  strengths: [2% ointment]
  age_limits:
    - under_months: 3
      level: ask_doctor
      message: It is labeled from 3 months.
  purpose: A steroid-free ointment for mild to moderate eczema.
  how_to_give: Apply a thin layer. Putting moisturizer on first can lessen the sting.
  side_effects: Burning where it is applied.
  when_to_call: Call the doctor for hives, swelling or severe itching after use.

- rxcui: '1514'
  name: betamethasone
  category: Skin
  brand_names: [Diprolene, Celestone]
  synonyms: [betamethasone valerate, betamethasone dipropionate]
  forms: [cream, ointment]
  strengths: [0.05% cream, 0.1% ointment]
  purpose: A strong steroid for short courses on thick eczema, a tight foreskin or stuck labia.
  how_to_give: >-
    Use a tiny amount on the exact spot that the doctor showed you. Never use it for diaper rash.
  side_effects: Thin or pale skin. Overuse can slow growth.
  when_to_call: Call the doctor for raw skin or trouble passing urine.
  sources:
    - title: 'UCSF: Topical steroids for children'
      url: https://pemdrive.ucsf.edu/oakland/dermatology/steroids

- rxcui: '1876376'
  name: dupilumab
  category: Skin
  brand_names: [Dupixent]
  forms: [injection]
  strengths: [200 mg/1.14 mL, 300 mg/2 mL]
  age_limits:
    - under_months: 6
      level: ask_doctor
      message: It is labeled from 6 months.
  purpose: A shot for eczema that creams have not controlled.
  how_to_give: >-
    Let it warm to room temperature, then inject under the skin of the thigh. Ask before live
    vaccines.
  side_effects: A sore spot, red eyes and cold sores.
  when_to_call: >-
    Call 911 for trouble breathing or a swollen face. Call the doctor for eye pain or sore joints.

- rxcui: '107011'
  name: nystatin / triamcinolone
  ingredients: ['7597', '10759']
  category: Antifungal
  brand_names: [Mycolog II]
  synonyms: [nystatin-triamcinolone]
  forms: [cream, ointment]
  strengths: ['100,000 units-1 mg/g']
  is_local: true
  age_limits:
    - level: ask_doctor
      message: >-
        Use it in the diaper area only if the doctor says so. Its steroid is strong for that skin.
  purpose: An antifungal with a steroid, for a yeast rash that is very inflamed.
  how_to_give: >-
    Use a thin layer for only as many days as prescribed. Do not save it for the next rash.
  side_effects: Thin skin and stretch marks, above all under a diaper.
  when_to_call: Call the doctor if the rash spreads or the skin looks shiny.
