- id: soothing-crying
  title: When the crying won’t stop
  summary: >-
    A checklist for your baby, a few ways to soothe, and a plan for when you have had enough.
  cover: pacifier
  tags: [daily_care, caregiver]
  position: 20
  keywords:
    [crying, fussy baby, colic, witching hour, calm a baby, purple crying, shaken baby,
     inconsolable]
  conditions: [colic, gas-pain, abusive-head-trauma, hair-tourniquet]
  body: |-
    Crying builds from about 2 weeks, peaks around 6 to 8 weeks, and eases by 3 or 4 months. Some
    healthy babies cry for hours, mostly in the evening. It doesn’t mean that you are doing anything
    wrong.

    ## Check the basics

    Is your baby hungry, wet, tired, too warm, or in need of a burp? Take their temperature. Then
    undress them and look all over, including for a hair wound around a toe, a finger or the penis.

    ## Try one thing at a time

    Give each one about 5 minutes before you switch.

    - Hold your baby against your bare chest and sway slowly.
    - Dim the lights and make a steady shushing sound, or run a fan.
    - Offer the breast, a pacifier or a clean finger.
    - Swaddle in a thin blanket, if your baby isn’t trying to roll yet.
    - Walk outside with the carrier or stroller.
    - Give a warm bath.

    You can’t spoil a young baby by holding them. Sometimes nothing works, and keeping them company
    is enough.

    ## When you reach your limit

    Feeling angry or desperate is common. What matters is what you do next.

    1. Lay your baby on their back in the empty crib.
    2. Leave the room. Crying there for a few minutes won’t hurt them.
    3. Breathe slowly, drink some water, or call someone.
    4. Look in every 5 to 10 minutes, and pick your baby up once you are calm.

    **Never shake a baby.** A few seconds can cause brain damage or death. Tell everyone who
    babysits that they may always put the baby down and call you. If you fear losing control,
    counselors at the Childhelp abuse prevention hotline answer all night at
    [1-800-422-4453](tel:18004224453).

    ## When crying means illness

    > **Go to the ER** for a fever under 3 months, more than 2 hours of crying that nothing soothes,
    > a weak or shrill cry, green vomit, bloody stool, or a hard lump in the groin. **Call
    > [911](tel:911)** if your baby is limp, is hard to wake, or may have been shaken.
  sources:
    - title: Calming a crying baby (Children’s Hospital Colorado)
      url: https://www.childrenscolorado.org/conditions-and-advice/parenting/parenting-articles/10-common-baby-questions/

- id: baby-poop-guide
  title: What’s normal in a diaper?
  summary: >-
    Yellow, green and brown are all fine. White, red and black are the colors to call about.
  cover: potty
  tags: [daily_care, feeding]
  keywords:
    [poop color, stool, green poop, constipation, how often should baby poop, blood in stool,
     straining]
  conditions: [normal-stool-changes, constipation, infant-dyschezia, biliary-atresia, anal-fissure]
  body: |-
    Baby poop changes with age and food, and most surprises are harmless. If one worries you, take a
    photo in daylight to show the doctor.

    ## What to expect

    - **The first days:** black and sticky, turning green and then yellow by about day 5.
    - **On breast milk:** loose, mustard yellow and seedy.
    - **On formula:** tan or greenish, and thick like peanut butter.
    - **On solids:** browner, firmer and smellier, often with bits of food.

    ## Three colors that need a call

    - **White, gray or very pale yellow.** Bile may not be draining from the liver. Call today, even
      if your baby seems well, because early treatment matters.
    - **Red.** Beets and food dye can do this, but so can blood from a small tear, an allergy or an
      infection. Call right away unless food clearly explains it.
    - **Black, after the first few days.** Iron drops darken stool, but a tarry black one can be
      digested blood. Call right away.

    ## How often?

    Anything from after every feed to once every few days can be normal. In the first month, though,
    few stools can mean too little milk, so check with the doctor.

    Young babies often grunt, strain and turn red before passing a soft stool. They are still
    learning to push and relax at once, and they need no treatment.

    ## Constipation and diarrhea

    Constipation means hard, dry or painful stools, however often they come. Once your baby eats
    solids, offer pears, prunes, peas, beans and sips of water. Ask the doctor before using any
    laxative or suppository, and don’t give an enema. If a toddler starts holding it in, take a
    break from potty training.

    Diarrhea is a sudden change to more frequent, watery stools. Keep feeding, and count wet
    diapers. Call right away under 3 months, or after 8 hours with no urine.

    > **Go to the ER** for a lot of blood, stool like dark red jelly, green vomit, a hard swollen
    > belly, or waves of screaming with the legs drawn up.
  sources:
    - title: What Can Your Child’s Poop Color Tell You? (Johns Hopkins Children’s Center)
      url: https://www.hopkinsmedicine.org/johns-hopkins-childrens-center/what-we-treat/specialties/gastroenterology-hepatology-nutrition/stool-color-overview

- id: diaper-rash-care
  title: Clearing up diaper rash
  summary: >-
    Change often, clean gently and use more paste than you think. Most rashes improve in three days.
  cover: diaper
  tags: [daily_care]
  keywords: [sore bottom, diaper cream, zinc oxide, yeast rash, wipes, nappy rash]
  conditions: [diaper-rash, yeast-diaper-rash, perianal-strep]
  body: |-
    Almost every baby gets a sore bottom at some point. Wetness and rubbing weaken the skin, and
    stool irritates it. Rashes are more likely with diarrhea, new foods or antibiotics. On darker
    skin, the patch may look purple or deeper brown rather than red.

    ## At every change

    1. **Change promptly.** Check about every 2 hours by day, and once overnight while the skin is
       sore.
    2. **Rinse instead of rubbing.** Use warm water and a soft cloth, or a squeeze bottle if the
       skin is raw. Any wipes should be free of fragrance and alcohol.
    3. **Pat dry,** and leave the area open to the air for a minute.
    4. **Spread on a thick barrier,** such as zinc oxide paste or plain petroleum jelly. You
       shouldn’t see skin through the paste.
    5. **Fasten the diaper loosely.**

    Next time, wipe off only the dirty layer and add more on top. Scrubbing down to bare skin undoes
    the healing. Some diaper-free play on a towel each day helps too.

    ## What to skip

    Powders, including cornstarch, can be breathed in. Don’t use steroid cream, antibiotic ointment
    or numbing cream unless the doctor tells you to, since skin under a diaper absorbs more. If you
    use cloth diapers, consider disposables until the rash heals.

    ## Could it be yeast?

    An ordinary rash is worst where the diaper touches, and spares the creases. A yeast rash is
    bright and shiny, goes deep into the folds, and has small dots around its edge. Barrier paste
    won’t clear it, so ask the doctor about an antifungal cream.

    ## When to call the doctor

    Call if the rash is no better after 3 days, spreads beyond the diaper, or makes peeing or
    pooping painful. Call the same day for pus, yellow crusts, open sores, bleeding or a fever.

    > **Go to the ER** if a baby under 3 months has a fever or a cluster of blisters, or if redness
    > spreads fast and your child seems ill.
  sources:
    - title: Diaper rash (Mayo Clinic)
      url: https://www.mayoclinic.org/diseases-conditions/diaper-rash/symptoms-causes/syc-20371636

- id: teething-and-first-teeth
  title: Teething and caring for first teeth
  summary: >-
    What soothes sore gums, which remedies are dangerous, and how to start brushing.
  cover: tooth
  tags: [daily_care, development]
  keywords:
    [teething, brushing teeth, fluoride toothpaste, dentist, teething gel, amber necklace, cavities]
  conditions: [teething, tooth-decay, drool-rash, tooth-injury]
  body: |-
    The first tooth usually comes between 6 and 12 months, and most children have all 20 by age 3.
    Expect drool, chewing and a few cranky days with each one.

    Teething doesn’t cause a true fever, diarrhea or hours of crying. If you see those, look for
    another cause.

    ## Soothe sore gums

    Rub the gum with a clean finger, or offer a firm rubber ring or a damp washcloth chilled in the
    fridge. Frozen things are too hard. Pat drool off the chin and protect the skin with petroleum
    jelly. If your baby is miserable, ask the doctor about a pain reliever.

    > **Don’t use numbing gels with benzocaine or lidocaine, or homeopathic teething tablets.** They
    > can poison a baby. Teething necklaces, including amber, can strangle or choke.

    ## Brush from the first tooth

    1. Use a small, soft brush twice a day. Make one of those times after the last feed of the
       evening.
    2. Add a smear of fluoride toothpaste no bigger than a grain of rice. At age 3, move up to the
       size of a pea.
    3. Lay your child’s head in your lap and lift the lip, so that you can reach the gumline.
    4. Skip rinsing, and keep the tube out of reach.

    Toddlers often protest. Sing the same short song each time, and let them hold a second brush.
    They will need your help for years yet. Floss once two teeth touch.

    ## Keep sugar off the teeth

    Never put your child to bed with a bottle of milk or juice. Between meals, fill the cup with
    water only. Sticky snacks and all-day sipping do more harm than a treat with a meal.

    ## See a dentist by the first birthday

    Ask about fluoride varnish, which the pediatrician can also paint on. Go sooner for chalky white
    lines or brown spots, since early decay can be stopped. Call the same day for a tooth that is
    chipped, loose or knocked out, and right away for a swollen face.
  sources:
    - title: Fluoride toothpaste should be used when a child’s first tooth erupts (American Academy of Pediatrics)
      url: https://publications.aap.org/aapnews/article-abstract/35/9/18/7425/Fluoride-toothpaste-should-be-used-when-child-s
    - title: Six things to know about your tot’s teeth (American Dental Association)
      url: https://prnewswire.com/news-releases/ada-releases-six-things-to-know-about-your-tots-teeth-300398213.html
