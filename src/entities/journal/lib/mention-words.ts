// Word lists for the matcher, in lower case and without accents other than ñ.

const words = (list: string): ReadonlySet<string> => new Set(list.split(/\s+/));

/** Capitalised even when they name nobody. */
export const CALENDAR = words(`january february march april may june july august
  september october november december monday tuesday wednesday thursday friday
  saturday sunday christmas easter navidad`);

/** Names that also follow "with" or "con" as plain nouns: "with joy". */
export const NOUNS_AFTER_WITH = words(`joy hope faith grace charity honor honey
  ginger basil rosemary sage olive pepper candy cherry berry rain love patience
  mercy chance cash art ash clay sol luz paz amor alegria esperanza fe gracia
  dolores nieves miel canela calma paciencia fortuna leche flores consuelo`);

/** Names that are also everyday English or Spanish words, or months. */
export const EVERYDAY: ReadonlySet<string> = new Set([
  ...CALENDAR,
  ...NOUNS_AFTER_WITH,
  ...words(`will bill mark pat rob sue don bob jack frank grant chase drew miles
    max ray dawn eve rose lily daisy ivy iris violet holly hazel heather fern
    willow summer autumn winter spring sky river brook brooke lake forest
    stone wood hunter carter mason cook baker page penny ruby pearl amber
    crystal jade rich guy buck chip chuck cliff dale glen gene dean earl duke
    king prince queen major bud buddy sunny sandy rusty misty rocky dusty
    happy lucky baby babe dear sweet angel star storm melody harmony destiny
    carol carry wade ward lane reed rod nick matt skip woody robin jay bear
    fox wolf red blue gray grey green brown white black young long little big
    park hall hill bell case chief boss doc coach kit pop bee van lance norm
    an he so do i a me my in on no one man son sun day new can win
    rosa rosario pilar mar cruz alba aurora estrella luna cielo flor blanca
    clara bella linda dulce pura paloma rocio soledad victoria gloria
    angeles mercedes remedios milagros amparo socorro caridad piedad libertad
    felicidad concepcion asuncion margarita violeta perla marina salvador
    santos santo justo leon lobo rey reina reyes franco moreno rubio bruno
    marco marcos prado rio vega sierra nube brisa vida niña niño nena
    nene chico chica gordo gorda flaco flaca leo lea dan di ve ven vera sale
    ira era ama mia mio tomas lia cata mate al el la lo le mi tu su
    ha da ella abril mayo junio julio agosto domingo`),
]);

export const WITH = words('with con');
export const AND = words('and y e');

export const TITLES = words(`mr mrs ms miss dr dra prof sr sra srta don doña
  aunt auntie uncle cousin grandma grandpa tia tio abuela abuelo prima primo`);

/** Words that lead up to a name: "with my old friend Joanna". */
export const LEAD_INS = words(`my our mi mis nuestro nuestra old best new little
  friend friends brother sister cousin aunt uncle neighbor neighbour colleague
  coworker boss son daughter niece nephew amigo amiga amigos amigas hermano
  hermana primo prima tio tia vecino vecina compañero compañera jefe jefa hijo
  hija sobrino sobrina mejor`);

/** Never a new person, however they are written. */
export const NOT_NAMES: ReadonlySet<string> = new Set([
  ...CALENDAR,
  ...words(`i i'm i've a an the my our your his her their its me you him them us
    it we he she they this that these those some all no any everyone everybody
    someone nobody family friends and then but at in on to for of with today
    tonight yesterday tomorrow mi mis tu tus su sus el la los las un una unos
    unas yo ella ellos ellas nosotros usted todos nadie familia amigos y e en
    con de hoy ayer`),
]);

export const VERBS_BEFORE_PERSON = words(`met meet called texted phoned told
  asked visited hugged kissed thanked invited emailed`);

export const VERBS_AFTER_PERSON = words(`called came said says told asked texted
  phoned visited brought cooked made gave sent wrote went took got left arrived
  laughed cried helped invited stayed wants loves thinks joined vino llamo dijo
  dice trajo llego escribio cocino hizo conto invito pregunto quiere viene`);

export const PARTNER_TERMS = [
  ...['love', 'partner', 'wife', 'husband', 'spouse'].map((w) => `my ${w}`),
  ...['amor', 'pareja', 'esposa', 'esposo', 'mujer', 'marido'].map(
    (w) => `mi ${w}`
  ),
];

/** These turn "my love" into a feeling: "my love for baseball". */
export const AFTER_FEELING = words('for of life por hacia al');
