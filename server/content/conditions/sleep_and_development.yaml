- id: night-waking
  title: Night waking and bedtime struggles
  synonyms: [sleep regression, behavioral insomnia, separation anxiety at night]
  icd_code: Z73.819
  age_bands: [0-3m, 3-12m, 1-3y]
  prevalence: very_common
  care_level: self_care
  specialty: pediatrician
  characteristic_symptoms: [trouble-sleeping]
  general_symptoms: [fussiness, tiredness, tantrums]
  summary: >-
    All children wake briefly between sleep cycles, and young babies need night feeds. Spells of
    worse sleep are common around new skills, travel and separation anxiety. If your child is well
    and happy by day, it usually passes in a few weeks.
  causes: >-
    A child who falls asleep being fed or rocked looks for the same help at each waking.
    Overtiredness, late naps and screens before bed add to it.
  treatments: |-
    - Keep a short, calm bedtime routine at the same time each night.
    - From about 4 months, put your baby down drowsy but awake, and keep night visits dim and brief.
    - Until age 1, use a firm, flat, empty crib, with your baby on the back.
    - Don’t give antihistamines or melatonin for sleep.
  when_to_call: |-
    - **Call the doctor now** if your child can’t be comforted or seems to be in pain.
    - **Call the doctor** if waking starts with a cold or fever, your child snores most nights, or
      you are too exhausted to cope.
  sources:
    - title: >-
        Behavioral Sleep Medicine: Treatment of bedtime problems and night wakings in young children
      url: https://informahealthcare.com/doi/full/10.1080/15402002.2010.487464

- id: night-terrors
  title: Night terrors
  synonyms: [sleep terrors, confusional arousals]
  icd_code: F51.4
  age_bands: [3-12m, 1-3y]
  prevalence: common
  care_level: self_care
  specialty: pediatrician
  characteristic_symptoms: [night-terrors]
  general_symptoms: [trouble-sleeping, nightmares, heavy-sweating, fussiness, inconsolable-crying]
  summary: >-
    A few hours after bedtime, a child screams and thrashes with open eyes but is still asleep and
    doesn’t know you are there. It ends within minutes to half an hour, and they remember nothing.
    It is harder on you than on them.
  causes: >-
    The brain gets stuck partway out of deep sleep. Missed naps, fever and new places make it more
    likely, and it runs in families.
  treatments: |-
    - Don’t try to wake or hold your child. Stay near and keep them from falling.
    - Move bedtime earlier and protect naps.
    - If it happens at the same time each night, rouse your child gently 15 minutes before, for a
      week.
  when_to_call: |-
    - **Call 911** for stiffening or rhythmic jerking.
    - **Call the doctor** if episodes last over 30 minutes, come several times a night or go with
      loud snoring.
  sources:
    - title: 'American Academy of Sleep Medicine: Understanding childhood parasomnias'
      url: https://sleepeducation.org/afraid-and-confused-understanding-childhood-parasomnias/

- id: nightmares
  title: Nightmares
  synonyms: [bad dreams]
  icd_code: F51.5
  age_bands: [1-3y]
  prevalence: common
  care_level: self_care
  specialty: pediatrician
  characteristic_symptoms: [nightmares]
  general_symptoms: [trouble-sleeping, fussiness, night-terrors]
  summary: >-
    A scary dream wakes your child fully, usually in the second half of the night. Unlike with a
    night terror, they know you, want comfort and may be afraid to go back to sleep.
  causes: >-
    Toddlers have vivid imaginations and can’t yet tell dreams from real life. Big changes,
    frightening shows and too little sleep bring more bad dreams.
  treatments: |-
    - Go to your child, reassure them and settle them back in their own bed.
    - Offer a night light and a favorite soft toy.
    - Keep the hour before bed calm and free of screens.
  when_to_call: >-
    **Call the doctor** if nightmares come most nights, began after a frightening event, or leave
    your child fearful by day.
  sources:
    - title: 'American Academy of Sleep Medicine: Understanding childhood parasomnias'
      url: https://sleepeducation.org/afraid-and-confused-understanding-childhood-parasomnias/

- id: head-banging
  title: Head banging and body rocking
  synonyms: [rhythmic movements at sleep time]
  icd_code: F98.4
  age_bands: [3-12m, 1-3y]
  prevalence: common
  care_level: self_care
  specialty: pediatrician
  characteristic_symptoms: [head-banging]
  general_symptoms: [trouble-sleeping, tantrums, repetitive-movements]
  summary: >-
    Many healthy children rock, roll or bump their heads as they fall asleep. It tends to start at 6
    to 9 months and fade by age 3. It sounds alarming, but real injury is very rare.
  causes: >-
    The rhythm is soothing, like being rocked. Some toddlers also bang their heads in frustration,
    or when an ear or tooth hurts.
  treatments: |-
    - Pay it as little attention as you can.
    - Move the crib away from the wall and check its screws regularly.
    - Don’t add bumpers or pillows, which can suffocate a baby.
  when_to_call: >-
    **Call the doctor** if it causes injury or goes on through the day, or if your child is also
    slow to talk, point or make eye contact.
  sources:
    - title: 'Cleveland Clinic: Head Banging and Body Rocking'
      url: https://my.clevelandclinic.org/health/diseases/14305-head-banging-and-body-rocking

- id: temper-tantrums
  title: Temper tantrums
  synonyms: [toddler meltdowns]
  icd_code: F91.8
  age_bands: [3-12m, 1-3y]
  prevalence: very_common
  care_level: self_care
  specialty: pediatrician
  characteristic_symptoms: [tantrums]
  general_symptoms: [fussiness, head-banging, trouble-sleeping]
  summary: >-
    Screaming, kicking and dropping to the floor are a normal part of being a toddler. Tantrums
    start around the first birthday, peak between 2 and 3, and mostly last a few minutes.
  causes: >-
    Toddlers have strong wishes, few words and little self-control. Hunger, tiredness and having to
    stop something fun are the usual triggers.
  treatments: |-
    - Stay calm and nearby, keep your child safe and say little until it passes.
    - Don’t give in to the demand. Stop hitting or biting at once, without hitting back.
    - Afterward, name the feeling and praise calming down.
    - Head off the next one with regular snacks and naps, simple choices and a warning before
      changes.
  when_to_call: >-
    **Call the doctor** if tantrums often last over 15 minutes, cause injuries or come with delayed
    speech, or if you are afraid of losing your temper.
  sources:
    - title: 'Johns Hopkins Medicine: When to Worry about Toddler Temper Tantrums'
      url: https://www.hopkinsmedicine.org/health/wellness-and-prevention/babies-and-toddlers-discipline/when-to-worry-about-toddler-temper-tantrums

- id: speech-delay
  title: Speech and language delay
  synonyms: [late talker, expressive language delay]
  icd_code: F80.9
  age_bands: [3-12m, 1-3y]
  prevalence: common
  care_level: see_doctor
  urgency: within_days
  specialty: pediatric_development
  characteristic_symptoms: [speech-delay]
  general_symptoms: [tantrums]
  summary: >-
    Most children babble by 9 months, try a word or two by 15 months and join two words by age 2.
    Many late talkers catch up, but it is not possible to tell in advance which ones will, so it is
    worth checking early.
  causes: >-
    Often there is no clear cause, and it may run in the family. Hearing loss, autism and broader
    delays need to be ruled out. Growing up with two languages doesn’t cause it.
  treatments: |-
    - Ask for a hearing test and a speech evaluation.
    - Under age 3, you can contact your state’s early intervention program yourself for a free
      evaluation.
    - Talk through your day, read together and add a word to whatever your child says. Keep screens
      to a minimum.
  when_to_call: |-
    - **Call the doctor** promptly if your child loses words.
    - **Call the doctor** if there is no babbling by 9 months, no words by 16 months or no two-word
      phrases by age 2.
  sources:
    - title: 'Pediatrics in Review: How young children learn language and speech'
      url: https://pmc.ncbi.nlm.nih.gov/articles/PMC7236655

- id: autism
  title: Autism
  synonyms: [autism spectrum disorder, ASD]
  icd_code: F84.0
  age_bands: [3-12m, 1-3y]
  prevalence: uncommon
  care_level: see_doctor
  urgency: within_days
  specialty: pediatric_development
  characteristic_symptoms: [limited-social-response, repetitive-movements]
  general_symptoms:
    [speech-delay, loss-of-skills, hearing-concern, tantrums, picky-eating, toe-walking,
     head-banging, trouble-sleeping, motor-delay]
  summary: >-
    Autism is a difference in how a child communicates, plays and takes in the world. Early signs
    include not responding to their name, not pointing to share things, little eye contact and
    repetitive play. No single sign means that a child is autistic.
  causes: >-
    It begins with how the brain develops before birth, and genes play the largest part. It is not
    caused by parenting or by vaccines.
  treatments: |-
    - Ask for a screening now rather than waiting for the 18- or 24-month checkup, and bring videos.
    - Have hearing tested too.
    - Early intervention can start before any diagnosis. Speech, occupational and play-based
      therapies build communication.
  when_to_call: |-
    - **Call the doctor** promptly if your child loses words or social skills.
    - **Call the doctor** if your child doesn’t respond to their name by 12 months or point by 18
      months.
  sources:
    - title: 'KidsHealth: Autism Spectrum Disorder'
      url: https://kidshealth.org/en/parents/pervasive-develop-disorders.html

- id: motor-delay
  title: Motor delay
  synonyms: [developmental delay, delayed milestones, late walking]
  icd_code: F82
  age_bands: [0-3m, 3-12m, 1-3y]
  prevalence: uncommon
  care_level: see_doctor
  urgency: within_days
  specialty: pediatric_development
  characteristic_symptoms: [motor-delay]
  general_symptoms: [speech-delay, toe-walking, flat-head, limited-social-response, floppy]
  summary: >-
    Most babies hold the head steady by 4 months, sit alone by 9 months and walk by 18 months. A
    child who is later than that, seems stiff or loose, or uses one side more should be evaluated.
    For a baby born early, count from the due date.
  causes: >-
    Some children are simply late, or have had little floor time. Others have low muscle tone,
    cerebral palsy, or a genetic, nerve or muscle condition, some of which need early treatment.
  treatments: |-
    - Give plenty of floor play and tummy time, and skip baby walkers.
    - The doctor will check strength, tone and reflexes and may order tests.
    - Physical therapy is available through your state’s early intervention program.
  when_to_call: |-
    - **Go to the ER** for new weakness or floppiness.
    - **Call the doctor** promptly if a skill is lost.
    - **Call the doctor** about a missed milestone, or a strong hand preference before age 1.
  sources:
    - title: 'Hospital for Special Surgery: Your Baby’s First Year: Is It Developmental Delay?'
      url: https://www.hss.edu/conditions_developmental-delays-infants-babys-first-year.asp

- id: separation-anxiety
  title: Separation anxiety
  synonyms: [stranger anxiety, clinginess]
  icd_code: R45.89
  age_bands: [3-12m, 1-3y]
  prevalence: common
  care_level: self_care
  specialty: pediatrician
  characteristic_symptoms: [separation-distress]
  general_symptoms: [fussiness, trouble-sleeping, tantrums, nightmares]
  summary: >-
    Crying and clinging when you leave, or when a stranger comes close, is a normal stage from about
    6 months to 3 years. Your child settles once you are back.
  causes: >-
    Your child now knows that you exist when out of sight, but can’t yet tell when you will return.
  treatments: |-
    - Say a short, cheerful goodbye the same way each time, rather than slipping out.
    - Practice with brief separations, and let your child warm up to new people from your lap.
  when_to_call: |-
    - **Call the doctor now** if your child can’t be comforted even in your arms.
    - **Make an appointment** if the distress lasts most of the time you are away, for weeks.
  sources:
    - title: 'Southampton City Council: Separation anxiety'
      url: https://www.southampton.gov.uk/children-families/early-years-and-childcare/parents-carers/southampton-spotlights/separation-anxiety/

- id: early-stuttering
  title: Early stuttering
  synonyms: [stammering, developmental disfluency]
  icd_code: F80.81
  age_bands: [1-3y]
  prevalence: common
  care_level: self_care
  specialty: pediatric_development
  characteristic_symptoms: [stuttering]
  summary: >-
    Many children between 2 and 5 go through a spell of repeating words or sounds. About four in
    five grow out of it.
  causes: >-
    Language grows faster than the skill of speaking smoothly. Lasting stuttering often runs in
    families, and parents do not cause it.
  treatments: |-
    - Speak slowly yourself, and let your child finish without correcting or hurrying them.
    - A speech therapist can help early if it does not fade.
  when_to_call: |-
    - **Make an appointment** if it lasts over 3 months, gets worse or runs in the family, or if your child strains, blinks or avoids talking.
  sources:
    - title: 'Discover Speech Therapy: Stuttering in preschoolers'
      url: https://discoverspeechtherapy.com/stuttering-in-preschoolers-typical-disfluencies-developmental-stuttering-and-when-to-refer/
