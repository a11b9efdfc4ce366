# Exceptions to the stemmer, which would merge each of these with a word of another meaning.
stems:
  teething: teething
  teethe: teething
  evening: evening
  evenings: evening
  hardly: less
  irritated: irritated
  irritation: irritated
  lately: lately
  teary: teary
  intoeing: intoeing
  limping: limping
  limps: limping
  things: things
  testes: testicle
  playful: playful
  quite: quite
  positive: positive
  pooling: pooling
  winded: breathless
  inhaler: inhaler
  tearful: tearful
  dropped: dropped
  banging: banging
  scratching: itch
  boiling: boiling
  says: said

# Ignored in queries and in indexed phrases.
stop_words: >
  a about actually acute ago all almost already also am an and another any anyone anyway apparently
  appear approximately are area as associated at attends aunt babies baby babysitter basically be
  because been bilateral bit both boy brother but by came can child children come complain complains
  could currently dad daddy daughter daycare definitely did do does doing done duration even ever
  father followed following for found friday from gave get girl give go goes going gone got gotten
  grandma grandpa had happen has have he help her here hers herself hes hey him himself his history
  honestly how husband i if im in infant into is it its ive just kid kiddo kind kinda lately let
  like literally little lo made make may maybe me might mom mommy monday most mother mum my nanny
  nearly need neighbor neighbour noted notice now nursery of old on once onset onto or our parent
  parents patient please plus possibly preceding preschool present presenting presents pretty
  probably quite rather recently report reports said saturday saw school seem seemed seen she shes
  should show sibling sign similar since sister so some somewhat son sort start stuff sunday symptom
  tell than that thats the their them then there theres these they theyre think this those thursday
  to today toddler told tonight triggered tuesday twice uh um umm unwitnessed up us was we wednesday
  weekend went were what when whenever where which while who why wife will with worried would yeah
  you your

# Correct words that no content uses. Unlisted, "pasta" would be taken for a misspelled "pasty".
everyday_words: >
  alive appreciate aware backyard bell belt bike board books boots bored bounce bowl bread buddy
  burger busy cage cake camp cancel candle card chasing class closet coach conversation cook cookie
  cookies cooking cute digital discovered dish dressed driving duck epic fair fellow fence field
  flag flight fork four game garbage gate gold grass grew guess hall hills hope horse hung indeed
  knew laid laying leaf love match mess mine mirror mood movie mud naked neon nice occur ocean page
  park part party pasta phase picture pie pizza plane plate plus porch pork preemie premature rail
  rain request retentive ride roasting sad said salad sandy sat sea seven sharing sheep shoe silly
  singing skirt snack sorry spice spider squirt stabbed star stone stood storm street stress
  suffering swept swing switched tank teddy temple toast tough treats trees twin walls wearing wife
  wish wondering

# These say how much or how long, so they refine a match but cannot make one.
modifiers: >
  better constant everywhere frequent intermittent know less mild more not often repeated severe
  sudden trouble worse

# Modifiers that also count for less than their inverse document frequency suggests.
weak_words: >
  across again anymore around away bad before between briefly day during each every feel fine first
  front inside keep last left look lot many month morning much near new next normal odd off one only
  other out outside over own right slight sometimes still thing things through time too two until
  usual very way week well whole yesterday yet

# These can turn a mild symptom into a danger sign, so they count for more.
strong_words: blood blue breathe burn choke purple seizure swallow

# Dictated text has no punctuation, so a conjunction or a subject pronoun also starts a clause.
boundary_words: also and because but he hes now plus she shes then

# After these, a pronoun continues the clause, as in "stridor when she cries".
subordinating_words: >
  after as before if know like sure think till time unless until when whenever where while
