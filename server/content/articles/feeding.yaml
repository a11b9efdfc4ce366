- id: getting-enough-milk
  title: Is my baby getting enough milk?
  summary: >-
    You can’t see ounces at the breast, but diapers, swallows and weight will tell you.
  cover: drop
  tags: [feeding]
  position: 35
  keywords:
    [breastfeeding, nursing, vitamin D, milk supply, latch, wet diapers, cluster feeding,
     newborn weight loss]
  conditions:
    [newborn-underfeeding, cluster-feeding, tongue-tie, slow-weight-gain, newborn-jaundice,
     urate-crystals]
  body: |-
    Nearly every nursing parent wonders about this. Three things give you a dependable answer.

    ## Count the diapers

    - **Days 1 to 4:** at least one wet diaper for each day of life. Stools change from black to
      green.
    - **From day 5:** six or more wet diapers a day, with pale urine.
    - **For the first few weeks after that:** three or more loose yellow stools a day.

    After about a month, a thriving breastfed baby may go several days between soft stools.

    ## Watch a feed

    Newborns nurse 8 to 12 times in 24 hours. Offer the breast when your baby stirs, turns their
    head or sucks their hands. Crying is a late sign of hunger.

    Look for a wide-open mouth and a chin that touches the breast. Quick sucks should slow into deep
    ones, with swallows you can hear. Afterward, your baby’s hands relax and your breast feels
    softer.

    ## Follow the weight

    Babies lose a little weight in the first 3 days, and should be back to birth weight by 10 to 14
    days. Then they gain about an ounce a day for the first 3 months. Keep the checkup at 3 to 5
    days old, because it catches problems early.

    ## What doesn’t mean low supply

    Feeding again and again in the evening is normal. So are softer breasts after the first weeks.
    The amount you can pump is a poor guide, since a baby who latches well often gets more.

    ## When to get help

    Call the doctor today if diapers fall short, stools are still dark on day 5, or your baby never
    seems satisfied. A lactation consultant can help with pain, cracked nipples or a slipping latch.
    If your baby needs pumped milk or formula as well, you haven’t failed, and you can keep nursing.
    Ask about vitamin D drops too. Never give a newborn water.

    > **Get care right now** if your newborn is too sleepy to feed, sucks weakly, has no wet diaper
    > in 8 hours, or is turning more yellow. Call [911](tel:911) if they are limp or won’t wake.
  sources:
    - title: Signs that your baby is getting enough milk (Grey Bruce Public Health)
      url: https://www.publichealthgreybruce.on.ca/Your-Health/Child-and-Family-Health/Infants/Breastfeeding/Breastfeeding-Positions

- id: preparing-formula
  title: Making and storing formula
  summary: >-
    The right mix, clean bottles and three time limits keep every feed safe.
  cover: bottle
  tags: [feeding, safety]
  keywords:
    [bottle feeding, mixing formula, sterilize bottles, warming a bottle, how long is formula good,
     Cronobacter]
  conditions: [slow-weight-gain, bacterial-gastroenteritis, milk-protein-allergy]
  body: |-
    Every infant formula sold legally in the US must meet the same nutrition rules, so a store brand
    is a sound choice. How you prepare it matters more than the name on the can.

    ## Mix it

    1. Wash your hands, and check the date on the container.
    2. Measure safe drinking water into a clean bottle first.
    3. Add the number of level scoops on the label, with the scoop from that container.
    4. Cap the bottle and shake it well.

    > **Never stretch formula with extra water, and don’t make your own.** Both can cause seizures
    > and poor growth. If you are running short, call the doctor, your WIC office or [211](tel:211).

    ## Extra care for the youngest

    Powder isn’t sterile. Rarely, it carries a germ called Cronobacter, which is dangerous for
    babies under 2 months, those born early, and those with a weak immune system.

    Ready-to-feed liquid is the safest kind for them. If you use powder, boil the water and let it
    stand for only about 5 minutes, so that it is still very hot when you mix. Then cool the bottle
    under running water before feeding.

    ## Three time limits

    - **2 hours** at room temperature after mixing.
    - **1 hour** from the first sip. Then pour out what is left.
    - **24 hours** in the fridge, for a bottle that hasn’t been touched.

    Keep the powder dry, with the lid on. Most cans last a month once opened.

    ## Warm it and feed

    Formula doesn’t have to be warm. If your baby prefers it, stand the bottle in warm water and
    test a few drops on your wrist. A microwave leaves hot spots that burn.

    Hold your baby half upright, pause for burps, and stop when they turn away. Never prop a bottle
    or leave one in the crib.

    ## Clean up

    Take bottles apart and wash them after each feed, in the dishwasher or a basin kept for the job.
    Let them air-dry. For the youngest babies, also boil or steam the parts once a day.

    Talk to the doctor before switching formulas because of vomiting, a rash or blood in the stool.
  sources:
    - title: Preventing Cronobacter infection (CDC)
      url: https://www.cdc.gov/cronobacter/prevention.html
    - title: Cronobacter Infection and Infants (CDC)
      url: https://www.cdc.gov/cronobacter/infection-and-infants.html

- id: starting-solids
  title: Starting solid foods
  summary: >-
    How to tell when your baby is ready, what to serve first, and what has to wait.
  cover: bowl
  tags: [feeding, development]
  position: 30
  keywords:
    [first foods, baby food, weaning, baby-led weaning, purees, cereal, honey, water, cow’s milk]
  conditions:
    [gagging-on-new-foods, food-allergy, iron-deficiency-anemia, infant-botulism, constipation]
  body: |-
    Most babies are ready at about 6 months, and none before 4 months. Breast milk or formula stays
    the main food until the first birthday, so early meals are mostly practice.

    ## Signs of readiness

    Your baby holds their head steady, sits with a little support, leans toward food, and swallows
    it instead of pushing it all back out.

    ## What to serve

    There is no required order. Start with foods rich in iron, because the supply your baby was born
    with is running low. Try pureed meat, mashed beans or lentils, tofu, or infant cereal with iron.
    Rotate oat and barley cereals rather than serving only rice.

    Then add vegetables, fruit and plain yogurt. Offer one new food at a time, a few days apart, so
    that you can trace any reaction. There is no reason to delay cooked egg, thinned peanut butter,
    wheat or fish. If your baby has severe eczema or a known food allergy, talk to the doctor first.

    ## How to serve it

    Sit your baby upright and stay within reach. Begin with a few small spoonfuls once a day. Purees
    and soft finger foods are both fine, as long as a piece squashes easily between your finger and
    thumb. Work toward lumpier textures by 9 months.

    Stop when your baby turns away. A funny face isn’t a final answer, so offer that food another
    day.

    ## What has to wait

    - **Honey,** in any form, until 12 months.
    - **Cow’s milk as a drink, and juice,** until 12 months. Sips of water with meals are fine from
      6 months.
    - **Whole nuts, whole grapes, popcorn and hot dog rounds** until at least age 4.
    - **Added salt and sugar,** and anything unpasteurized.

    ## Gagging or choking?

    Gagging is noisy. Your baby coughs, turns red and pushes the food forward, and you can let them
    work it out. Choking is quiet.

    > **Call [911](tel:911)** and start back blows if your baby can’t cough, cry or breathe. Also
    > call for a swollen tongue, wheezing, or hives with vomiting after a food.
  sources:
    - title: Solid foods, how to get your baby started (Mosaic Life Care)
      url: https://mymlc.com/health-information/articles/s/solid-foods-how-to-get-your-baby-started?section=What+to+serve+when

- id: picky-eating-tips
  title: Calmer meals with a picky toddler
  summary: >-
    You choose what is served and when. Your child chooses how much. Here is how that works at the
    table.
  cover: vegetables
  tags: [feeding, development]
  keywords:
    [picky eater, toddler, won’t eat, fussy eating, refuses vegetables, toddler meals, snacks,
     too much milk]
  conditions: [picky-eating, iron-deficiency-anemia, constipation, toddler-diarrhea]
  body: |-
    Growth slows sharply after the first birthday, and appetite drops with it. At the same time,
    toddlers grow wary of new foods and discover the word “no.” Most children brought to the doctor
    for not eating turn out to be healthy and eating enough for their size.

    ## Split the job

    You decide what is on the table, and when and where you eat. Your child decides whether to eat,
    and how much. Pressure, bribes and punishment tend to make refusal worse. Judge by the week, not
    by a single meal.

    ## Set up the day

    - Offer three meals and about two snacks at regular times, with only water in between.
    - Keep milk to about two cups a day. Much more crowds out food and can lead to low iron.
    - Skip juice, or keep it rare.
    - Sit down together with screens off, and end the meal after about 20 minutes.

    ## Bring in new foods

    Put one tiny piece of something new beside a food that your child already likes. Let them poke
    it, lick it or spit it out. It can take 10 to 15 meetings before a food is accepted, so keep it
    coming back without comment.

    Eat it yourself where they can see. Let them rinse the beans or choose between two vegetables.
    Dips help, and so does keeping foods apart on the plate.

    ## If dinner goes untouched

    Stay neutral and clear it away. Don’t cook a second meal, and don’t make dessert a prize. The
    next snack or meal is never far off. As long as each meal includes one familiar food, your child
    has had a fair chance to eat.

    ## When it is more than a phase

    Make an appointment if your child is losing weight or not gaining, seems pale and tired, or eats
    a very short list of foods that keeps shrinking. Coughing, gagging, vomiting or pain at most
    meals also needs a check. Bring notes on three days of eating.

    > **Go to the ER** if your child suddenly refuses food and is drooling or can’t swallow.
    > Something may be stuck.
  sources:
    - title: The picky eater, the toddler or preschooler who does not eat (Paediatrics and Child Health)
      url: https://augusta.pure.elsevier.com/en/publications/the-picky-eater-the-toddler-or-preschooler-who-does-not-eat
