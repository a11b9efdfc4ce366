- id: fussiness
  name: Fussy, irritable or crying more
  description: Crankier than usual, but can be comforted.
  body_area: behavior
  age_bands: [0-3m, 3-12m, 1-3y]
  common_in: [0-3m, 3-12m]
  synonyms:
    [fussy, crying, cranky, irritable, crying a lot, crying more than usual, clingy, grumpy, whiny,
     unsettled, grizzly, miserable, wants to be held, whingy, fretful, hard to settle, moody, upset,
     restless, cries when put down, seems to be in pain, uncomfortable, won’t settle, screaming,
     grizzling, agitated, irritability, cries more, needy, tearful, won’t be put down,
     crying all day, cries all the time, in a bad mood, fusses at diaper changes, a bit grumpy,
     cried then settled, calms when held, can be soothed, crying at night and day, irritated,
     consolable crying, cried for a minute, cried for a few minutes, crying for 20 minutes]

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
     cries 3 hours a day, period of purple crying, crying spells in the evening,
     cries at the same time each night, paroxysms of crying, screams every evening,
     cries after dinner time, crying peaks in the evening, evening screaming, cries all evening,
     content between spells]

- id: inconsolable-crying
  name: Inconsolable crying for 2 hours
  description: Nonstop crying that is unlike your child’s usual crying.
  body_area: behavior
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [inconsolable, inconsolable crying, nonstop crying, won’t stop crying, can’t be soothed,
     nothing calms her, crying for hours nonstop, constant screaming, can’t console,
     continuous crying, screaming nonstop, crying for over two hours, screams when touched,
     cries more when held, doesn’t want to be touched, extremely irritable,
     nothing helps the crying, can’t be comforted for 2 hours, crying for 3 hours straight,
     cries when picked up, irritable when handled, hysterical crying, can’t calm him down,
     won’t stop screaming, won’t calm down, screaming for hours, nothing soothes him,
     can’t settle her at all, unconsolable, screams when moved]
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
     screams then calms down, intermittent inconsolable crying, episodic abdominal pain,
     screaming spells, screaming fits, cries in bursts, screams in bursts, fits of screaming,
     crying comes and goes, sudden screaming, screams and draws legs up, screams and goes pale,
     cramps come every 20 minutes, sudden severe crying, paroxysmal abdominal pain]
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
     shrieking cry, shrill scream, weird cry, squealing cry]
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
     quiet cry, cry is getting weaker, soft cry, groaning, no strength to cry, whimpering,
     pitiful cry, cry like a kitten]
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
     drawing up legs, clenched fists, kicks legs when crying, tenses up when crying, squirming,
     bunching up, squirmy, pulling legs to chest, knees up when crying, red faced crying,
     tight fists, knees to tummy, curls into a ball, grunts and squirms, balled up fists,
     grunts and squirms at night]

- id: sleepier-than-usual
  name: More sleepy or drowsy than usual
  description: Sleeps more, but wakes fully and looks at you.
  body_area: behavior
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [sleepy, sleeping more, drowsy, sleeping a lot, extra naps, dozy, sleeping all day, long naps,
     sleeps through feeds, falls asleep while feeding, groggy, needs waking for feeds, somnolent,
     sleeping more than usual, quieter than usual, sleepy afterward, extra sleepy,
     sleepier than usual, sleeping too much]

- id: hard-to-wake
  name: Lethargic, hard to wake or unresponsive
  description: Won’t wake fully, stay awake or look at you.
  body_area: behavior
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [hard to wake, won’t wake up, unresponsive, lethargic, lethargy, listless, can’t stay awake,
     difficult to rouse, unconscious, not responding, barely responsive, can’t wake him, out of it,
     unusually drowsy, extremely sleepy, too sleepy to feed, very sleepy and hard to wake,
     not alert, lifeless, won’t wake to feed, not waking for feeds, won’t open eyes or react,
     doesn’t react to me, can’t keep eyes open, very sleepy, very drowsy, hard to keep awake,
     won’t wake to eat, obtunded, reduced level of consciousness, not interacting,
     glassy eyed and not reacting, stupor, won’t stay awake, limp and unresponsive,
     just lies there and stares, can’t get her to wake, not with it, very lethargic,
     keeps drifting off, keeps falling asleep and won’t stay up, only wakes for a moment,
     won’t come round, comatose, can’t get him to open his eyes, won’t come to,
     eyes open but not responding]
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
     slurred speech, hallucinating, acting strangely, seeing things, altered mental state,
     doesn’t know where he is, talking nonsense, acting intoxicated, encephalopathic]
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
     wakes every hour, waking a lot, up every hour, disturbed sleep, won’t sleep through the night,
     wakes every two hours, won’t stay in bed, only sleeps when held, tossing and turning,
     wakes many times a night, waking repeatedly]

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
     doesn’t know I’m there during the screaming, goes right back to sleep after screaming,
     thrashing at night, screams at night with eyes open, can’t be woken from screaming,
     doesn’t respond during the screaming, no memory of it, doesn’t see me, looks right through me]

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
     aggressive, strops, acting out, hitting and biting, throws things when angry,
     screams when she doesn’t get her way, throwing a fit, rage, rolls on the floor screaming,
     threw a fit]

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
     passed out during a tantrum, goes blue when crying hard, comes round quickly,
     cries then stops breathing, faints when upset]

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
     behind in speech, only grunts and points, nonverbal, not speaking, only says a few words,
     no sentences, unclear speech]

- id: limited-social-response
  name: Little eye contact or pointing
  description: An ongoing pattern, not a change during an illness.
  body_area: behavior
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [no eye contact, avoids eye contact, doesn’t respond to name, not pointing, doesn’t wave,
     doesn’t smile back, in his own world, not interested in other kids, no pretend play,
     poor eye contact, no gestures, plays alone, signs of autism, not smiling yet,
     doesn’t look at me, doesn’t point, ignores his name, doesn’t show me things, doesn’t copy me,
     not interested in people, poor joint attention, little social interest]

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
     not reaching for toys, not standing yet, low muscle tone, not walking at 18 months,
     not sitting at 9 months, poor head control, still can’t hold head up, can’t sit up yet,
     head lag, not cruising, floppy since birth, can’t sit alone, slow to develop]

- id: loss-of-skills
  name: Losing skills
  description: No longer does things they had learned.
  body_area: behavior
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [lost skills, developmental regression, stopped talking, lost words, stopped babbling,
     stopped smiling, no longer sits, stopped rolling, going backwards, losing milestones,
     stopped crawling, forgot how to do things, lost milestones, no longer smiles, used to talk]

- id: eating-non-food
  name: Craves dirt, paper or ice
  body_area: behavior
  age_bands: [3-12m, 1-3y]
  synonyms:
    [pica, eats dirt, eats paper, craves ice, eating paint chips, chews on windowsills, eats chalk,
     eats sand, eats things that aren’t food, lead exposure, peeling paint at home, eats clay,
     lives in an old house, ate a crayon, eats playdough]

- id: separation-distress
  name: Cries when you leave
  body_area: behavior
  age_bands: [3-12m, 1-3y]
  synonyms:
    [separation anxiety, cries when I leave the room, cries at drop off, stranger anxiety,
     afraid of strangers, won’t go to anyone else, panics when out of sight]

- id: stuttering
  name: Stuttering
  body_area: behavior
  age_bands: [1-3y]
  synonyms: [stammering, repeats sounds, gets stuck on words, repeats syllables, disfluency]
