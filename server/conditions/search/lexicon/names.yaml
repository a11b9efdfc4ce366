# More words of the pattern class with the same name. They are never offered as a correction.
names:
  # The first word of each generic and brand name in content/drugs/, unless it has another meaning.
  medicine: >
    abacavir accuneb acetazolamide acthar acticin actidose actigall acyclovir adalat adcirca admelog
    adrenaclick adzenys aerius afinitor afrin alavert alaway albendazole albenza albuterol
    aldactazide aldactone alinia alkindi allegra allopurinol aloprim alprazolam alternagel aluminum
    aluvia alyq amaryl amiodarone amitriptyline amlodipine amoclan amoxil amphetamine amphojel
    ampicillin amylase anaprox anbesol aquamephyton aquaphor aquasol arbli ascorbic asmanex atarax
    atenolol atovaquone atropine atrovent auvi aveeno ayr azasan azasite azathioprine babylax bacid
    baciguent bacitracin baclofen bactroban balmex banophen baqsimi basaglar bayer beclomethasone
    belbuca belladonna bengay bentyl benzocaine benzonatate betamethasone betapace bethkis beyfortus
    biaxin bicillin bicitra bifidobacterium biogaia bisacodyl bismatrol bismuth bosentan boudreauxs
    breyna bromfed brompheniramine brufen buccolam budesonide bufferin bumetanide bumex bupropion
    butrans cafcit caffeine caladryl calamine calan calcidol calcitriol calcium calpol caltrate
    campho camphor canesten cannabidiol capoten captopril carafate carbamazepine carbamide carbatrol
    cardizem carnitor carospir cartia carvedilol catapres cefadroxil cefixime cefpodoxime cefprozil
    ceftin ceftriaxone cefuroxime cefzil celestone cellcept centany cerave cetirizine cetraxal
    charcocaps cheratussin chlorothiazide chlorpheniramine cholecalciferol cholestyramine cialis
    ciloxan cimetidine cipralex cipro ciprodex ciprofloxacin citanest clarinex clarithromycin
    clavulanate clavulin clearlax clenil cleocin clesrovimab clexane clindamycin clobazam clonazepam
    clopidogrel clotrimazole colace colchicine colcrys combantrin combivent concerta constulose
    conzip cordarone coreg corgard coricidin cortaid cortef corticotropin cortisporin cortizone
    cortrophin coumadin cozaar creon crisaborole culturelle cutivate cuvposa cyclosporine
    cyproheptadine cytra daktarin dalacin dapsone ddavp ddrops debrox decadron delsym deltasone
    depakene depakote dermotic desenex desitin desloratadine desmopressin desonate desonide desowen
    dexamethasone dextromethorphan diabeta diamox diastat diazepam diazoxide dicyclomine diflucan
    digitek digox digoxin dilantin diltiazem dimenhydrinate dimetapp diphenhist diphenhydramine
    diphenoxylate diprolene ditropan diuril docusate dolophine dolutegravir dornase doryx
    doxycycline doxylamine dramamine drisdol dronabinol droxia dulcolax dulera duoneb duphalac
    dupilumab dupixent duragesic duricef dyanavel dynacirc ecotrin elavil elexacaftor elidel elimite
    elixophyllin elocon emla emverm enalapril endocet enflonsia enoxaparin enulose envarsus epaned
    epidiolex epilim epitol epivir eprontia ergocalciferol eryped erythromycin escitalopram
    esomeprazole ethambutol eucerin eucrisa euthyrox evekeo everolimus evivo evrysdi excedrin extina
    famotidine feosol ferosul ferrex ferrous feverall fexofenadine fiasp filgrastim firvanq flagyl
    flecainide fleet fleqsuvy flixotide flonase florajen florastor florinef flovent floxin
    fluconazole fludrocortisone fluocinolone fluoritab fluoxetine flura fluticasone folic folvite
    formoterol frisium furadantin furosemide garamycin gavilax gelusil generlac genexa gengraf
    genotropin gentak gentamicin glimepiride glipizide gloperba glucagen glucagon glucotrol
    glyburide glycerin glycolax glycopyrronium glynase goodys granix gravol grifulvin griseofulvin
    guaifenesin guanfacine gvoke hemangeol humalog humatrope hurricaine hycet hydrea
    hydrochlorothiazide hydrocortisone hydroxychloroquine hydroxyurea hydroxyzine hylands
    hyoscyamine hyosyne hypersal hysingla ilotycin imodium imuran inderal infacol intuniv inzirqo
    ipratropium isentress isoniazid isoptin isopto isradipine istalol itraconazole ivacaftor
    ivermectin jantoven jylamvo kaftrio kaletra kalydeco kaopectate kapvay katerzia kenalog keppra
    ketoconazole ketotifen kitabis klacid klor kloxxado konakion kondremul konvomep kristalose
    labetalol lacosamide lacticaseibacillus lactobacillus lactulose lamictal lamisil lamivudine
    lamotrigine lanolin lanoxin lansoprazole lantus lasix levalbuterol levaquin levetiracetam
    levocarnitine levocetirizine levofloxacin levothyroxine levoxyl levsin lidocaine lidoderm likmez
    limosilactobacillus linezolid lioresal lipase liqrev lisdexamfetamine lmx lomotil lonox
    loperamide lopinavir lopressor loratadine lorazepam lortab losartan losec lotrimin lotrisone
    lovenox luminal luride lyumjev lyvispah maalox macrobid macrodantin magnesium mapap marinol
    maxitrol maxolon mebendazole medrol mentholatum mephyton mepron mercaptopurine methadose
    methotrexate methyl methylin methylphenidate methylprednisolone metoclopramide metronidazole
    micatin miconazole microzide midazolam millipred miralax mitigare mometasone monistat monodox
    montelukast moxatag moxeza moxifloxacin mucinex mupirocin murine myambutol mycolog mycophenolate
    mycostatin myhibbin mylanta mylicon nadolol naloxone naprosyn narcan nasacort nasonex natroba
    natrol nayzilam neffy neomycin neoral neosporin neupogen neurontin nevirapine nexium niacin
    nicoderm nicorette nifedipine nilstat nirsevimab nitazoxanide nitrofurantoin nivestym nix
    nizoral nodoz norco norditropin norliqva normodyne norvasc norvir novaferrum novolog novorapid
    noxafil nyamyc nydrazid nystatin nystop ocuflox ofloxacin olopatadine omeprazole omnicef
    omnitrope oncovin ondansetron onfi onyda orabase oracit orajel oramorph orapred orazinc
    oseltamivir ovol oxcarbazepine oxtellar oxybutynin oxycontin oxymetazoline ozobax pacerone
    palivizumab panadol pancreaze pantoprazole pataday patanol pediacare pediapred pepcid pepto
    perforomist periactin permethrin pertzye petrolatum phenadoz phenergan phenobarbital
    phenylephrine phenytek phenytoin pimecrolimus piperonyl piriton plaquenil plavix pokonza polycin
    polycitra polyethylene polymyxin polysaccharide polysporin polytrim posaconazole potassium
    pramoxine prednisolone prednisone prelone prevacid prevalite prilocaine prilosec primsol
    principen prinivil proair procardia proglycem prograf promethazine promethegan propranolol
    protease protonix protopic proventil pseudoephedrine pulmicort pulmozyme purelax purinethol
    purixan pyrantel pyrazinamide pyrethrins qbrelis qdolo qnasl questran quillivant qvar
    raltegravir rapamune rayos reactine reglan restoralax retrovir revatio rhinocort riboflavin
    rifadin rifampin rimactane risdiplam ritonavir rivaroxaban rivive rivotril robinul robitussin
    rocaltrol rocephin romycin roweepra roxanol roxicet roxicodone rynex sabril saccharomyces
    salonpas sandimmune selenium selsun semglee sennosides senokot septra septrin sezaby siklos
    silapap sildenafil silvadene simethicone singulair sirolimus sklice sodium somatropin sorine
    sotalol sotylize spinosad spironolactone sporanox spritam ssd stromectol subutex subvenite
    sucralfate sudocrem sulfamethoxazole sulfatrim suprax symbicort sympazan synagis synalar syndros
    synthroid tacrolimus tadalafil tadliq tagamet tambocor tamiflu tegretol tempra tenex tenormin
    terbinafine tessalon tetrahydrozoline tezacaftor theophylline theraflu thiamine thyquidity
    tiazac timolol timoptic tirosint tivicay tobradex tobramycin tobrex topamax topiramate toprol
    tracleer trandate trexall triamcinolone triaminic triderm trikafta trileptal trimethoprim trimox
    tums tussin ultram unisom unithroid urocit urso ursodeoxycholate valacyclovir valcyte
    valganciclovir valproate valtoco valtrex vancocin vancomycin vantin vaseline vasotec veetids
    ventolin verapamil verdeso verelan veripred vermox vfend viagra vibramycin vicks vigabatrin
    vigadrone vigafyde vigamox vigpoder vimpat vincasar vincristine viramune virtussin vistaril
    vivarin voriconazole vusion vyvanse warfarin wellements xarelto xatmep xopenex xromi xylocaine
    xyzal zaditor zantac zarbees zarxio zegerid zenpep zentel zestril ziagen zidovudine zinc zinnat
    zithromax zmax zofran zohydro zonegran zonisade zonisamide zortress zovirax zubsolv zyban
    zyloprim zyvox zzzquil
