- id: rehydration-research
  title: 'Stomach bugs: why small sips work'
  summary: >-
    For most children, drinking a little at a time works as well as an IV.
  cover: cup
  tags: [research, illness, feeding]
  keywords:
    [vomiting, diarrhea, throwing up, Pedialyte, oral rehydration, electrolytes, stomach flu,
     apple juice]
  conditions: [viral-gastroenteritis, dehydration, bacterial-gastroenteritis]
  body: |-
    The main danger of vomiting and diarrhea is losing too much fluid. Oral rehydration solution,
    sold as Pedialyte and store brands, has a balance of sugar and salt that the gut can absorb even
    during an infection.

    ## What the studies found

    A review of 17 trials compared this kind of drink with fluid through a vein, in dehydrated
    children. It found no important difference in how they recovered. For every **25 children**
    treated by mouth, only about **one** went on to need an IV.

    A Toronto trial then studied 647 children, aged 6 months to 5 years, with little or no
    dehydration. Half had rehydration solution. The others had half-strength apple juice, followed
    by the drinks they liked. About **17 in 100** of the juice group needed more care or stayed ill,
    compared with **25 in 100** on the solution. Children may simply drink more of what tastes good.

    ## What we still don’t know

    Many trials in the review were of modest quality. The juice trial was at one hospital, and the
    children were mildly ill, with an average age over 2. It doesn’t apply to young babies or to a
    child who is already dehydrated.

    ## What it means for you

    1. After vomiting, let the stomach rest for a few minutes.
    2. Offer a small sip from a spoon or syringe every few minutes. A full bottle tends to come back
       up.
    3. Slowly give more as it stays down.
    4. Return to normal food when your child wants it.

    Keep breastfeeding, in short, frequent feeds. Under age 1, use only breast milk, formula or
    rehydration solution. Never water down formula. For a mildly ill toddler who refuses the
    solution, diluted apple juice is reasonable. Don’t give medicines that stop diarrhea.

    Call the doctor now if your baby is under 3 months, or for 8 hours without urine, no tears,
    blood in the stool, or vomiting up every sip.

    > **Go to the ER** for green or bloody vomit, severe belly pain, or sunken eyes with unusual
    > sleepiness. Call [911](tel:911) if your child is limp or hard to wake.
  sources:
    - title: Oral versus intravenous rehydration for children (Cochrane review summary)
      url: https://www.gov.uk/dfid-research-outputs/oral-versus-intravenous-rehydration-for-treating-dehydration-due-to-gastroenteritis-in-children
    - title: On a JAMA trial of diluted apple juice for mild gastroenteritis (MPR)
      url: https://www.empr.com/home/news/diluted-apple-juice-suitable-alternative-for-kids-with-mild-gastroenteritis/

- id: reflux-medicine-research
  title: Do acid blockers help babies who spit up?
  summary: >-
    In a careful trial, fussy babies improved just as often without the medicine, and had fewer
    serious problems.
  cover: bib
  tags: [research, medicine, feeding]
  keywords: [reflux, GERD, spit up, omeprazole, lansoprazole, famotidine, PPI, silent reflux]
  conditions: [infant-reflux, reflux-disease, colic, milk-protein-allergy]
  body: |-
    Spitting up and crying both peak in the early months, so it is natural to suspect heartburn.
    Acid blockers called proton pump inhibitors work well for that in adults. Researchers have
    tested whether they help babies.

    ## What the studies found

    One trial enrolled 162 babies, aged 1 to 12 months, who kept crying around feeds despite simple
    changes. For 4 weeks, half took lansoprazole and half took a placebo with no medicine in it.
    Neither parents nor doctors knew who had which.

    **In both groups, 54 in 100 got better.** The medicine made no difference to any symptom that
    was measured.

    Serious problems, mainly chest infections, occurred in **10 babies on the medicine and 2 on the
    placebo.** Trials of related medicines have also failed to show a clear benefit.

    This explains why the medicine can seem to work. About half of babies improve within a month
    anyway.

    ## What we still don’t know

    The trials were short and fairly small, so the size of the risk is uncertain. They chose babies
    by their symptoms. Acid blockers still have a place when tests show that acid has damaged the
    food pipe, and for some babies with other medical conditions.

    ## What it means for you

    A baby who spits up but is comfortable and growing needs no medicine. Most outgrow it by the
    first birthday. In the meantime:

    - Offer smaller feeds more often, with pauses to burp.
    - Hold your baby upright for 20 to 30 minutes afterward.
    - Keep smoke away.
    - Always lay your baby flat on their back to sleep. Wedges and inclined sleepers are unsafe.

    See the doctor for poor weight gain, refusing feeds, or pain with most feeds. A milk protein
    allergy can look the same. If a medicine is suggested, ask how you will know that it works and
    when to stop. If your baby already takes one, talk to the doctor before stopping it.

    > **Go to the ER** for green or bloody vomit, a swollen hard belly, or forceful vomiting after
    > every feed in a young baby.
  sources:
    - title: A placebo-controlled trial of lansoprazole in infants with reflux symptoms (The Journal of Pediatrics)
      url: https://www.jpeds.com/article/S0022-3476(08)00864-0/abstract
    - title: Four trials of proton pump inhibitors in infants (Clinical Pharmacology and Therapeutics)
      url: https://pmc.ncbi.nlm.nih.gov/articles/PMC7704114/table/T1

- id: colic-probiotics-research
  title: Can probiotics calm colic?
  summary: >-
    One strain seems to shorten crying in breastfed babies. For other babies and other remedies, the
    evidence is thin.
  cover: dropper
  tags: [research, daily_care]
  keywords:
    [Lactobacillus reuteri, gas drops, gripe water, simethicone, colic remedies, probiotic drops]
  conditions: [colic, gas-pain]
  body: |-
    Colic is long, hard crying in a baby who is otherwise healthy and growing. No one knows the
    cause. One idea is that the mix of bacteria in the gut plays a part, which has led to trials of
    probiotics, or live helpful bacteria.

    ## What the studies found

    An early review combined three trials with 220 breastfed babies. After 3 weeks, those given
    **Lactobacillus reuteri** cried for nearly **an hour less each day** than those given a placebo
    or gas drops.

    A larger review in 2020 covered 16 studies and about 1,300 babies. Babies on a probiotic were
    roughly **twice as likely** to have their crying fall by half. Most of those studies used one
    strain, labeled DSM 17938.

    Babies in the comparison groups improved too. Colic fades by itself, usually by 3 or 4 months.

    ## What we still don’t know

    The trials were small, their results varied, and some were paid for by manufacturers. Not every
    trial found a benefit. Most of the babies were breastfed, so the effect with formula is unclear.
    A result for one strain doesn’t carry over to another.

    In the US, probiotics are sold as supplements, and aren’t checked the way medicines are.

    ## What about other remedies?

    Simethicone gas drops have done no better than a placebo. Gripe water, herbal teas and
    homeopathic drops have no good evidence, and some products have been contaminated. Spinal
    manipulation is unproven too.

    ## What it means for you

    Start with a checkup, to rule out a feeding problem, an allergy or an illness. If your baby is
    healthy, was born at term and is breastfed, ask whether a few weeks of this strain is worth the
    cost. Keep a simple crying diary, and stop if nothing changes.

    **Don’t give probiotics to a baby who was premature or has a weak immune system,** unless a
    specialist directs it. They have caused serious infections in such babies.

    > **Go to the ER** if crying comes with a fever under 3 months, green vomit, bloody stool or
    > unusual sleepiness, or if nothing soothes it for more than 2 hours.
  sources:
    - title: Probiotics for infantile colic, a systematic review (BMC Pediatrics)
      url: https://rd.springer.com/article/10.1186/1471-2431-13-186
    - title: The effect of probiotics in infantile colic, a meta-analysis (Journal of Clinical Medicine)
      url: https://pmc.ncbi.nlm.nih.gov/articles/PMC7231167
