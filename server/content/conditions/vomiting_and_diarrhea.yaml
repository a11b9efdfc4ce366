- id: viral-gastroenteritis
  title: Stomach bug (gastroenteritis)
  synonyms: [viral gastroenteritis, stomach flu, norovirus, rotavirus]
  icd_code: A08.4
  age_bands: [0-3m, 3-12m, 1-3y]
  prevalence: very_common
  care_level: self_care
  care_overrides:
    - age_band: 0-3m
      care_level: see_doctor
      urgency: now
  specialty: pediatrician
  characteristic_symptoms: [vomiting, diarrhea, frequent-watery-diarrhea, repeated-vomiting]
  general_symptoms:
    [fever, high-fever, fever-over-a-day, slightly-warm, poor-appetite, tummy-pain, fussiness,
     tiredness, gas, bloating, green-stool, mucus-in-stool, diaper-rash, forceful-vomiting,
     fewer-wet-diapers, sleepier-than-usual, trouble-sleeping, runny-nose, headache, refusing-feeds,
     dark-urine]
  summary: >-
    Sudden vomiting, watery diarrhea or both, sometimes with a fever. Vomiting usually eases within
    a day or two, and loose poop within a week or so. The goal is to prevent dehydration.
  causes: >-
    Norovirus, rotavirus and similar viruses spread on hands and surfaces. Washing with soap and
    water works better against them than hand sanitizer.
  treatments: |-
    - Give small sips every 5 minutes, and build up slowly. Use breast milk or an oral rehydration solution.
    - Go back to full-strength formula and normal foods once fluids have stayed down for a few hours.
    - Avoid soda and full-strength juice. Never water down formula, and give no plain water under 6 months.
    - Don’t give anti-diarrhea or bismuth medicine, and avoid ibuprofen until your child is drinking well.
  when_to_call: |-
    - **Go to the ER** for green or bloody vomit, severe belly pain, a child who is limp or hard to wake, or a fever under 3 months.
    - **Call the doctor now** for no pee in 8 hours, no tears, blood in the poop, vomiting everything for 8 hours, or any baby under 3 months.
    - **Call within a day** if vomiting lasts over 24 hours, a child under 2 has fever that long, or diarrhea lasts over a week.
  related_drugs: ['26225', '11423']
  sources:
    - title: 'Nemours KidsHealth: Gastroenteritis'
      url: https://khpi.kidshealth.org/en/parent/1104.html
    - title: 'American Family Physician: Gastroenteritis in children'
      url: https://www.aafp.org/pubs/afp/issues/2019/0201/p159-s1.html

- id: dehydration
  title: Dehydration
  synonyms: [fluid loss, severe dehydration]
  icd_code: E86.0
  age_bands: [0-3m, 3-12m, 1-3y]
  prevalence: common
  care_level: see_doctor
  urgency: now
  specialty: pediatrician
  characteristic_symptoms:
    [fewer-wet-diapers, no-urine, dry-mouth, no-tears, sunken-eyes, sunken-soft-spot, skin-tenting]
  general_symptoms:
    [dark-urine, brick-dust-urine, smelly-urine, excessive-thirst, vomiting, repeated-vomiting,
     diarrhea, frequent-watery-diarrhea, poor-appetite, refusing-feeds, tiredness,
     sleepier-than-usual, hard-to-wake, fussiness, cold-hands-feet, weight-loss, fever,
     racing-heart, floppy, forceful-vomiting, weak-suck, high-fever, pale-skin, gray-mottled-skin,
     fast-breathing]
  summary: >-
    Your child has lost more fluid than they have taken in. Early signs are fewer wet diapers, dark
    pee, a dry mouth and few tears. Sunken eyes, cold hands and unusual sleepiness mean it has
    become severe.
  causes: >-
    Vomiting and diarrhea are the usual causes. Fever, hot weather, or a sore mouth or stuffy nose
    that makes drinking hard can do it too. Small bodies run low within hours.
  treatments: |-
    - Call the doctor, and start fluids while you wait.
    - Give breast milk, formula or oral rehydration solution by spoon or syringe, a little every few minutes.
    - Don’t use plain water for a baby, watered-down formula or homemade salt mixtures.
    - Hold off on ibuprofen, which can harm dry kidneys. Note the time of each wet diaper.
  when_to_call: |-
    - **Call 911** if your child is limp, gray or hard to wake.
    - **Go to the ER** for sunken eyes, cold or blotchy hands and feet, fast breathing or unusual sleepiness.
    - **Call the doctor now** for no pee in 8 hours, clearly fewer wet diapers, no tears, a dry mouth or a sunken soft spot.
  sources:
    - title: 'The Royal Children’s Hospital Melbourne: Dehydration'
      url: https://www.rch.org.au/kidsinfo/fact_sheets/Dehydration
    - title: 'Sydney Children’s Hospitals Network: Dehydration in babies and children'
      url: https://www.schn.health.nsw.gov.au/dehydration-babies-and-children-factsheet

- id: bacterial-gastroenteritis
  title: Bacterial gastroenteritis (food poisoning)
  synonyms:
    [food poisoning, salmonella, shigella, campylobacter, E. coli, bacterial gastroenteritis]
  icd_code: A04.9
  age_bands: [0-3m, 3-12m, 1-3y]
  prevalence: uncommon
  care_level: see_doctor
  urgency: now
  specialty: pediatrician
  characteristic_symptoms: [bloody-diarrhea]
  general_symptoms:
    [
      diarrhea,
      frequent-watery-diarrhea,
      blood-streaked-stool,
      mucus-in-stool,
      fever,
      high-fever,
      very-high-fever,
      fever-over-a-day,
      tummy-pain,
      vomiting,
      poor-appetite,
      tiredness,
      fussiness,
      chills,
    ]
  summary: >-
    Diarrhea with blood or mucus, cramps and often a high fever. Most children recover in about a
    week, but a stool test matters because the right treatment depends on the germ.
  causes: >-
    Salmonella, Shigella, Campylobacter and some E. coli come from undercooked meat or eggs, raw
    milk, reptiles, chicks and petting zoos, or from another sick child.
  treatments: |-
    - Save a dirty diaper in a sealed bag for testing.
    - Keep up milk feeds, and add oral rehydration solution.
    - Don’t give anti-diarrhea medicine, ibuprofen or leftover antibiotics. With some E. coli they raise the risk of kidney damage.
    - Wash hands after every change, and stay out of child care and pools.
  when_to_call: |-
    - **Go to the ER** if your child becomes pale, puffy or bruised or pees much less, even as the diarrhea improves. Also go for severe pain, or a fever under 3 months.
    - **Call the doctor now** for any bloody diarrhea or signs of dehydration.
  sources:
    - title: 'Nationwide Children’s: Salmonella, what parents need to know'
      url: https://www.nationwidechildrens.org/family-resources-education/700childrens/2025/04/salmonella

- id: giardiasis
  title: Giardia infection
  synonyms: [giardiasis, intestinal parasite]
  icd_code: A07.1
  age_bands: [3-12m, 1-3y]
  prevalence: uncommon
  care_level: see_doctor
  urgency: within_days
  specialty: pediatrician
  characteristic_symptoms: [greasy-stool, lingering-diarrhea]
  general_symptoms:
    [
      diarrhea,
      gas,
      bloating,
      tummy-pain,
      poor-appetite,
      weight-loss,
      poor-weight-gain,
      tiredness,
      vomiting,
    ]
  summary: >-
    Smelly, greasy or watery diarrhea that drags on for weeks, with gas and a bloated belly. There
    is usually no blood and little fever. Prescription medicine clears it.
  causes: >-
    A microscopic parasite is swallowed in lake, pool or well water, or passed between children in
    diapers. Symptoms begin 1 to 2 weeks later.
  treatments: |-
    - Ask about a stool test. More than one sample may be needed.
    - Give all of the medicine, along with plenty of fluids.
    - Wash hands with soap after diapers, and skip swimming and shared baths until the doctor says so.
  when_to_call: |-
    - **Call the doctor now** for no pee in 8 hours or blood in the poop.
    - **Call within a few days** for diarrhea lasting over a week, weight loss, or symptoms that return after treatment.
  related_drugs: ['6922', '31819']
  sources:
    - title: 'Rady Children’s Hospital: Giardiasis'
      url: https://www.rchsd.org/health-article/a-to-z-giardiasis/

- id: toddler-diarrhea
  title: Toddler’s diarrhea
  synonyms: [functional diarrhea, chronic nonspecific diarrhea]
  icd_code: K59.1
  age_bands: [3-12m, 1-3y]
  prevalence: common
  care_level: self_care
  care_overrides:
    - age_band: 3-12m
      care_level: see_doctor
      urgency: within_days
  specialty: pediatrician
  characteristic_symptoms: [lingering-diarrhea]
  general_symptoms:
    [diarrhea, green-stool, mucus-in-stool, diaper-rash, gas, frequent-watery-diarrhea]
  summary: >-
    Several loose poops a day for weeks, often with bits of food in them, in a child who is happy
    and growing well. It rarely happens during sleep, and it is outgrown by school age.
  causes: >-
    Food moves quickly through a toddler’s gut. Juice and other sweet drinks pull in extra water,
    and a low-fat diet speeds things further.
  treatments: |-
    - Stop juice and sweet drinks, and offer milk and water.
    - Serve full-fat dairy, whole grains and vegetables.
    - Protect the bottom with barrier paste, and don’t use anti-diarrhea medicine.
  when_to_call: |-
    - **Call the doctor now** for blood in the poop or signs of dehydration.
    - **Call within a few days** once diarrhea has lasted 2 weeks, so that other causes can be ruled out, or sooner for weight loss, pain or greasy poop.
  related_drugs: ['11423']
  sources:
    - title: 'Riley Children’s Health: Toddler’s diarrhea'
      url: https://www.rileychildrens.org/health-info/toddlers-diarrhea
    - title: 'Irondequoit Pediatrics: Diarrhea'
      url: https://www.irondequoitpediatrics.com/diarrhea

- id: upper-gastrointestinal-bleeding
  title: Bleeding in the stomach or food pipe
  synonyms: [upper GI bleeding, stomach ulcer, Mallory-Weiss tear]
  icd_code: K92.2
  age_bands: [0-3m, 3-12m, 1-3y]
  prevalence: rare
  care_level: see_doctor
  urgency: now
  specialty: pediatric_gastroenterology
  characteristic_symptoms: [bloody-vomit, black-stool]
  general_symptoms:
    [vomiting, repeated-vomiting, tummy-pain, poor-appetite, pale-skin, tiredness, racing-heart]
  emergency_signs: Go to the ER for blood in vomit, or black poop in a child who is pale or weak.
  summary: >-
    Blood from the stomach or food pipe comes up red or like coffee grounds, or turns poop black and
    sticky. Swallowed blood from a nosebleed or a cracked nipple looks the same, so a doctor has to
    tell them apart. Most children recover fully.
  causes: >-
    Hard vomiting can tear the lining, and stomach acid, ibuprofen or an infection can wear a sore
    in it. Iron drops and a newborn’s first poops are also dark, but hold no blood.
  treatments: |-
    - Keep the diaper or take a photo of the vomit to show the doctor.
    - Give no ibuprofen, and say if your child could have swallowed a battery or pills.
    - Medicine that lowers stomach acid lets the lining heal. Heavier bleeding is found and stopped
      with a thin camera while your child is asleep.
  when_to_call: |-
    - **Call 911** for a lot of blood, or a child who is limp or hard to wake.
    - **Go to the ER** for any blood in vomit.
    - **Call the doctor now** for black, tarry poop after the first few days of life.
  sources:
    - title: 'Nationwide Children’s Hospital: Upper GI Bleeding'
      url: https://www.nationwidechildrens.org/upper-gi-bleeding

- id: lactose-intolerance
  title: Lactose intolerance
  synonyms: [lactase deficiency, dairy intolerance]
  icd_code: E73.9
  age_bands: [3-12m, 1-3y]
  prevalence: uncommon
  care_level: see_doctor
  urgency: within_days
  specialty: pediatrician
  characteristic_symptoms: [upset-after-dairy]
  general_symptoms:
    [diarrhea, lingering-diarrhea, gas, bloating, tummy-pain, diaper-rash, fussiness, green-stool]
  summary: >-
    Milk brings on gas, cramps and watery poop within a few hours. At this age it usually follows a
    stomach bug and clears within weeks. It is not a milk allergy.
  causes: >-
    An infection can wear away the part of the gut lining that digests milk sugar. The undigested
    sugar then draws in water and makes gas.
  treatments: |-
    - Keep breastfeeding.
    - Ask the doctor about lactose-free formula or milk for 2 to 4 weeks, and when to switch back.
    - Cut down on juice, and protect the bottom with a thick diaper cream.
  when_to_call: |-
    - **Call 911** for trouble breathing, or hives with vomiting, after milk. That is an allergic reaction.
    - **Call the doctor now** for blood in the poop or no pee in 8 hours.
    - **Make an appointment** before you take dairy out of your child’s diet.
  sources:
    - title: 'Nutrition4Kids: Ongoing diarrhea'
      url: https://nutrition4kids.com/articles/ongoing-diarrhea-diet-can-help/

- id: motion-sickness
  title: Motion sickness
  synonyms: [car sickness, travel sickness]
  icd_code: T75.3XXA
  age_bands: [3-12m, 1-3y]
  prevalence: common
  care_level: self_care
  specialty: pediatrician
  characteristic_symptoms: [car-sickness]
  summary: >-
    A child goes quiet, pale or sweaty during a ride and may vomit, then feels better soon after it
    ends. It is common in toddlers and rare in babies.
  causes: >-
    The inner ear feels movement that the eyes don’t see.
  treatments: |-
    - Stop somewhere safe for fresh air. Never unbuckle your child in a moving car.
    - Offer a light snack before the trip, and put away screens and books.
    - Ask the doctor before using any motion sickness medicine. None is meant for children under 2.
  when_to_call: |-
    - **Go to the ER** for vomiting after a head injury, or with unusual drowsiness or unsteady walking.
    - **Call the doctor** if the vomiting goes on for hours after the ride, or also happens at other times.
  sources:
    - title: 'Northwest Arkansas Democrat-Gazette: Staying in motion without motion sickness'
      url: https://hl.nwaonline.com/news/2022/jul/06/staying-in-motion-without-motion-sickness/
