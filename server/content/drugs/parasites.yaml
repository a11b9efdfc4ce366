- rxcui: '430'
  name: albendazole
  category: Worms and parasites
  brand_names: [Albenza, Zentel]
  forms: [tablet]
  strengths: [200 mg tablet]
  purpose: Treats pinworms, roundworms and other worms.
  how_to_give: Crush the tablet and give with food. Pinworms usually need a repeat, so ask when.
  side_effects: Brief stomachache or nausea.
  when_to_call: Call the doctor for fever, bruising or yellow skin during a long course.

- rxcui: '6672'
  name: mebendazole
  category: Worms and parasites
  brand_names: [Emverm, Vermox]
  forms: [chewable]
  strengths: [100 mg chewable]
  age_limits:
    - under_months: 24
      level: ask_doctor
      message: Ask the doctor first under 2 years. Seizures have been reported in babies.
  purpose: Treats pinworms, whipworms and hookworms.
  how_to_give: Crush it into food. Wash bedding and trim nails on the same day.
  side_effects: Gas, cramps and diarrhea.
  when_to_call: Call 911 for a seizure. Call the doctor for a rash, or itching that lasts 3 weeks.

- rxcui: '8984'
  name: pyrantel
  category: Worms and parasites
  brand_names: [Reese’s Pinworm Medicine, Pin-X, Pin-Away, Combantrin]
  synonyms: [pyrantel pamoate, pinworm medicine]
  forms: [liquid]
  strengths: [144 mg/mL pyrantel pamoate (50 mg/mL pyrantel)]
  age_limits:
    - under_months: 24
      level: ask_doctor
      message: Ask the doctor first for a child under 2 years or under 25 pounds.
  purpose: A pinworm treatment sold without a prescription.
  how_to_give: >-
    Shake well. It can go in milk or juice, and the whole household is usually treated together.
  side_effects: Nausea, cramps and dizziness.
  when_to_call: Call the doctor if vomiting continues or you see worms that are not tiny and white.

- rxcui: '6069'
  name: ivermectin
  category: Worms and parasites
  brand_names: [Stromectol, Sklice]
  forms: [tablet, cream]
  strengths: [3 mg tablet, 0.5% lotion]
  age_limits:
    - level: ask_doctor
      message: >-
        Ask the doctor first. The lotion is labeled from 6 months, and tablets from 33 pounds (15
        kg).
  purpose: The lotion kills head lice. Tablets treat scabies and some worms.
  how_to_give: >-
    Put lotion on dry hair and rinse after 10 minutes. Never use a product made for animals.
  side_effects: Eye irritation from lotion. Itching or dizziness from tablets.
  when_to_call: >-
    Call Poison Control at 1-800-222-1222 if lotion is swallowed, and 911 if your child is hard to
    wake.
  sources:
    - title: 'Tips for Tinies: Lice treatments by age'
      url: https://www.tipsfortinies.com/common-peds-questions/lice

- rxcui: '33199'
  name: permethrin
  category: Worms and parasites
  brand_names: [Nix, Elimite, Acticin, Nix Lice Killing Creme Rinse]
  synonyms: [lice treatment, scabies cream]
  forms: [cream, shampoo]
  strengths: [1% lice rinse, 5% cream]
  strength_warning: >-
    The 1% rinse is for lice and the 5% cream is for scabies. One cannot replace the other.
  age_limits:
    - under_months: 2
      level: ask_doctor
      message: It is labeled from 2 months. Ask the doctor what to use for a younger baby.
  purpose: Kills head lice and scabies mites.
  how_to_give: >-
    For scabies, cover a baby from scalp to toes, avoiding the eyes and mouth, and wash it off when
    the label says. For lice, use it on damp hair without conditioner.
  side_effects: Mild burning. The itch can last for weeks after the mites are gone.
  when_to_call: >-
    Call the doctor for oozing sores, new bumps after 2 weeks or lice that are still active.
  sources:
    - title: 'Tips for Tinies: Lice treatments by age'
      url: https://www.tipsfortinies.com/common-peds-questions/lice

- rxcui: '31819'
  name: nitazoxanide
  category: Worms and parasites
  brand_names: [Alinia]
  forms: [liquid]
  strengths: [100 mg/5 mL]
  purpose: Treats diarrhea from giardia or cryptosporidium.
  how_to_give: Shake well and give with food. Discard it after 7 days.
  side_effects: Stomachache and bright yellow urine.
  when_to_call: >-
    Call the doctor for a dry mouth, few wet diapers or diarrhea that outlasts the course.

- rxcui: '60212'
  name: atovaquone
  category: Worms and parasites
  brand_names: [Mepron]
  forms: [liquid]
  strengths: [750 mg/5 mL]
  purpose: Prevents Pneumocystis pneumonia when a sulfa antibiotic cannot be used.
  how_to_give: Give with milk or a fatty meal, or little is absorbed. The yellow liquid stains.
  side_effects: Rash, diarrhea and vomiting.
  when_to_call: Call the care team for a fever, a cough or fast breathing.

- rxcui: '3108'
  name: dapsone
  category: Antibiotic
  synonyms: [diaminodiphenyl sulfone]
  forms: [tablet, liquid]
  strengths: [25 mg tablet, 100 mg tablet]
  purpose: Prevents Pneumocystis pneumonia in children with weak immunity.
  how_to_give: >-
    A G6PD blood test comes first. Avoid numbing gels and creams unless the team approves.
  side_effects: Anemia, and a change in the blood that lowers its oxygen.
  when_to_call: >-
    Call 911 for gray or blue lips. Call the doctor right away for a rash with fever, or dark urine.

- rxcui: '5521'
  name: hydroxychloroquine
  category: Worms and parasites
  brand_names: [Plaquenil]
  synonyms: [HCQ, hydroxychloroquine sulfate]
  forms: [tablet]
  strengths: [200 mg tablet]
  age_limits:
    - level: ask_doctor
      message: >-
        Give only if prescribed for your child. One or two adult tablets can stop a toddler’s heart.
  purpose: Treats malaria, lupus and some rare lung diseases.
  how_to_give: Give a prescribed dose with food, and keep the bottle locked away.
  side_effects: Nausea and low blood sugar. Long use needs eye exams.
  when_to_call: >-
    Call 911 if your child swallows any that was not prescribed. Do not wait for symptoms.
  sources:
    - title: 'American College of Emergency Physicians: One pill (or sip) can kill'
      url: https://www.acep.org/how-we-serve/sections/toxicology/news/march-2016/one-pill-or-sip-can-kill/

- rxcui: '299081'
  name: spinosad
  category: Worms and parasites
  brand_names: [Natroba]
  forms: [shampoo]
  strengths: [0.9% suspension]
  age_limits:
    - under_months: 6
      level: do_not_give
      message: Do not use under 6 months. Young babies can absorb the benzyl alcohol in it.
  purpose: A prescription treatment that kills head lice and their eggs.
  how_to_give: >-
    Shake it, cover dry hair and scalp, and rinse after 10 minutes. Keep it out of the eyes.
  side_effects: A red scalp or red eyes.
  when_to_call: >-
    Call the doctor if lice are still active after a week. Call Poison Control at 1-800-222-1222 if
    any is swallowed.
  sources:
    - title: 'Tips for Tinies: Lice treatments by age'
      url: https://www.tipsfortinies.com/common-peds-questions/lice

- rxcui: '91299'
  name: piperonyl butoxide / pyrethrins
  # ingredients is omitted so that the interaction check treats this mixture as a single drug.
  category: Worms and parasites
  brand_names: [RID, RID Lice Killing Shampoo]
  synonyms: [pyrethrum extract]
  forms: [shampoo]
  strengths: [4%-0.33% shampoo]
  is_local: true
  age_limits:
    - under_months: 24
      level: ask_doctor
      message: It is labeled from 2 years. Ask the doctor what to use for a younger child.
  purpose: A store shampoo that kills head lice but not their eggs.
  how_to_give: >-
    Put it on dry hair and rinse after 10 minutes. Ask first if your child is allergic to ragweed.
  side_effects: An itchy or stinging scalp.
  when_to_call: >-
    Call 911 for trouble breathing. Call the doctor if lice are still active after the second
    treatment.
  sources:
    - title: 'Tips for Tinies: Lice treatments by age'
      url: https://www.tipsfortinies.com/common-peds-questions/lice
