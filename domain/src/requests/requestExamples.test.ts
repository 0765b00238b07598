import type { Language } from '../core/language';
import { EMPTY_REQUEST, type OutfitRequest } from './outfitRequest';
import { parseOutfitRequest } from './parseOutfitRequest';

type Example = [language: Language, text: string, expected: Partial<OutfitRequest>];

const MONDAY = '2027-01-11';

const EXAMPLES_BY_BEHAVIOUR: Record<string, Example[]> = {
    'reads the occasion': [
        ['en', 'gym after work', { occasion: 'sport', dayPart: 'evening' }],
        ['en', 'beach wedding in 3 days', { occasion: 'wedding', dayOffset: 3 }],
        ['en', 'meeting friends for coffee', { occasion: 'everyday' }],
        ['en', "it's not a date, just dinner", { occasion: 'dinner' }],
        ['en', "the party got cancelled so I'm staying in", { occasion: 'lounge' }],
        [
            'en',
            'My best friend is walking down the aisle this afternoon',
            { occasion: 'wedding', dayOffset: 0, dayPart: 'afternoon' },
        ],
        ['fr', 'pot de départ au bureau vendredi', { occasion: 'party', dayOffset: 4 }],
        [
            'fr',
            "je ne travaille pas aujourd'hui, je reste à la maison",
            { occasion: 'lounge', dayOffset: 0 },
        ],
        ['es', 'cita con el dentista a las 5', { occasion: 'everyday', dayPart: 'afternoon' }],
        ['es', 'cena romántica con mi novia', { occasion: 'date' }],
        ['de', 'nach der Arbeit zum Sport', { occasion: 'sport' }],
        ['de', 'ich arbeite heute nicht, bleibe zu Hause', { occasion: 'lounge', dayOffset: 0 }],
        ['it', 'oggi non lavoro, resto a casa', { occasion: 'lounge', dayOffset: 0 }],
    ],
    'reads the day and the part of the day': [
        [
            'en',
            'what do I wear to a 40th birthday on saturday night',
            { occasion: 'party', dayOffset: 5, dayPart: 'evening' },
        ],
        ['en', 'lunch with my parents', { occasion: 'dinner', dayPart: 'afternoon' }],
        ['fr', 'déjeuner avec mes parents', { occasion: 'dinner', dayPart: 'afternoon' }],
        ['es', 'comida con mis padres', { occasion: 'dinner', dayPart: 'afternoon' }],
        ['de', 'Mittagessen mit meinen Eltern', { occasion: 'dinner', dayPart: 'afternoon' }],
        ['it', 'pranzo con i miei', { occasion: 'dinner', dayPart: 'afternoon' }],
        ['en', 'dinner at 7', { occasion: 'dinner', dayPart: 'evening' }],
        ['en', 'going for a run at 7', { occasion: 'sport', dayPart: 'morning' }],
        [
            'en',
            'tmrw 7:30pm dinner w/ boss',
            { occasion: 'dinner', dayOffset: 1, dayPart: 'evening' },
        ],
        ['en', 'not today, tomorrow, for the gym', { occasion: 'sport', dayOffset: 1 }],
        [
            'en',
            "tonight I'm packing, tomorrow morning is the flight",
            { occasion: 'travel', dayOffset: 1, dayPart: 'morning' },
        ],
        ['en', "this weekend's hike", { occasion: 'outdoors', dayOffset: 5 }],
        ['fr', 'réunion client à 14h30', { occasion: 'work', dayPart: 'afternoon' }],
        [
            'es',
            'mañana por la mañana tengo una entrevista',
            { occasion: 'interview', dayOffset: 1, dayPart: 'morning' },
        ],
        ['es', 'cena a las 8 de la tarde', { occasion: 'dinner', dayPart: 'evening' }],
        ['de', 'heute Morgen ins Büro', { occasion: 'work', dayOffset: 0, dayPart: 'morning' }],
        ['de', 'erstes Date um halb acht', { occasion: 'date', dayPart: 'evening' }],
        [
            'it',
            'domattina ho un colloquio',
            { occasion: 'interview', dayOffset: 1, dayPart: 'morning' },
        ],
    ],
    'reads a change of formality': [
        ['en', 'way overdressed', { formality: 'moreCasual' }],
        ['en', "I don't want to look overdressed", { formality: 'moreCasual' }],
        ['en', 'less formal please', { formality: 'moreCasual' }],
        ['en', "that's too casual for the office", { occasion: 'work', formality: 'dressier' }],
        ['en', 'not smart enough for a funeral', { occasion: 'funeral', formality: 'dressier' }],
        ['en', 'smart but not too formal', { formality: 'dressier' }],
        ['fr', 'pas assez chic', { formality: 'dressier' }],
        ['fr', 'rien de trop habillé', { formality: 'moreCasual' }],
        ['es', 'no tan formal', { formality: 'moreCasual' }],
        ['de', 'das ist zu lässig', { formality: 'dressier' }],
        ['it', 'niente di troppo elegante', { formality: 'moreCasual' }],
    ],
    'tells warm clothes from warm weather': [
        ['en', "it's going to be warm tomorrow", { dayOffset: 1, warmth: 'cooler' }],
        ['en', 'Warmer than yesterday please, I was shivering', { warmth: 'warmer' }],
        [
            'en',
            "I don't want to be cold tonight",
            { dayOffset: 0, dayPart: 'evening', warmth: 'warmer' },
        ],
        [
            'en',
            "I don't want to be too warm on the plane",
            { occasion: 'travel', warmth: 'cooler' },
        ],
        ['en', "it's 95 degrees", { warmth: 'cooler' }],
        ['en', '-3°C tomorrow morning', { dayOffset: 1, dayPart: 'morning', warmth: 'warmer' }],
        ['fr', 'il fait frais ce matin', { dayOffset: 0, dayPart: 'morning', warmth: 'warmer' }],
        ['fr', 'quelque chose de frais', { warmth: 'cooler' }],
        ['fr', 'il fait pas chaud', { warmth: 'warmer' }],
        ['es', 'no quiero pasar calor', { warmth: 'cooler' }],
        ['de', 'mir ist zu warm', { warmth: 'cooler' }],
        ['it', 'ho freddo, qualcosa di caldo', { warmth: 'warmer' }],
        ['it', 'oggi fa molto caldo', { dayOffset: 0, warmth: 'cooler' }],
    ],
    'keeps a negation to its scope': [
        ['en', 'no black, grey or brown', { excludeColours: ['black', 'grey', 'brown'] }],
        ['en', 'no red, I want green', { includeColours: ['green'], excludeColours: ['red'] }],
        [
            'en',
            'no jacket, jeans and a t-shirt',
            { includeTypes: ['jeans', 'tShirt'], excludeTypes: ['jacket'] },
        ],
        ['en', 'swap the heels for flats', { includeTypes: ['flats'], excludeTypes: ['heels'] }],
        [
            'en',
            'without a jacket and with sneakers',
            { includeTypes: ['sneakers'], excludeTypes: ['jacket'] },
        ],
        ['en', 'I never leave the house without a hat', { includeTypes: ['hat'] }],
        [
            'en',
            "I don't want to go to work in jeans",
            { excludeTypes: ['jeans'], occasion: 'work' },
        ],
        [
            'en',
            'too cold for shorts, give me jeans',
            { includeTypes: ['jeans'], excludeTypes: ['shorts'], warmth: 'warmer' },
        ],
        [
            'en',
            "white is off limits, it's a wedding",
            { excludeColours: ['white'], occasion: 'wedding' },
        ],
        [
            'en',
            'black is too gloomy for a wedding',
            { excludeColours: ['black'], occasion: 'wedding' },
        ],
        ['en', 'sneakers please my feet hurt', { includeTypes: ['sneakers'] }],
        ['en', 'heels? absolutely not', { excludeTypes: ['heels'] }],
        ['en', 'nothing but black', { includeColours: ['black'] }],
        [
            'fr',
            'pas de jean, de short ou de baskets',
            { excludeTypes: ['jeans', 'shorts', 'sneakers'] },
        ],
        ['fr', 'mon jean est au sale', { excludeTypes: ['jeans'] }],
        ['es', 'tacones no, que voy a bailar', { excludeTypes: ['heels'], occasion: 'party' }],
        [
            'es',
            'un vestido pero que no sea negro',
            { includeTypes: ['dress'], excludeColours: ['black'] },
        ],
        ['de', 'Jeans will ich heute nicht', { excludeTypes: ['jeans'], dayOffset: 0 }],
        ['de', 'weder Rock noch Kleid', { excludeTypes: ['skirt', 'dress'] }],
        ['it', 'il bianco è vietato', { excludeColours: ['white'] }],
        ['it', 'non esco senza la mia sciarpa', { includeTypes: ['scarf'] }],
    ],
    'follows a self-correction': [
        ['en', 'jeans, no wait, a skirt', { includeTypes: ['skirt'] }],
        [
            'en',
            'dinner tonight no wait tomorrow night',
            { occasion: 'dinner', dayOffset: 1, dayPart: 'evening' },
        ],
        [
            'en',
            'the blue shirt actually no the white one',
            { includeTypes: ['shirt'], includeColours: ['white'] },
        ],
        ['en', 'work today no tomorrow', { occasion: 'work', dayOffset: 1 }],
        [
            'fr',
            'demain euh non ce soir au resto',
            { occasion: 'dinner', dayOffset: 0, dayPart: 'evening' },
        ],
        ['es', 'hoy digo mañana al gimnasio', { occasion: 'sport', dayOffset: 1 }],
        ['de', 'Jeans ach nein doch lieber einen Rock', { includeTypes: ['skirt'] }],
        ['it', 'jeans anzi no una gonna', { includeTypes: ['skirt'] }],
    ],
    'ignores what only looks like a colour or a type': [
        [
            'en',
            'dress code is smart, no trainers',
            { excludeTypes: ['sneakers'], formality: 'dressier' },
        ],
        ['en', 'short notice interview at 3', { occasion: 'interview', dayPart: 'afternoon' }],
        ['en', 'help me dress for a wedding', { occasion: 'wedding' }],
        [
            'en',
            'red wine tasting tonight so nothing white',
            { excludeColours: ['white'], dayOffset: 0, dayPart: 'evening' },
        ],
        ['fr', 'je vais à Bordeaux en train', { occasion: 'travel' }],
        ['fr', "j'ai passé une nuit blanche, un truc simple pour le taf", { occasion: 'work' }],
        ['es', 'cómo voy vestido a un funeral', { occasion: 'funeral' }],
        ['de', 'ich weiß nicht was ich zur Party anziehen soll', { occasion: 'party' }],
        ['de', 'er hat gesagt, es wird kalt', { warmth: 'warmer' }],
        ['it', 'settimana bianca, vado a sciare', { occasion: 'outdoors' }],
    ],
    'tolerates typos and missing accents': [
        [
            'en',
            'weding tomorow no hels',
            { excludeTypes: ['heels'], occasion: 'wedding', dayOffset: 1 },
        ],
        ['en', 'casaul outift for travle', { occasion: 'travel', formality: 'moreCasual' }],
        ['en', 'purpel skrit', { includeTypes: ['skirt'], includeColours: ['purple'] }],
        [
            'fr',
            'entretient demin matin',
            { occasion: 'interview', dayOffset: 1, dayPart: 'morning' },
        ],
        ['es', 'voda el savado', { occasion: 'wedding', dayOffset: 5 }],
        [
            'de',
            'gruener Pullover fuers Buero',
            { includeTypes: ['sweater'], includeColours: ['green'], occasion: 'work' },
        ],
        ['it', 'matrimono sabbato', { occasion: 'wedding', dayOffset: 5 }],
    ],
    'reads calendar dates': [
        ['en', 'wedding on saturday 23 january', { occasion: 'wedding', dayOffset: 12 }],
        ['en', 'dinner on the 21st', { occasion: 'dinner', dayOffset: 10 }],
        ['en', 'party march 3rd', { occasion: 'party', dayOffset: 51 }],
        [
            'en',
            'interview on the 5th, no heels',
            { occasion: 'interview', dayOffset: 25, excludeTypes: ['heels'] },
        ],
        ['en', 'interview 1/20', { occasion: 'interview', dayOffset: 9 }],
        ['fr', 'dîner le 15 à 20h', { occasion: 'dinner', dayOffset: 4, dayPart: 'evening' }],
        ['fr', 'mariage le 1er février', { occasion: 'wedding', dayOffset: 21 }],
        ['es', 'entrevista el 17 de enero', { occasion: 'interview', dayOffset: 6 }],
        ['de', 'am 16. grillen', { occasion: 'party', dayOffset: 5 }],
        ['de', 'Geburtstag am 23.1.', { occasion: 'party', dayOffset: 12 }],
        ['it', "matrimonio l'8 marzo", { occasion: 'wedding', dayOffset: 56 }],
    ],
    'does not take other numbers for dates': [
        ['en', 'meeting on the 16th floor', { occasion: 'work' }],
        ['en', 'dinner for the 3 of us', { occasion: 'dinner' }],
        ['en', 'working 24/7', { occasion: 'work' }],
        ['en', "Sam's 30th", { occasion: 'party' }],
        ['en', 'dinner at 7.15.', { occasion: 'dinner', dayPart: 'evening' }],
        ['fr', 'mariage le 30 février', { occasion: 'wedding' }],
    ],
    'keeps a weekday that is part of an occasion': [
        ['en', 'sunday roast', { occasion: 'dinner', dayOffset: 6 }],
        ['es', 'domingo en casa', { occasion: 'lounge', dayOffset: 6 }],
    ],
    'reads a suit as a blazer with trousers': [
        ['en', 'suit and tie', { includeTypes: ['trousers', 'tie', 'blazer'] }],
        [
            'de',
            'Anzug ohne Krawatte',
            { includeTypes: ['trousers', 'blazer'], excludeTypes: ['tie'] },
        ],
        ['it', 'giacca e cravatta', { includeTypes: ['trousers', 'tie', 'blazer'] }],
        ['en', 'no suit', { excludeTypes: ['blazer'] }],
        ['en', 'something to suit the weather', {}],
    ],
    'reads flat or comfortable shoes as no heels': [
        ['en', 'on my feet all day', { excludeTypes: ['heels'] }],
        ['en', 'no skirt and flat shoes', { excludeTypes: ['skirt', 'heels'] }],
        ['en', 'no flat shoes', { excludeTypes: ['flats'] }],
        ['fr', 'des chaussures plates', { excludeTypes: ['heels'] }],
    ],
    'does not dress a spectator for sport': [
        ['en', 'watching my son play football', { occasion: 'everyday' }],
        ['de', 'Fußball gucken', { occasion: 'everyday' }],
    ],
    'splits German compounds': [
        [
            'de',
            'weißes Leinenhemd und dunkelblaue Hose',
            { includeTypes: ['shirt', 'trousers'], includeColours: ['white', 'navy'] },
        ],
        [
            'de',
            'Hochzeitsfeier am Samstagabend',
            { occasion: 'wedding', dayOffset: 5, dayPart: 'evening' },
        ],
        [
            'de',
            'Langstreckenflug morgen früh',
            { occasion: 'travel', dayOffset: 1, dayPart: 'morning' },
        ],
    ],
    'understands English words in another language': [
        ['fr', 'un look casual pour un date', { occasion: 'date', formality: 'moreCasual' }],
        ['it', 'smart working oggi', { occasion: 'lounge', dayOffset: 0 }],
    ],
};

describe.each(Object.entries(EXAMPLES_BY_BEHAVIOUR))('%s', (_, examples) => {
    it.each(examples)('%s: %s', (language, text, expected) => {
        const request = parseOutfitRequest(text, { language, today: MONDAY, garments: [] });

        expect(request).toEqual({ ...EMPTY_REQUEST, ...expected });
    });
});
