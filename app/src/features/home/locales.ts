import { defineCatalogue } from '../../i18n/catalogue';

export const homeCatalogue = defineCatalogue({
    en: {
        greetings: {
            morning: 'Good morning',
            afternoon: 'Good afternoon',
            evening: 'Good evening',
        },
        prompt: {
            label: 'What are you dressing for?',
            submit: 'Suggest outfits',
            dictate: 'Dictate a request',
            dictationHint:
                'Tap the microphone key on your keyboard and speak. No such key? Just type.',
            tooLong: 'Keep your request to {{max}} characters.',
        },
        latest: 'Latest suggestion',
        wearing: 'Wearing today',
        why: 'Why this?',
        details: 'Details',
        openOutfit: 'Open the outfit: {{headline}}',
        empty: {
            title: 'Start with what you wear most',
            message: 'A top, a bottom and shoes are enough for your first outfit.',
            action: 'Add your first garment',
        },
        dismissed: {
            title: 'Not today’s, then',
            message: 'Ask for what you have in mind. A new outfit arrives tomorrow.',
        },
        builderHint: 'Pick the pieces, get a rating',
        swipeTitle: 'Teach Lapel your taste',
        swipeHint: 'Swipe through a few outfits',
    },
    fr: {
        greetings: {
            morning: 'Bonjour',
            afternoon: 'Bon après-midi',
            evening: 'Bonsoir',
        },
        prompt: {
            label: 'Pour quelle occasion ?',
            submit: 'Proposer des tenues',
            dictate: 'Dicter une demande',
            dictationHint:
                'Touchez le micro du clavier et parlez. Pas de micro ? Écrivez simplement.',
            tooLong: 'Limitez votre demande à {{max}} caractères.',
        },
        latest: 'Dernière suggestion',
        wearing: 'Portée aujourd’hui',
        why: 'Pourquoi ?',
        details: 'Détails',
        openOutfit: 'Ouvrir la tenue : {{headline}}',
        empty: {
            title: 'Commencez par vos favoris',
            message: 'Un haut, un bas et des chaussures suffisent pour une première tenue.',
            action: 'Ajouter votre première pièce',
        },
        dismissed: {
            title: 'Pas celle-ci, donc',
            message: 'Demandez ce que vous avez en tête. Une nouvelle tenue arrive demain.',
        },
        builderHint: 'Choisissez les pièces, obtenez une note',
        swipeTitle: 'Apprenez vos goûts à Lapel',
        swipeHint: 'Triez quelques tenues',
    },
    es: {
        greetings: {
            morning: 'Buenos días',
            afternoon: 'Buenas tardes',
            evening: 'Buenas noches',
        },
        prompt: {
            label: '¿Para qué te vistes?',
            submit: 'Sugerir looks',
            dictate: 'Dictar una petición',
            dictationHint: 'Toca el micrófono del teclado y habla. ¿No lo ves? Escribe sin más.',
            tooLong: 'Limita tu petición a {{max}} caracteres.',
        },
        latest: 'Última sugerencia',
        wearing: 'Hoy llevas',
        why: '¿Por qué?',
        details: 'Detalles',
        openOutfit: 'Abrir el look: {{headline}}',
        empty: {
            title: 'Empieza por lo que más usas',
            message: 'Una prenda de arriba, una de abajo y calzado bastan para tu primer look.',
            action: 'Añade tu primera prenda',
        },
        dismissed: {
            title: 'Ese no, entonces',
            message: 'Pide lo que tengas en mente. Mañana llega un look nuevo.',
        },
        builderHint: 'Elige las prendas y recibe una nota',
        swipeTitle: 'Enseña tus gustos a Lapel',
        swipeHint: 'Desliza unos cuantos looks',
    },
    de: {
        greetings: {
            morning: 'Guten Morgen',
            afternoon: 'Guten Tag',
            evening: 'Guten Abend',
        },
        prompt: {
            label: 'Was hast du vor?',
            submit: 'Outfits vorschlagen',
            dictate: 'Anfrage diktieren',
            dictationHint:
                'Tippe auf das Mikrofon deiner Tastatur und sprich. Kein Mikrofon? Dann tippe einfach.',
            tooLong: 'Deine Anfrage darf höchstens {{max}} Zeichen haben.',
        },
        latest: 'Letzter Vorschlag',
        wearing: 'Heute trägst du',
        why: 'Warum?',
        details: 'Details',
        openOutfit: 'Outfit öffnen: {{headline}}',
        empty: {
            title: 'Fang mit deinen Lieblingsteilen an',
            message: 'Oberteil, Unterteil und Schuhe reichen für dein erstes Outfit.',
            action: 'Erstes Teil hinzufügen',
        },
        dismissed: {
            title: 'Dann nicht dieses',
            message: 'Frag nach dem, was dir vorschwebt. Morgen kommt ein neues Outfit.',
        },
        builderHint: 'Teile wählen, Wertung erhalten',
        swipeTitle: 'Zeig Lapel deinen Geschmack',
        swipeHint: 'Wische durch ein paar Outfits',
    },
    it: {
        greetings: {
            morning: 'Buongiorno',
            afternoon: 'Buon pomeriggio',
            evening: 'Buonasera',
        },
        prompt: {
            label: 'Per quale occasione?',
            submit: 'Suggerisci outfit',
            dictate: 'Detta una richiesta',
            dictationHint: 'Tocca il microfono della tastiera e parla. Non c’è? Scrivi pure.',
            tooLong: 'Limita la richiesta a {{max}} caratteri.',
        },
        latest: 'Ultimo suggerimento',
        wearing: 'Oggi indossi',
        why: 'Perché?',
        details: 'Dettagli',
        openOutfit: 'Apri l’outfit: {{headline}}',
        empty: {
            title: 'Inizia da ciò che indossi di più',
            message: 'Un sopra, un sotto e delle scarpe bastano per il primo outfit.',
            action: 'Aggiungi il tuo primo capo',
        },
        dismissed: {
            title: 'Non questo, allora',
            message: 'Chiedi ciò che hai in mente. Domani arriva un nuovo outfit.',
        },
        builderHint: 'Scegli i capi, ricevi un voto',
        swipeTitle: 'Insegna a Lapel i tuoi gusti',
        swipeHint: 'Scorri qualche outfit',
    },
});
