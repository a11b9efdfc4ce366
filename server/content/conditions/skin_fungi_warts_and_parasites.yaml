- id: ringworm
  title: Ringworm
  synonyms: [tinea corporis, fungal skin infection]
  icd_code: B35.4
  age_bands: [0-3m, 3-12m, 1-3y]
  prevalence: common
  care_level: see_doctor
  urgency: within_days
  specialty: pediatrician
  characteristic_symptoms: [ring-rash]
  general_symptoms: [rash, itchy-skin, dry-skin, peeling-skin]
  summary: >-
    A round, scaly patch with a raised rim that slowly widens while the middle clears. It is pink on
    light skin and brown or gray on darker skin. It is a fungus, not a worm, and a cream clears it
    in a few weeks.
  causes: >-
    The fungus passes from other children, from kittens and puppies, and on shared towels.
    Coin-shaped eczema can look much the same.
  treatments: |-
    - Have the doctor confirm it and choose an antifungal cream, especially under age 2.
    - Spread the cream a little past the rim, and continue for as long as advised even after it fades.
    - Avoid hydrocortisone, which helps the fungus spread.
    - Have a vet check any pet with bald patches.
  when_to_call: |-
    - **Call within a day** if the ring is smooth, grows quickly or follows a tick bite, or if there is pus or fever.
    - **Call within a few days** for a new ring, any patch on the scalp, or no change after a week of cream.
  related_drugs: ['2623', '6932']
  sources:
    - title: 'Children’s Wisconsin: Tinea infections (ringworm)'
      url: https://childrenswi.org/medical-care/dermatology-program/conditions/tinea-infections-ringworm

- id: scalp-ringworm
  title: Scalp ringworm
  synonyms: [tinea capitis, kerion]
  icd_code: B35.0
  age_bands: [1-3y]
  prevalence: uncommon
  care_level: see_doctor
  urgency: within_days
  specialty: pediatric_dermatology
  characteristic_symptoms: [hair-loss]
  general_symptoms: [itchy-scalp, scalp-scales, ring-rash, swollen-glands, rash, itchy-skin]
  summary: >-
    A flaky, itchy patch on the scalp where hair breaks off, leaving stubble or black dots. Glands
    at the back of the head may swell. It needs medicine by mouth, and the hair nearly always grows
    back.
  causes: >-
    A fungus grows down into the hair roots, where creams cannot reach. It spreads by head contact
    and on combs, hats and pillows.
  treatments: |-
    - See the doctor, who may send a few hairs for testing.
    - Give the antifungal for the whole course, often 6 weeks or more.
    - Use a medicated shampoo if advised, to protect others.
    - Wash brushes and bedding, and check siblings. There is no need to shave the head.
  when_to_call: |-
    - **Call within a day** for a soft, swollen, oozing lump on the scalp, which can scar.
    - **Call within a few days** for any scaly bald patch.
  related_drugs: ['5021', '6135']
  sources:
    - title: 'Children’s Wisconsin: Tinea infections (ringworm)'
      url: https://childrenswi.org/medical-care/dermatology-program/conditions/tinea-infections-ringworm

- id: molluscum
  title: Molluscum
  synonyms: [molluscum contagiosum, water warts]
  icd_code: B08.1
  age_bands: [3-12m, 1-3y]
  prevalence: common
  care_level: self_care
  specialty: pediatric_dermatology
  characteristic_symptoms: [pearly-bumps]
  general_symptoms: [rash, itchy-skin, wart, eczema-patches]
  summary: >-
    Small, firm, shiny bumps with a dimple in the center, pink, white or the color of your child’s
    skin. They are harmless and go away on their own, though that often takes 6 to 18 months.
  causes: >-
    A skin virus spreads by touch, shared baths and towels. Scratching carries it to new spots, so
    children with eczema tend to get more.
  treatments: |-
    - Leave the bumps alone, since squeezing spreads them and can scar.
    - Moisturize the skin around them to cut down on scratching.
    - Use separate towels and baths. Child care is fine with the bumps under clothing.
    - Skip store-bought removers. A dermatologist has safer options if they are needed.
  when_to_call: |-
    - **Call within a day** if redness around a bump is painful and spreading. A bump that only turns pink is often about to clear.
    - **Call within a few days** if bumps are near the eyes or genitals, or are very many or very itchy.
  sources:
    - title: 'Boston Children’s Hospital: Molluscum contagiosum'
      url: https://www.childrenshospital.org/conditions-and-treatments/conditions/m/molluscum-contagiosum

- id: warts
  title: Warts
  synonyms: [verruca, plantar wart]
  icd_code: B07.9
  age_bands: [3-12m, 1-3y]
  prevalence: uncommon
  care_level: self_care
  specialty: pediatric_dermatology
  characteristic_symptoms: [wart]
  general_symptoms: [pearly-bumps]
  summary: >-
    Rough, firm bumps on the fingers, knees or soles, sometimes dotted with black specks. They can
    be lighter or darker than the skin around them. Most disappear within 2 years without treatment.
  causes: >-
    Common types of human papillomavirus enter through tiny breaks in the skin. Picking or sucking
    on a wart can start new ones nearby.
  treatments: |-
    - Waiting is the gentlest choice for a wart that does not hurt.
    - Wash hands often and don’t share towels or nail clippers.
    - Don’t use acid or freezing kits on a toddler unless the doctor tells you to.
  when_to_call: |-
    - **Call within a few days** if a wart hurts, bleeds or multiplies, or is on the face or in the diaper area.
  sources:
    - title: 'American Academy of Dermatology: What kids should know about warts'
      url: https://www.aad.org/public/parents-kids/healthy-habits/parents/kids/warts-kids

- id: scabies
  title: Scabies
  synonyms: [itch mites]
  icd_code: B86
  age_bands: [0-3m, 3-12m, 1-3y]
  prevalence: uncommon
  care_level: see_doctor
  urgency: within_days
  specialty: pediatrician
  characteristic_symptoms: [night-itching]
  general_symptoms:
    [itchy-skin, rash, hand-foot-rash, blisters, itchy-blisters, trouble-sleeping, fussiness,
     skin-fold-rash, itchy-scalp, eczema-patches, insect-bite]
  summary: >-
    A fiercely itchy, bumpy rash that is worse at night, often with others at home itching too.
    Babies get it on the palms, soles and scalp, and toddlers on the wrists, waist and between the
    fingers. Bumps are red on light skin and brown or purple on darker skin.
  causes: >-
    Tiny mites burrow into the skin after long, close contact with someone who has them. Itching can
    take a month or more to begin. Clean homes get scabies too.
  treatments: |-
    - Get a prescription cream, and ask how to cover a baby’s scalp and face safely. It is usually repeated a week later.
    - Treat everyone in the home on the same day, itchy or not.
    - Wash and dry bedding and clothes on hot, and seal what you can’t wash in a bag for a week.
    - Expect the itch to linger for a few weeks after the mites are gone.
  when_to_call: |-
    - **Call within a day** for pus or yellow crusts, or a rash like this in a baby under 3 months.
    - **Call within a few days** to get treatment, and again if fresh bumps appear 2 weeks after it.
  related_drugs: ['33199', '5492']
  sources:
    - title: 'Dell Children’s: Scabies'
      url: https://www.dellchildrens.net/for-healthcare-professionals/referral-recommendations/dermatology-referral-guidelines/scabies-referral-guidelines/

- id: head-lice
  title: Head lice
  synonyms: [nits, pediculosis capitis]
  icd_code: B85.0
  age_bands: [3-12m, 1-3y]
  prevalence: common
  care_level: self_care
  care_overrides:
    - age_band: 3-12m
      care_level: see_doctor
      urgency: within_days
  specialty: pediatrician
  characteristic_symptoms: [itchy-scalp]
  general_symptoms: [itchy-skin, night-itching, trouble-sleeping, swollen-glands, rash]
  summary: >-
    Sesame-seed-sized insects in the hair that make the scalp itch. Their eggs stick tightly near
    the roots, behind the ears and at the nape, and don’t brush off as flakes do. Lice are a
    nuisance but carry no disease.
  causes: >-
    Lice crawl from head to head during close play or shared naps. They cannot jump or fly, and pets
    don’t carry them.
  treatments: |-
    - Comb wet, conditioned hair with a fine-toothed comb under bright light, every 2 or 3 days for 2 weeks.
    - Under age 2, ask the doctor before using any lice product. Repeat it when the label says.
    - Check everyone at home, and wash pillowcases, hats and brushes in hot water.
    - Never use kerosene, pet products or a plastic bag or cap on a young child’s head.
  when_to_call: |-
    - **Call within a day** if scratched skin oozes or crusts.
    - **Call within a few days** if your child is under 2, or lice are still crawling after two treatments.
  related_drugs: ['33199']
  sources:
    - title: 'GCDSD school nurse: Lice treatment'
      url: https://www.gcdsd.org/nurse/lice-treatment
