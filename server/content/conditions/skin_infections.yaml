- id: impetigo
  title: Impetigo
  synonyms: [school sores, infected sores]
  icd_code: L01.00
  age_bands: [0-3m, 3-12m, 1-3y]
  prevalence: common
  care_level: see_doctor
  urgency: within_24_hours
  care_overrides:
    - age_band: 0-3m
      care_level: see_doctor
      urgency: now
  specialty: pediatrician
  characteristic_symptoms: [honey-crusts]
  general_symptoms:
    [rash, blisters, itchy-skin, swollen-glands, eczema-patches, drool-rash, runny-nose, cold-sore,
     boil, spreading-redness]
  summary: >-
    Sores that weep and dry into honey-colored crusts, usually near the nose and mouth. The redness
    around them is harder to see on darker skin, but the crust looks the same. It spreads easily and
    clears quickly with an antibiotic.
  causes: >-
    Staph or strep bacteria get in through a scratch, a bite, eczema or a raw nose. Fingers and
    towels carry them to new spots and other people.
  treatments: |-
    - See the doctor for an antibiotic ointment, or a liquid if there are many sores.
    - Soak crusts off with a warm, wet cloth before each application.
    - Cover sores loosely, trim nails and give your child a separate towel.
    - Ask when child care can resume. It is usually a day after treatment starts.
  when_to_call: |-
    - **Call the doctor now** for fever, spreading redness, large blisters or any sores in a baby under 3 months. Also call for cola-colored pee or a puffy face in the next few weeks.
    - **Call within a day** to start treatment, and again if new sores appear after 2 days on it.
  related_drugs: ['42372', '2231']
  sources:
    - title: 'Vancouver Coastal Health: Impetigo'
      url: https://www.vch.ca/en/health-topics/impetigo
    - title: 'Public Health Sudbury & Districts: Impetigo'
      url: https://www.phsd.ca/health-topics-programs/diseases-infections/impetigo/

- id: cellulitis
  title: Cellulitis
  synonyms: [skin infection, infected bite, infected cut]
  icd_code: L03.90
  age_bands: [0-3m, 3-12m, 1-3y]
  prevalence: uncommon
  care_level: see_doctor
  urgency: now
  specialty: pediatrician
  characteristic_symptoms: [spreading-redness, circumcision-complication]
  general_symptoms:
    [rash, fever, high-fever, chills, insect-bite, minor-cut, boil, swollen-glands, fussiness,
     limping, leg-pain, swollen-breasts, red-belly-button, local-swelling, fever-over-a-day,
     limb-injury, animal-bite]
  summary: >-
    An area of skin that is warm, swollen, painful and getting bigger. It is red on light skin, and
    may look purple, darker or just tight and shiny on brown skin. It needs an antibiotic the same
    day.
  causes: >-
    Strep or staph bacteria enter through a cut, bite or patch of eczema and spread in the deeper
    skin. An ordinary bite reaction itches, while cellulitis hurts.
  treatments: |-
    - Trace the edge with a pen and note the time, so that you can tell if it grows.
    - See the doctor today, and give the antibiotic for the full course.
    - Raise the arm or leg when you can. Young babies and fast-spreading infections are treated in the hospital.
  when_to_call: |-
    - **Go to the ER** if it spreads by the hour, blisters or turns dark, is around an eye, or your child seems very ill or is under 3 months.
    - **Call the doctor now** for any warm, tender, growing patch, or if there is fever or no improvement after 2 days of antibiotic.
  related_drugs: ['2231', '2582', '161']
  sources:
    - title: 'HealthyChildren.org: Boils, abscess and cellulitis'
      url: https://healthychildren.org/English/health-issues/conditions/infections/Pages/Boils-Abscess-and-Cellulitis.aspx

- id: skin-abscess
  title: Boil or skin abscess
  synonyms: [furuncle, MRSA infection, staph infection]
  icd_code: L02.91
  age_bands: [0-3m, 3-12m, 1-3y]
  prevalence: uncommon
  care_level: see_doctor
  urgency: within_24_hours
  care_overrides:
    - age_band: 0-3m
      care_level: see_doctor
      urgency: now
  specialty: pediatrician
  characteristic_symptoms: [boil]
  general_symptoms:
    [spreading-redness, fever, fussiness, swollen-glands, diaper-rash, insect-bite, local-swelling]
  summary: >-
    A tender lump under the skin that fills with pus, often on the bottom or thigh. It may be red,
    purple or darker than the skin around it, and is easily mistaken for a spider bite. Many need to
    be drained by a doctor.
  causes: >-
    Staph bacteria, sometimes the resistant kind called MRSA, infect a hair root or a small break in
    the skin. The pus can pass the germ to others at home.
  treatments: |-
    - Hold a warm, wet cloth on it for 10 minutes, several times a day.
    - Never squeeze or poke it, which pushes the infection deeper.
    - Keep it bandaged if it drains, and wash towels in hot water.
    - The doctor may numb and open it, test the pus and prescribe an antibiotic.
  when_to_call: |-
    - **Call the doctor now** for fever, red streaks, a boil on the face, or any boil in a baby under 3 months.
    - **Call within a day** for any other boil, including one beside the anus.
  related_drugs: ['2582', '2231', '42372']
  sources:
    - title: 'HealthyChildren.org: Boils, abscess and cellulitis'
      url: https://healthychildren.org/English/health-issues/conditions/infections/Pages/Boils-Abscess-and-Cellulitis.aspx

- id: paronychia
  title: Nail fold infection
  synonyms: [paronychia, infected hangnail, ingrown toenail]
  icd_code: L03.019
  age_bands: [0-3m, 3-12m, 1-3y]
  prevalence: common
  care_level: see_doctor
  urgency: within_24_hours
  specialty: pediatrician
  characteristic_symptoms: [red-nail-fold]
  general_symptoms: [fussiness, boil, spreading-redness, finger-injury, local-swelling]
  summary: >-
    Puffy, sore, red or darkened skin beside a fingernail or toenail, sometimes with a bead of pus.
    Caught early, it often settles with warm soaks. In a small finger it can spread, so check in
    with the doctor.
  causes: >-
    Bacteria slip under skin that was broken by finger sucking, a hangnail, a close trim or an
    ingrown nail.
  treatments: |-
    - Soak the finger or toe in warm water, or wrap it in a warm cloth, for 10 minutes 3 times a day.
    - Leave any pus for the doctor to drain. An antibiotic may be needed.
    - Cut toenails straight across, and avoid tight socks and footed sleepers.
    - Skip small bandages on fingers, since they can be sucked off and choked on.
  when_to_call: |-
    - **Call the doctor now** for fever, a red streak, grouped blisters or swelling of the whole fingertip. Check that no hair is wrapped around it.
    - **Call within a day** if you see pus or it is no better after a day of soaks.
  related_drugs: ['42372', '2231']
  sources:
    - title: 'Nemours KidsHealth: Paronychia'
      url: https://khpi.kidshealth.org/en/parent/1135.html

- id: perianal-strep
  title: Strep rash around the anus
  synonyms: [perianal streptococcal dermatitis, perianal strep]
  icd_code: L08.89
  age_bands: [3-12m, 1-3y]
  prevalence: uncommon
  care_level: see_doctor
  urgency: within_days
  specialty: pediatrician
  characteristic_symptoms: [red-ring-around-anus]
  general_symptoms:
    [
      diaper-rash,
      rash,
      itchy-bottom,
      painful-stools,
      blood-streaked-stool,
      anal-tear,
      stool-withholding,
      constipation,
      vulvar-redness,
    ]
  summary: >-
    A sore, sharply edged ring around the anus, bright red on light skin and deep red or purple on
    darker skin. Pooping may hurt or leave a streak of blood. Diaper and yeast creams do not help.
  causes: >-
    The bacteria behind strep throat infect the skin of the bottom, usually carried there by
    fingers. Someone at home may have had a sore throat lately.
  treatments: |-
    - Ask the doctor to swab the area. An antibiotic by mouth clears it.
    - Finish the course, because this infection often comes back.
    - Use warm baths and petroleum jelly to make pooping less painful.
  when_to_call: |-
    - **Call the doctor now** for fever, swelling or redness that spreads outward.
    - **Call within a few days** for a red ring that does not clear, or one that returns after treatment.
  related_drugs: ['723', '2231', '42372']
  sources:
    - title: 'World Journal of Clinical Pediatrics: Perianal infectious dermatitis'
      url: https://pmc.ncbi.nlm.nih.gov/articles/PMC6321840

- id: scalded-skin-syndrome
  title: Staph scalded skin syndrome
  synonyms: [staphylococcal scalded skin syndrome, SSSS, Ritter disease]
  icd_code: L00
  age_bands: [0-3m, 3-12m, 1-3y]
  prevalence: rare
  care_level: emergency
  specialty: pediatric_infectious_disease
  characteristic_symptoms: [skin-peeling-in-sheets]
  general_symptoms:
    [
      rash,
      blisters,
      peeling-skin,
      spreading-redness,
      honey-crusts,
      skin-fold-rash,
      fever,
      high-fever,
      fussiness,
      poor-appetite,
      looks-very-ill,
      inconsolable-crying,
    ]
  emergency_signs: >-
    Tender skin that blisters or slides off like a burn needs the ER now.
  summary: >-
    Widespread, painful skin that wrinkles, blisters and peels as if scalded, starting around the
    mouth and in the folds. Darker skin may look dusky rather than red, and your child may cry when
    held. With hospital treatment it usually heals in 2 weeks without scars.
  causes: >-
    A small staph infection, often at the nose, eye or belly button, releases a toxin that loosens
    the top layer of skin all over the body.
  treatments: |-
    - Wrap your child loosely in a clean, soft sheet and go to the ER.
    - Lift gently, and put no tape or creams on the skin.
    - The hospital gives antibiotics and fluids by IV, along with pain relief and dressings.
  when_to_call: |-
    - **Call 911** if your child is limp, gray or hard to wake.
    - **Go to the ER** if skin is tender and blistering or peeling, with or without fever.
  sources:
    - title: 'StatPearls: Staphylococcal scalded skin syndrome'
      url: https://statpearls.com/point-of-care/29451

- id: eczema-herpeticum
  title: Eczema infected with herpes
  synonyms: [eczema herpeticum]
  icd_code: B00.0
  age_bands: [0-3m, 3-12m, 1-3y]
  prevalence: rare
  care_level: emergency
  specialty: pediatric_dermatology
  characteristic_symptoms: [punched-out-sores]
  general_symptoms:
    [eczema-patches, clustered-blisters, blisters, rash, honey-crusts, itchy-skin, fever,
     high-fever, fussiness, tiredness, swollen-glands, poor-appetite, looks-very-ill, cold-sore,
     itchy-blisters]
  emergency_signs: >-
    Eczema that suddenly turns painful, with look-alike blisters or small round open sores, needs
    emergency care now.
  summary: >-
    The cold sore virus spreading through skin with eczema. It makes crops of same-sized blisters
    that break into round, punched-out sores, which may look red, purple or black. It moves fast and
    can harm the eyes, so antiviral medicine must start right away.
  causes: >-
    Herpes simplex virus gets through the weakened skin barrier, often after a kiss or touch from
    someone with a cold sore.
  treatments: |-
    - Go to the ER and say that you are worried about eczema herpeticum.
    - Ask before putting any more eczema medicine on the sores.
    - Keep your child’s hands away from their eyes, and stay away from newborns.
    - Treatment is acyclovir by mouth or IV, sometimes with an antibiotic.
  when_to_call: |-
    - **Call 911** if your child is hard to wake or has a seizure.
    - **Go to the ER** for painful, fast-spreading blisters or round sores on eczema, above all with fever or near an eye.
  related_drugs: ['281']
  sources:
    - title: 'Skin Deep: Eczema herpeticum'
      url: https://dftbskindeep.com/all-diagnoses/eczema-herpeticum/
    - title: 'Yale Medicine: Eczema herpeticum'
      url: https://www.yalemedicine.org/clinical-keywords/eczema-herpeticum
