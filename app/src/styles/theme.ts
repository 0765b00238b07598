import { DarkTheme, DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import { useColorScheme } from 'react-native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import { DARK_COLOURS, LIGHT_COLOURS, type ThemeColours } from './colours';
import { FONT_FAMILIES } from './typography';

export interface Theme {
    colours: ThemeColours;
    paper: MD3Theme;
    navigation: NavigationTheme;
}

function createPaperTheme(base: MD3Theme, colours: ThemeColours): MD3Theme {
    const raised = colours.surfaceRaised;
    return {
        ...base,
        fonts: configureFonts({
            config: { fontFamily: FONT_FAMILIES.regular, fontWeight: 'normal', letterSpacing: 0 },
        }),
        colors: {
            ...base.colors,
            primary: colours.primary,
            onPrimary: colours.onPrimary,
            primaryContainer: colours.primaryContainer,
            onPrimaryContainer: colours.primary,
            secondary: colours.primary,
            secondaryContainer: colours.primaryContainer,
            onSecondaryContainer: colours.primary,
            background: colours.background,
            onBackground: colours.text,
            surface: colours.background,
            onSurface: colours.text,
            surfaceVariant: colours.surface,
            onSurfaceVariant: colours.textSecondary,
            outline: colours.outline,
            outlineVariant: colours.divider,
            error: colours.error,
            errorContainer: colours.errorContainer,
            backdrop: colours.scrim,
            elevation: {
                level0: 'transparent',
                level1: raised,
                level2: raised,
                level3: raised,
                level4: raised,
                level5: raised,
            },
        },
    };
}

function createNavigationTheme(base: NavigationTheme, colours: ThemeColours): NavigationTheme {
    return {
        ...base,
        colors: {
            primary: colours.primary,
            background: colours.background,
            card: colours.surface,
            text: colours.text,
            border: colours.divider,
            notification: colours.primary,
        },
    };
}

const LIGHT_THEME: Theme = {
    colours: LIGHT_COLOURS,
    paper: createPaperTheme(MD3LightTheme, LIGHT_COLOURS),
    navigation: createNavigationTheme(DefaultTheme, LIGHT_COLOURS),
};

const DARK_THEME: Theme = {
    colours: DARK_COLOURS,
    paper: createPaperTheme(MD3DarkTheme, DARK_COLOURS),
    navigation: createNavigationTheme(DarkTheme, DARK_COLOURS),
};

export function useTheme(): Theme {
    return useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
}

export function useColours(): ThemeColours {
    return useTheme().colours;
}
