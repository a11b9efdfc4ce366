- rxcui: '106928'
  name: betamethasone / clotrimazole
  ingredients: ['1514', '2623']
  category: Antifungal
  brand_names: [Lotrisone]
  synonyms: [clotrimazole-betamethasone]
  forms: [cream]
  strengths: [1%-0.05% cream]
  is_local: true
  age_limits:
    - under_months: 204
      level: do_not_give
      message: >-
        It is not advised under 17 years or for diaper rash, because its steroid is too strong. If
        it was prescribed, check with the doctor first.
  purpose: An antifungal with a strong steroid, for ringworm in adults.
  how_to_give: Do not use a family member’s tube. Ask the doctor about a plain antifungal cream.
  side_effects: Thin skin, stretch marks and slowed growth. Ringworm can spread under it.
  when_to_call: >-
    Call the doctor if it has been used for more than a few days, or the skin looks shiny.
  sources:
    - title: 'DailyMed: Clotrimazole and betamethasone cream label'
      url: https://dailymed.nlm.nih.gov/dailymed/archives/fdaDrugInfo.cfm?archiveid=1854

- rxcui: '645114'
  name: miconazole / petrolatum / zinc oxide
  # ingredients is omitted so that the interaction check treats this mixture as a single drug.
  category: Diaper rash
  brand_names: [Vusion]
  forms: [ointment]
  strengths: [0.25%-81.35%-15% ointment]
  is_local: true
  age_limits:
    - under_months: 1
      level: ask_doctor
      message: It is labeled from 4 weeks. Ask the doctor about a younger baby.
  purpose: A prescription antifungal and barrier in one, for yeast diaper rash.
  how_to_give: >-
    Pat the skin dry and smooth on a thin layer without rubbing. Do not use it to prevent a rash.
  side_effects: Occasional burning or redness.
  when_to_call: Call the doctor if the rash gets worse or is no better in 7 days.
  sources:
    - title: 'Medscape: Vusion'
      url: https://reference.medscape.com/drug/vusion-miconazole-petrolatum-zinc-oxide-topical-999782

- rxcui: '804304'
  name: calamine / pramoxine
  # ingredients is omitted so that the interaction check treats this mixture as a single drug.
  category: Skin
  brand_names: [Caladryl]
  synonyms: [medicated calamine]
  forms: [cream]
  strengths: [8%-1% lotion]
  is_local: true
  age_limits:
    - under_months: 24
      level: ask_doctor
      message: Ask the doctor before using it under 2 years.
  purpose: Calamine with a numbing ingredient, for bites and poison ivy.
  how_to_give: >-
    Shake and dab it on small areas of unbroken skin, away from the eyes, mouth and hands.
  side_effects: Dry skin or stinging.
  when_to_call: Call the doctor if the rash spreads, oozes or lasts a week.

- rxcui: '883815'
  name: dexamethasone / tobramycin
  ingredients: ['3264', '10627']
  category: Eyes and ears
  brand_names: [TobraDex]
  synonyms: [tobramycin-dexamethasone]
  forms: [eye_drops, ointment]
  strengths: [0.3%-0.1% eye drops]
  is_local: true
  age_limits:
    - under_months: 24
      level: ask_doctor
      message: It is labeled from 2 years. Use it earlier only as the eye doctor prescribed.
  purpose: An antibiotic with a steroid, often used after eye or tear duct surgery.
  how_to_give: >-
    Shake the drops well. Never use leftovers for pink eye, because the steroid makes some
    infections worse.
  side_effects: Stinging and blurred sight. Longer use can raise the pressure in the eye.
  when_to_call: >-
    Call the eye doctor right away for eye pain, a cloudy eye, more redness or blisters nearby.

- rxcui: '216525'
  name: dexamethasone / neomycin / polymyxin B
  ingredients: ['3264', '7299', '8536']
  category: Eyes and ears
  brand_names: [Maxitrol]
  synonyms: [neo/poly/dex]
  forms: [eye_drops, ointment]
  strengths: ['3.5 mg-10,000 units-1 mg/mL']
  is_local: true
  age_limits:
    - under_months: 24
      level: ask_doctor
      message: It is labeled from 2 years. Use it earlier only as the eye doctor prescribed.
  purpose: An antibiotic with a steroid, often used after eye or tear duct surgery.
  how_to_give: >-
    Shake the drops well. Never use leftovers for pink eye, because the steroid makes some
    infections worse.
  side_effects: Stinging and blurred sight. Longer use can raise the pressure in the eye.
  when_to_call: >-
    Call the eye doctor right away for eye pain, a cloudy eye, more redness or blisters nearby.
