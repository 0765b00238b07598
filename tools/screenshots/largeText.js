/* global document, getComputedStyle, MutationObserver */

// Runs in the preview page and approximates a system text size of 200%. react-native-web ignores
// the font scaling props, so they are read from React's fiber tree and applied as inline styles.
// The phones' own line breaking and Android's non-linear scaling are not reproduced.
(() => {
    const FONT_SCALE = 2;
    const TEXT_SELECTOR = '[dir="auto"], input, textarea';
    /** React replaces a scaled size when the text changes its variant. */
    const scaledSizes = new WeakMap();

    /** The props of the `Text` or `TextInput` component that rendered `element`. */
    function getTextProps(element) {
        const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber$'));
        let fiber = element[fiberKey];
        while (fiber && !['Text', 'TextInput'].includes(fiber.type?.displayName)) {
            fiber = fiber.return;
        }
        return fiber?.memoizedProps ?? { allowFontScaling: false };
    }

    function shrinkToFit(element) {
        let fontSize = parseFloat(element.style.fontSize);
        while (element.scrollWidth > element.clientWidth && fontSize > 4) {
            fontSize -= 0.5;
            element.style.fontSize = `${fontSize}px`;
        }
    }

    function scaleText(element) {
        const props = getTextProps(element);
        if (props.allowFontScaling === false) {
            return;
        }
        const scale = Math.min(FONT_SCALE, props.maxFontSizeMultiplier || FONT_SCALE);
        const { fontSize, lineHeight } = getComputedStyle(element);
        element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
        if (lineHeight !== 'normal') {
            element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
        }
        if (props.adjustsFontSizeToFit) {
            shrinkToFit(element);
        }
    }

    new MutationObserver(() => {
        document.documentElement.dataset.fontScale = FONT_SCALE;
        for (const element of document.querySelectorAll(TEXT_SELECTOR)) {
            if (scaledSizes.get(element) !== element.style.fontSize) {
                scaleText(element);
                scaledSizes.set(element, element.style.fontSize);
            }
        }
    }).observe(document, { childList: true, subtree: true, attributeFilter: ['style'] });
})();
