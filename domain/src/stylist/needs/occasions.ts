import type { Occasion } from '../../garments/attributes';
import type { GarmentType } from '../../garments/garmentTypes';

export interface DressCode {
    /** On the garments' scale of 1 to 5. */
    formality: number;
    /** How far an outfit may be from `formality` and still be right. */
    tolerance: number;
    /** How far one step of the user's dressiness moves `formality`. */
    dressinessGain: number;
    /** The usual hours of wear: the first, and the one after the last. */
    hours: readonly [startHour: number, endHour: number];
    favouredTypes: readonly GarmentType[];
    discouragedTypes: readonly GarmentType[];
    unsuitableTypes: readonly GarmentType[];
}

const DAYTIME = [8, 20] as const;
const EVENING = [19, 23] as const;

const ATHLETIC: GarmentType[] = ['sportsTop', 'leggings', 'joggers', 'runningShoes'];
const OFF_DUTY: GarmentType[] = [...ATHLETIC, 'tankTop', 'hoodie', 'shorts'];
const FORMAL: GarmentType[] = ['eveningDress', 'heels', 'dressShoes', 'tie', 'blazer'];
const CASUAL: GarmentType[] = ['jeans', 'tShirt', 'sweatshirt', 'sneakers', 'gilet', 'polo'];
const TAILORED: GarmentType[] = ['shirt', 'blouse', 'trousers', 'blazer', 'coat', 'trenchCoat'];

/** For a request that names no occasion: nearly anything goes, everyday pieces first. */
export const OPEN_DRESS_CODE: DressCode = {
    formality: 2.8,
    tolerance: 1.6,
    dressinessGain: 0.4,
    hours: DAYTIME,
    favouredTypes: [],
    discouragedTypes: [],
    unsuitableTypes: [],
};

// prettier-ignore
export const DRESS_CODES: Record<Occasion, DressCode> = {
    everyday: {
        formality: 2.5, tolerance: 0.6, dressinessGain: 0.35, hours: DAYTIME,
        favouredTypes: ['tShirt', 'longSleeve', 'polo', 'sweater', 'cardigan', 'jeans', 'chinos',
            'skirt', 'dress', 'jacket', 'sneakers', 'boots', 'flats'],
        discouragedTypes: ['sportsTop', 'dressShoes', 'heels'],
        unsuitableTypes: ['eveningDress', 'tie'],
    },
    work: {
        formality: 3.5, tolerance: 0.45, dressinessGain: 0.35, hours: [8, 19],
        favouredTypes: [...TAILORED, 'turtleneck', 'sweater', 'chinos', 'skirt', 'dress', 'loafers',
            'dressShoes', 'flats', 'boots', 'bag', 'belt'],
        discouragedTypes: ['sweatshirt', 'sandals', 'camisole', 'hat', 'sunglasses'],
        unsuitableTypes: [...OFF_DUTY, 'eveningDress'],
    },
    interview: {
        formality: 4.1, tolerance: 0.4, dressinessGain: 0.1, hours: [8, 17],
        favouredTypes: [...TAILORED, 'dressShoes', 'loafers', 'heels', 'tie', 'belt', 'bag'],
        discouragedTypes: [...CASUAL, 'longSleeve', 'camisole', 'jacket', 'beanie', 'sunglasses'],
        unsuitableTypes: [...OFF_DUTY, 'eveningDress', 'sandals', 'hat'],
    },
    dinner: {
        formality: 3.4, tolerance: 0.5, dressinessGain: 0.3, hours: EVENING,
        favouredTypes: [...TAILORED, 'camisole', 'turtleneck', 'sweater', 'skirt', 'dress',
            'jumpsuit', 'loafers', 'heels', 'boots', 'jewellery'],
        discouragedTypes: ['sweatshirt', 'shorts', 'tankTop', 'gilet', 'hat', 'beanie',
            'eveningDress', 'tie'],
        unsuitableTypes: [...ATHLETIC, 'hoodie'],
    },
    date: {
        formality: 3.1, tolerance: 0.5, dressinessGain: 0.3, hours: EVENING,
        favouredTypes: ['shirt', 'blouse', 'camisole', 'bodysuit', 'turtleneck', 'sweater', 'jeans',
            'skirt', 'dress', 'jumpsuit', 'jacket', 'coat', 'boots', 'heels', 'loafers', 'jewellery'],
        discouragedTypes: ['sweatshirt', 'hoodie', 'shorts', 'gilet', 'eveningDress', 'tie'],
        unsuitableTypes: ATHLETIC,
    },
    party: {
        formality: 3.3, tolerance: 0.7, dressinessGain: 0.35, hours: [20, 24],
        favouredTypes: ['shirt', 'camisole', 'bodysuit', 'skirt', 'dress', 'jumpsuit', 'blazer',
            'jacket', 'heels', 'boots', 'jewellery'],
        discouragedTypes: ['sweater', 'sweatshirt', 'hoodie', 'cardigan', 'gilet', 'tie'],
        unsuitableTypes: ATHLETIC,
    },
    wedding: {
        formality: 4.3, tolerance: 0.6, dressinessGain: 0.1, hours: [13, 23],
        favouredTypes: ['shirt', 'trousers', 'blazer', 'coat', 'dress', 'eveningDress', 'heels',
            'dressShoes', 'tie', 'jewellery'],
        discouragedTypes: ['longSleeve', 'turtleneck', 'sweater', 'jacket', 'boots', 'beanie',
            'pufferJacket', 'raincoat'],
        unsuitableTypes: [...OFF_DUTY, ...CASUAL],
    },
    funeral: {
        formality: 4, tolerance: 0.6, dressinessGain: 0.05, hours: [10, 16],
        favouredTypes: [...TAILORED, 'turtleneck', 'dress', 'skirt', 'dressShoes', 'flats', 'tie'],
        discouragedTypes: [...CASUAL, 'camisole', 'sandals', 'beanie', 'jewellery'],
        unsuitableTypes: [...OFF_DUTY, 'eveningDress'],
    },
    sport: {
        formality: 1, tolerance: 0.6, dressinessGain: 0, hours: DAYTIME,
        favouredTypes: [...ATHLETIC, 'shorts', 'hoodie', 'raincoat', 'gilet'],
        discouragedTypes: ['polo', 'jacket', 'pufferJacket', 'bag', 'scarf', 'jewellery', 'belt'],
        unsuitableTypes: [...FORMAL, ...TAILORED, 'camisole', 'turtleneck', 'sweater', 'cardigan',
            'jeans', 'chinos', 'skirt', 'dress', 'jumpsuit', 'boots', 'flats', 'loafers', 'sandals'],
    },
    outdoors: {
        formality: 2, tolerance: 0.6, dressinessGain: 0.1, hours: [8, 18],
        favouredTypes: ['tShirt', 'longSleeve', 'sweater', 'sweatshirt', 'hoodie', 'jeans', 'shorts',
            'jacket', 'gilet', 'pufferJacket', 'raincoat', 'boots', 'runningShoes', 'hat', 'beanie'],
        discouragedTypes: ['blouse', 'camisole', 'trousers', 'skirt', 'dress', 'coat', 'trenchCoat',
            'sandals', 'jewellery', 'bag'],
        unsuitableTypes: [...FORMAL, 'loafers', 'flats'],
    },
    beach: {
        formality: 2, tolerance: 0.7, dressinessGain: 0.1, hours: [11, 18],
        favouredTypes: ['tShirt', 'tankTop', 'shorts', 'dress', 'sandals', 'hat', 'sunglasses'],
        discouragedTypes: ['jeans', 'boots', 'loafers', 'coat', 'trenchCoat', 'belt', 'runningShoes'],
        unsuitableTypes: FORMAL,
    },
    travel: {
        formality: 2.3, tolerance: 0.6, dressinessGain: 0.25, hours: DAYTIME,
        favouredTypes: ['tShirt', 'longSleeve', 'sweater', 'cardigan', 'sweatshirt', 'hoodie',
            'jeans', 'chinos', 'joggers', 'jacket', 'trenchCoat', 'sneakers', 'bag'],
        discouragedTypes: ['dressShoes', 'jumpsuit', 'bodysuit', 'sportsTop', 'belt'],
        unsuitableTypes: ['eveningDress', 'heels', 'tie'],
    },
    lounge: {
        formality: 1.4, tolerance: 0.7, dressinessGain: 0.1, hours: DAYTIME,
        favouredTypes: ['tShirt', 'longSleeve', 'cardigan', 'sweatshirt', 'hoodie', 'joggers',
            'leggings', 'shorts', 'sneakers'],
        discouragedTypes: ['jeans', 'chinos', 'skirt', 'boots', 'loafers', 'runningShoes', 'bag',
            'belt', 'jewellery', 'hat', 'scarf'],
        unsuitableTypes: [...FORMAL, ...TAILORED, 'jacket', 'gilet', 'pufferJacket', 'raincoat'],
    },
};
