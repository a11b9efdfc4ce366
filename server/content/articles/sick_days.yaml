- id: taking-a-temperature
  title: How to take a temperature
  summary: >-
    Which thermometer to use at each age, how to get a reading you can trust, and which numbers need
    a call.
  cover: thermometer
  tags: [illness]
  position: 10
  keywords:
    [fever, thermometer, rectal temperature, feels hot, forehead thermometer, armpit temperature]
  conditions: [viral-fever, young-infant-fever, febrile-seizure, roseola, influenza]
  body: |-
    A fever is a temperature of **100.4 °F (38 °C) or higher.** An inexpensive digital thermometer
    is all you need. Forehead strips, pacifier thermometers and phone apps aren’t accurate enough.

    > **Under 3 months, any fever needs emergency care now,** even if your baby seems well. So does
    > a rectal reading below 96.8 °F (36 °C). Don’t give fever medicine first.

    ## Choose the method

    - **In the bottom:** the most accurate under age 3, and the one to use under 3 months.
    - **Across the forehead:** a good choice from 3 months.
    - **In the ear:** from 6 months. Before that, the ear canal is too small.
    - **In the armpit:** only a first check, because it reads low. Confirm 99 °F (37.2 °C) or more
      another way.

    ## Take a rectal reading

    1. Wash the tip and coat it with petroleum jelly.
    2. Lay your baby on their back with knees bent, as for a diaper change.
    3. Slide the tip in about half an inch. Stop if you feel resistance.
    4. Hold both the thermometer and your baby still until it beeps.
    5. Wash it again, and label it so that it is never used in the mouth.

    Write down the number, the time and the method. Tell the doctor exactly what the screen showed,
    without adding or subtracting a degree.

    ## When to call, from 3 months

    - **Right away** for 104 °F (40 °C) or more, a weak immune system, no wet diaper in 8 hours, or
      a child who looks very ill.
    - **Within a day** for any fever from 3 to 6 months. At that age, call right away for 102.2 °F
      (39 °C) or more.
    - **When the fever lasts** more than 24 hours under age 2, or more than 3 days in an older
      child.

    How your child acts matters as much as the number. Offer drinks and dress them lightly. Skip
    cold baths and alcohol rubs.

    > **Call [911](tel:911)** for a seizure, trouble breathing, a stiff neck, purple spots that
    > don’t fade when pressed, or a child who is hard to wake.
  sources:
    - title: How to Take Your Child’s Temperature (Nemours KidsHealth)
      url: https://kidshealth.org/ChildrensHealthNetwork/en/parents/take-temperature.html

- id: giving-liquid-medicine
  title: Giving liquid medicine safely
  summary: >-
    Measure it right, get it swallowed, and keep two tired caregivers from giving the same dose
    twice.
  cover: syringe
  tags: [medicine, illness]
  position: 15
  keywords:
    [oral syringe, measuring a dose, spits out medicine, refuses medicine, double dose, missed dose,
     Tylenol, Motrin]
  conditions: [medicine-poisoning, viral-fever, ear-infection]
  body: |-
    Measuring mistakes are easy to make. In a study of more than 2,000 parents, over 8 in 10 got at
    least one practice dose wrong. They did better with an oral syringe than with a cup.

    ## Before you measure

    Turn on the light and read the label every time. Check the name, the strength and the expiration
    date. Two bottles of the same medicine can differ in strength, and infant drops may be the
    stronger one.

    The amount comes from the doctor, the pharmacist or the label. Under age 2, ask before giving
    any store-bought medicine. Never give two products with the same active ingredient.

    ## Measure in milliliters

    1. Shake the bottle if the label says to.
    2. Use the syringe that came with it, or ask the pharmacy for one. Never use a kitchen spoon.
    3. Draw the liquid until the flat edge of the plunger meets the right mL line.
    4. Push out any large bubble, and check the line again. Look twice at the decimal point.

    ## Help it go down

    Hold your child upright and take any cap off the syringe. Aim at the inside of the cheek, not
    the throat. Give a little at a time, and wait for each swallow. Don’t pinch the nose.

    Don’t mix medicine into a full bottle, since your baby may not finish it. If the taste is the
    problem, ask the pharmacist about flavoring or a small spoonful of food. Never call it candy.

    ## If it comes back up

    You can’t tell how much stayed down, so ask the pharmacist or doctor before repeating a dose
    that was spat out or vomited. Never double a dose to make up for a missed one.

    ## Keep one record

    Note the time as soon as you give it, somewhere every caregiver can see. Then close the cap and
    lock the bottle away, even if the next dose is due soon.

    > **Too much, too soon, or the wrong bottle?** Call Poison Control at
    > [1-800-222-1222](tel:18002221222) now, even if your child looks fine. Call [911](tel:911) for
    > trouble breathing, a seizure, or a child who won’t wake.
  sources:
    - title: How to read a syringe (Children’s Wisconsin)
      url: https://childrenswi.org/en/publications/teaching-sheet/ed%20services/1619-how%20to%20read%20a%20syringe
    - title: On a trial of liquid medication errors and dosing tools (American Academy of Pediatrics)
      url: https://publications.aap.org/journal-blogs/blog/1737/A-Spoonful-of-Sugar-Not-Too-Helpful-in-Today-s

- id: easing-a-cold
  title: Easing a cold without cold medicine
  summary: >-
    Saline, suction and extra feeds do more for a stuffy baby than anything in the cough aisle.
  cover: tissues
  tags: [illness, medicine]
  position: 40
  keywords:
    [stuffy nose, congestion, runny nose, cough, saline drops, nasal suction, humidifier,
     cough syrup]
  conditions: [common-cold, newborn-congestion, influenza, covid-19, sinus-infection]
  body: |-
    Most babies catch around seven colds in their first year, and more in child care. Each one can
    take 10 to 14 days to clear. Mucus often turns yellow or green along the way, and that alone
    doesn’t mean an antibiotic is needed.

    ## Clear the nose

    A blocked nose makes it hard to suck and sleep, so do this before feeds and at bedtime.

    1. Lay your baby back and put plain saline drops in one nostril.
    2. Wait a few moments for the mucus to soften.
    3. Squeeze the bulb first, rest its tip just inside the nostril, and let go slowly.
    4. Do the other side, and then wash the bulb.

    About four times a day is enough. More than that can make the nose swell.

    ## Keep drinks going

    Offer smaller feeds more often. Under 6 months, give only breast milk or formula. It is fine if
    a toddler eats little for a few days, as long as diapers stay wet.

    ## Help with sleep

    A cool-mist humidifier may help in a dry room. Empty and dry it every day. Keep your baby flat
    on their back: pillows, wedges and sleeping in a swing are unsafe, even with a cold.

    ## What to skip

    - **Cough and cold medicines.** They don’t work at this age and can cause serious harm. Labels
      say not to use them under 4 years.
    - **Honey before the first birthday,** because of botulism. After that, it can calm a night
      cough.
    - **Chest rubs and essential oils** on a baby’s skin or bedding.

    ## When to call the doctor

    Call early for any cold under 3 months. At any age, call about ear pain, fewer wet diapers, a
    fever that lasts or comes back, or no improvement after 10 days. Call right away for wheezing or
    fast breathing.

    > **Go to the ER** for 100.4 °F (38 °C) or higher under 3 months. **Call [911](tel:911)** if
    > your child is struggling to breathe, grunts with each breath, or has blue or gray lips.
  sources:
    - title: Common cold in babies (Mayo Clinic)
      url: https://www.mayoclinic.org/diseases-conditions/common-cold-in-babies/symptoms-causes/syc-20351651

- id: vaccine-visits
  title: 'Vaccines: before, during and after'
  summary: >-
    What the shots protect against, how to make them hurt less, and which reactions are normal.
  cover: bandage
  tags: [medicine, development]
  position: 50
  keywords:
    [shots, immunizations, vaccine schedule, fever after shots, MMR, side effects,
     vaccines and autism]
  conditions: [vaccine-reaction, measles, whooping-cough, chickenpox, influenza, meningitis]
  body: |-
    Vaccines start early because whooping cough, meningitis and other infections are most dangerous
    to the youngest babies. Shots usually come at birth, at 2, 4 and 6 months, and again from 12 to
    18 months. Schedules are updated from time to time, so ask your baby’s doctor what is due,
    including protection from flu and RSV.

    ## Before the visit

    Bring the vaccine record, a favorite toy and your questions. A mild cold is usually no reason to
    wait. If you have fallen behind, your child can catch up without starting over.

    Tell the doctor about any strong reaction to an earlier shot, a severe allergy or a weak immune
    system. Don’t give pain medicine ahead of time unless the doctor asks you to.

    ## During the shots

    - Hold your child close on your lap.
    - Breastfeed, or offer a bottle or pacifier.
    - Sing, talk softly or show a toy.
    - Be honest with a toddler: it will pinch, and then it will be over.

    ## Afterward

    A sore leg, extra sleep, fussiness and a mild fever are common for a day or two. Offer more
    feeds, and hold a cool, damp cloth on the spot. The measles and chickenpox vaccines can bring a
    fever or light rash a week or more later.

    Call the doctor right away for any fever under 3 months, a fever of 104 °F (40 °C), or crying
    that you can’t soothe for 2 hours. Call too if redness keeps spreading after 2 days.

    ## If you have doubts

    It is reasonable to ask questions. The worry about autism has been tested many times. One Danish
    study followed more than half a million children, and autism was no more common in those who had
    the measles, mumps and rubella (MMR) vaccine than in those who didn’t.

    > **Call [911](tel:911)** for trouble breathing, a swollen face, hives all over, limpness or a
    > seizure. **Go to the ER** for waves of screaming with vomiting or bloody stool after the
    > rotavirus drops. These reactions are rare.
  sources:
    - title: Before, During, and After Shots (CDC)
      url: https://www.cdc.gov/vaccines/parents/visit/before-during-after-shots.html
    - title: A population-based study of measles, mumps and rubella vaccination and autism (Aarhus University)
      url: https://pure.au.dk/portal/en/publications/a-populationbased-study-of-measles-mumps-and-rubella-vaccination-and-autism(a47cfd60-983e-11da-bee9-02004c4f4f50).html
