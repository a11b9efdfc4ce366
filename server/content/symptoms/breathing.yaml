- id: cough
  name: Cough
  body_area: breathing
  age_bands: [0-3m, 3-12m, 1-3y]
  common_in: [0-3m, 3-12m, 1-3y]
  synonyms:
    [coughing, dry cough, mild cough, tickly cough, hacking cough, slight cough, bad cough,
     keeps coughing, occasional cough, throat clearing, new cough, coughing a lot, little cough,
     cough for 2 days, cough for a few days, cough for a week, worsening cough, coughs now and then,
     chest cold, nonproductive cough, daytime cough, chesty cold, coughs a bit, morning cough]

- id: barking-cough
  name: Barking cough
  description: Sounds like a seal or a dog.
  body_area: breathing
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [seal cough, barky cough, croupy cough, cough sounds like a seal, cough like a dog, croup,
     honking cough, brassy cough, seal bark, harsh cough, hollow cough, barking cough at night,
     barks, barking, seal like cough, cough like a sea lion]

- id: wet-cough
  name: Wet, chesty cough
  body_area: breathing
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [wet cough, chesty cough, phlegmy cough, productive cough, coughing up mucus, rattly cough,
     junky cough, chest congestion, loose cough, deep cough, mucus in chest, phlegm, gunky cough,
     chesty, congested cough, mucusy cough]

- id: night-cough
  name: Cough at night or with play
  body_area: breathing
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [night cough, coughing at night, cough worse at night, coughs when running, cough with exercise,
     cough wakes her up, coughs when laughing, cough in cold air, nocturnal cough,
     early morning cough, coughs after playing, cough when lying down]

- id: lingering-cough
  name: Cough for more than 3 weeks
  body_area: breathing
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [cough won’t go away, chronic cough, persistent cough, cough for weeks, cough for a month,
     lingering cough, ongoing cough, always coughing, cough not getting better,
     cough keeps coming back, never ending cough, cough for three weeks, cough for two weeks]

- id: coughing-fits
  name: Long coughing fits
  description: Many coughs in a row with no breath between them.
  body_area: breathing
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [coughing fits, coughing spells, can’t stop coughing, coughs until red in the face,
     coughing attacks, violent coughing, paroxysmal cough, bouts of coughing, cough spasms,
     nonstop coughing, uncontrollable cough, turns red when coughing, coughs in long bursts,
     staccato cough, coughs until out of breath, coughs and can’t catch breath, fits of coughing,
     coughs over and over]
  red_flags:
    - age_bands: [0-3m]
      first_action: go_to_er
      title: Coughing fits at this age need emergency care
      instruction: >-
        Go to the ER now. Coughing fits at this age can be whooping cough, which can make a young
        baby stop breathing.

- id: whooping
  name: Whoop or gasp after coughing
  body_area: breathing
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [whoop, whooping cough, whooping sound, gasps after coughing, pertussis, gulps air after cough,
     crowing after cough, high pitched gasp after coughing, catches breath after coughing fit,
     whooping noise breathing in, sucks in air after coughing]
  red_flags:
    - age_bands: [0-3m]
      first_action: go_to_er
      title: Coughing fits at this age need emergency care
      instruction: >-
        Go to the ER now. Coughing fits at this age can be whooping cough, which can make a young
        baby stop breathing.

- id: vomiting-after-cough
  name: Vomits from coughing
  body_area: breathing
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [coughs until vomiting, throws up after coughing, gags from coughing, coughing till sick,
     post tussive vomiting, pukes after coughing fit, cough makes him throw up,
     vomits mucus after cough, retching after cough, sick after coughing, coughs so hard she vomits,
     spits up from coughing]

- id: sudden-cough-after-choking
  name: Cough or wheeze after choking
  description: Began suddenly while eating or playing with something small.
  body_area: breathing
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [choked and now coughing, sudden cough while eating, sudden wheeze after eating nuts,
     inhaled something, choked on a peanut, went down the wrong way, coughing since choking,
     sudden coughing while playing, aspirated food, choked earlier, choking episode,
     choked on popcorn, breathed in a small toy, wheezing on one side, sudden cough with no cold,
     started coughing out of nowhere, was eating nuts then coughed,
     gagged on food and keeps coughing, sudden coughing and wheezing, coughing fit while eating,
     gagged on food and turned red, had a toy in mouth then coughed, choked and now wheezing,
     choked while eating, choked on a toy earlier, coughing after eating nuts, sudden coughing]
  red_flags:
    - age_bands: [0-3m, 3-12m, 1-3y]
      first_action: go_to_er
      title: Something may be in the airway
      instruction: >-
        Go to the ER now, and let your child cough. Don’t reach into the mouth or give food or
        drink. Call 911 if they can’t cry, cough or breathe.

- id: wheezing
  name: Wheezing
  description: A whistle from the chest when breathing out.
  body_area: breathing
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [wheeze, wheezy, whistling breathing, whistling in chest, whistle when breathing out,
     wheezy chest, tight chest, musical breathing, purring chest, high pitched sound breathing out,
     asthma, wheezes with every cold, recurrent wheeze, expiratory wheeze, prolonged expiration,
     needs the inhaler, squeaky chest, RSV, wheezy cough, wheezing and coughing, wheezy breathing,
     whistling, whistling sound when breathing]

- id: noisy-breathing
  name: Noisy breathing
  description: Snuffly or rattly, but breathing is comfortable.
  body_area: breathing
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [rattly breathing, loud breathing, snorting, snuffly breathing, gurgly breathing,
     rattle in chest, sounds congested, raspy breathing, sounds like a pig, ruttly,
     breathing sounds funny, stertor, crackly breathing, rhonchi, crackles, rattly chest, rales,
     crepitations, snorty, rattles when breathing, grunts in sleep, noisy at night,
     grunts and snorts while sleeping, noisy breather, breathes noisily, coarse breath sounds,
     transmitted upper airway sounds]

- id: squeaky-breathing
  name: Squeaky breathing, but comfortable
  description: An on-and-off squeak since the early weeks, in a content baby.
  body_area: breathing
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [squeaky breathing, squeaks when feeding, squeaks lying on back, squeaking since birth,
     floppy voice box, laryngomalacia, squeaky noise breathing in, squeaks when excited,
     noisy breathing since birth, chirping sound, noisy breathing worse on back,
     sounds like a squeaky toy, noise is worse lying on back, noise is better on tummy,
     high pitched breathing since birth]

- id: stridor-when-upset
  name: Harsh breath in, only when crying
  description: Goes away completely once your child is calm.
  body_area: breathing
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [stridor when crying, stridor when upset, stridor only with coughing,
     noisy breathing when crying, raspy breath when upset, harsh sound when crying,
     stridor when active, mild stridor, stridor comes and goes, crowing when crying,
     rasps when running, squeak when upset]

- id: stridor
  name: Harsh breath in at rest (stridor)
  description: A new rasping or crowing noise with each breath in, even when calm.
  body_area: breathing
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [stridor, stridor at rest, harsh noise breathing in, high pitched sound breathing in,
     crowing breathing, rasping when inhaling, stridor when calm, noisy breathing in even when calm,
     high pitched noise when inhaling, harsh breathing while resting, throat sounds tight,
     stridor while sleeping, inspiratory stridor, noisy breathing in at rest,
     squeaky breathing at rest, noisy breathing when calm, harsh breathing,
     squeaks breathing in while resting, loud breathing in, raspy breathing in,
     whistling when breathing in, gasping noise breathing in]
  red_flags:
    - age_bands: [0-3m, 3-12m, 1-3y]
      first_action: call_911
      title: This sound means the airway is narrow
      instruction: >-
        Call 911 now. Hold your child upright and keep them as calm as you can, because crying
        narrows the airway more. Don’t look in the throat.

- id: fast-breathing
  name: Fast breathing
  description: >-
    When calm, over 60 breaths a minute under 6 months, 50 up to a year, or 40 after that.
  body_area: breathing
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [breathing fast, rapid breathing, breathing quickly, panting, tachypnea, quick shallow breaths,
     breathing faster than usual, high breathing rate, short quick breaths, heavy breathing,
     hyperventilating, high respiratory rate, tachypnoea, tachypneic, respiratory rate 60,
     huffing and puffing, breathing faster]
  red_flags:
    - age_bands: [0-3m]
      first_action: go_to_er
      title: Fast breathing at this age needs care now
      instruction: >-
        Go to the ER now if your calm baby keeps taking more than 60 breaths a minute. Call 911 for
        grunting, blue lips or ribs pulling in.

- id: deep-breathing
  name: Deep, heavy, sighing breaths
  description: Big breaths that keep going at rest, as if after running.
  body_area: breathing
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [deep breathing, deep fast breathing, deep rapid breaths, sighing breaths, Kussmaul breathing,
     deep heavy breathing, breathing deeply and quickly, big heaving breaths, air hunger,
     deep labored breaths, breathing like after a run, huge breaths]
  red_flags:
    - age_bands: [0-3m, 3-12m, 1-3y]
      first_action: go_to_er
      title: Deep, heavy breathing needs care now
      instruction: >-
        Go to the ER now. Tell them about any extra thirst, heavy diapers, or medicine that your
        child could have swallowed.

- id: struggling-to-breathe
  name: Trouble breathing
  description: Working hard for each breath, or too breathless to cry or feed.
  body_area: breathing
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [trouble breathing, difficulty breathing, can’t breathe, hard to breathe, gasping for air,
     short of breath, labored breathing, laboured breathing, working hard to breathe, breathless,
     respiratory distress, fighting for breath, can’t catch breath, breathing hard,
     too breathless to feed, breathing problems, leaning forward to breathe, tripod position,
     dyspnea, can’t cry or talk from breathlessness, sitting up to breathe,
     won’t lie down to breathe, gasping, breathing, struggling to breathe,
     can’t talk in full sentences, inhaler isn’t helping, albuterol not working,
     increased work of breathing, struggling for air, can’t get enough air, out of breath,
     shortness of breath, using neck muscles to breathe, accessory muscle use, can’t get air,
     fighting to breathe, too breathless to talk, straining to breathe, heaving to breathe,
     gulping for air, can only say one word at a time, severe wheezing, can’t finish a sentence,
     sucking for air, silent chest, poor air entry, panting and can’t talk, breathing is very bad,
     bad asthma attack]
  red_flags:
    - age_bands: [0-3m, 3-12m, 1-3y]
      first_action: call_911
      title: Trouble breathing is an emergency
      instruction: >-
        Call 911 now. Hold your child upright or let them choose their position, and give nothing to
        eat or drink. Start CPR if they stop responding and are not breathing normally.

- id: chest-retractions
  name: Ribs pulling in (retractions)
  description: Skin sucks in between or under the ribs, or at the neck.
  body_area: breathing
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [retractions, chest sucking in, ribs showing when breathing, skin pulling in between ribs,
     chest caving in, tugging at the neck, belly breathing hard, chest indrawing, recession,
     tracheal tug, head bobbing with breaths, seesaw breathing, stomach sucking in under ribs,
     chest pulling in, belly breathing, tummy pulling in when breathing, neck sucking in,
     ribs pull in with each breath, intercostal retractions, subcostal recession,
     sucking in under the ribs, can see ribs with each breath, chest sinks in,
     ribs sticking out when breathing, head bobbing, ribs showing, chest dips in,
     sucking in at the ribs, skin sucks in at the throat, tummy sucking in, ribs sucking in,
     tugging in under the ribs, chest heaving, using tummy to breathe,
     hollow above the collarbone when breathing, indrawing]
  red_flags:
    - age_bands: [0-3m, 3-12m, 1-3y]
      first_action: call_911
      title: Your child is working hard to breathe
      instruction: >-
        Call 911 now. Keep your child upright and calm, and don’t try to feed them while you wait.

- id: grunting-breaths
  name: Grunting with every breath
  description: A short “uh” at the end of each breath, not just when pooping or stirring.
  body_area: breathing
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [grunting breathing, grunts with each breath, grunting, grunting when breathing out,
     expiratory grunt, moans with each breath, constant grunting, uh sound with every breath,
     grunty breaths, grunting to breathe, groans on every breath, grunting noises while breathing]
  red_flags:
    - age_bands: [0-3m, 3-12m, 1-3y]
      first_action: call_911
      title: Grunting with each breath is an emergency
      instruction: >-
        Call 911 now. Steady grunting means your child is working to keep their lungs open. Hold
        them upright while you wait.

- id: nasal-flaring
  name: Nostrils flare with each breath
  body_area: breathing
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [nasal flaring, flaring nostrils, nostrils widen, nose flaring, wide nostrils when breathing,
     nostrils opening wide, nostrils moving, nose spreads with breaths, flared nose,
     nostrils pumping, alar flaring, nostrils flapping]
  red_flags:
    - age_bands: [0-3m]
      first_action: go_to_er
      title: Flaring nostrils at this age need emergency care
      instruction: >-
        Go to the ER now. Nostrils that flare with each breath mean your baby is working to get
        enough air.

- id: breathing-pauses
  name: Stops breathing or long pauses (apnea)
  description: A pause of 20 seconds, or any pause with limpness or a change of color.
  body_area: breathing
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [stopped breathing, not breathing, apnea, apnoea, long pauses in breathing, pauses in breathing,
     stopped breathing and went limp, stops breathing after coughing, slow breathing,
     barely breathing, shallow slow breaths, forgets to breathe, no breath for 20 seconds, BRUE,
     quit breathing, long gaps between breaths, apneic episode, had to rub her to make her breathe,
     holds breath for a long time in sleep, breathing stops and starts,
     stopped breathing for a while, no pulse, no heartbeat, needed CPR, needed rescue breaths]
  red_flags:
    - age_bands: [0-3m, 3-12m, 1-3y]
      first_action: call_911
      title: A pause in breathing is an emergency
      instruction: >-
        Call 911 now, even if breathing has started again. Start CPR if your child doesn’t respond
        and is not breathing normally.

- id: periodic-breathing
  name: Uneven breathing in sleep
  description: Quick breaths, then a rest of under 10 seconds, with normal color.
  body_area: breathing
  age_bands: [0-3m, 3-12m]
  synonyms:
    [periodic breathing, irregular breathing while asleep, breathes fast then slow,
     short pauses then catches up, pauses for a few seconds, brief pauses while sleeping,
     breathing speeds up and slows down, uneven breathing, five second pauses, breathing in bursts,
     stop start breathing pattern, erratic sleep breathing]

- id: blue-lips
  name: Blue or gray lips, tongue or face
  description: On darker skin, check the gums and tongue.
  body_area: breathing
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [blue lips, turning blue, blue face, purple lips, blue tongue, cyanosis, gray lips, grey lips,
     went blue, dusky lips, bluish skin, blue around the mouth, turns blue when coughing,
     turns blue when feeding, face went purple, blue spells, turns blue when crying,
     blue spells with crying or feeding, cyanotic, perioral cyanosis, went blue and limp,
     going blue, goes purple when coughing, lips turned blue, color changed to blue, dusky,
     lips and fingers are blue, hands feet and lips are blue]
  red_flags:
    - age_bands: [0-3m, 3-12m, 1-3y]
      first_action: call_911
      title: Blue lips or face is an emergency
      instruction: >-
        Call 911 now. Your child may not be getting enough oxygen. Start CPR if they don’t respond
        and are not breathing normally.

- id: choking
  name: Choking
  description: Can’t cry, cough or make a sound.
  body_area: breathing
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [choking right now, something stuck in throat, can’t cough or cry, airway blocked,
     choking on food, choking on a toy, can’t make a sound, silent and can’t breathe,
     choking on a grape, food stuck in windpipe, clutching throat, needs Heimlich, gagging on a toy,
     toy stuck in throat, gagging and can’t breathe, needed back blows]
  red_flags:
    - age_bands: [0-3m, 3-12m, 1-3y]
      first_action: call_911
      title: 'Choking: call 911 and start first aid'
      instruction: >-
        Call 911 on speaker. Under 1 year, repeat 5 back blows and 5 chest thrusts; over 1 year,
        repeat 5 back blows and 5 abdominal thrusts. Start CPR if your child stops responding.

- id: snoring
  name: Snoring
  body_area: breathing
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [snores, loud snoring, snores every night, noisy sleeper, snores like an adult,
     heavy breathing in sleep, snorts in sleep, noisy breathing at night, snoring during naps,
     loud breathing asleep, habitual snoring, sawing logs]

- id: gasping-in-sleep
  name: Snores with gasps or short pauses
  description: Snoring stops for a few seconds, then restarts with a snort.
  body_area: breathing
  age_bands: [3-12m, 1-3y]
  synonyms:
    [sleep apnea, sleep apnoea, gasps in sleep, pauses between snores, snorts awake,
     choking sounds in sleep, snoring then silence, pauses in breathing while snoring,
     gasping at night, catches breath in sleep, breathing pauses during sleep,
     sleeps with neck stretched back, snores and gasps, stops breathing while snoring]

- id: mouth-breathing
  name: Breathes through the mouth
  body_area: breathing
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [mouth breathing, mouth always open, sleeps with mouth open, mouth breather, nasal voice,
     open mouth posture, big adenoids, talks through nose, never closes mouth, jaw hangs open,
     enlarged adenoids, sounds blocked when talking]

- id: low-oxygen
  name: Low oxygen reading
  body_area: breathing
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [oxygen is low, low oxygen saturation, hypoxia, hypoxemia, pulse ox is low, oxygen dropping,
     desaturation, low SpO2, low O2, oxygen]
  red_flags:
    - age_bands: [0-3m, 3-12m, 1-3y]
      first_action: call_911
      title: Low oxygen needs emergency care now
      instruction: >-
        Call 911. Keep your child upright and calm, and give nothing to eat or drink.

- id: chest-pain
  name: Chest pain
  body_area: breathing
  age_bands: [1-3y]
  synonyms:
    [chest hurts, sore chest, hurts to breathe, chest hurts when coughing, holding chest,
     pleuritic pain, says heart hurts]
