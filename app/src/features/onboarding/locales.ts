import { defineCatalogue } from '../../i18n/catalogue';

export const onboardingCatalogue = defineCatalogue({
    en: {
        progress: 'Step {{step}} of {{stepCount}}',
        style: {
            title: 'What’s your style?',
            message: 'Pick every word that feels like you.',
        },
        colours: {
            title: 'Any colours to avoid?',
            message: 'We’ll keep them out of your outfits.',
        },
        dressiness: {
            title: 'How dressed up?',
            message: 'Think of an ordinary day.',
        },
        consent: {
            title: 'You decide what’s shared',
            message: 'Both stay off until you turn them on, here or later in Preferences.',
        },
        swipe: {
            title: 'Would you wear this?',
            message: 'A few swipes teach Lapel your taste.',
        },
    },
    fr: {
        progress: 'Étape {{step}} sur {{stepCount}}',
        style: {
            title: 'Quel est votre style\u00a0?',
            message: 'Choisissez les mots qui vous ressemblent.',
        },
        colours: {
            title: 'Des couleurs à éviter\u00a0?',
            message: 'Nous les écarterons de vos tenues.',
        },
        dressiness: {
            title: 'Plutôt chic ou détendu\u00a0?',
            message: 'Pensez à une journée ordinaire.',
        },
        consent: {
            title: 'À vous de décider',
            message: 'Ces deux services attendent votre accord, ici ou dans les préférences.',
        },
        swipe: {
            title: 'Vous porteriez ceci\u00a0?',
            message: 'Quelques gestes apprennent vos goûts à Lapel.',
        },
    },
    es: {
        progress: 'Paso {{step}} de {{stepCount}}',
        style: {
            title: '¿Cuál es tu estilo?',
            message: 'Elige las palabras que van contigo.',
        },
        colours: {
            title: '¿Colores que evitar?',
            message: 'Los dejaremos fuera de tus looks.',
        },
        dressiness: {
            title: '¿Cuánto te arreglas?',
            message: 'Piensa en un día normal.',
        },
        consent: {
            title: 'Tú decides',
            message: 'Ambos servicios esperan tu permiso, aquí o en Preferencias.',
        },
        swipe: {
            title: '¿Te pondrías esto?',
            message: 'Desliza y Lapel aprenderá tus gustos.',
        },
    },
    de: {
        progress: 'Schritt {{step}} von {{stepCount}}',
        style: {
            title: 'Was ist dein Stil?',
            message: 'Wähle alle Wörter, die zu dir passen.',
        },
        colours: {
            title: 'Farben, die du meidest?',
            message: 'Wir lassen sie in deinen Outfits weg.',
        },
        dressiness: {
            title: 'Wie schick darf’s sein?',
            message: 'Denk an einen ganz normalen Tag.',
        },
        consent: {
            title: 'Du entscheidest',
            message: 'Beide Dienste bleiben aus, bis du sie einschaltest.',
        },
        swipe: {
            title: 'Würdest du das tragen?',
            message: 'Mit ein paar Swipes lernt Lapel deinen Geschmack kennen.',
        },
    },
    it: {
        progress: 'Passaggio {{step}} di {{stepCount}}',
        style: {
            title: 'Qual è il tuo stile?',
            message: 'Scegli le parole che ti rappresentano.',
        },
        colours: {
            title: 'Colori da evitare?',
            message: 'Li terremo fuori dai tuoi outfit.',
        },
        dressiness: {
            title: 'Quanto elegante?',
            message: 'Pensa a una giornata qualunque.',
        },
        consent: {
            title: 'Decidi tu',
            message: 'I due servizi restano spenti finché non li attivi.',
        },
        swipe: {
            title: 'Lo indosseresti?',
            message: 'Bastano pochi swipe e Lapel impara i tuoi gusti.',
        },
    },
});
