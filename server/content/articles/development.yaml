- id: milestones
  title: Milestones from 2 months to 3 years
  summary: >-
    What most children can do at each age, and what to do if yours isn’t there yet.
  cover: blocks
  tags: [development]
  keywords:
    [development, toddler, screen time, walking, talking, first words, sitting up, late talker,
     early intervention, delay]
  conditions: [speech-delay, motor-delay, autism, hearing-loss]
  body: |-
    The checklists that US pediatricians use show what at least three in four children do by each
    age. A missed milestone isn’t a diagnosis, but it is a reason to ask rather than wait. If your
    baby was born more than 3 weeks early, count from the due date until age 2.

    ## The first year

    - **2 months:** smiles back at you, reacts to loud sounds, and lifts the head when on the tummy.
    - **4 months:** coos, holds the head steady, and brings hands to the mouth.
    - **6 months:** laughs, reaches for toys, and rolls from tummy to back.
    - **9 months:** sits alone, babbles strings of sounds, and looks when you say their name.
    - **12 months:** pulls up to stand, waves, and picks things up with a finger and thumb.

    ## The toddler years

    - **15 months:** takes a few steps, points to ask for things, and tries a word or two besides
      “mama” and “dada.”
    - **18 months:** walks alone, tries three or more such words, and follows a simple direction.
    - **2 years:** puts two words together, runs, and eats with a spoon.
    - **30 months:** says about 50 words, pretends in play, and jumps with both feet.
    - **3 years:** has short conversations, joins other children in play, and uses a fork.

    ## What helps

    You don’t need special toys. Talk about what you are doing, answer your baby’s sounds as if they
    were words, and share a book every day. Give plenty of time on the floor. Under about 18 months,
    children learn little from screens, apart from video calls with family.

    ## If you are concerned

    Tell the doctor what you have noticed, and ask for a developmental screening. A short video
    helps. For late talking, ask for a hearing test too.

    You can also call your state’s early intervention program yourself. Under age 3, the evaluation
    is free and needs no referral.

    > **Call the doctor promptly** if your child loses a skill, uses only one side of the body, or
    > seems very stiff or floppy. **Go to the ER** for sudden weakness, or clusters of jerks or head
    > drops.
  sources:
    - title: Evidence-Informed Milestones for Developmental Surveillance Tools (Pediatrics)
      url: https://publications.aap.org/pediatrics/article/149/3/e2021052138/184748/Evidence-Informed-Milestones-for-Developmental
    - title: About Learn the Signs. Act Early. (CDC)
      url: https://www.cdc.gov/ncbddd/actearly/about.html

- id: tummy-time
  title: Tummy time without tears
  summary: >-
    A few minutes at a time builds strength and helps prevent a flat spot, even for a baby who
    objects.
  cover: ball
  tags: [development, daily_care]
  keywords: [flat head, flat spot, head control, neck strength, floor play, crawling, head shape]
  conditions: [flat-head, torticollis, motor-delay]
  body: |-
    Babies sleep on their backs, so they need waking time on their fronts. It strengthens the neck,
    shoulders and arms for rolling, sitting and crawling. It also takes pressure off the back of the
    head.

    ## How much

    You can begin the day you come home. Start with 3 to 5 minutes, two or three times a day. Build
    up to a daily total of 15 to 30 minutes by about 7 weeks, and keep adding as your baby enjoys
    it.

    Short turns all count. Try one after each diaper change or nap, and avoid the time just after a
    feed.

    > **Tummy time is only for a baby who is awake and watched.** Use the floor, not a bed or sofa.
    > If your baby gets sleepy, move them to the crib, on their back.

    ## If your baby hates it

    - **Start on your chest.** Lean back, wide awake, and let your baby look up at your face.
    - **Use your lap.** Lay your baby across your knees, with a steady hand on their back.
    - **Get down low.** Lie face to face and talk or sing.
    - **Tuck the elbows** under the shoulders, which makes lifting the head easier.
    - **Give them something to see,** such as a baby-safe mirror or a bold picture.

    Stop when fussing turns into crying, and try again later. Thirty happy seconds is a fine start.

    ## Preventing a flat spot

    Babies turn toward the door or the light, so lay yours with their head at alternate ends of the
    crib. Switch arms when you give a bottle. Limit time in swings and bouncers, and in the car seat
    when you aren’t driving.

    Most flat spots round out once a baby sits up. Don’t use a head-shaping pillow, which is a
    suffocation risk.

    ## When to ask the doctor

    Mention it if your baby always tilts or turns the head to one side, or if a flat spot is
    growing. Early stretching with a physical therapist works well. Ask too if your baby can’t lift
    their head briefly by 2 months, or hold it steady by 4 months.
  sources:
    - title: Back to Sleep, Tummy to Play (American Academy of Pediatrics)
      url: https://www.healthychildren.org/English/ages-stages/baby/sleep/Pages/Back-to-Sleep-Tummy-to-Play.aspx

- id: autism-screening-research
  title: What an autism screening can tell you
  summary: >-
    The toddler questionnaire finds many children who need support, but it is not a diagnosis and it
    misses some.
  cover: checklist
  tags: [research, development]
  keywords: [M-CHAT, autism test, signs of autism, positive screen, not pointing, eye contact]
  conditions: [autism, speech-delay]
  body: |-
    At the 18-month and 2-year checkups, you will probably fill in a short form called the M-CHAT.
    It asks about things like pointing, pretending and responding to a name. If several answers
    raise a flag, the doctor should go through follow-up questions with you.

    ## What the studies found

    One study screened almost 19,000 toddlers. Among those still flagged after the follow-up
    questions, **54 in 100 were found to have autism.** Nearly all, 98 in 100, had a developmental
    concern of some kind that deserved help.

    A later study looked at everyday practice, using the records of about 36,000 toddlers. There,
    doctors often skipped the follow-up questions. Only about **18 in 100** flagged children were
    later diagnosed, and the form caught just a third of the children who turned out to be autistic.

    Even so, children with a positive screen were diagnosed about 10 months younger than children
    who were never screened.

    ## What we still don’t know

    The first study mainly evaluated children who were flagged, so it says little about who was
    missed. The second relied on medical records, and can’t prove that screening caused the earlier
    diagnoses. Signs of autism can also emerge slowly, after the screening age.

    ## What it means for you

    **A positive result means “look closer.”** Ask whether the follow-up questions were done. Then
    ask for a full evaluation and a hearing test. Waiting lists can be long, so call your state’s
    early intervention program now. Support can start without a diagnosis.

    **A negative result doesn’t overrule you.** Speak up if your child rarely points to show you
    things, doesn’t turn to their name, or seldom shares smiles.

    When you fill in the form, answer for what your child usually does, not for their best day.
    Parenting doesn’t cause autism, and an evaluation takes nothing away from your child. It shows
    how they learn and what would help.

    > **Call the doctor promptly** if your child loses words or social skills at any age.
  sources:
    - title: Large-Scale Use of the Modified Checklist for Autism in Low-Risk Toddlers (Pediatrics)
      url: https://pmc.ncbi.nlm.nih.gov/articles/PMC3608483
    - title: Primary Care Autism Screening and Later Autism Diagnosis (Pediatrics)
      url: https://publications.aap.org/pediatrics/article/146/2/e20192314/77011/Primary-Care-Autism-Screening-and-Later-Autism
