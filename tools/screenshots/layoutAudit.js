/* global document, getComputedStyle, innerHeight, innerWidth */

// Evaluated in the preview page. Returns one line for each fault among the visible elements.
(() => {
    const MIN_TARGET_SIZE = 48;
    // The system switch has a fixed size, and `Switch` puts a larger target behind it.
    const CONTROL_SELECTOR = ['button', 'link', 'checkbox', 'radio', 'tab', 'slider']
        .map((role) => `[role="${role}"]`)
        .concat('button', 'input:not([role="switch"])', 'textarea')
        .join(',');
    const ICON_GLYPH_PATTERN = /\p{Private_Use}/gu;

    function isVisible(element) {
        const { top, bottom, left, right, width } = element.getBoundingClientRect();
        const isInViewport = bottom > 0 && top < innerHeight && right > 0 && left < innerWidth;
        return width > 0 && isInViewport && element.closest('[aria-hidden="true"]') === null;
    }

    function listVisibleElements(selector) {
        return [...document.querySelectorAll(selector)].filter(isVisible);
    }

    function getName(element) {
        const name = element.getAttribute('aria-label') ?? element.textContent;
        return name.replace(ICON_GLYPH_PATTERN, '').trim();
    }

    function auditControl(element) {
        const { offsetWidth: width, offsetHeight: height } = element;
        if (getName(element) === '') {
            return [`no name: ${element.outerHTML.slice(0, 80)}`];
        }
        const isSmall = Math.min(width, height) < MIN_TARGET_SIZE;
        return isSmall ? [`small target (${width} x ${height}): ${getName(element)}`] : [];
    }

    function auditText(element) {
        const isTruncated =
            element.scrollWidth > element.clientWidth + 1 ||
            element.scrollHeight > element.clientHeight + 1;
        const isClipping = getComputedStyle(element).overflowX !== 'visible';
        return isClipping && isTruncated ? [`truncated text: ${getName(element)}`] : [];
    }

    function auditPlaceholder(input) {
        const { fontSize, fontFamily } = getComputedStyle(input);
        const context = document.createElement('canvas').getContext('2d');
        context.font = `${fontSize} ${fontFamily}`;
        const isTruncated = context.measureText(input.placeholder).width > input.clientWidth;
        return isTruncated ? [`truncated placeholder: ${input.placeholder}`] : [];
    }

    return [
        ...listVisibleElements(CONTROL_SELECTOR).flatMap(auditControl),
        ...listVisibleElements('[dir="auto"]:not(input, textarea)').flatMap(auditText),
        ...listVisibleElements('input:placeholder-shown').flatMap(auditPlaceholder),
    ];
})();
