import type { CareSymbol, Material } from '@lapel/domain/garments/attributes';

// English, French, Spanish, German and Italian, in lower case without accents. A space in a phrase
// matches any separator or none, because OCR often drops spaces.

/**
 * The fibres that labels name. The request vocabulary does not serve here: it also takes weaves and
 * imitations for a material, such as satin for silk and PU for leather. Null marks fibres that only
 * ever make up part of a blend.
 */
export const FIBRE_WORDS: [Material | null, string[]][] = [
    ['cotton', ['cotton', 'coton', 'algodon', 'baumwolle', 'cotone']],
    ['linen', ['linen', 'lin', 'lino', 'leinen', 'flax']],
    [
        'wool',
        [
            'wool',
            'lambswool',
            'merino',
            'laine',
            'lana',
            'wolle',
            'schurwolle',
            'mohair',
            'alpaca',
            'alpaga',
            'alpaka',
        ],
    ],
    ['cashmere', ['cashmere', 'cachemire', 'cachemir', 'cachemira', 'kaschmir']],
    ['silk', ['silk', 'soie', 'seda', 'seide', 'seta']],
    ['leather', ['leather', 'cuir', 'cuero', 'piel', 'leder', 'pelle', 'cuoio']],
    ['suede', ['suede', 'daim', 'wildleder', 'veloursleder', 'camoscio']],
    ['polyester', ['polyester', 'poliester', 'poliestere']],
    ['nylon', ['nylon', 'nailon', 'polyamide', 'polyamid', 'poliamida', 'poliammide']],
    ['viscose', ['viscose', 'viscosa', 'viskose', 'rayon', 'modal', 'lyocell', 'tencel']],
    ['acrylic', ['acrylic', 'acrylique', 'acrilico', 'acrilica', 'acryl', 'polyacryl']],
    ['down', ['down', 'duvet', 'plumon', 'daunen', 'piumino']],
    [null, ['elastane', 'elastan', 'elasthan', 'elasthanne', 'elastano', 'spandex', 'lycra']],
];

/** The composition after one of these words is not that of the outer fabric. */
export const LINING_WORDS = ['lining', 'doublure', 'forro', 'futter', 'fodera'];
export const SHELL_WORDS = ['shell', 'outer', 'exterieur', 'exterior', 'oberstoff', 'esterno'];

/** Within a group of symbols the first match wins, so prohibitions come before permissions. */
export const CARE_PHRASES: [CareSymbol, string[]][] = [
    [
        'wipeClean',
        [
            'wipe clean',
            'wipe with',
            'chiffon humide',
            'pano humedo',
            'feucht abwischen',
            'panno umido',
        ],
    ],
    [
        'dryCleanOnly',
        [
            'dry clean only',
            'do not wash',
            'a sec uniquement',
            'a sec seulement',
            'ne pas laver',
            'solo limpieza en seco',
            'solo lavado en seco',
            'no lavar',
            'nur chemisch',
            'nicht waschen',
            'solo a secco',
            'solo lavaggio a secco',
            'non lavare',
        ],
    ],
    [
        'handWash',
        [
            'hand wash',
            'wash by hand',
            'laver a la main',
            'lavage a la main',
            'lavage main',
            'lavar a mano',
            'lavado a mano',
            'handwasche',
            'lavare a mano',
            'lavaggio a mano',
        ],
    ],
    [
        'wash30',
        [
            'wash cold',
            'cold wash',
            'cold water',
            'eau froide',
            'a froid',
            'agua fria',
            'kalt waschen',
            'acqua fredda',
        ],
    ],
    [
        'wash40',
        [
            'wash warm',
            'warm wash',
            'warm water',
            'eau tiede',
            'agua tibia',
            'warm waschen',
            'acqua tiepida',
        ],
    ],
    [
        'wash60',
        ['wash hot', 'hot wash', 'eau chaude', 'agua caliente', 'heiss waschen', 'acqua calda'],
    ],
    [
        'dryFlat',
        [
            'dry flat',
            'flat to dry',
            'flat dry',
            'secher a plat',
            'sechage a plat',
            'secar en plano',
            'secar en horizontal',
            'liegend trocknen',
            'asciugare in piano',
        ],
    ],
    [
        'noTumbleDry',
        [
            'not tumble',
            'no tumble',
            'line dry',
            'hang to dry',
            'pas secher en machine',
            'pas secher en tambour',
            'pas de sechage en tambour',
            'tambour interdit',
            'pas de seche linge',
            'no usar secadora',
            'no secar en secadora',
            'nicht im trockner',
            'nicht im waschetrockner',
            'nicht fur den trockner',
            'nicht fur trockner',
            'nicht trommeltrocknen',
            'nicht trocknergeeignet',
            'non asciugare in asciugatrice',
            'non usare asciugatrice',
            'non asciugare a tamburo',
        ],
    ],
    [
        'tumbleDry',
        [
            'tumble dry',
            'sechage en tambour',
            'secher en machine',
            'secar en secadora',
            'trocknergeeignet',
            'im trockner',
            'asciugare in asciugatrice',
        ],
    ],
    ['noIron', ['do not iron', 'ne pas repasser', 'no planchar', 'nicht bugeln', 'non stirare']],
    [
        'ironLow',
        [
            'cool iron',
            'warm iron',
            'iron low',
            'iron on low',
            'low iron',
            'not use hot iron',
            'not use a hot iron',
            'fer doux',
            'repasser a basse',
            'planchar a baja',
            'plancha tibia',
            'lauwarm bugeln',
            'nicht heiss bugeln',
            'massig heiss bugeln',
            'temperatur bugeln',
            'stirare a bassa',
            'ferro tiepido',
        ],
    ],
    [
        'ironHot',
        [
            'hot iron',
            'iron hot',
            'iron high',
            'fer chaud',
            'plancha caliente',
            'heiss bugeln',
            'ferro caldo',
        ],
    ],
    [
        'noBleach',
        [
            'not bleach',
            'no bleach',
            'pas de javel',
            'pas javelliser',
            'pas blanchir',
            'no usar lejia',
            'no usar blanqueador',
            'no blanquear',
            'nicht bleichen',
            'non candeggiare',
        ],
    ],
];

/** Phrases that contain one of `CARE_PHRASES` but mean something else. They are removed first. */
export const MISLEADING_PHRASES = [
    'do not iron on',
    'do not iron print',
    'do not iron decoration',
    'ne pas repasser sur',
    'do not wash with',
    'do not dry clean',
    'ne pas laver a sec',
    'ne pas laver en machine',
    'no lavar en seco',
    'no lavar a maquina',
    'non lavare a secco',
    'non lavare in lavatrice',
];

export const WASH_WORDS = ['wash', 'laver', 'lavage', 'lavar', 'lavado', 'wasch', 'lavaggio'];
