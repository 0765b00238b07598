export type Attributes = Record<string, string | number>;

/** Serialises one SVG element. Values are not escaped, so they must never hold user text. */
export function renderElement(tag: string, attributes: Attributes, children = ''): string {
    const attributeText = Object.entries(attributes)
        .map(
            ([name, value]) =>
                ` ${name}="${typeof value === 'number' ? Number(value.toFixed(3)) : value}"`,
        )
        .join('');
    return `<${tag}${attributeText}>${children}</${tag}>`;
}

export function renderFill(path: string, colour: string, opacity = 1): string {
    return renderElement('path', { d: path, fill: colour, 'fill-opacity': opacity });
}

export function renderStroke(
    path: string,
    colour: string,
    width: number,
    attributes: Attributes = {},
): string {
    return renderElement('path', {
        d: path,
        fill: 'none',
        stroke: colour,
        'stroke-width': width,
        ...attributes,
    });
}
