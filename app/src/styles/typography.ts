import { Poppins_400Regular } from '@expo-google-fonts/poppins/400Regular';
import { Poppins_500Medium } from '@expo-google-fonts/poppins/500Medium';
import { Poppins_600SemiBold } from '@expo-google-fonts/poppins/600SemiBold';

export const FONT_FILES = { Poppins_400Regular, Poppins_500Medium, Poppins_600SemiBold };

/** Android does not derive weights from a custom font, so each weight is its own family. */
export const FONT_FAMILIES = {
    regular: 'Poppins_400Regular',
    medium: 'Poppins_500Medium',
    semiBold: 'Poppins_600SemiBold',
} as const;

export const TEXT_STYLES = {
    display: {
        fontFamily: FONT_FAMILIES.semiBold,
        fontSize: 40,
        lineHeight: 46,
        letterSpacing: -1,
    },
    title: {
        fontFamily: FONT_FAMILIES.semiBold,
        fontSize: 26,
        lineHeight: 34,
        letterSpacing: -0.5,
    },
    heading: {
        fontFamily: FONT_FAMILIES.semiBold,
        fontSize: 19,
        lineHeight: 26,
        letterSpacing: -0.2,
    },
    body: { fontFamily: FONT_FAMILIES.regular, fontSize: 16, lineHeight: 24 },
    label: { fontFamily: FONT_FAMILIES.regular, fontSize: 14, lineHeight: 20 },
    caption: { fontFamily: FONT_FAMILIES.regular, fontSize: 12, lineHeight: 18 },
} as const;
