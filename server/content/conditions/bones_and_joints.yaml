- id: flat-head
  title: Flat head (positional plagiocephaly)
  synonyms: [flat head syndrome, brachycephaly]
  icd_code: Q67.3
  age_bands: [0-3m, 3-12m, 1-3y]
  prevalence: common
  care_level: see_doctor
  urgency: within_days
  specialty: pediatrician
  characteristic_symptoms: [flat-head]
  general_symptoms: [head-tilt, hair-loss]
  summary: >-
    A baby’s soft skull flattens where it rests most, at the back or on one side. It doesn’t press
    on the brain, and it usually rounds out once your baby sits up. Changing positions works best in
    the first 4 to 6 months.
  causes: >-
    It comes from lying with the head the same way for long periods. A tight neck muscle, premature
    birth and many hours in seats and swings make it more likely.
  treatments: |-
    - Keep putting your baby on the back to sleep, and alternate which end of the crib the head is
      at.
    - Give tummy time several times a day, and switch arms for feeds.
    - Don’t use head-shaping pillows, which can suffocate.
    - A helmet is considered for marked flattening that is not improving by about 6 months.
  when_to_call: >-
    **Call the doctor** to check the shape, above all if your baby turns only one way, you feel a
    hard ridge or it is getting worse.
  sources:
    - title: 'Children’s Minnesota: Torticollis and plagiocephaly'
      url: https://www.childrensmn.org/global/torticollis/

- id: torticollis
  title: Tight neck muscle (torticollis)
  synonyms: [congenital muscular torticollis, wry neck]
  icd_code: Q68.0
  age_bands: [0-3m, 3-12m, 1-3y]
  prevalence: common
  care_level: see_doctor
  urgency: within_days
  specialty: pediatrician
  characteristic_symptoms: [head-tilt]
  general_symptoms: [flat-head, latch-trouble]
  summary: >-
    One neck muscle is short, so a baby’s head tips to one side and the chin turns to the other. It
    is usually noticed in the first 2 months and doesn’t hurt. With early stretching, most babies
    move normally within months.
  causes: >-
    The muscle was cramped in the womb or stretched at birth, and may hold a small, harmless knot.
    These babies are also more likely to have a loose hip.
  treatments: |-
    - A doctor or physical therapist will teach you gentle daily stretches.
    - Put toys and your face on the side your baby avoids.
    - Give plenty of tummy time while awake.
  when_to_call: |-
    - **Go to the ER** if a tilt starts suddenly with fever or drooling, or after an injury.
    - **Call the doctor** the same day about a new tilt in an older baby or toddler.
    - **Call the doctor** within a few days if your young baby always looks one way.
  sources:
    - title: 'Children’s Minnesota: Torticollis and plagiocephaly'
      url: https://www.childrensmn.org/global/torticollis/

- id: craniosynostosis
  title: Craniosynostosis
  synonyms: [early fusion of the skull bones]
  icd_code: Q75.009
  age_bands: [0-3m, 3-12m, 1-3y]
  prevalence: rare
  care_level: see_doctor
  urgency: within_days
  specialty: pediatric_surgery
  characteristic_symptoms: [skull-ridge]
  general_symptoms: [flat-head, motor-delay]
  summary: >-
    A seam between the skull bones closes too early, so the head grows long and narrow, pointed at
    the forehead, or uneven. There is often a hard ridge along the seam. Unlike a flat spot from
    lying down, it becomes more marked over time.
  causes: >-
    It affects about 1 baby in 2,500, usually by chance. In a few, it is part of a genetic syndrome.
  treatments: |-
    - A skull specialist confirms it by exam and sometimes a scan.
    - Surgery in the first year gives the brain room and corrects the shape. A smaller operation is
      often possible before about 4 months, so ask early.
  when_to_call: |-
    - **Go to the ER** for a bulging soft spot, repeated vomiting or unusual sleepiness.
    - **Call the doctor** about a hard ridge or an odd head shape that lasts beyond the first weeks.
  sources:
    - title: 'BayCare: Craniosynostosis repair'
      url: https://baycare.org/services/orthopedics/service-groups/pediatric-services/surgical-services/craniosynostosis-repair

- id: hip-dysplasia
  title: Hip dysplasia
  synonyms: [developmental dysplasia of the hip, DDH, dislocated hip]
  icd_code: Q65.89
  age_bands: [0-3m, 3-12m, 1-3y]
  prevalence: uncommon
  care_level: see_doctor
  urgency: within_days
  specialty: pediatric_orthopedics
  characteristic_symptoms: [hip-click]
  general_symptoms: [limping, toe-walking, motor-delay]
  summary: >-
    The hip socket is too shallow to hold the thigh bone firmly. It is painless, so the clues are a
    clunk, a leg that opens less at diaper changes, uneven leg lengths or a waddle. Soft clicks
    alone are usually harmless.
  causes: >-
    It is more common in girls, firstborns, breech babies and those with a family history. Swaddling
    with the legs held straight adds to the risk.
  treatments: |-
    - An ultrasound, or an X-ray after about 6 months, shows the socket.
    - Young babies wear a soft harness for 6 to 12 weeks, which usually corrects it. Older children
      may need a cast or surgery.
    - Swaddle loosely below the waist, so that the legs can bend and spread.
  when_to_call: |-
    - **Call the doctor** within a few days about a clunk, uneven legs or a painless limp.
    - **Call the doctor** if your baby was breech and has had no hip ultrasound by 6 weeks.
  sources:
    - title: >-
        Sheffield Children’s NHS Foundation Trust: Developmental dysplasia of the hip in babies
      url: https://library.sheffieldchildrens.nhs.uk/developmental-dysplasia-of-the-hip-in-babies/

- id: transient-synovitis
  title: Irritable hip (transient synovitis)
  synonyms: [toxic synovitis]
  icd_code: M67.359
  age_bands: [1-3y]
  prevalence: common
  care_level: see_doctor
  urgency: within_24_hours
  specialty: pediatrician
  characteristic_symptoms: [limping]
  general_symptoms:
    [leg-pain, refusing-to-walk, pain-with-diaper-change, slightly-warm, runny-nose, cough,
     fussiness, fever, stuffy-nose]
  summary: >-
    The lining of the hip is inflamed for a week or two, often after a cold. A child wakes with a
    limp or a sore thigh or knee but otherwise seems well. A doctor needs to make sure that it is
    not a joint infection.
  causes: >-
    It is thought to be the immune system’s after-reaction to a virus. There are no germs in the
    joint, and it leaves no damage.
  treatments: |-
    - The doctor may order blood tests, an X-ray or an ultrasound.
    - Let your child rest and set their own pace.
    - Ibuprofen, if the doctor advises it, often helps within 2 days.
  when_to_call: |-
    - **Go to the ER** for a limp with fever, or if your child won’t let you move the leg.
    - **Call the doctor** within a day about any new limp, and again if it lasts over a week.
  related_drugs: ['5640']
  sources:
    - title: 'Rocky Mountain Hospital for Children: Transient toxic synovitis of the hip'
      url: https://rockymountainhospitalforchildren.com/health-education/transient-toxic-synovitis.dot

- id: septic-arthritis
  title: Joint or bone infection
  synonyms: [septic arthritis, osteomyelitis, septic hip]
  icd_code: M00.9
  age_bands: [0-3m, 3-12m, 1-3y]
  prevalence: rare
  care_level: see_doctor
  urgency: now
  specialty: pediatric_orthopedics
  characteristic_symptoms: [swollen-joint, refusing-to-walk, pain-with-diaper-change]
  general_symptoms:
    [fever, high-fever, very-high-fever, fever-over-a-day, fever-three-days, fever-five-days,
     limping, leg-pain, not-using-arm, spreading-redness, fussiness, inconsolable-crying,
     poor-appetite, looks-very-ill, chills, local-swelling]
  summary: >-
    Bacteria have settled in a joint or bone, most often in the leg. A child won’t stand on or move
    the limb, cries when you move it and usually has a fever. An infected hip shows no swelling, and
    a baby may only scream at diaper changes.
  causes: >-
    Germs such as staph and Kingella travel through the blood to growing bone. It is most common
    under age 5, and often there has been no cut or injury.
  treatments: |-
    - Give nothing to eat or drink on the way, in case your child needs anesthesia.
    - Blood tests and an ultrasound or MRI find the infection.
    - An infected joint is drained urgently to protect it. Antibiotics start through a vein and
      continue at home for weeks.
  when_to_call: |-
    - **Go to the ER** for fever with a limp, a hot swollen joint or a limb that your child won’t
      use.
    - **Call the doctor now** for the same signs without fever.
  sources:
    - title: 'Children’s Healthcare of Atlanta: Bone and Joint Infection'
      url: https://www.choa.org/medical-services/orthopaedics/bone-health/bone-and-joint-infection

- id: juvenile-arthritis
  title: Juvenile arthritis
  synonyms: [juvenile idiopathic arthritis, JIA]
  icd_code: M08.90
  age_bands: [1-3y]
  prevalence: rare
  care_level: see_doctor
  urgency: within_days
  specialty: pediatrician
  characteristic_symptoms: [swollen-joint]
  general_symptoms: [limping, leg-pain, recurring-fevers, tiredness]
  summary: >-
    A joint, often one knee, stays swollen for weeks. A toddler is stiff or limps after sleep,
    loosens up during the day, and may hardly complain of pain.
  causes: >-
    The immune system inflames the lining of the joints, for reasons that are not known. It often
    begins at age 2 or 3 and is more common in girls.
  treatments: |-
    - A children’s rheumatologist may use anti-inflammatory medicine, a joint injection or medicine
      that calms the immune system.
    - Warm baths and active play ease stiffness.
    - Regular eye exams are essential, because it can inflame the eyes without any sign.
  when_to_call: |-
    - **Go to the ER** for a hot, swollen joint with fever.
    - **Call the doctor** about any swollen joint, or morning stiffness that keeps coming back.
  related_drugs: ['7258', '5640']
  sources:
    - title: 'University of Rochester Medical Center: Signs of Juvenile Arthritis'
      url: https://www.urmc.rochester.edu/news/publications/health-matters/kids-get-arthritis-too-7-signs-of-juvenile-arthrit

- id: growing-pains
  title: Growing pains
  synonyms: [benign nighttime leg pain]
  icd_code: R29.898
  age_bands: [1-3y]
  prevalence: very_common
  care_level: self_care
  specialty: pediatrician
  characteristic_symptoms: [leg-pain]
  general_symptoms: [trouble-sleeping]
  summary: >-
    From about age 3, some children get aches in both calves or thighs in the evening or at night.
    By morning they are fine and run about as usual. Growing pains never cause a limp, swelling or
    fever.
  causes: Despite the name, growth is not the cause. The aches often follow a very active day.
  treatments: |-
    - Rub the legs, or try a warm bath before bed.
    - Pain medicine can help on a bad night.
  when_to_call: |-
    - **Call the doctor now** for leg pain with fever, bruising or refusal to walk.
    - **Call the doctor** if pain is always in one leg, is in a joint or is still there in the
      morning.
  related_drugs: ['161', '5640']
  sources:
    - title: 'Mayo Clinic Care Network: Growing pains'
      url: https://mymlc.com/health-information/diseases-and-conditions/g/growing-pains

- id: leg-alignment
  title: Bowlegs, knock knees and in-toeing
  synonyms: [pigeon toes, genu varum, tibial torsion, metatarsus adductus]
  icd_code: M21.169
  age_bands: [0-3m, 3-12m, 1-3y]
  prevalence: very_common
  care_level: self_care
  specialty: pediatric_orthopedics
  characteristic_symptoms: [bowed-legs, in-toeing]
  general_symptoms: [toe-walking]
  summary: >-
    Babies are born bowlegged, straighten by about age 2 and often look knock-kneed at 3. Many also
    walk with their toes turned in. When both legs match and nothing hurts, these shapes nearly
    always correct themselves.
  causes: >-
    The legs were curled and turned in the womb, and unwind as they grow. Rarely, bowing comes from
    a lack of vitamin D or a growth problem at the knee.
  treatments: |-
    - Let your child walk and play normally. Special shoes and braces don’t speed things up.
    - Take a standing photo every 6 months to see the change.
    - Give vitamin D as the doctor advises.
  when_to_call: |-
    - **Call the doctor** if a foot is stiff and can’t be gently straightened, or if only one leg is
      affected.
    - **Call the doctor** if bowing is getting worse after age 2, or there is pain or a limp.
  sources:
    - title: 'Akron Children’s: Common Childhood Orthopedic Conditions'
      url: https://www.akronchildrens.org/kidshealth/en/parents/common-ortho.html

- id: toe-walking
  title: Toe walking
  synonyms: [idiopathic toe walking]
  icd_code: R26.89
  age_bands: [3-12m, 1-3y]
  prevalence: common
  care_level: self_care
  specialty: pediatric_orthopedics
  characteristic_symptoms: [toe-walking]
  summary: >-
    Many new walkers go up on their toes some of the time. It is usually a habit that fades by age 2
    or 3, as long as your child can also stand with flat feet.
  causes: >-
    Most often there is no cause, and it may run in the family. Constant toe walking can come from
    tight heel cords, cerebral palsy, a muscle condition or autism.
  treatments: |-
    - No treatment is needed for a young toddler who is otherwise developing well.
    - Squatting to play and walking uphill stretch the calves.
    - If it lasts, physical therapy or casts can help.
  when_to_call: >-
    **Call the doctor** if it is constant after age 2, is on one side only, or comes with stiff legs
    or other delays.
  sources:
    - title: 'Akron Children’s: Common Childhood Orthopedic Conditions'
      url: https://www.akronchildrens.org/kidshealth/en/parents/common-ortho.html

- id: birth-arm-injury
  title: Collarbone or arm nerve injury at birth
  synonyms: [newborn clavicle fracture, brachial plexus injury, Erb’s palsy]
  icd_code: P13.4
  age_bands: [0-3m]
  prevalence: uncommon
  care_level: see_doctor
  urgency: within_24_hours
  specialty: pediatric_orthopedics
  characteristic_symptoms: [collarbone-lump, not-using-arm]
  general_symptoms: [fussiness, one-sided-weakness]
  summary: >-
    After a tight delivery, a newborn may move one arm less. A cracked collarbone hurts for a week
    or so and heals with a firm lump that slowly fades. Stretched nerves leave the arm limp but
    usually painless, and most recover over a few months.
  causes: >-
    A shoulder caught during birth is the usual cause. It is more likely with a large baby or an
    assisted delivery.
  treatments: |-
    - Lift your baby with a hand under the back and bottom, not under the arms.
    - Put the sore arm into a sleeve first and take it out last.
    - A nerve injury needs early physical therapy, and a specialist if movement is not returning by
      1 month.
  when_to_call: |-
    - **Go to the ER** if the arm used to move normally and has stopped, or there is fever or
      swelling.
    - **Call the doctor** the same day about an arm that has moved less since birth, or a lump on
      the collarbone.
  sources:
    - title: 'PubMed Central: Clavicle fractures in newborns'
      url: https://pmc.ncbi.nlm.nih.gov/articles/PMC8555942
    - title: 'PubMed Central: Neurological neonatal birth injuries'
      url: https://pmc.ncbi.nlm.nih.gov/articles/PMC5811307/
