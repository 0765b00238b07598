import type { Language } from '@lapel/domain/core/language';

/** The placeholders are those of the domain's `fillTemplate`. */
// prettier-ignore
export const STYLING_TIPS = {
    tuckFully: {
        en: 'Tuck {a} in fully for a clean waistline.',
        fr: 'Rentrez entièrement {a} pour une taille nette.',
        es: 'Lleva {a} por dentro para marcar la cintura.',
        de: 'Steck {a:acc} ganz ein, das gibt eine klare Taille.',
        it: 'Infila bene {a} per un punto vita pulito.',
    },
    tuckFront: {
        en: 'Tuck just the front of {a} into {b} and leave the back loose.',
        fr: 'Rentrez seulement le devant {a:de} dans {b}.',
        es: 'Mete solo la parte delantera {a:de} por dentro {b:de}.',
        de: 'Steck {a:acc} nur vorne in {b:acc}.',
        it: 'Infila solo il davanti {a:di} {b:in}.',
    },
    foldHem: {
        en: 'Let {a} end at your waistband, and fold the hem under if it hangs lower.',
        fr: 'Faites tomber {a} à la ceinture, en repliant le bas si nécessaire.',
        es: 'Deja que {a} acabe en la cintura y dobla el bajo hacia dentro si sobra.',
        de: 'Lass {a:acc} am Hosenbund enden und schlag den Saum nach innen, falls er länger ist.',
        it: 'Fai finire {a} in vita e ripiega l’orlo all’interno se scende di più.',
    },
    leaveUntucked: {
        en: 'Wear {a} untucked, so that it falls easily over {b}.',
        fr: 'Portez {a} par-dessus {b}, sans {a|le|la|les|les} rentrer.',
        es: 'Lleva {a} por fuera, con caída sobre {b}.',
        de: 'Trag {a:acc} locker über {b:dat}.',
        it: 'Lascia {a} fuori {b:da}.',
    },
    rollSleeves: {
        en: 'If the sleeves of {a} are long, roll them twice, to just below the elbow.',
        fr: 'Si les manches {a:de} sont longues, retroussez-les deux fois, juste sous le coude.',
        es: 'Si {a} es de manga larga, remanga dos vueltas, hasta debajo del codo.',
        de: 'Hat {a} lange Ärmel, kremple sie zweimal bis unter den Ellbogen.',
        it: 'Se {a} ha le maniche lunghe, arrotolale due volte, fin sotto il gomito.',
    },
    showCollar: {
        en: 'Keep the collar of {a} inside the neck of {b}, and let the cuffs show.',
        fr: 'Gardez le col {a:de} dans l’encolure {b:de} et laissez dépasser les poignets.',
        es: 'Deja el cuello {a:de} por dentro {b:de} y que asomen los puños.',
        de: 'Lass den Kragen unter {b:dat} und die Manschetten ein Stück hervorschauen.',
        it: 'Tieni il colletto {a:di} dentro lo scollo {b:di} e lascia vedere i polsini.',
    },
    pushSleeves: {
        en: 'Push the sleeves of {a} up a little to show your wrists.',
        fr: 'Remontez un peu les manches {a:de} pour dégager les poignets.',
        es: 'Sube un poco las mangas {a:de} para dejar ver las muñecas.',
        de: 'Schieb bei {a:dat} die Ärmel etwas hoch, das wirkt leichter.',
        it: 'Tira un po’ su le maniche {a:di} per scoprire i polsi.',
    },
    leaveOpen: {
        en: 'Leave {a} open so that {b} {b|shows|show}.',
        fr: 'Laissez {a} {a|ouvert|ouverte|ouverts|ouvertes} sur {b}.',
        es: 'Deja {a} {a|abierto|abierta|abiertos|abiertas} para que se vea {b}.',
        de: 'Lass {a:acc} offen, damit man {b:acc} sieht.',
        it: 'Lascia {a} {a|aperto|aperta|aperti|aperte} {b:su}.',
    },
    buttonBlazer: {
        en: 'Button {a} when you stand, and undo it when you sit.',
        fr: 'Boutonnez {a} debout, ouvrez-{a|le|la|les|les} en vous asseyant.',
        es: 'Abrocha {a} cuando estés de pie y {a|ábrelo|ábrela|ábrelos|ábrelas} al sentarte.',
        de: 'Schließ {a:acc} im Stehen und öffne den Knopf beim Hinsetzen.',
        it: 'Abbottona {a} quando sei in piedi e {a|aprilo|aprila|aprili|aprile} quando ti siedi.',
    },
    closeCoat: {
        en: 'Close {a} to the neck outside, and open it as you arrive.',
        fr: 'Dehors, fermez {a} jusqu’au cou, et ouvrez-{a|le|la|les|les} en arrivant.',
        es: 'En la calle, cierra {a} hasta el cuello y {a|ábrelo|ábrela|ábrelos|ábrelas} al llegar.',
        de: 'Schließ {a:acc} draußen bis zum Hals.',
        it: 'Fuori chiudi {a} fino al collo e {a|aprilo|aprila|aprili|aprile} all’arrivo.',
    },
    cuffHem: {
        en: 'Turn up the hem of {a} once to show off {b}.',
        fr: 'Faites un revers {a:à} pour montrer {b}.',
        es: 'Da una vuelta al bajo {a:de} para lucir {b}.',
        de: 'Schlag {a:acc} einmal um, damit man {b:acc} sieht.',
        it: 'Fai un risvolto {a:a} per mettere in mostra {b}.',
    },
    addTights: {
        en: 'Wear opaque tights under {a}, in a shade close to {b}.',
        fr: 'Portez des collants opaques sous {a}, dans un ton proche {b:de}.',
        es: 'Lleva medias tupidas bajo {a}, en un tono parecido al {b:de}.',
        de: 'Trag unter {a:dat} eine blickdichte Strumpfhose, farblich nah an {b:dat}.',
        it: 'Metti collant coprenti sotto {a}, di un tono vicino a quello {b:di}.',
    },
    loopScarf: {
        en: 'Loop {a} once and let the ends hang.',
        fr: 'Enroulez {a} une fois et laissez tomber les pans.',
        es: 'Da una vuelta {a:a} y deja caer los extremos.',
        de: 'Leg {a:acc} einmal um den Hals und lass die Enden hängen.',
        it: 'Avvolgi {a} una volta e lascia cadere le estremità.',
    },
    knotTie: {
        en: 'Knot {a} so that its tip just meets your waistband.',
        fr: 'Nouez {a} pour que la pointe arrive juste à la ceinture.',
        es: 'Anuda {a} de modo que la punta llegue justo a la cintura.',
        de: 'Binde {a:acc} so, dass die Spitze genau den Hosenbund berührt.',
        it: 'Annoda {a} in modo che la punta sfiori la cintura.',
    },
    singleJewel: {
        en: 'Let {a} be the only thing that shines.',
        fr: 'Laissez {a} briller {a|seul|seule|seuls|seules}.',
        es: 'Deja que {a} sea lo único que brille.',
        de: 'Lass {a:acc} das Einzige sein, was glänzt.',
        it: 'Lascia che {a} sia l’unica cosa a brillare.',
    },
    matchBelt: {
        en: 'If you add a belt, match it to {a}.',
        fr: 'Si vous ajoutez une ceinture, assortissez-la {a:à}.',
        es: 'Si añades un cinturón, que vaya a juego con {a}.',
        de: 'Wenn du einen Gürtel trägst, stimm ihn auf {a:acc} ab.',
        it: 'Se aggiungi una cintura, abbinala {a:a}.',
    },
    plainAccessories: {
        en: 'Keep any extras small and plain, and let {a} lead.',
        fr: 'Gardez des accessoires discrets et laissez parler {a}.',
        es: 'Elige complementos discretos y deja que mande {a}.',
        de: 'Halte Accessoires schlicht und lass {a:acc} wirken.',
        it: 'Scegli accessori discreti e lascia parlare {a}.',
    },
    warmUp: {
        en: 'Warm up in {a}, and take it off once you get going.',
        fr: 'Échauffez-vous avec {a}, puis retirez-{a|le|la|les|les} une fois en route.',
        es: 'Calienta con {a} y {a|quítatelo|quítatela|quítatelos|quítatelas} al entrar en calor.',
        de: 'Wärm dich in {a:dat} auf und leg die Schicht ab, sobald dir warm ist.',
        it: 'Fai il riscaldamento con {a} e {a|toglilo|toglila|toglili|toglile} quando prendi il ritmo.',
    },
} satisfies Record<string, Record<Language, string>>;

export type StylingTipId = keyof typeof STYLING_TIPS;
