- id: viral-fever
  title: Viral fever
  synonyms: [viral illness, viral syndrome, fever without a source]
  icd_code: B34.9
  age_bands: [3-12m, 1-3y]
  prevalence: very_common
  care_level: self_care
  specialty: pediatrician
  characteristic_symptoms: [fever, high-fever, fever-over-a-day]
  general_symptoms:
    [very-high-fever, fever-three-days, slightly-warm, chills, fussiness, tiredness,
     sleepier-than-usual, poor-appetite, headache, heavy-sweating, cough, runny-nose, stuffy-nose,
     vomiting, diarrhea, rash, trouble-sleeping, body-aches]
  summary: >-
    Fever is the body’s way of fighting an infection, and it is often the only sign for the first
    day. Most viral fevers last 2 to 3 days and do no harm. How your child drinks, breathes and
    responds to you matters more than the number.
  causes: >-
    Many everyday viruses start this way, and a runny nose, loose poop or rash follows. A urine
    infection can also cause fever alone. Teething does not cause a true fever.
  treatments: |-
    - Offer extra drinks and dress your child in one light layer.
    - Give fever medicine for discomfort, dosed by weight. Ibuprofen is for 6 months and up, and
      never give aspirin.
    - Skip cold baths and alcohol rubs.
    - Look in on your child during the night.
  when_to_call: |-
    - **Call 911** if your child is hard to wake, struggles to breathe, has a seizure or has spots
      that don’t fade when pressed.
    - **Call the doctor now** for a fever above 104 °F (40 °C) or no pee in 8 hours, or for any
      fever in a child who is unvaccinated or has sickle cell disease or a weak immune system.
    - **Call the doctor** about any fever from 3 to 6 months, one that lasts over 24 hours under age
      2, or 3 days at any age.
  related_drugs: ['161', '5640']
  sources:
    - title: 'HealthyChildren.org: Fever (0-12 Months)'
      url: https://healthychildren.org/English/tips-tools/symptom-checker/Pages/symptomviewer.aspx?symptom=Fever+%280-12+Months%29

- id: young-infant-fever
  title: Fever in a baby under 3 months
  synonyms: [febrile young infant, neonatal fever, newborn fever]
  icd_code: R50.9
  age_bands: [0-3m]
  prevalence: common
  care_level: emergency
  specialty: pediatrician
  characteristic_symptoms:
    [fever, high-fever, very-high-fever, fever-over-a-day, fever-three-days, fever-five-days,
     recurring-fevers, fever-after-vaccine]
  general_symptoms:
    [fussiness, poor-appetite, refusing-feeds, sleepier-than-usual, tiredness, chills, runny-nose,
     stuffy-nose, cough, vomiting, diarrhea]
  emergency_signs: >-
    A temperature of 100.4 °F (38 °C) or higher under 3 months needs the ER, even if your baby looks
    well.
  summary: >-
    In the first 3 months, a temperature of 100.4 °F (38 °C) or higher always needs tests right
    away. Most of these babies have a virus, but about 1 in 10 has a bacterial infection, and no one
    can tell which by looking.
  causes: >-
    The most common serious cause is a urine infection, followed by infection in the blood or around
    the brain. Herpes is a rare but dangerous cause in the first weeks. Don’t assume that it is from
    warm clothes.
  treatments: |-
    - Don’t give fever medicine before your baby is seen.
    - Note the reading and the time. A rectal temperature is the most reliable.
    - Expect urine and blood tests, and in the youngest babies a spinal fluid test.
    - Babies under about a month usually stay in the hospital on antibiotics until the results are
      back.
  when_to_call: |-
    - **Call 911** if your baby is limp, hard to wake, gray or struggling to breathe.
    - **Go to the ER** for one reading of 100.4 °F (38 °C) or higher, even if the next is normal.
  sources:
    - title: 'HealthyChildren.org: Fever (0-12 Months)'
      url: https://healthychildren.org/English/tips-tools/symptom-checker/Pages/symptomviewer.aspx?symptom=Fever+%280-12+Months%29

- id: newborn-sepsis
  title: Sepsis in a young baby
  synonyms: [neonatal sepsis, newborn blood infection, group B strep infection]
  icd_code: P36.9
  age_bands: [0-3m]
  prevalence: uncommon
  care_level: emergency
  specialty: pediatric_infectious_disease
  characteristic_symptoms:
    [low-temperature, refusing-feeds, weak-suck, looks-very-ill, gray-mottled-skin, hard-to-wake,
     floppy, weak-cry, fever, high-fever, very-high-fever]
  general_symptoms:
    [fever-over-a-day, cold-hands-feet, pale-skin, racing-heart, fast-breathing, grunting-breaths,
     struggling-to-breathe, breathing-pauses, blue-lips, sleepier-than-usual, tiredness, fussiness,
     inconsolable-crying, high-pitched-cry, poor-appetite, vomiting, fewer-wet-diapers, no-urine,
     non-blanching-rash, jaundice, jitteriness, bloating]
  emergency_signs: >-
    Go to the ER for a fever, a low temperature or refused feeds. Call 911 if your baby is gray,
    limp or hard to wake.
  summary: >-
    A young baby can’t contain an infection well, so it can spread through the blood within hours.
    The first signs are quiet: feeding poorly, sleeping through feeds, or just not seeming right.
    The temperature may be high, low or normal.
  causes: >-
    Group B strep and E. coli are the usual bacteria, picked up around birth or in the weeks after.
    It can also start in the urine, skin or cord stump. Babies born early are at most risk.
  treatments: |-
    - Keep your baby warm on the way, and give no fever medicine.
    - The hospital tests blood, urine and often spinal fluid, and starts antibiotics before the
      results are back.
    - Mention any fever during labor, a positive group B strep test, or herpes in the family.
  when_to_call: |-
    - **Call 911** if your baby is gray or mottled, limp, grunting or hard to wake.
    - **Go to the ER** for a temperature of 100.4 °F (38 °C) or higher or below 96.8 °F (36 °C), or
      two refused feeds in a row.
  sources:
    - title: 'Cincinnati Children’s: Sepsis'
      url: https://www.cincinnatichildrens.org/health/s/sepsis
    - title: 'HealthyChildren.org: Fever (0-12 Months)'
      url: https://healthychildren.org/English/tips-tools/symptom-checker/Pages/symptomviewer.aspx?symptom=Fever+%280-12+Months%29

- id: sepsis
  title: Sepsis
  synonyms: [blood infection, septicemia, bacteremia, septic shock]
  icd_code: A41.9
  age_bands: [3-12m, 1-3y]
  prevalence: rare
  care_level: emergency
  specialty: pediatric_infectious_disease
  characteristic_symptoms: [looks-very-ill, gray-mottled-skin, hard-to-wake, floppy, weak-cry]
  general_symptoms:
    [fever, high-fever, very-high-fever, fever-over-a-day, fever-three-days, chills,
     cold-hands-feet, pale-skin, racing-heart, fast-breathing, grunting-breaths,
     struggling-to-breathe, breathing-pauses, blue-lips, sleepier-than-usual, tiredness, confusion,
     fussiness, inconsolable-crying, high-pitched-cry, poor-appetite, refusing-feeds, weak-suck,
     vomiting, fewer-wet-diapers, no-urine, non-blanching-rash, low-temperature, weak-immune-system,
     sickle-cell-disease, rash, blue-hands-feet]
  emergency_signs: Call 911 if your child is gray or mottled, limp or hard to wake.
  summary: >-
    Sepsis is an overwhelming reaction to an infection that starts to harm the body’s organs. A
    child looks far sicker than with an ordinary bug and gets worse by the hour. Breathing and
    heartbeat are often fast, and the temperature may be high or low.
  causes: >-
    Any infection can lead to it, including those of the lungs, urine or skin. Babies, unvaccinated
    children and those with sickle cell disease or a weak immune system are at most risk.
  treatments: |-
    - Tell the staff, “I’m worried about sepsis.” Every hour matters.
    - The hospital gives antibiotics and fluids through a vein right away, and oxygen if needed.
    - Don’t wait to see whether fever medicine works. A lower temperature doesn’t rule it out.
  when_to_call: |-
    - **Call 911** for gray, blue or mottled skin, limpness, a child who is hard to wake, or spots
      that don’t fade when pressed.
    - **Go to the ER** if your child seems much sicker than you have ever seen them.
  sources:
    - title: 'Cincinnati Children’s: Sepsis'
      url: https://www.cincinnatichildrens.org/health/s/sepsis

- id: meningitis
  title: Meningitis
  synonyms: [bacterial meningitis, viral meningitis, encephalitis]
  icd_code: G03.9
  age_bands: [0-3m, 3-12m, 1-3y]
  prevalence: rare
  care_level: emergency
  specialty: pediatric_infectious_disease
  characteristic_symptoms: [stiff-neck, bulging-soft-spot, high-pitched-cry, hard-to-wake]
  general_symptoms:
    [fever, high-fever, very-high-fever, fever-over-a-day, fever-three-days, low-temperature,
     headache, light-sensitivity, vomiting, repeated-vomiting, forceful-vomiting, fussiness,
     inconsolable-crying, sleepier-than-usual, tiredness, confusion, floppy, poor-appetite,
     refusing-feeds, seizure, seizure-with-fever, non-blanching-rash, looks-very-ill,
     cold-hands-feet, back-arching, pale-skin, staring-spells, chills, stiff-muscles, weak-cry,
     rash, pain-with-diaper-change]
  emergency_signs: >-
    Go to the ER for a bulging soft spot, a stiff neck or a shrill cry. Call 911 if your child is
    hard to wake or has a seizure.
  summary: >-
    Meningitis is an infection of the lining around the brain and spinal cord. Toddlers may have
    fever, headache, vomiting and a stiff neck. Babies often have no stiff neck, and are instead
    drowsy, feed poorly, cry more when held or have a bulging soft spot.
  causes: >-
    Viruses cause most cases, and those are usually milder. Bacteria such as group B strep,
    pneumococcus, Hib and meningococcus can be deadly within a day. Routine vaccines prevent several
    kinds.
  treatments: |-
    - Doctors test the blood and spinal fluid, and start antibiotics without waiting for the
      results.
    - Bacterial meningitis needs a week or more of hospital treatment, and a hearing test afterward.
    - Ask whether people at home need a preventive antibiotic.
  when_to_call: |-
    - **Call 911** for a seizure, a child who is hard to wake, or spots that don’t fade when
      pressed.
    - **Go to the ER** for a stiff neck or a bulging soft spot. Don’t wait for a rash.
  sources:
    - title: 'Johns Hopkins Medicine: Meningitis in Children'
      url: https://www.hopkinsmedicine.org/health/conditions-and-diseases/meningitis-in-children

- id: meningococcemia
  title: Meningococcal blood infection
  synonyms: [meningococcemia, meningococcal sepsis, meningococcal disease]
  icd_code: A39.4
  age_bands: [0-3m, 3-12m, 1-3y]
  prevalence: rare
  care_level: emergency
  specialty: pediatric_infectious_disease
  characteristic_symptoms: [non-blanching-rash]
  general_symptoms:
    [fever, high-fever, very-high-fever, rash, chills, cold-hands-feet, leg-pain, pale-skin,
     gray-mottled-skin, looks-very-ill, sleepier-than-usual, hard-to-wake, tiredness, floppy,
     confusion, fussiness, vomiting, fast-breathing, stiff-neck, unexplained-bruises, poor-appetite,
     headache, body-aches, bruise, refusing-feeds]
  emergency_signs: Call 911 for a fever with red or purple spots that don’t fade when pressed.
  summary: >-
    This rare infection starts like flu and can become life-threatening within hours. Early clues
    are cold hands and feet, leg pain and pale or blotchy skin. Then come pinprick spots or purple
    patches that don’t fade under a pressed glass.
  causes: >-
    Meningococcus bacteria pass through saliva during close contact, often from a healthy carrier.
    Babies have the highest risk.
  treatments: |-
    - Check the whole body in good light. On darker skin, look at the palms, soles and inside the
      eyelids.
    - The hospital gives antibiotics at once, usually in intensive care.
    - Everyone in close contact needs a preventive antibiotic.
  when_to_call: >-
    **Call 911** for fever with spots that don’t fade, or for a child who is getting worse fast,
    with or without a rash.
  sources:
    - title: 'Johns Hopkins Medicine: Meningitis in Children'
      url: https://www.hopkinsmedicine.org/health/conditions-and-diseases/meningitis-in-children
    - title: 'Children’s Healthcare Canada: Severe infections and sepsis'
      url: https://www.blog.childrenshealthcarecanada.ca/blog/2014/09/11/2014910severe-infections-and-sepsis-what-you-need-to-know

- id: urinary-tract-infection
  title: Urinary tract infection (UTI)
  synonyms: [bladder infection, kidney infection, pyelonephritis, cystitis]
  icd_code: N39.0
  age_bands: [0-3m, 3-12m, 1-3y]
  prevalence: common
  care_level: see_doctor
  urgency: within_24_hours
  care_overrides:
    - age_band: 0-3m
      care_level: see_doctor
      urgency: now
  specialty: pediatrician
  characteristic_symptoms: [painful-urination, smelly-urine, blood-in-urine, wetting-accidents]
  general_symptoms:
    [fever, high-fever, very-high-fever, fever-over-a-day, fever-three-days, fever-five-days,
     recurring-fevers, chills, frequent-urination, dark-urine, tummy-pain, vomiting, fussiness,
     poor-appetite, tiredness, sleepier-than-usual, poor-weight-gain, constipation,
     fewer-wet-diapers, diarrhea, vulvar-redness, refusing-feeds]
  summary: >-
    Bacteria have infected the bladder or kidneys. In babies, fever with no other explanation is
    often the only sign. Toddlers may cry when peeing, go more often or have new accidents.
  causes: >-
    Germs from poop travel up into the bladder. It is more common in girls, uncircumcised baby boys,
    constipated children and those whose urine flows back toward the kidneys.
  treatments: |-
    - A clean urine sample is needed first. For a child in diapers, that often means a thin
      catheter.
    - Give the whole antibiotic course. Prompt treatment protects the kidneys.
    - Offer plenty of drinks, wipe from front to back and treat constipation.
    - A baby with a feverish UTI usually has a kidney ultrasound afterward.
  when_to_call: |-
    - **Go to the ER** for any fever under 3 months, or if your child looks very ill.
    - **Call the doctor now** for urine changes with fever or vomiting.
    - **Call the doctor** within a day for painful or smelly pee, or if fever lasts beyond 2 days of
      antibiotic.
  related_drugs: ['2231', '25037', '161']
  sources:
    - title: 'UPMC Children’s Hospital of Pittsburgh: Urinary tract infection'
      url: https://www.chp.edu/our-services/uti/conditions/uti

- id: kawasaki-disease
  title: Kawasaki disease
  synonyms: [mucocutaneous lymph node syndrome]
  icd_code: M30.3
  age_bands: [0-3m, 3-12m, 1-3y]
  prevalence: rare
  care_level: see_doctor
  urgency: now
  specialty: pediatric_cardiology
  characteristic_symptoms:
    [fever-five-days, red-cracked-lips, strawberry-tongue, swollen-hands-feet]
  general_symptoms:
    [fever, high-fever, very-high-fever, fever-over-a-day, fever-three-days, red-eyes, rash,
     hand-foot-rash, swollen-glands, tender-neck-lump, peeling-skin, fussiness, inconsolable-crying,
     tiredness, poor-appetite, swollen-lips, sandpaper-rash, dry-mouth, diaper-rash]
  summary: >-
    Kawasaki disease inflames blood vessels and causes 5 or more days of fever in a very irritable
    child. Look for red eyes without pus, red cracked lips, a rash, puffy hands or feet and a
    swollen neck gland. The signs can come and go, and babies may have only the fever.
  causes: >-
    The cause is unknown, and it is not contagious. It may be an immune overreaction to an
    infection. Most children who get it are under 5.
  treatments: |-
    - Take photos of each sign, since some fade before the visit.
    - The hospital gives immune globulin through a vein. Within the first 10 days, this greatly
      lowers the risk to the heart’s arteries.
    - Specialists also prescribe aspirin and repeat heart ultrasounds. Never start aspirin on your
      own.
  when_to_call: |-
    - **Go to the ER** for 5 days of fever with any of these signs, or sooner if there are several.
    - **Call the doctor now** for any fever that reaches 5 days.
  sources:
    - title: 'NHS 111 Wales: Kawasaki disease'
      url: https://111.wales.nhs.uk/encyclopaedia/k/article/kawasakidisease?locale=en

- id: vaccine-reaction
  title: Normal reaction to a vaccine
  synonyms: [immunization reaction, post-vaccination fever, vaccine side effects]
  icd_code: T88.1XXA
  age_bands: [0-3m, 3-12m, 1-3y]
  prevalence: very_common
  care_level: self_care
  specialty: pediatrician
  characteristic_symptoms: [recent-vaccine, injection-site-reaction, fever-after-vaccine]
  general_symptoms:
    [fever, slightly-warm, fussiness, sleepier-than-usual, tiredness, poor-appetite,
     trouble-sleeping, rash, leg-pain, swollen-glands, fever-over-a-day, local-swelling, high-fever,
     limping]
  summary: >-
    A sore leg, a mild fever and a fussy or sleepy day are common after shots and pass within 2
    days. A small, firm lump can stay for a few weeks. After the MMR or chickenpox vaccine, a fever
    or light rash can come 1 to 3 weeks later.
  causes: >-
    These are signs of the immune system building protection. They are not an allergy, and not a
    reason to skip the next dose.
  treatments: |-
    - Hold a cool, damp cloth on the spot, and let your child move the leg.
    - Offer extra feeds and cuddles.
    - From 3 months, fever medicine can ease real discomfort. Ask the doctor for the dose, and don’t
      give it ahead of shots.
  when_to_call: |-
    - **Call 911** for trouble breathing, a swollen face, limpness or a seizure.
    - **Go to the ER** for a fever under 3 months, or for bouts of screaming with vomiting in the
      week after the rotavirus vaccine.
    - **Call the doctor now** for a fever above 104 °F (40 °C) or hours of nonstop crying.
    - **Call the doctor** if fever lasts over 2 days or the redness is still growing after 3.
  related_drugs: ['161']
  sources:
    - title: 'Kaiser Permanente: Common Questions About Immunizations'
      url: https://wa.kaiserpermanente.org/healthAndWellness/index.jhtml?item=/common/healthAndWellness/children/childVisits/faqs.html
    - title: 'HealthyChildren.org: Fever (0-12 Months)'
      url: https://healthychildren.org/English/tips-tools/symptom-checker/Pages/symptomviewer.aspx?symptom=Fever+%280-12+Months%29

- id: pfapa
  title: Periodic fever syndrome (PFAPA)
  synonyms: [recurrent fever syndrome]
  icd_code: M04.8
  age_bands: [1-3y]
  prevalence: rare
  care_level: see_doctor
  urgency: within_days
  specialty: pediatric_infectious_disease
  characteristic_symptoms: [recurring-fevers]
  general_symptoms:
    [fever, high-fever, very-high-fever, fever-three-days, mouth-sores, sore-throat,
     swollen-tonsils, swollen-glands]
  summary: >-
    A child gets several days of high fever on a regular cycle, about every 3 to 6 weeks, often with
    mouth sores, a red throat and swollen glands. Between episodes they are completely well and grow
    normally. Most outgrow it.
  causes: >-
    The immune system switches on without an infection, so it is not contagious and antibiotics
    don’t help. Frequent ordinary viruses are a far more common reason for repeated fevers.
  treatments: |-
    - Keep a diary of fever dates and symptoms, because the pattern makes the diagnosis.
    - A prescribed steroid at the start of an episode often ends it within hours.
    - Removing the tonsils stops the episodes in many children.
  when_to_call: |-
    - **Call the doctor now** if your child looks very ill, won’t drink or has a fever for 5 days.
    - **Call the doctor** about fevers that keep returning, above all with weight loss, pale skin or
      limping.
  related_drugs: ['5640', '8638']
  sources:
    - title: 'PubMed Central: PFAPA syndrome, a review'
      url: https://pmc.ncbi.nlm.nih.gov/articles/PMC8356195/?term=%22World+J+Otorhinolaryngol+Head+Neck+Surg%22%5Bjour%5D

- id: infant-botulism
  title: Infant botulism
  synonyms: [botulism from honey]
  icd_code: A48.51
  age_bands: [0-3m, 3-12m]
  prevalence: rare
  care_level: emergency
  specialty: pediatric_neurology
  characteristic_symptoms: [floppy, weak-cry]
  general_symptoms:
    [weak-suck, drooping-eyelid, constipation, poor-appetite, refusing-feeds, latch-trouble,
     drooling, coughing-with-feeds, unable-to-swallow, tiredness, sleepier-than-usual, hard-to-wake,
     loss-of-skills, breathing-pauses, struggling-to-breathe, motor-delay, infrequent-soft-stool]
  emergency_signs: >-
    Go to the ER if a constipated baby also has a weak suck, a weak cry or drooping eyelids. Call
    911 if your baby is limp.
  summary: >-
    A toxin slowly weakens a baby’s muscles, from the face downward. Constipation often comes first,
    then a weak suck and cry, drooping lids and a floppy head, usually with no fever. It can reach
    the breathing muscles, but treated babies nearly always recover fully.
  causes: >-
    Spores from honey, soil or dust grow in a baby’s gut and make the toxin. Most babies who get it
    are under 6 months. Give no honey in any form before the first birthday.
  treatments: |-
    - The hospital gives an antitoxin made for babies, which works best early.
    - Babies often need tube feeding, and some need breathing support, for days to weeks.
    - Tell the doctors about any honey, and keep any formula container for testing.
  when_to_call: |-
    - **Call 911** if your baby is limp, can’t swallow or is breathing weakly.
    - **Go to the ER** for a newly weak suck or cry, or loss of head control.
  sources:
    - title: 'Utah Department of Health and Human Services: Infant botulism'
      url: https://epi.health.utah.gov/infant-botulism/
