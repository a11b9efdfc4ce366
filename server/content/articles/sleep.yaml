- id: safe-sleep
  title: Safe sleep, every nap and every night
  summary: >-
    On the back, on a firm flat mattress, in an empty crib. Here is how to keep to that when you are
    exhausted.
  cover: crib
  tags: [sleep, safety]
  position: 5
  keywords:
    [SIDS, crib safety, co-sleeping, bed sharing, swaddle, back to sleep, rolling over, sleep sack,
     bassinet]
  conditions: [night-waking, infant-reflux, flat-head, brue, periodic-breathing]
  body: |-
    A few habits greatly lower the risk of suffocation and sudden infant death syndrome (SIDS). Keep
    them up until the first birthday, and teach them to everyone who looks after your baby.

    ## Every sleep

    - **Lay your baby on their back.** The side isn’t safe, because it is easy to tip onto the
      tummy. This holds for babies who spit up, too.
    - **Use a firm, flat mattress** in a crib, bassinet or play yard, with only a fitted sheet.
    - **Leave the crib empty.** That means no blanket, pillow, bumper, toy, wedge or lounger.
    - **Share your room, not your bed,** for at least the first 6 months.
    - **Dress lightly.** One layer more than you wear is enough. Use a sleep sack that isn’t
      weighted, and no hat indoors.

    ## Plan for the 3 a.m. feed

    Falling asleep with a baby on a sofa or armchair is especially dangerous. If you might doze off,
    feed in your bed with the pillows and covers pushed well away, and set a phone alarm. Move your
    baby back to the crib as soon as you wake.

    Ask someone else to take over if you have had alcohol, cannabis or a medicine that makes you
    drowsy.

    ## Swaddles, rolling and car seats

    Stop swaddling at the first attempt to roll, which can come as early as 2 months. Once your baby
    rolls both ways without help, keep starting them on their back, but you needn’t turn them over
    again.

    A nap in the car seat during a drive is fine. When you arrive, move your baby to a flat bed. Do
    the same after they nod off in a swing, bouncer or stroller.

    ## What else helps

    Breastfeeding, a pacifier at bedtime, routine vaccines and a smoke-free home are each linked to
    a lower risk. Monitors that track breathing or oxygen at home have not been shown to prevent
    SIDS.

    > **Call [911](tel:911)** if your baby is limp, blue or gray, isn’t breathing, or won’t wake.
    > The dispatcher will talk you through CPR.
  sources:
    - title: AAP safe sleep recommendations (Safe Sleep Missouri)
      url: https://safesleep.mo.gov/american-academy-of-pediatrics-recommendations/
    - title: Back to Sleep, Tummy to Play (American Academy of Pediatrics)
      url: https://www.healthychildren.org/English/ages-stages/baby/sleep/Pages/Back-to-Sleep-Tummy-to-Play.aspx

- id: how-much-sleep
  title: How much sleep is normal?
  summary: >-
    What to expect from birth to age 3, and the small routines that make nights easier.
  cover: moon
  tags: [sleep, development]
  keywords:
    [naps, toddler, bedtime routine, sleep schedule, sleep regression, won’t sleep, night waking,
     melatonin]
  conditions: [night-waking, night-terrors, nightmares, sleep-apnea]
  body: |-
    Healthy children differ by several hours a day. A child who wakes up cheerful, feeds well and is
    growing is probably getting enough.

    ## Hours in a day, naps included

    - **Under 4 months:** often 14 to 17, in short stretches around the clock. The range is so wide
      that sleep doctors set no target.
    - **4 to 12 months:** 12 to 16. Three or four naps usually become two.
    - **1 and 2 years:** 11 to 14. Most toddlers move to one nap by about 18 months.
    - **3 years:** 10 to 13, with or without a nap.

    ## In the first months

    Newborns have no body clock yet, and they need to eat at night. Until your baby is back to birth
    weight and gaining steadily, wake them to feed at least every 3 hours.

    You can teach the difference between day and night. Keep daytime bright and chatty. At night,
    use a dim light, speak softly, and put your baby straight back in the crib, on their back.

    ## From about 4 months

    1. Pick a bedtime and a waking time, and keep close to them on weekends.
    2. Do the same few calm things each night, such as a feed, a wash, a book and a song. Twenty
       minutes is plenty.
    3. Put your baby down sleepy but still awake.
    4. When they stir, wait a moment before going in. Babies often grumble between sleep cycles and
       then settle.

    ## When sleep falls apart again

    Illness, travel, a new skill and fear of being apart from you can all bring back night waking.
    Give comfort, keep the routine, and expect it to pass in a week or two. For toddlers, turn off
    screens an hour before bed and offer small choices, such as which pajamas to wear.

    Cereal in a bottle doesn’t fix sleep and can cause choking. Never use an allergy or cold
    medicine to make a child sleepy, and don’t give melatonin unless the doctor advises it.

    > **Call the doctor** about snoring on most nights, or gasps and pauses in sleep. **Call
    > [911](tel:911)** if your child is limp or you can’t wake them.
  sources:
    - title: Recommended amount of sleep for healthy children (American Academy of Sleep Medicine)
      url: https://jcsm.aasm.org/doi/10.5664/jcsm.6288

- id: sleep-training-research
  title: Does sleep training work, and is it safe?
  summary: >-
    A trial of two common methods found quicker settling and no sign of harm a year later. It was
    small, and the choice is yours.
  cover: clock
  tags: [research, sleep]
  keywords:
    [cry it out, Ferber, controlled crying, bedtime fading, self soothing, sleep through the night]
  conditions: [night-waking]
  body: |-
    Sleep training means helping a baby learn to fall asleep with less help. Many parents want the
    rest, but worry that the crying does damage.

    ## What was studied

    Australian researchers took 43 babies aged 6 to 16 months and placed them in three groups by
    chance.

    - **Timed checks.** Parents put the baby down awake, left, and came back briefly after waits
      that grew longer.
    - **Bedtime fading.** Parents moved bedtime later, toward the time when the baby really fell
      asleep, and then eased it earlier.
    - **Information only.** Parents learned about baby sleep and were given no plan.

    ## What they found

    Babies fell asleep faster with both methods. With timed checks, they also woke less often and
    spent less of the night awake.

    The stress hormone cortisol, measured in the babies’ saliva during the day, did not go up. A
    year later, the three groups showed no clear differences in behavior, emotional problems or
    attachment to their parents.

    ## What we still don’t know

    With only 14 or 15 babies in each group, the trial could have missed a small or rare effect.
    Parents knew which method they were using, and part of the evidence came from their own diaries.
    Stress wasn’t measured during the crying itself. The results say nothing about babies under 6
    months, who should be fed and comforted when they wake.

    ## What it means for you

    Sleep training is an option, not a duty. If your nights work for your family, nothing needs
    fixing.

    If you want to try, first ask the doctor whether your baby still needs night feeds. Choose a
    quiet week without illness or travel, agree on one method with the other caregivers, and give it
    a week or two. Bedtime fading may suit you better if you don’t want to leave your baby crying.
    The crib stays empty and your baby starts on their back, as always.

    > **Stop and check** if the cry sounds different, or your baby vomits or feels hot. Talk to the
    > doctor about snoring or slow weight gain.
  sources:
    - title: Behavioral interventions for infant sleep problems, a randomized controlled trial (Flinders University)
      url: https://researchnow.flinders.edu.au/en/publications/behavioral-interventions-for-infant-sleep-problems-a-randomized-c
