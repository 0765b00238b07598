import { garmentSchema } from '../garments/garment';

/** Whole digits, optionally grouped in threes, then at most two decimals after a point or comma. */
const PRICE_PATTERN = /^(\d*|[1-9]\d{0,2}(?:[.,]\d{3})+)(?:[.,](\d{0,2}))?$/;

/** Reads "49,90", "49.90", "€1.299" and "1 299,5". Null means no price; undefined, invalid text. */
export function parsePrice(text: string): number | null | undefined {
    const digits = text.replace(/[\s'’€£$¥]/g, '');
    if (digits === '') {
        return null;
    }
    const [, wholePart = '', fraction = ''] = PRICE_PATTERN.exec(digits) ?? [];
    const price = Number(`${wholePart.replace(/[.,]/g, '')}.${fraction}`);
    return garmentSchema.shape.price.safeParse(price).data;
}
