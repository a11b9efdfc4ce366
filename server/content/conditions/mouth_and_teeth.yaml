- id: teething
  title: Teething
  synonyms: [cutting teeth, tooth eruption]
  icd_code: K00.7
  age_bands: [3-12m, 1-3y]
  prevalence: very_common
  care_level: self_care
  specialty: pediatrician
  characteristic_symptoms: [swollen-gums, chewing-on-things, drooling]
  general_symptoms:
    [fussiness, slightly-warm, trouble-sleeping, drool-rash, poor-appetite, ear-pulling,
     slapped-cheeks, fussy-during-feeds, toothache, runny-nose]
  summary: >-
    Drooling, chewing and a tender spot on the gum for a few days as a tooth comes through. The
    first usually arrives near 6 months and the last by age 3. Teething does not cause a true fever,
    diarrhea or nonstop crying.
  causes: >-
    A tooth presses up through the gum. The lower front teeth tend to come first, and molars can be
    the most uncomfortable.
  treatments: |-
    - Rub the gum with a clean finger.
    - Offer a firm rubber teether or a damp washcloth, chilled but not frozen.
    - For a hard night, ask the doctor about acetaminophen.
    - **Don’t use numbing gels, teething tablets or amber necklaces.** They have seriously harmed babies.
  when_to_call: |-
    - **Call the doctor now** if your child seems ill or can’t be comforted. Drooling with trouble swallowing or breathing needs 911.
    - **Call within a day** for a temperature of 100.4 °F (38 °C) or higher under 6 months, or for over a day under age 2. It has another cause.
    - **Call within a few days** if there are no teeth by 18 months.
  related_drugs: ['161', '5640']
  sources:
    - title: 'Kaiser Permanente: Teething doesn’t have to cause troubles'
      url: https://kpthrivingfamilies.org/pediatricsblog/teething-doesnt-have-to-cause-troubles-2/

- id: oral-thrush
  title: Thrush
  synonyms: [oral candidiasis, oral thrush, yeast in the mouth]
  icd_code: B37.0
  age_bands: [0-3m, 3-12m, 1-3y]
  prevalence: common
  care_level: see_doctor
  urgency: within_days
  specialty: pediatrician
  characteristic_symptoms: [white-mouth-patches]
  general_symptoms:
    [
      white-tongue,
      fussy-during-feeds,
      poor-appetite,
      fussiness,
      latch-trouble,
      diaper-rash,
      bright-red-diaper-rash,
    ]
  summary: >-
    White, curd-like patches inside the cheeks and lips that don’t wipe off. Some babies fuss at
    feeds, and many don’t notice. A white coat on the tongue alone is usually just milk.
  causes: >-
    Candida yeast overgrows in a young mouth, often after antibiotics or inhaled steroids. It can
    pass back and forth between a baby and a nursing parent’s nipples.
  treatments: |-
    - Ask the doctor for an antifungal liquid, and dab it on the patches after feeds.
    - Don’t scrape the patches.
    - Boil or hot-wash pacifiers and bottle nipples daily.
    - Keep breastfeeding, and get checked yourself if your nipples burn or itch.
  when_to_call: |-
    - **Call the doctor now** if your child won’t feed or has fewer wet diapers. Under 3 months, a fever needs the ER.
    - **Call within a few days** to start treatment, or if it lasts over 2 weeks or keeps returning.
  related_drugs: ['7597', '4450']
  sources:
    - title: 'Nemours KidsHealth: Oral thrush'
      url: https://kidshealth.org/ws/RadyChildrens/en/parents/thrush.html/

- id: normal-newborn-mouth
  title: Gum pearls, lip blister or milk tongue
  synonyms: [Epstein pearls, Bohn nodules, sucking callus, sucking blister, milk tongue]
  icd_code: K09.8
  age_bands: [0-3m, 3-12m]
  prevalence: very_common
  care_level: self_care
  specialty: pediatrician
  characteristic_symptoms: [gum-cysts, lip-blister, white-tongue]
  general_symptoms: [tiny-white-bumps]
  summary: >-
    Young babies often have tiny white beads on the gums or roof of the mouth, a soft pad on the
    upper lip, or a milky coat on the tongue. None of these hurts or affects feeding, and all fade
    over weeks to months.
  causes: >-
    The beads are small cysts of trapped skin cells, often mistaken for teeth. The lip pad comes
    from the friction of sucking, and milk clings to the tongue until babies make more saliva.
  treatments: |-
    - Don’t rub or pop the beads, or peel the lip.
    - Look inside the cheeks. If they are clear, a white tongue is unlikely to be thrush.
    - If nursing is painful, have the latch checked.
  when_to_call: |-
    - **Go to the ER** for a cluster of fluid-filled blisters on or near the lips of a baby under 3 months.
    - **Call within a few days** for white patches on the cheeks that don’t wipe off, or a real tooth in a newborn.
  sources:
    - title: 'Forest Lane Pediatrics: Your newborn, from head to toe'
      url: https://www.forestlanepediatrics.com/about-my-baby/

- id: herpes-gingivostomatitis
  title: Cold sores and herpes mouth infection
  synonyms: [herpetic gingivostomatitis, fever blisters, oral herpes]
  icd_code: B00.2
  age_bands: [3-12m, 1-3y]
  prevalence: common
  care_level: see_doctor
  urgency: within_24_hours
  specialty: pediatrician
  characteristic_symptoms: [cold-sore, bleeding-gums, mouth-sores]
  general_symptoms:
    [
      fever,
      high-fever,
      very-high-fever,
      fever-over-a-day,
      fever-three-days,
      drooling,
      bad-breath,
      swollen-gums,
      swollen-glands,
      poor-appetite,
      refusing-feeds,
      fussiness,
      fussy-during-feeds,
      sore-throat,
      blisters,
      clustered-blisters,
    ]
  summary: >-
    A child’s first infection with the cold sore virus can bring high fever, swollen gums that
    bleed, and painful sores on the lips and tongue. It heals in 1 to 2 weeks. Later flare-ups are
    usually just a cold sore on the lip.
  causes: >-
    Herpes simplex virus spreads in saliva, through kisses and shared cups or toys. It stays in the
    body afterward.
  treatments: |-
    - Call early. Antiviral medicine helps most in the first 3 days.
    - Offer cold drinks and smooth, bland foods. Drinking matters more than eating.
    - Ask about acetaminophen, or ibuprofen from 6 months. Don’t use numbing gels.
    - Keep hands away from the eyes, and stay away from newborns and anyone with eczema.
  when_to_call: |-
    - **Go to the ER** if your child is confused or very sleepy, or sores spread over eczema. Call 911 for a seizure.
    - **Call the doctor now** for refusing to drink, no pee in 8 hours or a sore near the eye.
    - **Call within a day** for a first cold sore, or mouth sores with fever or bleeding gums.
  related_drugs: ['281', '161', '5640']
  sources:
    - title: 'Raising Children Network: Herpes simplex mouth infection'
      url: https://raisingchildren.net.au/guides/a-z-health-reference/herpes-simplex-mouth-infection

- id: herpangina
  title: Herpangina
  synonyms: [coxsackie throat infection, mouth blisters]
  icd_code: B08.5
  age_bands: [3-12m, 1-3y]
  prevalence: common
  care_level: self_care
  specialty: pediatrician
  characteristic_symptoms: [mouth-sores]
  general_symptoms:
    [
      fever,
      high-fever,
      very-high-fever,
      fever-over-a-day,
      sore-throat,
      drooling,
      poor-appetite,
      refusing-feeds,
      fussiness,
      fussy-during-feeds,
      vomiting,
      headache,
      swollen-glands,
      tiredness,
    ]
  summary: >-
    A sudden fever with a few small, painful sores at the very back of the mouth. The gums, hands
    and feet are spared. The fever lasts 2 or 3 days and the sores about a week.
  causes: >-
    It comes from the same family of viruses as hand, foot and mouth disease, and spreads in saliva
    and poop, mostly in summer and fall.
  treatments: |-
    - Ask about acetaminophen, or ibuprofen from 6 months, and offer drinks once it has started to work.
    - Cold milk, yogurt and applesauce go down most easily. Avoid anything sour, salty or hot.
    - Don’t use throat sprays or numbing gels.
  when_to_call: |-
    - **Go to the ER** if your child can’t swallow saliva, has a stiff neck or is unusually sleepy.
    - **Call the doctor now** for no pee in 8 hours, refusing all drinks or fever over 104 °F (40 °C).
    - **Call within a day** if fever lasts past 24 hours under age 2, or 3 days at any age.
  related_drugs: ['161', '5640']
  sources:
    - title: 'Stanford Medicine Children’s Health: Herpangina'
      url: https://www.stanfordchildrens.org/en/topic/default?id=herpangina-90-P01855

- id: tooth-decay
  title: Tooth decay
  synonyms: [cavities, early childhood caries, baby bottle tooth decay, tooth abscess]
  icd_code: K02.9
  age_bands: [3-12m, 1-3y]
  prevalence: common
  care_level: see_doctor
  urgency: within_days
  specialty: pediatric_dentistry
  characteristic_symptoms: [tooth-spots, toothache]
  general_symptoms:
    [
      bad-breath,
      bleeding-gums,
      swollen-cheek,
      fussy-during-feeds,
      poor-appetite,
      picky-eating,
      trouble-sleeping,
      fussiness,
    ]
  summary: >-
    Decay starts as a chalky white line near the gums, usually on the upper front teeth, and goes on
    to brown spots and holes. The white stage can still be reversed. Left alone, it can lead to a
    painful abscess.
  causes: >-
    Mouth bacteria turn the sugar in milk, juice and snacks into acid. Bottles in bed and all-day
    sipping keep the teeth bathed in it.
  treatments: |-
    - Book a dentist, who can stop early decay with fluoride and repair the rest.
    - Brush twice a day with a rice-grain smear of fluoride toothpaste.
    - Don’t put your child to bed with a bottle, and offer toddlers only water between meals.
  when_to_call: |-
    - **Go to the ER** if swelling reaches the eye or neck, or makes swallowing or breathing hard.
    - **Call the doctor now** for a swollen cheek or a toothache with fever, which can mean an abscess.
    - **Call within a day** for tooth pain or a pimple on the gum, and within a few days for spots.
  related_drugs: ['161', '5640']
  sources:
    - title: 'AccessMedicine: Early childhood caries'
      url: https://accessmedicine.mhmedical.com/content.aspx?sectionid=206778884&bookid=2547

- id: teeth-grinding
  title: Teeth grinding (bruxism)
  synonyms: [tooth grinding]
  icd_code: G47.63
  age_bands: [3-12m, 1-3y]
  prevalence: common
  care_level: self_care
  specialty: pediatric_dentistry
  characteristic_symptoms: [teeth-grinding]
  general_symptoms: [trouble-sleeping]
  summary: >-
    Many young children grind their teeth, mostly while asleep. It sounds harsh but seldom does
    harm, and it usually stops by age 6.
  causes: >-
    Often there is no clear cause. Teething, an earache or a changing bite can set it off.
  treatments: |-
    - No treatment is usually needed, and young children should not wear a mouth guard.
    - Mention it at the next dental visit.
  when_to_call: |-
    - **Make an appointment** if the teeth look worn or chipped, chewing hurts, or your child also snores most nights.
  sources:
    - title: 'The Children’s Dental Center: Tooth grinding'
      url: https://thechildrensdentalcenter.com/services-accordion/toothgrinding/
