import { defineCatalogue } from '../../i18n/catalogue';

export const laundryCatalogue = defineCatalogue({
    en: {
        wear: {
            worn: 'Enjoy your outfit.',
            wornWithBasics_one: 'Enjoy your outfit. {{count}} basic went to Dirty.',
            wornWithBasics_other: 'Enjoy your outfit. {{count}} basics went to Dirty.',
            logged: 'Logged for {{date}}.',
        },
    },
    fr: {
        wear: {
            worn: 'Profitez de votre tenue.',
            wornWithBasics_one: 'Profitez de votre tenue. {{count}} basique passe au linge sale.',
            wornWithBasics_other:
                'Profitez de votre tenue. {{count}} basiques passent au linge sale.',
            logged: 'Tenue notée pour le {{date}}.',
        },
    },
    es: {
        wear: {
            worn: 'Disfruta de tu look.',
            wornWithBasics_one: 'Disfruta de tu look. {{count}} básico ha pasado a la ropa sucia.',
            wornWithBasics_other:
                'Disfruta de tu look. {{count}} básicos han pasado a la ropa sucia.',
            logged: 'Anotado para el {{date}}.',
        },
    },
    de: {
        wear: {
            worn: 'Viel Freude mit deinem Outfit.',
            wornWithBasics_one:
                'Viel Freude mit deinem Outfit. {{count}} Basic ist jetzt in der Schmutzwäsche.',
            wornWithBasics_other:
                'Viel Freude mit deinem Outfit. {{count}} Basics sind jetzt in der Schmutzwäsche.',
            logged: 'Für {{date}} eingetragen.',
        },
    },
    it: {
        wear: {
            worn: 'Goditi il tuo outfit.',
            wornWithBasics_one:
                'Goditi il tuo outfit. {{count}} capo base è passato tra i panni sporchi.',
            wornWithBasics_other:
                'Goditi il tuo outfit. {{count}} capi base sono passati tra i panni sporchi.',
            logged: 'Registrato per {{date}}.',
        },
    },
});
