- id: cluster-feeding
  title: Cluster feeding or growth spurt
  synonyms: [growth spurt, frequent feeding]
  icd_code: R63.8
  age_bands: [0-3m, 3-12m]
  prevalence: very_common
  care_level: self_care
  specialty: pediatrician
  characteristic_symptoms: [always-hungry]
  general_symptoms: [fussiness, evening-crying, trouble-sleeping, fussy-during-feeds]
  summary: >-
    A stretch when your baby wants to feed every hour or so, often in the evening. It is normal as
    long as diapers are wet and weight is going up. A spurt usually settles in 2 or 3 days.
  causes: >-
    Babies have small stomachs and grow in bursts, often near 3 weeks, 6 weeks and 3 months. Extra
    nursing is also how they tell the body to make more milk.
  treatments: |-
    - Follow your baby’s hunger cues rather than the clock.
    - With a bottle, go slowly and stop when your baby turns away.
    - Look for six or more wet diapers a day after day 5.
    - If you feel yourself nodding off, lay your baby in the crib. Couches and armchairs are unsafe places to doze together.
  when_to_call: |-
    - **Go to the ER** if a hungry baby vomits forcefully feed after feed.
    - **Call the doctor now** for fewer wet diapers, or if your baby is too sleepy to feed.
    - **Call within a day** if your baby never seems satisfied or is under birth weight at 2 weeks.
  sources:
    - title: 'Stoke-on-Trent Family Hub: Breastfeeding and cluster feeding'
      url: https://familyhub.stoke.gov.uk/food-nutrition-2/food-nutrition-8/2

- id: newborn-underfeeding
  title: Not enough milk (slow weight gain)
  synonyms: [breastfeeding difficulty, poor latch, low milk supply, underfeeding]
  icd_code: P92.5
  age_bands: [0-3m]
  prevalence: common
  care_level: see_doctor
  urgency: within_24_hours
  specialty: pediatrician
  characteristic_symptoms: [latch-trouble, poor-weight-gain, weight-loss]
  general_symptoms:
    [
      always-hungry,
      fewer-wet-diapers,
      brick-dust-urine,
      dark-urine,
      jaundice,
      constipation,
      fussiness,
      fussy-during-feeds,
      poor-appetite,
      sleepier-than-usual,
      tiredness,
    ]
  summary: >-
    A newborn who takes in too little milk may feed endlessly without settling, or doze off after a
    few sucks. Clues are fewer than six wet diapers a day after day 5, little poop, and being under
    birth weight at 2 weeks. It is common, and early help usually fixes it.
  causes: >-
    A shallow latch, a sleepy or early baby, milk that is slow to come in, or feeds spaced too far
    apart are the usual reasons. Formula mixed with too much water does it too.
  treatments: |-
    - Offer 8 to 12 feeds a day, waking your baby at least every 3 hours.
    - Get a weight check, and have a lactation consultant watch a whole feed.
    - Ask about pumping and topping up with expressed milk or formula.
    - Mix formula exactly as the label says, and give no plain water.
  when_to_call: |-
    - **Go to the ER** if your baby is hard to wake, limp, sucks weakly or refuses two feeds in a row.
    - **Call the doctor now** for no pee in 8 hours, a dry mouth or deepening yellow skin.
    - **Call within a day** if latching keeps failing, you don’t hear swallowing, or diaper counts are low.
  sources:
    - title: 'Boston Children’s Hospital: Slow weight gain in infants and children'
      url: https://www.childrenshospital.org/conditions/slow-weight-gain-infants-and-children

- id: tongue-tie
  title: Tongue-tie
  synonyms: [ankyloglossia, tight frenulum]
  icd_code: Q38.1
  age_bands: [0-3m, 3-12m, 1-3y]
  prevalence: common
  care_level: see_doctor
  urgency: within_days
  specialty: pediatrician
  characteristic_symptoms: [tongue-tie, latch-trouble]
  general_symptoms:
    [fussy-during-feeds, always-hungry, poor-weight-gain, lip-blister, gas, white-tongue, fussiness]
  summary: >-
    The band under the tongue is short or tight, so the tongue can’t lift well and may look
    heart-shaped. Many babies feed fine with it. Others slip off the breast, click, or make nursing
    painful.
  causes: >-
    The band did not loosen fully before birth. It is more common in boys and can run in families.
  treatments: |-
    - Start with a feeding assessment. A change of position or a deeper latch is often enough.
    - Have your baby’s weight followed while you work on feeding.
    - If problems continue, a doctor can snip the band in a brief procedure. A tie that causes no trouble can be left alone.
  when_to_call: |-
    - **Call the doctor now** if your baby can’t take feeds or has fewer wet diapers, or bleeds after a release.
    - **Call within a few days** if nursing hurts, feeds take very long or weight gain is slow.
  sources:
    - title: 'Middlesex Health: Tongue-tie (ankyloglossia)'
      url: https://middlesexhealth.org/learning-center/definitions/ankyloglossia

- id: slow-weight-gain
  title: Slow weight gain (failure to thrive)
  synonyms: [failure to thrive, faltering growth, growth faltering]
  icd_code: R62.51
  age_bands: [0-3m, 3-12m, 1-3y]
  prevalence: common
  care_level: see_doctor
  urgency: within_days
  care_overrides:
    - age_band: 0-3m
      care_level: see_doctor
      urgency: within_24_hours
  specialty: pediatrician
  characteristic_symptoms: [poor-weight-gain, weight-loss, slow-growth]
  general_symptoms:
    [poor-appetite, picky-eating, tiredness, fussiness, spitting-up, always-hungry, motor-delay]
  summary: >-
    Weight that stalls or slides down the growth chart over time. A child who is small but follows a
    steady curve is usually fine. A real slowdown needs attention, because the brain grows fastest
    in these years.
  causes: >-
    Most often a child is taking in too few calories, through feeding trouble, grazing or filling up
    on juice. Less often reflux, celiac disease, a heart problem or another illness is behind it.
  treatments: |-
    - Write down everything your child eats and drinks for 3 days, and bring the list to a weight check.
    - For toddlers, offer three meals and two or three snacks, with rich foods like avocado, eggs and whole-milk yogurt.
    - Don’t force food, and don’t change how formula is mixed unless the doctor gives you a recipe.
  when_to_call: |-
    - **Call the doctor now** if weight loss comes with great thirst, vomiting or unusual sleepiness, or your baby sweats and pants during feeds.
    - **Call within a day** if a baby under 3 months is not gaining.
    - **Call within a few days** if clothes are getting looser or growth seems to have stopped.
  sources:
    - title: 'Boston Children’s Hospital: Slow weight gain in infants and children'
      url: https://www.childrenshospital.org/conditions/slow-weight-gain-infants-and-children

- id: picky-eating
  title: Picky eating
  synonyms: [toddler appetite slump, fussy eating]
  icd_code: R63.39
  age_bands: [3-12m, 1-3y]
  prevalence: very_common
  care_level: self_care
  specialty: pediatrician
  characteristic_symptoms: [picky-eating]
  general_symptoms: [poor-appetite, tantrums, gagging-on-solids]
  summary: >-
    Around the first birthday many children eat less, refuse new foods and drop old favorites. It is
    a normal stage if your child is lively and growing. Look at what is eaten over a week rather
    than at one meal.
  causes: >-
    Growth slows after the first year, so appetite does too. Toddlers are also wary of anything new
    and eager to decide things for themselves.
  treatments: |-
    - You choose what and when, and let your child choose how much.
    - Put a tiny portion of something new beside a food they like. It can take 10 to 15 tries.
    - Eat together, without screens, bribes or pressure.
    - After age 1, keep milk to about 2 cups a day and offer water between meals.
  when_to_call: |-
    - **Call within a few days** if your child is losing weight, looks pale, accepts only a handful of foods, or often gags, coughs or seems in pain while eating.
  sources:
    - title: 'Seattle Children’s: Picky eaters'
      url: https://www.seattlechildrens.org/health-safety/nutrition-wellness/picky-eaters

- id: gagging-on-new-foods
  title: Gagging while learning to eat
  synonyms: [gag reflex, starting solids]
  icd_code: R63.39
  age_bands: [3-12m, 1-3y]
  prevalence: very_common
  care_level: self_care
  care_overrides:
    - age_band: 1-3y
      care_level: see_doctor
      urgency: within_days
  specialty: pediatrician
  characteristic_symptoms: [gagging-on-solids]
  general_symptoms: [picky-eating, coughing-with-feeds, spitting-up]
  summary: >-
    Babies new to solids often retch, cough and push food back out, then carry on eating. Gagging is
    noisy and protects the airway. Choking is different: it is quiet, and the child can’t cry or
    breathe.
  causes: >-
    A baby’s gag reflex is triggered near the front of the mouth. It moves back with practice at
    chewing.
  treatments: |-
    - Stay calm and let your baby work the food forward. Don’t reach in with a finger.
    - Seat your baby upright and stay within reach for every meal.
    - Offer food soft enough to squash between your fingers.
    - Avoid whole grapes, nuts, popcorn, hot dog rounds and hard raw pieces.
  when_to_call: |-
    - **Call 911** and start choking first aid if your child can’t cough, cry or breathe, or turns blue.
    - **Go to the ER** if coughing or wheezing continues after a choking scare.
    - **Call within a few days** if gagging happens at most meals after several weeks of practice or past the first birthday.
  sources:
    - title: 'NHS Cambridgeshire and Peterborough: Choking and gagging on food'
      url: https://www.cambspborochildrenshealth.nhs.uk/feeding-and-eating/weaning-and-introducing-solid-foods/choking-and-gagging-on-food/
