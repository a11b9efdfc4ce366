- id: infantile-hemangioma
  title: Strawberry birthmark (hemangioma)
  synonyms: [infantile hemangioma, strawberry mark]
  icd_code: D18.01
  age_bands: [0-3m, 3-12m, 1-3y]
  prevalence: common
  care_level: see_doctor
  urgency: within_days
  specialty: pediatric_dermatology
  characteristic_symptoms: [raised-red-birthmark]
  general_symptoms: [growing-lump, flat-pink-birthmark]
  summary: >-
    A soft, raised, bright red mark, or a bluish lump if it lies deeper, that appears in the first
    weeks. It grows fastest before 3 months and then shrinks over several years. Most need nothing,
    but those that need treatment do best when it starts early.
  causes: >-
    It is a harmless cluster of extra blood vessels, more common in girls, twins and premature
    babies. Nothing you did in pregnancy caused it.
  treatments: |-
    - Show the doctor soon after you notice it, and take a weekly photo beside a ruler.
    - Keep the surface from cracking with petroleum jelly.
    - A specialist may prescribe a beta blocker if it could affect sight, feeding or breathing, or leave a mark.
  when_to_call: |-
    - **Go to the ER** if bleeding continues after 10 minutes of firm pressure, or a baby with a mark on the chin or neck has noisy, hard breathing.
    - **Call within a day** if the surface opens into a sore or it starts to cover an eye.
    - **Call within a few days** if it is growing, is on the face, lower spine or diaper area, or there are five or more.
  related_drugs: ['8787', '10600']
  sources:
    - title: 'Nationwide Children’s: Birthmarks, when should parents be concerned?'
      url: https://www.nationwidechildrens.org/family-resources-education/700childrens/2018/05/birthmarks-when-should-parents-be-concerned
    - title: 'Yale Medicine: Strawberry hemangioma'
      url: https://www.yalemedicine.org/clinical-keywords/strawberry-hemangioma

- id: salmon-patch
  title: Stork bite (salmon patch)
  synonyms: [angel kiss, nevus simplex]
  icd_code: Q82.5
  age_bands: [0-3m, 3-12m, 1-3y]
  prevalence: very_common
  care_level: self_care
  specialty: pediatrician
  characteristic_symptoms: [flat-pink-birthmark]
  general_symptoms: []
  summary: >-
    A flat, pink or red patch with feathery edges on the eyelids, mid-forehead or nape. It deepens
    with crying and can be faint on darker skin. Those on the face mostly fade by age 2, while those
    on the neck may stay under the hair.
  causes: >-
    Tiny blood vessels near the surface are a little wider than usual. About one baby in three has
    one, and it is not an injury from birth.
  treatments: |-
    - No care is needed, and creams will not speed the fading.
    - Point it out at the next checkup so that it goes in your baby’s record.
  when_to_call: |-
    - **Call within a few days** if the mark becomes raised, or is dark, sharply edged and on one side of the face. Also call about a mark low on the spine with a dimple or tuft of hair.
  sources:
    - title: 'Nationwide Children’s: Birthmarks, when should parents be concerned?'
      url: https://www.nationwidechildrens.org/family-resources-education/700childrens/2018/05/birthmarks-when-should-parents-be-concerned

- id: port-wine-stain
  title: Port-wine stain
  synonyms: [capillary malformation, nevus flammeus]
  icd_code: Q82.5
  age_bands: [0-3m, 3-12m, 1-3y]
  prevalence: rare
  care_level: see_doctor
  urgency: within_days
  specialty: pediatric_dermatology
  characteristic_symptoms: [flat-pink-birthmark]
  general_symptoms: []
  summary: >-
    A flat, sharply outlined birthmark, usually on one side of the face or on one limb. It is pink
    to deep red on light skin and purple on darker skin. It grows with your child and does not fade.
  causes: >-
    Small blood vessels in one area formed too wide, through a chance gene change before birth.
    Rarely, a stain on the forehead or eyelid comes with similar vessels in the eye or brain.
  treatments: |-
    - Ask for a dermatology visit in early infancy, when laser treatment lightens it best.
    - A stain near the eye calls for eye pressure checks.
    - Moisturize the patch and shade it from the sun.
  when_to_call: |-
    - **Call 911** for a seizure or weakness on one side.
    - **Call the doctor now** if the eye on that side looks cloudy or larger.
    - **Call within a few days** if a doctor has not yet seen the mark, or it bleeds or thickens.
  sources:
    - title: 'Raising Children Network: Birthmarks'
      url: https://raisingchildren.net.au/guides/a-z-health-reference/birthmarks

- id: dermal-melanocytosis
  title: Blue-gray birthmark (dermal melanocytosis)
  synonyms: [congenital dermal melanocytosis, slate gray nevus, Mongolian spot]
  icd_code: Q82.8
  age_bands: [0-3m, 3-12m, 1-3y]
  prevalence: very_common
  care_level: self_care
  specialty: pediatrician
  characteristic_symptoms: [blue-gray-birthmark]
  general_symptoms: []
  summary: >-
    A flat, blue-gray patch on the lower back, bottom or shoulders, very common in babies with brown
    or black skin. Unlike a bruise, it is not tender and does not change color from day to day. Most
    fade by school age.
  causes: >-
    Pigment cells settled in a deeper layer of the skin before birth, where their color shows
    through as blue.
  treatments: |-
    - No treatment is needed.
    - Take a photo and have the doctor record it, so that no one later mistakes it for a bruise.
  when_to_call: |-
    - **Call the doctor now** if a mark is new, tender or changing color. A bruise on a baby who can’t yet move around needs the ER.
    - **Call within a few days** if the patches are very widespread or increasing.
  sources:
    - title: 'Raising Children Network: Birthmarks'
      url: https://raisingchildren.net.au/guides/a-z-health-reference/birthmarks

- id: brown-birthmarks
  title: Café-au-lait spots and moles
  synonyms: [cafe au lait macule, congenital nevus, brown birthmark]
  icd_code: L81.3
  age_bands: [0-3m, 3-12m, 1-3y]
  prevalence: common
  care_level: self_care
  specialty: pediatric_dermatology
  characteristic_symptoms: [brown-birthmark]
  general_symptoms: []
  summary: >-
    Café-au-lait spots are flat, evenly colored patches a few shades darker than your child’s skin.
    Moles present from birth are darker still and may be raised or hairy. One or two small marks
    that grow in step with your child are nearly always harmless.
  causes: >-
    Both come from extra pigment in one patch of skin. Six or more café-au-lait spots can be a sign
    of an inherited condition called neurofibromatosis.
  treatments: |-
    - Count and photograph the marks a couple of times a year, and show them at checkups.
    - Protect them from the sun as you do the rest of the skin.
  when_to_call: |-
    - **Call within a few days** if there are six or more spots, freckles in the armpits or groin, or a mole larger than your child’s palm. Also call if a mole bleeds, forms a lump or changes quickly.
  sources:
    - title: 'Raising Children Network: Birthmarks'
      url: https://raisingchildren.net.au/guides/a-z-health-reference/birthmarks
    - title: 'Lahey Hospital: Birthmarks'
      url: https://www.lahey.org/health-library/birthmarks/
