- id: ear-infection-antibiotics-research
  title: Does an ear infection need antibiotics?
  summary: >-
    Often not in older toddlers. Under age 2 they matter more, and a trial found that stopping early
    works less well.
  cover: ear
  tags: [research, medicine, illness]
  keywords: [otitis media, amoxicillin, watchful waiting, earache, finish antibiotics, wait and see]
  conditions: [ear-infection, middle-ear-fluid, mastoiditis]
  body: |-
    It can be a surprise to leave the doctor’s office with an ear infection and no prescription.
    That advice comes from trials that compared antibiotics with a look-alike liquid containing no
    medicine.

    ## What the studies found

    Most otherwise healthy children got better either way. Antibiotics made no difference to pain on
    the first day, and a modest one in the days after. They also caused vomiting, diarrhea or a rash
    in some children.

    The benefit was greatest for **children under 2 with both ears infected,** and for **children
    with fluid draining from the ear.**

    Another trial asked whether a shorter course would do. It gave 520 children aged 6 to 23 months
    either a full course of an antibiotic or half of one. Treatment failed in **34 of 100** on the
    short course, and in **16 of 100** on the full one. The short course didn’t reduce side effects.

    ## What we still don’t know

    That trial tested one antibiotic, and only under age 2. Older children are often prescribed
    shorter courses and do well. Most studies left out very young babies and children with other
    health problems.

    ## What it means for you

    Doctors usually treat right away under 6 months, and when there is severe pain, a high fever,
    drainage, or infection in both ears under age 2.

    For a milder case, the doctor may suggest watching for 2 to 3 days. Agree on how you will get a
    prescription if your child isn’t improving by then.

    Either way, ask about pain relief, because an antibiotic won’t help tonight. If one is
    prescribed, give it for as long as the label says, even once your child seems well. Don’t put
    oil or drops in the ear unless the doctor tells you to.

    Call back if your child gets worse, or is no better after 2 to 3 days of treatment.

    > **Go to the ER** for swelling or redness behind the ear, an ear that sticks out, a stiff neck,
    > unusual drowsiness, or any fever under 3 months.
  sources:
    - title: Acute otitis media in children (NHS summary of a BMJ article)
      url: https://www.medicinesresources.nhs.uk/acute-otitis-media-in-children.html
    - title: Duration of Antibiotic Use in Acute Otitis Media (Infectious Disease Advisor)
      url: https://www.infectiousdiseaseadvisor.com/home/topics/antibiotics-antimicrobial-resistance/duration-of-antibiotic-use-in-acute-otitis-media/

- id: bronchiolitis-research
  title: 'RSV and bronchiolitis: what helps?'
  summary: >-
    Inhalers, steroids and antibiotics don’t speed recovery. Fluids and a clear nose help, and
    prevention works well.
  cover: lungs
  tags: [research, illness]
  keywords: [RSV shot, nirsevimab, Beyfortus, albuterol, nebulizer, wheezing, chest cold]
  conditions: [bronchiolitis, pneumonia]
  body: |-
    Bronchiolitis is a viral infection of the smallest airways, most often caused by RSV. It is the
    top reason that US babies stay in the hospital. It sounds like asthma, so researchers have tried
    asthma treatments on it for decades.

    ## What the studies found about treatment

    The results have been disappointing. Guidelines based on those trials advise against routinely
    using:

    - **Albuterol inhalers or nebulizers.** The airways are clogged with mucus and swelling, rather
      than squeezed by muscle.
    - **Steroids,** by mouth or inhaled.
    - **Antibiotics,** unless there is also a bacterial infection.
    - **Chest clapping.**

    Most babies need no X-ray or blood test either. Hospital care means oxygen, suction and fluids
    while the body clears the virus.

    ## What they found about prevention

    Here the news is good. Nirsevimab is a shot of ready-made antibodies against RSV. In trials, it
    cut hospital stays for RSV by **about 80 percent** over 5 months. In its first US season, a CDC
    study of 699 babies put the protection at **about 90 percent.**

    ## What we still don’t know

    That early estimate rested on only 59 babies who had the shot, most of them recently. Protection
    fades over the months, and it doesn’t cover other viruses. The treatment advice is for otherwise
    healthy babies, so a child with heart or lung disease may need a different plan.

    ## What it means for you

    Before your baby’s first fall and winter, ask about RSV protection. It comes from either a
    vaccine in pregnancy or an antibody shot for the baby.

    If your baby is sick now, use saline and gentle suction before feeds, and offer small feeds
    often. Keep smoke away. Days 3 to 5 are usually the worst, and the cough can last 3 weeks.

    Call the doctor now for fast breathing, wheezing, half the usual feeds or less, or 8 hours
    without a wet diaper.

    > **Call [911](tel:911)** for pauses in breathing, grunting, ribs pulling in, blue or gray lips,
    > or a baby who is hard to wake. Any fever under 3 months needs the ER.
  sources:
    - title: Summary of clinical practice guidelines for bronchiolitis (PubMed Central)
      url: https://pmc.ncbi.nlm.nih.gov/articles/PMC7569331/table/table001
    - title: Early Estimate of Nirsevimab Effectiveness (CDC)
      url: https://pmc.ncbi.nlm.nih.gov/articles/PMC10932582

- id: croup-research
  title: 'Croup: steam, cold air or steroids?'
  summary: >-
    A steroid from the doctor has the best evidence. Cold night air helps for a while, and steam
    doesn’t.
  cover: humidifier
  tags: [research, illness, medicine]
  keywords: [barking cough, stridor, dexamethasone, steamy bathroom, mist, seal cough]
  conditions: [croup]
  body: |-
    Croup swells the airway just below the voice box, and the barking cough tends to start in the
    middle of the night. Families have passed down remedies for generations. Three have been put to
    the test.

    ## What the studies found

    **Steroids work.** Many trials show that a steroid such as dexamethasone, usually given once by
    mouth, shrinks the swelling. It can begin to act in about half an hour. Even children with mild
    croup are less likely to need a second visit, as a Canadian trial of 720 children showed.

    **Cold air helps for a while.** A Swiss emergency department studied 118 children with mild or
    moderate croup. All were given the steroid. Half then waited outside in blankets for 30 minutes,
    in air below 50 °F (10 °C), and the rest waited indoors. Symptoms clearly eased in **49 of 100**
    outside, compared with **24 of 100** inside.

    **Mist doesn’t work.** Hospitals used it for decades, but trials found no real benefit. Hot
    steam can also scald a child badly.

    ## What we still don’t know

    The cold air trial took place at one hospital, and everyone knew which children had gone
    outside. After an hour, the two groups were doing about equally well. It didn’t test cold air
    without a steroid, or in severe croup.

    ## What it means for you

    1. Hold your child upright and keep them calm. Crying narrows the airway further.
    2. If it is cool out, wrap them up and sit outside together, or by an open window.
    3. Offer sips of a drink.
    4. Call the doctor within a day about any new barking cough, and ask whether a steroid would
       help. Call now if your baby is under 3 months, or makes a harsh sound breathing in when
       upset.

    Cough medicines and antibiotics do nothing for croup. Don’t use a steroid left over from someone
    else. Sleep within earshot, since it often returns for two or three nights.

    > **Call [911](tel:911)** for a harsh sound on breathing in while calm, ribs pulling in, blue
    > lips, or drooling with trouble swallowing.
  sources:
    - title: Outdoor Cold Air Versus Room Temperature Exposure for Croup Symptoms (Pediatrics)
      url: https://publications.aap.org/pediatrics/article/152/3/e2023061365/193257/Outdoor-Cold-Air-Versus-Room-Temperature-Exposure
    - title: A trial of dexamethasone for mild croup (Evidence-Based Nursing)
      url: https://ebn.bmj.com/content/8/2/41

- id: newborn-fever-tests-research
  title: Why a young baby’s fever means tests
  summary: >-
    About one feverish baby in ten under 2 months has a bacterial infection. Urine and blood tests
    show who needs more.
  cover: vials
  tags: [research, illness]
  keywords:
    [newborn fever, spinal tap, lumbar puncture, sepsis workup, blood test, urine test,
     emergency room]
  conditions: [young-infant-fever, newborn-sepsis, urinary-tract-infection, meningitis]
  body: |-
    > **Under 3 months, a temperature of 100.4 °F (38 °C) or higher needs emergency care now.** Go
    > even if your baby looks well or the fever has come down. Don’t give fever medicine first.

    ## What the studies found

    Most of these fevers come from a virus. But roughly **1 in 10** feverish babies under 2 months
    has a bacterial infection, usually in the urine. A much smaller number have bacteria in the
    blood or around the brain. Even experienced doctors can’t reliably tell which by looking.

    For years, that meant a spinal tap and a hospital stay for nearly everyone. Then researchers
    followed more than 1,800 babies at 26 US emergency departments. They found that a serious
    infection was very unlikely when **a urine test and two blood tests** were all normal. Many
    babies can now safely skip the rest.

    Fever isn’t the only sign. In another study of 440 young babies with a blood infection or
    meningitis, **18 in 100 had no fever.**

    ## What we still don’t know

    No set of tests catches every case, and doctors are most careful in the first month. The
    findings apply to babies who were born at term and were healthy before. Rules for the third
    month of life are newer and less well tested.

    ## What to expect at the hospital

    - **A urine sample,** often through a thin tube, to keep skin germs out of it.
    - **Blood tests,** including a culture that takes a day or two.
    - **Sometimes a spinal tap.** A fine needle draws a little fluid from the lower back, below the
      end of the spinal cord. Serious problems from it are rare.
    - **Sometimes antibiotics and a stay** until the cultures are back.

    Ask for numbing cream, and whether you can hold or feed your baby. Mention an early birth, any
    infection during the pregnancy, and any contact with cold sores. If you go home, expect a
    recheck within a day.

    A young baby who is unusually sleepy, cold, floppy or refusing feeds needs the same urgent care,
    with or without a fever.
  sources:
    - title: A prediction rule for febrile infants 60 days and younger (JAMA Pediatrics)
      url: https://jamanetwork.com/journals/jamapediatrics/fullarticle/2725042
    - title: Infants without fever who have invasive bacterial infections (Hospital Pediatrics)
      url: https://publications.aap.org/hospitalpediatrics/article/11/1/100/26113/Characteristics-of-Afebrile-Infants-60-Days-of-Age
    - title: Managing a febrile infant of 61 to 90 days (PECARN)
      url: https://pecarn.org/?p=1964
