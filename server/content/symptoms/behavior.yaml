- id: fussiness
  name: Fussy or crying more
  description: Crankier than usual, but can be comforted.
  body_area: behavior
  age_bands: [0-3m, 3-12m, 1-3y]
  common_in: [0-3m, 3-12m]
  synonyms:
    [fussy, crying, cranky, irritable, crying a lot, crying more than usual, clingy, grumpy, whiny,
     unsettled, grizzly, miserable, wants to be held, whingy, fretful, hard to settle, moody, upset,
     restless, cries when put down, seems to be in pain, uncomfortable, won’t settle, screaming,
     grizzling]

- id: evening-crying
  name: Long crying spells, fine in between
  description: Often at the same time each day, with normal feeding.
  body_area: behavior
  age_bands: [0-3m, 3-12m]
  common_in: [0-3m]
  synonyms:
    [colic, colicky, cries every evening, witching hour, evening fussiness,
     crying at the same time every day, cries for hours in the evening, screams every night,
     late afternoon crying, crying jags, happy between crying spells, fussy in the evenings,
     inconsolable in the evenings, crying for hours, fine between crying spells,
     cries 3 hours a day, period of purple crying, fine during the day]

- id: inconsolable-crying
  name: Can’t be comforted for 2 hours
  description: Nonstop crying that is unlike your child’s usual crying.
  body_area: behavior
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [inconsolable, inconsolable crying, nonstop crying, won’t stop crying, can’t be soothed,
     nothing calms her, crying for hours nonstop, constant screaming, can’t console,
     continuous crying, screaming nonstop, crying for over two hours, screams when touched,
     cries more when held, doesn’t want to be touched, extremely irritable,
     nothing helps the crying]
  red_flags:
    - age_bands: [0-3m, 3-12m]
      first_action: go_to_er
      title: Crying this long needs a check now
      instruction: >-
        If nothing has calmed your baby for 2 hours, go to the ER. Check fingers and toes for a
        wrapped hair first. If you feel overwhelmed, lay your baby in the crib and take a break, and
        never shake a baby.

- id: screaming-episodes
  name: Sudden bouts of screaming in pain
  description: Severe pain that returns every 15 to 20 minutes, with quiet spells between.
  body_area: behavior
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [screaming episodes, waves of pain, screaming in pain, screams then goes quiet,
     sudden screaming fits, screaming every 15 minutes, pain comes in waves,
     screaming and pulling knees to chest, screaming with legs drawn up, intermittent screaming,
     bouts of severe crying, screaming on and off, episodes of intense crying, crying in waves,
     crying spells then goes pale, sleepy between crying episodes, sudden crying attacks,
     crying fits that come and go, tummy pain that comes in waves, doubles up screaming then stops,
     screams then calms down]
  red_flags:
    - age_bands: [0-3m, 3-12m, 1-3y]
      first_action: go_to_er
      title: Waves of severe pain need emergency care
      instruction: >-
        Go to the ER now, and give nothing to eat or drink. Severe pain that comes in waves can be a
        bowel blockage, even if your child seems fine in between.

- id: high-pitched-cry
  name: Shrill, high-pitched cry
  description: A piercing cry unlike any you have heard from your child.
  body_area: behavior
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [high pitched cry, shrill cry, piercing cry, strange cry, high pitched scream, abnormal cry,
     cat like cry, unusual cry, cry sounds different, screeching cry, cry sounds wrong,
     shrieking cry]
  red_flags:
    - age_bands: [0-3m, 3-12m, 1-3y]
      first_action: go_to_er
      title: A shrill, unusual cry needs a check now
      instruction: >-
        Go to the ER now. A cry that is much higher than usual can be a sign of infection or
        pressure around the brain.

- id: weak-cry
  name: Weak cry or moaning
  body_area: behavior
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [weak cry, feeble cry, moaning, too weak to cry, barely crying, faint cry, whimpering weakly,
     quiet cry, cry is getting weaker, soft cry, groaning, no strength to cry]
  red_flags:
    - age_bands: [0-3m, 3-12m, 1-3y]
      first_action: go_to_er
      title: A weak cry needs emergency care
      instruction: >-
        Go to the ER now. Call 911 if your child is also limp, hard to wake or breathing slowly.

- id: pulling-legs-up
  name: Pulling legs up
  body_area: behavior
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [draws knees up, knees to chest, pulls legs to tummy, scrunching up, curling up legs,
     drawing up legs, clenched fists, kicks legs when crying, tenses up when crying,
     red faced when crying, squirming, bunching up]

- id: sleepier-than-usual
  name: Sleepier than usual
  description: Sleeps more, but wakes fully and looks at you.
  body_area: behavior
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [sleepy, sleeping more, drowsy, sleeping a lot, extra naps, dozy, sleeping all day, long naps,
     sleeps through feeds, falls asleep while feeding, groggy, very sleepy, needs waking for feeds,
     somnolent, sleeping more than usual, quieter than usual]

- id: hard-to-wake
  name: Hard to wake or not responding
  description: Won’t wake fully, stay awake or look at you.
  body_area: behavior
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [hard to wake, won’t wake up, unresponsive, lethargic, lethargy, listless, can’t stay awake,
     difficult to rouse, unconscious, not responding, barely responsive, can’t wake him, out of it,
     unusually drowsy, extremely sleepy, too sleepy to feed, very sleepy and hard to wake,
     not alert, lifeless, won’t wake to feed, not waking for feeds, won’t open eyes or react,
     doesn’t react to me, can’t keep eyes open]
  red_flags:
    - age_bands: [0-3m, 3-12m, 1-3y]
      first_action: call_911
      title: A child who is hard to wake needs help now
      instruction: >-
        Call 911 now. Watch your child’s breathing, and start CPR if they don’t respond and are not
        breathing normally. Give nothing by mouth.

- id: confusion
  name: Confused or not recognizing you
  description: While fully awake.
  body_area: behavior
  age_bands: [3-12m, 1-3y]
  synonyms:
    [confused, disoriented, doesn’t recognize me, delirious, acting drunk, dazed, not making sense,
     slurred speech, hallucinating, acting strangely, seeing things, altered mental state]
  red_flags:
    - age_bands: [3-12m, 1-3y]
      first_action: call_911
      title: Confusion is an emergency
      instruction: >-
        Call 911 now. Tell them about any fall, fever, or medicine that your child could have
        reached.

- id: trouble-sleeping
  name: Trouble sleeping
  body_area: behavior
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [not sleeping, waking at night, won’t sleep, frequent night waking, fighting sleep, short naps,
     sleep regression, up all night, restless sleep, won’t nap, poor sleep, bedtime battles,
     wakes up crying, crying at night, insomnia, waking more often, can’t fall asleep, early waking,
     wakes every hour, waking a lot]

- id: night-terrors
  name: Screams while still asleep
  description: Seems terrified, doesn’t know you are there, then sleeps on.
  body_area: behavior
  age_bands: [3-12m, 1-3y]
  synonyms:
    [night terrors, sleep terrors, screaming in sleep, thrashing in sleep, screams but not awake,
     eyes open but asleep, wakes up screaming, doesn’t remember in the morning,
     inconsolable while asleep, sits up screaming at night, sleepwalking,
     doesn’t recognize me at night, confusional arousal,
     doesn’t know I’m there during the screaming, goes right back to sleep after screaming]

- id: nightmares
  name: Wakes up scared
  body_area: behavior
  age_bands: [1-3y]
  synonyms:
    [nightmares, bad dreams, scary dreams, afraid of the dark, frightened at night,
     scared to go back to sleep, talks about monsters, afraid at bedtime, wakes frightened,
     scared of bed, night fears, scared to sleep alone]

- id: tantrums
  name: Tantrums
  body_area: behavior
  age_bands: [3-12m, 1-3y]
  synonyms:
    [temper tantrums, meltdowns, throws himself on the floor, hitting, biting other kids,
     kicking and screaming, terrible twos, angry outbursts, defiant, screams when told no,
     aggressive, strops, acting out]

- id: breath-holding
  name: Holds breath when upset
  description: Cries, stops breathing for a moment, then recovers within a minute.
  body_area: behavior
  age_bands: [3-12m, 1-3y]
  synonyms:
    [breath holding, breath holding spell, holds breath when crying, holds breath during tantrum,
     cries until blue, holds breath and passes out, silent cry then faints, holds breath when angry,
     holds breath after getting hurt, turns blue during a tantrum, cries so hard she passes out,
     holds breath until blue, fainted after crying, went limp after crying hard,
     passed out during a tantrum]

- id: head-banging
  name: Head banging or rocking
  body_area: behavior
  age_bands: [3-12m, 1-3y]
  synonyms:
    [head banging, bangs head on crib, body rocking, rocks to sleep, head rolling,
     bangs head on purpose, rocks on hands and knees, bangs head on cot, hits own head,
     rhythmic movements at bedtime, headbutts the mattress, rocks back and forth]

- id: speech-delay
  name: Late to babble or talk
  body_area: behavior
  age_bands: [3-12m, 1-3y]
  synonyms:
    [not talking, speech delay, no words, not babbling, late talker, few words,
     not putting words together, language delay, hard to understand, not saying mama,
     behind in speech, only grunts and points, nonverbal, not speaking]

- id: limited-social-response
  name: Little eye contact or pointing
  description: An ongoing pattern, not a change during an illness.
  body_area: behavior
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [no eye contact, avoids eye contact, doesn’t respond to name, not pointing, doesn’t wave,
     doesn’t smile back, in his own world, not interested in other kids, no pretend play,
     poor eye contact, no gestures, plays alone, signs of autism, not smiling yet]

- id: repetitive-movements
  name: Repetitive movements or play
  body_area: behavior
  age_bands: [3-12m, 1-3y]
  synonyms:
    [hand flapping, lines up toys, spinning in circles, stimming, repeats phrases, echolalia,
     upset by change, spins wheels, rigid routines, flaps arms, sensitive to sounds,
     repetitive behavior]

- id: motor-delay
  name: Late to roll, sit or walk
  body_area: behavior
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [not walking yet, not sitting up, not crawling, not rolling over, missing milestones,
     developmental delay, late walker, not pulling to stand, behind on milestones, motor delay,
     not reaching for toys, not standing yet, always uses one hand, stiff legs, low muscle tone,
     not walking at 18 months, not sitting at 9 months, poor head control, still can’t hold head up,
     hypertonia, high muscle tone]

- id: loss-of-skills
  name: Losing skills
  description: No longer does things they had learned.
  body_area: behavior
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [lost skills, developmental regression, stopped talking, lost words, stopped babbling,
     stopped smiling, no longer sits, stopped rolling, going backwards, losing milestones,
     stopped crawling, forgot how to do things]

- id: eating-non-food
  name: Craves dirt, paper or ice
  body_area: behavior
  age_bands: [3-12m, 1-3y]
  synonyms:
    [pica, eats dirt, eats paper, craves ice, eating paint chips, chews on windowsills, eats chalk,
     eats sand, eats things that aren’t food, lead exposure, peeling paint at home, eats clay,
     lives in an old house]
