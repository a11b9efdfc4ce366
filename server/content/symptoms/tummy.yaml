- id: spitting-up
  name: Spitting up
  description: Milk dribbles out easily, without effort.
  body_area: tummy
  age_bands: [0-3m, 3-12m, 1-3y]
  common_in: [0-3m]
  synonyms:
    [spit up, spits up after feeds, posseting, reflux, brings up milk, happy spitter, regurgitation,
     wet burps, spilling, milk comes back up, spitty, curdled milk, small spit ups,
     spits up but seems happy, spitting up a lot, dribbles milk after feeds,
     milk dribbles out after feeding, effortless spit up, spitting, milk comes up]

- id: vomiting
  name: Vomiting
  body_area: tummy
  age_bands: [0-3m, 3-12m, 1-3y]
  common_in: [3-12m, 1-3y]
  synonyms:
    [throwing up, threw up, puking, being sick, vomit, barfing, emesis, spewing, upchucking,
     sick to stomach, nausea, retching, dry heaving, vomited once, queasy, stomach bug,
     vomiting after eating, throws up after feeds, feels sick, vomited after a meal,
     vomiting since yesterday, sick in the night, sicky, vomits, nauseous, nauseated, hurling,
     bringing up food, was sick, sick twice, vomiting and diarrhea, threw up a few times,
     keeps heaving, throwing up a little]

- id: repeated-vomiting
  name: Can’t keep fluids down
  description: Vomits everything, or has kept vomiting for 8 hours.
  body_area: tummy
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [can’t keep anything down, keeps vomiting, vomiting everything, repeated vomiting,
     nonstop vomiting, throwing up all day, persistent vomiting, won’t stop throwing up,
     vomiting every feed, constant vomiting, vomited many times, vomiting all night,
     throws up every sip, vomiting for days, severe vomiting, sick over and over,
     vomiting for more than 24 hours, intractable vomiting, can’t keep water down]
  red_flags:
    - age_bands: [0-3m]
      first_action: go_to_er
      title: Losing fluid at this age needs emergency care
      instruction: >-
        Go to the ER now. A young baby who is losing fluid can become seriously dehydrated within
        hours.

- id: forceful-vomiting
  name: Forceful, projectile vomiting
  description: Shoots out, feed after feed.
  body_area: tummy
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [projectile vomiting, forceful vomiting, vomit shoots out, vomits across the room,
     projectile after every feed, explosive vomiting, violent vomiting, vomit like a fountain,
     projectile spit up, shooting milk, throws up with force, vomit sprays, vomit flies out,
     vomit goes several feet]
  red_flags:
    - age_bands: [0-3m]
      first_action: go_to_er
      title: Repeated forceful vomiting needs care now
      instruction: >-
        Go to the ER now if it has happened more than once. The stomach outlet may be blocked, and
        young babies dry out quickly.

- id: green-vomit
  name: Green vomit
  description: Green like grass or spinach.
  body_area: tummy
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [throwing up green, bile vomit, bilious vomiting, vomiting bile, green spit up,
     bright green vomit, dark green vomit, green puke, green sick, yellow green vomit,
     lime colored vomit, greenish fluid from stomach]
  red_flags:
    - age_bands: [0-3m, 3-12m, 1-3y]
      first_action: go_to_er
      title: Green vomit is an emergency
      instruction: >-
        Go to the ER now, even if your child seems comfortable. Give nothing to eat or drink. Green
        vomit can mean a blocked or twisted bowel.

- id: bloody-vomit
  name: Blood in vomit
  description: Red, or brown like coffee grounds.
  body_area: tummy
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [vomiting blood, throwing up blood, bloody vomit, coffee ground vomit, blood in spit up,
     red vomit, hematemesis, brown vomit, blood in sick, puking blood, coughing up blood,
     clots in vomit, hemoptysis]
  red_flags:
    - age_bands: [0-3m, 3-12m, 1-3y]
      first_action: go_to_er
      title: Blood in vomit needs care now
      instruction: >-
        Go to the ER now, and bring a photo or the stained cloth. Call 911 if there is a lot of
        blood or your child is pale or limp.

- id: morning-vomiting
  name: Vomits on waking, day after day
  body_area: tummy
  age_bands: [3-12m, 1-3y]
  synonyms:
    [morning vomiting, throws up every morning, vomits first thing, wakes up vomiting daily,
     early morning vomiting, sick every morning, vomits before breakfast, vomiting on waking,
     morning headache and vomiting, vomiting for weeks without diarrhea, throwing up most mornings]

- id: diarrhea
  name: Diarrhea
  body_area: tummy
  age_bands: [0-3m, 3-12m, 1-3y]
  common_in: [3-12m, 1-3y]
  synonyms:
    [diarrhoea, loose stools, watery poop, runny poop, the runs, runny poo, loose poop,
     watery stools, liquid poop, explosive poop, blowouts, pooping a lot, watery diarrhea, squits,
     frequent stools, mushy stools, diarrhea for 2 days, diarrhea for a few days, the trots,
     runny nappies, loose bowels, poop like water, sloppy poop]

- id: frequent-watery-diarrhea
  name: Very frequent watery diarrhea
  description: Eight or more watery stools in a day.
  body_area: tummy
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [severe diarrhea, diarrhea every hour, nonstop diarrhea, constant diarrhea, ten watery diapers,
     diarrhea 10 times a day, profuse diarrhea, pouring out like water, diarrhea won’t stop,
     diarrhea in every diaper, diarrhea all day, heavy diarrhea, lots of watery poops,
     watery poop over and over]

- id: lingering-diarrhea
  name: Loose stools for over 2 weeks
  body_area: tummy
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [chronic diarrhea, diarrhea for weeks, ongoing loose stools, persistent diarrhea,
     diarrhea for a month, always has loose poop, undigested food in poop,
     diarrhea keeps coming back, diarrhea after juice, never has a solid poop,
     loose stools for weeks, runny poop for months, bits of food in poop, drinks a lot of juice,
     mushy poop for months, loose poop every day]

- id: bloody-diarrhea
  name: Bloody diarrhea
  body_area: tummy
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [blood in diarrhea, diarrhea with blood, bloody loose stools, dysentery, bloody watery poop,
     diarrhea with blood and mucus, bloody diarrhoea, red diarrhea, runny poop with blood,
     blood mixed in loose stool, recent bloody diarrhea, E. coli]
  red_flags:
    - age_bands: [0-3m]
      first_action: go_to_er
      title: Losing fluid at this age needs emergency care
      instruction: >-
        Go to the ER now. A young baby who is losing fluid can become seriously dehydrated within
        hours.

- id: blood-streaked-stool
  name: Streaks or specks of blood in poop
  body_area: tummy
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [blood in stool, blood in poop, bloody stool, blood in poo, blood when wiping,
     specks of blood in diaper, streak of blood on hard poop, bright red blood on stool,
     flecks of blood, bloody poop, blood in nappy, red streaks in poop, blood on the wipe,
     red specks in poop, red specks in diaper, mucus and specks of blood in poop,
     blood streaked mucousy stools, blood in diaper, red in poop]

- id: jelly-stool
  name: Dark red, jelly-like poop
  body_area: tummy
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [currant jelly stool, red jelly poop, jelly like stool, poop looks like jam,
     redcurrant jelly poo, bloody jelly in diaper, raspberry jam stool, dark red slimy poop,
     maroon mucus stool, cranberry sauce poop, red gel in diaper, jelly with blood and mucus]
  red_flags:
    - age_bands: [0-3m, 3-12m, 1-3y]
      first_action: go_to_er
      title: Jelly-like red poop is an emergency
      instruction: >-
        Go to the ER now and bring the diaper. Give nothing to eat or drink. Part of the bowel may
        have folded into itself.

- id: heavy-rectal-bleeding
  name: A lot of blood in poop or the diaper
  body_area: tummy
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [diaper full of blood, large amount of blood in stool, rectal bleeding, blood clots in poop,
     pooping blood, maroon stool, passing blood, bleeding from the bottom,
     painless heavy bleeding in diaper, toilet full of blood, hematochezia, brick red stool]
  red_flags:
    - age_bands: [0-3m, 3-12m, 1-3y]
      first_action: go_to_er
      title: This much blood needs emergency care
      instruction: >-
        Go to the ER now and bring the diaper or a photo. Call 911 if your child is pale, limp or
        very sleepy.

- id: black-stool
  name: Black, tarry poop
  description: After the first few days of life.
  body_area: tummy
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [black stool, black poop, tarry stool, melena, black poo, poop like tar, sticky black stool,
     jet black poop, coffee grounds in diaper, very dark stool, black diarrhea,
     black specks in poop]

- id: mucus-in-stool
  name: Mucus in poop
  body_area: tummy
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [mucus in stool, slimy poop, mucousy poop, stringy poop, snotty poop, slime in diaper,
     mucus in poo, gooey stool, mucoid stool, green slimy stool, phlegm in poop, mucus in nappy]

- id: pale-stool
  name: White, gray or very pale poop
  body_area: tummy
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [pale stool, white poop, clay colored stool, gray poop, grey poo, chalky poop,
     putty colored poop, acholic stool, cream colored poop, pale poo, light colored stool,
     beige poop, colorless stool, pale yellow poop]

- id: green-stool
  name: Green or odd-colored poop
  body_area: tummy
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [green poop, green stool, green poo, orange poop, yellow seedy poop, poop changed color,
     dark green poop, frothy green poop, blue poop, mustard poop, weird colored poop,
     red poop after beets]

- id: greasy-stool
  name: Greasy, foul-smelling poop
  body_area: tummy
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [greasy stool, oily poop, foul smelling stool, floating poop, bulky stools, fatty stool,
     steatorrhea, very smelly poop, stinky poo, frothy smelly stool, oil in diaper,
     pale bulky smelly stools, greasy smelly diarrhea]

- id: constipation
  name: Constipation
  description: Hard poop, or fewer poops than usual.
  body_area: tummy
  age_bands: [0-3m, 3-12m, 1-3y]
  common_in: [1-3y]
  synonyms:
    [constipated, hard poop, not pooping, hard stools, pellet poop, hasn’t pooped in days,
     rabbit droppings, can’t poop, backed up, infrequent stools, no bowel movement, hard poo,
     dry stools, pebbles in diaper, large hard stool, no poop for 2 days, no poop for 4 days,
     no poop for a week, poops only once a week, poop won’t come out, poop like little balls,
     pebbly poop, hard poop since starting solids, firm stool, trouble pooping,
     poops every few days, difficulty passing hard stools, goes every 3 or 4 days]

- id: painful-stools
  name: Pain when pooping
  body_area: tummy
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [cries when pooping, painful bowel movements, hurts to poop, screams when pooping,
     straining to poop, straining, painful poo, struggles to poop, pushing hard to poop,
     pain passing stool, says poop hurts, dyschezia with hard stool, pushes hard, strains hard,
     grunts and strains over hard poop, grunts and pushes to poop]

- id: straining-soft-stool
  name: Strains, but the poop is soft
  body_area: tummy
  age_bands: [0-3m, 3-12m]
  synonyms:
    [grunts when pooping, red face when pooping, strains then passes soft stool,
     grunting baby syndrome, infant dyschezia, cries before a soft poop, grunting and straining,
     pushes but poop is soft, turns red and grunts, soft stool after straining,
     strains for ten minutes, soft poop, goes red and pushes, strains and goes purple to poop,
     grunts to go, grunts to poop]

- id: stool-withholding
  name: Holds poop in
  body_area: tummy
  age_bands: [3-12m, 1-3y]
  synonyms:
    [withholding poop, afraid to poop, refuses to poop, hides to poop, crosses legs to hold it,
     won’t poop on the potty, clenches bottom, stool holding, poop smears in underwear, soiling,
     stiffens to avoid pooping, encopresis, retentive posturing]

- id: no-first-stool
  name: No poop in the first 2 days of life
  body_area: tummy
  age_bands: [0-3m]
  synonyms:
    [no meconium, hasn’t pooped since birth, delayed meconium, no first poop, didn’t pass meconium,
     late first stool, no stool in first 48 hours, no dirty diaper since birth, no poo since born,
     first poop was late, newborn has not had a bowel movement yet]

- id: gas
  name: Gas
  body_area: tummy
  age_bands: [0-3m, 3-12m, 1-3y]
  common_in: [0-3m]
  synonyms:
    [gassy, farting, wind, trapped wind, passing gas, windy, flatulence, burping a lot, gas pains,
     tooting, gurgling tummy, hard to burp, rumbling stomach, flatus]

- id: bloating
  name: Bloated or swollen belly
  description: Rounder than usual, but still soft.
  body_area: tummy
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [bloated, bloating, swollen belly, big belly, distended tummy, pot belly, puffy tummy,
     belly sticks out, swollen tummy, full looking stomach, abdominal distension, round belly]

- id: hard-swollen-belly
  name: Hard, swollen, tender belly
  description: Stays tight even when your child is calm.
  body_area: tummy
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [hard belly, rigid abdomen, hard swollen tummy, belly tight like a drum, tense belly,
     rock hard stomach, firm distended belly, swollen and painful belly, shiny tight belly,
     very swollen hard abdomen, discolored belly, hard bloated stomach, peritonism]
  red_flags:
    - age_bands: [0-3m, 3-12m, 1-3y]
      first_action: go_to_er
      title: A hard, swollen belly needs care now
      instruction: >-
        Go to the ER now. Give nothing to eat or drink, and no laxative or enema. The bowel may be
        blocked.

- id: tummy-pain
  name: Tummy ache or belly pain
  body_area: tummy
  age_bands: [0-3m, 3-12m, 1-3y]
  common_in: [1-3y]
  synonyms:
    [stomach ache, belly pain, tummy hurts, abdominal pain, stomach pain, sore tummy, bellyache,
     stomach cramps, holding tummy, upset stomach, tummy pain, stomachache, cramping,
     points to belly, tummy ache after eating, mild tummy ache, tummy ache, colicky tummy pain,
     suprapubic pain, flank pain]

- id: severe-tummy-pain
  name: Severe or worsening belly pain
  description: Doubled over, won’t move, or won’t let you touch the belly.
  body_area: tummy
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [severe stomach pain, severe abdominal pain, doubled over, belly pain getting worse,
     pain in lower right belly, won’t let me touch tummy, belly tender to touch, walks bent over,
     screams when belly is pressed, constant belly pain, right side pain, terrible tummy pain,
     guarding belly, appendicitis, right lower quadrant pain, pain moved to the right side,
     rebound tenderness, hurts to jump, tummy hurts too much to move, bad tummy pain,
     won’t straighten up, hunched over, belly hurts when walking, right iliac fossa pain,
     pain migrating to the right, guarding, McBurney’s point tenderness]
  red_flags:
    - age_bands: [0-3m, 3-12m, 1-3y]
      first_action: go_to_er
      title: Severe belly pain needs care now
      instruction: >-
        Go to the ER now. Give nothing to eat or drink on the way, in case your child needs surgery.

- id: belly-lump
  name: Firm lump inside the belly
  body_area: tummy
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [lump in belly, abdominal mass, mass in tummy, hard lump in stomach, one side of belly bigger,
     felt a lump at bath time, lump under ribs, lump in side, firm swelling in abdomen, flank mass,
     enlarged spleen, lopsided belly, sausage shaped mass, hepatosplenomegaly]

- id: belly-button-bulge
  name: Soft bulge at the belly button
  body_area: tummy
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [belly button sticks out, umbilical hernia, outie, belly button pops out when crying,
     navel bulge, lump at belly button, protruding navel, tummy button bulge, belly button bulges,
     squishy belly button, swelling at navel, bulge at umbilicus, squishy bulge goes back in]

- id: itchy-bottom
  name: Itchy bottom
  body_area: tummy
  age_bands: [3-12m, 1-3y]
  synonyms:
    [scratching bottom, itchy bum, itchy anus, itchy butt, anal itching, itchy bottom at night,
     digging at bottom, scratching butt at night, rubbing bottom, hands down diaper scratching,
     says bum itches, perianal itching]

- id: worms-in-stool
  name: Worms in poop or on the bottom
  body_area: tummy
  age_bands: [3-12m, 1-3y]
  synonyms:
    [worms, pinworms, threadworms, white threads in poop, tiny white worms, worms in diaper,
     worms around anus, wriggling in stool, worms in poo, parasites in stool, moving threads,
     worm in nappy, threads moving around anus]

- id: anal-tear
  name: Small tear at the anus
  body_area: tummy
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [anal fissure, crack near anus, tear on bottom, cut on anus, split skin at anus,
     skin tag on anus, torn bum, tiny cut by butthole, fissure, rectal tear,
     sore crack after hard poop, slit at back passage]

- id: rectal-bulge
  name: Red tissue bulging from the anus
  body_area: tummy
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [rectal prolapse, something sticking out of bottom, red lump from anus, rectum coming out,
     bulge after pooping, pink tissue from bum, hemorrhoid, piles, bottom turned inside out,
     lump at anus, bowel poking out, red mass when straining]

- id: infrequent-soft-stool
  name: Days between poops, but they are soft
  body_area: tummy
  age_bands: [0-3m, 3-12m]
  synonyms:
    [infrequent soft stools, breastfed and hasn’t pooped in days, breastfed and no poop for 5 days,
     breastfed and poops once a week, soft when it comes, poop is still soft,
     skips days but poop is soft]

- id: upset-after-dairy
  name: Gas or diarrhea after milk or dairy
  body_area: tummy
  age_bands: [3-12m, 1-3y]
  synonyms:
    [diarrhea after dairy, diarrhea after drinking milk, tummy ache after milk, bloated after dairy,
     gassy after ice cream, lactose intolerant]

- id: diarrhea-on-antibiotics
  name: Diarrhea while on an antibiotic
  body_area: tummy
  age_bands: [3-12m, 1-3y]
  synonyms:
    [diarrhea on antibiotics, loose stools since starting antibiotics, diarrhea from amoxicillin,
     runny poop after Augmentin, diarrhea from medicine]

- id: car-sickness
  name: Vomits or feels sick on car rides
  body_area: tummy
  age_bands: [3-12m, 1-3y]
  synonyms: [car sick, carsick, motion sickness, travel sickness, throws up in the car, seasick]
