- id: diaper-rash
  title: Diaper rash
  synonyms: [irritant diaper dermatitis, nappy rash]
  icd_code: L22
  age_bands: [0-3m, 3-12m, 1-3y]
  prevalence: very_common
  care_level: self_care
  specialty: pediatrician
  characteristic_symptoms: [diaper-rash]
  general_symptoms: [rash, fussiness, diarrhea, peeling-skin, vulvar-redness, itchy-bottom]
  summary: >-
    Sore, pink or red skin where the diaper touches, usually sparing the deep creases. On darker
    skin it can look purple, dark brown or shiny. Most rashes are much better after 3 days of extra
    care.
  causes: >-
    Pee and poop soften and irritate the skin, and the diaper rubs it. Flares often follow diarrhea,
    new foods, antibiotics or a long night in one diaper.
  treatments: |-
    - Change the diaper as soon as it is wet or dirty.
    - Rinse with warm water instead of wipes, then pat dry.
    - Spread zinc oxide paste or petroleum jelly on thickly at every change. Wipe off only the soiled layer next time.
    - Give some bare-bottom time on a towel each day. Skip powders, which babies can breathe in.
  when_to_call: |-
    - **Call the doctor now** if the rash comes with a fever, spreads quickly or peels in sheets, or a baby under 3 months has blisters.
    - **Call within a day** for pimples, open sores or yellow crusts.
    - **Call within a few days** if it is no better after 3 days, or turns bright red with dots around the edge, which suggests yeast.
  related_drugs: ['11423', '8091']
  sources:
    - title: 'NHS Healthier Together: My baby has a rash'
      url: https://healthiertogether.hrch.nhs.uk/pregnant-women/worried-your-baby-unwell-under-3-months-2/my-baby-has-rash

- id: yeast-diaper-rash
  title: Yeast diaper rash
  synonyms: [candidal diaper dermatitis, candida rash]
  icd_code: B37.2
  age_bands: [0-3m, 3-12m, 1-3y]
  prevalence: common
  care_level: see_doctor
  urgency: within_days
  specialty: pediatrician
  characteristic_symptoms: [bright-red-diaper-rash]
  general_symptoms:
    [
      diaper-rash,
      rash,
      skin-fold-rash,
      white-mouth-patches,
      fussiness,
      peeling-skin,
      vulvar-redness,
      itchy-bottom,
    ]
  summary: >-
    A deep red, shiny diaper rash that reaches into the creases and has small dots scattered past
    its edge. On darker skin it may look purple or leave pale patches for a while. Ordinary diaper
    cream does not clear it.
  causes: >-
    Candida, a yeast that normally lives in the gut, multiplies on warm, damp skin. It often takes
    hold after antibiotics, alongside thrush, or when a plain diaper rash has lasted a few days.
  treatments: |-
    - Ask the doctor which antifungal cream to use, and keep using it for as long as they say.
    - Put the antifungal on first and barrier paste over it.
    - Dry the creases well and leave the diaper off when you can.
    - Wash your hands after each change. Use a steroid cream here only if it was prescribed for this rash.
  when_to_call: |-
    - **Call the doctor now** for fever, pus, blisters, or redness that is swollen and spreading.
    - **Call within a few days** to confirm the rash, and again if 3 days of antifungal cream has not helped or you see white patches in the mouth.
  related_drugs: ['7597', '2623', '6932', '11423']
  sources:
    - title: 'Kaiser Permanente: Yeast diaper rash in children'
      url: https://healthy.kaiserpermanente.org/health-wellness/health-encyclopedia/he.yeast-diaper-rash-in-children-care-instructions.abk7207

- id: eczema
  title: Eczema and dry skin
  synonyms: [atopic dermatitis, infantile eczema]
  icd_code: L20.9
  age_bands: [0-3m, 3-12m, 1-3y]
  prevalence: very_common
  care_level: self_care
  specialty: pediatric_dermatology
  characteristic_symptoms: [eczema-patches, itchy-skin, dry-skin]
  general_symptoms:
    [rash, night-itching, trouble-sleeping, fussiness, peeling-skin, skin-fold-rash, slapped-cheeks]
  summary: >-
    Dry, rough, itchy patches that flare and settle, on a baby’s cheeks and limbs or in a toddler’s
    elbow and knee creases. They look red on light skin and brown, purple or gray on darker skin.
    Daily skin care controls most eczema, and it is not contagious.
  causes: >-
    The skin’s outer layer lets moisture out and irritants in. It runs in families with eczema,
    asthma or hay fever. Dry air, sweat, drool, wool and scented products set off flares.
  treatments: |-
    - Give a lukewarm bath of 5 to 10 minutes with a fragrance-free cleanser.
    - Coat damp skin with a thick cream or petroleum jelly right afterward, and at least once more each day.
    - Ask the doctor about a steroid ointment for flares, including where to use it and for how long.
    - Keep nails short and clothes soft. Talk to the doctor before cutting out any food.
  when_to_call: |-
    - **Call the doctor now** for clusters of blisters, small round open sores, or a painful flare with fever.
    - **Call within a day** if patches ooze pus or form yellow crusts.
    - **Call within a few days** if itching disturbs sleep or a week of moisturizing has not helped.
  related_drugs: ['8091', '5492', '10759']
  sources:
    - title: 'American Academy of Dermatology: How to treat eczema in babies'
      url: https://www.aad.org/news/how-to-treat-eczema-in-babies

- id: cradle-cap
  title: Cradle cap
  synonyms: [infantile seborrheic dermatitis, baby dandruff]
  icd_code: L21.0
  age_bands: [0-3m, 3-12m, 1-3y]
  prevalence: very_common
  care_level: self_care
  specialty: pediatrician
  characteristic_symptoms: [scalp-scales]
  general_symptoms: [rash, dry-skin, peeling-skin, hair-loss, skin-fold-rash]
  summary: >-
    Greasy yellow or white scales on the scalp, and sometimes in the eyebrows or behind the ears.
    The skin beneath may be pink, or lighter or darker than usual on brown skin. It rarely itches
    and usually clears by the first birthday.
  causes: >-
    Oil glands that are extra active after birth make old skin cells stick instead of shedding. A
    normal skin yeast probably plays a part. It has nothing to do with how clean your baby is.
  treatments: |-
    - Wash the scalp with mild baby shampoo every day or two, and loosen flakes with a soft brush.
    - Soften thick scales with a little mineral oil first, then shampoo all of it out.
    - Don’t pick. Any hair that comes away with the scales grows back.
    - Check with the doctor before trying dandruff shampoo or a medicated cream.
  when_to_call: |-
    - **Call within a day** if the scalp is swollen, weeping or smells bad.
    - **Call within a few days** if it spreads over the body, seems itchy or has not improved after 2 weeks of care.
  related_drugs: ['6135', '5492']
  sources:
    - title: 'NHS Healthier Together: My baby has a rash'
      url: https://www.hnyhealthiertogether.nhs.uk/parentscarers/worried-your-baby-unwell-under-3-months/my-baby-has-rash

- id: heat-rash
  title: Heat rash
  synonyms: [prickly heat, miliaria, sweat rash]
  icd_code: L74.0
  age_bands: [0-3m, 3-12m, 1-3y]
  prevalence: very_common
  care_level: self_care
  specialty: pediatrician
  characteristic_symptoms: [heat-bumps]
  general_symptoms: [rash, overheated, heavy-sweating, itchy-skin, skin-fold-rash, fussiness]
  summary: >-
    Crops of tiny bumps on the neck, chest, back or skin folds after your child has been too warm.
    They are pink on light skin and may be gray, white or skin-colored on darker skin. They fade
    within 2 or 3 days of cooling off.
  causes: >-
    Sweat gets trapped in small, easily blocked pores. Humid weather, too many layers, long spells
    in a carrier and greasy ointments all bring it on.
  treatments: |-
    - Move somewhere cool and take off a layer.
    - Use a cool, damp cloth or a lukewarm bath, and let the skin air-dry.
    - Choose loose cotton, and keep oils and ointments off the bumps.
  when_to_call: |-
    - **Call 911** if your child has been in the heat and is limp, confused or hard to wake.
    - **Call the doctor now** if there is a fever, which heat rash does not cause. Under 3 months, a fever needs the ER.
    - **Call within a few days** if the bumps last more than 3 days, or sooner if they fill with pus.
  sources:
    - title: 'St. Louis Children’s Hospital: Healing heat rash'
      url: https://www.stlouischildrens.org/health-resources/pulse/healing-heat-rash

- id: drool-rash
  title: Drool rash
  synonyms: [teething rash, spit-up rash, saliva dermatitis]
  icd_code: L24.A1
  age_bands: [0-3m, 3-12m, 1-3y]
  prevalence: very_common
  care_level: self_care
  specialty: pediatrician
  characteristic_symptoms: [drool-rash]
  general_symptoms:
    [rash, drooling, dry-skin, chewing-on-things, skin-fold-rash, swollen-gums, slapped-cheeks]
  summary: >-
    Chapped, slightly bumpy skin on the chin, around the mouth or on the upper chest. It looks pink
    on light skin and darker or ashy on brown skin. It comes and goes through the drooly months.
  causes: >-
    Saliva, milk and food sit on the skin and wear down its surface. A pacifier or wet bib holds the
    moisture there, and frequent wiping adds friction.
  treatments: |-
    - Blot drool with a soft cloth instead of rubbing.
    - Rinse the face with plain water after feeds.
    - Put a thin coat of petroleum jelly on dry skin before meals and sleep.
    - Swap damp bibs often, and always take them off for sleep.
  when_to_call: |-
    - **Call within a day** if you see honey-colored crusts or pus. Blisters in a baby under 3 months need a call right away.
    - **Call within a few days** if the skin cracks or is no better in a week.
  related_drugs: ['8091']
  sources:
    - title: 'Sprout Pediatrics: Newborn rashes and birthmarks'
      url: https://sproutpediatricsnola.com/newborns/?tArticleId=670

- id: intertrigo
  title: Skin fold rash (intertrigo)
  synonyms: [intertrigo, neck fold rash]
  icd_code: L30.4
  age_bands: [0-3m, 3-12m, 1-3y]
  prevalence: common
  care_level: self_care
  specialty: pediatrician
  characteristic_symptoms: [skin-fold-rash]
  general_symptoms: [rash, drooling, peeling-skin, fussiness]
  summary: >-
    Raw, damp skin deep in the folds of the neck, armpits or thighs. It is red on light skin and can
    be purple-brown or pale on darker skin. Keeping the fold dry usually heals it within a week.
  causes: >-
    Skin rubs against skin where drool, milk or sweat collects. Yeast or bacteria can then grow on
    the chafed surface.
  treatments: |-
    - Open each fold twice a day, rinse it with water and pat it fully dry.
    - Protect it with a thin layer of zinc oxide paste.
    - Air the neck during awake, supervised tummy time.
  when_to_call: |-
    - **Call the doctor now** if there is a fever or the redness is spreading. Under 3 months, a fever needs the ER.
    - **Call within a day** if the fold is fiery red, smells foul or oozes, which can mean strep.
    - **Call within a few days** if dots appear around the edge or it lasts a week. It may need an antifungal cream.
  related_drugs: ['11423', '7597']
  sources:
    - title: 'Skin Deep: Intertrigo'
      url: https://dftbskindeep.com/all-diagnoses/intertrigo/

- id: contact-dermatitis
  title: Contact rash (contact dermatitis)
  synonyms: [contact dermatitis, poison ivy, nickel rash]
  icd_code: L25.9
  age_bands: [0-3m, 3-12m, 1-3y]
  prevalence: common
  care_level: self_care
  specialty: pediatrician
  characteristic_symptoms: [contact-rash]
  general_symptoms: [rash, itchy-skin, dry-skin, blisters, peeling-skin, puffy-eyelids]
  summary: >-
    An itchy patch just where something touched the skin, often with a clear outline or in streaks.
    It is red on light skin and may be dark brown or purple on darker skin. It fades over 1 to 3
    weeks once the cause is gone.
  causes: >-
    Scented soap, wipes, detergent and acidic foods irritate skin directly. Nickel snaps and poison
    ivy cause an allergic rash that can take a few days to show. Fluid from the rash does not spread
    it.
  treatments: |-
    - Wash the skin with mild soap and water. After a poison plant, wash clothes, shoes and pets too.
    - Stop any product that is new in the past 2 weeks.
    - Soothe with a cool, wet cloth and plain moisturizer.
    - Ask the doctor before using hydrocortisone under age 2.
  when_to_call: |-
    - **Call 911** for trouble breathing or a swollen tongue.
    - **Call within a day** if the rash blisters, oozes pus, covers a large area or involves the eyes or genitals.
    - **Call within a few days** if it is no better in a week.
  related_drugs: ['5492', '8091']
  sources:
    - title: 'Boston Children’s Hospital: Poison ivy'
      url: https://www.childrenshospital.org/conditions/poison-ivy
    - title: 'NHS Just One Norfolk: Rashes'
      url: https://www.justonenorfolk.nhs.uk/childhood-illnesses/rashes/

- id: insect-bite-reaction
  title: Insect bites
  synonyms: [mosquito bites, bug bites, flea bites, bedbug bites, papular urticaria]
  icd_code: W57.XXXA
  age_bands: [0-3m, 3-12m, 1-3y]
  prevalence: very_common
  care_level: self_care
  specialty: pediatrician
  characteristic_symptoms: [insect-bite]
  general_symptoms:
    [itchy-skin, rash, puffy-eyelids, hives, blisters, fussiness, night-itching, local-swelling]
  summary: >-
    Itchy, raised bumps on uncovered skin, pink on light skin and often purple or skin-colored on
    darker skin. Young children can swell a lot, especially around an eye or ear. Swelling that
    itches but does not hurt usually peaks within 2 days.
  causes: >-
    The skin reacts to the saliva of mosquitoes, fleas, bedbugs or chiggers. Bites in rows or
    clusters suggest fleas or bedbugs at home.
  treatments: |-
    - Wash the bite and hold a cold, damp cloth on it for 10 minutes.
    - Trim nails and cover bites that your child keeps scratching.
    - Under age 2, ask the doctor before using an anti-itch cream or antihistamine.
    - Prevent more with long sleeves and stroller netting. Keep repellent off hands, and don’t use oil of lemon eucalyptus under age 3.
  when_to_call: |-
    - **Call 911** for trouble breathing, swollen lips or tongue, or widespread hives with vomiting.
    - **Call the doctor now** for fever, red streaks or an eye that is swollen shut.
    - **Call within a day** if a bite turns painful, drains pus or is still growing after 2 days.
  related_drugs: ['5492', '20610']
  sources:
    - title: 'Cincinnati Children’s: Insect stings and bites'
      url: https://www.cincinnatichildrens.org/health/i/insect
    - title: 'St. Louis Children’s Hospital: Don’t bug me'
      url: https://www.stlouischildrens.org/health-resources/pulse/dont-bug-me

- id: sunburn
  title: Sunburn
  icd_code: L55.9
  age_bands: [0-3m, 3-12m, 1-3y]
  prevalence: common
  care_level: self_care
  care_overrides:
    - age_band: 0-3m
      care_level: see_doctor
      urgency: now
    - age_band: 3-12m
      care_level: see_doctor
      urgency: now
  specialty: pediatrician
  characteristic_symptoms: [sunburn]
  general_symptoms:
    [rash, peeling-skin, blisters, fussiness, overheated, itchy-skin, trouble-sleeping]
  summary: >-
    Warm, tender skin that shows up a few hours after time outdoors and is worst the next day.
    Darker skin burns too, and may feel hot and sore without looking red. Any sunburn in a baby
    under 1 year needs a call to the doctor.
  causes: >-
    Ultraviolet light can injure a young child’s thin skin in 15 minutes, even under clouds. Water,
    sand and snow reflect extra light.
  treatments: |-
    - Get out of the sun and cool the skin with a damp cloth or a cool bath. Don’t use ice or numbing sprays.
    - Offer extra feeds or drinks for 2 days.
    - Smooth on a light, fragrance-free lotion, and leave blisters unbroken. Ask the doctor about pain medicine.
    - Keep babies under 6 months in the shade. After that, add a hat and sunscreen of SPF 30 or more.
  when_to_call: |-
    - **Call 911** if your child is limp, confused or hard to wake.
    - **Call the doctor now** for a baby under 1 year, or at any age for blisters, fever, vomiting, a swollen face or fewer wet diapers.
  related_drugs: ['161', '5640']
  sources:
    - title: 'Children’s National: Sunburn'
      url: https://www.childrensnational.org/get-care/health-library/sunburn
